import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/parent/Notice';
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
      <AppText variant="body">
        Setiap bulan ada lembar kerja baru tentang hari istimewa pada bulan itu.
      </AppText>
      {packs.length === 0 && (
        <Notice
          variant="info"
          message="Belum ada paket yang terbit. Periksa apakah tanggal di perangkat ini sudah benar."
        />
      )}
      {packs.map((pack) => (
        <PackCard key={pack.id} pack={pack} isSubscribed={isSubscribed} />
      ))}
    </ParentPage>
  );
}
