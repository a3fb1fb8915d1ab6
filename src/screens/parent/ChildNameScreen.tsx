import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { TextButton } from '@/components/TextButton';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useIsParentUnlocked } from '@/hooks/useIsParentUnlocked';
import { useProgress } from '@/hooks/useProgress';
import { useStores } from '@/hooks/useStores';
import { parseChildName } from '@/profiles/childName';
import { NameField } from '@/profiles/NameField';
import { getStarCount } from '@/progress/stars';
import { spacing } from '@/theme/tokens';
import { ParentFormPage } from './ParentFormPage';

export function ChildNameScreen() {
  const navigation = useNavigation();
  const { profiles } = useStores();
  const profile = useActiveProfile();
  const starCount = getStarCount(useProgress());
  const isUnlocked = useIsParentUnlocked();
  const [input, setInput] = useState(profile.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isSavedRef = useRef(false);
  const result = parseChildName(input);
  const isNameless = profile.name === '';

  usePreventRemove(isUnlocked && input.trim() !== profile.name, ({ data: { action } }) => {
    // submitName leaves before the render that would lift this guard.
    if (isSavedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function submitName() {
    setHasSubmitted(true);
    if (result.error) return;
    profiles.getState().updateProfile(profile.id, { name: result.name });
    isSavedRef.current = true;
    if (isNameless) navigation.reset({ routes: [{ name: 'ChildHome' }] });
    else navigation.goBack();
  }

  const closeDialog = () => setBlockedAction(undefined);

  return (
    <ParentFormPage
      title="Nama anak"
      mascotPose="wave"
      reservedHeight={480}
      onBack={() => navigation.goBack()}
      testID="name-screen"
    >
      <View style={styles.introduction}>
        <AppText variant="title" style={styles.centered}>
          Siapa nama si kecil?
        </AppText>
        <AppText variant="body" style={styles.centered} testID="name-description">
          {isNameless && starCount > 0
            ? `Kemajuan belajar dan ${starCount} bintang berhasil dipulihkan. Demi privasi, nama tidak ikut dicadangkan, jadi ketik sekali lagi.`
            : 'Kunang memakainya untuk menyapa anak. Nama hanya disimpan di perangkat ini.'}
        </AppText>
      </View>
      <Card>
        <NameField
          value={input}
          error={hasSubmitted ? result.error : undefined}
          onChange={setInput}
          onSubmit={submitName}
        />
        <TextButton
          label={isNameless ? 'Mulai belajar' : 'Simpan'}
          onPress={submitName}
          testID="name-submit"
        />
      </Card>
      {blockedAction && isUnlocked && (
        <Dialog title="Nama belum disimpan" onClose={closeDialog}>
          <TextButton label="Lanjut mengetik" onPress={closeDialog} testID="name-discard-cancel" />
          <TextButton
            variant="secondary"
            label="Keluar tanpa menyimpan"
            onPress={() => navigation.dispatch(blockedAction)}
            testID="name-discard-confirm"
          />
        </Dialog>
      )}
    </ParentFormPage>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.small, paddingBottom: spacing.tiny },
  centered: { textAlign: 'center' },
});
