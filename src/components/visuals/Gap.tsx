import { StyleSheet, View } from 'react-native';
import { colors, palettes, radii } from '@/theme/tokens';
import type { Size } from '@/types/geometry';

/** The dashed outline of a missing cell. */
export function Gap({ width, height }: Size) {
  return (
    <View
      style={[styles.gap, { width, height, borderRadius: Math.min(height * 0.22, radii.card) }]}
    />
  );
}

const styles = StyleSheet.create({
  gap: {
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: colors.starEdge,
    backgroundColor: palettes.highlight.tint,
  },
});
