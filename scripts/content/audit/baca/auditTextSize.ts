import type { ActivityDefinition } from '@/activities/activityDefinition';
import { getCardContentSize } from '@/activities/board/cardMetrics';
import type { DragLayout } from '@/activities/drag/dragLayout';
import { layOutPlayer } from '@/activityPlayer/playerLayout';
import { createRect, fitRect, insetRect } from '@/geometry/rect';
import { layOutText } from '@/geometry/textLayout';
import type { Size } from '@/types/geometry';
import type { Visual } from '@/types/visual';
import { createRandom } from '@/utils/random';
import { SCREEN_SIZES } from '../../../screenSizes';
import { INSETS } from '../auditLayout';
import { getOptionSets, type BacaItem } from './questions';

const MIN_FONT_SIZE = 18;
const PANEL_PADDING = 10;

function findSmallTexts(visual: Visual, size: Size): string[] {
  if (visual.kind === 'composition') {
    const scale = fitRect(visual, createRect(size)).width / visual.width;
    return visual.layers.flatMap((layer) =>
      findSmallTexts(layer.visual, {
        width: layer.rect.width * scale,
        height: layer.rect.height * scale,
      }),
    );
  }
  if (visual.kind !== 'text') return [];
  const fontSize = Math.round(layOutText(visual.text, size).fontSize);
  return fontSize < MIN_FONT_SIZE
    ? [`"${visual.text}" is ${fontSize} px; the minimum is ${MIN_FONT_SIZE}`]
    : [];
}

/** Finds text that is too small to read on the smallest screen. */
export function auditTextSize(definition: ActivityDefinition, item: BacaItem): string[] {
  const { stageRect } = layOutPlayer(SCREEN_SIZES[0], INSETS);
  const layout = definition.layOutStage(
    item,
    definition.createState(item, createRandom(0)),
    stageRect,
  );
  const {
    stimulusRect,
    targets,
    slots = [],
    fixedVisuals = [],
  }: typeof layout & Partial<DragLayout> = layout;

  const [firstCards = [], secondCards = []] = getOptionSets(item);
  const cardSlots = [
    ...targets.map(({ id, rect }) => ({
      rect,
      cards: id.startsWith('match-right') ? secondCards : firstCards,
    })),
    ...slots.flatMap(({ tileRects }) => tileRects.map((rect) => ({ rect, cards: firstCards }))),
  ];
  return [
    ...[item.stimulus, item.solvedStimulus].flatMap((visual) =>
      visual && stimulusRect ? findSmallTexts(visual, insetRect(stimulusRect, PANEL_PADDING)) : [],
    ),
    ...fixedVisuals.flatMap(({ visual, rect }) => findSmallTexts(visual, rect)),
    ...cardSlots.flatMap(({ rect, cards }) =>
      cards.flatMap(({ visual }) => findSmallTexts(visual, getCardContentSize(rect))),
    ),
  ];
}
