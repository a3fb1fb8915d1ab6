import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Field } from '@/components/parent/Field';
import { AVATAR_LABELS } from '@/data/avatars';
import type { LevelId } from '@/data/levels';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useProfiles } from '@/hooks/useProfiles';
import { useProgress } from '@/hooks/useProgress';
import { useStores } from '@/hooks/useStores';
import { getNamelessProfiles } from '@/profiles/profileList';
import { getStarCount } from '@/progress/stars';
import { LevelControl } from './profiles/LevelControl';
import { NameForm } from './profiles/NameForm';

const RECOVERY_REQUEST = 'Demi privasi, nama tidak ikut dicadangkan, jadi mohon ketik lagi.';

/** Asks for each missing name in turn. If none is missing, it renames the active child. */
export function ChildNameScreen() {
  const navigation = useNavigation();
  const profileStore = useStores().profiles;
  const profiles = useProfiles();
  const activeProfile = useActiveProfile();
  const starCount = getStarCount(useProgress());
  const [namelessProfiles, setNamelessProfiles] = useState(() => getNamelessProfiles(profiles));
  const [selectedLevelId, setSelectedLevelId] = useState<LevelId>();
  const profile = namelessProfiles[0] ?? activeProfile;
  const levelId = selectedLevelId ?? profile.levelId;
  const isNameless = namelessProfiles.length > 0;
  const hasNextProfile = namelessProfiles.length > 1;
  const hasSiblings = profiles.length > 1;
  const continueLabel = hasNextProfile ? 'Anak berikutnya' : 'Mulai belajar';

  function getDescription() {
    if (isNameless && hasSiblings) {
      return `Profil anak bergambar ${AVATAR_LABELS[profile.avatarId].toLowerCase()} berhasil dipulihkan. ${RECOVERY_REQUEST}`;
    }
    return isNameless && starCount > 0
      ? `Kemajuan belajar dan ${starCount} bintang berhasil dipulihkan dari cadangan. ${RECOVERY_REQUEST}`
      : 'Nama dipakai untuk menyapa anak dan hanya disimpan di perangkat ini.';
  }

  async function saveName(name: string) {
    profileStore.getState().updateProfile(profile.id, { name, levelId });
    return true;
  }

  function showNextStep() {
    if (hasNextProfile) {
      setNamelessProfiles(namelessProfiles.slice(1));
      setSelectedLevelId(undefined);
    } else if (isNameless)
      navigation.reset({ routes: [{ name: hasSiblings ? 'ChildPicker' : 'ChildHome' }] });
    else navigation.goBack();
  }

  return (
    <NameForm
      key={profile.id}
      title="Nama anak"
      description={getDescription()}
      avatarId={hasSiblings ? profile.avatarId : undefined}
      initialName={profile.name}
      submitLabel={isNameless ? continueLabel : 'Simpan'}
      reservedHeight={hasSiblings ? 660 : 550}
      onSubmit={saveName}
      onSaved={showNextStep}
    >
      {isNameless && (
        <Field label="Tingkat (boleh dilewati)">
          <LevelControl value={levelId} onChange={setSelectedLevelId} />
        </Field>
      )}
    </NameForm>
  );
}
