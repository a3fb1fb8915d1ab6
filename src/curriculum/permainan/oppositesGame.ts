import {
  ALTERNATE_PICTURE_WORDS,
  OPPOSITE_SETS,
  type OppositePair,
  type OppositeWord,
} from '@/data/opposites';
import type { ActivityContent } from '@/types/activity';
import type { ChoiceItem } from '@/types/items/choice';
import type { Card, Slide } from '@/types/items/item';
import type { Utterance } from '@/types/narration';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { pickElement, type Random } from '@/utils/random';
import { createNamedCard } from '../common/cards';
import { buildMatch } from '../common/matching';
import { addCaption } from '../common/math/parts';
import { pickDistractors } from '../common/sampling';
import { composeSpeech } from '../common/speech';
import {
  createComposition,
  createLayer,
  createPicture,
  createRow,
  createText,
} from '../common/visuals';
import type { GameDefinition, LevelDefinition } from './gameDefinition';

/** About when the narrator reaches the second word. */
const OPPOSITE_DELAY_MS = 1100;

type SetBuilder = (pairs: readonly OppositePair[], random: Random) => ActivityContent;

interface Question {
  word: OppositeWord;
  opposite: OppositeWord;
  /** One word from each of two other pairs of the set. */
  unrelatedWords: OppositeWord[];
}

function createOppositePicture(word: OppositeWord): Visual {
  return createPicture(`opposite_${word}`);
}

/** The two pictures of a pair have different subjects, so only their meaning connects them. */
function createMixedPicture(word: OppositeWord): Visual {
  const alternateWord = ALTERNATE_PICTURE_WORDS.find((candidate) => candidate === word);
  return alternateWord
    ? createPicture(`opposite_${alternateWord}_alternate`)
    : createOppositePicture(word);
}

function createLabeledPicture(word: OppositeWord, createVisual = createOppositePicture): Visual {
  return addCaption(createVisual(word), createText(word), 26);
}

function createOppositeCard(word: OppositeWord): Card {
  return createNamedCard(word, createOppositePicture(word));
}

function createPairSpeech(word: OppositeWord, opposite: OppositeWord): Utterance {
  return composeSpeech(word, 'lawannya', opposite);
}

/** Diagonal, so that both pictures are large on a portrait screen. */
function createPairSlide(
  [word, opposite]: OppositePair,
  createVisual: (word: OppositeWord) => Visual,
): Slide {
  return {
    visual: createComposition(170, 234, [
      createLayer(createLabeledPicture(word, createVisual), [0, 0, 100, 112]),
      createLayer(createLabeledPicture(opposite, createVisual), [70, 122, 100, 112], {
        delayMs: OPPOSITE_DELAY_MS,
        durationMs: 250,
        from: { opacity: 0.15 },
      }),
    ]),
    speech: createPairSpeech(word, opposite),
  };
}

/** Asks each pair in both directions. */
function createChoiceBuilder(createItem: (question: Question) => ChoiceItem): SetBuilder {
  return (pairs, random) => ({
    type: 'choice',
    thumbnail: createOppositePicture(getElement(pairs, 0)[0]),
    items: pairs.flatMap((pair) =>
      pair.map((word, index) => {
        const opposite = getElement(pair, 1 - index);
        const unrelatedWords = pickDistractors(pairs, pair, 2, random).map((otherPair) =>
          pickElement(otherPair, random),
        );
        return {
          topic: pair[0],
          explanation: createPairSpeech(word, opposite),
          ...createItem({ word, opposite, unrelatedWords }),
        };
      }),
    ),
  });
}

function createTwoPictureItem({ word, opposite }: Question): ChoiceItem {
  return {
    prompt: composeSpeech('Sentuh gambar untuk kata', word),
    answer: createOppositeCard(word),
    distractors: [createOppositeCard(opposite)],
  };
}

/** Has no stimulus, whose subject alone would identify the answer. */
function createThreePictureItem({ word, opposite, unrelatedWords }: Question): ChoiceItem {
  return {
    prompt: composeSpeech('Cari lawan kata', word),
    speaksOptions: true,
    answer: createOppositeCard(opposite),
    distractors: [word, getElement(unrelatedWords, 0)].map(createOppositeCard),
  };
}

function createWordItem(question: Question): ChoiceItem {
  const { word, opposite, unrelatedWords } = question;
  const createWordCard = (text: string) => createNamedCard(text, createText(text));
  return {
    ...createThreePictureItem(question),
    stimulus: createLabeledPicture(word),
    solvedStimulus: createRow(createLabeledPicture(word), createLabeledPicture(opposite)),
    answer: createWordCard(opposite),
    distractors: unrelatedWords.map(createWordCard),
  };
}

function createMixedCard(word: OppositeWord): Card {
  return createNamedCard(word, createMixedPicture(word));
}

const buildPairMatch: SetBuilder = (pairs, random) =>
  buildMatch('Tarik garis ke lawan katanya.', pairs, random, (pair, itemIndex) => ({
    left: createMixedCard(getElement(pair, itemIndex % 2)),
    right: createMixedCard(getElement(pair, 1 - (itemIndex % 2))),
  }));

function createActivities(
  buildSet: SetBuilder,
  createVisual = createOppositePicture,
): LevelDefinition['activities'] {
  return Object.fromEntries(
    Object.entries(OPPOSITE_SETS).map(([slug, pairs]) => [
      slug,
      (random: Random) => ({
        ...buildSet(pairs, random),
        introduction: pairs.map((pair) => createPairSlide(pair, createVisual)),
      }),
    ]),
  );
}

export const OPPOSITES_GAME: GameDefinition = {
  id: 'opposites',
  skillLabels: {
    'opposite-meanings': 'Memahami kata yang berlawanan, seperti penuh dan kosong',
    'opposite-pairing': 'Menemukan lawan dari sebuah kata',
  },
  levels: [
    {
      titleId: 'Ini atau Itu?',
      homeIdea: 'Peragakan cepat dan lambat. Ajak anak berjalan di tempat mengikuti aba-aba Anda.',
      skillIds: ['opposite-meanings'],
      thumbnail: createOppositePicture('besar'),
      activities: createActivities(createChoiceBuilder(createTwoPictureItem)),
    },
    {
      titleId: 'Cari Lawannya',
      homeIdea: 'Saat mandi, tunjukkan gayung penuh dan kosong, lalu handuk basah dan kering.',
      skillIds: ['opposite-meanings', 'opposite-pairing'],
      thumbnail: createOppositePicture('panas'),
      activities: createActivities(createChoiceBuilder(createThreePictureItem)),
    },
    {
      titleId: 'Pasangkan Lawannya',
      homeIdea: 'Cari pasangan benda di rumah: buku tebal dan tipis, tali panjang dan pendek.',
      skillIds: ['opposite-pairing'],
      thumbnail: createOppositePicture('naik'),
      activities: createActivities(buildPairMatch, createMixedPicture),
    },
    {
      titleId: 'Jago Lawan Kata',
      homeIdea:
        'Lempar bola sambil menyebut satu kata. Anak menangkapnya dan menyebut lawan katanya.',
      skillIds: ['opposite-pairing'],
      thumbnail: createOppositePicture('tebal'),
      activities: createActivities(createChoiceBuilder(createWordItem)),
    },
  ],
};
