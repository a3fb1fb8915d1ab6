import { getActivity, getAllActivities } from '@/curriculum/catalog';
import { createNamedCard, createNumberCard } from '@/curriculum/common/cards';
import { createEquation } from '@/curriculum/common/math/equations';
import { createNumberBond } from '@/curriculum/common/math/numberBonds';
import { createNumberLine } from '@/curriculum/common/math/numberLines';
import { createPicture, createShape } from '@/curriculum/common/visuals';
import { createLineClip, createNumberClip } from '@/data/narration/clips';
import { createRange } from '@/utils/array';
import { corruptKey } from '../../../../test/corruptKey';
import { auditMath } from './auditMath';
import { transcribeSpeech } from './readSpeech';

const activities = getAllActivities();

const createSpeech = (text) => [createLineClip(text)];
const removeLastLayer = (visual) => ({ ...visual, layers: visual.layers.slice(0, -1) });

function auditItem(activityId, item) {
  return auditMath({ id: activityId, contentJson: { items: [item] } });
}

test('every answer key agrees with what its item displays and says', () => {
  expect(activities.flatMap(auditMath)).toEqual([]);
});

test('a corrupted answer key is reported in every Hitung item', () => {
  const unreportedItems = activities
    .filter(({ id }) => id.startsWith('hitung.'))
    .flatMap(({ id, contentJson }) =>
      contentJson.items.flatMap((item, index) =>
        auditItem(id, { ...item, ...corruptKey(item) }).length === 0 ? [`${id} ${index}`] : [],
      ),
    );
  expect(unreportedItems).toEqual([]);
});

test('transcribeSpeech reads every number from 0 to 100', () => {
  const values = createRange(0, 100);
  expect(values.map((value) => transcribeSpeech([createNumberClip(value)]))).toEqual(
    values.map(String),
  );
});

test.each([
  [
    'stories.separate',
    'the picture of a slide is 4−3; the narrator says 4,2',
    ({ slides: [first, second] }) => ({
      slides: [first, { ...second, speech: createSpeech('Ia memberi dua.') }],
    }),
  ],
  [
    'five-and-more.fingers',
    'the picture is 5; expected 6',
    ({ stimulus }) => ({ stimulus: removeLastLayer(stimulus) }),
  ],
  [
    'tens-ones.read',
    'the answer is 14; expected 13',
    ({ stimulus }) => ({ stimulus: removeLastLayer(stimulus) }),
  ],
  [
    'five-and-more.find-frame',
    'card "6": the picture is 5; expected 6',
    ({ answer }) => ({ answer: { ...answer, visual: removeLastLayer(answer.visual) } }),
  ],
  [
    'subtract-ten.write',
    'solutions is [6 4 2]; expected []',
    ({ stimulus }) => ({ stimulus: removeLastLayer(stimulus) }),
  ],
  [
    'bonds-ten.part',
    'the bond is 6; expected 5',
    () => ({ stimulus: createNumberBond(7, 1, null) }),
  ],
  [
    'add-ten.signs',
    'the equation is 7; expected 6',
    () => ({ solvedStimulus: createEquation([3, '+', 3, '=', 7]) }),
  ],
  [
    'add-ten.jumps',
    'the number line is 3+2; expected 3+3',
    () => ({ stimulus: createNumberLine({ start: 2, end: 8, jump: { from: 3, to: 5 } }) }),
  ],
  [
    'add-five.basket',
    'the initial total is 0; expected 1',
    ({ supplies }) => ({ supplies: [{ ...supplies[0], initialCount: 0 }] }),
  ],
  [
    'add-five.fingers',
    'the narrator states "1 ditambah 2 sama dengan 2", which is false',
    () => ({ explanation: createSpeech('Satu ditambah dua sama dengan dua.') }),
  ],
  [
    'stories.join',
    'the answer is 4; expected 2',
    () => ({ prompt: createSpeech('Berapa sisanya?') }),
  ],
  ['to-ten.numerals', 'a distractor is also 6', ({ answer }) => ({ distractors: [answer] })],
  [
    'shapes.square-rectangle',
    'persegi competes with persegi panjang',
    () => ({ distractors: [createNamedCard('persegi panjang', createShape('rectangle', 'red'))] }),
  ],
  [
    'more-fewer.more',
    'the options draw their members at different widths: 225,1000',
    () => ({ distractors: [createNumberCard(1, createPicture('ikan'))] }),
  ],
  [
    'to-three.fish',
    'the classifier of "ikan" is buah; expected ekor',
    () => ({ explanation: createSpeech('Ada sebuah ikan.') }),
  ],
  [
    'to-three.fish',
    '"ayam" is spoken but not pictured',
    () => ({ explanation: createSpeech('Ada seekor ayam.') }),
  ],
  [
    'zero.plates',
    'zero is "nol", never "kosong"',
    () => ({ explanation: createSpeech('Isinya kosong.') }),
  ],
  [
    'zero.plates',
    'no rule can check the answer key of "mana yang kamu suka?"',
    () => ({ prompt: createSpeech('Mana yang kamu suka?') }),
  ],
])('hitung.%s with an injected fault reports: %s', (slugs, expectedFault, injectFault) => {
  const activityId = `hitung.${slugs}`;
  const [item] = getActivity(activityId).contentJson.items;
  expect(auditItem(activityId, { ...item, ...injectFault(item) })).toContain(
    `${activityId}: item 0: ${expectedFault}`,
  );
});

test('reports a valid order of addends that the item rejects', () => {
  const item = getActivity('hitung.add-ten.write').contentJson.items[1];
  expect(
    auditItem('hitung.add-ten.write', { ...item, solutions: item.solutions.slice(0, 1) }),
  ).toEqual(['hitung.add-ten.write: item 0: solutions is [4 2 6]; expected [2 4 6, 4 2 6]']);
});

describe('in another subject', () => {
  const [hundred, twenty, nine] = [100, 20, 9].map((value) => createNumberCard(value));

  test('reports numbers that were ordered as strings', () => {
    const item = {
      prompt: createSpeech('Urutkan dari yang terkecil.'),
      cards: [hundred, twenty, nine],
    };
    expect(auditItem('kelas1.sample', item)).toEqual([
      'kelas1.sample: item 0: the order is 100,20,9; expected 9,20,100',
    ]);
  });

  test('reports numbers that were compared as strings', () => {
    const item = {
      prompt: createSpeech('Mana yang lebih besar?'),
      answer: nine,
      distractors: [hundred],
    };
    expect(auditItem('kelas1.sample', item)).toEqual([
      'kelas1.sample: item 0: the answer is 9; expected 100',
    ]);
  });

  test('accepts an item that no rule can check', () => {
    const item = {
      prompt: createSpeech('Berapa nomor rumah Sari?'),
      answer: nine,
      distractors: [twenty],
    };
    expect(auditItem('kelas1.sample', item)).toEqual([]);
  });
});
