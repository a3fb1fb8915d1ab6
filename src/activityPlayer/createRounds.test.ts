import { getActivity } from '@/curriculum/catalog';
import { createRange } from '@/utils/array';
import { createRandom } from '@/utils/random';
import { createRounds } from './createRounds';

function createAttempts(activityId, attemptCount) {
  const activity = getActivity(activityId);
  return createRange(1, attemptCount).map((seed) =>
    createRounds(activity, createRandom(seed), false),
  );
}

test('the first Baca activity asks each vowel once', () => {
  for (const rounds of createAttempts('baca.vowels.listen', 50)) {
    expect(rounds.map(({ item }) => item.answer.value).sort()).toEqual([...'aeiou']);
  }
});

test.each([
  ['baca.vowels.listen', 2],
  ['hitung.to-five.numerals', 3],
  ['pola.same.odd', 4],
])('always tapping one index scores at chance in %s', (activityId, optionCount) => {
  const rounds = createAttempts(activityId, 600).flat();
  for (const optionIndex of createRange(0, optionCount - 1)) {
    const hitCount = rounds.filter(({ state }) => state.answerIndex === optionIndex).length;
    expect(Math.abs(hitCount / rounds.length - 1 / optionCount)).toBeLessThan(0.03);
  }
});

test('tiles never start in the order of the solution', () => {
  for (const { item, state } of createAttempts('pola.ab.copy', 200).flat()) {
    expect(state.tiles.map((tile) => tile.value)).not.toEqual(item.solutions[0]);
  }
});

test('a demonstration adds the introduction and an example, and changes no scored round', () => {
  const activity = getActivity('hitung.to-five.four');
  const [example, ...scoredRounds] = createRounds(activity, createRandom(7), true);
  expect(example).toMatchObject({ isExample: true, slides: activity.contentJson.introduction });
  expect(scoredRounds).toEqual(createRounds(activity, createRandom(7), false));
  expect(scoredRounds.map(({ item }) => item)).not.toContain(example.item);
});
