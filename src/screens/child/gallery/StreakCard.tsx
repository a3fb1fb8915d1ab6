import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Picture } from '@/components/Picture';
import { DAYS } from '@/curriculum/kelas1/visuals/calendar';
import { getLocalDay } from '@/progress/localDay';
import type { Progress } from '@/progress/progressDocument';
import { createStreakUtterance } from '@/progress/rewardSpeech';
import { getDisplayedStreak } from '@/progress/streak';
import { getWeekActivity } from '@/progress/weekActivity';
import { getTextSize } from '@/theme/textSize';
import { colors, palettes, radii, shadows, spacing } from '@/theme/tokens';
import { getElement } from '@/utils/array';
import { SpeakingButton } from './SpeakingButton';

interface StreakCardProps {
  progress: Progress;
  now: number;
  width: number;
}

export function StreakCard({ progress, now, width }: StreakCardProps) {
  const dayCount = getDisplayedStreak(progress.streak, now);
  const days = getWeekActivity(progress, getLocalDay(now));
  const activeDayNames = DAYS.filter((_, index) => getElement(days, index).isActive);
  const daySize = width * 0.098;

  return (
    <SpeakingButton
      testID="streak-card"
      accessibilityLabel={[`${dayCount} hari berturut-turut`, ...activeDayNames].join(', ')}
      utterance={createStreakUtterance(dayCount)}
      style={[styles.card, { width, minHeight: width * 0.287, padding: width * 0.03 }]}
    >
      <View style={[styles.center, { width: width * 0.19 }]}>
        <Picture
          pictureKey="ui_flame"
          size={width * 0.12}
          tintColor={dayCount === 0 ? palettes.locked.base : undefined}
        />
        <AppText variant="childTitle" style={getTextSize(width * (dayCount < 100 ? 0.044 : 0.036))}>
          {dayCount} hari
        </AppText>
      </View>
      {days.map(({ isActive, isToday }, index) => (
        <View key={index} style={styles.day}>
          <View
            style={[
              styles.center,
              styles.circle,
              { width: daySize, height: daySize },
              isActive && styles.activeCircle,
              isToday && styles.todayCircle,
            ]}
          >
            {isActive && <Picture pictureKey="ui_flame" size={daySize * 0.68} />}
          </View>
          <AppText
            variant={isToday ? 'childTitle' : 'childBody'}
            style={getTextSize(daySize * 0.38)}
          >
            {getElement(DAYS, index).slice(0, 3)}
          </AppText>
        </View>
      ))}
    </SpeakingButton>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.scenery,
  },
  center: { alignItems: 'center', justifyContent: 'center' },
  day: { alignItems: 'center', gap: spacing.tiny },
  circle: { borderRadius: radii.full, backgroundColor: colors.track },
  activeCircle: { backgroundColor: palettes.highlight.tint },
  todayCircle: { borderWidth: 2, borderColor: colors.accentText },
});
