import { drawIcon } from '../../objectDrawing';
import { drawHut, drawRumahGadang, drawStiltHouse } from '../../scenery/buildings';
import { drawTerraces } from '../../scenery/kampung';
import {
  drawBananaPlant,
  drawBush,
  drawFlower,
  drawGrass,
  drawPalm,
  drawTree,
  FOLIAGE,
} from '../../scenery/plants';
import { drawFence } from '../../scenery/props';
import { drawFigure, drawPlot, drawPond, drawSun, drawVolcano } from '../../scenery/terrain';
import type { Landscape } from '../landscape';
import { createMeadowCover, createPebbles, drawHills } from '../landscapeParts';

/** A village among rice fields. */
export const BACA_LANDSCAPE: Landscape = {
  skyColors: ['#FFCDB8', '#FFF3D6'],
  horizon: [
    drawSun(0, -80, 24),
    drawVolcano(-350, -10, 0.6, '#C9C0E8'),
    drawVolcano(370, -10, 0.55, '#C9C0E8'),
    drawVolcano(-70, -10, 0.55, '#B9BCEA'),
    drawVolcano(76, -6, 0.7, '#9FA9E3'),
    drawHills(-14, '#8CCFA0'),
    ...[-400, 390, -160, 170].map((x) => drawTerraces(x, -42, 0.62)),
    drawHut(-160, -42, 0.32),
    drawStiltHouse(170, -42, 0.32),
  ],
  road: { edgeColor: '#E0BC7C', color: '#FBE7B8', drawMark: createPebbles('#EDD096') },
  drawGroundCover: createMeadowCover('#84C55E', '#FFFFFF'),
  drawPlant: (x, y, scale, variant) =>
    variant % 2 === 0 ? drawPalm(x, y, scale * 0.82, x > 0) : drawBananaPlant(x, y, scale * 0.9),
  hedge: FOLIAGE.green,
  landmarks: [
    [
      drawStiltHouse(4, -2, 1.1),
      drawBush(54, 12, 0.65, FOLIAGE.green, '#FF8FA3'),
      drawFigure('rooster', -44, 18, 42, true),
    ],
    [
      drawPlot(0, -48, ['#7DBB52', '#A9E2DF'], 6, (x, y) => drawGrass(x, y, '#3FA35F', 1.2)),
      drawFigure('water-buffalo', 8, 14, 84),
      drawFigure('sheaf-of-rice', -54, 16, 42),
    ],
    [
      drawBananaPlant(26, -42, 0.85),
      drawPond(0, -14, 1.05),
      drawIcon('duck', -18, -28, 46),
      drawIcon('lotus', 32, -12, 28),
    ],
    [drawRumahGadang(0, -2, 1.08), drawFlower(-52, 20, '#FFFFFF'), drawFlower(50, 20, '#FF8FA3')],
    [
      drawTree(22, -18, 1, FOLIAGE.green, '#F0503C'),
      drawFence(-66, -14, 5),
      drawFigure('goat', -20, 18, 62),
    ],
    [drawHut(0, -2, 1.3), drawIcon('books', -12, -42, 34), drawFigure('cat', 44, 20, 48)],
  ],
};
