import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Mascot } from '@/components/Mascot';
import { Picture } from '@/components/Picture';
import { RoundButton } from '@/components/RoundButton';
import { getUnitOfActivity } from '@/curriculum/catalog';
import { RESULT_LINES } from '@/data/narration/lines/player';
import { useNarrationOnFocus } from '@/hooks/useNarrationOnFocus';
import type { Attempt } from '@/progress/progressDocument';
import { createAwardUtterance } from '@/progress/rewardSpeech';
import { getAwardedStickerIds } from '@/progress/stickers';
import { getTextSize } from '@/theme/textSize';
import { palettes, spacing, subjectPalettes } from '@/theme/tokens';
import { getElement } from '@/utils/array';
import { FallbackCaption } from '../FallbackCaption';
import { ActivityBackground } from './ActivityBackground';
import { ResultStars } from './ResultStars';
import { StickerCelebration } from './StickerCelebration';

const TALL_WINDOW_HEIGHT = 1000;

interface ActivityResultProps {
  attempt: Attempt;
  onContinue: () => void;
  onRepeat?: () => void;
  onExit?: () => void;
  /** Shown above the buttons. */
  children?: ReactNode;
}

export function ActivityResult(props: ActivityResultProps) {
  const { attempt, onContinue, onRepeat, onExit, children } = props;
  const { subjectId } = getUnitOfActivity(attempt.activityId);
  const { title, speech } = getElement(RESULT_LINES, attempt.stars - 1);
  const stickerIds = getAwardedStickerIds(attempt);
  const hasStickers = stickerIds.length > 0;
  useNarrationOnFocus([...speech, ...createAwardUtterance(stickerIds)]);
  const { width, height } = useWindowDimensions();
  const starSize = Math.min(width * 0.28, height * 0.15);
  const fontSize = starSize * 0.34;

  return (
    <ActivityBackground subjectId={subjectId}>
      <SafeAreaView testID="activity-result" style={styles.page}>
        <ResultStars starCount={attempt.stars} size={starSize} />
        {hasStickers ? (
          <StickerCelebration
            stickerIds={stickerIds}
            width={width - 2 * spacing.gutter}
            maxHeight={starSize * 2.1}
          />
        ) : (
          <View style={[styles.center, styles.mascot]}>
            <Picture pictureKey="result_rays" size={starSize * 5} style={styles.rays} />
            <Mascot pose="cheer" size={starSize * 1.9} />
          </View>
        )}
        <View style={styles.center}>
          <AppText
            variant="display"
            role="heading"
            style={{ color: subjectPalettes[subjectId].edge, fontSize, lineHeight: fontSize * 1.3 }}
          >
            {title}
          </AppText>
          <AppText variant="childTitle" style={getTextSize(10 + starSize / 7)}>
            {attempt.stars} bintang{hasStickers && ` dan ${stickerIds.length} stiker`}
          </AppText>
        </View>
        {/* The wrapper keeps the caption at its full height, so the pictures shrink instead. */}
        <View style={styles.caption}>
          <FallbackCaption />
        </View>
        {children}
        <View style={styles.buttons}>
          {onExit && (
            <RoundButton
              testID="result-exit"
              icon="home"
              accessibilityLabel="Kembali ke beranda"
              onPress={onExit}
            />
          )}
          {onRepeat && (
            <RoundButton
              testID="result-repeat"
              icon="replay"
              accessibilityLabel="Main lagi"
              onPress={onRepeat}
            />
          )}
          <RoundButton
            testID="result-continue"
            icon="next"
            palette={palettes.highlight}
            scale={height > TALL_WINDOW_HEIGHT ? 2 : 1.5}
            accessibilityLabel="Lanjut"
            onPress={onContinue}
          />
        </View>
      </SafeAreaView>
    </ActivityBackground>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.tiny,
    padding: spacing.inner,
  },
  center: { alignItems: 'center', justifyContent: 'center' },
  mascot: { flexShrink: 1 },
  caption: { maxWidth: '100%' },
  rays: { position: 'absolute' },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.large },
});
