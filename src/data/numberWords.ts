import { getElement } from '@/utils/array';

const DIGIT_WORDS = 'nol satu dua tiga empat lima enam tujuh delapan sembilan'.split(' ');

/** The Indonesian words for an integer from 0 to 100. */
export function spellNumber(value: number): string {
  if (!Number.isInteger(value) || value < 0 || value > 100) {
    throw new RangeError(`value must be an integer from 0 to 100, got ${value}`);
  }
  if (value < 10) return getElement(DIGIT_WORDS, value);
  if (value === 10) return 'sepuluh';
  if (value === 11) return 'sebelas';
  if (value < 20) return `${spellNumber(value - 10)} belas`;
  if (value === 100) return 'seratus';
  const tens = `${spellNumber(Math.floor(value / 10))} puluh`;
  return value % 10 === 0 ? tens : `${tens} ${spellNumber(value % 10)}`;
}
