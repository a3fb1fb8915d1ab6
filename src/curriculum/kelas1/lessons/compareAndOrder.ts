import type { ChoiceItem } from '@/types/items/choice';
import type { Visual } from '@/types/visual';
import { createRange } from '@/utils/array';
import { createNumberCard } from '../../common/cards';
import {
  createComparisonSpeech,
  createExtremeOptions,
  createPairItem,
  createSideLabel,
  createSideSortItem,
} from '../../common/math/builders/comparisons';
import { addNumeral, createNumeralCard } from '../../common/math/builders/numberCards';
import {
  createNumberGapItem,
  createOrderingItem,
  createStreetDiagram,
} from '../../common/math/builders/ordering';
import { addCaption, createNumeral, createUnknownBox } from '../../common/math/parts';
import { createSticks } from '../../common/math/sticks';
import { composeSpeech, createSlide } from '../../common/speech';
import { createMoveThumbnail, createPicture } from '../../common/visuals';
import { defineLesson } from '../builders/lesson';
import { createBoxRect, createSteps } from '../visuals/canvas';
import { createChartPiece, createHundredChart, getChartCellBox } from '../visuals/hundredChart';

const CROSS_OFFSETS = [-10, -1, 0, 1, 10];

function createLabeledSticks(value: number): Visual {
  return addNumeral(createSticks(value, 100), value);
}

function createStickPair(top: number, bottom: number): Visual {
  return addCaption(createLabeledSticks(top), createLabeledSticks(bottom), 50);
}

function listCrossValues(center: number): number[] {
  return CROSS_OFFSETS.map((offset) => center + offset);
}

function createHiddenCellItem(
  values: readonly number[],
  hiddenValue: number,
  distractorValues: readonly number[],
): ChoiceItem {
  return {
    prompt: composeSpeech('Ini potongan papan seratus. Apa isi kotak yang bertanda tanya?'),
    stimulus: createChartPiece(values, {
      createCell: (value) => (value === hiddenValue ? createUnknownBox() : createNumeral(value)),
    }),
    solvedStimulus: createChartPiece(values, { highlightedValues: [hiddenValue] }),
    answer: createNumeralCard(hiddenValue),
    distractors: distractorValues.map(createNumeralCard),
  };
}

export const COMPARE_AND_ORDER = defineLesson({
  slug: 'compare-order',
  titleId: 'Bandingkan dan Urutkan',
  skillIds: ['two-digit-comparison'],
  thumbnail: createChartPiece([45, 46, 55, 56], { highlightedValues: [56] }),
  homeIdea:
    'Buka buku di dua halaman secara acak. Minta anak membaca kedua nomor halaman dan memilih yang lebih besar. Catat empat nomor, lalu urutkan bersama.',
  guided: {
    'chart-row': () => ({
      type: 'choice',
      thumbnail: createChartPiece([31, 32, 33]),
      introduction: [
        createSlide(
          createHundredChart([1, 100]),
          'Ini papan seratus. Isinya bilangan satu sampai seratus.',
        ),
        createSlide(
          createHundredChart(createRange(31, 40)),
          'Setiap melangkah ke kanan, bilangannya bertambah satu.',
        ),
      ],
      items: [24, 37, 45, 58, 63, 76, 89].map((value) =>
        createHiddenCellItem(createRange(value - 2, value + 1), value, [value + 2, value + 10]),
      ),
    }),
    'chart-column': () => ({
      type: 'choice',
      thumbnail: createChartPiece([14, 24, 34]),
      introduction: [
        createSlide(
          createHundredChart(createRange(0, 9).map((row) => row * 10 + 4)),
          'Setiap melangkah ke bawah, bilangannya bertambah sepuluh.',
        ),
        createSlide(createChartPiece([14, 24, 34, 44]), 14, 24, 34, 44),
      ],
      items: [32, 46, 57, 63, 78, 95].map((value) =>
        createHiddenCellItem(listCrossValues(value - 10), value, [value - 8, value + 1]),
      ),
    }),
    'compare-tens': () => ({
      type: 'choice',
      thumbnail: createPicture('math_bundle'),
      introduction: [
        createSlide(
          createStickPair(52, 37),
          'Bandingkan puluhannya dulu.',
          createComparisonSpeech([52, 37], 'besar'),
        ),
      ],
      items: (
        [
          [28, 61],
          [43, 34],
          [70, 49],
          [56, 82],
          [91, 19],
          [39, 52],
        ] as const
      ).map((values, index) =>
        createPairItem(values, index % 2 === 0, (value) =>
          createNumberCard(value, createLabeledSticks(value)),
        ),
      ),
    }),
    'compare-ones': () => ({
      type: 'choice',
      thumbnail: createStickPair(46, 42),
      introduction: [
        createSlide(
          createStickPair(46, 42),
          'Kalau puluhannya sama, bandingkan satuannya.',
          createComparisonSpeech([46, 42], 'besar'),
        ),
      ],
      items: (
        [
          [31, 36],
          [54, 58],
          [67, 62],
          [70, 75],
          [83, 88],
          [94, 91],
        ] as const
      ).map((values, index) =>
        createPairItem(values, index % 2 === 0, (value) =>
          createNumberCard(value, createLabeledSticks(value)),
        ),
      ),
    }),
  },
  practice: {
    'fill-chart': () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createChartPiece(listCrossValues(25))),
      itemCount: 3,
      items: [25, 38, 54, 67, 82].map((center) => {
        const values = listCrossValues(center);
        const missingValues = values.filter((value) => value !== center);
        return {
          variant: 'row',
          prompt: composeSpeech('Lengkapi potongan papan seratus ini.'),
          tiles: missingValues.map(createNumeralCard),
          cells: missingValues.map(() => null),
          diagram: {
            backdrop: createChartPiece(values, {
              highlightedValues: [center],
              createCell: (value) => (value === center ? createNumeral(value) : null),
            }),
            cellRects: missingValues.map((value) =>
              createBoxRect(getChartCellBox(values, value, 2)),
            ),
          },
          solutions: [missingValues.map(String)],
        };
      }),
    }),
    houses: (random) => ({
      type: 'drag',
      thumbnail: createPicture('math_house'),
      items: [27, 38, 48, 57, 68, 88, 96].map((start) =>
        createNumberGapItem(start, createStreetDiagram(), random),
      ),
    }),
    extremes: () => ({
      type: 'choice',
      thumbnail: createPicture('piala'),
      items: [
        [27, 72, 70, 29],
        [45, 54, 49, 51],
        [68, 86, 80, 66],
        [99, 100, 19, 91],
      ].flatMap((values) =>
        [true, false].map((isMaximum) => ({
          ...createExtremeOptions(values, isMaximum, createNumeralCard),
          prompt: composeSpeech(`Mana bilangan yang paling ${isMaximum ? 'besar' : 'kecil'}?`),
        })),
      ),
    }),
    'sort-sides': (random) => ({
      type: 'drag',
      thumbnail: createSideLabel(50, true).visual,
      itemCount: 3,
      items: [30, 45, 50, 64, 75].map((pivot) =>
        createSideSortItem(pivot, () => [random(1, 4), random(11, 19)]),
      ),
    }),
    ascending: () => ({
      type: 'sequence',
      thumbnail: createSteps([18, 81].map(createNumeral)),
      items: [
        [18, 45, 81],
        [26, 29, 62],
        [37, 70, 73],
        [49, 51, 94],
        [58, 80, 85],
        [63, 66, 69],
      ].map((values) => createOrderingItem(values)),
    }),
    descending: () => ({
      type: 'sequence',
      thumbnail: createSteps([92, 29].map(createNumeral)),
      itemCount: 4,
      items: [
        [92, 60, 35, 29],
        [74, 71, 47, 17],
        [100, 90, 59, 50],
        [83, 68, 38, 36],
        [65, 56, 55, 15],
      ].map((values) => createOrderingItem(values)),
    }),
  },
  review: {
    'review-chart': ['chart-column', 'chart-row', 'compare-tens', 'compare-ones', 'extremes'],
    'order-five': () => ({
      type: 'sequence',
      thumbnail: createPicture('tangga'),
      items: [
        [12, 21, 48, 84, 100],
        [97, 79, 64, 46, 40],
        [35, 39, 53, 90, 93],
        [88, 82, 61, 28, 16],
      ].map((values) => createOrderingItem(values)),
    }),
  },
});
