import { css, useReducedMotion } from 'react-native-reanimated';

const ALTERNATING_LOOP = {
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

// A Reanimated CSS animation runs no JavaScript per frame.
const ANIMATIONS = css.create({
  hover: {
    animationName: css.keyframes({
      from: { transform: [{ translateY: 3 }] },
      to: { transform: [{ translateY: -4 }] },
    }),
    animationDuration: 1300,
    ...ALTERNATING_LOOP,
  },
  glow: {
    animationName: css.keyframes({
      from: { transform: [{ scale: 1 }] },
      to: { transform: [{ scale: 0.86 }] },
    }),
    animationDuration: 900,
    ...ALTERNATING_LOOP,
  },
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
