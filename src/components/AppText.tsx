import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typography } from '@/theme/tokens';

interface AppTextProps extends TextProps {
  variant: keyof typeof typography;
}

export function AppText({ variant, style, ...textProps }: AppTextProps) {
  // Child screens never scroll and their text is already large, so only parent text scales.
  const isChildText = 'fontFamily' in typography[variant];
  return (
    <Text
      allowFontScaling={!isChildText}
      style={[styles.text, typography[variant], style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // A ligature would show "fi" as one unfamiliar letter.
  text: { color: colors.text, fontVariant: ['no-common-ligatures'] },
});
