import { useNavigation } from '@react-navigation/native';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Mascot } from '@/components/Mascot';
import { Picture } from '@/components/Picture';
import { RaisedButton } from '@/components/RaisedButton';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import { VisualView } from '@/components/visuals/VisualView';
import { COLORING_PICTURES } from '@/data/coloringPictures';
import { drawColoring, drawStoredColorings } from '@/data/coloringPictures/drawColoring';
import { GAME_TITLES } from '@/data/games';
import { createWordClip } from '@/data/narration/clips';
import { REWARD_LINES } from '@/data/narration/lines/rewards';
import { useNarrationOnFocus } from '@/hooks/useNarrationOnFocus';
import { useProgress } from '@/hooks/useProgress';
import { getGalleryColorings } from '@/progress/colorings';
import { getTextSize } from '@/theme/textSize';
import { colors, palettes, radii, shadows, spacing } from '@/theme/tokens';
import type { DrawingVisual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { SpeakingButton } from './SpeakingButton';

const TARGET_FRAME_SIZE = 240;

function FramedPicture({ visual, size }: { visual: DrawingVisual; size: number }) {
  return (
    <View style={[styles.frame, { width: size, height: size, borderWidth: size * 0.05 }]}>
      <VisualView visual={visual} width={size * 0.8} height={size * 0.8} />
    </View>
  );
}

function ColoringGameButton() {
  const navigation = useNavigation();
  const size = useChildTargetSize();
  return (
    <RaisedButton
      testID="gallery-open-coloring"
      accessibilityLabel={GAME_TITLES.coloring}
      palette={palettes.highlight}
      radius={radii.full}
      depth={6}
      style={styles.button}
      contentStyle={[styles.buttonContent, { height: size }]}
      onPress={() =>
        navigation.navigate('SubjectMap', { subjectId: 'permainan', gameId: 'coloring' })
      }
    >
      <Picture pictureKey="krayon" size={size * 0.62} />
      <AppText variant="display" style={getTextSize(size * 0.38)}>
        {GAME_TITLES.coloring}
      </AppText>
    </RaisedButton>
  );
}

export function ColoringTab({ width }: { width: number }) {
  const colorings = drawStoredColorings(getGalleryColorings(useProgress().colorings));
  const { height } = useWindowDimensions();
  useNarrationOnFocus([colorings.length > 0 ? REWARD_LINES.colorings : REWARD_LINES.noColorings]);

  if (colorings.length === 0) {
    const size = Math.min(width * 0.52, height * 0.36);
    return (
      <ScrollView testID="colorings-empty" contentContainerStyle={styles.emptyState}>
        <View style={styles.illustration}>
          <Mascot pose="point" size={size * 0.85} />
          <FramedPicture visual={drawColoring(getElement(COLORING_PICTURES[1], 0))} size={size} />
        </View>
        <AppText variant="childTitle" style={[styles.emptyText, getTextSize(13 + size / 20)]}>
          Gambar yang kamu warnai{'\n'}akan dipajang di sini.
        </AppText>
        <ColoringGameButton />
      </ScrollView>
    );
  }

  const columnCount = Math.max(2, Math.round(width / TARGET_FRAME_SIZE));
  const frameSize = (width - (columnCount - 1) * spacing.inner) / columnCount;
  return (
    <FlatList
      key={columnCount}
      data={colorings}
      numColumns={columnCount}
      keyExtractor={({ slug }) => slug}
      renderItem={({ item: { slug, name, visual } }) => (
        <SpeakingButton
          testID={`coloring-${slug}`}
          accessibilityLabel={`Gambar ${name}`}
          utterance={[createWordClip(name)]}
          peakScale={1.08}
        >
          <FramedPicture visual={visual} size={frameSize} />
        </SpeakingButton>
      )}
      ListFooterComponent={ColoringGameButton}
      initialNumToRender={4}
      windowSize={3}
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
  button: { alignSelf: 'center' },
  buttonContent: { flexDirection: 'row', gap: spacing.small, paddingHorizontal: spacing.large },
  emptyState: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.large,
    padding: spacing.inner,
  },
  illustration: { flexDirection: 'row', alignItems: 'center' },
  emptyText: { textAlign: 'center' },
  list: { paddingVertical: spacing.gutter },
  row: { justifyContent: 'center', gap: spacing.inner, paddingBottom: spacing.gutter },
});
