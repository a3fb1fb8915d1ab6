import { getChoiceOptions } from '../choiceOptions';
import { getLevelActivities, readContents } from './gameContent';

const FEELING_BY_EXPRESSION = {
  happy: 'senang',
  sad: 'sedih',
  crying: 'sedih',
  angry: 'marah',
  scared: 'takut',
  surprised: 'kaget',
  shy: 'malu',
};
/** What a child might also feel after an event that causes each feeling. Model-labelled. */
const PLAUSIBLE_ALTERNATIVES = {
  senang: ['kaget', 'malu'],
  sedih: ['marah', 'kaget', 'takut'],
  marah: ['sedih', 'kaget', 'takut'],
  takut: ['kaget', 'sedih', 'marah'],
  kaget: ['takut', 'marah'],
  malu: ['takut', 'senang', 'kaget'],
};
const FEELING_PATTERN = /\b(senang|sedih|marah|takut|kaget|malu)\b/i;
const UNKIND_PATTERN = /merebut|mengejek|mendorong|membentak|menendang|tidak peduli/i;

const levels = getLevelActivities('feelings');
const levelItems = levels.map((activities) =>
  activities.flatMap(({ contentJson }) => contentJson.items),
);
const [namingItems, inferenceItems, causeItems, responseItems] = levelItems.map((items) =>
  items.filter((item) => item.slides),
);
const storiesByOpening = new Map(
  causeItems.map(({ slides }) => [readSpeech(slides[0].speech), slides]),
);

function readSpeech(speech) {
  return speech.map((clip) => clip.text).join(' ');
}

function readChildId(speech) {
  return /Sari|Budi|Edo|Lina|Qila/.exec(readSpeech(speech))[0].toLowerCase();
}

function readFeeling({ visual }, childId = '') {
  const faceKey = readContents(visual).find((key) => key.includes(`${childId}_face_`));
  return FEELING_BY_EXPRESSION[faceKey.split('_').at(-1)];
}

/** The feeling that the last picture of the item's story shows on the child in the prompt. */
function readStoryFeeling({ slides, prompt }) {
  return readFeeling(storiesByOpening.get(readSpeech(slides[0].speech))[2], readChildId(prompt));
}

test('four levels of five activities use 20 stories, at least three per feeling', () => {
  expect(levels.map((activities) => activities.length)).toEqual([5, 5, 5, 5]);
  for (const items of [[...namingItems, ...inferenceItems], causeItems, responseItems]) {
    expect(new Set(items.map(({ slides }) => readSpeech(slides[0].speech))).size).toBe(20);
  }
  for (const feeling of Object.keys(PLAUSIBLE_ALTERNATIVES)) {
    expect(
      causeItems.filter((item) => readStoryFeeling(item) === feeling).length,
    ).toBeGreaterThanOrEqual(3);
  }
});

test('a story has three different scenes with its child, and names no feeling', () => {
  for (const { slides, prompt } of causeItems) {
    expect(new Set(slides.map(({ visual }) => readContents(visual).join())).size).toBe(3);
    for (const { visual, speech } of slides) {
      expect(readContents(visual).join()).toMatch(
        new RegExp(`^scene_.*cast_${readChildId(prompt)}_face_`),
      );
      expect(readSpeech(speech)).not.toMatch(FEELING_PATTERN);
    }
  }
});

test('items without a story pair each face with its feeling', () => {
  for (const { pairs, prompt, answer } of levelItems[0].filter((item) => !item.slides)) {
    const expectedFeelings = pairs?.map(({ left }) => readFeeling(left)) ?? [prompt.at(-1).text];
    const answers = pairs?.map(({ right }) => right) ?? [answer];
    expect(answers.map((card) => readFeeling(card))).toEqual(expectedFeelings);
  }
});

test('the answer is the face in the last picture, and no distractor is plausible', () => {
  for (const item of [...namingItems, ...inferenceItems]) {
    const feeling = readStoryFeeling(item);
    expect(readFeeling(item.answer)).toBe(feeling);
    for (const card of getChoiceOptions(item)) {
      expect(readSpeech(card.speech)).toBe(readFeeling(card));
      expect(PLAUSIBLE_ALTERNATIVES[feeling]).not.toContain(readFeeling(card));
    }
  }
});

test('an inference item hides the feeling until it is answered', () => {
  for (const item of inferenceItems) {
    const childId = readChildId(item.prompt);
    const shownFeelings = [...item.slides, { visual: item.stimulus }].map((slide) =>
      readFeeling(slide, childId),
    );
    expect(shownFeelings).not.toContain(readStoryFeeling(item));
    expect(readFeeling({ visual: item.solvedStimulus }, childId)).toBe(readStoryFeeling(item));
  }
});

test('the cause is the second sentence, and the face does not identify it', () => {
  for (const item of causeItems) {
    expect(readSpeech(item.answer.speech)).toBe(`karena ${readSpeech(item.slides[1].speech)}`);
    expect(item.prompt.at(-1).text).toBe(readStoryFeeling(item));
    for (const card of getChoiceOptions(item)) {
      expect(readFeeling(card, readChildId(item.prompt))).toBe(readStoryFeeling(item));
    }
  }
});

test('only unkind actions, and never feelings, are wrong responses', () => {
  for (const { answer, distractors } of responseItems) {
    expect(readSpeech(answer.speech)).not.toMatch(UNKIND_PATTERN);
    for (const { speech } of distractors) {
      expect(readSpeech(speech)).toMatch(UNKIND_PATTERN);
      expect(readSpeech(speech)).not.toMatch(FEELING_PATTERN);
    }
  }
});

test('the options of every story are spoken', () => {
  expect(levelItems.flat().filter((item) => item.slides && !item.speaksOptions)).toEqual([]);
});
