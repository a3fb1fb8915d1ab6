import { useEffect } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type { StageStatus } from '@/activities/activityViewProps';
import { Picture } from '@/components/Picture';
import type { Point } from '@/types/geometry';
import { HAND_GESTURE_MS } from './playerReducer';

/** Position of the fingertip in the picture, as fractions of its size. */
const FINGERTIP = { x: 0.4, y: 0.04 };
/** Fractions of the gesture's duration. */
const PRESS_AT = 0.35;
const ARRIVE_AT = 0.9;

function getPathPoint(path: readonly Point[], progress: number): Point {
  'worklet';
  const position = interpolate(progress, [PRESS_AT, ARRIVE_AT], [0, path.length - 1], 'clamp');
  const [fromX, fromY] = path[Math.floor(position)] ?? [0, 0];
  const [toX, toY] = path[Math.ceil(position)] ?? [0, 0];
  const fraction = position % 1;
  return [fromX + (toX - fromX) * fraction, fromY + (toY - fromY) * fraction];
}

interface HandProps {
  path: readonly Point[];
  size: number;
  /** When set, the hand performs the gesture once and carries what it drags. Otherwise it loops. */
  handDrag?: StageStatus['handDrag'];
}

export function Hand({ path, size, handDrag }: HandProps) {
  const progress = useSharedValue(0);

  useEffect(() => {
    // The movement is the instruction, so it also runs with reduced motion.
    const reduceMotion = ReduceMotion.Never;
    const timing = withTiming(1, {
      duration: HAND_GESTURE_MS,
      easing: Easing.linear,
      reduceMotion,
    });
    progress.set(withRepeat(timing, handDrag ? 1 : -1, false, undefined, reduceMotion));
    return () => {
      cancelAnimation(progress);
      handDrag?.set(null);
    };
  }, [progress, handDrag]);

  useAnimatedReaction(
    () => progress.get(),
    (value) => {
      if (path.length === 1 || value < PRESS_AT) return;
      handDrag?.set({ start: getPathPoint(path, 0), current: getPathPoint(path, value) });
    },
  );

  const handStyle = useAnimatedStyle(() => {
    const [x, y] = getPathPoint(path, progress.get());
    const pressAt = path.length === 1 ? ARRIVE_AT : PRESS_AT;
    const lift = interpolate(progress.get(), [0, pressAt * 0.7, pressAt], [1, 0.3, 0], 'clamp');
    return {
      opacity: interpolate(progress.get(), [0, 0.1], [0, 1], 'clamp'),
      transform: [
        { translateX: x + (lift * 0.2 - FINGERTIP.x) * size },
        { translateY: y + (lift * 0.6 - FINGERTIP.y) * size },
        { scale: 1 + lift * 0.25 },
      ],
    };
  });

  return (
    <Animated.View
      testID="demonstration-hand"
      style={[{ position: 'absolute', left: 0, top: 0, pointerEvents: 'none' }, handStyle]}
    >
      <Picture pictureKey="ui_hand" size={size} />
    </Animated.View>
  );
}
