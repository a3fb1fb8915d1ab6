import { CONTENT_COLORS } from '@/data/colors';
import type { PictureKey } from '@/data/pictureKeys.generated';
import { formatEllipse, formatRect } from '@/geometry/shapePaths';
import { colors } from '@/theme/tokens';
import type { CompositionVisual, DrawingVisual, Layer, Visual } from '@/types/visual';
import { createRange } from '@/utils/array';
import { getWordPicture } from '../../common/cards';
import { createPencil, createTrain, createWorm } from '../../common/math/builders/sizes';
import { createCanvas, createLayer, createPicture } from '../../common/visuals';
import type { Box } from './canvas';

/** Where every long object starts in its 300 × 100 drawing. */
const START_X = 6;

export const LENGTH_UNITS = {
  balok: { pictureKey: 'school_unit_block', length: 36 },
  klip: { pictureKey: 'school_unit_clip', length: 48 },
  jengkal: { pictureKey: 'school_unit_span', length: 48 },
  'telapak kaki': { pictureKey: 'school_unit_foot', length: 48 },
} satisfies Record<string, { pictureKey: PictureKey; length: number }>;

function drawTable(endX: number): DrawingVisual {
  const legs = formatRect(START_X + 10, 40, 12, 44) + formatRect(endX - 22, 40, 12, 44);
  return {
    kind: 'drawing',
    width: 300,
    height: 100,
    paths: [
      { d: legs + formatRect(START_X + 10, 34, endX - START_X - 20, 14), fill: '#96603A' },
      { d: formatRect(START_X, 20, endX - START_X, 16), fill: colors.wood },
    ],
  };
}

function drawMat(endX: number): DrawingVisual {
  const stripes = createRange(1, (endX - START_X) / 12 - 1).map(
    (index) => `M${START_X + index * 12} 26V76`,
  );
  return {
    kind: 'drawing',
    width: 300,
    height: 100,
    paths: [
      {
        d: formatRect(START_X, 20, endX - START_X, 62),
        fill: '#F1DAAB',
        stroke: CONTENT_COLORS.red.edge,
      },
      { d: stripes.join(''), stroke: colors.wood, isDashed: true },
      {
        d: [36, 66].map((y) => `M${START_X + 4} ${y}H${endX - 4}`).join(''),
        stroke: CONTENT_COLORS.green.fill,
        strokeWidth: 4,
      },
    ],
  };
}

/** Each draws its object from `START_X` to `endX`. */
const LONG_OBJECTS = {
  pensil: (endX) => createPencil(endX / 294),
  kereta: (endX) => createTrain(endX / 294),
  ulat: (endX) => createWorm((endX - 23) / 274),
  meja: drawTable,
  tikar: drawMat,
} satisfies Record<string, (endX: number) => Visual>;

export type LongObject = keyof typeof LONG_OBJECTS;
export type LengthUnit = keyof typeof LENGTH_UNITS;

export function getUnitBox(offset: number, unitLength: number): Box {
  return [START_X + offset * unitLength, 82, unitLength, unitLength];
}

/** `object` with a guide line at each end, above a row that holds `unitLayers`. */
export function createMeasuringBoard(
  object: LongObject,
  unitCount: number,
  unitLength: number,
  unitLayers: readonly Layer[],
): CompositionVisual {
  const endX = START_X + unitCount * unitLength;
  const guides = {
    d: `M${START_X} 8V${82 + unitLength}M${endX} 8V${82 + unitLength}`,
    stroke: colors.textSecondary,
    strokeWidth: 1.2,
    isDashed: true,
  };
  return createCanvas(
    300,
    86 + unitLength,
    [guides],
    [createLayer(LONG_OBJECTS[object](endX), [0, -10, 300, 100]), ...unitLayers],
  );
}

/** `offsets` are the positions of the units, in unit lengths; by default they cover the object. */
export function createMeasuredObject(
  object: LongObject,
  unitCount: number,
  unit: LengthUnit,
  offsets: readonly number[] = createRange(0, unitCount - 1),
): CompositionVisual {
  const { pictureKey, length } = LENGTH_UNITS[unit];
  return createMeasuringBoard(
    object,
    unitCount,
    length,
    offsets.map((offset) => createLayer(createPicture(pictureKey), getUnitBox(offset, length))),
  );
}

/** Removes the space to the right of a board that is displayed alone. */
export function cropBoard(board: CompositionVisual, objectLength: number): CompositionVisual {
  return { ...board, width: objectLength + 2 * START_X };
}

/** The word for an object, or a count of blocks. */
type PanContent = string | number;

const BLOCK_SIZE = 29;
const OBJECT_SIZE = 84;

function createPanLayers(content: PanContent, centerX: number, panY: number): Layer[] {
  if (typeof content === 'string') {
    return [
      createLayer(getWordPicture(content), [
        centerX - OBJECT_SIZE / 2,
        panY - OBJECT_SIZE + 4,
        OBJECT_SIZE,
        OBJECT_SIZE,
      ]),
    ];
  }
  const left = centerX - (Math.min(content, 3) * BLOCK_SIZE) / 2;
  return createRange(0, content - 1).map((index) =>
    createLayer(createPicture(LENGTH_UNITS.balok.pictureKey), [
      left + (index % 3) * BLOCK_SIZE,
      panY - (1 + Math.floor(index / 3)) * BLOCK_SIZE,
      BLOCK_SIZE,
      BLOCK_SIZE,
    ]),
  );
}

/** A market balance. It is level unless `lowerSide` is given. */
export function createBalance(
  left: PanContent,
  right: PanContent,
  lowerSide?: 'left' | 'right',
): CompositionVisual {
  const tilt = lowerSide ? { left: 24, right: -24 }[lowerSide] : 0;
  const pivotY = 120 + Math.abs(tilt);
  const pans = [
    { content: left, x: 58, y: pivotY + tilt },
    { content: right, x: 222, y: pivotY - tilt },
  ];
  return createCanvas(
    280,
    pivotY + 44,
    [
      { d: `M140 ${pivotY}l26 38h-52Z`, fill: '#12847A', stroke: '#12847A', strokeWidth: 8 },
      {
        d: `M58 ${pivotY + tilt - 18}v18L222 ${pivotY - tilt}v-18`,
        stroke: '#96603A',
        strokeWidth: 8,
      },
      { d: formatEllipse(140, pivotY, 6), fill: colors.card },
      ...pans.map(({ x, y }) => ({
        d: `M${x - 54} ${y - 28}h108q-8 14 -28 14h-52q-20 0 -28 -14Z`,
        fill: '#F2A516',
      })),
    ],
    pans.flatMap(({ content, x, y }) => createPanLayers(content, x, y - 28)),
  );
}
