import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Field } from '@/components/parent/Field';
import type { LevelId } from '@/data/levels';
import { useProfiles } from '@/hooks/useProfiles';
import { useStores } from '@/hooks/useStores';
import { getUnusedAvatarIds } from '@/profiles/profileList';
import { getElement } from '@/utils/array';
import { AvatarField } from './profiles/AvatarField';
import { LevelControl } from './profiles/LevelControl';
import { NameForm } from './profiles/NameForm';

export function AddChildScreen() {
  const navigation = useNavigation();
  const profileStore = useStores().profiles;
  const profiles = useProfiles();
  const [avatarId, setAvatarId] = useState(() => getElement(getUnusedAvatarIds(profiles), 0));
  const [levelId, setLevelId] = useState<LevelId>('preschool');

  return (
    <NameForm
      title="Tambah anak"
      description="Tiap anak punya bintang dan pengaturan sendiri. Pembelian dipakai bersama."
      initialName=""
      submitLabel="Tambahkan"
      reservedHeight={720}
      onSubmit={(name) => profileStore.getState().addProfile({ name, avatarId, levelId })}
      onSaved={() => navigation.goBack()}
    >
      <AvatarField value={avatarId} onChange={setAvatarId} />
      <Field label="Tingkat">
        <LevelControl value={levelId} onChange={setLevelId} />
      </Field>
    </NameForm>
  );
}
