import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { ALBUM_PAGE_COLORS } from '@/theme/rewards';
import { createRange, getElement } from '@/utils/array';

const PARTICLE_COUNT = 30;
/** In radians. Its multiples spread evenly around a circle. */
const GOLDEN_ANGLE = 2.4;

function getParticleStyle(index: number, radius: number, delayMs: number) {
  const distance = radius * (0.5 + (0.5 * index) / PARTICLE_COUNT);
  const x = Math.cos(index * GOLDEN_ANGLE) * distance;
  const y = Math.sin(index * GOLDEN_ANGLE) * distance;
  const createKeyframe = (
    opacity: number,
    translateX: number,
    translateY: number,
    degrees: number,
  ) => ({
    opacity,
    transform: [{ translateX }, { translateY }, { rotate: `${degrees}deg` }],
  });
  return {
    width: radius / 18,
    height: radius / (index % 2 === 0 ? 10 : 18),
    backgroundColor: getElement(ALBUM_PAGE_COLORS, index % ALBUM_PAGE_COLORS.length).binding,
    animationName: {
      from: createKeyframe(1, 0, 0, 0),
      '35%': createKeyframe(1, x, y, 180 + index * 20),
      '75%': createKeyframe(1, x * 1.06, y + radius * 0.25, 360 + index * 25),
      to: createKeyframe(0, x * 1.1, y + radius * 0.4, 480 + index * 25),
    },
    animationDelay: delayMs,
    animationDuration: 2000,
    animationTimingFunction: 'ease-out',
  } as const;
}

/** One burst from the center of a parent that centers its children. It receives no touches. */
export function Confetti({ radius, delayMs }: { radius: number; delayMs: number }) {
  if (useReducedMotion()) return null;
  return (
    <View style={styles.origin}>
      {createRange(0, PARTICLE_COUNT - 1).map((index) => (
        <Animated.View
          key={index}
          style={[styles.particle, getParticleStyle(index, radius, delayMs)]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', pointerEvents: 'none' },
  particle: { position: 'absolute', borderRadius: 3, opacity: 0 },
});
