import type { ChoiceItem } from '@/types/items/choice';
import type { CompositionVisual, Visual } from '@/types/visual';
import { createRange } from '@/utils/array';
import type { Random } from '@/utils/random';
import { getWordPicture } from '../../common/cards';
import {
  buildFrogJumps,
  buildResultMatch,
  createBasketOperationItem,
  createChangeItem,
  createChangePicture,
  createChangeSlide,
  createEquationDragItem,
  createEquationItem,
  createEquationStimuli,
  createResultFields,
  createSolvedEquation,
  listOperations,
} from '../../common/math/builders/arithmetic';
import {
  getCountable,
  mapWithCountables,
  type Countable,
} from '../../common/math/builders/countables';
import { createFingers } from '../../common/math/builders/numberCards';
import {
  createCrossedOutGroup,
  createLeavingGroup,
  cropToMembers,
} from '../../common/math/changingGroups';
import {
  calculateResult,
  createEquation,
  createEquationSpeech,
  createOperationCard,
  createOperationSpeech,
  createSign,
  type Operation,
} from '../../common/math/equations';
import { addCaption } from '../../common/math/parts';
import { pickDistractors } from '../../common/sampling';
import { composeSpeech, createSlide } from '../../common/speech';
import { createMoveThumbnail, createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';

const listSmallDifferences = () => listOperations('−', [2, 3, 4, 5]);
const listLargeDifferences = (maxRight: number) =>
  listOperations('−', createRange(6, 10), maxRight);

function createCrossedOutPicture(
  [left, , right]: Operation,
  countable: Countable,
  delayMs?: number,
): CompositionVisual {
  return createCrossedOutGroup(left, right, { ...countable, capacity: 10, delayMs });
}

function createLeavingCardPicture([left, , right]: Operation, countable: Countable): Visual {
  return cropToMembers(createLeavingGroup(left, right, { ...countable, capacity: 6 }), 6);
}

/** Which picture shows `operation`? The others take away different numbers. */
function createPictureChoiceItem(
  operation: Operation,
  createVisual: (operation: Operation) => Visual,
  random: Random,
): ChoiceItem {
  const [left, , right] = operation;
  const createCard = (removedCount: number) => {
    const option: Operation = [left, '−', removedCount];
    return { ...createOperationCard(option), visual: createVisual(option), isSilent: true };
  };
  return {
    topic: String(right),
    prompt: composeSpeech('Sentuh gambar', createOperationSpeech(operation)),
    explanation: createEquationSpeech(operation),
    answer: createCard(right),
    distractors: pickDistractors(createRange(1, Math.min(left, 5)), right, 2, random).map(
      createCard,
    ),
  };
}

export const SUBTRACT_TO_FIVE: UnitDefinition = {
  slug: 'subtract-five',
  titleId: 'Kurang sampai Lima',
  tier: 'core',
  skillIds: ['picture-subtraction'],
  thumbnail: createPicture('burung'),
  homeIdea:
    'Sajikan lima keping biskuit. Sebelum anak makan satu atau dua, minta ia menebak sisanya. Sesudah dimakan, hitung bersama untuk memeriksanya.',
  activities: {
    basket: () => {
      const { visual, speech } = createChangeSlide([3, '−', 1], getCountable('burung'));
      return {
        type: 'drag',
        thumbnail: createMoveThumbnail(getWordPicture('donat')),
        introduction: [
          createSlide(
            visual,
            speech,
            'Kalau dikurangi, jadi lebih sedikit.',
            createEquationSpeech([3, '−', 1]),
          ),
        ],
        items: mapWithCountables(
          listSmallDifferences(),
          ['donat', 'jeruk', 'telur'],
          createBasketOperationItem,
        ),
      };
    },
    count: (random) => ({
      type: 'count',
      thumbnail: getWordPicture('ikan'),
      items: mapWithCountables(
        listOperations('−', [4, 5]),
        ['ikan', 'ayam'],
        (operation, animal) => {
          const fields = createResultFields(operation, random);
          return {
            topic: fields.topic,
            slides: [createChangeSlide(operation, animal)],
            prompt: composeSpeech('Ayo hitung sisanya!', 'Sentuh satu per satu.'),
            explanation: fields.explanation,
            groups: [{ member: animal.member, count: calculateResult(operation) }],
            arrangement: 'rows',
            backgroundKey: animal.backgroundKey,
            question: { ...fields, prompt: composeSpeech('Berapa sisanya?') },
          };
        },
      ),
    }),
    leave: (random) => ({
      type: 'choice',
      thumbnail: getWordPicture('burung'),
      items: mapWithCountables<Operation, ChoiceItem>(
        [...listSmallDifferences(), [5, '−', 5]],
        ['burung', 'bebek', 'kelinci'],
        (operation, animal) => createChangeItem(operation, animal, random),
      ),
    }),
    fingers: (random) => ({
      type: 'choice',
      thumbnail: createFingers(4),
      items: listOperations('−', [3, 4, 5]).map((operation) => ({
        ...createResultFields(operation, random),
        prompt: composeSpeech(
          'Angkat',
          operation[0],
          'jari',
          'Lalu lipat',
          operation[2],
          'jari',
          'Berapa sisanya?',
        ),
        stimulus: createFingers(operation[0]),
        solvedStimulus: createFingers(calculateResult(operation)),
      })),
    }),
    match: (random) =>
      buildResultMatch(listOperations('−', [4, 5]), random, (operation) =>
        createLeavingCardPicture(operation, getCountable('apel')),
      ),
    'find-picture': (random) => ({
      type: 'choice',
      thumbnail: createLeavingGroup(3, 1, getCountable('stroberi')),
      items: mapWithCountables(
        listOperations('−', [3, 4, 5]),
        ['stroberi', 'ikan', 'donat'],
        (operation, countable) =>
          createPictureChoiceItem(
            operation,
            (option) => createLeavingCardPicture(option, countable),
            random,
          ),
      ),
    }),
  },
};

export const SUBTRACT_TO_TEN: UnitDefinition = {
  slug: 'subtract-ten',
  titleId: 'Kurang sampai Sepuluh',
  tier: 'core',
  skillIds: ['picture-subtraction'],
  thumbnail: createPicture('math_minus'),
  homeIdea:
    'Dirikan sepuluh botol plastik dan gelindingkan bola ke arahnya. Hitung yang jatuh dan yang masih berdiri, lalu tulis bersama, misalnya 10 − 3 = 7.',
  activities: {
    basket: () => {
      const example: Operation = [7, '−', 2];
      const picture = createChangePicture(example, { ...getCountable('telur'), delayMs: 1200 });
      return {
        type: 'drag',
        thumbnail: createMoveThumbnail(getWordPicture('telur')),
        introduction: [
          createSlide(createSign('−'), 'Ini tanda kurang.'),
          createSlide(
            addCaption(picture, createSolvedEquation(example)),
            createEquationSpeech(example),
          ),
        ],
        items: mapWithCountables(
          listLargeDifferences(4),
          ['telur', 'apel', 'kelereng'],
          (operation, countable) => ({
            ...createBasketOperationItem(operation, countable),
            ...createEquationStimuli(operation),
          }),
        ),
      };
    },
    'cross-out': (random) => ({
      type: 'choice',
      thumbnail: createCrossedOutGroup(3, 1, getCountable('jeruk')),
      introduction: [
        createSlide(
          createCrossedOutPicture([8, '−', 3], getCountable('jeruk'), 1000),
          'Coret yang diambil, lalu hitung sisanya.',
          createEquationSpeech([8, '−', 3]),
        ),
      ],
      items: mapWithCountables(
        listLargeDifferences(5),
        ['jeruk', 'stroberi', 'apel'],
        (operation, countable) =>
          createEquationItem(
            operation,
            random,
            createCrossedOutPicture(operation, countable, 1200),
          ),
      ),
    }),
    'find-picture': (random) => ({
      type: 'choice',
      thumbnail: getWordPicture('balon'),
      items: mapWithCountables(listLargeDifferences(5), ['balon', 'apel'], (operation, countable) =>
        createPictureChoiceItem(
          operation,
          (option) => cropToMembers(createCrossedOutPicture(option, countable), 10),
          random,
        ),
      ),
    }),
    jumps: (random) => buildFrogJumps(listLargeDifferences(4), random),
    write: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createEquation([8, '−', 3])),
      items: mapWithCountables(
        listLargeDifferences(4),
        ['stroberi', 'jeruk'],
        (operation, countable) =>
          createEquationDragItem(operation, createCrossedOutPicture(operation, countable)),
      ),
    }),
    match: (random) => buildResultMatch(listLargeDifferences(3), random),
  },
};
