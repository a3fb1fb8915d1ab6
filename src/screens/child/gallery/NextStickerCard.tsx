import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Picture } from '@/components/Picture';
import { StickerPicture } from '@/components/StickerPicture';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import type { Progress } from '@/progress/progressDocument';
import { createStickerUtterance } from '@/progress/rewardSpeech';
import { findNextSticker, getSticker } from '@/progress/stickers';
import { getTextSize } from '@/theme/textSize';
import { colors, radii, shadows, spacing } from '@/theme/tokens';
import { SpeakingButton } from './SpeakingButton';

/** A bar that fills from a star towards the next silhouette. Hidden once all are unlocked. */
export function NextStickerCard({ progress }: { progress: Progress }) {
  const height = useChildTargetSize();
  const nextSticker = findNextSticker(progress.starCount);
  if (!nextSticker) return null;
  const { id, earnedStars, intervalStars } = nextSticker;
  const label = `${intervalStars - earnedStars} bintang lagi`;

  return (
    <SpeakingButton
      testID="next-sticker"
      accessibilityLabel={`Stiker berikutnya: ${label}`}
      utterance={createStickerUtterance(getSticker(progress, id), progress.starCount)}
      style={[styles.card, { height }]}
    >
      <Picture pictureKey="ui_star" size={height * 0.62} />
      <View style={styles.barColumn}>
        <AppText variant="childTitle" style={getTextSize(height * 0.25)}>
          {label}
        </AppText>
        <View style={[styles.track, { height: height * 0.28 }]}>
          <View style={[styles.fill, { width: `${(100 * earnedStars) / intervalStars}%` }]} />
        </View>
      </View>
      <StickerPicture stickerId={id} size={height * 0.9} isSilhouette />
    </SpeakingButton>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.inner,
    borderRadius: radii.panel,
    backgroundColor: colors.card,
    boxShadow: shadows.scenery,
  },
  barColumn: { flex: 1, gap: 2 },
  track: {
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.starEdge,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  fill: { height: '100%', backgroundColor: colors.star },
});
