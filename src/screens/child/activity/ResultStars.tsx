import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Picture } from '@/components/Picture';
import { useNarrator } from '@/hooks/useNarrator';
import type { StarCount } from '@/types/attempt';
import { createRange } from '@/utils/array';

const STAR_INTERVAL_MS = 380;

/** Three sockets, into which the earned stars fly one after another. */
export function ResultStars({ starCount, size }: { starCount: StarCount; size: number }) {
  const narrator = useNarrator();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const timeoutIds = createRange(1, starCount).map((position) =>
      setTimeout(() => narrator.playEffect('star'), position * STAR_INTERVAL_MS),
    );
    return () => timeoutIds.forEach(clearTimeout);
  }, [narrator, starCount]);

  const getFlightStyle = (index: number) =>
    ({
      animationName: {
        from: { opacity: 0, transform: [{ translateY: size * 2 }, { scale: 0.2 }] },
        '70%': { opacity: 1, transform: [{ translateY: 0 }, { scale: 1.3 }] },
      },
      animationDelay: index * STAR_INTERVAL_MS,
      animationDuration: STAR_INTERVAL_MS * 1.4,
      animationFillMode: 'backwards',
    }) as const;

  return (
    <View
      testID="result-stars"
      accessible
      role="img"
      accessibilityLabel={`${starCount} bintang`}
      style={styles.row}
    >
      {[0, 1, 2].map((index) => (
        <View key={index} style={{ marginTop: index === 1 ? 0 : size * 0.3 }}>
          <Picture pictureKey="ui_star_empty" size={size} />
          {index < starCount && (
            <Animated.View style={[styles.star, !isMotionReduced && getFlightStyle(index)]}>
              <Picture pictureKey="ui_star" size={size} />
            </Animated.View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', zIndex: 1 },
  star: { position: 'absolute' },
});
