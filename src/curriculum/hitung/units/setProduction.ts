import { composeFace } from '@/data/scenes/composeScene';
import type { QuantityDragItem } from '@/types/items/drag';
import type { Visual } from '@/types/visual';
import { createRange } from '@/utils/array';
import { getWordPicture } from '../../common/cards';
import type { Parts } from '../../common/math/builders/bonds';
import { createBasket } from '../../common/math/builders/containers';
import {
  createQuantitySpeech,
  getCountable,
  mapWithCountables,
  type Countable,
} from '../../common/math/builders/countables';
import { addNumeral, createFingers } from '../../common/math/builders/numberCards';
import { createStillGroup } from '../../common/math/changingGroups';
import { createDotPattern } from '../../common/math/dotPatterns';
import { createNumeral } from '../../common/math/parts';
import { composeSpeech, createSlide } from '../../common/speech';
import {
  createComposition,
  createLayer,
  createMoveThumbnail,
  createPicture,
} from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { createDistributionItem } from '../builders/distribution';

function createTakeItem(count: number, countable: Countable, stimulus?: Visual): QuantityDragItem {
  const quantity = createQuantitySpeech(countable, count);
  return {
    ...createBasket(countable, count),
    prompt: composeSpeech('Ambil', quantity),
    explanation: composeSpeech('Ada', quantity),
    stimulus,
  };
}

const WRONG_AND_EXPECTED_COUNTS: readonly Parts[] = [
  [3, 5],
  [7, 6],
  [5, 8],
  [6, 4],
  [9, 7],
  [8, 10],
];

export const SET_PRODUCTION: UnitDefinition = {
  slug: 'take',
  titleId: 'Ambil Sejumlah Benda',
  tier: 'core',
  skillIds: ['set-production'],
  thumbnail: createPicture('keranjang'),
  homeIdea:
    'Sebelum memasak, minta tolong: “Ambilkan enam siung bawang.” Sediakan lebih banyak daripada yang diminta, dan biarkan anak memutuskan kapan berhenti.',
  activities: {
    five: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(getWordPicture('apel')),
      introduction: [
        createSlide(
          createStillGroup(3, getCountable('apel')),
          'Hitung sambil mengambil. Berhenti kalau sudah cukup.',
        ),
      ],
      items: mapWithCountables([1, 2, 3, 4, 5], ['apel', 'stroberi'], (count, countable) =>
        createTakeItem(count, countable, addNumeral(createDotPattern(count), count)),
      ),
    }),
    fingers: () => ({
      type: 'drag',
      thumbnail: createFingers(4),
      items: mapWithCountables(createRange(3, 8), ['telur'], (count, countable) => ({
        ...createTakeItem(count, countable, createFingers(count)),
        prompt: composeSpeech('Hitung jarinya. Ambil telur sebanyak itu.'),
      })),
    }),
    market: () => ({
      type: 'drag',
      thumbnail: getWordPicture('warung'),
      items: mapWithCountables(createRange(5, 9), ['donat', 'jeruk'], (count, countable) => {
        const customer = composeFace({
          character: count % 2 === 0 ? 'nenek' : 'ayah',
          expression: 'happy',
        });
        const order = createComposition(270, 100, [
          createLayer(customer, [0, 0, 100, 100]),
          createLayer(createPicture('math_speech_bubble'), [100, 0, 170, 100]),
          createLayer(createNumeral(count), [122, 6, 140, 88]),
        ]);
        return createTakeItem(count, countable, order);
      }),
    }),
    boxes: () => ({
      type: 'drag',
      thumbnail: getWordPicture('kardus'),
      items: [
        [1, 3],
        [4, 2],
        [2, 3],
        [3, 4],
        [4, 1],
        [2, 1, 3],
      ].map((counts) => createDistributionItem('donat', counts, 1)),
    }),
    read: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(getWordPicture('ikan')),
      items: mapWithCountables(createRange(4, 9), ['ikan', 'bebek'], (count, countable) => ({
        ...createTakeItem(count, countable, createNumeral(count)),
        prompt: composeSpeech('Lihat angkanya. Isi kolam sebanyak itu.'),
      })),
    }),
    correct: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(getWordPicture('jeruk')),
      items: mapWithCountables(
        WRONG_AND_EXPECTED_COUNTS,
        ['jeruk', 'kelereng', 'apel'],
        ([initialCount, count], countable) => ({
          ...createTakeItem(count, countable, createNumeral(count)),
          ...createBasket(countable, count, initialCount),
          prompt: composeSpeech('Isinya belum pas. Tambah atau kurangi sampai', count),
        }),
      ),
    }),
  },
};
