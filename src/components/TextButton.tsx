import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { RaisedButton, type RaisedButtonProps } from './RaisedButton';

const VARIANT_PALETTES = {
  primary: palettes.action,
  secondary: palettes.neutral,
  danger: palettes.danger,
};

interface TextButtonProps extends Pick<
  RaisedButtonProps,
  'onPress' | 'disabled' | 'testID' | 'style'
> {
  label: string;
  variant?: keyof typeof VARIANT_PALETTES;
  icon?: ReactNode;
}

/** The button of parent screens and dialogs. */
export function TextButton({ label, variant = 'primary', icon, ...buttonProps }: TextButtonProps) {
  const palette = VARIANT_PALETTES[variant];
  return (
    <RaisedButton
      accessibilityLabel={label}
      palette={palette}
      radius={radii.button}
      depth={3}
      contentStyle={styles.content}
      {...buttonProps}
    >
      {icon}
      <AppText variant="button" style={[styles.label, { color: palette.text }]}>
        {label}
      </AppText>
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    gap: spacing.small,
    minHeight: sizes.parentTarget,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
