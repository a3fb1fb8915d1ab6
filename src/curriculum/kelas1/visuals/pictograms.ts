import { formatRect } from '@/geometry/shapePaths';
import { colors, subjectPalettes } from '@/theme/tokens';
import type { CompositionVisual } from '@/types/visual';
import { createRange, getElement } from '@/utils/array';
import { shuffleElements, type Random } from '@/utils/random';
import { getWordPicture } from '../../common/cards';
import {
  createCanvas,
  createComposition,
  createLayer,
  createPicture,
  createText,
} from '../../common/visuals';
import type { Box } from './canvas';

export interface Category {
  noun: string;
  count: number;
}

export const MAX_CATEGORY_COUNT = 5;

const CELL_SIZE = 44;
const LABEL_WIDTH = 84;
const LABEL_HEIGHT = 24;
const GRID_STYLE = { stroke: '#A9C8EC', strokeWidth: 1.5 };

/** One picture per object. `getBox` takes a `cellIndex` of −1 for the label. */
function createPictogram(
  categories: readonly Category[],
  getBox: (categoryIndex: number, cellIndex: number) => Box,
): CompositionVisual {
  const cells = categories.flatMap((category, categoryIndex) =>
    createRange(-1, MAX_CATEGORY_COUNT - 1).map((cellIndex) => ({
      ...category,
      cellIndex,
      box: getBox(categoryIndex, cellIndex),
    })),
  );
  return createCanvas(
    Math.max(...cells.map(({ box: [x, , width] }) => x + width)) + 1,
    Math.max(...cells.map(({ box: [, y, , height] }) => y + height)) + 1,
    cells.map(({ box, cellIndex }) => ({
      d: formatRect(...box),
      fill: cellIndex < 0 ? subjectPalettes.kelas1.tint : colors.card,
      ...GRID_STYLE,
    })),
    cells
      .filter(({ cellIndex, count }) => cellIndex < count)
      .map(({ noun, cellIndex, box: [x, y, width, height] }) =>
        cellIndex < 0
          ? createLayer(createText(noun), [
              x + 2,
              y + (height - LABEL_HEIGHT) / 2,
              width - 4,
              LABEL_HEIGHT,
            ])
          : createLayer(getWordPicture(noun), [x + 2, y + 2, width - 4, height - 4]),
      ),
  );
}

export function createRowPictogram(categories: readonly Category[]): CompositionVisual {
  return createPictogram(categories, (row, column) =>
    column < 0
      ? [1, 1 + row * CELL_SIZE, LABEL_WIDTH, CELL_SIZE]
      : [1 + LABEL_WIDTH + column * CELL_SIZE, 1 + row * CELL_SIZE, CELL_SIZE, CELL_SIZE],
  );
}

export function createColumnPictogram(categories: readonly Category[]): CompositionVisual {
  const rowHeight = 36;
  return createPictogram(categories, (column, row) => [
    1 + column * LABEL_WIDTH,
    1 + (MAX_CATEGORY_COUNT - 1 - row) * rowHeight,
    LABEL_WIDTH,
    row < 0 ? LABEL_HEIGHT + 4 : rowHeight,
  ]);
}

/** Up to ten objects, mixed on a tray. */
export function createMixedPile(
  categories: readonly Category[],
  random: Random,
): CompositionVisual {
  const nouns = categories.flatMap(({ noun, count }) => Array<string>(count).fill(noun));
  const cellIndexes = shuffleElements(createRange(0, 9), random);
  return createComposition(320, 180, [
    createLayer(createPicture('math_ground_tray'), [0, 0, 320, 180]),
    ...nouns.map((noun, index) => {
      const cellIndex = getElement(cellIndexes, index);
      return createLayer(getWordPicture(noun), [
        16 + (cellIndex % 5) * 58,
        18 + Math.floor(cellIndex / 5) * 74 + random(0, 14),
        55,
        55,
      ]);
    }),
  ]);
}
