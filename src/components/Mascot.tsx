import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import type { MascotPose } from '@/types/mascot';
import { Picture } from './Picture';
import { useAmbientMotion } from './useAmbientMotion';

interface MascotProps {
  pose: MascotPose;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** Kunang the firefly, hovering. It is decorative and takes no touches. */
export function Mascot({ pose, size, style }: MascotProps) {
  const isAnimated = useAmbientMotion();
  return (
    <Animated.View
      style={[styles.mascot, { width: size, height: size }, isAnimated && styles.hover, style]}
    >
      <Picture pictureKey={`mascot_${pose}`} size={size} />
    </Animated.View>
  );
}

const styles = css.create({
  mascot: { pointerEvents: 'none' },
  // A Reanimated CSS animation runs no JavaScript per frame.
  hover: {
    animationName: css.keyframes({
      from: { transform: [{ translateY: 3 }] },
      to: { transform: [{ translateY: -4 }] },
    }),
    animationDuration: 1300,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});
