import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Glow } from '@/components/Glow';
import { Picture } from '@/components/Picture';
import { StickerPicture } from '@/components/StickerPicture';
import { getStickerName, STICKER_PAGES, type StickerPage } from '@/data/stickers';
import type { Progress } from '@/progress/progressDocument';
import { createStickerUtterance } from '@/progress/rewardSpeech';
import { findNextSticker, getSticker, type Sticker } from '@/progress/stickers';
import { ALBUM_PAGE_COLORS } from '@/theme/rewards';
import { getTextSize } from '@/theme/textSize';
import { colors, radii, spacing } from '@/theme/tokens';
import { createRange, getElement } from '@/utils/array';
import { SpeakingButton } from './SpeakingButton';

const GRID_SIZE = 3;
const BINDING_WIDTH = 22;
const TITLE_HEIGHT = 40;
const TILT_DEGREES = [-6, 4, -3, 6, -5];

function getCellSize(pageWidth: number): number {
  return Math.floor((pageWidth - BINDING_WIDTH - 2 * spacing.small) / GRID_SIZE);
}

export function getAlbumPageHeight(pageWidth: number): number {
  return TITLE_HEIGHT + GRID_SIZE * getCellSize(pageWidth) + spacing.small;
}

function describeSticker({ id, unlocked, starsRequired }: Sticker, ownedCount: number): string {
  if (unlocked)
    return `Stiker ${getStickerName(id)}${ownedCount > 1 ? `, ${ownedCount} buah` : ''}`;
  return `Stiker terkunci, ${starsRequired === null ? 'hadiah tantangan' : `perlu ${starsRequired} bintang`}`;
}

interface AlbumPageProps {
  page: StickerPage;
  progress: Progress;
  width: number;
  showsStickers: boolean;
}

export function AlbumPage({ page, progress, width, showsStickers }: AlbumPageProps) {
  const { paper, binding } = getElement(
    ALBUM_PAGE_COLORS,
    STICKER_PAGES.indexOf(page) % ALBUM_PAGE_COLORS.length,
  );
  const cellSize = getCellSize(width);
  const stickers = page.stickerIds.map((id) => getSticker(progress, id));
  const nextStickerId = findNextSticker(progress.starCount)?.id;

  return (
    <View
      style={[styles.page, { width, height: getAlbumPageHeight(width), backgroundColor: paper }]}
    >
      <View style={[styles.binding, { backgroundColor: binding }]}>
        {createRange(0, 6).map((index) => (
          <View key={index} style={styles.hole} />
        ))}
      </View>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Picture pictureKey={page.source === 'stars' ? 'ui_star' : 'piala'} size={22} />
          <AppText variant="childTitle" role="heading" style={styles.title}>
            {page.title}
          </AppText>
          <AppText variant="childBody" style={getTextSize(14)}>
            {stickers.filter(({ unlocked }) => unlocked).length}/{stickers.length}
          </AppText>
        </View>
        {showsStickers && (
          <View style={styles.grid}>
            {stickers.map((sticker, index) => {
              const ownedCount = progress.challengeStickers[sticker.id] ?? 0;
              const tilt = sticker.unlocked ? TILT_DEGREES[index % TILT_DEGREES.length] : 0;
              return (
                <SpeakingButton
                  key={sticker.id}
                  testID={`sticker-${sticker.id}`}
                  accessibilityLabel={describeSticker(sticker, ownedCount)}
                  utterance={createStickerUtterance(sticker, progress.starCount)}
                  peakScale={sticker.unlocked ? 1.3 : 1.06}
                  style={[styles.cell, { width: cellSize, height: cellSize }]}
                >
                  {sticker.id === nextStickerId && <Glow size={cellSize * 1.1} />}
                  <View style={{ transform: [{ rotate: `${tilt}deg` }] }}>
                    <StickerPicture
                      stickerId={sticker.id}
                      size={cellSize * (sticker.unlocked ? 0.98 : 0.84)}
                      isSilhouette={!sticker.unlocked}
                    />
                  </View>
                  {ownedCount > 1 && (
                    <AppText variant="childTitle" style={styles.ownedCount}>
                      ×{ownedCount}
                    </AppText>
                  )}
                </SpeakingButton>
              );
            })}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexDirection: 'row', borderRadius: radii.panel, overflow: 'hidden' },
  binding: { width: BINDING_WIDTH, alignItems: 'center', justifyContent: 'space-evenly' },
  hole: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.card },
  content: { flex: 1 },
  titleRow: {
    height: TITLE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.inner,
  },
  title: { flex: 1, ...getTextSize(17) },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  cell: { alignItems: 'center', justifyContent: 'center' },
  ownedCount: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    ...getTextSize(15),
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radii.small,
    overflow: 'hidden',
    color: colors.textOnAction,
    backgroundColor: colors.text,
  },
});
