import type { ActivityContent } from '@/types/activity';
import type { CellDiagram, RowDragItem } from '@/types/items/drag';
import type { OrderingItem } from '@/types/items/sequence';
import { createRange, getElement } from '@/utils/array';
import { clampValue } from '@/utils/clampValue';
import { pickElements, type Random } from '@/utils/random';
import { createNumberOptions, createNumeralCard, type NumberRange } from './numberCards';
import { createEquation } from '../equations';
import { createNumberLine } from '../numberLines';
import { createNumeral } from '../parts';
import { composeSpeech, createSlide } from '../../speech';
import { createComposition, createLayer, createPicture } from '../../visuals';

/** `values` are in the expected order, rising or falling. */
export function createOrderingItem(
  values: readonly number[],
  createCard = createNumeralCard,
): OrderingItem {
  const isRising = getElement(values, 0) < getElement(values, 1);
  return {
    variant: 'ordering',
    prompt: composeSpeech(`Urutkan dari bilangan yang paling ${isRising ? 'kecil' : 'besar'}.`),
    explanation: composeSpeech('Urutannya:', ...values),
    cards: values.map((value) => createCard(value)),
  };
}

/** A train of four wagons with one number on each. */
export function createTrainDiagram(): CellDiagram {
  const offsets = createRange(1, 4).map((index) => index * 64);
  return {
    backdrop: createComposition(320, 180, [
      createLayer(createPicture('math_ground_meadow'), [0, 0, 320, 180]),
      createLayer(createPicture('math_locomotive'), [0, 62, 68, 68]),
      ...offsets.map((x) => createLayer(createPicture('math_wagon'), [x, 50, 64, 80])),
    ]),
    cellRects: offsets.map((x) => ({ x: x + 6, y: 55, width: 52, height: 52 })),
  };
}

/** A street of five houses with one number on each. */
export function createStreetDiagram(): CellDiagram {
  const offsets = createRange(0, 4).map((index) => index * 64);
  return {
    backdrop: createComposition(320, 180, [
      createLayer(createPicture('math_ground_meadow'), [0, 0, 320, 180]),
      ...offsets.map((x) => createLayer(createPicture('math_house'), [x, 40, 64, 96])),
    ]),
    cellRects: offsets.map((x) => ({ x: x + 6, y: 79, width: 52, height: 52 })),
  };
}

/** Consecutive numbers from `start` on `diagram`, two of them missing. */
export function createNumberGapItem(
  start: number,
  diagram: CellDiagram,
  random: Random,
): RowDragItem {
  const values = diagram.cellRects.map((_, index) => start + index);
  const hiddenValues = pickElements(values.slice(1), 2, random);
  const missingValues = values.filter((value) => hiddenValues.includes(value));
  const distractorValue = start > 1 ? start - 1 : start + values.length;
  return {
    variant: 'row',
    prompt: composeSpeech('Lengkapi urutan bilangannya.'),
    explanation: composeSpeech('Urutannya:', ...values),
    tiles: [...missingValues, distractorValue].map(createNumeralCard),
    cells: values.map((value) => (missingValues.includes(value) ? null : createNumeral(value))),
    diagram,
    solutions: [missingValues.map(String)],
  };
}

/** Six ticks within `range`, on which `value` is hidden and then revealed. */
function createLineStimuli(
  value: number,
  [min, max]: NumberRange,
  frogValue: number,
  random: Random,
) {
  const start = clampValue(value - random(1, 4), min, max - 5);
  const ticks = { start, end: start + 5 };
  return {
    stimulus: createNumberLine({ ...ticks, unknownValue: value, frogValue }),
    solvedStimulus: createNumberLine({ ...ticks, frogValue: value }),
  };
}

export function buildHiddenNumber(range: NumberRange, random: Random): ActivityContent {
  const [min, max] = range;
  const ticks = { start: min, end: min + 5 };
  return {
    type: 'choice',
    thumbnail: createNumberLine({
      start: min + 1,
      end: min + 3,
      unknownValue: min + 2,
      frogValue: min + 2,
    }),
    introduction: [
      createSlide(
        createNumberLine({ ...ticks, frogValue: min }),
        'Ini garis bilangan. Makin ke kanan, makin besar.',
      ),
      createSlide(
        createNumberLine({ ...ticks, jump: { from: min, to: min + 5, delayMs: 900 } }),
        ...createRange(min, min + 5),
      ),
    ],
    items: createRange(min + 1, max).map((value) => ({
      ...createNumberOptions(value, range, random),
      ...createLineStimuli(value, range, value, random),
      prompt: composeSpeech('Katak ada di angka berapa?'),
    })),
  };
}

export function buildNeighborChoice(range: NumberRange, random: Random): ActivityContent {
  const [min, max] = range;
  return {
    type: 'choice',
    thumbnail: createEquation([max - 3, null]),
    items: createRange(min + 2, max - 1).flatMap((value) =>
      [-1, 1].map((offset) => ({
        ...createLineStimuli(value + offset, range, value, random),
        ...createNumberOptions(value + offset, range, random),
        topic: String(offset),
        prompt: composeSpeech(`Sentuh bilangan tepat ${offset > 0 ? 'sesudah' : 'sebelum'}`, value),
      })),
    ),
  };
}
