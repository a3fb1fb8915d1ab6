import { defineGlyph } from './glyph';

/** Pre-writing patterns, between the ascender line and the baseline. */
export const PATTERN_GLYPHS = {
  verticals: defineGlyph(114, 'M0 14V86', 'M38 14V86', 'M76 14V86'),
  unevenVerticals: defineGlyph(114, 'M0 42V100', 'M38 14V100', 'M76 42V100'),
  horizontals: defineGlyph(100, 'M0 22H76', 'M0 78H76'),
  shortHorizontals: defineGlyph(76, 'M0 20H52', 'M0 50H52', 'M0 80H52'),
  rightDiagonal: defineGlyph(84, 'M0 14L72 88'),
  leftDiagonals: defineGlyph(88, 'M38 22L0 96', 'M82 22L44 96'),
  nestedArches: defineGlyph(
    124,
    'M0 82A50 56 0 0 1 100 82',
    'M15 82A35 41 0 0 1 85 82',
    'M30 82A20 26 0 0 1 70 82',
  ),
  cup: defineGlyph(116, 'M0 42A46 48 0 0 0 92 42'),
  circle: defineGlyph(114, 'M45 5A45 45 0 0 0 45 95A45 45 0 0 0 45 5'),
  smallCircles: defineGlyph(
    116,
    'M18 60A18 18 0 0 0 18 96A18 18 0 0 0 18 60',
    'M76 60A18 18 0 0 0 76 96A18 18 0 0 0 76 60',
  ),
  crossedSquare: defineGlyph(100, 'M0 16V92H76', 'M0 16H76V92', 'M38 16V92', 'M0 54H76'),
  triangle: defineGlyph(116, 'M47 12L0 92', 'M47 12L94 92', 'M0 92H94'),
  largeZigzag: defineGlyph(100, 'M0 88L25 22L50 88L75 22L100 88'),
  verticalZigzag: defineGlyph(70, 'M40 10L4 40L44 52L8 96'),
  stairs: defineGlyph(108, 'M0 22H28V48H56V74H84V100'),
  squareWave: defineGlyph(100, 'M0 62V26H25V62H50V26H75V62H100'),
  wave: defineGlyph(100, 'M0 66C12 66 13 36 25 36S38 66 50 66S63 36 75 36S88 66 100 66'),
  verticalWave: defineGlyph(70, 'M22 6C8 10 0 15 0 23C0 39 44 35 44 51S0 63 0 79C0 87 8 92 22 96'),
  arches: defineGlyph(96, 'M0 80C0 20 32 20 32 80C32 20 64 20 64 80C64 20 96 20 96 80'),
  cups: defineGlyph(96, 'M0 28C0 88 32 88 32 28C32 88 64 88 64 28C64 88 96 88 96 28'),
  upperLoops: defineGlyph(
    100,
    'M0 84C22 84 39 62 39 40C39 16 11 16 11 40C11 62 28 84 50 84S89 62 89 40C89 16 61 16 61 40C61 62 78 84 100 84',
  ),
  lowerLoops: defineGlyph(
    100,
    'M0 20C22 20 39 42 39 64C39 88 11 88 11 64C11 42 28 20 50 20S89 42 89 64C89 88 61 88 61 64C61 42 78 20 100 20',
  ),
  spiral: defineGlyph(
    112,
    'M88 56A44 44 0 0 0 0 56A35 35 0 0 0 70 56A26 26 0 0 0 18 56A16.5 16.5 0 0 0 51 56',
  ),
  figureEight: defineGlyph(
    124,
    'M22 26A22 24 0 0 0 22 74C46 74 54 26 78 26A22 24 0 0 1 78 74C54 74 46 26 22 26',
  ),
};

export type PatternId = keyof typeof PATTERN_GLYPHS;
