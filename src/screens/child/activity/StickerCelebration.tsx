import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { DeferredContent } from '@/components/DeferredContent';
import { Mascot } from '@/components/Mascot';
import { Picture } from '@/components/Picture';
import { StickerPicture } from '@/components/StickerPicture';
import { getStickerName, type StickerId } from '@/data/stickers';
import { useNarrator } from '@/hooks/useNarrator';
import { Confetti } from './Confetti';

/** The stars arrive first. */
const REVEAL_DELAY_MS = 1300;
const REVEAL_INTERVAL_MS = 250;
const MASCOT_SCALE = 0.6;

interface StickerCelebrationProps {
  stickerIds: readonly StickerId[];
  width: number;
  /** The row shrinks below this when the screen is full. */
  maxHeight: number;
}

/** Silhouettes that turn into the awarded stickers, with confetti and the fanfare. */
export function StickerCelebration({ stickerIds, width, maxHeight }: StickerCelebrationProps) {
  const narrator = useNarrator();
  const isMotionReduced = useReducedMotion();
  const [height, setHeight] = useState(maxHeight);
  const hasMascot = stickerIds.length <= 2;
  const size = Math.min(height, width / (stickerIds.length + (hasMascot ? MASCOT_SCALE : 0)));

  useEffect(() => {
    const timeoutId = setTimeout(() => narrator.playEffect('fanfare'), REVEAL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [narrator]);

  return (
    <View
      testID="result-stickers"
      accessible
      role="img"
      accessibilityLabel={`Stiker ${stickerIds.map(getStickerName).join(', ')}`}
      style={[styles.row, { height: maxHeight }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <Picture pictureKey="result_rays" size={maxHeight * 2.4} style={styles.backdrop} />
      <DeferredContent>
        <Confetti radius={maxHeight * 0.9} delayMs={REVEAL_DELAY_MS} />
      </DeferredContent>
      {hasMascot && <Mascot pose="cheer" size={size * MASCOT_SCALE} />}
      {stickerIds.map((stickerId, index) => {
        const delayStyle = { animationDelay: REVEAL_DELAY_MS + index * REVEAL_INTERVAL_MS };
        return (
          <View key={stickerId}>
            {!isMotionReduced && (
              <Animated.View style={[styles.backdrop, animations.fadeOut, delayStyle]}>
                <StickerPicture stickerId={stickerId} size={size} isSilhouette />
              </Animated.View>
            )}
            <Animated.View style={!isMotionReduced && [animations.popIn, delayStyle]}>
              <StickerPicture stickerId={stickerId} size={size} />
            </Animated.View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  backdrop: { position: 'absolute' },
});

const animations = css.create({
  fadeOut: {
    animationName: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0 } }),
    animationDuration: 200,
    animationFillMode: 'forwards',
  },
  popIn: {
    animationName: css.keyframes({
      from: { opacity: 0, transform: [{ scale: 0.3 }, { rotate: '-25deg' }] },
      '55%': { opacity: 1, transform: [{ scale: 1.18 }, { rotate: '7deg' }] },
    }),
    animationDuration: 550,
    animationFillMode: 'backwards',
  },
});
