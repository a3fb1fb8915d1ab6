import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { colors, radii, spacing, typography } from '@/theme/tokens';
import type { NameError } from './childName';
import { getNameErrorMessage } from './nameErrorMessage';

const LABEL = 'Nama panggilan';

interface NameFieldProps {
  value: string;
  error: NameError | undefined;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

/** It sets no `maxLength`, which would cut a pasted name silently. */
export function NameField({ value, error, onChange, onSubmit }: NameFieldProps) {
  return (
    <View style={styles.field}>
      <AppText variant="overline">{LABEL}</AppText>
      <TextInput
        accessibilityLabel={LABEL}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        placeholder="Contoh: Sari"
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        importantForAutofill="no"
        enterKeyHint="done"
        submitBehavior="submit"
        maxFontSizeMultiplier={1.5}
        style={[styles.input, error && styles.invalidInput]}
        testID="name-input"
      />
      {error && (
        <AppText
          variant="body"
          role="alert"
          aria-live="polite"
          style={styles.error}
          testID="name-error"
        >
          {getNameErrorMessage(error)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
  input: {
    minHeight: 56,
    paddingHorizontal: spacing.inner,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.text,
    color: colors.text,
    fontSize: typography.childBody.fontSize,
    // The value cannot hold AppText's non-joiner, so it uses the system font instead of Lexend.
    // Android's system font also has "fi" ligatures, which a spacing above 0.03 em disables.
    fontWeight: '600',
    letterSpacing: typography.childBody.fontSize * 0.04,
  },
  invalidInput: { borderColor: colors.danger, outlineColor: colors.danger },
  error: { color: colors.danger },
});
