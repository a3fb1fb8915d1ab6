import Animated, { css } from 'react-native-reanimated';
import { Picture } from './Picture';
import { useAmbientMotion } from './useAmbientMotion';

/** The firefly's pulsing light. Put it before the control it marks, in a parent that centers both. */
export function Glow({ size }: { size: number }) {
  const isAnimated = useAmbientMotion();
  return (
    <Animated.View style={[styles.glow, isAnimated && styles.pulse]}>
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
