import type { ChoiceItem } from '@/types/items/choice';
import { createRange } from '@/utils/array';
import { buildMatch, MATCH_PROMPTS } from '../../common/matching';
import { createEquationStimuli, createSolvedEquation } from '../../common/math/builders/arithmetic';
import {
  createNumberOptions,
  createNumeralCard,
  createSilentCard,
  type CardFactory,
} from '../../common/math/builders/numberCards';
import { createDigitItem } from '../../common/math/builders/numerals';
import { createTrainDiagram } from '../../common/math/builders/ordering';
import {
  createBundlingSlide,
  createPlaceValueSlide,
  createPlaceValueSpeech,
  createStickBuildItem,
  createStickCountItem,
} from '../../common/math/builders/placeValue';
import {
  createEquation,
  createEquationQuestion,
  createEquationSpeech,
  createOperationCard,
  type Operation,
} from '../../common/math/equations';
import { addCaption, createNumeral } from '../../common/math/parts';
import { BUNDLE, createSticks } from '../../common/math/sticks';
import { composeSpeech, createSlide } from '../../common/speech';
import { createMoveThumbnail, createPicture } from '../../common/visuals';
import { defineLesson } from '../builders/lesson';

const TOTAL_QUESTION = 'Ada berapa semuanya?';

const createStickCard: CardFactory = (value) => createSilentCard(value, createSticks(value, 100));

function expandNumber(value: number): Operation {
  return [value - (value % 10), '+', value % 10];
}

/** The distractors are the usual errors: swapped digits, and one ten too few. */
function createPlaceValueOptions(
  value: number,
  createCard = createNumeralCard,
): Omit<ChoiceItem, 'prompt'> {
  return {
    explanation: createPlaceValueSpeech(value),
    answer: createCard(value),
    distractors: [(value % 10) * 10 + Math.floor(value / 10), value - 10].map((other) =>
      createCard(other),
    ),
  };
}

export const NUMBERS_TO_HUNDRED = defineLesson({
  slug: 'to-hundred',
  titleId: 'Bilangan sampai 100',
  skillIds: ['counting-to-hundred'],
  thumbnail: createNumeral(100),
  homeIdea:
    'Siapkan sepuluh gelas plastik dan isi masing-masing dengan sepuluh sedotan. Hitung sepuluh-sepuluh sampai seratus, lalu minta anak mengambil 47 atau 82 batang.',
  guided: {
    tens: (random) => ({
      type: 'count',
      thumbnail: BUNDLE,
      itemCount: 3,
      introduction: [
        createBundlingSlide(),
        ...[50, 60, 70, 80, 90, 100].map((value) => createPlaceValueSlide(value, 100)),
      ],
      items: createRange(6, 10).map((tens) =>
        createStickCountItem(
          tens * 10,
          {
            ...createNumberOptions(tens, [5, 10], random, (option) =>
              createNumeralCard(option * 10),
            ),
            prompt: composeSpeech(TOTAL_QUESTION),
          },
          createPlaceValueSpeech(tens * 10),
        ),
      ),
    }),
    'tens-ones': () => ({
      type: 'count',
      thumbnail: createSticks(32, 50),
      itemCount: 3,
      introduction: [
        createSlide(
          createSticks(54, 100),
          'Yang diikat disebut puluhan. Yang lepas disebut satuan.',
        ),
        createPlaceValueSlide(54, 100),
      ],
      items: [52, 63, 71, 74, 82].map((value) =>
        createStickCountItem(
          value,
          { ...createPlaceValueOptions(value), prompt: composeSpeech(TOTAL_QUESTION) },
          createPlaceValueSpeech(value),
        ),
      ),
    }),
    digits: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createNumeral(67)),
      introduction: [
        createSlide(
          createPlaceValueSlide(67, 100).visual,
          'Angka di kiri menunjukkan puluhan. Angka di kanan menunjukkan satuan.',
        ),
        createPlaceValueSlide(67, 100),
      ],
      items: [56, 64, 70, 73, 85, 92].map((value) =>
        createDigitItem(value, createSticks(value, 100), 1),
      ),
    }),
    expanded: () => ({
      type: 'choice',
      thumbnail: createEquation(expandNumber(53)),
      introduction: [
        createSlide(
          addCaption(createSticks(53, 100), createSolvedEquation(expandNumber(53))),
          createEquationSpeech(expandNumber(53)),
        ),
      ],
      items: [46, 58, 62, 75, 84, 91].map((value) => ({
        ...createPlaceValueOptions(value),
        ...createEquationStimuli(expandNumber(value), createSticks(value, 100)),
        prompt: createEquationQuestion(expandNumber(value)),
      })),
    }),
  },
  practice: {
    'read-sticks': () => ({
      type: 'choice',
      thumbnail: createSticks(86, 100),
      items: [38, 57, 65, 72, 86, 94].map((value) => ({
        ...createPlaceValueOptions(value),
        prompt: composeSpeech(TOTAL_QUESTION),
        stimulus: createSticks(value, 100),
      })),
    }),
    listen: () => ({
      type: 'choice',
      thumbnail: createPicture('telinga'),
      items: [27, 49, 59, 68, 71, 83, 96].map((value) => ({
        ...createPlaceValueOptions(value),
        prompt: composeSpeech('Sentuh bilangan', value),
      })),
    }),
    build: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(BUNDLE),
      itemCount: 3,
      items: [53, 61, 64, 72, 80].map((value) =>
        createStickBuildItem(value, 9, createPlaceValueSpeech(value)),
      ),
    }),
    'tens-train': () => ({
      type: 'drag',
      thumbnail: createPicture('math_locomotive'),
      items: [20, 30, 40, 50, 60, 70].map((start) => {
        const values = createRange(0, 3).map((index) => start + index * 10);
        return {
          variant: 'row',
          prompt: composeSpeech('Hitung sepuluh-sepuluh.', 'Lengkapi urutan bilangannya.'),
          explanation: composeSpeech('Urutannya:', ...values),
          tiles: [...values.slice(2), start + 11].map(createNumeralCard),
          cells: values.map((value, index) => (index < 2 ? createNumeral(value) : null)),
          diagram: createTrainDiagram(),
          solutions: [values.slice(2).map(String)],
        };
      }),
    }),
    'find-sticks': () => ({
      type: 'choice',
      thumbnail: createNumeral(63),
      items: [35, 42, 53, 61, 74, 82].map((value) => ({
        ...createPlaceValueOptions(value, createStickCard),
        prompt: composeSpeech('Sentuh gambar yang jumlahnya', value),
      })),
    }),
    'match-tens': (random) => ({
      ...buildMatch(MATCH_PROMPTS.numeral, [50, 60, 70, 80, 90, 100], random, (value) => ({
        left: createStickCard(value),
        right: createNumeralCard(value),
      })),
      itemCount: 4,
    }),
  },
  review: {
    'match-expanded': (random) => ({
      ...buildMatch(MATCH_PROMPTS.result, [37, 73, 58, 85, 69, 96], random, (value) => ({
        left: createOperationCard(expandNumber(value)),
        right: createNumeralCard(value),
      })),
      thumbnail: createEquation(expandNumber(73)),
      itemCount: 4,
    }),
    'review-numbers': ['read-sticks', 'listen', 'expanded', 'find-sticks'],
  },
});
