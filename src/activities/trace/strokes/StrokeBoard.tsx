import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { getStrokeTemplate } from '@/data/glyphs/strokeTemplates';
import { formatSmoothPolyline } from '@/geometry/path';
import { getEndPoint } from '@/geometry/polyline';
import { createRect, getCenter } from '@/geometry/rect';
import { colors } from '@/theme/tokens';
import type { Point } from '@/types/geometry';
import type { ActivityViewProps } from '../../activityViewProps';
import { Board } from '../../board/Board';
import { Character } from '../Character';
import { LivePath, StageCanvas } from '../StageCanvas';
import { convertToStage } from '../traceBox';
import type { TraceModel } from '../traceDefinition';
import { TracePanel } from '../TracePanel';
import { GlyphLayer } from './GlyphLayer';
import { Pencil } from './Pencil';
import { Reward } from './Reward';
import { StrokeGuides } from './StrokeGuides';
import { INK_WIDTH, type StrokeLayout } from './strokeLayout';
import {
  getGlyphId,
  getGuideLevel,
  getInkColor,
  getRemainingStrokes,
  type StrokeState,
} from './strokeRules';
import { DIMMED_OPACITY } from './useLiveInk';
import { useStrokeInput } from './useStrokeInput';
import { WordBanner } from './WordBanner';

// Lengths in box units.
const CHARACTER_SIZE = 0.21;
/** Keeps the character clear of the start dot and the fingertip. */
const CHARACTER_OFFSET = 0.16;

type StrokeBoardProps = ActivityViewProps<
  TraceModel & { state: StrokeState; layout: StrokeLayout }
>;

/** Where the character waits: on the start dot, or at the end of the finished pattern. */
function getRestPoint(state: StrokeState, { targets: [target], boxRect }: StrokeLayout): Point {
  if (target) return getCenter(target.rect);
  const points = getStrokeTemplate(getGlyphId(state)).strokes.flatMap((stroke) => stroke.points);
  return convertToStage(getEndPoint(points), boxRect);
}

export function StrokeBoard({ state, layout, onAction, onTouch }: StrokeBoardProps) {
  const { item, glyphIndex, strokeIndex, rejectedInk, rejectionCount } = state;
  const { stageSize, panelRect, boxRect, bannerRect } = layout;
  const { gesture, ink, isDrawing } = useStrokeInput(state, boxRect, () => onTouch([]), onAction);
  const { chunks, opacity, tip } = ink;
  const [stroke] = getRemainingStrokes(state);
  const inkColor = getInkColor(item, glyphIndex, stroke ? strokeIndex : strokeIndex - 1);
  const side = boxRect.width;
  const rewardRect = bannerRect ? createRect(stageSize) : panelRect;
  const guideKey = `${glyphIndex}-${strokeIndex}-${rejectionCount}`;

  const inkStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const restPoint = getRestPoint(state, layout);
  const characterCenter = useDerivedValue((): Point => {
    const point = tip.get() ?? restPoint;
    return [point[0], point[1] - CHARACTER_OFFSET * side];
  });

  return (
    <Board gesture={gesture}>
      <TracePanel
        rect={panelRect}
        badgeBounds={stroke ? panelRect : rewardRect}
        backgroundKey={item.variant === 'pattern' ? item.sceneKey : undefined}
        accessibilityLabel={item.variant === 'text' ? `Tulis ${getGlyphId(state)}` : 'Ikuti garis'}
      >
        {item.variant === 'text' && bannerRect && (
          <WordBanner item={item} glyphIndex={glyphIndex} rect={bannerRect} />
        )}
        <GlyphLayer state={state} layout={layout} />
        {rejectedInk.length > 0 && !isDrawing && (
          <StageCanvas size={stageSize}>
            <Path
              testID="trace-rejected-ink"
              d={formatSmoothPolyline(rejectedInk.map((point) => convertToStage(point, boxRect)))}
              stroke={colors.text}
              strokeOpacity={DIMMED_OPACITY}
              strokeWidth={INK_WIDTH * side}
            />
          </StageCanvas>
        )}
        <Animated.View testID="trace-live-ink" style={[StyleSheet.absoluteFill, inkStyle]}>
          <StageCanvas size={stageSize}>
            {chunks.map((chunk, index) => (
              <LivePath key={index} pathData={chunk} color={inkColor} width={INK_WIDTH * side} />
            ))}
          </StageCanvas>
        </Animated.View>
        {stroke && <StrokeGuides key={`guides-${guideKey}`} state={state} layout={layout} />}
        {item.variant === 'pattern' && item.character && (
          <Character
            visual={item.character}
            size={CHARACTER_SIZE * side}
            center={characterCenter}
          />
        )}
        {stroke && !isDrawing && getGuideLevel(state) === 'full' && (
          <Pencil
            key={`pencil-${guideKey}`}
            path={stroke.map((point) => convertToStage(point, boxRect))}
            size={layout.pencilSize}
            stageWidth={stageSize.width}
            isLeftHanded={layout.isLeftHanded}
          />
        )}
        {!stroke && item.variant === 'text' && <Reward visual={item.reward} rect={rewardRect} />}
      </TracePanel>
    </Board>
  );
}
