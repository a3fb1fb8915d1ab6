import { layOutPlayer } from '@/activityPlayer/playerLayout';
import { getActivity, getUnits } from '@/curriculum/catalog';
import { SCREEN_SIZES } from '../../../../scripts/screenSizes';
import { convertToStage } from '../traceBox';
import { getPencilLean, PENCIL_HALF_WIDTH, PENCIL_LENGTH } from './pencilPose';
import { layOutStrokeStage } from './strokeLayout';
import { createStrokeState, getGlyphId, getRemainingStrokes } from './strokeRules';

const states = getUnits('tulis')
  .flatMap((unit) => unit.activityIds)
  .flatMap((activityId) => getActivity(activityId, 'Sari').contentJson.items)
  .filter(({ variant }) => variant === 'text' || variant === 'pattern')
  .map(createStrokeState);

test.each(SCREEN_SIZES)('at $width×$height, the pencil stays in the window', (screenSize) => {
  const { stageRect } = layOutPlayer(screenSize, { top: 0, right: 0, bottom: 0, left: 0 });
  const clippedStates = states.filter((state) => {
    const { boxRect, pencilSize } = layOutStrokeStage(state, stageRect, false);
    const tips = getRemainingStrokes(state)
      .flat()
      .map((point) => convertToStage(point, boxRect));
    return tips.some(([x, y]) =>
      [x, stageRect.width - x].some((edgeDistance) => {
        const lean = getPencilLean(edgeDistance, pencilSize);
        const width = (PENCIL_LENGTH * Math.sin(lean) + PENCIL_HALF_WIDTH) * pencilSize;
        const height = PENCIL_LENGTH * Math.cos(lean) * pencilSize;
        return !(width <= stageRect.x + edgeDistance && height <= stageRect.y + y);
      }),
    );
  });
  expect(clippedStates.map(getGlyphId)).toEqual([]);
});
