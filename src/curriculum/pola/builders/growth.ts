import type { ColorId } from '@/data/colors';
import { createLineClip, createNumberClip } from '@/data/narration/clips';
import { colors } from '@/theme/tokens';
import type { ChoiceItem } from '@/types/items/choice';
import type { Card, Item } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { createRange, getElement } from '@/utils/array';
import { createUnknownBox } from '../../common/math/parts';
import { createComposition, createDrawing, createLayer, createShape } from '../../common/visuals';

/** The size of each stage; `null` is the stage that the child must find. */
type StageCounts = readonly (number | null)[];

/** A square shape fills 80 of its 100 units, so a thin gap keeps the blocks countable. */
const BLOCK_PITCH = 90;

/** The top `addedCount` blocks are yellow. An equal `capacity` gives an equal block size. */
export function createTower(count: number, capacity: number, colorId: ColorId, addedCount = 0) {
  const blocks = createRange(1, count).map((level) =>
    createLayer(createShape('square', level > count - addedCount ? 'yellow' : colorId), [
      25,
      (capacity - level) * BLOCK_PITCH,
      100,
      100,
    ]),
  );
  return createComposition(150, (capacity - 1) * BLOCK_PITCH + 100, blocks);
}

/** Towers on a shelf. With `addedCount`, each tower after the first shows what it has gained. */
export function createTowerRow(
  counts: StageCounts,
  capacity: number,
  colorId: ColorId,
  addedCount = 0,
): Visual {
  const pitch = 170;
  const width = counts.length * pitch;
  const { height } = createTower(0, capacity, colorId);
  const shelf = createDrawing(width, 20, [
    { d: `M10 10H${width - 10}`, stroke: colors.wood, strokeWidth: 18 },
  ]);
  return createComposition(width, height + 12, [
    createLayer(shelf, [0, height - 8, width, 20]),
    ...counts.map((count, index) =>
      count === null
        ? createLayer(createUnknownBox(), [index * pitch + 10, height - 162, 150, 150])
        : createLayer(createTower(count, capacity, colorId, index === 0 ? 0 : addedCount), [
            index * pitch + 10,
            0,
            150,
            height,
          ]),
    ),
  ]);
}

/** `count` members from the left, in a box that holds `capacity`. */
export function createMemberRow(member: Visual, count: number, capacity: number): Visual {
  const layers = createRange(0, count - 1).map((index) =>
    createLayer(member, [index * 100 + 2, 2, 96, 96]),
  );
  return createComposition(capacity * 100, 100, layers);
}

/** One left-aligned row per stage, so that the rows form a staircase. */
export function createRowStack(counts: StageCounts, capacity: number, member: Visual): Visual {
  const layers = counts.map((count, index) =>
    count === null
      ? createLayer(createUnknownBox(), [2, index * 100 + 2, 96, 96])
      : createLayer(createMemberRow(member, count, capacity), [
          0,
          index * 100,
          capacity * 100,
          100,
        ]),
  );
  return createComposition(capacity * 100, counts.length * 100, layers);
}

/** Shows and speaks all of `counts` but the last, then `line`. */
export function createGrowthQuestion(
  counts: readonly number[],
  line: string,
  createStages: (counts: StageCounts) => Visual,
): Item {
  const givenCounts = counts.slice(0, -1);
  return {
    topic: counts.join(),
    prompt: [...givenCounts.map(createNumberClip), createLineClip(line)],
    stimulus: createStages([...givenCounts, null]),
    solvedStimulus: createStages(counts),
  };
}

/** The last of `counts`, against the two nearest counts from 1 to `maxCount`. */
export function createGrowthOptions(
  counts: readonly number[],
  maxCount: number,
  createCard: (count: number) => Card,
): Pick<ChoiceItem, 'answer' | 'distractors'> {
  const nextCount = getElement(counts, counts.length - 1);
  const nearestCounts = createRange(1, maxCount).sort(
    (first, second) => Math.abs(first - nextCount) - Math.abs(second - nextCount),
  );
  return {
    answer: createCard(nextCount),
    distractors: nearestCounts.slice(1, 3).map((count) => createCard(count)),
  };
}
