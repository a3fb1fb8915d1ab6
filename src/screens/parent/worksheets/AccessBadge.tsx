import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ParentIcon } from '@/components/parent/ParentIcon';
import { palettes, radii, spacing } from '@/theme/tokens';

interface AccessBadgeProps {
  /** Replaces the padlock with a label for free content. */
  freeLabel?: string;
}

export function AccessBadge({ freeLabel }: AccessBadgeProps) {
  const palette = freeLabel ? palettes.success : palettes.action;
  return (
    <View
      style={[styles.badge, { backgroundColor: palette.base }]}
      testID={freeLabel ? 'free-badge' : 'subscription-badge'}
    >
      {!freeLabel && <ParentIcon name="lock-closed" size={12} color={palette.text} />}
      <AppText
        variant="caption"
        maxFontSizeMultiplier={1.1}
        style={[styles.label, { color: palette.text }]}
      >
        {freeLabel ?? 'Langganan'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radii.full,
  },
  label: { fontWeight: '700' },
});
