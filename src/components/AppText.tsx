import { Children, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typography } from '@/theme/tokens';

/** At 200%, this keeps a title larger than a section heading, with more than one word to a line. */
export const MAX_TITLE_SCALE = 1.3;

interface AppTextProps extends TextProps {
  variant: keyof typeof typography;
}

/**
 * A ligature would show "fi" as one unfamiliar letter. Fabric does not support the `fontVariant`
 * `no-common-ligatures`, so a zero-width non-joiner separates the letters.
 */
function preventLigatures(child: ReactNode): ReactNode {
  return typeof child === 'string' ? child.replace(/f(?=[fil])/g, 'f\u200C') : child;
}

export function AppText({ variant, style, children, ...textProps }: AppTextProps) {
  // Child screens never scroll and their text is already large, so only parent text scales.
  const isChildText = 'fontFamily' in typography[variant];
  return (
    <Text
      allowFontScaling={!isChildText}
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_SCALE : undefined}
      style={[styles.text, typography[variant], style]}
      {...textProps}
    >
      {isChildText ? Children.map(children, preventLigatures) : children}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { color: colors.text } });
