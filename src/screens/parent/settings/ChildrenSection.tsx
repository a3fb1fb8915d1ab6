import { useNavigation } from '@react-navigation/native';
import { ParentIcon } from '@/components/parent/ParentIcon';
import { Section } from '@/components/parent/Section';
import { TextButton } from '@/components/TextButton';
import { useProfiles } from '@/hooks/useProfiles';
import { PROFILE_IDS } from '@/profiles/profileDocument';
import { ChildList } from '../profiles/ChildList';

export function ChildrenSection() {
  const navigation = useNavigation();
  const canAddChild = useProfiles().length < PROFILE_IDS.length;
  return (
    <Section
      title="Anak di perangkat ini"
      description={`Paling banyak ${PROFILE_IDS.length} anak. Kemajuan dan pengaturan terpisah; pembelian dipakai bersama.`}
    >
      <ChildList />
      {canAddChild && (
        <TextButton
          variant="secondary"
          label="Tambah anak"
          icon={<ParentIcon name="add" />}
          onPress={() => navigation.navigate('AddChild')}
          testID="add-child"
        />
      )}
    </Section>
  );
}
