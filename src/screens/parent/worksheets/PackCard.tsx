import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/parent/Notice';
import { ParentIcon } from '@/components/parent/ParentIcon';
import { TextButton } from '@/components/TextButton';
import { usePackLibrary } from '@/hooks/usePackLibrary';
import type { PackFailure } from '@/stores/packLibraryStore';
import { colors, palettes, radii, sizes, spacing } from '@/theme/tokens';
import type { MonthlyPack } from '@/types/monthlyPacks';
import { PackHeading } from './PackHeading';
import { useSubscriptionOffer } from './useSubscriptionOffer';

const OFFLINE_MESSAGE = 'Butuh internet untuk mengunduh';

const FAILURE_MESSAGES: Record<PackFailure, string> = {
  network: OFFLINE_MESSAGE,
  corrupt: `${OFFLINE_MESSAGE}\nBerkas paket rusak. Coba unduh lagi.`,
  storage: `${OFFLINE_MESSAGE}\nPenyimpanan penuh. Kosongkan sebagian, lalu coba lagi.`,
  read: 'Paket belum bisa dibuka. Coba lagi.',
  newerSchema: 'Paket disimpan oleh versi yang lebih baru. Perbarui Kunang untuk membukanya.',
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
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percentage}%` }]} />
        </View>
      </View>
    );
  }

  return (
    <Card testID={`pack-card-${id}`}>
      <PackHeading pack={pack} isLocked={!isSubscribed} />
      {failure && progress === undefined && (
        <Notice
          variant={failure === 'network' ? 'info' : 'error'}
          message={FAILURE_MESSAGES[failure]}
        />
      )}
      {renderAction()}
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center', gap: spacing.small, minHeight: sizes.parentTarget },
  track: { height: 7, overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.track },
  bar: { flex: 1, backgroundColor: palettes.action.base },
});
