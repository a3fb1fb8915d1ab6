import type { DotsItem } from '@/types/items/dots';
import type { GroupsDragItem, RowDragItem } from '@/types/items/drag';
import type { OrderingItem } from '@/types/items/sequence';
import { getElement, sumValues } from '@/utils/array';
import { listPermutations } from '../listPermutations';
import { flattenVisual, getLeafText } from './flattenVisual';
import { checkSorting, compareValues, requireAll, type ItemRule } from './itemRule';
import { readCardNumber, solveTask } from './numberRules';
import { readEquation, readNumbers } from './readNumbers';
import { findNumbers, readSpokenTask, transcribeSpeech } from './readSpeech';

/** Rules for items in which the child arranges or sorts numbers. */

type FillingCheck = (gapValues: readonly number[], cellTexts: readonly string[]) => boolean;

function getSteps(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - getElement(values, index));
}

function getFillingCheck(
  item: RowDragItem,
  text: string,
  givenTexts: readonly string[],
): FillingCheck | undefined {
  if (givenTexts.includes('=')) {
    const pictured = item.stimulus && readNumbers(item.stimulus)[0]?.operation;
    const sortAddends = (operation = '') => operation.split('+').sort().join('+');
    return (_, cellTexts) => {
      const [left, right] = readEquation(cellTexts.join(''));
      return (
        left?.value === right?.value &&
        (!pictured || sortAddends(left?.operation) === sortAddends(pictured))
      );
    };
  }
  if (/urutan bilangan/.test(text))
    return (_, cellTexts) => new Set(getSteps(cellTexts.map(Number))).size === 1;
  const value = readSpokenTask(text)?.value;
  if (/jumlahnya \d/.test(text)) return (gapValues) => sumValues(gapValues) === value;
  return /angkanya menjadi \d/.test(text)
    ? (gapValues) => Number(gapValues.join('')) === value
    : undefined;
}

/** Tries every way to fill the gaps: the true ones must be exactly the accepted ones. */
export const checkNumberRow: ItemRule<RowDragItem> = (item, text) => {
  const tileValues = requireAll(item.tiles.map(readCardNumber));
  const givenTexts = item.cells.map((cell) => (cell?.kind === 'text' ? cell.text : ''));
  const isValid = tileValues && getFillingCheck(item, text, givenTexts);
  if (!isValid) return undefined;
  const fillings = listPermutations(tileValues, item.cells.filter((cell) => !cell).length).filter(
    (gapValues) => {
      const queue = [...gapValues];
      return isValid(
        gapValues,
        givenTexts.map((cellText) => cellText || String(queue.shift())),
      );
    },
  );
  const formatSet = (rows: readonly (readonly unknown[])[]) =>
    `[${[...new Set(rows.map((row) => row.join(' ')))].sort().join(', ')}]`;
  const whole = /jumlahnya (\d+)/.exec(text)?.[1];
  const diagramText =
    item.diagram && flattenVisual(item.diagram.backdrop).map(getLeafText).join('');
  return [
    ...compareValues('solutions', formatSet(item.solutions), formatSet(fillings)),
    ...(solveTask(item, text)?.faults ?? []),
    ...(whole && diagramText ? compareValues('the whole of the diagram', diagramText, whole) : []),
  ];
};

export const checkNumberGroups: ItemRule<GroupsDragItem> = (item, text) => {
  const sharedCount = /beri setiap \S+ (\d+)/.exec(text)?.[1];
  if (sharedCount || /sesuai angkanya/.test(text)) {
    const expectedSizes = requireAll(
      item.groups.map(({ label }) => sharedCount ?? readCardNumber(label)),
    );
    const sizes = item.groups.map(({ expectedValues }) => expectedValues.length);
    return expectedSizes && compareValues('the size of each group', sizes, expectedSizes);
  }
  if (!/lebih (kecil|besar) daripada \d/.test(text)) return undefined;
  return checkSorting(item, readCardNumber, (value, label) => {
    const pivot = readNumbers(label.visual)[0]?.value ?? NaN;
    const relation = `lebih ${value > pivot ? 'besar' : 'kecil'} daripada ${pivot}`;
    return value !== pivot && transcribeSpeech(label.speech) === relation;
  });
};

export const checkNumberOrder: ItemRule<OrderingItem> = (item, text) => {
  const values = requireAll(item.cards.map(readCardNumber));
  const firstAdjective = /kecil|sedikit|besar|banyak/.exec(text)?.[0];
  if (!values || !firstAdjective) return undefined;
  const direction = /kecil|sedikit/.test(firstAdjective) ? 1 : -1;
  const expected = [...new Set(values)].sort((first, second) => direction * (first - second));
  const spokenValues = findNumbers(transcribeSpeech(item.explanation ?? []));
  return [
    ...compareValues('the order', values, expected),
    ...(spokenValues.length > 1 ? compareValues('the spoken order', spokenValues, expected) : []),
  ];
};

export const checkDotNumbers: ItemRule<DotsItem> = ({ numbers }, text) => {
  const start = /mulai dari (\d+)/.exec(text)?.[1];
  if (!start) return undefined;
  const step = Math.abs(getElement(getSteps(numbers), 0)) * (text.includes('mundur') ? -1 : 1);
  return compareValues(
    'numbers',
    numbers,
    numbers.map((_, index) => Number(start) + index * step),
  );
};
