import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Glow } from '@/components/Glow';
import { Mascot } from '@/components/Mascot';
import { RoundButton } from '@/components/RoundButton';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import { RECOVERY_UTTERANCE } from '@/data/narration/lines/system';
import { palettes } from '@/theme/tokens';
import { NoticePage } from './NoticePage';
import { useNoticeNarration } from './useNoticeNarration';

/** Replaces the navigator after a render error. Resetting remounts it on its first route. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const targetSize = useChildTargetSize();
  useNoticeNarration(RECOVERY_UTTERANCE);

  const renderPicture = (width: number) => (
    <View style={[styles.row, { width }]}>
      <Mascot pose="point" size={width * 0.55} />
      <View style={styles.button}>
        <Glow size={width * 0.52} />
        <RoundButton
          icon="home"
          palette={palettes.highlight}
          scale={(width * 0.34) / targetSize}
          accessibilityLabel="Kembali ke beranda"
          onPress={() => resetErrorBoundary()}
          testID="recovery-home"
        />
      </View>
    </View>
  );

  return (
    <NoticePage
      childTitle="Ups! Ayo, mulai lagi."
      renderPicture={renderPicture}
      testID="recovery-screen"
    >
      <AppText variant="body">
        Halaman tadi mengalami gangguan. Semua bintang dan kemajuan belajar tetap aman. Sentuh
        tombol rumah untuk kembali.
      </AppText>
    </NoticePage>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
