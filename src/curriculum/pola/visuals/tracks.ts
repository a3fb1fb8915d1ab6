import { CONTENT_COLORS } from '@/data/colors';
import { centerRect } from '@/geometry/rect';
import { colors, subjectPalettes } from '@/theme/tokens';
import type { Point } from '@/types/geometry';
import type { CellDiagram } from '@/types/items/drag';
import type { DrawingPath, Visual } from '@/types/visual';
import { createRange, getElement } from '@/utils/array';
import { createCanvas, createLayer, createPicture, createRow } from '../../common/visuals';
import { createCirclePath, createFacePaths } from './paths';

export type TrackTheme = 'caterpillar' | 'train' | 'kite';

const PITCH = 100;
const CELL_SIZE = { width: 86, height: 86 };
const HEAD_CENTER: Point = [54, 72];
/** How far the cells in the bend stick out to the right. */
const BEND_OFFSET = 30;
const MAX_COLUMN_COUNT = 5;

/** Position 0 is the head. The track runs right, bends down and returns to the left. */
function getTrackPoint(position: number, columnCount: number, bendCount: number): Point {
  const [x, y] = HEAD_CENTER;
  if (position < columnCount) return [x + position * PITCH, y];
  const rightX = x + (columnCount - 1) * PITCH;
  const returnIndex = position - columnCount - bendCount;
  return returnIndex < 0
    ? [rightX + BEND_OFFSET, y + (position - columnCount + 1) * PITCH]
    : [rightX - returnIndex * PITCH, y + (bendCount + 1) * PITCH];
}

function formatLine(centers: readonly Point[]): string {
  return `M${[HEAD_CENTER, ...centers].map((center) => center.join(' ')).join('L')}`;
}

function drawCaterpillar(centers: readonly Point[]): DrawingPath[] {
  const { edge } = CONTENT_COLORS.green;
  return [
    ...centers.map(([x, y]) => ({
      d: `M${x - 16} ${y}v59h-7M${x + 20} ${y}v59h-7`,
      stroke: edge,
      strokeWidth: 7,
    })),
    ...centers.map((center) => createCirclePath(center, 55, '#8CCB5E')),
    ...centers.map((center) => createCirclePath(center, 50, '#EEF9DC')),
    { d: 'M40 36L30 10M68 36L78 10', stroke: edge, strokeWidth: 5 },
    ...[30, 78].map((x) => createCirclePath([x, 10], 8, CONTENT_COLORS.orange.fill)),
    createCirclePath(HEAD_CENTER, 51, '#8CCB5E'),
    ...createFacePaths(HEAD_CENTER, 48),
  ];
}

function drawTrain(centers: readonly Point[]): DrawingPath[] {
  return [
    { d: formatLine(centers), stroke: colors.textSecondary, strokeWidth: 14 },
    ...centers.flatMap(([x, y]) => [
      ...[-26, 26].map((offset) =>
        createCirclePath([x + offset, y + 48], 12, CONTENT_COLORS.red.fill, colors.text),
      ),
      { d: `M${x - 38} ${y - 38}h76v76h-76Z`, stroke: colors.wood, strokeWidth: 20 },
      { d: `M${x - 38} ${y - 38}h76v76h-76Z`, fill: '#FFFCF5', stroke: '#FFFCF5', strokeWidth: 13 },
    ]),
  ];
}

function drawKiteTail(centers: readonly Point[]): DrawingPath[] {
  return [
    { d: formatLine(centers), stroke: '#B5DEFA', strokeWidth: 106 },
    { d: formatLine(centers), stroke: colors.textSecondary, strokeWidth: 4 },
  ];
}

const THEMES = {
  caterpillar: { drawBody: drawCaterpillar, headKeys: [] },
  train: { drawBody: drawTrain, headKeys: ['kereta'] },
  kite: { drawBody: drawKiteTail, headKeys: ['layang_layang'] },
} as const;

/** A winding line, on which up to eleven cells stay as large as five in a row. */
export function createTrack(
  cellCount: number,
  theme: TrackTheme,
): CellDiagram & { paths: DrawingPath[] } {
  const columnCount = cellCount > 8 ? MAX_COLUMN_COUNT : MAX_COLUMN_COUNT - 1;
  const bendCount = Math.max(1, cellCount + 1 - 2 * columnCount);
  const centers = createRange(1, cellCount).map((position) =>
    getTrackPoint(position, columnCount, bendCount),
  );
  const [bendX, bendY] = getElement(centers, columnCount - 1);
  const width = bendX + 58;
  const height = bendY + bendCount * PITCH + 64;
  const arrowY = bendY + ((bendCount - 1) * PITCH) / 2 - 18;
  const { drawBody, headKeys } = THEMES[theme];
  const directionArrow = {
    d: `M${bendX - 210} ${arrowY}h110a20 20 0 0 1 0 40h-80m14 -12l-14 12l14 12`,
    stroke: subjectPalettes.pola.base,
    strokeWidth: 7,
  };
  const paths = [...drawBody(centers), directionArrow];
  return {
    paths,
    backdrop: createCanvas(width, height, paths, [
      ...headKeys.map((key) => createLayer(createPicture(key), [0, 22, 108, 108])),
    ]),
    cellRects: centers.map((center) => centerRect(center, CELL_SIZE)),
  };
}

/** `cells` on a track; `null` is a gap. */
export function createTrackVisual(cells: readonly (Visual | null)[], theme: TrackTheme): Visual {
  const { backdrop, cellRects } = createTrack(cells.length, theme);
  const cellLayers = cells.map((cell, index) => ({
    visual: createRow(cell),
    rect: getElement(cellRects, index),
  }));
  return { ...backdrop, layers: [...backdrop.layers, ...cellLayers] };
}
