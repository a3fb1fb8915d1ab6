import type { Visual } from '@/types/visual';
import { createRange, getElement } from '@/utils/array';
import type { AnswerRule } from './answerRule';
import { countMembers, getAppearance, getLayerVisuals, readCells } from './readVisual';

function getAppearances(cells: readonly (Visual | null)[]): (string | null)[] {
  return cells.map((cell) => cell && getAppearance(cell));
}

/** The shortest period that fits every visible cell and occurs twice before the first gap. */
function findPeriod<T>(cells: readonly (T | null)[]): number | undefined {
  const visibleCount = [...cells, null].indexOf(null);
  return createRange(2, Math.floor(visibleCount / 2)).find(
    (period) =>
      new Set(cells.slice(0, period)).size > 1 &&
      cells.every((cell, index) => cell === null || cell === cells[index % period]),
  );
}

function completePattern<T>(cells: readonly (T | null)[]): T[] {
  const period = findPeriod(cells);
  if (!period)
    throw new Error(
      `the ${[...cells, null].indexOf(null)} cells before the first gap show no pattern with two full repeats`,
    );
  return cells.map((_, index) => cells[index % period] as T);
}

/** "0,0,1,0,0,1" for AAB in any material. */
function readForm(visual: Visual | undefined): string {
  const cells = getAppearances(readCells(visual));
  return cells.map((cell) => [...new Set(cells)].indexOf(cell)).join();
}

/** The constant difference between the stages of `stimulus`, and the count that follows them. */
function readGrowth(stimulus: Visual | undefined): { step: number; nextCount: number } {
  const counts = (stimulus ? getLayerVisuals(stimulus) : []).map(countMembers).filter(Boolean);
  const steps = counts.slice(1).map((count, index) => count - getElement(counts, index));
  if (steps.length < 2 || new Set(steps).size > 1)
    throw new Error(`counts [${counts}] have no constant step`);
  const step = getElement(steps, 0);
  return { step, nextCount: getElement(counts, counts.length - 1) + step };
}

function readNumber(visual: Visual): number {
  return visual.kind === 'text' ? Number(visual.text) : countMembers(visual);
}

export const PATTERN_RULES: readonly AnswerRule[] = [
  {
    promptPattern: /(menara|baris) berikutnya/,
    isAnswer: (option, { stimulus }) => readNumber(option) === readGrowth(stimulus).nextCount,
    getTotal: ({ stimulus }) => readGrowth(stimulus).nextCount,
  },
  {
    promptPattern: /bertambah berapa/,
    isAnswer: (option, { stimulus }) => readNumber(option) === readGrowth(stimulus).step,
  },
  {
    promptPattern: /sate buah yang sama/,
    fitsCell: (tile, cellIndex, { stimulus }) =>
      completePattern(getAppearances(readCells(stimulus)))[cellIndex] === getAppearance(tile),
  },
  {
    promptPattern: /berikutnya|tertutup awan|hilang dari rak|(Lanjutkan|Lengkapi|sesuai) polanya/,
    isAnswer(option, { stimulus }) {
      const cells = getAppearances(readCells(stimulus));
      const missingCells = completePattern(cells).filter((_, index) => cells[index] === null);
      return (
        missingCells.join() ===
        getAppearances(option.kind === 'row' ? option.cells : [option]).join()
      );
    },
    fitsCell: (tile, cellIndex, { cells }) =>
      completePattern(getAppearances(cells))[cellIndex] === getAppearance(tile),
    getRegionColors({ regions }) {
      const cells = regions.map((region) => region.givenColorId ?? null);
      return completePattern(cells).map((colorId, index) => (cells[index] ? undefined : colorId));
    },
  },
  {
    promptPattern: /terus diulang/,
    // A motif may be read from any starting cell, so a rotation would be a second right answer.
    isAnswer(option, { stimulus }) {
      const cells = getAppearances(readCells(stimulus));
      const motif = getAppearances(readCells(option));
      return motif.length === findPeriod(cells) && cells.join().includes(motif.join());
    },
  },
  {
    promptPattern: /polanya sama/,
    isAnswer: (option, { stimulus }) => readForm(option) === readForm(stimulus),
  },
  {
    promptPattern: /polanya keliru/,
    isAnswer: (option) => !findPeriod(getAppearances(readCells(option))),
  },
];
