import { StyleSheet, View } from 'react-native';
import { COVER_ASPECT_RATIO } from '@/books/shelfLayout';
import { VisualView } from '@/components/visuals/VisualView';
import type { BookDefinition } from '@/data/books/types';
import { SCENE_HEIGHT, SCENE_WIDTH } from '@/data/scenes/sceneLayout';
import { colors, type Palette } from '@/theme/tokens';
import { ScenePicture } from './ScenePicture';

interface BookCoverProps {
  book: BookDefinition;
  palette: Palette;
  width: number;
  showsPicture?: boolean;
}

export function BookCover({ book, palette, width, showsPicture = true }: BookCoverProps) {
  const unit = width / 100;
  const pictureSize = { width: 82 * unit, height: (82 * unit * SCENE_HEIGHT) / SCENE_WIDTH };
  return (
    <View
      style={{
        width,
        height: width / COVER_ASPECT_RATIO,
        paddingLeft: 8 * unit,
        paddingBottom: 1.5 * unit,
        borderRadius: 6 * unit,
        backgroundColor: palette.edge,
      }}
    >
      <View
        style={[
          styles.front,
          { paddingTop: 5 * unit, borderTopRightRadius: 6 * unit, backgroundColor: palette.base },
        ]}
      >
        <View style={pictureSize}>
          {showsPicture && <ScenePicture scene={book.cover} {...pictureSize} />}
        </View>
        <VisualView
          visual={{ kind: 'text', text: book.title, color: palette.text }}
          width={88 * unit}
          height={36 * unit}
          maxFontSize={12.5 * unit}
        />
      </View>
      <View
        style={[
          styles.pageEdges,
          { height: 4 * unit, marginRight: 2 * unit, borderBottomRightRadius: 4 * unit },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  front: { flex: 1, alignItems: 'center' },
  pageEdges: { backgroundColor: colors.childPage },
});
