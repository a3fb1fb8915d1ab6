import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { Dialog } from '@/components/Dialog';
import { RoundButton } from '@/components/RoundButton';
import { useStores } from '@/hooks/useStores';
import { palettes } from '@/theme/tokens';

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

interface WarningDialogProps {
  title: string;
  message: string;
  onClose: () => void;
}

function WarningDialog({ title, message, onClose }: WarningDialogProps) {
  return (
    <Dialog title={title} onClose={onClose} testID="storage-warning">
      <AppText variant="body">{message}</AppText>
      <RoundButton
        icon="check"
        palette={palettes.highlight}
        accessibilityLabel="Mengerti"
        onPress={onClose}
        style={styles.button}
        testID="storage-warning-close"
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center' } });
