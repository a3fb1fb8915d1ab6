import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { DeferredContent } from '@/components/DeferredContent';
import { useTierAccess } from '@/hooks/useTierAccess';
import { CATEGORY_IDS } from '@/worksheets/catalog';
import { ParentPage } from './ParentPage';
import { CategoryTile } from './worksheets/CategoryTile';
import { PackSummary } from './worksheets/PackSummary';
import { TILE_GAP, useTileGrid } from './worksheets/useTileGrid';

const INITIAL_ROW_COUNT = 2;

export function WorksheetsScreen() {
  const isSubscribed = useTierAccess()('subscription');
  const { tileWidth, columnCount } = useTileGrid();
  const initialTileCount = INITIAL_ROW_COUNT * columnCount;
  const tiles = CATEGORY_IDS.map((category) => (
    <CategoryTile
      key={category}
      category={category}
      width={tileWidth}
      isSubscribed={isSubscribed}
    />
  ));
  return (
    <ParentPage title="Lembar Kerja" testID="worksheets-screen">
      <PackSummary isSubscribed={isSubscribed} />
      <AppText variant="overline" accessibilityRole="header">
        Latihan A4 siap cetak
      </AppText>
      <View style={styles.grid}>
        {tiles.slice(0, initialTileCount)}
        <DeferredContent>{tiles.slice(initialTileCount)}</DeferredContent>
      </View>
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
