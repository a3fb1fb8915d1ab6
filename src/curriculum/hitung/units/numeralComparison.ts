import type { GroupsDragItem } from '@/types/items/drag';
import type { Visual } from '@/types/visual';
import { createRange } from '@/utils/array';
import { clampValue } from '@/utils/clampValue';
import { shuffleElements, type Random } from '@/utils/random';
import { createNumberCard, getWordPicture } from '../../common/cards';
import type { Parts } from '../../common/math/builders/bonds';
import {
  createBlockBar,
  createComparisonSpeech,
  createExtremeOptions,
  createPairItem,
  createSideLabel,
  createSideSortItem,
} from '../../common/math/builders/comparisons';
import { createBasket } from '../../common/math/builders/containers';
import { mapWithCountables } from '../../common/math/builders/countables';
import {
  addNumeral,
  createFrameNumber,
  createNumeralCard,
} from '../../common/math/builders/numberCards';
import { createDotPattern } from '../../common/math/dotPatterns';
import { createEquation } from '../../common/math/equations';
import { createNumberLine } from '../../common/math/numberLines';
import { addCaption } from '../../common/math/parts';
import { composeSpeech, createSlide } from '../../common/speech';
import { createMoveThumbnail, createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';

const VALUE_PAIRS: readonly Parts[] = [
  [2, 5],
  [3, 7],
  [6, 8],
  [4, 5],
  [9, 10],
  [0, 3],
  [6, 9],
  [7, 8],
];
const VALUE_TRIPLES = [
  [1, 4, 8],
  [0, 5, 10],
  [3, 6, 9],
  [5, 6, 7],
  [2, 9, 10],
];

function createBarPair(topCount: number, bottomCount: number): Visual {
  return addCaption(createBlockBar(topCount), createBlockBar(bottomCount), 27);
}

function createNumberLineSortItem(pivot: number, random: Random): GroupsDragItem {
  return {
    ...createSideSortItem(pivot, () => shuffleElements([1, 2, 3], random).slice(0, 2)),
    stimulus: createNumberLine({ start: pivot - 3, end: pivot + 3, highlightedValues: [pivot] }),
  };
}

export const NUMERAL_COMPARISON: UnitDefinition = {
  slug: 'compare',
  titleId: 'Membandingkan Bilangan',
  tier: 'core',
  skillIds: ['numeral-comparison'],
  thumbnail: createPicture('math_balance'),
  homeIdea:
    'Buat kartu angka 0 sampai 10. Anda dan anak masing-masing membuka satu kartu. Bilangan siapa yang lebih besar? Buktikan dengan dua baris stik es krim.',
  activities: {
    larger: () => ({
      type: 'choice',
      thumbnail: createPicture('math_block_red'),
      introduction: [
        createSlide(
          createBarPair(8, 3),
          'Makin banyak baloknya, makin besar bilangannya.',
          createComparisonSpeech([8, 3], 'besar'),
        ),
      ],
      items: VALUE_PAIRS.map((values) =>
        createPairItem(values, true, (value) => createNumberCard(value, createBlockBar(value))),
      ),
    }),
    smaller: () => ({
      type: 'choice',
      thumbnail: createFrameNumber(3),
      introduction: [createSlide(createBarPair(2, 6), createComparisonSpeech([2, 6], 'kecil'))],
      items: VALUE_PAIRS.map((values) =>
        createPairItem(values, false, (value) =>
          createNumberCard(value, addNumeral(createFrameNumber(value), value)),
        ),
      ),
    }),
    'one-more': () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(getWordPicture('kelereng')),
      introduction: [
        createSlide(createBarPair(5, 4), 5, 'itu', 'satu lebih banyak daripada', 4),
        createSlide(createBarPair(3, 4), 3, 'itu', 'satu lebih sedikit daripada', 4),
      ],
      items: [-1, 1].flatMap((offset) =>
        mapWithCountables(createRange(3, 6), ['kelereng'], (value, countable) => {
          const relation = `satu lebih ${offset > 0 ? 'banyak' : 'sedikit'} daripada`;
          return {
            ...createBasket(countable, value + offset),
            prompt: composeSpeech('Ambil kelereng. Jumlahnya harus', relation, value),
            explanation: composeSpeech(value + offset, 'itu', relation, value),
            stimulus: addNumeral(createDotPattern(value, 0, countable.member), value),
          };
        }),
      ),
    }),
    line: () => ({
      type: 'choice',
      thumbnail: createNumberLine({ start: 4, end: 6, highlightedValues: [4, 6] }),
      introduction: [
        createSlide(
          createNumberLine({ start: 0, end: 6, highlightedValues: [2, 5] }),
          'Ini garis bilangan. Makin ke kanan, makin besar.',
          createComparisonSpeech([2, 5], 'besar'),
        ),
      ],
      items: VALUE_PAIRS.flatMap((values) => {
        const start = clampValue(values[0] - 1, 0, 4);
        const stimulus = createNumberLine({ start, end: start + 6, highlightedValues: values });
        return [true, false].map((isMaximum) => ({
          ...createPairItem(values, isMaximum, createNumeralCard),
          stimulus,
        }));
      }),
    }),
    sort: (random) => ({
      type: 'drag',
      thumbnail: createSideLabel(5, true).visual,
      items: createRange(3, 7).map((pivot) => createNumberLineSortItem(pivot, random)),
    }),
    extremes: () => ({
      type: 'choice',
      thumbnail: createEquation([3, 9, 6]),
      items: VALUE_TRIPLES.flatMap((values) =>
        [true, false].map((isMaximum) => ({
          ...createExtremeOptions(values, isMaximum, createNumeralCard),
          prompt: composeSpeech(`Mana bilangan yang paling ${isMaximum ? 'besar' : 'kecil'}?`),
        })),
      ),
    }),
  },
};
