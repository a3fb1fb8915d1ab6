import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Mascot } from '@/components/Mascot';
import { useIsFirstFrame } from '@/components/useIsFirstFrame';
import { VisualView } from '@/components/visuals/VisualView';
import { COLORING_PICTURES } from '@/data/coloringPictures';
import { drawColoring, drawStoredColorings } from '@/data/coloringPictures/drawColoring';
import { createWordClip } from '@/data/narration/clips';
import { REWARD_LINES } from '@/data/narration/lines/rewards';
import { useNarrationOnFocus } from '@/hooks/useNarrationOnFocus';
import { useProgress } from '@/hooks/useProgress';
import { getGalleryColorings } from '@/progress/colorings';
import { getTextSize } from '@/theme/textSize';
import { colors, radii, shadows, spacing } from '@/theme/tokens';
import type { DrawingVisual } from '@/types/visual';
import { createRange, getElement } from '@/utils/array';
import { ColoringGameButton } from './ColoringGameButton';
import { SpeakingButton } from './SpeakingButton';

const TARGET_FRAME_SIZE = 240;

function FramedPicture({ visual, size }: { visual?: DrawingVisual; size: number }) {
  return (
    <View style={[styles.frame, { width: size, height: size, borderWidth: size * 0.05 }]}>
      {visual && <VisualView visual={visual} width={size * 0.8} height={size * 0.8} />}
    </View>
  );
}

export function ColoringTab({ width }: { width: number }) {
  const colorings = drawStoredColorings(getGalleryColorings(useProgress().colorings));
  const isFirstFrame = useIsFirstFrame();
  const { height } = useWindowDimensions();
  useNarrationOnFocus([colorings.length > 0 ? REWARD_LINES.colorings : REWARD_LINES.noColorings]);

  if (colorings.length === 0) {
    const size = Math.min(width * 0.52, height * 0.3);
    return (
      <ScrollView
        testID="colorings-empty"
        contentContainerStyle={[styles.emptyState, { gap: size / 14 }]}
      >
        <View style={styles.illustration}>
          <Mascot pose="point" size={size * 0.85} />
          <FramedPicture visual={drawColoring(getElement(COLORING_PICTURES[1], 0))} size={size} />
        </View>
        <AppText variant="childTitle" style={[styles.emptyText, getTextSize(9 + size / 17)]}>
          Gambar yang kamu warnai{'\n'}akan dipajang di sini.
        </AppText>
        <ColoringGameButton />
      </ScrollView>
    );
  }

  const columnCount = Math.max(2, Math.round(width / TARGET_FRAME_SIZE));
  const frameSize = (width - (columnCount - 1) * spacing.inner) / columnCount;
  const pictureCount = Object.values(COLORING_PICTURES).flat().length;

  /** The child's pictures, the button that adds one, then an empty frame for each one left. */
  function renderSlot(index: number) {
    if (index === colorings.length) return <ColoringGameButton tileSize={frameSize} />;
    const coloring = colorings[index];
    if (!coloring)
      return <View style={[styles.emptyFrame, { width: frameSize, height: frameSize }]} />;
    return (
      <SpeakingButton
        testID={`coloring-${coloring.slug}`}
        accessibilityLabel={`Gambar ${coloring.name}`}
        utterance={[createWordClip(coloring.name)]}
        peakScale={1.08}
      >
        <FramedPicture
          visual={isFirstFrame && index >= columnCount ? undefined : coloring.visual}
          size={frameSize}
        />
      </SpeakingButton>
    );
  }

  return (
    <FlatList
      key={columnCount}
      testID="coloring-list"
      aria-busy={isFirstFrame}
      data={createRange(0, pictureCount)}
      numColumns={columnCount}
      keyExtractor={String}
      renderItem={({ item }) => renderSlot(item)}
      initialNumToRender={4}
      windowSize={isFirstFrame ? 1 : 3}
      columnWrapperStyle={styles.row}
      contentContainerStyle={styles.list}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderColor: colors.wood,
    backgroundColor: colors.card,
    boxShadow: shadows.scenery,
  },
  emptyFrame: {
    borderRadius: radii.small,
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: colors.wood,
    opacity: 0.45,
    backgroundColor: colors.card,
  },
  emptyState: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.inner,
  },
  illustration: { flexDirection: 'row', alignItems: 'center' },
  emptyText: { textAlign: 'center' },
  list: { paddingVertical: spacing.gutter },
  row: { justifyContent: 'center', gap: spacing.inner, paddingBottom: spacing.gutter },
});
