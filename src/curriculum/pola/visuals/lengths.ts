import { CONTENT_COLORS, type ColorId } from '@/data/colors';
import { colors } from '@/theme/tokens';
import type { DrawingPath, Visual } from '@/types/visual';
import { createRange } from '@/utils/array';
import { createComposition, createDrawing, createLayer } from '../../common/visuals';
import { createCirclePath, createFacePaths } from './paths';

type Paint = (typeof CONTENT_COLORS)[ColorId];

const THICKNESS = 64;
const MAX_LENGTH = 212;
const LENGTH_STEP = 37;
export const MAX_LENGTH_RANK = 4;

function drawPencil(length: number, { fill, edge }: Paint): DrawingPath[] {
  const neckX = length - 26;
  return [
    { d: 'M16 14H8Q1 14 1 21V43Q1 50 8 50H16Z', fill: CONTENT_COLORS.pink.fill },
    { d: `M${neckX} 14L${length} 32L${neckX} 50Z`, fill: '#F3D29F' },
    { d: `M${length - 10} 25L${length} 32L${length - 10} 39Z`, fill: edge },
    { d: `M16 14H${neckX}V50H16Z`, fill },
    { d: `M18 26H${neckX - 1}M18 38H${neckX - 1}`, stroke: edge, strokeWidth: 2 },
    { d: 'M12 14h7v36h-7Z', fill: CONTENT_COLORS.gray.fill },
  ];
}

function drawWorm(length: number, { fill, edge }: Paint): DrawingPath[] {
  const rings = createRange(1, Math.floor((length - 44) / 18)).map(
    (index) => `M${index * 18 + 2} 26q-5 12 0 24`,
  );
  return [
    { d: `M16 38H${length - 24}`, stroke: fill, strokeWidth: 31 },
    { d: rings.join(''), stroke: edge, strokeWidth: 2.5 },
    createCirclePath([length - 23, 31], 23, fill),
    ...createFacePaths([length - 23, 31], 23),
  ];
}

function drawCandle(length: number, { fill, edge }: Paint): DrawingPath[] {
  const stripes = createRange(0, Math.floor((length - 58) / 20)).map(
    (index) => `M19 ${index * 20 + 48}l26 -9`,
  );
  return [
    { d: 'M32 1Q50 22 38 29H26Q14 22 32 1Z', fill: CONTENT_COLORS.orange.fill },
    { d: 'M32 13Q41 25 32 29Q23 25 32 13Z', fill: CONTENT_COLORS.yellow.fill },
    { d: `M16 32H48V${length - 6}H16Z`, fill, stroke: edge, strokeWidth: 2 },
    { d: stripes.join(''), stroke: '#FFFFFF', strokeWidth: 4 },
    { d: `M7 ${length - 4}H57`, stroke: colors.wood, strokeWidth: 8 },
  ];
}

function drawFlower(length: number, { fill }: Paint): DrawingPath[] {
  const { green, yellow } = CONTENT_COLORS;
  const petals = createRange(0, 5).map((index) => {
    const angle = (index * Math.PI) / 3;
    return createCirclePath([32 + 15 * Math.cos(angle), 24 + 15 * Math.sin(angle)], 11, fill);
  });
  return [
    { d: `M32 24V${length - 4}`, stroke: green.edge, strokeWidth: 7 },
    { d: `M32 ${length - 2}q-28 0 -29 -22q24 0 29 22q28 0 29 -22q-24 0 -29 22Z`, fill: green.fill },
    ...petals,
    createCirclePath([32, 24], 9, yellow.fill, yellow.edge),
  ];
}

function drawLadder(length: number, { fill, edge }: Paint): DrawingPath[] {
  const rungs = createRange(1, Math.floor((length - 8) / 18.5)).map(
    (index) => `M12 ${length + 4 - index * 18.5}h40`,
  );
  return [
    { d: rungs.join(''), stroke: edge, strokeWidth: 6 },
    { d: `M11 4V${length - 4}M53 4V${length - 4}`, stroke: fill, strokeWidth: 8 },
  ];
}

export const LONG_OBJECTS = {
  pencil: { draw: drawPencil, dimension: 'length' },
  worm: { draw: drawWorm, dimension: 'length' },
  candle: { draw: drawCandle, dimension: 'height' },
  flower: { draw: drawFlower, dimension: 'height' },
  ladder: { draw: drawLadder, dimension: 'height' },
} as const;

export type LongObjectId = keyof typeof LONG_OBJECTS;

/** `rank` runs from 0 to `MAX_LENGTH_RANK`. All ranks share one box, thickness and baseline. */
export function createLongObject(objectId: LongObjectId, rank: number, colorId: ColorId): Visual {
  const { draw, dimension } = LONG_OBJECTS[objectId];
  const length = MAX_LENGTH - (MAX_LENGTH_RANK - rank) * LENGTH_STEP;
  const paths = draw(length, CONTENT_COLORS[colorId]);
  return dimension === 'length'
    ? createComposition(MAX_LENGTH, THICKNESS, [
        createLayer(createDrawing(length, THICKNESS, paths), [0, 0, length, THICKNESS]),
      ])
    : createComposition(THICKNESS, MAX_LENGTH, [
        createLayer(createDrawing(THICKNESS, length, paths), [
          0,
          MAX_LENGTH - length,
          THICKNESS,
          length,
        ]),
      ]);
}

/** Visuals of `objectId` next to each other, on a common baseline. */
export function createLineup(objectId: LongObjectId, objects: readonly Visual[]): Visual {
  const isUpright = LONG_OBJECTS[objectId].dimension === 'height';
  const breadth = objects.length * THICKNESS;
  const layers = objects.map((object, index) =>
    createLayer(
      object,
      isUpright
        ? [index * THICKNESS, 0, THICKNESS, MAX_LENGTH]
        : [0, index * THICKNESS, MAX_LENGTH, THICKNESS],
    ),
  );
  return isUpright
    ? createComposition(breadth, MAX_LENGTH, layers)
    : createComposition(MAX_LENGTH, breadth, layers);
}
