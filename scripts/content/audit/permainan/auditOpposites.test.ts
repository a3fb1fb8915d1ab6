import { getLevelActivities, readContents } from './gameContent';

/** The answer key, independent of the content. Pairs in one row overlap in meaning. Model-labelled. */
const RELATED_PAIR_ROWS = [
  'besar/kecil panjang/pendek tinggi/rendah tebal/tipis banyak/sedikit',
  'besar/kecil berat/ringan banyak/sedikit',
  'penuh/kosong banyak/sedikit berat/ringan',
  'penuh/kosong basah/kering',
  'atas/bawah tinggi/rendah naik/turun dalam/luar',
  'panjang/pendek jauh/dekat',
  'depan/belakang dalam/luar buka/tutup',
  'siang/malam terang/gelap panas/dingin',
  'panas/dingin basah/kering',
  'bersih/kotor basah/kering',
  'cepat/lambat',
  'lurus/bengkok',
].map((row) => row.split(' ').map((pair) => pair.split('/')));
const EXPECTED_OPPOSITES = new Map(
  RELATED_PAIR_ROWS.flat().flatMap(([first, second]) => [
    [first, second],
    [second, first],
  ]),
);

const levels = getLevelActivities('opposites');
const levelItems = levels.map((activities) =>
  activities.flatMap(({ contentJson }) => contentJson.items),
);
const [twoPictureItems, threePictureItems, matchItems, wordItems] = levelItems;

function readWord({ visual }) {
  return readContents(visual)[0].replace(/^opposite_|_alternate$/g, '');
}

function getCards({ pairs, answer, distractors }) {
  return pairs ? pairs.flatMap(({ left, right }) => [left, right]) : [answer, ...distractors];
}

test.each([
  [1, 2, 'picture'],
  [2, 3, 'picture'],
  [3, 6, 'picture'],
  [4, 3, 'text'],
])('level %d asks all 20 pairs with %d %s cards', (levelNumber, cardCount, visualKind) => {
  const items = levelItems[levelNumber - 1];
  const askedWords = new Set(
    items.flatMap((item) => (item.answer ? [item.answer] : getCards(item))).map(readWord),
  );
  expect(levels[levelNumber - 1]).toHaveLength(5);
  expect(askedWords.size).toBe(40);
  for (const cards of items.map(getCards)) {
    expect(cards.map((card) => card.visual.kind)).toEqual(Array(cardCount).fill(visualKind));
    expect(cards.map((card) => card.speech[0].text)).toEqual(cards.map(readWord));
  }
});

test('the answer is the spoken word in level 1, and its opposite afterwards', () => {
  for (const { prompt, answer } of twoPictureItems)
    expect(readWord(answer)).toBe(prompt.at(-1).text);
  for (const { prompt, answer } of [...threePictureItems, ...wordItems]) {
    expect(readWord(answer)).toBe(EXPECTED_OPPOSITES.get(prompt.at(-1).text));
  }
  for (const { left, right } of matchItems.flatMap((item) => item.pairs)) {
    expect(readWord(right)).toBe(EXPECTED_OPPOSITES.get(readWord(left)));
  }
});

test('no pair of level 3 can be matched by its subject', () => {
  const alternateCounts = matchItems
    .flatMap((item) => item.pairs)
    .map(
      ({ left, right }) =>
        [left, right].filter(({ visual }) => visual.pictureKey.endsWith('_alternate')).length,
    );
  expect(new Set(alternateCounts)).toEqual(new Set([1]));
});

test('no item mixes pairs of overlapping meaning', () => {
  const ambiguousOptions = levelItems
    .flat()
    .map((item) => getCards(item).map(readWord))
    .filter((words) =>
      RELATED_PAIR_ROWS.some(
        (pairs) => pairs.filter((pair) => pair.some((word) => words.includes(word))).length > 1,
      ),
    );
  expect(ambiguousOptions).toEqual([]);
});

test('every activity introduces the picture of each word that it uses', () => {
  for (const { contentJson } of levels.flat()) {
    const pictureKeys = contentJson.items
      .flatMap(getCards)
      .map((card) => card.visual.pictureKey ?? `opposite_${readWord(card)}`);
    expect(contentJson.introduction.flatMap((slide) => readContents(slide.visual))).toEqual(
      expect.arrayContaining(pictureKeys),
    );
  }
});
