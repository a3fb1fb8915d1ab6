import type { ChoiceItem } from '@/types/items/choice';
import type { CountGroup, CountItem } from '@/types/items/count';
import type { Utterance } from '@/types/narration';
import type { Visual } from '@/types/visual';
import { createRange } from '@/utils/array';
import type { Random } from '@/utils/random';
import { getWordPicture } from '../../common/cards';
import {
  buildFrogJumps,
  buildResultMatch,
  createBasketOperationItem,
  createChangeItem,
  createChangeSlide,
  createEquationDragItem,
  createEquationItem,
  createEquationStimuli,
  createResultFields,
  createSolvedEquation,
  listOperations,
} from '../../common/math/builders/arithmetic';
import { createFrameFillItem } from '../../common/math/builders/containers';
import { getCountable, mapWithCountables } from '../../common/math/builders/countables';
import {
  createHandPair,
  createNumberOptions,
  createSilentCard,
} from '../../common/math/builders/numberCards';
import { createJoiningGroups } from '../../common/math/changingGroups';
import { createDomino } from '../../common/math/dotPatterns';
import {
  calculateResult,
  createEquationQuestion,
  createEquationSpeech,
  createOperationSpeech,
  createSign,
  type Operation,
} from '../../common/math/equations';
import { addCaption, BLUE_COUNTER, createNumeral } from '../../common/math/parts';
import { createTenFrame } from '../../common/math/tenFrames';
import { composeSpeech, createSlide } from '../../common/speech';
import {
  createComposition,
  createLayer,
  createMoveThumbnail,
  createPicture,
} from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';

const listSmallSums = () => listOperations('+', [2, 3, 4, 5]);

/** The larger addend comes first, as counting on requires. */
function listLargeSums(maxRight: number): Operation[] {
  return listOperations('+', createRange(6, 10), maxRight).filter(
    ([left, , right]) => left >= right,
  );
}

function createSumQuestion(operation: Operation, random: Random): ChoiceItem {
  return {
    ...createResultFields(operation, random),
    prompt: composeSpeech('Ada berapa semuanya?'),
  };
}

function createSumCountItem(
  operation: Operation,
  prompt: Utterance,
  groups: CountGroup[],
  random: Random,
): CountItem {
  const question = createSumQuestion(operation, random);
  const { topic, explanation } = question;
  return {
    topic,
    prompt,
    explanation,
    groups,
    question,
    arrangement: 'rows',
    backgroundKey: 'field_mat',
  };
}

/** A closed box whose label tells how many it holds, so the child cannot count from one. */
function createClosedBox(count: number): Visual {
  return createComposition(100, 100, [
    createLayer(createPicture('math_box'), [0, 0, 100, 100]),
    createLayer(createNumeral(count), [22, 33, 56, 56]),
  ]);
}

export const ADD_TO_FIVE: UnitDefinition = {
  slug: 'add-five',
  titleId: 'Tambah sampai Lima',
  tier: 'core',
  skillIds: ['picture-addition'],
  thumbnail: { kind: 'group', member: createPicture('bebek'), count: 3, capacity: 3 },
  homeIdea:
    'Main parkir-parkiran: dua mobil mainan sudah parkir, lalu datang satu lagi. Biarkan anak menjalankan mobilnya dan menghitung semuanya. Ganti banyaknya, sampai lima.',
  activities: {
    basket: () => {
      const { visual, speech } = createChangeSlide([2, '+', 1], getCountable('bebek'));
      return {
        type: 'drag',
        thumbnail: createMoveThumbnail(getWordPicture('apel')),
        introduction: [
          createSlide(
            visual,
            speech,
            'Kalau ditambah, jadi lebih banyak.',
            createEquationSpeech([2, '+', 1]),
          ),
        ],
        items: mapWithCountables(
          listSmallSums(),
          ['apel', 'telur', 'donat'],
          createBasketOperationItem,
        ),
      };
    },
    count: (random) => ({
      type: 'count',
      thumbnail: getWordPicture('manggis'),
      items: listSmallSums().map((operation) => {
        const groups = [
          { member: getWordPicture('manggis'), count: operation[0] },
          { member: getWordPicture('jeruk'), count: operation[2] },
        ];
        return createSumCountItem(
          operation,
          composeSpeech(createOperationSpeech(operation), 'Ayo hitung semua buahnya!'),
          groups,
          random,
        );
      }),
    }),
    arrive: (random) => ({
      type: 'choice',
      thumbnail: getWordPicture('bebek'),
      items: mapWithCountables(
        listSmallSums(),
        ['bebek', 'kelinci', 'ikan', 'burung'],
        (operation, animal) => createChangeItem(operation, animal, random),
      ),
    }),
    fingers: (random) => ({
      type: 'choice',
      thumbnail: createHandPair(2, 1),
      items: listSmallSums().map((operation) => ({
        ...createResultFields(operation, random),
        prompt: createEquationQuestion(operation),
        stimulus: createHandPair(operation[0], operation[2]),
      })),
    }),
    dominoes: (random) =>
      buildResultMatch(listSmallSums(), random, ([left, , right]) => createDomino(left, right)),
    'find-sum': (random) => ({
      type: 'choice',
      thumbnail: createJoiningGroups(2, 2, getCountable('stroberi')),
      items: mapWithCountables(
        [2, 3, 4, 5, 3, 4, 5],
        ['stroberi', 'ayam', 'ikan', 'donat'],
        (sum, countable) => ({
          prompt: composeSpeech('Sentuh gambar yang jumlahnya', sum),
          ...createNumberOptions(sum, [2, 5], random, (option) => {
            const left = random(1, option - 1);
            const card = createSilentCard(
              option,
              createJoiningGroups(left, option - left, countable),
            );
            return { ...card, speech: createEquationSpeech([left, '+', option - left]) };
          }),
        }),
      ),
    }),
  },
};

export const ADD_TO_TEN: UnitDefinition = {
  slug: 'add-ten',
  titleId: 'Tambah sampai Sepuluh',
  tier: 'core',
  skillIds: ['picture-addition'],
  thumbnail: createPicture('math_plus'),
  homeIdea:
    'Masukkan lima sendok ke kotak dan tutup. Tambahkan tiga lagi satu per satu sambil anak melanjutkan hitungan: enam, tujuh, delapan. Tulis bersama: 5 + 3 = 8.',
  activities: {
    'count-on': (random) => {
      const marble = getWordPicture('kelereng');
      const createPrompt = (count: number) =>
        composeSpeech('Di dalam kotak ada', count, 'Sentuh kotaknya, lalu lanjutkan menghitung.');
      const example = addCaption(
        createClosedBox(5),
        { kind: 'group', member: marble, count: 2, capacity: 2 },
        30,
      );
      return {
        type: 'count',
        thumbnail: createClosedBox(5),
        introduction: [createSlide(example, 'Di dalam kotak ada', 5, 'Kita lanjutkan:', 6, 7)],
        items: listLargeSums(3).map((operation) => {
          const [left, , right] = operation;
          const groups = [
            { member: createClosedBox(left), count: 1, increment: left },
            { member: marble, count: right },
          ];
          return createSumCountItem(operation, createPrompt(left), groups, random);
        }),
      };
    },
    signs: (random) => ({
      type: 'choice',
      thumbnail: createSign('+'),
      introduction: [
        createSlide(createSign('+'), 'Ini tanda tambah.'),
        createSlide(createSign('='), 'Ini tanda sama dengan.'),
        createSlide(
          addCaption(createDomino(4, 2), createSolvedEquation([4, '+', 2])),
          createEquationSpeech([4, '+', 2]),
        ),
      ],
      items: listLargeSums(5)
        .filter(([left]) => left <= 6)
        .map((operation) =>
          createEquationItem(operation, random, createDomino(operation[0], operation[2])),
        ),
    }),
    jumps: (random) => buildFrogJumps(listLargeSums(4), random),
    write: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createTenFrame(4, 3)),
      items: listLargeSums(5).map((operation) =>
        createEquationDragItem(operation, createTenFrame(operation[0], operation[2])),
      ),
    }),
    build: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(BLUE_COUNTER),
      items: listLargeSums(5).map((operation) => ({
        ...createFrameFillItem(operation[0], calculateResult(operation), 10),
        ...createEquationStimuli(operation),
        prompt: composeSpeech('Tunjukkan', createOperationSpeech(operation)),
        explanation: createEquationSpeech(operation),
      })),
    }),
    match: (random) => buildResultMatch(listLargeSums(4), random),
  },
};
