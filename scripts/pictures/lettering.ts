import { getElement } from '@/utils/array';
import { drawGroup, drawStroke } from './svgElements';

/** Center lines, so that rendering needs no installed font. The baseline is y = 0. */
const LETTER_PATHS = {
  K: 'M-20-72V0M22-72L-18-32M-4-44L24 0',
  a: 'M22-48V0M22-24a23 24 0 1 0-46 0a23 24 0 1 0 46 0',
  b: 'M-22-72V0M-22-24a23 24 0 1 1 46 0a23 24 0 1 1-46 0',
  c: 'M17-41a23 24 0 1 0 0 34',
  g: 'M22-48V4C22 30-8 32-19 21M22-26a22 22 0 1 0-44 0a22 22 0 1 0 44 0',
  n: 'M-20-48V0M-20-26C-20-55 20-55 20-28V0',
  u: 'M20-48V0M20-22C20 7-20 7-20-20V-48',
  1: 'M-14-56L5-70V0',
  2: 'M-19-54C-16-78 22-76 19-50C17-34-8-18-19 0H21',
  3: 'M-17-60C-4-80 30-66 14-44Q8-37-2-37C30-38 26 2-1 1Q-13 1-19-9',
};

export type Letter = keyof typeof LETTER_PATHS;

export function drawLetter(letter: Letter, color: string, strokeWidth: number): string {
  return drawStroke(LETTER_PATHS[letter], color, strokeWidth);
}

const WORDMARK_LETTERS: Letter[] = ['K', 'u', 'n', 'a', 'n', 'g'];
const WORDMARK_COLORS = ['#4F5DD4', '#E8604C', '#F2A516', '#1F9E93', '#7C5CD6', '#2F7FD8'];

/** "Kunang" on a gentle arch, about 480 × 180, centered on the origin. */
export function drawWordmark(): string {
  const drawLayer = (offsetY: number, strokeWidth: number, color?: string) =>
    WORDMARK_LETTERS.map((letter, index) => {
      const offset = index - 2.5;
      return drawGroup(
        { x: offset * 71, y: 12 + offset ** 2 * 2.6 + offsetY, rotation: offset * 3.6 },
        drawLetter(letter, color ?? getElement(WORDMARK_COLORS, index), strokeWidth),
      );
    }).join('');
  return (
    drawGroup({ opacity: 0.18 }, drawLayer(8, 48, '#232A5C')) +
    drawLayer(0, 48, '#FFFFFF') +
    drawLayer(2, 21) +
    drawLayer(2, 21, '#232A5C47') +
    drawLayer(-2, 21)
  );
}
