import { StyleSheet, View } from 'react-native';
import { colors, palettes, radii } from '@/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

/** A decorative bar. The text beside it states the value. */
export function ProgressBar({ fraction, color = palettes.action.base }: ProgressBarProps) {
  return (
    <View style={[styles.bar, styles.track]}>
      <View style={[styles.bar, { width: `${100 * fraction}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 7, borderRadius: radii.full },
  track: { backgroundColor: colors.track },
});
