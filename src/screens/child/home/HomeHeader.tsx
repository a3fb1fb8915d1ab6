import { StyleSheet, View } from 'react-native';
import { CounterPill } from '@/components/CounterPill';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useProfiles } from '@/hooks/useProfiles';
import { useProgress } from '@/hooks/useProgress';
import { getStarCount } from '@/progress/stars';
import { getDisplayedStreak } from '@/progress/streak';
import { spacing } from '@/theme/tokens';
import { ParentButton } from '../ParentButton';
import { SwitchChildButton } from './SwitchChildButton';

export function HomeHeader() {
  const hasSiblings = useProfiles().length > 1;
  const progress = useProgress();
  const starCount = getStarCount(progress);
  const streakDayCount = getDisplayedStreak(progress.streak, useCurrentTime());

  return (
    <View style={styles.header}>
      <View style={styles.counters}>
        <CounterPill
          pictureKey="ui_star"
          count={starCount}
          accessibilityLabel={`${starCount} bintang`}
          testID="star-count"
        />
        <CounterPill
          pictureKey="ui_flame"
          count={streakDayCount}
          accessibilityLabel={`${streakDayCount} hari berturut-turut`}
          testID="streak-count"
        />
      </View>
      {hasSiblings && <SwitchChildButton />}
      <ParentButton destination="ParentHome" testID="parent-button" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  // Large counts wrap on a narrow phone, so the buttons stay on the screen.
  counters: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.small,
    rowGap: spacing.tiny,
  },
});
