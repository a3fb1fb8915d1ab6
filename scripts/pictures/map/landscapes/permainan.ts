import { createRange, getElement } from '@/utils/array';
import { drawIcon } from '../../objectDrawing';
import { drawBush, drawFern, drawFlower, drawTree, FOLIAGE } from '../../scenery/plants';
import { drawFerrisWheel, drawTent } from '../../scenery/props';
import { drawFigure } from '../../scenery/terrain';
import { drawCircle, drawStroke } from '../../svgElements';
import type { Landscape } from '../landscape';
import { createMeadowCover, drawHills } from '../landscapeParts';

function drawRainbow(x: number, y: number): string {
  return ['#FF8A80', '#FFC266', '#FFF08A', '#8FE0A0', '#84C5FA']
    .map((color, index) => {
      const radius = 112 - index * 8;
      return drawStroke(
        `M${x - radius} ${y}a${radius} ${radius} 0 0 1 ${radius * 2} 0`,
        color,
        8.5,
      );
    })
    .join('');
}

/** A fairground in the forest. */
export const PERMAINAN_LANDSCAPE: Landscape = {
  skyColors: ['#B2E6F5', '#F3FCDD'],
  horizon: [
    drawRainbow(0, -6),
    ...createRange(-8, 8)
      .filter((index) => Math.abs(index) > 1)
      .map((index) =>
        drawTree(
          index * 58,
          4,
          0.56 + Math.abs(index % 2) * 0.16,
          index % 2 === 0 ? FOLIAGE.green : FOLIAGE.deep,
        ),
      ),
    drawHills(6, '#6CC379'),
    drawTent(0, -2, 0.56, '#3D8FE8'),
    drawIcon('kite', 150, -106, 40),
  ],
  road: {
    edgeColor: '#E3C384',
    color: '#FFF1CC',
    drawMark: (markIndex) =>
      drawCircle(
        markIndex % 2 === 0 ? -8 : 8,
        0,
        4,
        getElement(['#FF9C8C', '#7FD3C9', '#B9A5F3'], markIndex % 3),
      ),
  },
  drawGroundCover: createMeadowCover('#5FB868', '#FFFFFF'),
  drawPlant: (x, y, scale, variant) =>
    drawTree(x, y, scale * 0.95, variant % 2 === 0 ? FOLIAGE.deep : FOLIAGE.green),
  hedge: FOLIAGE.deep,
  landmarks: [
    [drawFerrisWheel(0, 10, 1.1), drawFern(54, 18, 0.55)],
    [
      drawIcon('balloon', -44, -86, 58, { rotation: -10 }),
      drawFigure('elephant', 12, 12, 104),
      drawFigure('soccer-ball', -56, 20, 28),
    ],
    [drawTent(0, 4, 1.2), drawFlower(-66, 20, '#FFFFFF'), drawFlower(66, 20, '#FF8FA3')],
    [drawBush(40, -26, 0.9, FOLIAGE.deep), drawFigure('playground-slide', -4, 12, 112)],
    [
      drawTree(24, -20, 1, FOLIAGE.deep),
      drawFigure('orangutan', -24, 18, 78),
      drawFern(52, 18, 0.55),
    ],
    [drawIcon('kite', 34, -100, 60), drawFern(-40, -24, 0.85), drawFigure('tiger', 4, 16, 96)],
  ],
};
