import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { Dialog } from '@/components/Dialog';
import { TextButton } from '@/components/TextButton';
import { CALL_PARENT_UTTERANCE } from '@/data/narration/lines/system';
import { useIsParentUnlocked } from '@/hooks/useIsParentUnlocked';
import { useStores } from '@/hooks/useStores';
import { CallParentPicture } from './CallParentPicture';
import { useNoticeNarration } from './useNoticeNarration';

/** Fits the dialog at 320 px. */
const PICTURE_WIDTH = 236;

const WRITE_WARNING = {
  title: 'Ayah, Bunda: data belum tersimpan',
  message:
    'Penyimpanan perangkat mungkin penuh. Kosongkan sedikit ruang tanpa menutup Kunang supaya perubahan terbaru tidak hilang. Kunang terus mencoba menyimpan.',
};

const LOSS_WARNING = {
  title: 'Ayah, Bunda: data belajar rusak',
  message:
    'Kemajuan belajar di perangkat ini rusak dan tidak bisa dipulihkan dari cadangan, jadi bintang dimulai lagi dari nol. Mohon maaf.',
};

/** Tells the parent of a storage fault. A child may dismiss it, so it returns on the next focus. */
export function StorageWarning() {
  const { storage, progress } = useStores();
  const hasFailingWrite = useStore(storage.status, (state) => state.hasFailingWrite);
  const { hasUnreportedLoss, acknowledgeLoss } = useStore(progress);
  if (!useIsFocused()) return null;
  if (hasUnreportedLoss) return <WarningDialog {...LOSS_WARNING} onClose={acknowledgeLoss} />;
  return hasFailingWrite && <WriteWarning />;
}

function WriteWarning() {
  const [isDismissed, setIsDismissed] = useState(false);
  return !isDismissed && <WarningDialog {...WRITE_WARNING} onClose={() => setIsDismissed(true)} />;
}

function ChildInstruction() {
  const repeatNarration = useNoticeNarration(CALL_PARENT_UTTERANCE);
  return <CallParentPicture width={PICTURE_WIDTH} onPress={repeatNarration} />;
}

interface WarningDialogProps {
  title: string;
  message: string;
  onClose: () => void;
}

function WarningDialog({ title, message, onClose }: WarningDialogProps) {
  const isChildScreen = !useIsParentUnlocked();
  return (
    <Dialog title={title} onClose={onClose} testID="storage-warning">
      {isChildScreen && <ChildInstruction />}
      <AppText variant="body">{message}</AppText>
      <TextButton label="Mengerti" onPress={onClose} testID="storage-warning-close" />
    </Dialog>
  );
}
