import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Dialog } from '@/components/Dialog';
import { Field } from '@/components/parent/Field';
import { LinkRow } from '@/components/parent/LinkRow';
import { Notice } from '@/components/parent/Notice';
import { Section } from '@/components/parent/Section';
import { TextButton } from '@/components/TextButton';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useIsParentUnlocked } from '@/hooks/useIsParentUnlocked';
import { useOperation } from '@/hooks/useOperation';
import { useProfiles } from '@/hooks/useProfiles';
import { useStores } from '@/hooks/useStores';
import type { ChildProfile } from '@/profiles/profileDocument';

const DELETION_TEXTS = {
  resetProgress: {
    object: 'kemajuan',
    deletedData:
      'Bintang, stiker, tantangan, catatan hari berturut-turut, hasil mewarnai, dan laporan, termasuk cadangannya.',
    keptData: 'Semua pembelian, serta nama, gambar, dan pengaturan anak.',
  },
  deleteProfile: {
    object: 'profil',
    deletedData:
      'Nama, pengaturan, bintang, stiker, dan seluruh kemajuan anak ini, termasuk cadangannya.',
    keptData: 'Semua pembelian.',
  },
};

interface Deletion {
  operation: keyof typeof DELETION_TEXTS;
  profile: ChildProfile;
}

export function DeletionSection() {
  const profile = useActiveProfile();
  const hasSiblings = useProfiles().length > 1;
  const isUnlocked = useIsParentUnlocked();
  const [deletion, setDeletion] = useState<Deletion>();
  return (
    <Section title="Hapus data">
      <LinkRow
        icon="refresh-outline"
        title="Atur ulang kemajuan"
        description={`${profile.name} mulai lagi dari awal.`}
        onPress={() => setDeletion({ operation: 'resetProgress', profile })}
        testID="reset-progress"
      />
      {hasSiblings && (
        <LinkRow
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

function DeletionDialog({ operation, profile, onClose }: Deletion & { onClose: () => void }) {
  const profileStore = useStores().profiles;
  const hasSiblings = useProfiles().length > 1;
  const { hasFailed, runOperation } = useOperation();
  const [step, setStep] = useState<'request' | 'confirmation' | 'result'>('request');
  const { object, deletedData, keptData } = DELETION_TEXTS[operation];
  const target = `${object} ${profile.name}`;
  const titles = {
    request: `Hapus ${target}?`,
    confirmation: `Yakin ingin menghapus ${target}?`,
    result: 'Sudah dihapus',
  };
  const cancelButton = <TextButton label="Batal" onPress={onClose} testID="deletion-cancel" />;

  function confirmDeletion() {
    void runOperation(
      () => profileStore.getState()[operation](profile.id),
      () => setStep('result'),
    );
  }

  return (
    <Dialog title={titles[step]} onClose={onClose} testID="deletion-dialog">
      {step === 'request' && (
        <>
          <AppText variant="body">Data yang sudah dihapus tidak bisa dikembalikan.</AppText>
          <TextButton
            variant="secondary"
            label="Lanjutkan"
            onPress={() => setStep('confirmation')}
            testID="deletion-continue"
          />
          {cancelButton}
        </>
      )}
      {step === 'confirmation' && (
        <>
          <Field label="Dihapus">
            <AppText variant="body">{deletedData}</AppText>
          </Field>
          <Field label="Tetap ada">
            <AppText variant="body">
              {hasSiblings ? `${keptData} Data anak lain tidak berubah.` : keptData}
            </AppText>
          </Field>
          {hasFailed && (
            <Notice
              variant="error"
              message="Penghapusan belum selesai karena penyimpanan perangkat bermasalah. Coba lagi."
            />
          )}
          {/* The button order is reversed, so a double tap cannot pass both steps. */}
          {cancelButton}
          <TextButton
            variant="danger"
            label={`Ya, hapus ${object}`}
            onPress={confirmDeletion}
            testID="deletion-confirm"
          />
        </>
      )}
      {step === 'result' && (
        <>
          <Notice
            variant="success"
            message={`Data ${target} sudah dihapus. Pembelian tetap ada.`}
          />
          <TextButton label="Tutup" onPress={onClose} testID="deletion-close" />
        </>
      )}
    </Dialog>
  );
}
