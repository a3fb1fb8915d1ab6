import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { DeferredContent } from '@/components/DeferredContent';
import { colors, radii, shadows, spacing, subjectPalettes } from '@/theme/tokens';
import type { SubjectId } from '@/types/catalog';
import type { WorksheetCategory } from '@/types/worksheets';
import { getElement } from '@/utils/array';
import { CATEGORIES, getWorksheets } from '@/worksheets/catalog';
import { AccessBadge } from './AccessBadge';
import { Thumbnail } from './Thumbnail';

const COVERS: Record<
  WorksheetCategory,
  { subjectId: SubjectId; sheetIndex: number; freeLabel?: string }
> = {
  lines: { subjectId: 'tulis', sheetIndex: 18, freeLabel: 'Gratis' },
  letters: { subjectId: 'baca', sheetIndex: 0, freeLabel: 'A–J gratis' },
  digits: { subjectId: 'hitung', sheetIndex: 5 },
  name: { subjectId: 'tulis', sheetIndex: 0 },
  picword: { subjectId: 'baca', sheetIndex: 0 },
  count: { subjectId: 'hitung', sheetIndex: 1 },
  match: { subjectId: 'kelas1', sheetIndex: 0 },
  maze: { subjectId: 'pola', sheetIndex: 13 },
  dots: { subjectId: 'hitung', sheetIndex: 13 },
  colour: { subjectId: 'permainan', sheetIndex: 18 },
};

interface CategoryTileProps {
  category: WorksheetCategory;
  width: number;
  isSubscribed: boolean;
}

export function CategoryTile({ category, width, isSubscribed }: CategoryTileProps) {
  const navigation = useNavigation();
  const { title } = CATEGORIES[category];
  const { subjectId, sheetIndex, freeLabel } = COVERS[category];
  const worksheets = getWorksheets(category);
  const countLabel = `${worksheets.length} lembar`;
  const accessLabel = isSubscribed ? '' : `, ${freeLabel ?? 'perlu langganan'}`;

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={`${title}, ${countLabel}${accessLabel}`}
      onPress={() => navigation.navigate('WorksheetList', { source: { category } })}
      style={({ pressed }) => [styles.tile, { width }, pressed && styles.pressed]}
      testID={`worksheet-category-${category}`}
    >
      <View
        style={[
          styles.cover,
          { height: width * 0.8, backgroundColor: subjectPalettes[subjectId].tint },
        ]}
      >
        <DeferredContent>
          <Thumbnail worksheet={getElement(worksheets, sheetIndex)} width={width * 0.78} />
        </DeferredContent>
        <View style={styles.badge}>{!isSubscribed && <AccessBadge freeLabel={freeLabel} />}</View>
      </View>
      <View style={styles.text}>
        <AppText variant="button" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText variant="caption">{countLabel}</AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.tile,
  },
  pressed: { backgroundColor: colors.track, transform: [{ translateY: 1.5 }] },
  cover: { alignItems: 'center', overflow: 'hidden', paddingTop: spacing.inner },
  badge: { position: 'absolute', left: spacing.small, bottom: spacing.small },
  text: { paddingHorizontal: spacing.inner, paddingVertical: spacing.small },
});
