import { createNamedCard } from '@/curriculum/common/cards';
import { createComposition, createText } from '@/curriculum/common/visuals';
import { createRange } from '@/utils/array';
import { createRandom } from '@/utils/random';
import { auditLayout } from '../../../../scripts/content/audit/auditLayout';
import { solveRound } from '../../../../scripts/content/solveRound';
import { orderingDefinition } from './orderingDefinition';

const SMALL_STAGE_SIZE = { width: 300, height: 383 };

function createItem(values, fields = {}, createVisual = createText) {
  const cards = values.map((value, index) => createNamedCard(value, createVisual(value, index)));
  return { variant: 'ordering', prompt: [], cards, ...fields };
}

const createState = (item, seed = 1) => orderingDefinition.createState(item, createRandom(seed));
const storyItem = createItem(['bangun', 'mandi', 'makan'], {}, (_, index) =>
  createComposition(4 * (index + 1), 3 * (index + 1), []),
);

test('never starts with the tray in the right order', () => {
  const item = createItem(['1', '2', '3']);
  const orders = createRange(0, 49).map((seed) =>
    createState(item, seed)
      .tiles.map((tile) => tile.value)
      .join(''),
  );
  expect(orders).not.toContain('123');
});

test('leaves only the cards that are not given to be moved', () => {
  const item = createItem(['a', 'b', 'c', 'd'], { givenIndexes: [2, 0] });
  const state = createState(item);
  const moves = solveRound(orderingDefinition, { item, state }).map(({ action }) => [
    state.tiles[action.tileIndex].value,
    action.slotIndex,
  ]);
  expect(moves).toEqual([
    ['b', 1],
    ['d', 3],
  ]);
  expect(orderingDefinition.layOutStage(item, state, SMALL_STAGE_SIZE).targets).toHaveLength(4);
});

test('rejects a card in another slot and records the confusion', () => {
  const item = createItem(['8', '9', '10']);
  const state = createState(item);
  const tileIndex = state.tiles.findIndex((tile) => tile.value === '10');
  expect(orderingDefinition.gradeAction(item, state, { tileIndex, slotIndex: 0 })).toMatchObject({
    outcome: 'wrong',
    confusion: { expected: '8', selected: '10' },
  });
});

test.each([
  ['numerals', createItem(['96', '97', '98', '99', '100'])],
  ['days', createItem(['Rabu', 'Kamis', 'Jumat', 'Sabtu', 'Minggu'])],
  ['story pictures', storyItem],
])('%s fit every screen size', (_, item) => {
  expect(auditLayout(orderingDefinition, item, createState(item))).toEqual([]);
});

test('draws story pictures at least half as wide as the smallest stage', () => {
  const { tileRects } = orderingDefinition.layOutStage(
    storyItem,
    createState(storyItem),
    SMALL_STAGE_SIZE,
  );
  expect(tileRects[0].width).toBeGreaterThanOrEqual(SMALL_STAGE_SIZE.width / 2);
});

test.each([
  [createItem(['a', 'b']), 'cards has length 2; expected 3–5'],
  [
    createItem(['a', 'b', 'c'], { givenIndexes: [3] }),
    'givenIndexes [3] has a duplicate or an index out of range',
  ],
  [createItem(['a', 'b', 'c'], { givenIndexes: [0, 1] }), 'fewer than 2 cards are left to order'],
])('validateItem reports fault %#', (item, expectedFault) => {
  expect(orderingDefinition.validateItem(item)).toEqual([expectedFault]);
});
