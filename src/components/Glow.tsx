import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { Picture } from './Picture';

/** The firefly's pulsing light. Put it before the control it marks, in a parent that centers both. */
export function Glow({ size }: { size: number }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[styles.glow, !isMotionReduced && styles.pulse]}>
      <Picture pictureKey="ui_glow" size={size} />
    </Animated.View>
  );
}

const styles = css.create({
  glow: { position: 'absolute', pointerEvents: 'none' },
  pulse: {
    animationName: css.keyframes({
      from: { transform: [{ scale: 1 }] },
      to: { transform: [{ scale: 0.86 }] },
    }),
    animationDuration: 900,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});
