import { createNamedCard } from '@/curriculum/common/cards';
import { createText } from '@/curriculum/common/visuals';
import { createRandom } from '@/utils/random';
import { dragDefinition } from './dragDefinition';
import { isTilePlaced } from './dragState';

const createCard = (value) => createNamedCard(value, createText(value));

/** The outcome of each `[tile value, slot index]` move, in order. */
function gradeMoves(item, moves) {
  let state = dragDefinition.createState(item, createRandom(1));
  return moves.map(([value, slotIndex]) => {
    const tileIndex = state.tiles.findIndex(
      (tile, index) => tile.value === value && !isTilePlaced(state, index),
    );
    const grade = dragDefinition.gradeAction(item, state, { tileIndex, slotIndex });
    state = grade?.state ?? state;
    return grade?.outcome ?? 'ignored';
  });
}

const sentenceItem = {
  variant: 'row',
  tiles: ['Sari', 'dan', 'Budi'].map(createCard),
  cells: [null, null, null],
  solutions: [
    ['Sari', 'dan', 'Budi'],
    ['Budi', 'dan', 'Sari'],
  ],
};

test.each([
  ['Sari', 'Budi'],
  ['Budi', 'Sari'],
])('accepts the valid order %s dan %s, filled from any side', (first, last) => {
  expect(
    gradeMoves(sentenceItem, [
      [last, 2],
      [first, 0],
      ['dan', 1],
    ]),
  ).toEqual(['correct', 'correct', 'solved']);
});

test('rejects a tile that fits no solution, and ignores a drop on a filled gap', () => {
  expect(
    gradeMoves(sentenceItem, [
      ['dan', 0],
      ['Sari', 0],
      ['Budi', 0],
    ]),
  ).toEqual(['wrong', 'correct', 'ignored']);
});

test('rejects a second tile for a group that expects one', () => {
  const group = { label: createCard('kelinci'), expectedValues: ['wortel'] };
  const item = {
    variant: 'groups',
    tiles: Array(3).fill(createCard('wortel')),
    groups: [group, group],
  };
  expect(
    gradeMoves(item, [
      ['wortel', 1],
      ['wortel', 1],
      ['wortel', 0],
    ]),
  ).toEqual(['correct', 'wrong', 'solved']);
});
