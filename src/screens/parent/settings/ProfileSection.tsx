import { useNavigation } from '@react-navigation/native';
import { Field } from '@/components/parent/Field';
import { LinkRow } from '@/components/parent/LinkRow';
import { Section } from '@/components/parent/Section';
import { SegmentedControl } from '@/components/parent/SegmentedControl';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useUpdateActiveProfile } from '@/hooks/useUpdateActiveProfile';
import { AvatarField } from '../profiles/AvatarField';
import { LevelControl } from '../profiles/LevelControl';

const HANDEDNESS_OPTIONS = [
  { value: 'left', label: 'Kiri' },
  { value: 'right', label: 'Kanan' },
] as const;

export function ProfileSection() {
  const navigation = useNavigation();
  const profile = useActiveProfile();
  const updateProfile = useUpdateActiveProfile();
  return (
    <Section title="Profil anak">
      <LinkRow
        icon="create-outline"
        title={profile.name}
        description="Ubah nama"
        onPress={() => navigation.navigate('ChildName')}
        testID="settings-name"
      />
      <AvatarField value={profile.avatarId} onChange={(avatarId) => updateProfile({ avatarId })} />
      <Field label="Tingkat" hint="Menentukan dari mana “Ayo Belajar” dimulai.">
        <LevelControl value={profile.levelId} onChange={(levelId) => updateProfile({ levelId })} />
      </Field>
      <Field
        label="Tangan dominan"
        hint="Panah panduan menulis diletakkan agar tidak tertutup tangan."
      >
        <SegmentedControl
          accessibilityLabel="Tangan dominan"
          options={HANDEDNESS_OPTIONS}
          value={profile.handedness}
          onChange={(handedness) => updateProfile({ handedness })}
          testID="handedness"
        />
      </Field>
    </Section>
  );
}
