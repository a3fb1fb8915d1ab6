import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Mascot } from '@/components/Mascot';
import { Picture } from '@/components/Picture';
import { RoundButton } from '@/components/RoundButton';
import { getUnitOfActivity } from '@/curriculum/catalog';
import { SESSION_END_UTTERANCE } from '@/data/narration/lines/session';
import { useNarrationOnFocus } from '@/hooks/useNarrationOnFocus';
import { useNarrator } from '@/hooks/useNarrator';
import type { Attempt } from '@/progress/progressDocument';
import { getTextSize } from '@/theme/textSize';
import { palettes, sizes, spacing } from '@/theme/tokens';
import { ActivityBackground } from '../activity/ActivityBackground';
import { FallbackCaption } from '../FallbackCaption';
import { SessionSteps } from './SessionSteps';

interface SessionEndProps {
  attempts: readonly Attempt[];
  onExit: () => void;
}

/** The stopping point: the session's stars, and a screen-free idea for what was hardest. */
export function SessionEnd({ attempts, onExit }: SessionEndProps) {
  const narrator = useNarrator();
  useNarrationOnFocus(SESSION_END_UTTERANCE);
  useEffect(() => narrator.playEffect('fanfare'), [narrator]);
  const { width, height } = useWindowDimensions();
  const mascotSize = Math.min(width * 0.5, height * 0.45 - 140);
  const starSize = mascotSize * 0.8;
  const isTablet = Math.min(width, height) >= sizes.tabletWidth;

  const starCount = attempts.reduce((total, { stars }) => total + stars, 0);
  const hardestAttempt = attempts.reduce((hardest, attempt) =>
    attempt.wrong > hardest.wrong ? attempt : hardest,
  );

  return (
    <ActivityBackground subjectId="hitung">
      <SafeAreaView testID="session-end" style={styles.page}>
        <AppText variant="display" role="heading" style={getTextSize(20 + mascotSize / 14)}>
          Belajar selesai!
        </AppText>
        <SessionSteps attempts={attempts} />
        <View style={styles.mascotRow}>
          <Picture pictureKey="result_rays" size={mascotSize * 2.4} style={styles.rays} />
          <Mascot pose="wave" size={mascotSize} />
          <View
            testID="session-star-count"
            accessible
            role="img"
            accessibilityLabel={`${starCount} bintang`}
            style={styles.star}
          >
            <Picture pictureKey="ui_star" size={starSize} />
            <AppText
              variant="display"
              style={[
                styles.starCount,
                getTextSize(starSize * 0.28),
                { paddingTop: starSize * 0.08 },
              ]}
            >
              {starCount}
            </AppText>
          </View>
        </View>
        <FallbackCaption />
        <Card style={styles.idea}>
          <AppText
            variant="overline"
            maxFontSizeMultiplier={1.2}
            style={isTablet && getTextSize(15)}
          >
            Main di Rumah
          </AppText>
          <AppText variant="body" maxFontSizeMultiplier={1.2} style={isTablet && getTextSize(21)}>
            {getUnitOfActivity(hardestAttempt.activityId).homeIdea}
          </AppText>
        </Card>
        <RoundButton
          testID="session-exit"
          icon="home"
          palette={palettes.highlight}
          scale={1.25}
          accessibilityLabel="Kembali ke beranda"
          onPress={onExit}
        />
      </SafeAreaView>
    </ActivityBackground>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly', padding: spacing.inner },
  mascotRow: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    zIndex: -1,
  },
  rays: { position: 'absolute' },
  star: { alignItems: 'center', justifyContent: 'center' },
  starCount: { position: 'absolute' },
  idea: { maxWidth: sizes.parentContentWidth, gap: spacing.tiny, paddingVertical: spacing.inner },
});
