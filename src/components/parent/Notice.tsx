import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, palettes, radii, spacing, typography } from '@/theme/tokens';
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
  /** A second, emphasized line. */
  detail?: string;
  /** Set it where the notice cannot scroll. */
  maxFontSizeMultiplier?: number;
  testID?: string;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

export function Notice(props: NoticeProps) {
  const { variant, message, detail, maxFontSizeMultiplier, testID, children } = props;
  const { icon, color, tint } = VARIANTS[variant];
  return (
    <View style={[styles.notice, { backgroundColor: tint }]} testID={testID}>
      <View style={styles.row}>
        <ParentIcon name={icon} color={color} />
        <AppText
          variant="body"
          role={variant === 'error' ? 'alert' : undefined}
          aria-live="polite"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={[styles.message, { color }]}
        >
          {message}
          {detail ? <Text style={styles.detail}>{`\n${detail}`}</Text> : null}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.inner, padding: spacing.inner, borderRadius: radii.button },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.small },
  message: { flex: 1, minWidth: 0 },
  detail: { fontWeight: typography.button.fontWeight },
});
