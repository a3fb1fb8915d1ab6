import { STEEL, STEEL_SHADE } from '../colors';
import {
  createDrawnSources,
  drawHighlight,
  drawShadedPath,
  drawStaggeredPattern,
} from '../objectDrawing';
import { drawCircle, drawPath, drawRect, drawSequence, drawStroke } from '../svgElements';

export default createDrawnSources({
  handuk: [
    drawStroke('M6 16H122', STEEL_SHADE, 6),
    drawCircle(7, 16, 6, STEEL),
    drawCircle(121, 16, 6, STEEL),
    drawRect(30, 12, 76, 110, '#E08A14', 6),
    drawShadedPath(
      'M30 8H96Q102 8 100 20V102H22V18Q22 8 30 8Z',
      '#FFB938',
      '#F5A020',
      drawStaggeredPattern(8, 6, drawCircle(0, 0, 1, '#FFD580')),
      drawRect(20, 74, 82, 8, '#FFF'),
      drawRect(20, 86, 82, 4, '#FFF'),
    ),
    drawSequence(13, (index) => drawStroke(`M${24 + index * 6.2} 102v6`, '#FFB938', 3)),
  ],
  dasi: [
    drawStroke('M58 22L38 6H90L70 22', '#B71C1C', 6),
    drawShadedPath(
      'M57 34H71L87 102L64 125L41 102Z',
      '#E53935',
      '#C02626',
      drawSequence(5, (index) => drawStroke(`M36 ${62 + index * 19}l56 -30`, '#FFE082', 5)),
    ),
    drawShadedPath('M50 16H78L72 38H56Z', '#EF5350', '#C02626'),
  ],
  rok: [
    drawShadedPath(
      'M38 28H90L123 102Q64 126 5 102Z',
      '#E8413C',
      '#C02626',
      drawStroke('M46 30L28 110M58 30L52 114M70 30L76 114M82 30L100 110', '#B71C1C', 2.5),
      drawStroke('M6 93Q64 117 122 93', '#FFF', 3.5),
    ),
    drawRect(36, 16, 56, 14, '#B71C1C', 4),
    drawCircle(64, 23, 3, '#FFE082'),
  ],
  jaket: [
    drawShadedPath(
      'M40 26Q18 30 13 52L4 104H22L32 62H96L106 104H124L115 52Q110 30 88 26Z',
      '#2E9E6B',
      '#1E7A51',
    ),
    drawShadedPath('M38 26H90L99 60V114H29V60Z', '#3BB87E', '#279564'),
    drawRect(29, 111, 70, 11, '#1B6B47', 4),
    drawRect(3, 101, 20, 9, '#1B6B47', 3),
    drawRect(105, 101, 20, 9, '#1B6B47', 3),
    drawPath('M64 44C20 36 36 3 64 3S108 36 64 44Z', '#56CC95'),
    drawPath('M64 38C38 30 46 12 64 12S90 30 64 38Z', '#1B6B47'),
    drawStroke('M64 42V120', '#FFE082', 3.5),
    drawRect(61, 50, 6, 11, '#FFF', 2),
    drawStroke('M53 42V60M75 42V60', '#FFF', 2),
    drawStroke('M48 84L40 100M80 84L88 100', '#1B6B47', 3.5),
  ],
  helm: [
    drawShadedPath(
      'M12 66C10 -6 120 -6 122 70Q122 96 112 104L40 118Q14 118 8 96Z',
      '#EF4136',
      '#C02626',
      drawStroke('M50 14Q100 18 120 62', '#FFF', 7),
    ),
    drawShadedPath('M10 48H66Q86 50 84 66Q80 82 56 86L5 88Q2 66 10 48Z', '#4F7C99', '#34566E'),
    drawHighlight('M22 57L16 78M34 57L28 78', 4),
    drawCircle(80, 62, 8, STEEL),
    drawCircle(80, 62, 3, STEEL_SHADE),
    drawStroke('M22 101H40', '#8E1B1B', 4),
  ],
});
