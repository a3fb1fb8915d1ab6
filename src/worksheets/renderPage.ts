import { layOutGlyphs } from '@/tracing/glyphLayout';
import type { Rect } from '@/types/geometry';
import type { PageBody, PageDefinition, PageOptions } from '@/types/worksheets';
import { PRINT_AREA } from './paper';
import { drawLettering, fitLettering } from './render/lettering';
import { drawColourBody, drawDotsBody } from './render/picturePages';
import { drawCountBody, drawMatchBody, drawMazeBody } from './render/puzzlePages';
import { createElement, drawDottedLine, drawText, INKS } from './render/svgMarkup';
import {
  drawDigitBody,
  drawLetterBody,
  drawLinesBody,
  drawNameBody,
  drawWordsBody,
} from './render/writingPages';

/** One millimeter inside the print area, which leaves room for the width of an outline. */
const BODY_RECT: Rect = {
  x: 1,
  y: 36,
  width: PRINT_AREA.width - 2,
  height: PRINT_AREA.height - 43,
};
const NAME_LINE_LENGTH = 98;
/** Upper estimates of a character's width in the system font, as fractions of the font size. */
const NAME_CHARACTER_WIDTH = 0.98;
const SENTENCE_CHARACTER_WIDTH = 0.56;

function drawBody(body: PageBody, options: PageOptions): string {
  switch (body.kind) {
    case 'lines':
      return drawLinesBody(body, BODY_RECT, options);
    case 'letter':
      return drawLetterBody(body, BODY_RECT, options);
    case 'digit':
      return drawDigitBody(body, BODY_RECT, options);
    case 'name':
      return drawNameBody(body, BODY_RECT, options);
    case 'words':
      return drawWordsBody(body, BODY_RECT, options);
    case 'count':
      return drawCountBody(body, BODY_RECT);
    case 'matchWords':
    case 'matchShadows':
    case 'matchLetters':
    case 'matchCounts':
      return drawMatchBody(body, BODY_RECT);
    case 'maze':
      return drawMazeBody(body, BODY_RECT);
    case 'dots':
      return drawDotsBody(body, BODY_RECT);
    case 'colour':
      return drawColourBody(body, BODY_RECT);
  }
}

function drawHeader({ title, instruction }: PageDefinition, childName: string): string {
  const { x, width } = BODY_RECT;
  const nameSize = Math.min(5.5, NAME_LINE_LENGTH / (childName.length * NAME_CHARACTER_WIDTH));
  return [
    drawText('Nama:', [x, 6], 4),
    childName && drawText(childName, [16, 5.4], nameSize),
    drawDottedLine([15, 6.8], NAME_LINE_LENGTH),
    drawText('Tanggal:', [120, 6], 4),
    drawDottedLine([138, 6.8], 51),
    drawLettering(fitLettering(layOutGlyphs(title), 8, width - 2), ['solid'], [x + 0.6, 13]),
    drawText(
      instruction,
      [x, 31],
      Math.min(4.4, width / (instruction.length * SENTENCE_CHARACTER_WIDTH)),
    ),
  ].join('');
}

/** The SVG of a page's print area. The preview and the PDF both show exactly this. */
export function renderPageSvg(page: PageDefinition, options: PageOptions): string {
  return createElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      viewBox: `0 0 ${PRINT_AREA.width} ${PRINT_AREA.height}`,
    },
    createElement(
      'g',
      { fill: 'none', 'stroke-linecap': 'round', 'stroke-linejoin': 'round' },
      drawHeader(page, options.childName),
      drawBody(page, options),
      drawText(
        'Kunang: Baca, Tulis, Hitung',
        [BODY_RECT.x, PRINT_AREA.height - 1.4],
        2.8,
        INKS.dark,
      ),
    ),
  );
}
