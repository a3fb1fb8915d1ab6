import { createRange, getElement } from '@/utils/array';
import { drawIcon } from '../../objectDrawing';
import { drawHut } from '../../scenery/buildings';
import { drawBananaPlant, drawTree, FOLIAGE } from '../../scenery/plants';
import { drawFence, drawStall } from '../../scenery/props';
import { drawFigure, drawPlot, drawSun } from '../../scenery/terrain';
import { drawGroup } from '../../svgElements';
import type { Landscape } from '../landscape';
import { createMeadowCover, createPebbles, drawHills } from '../landscapeParts';

const SOIL_COLORS = ['#9A6A40', '#B9834F'] as const;

const FRUIT_COLORS = ['#FF9A3D', '#F0503C'];

/** Orchards around a fruit market. */
export const HITUNG_LANDSCAPE: Landscape = {
  skyColors: ['#FFDF94', '#FFF8DF'],
  horizon: [
    drawSun(-50, -78, 26),
    drawHills(-44, '#C2DB8A'),
    ...createRange(-8, 8).map((index) =>
      drawTree(
        index * 58 + 20,
        -26 - Math.abs(index % 2) * 8,
        0.36,
        FOLIAGE.green,
        getElement(FRUIT_COLORS, Math.abs(index % 2)),
      ),
    ),
    drawHills(-2, '#94C45A', true),
    drawFence(-456, 4, 77, '#FFF8E7'),
  ],
  road: { edgeColor: '#DE9F5E', color: '#F7CD94', drawMark: createPebbles('#E9B478') },
  drawGroundCover: createMeadowCover('#93B948', '#FFFFFF'),
  drawPlant: (x, y, scale, variant) =>
    drawTree(
      x,
      y,
      scale * 0.92,
      variant % 2 === 0 ? FOLIAGE.green : FOLIAGE.lime,
      getElement(FRUIT_COLORS, variant % 2),
    ),
  hedge: FOLIAGE.lime,
  landmarks: [
    [
      drawGroup({ scale: 1.12 }, drawStall(0, 0, '#F0634E', ['banana', 'pineapple', 'mango'])),
      drawFigure('basket', 54, 20, 38),
    ],
    [
      drawPlot(0, -36, SOIL_COLORS, 4, (x, y) =>
        drawIcon('leafy-green', x, y - 10, 28, { rotation: -40 }),
      ),
      drawFigure('rabbit', 26, 22, 54),
      drawIcon('carrot', -22, 10, 30),
    ],
    [
      drawHut(14, -24, 1.05),
      drawFigure('rooster', -42, 14, 56),
      ...[0, 28, 56].map((x) => drawFigure('front-facing-baby-chick', x, 18, 26)),
    ],
    [drawBananaPlant(14, -10, 1.1), drawFigure('monkey', -34, 18, 62)],
    [
      drawFence(-54, -14, 10, '#FFF8E7'),
      ...[-44, 0, 44].map((x) => drawFigure('sunflower', x, x === 0 ? 12 : 2, 64)),
      drawIcon('honeybee', 24, -84, 36),
    ],
    [
      drawTree(-22, -22, 0.96, FOLIAGE.green, '#FF9A3D'),
      drawFigure('tractor', 28, 18, 76),
      drawFigure('melon', -46, 18, 30),
    ],
  ],
};
