import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { Picture } from '@/components/Picture';
import { getRectStyle } from '@/components/rectStyle';
import { useKeyframeStyle } from '@/components/useKeyframeStyle';
import { getStrokeTemplate } from '@/data/glyphs/strokeTemplates';
import { formatPolyline, formatSmoothPolyline } from '@/geometry/path';
import { getEndPoint, type Polyline } from '@/geometry/polyline';
import { colors, radii } from '@/theme/tokens';
import { createStrokeArrows } from '@/tracing/strokeGuides';
import { getElement } from '@/utils/array';
import { StageCanvas } from '../StageCanvas';
import { convertToStage, getStageSquare } from '../traceBox';
import type { StrokeLayout } from './strokeLayout';
import { getGlyphId, getGuideLevel, type StrokeState } from './strokeRules';

// Lengths in box units.
const ARROW_WIDTH = 0.013;
const END_STAR_SIZE = 0.1;

/** The current stroke's numbered start dot, direction arrows and end star. */
export function StrokeGuides({ state, layout }: { state: StrokeState; layout: StrokeLayout }) {
  const { boxRect, isLeftHanded } = layout;
  const strokes = getStrokeTemplate(getGlyphId(state)).strokes.map(({ points }) => points);
  const stroke = getElement(strokes, state.strokeIndex);
  const convertPoints = (points: Polyline) => points.map((point) => convertToStage(point, boxRect));
  const arrowPath = createStrokeArrows(stroke, strokes, isLeftHanded)
    .map(
      ({ shaft, head }) =>
        formatSmoothPolyline(convertPoints(shaft)) + formatPolyline(convertPoints(head)),
    )
    .join('');
  const arrowWidth = ARROW_WIDTH * boxRect.width;
  const startRect = getElement(layout.targets, 0).rect;
  const appearStyle = useKeyframeStyle('appear');

  return (
    <>
      {getGuideLevel(state) !== 'faint' && (
        <StageCanvas size={layout.stageSize}>
          <Path d={arrowPath} stroke={colors.card} strokeWidth={arrowWidth * 2} />
          <Path testID="trace-arrows" d={arrowPath} stroke={colors.text} strokeWidth={arrowWidth} />
        </StageCanvas>
      )}
      <Picture
        pictureKey="ui_star"
        style={getRectStyle(getStageSquare(getEndPoint(stroke), END_STAR_SIZE, boxRect))}
      />
      <Animated.View
        testID="trace-start"
        style={[styles.startDot, getRectStyle(startRect), appearStyle]}
      >
        <AppText
          variant="display"
          style={{ fontSize: startRect.height * 0.56, lineHeight: startRect.height * 0.75 }}
        >
          {state.strokeIndex + 1}
        </AppText>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  startDot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.starEdge,
    backgroundColor: colors.star,
  },
});
