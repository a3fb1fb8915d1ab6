import { createLineClip } from '@/data/narration/clips';
import { getWordPicture } from '../../common/cards';
import { buildMatch, MATCH_PROMPTS } from '../../common/matching';
import { createBasket } from '../../common/math/builders/containers';
import { mapWithCountables } from '../../common/math/builders/countables';
import {
  createDotCard,
  createFingerCard,
  createNumberOptions,
} from '../../common/math/builders/numberCards';
import { buildPictureChoice } from '../../common/math/builders/numerals';
import { createDotPattern, createFlash } from '../../common/math/dotPatterns';
import { composeSpeech, createSlide } from '../../common/speech';
import { createMoveThumbnail, createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';

const COUNTS = [1, 2, 3, 4, 5];

function createDotFlash(count: number, variantIndex: number) {
  return {
    ...createFlash(createDotPattern(count, variantIndex), createLineClip('Ada berapa titik?')),
    explanation: composeSpeech('Ada', count, 'titik'),
  };
}

export const SUBITIZING: UnitDefinition = {
  slug: 'subitizing',
  titleId: 'Sekali Lihat',
  tier: 'core',
  skillIds: ['subitizing'],
  thumbnail: createPicture('dadu'),
  homeIdea:
    'Sembunyikan satu sampai lima balok mainan di bawah baskom. Buka sebentar, tutup lagi, lalu minta anak menyebut banyaknya tanpa menghitung satu per satu.',
  activities: {
    dice: (random) => ({
      ...buildPictureChoice(
        { values: COUNTS, optionRange: [1, 5], createVisual: (count) => createDotPattern(count) },
        random,
      ),
      introduction: COUNTS.map((count) => createSlide(createDotPattern(count), count, 'titik')),
    }),
    fingers: (random) =>
      buildMatch(MATCH_PROMPTS.equal, COUNTS, random, (count) => ({
        left: createDotCard(count),
        right: createFingerCard(count),
      })),
    'flash-three': (random) => ({
      type: 'choice',
      thumbnail: createPicture('math_curtain'),
      introduction: [
        createSlide(
          createPicture('math_curtain'),
          'Tirai ini hanya terbuka sebentar. Mau melihat lagi? Sentuh tombol suara.',
        ),
      ],
      items: [0, 1, 2].flatMap((variantIndex) =>
        [1, 2, 3].map((count) => ({
          ...createDotFlash(count, variantIndex),
          ...createNumberOptions(count, [1, 3], random, createFingerCard),
        })),
      ),
    }),
    copy: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(getWordPicture('kelereng')),
      items: mapWithCountables(COUNTS, ['kelereng'], (count, countable) => ({
        ...createBasket(countable, count),
        ...createFlash(
          createDotPattern(count, 0, countable.member),
          createLineClip('Ambil yang sama banyak.'),
        ),
      })),
    }),
    'flash-five': (random) => ({
      type: 'choice',
      thumbnail: createDotPattern(5),
      items: [0, 1].flatMap((variantIndex) =>
        [2, 3, 4, 5].map((count) => ({
          ...createDotFlash(count, variantIndex),
          ...createNumberOptions(count, [1, 5], random),
        })),
      ),
    }),
    'flash-fruit': (random) => ({
      type: 'choice',
      thumbnail: createDotPattern(4, 2, getWordPicture('stroberi')),
      items: mapWithCountables(COUNTS, ['stroberi', 'jeruk', 'manggis'], (count, { member }) => ({
        ...createFlash(
          createDotPattern(count, 2, member),
          createLineClip('Mana yang sama banyak?'),
        ),
        ...createNumberOptions(count, [1, 5], random, createDotCard),
      })),
    }),
  },
};
