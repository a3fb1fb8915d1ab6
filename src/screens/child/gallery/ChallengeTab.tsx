import { useState } from 'react';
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
const MIN_MASCOT_SIZE = 80;

/** Takes the height that the cards and a caption leave, and is hidden when that is too little. */
function FlexibleMascot({ isCheering }: { isCheering: boolean }) {
  const [size, setSize] = useState(0);
  return (
    <View
      style={styles.mascotArea}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.height)}
    >
      {size >= MIN_MASCOT_SIZE && (
        <Mascot pose={isCheering ? 'cheer' : 'encourage'} size={size} style={styles.mascot} />
      )}
    </View>
  );
}

export function ChallengeTab({ width }: { width: number }) {
  const progress = useProgress();
  const now = useCurrentTime();
  useNarrationOnFocus([REWARD_LINES.challenges]);
  const challenges = getWeeklyChallenges(progress, getLocalDay(now));
  const { height } = useWindowDimensions();
  const isLandscape = width > height;
  const cardWidth = Math.min(isLandscape ? width / 2 - spacing.inner : width, MAX_CARD_WIDTH);

  return (
    <ScrollView contentContainerStyle={styles.content} showsVerticalScrollIndicator={false}>
      <FlexibleMascot isCheering={challenges.every(({ done }) => done)} />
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
  mascotArea: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center' },
  mascot: { position: 'absolute' },
  cards: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
