import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { TextButton } from '@/components/TextButton';
import type { AvatarId } from '@/data/avatars';
import { useIsParentUnlocked } from '@/hooks/useIsParentUnlocked';
import { useOperation } from '@/hooks/useOperation';
import { parseChildName } from '@/profiles/childName';
import { NameField } from '@/profiles/NameField';
import { colors, sizes, spacing } from '@/theme/tokens';
import { ParentFormPage } from '../ParentFormPage';

interface NameFormProps {
  title: string;
  description: string;
  /** Identifies the child among siblings. */
  avatarId?: AvatarId;
  initialName: string;
  submitLabel: string;
  /** Passed to `ParentFormPage`. */
  reservedHeight: number;
  /** Receives a valid name, and resolves to whether it was saved. */
  onSubmit: (name: string) => Promise<boolean>;
  onSaved: () => void;
  /** Further fields. They precede the name, which stays beside its button above the keyboard. */
  children: ReactNode;
}

export function NameForm(props: NameFormProps) {
  const { title, description, avatarId, initialName, submitLabel, onSubmit, onSaved } = props;
  const navigation = useNavigation();
  const isUnlocked = useIsParentUnlocked();
  const { hasFailed, runOperation } = useOperation();
  const [input, setInput] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isSavedRef = useRef(false);
  const result = parseChildName(input);

  usePreventRemove(isUnlocked && input.trim() !== initialName, ({ data: { action } }) => {
    // onSaved leaves before the render that would lift this guard.
    if (isSavedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function submitName() {
    setHasSubmitted(true);
    if (result.error || isSavedRef.current) return;
    void runOperation(
      () => onSubmit(result.name),
      () => {
        isSavedRef.current = true;
        onSaved();
      },
    );
  }

  const closeDialog = () => setBlockedAction(undefined);

  return (
    <ParentFormPage
      title={title}
      mascotPose="wave"
      reservedHeight={props.reservedHeight}
      onBack={() => navigation.goBack()}
      testID="name-screen"
    >
      <View style={styles.introduction}>
        {avatarId && <Avatar avatarId={avatarId} size={sizes.childTarget} />}
        <AppText variant="title" style={styles.centered}>
          Siapa nama si kecil?
        </AppText>
        <AppText variant="body" style={styles.centered} testID="name-description">
          {description}
        </AppText>
      </View>
      <Card>
        {props.children}
        <NameField
          value={input}
          error={hasSubmitted ? result.error : undefined}
          onChange={setInput}
          onSubmit={submitName}
        />
        {hasFailed && (
          <AppText variant="body" role="alert" style={styles.error}>
            Profil belum tersimpan karena penyimpanan perangkat bermasalah. Coba lagi.
          </AppText>
        )}
        <TextButton label={submitLabel} onPress={submitName} testID="name-submit" />
      </Card>
      {blockedAction && isUnlocked && (
        <Dialog title="Nama belum disimpan" onClose={closeDialog}>
          <AppText variant="body">Jika keluar sekarang, nama yang diketik akan hilang.</AppText>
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
  introduction: { alignItems: 'center', gap: spacing.small, paddingBottom: spacing.tiny },
  centered: { textAlign: 'center' },
  error: { color: colors.danger },
});
