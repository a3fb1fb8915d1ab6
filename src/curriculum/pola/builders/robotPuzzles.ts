import type { Program } from '@/activities/sequence/program/runProgram';
import type { Point } from '@/types/geometry';
import type { Direction, ProgramGrid } from '@/types/items/sequence';
import { getCyclicElement, getElement } from '@/utils/array';
import { getWordPicture } from '../../common/cards';

const SETTINGS = {
  garden: { terrain: 'grass', obstacleKey: 'batu', goalWords: ['apel', 'bola', 'balon'] },
  forest: { terrain: 'grass', obstacleKey: 'pohon', goalWords: ['rumah', 'kado', 'mobil'] },
  beach: { terrain: 'sand', obstacleKey: 'kepiting', goalWords: ['kelapa', 'ember', 'topi'] },
  moon: { terrain: 'moon', obstacleKey: 'batu', goalWords: ['roket', 'bintang', 'bendera'] },
} as const;

export type SettingId = keyof typeof SETTINGS;

const DIRECTIONS_BY_SYMBOL: Record<string, Direction> = {
  '<': 'left',
  '^': 'up',
  v: 'down',
  '>': 'right',
};

export interface Puzzle {
  /** Shared by the reflections of one notation. */
  topic: string;
  grid: ProgramGrid;
  goalWord: string;
  program: Program;
}

function swapSymbols(text: string, [first, second]: string): string {
  return [...text]
    .map((symbol) => (symbol === first ? second : symbol === second ? first : symbol))
    .join('');
}

function splitNotation(notation: string): { rows: string[]; arrows: string } {
  const [map = '', arrows = ''] = notation.split(' ');
  return { rows: map.split('/'), arrows };
}

function flipHorizontally(notation: string): string {
  const { rows, arrows } = splitNotation(notation);
  return `${rows.map((row) => [...row].reverse().join('')).join('/')} ${swapSymbols(arrows, '<>')}`;
}

function flipVertically(notation: string): string {
  const { rows, arrows } = splitNotation(notation);
  return `${rows.reverse().join('/')} ${swapSymbols(arrows, '^v')}`;
}

function parseNotation(
  notation: string,
  settingId: SettingId,
  goalIndex: number,
): Omit<Puzzle, 'topic'> {
  const { rows, arrows } = splitNotation(notation);
  const { goalWords, ...scenery } = SETTINGS[settingId];
  const goalWord = getCyclicElement(goalWords, goalIndex);
  const findCells = (expectedSymbol: string) =>
    rows.flatMap((symbols, row) =>
      [...symbols].flatMap((symbol, column): Point[] =>
        symbol === expectedSymbol ? [[column, row]] : [],
      ),
    );
  const grid = {
    ...scenery,
    columnCount: getElement(rows, 0).length,
    rowCount: rows.length,
    startCell: getElement(findCells('S'), 0),
    goalCell: getElement(findCells('G'), 0),
    obstacleCells: findCells('#'),
    goalKey: getWordPicture(goalWord).pictureKey,
  };
  return {
    grid,
    goalWord,
    program: [...arrows].map((symbol) => DIRECTIONS_BY_SYMBOL[symbol] ?? null),
  };
}

/**
 * Each notation and its distinct reflections. A notation such as "S#./..G v>_" holds the grid's
 * rows (S start, G goal, # obstacle), then the slots (an arrow, or _ for an empty one).
 */
export function createPuzzles(settingId: SettingId, notations: readonly string[]): Puzzle[] {
  return notations.flatMap((topic, topicIndex) => {
    const reflections = [topic, flipHorizontally(topic)].flatMap((notation) => [
      notation,
      flipVertically(notation),
    ]);
    return [...new Set(reflections)].map((notation, index) => ({
      topic,
      ...parseNotation(notation, settingId, topicIndex + index),
    }));
  });
}
