import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/Card';
import { DeferredContent } from '@/components/DeferredContent';
import { LinkRow } from '@/components/parent/LinkRow';
import { MascotCard } from '@/components/parent/MascotCard';
import { getAllUnits } from '@/curriculum/catalog';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useProgress } from '@/hooks/useProgress';
import { describeUsage } from '@/profiles/profileMessages';
import { getUsedSeconds } from '@/profiles/timeLimit';
import { getLocalDay } from '@/progress/localDay';
import { getRecentUnits } from '@/progress/recentUnits';
import { getStarCount } from '@/progress/stars';
import { getElement } from '@/utils/array';
import { HomeActivityCard } from './HomeActivityCard';
import { ParentPage } from './ParentPage';
import { PARENT_TABS } from './parentTabs';

export function ParentHomeScreen() {
  const navigation = useNavigation();
  const childName = useActiveProfile().name;
  const progress = useProgress();
  const starCount = getStarCount(progress);
  const today = getLocalDay(useCurrentTime());
  const usageText = describeUsage(childName, getUsedSeconds(progress, today));
  const units = getAllUnits();
  const suggestedUnit = getRecentUnits(progress, units)[0] ?? getElement(units, 0);

  return (
    <ParentPage title="Orang Tua" testID="parent-home">
      <MascotCard
        pose="wave"
        overline="Kunang"
        title="Halo, Ayah dan Bunda"
        message={
          starCount > 0
            ? `${usageText} Seluruhnya sudah terkumpul ${starCount} bintang.`
            : `Temani ${childName} meraih bintang pertamanya.`
        }
      />
      <Card>
        {PARENT_TABS.map(({ name, outlineIcon, title, description }) => (
          <LinkRow
            key={name}
            icon={outlineIcon}
            title={title}
            description={description}
            onPress={() => navigation.navigate('ParentTabs', { screen: name })}
            testID={`parent-link-${name.toLowerCase()}`}
          />
        ))}
        <LinkRow
          icon="home-outline"
          title="Main di Rumah"
          description="Ide bermain bersama tanpa layar"
          onPress={() => navigation.navigate('HomeActivities')}
          testID="parent-link-home-activities"
        />
      </Card>
      <DeferredContent>
        <HomeActivityCard
          unit={suggestedUnit}
          overline="Ide main di rumah"
          testID="parent-home-idea"
        />
      </DeferredContent>
    </ParentPage>
  );
}
