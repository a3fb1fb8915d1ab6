import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShelfLayout, ShelfRowLayout } from '@/books/shelfLayout';
import { AppText } from '@/components/AppText';
import type { BookLevel } from '@/data/books/types';
import { getLevelPalette, shelfColors } from '@/theme/books';
import { getTextSize } from '@/theme/textSize';
import { colors, radii, spacing } from '@/theme/tokens';

function LevelSign({ level, height }: { level: BookLevel; height: number }) {
  const palette = getLevelPalette(level.order);
  return (
    <View
      style={[styles.sign, { height, backgroundColor: palette.base, borderColor: palette.edge }]}
    >
      <View style={[styles.numeral, { width: height * 0.66 }]}>
        <AppText variant="childTitle" style={[getTextSize(height * 0.42), { color: palette.edge }]}>
          {level.order}
        </AppText>
      </View>
      <View>
        <AppText
          variant="childTitle"
          role="heading"
          style={[getTextSize(height * 0.32), { color: palette.text }]}
        >
          {level.title}
        </AppText>
        <AppText variant="childBody" style={[getTextSize(height * 0.21), { color: palette.text }]}>
          Materi Baca unit 1–{level.unitOrder}
        </AppText>
      </View>
    </View>
  );
}

interface ShelfRowProps {
  row: ShelfRowLayout;
  layout: ShelfLayout;
  children: ReactNode;
}

/** One wooden shelf. The first of a level carries the level's sign. */
export function ShelfRow({ row, layout, children }: ShelfRowProps) {
  const { boardHeight, sideWidth } = layout;
  return (
    <View
      style={[
        styles.row,
        { height: row.height, borderLeftWidth: sideWidth, borderRightWidth: sideWidth },
      ]}
    >
      {row.hasSign && <LevelSign level={row.level} height={boardHeight} />}
      <View style={styles.shadow} />
      <View style={[styles.board, { height: boardHeight }]} />
      <View style={styles.books}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden', borderColor: shelfColors.edge, backgroundColor: shelfColors.back },
  sign: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.small,
    borderBottomWidth: 4,
  },
  numeral: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
  shadow: { height: spacing.small, opacity: 0.25, backgroundColor: shelfColors.edge },
  board: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 6,
    borderBottomWidth: 6,
    borderTopColor: shelfColors.top,
    borderBottomColor: shelfColors.edge,
    backgroundColor: colors.wood,
  },
  books: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-evenly' },
});
