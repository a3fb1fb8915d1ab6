import { useEffect, useRef, useState } from 'react';
import { createAudioController, type AudioController } from '@/audio/createAudioController';
import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/TextButton';
import { CALL_PARENT_UTTERANCE } from '@/data/narration/lines/system';
import type { HydrationFailure } from '@/hooks/useStoreHydration';
import { colors } from '@/theme/tokens';
import type { VolumeMonitor } from '@/types/services';
import { CallParentPicture } from './CallParentPicture';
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
  volumeMonitor: VolumeMonitor;
  isRetrying: boolean;
  onRetry: () => void;
}

/** Shown in place of the app while stored data cannot be used, so that nothing overwrites it. */
export function StorageNoticeScreen(props: StorageNoticeScreenProps) {
  const { failure, volumeMonitor, isRetrying, onRetry } = props;
  const { title, parentMessage } = NOTICES[failure];
  const [hasRetried, setHasRetried] = useState(false);
  const audioRef = useRef<AudioController>(null);
  const repeatNarration = () => void audioRef.current?.playUtterance(CALL_PARENT_UTTERANCE);

  // The stores, which own the app's audio controller, do not exist while this screen shows.
  useEffect(() => {
    const audio = createAudioController(volumeMonitor);
    audioRef.current = audio;
    void audio.playUtterance(CALL_PARENT_UTTERANCE);
    return () => audio.release();
  }, [volumeMonitor]);

  function retryHydration() {
    setHasRetried(true);
    onRetry();
  }

  return (
    <NoticePage
      childTitle="Panggil Ayah atau Bunda"
      renderPicture={(width) => <CallParentPicture width={width} onPress={repeatNarration} />}
      testID="storage-notice"
    >
      <AppText variant="section">{title}</AppText>
      <AppText variant="body">{parentMessage}</AppText>
      <TextButton
        label="Coba lagi"
        disabled={isRetrying}
        onPress={retryHydration}
        testID="storage-notice-retry"
      />
      {hasRetried && (
        <AppText
          variant="body"
          role="alert"
          aria-live="polite"
          style={!isRetrying && { color: colors.danger }}
        >
          {isRetrying ? 'Sedang mencoba…' : 'Masih belum berhasil.'}
        </AppText>
      )}
    </NoticePage>
  );
}
