import type { PictureKey } from '@/data/pictureKeys.generated';
import { formatRect } from '@/geometry/shapePaths';
import { colors } from '@/theme/tokens';
import type { CompositionVisual, Layer } from '@/types/visual';
import { getWordPicture } from '../../common/cards';
import { createCanvas, createComposition, createLayer, createPicture } from '../../common/visuals';
import type { Box } from './canvas';

/** The pictures of each reference object, back to front. */
const ANCHOR_PARTS = {
  meja: [['prop_table', [74, 112, 172, 110]]],
  kotak: [
    ['school_box_back', [40, 50, 176, 176]],
    ['school_box_front', [40, 50, 176, 176]],
  ],
  kardus: [['kardus', [84, 62, 150, 150]]],
} satisfies Record<string, [PictureKey, Box][]>;

interface PositionLayout {
  anchor: keyof typeof ANCHOR_PARTS;
  box: Box;
  /** How many of the anchor's pictures are drawn in front of the object; 0 by default. */
  coverCount?: number;
}

/** Left and right are those of the child who looks at the screen. */
export const POSITIONS = {
  'di atas': { anchor: 'meja', box: [124, 55, 72, 72] },
  'di bawah': { anchor: 'meja', box: [126, 150, 68, 68] },
  'di sebelah kiri': { anchor: 'meja', box: [2, 144, 72, 72] },
  'di sebelah kanan': { anchor: 'meja', box: [246, 144, 72, 72] },
  'di dalam': { anchor: 'kotak', box: [80, 76, 96, 96], coverCount: 1 },
  'di luar': { anchor: 'kotak', box: [220, 128, 96, 96] },
  'di depan': { anchor: 'kardus', box: [104, 132, 104, 104] },
  'di belakang': { anchor: 'kardus', box: [52, 62, 96, 96], coverCount: 1 },
} satisfies Record<string, PositionLayout>;

export type Position = keyof typeof POSITIONS;
export type Placement = readonly [noun: string, position: Position];

export function createPositionScene(
  anchor: PositionLayout['anchor'],
  placements: readonly Placement[],
): CompositionVisual {
  const layers: Layer[] = ANCHOR_PARTS[anchor].map(([key, box]) =>
    createLayer(createPicture(key), box),
  );
  for (const [noun, position] of placements) {
    const { box, coverCount = 0 }: PositionLayout = POSITIONS[position];
    layers.splice(layers.length - coverCount, 0, createLayer(getWordPicture(noun), box));
  }
  return createComposition(320, 240, [
    createLayer(createPicture('scene_field'), [0, 0, 320, 240]),
    ...layers,
  ]);
}

const SHELF_COLUMN_COUNT = 3;

export function getShelfBox(cellIndex: number): Box {
  return [
    18 + (cellIndex % SHELF_COLUMN_COUNT) * 96,
    10 + Math.floor(cellIndex / SHELF_COLUMN_COUNT) * 80,
    68,
    68,
  ];
}

/** A shelf of 3 × 3 compartments; `nouns` is in row-major order. */
export function createShelf(nouns: readonly (string | null)[]): CompositionVisual {
  return createCanvas(
    296,
    248,
    [
      {
        d: `${formatRect(4, 4, 288, 240)}M100 4V244M196 4V244M4 84H292M4 164H292`,
        fill: colors.childPage,
        stroke: colors.wood,
        strokeWidth: 7,
      },
    ],
    nouns.flatMap((noun, index) =>
      noun ? [createLayer(getWordPicture(noun), getShelfBox(index))] : [],
    ),
  );
}
