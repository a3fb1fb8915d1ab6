import { createRange } from '@/utils/array';
import { createRandom } from '@/utils/random';
import { matchDefinition } from './matchDefinition';

function collectAlignments(pairCount) {
  const random = createRandom(1);
  return new Set(
    createRange(1, 40).map(() => {
      const { columns } = matchDefinition.createState({ pairs: Array(pairCount) }, random);
      return columns.left.join() === columns.right.join() ? 'aligned' : 'crossed';
    }),
  );
}

test('two pairs are sometimes aligned, so that position does not reveal the answer', () => {
  expect(collectAlignments(2)).toEqual(new Set(['aligned', 'crossed']));
});

test('three pairs are never all aligned', () => {
  expect(collectAlignments(3)).toEqual(new Set(['crossed']));
});
