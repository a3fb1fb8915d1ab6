import type { ChoiceItem } from '@/types/items/choice';
import type { QuantityDragItem } from '@/types/items/drag';
import type { Slide } from '@/types/items/item';
import type { Utterance } from '@/types/narration';
import type { Visual } from '@/types/visual';
import { getWordPicture } from '../../common/cards';
import { MATCH_PROMPTS } from '../../common/matching';
import { createChangeItem } from '../../common/math/builders/arithmetic';
import type { Parts } from '../../common/math/builders/bonds';
import { createBasket } from '../../common/math/builders/containers';
import {
  createPlate,
  createQuantitySpeech,
  getCountable,
  mapWithCountables,
} from '../../common/math/builders/countables';
import {
  createNumberOptions,
  createNumeralCard,
  createSilentCard,
} from '../../common/math/builders/numberCards';
import { createSpokenNumeralItem } from '../../common/math/builders/numerals';
import { addCaption, createNumeral } from '../../common/math/parts';
import { composeSpeech, createSlide } from '../../common/speech';
import {
  createComposition,
  createLayer,
  createMoveThumbnail,
  createPicture,
} from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { createDistributionItem } from '../builders/distribution';

function createDonutPlate(count: number): Visual {
  return createPlate(getWordPicture('donat'), count, 4);
}

function createPlateSlide(count: number, speech: Utterance): Slide {
  return createSlide(addCaption(createDonutPlate(count), createNumeral(count), 40), speech);
}

export const ZERO: UnitDefinition = {
  slug: 'zero',
  titleId: 'Mengenal Nol',
  tier: 'core',
  skillIds: ['zero-concept'],
  thumbnail: createComposition(100, 100, [
    createLayer(createPicture('math_ground_plate'), [0, 0, 100, 100]),
    createLayer(createNumeral(0), [12, 12, 76, 76]),
  ]),
  homeIdea:
    'Sajikan tiga potong buah. Setiap kali anak makan satu, tanyakan sisanya. Saat habis, ucapkan “nol” bersama dan tulis angka 0 di udara.',
  activities: {
    plates: (random) => ({
      type: 'choice',
      thumbnail: createDonutPlate(0),
      introduction: [
        createPlateSlide(2, composeSpeech('Ada', createQuantitySpeech(getCountable('donat'), 2))),
        createPlateSlide(1, composeSpeech('Dimakan satu, tinggal satu.')),
        createPlateSlide(0, composeSpeech('Dimakan lagi, habis! Tidak ada donat. Banyaknya nol.')),
      ],
      isOrdered: true,
      items: mapWithCountables(
        [0, 2, 0, 1, 0],
        ['donat', 'apel', 'telur', 'jeruk', 'stroberi'],
        (count, { member }) => ({
          prompt: composeSpeech('Sentuh gambar yang isinya', count),
          ...createNumberOptions(count, [0, 2], random, (option) =>
            createSilentCard(option, createPlate(member, option, 4)),
          ),
        }),
      ),
    }),
    'take-out': () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(getWordPicture('keranjang')),
      isOrdered: true,
      items: mapWithCountables<Parts, QuantityDragItem>(
        [
          [1, 0],
          [3, 1],
          [3, 0],
          [4, 2],
          [2, 0],
        ],
        ['apel', 'telur', 'donat'],
        ([initialCount, count], countable) => ({
          ...createBasket(countable, count, initialCount),
          prompt: composeSpeech('Keluarkan isinya sampai tinggal', count),
          stimulus: createNumeral(count),
        }),
      ),
    }),
    numeral: () => ({
      type: 'choice',
      thumbnail: createNumeral(0),
      introduction: [createSlide(createNumeral(0), 'Ini angka', 0)],
      isOrdered: true,
      items: [
        createSpokenNumeralItem(0, [1, 4]),
        createSpokenNumeralItem(6, [0, 3]),
        createSpokenNumeralItem(0, [6, 8]),
        createSpokenNumeralItem(10, [0, 1]),
        createSpokenNumeralItem(0, [9, 10]),
      ],
    }),
    leave: (random) => ({
      type: 'choice',
      thumbnail: getWordPicture('burung'),
      items: mapWithCountables<Parts, ChoiceItem>(
        [
          [2, 2],
          [3, 3],
          [4, 4],
          [3, 2],
          [1, 1],
          [3, 1],
        ],
        ['burung', 'ikan', 'kelinci'],
        ([count, leavingCount], animal) => ({
          ...createChangeItem([count, '−', leavingCount], animal, random),
          ...createNumberOptions(count - leavingCount, [0, 2], random),
          explanation: composeSpeech('Sisanya', count - leavingCount),
        }),
      ),
    }),
    match: () => ({
      type: 'match',
      thumbnail: createDonutPlate(2),
      items: [
        [1, 2],
        [1, 3],
        [2, 3],
        [2, 4],
        [3, 4],
      ].map((otherCounts) => ({
        prompt: composeSpeech(MATCH_PROMPTS.numeral),
        pairs: [0, ...otherCounts].map((count) => ({
          left: createSilentCard(count, createDonutPlate(count)),
          right: createNumeralCard(count),
        })),
      })),
    }),
    boxes: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(getWordPicture('stroberi')),
      items: [
        [0, 2],
        [3, 0],
        [1, 0, 2],
        [0, 2, 1],
        [2, 1, 0],
      ].map((counts) => createDistributionItem('stroberi', counts, 1)),
    }),
  },
};
