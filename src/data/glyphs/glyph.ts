import type { Point } from '@/types/geometry';

/** The y coordinates of the writing lines, in font units. y grows downwards. */
export const WRITING_LINES = { ascender: 0, xHeight: 48, baseline: 100, descender: 144 } as const;

export interface Glyph {
  /** Distance from this glyph's origin to the next one's, in font units. */
  advanceWidth: number;
  /** The center line of each stroke as SVG path data in font units, in writing order. */
  strokePaths: readonly string[];
}

/** A glyph sampled in its 0–1 glyph box. `order` counts from 1. */
export interface StrokeTemplate {
  glyph: string;
  strokes: readonly { points: readonly Point[]; order: number }[];
}

export function defineGlyph(advanceWidth: number, ...strokePaths: string[]): Glyph {
  return { advanceWidth, strokePaths };
}
