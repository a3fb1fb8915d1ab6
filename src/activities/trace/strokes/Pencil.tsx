import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { ChildIcon } from '@/components/ChildIcon';
import { Picture } from '@/components/Picture';
import { getRectStyle } from '@/components/rectStyle';
import { getAngle, interpolatePoint, type Polyline } from '@/geometry/polyline';
import { centerRect } from '@/geometry/rect';
import { colors, radii } from '@/theme/tokens';
import { DEFAULT_LEAN_RADIANS, getPencilLean } from './pencilPose';

const FADE_MS = 250;
const PAUSE_MS = 550;
const REST_MS = 1500;
const MS_PER_POINT = 26;

interface PencilProps {
  /** Evenly spaced stage points. */
  path: Polyline;
  size: number;
  stageWidth: number;
  isLeftHanded: boolean;
}

/** Demonstrates a stroke: a pencil leads an arrow along it, again and again. */
export function Pencil({ path, size, stageWidth, isLeftHanded }: PencilProps) {
  const lastIndex = path.length - 1;
  const arrivalMs = PAUSE_MS + lastIndex * MS_PER_POINT;
  const elapsedMs = useSharedValue(0);
  // The movement is the instruction, so with reduced motion it still runs, once.
  const repeatCount = useReducedMotion() ? 1 : -1;

  useEffect(() => {
    const duration = arrivalMs + REST_MS;
    const reduceMotion = ReduceMotion.Never;
    const cycle = withTiming(duration, { duration, easing: Easing.linear, reduceMotion });
    elapsedMs.set(withRepeat(cycle, repeatCount, false, undefined, reduceMotion));
    return () => cancelAnimation(elapsedMs);
  }, [elapsedMs, arrivalMs, repeatCount]);

  const pose = useDerivedValue(() => {
    const position = interpolate(elapsedMs.get(), [PAUSE_MS, arrivalMs], [0, lastIndex], 'clamp');
    const index = Math.min(Math.floor(position), lastIndex - 1);
    const from = path[index] ?? [0, 0];
    const to = path[index + 1] ?? from;
    return { point: interpolatePoint(from, to, position - index), angle: getAngle(from, to) };
  });
  const tipStyle = useAnimatedStyle(() => {
    const fadeTimes = [0, FADE_MS, arrivalMs + FADE_MS, arrivalMs + 2 * FADE_MS];
    return {
      opacity: interpolate(elapsedMs.get(), fadeTimes, [0, 1, 1, 0], 'clamp'),
      transform: [{ translateX: pose.get().point[0] }, { translateY: pose.get().point[1] }],
    };
  });
  const leanStyle = useAnimatedStyle(() => {
    const tipX = pose.get().point[0];
    const lean = getPencilLean(isLeftHanded ? stageWidth - tipX : tipX, size);
    return {
      transform: [
        { scaleX: isLeftHanded ? -1 : 1 },
        { rotate: `${DEFAULT_LEAN_RADIANS - lean}rad` },
      ],
    };
  });
  const arrowStyle = useAnimatedStyle(() => ({
    // Hidden at both ends, where it would cover the start dot or the star.
    opacity: elapsedMs.get() > PAUSE_MS + 3 * MS_PER_POINT && elapsedMs.get() < arrivalMs ? 1 : 0,
    transform: [{ rotate: `${pose.get().angle}rad` }],
  }));

  const arrowSize = size * 0.34;
  return (
    <Animated.View
      testID="trace-pencil"
      style={[
        styles.centered,
        getRectStyle(centerRect([0, 0], { width: 2 * size, height: 2 * size })),
        tipStyle,
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, leanStyle]}>
        <Picture pictureKey="pensil" size={size} style={styles.pencil} />
      </Animated.View>
      <Animated.View
        style={[styles.centered, styles.arrow, { width: arrowSize, height: arrowSize }, arrowStyle]}
      >
        <ChildIcon name="next" size={arrowSize * 0.72} color={colors.text} />
      </Animated.View>
    </Animated.View>
  );
}

// The picture's tip is its bottom right corner. The pencil leans away from the writing hand.
const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  arrow: { borderRadius: radii.full, backgroundColor: colors.star },
  pencil: { position: 'absolute', top: '-4%', left: '-4%' },
});
