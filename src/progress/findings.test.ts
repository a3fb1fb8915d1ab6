import { playAttempts, START_TIME } from '../../test/progressFixtures';
import { getFindings } from './findings';
import { getLocalDay } from './localDay';

const FIRST_DAY = getLocalDay(START_TIME);

/** `errors` lists `expected/selected` pairs. */
function createErrorAttempt(errors, dayIndex = 0) {
  const confusions = errors.split(' ').map((pair) => {
    const [expected, selected] = pair.split('/');
    return { expected, selected };
  });
  return { confusions, wrong: confusions.length, dayIndex };
}

const listFindings = (attempts, dayIndex = 0) =>
  getFindings(playAttempts(attempts), FIRST_DAY + dayIndex).map(({ values }) => values.join('/'));

test.each([
  ['three errors are not enough evidence', 'b/d d/b b/d', []],
  ['both directions, cases, syllables and words add up', 'b/d D/B ba/da dadu/badu', ['b/d']],
  ['numbers are ordered numerically', '10/9 9/10 10/9 10/9', ['9/10']],
  ['unrelated words identify no letter', 'sapi/kuda sapi/kuda sapi/kuda sapi/kuda', []],
  ['the two cases of one letter are not a pair', 'A/a A/a A/a A/a', []],
])('%s', (_title, errors, expectedFindings) => {
  expect(listFindings([createErrorAttempt(errors)])).toEqual(expectedFindings);
});

test('at most three findings are given, the most frequent first', () => {
  const attempts = ['a/e', 'm/n', '6/9', 'b/d'].flatMap((pair, index) =>
    Array(4 + index).fill(createErrorAttempt(pair)),
  );
  expect(listFindings(attempts)).toEqual(['b/d', '6/9', 'm/n']);
});

test('a finding ends after a replay without errors, but not after an abandoned one', () => {
  const errorAttempt = createErrorAttempt('b/d b/d b/d b/d');
  expect(listFindings([errorAttempt, { completed: false }])).toEqual(['b/d']);
  expect(listFindings([errorAttempt, { completed: true }])).toEqual([]);
});

test('evidence expires after 21 days, and one new error does not revive it', () => {
  const errorAttempt = createErrorAttempt('b/d b/d b/d b/d');
  expect(listFindings([errorAttempt], 21)).toEqual(['b/d']);
  expect(listFindings([errorAttempt, createErrorAttempt('b/d', 22)], 22)).toEqual([]);
});
