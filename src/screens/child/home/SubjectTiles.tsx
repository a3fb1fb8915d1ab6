import { StyleSheet, View } from 'react-native';
import type { SubjectId } from '@/types/catalog';
import type { Size } from '@/types/geometry';
import { SubjectTile } from './SubjectTile';
import { getTileGrid } from './tileGrid';

interface SubjectTilesProps {
  subjectIds: readonly SubjectId[];
  /** The most room that the tiles take. They shrink when their siblings need more. */
  area: Size;
  gap: number;
  onSelect: (subjectId: SubjectId) => void;
}

export function SubjectTiles({ subjectIds, area, gap, onSelect }: SubjectTilesProps) {
  const { rows, tileHeight } = getTileGrid(subjectIds, area, gap);
  return (
    <View
      style={[
        styles.grid,
        { width: area.width, height: rows.length * (tileHeight + gap) - gap, gap },
      ]}
    >
      {rows.map((row) => (
        <View key={row.join()} style={[styles.row, { gap }]}>
          {row.map((subjectId) => (
            <SubjectTile
              key={subjectId}
              subjectId={subjectId}
              nominalHeight={tileHeight}
              onPress={() => onSelect(subjectId)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexShrink: 1, alignSelf: 'center', maxWidth: '100%' },
  row: { flex: 1, flexDirection: 'row' },
});
