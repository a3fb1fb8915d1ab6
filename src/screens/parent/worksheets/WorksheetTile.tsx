import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ParentIcon } from '@/components/parent/ParentIcon';
import { colors, palettes, sizes, spacing } from '@/theme/tokens';
import type { Worksheet } from '@/types/worksheets';
import { PAPER_SIZE } from '@/worksheets/paper';
import { AccessBadge } from './AccessBadge';
import { Thumbnail } from './Thumbnail';

/** The "J" of "Huruf Kapital J", which must not wrap alone. */
const LAST_SHORT_WORD_PATTERN = / (\S{1,2})$/;

interface WorksheetTileProps {
  worksheet: Worksheet;
  width: number;
  isLocked: boolean;
  isSelected: boolean;
  onOpen: () => void;
  onToggle: () => void;
}

export function WorksheetTile({
  worksheet,
  width,
  isLocked,
  isSelected,
  onOpen,
  onToggle,
}: WorksheetTileProps) {
  const { id, title } = worksheet;
  const titleText = (
    <AppText variant="button" maxFontSizeMultiplier={1.3} style={styles.title}>
      {title.replace(LAST_SHORT_WORD_PATTERN, '\u00A0$1')}
    </AppText>
  );
  return (
    <View style={{ width }}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={isLocked ? `${title}, perlu langganan` : `Lihat ${title}`}
        onPress={onOpen}
        style={({ pressed }) => [
          styles.thumbnail,
          isSelected && styles.selected,
          pressed && styles.pressed,
        ]}
        testID={`worksheet-item-${id}`}
      >
        <Thumbnail worksheet={worksheet} width={width} />
        <View style={styles.badge}>{isLocked && <AccessBadge />}</View>
      </Pressable>
      {isLocked ? (
        <View style={styles.titleRow}>{titleText}</View>
      ) : (
        <Pressable
          accessibilityRole="checkbox"
          accessibilityLabel={`Pilih ${title}`}
          aria-checked={isSelected}
          onPress={onToggle}
          style={({ pressed }) => [styles.titleRow, pressed && styles.pressed]}
          testID={`worksheet-select-${id}`}
        >
          <ParentIcon name={isSelected ? 'checkbox' : 'square-outline'} size={24} />
          {titleText}
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    aspectRatio: PAPER_SIZE.width / PAPER_SIZE.height,
    borderRadius: 4,
    backgroundColor: colors.card,
  },
  selected: { boxShadow: `0 0 0 2px ${palettes.action.base}` },
  pressed: { opacity: 0.6 },
  badge: { position: 'absolute', left: spacing.small, bottom: spacing.small },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.parentTarget,
  },
  title: { flex: 1 },
});
