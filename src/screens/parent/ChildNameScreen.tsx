import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { TextButton } from '@/components/TextButton';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useStores } from '@/hooks/useStores';
import { parseChildName } from '@/profiles/childName';
import { getNameErrorMessage } from '@/profiles/nameErrorMessage';
import { colors, radii, spacing, typography } from '@/theme/tokens';
import { ParentFormPage } from './ParentFormPage';

export function ChildNameScreen() {
  const navigation = useNavigation();
  const { profiles } = useStores();
  const profile = useActiveProfile();
  const [input, setInput] = useState(profile.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = parseChildName(input);

  function submitName() {
    setHasSubmitted(true);
    if (result.error) return;
    profiles.getState().updateProfile(profile.id, { name: result.name });
    navigation.reset({ routes: [{ name: 'ChildHome' }] });
  }

  return (
    <ParentFormPage title="Nama anak" onBack={() => navigation.goBack()} testID="name-screen">
      <Card>
        <AppText variant="overline">Nama panggilan</AppText>
        <TextInput
          accessibilityLabel="Nama panggilan"
          value={input}
          onChangeText={setInput}
          onSubmitEditing={submitName}
          style={styles.input}
          testID="name-input"
        />
        {hasSubmitted && result.error && (
          <AppText variant="body" testID="name-error">
            {getNameErrorMessage(result.error)}
          </AppText>
        )}
        <TextButton label="Simpan" onPress={submitName} testID="name-submit" />
      </Card>
    </ParentFormPage>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.childTitle,
    padding: spacing.inner,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.text,
  },
});
