import { CONTENT_COLORS, type ColorId } from '@/data/colors';
import { createLineClip, createWordClip } from '@/data/narration/clips';
import { createCirclePolygon } from '@/geometry/polygon';
import { getCenter } from '@/geometry/rect';
import { colors } from '@/theme/tokens';
import type { Point } from '@/types/geometry';
import type { ColourItem } from '@/types/items/colour';
import type { DrawingVisual } from '@/types/visual';
import { createRange, getElement } from '@/utils/array';
import { createDrawing } from '../../common/visuals';
import { createTrack } from '../visuals/tracks';
import { repeatMotif, type Gaps } from './patterns';

interface Canvas {
  line: string;
  backdrop: DrawingVisual;
  /** In pattern order. */
  polygons: Point[][];
}

export function createNecklace(beadCount: number): Canvas {
  const [centerX, centerY, radius] = [160, 76, 124];
  const cord = `M76 4Q36 24 36 ${centerY}A${radius} ${radius} 0 0 0 284 ${centerY}Q284 24 244 4`;
  return {
    line: 'Warnai manik berikutnya.',
    backdrop: createDrawing(320, 236, [{ d: cord, stroke: colors.wood, strokeWidth: 5 }]),
    polygons: createRange(0, beadCount - 1).map((index) => {
      const angle = (Math.PI * index) / (beadCount - 1);
      return createCirclePolygon(
        [centerX - radius * Math.cos(angle), centerY + radius * Math.sin(angle)],
        31,
      );
    }),
  };
}

export function createCaterpillar(segmentCount: number): Canvas {
  const { backdrop, paths, cellRects } = createTrack(segmentCount, 'caterpillar');
  return {
    line: 'Warnai badan ulat sesuai polanya.',
    backdrop: createDrawing(backdrop.width, backdrop.height, paths),
    polygons: cellRects.map((rect) => createCirclePolygon(getCenter(rect), 49)),
  };
}

/** Three flags per string, so that a motif of three wraps by repeats. */
export function createBunting(flagCount: number): Canvas {
  const getStringY = (flagIndex: number) => 12 + Math.floor(flagIndex / 3) * 86;
  const flagIndexes = createRange(0, flagCount - 1);
  const height = getStringY(flagCount - 1) + 84;
  const strings = flagIndexes
    .filter((index) => index % 3 === 0)
    .map((index) => `M8 ${getStringY(index)}H312`);
  return {
    line: 'Warnai bendera sesuai polanya.',
    backdrop: createDrawing(320, height, [
      { d: strings.join(''), stroke: colors.textSecondary },
      { d: `M8 5V${height - 5}M312 5V${height - 5}`, stroke: colors.wood, strokeWidth: 9 },
    ]),
    polygons: flagIndexes.map((index) => {
      const [x, y] = [26 + (index % 3) * 92, getStringY(index)];
      return [
        [x, y],
        [x + 84, y],
        [x + 84, y + 36],
        [x + 42, y + 74],
        [x, y + 36],
      ];
    }),
  };
}

export function createColorPatternItem(
  { motif, distractor }: { motif: readonly ColorId[]; distractor: ColorId },
  createCanvas: (cellCount: number) => Canvas,
  { cellCount, gapIndexes }: Gaps,
): ColourItem {
  const { line, backdrop, polygons } = createCanvas(cellCount);
  const colorIds = repeatMotif(motif, cellCount);
  const givenNames = colorIds
    .slice(0, gapIndexes[0])
    .map((colorId) => CONTENT_COLORS[colorId].name);
  return {
    prompt: [...givenNames.map(createWordClip), createLineClip(line)],
    backdrop,
    regions: polygons.map((polygon, index) => ({
      polygon,
      givenColorId: gapIndexes.includes(index) ? undefined : colorIds[index],
    })),
    palette: [...new Set(motif), distractor],
    goals: gapIndexes.map((index) => ({
      colorId: getElement(colorIds, index),
      regionIndexes: [index],
      count: 1,
    })),
  };
}
