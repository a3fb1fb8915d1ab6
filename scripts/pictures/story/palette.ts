import { getCyclicElement } from '@/utils/array';

export const RED = '#F4564A';
export const BLUE = '#3E9BEA';
export const YELLOW = '#FFC02E';
export const GREEN = '#55B25A';

const ACCENT_COLORS = [RED, BLUE, YELLOW, GREEN, '#A07BE3'];

/** Cycles through the colors of toys, books and packets. */
export function getAccentColor(index: number): string {
  return getCyclicElement(ACCENT_COLORS, index);
}
