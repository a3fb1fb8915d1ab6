import { layOutGrid } from '@/geometry/grid';
import { fitRect, getBoundingRect, insetRect } from '@/geometry/rect';
import type { Point, Rect, Size } from '@/types/geometry';
import type { ColourItem } from '@/types/items/colour';
import type { StageLayout, Target } from '../../activityDefinition';
import { splitPictureAndTray } from '../../board/splitPictureAndTray';
import { getStageScale, splitStage } from '../../board/stageRegions';
import { getRegionId, getSwatchId } from '../targetIds';

export interface DirectedLayout extends StageLayout {
  panelRect: Rect;
  pictureRect: Rect;
  /** Each region's outline in stage pixels. */
  regionPolygons: readonly (readonly Point[])[];
  regionTargets: readonly Target[];
  paletteTargets: readonly Target[];
}

export function layOutDirectedStage(item: ColourItem, stageSize: Size): DirectedLayout {
  const scale = getStageScale(stageSize);
  const { stimulusRect, boardRect } = splitStage(item, stageSize, 0.24);
  const [panelRect, paletteRect] = splitPictureAndTray(item.backdrop, boardRect, 0.7, 14 * scale);
  const pictureRect = fitRect(item.backdrop, insetRect(panelRect, 8 * scale));
  const pictureScale = pictureRect.width / item.backdrop.width;

  const regionPolygons = item.regions.map(({ polygon }) =>
    polygon.map(([x, y]): Point => [
      pictureRect.x + x * pictureScale,
      pictureRect.y + y * pictureScale,
    ]),
  );
  const regionTargets = regionPolygons.map((polygon, index): Target => ({
    id: getRegionId(index),
    rect: getBoundingRect(polygon),
    role: 'destination',
  }));
  const paletteTargets = layOutGrid(item.palette.length, paletteRect, {
    gap: 10 * scale,
    maxCellHeight: 96 * scale,
  }).map((rect, index): Target => ({ id: getSwatchId(index), rect, role: 'draggable' }));

  const targets = [
    ...regionTargets.filter((_, index) => !item.regions[index]?.givenColorId),
    ...paletteTargets,
  ];
  return {
    stimulusRect,
    panelRect,
    pictureRect,
    regionPolygons,
    regionTargets,
    paletteTargets,
    targets,
  };
}
