import { defineGlyph } from './glyph';

// Indonesian school print (huruf lepas): strokes run downwards and rightwards, circles
// counterclockwise, and crossbars and dots come last.

const STEM = 'M0 0V100';
const UPPERCASE_RING = 'M46 0A46 50 0 0 0 46 100A46 50 0 0 0 46 0';
const UPPERCASE_BOWL = 'M0 0H30A27 27 0 0 1 30 54H0';
const LEFT_BOWL = 'M50 65C46 55 37 48 25.5 48A25.5 26 0 0 0 25.5 100C37 100 46 93 50 83';
/** Continues a stem: retraces it upwards, then turns clockwise. */
const RIGHT_BOWL = 'V65C4 55 13 48 24.5 48A25.5 26 0 0 1 24.5 100C13 100 4 93 0 83';
const ARCH = 'V72C0 58 10 48 23 48C36 48 44 56 44 70V100';

export const UPPERCASE_GLYPHS = {
  A: defineGlyph(96, 'M40 0L0 100', 'M40 0L80 100', 'M14 65H66'),
  B: defineGlyph(79, STEM, 'M0 0H29A24 24 0 0 1 29 48H0', 'M0 48H34A26 26 0 0 1 34 100H0'),
  C: defineGlyph(98, 'M80 16.3A46 50 0 1 0 80 83.7'),
  D: defineGlyph(92, STEM, 'M0 0H25A48 50 0 0 1 25 100H0'),
  E: defineGlyph(75, STEM, 'M0 0H56', 'M0 48H48', 'M0 100H56'),
  F: defineGlyph(68, STEM, 'M0 0H56', 'M0 48H46'),
  G: defineGlyph(109, 'M78 14C70 5 59 0 46 0A46 50 0 0 0 46 100C72 100 90 81 90 54H52'),
  H: defineGlyph(90, STEM, 'M68 0V100', 'M0 48H68'),
  I: defineGlyph(60, 'M20 0V100', 'M0 0H40', 'M0 100H40'),
  J: defineGlyph(70, 'M48 0V75A24 25 0 0 1 0 75'),
  K: defineGlyph(78, STEM, 'M57 0L1 50', 'M1 50L61 100'),
  L: defineGlyph(71, 'M0 0V100H54'),
  M: defineGlyph(110, STEM, 'M0 0L44 76L88 0', 'M88 0V100'),
  N: defineGlyph(92, STEM, 'M0 0L70 100', 'M70 0V100'),
  O: defineGlyph(111, UPPERCASE_RING),
  P: defineGlyph(72, STEM, UPPERCASE_BOWL),
  Q: defineGlyph(113, UPPERCASE_RING, 'M57 68L94 104'),
  R: defineGlyph(79, STEM, UPPERCASE_BOWL, 'M26 54L60 100'),
  S: defineGlyph(
    81,
    'M58 14C53 5 43 0 32 0C16 0 4 10 4 24C4 40 17 44 32 48C48 52 62 58 62 74C62 90 48 100 31 100C17 100 5 94 0 83',
  ),
  T: defineGlyph(82, 'M36 0V100', 'M0 0H72'),
  U: defineGlyph(90, 'M0 0V65A34 35 0 0 0 68 65V0'),
  V: defineGlyph(90, 'M0 0L39 100L78 0'),
  W: defineGlyph(126, 'M0 0L27 100L56 0L85 100L112 0'),
  X: defineGlyph(88, 'M0 0L70 100', 'M70 0L0 100'),
  Y: defineGlyph(82, 'M0 0L36 52', 'M72 0L36 52V100'),
  Z: defineGlyph(85, 'M2 0H65L0 100H67'),
};

export const LOWERCASE_GLYPHS = {
  a: defineGlyph(71, LEFT_BOWL, 'M50 48V100'),
  b: defineGlyph(69, `${STEM}${RIGHT_BOWL}`),
  c: defineGlyph(63, 'M45 56.3A26 26 0 1 0 45 91.7'),
  d: defineGlyph(71, LEFT_BOWL, 'M50 0V100'),
  e: defineGlyph(69, 'M0 73H50C50 59 39 48 25.5 48A25.5 26 0 0 0 25.5 100C34 100 41 97 46 91'),
  f: defineGlyph(53, 'M42 4C39 1.5 35 0 31 0C20 0 14 8 14 20V100', 'M-1 48H35'),
  g: defineGlyph(71, LEFT_BOWL, 'M50 48V119C50 135 40 144 26 144C16 144 8 140 3 132'),
  h: defineGlyph(65, `${STEM}${ARCH}`),
  i: defineGlyph(24, 'M1 48V100', 'M1 24V24.5'),
  j: defineGlyph(33, 'M10 48V127C10 138 5 144 -3 144C-6 144 -8 143.5 -10 142.5', 'M10 24V24.5'),
  k: defineGlyph(58, STEM, 'M37 48L1 74', 'M1 74L41 100'),
  l: defineGlyph(24, 'M1 0V100'),
  m: defineGlyph(
    95,
    'M0 48V100V69C0 57 8 48 19.5 48C31 48 37 55 37 68V100V69C37 57 45 48 56.5 48C68 48 74 55 74 68V100',
  ),
  n: defineGlyph(65, `M0 48V100${ARCH}`),
  o: defineGlyph(71, 'M26 48A26 26 0 0 0 26 100A26 26 0 0 0 26 48'),
  p: defineGlyph(69, `M0 48V144${RIGHT_BOWL}`),
  q: defineGlyph(71, LEFT_BOWL, 'M50 48V144'),
  r: defineGlyph(50, 'M0 48V100V73C0 58 9 48 21 48C26 48 31 50 34 53'),
  s: defineGlyph(
    58,
    'M37 56C34 51 27 48 20 48C10 48 2 53 2 61.5C2 70 11 72 20 74C30 76 39 78 39 86.5C39 95 30 100 20 100C11 100 4 97 0 91',
  ),
  t: defineGlyph(55, 'M13 18V84C13 95 18 100 26 100C31 100 35 98 38 95', 'M-2 48H34'),
  u: defineGlyph(65, 'M0 48V78C0 92 8 100 21 100C34 100 44 90 44 76V48V100'),
  v: defineGlyph(63, 'M-2 48L22 100L46 48'),
  w: defineGlyph(91, 'M-2 48L16 100L36 48L56 100L74 48'),
  x: defineGlyph(62, 'M0 48L44 100', 'M44 48L0 100'),
  y: defineGlyph(64, 'M-2 48L23.2 100', 'M47 48L3 144'),
  z: defineGlyph(61, 'M1 48H42L0 100H43'),
};

export const DIGIT_GLYPHS = {
  '0': defineGlyph(84, 'M32 0C11 0 0 21 0 50S11 100 32 100S64 79 64 50S53 0 32 0'),
  '1': defineGlyph(52, 'M0 22L26 0V100'),
  '2': defineGlyph(81, 'M2 22C5 9 16 0 30 0C46 0 58 11 58 27C58 39 51 48 41 58L0 100H61'),
  '3': defineGlyph(
    80,
    'M3 14C8 5 18 0 29 0C44 0 55 9 55 23C55 39 42 48 22 48C46 48 60 57 60 73C60 89 47 100 29 100C16 100 5 94 0 84',
  ),
  '4': defineGlyph(90, 'M53 0L0 70H72', 'M53 0V100'),
  '5': defineGlyph(
    81,
    'M9 0L4 46C11 40 19 37 29 37C47 37 61 50 61 68C61 87 47 100 29 100C16 100 6 95 0 85',
    'M9 0H56',
  ),
  '6': defineGlyph(
    82,
    'M53 6C48 2 42 0 36 0C13 0 0 24 0 60C0 85 12 100 31 100C49 100 62 87 62 70C62 52 49 40 32 40C17 40 5 49 0.5 66',
  ),
  '7': defineGlyph(79, 'M0 0H62L20 100'),
  '8': defineGlyph(
    82,
    'M31 0C16 0 5 9 5 22C5 36 17 42 31 47C47 53 62 59 62 74C62 90 48 100 31 100S0 90 0 74C0 59 15 53 31 47C45 42 57 36 57 22C57 9 46 0 31 0',
  ),
  '9': defineGlyph(
    82,
    'M61 26C58 11 46 0 31 0C13 0 0 13 0 30S13 60 30 60C47 60 61 47 61 26C62 32 62 38 62 44C62 79 49 100 27 100C19 100 12 97 7 93',
  ),
};

/** What a name may contain besides letters. */
export const PUNCTUATION_GLYPHS = {
  "'": defineGlyph(20, 'M4 0L-1 26'),
  '.': defineGlyph(20, 'M0 99V99.5'),
  '-': defineGlyph(50, 'M0 70H32'),
};

export const SPACE_ADVANCE_WIDTH = 36;
