import { createRange } from '@/utils/array';
import { drawIcon } from '../../objectDrawing';
import { drawLighthouse, drawStiltHouse } from '../../scenery/buildings';
import { drawPalm } from '../../scenery/plants';
import { drawBoat, drawSandcastle } from '../../scenery/props';
import { drawFigure, drawPond, drawRock, drawSun, drawVolcano } from '../../scenery/terrain';
import { drawGroup, drawRect, drawRoundedPath, drawStroke } from '../../svgElements';
import type { Landscape } from '../landscape';
import { drawHills } from '../landscapeParts';

function drawStarfish(x: number, y: number, scale: number): string {
  return drawGroup(
    { x, y, scale },
    ...createRange(0, 4).map((index) =>
      drawGroup({ rotation: index * 72 + 12 }, drawRoundedPath('M-2 0L0-8L2 0Z', '#FF9478', 1.8)),
    ),
  );
}

/** A beach with a boardwalk. */
export const TULIS_LANDSCAPE: Landscape = {
  skyColors: ['#A5E6EC', '#F1FCF2'],
  horizon: [
    drawSun(60, -86, 22),
    drawVolcano(-130, -52, 0.34, '#6CC3A0'),
    drawVolcano(-190, -52, 0.22, '#8AD2B2'),
    drawVolcano(330, -52, 0.4, '#6CC3A0'),
    drawRect(-480, -54, 960, 90, '#3DB5DA'),
    drawHills(0, '#6FD5E6'),
    ...createRange(-6, 6).map((index) =>
      drawStroke(
        `M${index * 76} ${-42 + Math.abs(index % 2) * 20}q6 5 12 0q6 5 12 0`,
        '#FFFFFF99',
        2.2,
      ),
    ),
    drawBoat(-20, -30, 0.7),
    drawBoat(-340, -34, 0.5),
    drawIcon('dolphin', 110, -44, 40),
  ],
  road: {
    edgeColor: '#B9834F',
    color: '#E5B97F',
    drawMark: () => drawStroke('M-21 0H21', '#C9975C', 2.4),
  },
  drawGroundCover: (x, y, variant) =>
    variant % 4 === 1
      ? drawStarfish(x, y, 0.9)
      : drawStroke(`M${x - 9} ${y}q4.5-4 9 0t9 0`, '#EBCF8E', 2.4),
  drawPlant: (x, y, scale, variant) =>
    drawPalm(x, y, scale * (variant % 2 === 0 ? 0.82 : 0.7), x > 0),
  landmarks: [
    [
      drawGroup({ scale: 1.2 }, drawSandcastle(0, -6)),
      drawFigure('bucket', 58, 16, 34),
      drawFigure('crab', -46, 22, 38),
    ],
    [drawPond(0, -14, 1.08, '#FFFFFF'), drawBoat(0, -14, 1.1)],
    [drawPalm(6, -10, 0.78), drawFigure('turtle', -30, 18, 58), drawFigure('coconut', 46, 14, 30)],
    [drawLighthouse(0, -2, 1.04), drawRock(-36, 10, 1.1), drawRock(34, 12, 0.8)],
    [
      drawStiltHouse(0, -4, 1.08, '#DDAA4E'),
      drawFigure('spiral-shell', -50, 20, 30),
      drawStarfish(52, 12, 1.4),
    ],
    [
      drawRock(40, -42, 1.3),
      drawPond(0, -14, 1.08, '#FFFFFF'),
      drawIcon('dolphin', -12, -48, 68),
      drawIcon('tropical-fish', 34, -10, 26),
    ],
  ],
};
