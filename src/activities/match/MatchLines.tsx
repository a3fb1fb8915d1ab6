import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { getRectStyle } from '@/components/rectStyle';
import { centerRect } from '@/geometry/rect';
import { colors, palettes, radii } from '@/theme/tokens';
import type { Point, Rect } from '@/types/geometry';
import { getElement } from '@/utils/array';
import { BASE_LINE_LENGTH, getLineTransform } from '../board/lineTransform';
import type { Drag } from '../board/useBoardGesture';
import {
  getCardSide,
  MATCH_SIDES,
  type MatchLayout,
  type MatchSide,
  type MatchState,
} from './matchLayout';

function getAnchor(rect: Rect, side: MatchSide): Point {
  'worklet';
  return [side === 'left' ? rect.x + rect.width : rect.x, rect.y + rect.height / 2];
}

interface MatchLinesProps {
  state: MatchState;
  layout: MatchLayout;
  drag: DerivedValue<Drag | null>;
  color: string;
}

/** The finished lines, the line that follows the finger, and the anchor dots. */
export function MatchLines({ state, layout, drag, color }: MatchLinesProps) {
  const { targets, cardRects, lineWidth } = layout;
  const dragLineStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get();
    const source = targets.find(({ id }) => id === currentDrag?.targetId);
    if (!currentDrag || !source) return { opacity: 0 };
    const anchor = getAnchor(source.rect, getCardSide(source.id));
    return { opacity: 1, transform: getLineTransform(anchor, currentDrag.current, lineWidth) };
  });

  const getPairAnchor = (pairIndex: number, side: MatchSide) =>
    getAnchor(getElement(cardRects[side], state.columns[side].indexOf(pairIndex)), side);
  const dotSize = { width: lineWidth * 3.2, height: lineWidth * 3.2 };

  return (
    <View style={styles.overlay}>
      {state.matchedPairIndexes.map((pairIndex) => (
        <View
          key={pairIndex}
          testID="match-line"
          style={[
            styles.line,
            {
              height: lineWidth,
              backgroundColor: palettes.success.base,
              transform: getLineTransform(
                getPairAnchor(pairIndex, 'left'),
                getPairAnchor(pairIndex, 'right'),
                lineWidth,
              ),
            },
          ]}
        />
      ))}
      <Animated.View
        testID="match-drag-line"
        style={[styles.line, { height: lineWidth, backgroundColor: color }, dragLineStyle]}
      />
      {MATCH_SIDES.flatMap((side) =>
        state.columns[side].map((pairIndex) => (
          <View
            key={side + pairIndex}
            style={[
              styles.dot,
              getRectStyle(centerRect(getPairAnchor(pairIndex, side), dotSize)),
              {
                backgroundColor: state.matchedPairIndexes.includes(pairIndex)
                  ? palettes.success.base
                  : color,
              },
            ]}
          />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: { position: 'absolute', left: 0, top: 0, width: BASE_LINE_LENGTH },
  dot: { borderRadius: radii.full, borderWidth: 3, borderColor: colors.card },
});
