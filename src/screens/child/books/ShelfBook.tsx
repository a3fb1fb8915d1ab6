import { Pressable, StyleSheet, View } from 'react-native';
import { ChildIcon } from '@/components/ChildIcon';
import { Glow } from '@/components/Glow';
import { Mascot } from '@/components/Mascot';
import { Picture } from '@/components/Picture';
import { StarRow } from '@/components/StarRow';
import type { BookDefinition } from '@/data/books/types';
import { colors, palettes, radii, shadows, spacing, type Palette } from '@/theme/tokens';
import { BookCover } from './BookCover';

interface ShelfBookProps {
  book: BookDefinition;
  palette: Palette;
  width: number;
  boardHeight: number;
  starCount: number;
  isLocked: boolean;
  isNext: boolean;
  showsPicture: boolean;
  onOpen: () => void;
  onSpeakTitle: () => void;
}

/** A cover, and below it a label on the shelf's edge that shows the stars and speaks the title. */
export function ShelfBook({
  book,
  palette,
  width,
  boardHeight,
  starCount,
  isLocked,
  isNext,
  showsPicture,
  onOpen,
  onSpeakTitle,
}: ShelfBookProps) {
  const testID = `book-${book.slug}`;
  const iconSize = boardHeight * 0.38;
  return (
    <View style={!isNext && styles.aboveGlow}>
      <Pressable
        testID={testID}
        role="button"
        accessibilityLabel={`${book.title}, ${isLocked ? 'terkunci' : `${starCount} bintang`}`}
        style={({ pressed }) => [styles.center, pressed && styles.pressed]}
        onPress={onOpen}
      >
        {isNext && <Glow size={width * 1.7} />}
        {isNext && <View style={[styles.outline, { borderRadius: width * 0.09 }]} />}
        <View style={isLocked && styles.lockedCover}>
          <BookCover
            book={book}
            palette={isLocked ? palettes.locked : palette}
            width={width}
            showsPicture={showsPicture}
          />
        </View>
        {isLocked && (
          <View testID={`${testID}-padlock`} style={[styles.overlay, { top: width * 0.2 }]}>
            <Picture pictureKey="ui_padlock" size={width * 0.36} />
          </View>
        )}
        {isNext && (
          <Mascot
            pose="point"
            size={width * 0.4}
            style={[styles.overlay, { left: -width * 0.12, top: -width * 0.16 }]}
          />
        )}
      </Pressable>
      <Pressable
        testID={`${testID}-title`}
        role="button"
        accessibilityLabel={`Dengarkan judul ${book.title}`}
        style={({ pressed }) => [styles.center, { height: boardHeight }, pressed && styles.pressed]}
        onPress={onSpeakTitle}
      >
        <View style={styles.label}>
          <ChildIcon name="speaker" size={iconSize} color={palette.base} />
          {(!isLocked || starCount > 0) && <StarRow starCount={starCount} size={iconSize} />}
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  aboveGlow: { zIndex: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  pressed: { transform: [{ scale: 0.95 }] },
  outline: { position: 'absolute', inset: -5, backgroundColor: colors.star },
  // iOS has no grayscale filter and shows the opacity alone.
  lockedCover: { opacity: 0.75, filter: 'grayscale(1)' },
  overlay: { position: 'absolute' },
  label: {
    flexDirection: 'row',
    gap: spacing.small,
    paddingVertical: spacing.tiny,
    paddingHorizontal: spacing.small,
    borderRadius: radii.full,
    backgroundColor: colors.card,
    boxShadow: shadows.scenery,
  },
});
