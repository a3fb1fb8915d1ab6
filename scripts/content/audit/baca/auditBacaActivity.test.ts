import { getActivity, getUnits } from '@/curriculum/catalog';
import { createPictureCard, createPrintedWordCard } from '@/curriculum/common/cards';
import { createLetterCard } from '@/curriculum/common/letterCards';
import { createText } from '@/curriculum/common/visuals';
import {
  createLetterSoundClip,
  createLineClip,
  createSyllableClip,
  createWordClip,
} from '@/data/narration/clips';
import { modifyFirstItem } from '../../../../test/activityFixtures';
import { auditBacaActivity } from './auditBacaActivity';

const activities = getUnits('baca').flatMap((unit) => unit.activityIds.map(getActivity));

function createSyllableCard(text, spelling = text) {
  return { value: text, visual: createText(text), speech: [createSyllableClip(spelling)] };
}

function createPictureOptions(answer, ...distractors) {
  return { answer: createPictureCard(answer), distractors: distractors.map(createPictureCard) };
}

/** Audits the first item of the activity, with the fields that `modifyItem` returns. */
function auditWithFault(activityId, modifyItem) {
  const activity = getActivity(activityId);
  return auditBacaActivity(modifyFirstItem(activity, modifyItem));
}

/** Makes the key accept a wrong response, whatever the type of `item`. */
function corruptAnswerKey({ answer, distractors, pairs, cards, groups, tiles, solutions }) {
  if (answer) return { answer: distractors[0], distractors: [answer] };
  if (pairs)
    return { pairs: pairs.map(({ left }, index) => ({ left, right: pairs.at(index - 1).right })) };
  if (cards) return { cards: cards.toReversed() };
  if (!tiles) return { groups: [{ ...groups[0], count: groups[0].count + 1 }] };
  const values = tiles.map(({ value }) => value);
  if (groups) return { groups: groups.with(0, { ...groups[0], expectedValues: values }) };
  return {
    solutions: [
      solutions[0].with(
        0,
        values.find((value) => value !== solutions[0][0]),
      ),
    ],
  };
}

test('every Baca activity passes', () => {
  expect(activities.flatMap(auditBacaActivity)).toEqual([]);
});

test('a wrong answer key goes unnoticed only where it depends on the meaning of a sentence', () => {
  const uncheckedIds = activities
    .map(({ id }) => id)
    .filter((id) => auditWithFault(id, corruptAnswerKey).length === 0);
  expect(uncheckedIds).toEqual([
    ...['friends', 'scenes', 'read'].map((slug) => `baca.first-sentences.${slug}`),
    ...['scenes', 'sentences', 'verify', 'two', 'riddles'].map((slug) => `baca.fluency.${slug}`),
    ...['plant', 'cat', 'bicycle', 'market', 'order', 'whole'].map(
      (slug) => `baca.stories.${slug}`,
    ),
  ]);
});

test.each([
  [
    'no rule checks the instruction "Pilih satu."',
    'baca.tkl.t',
    () => ({ prompt: [createLineClip('Pilih satu.')] }),
  ],
  [
    'a question about meaning prints no sentence: ["sapi"]',
    'baca.npr.read',
    () => ({ prompt: [createLineClip('Baca kalimatnya.')] }),
  ],
  [
    'cannot check "Sentuh huruf": expected a letterName clip',
    'baca.tkl.letters',
    ({ prompt }) => ({ prompt: prompt.slice(0, 1) }),
  ],
  [
    '"sepatu" is right but rejected',
    'baca.initial-sounds.listen',
    () => createPictureOptions('sapi', 'sepatu'),
  ],
  [
    '"elang" is accepted but wrong',
    'baca.vowels.review',
    ({ prompt }) => ({
      prompt: [prompt[0], createLetterSoundClip('é')],
      ...createPictureOptions('elang', 'ayam'),
    }),
  ],
  [
    'calling "siput" "keong" changes the answer',
    'baca.initial-sounds.listen',
    () => createPictureOptions('siput', 'bola'),
  ],
  [
    'calling "koper" "tas" changes the answer',
    'baca.final-sounds.listen',
    () => createPictureOptions('nanas', 'koper'),
  ],
  [
    '"voli" is right but rejected',
    'baca.npr.read',
    () => ({ stimulus: createText('bola'), ...createPictureOptions('bola', 'voli') }),
  ],
  [
    '"nyamuk" does not start with the sound of its first letter',
    'baca.initial-sounds.listen',
    () => createPictureOptions('sapi', 'nyamuk'),
  ],
  [
    '"bebek" does not end with the sound of its last letter',
    'baca.final-sounds.listen',
    () => createPictureOptions('tas', 'bebek'),
  ],
  [
    '"sapi" and "roti" share only their final vowel',
    'baca.rhymes.same',
    () => createPictureOptions('topi', 'roti'),
  ],
  ['"ma ta" is right but rejected', 'baca.tkl.build', () => ({ solutions: [['ta', 'ma']] })],
  [
    '"Budi dan Sari main bola." is right but rejected',
    'baca.sentence-building.five',
    ({ solutions }) => ({ solutions: solutions.slice(0, 1) }),
  ],
  [
    'card "ti" shows "ti" but says "tu"',
    'baca.tkl.t',
    () => ({ distractors: [createSyllableCard('ti', 'tu')] }),
  ],
  [
    '"ra" needs unit 6, but is printed at unit 4',
    'baca.tkl.t',
    () => ({ distractors: [createSyllableCard('ra')] }),
  ],
  [
    '"te" needs unit 13, but is printed at unit 4',
    'baca.tkl.t',
    () => ({ distractors: [createSyllableCard('te')] }),
  ],
  [
    '"ikan" needs unit 18, but is printed at unit 7',
    'baca.dgh.read',
    () => ({ distractors: [createPrintedWordCard('ikan')] }),
  ],
  [
    '"pisang" needs unit 23, but is printed at unit 15',
    'baca.first-sentences.scenes',
    () => ({ stimulus: createText('Ini pisang Sari.') }),
  ],
  ['"té" shows a diacritic', 'baca.tkl.t', () => ({ distractors: [createSyllableCard('té')] })],
  [
    '"d" and "b" look alike before unit 20',
    'baca.dgh.letters',
    () => ({ distractors: [createLetterCard('b')] }),
  ],
  [
    '"n" and "u" look alike before unit 20',
    'baca.npr.letters',
    () => ({ distractors: [createLetterCard('u')] }),
  ],
  [
    '"na" and "mi" look alike before unit 20',
    'baca.npr.n',
    () => ({ distractors: [createSyllableCard('mi')] }),
  ],
  [
    '"fa" and "va" sound alike',
    'baca.fvzqx.fz',
    () => ({ distractors: [createSyllableCard('va')] }),
  ],
  ['the oral unit prints "s"', 'baca.initial-sounds.listen', () => ({ stimulus: createText('s') })],
  [
    'the picture "sapi" is not spoken',
    'baca.initial-sounds.listen',
    () => ({ speaksOptions: false }),
  ],
  [
    'the prompt does not name the picture "bola"',
    'baca.tkl.build',
    () => ({ stimulus: createPictureCard('bola').visual }),
  ],
  [
    'the text to read is spoken before the answer: ["sapi"]',
    'baca.npr.read',
    ({ prompt }) => ({ prompt: [...prompt, createWordClip('sapi')] }),
  ],
  [
    'the printed "dadu" is spoken before the answer',
    'baca.dgh.read',
    ({ answer }) => ({ answer: { ...answer, isSilent: false } }),
  ],
])('reports: %s', (expectedFault, activityId, modifyItem) => {
  expect(auditWithFault(activityId, modifyItem)).toContain(
    `${activityId}: item 0: ${expectedFault}`,
  );
});

test('reports text that is too small on a 320 px phone', () => {
  const faults = auditWithFault('baca.stories.whole', ({ stimulus }) => ({
    stimulus: createText(`${stimulus.text} ${stimulus.text}`),
  }));
  expect(faults).toEqual([expect.stringMatching(/is \d+ px; the minimum is 18$/)]);
});
