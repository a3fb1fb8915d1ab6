import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing, type Palette } from '@/theme/tokens';
import { createRange } from '@/utils/array';

interface ProgressDotsProps {
  accessibilityLabel: string;
  itemCount: number;
  solvedCount: number;
  dotSize: number;
  palette: Palette;
}

export function ProgressDots({
  accessibilityLabel,
  itemCount,
  solvedCount,
  dotSize,
  palette,
}: ProgressDotsProps) {
  function getDotColors(index: number) {
    if (index < solvedCount) return { backgroundColor: palette.base, borderColor: palette.edge };
    return index === solvedCount
      ? { backgroundColor: colors.card, borderColor: palette.base }
      : { backgroundColor: colors.track, borderColor: colors.card };
  }

  return (
    <View
      testID="progress-dots"
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={itemCount}
      aria-valuenow={solvedCount}
      style={[styles.bar, { padding: dotSize / 2 }]}
    >
      {createRange(0, itemCount - 1).map((index) => (
        <View key={index} style={[styles.dot, { width: dotSize }, getDotColors(index)]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.tiny,
    borderRadius: radii.full,
    backgroundColor: colors.card,
    boxShadow: shadows.tile,
  },
  dot: { flexShrink: 1, aspectRatio: 1, borderRadius: radii.full, borderWidth: 3 },
});
