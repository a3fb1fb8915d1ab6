import { getCardContentSize } from '@/activities/board/cardMetrics';
import { matchDefinition } from '@/activities/match/matchDefinition';
import { layOutPlayer } from '@/activityPlayer/playerLayout';
import { LETTERS } from '@/data/alphabet';
import { getWord, hasUnambiguousPicture } from '@/data/words';
import { createRect } from '@/geometry/rect';
import { createRange } from '@/utils/array';
import { createRandom } from '@/utils/random';
import { flattenVisual } from '../math/flattenVisual';
import { findObjects, readNumbers } from '../math/readNumbers';
import { getLevelActivities } from './gameContent';

const MIN_OBJECT_SIZE = 10;

const levels = getLevelActivities('matching');
const levelItems = levels.map((activities) =>
  activities.flatMap(({ contentJson }) => contentJson.items),
);

function getPairKind({ right }) {
  if (right.visual.kind === 'picture') return 'word';
  return /^\d+$/.test(right.visual.text) ? 'quantity' : 'letter';
}

function getPairs(kind, items = levelItems.flat()) {
  return items.flatMap((item) => item.pairs).filter((pair) => getPairKind(pair) === kind);
}

test.each([
  [1, 2, true],
  [2, 3, true],
  [3, 4, false],
  [4, 5, false],
])('level %d has %d pairs per item and all three kinds', (levelNumber, pairCount, speaksWords) => {
  const items = levelItems[levelNumber - 1];
  expect(levels[levelNumber - 1]).toHaveLength(6);
  expect(new Set(items.map((item) => item.pairs.length))).toEqual(new Set([pairCount]));
  expect(new Set(items.flatMap((item) => item.pairs.map(getPairKind)))).toEqual(
    new Set(['word', 'letter', 'quantity']),
  );
  expect(new Set(getPairs('word', items).map(({ left }) => !left.isSilent))).toEqual(
    new Set([speaksWords]),
  );
});

test('60 words are paired with their own unambiguous picture', () => {
  const pairs = getPairs('word');
  const words = pairs.map(({ left }) => getWord(left.visual.text));
  expect(new Set(words).size).toBe(60);
  expect(words.filter((word) => !hasUnambiguousPicture(word))).toEqual([]);
  expect(pairs.map(({ right }) => right.visual.pictureKey)).toEqual(
    words.map((word) => word.pictureKey),
  );
});

test('all 26 capitals are paired with their small letter', () => {
  const pairTexts = getPairs('letter').map(
    ({ left, right }) => left.visual.text + right.visual.text,
  );
  expect(new Set(pairTexts)).toEqual(
    new Set(LETTERS.map((letter) => letter.toUpperCase() + letter)),
  );
});

test('the numerals 1–20 are paired with as many drawn objects', () => {
  const pairs = getPairs('quantity');
  const numerals = pairs.map(({ right }) => Number(right.visual.text));
  expect(new Set(numerals)).toEqual(new Set(createRange(1, 20)));
  expect(pairs.map(({ left }) => readNumbers(left.visual)[0].value)).toEqual(numerals);
});

test(`counted objects are at least ${MIN_OBJECT_SIZE} px on a 320 px screen`, () => {
  const { stageRect } = layOutPlayer(
    { width: 320, height: 568 },
    { top: 24, right: 0, bottom: 16, left: 0 },
  );
  const objectSizes = levelItems.flat().flatMap((item) => {
    const state = matchDefinition.createState(item, createRandom(0));
    const [cardRect] = matchDefinition.layOutStage(item, state, stageRect).cardRects.left;
    const contentRect = createRect(getCardContentSize(cardRect));
    return getPairs('quantity', [item])
      .flatMap(({ left }) => findObjects(flattenVisual(left.visual, contentRect)))
      .map(({ rect }) => rect.width);
  });
  expect(Math.min(...objectSizes)).toBeGreaterThanOrEqual(MIN_OBJECT_SIZE);
});
