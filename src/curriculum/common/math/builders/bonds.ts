import { layOutCells } from '@/geometry/grid';
import { createCirclePolygon } from '@/geometry/polygon';
import { createRect } from '@/geometry/rect';
import { colors } from '@/theme/tokens';
import type { ActivityContent } from '@/types/activity';
import type { Point } from '@/types/geometry';
import type { ChoiceItem } from '@/types/items/choice';
import type { ColourItem } from '@/types/items/colour';
import type { QuantityDragItem, RowDragItem } from '@/types/items/drag';
import type { Visual } from '@/types/visual';
import { createRange } from '@/utils/array';
import { pickElement, type Random } from '@/utils/random';
import { createNumberCard, getWordPicture } from '../../cards';
import { buildMatch } from '../../matching';
import { createDotPattern } from '../dotPatterns';
import { createBondSpeech, createNumberBond } from '../numberBonds';
import { BLUE_COUNTER, createNumeral, RED_COUNTER } from '../parts';
import { composeSpeech } from '../../speech';
import { createComposition, createLayer } from '../../visuals';
import { createFrameFillItem } from './containers';
import { createNumberOptions, createNumeralCard } from './numberCards';

export type Parts = readonly [left: number, right: number];

/** Every way to split each of `wholes` into two parts of at least one. */
export function listParts(wholes: readonly number[]): Parts[] {
  return wholes.flatMap((whole) =>
    createRange(1, whole - 1).map((left): Parts => [left, whole - left]),
  );
}

/** Counters in rows of three, small enough for nine to fit a ring of a bond. */
function createCounterCluster(redCount: number, blueCount: number): Visual {
  const count = redCount + blueCount;
  const grid = { columnCount: count === 4 ? 2 : 3, cellSize: { width: 31, height: 31 }, gap: 3 };
  const rects = layOutCells(count, grid, createRect({ width: 100, height: 100 }));
  return createComposition(
    100,
    100,
    rects.map((rect, index) => ({ visual: index < redCount ? RED_COUNTER : BLUE_COUNTER, rect })),
  );
}

export function createCounterBond([left, right]: Parts, unknownTerm?: 'whole' | 'part'): Visual {
  const leftCluster = createCounterCluster(left, 0);
  // Counters in the whole would show the missing part.
  if (unknownTerm === 'part') return createNumberBond(left + right, leftCluster, null);
  const whole = unknownTerm === 'whole' ? null : createCounterCluster(left, right);
  return createNumberBond(whole, leftCluster, createCounterCluster(0, right));
}

/** "Lima itu dua dan berapa lagi?", on a bond of numerals. */
export function createMissingPartItem([left, right]: Parts, random: Random): ChoiceItem {
  return {
    prompt: composeSpeech(left + right, 'itu', left, 'dan berapa lagi?'),
    explanation: createBondSpeech(left, right),
    stimulus: createNumberBond(left + right, left, null),
    solvedStimulus: createNumberBond(left + right, left, right),
    ...createNumberOptions(right, [1, left + right <= 5 ? 5 : 10], random),
  };
}

export function createBondFillItem([left, right]: Parts, tileCount: 5 | 10): QuantityDragItem {
  return {
    ...createFrameFillItem(left, left + right, tileCount),
    solvedStimulus: createNumberBond(left + right, left, right),
  };
}

/** Up to eight balloons in two rows, to be painted in two colors. */
function createBalloonItem([redCount, blueCount]: Parts): ColourItem {
  const count = redCount + blueCount;
  const grid = { columnCount: Math.ceil(count / 2), cellSize: { width: 78, height: 108 }, gap: 2 };
  const centers = layOutCells(count, grid, createRect({ width: 320, height: 220 })).map(
    ({ x, y }): Point => [x + 39, y + 43],
  );
  const radius = 35;
  const strings = centers.map(
    ([x, y]) => `M${x - 5} ${y + radius * 1.14 + 6}l5 -6l5 6h-5q-6 4 0 8t0 8`,
  );
  const regionIndexes = createRange(0, count - 1);
  return {
    topic: String(redCount),
    prompt: composeSpeech('Warnai balonnya:', redCount, 'merah', 'dan', blueCount, 'biru'),
    explanation: createBondSpeech(redCount, blueCount),
    stimulus: createComposition(400, 100, [
      createLayer(createNumeral(redCount), [0, 0, 90, 100]),
      createLayer(RED_COUNTER, [90, 18, 64, 64]),
      createLayer(createNumeral(blueCount), [226, 0, 90, 100]),
      createLayer(BLUE_COUNTER, [316, 18, 64, 64]),
    ]),
    backdrop: {
      kind: 'drawing',
      width: 320,
      height: 220,
      paths: [{ d: strings.join(''), stroke: colors.wood }],
    },
    regions: centers.map((center) => ({
      polygon: createCirclePolygon(center, radius).map(([x, y]): Point => [
        x,
        center[1] + (y - center[1]) * 1.14,
      ]),
    })),
    palette: ['red', 'blue'],
    goals: [
      { colorId: 'red', regionIndexes, count: redCount },
      { colorId: 'blue', regionIndexes, count: blueCount },
    ],
  };
}

export function buildBalloonColouring(partsList: readonly Parts[]): ActivityContent {
  return {
    type: 'colour',
    thumbnail: getWordPicture('balon'),
    items: partsList.map(createBalloonItem),
  };
}

export function buildPartnerMatch(whole: 5 | 10, random: Random): ActivityContent {
  const createCard = (part: number, counter: Visual) =>
    createNumberCard(part, whole === 5 ? createDotPattern(part, 0, counter) : createNumeral(part));
  const prompt = composeSpeech('Tarik garis ke pasangannya supaya menjadi', whole);
  const content = buildMatch(prompt, createRange(1, whole - 1), random, (part) => ({
    left: createCard(part, RED_COUNTER),
    right: createCard(whole - part, BLUE_COUNTER),
  }));
  // Without the bond, the columns look like a search for equal cards.
  const stimulus = createNumberBond(whole, null, null);
  return { ...content, items: content.items.map((item) => ({ ...item, stimulus })) };
}

/** Two of three tiles complete a bond. The spare tile pairs with neither part. */
export function createBondDragItem([left, right]: Parts, random: Random): RowDragItem {
  const whole = left + right;
  const distractorValues = createRange(1, 9).filter((value) => value !== left && value !== right);
  const emptyRing = createCounterCluster(0, 0);
  return {
    variant: 'row',
    topic: String(whole),
    prompt: composeSpeech('Pilih dua bilangan yang jumlahnya', whole),
    explanation: composeSpeech('Jadi,', createBondSpeech(left, right)),
    tiles: [left, right, pickElement(distractorValues, random)].map(createNumeralCard),
    cells: [null, null],
    diagram: {
      backdrop: createNumberBond(whole, emptyRing, emptyRing),
      cellRects: [16, 216].map((x) => ({ x, y: 86, width: 68, height: 68 })),
    },
    solutions: [[left, right].map(String), [right, left].map(String)],
  };
}
