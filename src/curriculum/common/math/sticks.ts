import type { CountGroup } from '@/types/items/count';
import type { QuantitySupply } from '@/types/items/drag';
import type { CompositionVisual } from '@/types/visual';
import { createRange } from '@/utils/array';
import { createNamedCard } from '../cards';
import { createComposition, createLayer, createPicture } from '../visuals';

export const BUNDLE = createPicture('math_bundle');
export const STICK = createPicture('math_stick');

const STICK_LENGTH = 80;
const ROW_STRIDE = 86;
const BUNDLE_STRIDE = 47;
const STICK_STRIDE = 15;
/** Separates the tens from the ones, and five ones from the rest. */
const GROUP_GAP = 8;

/** `value` as bundles of ten, then single sticks. An equal `maxValue` gives an equal stick size. */
export function createSticks(value: number, maxValue: 15 | 20 | 50 | 100): CompositionVisual {
  if (value > maxValue) throw new RangeError(`value ${value} exceeds maxValue ${maxValue}`);
  const rowCount = maxValue <= 20 ? 1 : 2;
  const bundleColumnCount = 5;
  const stickColumnCount = 10 / rowCount;
  const getStickX = (column: number) => column * STICK_STRIDE + (column >= 5 ? GROUP_GAP : 0);
  const getTensWidth = (total: number) =>
    Math.min(Math.floor(total / 10), bundleColumnCount) * BUNDLE_STRIDE + GROUP_GAP;
  const getWidth = (total: number) =>
    getTensWidth(total) + getStickX(Math.min(total % 10, stickColumnCount));

  const [bundleCount, stickCount] = [Math.floor(value / 10), value % 10];
  const hasSecondRow = bundleCount > bundleColumnCount || stickCount > stickColumnCount;
  const width = Math.max(getWidth(maxValue - 1), getWidth(maxValue));
  const left = (width - getWidth(value)) / 2;
  const top = hasSecondRow ? 0 : ((rowCount - 1) * ROW_STRIDE) / 2;
  return createComposition(width, (rowCount - 1) * ROW_STRIDE + STICK_LENGTH, [
    ...createRange(0, bundleCount - 1).map((index) => {
      const x = left + (index % bundleColumnCount) * BUNDLE_STRIDE;
      const y = top + Math.floor(index / bundleColumnCount) * ROW_STRIDE;
      return createLayer(BUNDLE, [x, y, BUNDLE_STRIDE, STICK_LENGTH]);
    }),
    ...createRange(0, stickCount - 1).map((index) => {
      const x = left + getTensWidth(value) + getStickX(index % stickColumnCount);
      const y = top + Math.floor(index / stickColumnCount) * ROW_STRIDE;
      return createLayer(STICK, [x, y, STICK_STRIDE, STICK_LENGTH]);
    }),
  ]);
}

/** The groups of a `count` item: "sepuluh, dua puluh, dua puluh satu". */
export function createStickGroups(value: number): CountGroup[] {
  return [
    { member: BUNDLE, count: Math.floor(value / 10), increment: 10 },
    { member: STICK, count: value % 10 },
  ].filter(({ count }) => count > 0);
}

/** The supplies of a `quantity` item: `bundleCount` bundles, at most nine, and nine sticks. */
export function createStickSupplies(bundleCount: number): QuantitySupply[] {
  return [
    { tile: createNamedCard('puluhan', BUNDLE), tileCount: bundleCount, increment: 10 },
    { tile: createNamedCard('satuan', STICK), tileCount: 9 },
  ];
}
