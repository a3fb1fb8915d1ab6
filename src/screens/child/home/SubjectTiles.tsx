import { SUBJECTS } from '@/data/subjects';
import { useKelas1Status } from '@/hooks/useKelas1Status';
import { subjectPalettes } from '@/theme/tokens';
import type { SubjectId } from '@/types/catalog';
import type { Size } from '@/types/geometry';
import { PictureTile } from './PictureTile';
import { TileRows } from './TileRows';

interface SubjectTilesProps {
  subjectIds: readonly SubjectId[];
  area: Size;
  gap: number;
  onSelect: (subjectId: SubjectId) => void;
}

export function SubjectTiles({ subjectIds, area, gap, onSelect }: SubjectTilesProps) {
  const kelas1Status = useKelas1Status();
  return (
    <TileRows
      tileIds={subjectIds}
      area={area}
      gap={gap}
      renderTile={(subjectId, nominalHeight) => (
        <PictureTile
          key={subjectId}
          title={SUBJECTS[subjectId].titleId}
          pictureKey={`tile_${subjectId}`}
          palette={subjectPalettes[subjectId]}
          nominalHeight={nominalHeight}
          badge={subjectId === 'kelas1' && kelas1Status !== 'owned' ? kelas1Status : undefined}
          onPress={() => onSelect(subjectId)}
          testID={`subject-tile-${subjectId}`}
        />
      )}
    />
  );
}
