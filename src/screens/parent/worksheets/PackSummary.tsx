import { useNavigation } from '@react-navigation/native';
import { Section } from '@/components/parent/Section';
import { TextButton } from '@/components/TextButton';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePackLibrary } from '@/hooks/usePackLibrary';
import { listPacks } from '@/monthlyPacks/packList';
import { PackHeading } from './PackHeading';

/** Shows the newest pack from what is on the phone. No request is made until the packs are opened. */
export function PackSummary({ isSubscribed }: { isSubscribed: boolean }) {
  const navigation = useNavigation();
  const { records, unpublishedIds } = usePackLibrary();
  const [newestPack] = listPacks(records, unpublishedIds, useCurrentTime());
  return (
    <Section title="Paket Bulanan">
      {newestPack && <PackHeading pack={newestPack} isLocked={!isSubscribed} />}
      <TextButton
        variant="secondary"
        label="Lihat paket bulanan"
        onPress={() => navigation.navigate('MonthlyPacks')}
        testID="monthly-packs-link"
      />
    </Section>
  );
}
