import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';
import { Picture } from '@/components/Picture';
import type { Rect } from '@/types/geometry';
import { FeedbackBadge } from '../../board/FeedbackBadge';
import { ROBOT_ID, type ProgramState } from './programState';
import { DIRECTION_OFFSETS, type Move } from './runProgram';

const MOVE_DURATION_MS = 480;
const POSES = ['idle', 'puzzled', 'cheer'] as const;

/** A hop, or for a blocked move a nudge towards the blocker and back. */
function getMoveAnimation({ direction, blocker, slotIndex }: Move, size: number) {
  const [offsetX, offsetY] = blocker ? DIRECTION_OFFSETS[direction] : [0, -0.4];
  // The tilt alternates, so consecutive moves have different keyframes and each one plays.
  const rotate = `${(slotIndex % 2 === 0 ? 1 : -1) * (7 + slotIndex / 10)}deg`;
  const distance = size * 0.36;
  const transform = [
    { translateX: offsetX * distance },
    { translateY: offsetY * distance },
    { rotate },
  ];
  return { animationName: { '45%': { transform } }, animationDuration: MOVE_DURATION_MS };
}

interface RobotProps {
  state: ProgramState;
  /** The cell that the robot occupies after `state.moves`. */
  rect: Rect;
}

export function Robot({ state: { moves, phase }, rect }: RobotProps) {
  const { x, y, width: size } = rect;
  const isMotionReduced = useReducedMotion();
  const move = phase === 'running' ? moves[moves.length - 1] : undefined;
  // A return to the start is a cut, so that the robot never slides through an obstacle.
  const duration = move ? MOVE_DURATION_MS : 0;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x, { duration }) },
      { translateY: withTiming(y, { duration }) },
    ],
  }));
  const unsolvedPose = phase === 'failed' ? 'puzzled' : 'idle';
  const currentPose = phase === 'solved' ? 'cheer' : unsolvedPose;

  return (
    <Animated.View
      testID={ROBOT_ID}
      role="img"
      accessibilityLabel="Robo"
      style={[{ position: 'absolute', left: 0, top: 0 }, positionStyle]}
    >
      <Animated.View
        style={[
          { width: size, height: size },
          move && !isMotionReduced && getMoveAnimation(move, size),
        ]}
      >
        {/* Every pose stays mounted, so that a change of pose waits for no image. */}
        {POSES.map((pose) => (
          <Picture
            key={pose}
            pictureKey={`robot_${pose}`}
            size={size}
            style={{ position: 'absolute', opacity: pose === currentPose ? 1 : 0 }}
          />
        ))}
      </Animated.View>
      <FeedbackBadge targetId={ROBOT_ID} />
    </Animated.View>
  );
}
