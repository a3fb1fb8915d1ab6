import { css, useReducedMotion } from 'react-native-reanimated';

const ANIMATIONS = css.create({
  bounce: {
    animationName: css.keyframes({
      '35%': { transform: [{ scale: 1.1 }] },
      '70%': { transform: [{ scale: 0.97 }] },
    }),
    animationDuration: 420,
  },
  shake: {
    animationName: css.keyframes({
      '20%': { transform: [{ translateX: -7 }] },
      '50%': { transform: [{ translateX: 7 }] },
      '80%': { transform: [{ translateX: -4 }] },
    }),
    animationDuration: 420,
  },
  appear: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ scale: 0.6 }] } }),
    animationDuration: 260,
    animationTimingFunction: 'ease-out',
  },
  pulse: {
    animationName: css.keyframes({ '50%': { opacity: 0.25 } }),
    animationDuration: 900,
    animationIterationCount: 'infinite',
  },
});

/** A style for `Animated.View` that runs the named animation, unless motion is reduced. */
export function useKeyframeStyle(name: keyof typeof ANIMATIONS | undefined) {
  const isMotionReduced = useReducedMotion();
  return name && !isMotionReduced ? ANIMATIONS[name] : undefined;
}
