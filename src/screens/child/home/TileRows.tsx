import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '@/types/geometry';
import { getTileGrid } from './tileGrid';

interface TileRowsProps<TileId> {
  tileIds: readonly TileId[];
  /** The most room that the tiles take. They shrink when their siblings need more. */
  area: Size;
  gap: number;
  /** Returns an element with a key. */
  renderTile: (tileId: TileId, nominalHeight: number) => ReactElement;
}

export function TileRows<TileId extends string>({
  tileIds,
  area,
  gap,
  renderTile,
}: TileRowsProps<TileId>) {
  const { rows, tileHeight } = getTileGrid(tileIds, area, gap);
  return (
    <View
      style={[
        styles.grid,
        { width: area.width, height: rows.length * (tileHeight + gap) - gap, gap },
      ]}
    >
      {rows.map((row) => (
        <View key={row.join()} style={[styles.row, { gap }]}>
          {row.map((tileId) => renderTile(tileId, tileHeight))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexShrink: 1, alignSelf: 'center', maxWidth: '100%' },
  row: { flex: 1, flexDirection: 'row' },
});
