import { sceneColors } from '@/theme/scenery';
import { createRange } from '@/utils/array';
import { drawGroup, drawPath } from '../svgElements';
import { drawHut, drawRumahGadang, drawStiltHouse } from './buildings';
import {
  drawBananaPlant,
  drawBush,
  drawFlower,
  drawGrass,
  drawPalm,
  drawTree,
  FOLIAGE,
} from './plants';
import { drawFence } from './props';
import { drawFigure, drawPond, drawVolcano } from './terrain';

const TERRACE_COLORS = ['#CDEB86', '#A9E2DF', '#B7E171', '#DDEE8C', '#A9E2DF'];

/** A hill of rice terraces whose top step is at `x`, `y`. */
export function drawTerraces(x: number, y: number, scale: number): string {
  const steps = TERRACE_COLORS.map((color, index) => {
    const radius = 56 + index * 44;
    const depth = 9 + index * 3;
    const outline = `M${-radius} 0C${-radius} ${-depth * 1.6} ${radius} ${-depth * 1.6} ${radius} 0C${radius} ${depth} ${radius * 0.5} ${depth * 1.2} ${radius * 0.15} ${depth * 0.9}S${-radius} ${depth * 1.6} ${-radius} 0Z`;
    const seedlings = createRange(-index - 2, index + 2).map((column) => {
      const offset = (column * 20) / radius;
      return drawGrass(column * 20, depth * 0.72 * Math.sqrt(1 - offset ** 2), '#5FAF4E', 0.42);
    });
    return drawGroup(
      { x: index % 2 === 0 ? 0 : 10, y: index * 16 },
      drawGroup({ y: 9 }, drawPath(outline, '#5DAE58')),
      drawGroup({ y: 4 }, drawPath(outline, '#74C05F')),
      drawPath(outline, color),
      ...seedlings,
    );
  });
  return drawGroup({ x, y, scale }, ...steps.reverse());
}

/**
 * A village without its sky, from x = -800 to 800. The peaks reach y = -290 and the ground is
 * plain `sceneColors.meadow` from y = 0 down to `groundDepth`. Phones show about ±230.
 */
export function drawKampung(groundDepth: number): string {
  return [
    drawVolcano(-520, -110, 0.9, '#B1CDEE'),
    drawVolcano(560, -110, 0.8, '#B1CDEE'),
    drawVolcano(-90, -110, 0.82, '#A9C6EC'),
    drawVolcano(80, -100, 1.12, '#8CAEE3'),
    drawPath(
      'M-800-150Q-660-200-500-140T-200-140Q-60-110 60-134T400-140T800-160V0H-800Z',
      '#8CCFA0',
    ),
    ...[-690, -650, -410, -60, -30, 40, 380, 410, 700].map((x, index) =>
      drawTree(x, -112 - (index % 2) * 6, 0.3, FOLIAGE.deep),
    ),
    drawTerraces(560, -146, 1.1),
    drawTerraces(-600, -140, 1.05),
    drawTerraces(200, -128, 0.95),
    drawTerraces(-200, -150, 1.1),
    drawHut(-112, -104, 0.4),
    drawHut(566, -146, 0.42),
    drawPath(`M-800-64Q-600-90-400-62T0-56T400-66T800-70V${groundDepth}H-800Z`, sceneColors.meadow),
    drawPalm(224, -48, 1.35, true),
    drawStiltHouse(146, -30, 0.92),
    drawBush(212, -22, 0.8, FOLIAGE.green, '#FF8FA3'),
    drawFence(44, -30, 4),
    drawFigure('rooster', 78, -16, 38),
    drawPalm(-290, -30, 1.5),
    drawBush(-250, -16, 0.9, FOLIAGE.deep, '#FFFFFF'),
    drawBananaPlant(304, -26, 1),
    drawRumahGadang(-450, -30, 1.15),
    drawTree(-580, -26, 1.15, FOLIAGE.green, '#FF9A3D'),
    drawFigure('goat', -650, -16, 56, true),
    drawPalm(-740, -24, 1.5),
    drawPond(450, -36, 0.8),
    drawFigure('duck', 446, -34, 34),
    drawFigure('water-buffalo', 566, -18, 76),
    drawStiltHouse(680, -34, 0.9, '#DDAA4E'),
    drawPalm(764, -22, 1.45, true),
    ...[-366, -334, -20, 14, 350, 376].map((x, index) =>
      drawFlower(x, -10 - (index % 2) * 8, index % 2 === 0 ? '#FFFFFF' : '#FF8FA3', 0.8),
    ),
  ].join('');
}
