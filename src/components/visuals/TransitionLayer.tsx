import type { ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { LayerKeyframe, LayerTransition } from '@/types/visual';

interface TransitionLayerProps {
  transition: LayerTransition;
  /** Pixels per composition unit. */
  scale: number;
  children: ReactNode;
}

function getKeyframeStyle(scale: number, keyframe: LayerKeyframe = {}) {
  const { offsetX = 0, offsetY = 0, opacity = 1 } = keyframe;
  return { opacity, transform: [{ translateX: offsetX * scale }, { translateY: offsetY * scale }] };
}

export function TransitionLayer({ transition, scale, children }: TransitionLayerProps) {
  // The change carries the lesson, so with reduced motion it still happens, as a cut.
  const durationMs = useReducedMotion() ? 1 : transition.durationMs;
  return (
    <Animated.View
      style={{
        animationName: {
          from: getKeyframeStyle(scale, transition.from),
          to: getKeyframeStyle(scale, transition.to),
        },
        animationDelay: transition.delayMs,
        animationDuration: durationMs,
        animationFillMode: 'both',
        animationTimingFunction: 'ease-in-out',
      }}
    >
      {children}
    </Animated.View>
  );
}
