import type { FallbackProps } from 'react-error-boundary';
import { RoundButton } from '@/components/RoundButton';
import { palettes } from '@/theme/tokens';
import { NoticePage } from './NoticePage';

/** Replaces the navigator after a render error. Resetting remounts it on its first route. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <NoticePage
      title="Ups! Ayo, mulai lagi."
      parentMessage="Halaman tadi mengalami gangguan. Semua bintang dan kemajuan belajar tetap aman. Sentuh tombol rumah untuk kembali."
      testID="recovery-screen"
    >
      <RoundButton
        icon="home"
        palette={palettes.highlight}
        scale={1.5}
        accessibilityLabel="Kembali ke beranda"
        onPress={() => resetErrorBoundary()}
        testID="recovery-home"
      />
    </NoticePage>
  );
}
