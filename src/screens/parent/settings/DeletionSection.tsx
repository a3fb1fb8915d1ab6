import { useState } from 'react';
import { LinkRow } from '@/components/parent/LinkRow';
import { Section } from '@/components/parent/Section';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useIsParentUnlocked } from '@/hooks/useIsParentUnlocked';
import { useProfiles } from '@/hooks/useProfiles';
import { DeletionDialog, type Deletion } from './DeletionDialog';

export function DeletionSection() {
  const profile = useActiveProfile();
  const hasSiblings = useProfiles().length > 1;
  const isUnlocked = useIsParentUnlocked();
  const [deletion, setDeletion] = useState<Deletion>();
  return (
    <Section title="Hapus data">
      <LinkRow
        isDestructive
        icon="refresh-outline"
        title="Atur ulang kemajuan"
        description={`${profile.name} mulai lagi dari awal.`}
        onPress={() => setDeletion({ operation: 'resetProgress', profile })}
        testID="reset-progress"
      />
      {hasSiblings && (
        <LinkRow
          isDestructive
          icon="trash-outline"
          title="Hapus profil"
          description={`Profil ${profile.name} dihapus dari perangkat ini.`}
          onPress={() => setDeletion({ operation: 'deleteProfile', profile })}
          testID="delete-profile"
        />
      )}
      {deletion && isUnlocked && (
        <DeletionDialog {...deletion} onClose={() => setDeletion(undefined)} />
      )}
    </Section>
  );
}
