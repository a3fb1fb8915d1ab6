import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice, type NoticeProps } from '@/components/parent/Notice';
import { ParentIcon } from '@/components/parent/ParentIcon';
import { ProgressBar } from '@/components/parent/ProgressBar';
import { TextButton } from '@/components/TextButton';
import { usePackLibrary } from '@/hooks/usePackLibrary';
import type { PackFailure } from '@/stores/packLibraryStore';
import { sizes, spacing } from '@/theme/tokens';
import type { MonthlyPack } from '@/types/monthlyPacks';
import { PackHeading } from './PackHeading';
import { useSubscriptionOffer } from './useSubscriptionOffer';

const OFFLINE_MESSAGE = 'Butuh internet untuk mengunduh';

const FAILURE_NOTICES: Record<PackFailure, NoticeProps> = {
  network: { variant: 'info', message: OFFLINE_MESSAGE },
  corrupt: {
    variant: 'error',
    message: OFFLINE_MESSAGE,
    detail: 'Berkas paket rusak. Coba unduh lagi.',
  },
  storage: {
    variant: 'error',
    message: OFFLINE_MESSAGE,
    detail: 'Penyimpanan penuh. Kosongkan sebagian, lalu coba lagi.',
  },
  read: {
    variant: 'error',
    message:
      'Data paket di perangkat ini gagal dibaca. Coba lagi; jika masih gagal, mulai ulang perangkat.',
  },
  newerSchema: {
    variant: 'error',
    message:
      'Data paket disimpan oleh Kunang versi yang lebih baru. Perbarui Kunang di toko aplikasi.',
  },
};

export function PackCard({ pack, isSubscribed }: { pack: MonthlyPack; isSubscribed: boolean }) {
  const { id, theme, downloaded } = pack;
  const navigation = useNavigation();
  const openOffer = useSubscriptionOffer();
  const { isOffline, operations, downloadPack, openPack } = usePackLibrary();
  const progress = operations[id]?.progress;
  const failure = operations[id]?.failure ?? (isOffline && !downloaded ? 'network' : undefined);

  async function openWorksheets() {
    if ((await openPack(id)) && navigation.isFocused())
      navigation.navigate('WorksheetList', { source: { packId: id } });
  }

  function renderAction() {
    if (!isSubscribed) {
      return (
        <TextButton
          variant="secondary"
          label="Buka dengan langganan"
          onPress={() => openOffer(theme)}
          testID={`pack-offer-${id}`}
        />
      );
    }
    if (downloaded) {
      return (
        <>
          <AppText variant="caption">Sudah diunduh. Bisa dicetak tanpa internet.</AppText>
          <TextButton
            label="Buka paket"
            onPress={() => void openWorksheets()}
            testID={`pack-open-${id}`}
          />
        </>
      );
    }
    if (progress === undefined) {
      return (
        <TextButton
          variant="secondary"
          label="Unduh"
          icon={<ParentIcon name="download-outline" size={18} />}
          onPress={() => void downloadPack(id)}
          testID={`pack-download-${id}`}
        />
      );
    }
    const percentage = Math.round(progress * 100);
    return (
      <View
        accessible
        role="progressbar"
        accessibilityLabel={`Mengunduh ${theme}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.progress}
      >
        <AppText variant="button">Mengunduh… {percentage}%</AppText>
        <ProgressBar fraction={progress} />
      </View>
    );
  }

  return (
    <Card testID={`pack-card-${id}`}>
      <PackHeading pack={pack} isLocked={!isSubscribed} />
      {failure && progress === undefined && <Notice {...FAILURE_NOTICES[failure]} />}
      {renderAction()}
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center', gap: spacing.small, minHeight: sizes.parentTarget },
});
