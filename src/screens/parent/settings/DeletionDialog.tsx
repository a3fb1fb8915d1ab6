import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Dialog } from '@/components/Dialog';
import { Field } from '@/components/parent/Field';
import { Notice } from '@/components/parent/Notice';
import { TextButton } from '@/components/TextButton';
import { useOperation } from '@/hooks/useOperation';
import { useProfiles } from '@/hooks/useProfiles';
import { useStores } from '@/hooks/useStores';
import type { ChildProfile } from '@/profiles/profileDocument';
import { ChildLabel } from '../profiles/ChildLabel';

const DELETION_TEXTS = {
  resetProgress: {
    titles: {
      request: 'Atur ulang kemajuan?',
      confirmation: 'Yakin ingin mengatur ulang?',
      result: 'Kemajuan sudah diatur ulang',
    },
    warning: 'Seluruh kemajuan belajar anak ini akan dihapus dan tidak bisa dikembalikan.',
    confirmLabel: 'Ya, hapus kemajuan',
    deletedData:
      'Bintang, stiker, tantangan, catatan hari berturut-turut, hasil mewarnai, dan laporan, termasuk cadangannya.',
    keptData: 'Semua pembelian, serta nama, gambar, dan pengaturan anak.',
  },
  deleteProfile: {
    titles: {
      request: 'Hapus profil?',
      confirmation: 'Yakin ingin menghapus?',
      result: 'Profil sudah dihapus',
    },
    warning: 'Profil dan kemajuan belajar anak ini akan dihapus dan tidak bisa dikembalikan.',
    confirmLabel: 'Ya, hapus profil',
    deletedData:
      'Nama, pengaturan, bintang, stiker, dan seluruh kemajuan anak ini, termasuk cadangannya.',
    keptData: 'Semua pembelian.',
  },
};

export interface Deletion {
  operation: keyof typeof DELETION_TEXTS;
  profile: ChildProfile;
}

export function DeletionDialog({
  operation,
  profile,
  onClose,
}: Deletion & { onClose: () => void }) {
  const profileStore = useStores().profiles;
  const hasSiblings = useProfiles().length > 1;
  const { hasFailed, runOperation } = useOperation();
  const [step, setStep] = useState<'request' | 'confirmation' | 'result'>('request');
  const { titles, warning, confirmLabel, deletedData, keptData } = DELETION_TEXTS[operation];
  const cancelButton = <TextButton label="Batal" onPress={onClose} testID="deletion-cancel" />;

  function confirmDeletion() {
    void runOperation(
      () => profileStore.getState()[operation](profile.id),
      () => setStep('result'),
    );
  }

  return (
    <Dialog title={titles[step]} onClose={onClose} testID="deletion-dialog">
      <ChildLabel profile={profile} />
      {step === 'request' && (
        <>
          <AppText variant="body">{warning}</AppText>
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
            label={confirmLabel}
            onPress={confirmDeletion}
            testID="deletion-confirm"
          />
        </>
      )}
      {step === 'result' && (
        <>
          <Notice variant="success" message="Datanya sudah dihapus. Pembelian tetap ada." />
          <TextButton label="Tutup" onPress={onClose} testID="deletion-close" />
        </>
      )}
    </Dialog>
  );
}
