import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { TextButton } from '@/components/TextButton';
import { useTierAccess } from '@/hooks/useTierAccess';
import { useWorksheetCollection } from '@/hooks/useWorksheetCollection';
import { spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';
import type { Worksheet } from '@/types/worksheets';
import { ParentPage } from './ParentPage';
import { useSubscriptionOffer } from './worksheets/useSubscriptionOffer';
import { TILE_GAP, useTileGrid } from './worksheets/useTileGrid';
import { WorksheetTile } from './worksheets/WorksheetTile';

export function WorksheetListScreen({ route }: ScreenProps<'WorksheetList'>) {
  const { source } = route.params;
  const navigation = useNavigation();
  const openOffer = useSubscriptionOffer();
  const canAccessTier = useTierAccess();
  const { title, worksheets } = useWorksheetCollection(source);
  const { contentWidth, columnCount, tileWidth } = useTileGrid();
  const [checkedIds, setCheckedIds] = useState<readonly string[]>([]);
  const unlockedIds = worksheets.filter(({ tier }) => canAccessTier(tier)).map(({ id }) => id);
  const selectedIds = unlockedIds.filter((id) => checkedIds.includes(id));

  function openPreview(worksheetIds: readonly string[]) {
    navigation.navigate('WorksheetPreview', { source, worksheetIds });
  }

  function renderTile({ item }: { item: Worksheet }) {
    const isLocked = !unlockedIds.includes(item.id);
    const isSelected = selectedIds.includes(item.id);
    return (
      <WorksheetTile
        worksheet={item}
        width={tileWidth}
        isLocked={isLocked}
        isSelected={isSelected}
        onOpen={() => (isLocked ? openOffer(item.title) : openPreview([item.id]))}
        onToggle={() =>
          setCheckedIds((ids) =>
            isSelected ? ids.filter((id) => id !== item.id) : [...ids, item.id],
          )
        }
      />
    );
  }

  function renderFooter() {
    if (unlockedIds.length === 0) {
      return (
        <TextButton
          label="Buka dengan langganan"
          onPress={() => openOffer(title)}
          testID="worksheet-list-offer"
        />
      );
    }
    if (selectedIds.length === 0) {
      const label =
        unlockedIds.length < worksheets.length ? 'Pilih semua yang gratis' : 'Pilih semua';
      return (
        <TextButton
          variant="secondary"
          label={label}
          onPress={() => setCheckedIds(unlockedIds)}
          testID="worksheet-select-all"
        />
      );
    }
    return (
      <View style={styles.row}>
        <TextButton variant="secondary" label="Batal" onPress={() => setCheckedIds([])} />
        <TextButton
          label={`Lihat ${selectedIds.length} lembar`}
          onPress={() => openPreview(selectedIds)}
          style={styles.mainAction}
          testID="worksheet-preview-selected"
        />
      </View>
    );
  }

  return (
    <ParentPage title={title} footer={renderFooter()} isList testID="worksheet-list">
      <FlatList
        key={columnCount}
        data={worksheets}
        renderItem={renderTile}
        numColumns={columnCount}
        // Each page is about 100 native views, and a bitmap on Android. Both counts are rows.
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={7}
        columnWrapperStyle={styles.row}
        contentContainerStyle={[styles.list, { width: contentWidth }]}
        testID="worksheet-list-scroll"
      />
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', gap: spacing.small, paddingVertical: spacing.small },
  row: { flexDirection: 'row', gap: TILE_GAP },
  mainAction: { flex: 1 },
});
