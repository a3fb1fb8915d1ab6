import { createRange } from '@/utils/array';
import { drawIcon } from '../../objectDrawing';
import { drawPagoda, drawStupa } from '../../scenery/buildings';
import { drawBush, drawFern, drawFlower, drawTree, FOLIAGE } from '../../scenery/plants';
import { drawBatikLine } from '../../scenery/props';
import { drawFigure, drawPond, drawSun, drawVolcano } from '../../scenery/terrain';
import { drawCircle, drawRect, drawRoundedPath } from '../../svgElements';
import type { Landscape } from '../landscape';
import { createMeadowCover, drawHills } from '../landscapeParts';

/** Temple gardens, where the paving is a pattern. */
export const POLA_LANDSCAPE: Landscape = {
  skyColors: ['#CDBDFA', '#FFE9EE'],
  horizon: [
    drawSun(0, -70, 34),
    drawVolcano(-170, -8, 0.62, '#B4A3EC'),
    drawVolcano(190, -8, 0.54, '#BFB0F0'),
    drawVolcano(-400, -8, 0.46, '#BFB0F0'),
    drawVolcano(400, -8, 0.66, '#B4A3EC'),
    drawHills(-8, '#93D2BC'),
    drawRect(-70, -42, 140, 30, '#A39EC2', 3),
    drawStupa(0, -40, 0.72),
    ...[-52, 52].map((x) => drawStupa(x, -40, 0.36)),
    drawRect(-120, -16, 240, 40, '#8C87AD', 3),
    ...createRange(-3, 3).map((index) => drawStupa(index * 34, -14, 0.32)),
  ],
  road: {
    edgeColor: '#B7A3EE',
    color: '#F1EAFF',
    drawMark: (markIndex) =>
      markIndex % 2 === 0
        ? drawRoundedPath('M0-5L5 0L0 5L-5 0Z', '#B7A3EE', 1.5)
        : drawCircle(0, 0, 3.5, '#F7A8C4'),
  },
  drawGroundCover: createMeadowCover('#86CBAE', '#F793B6'),
  drawPlant: (x, y, scale, variant) =>
    drawTree(x, y, scale * 0.92, variant % 2 === 0 ? FOLIAGE.violet : FOLIAGE.pink),
  hedge: FOLIAGE.violet,
  landmarks: [
    [
      drawPond(0, -10, 1.05, '#D9D3EE'),
      drawPagoda(10, -18, 1.08),
      drawIcon('lotus', -42, -12, 32),
      drawIcon('lotus', 40, 2, 22),
    ],
    [
      drawBatikLine(0, -14),
      ...createRange(-2, 2).map((index) =>
        drawFlower(index * 27, 22, index % 2 === 0 ? '#F773A0' : '#FFFFFF'),
      ),
    ],
    [drawBush(36, -20, 1, FOLIAGE.pink), drawFigure('peacock', -8, 12, 108)],
    [drawStupa(-44, -20, 0.7), drawStupa(44, -20, 0.7), drawStupa(0, 10, 1.2)],
    [
      drawTree(26, -22, 0.96, FOLIAGE.violet),
      drawFigure('deer', -26, 16, 78),
      drawIcon('butterfly', -52, -90, 28, { rotation: -20 }),
    ],
    [
      drawFern(-36, -38, 0.9),
      drawPond(0, -12, 1.05, '#D9D3EE'),
      drawIcon('swan', 12, -36, 62),
      drawIcon('lotus', -38, -8, 26),
    ],
  ],
};
