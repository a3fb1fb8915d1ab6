import { getElement } from '@/utils/array';
import { subjectPalettes, type Palette } from './tokens';

export const shelfColors = { back: '#F0D5A8', top: '#DDB27C', edge: '#96642F' } as const;

const LEVEL_SUBJECT_IDS = ['baca', 'tulis', 'kelas1', 'pola'] as const;

/** The cover colors of a level, which reuse the subjects' palettes for their contrast. */
export function getLevelPalette(levelOrder: number): Palette {
  return subjectPalettes[getElement(LEVEL_SUBJECT_IDS, levelOrder - 1)];
}
