import { createRange } from '@/utils/array';
import { getWordPicture } from '../../common/cards';
import {
  buildBalloonColouring,
  buildPartnerMatch,
  createBondDragItem,
  createBondFillItem,
  createCounterBond,
  createMissingPartItem,
  listParts,
} from '../../common/math/builders/bonds';
import { createHandPair, createNumberOptions } from '../../common/math/builders/numberCards';
import { createBondSpeech, createNumberBond } from '../../common/math/numberBonds';
import { addCaption, BLUE_COUNTER } from '../../common/math/parts';
import { createTenFrame } from '../../common/math/tenFrames';
import { composeSpeech, createSlide } from '../../common/speech';
import { createMoveThumbnail } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { createDistributionItem } from '../builders/distribution';

export const BONDS_TO_FIVE: UnitDefinition = {
  slug: 'bonds-five',
  titleId: 'Pasangan Lima',
  tier: 'core',
  skillIds: ['number-bonds'],
  thumbnail: createHandPair(2, 3),
  homeIdea:
    'Hitung lima stik es krim bersama, lalu sembunyikan sebagian di balik punggung. Tunjukkan sisanya dan minta anak menebak berapa yang tersembunyi. Bergantianlah.',
  activities: {
    split: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(getWordPicture('jeruk')),
      introduction: listParts([5]).map(([left, right]) =>
        createSlide(
          addCaption(createTenFrame(left, right, 5), createNumberBond(5, left, right), 62),
          createBondSpeech(left, right),
        ),
      ),
      items: listParts([2, 3, 4, 5]).map((parts) => ({
        ...createDistributionItem('jeruk', parts, 0),
        topic: String(parts[0] + parts[1]),
        explanation: composeSpeech('Jadi,', createBondSpeech(...parts)),
      })),
    }),
    colour: () => buildBalloonColouring(listParts([4, 5])),
    fill: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(BLUE_COUNTER),
      items: listParts([3, 4, 5]).map((parts) => createBondFillItem(parts, 5)),
    }),
    whole: (random) => ({
      type: 'choice',
      thumbnail: createCounterBond([2, 1], 'whole'),
      introduction: [
        createSlide(
          createCounterBond([3, 2]),
          'Bagian yang di bawah digabung menjadi yang di atas.',
          createBondSpeech(3, 2),
        ),
      ],
      items: listParts([2, 3, 4, 5]).map(([left, right]) => ({
        ...createNumberOptions(left + right, [1, 6], random),
        prompt: composeSpeech(left, 'dan', right, 'menjadi berapa?'),
        explanation: createBondSpeech(left, right),
        stimulus: createCounterBond([left, right], 'whole'),
        solvedStimulus: createCounterBond([left, right]),
      })),
    }),
    part: (random) => ({
      type: 'choice',
      thumbnail: createCounterBond([3, 2], 'part'),
      items: listParts([3, 4, 5]).map((parts) => ({
        ...createMissingPartItem(parts, random),
        stimulus: createCounterBond(parts, 'part'),
        solvedStimulus: createCounterBond(parts),
      })),
    }),
    partners: (random) => buildPartnerMatch(5, random),
  },
};

export const BONDS_TO_TEN: UnitDefinition = {
  slug: 'bonds-ten',
  titleId: 'Pasangan Sepuluh',
  tier: 'core',
  skillIds: ['number-bonds'],
  thumbnail: createNumberBond(10, 6, 4),
  homeIdea:
    'Buka sepuluh jari, lalu lipat beberapa. Minta anak menyebut berapa yang berdiri dan berapa yang terlipat: “Tujuh dan tiga menjadi sepuluh.”',
  activities: {
    fill: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(BLUE_COUNTER),
      introduction: [6, 8].map((whole) =>
        createSlide(createCounterBond([4, whole - 4]), createBondSpeech(4, whole - 4)),
      ),
      items: listParts(createRange(6, 10))
        .filter(([, right]) => right <= 5)
        .map((parts) => createBondFillItem(parts, 10)),
    }),
    colour: () => buildBalloonColouring(listParts([6, 7, 8])),
    'make-ten': (random) => ({
      type: 'choice',
      thumbnail: createTenFrame(7),
      introduction: [9, 8, 7, 6, 5].map((left) =>
        createSlide(
          addCaption(createTenFrame(left, 10 - left), createNumberBond(10, left, 10 - left), 62),
          createBondSpeech(left, 10 - left),
        ),
      ),
      items: listParts([10]).map(([left, right]) => ({
        ...createMissingPartItem([left, right], random),
        prompt: composeSpeech('Sudah ada', left, 'Berapa lagi supaya menjadi sepuluh?'),
        stimulus: createTenFrame(left),
        solvedStimulus: createTenFrame(left, right),
      })),
    }),
    part: (random) => ({
      type: 'choice',
      thumbnail: createNumberBond(7, 4, null),
      items: listParts(createRange(6, 9))
        .filter(([, right]) => right <= 5)
        .map((parts) => createMissingPartItem(parts, random)),
    }),
    partners: (random) => buildPartnerMatch(10, random),
    'two-parts': (random) => ({
      type: 'drag',
      thumbnail: createNumberBond(8, null, null),
      items: listParts(createRange(6, 10))
        .filter(([left, right]) => left >= right)
        .map((parts) => createBondDragItem(parts, random)),
    }),
  },
};
