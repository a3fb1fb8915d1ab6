import { createRange } from '@/utils/array';
import { drawSchool, drawTownHouse } from '../../scenery/buildings';
import { drawBush, drawTree, FOLIAGE } from '../../scenery/plants';
import { drawFence, drawFlag, drawStall } from '../../scenery/props';
import { drawFigure, drawSun } from '../../scenery/terrain';
import { drawGroup, drawRect, drawStroke } from '../../svgElements';
import type { Landscape } from '../landscape';
import { createMeadowCover, drawHills } from '../landscapeParts';

function drawSkyline(): string {
  const towers = createRange(-9, 9).map((index) => {
    const height = 52 + (Math.abs(index * 7 + 1) % 4) * 14;
    const windows = createRange(0, 2).map(
      (row) => `M${index * 52 - 10} ${12 + row * 13 - height}h4m12 0h4`,
    );
    return (
      drawRect(
        index * 52 - 22,
        -height,
        44,
        height + 20,
        index % 2 === 0 ? '#A9CBF2' : '#BBD8F7',
        5,
      ) + drawStroke(windows.join(''), '#EAF5FF', 5)
    );
  });
  return towers.join('');
}

/** The street to school. */
export const KELAS1_LANDSCAPE: Landscape = {
  skyColors: ['#A9D6FC', '#EFF9FF'],
  horizon: [
    drawSun(-110, -98, 20),
    drawSkyline(),
    drawHills(4, '#8FD195'),
    ...[-420, -250, -110, 110, 260, 420].map((x) =>
      drawTownHouse(x, 2, 0.5, '#FFF7E6', x % 20 === 0 ? '#3D8FE8' : '#E2644A'),
    ),
  ],
  road: {
    edgeColor: '#EEF1F5',
    color: '#8796B0',
    drawMark: (markIndex) => (markIndex % 2 === 0 ? drawStroke('M0-6V6', '#FFFFFF', 3.5) : ''),
  },
  drawGroundCover: createMeadowCover('#8FCB7A', '#FFFFFF'),
  drawPlant: (x, y, scale, variant) =>
    drawTree(x, y, scale * 0.92, variant % 2 === 0 ? FOLIAGE.green : FOLIAGE.pink),
  hedge: FOLIAGE.deep,
  landmarks: [
    [drawFlag(36, -36, 0.98), drawSchool(0, 2, 1), drawBush(-52, 18, 0.55), drawBush(52, 18, 0.55)],
    [drawTownHouse(10, -8, 1.25, '#FFE3A8', '#E2644A'), drawFigure('bicycle', -40, 20, 60)],
    [drawTree(28, -30, 0.9), drawFigure('bus', -4, 16, 104)],
    [
      drawGroup({ scale: 1.12 }, drawStall(0, 0, '#3D8FE8', ['bread', 'cooked-rice', 'teapot'])),
      drawFigure('cat', 54, 22, 42),
    ],
    [
      drawTree(-24, -20, 0.96, FOLIAGE.pink),
      drawFigure('goal-net', 30, 6, 76),
      drawFigure('soccer-ball', -20, 20, 26),
    ],
    [
      drawTownHouse(-8, -8, 1.25, '#FFFFFF', '#1F9E93'),
      drawFence(-70, 14, 4, '#FFFFFF'),
      drawFigure('motor-scooter', 42, 20, 60),
    ],
  ],
};
