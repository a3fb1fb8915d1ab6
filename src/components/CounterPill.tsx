import { StyleSheet, View } from 'react-native';
import type { PictureKey } from '@/data/pictureKeys.generated';
import { getTextSize } from '@/theme/textSize';
import { colors, radii, shadows, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Picture } from './Picture';
import { useChildTargetSize } from './useChildTargetSize';

interface CounterPillProps {
  pictureKey: PictureKey;
  count: number;
  accessibilityLabel: string;
  testID: string;
}

export function CounterPill({ pictureKey, count, ...viewProps }: CounterPillProps) {
  const height = useChildTargetSize() * 0.72;
  // A longer count keeps about the width of three digits, which fits every header.
  const textScale = Math.min(1, 3.4 / String(count).length);
  return (
    <View
      accessible
      role="img"
      style={[styles.pill, { height, paddingLeft: height * 0.2, paddingRight: height * 0.34 }]}
      {...viewProps}
    >
      <Picture pictureKey={pictureKey} size={height * 0.66} />
      <AppText variant="childTitle" style={getTextSize(height * 0.46 * textScale)}>
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    borderRadius: radii.full,
    backgroundColor: colors.card,
    boxShadow: shadows.scenery,
  },
});
