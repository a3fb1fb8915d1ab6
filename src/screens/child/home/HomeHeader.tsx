import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CounterPill } from '@/components/CounterPill';
import { RoundButton } from '@/components/RoundButton';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useProgress } from '@/hooks/useProgress';
import { useStores } from '@/hooks/useStores';
import { PARENT_AREA_UTTERANCE } from '@/data/narration/lines/home';
import { getStarCount } from '@/progress/stars';
import { getDisplayedStreak } from '@/progress/streak';
import { spacing } from '@/theme/tokens';

export function HomeHeader() {
  const navigation = useNavigation();
  const { audio } = useStores();
  const progress = useProgress();
  const starCount = getStarCount(progress);
  const streakDayCount = getDisplayedStreak(progress.streak, useCurrentTime());

  function openParentArea() {
    // Unlike a screen's narrator, the controller goes on speaking over the Parent Lock.
    void audio.playUtterance(PARENT_AREA_UTTERANCE);
    navigation.navigate('ParentLock', { destination: 'ParentHome' });
  }

  return (
    <View style={styles.header}>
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
      <RoundButton
        icon="parent"
        accessibilityLabel="Untuk orang tua"
        onPress={openParentArea}
        style={styles.parentButton}
        testID="parent-button"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  parentButton: { marginLeft: 'auto' },
});
