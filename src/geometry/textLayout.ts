import type { Size } from '@/types/geometry';

export const LINE_HEIGHT_EM = 1.3;

/** Upper bounds of Lexend Medium's advance widths, so that layout needs no measuring pass. */
const ADVANCE_WIDTHS_EM: readonly [characters: RegExp, width: number][] = [
  [/[ijl.,:;!' ]/, 0.32],
  [/[frt-]/, 0.44],
  [/[mMW]/, 1],
  [/[A-Zw]/, 0.8],
];
const DEFAULT_ADVANCE_WIDTH_EM = 0.65;

/** Width of `text` on one line, in em. */
export function measureText(text: string): number {
  let width = 0;
  for (const character of text) {
    width +=
      ADVANCE_WIDTHS_EM.find(([characters]) => characters.test(character))?.[1] ??
      DEFAULT_ADVANCE_WIDTH_EM;
  }
  return width;
}

const BOLD_WIDTH_RATIO = 1.06;

/** Width of `text` on one line in Lexend Bold, in em. */
export function measureBoldText(text: string): number {
  return measureText(text) * BOLD_WIDTH_RATIO;
}

export interface TextLayout {
  fontSize: number;
  lines: string[];
}

const FONT_SIZE_STEP = 0.94;

/** The largest font size, up to `maxFontSize`, at which `text` wraps into `bounds`. */
export function layOutText(text: string, bounds: Size, maxFontSize = Infinity): TextLayout {
  const words = text.split(' ').map((word) => ({ word, width: measureText(word) }));
  const widestWord = Math.max(...words.map(({ width }) => width));
  const spaceWidth = measureText(' ');
  let fontSize = Math.min(bounds.width / widestWord, bounds.height / LINE_HEIGHT_EM, maxFontSize);
  for (; ; fontSize *= FONT_SIZE_STEP) {
    const lines: string[] = [];
    let lineWidth = Infinity;
    for (const { word, width } of words) {
      const fitsOnLine = (lineWidth + spaceWidth + width) * fontSize <= bounds.width;
      lines.push(fitsOnLine ? `${lines.pop()} ${word}` : word);
      lineWidth = fitsOnLine ? lineWidth + spaceWidth + width : width;
    }
    if (lines.length === 1 || lines.length * fontSize * LINE_HEIGHT_EM <= bounds.height) {
      return { fontSize, lines };
    }
  }
}
