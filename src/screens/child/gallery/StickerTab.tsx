import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useIsFirstFrame } from '@/components/useIsFirstFrame';
import { REWARD_LINES } from '@/data/narration/lines/rewards';
import { STICKER_PAGES } from '@/data/stickers';
import { useNarrationOnFocus } from '@/hooks/useNarrationOnFocus';
import { useProgress } from '@/hooks/useProgress';
import { getCurrentPageIndex } from '@/progress/stickers';
import { sizes, spacing } from '@/theme/tokens';
import { createRange } from '@/utils/array';
import { AlbumPage, getAlbumPageHeight } from './AlbumPage';
import { NextStickerCard } from './NextStickerCard';

const MIN_COLUMN_WIDTH = 340;

export function StickerTab({ width }: { width: number }) {
  const progress = useProgress();
  useNarrationOnFocus([REWARD_LINES.album]);
  const isFirstFrame = useIsFirstFrame();
  const [initialPageIndex] = useState(() => getCurrentPageIndex(progress));

  const columnCount = Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH));
  const pageWidth = (width - (columnCount - 1) * spacing.inner) / columnCount;
  const rowHeight = getAlbumPageHeight(pageWidth) + spacing.inner;
  const rows = createRange(0, Math.ceil(STICKER_PAGES.length / columnCount) - 1).map((rowIndex) =>
    STICKER_PAGES.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <>
      <View style={[styles.header, { width: Math.min(width, sizes.tabletWidth) }]}>
        <NextStickerCard progress={progress} />
      </View>
      <FlatList
        testID="sticker-album"
        aria-busy={isFirstFrame}
        data={rows}
        renderItem={({ item: pages }) => (
          <View style={[styles.row, { height: rowHeight }]}>
            {pages.map((page) => (
              <AlbumPage
                key={page.title}
                page={page}
                progress={progress}
                width={pageWidth}
                showsStickers={!isFirstFrame || page === STICKER_PAGES[initialPageIndex]}
              />
            ))}
          </View>
        )}
        getItemLayout={(_, index) => ({ index, offset: index * rowHeight, length: rowHeight })}
        initialScrollIndex={Math.floor(initialPageIndex / columnCount)}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        windowSize={isFirstFrame ? 1 : 5}
        showsVerticalScrollIndicator={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignSelf: 'center', paddingVertical: spacing.small },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.inner },
});
