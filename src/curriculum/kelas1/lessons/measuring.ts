import type { ChoiceItem } from '@/types/items/choice';
import type { Card } from '@/types/items/item';
import { createRange, getElement } from '@/utils/array';
import type { Random } from '@/utils/random';
import { createNamedCard, createPictureCard } from '../../common/cards';
import { createNumberOptions, createNumeralCard } from '../../common/math/builders/numberCards';
import { composeSpeech, createSlide } from '../../common/speech';
import { createMoveThumbnail, createPicture } from '../../common/visuals';
import { defineLesson } from '../builders/lesson';
import { createSamples, createSpokenCard } from '../builders/options';
import { createBoxRect } from '../visuals/canvas';
import {
  createBalance,
  createMeasuredObject,
  createMeasuringBoard,
  cropBoard,
  getUnitBox,
  LENGTH_UNITS,
  type LengthUnit,
  type LongObject,
} from '../visuals/measures';

type Weighing = readonly [noun: string, blockCount: number];

const SMALL_OBJECTS: readonly LongObject[] = ['pensil', 'ulat', 'kereta'];
const WEIGHINGS: readonly Weighing[] = [
  ['telur', 2],
  ['tomat', 3],
  ['jeruk', 4],
  ['apel', 5],
  ['jagung', 7],
  ['mangga', 8],
];
const WEIGHT_PAIRS: readonly (readonly [heavy: string, light: string])[] = [
  ['batu', 'balon'],
  ['nanas', 'stroberi'],
  ['kelapa', 'telur'],
  ['sepatu', 'kaus kaki'],
  ['mangga', 'daun'],
  ['botol', 'donat'],
];
/** Large enough for a tile to be dropped on. */
const GAP_LENGTH = 57;

function createUnitCard(unit: LengthUnit): Card {
  return createNamedCard(unit, createPicture(LENGTH_UNITS[unit].pictureKey));
}

function createLengthCard(object: LongObject, count: number, unit: LengthUnit): Card {
  return {
    value: `${count} ${unit}`,
    visual: createMeasuredObject(object, count, unit),
    speech: composeSpeech('Panjangnya', count, unit),
    isSilent: true,
  };
}

function createWeightCard([noun, count]: Weighing): Card {
  return {
    value: noun,
    visual: createBalance(noun, count),
    speech: composeSpeech('Beratnya sama dengan', count, 'balok'),
    isSilent: true,
  };
}

function createLengthItem(
  object: LongObject,
  count: number,
  unit: LengthUnit,
  random: Random,
): ChoiceItem {
  return {
    ...createNumberOptions(count, [2, 9], random),
    prompt: composeSpeech(`Panjangnya berapa ${unit}?`),
    explanation: composeSpeech('Panjangnya', count, unit),
    stimulus: cropBoard(
      createMeasuredObject(object, count, unit),
      count * LENGTH_UNITS[unit].length,
    ),
  };
}

function createWeightComparisons(adjective: 'berat' | 'ringan'): ChoiceItem[] {
  return WEIGHT_PAIRS.map(([heavy, light], index) => {
    const [answer, other] = adjective === 'berat' ? [heavy, light] : [light, heavy];
    return {
      topic: String(index % 2),
      prompt: composeSpeech(`Lihat timbangannya. Mana yang lebih ${adjective}?`),
      explanation: composeSpeech(answer, `lebih ${adjective} daripada`, other),
      stimulus:
        index % 2 === 0
          ? createBalance(heavy, light, 'left')
          : createBalance(light, heavy, 'right'),
      answer: createPictureCard(answer),
      distractors: [createPictureCard(other)],
    };
  });
}

function createMethodCards(object: LongObject, count: number): Card[] {
  const offsets = createRange(0, count - 1);
  const createCard = (text: string, unitOffsets: number[]) =>
    createSpokenCard(text, createMeasuredObject(object, count, 'balok', unitOffsets));
  return [
    createCard('Balok disusun rapat dari ujung ke ujung.', offsets),
    createCard(
      'Baloknya tidak boleh renggang.',
      offsets.slice(0, -1).map((offset) => (offset * (count - 1)) / (count - 2)),
    ),
    createCard(
      'Baloknya harus mulai dari ujung.',
      offsets.map((offset) => offset + 1.5),
    ),
  ];
}

export const MEASURING = defineLesson({
  slug: 'measuring',
  titleId: 'Ayo Mengukur',
  skillIds: ['nonstandard-measurement'],
  thumbnail: createPicture('penggaris'),
  homeIdea:
    'Ukur meja dengan jengkal anak, lalu dengan jengkal Anda. Mengapa hasilnya berbeda? Gantung dua kantong kain pada gantungan baju untuk membandingkan berat benda.',
  guided: {
    'lay-blocks': () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createUnitCard('balok').visual),
      itemCount: 3,
      introduction: [
        createSlide(
          createMeasuredObject('pensil', 7, 'balok'),
          'Kita bisa mengukur panjang dengan balok.',
          'Panjangnya',
          7,
          'balok',
        ),
      ],
      items: SMALL_OBJECTS.flatMap((object) =>
        [3, 4, 5].map((count) => {
          const offsets = createRange(0, count - 1);
          return {
            variant: 'row',
            topic: String(count),
            prompt: composeSpeech('Ayo ukur! Susun balok dari ujung ke ujung.'),
            explanation: composeSpeech('Panjangnya', count, 'balok'),
            tiles: Array<Card>(6).fill(createUnitCard('balok')),
            cells: offsets.map(() => null),
            diagram: {
              backdrop: cropBoard(
                createMeasuringBoard(object, count, GAP_LENGTH, []),
                count * GAP_LENGTH,
              ),
              cellRects: offsets.map((offset) => createBoxRect(getUnitBox(offset, GAP_LENGTH))),
            },
            solutions: [offsets.map(() => 'balok')],
          };
        }),
      ),
    }),
    method: () => ({
      type: 'choice',
      thumbnail: createPicture('pensil'),
      introduction: createMethodCards('pensil', 6)
        .reverse()
        .map(({ visual, speech }) => createSlide(visual, speech)),
      items: SMALL_OBJECTS.flatMap((object) =>
        [4, 5].map((count) => {
          const cards = createMethodCards(object, count);
          return {
            topic: object,
            prompt: composeSpeech('Mana cara mengukur yang benar?'),
            answer: getElement(cards, 0),
            distractors: cards.slice(1),
          };
        }),
      ),
    }),
    heavier: () => ({
      type: 'choice',
      thumbnail: createBalance('batu', 'balon', 'left'),
      introduction: [
        createSlide(
          createBalance('melon', 'ceri', 'left'),
          'Ini timbangan. Yang lebih berat akan turun. Yang lebih ringan akan naik.',
        ),
      ],
      items: createWeightComparisons('berat'),
    }),
    weigh: (random) => ({
      type: 'choice',
      thumbnail: createBalance('apel', 5),
      introduction: [
        createSlide(
          createBalance('pir', 6),
          'Timbangan ini seimbang. Kedua sisinya sama berat.',
          createWeightCard(['pir', 6]).speech,
        ),
      ],
      items: WEIGHINGS.map((weighing) => {
        const { visual, speech } = createWeightCard(weighing);
        return {
          ...createNumberOptions(weighing[1], [1, 9], random),
          prompt: composeSpeech('Beratnya sama dengan berapa balok?'),
          explanation: speech,
          stimulus: visual,
        };
      }),
    }),
  },
  practice: {
    clips: (random) => ({
      type: 'choice',
      thumbnail: createUnitCard('klip').visual,
      items: SMALL_OBJECTS.flatMap((object) =>
        [3, 4, 5, 6].map((count) => createLengthItem(object, count, 'klip', random)),
      ),
    }),
    'body-units': (random) => ({
      type: 'choice',
      thumbnail: createUnitCard('jengkal').visual,
      introduction: [
        createSlide(
          createUnitCard('jengkal').visual,
          'Rentangkan jarimu. Dari ujung ibu jari sampai ujung kelingking disebut satu jengkal.',
        ),
      ],
      items: [3, 4, 5, 6].flatMap((count) => [
        createLengthItem('meja', count, 'jengkal', random),
        createLengthItem('tikar', count, 'telapak kaki', random),
      ]),
    }),
    'find-length': (random) => ({
      type: 'choice',
      thumbnail: createPicture('ulat'),
      items: createRange(3, 8).map((count) => ({
        ...createNumberOptions(count, [3, 8], random, (option) =>
          createLengthCard(getElement(SMALL_OBJECTS, (option + count) % 3), option, 'balok'),
        ),
        prompt: composeSpeech('Sentuh benda yang panjangnya', count, 'balok'),
      })),
    }),
    'order-lengths': (random) => ({
      type: 'sequence',
      thumbnail: createPicture('kereta'),
      itemCount: 4,
      items: createSamples(createRange(3, 8), 3, random).map((counts) => ({
        variant: 'ordering',
        prompt: composeSpeech('Urutkan dari yang paling pendek sampai yang paling panjang.'),
        cards: [...counts]
          .sort((first, second) => first - second)
          .map((count) =>
            createLengthCard(getElement(SMALL_OBJECTS, counts.indexOf(count)), count, 'balok'),
          ),
        sizeTrend: 'increasing',
      })),
    }),
    lighter: () => ({
      type: 'choice',
      thumbnail: createPicture('bulu'),
      items: createWeightComparisons('ringan'),
    }),
    'match-weights': (random) => ({
      type: 'match',
      thumbnail: createPicture('math_balance'),
      itemCount: 3,
      items: createSamples(WEIGHINGS, 3, random).map((weighings) => ({
        prompt: composeSpeech('Beratnya sama dengan berapa balok?', 'Tarik garis ke angkanya.'),
        pairs: weighings.map((weighing) => ({
          left: createWeightCard(weighing),
          right: createNumeralCard(weighing[1]),
        })),
      })),
    }),
  },
  review: {
    'order-weights': (random) => ({
      type: 'sequence',
      thumbnail: createBalance('mangga', 8),
      itemCount: 3,
      items: createSamples(WEIGHINGS, 3, random).map((weighings) => ({
        variant: 'ordering',
        prompt: composeSpeech('Hitung baloknya. Urutkan dari yang paling ringan.'),
        cards: [...weighings].sort((first, second) => first[1] - second[1]).map(createWeightCard),
      })),
    }),
    'review-measuring': ['clips', 'body-units', 'method', 'heavier', 'weigh'],
  },
});
