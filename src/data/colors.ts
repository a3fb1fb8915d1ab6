/** The colors that content names and paints with. `name` is the spoken Indonesian name. */
export const CONTENT_COLORS = {
  red: { name: 'merah', fill: '#EF4136', edge: '#B3261E' },
  orange: { name: 'oranye', fill: '#FF8F1F', edge: '#C76400' },
  yellow: { name: 'kuning', fill: '#FFD831', edge: '#C99E00' },
  green: { name: 'hijau', fill: '#43B649', edge: '#2A7F2F' },
  blue: { name: 'biru', fill: '#2B87F0', edge: '#175BAD' },
  purple: { name: 'ungu', fill: '#9455D9', edge: '#66349E' },
  pink: { name: 'merah muda', fill: '#FF9CC6', edge: '#D1628F' },
  brown: { name: 'cokelat', fill: '#96603A', edge: '#633C20' },
  gray: { name: 'abu-abu', fill: '#A3ACB5', edge: '#6E7780' },
  black: { name: 'hitam', fill: '#2B2F36', edge: '#0E1013' },
  white: { name: 'putih', fill: '#FFFFFF', edge: '#8C96A1' },
} as const;

export type ColorId = keyof typeof CONTENT_COLORS;
