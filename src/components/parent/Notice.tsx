import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, palettes, radii, spacing } from '@/theme/tokens';
import { AppText } from '../AppText';
import { ParentIcon } from './ParentIcon';

const VARIANTS = {
  info: { icon: 'information-circle-outline', color: colors.text, tint: palettes.locked.tint },
  success: { icon: 'checkmark-circle', color: palettes.success.edge, tint: palettes.success.tint },
  error: { icon: 'alert-circle-outline', color: colors.danger, tint: colors.dangerTint },
} as const;

export interface NoticeProps {
  variant: keyof typeof VARIANTS;
  message: string;
  testID?: string;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

export function Notice({ variant, message, testID, children }: NoticeProps) {
  const { icon, color, tint } = VARIANTS[variant];
  return (
    <View style={[styles.notice, { backgroundColor: tint }]} testID={testID}>
      <View style={styles.row}>
        <ParentIcon name={icon} color={color} />
        <AppText
          variant="body"
          role={variant === 'error' ? 'alert' : undefined}
          aria-live="polite"
          style={[styles.message, { color }]}
        >
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.inner, padding: spacing.inner, borderRadius: radii.button },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.small },
  message: { flex: 1 },
});
