import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppText } from '@/components/AppText';
import { MascotCard } from '@/components/parent/MascotCard';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsParentUnlocked } from '@/hooks/useIsParentUnlocked';
import { usePackLibrary } from '@/hooks/usePackLibrary';
import { useTierAccess } from '@/hooks/useTierAccess';
import { listPacks } from '@/monthlyPacks/packList';
import { ParentPage } from './ParentPage';
import { PackCard } from './worksheets/PackCard';

export function MonthlyPacksScreen() {
  const isFocused = useIsFocused();
  const isUnlocked = useIsParentUnlocked();
  const isSubscribed = useTierAccess()('subscription');
  const { records, unpublishedIds, refreshPacks } = usePackLibrary();
  const packs = listPacks(records, unpublishedIds, useCurrentTime());

  useEffect(() => {
    if (isFocused && isUnlocked) void refreshPacks();
  }, [isFocused, isUnlocked, refreshPacks]);

  return (
    <ParentPage title="Paket Bulanan" testID="monthly-packs">
      {packs.length === 0 ? (
        <MascotCard
          pose="think"
          title="Belum ada paket"
          message="Periksa apakah tanggal di perangkat ini sudah benar."
        />
      ) : (
        <AppText variant="body">
          Setiap bulan ada lembar kerja baru tentang hari istimewa pada bulan itu.
        </AppText>
      )}
      {packs.map((pack) => (
        <PackCard key={pack.id} pack={pack} isSubscribed={isSubscribed} />
      ))}
    </ParentPage>
  );
}
