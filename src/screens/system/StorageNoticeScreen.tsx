import { RoundButton } from '@/components/RoundButton';
import type { HydrationFailure } from '@/hooks/useStoreHydration';
import { palettes } from '@/theme/tokens';
import { NoticePage } from './NoticePage';

const NOTICES: Record<HydrationFailure, { title: string; parentMessage: string }> = {
  readFailed: {
    title: 'Data belum bisa dibuka',
    parentMessage:
      'Penyimpanan perangkat gagal dibaca. Tidak ada data yang dihapus. Coba lagi; jika masih gagal, kosongkan sedikit ruang, lalu mulai ulang perangkat.',
  },
  newerSchema: {
    title: 'Kunang perlu diperbarui',
    parentMessage:
      'Data di perangkat ini disimpan oleh Kunang versi yang lebih baru dan tetap utuh. Perbarui Kunang di toko aplikasi, tanpa menghapusnya, lalu buka lagi.',
  },
};

interface StorageNoticeScreenProps {
  failure: HydrationFailure;
  isRetrying: boolean;
  onRetry: () => void;
}

/** Shown in place of the app while stored data cannot be used, so that nothing overwrites it. */
export function StorageNoticeScreen({ failure, isRetrying, onRetry }: StorageNoticeScreenProps) {
  return (
    <NoticePage {...NOTICES[failure]} testID="storage-notice">
      <RoundButton
        icon="replay"
        palette={palettes.highlight}
        scale={1.5}
        accessibilityLabel="Coba lagi"
        disabled={isRetrying}
        onPress={onRetry}
        testID="storage-notice-retry"
      />
    </NoticePage>
  );
}
