import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Mascot } from '@/components/Mascot';
import { REWARD_LINES } from '@/data/narration/lines/rewards';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useNarrationOnFocus } from '@/hooks/useNarrationOnFocus';
import { useProgress } from '@/hooks/useProgress';
import { getWeeklyChallenges } from '@/progress/challenges';
import { getLocalDay } from '@/progress/localDay';
import { spacing } from '@/theme/tokens';
import { ChallengeCard } from './ChallengeCard';
import { StreakCard } from './StreakCard';

const MAX_CARD_WIDTH = 680;
/** A card's height with its gap, relative to its width. */
const ROW_HEIGHT_RATIO = 0.32;
/** The header, the tab bar and the safe areas. */
const RESERVED_HEIGHT = 260;
const MIN_MASCOT_SIZE = 80;

export function ChallengeTab({ width }: { width: number }) {
  const progress = useProgress();
  const now = useCurrentTime();
  useNarrationOnFocus([REWARD_LINES.challenges]);
  const challenges = getWeeklyChallenges(progress, getLocalDay(now));
  const { height } = useWindowDimensions();
  const isLandscape = width > height;
  const cardWidth = Math.min(isLandscape ? width / 2 - spacing.inner : width, MAX_CARD_WIDTH);
  const mascotSize =
    height - RESERVED_HEIGHT - (isLandscape ? 2 : 4) * ROW_HEIGHT_RATIO * cardWidth;

  return (
    <ScrollView contentContainerStyle={styles.content} showsVerticalScrollIndicator={false}>
      {mascotSize >= MIN_MASCOT_SIZE && (
        <Mascot
          pose={challenges.every(({ done }) => done) ? 'cheer' : 'encourage'}
          size={mascotSize}
        />
      )}
      <View style={[styles.cards, { width, gap: cardWidth / 32 }]}>
        <StreakCard progress={progress} now={now} width={cardWidth} />
        {challenges.map((challenge) => (
          <ChallengeCard key={challenge.id} challenge={challenge} width={cardWidth} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.inner,
  },
  cards: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
