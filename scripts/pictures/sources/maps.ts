import { mapColors, mapGeometry } from '@/theme/scenery';
import type { SubjectId } from '@/types/catalog';
import { LANDSCAPES } from '../map/landscapes';
import {
  drawFinishPiece,
  drawGrovePieces,
  drawLandmarkPiece,
  drawRoadPiece,
  drawStartPiece,
} from '../map/mapPieces';
import type { PictureSource } from '../pictureSource';

const PIXELS_PER_UNIT = 2;
const { fullWidth, roadWidth } = mapGeometry;

export default (Object.keys(LANDSCAPES) as SubjectId[]).flatMap((subjectId): PictureSource[] => {
  const landscape = LANDSCAPES[subjectId];
  const prefix = `map_${subjectId}`;
  return [
    { key: `${prefix}_start`, svg: drawStartPiece(landscape), width: fullWidth * PIXELS_PER_UNIT },
    { key: `${prefix}_road`, svg: drawRoadPiece(landscape), width: roadWidth * PIXELS_PER_UNIT },
    {
      key: `${prefix}_finish`,
      svg: drawFinishPiece(landscape, mapColors[subjectId].border),
      width: fullWidth * PIXELS_PER_UNIT,
    },
    ...drawGrovePieces(landscape).map((svg, index) => ({ key: `${prefix}_grove_${index}`, svg })),
    ...landscape.landmarks.map((elements, index) => ({
      key: `${prefix}_landmark_${index}`,
      svg: drawLandmarkPiece(elements),
    })),
  ];
});
