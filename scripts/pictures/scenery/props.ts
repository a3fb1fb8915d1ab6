import { createRange, getCyclicElement } from '@/utils/array';
import { drawIcon } from '../objectDrawing';
import {
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawStroke,
} from '../svgElements';
import { drawBlossom } from './plants';
import { drawShadow } from './terrain';

const FESTIVE_COLORS = ['#F0634E', '#FFB92E', '#22B3A4', '#8B6CE6', '#3D8FE8'];
const WOOD = '#A06E41';

function getFestiveColor(index: number): string {
  return getCyclicElement(FESTIVE_COLORS, index);
}

/** A sagging string of pennants, `width` wide and centered on `x`, with its ends at `y`. */
export function drawBunting(x: number, y: number, width: number): string {
  const pennantCount = Math.round(width / 19);
  const sag = width / 9;
  return drawGroup(
    { x, y },
    ...createRange(0, pennantCount - 1).map((index) => {
      const offset = (2 * (index + 0.5)) / pennantCount - 1;
      return drawGroup(
        { x: (offset * width) / 2, y: sag * (1 - offset ** 2), rotation: -offset * 24 },
        drawRoundedPath('M-6 1H6L0 15Z', getFestiveColor(index), 1),
      );
    }),
    drawStroke(`M${-width / 2} 0Q0 ${sag * 2} ${width / 2} 0`, '#FFFFFF', 2),
  );
}

/** Two poles with bunting between them. */
export function drawGate(x: number, y: number, width: number, height: number): string {
  const drawPole = (poleX: number) =>
    drawGroup(
      { x: poleX, y },
      drawShadow(12),
      drawStroke(`M0 0V${-height}`, WOOD, 6),
      drawCircle(0, -height - 4, 6, '#F0634E'),
    );
  return drawBunting(x, y - height + 4, width) + drawPole(x - width / 2) + drawPole(x + width / 2);
}

export function drawFlag(x: number, y: number, scale = 1): string {
  return drawGroup(
    { x, y, scale },
    drawRect(-10, -5, 20, 6, '#9BA7B8', 2),
    drawPath('M0-100q10-5 20 0t20 0v26q-10 5-20 0t-20 0Z', '#FFFFFF'),
    drawPath('M0-100q10-5 20 0t20 0v13q-10 5-20 0t-20 0Z', '#E5392E'),
    drawStroke('M0-4V-104', '#7C8AA0', 3),
  );
}

export function drawFence(x: number, y: number, postCount: number, color = '#D9A765'): string {
  const posts = createRange(0, postCount - 1).map((index) => `M${x + index * 12} ${y}v-20`);
  return (
    drawStroke(`M${x - 5} ${y - 11}h${postCount * 12 - 2}`, color, 3) +
    drawStroke(posts.join(''), color, 5.5)
  );
}

export function drawStall(x: number, y: number, awningColor: string, iconNames: string[]): string {
  return drawGroup(
    { x, y },
    drawShadow(58),
    drawStroke('M-45 0V-80M45 0V-80', WOOD, 5),
    ...iconNames.map((iconName, index) => drawIcon(iconName, (index - 1) * 28, -42, 30)),
    drawRect(-48, -29, 96, 28, '#D9A765', 3),
    drawStroke('M-46-11H46', '#C48C50', 2),
    drawRect(-52, -31, 104, 7, WOOD, 3),
    ...createRange(-3, 3).map((index) =>
      drawPath(
        `M${index * 13 - 6.5}-100h13L${index * 16 + 8}-76a8 8 0 0 1-16 0Z`,
        index % 2 === 0 ? '#FFFFFF' : awningColor,
      ),
    ),
  );
}

export function drawBoat(x: number, y: number, scale = 1): string {
  return drawGroup(
    { x, y, scale },
    drawRoundedPath('M-14-18L-2-84Q22-56 38-24Z', '#FFFFFF', 1),
    drawPath('M-11-36L-8-53L17-59L28-43Z', '#F0634E'),
    drawStroke('M-16-10L-2-86', WOOD, 3),
    drawRoundedPath('M-46-24Q-34-12 0-12T46-24Q38 2 20 2H-20Q-38 2-46-24Z', '#B5613A', 1.5),
    drawStroke('M-32-9Q0-3 32-9', '#FFC95C', 3),
    drawStroke('M-38 4q9-5 19 0t19 0t19 0t19 0', '#FFFFFFCC', 3),
  );
}

export function drawSandcastle(x: number, y: number): string {
  const drawTower = (towerX: number, height: number, color: string) =>
    drawRoundedPath(
      `M${towerX - 15} 0l2 ${-height}h5v6h5.5v-6h5v6h5.5v-6h5l2 ${height}Z`,
      color,
      1.5,
    ) + drawRect(towerX - 3, 14 - height, 6, 10, '#B57F3A', 3);
  return drawGroup(
    { x, y },
    drawShadow(52),
    drawStroke('M0-64V-90', WOOD, 2),
    drawRoundedPath('M1-90l18 6l-18 6Z', '#F0634E', 1),
    drawTower(0, 66, '#E2B063'),
    drawTower(-29, 44, '#EBBF75'),
    drawTower(29, 44, '#D9A556'),
    drawPath('M-8 1V-14a8 8 0 0 1 16 0V1Z', '#A06E32'),
  );
}

export function drawFerrisWheel(x: number, y: number, scale = 1): string {
  return drawGroup(
    { x, y, scale },
    drawShadow(40),
    drawStroke('M-48-76a48 48 0 1 0 96 0a48 48 0 1 0-96 0', '#FFFFFF', 4),
    ...createRange(0, 7).map((index) => {
      const cabinX = 48 * Math.cos((index * Math.PI) / 4);
      const cabinY = 48 * Math.sin((index * Math.PI) / 4) - 76;
      return (
        drawStroke(`M0-76L${cabinX} ${cabinY}`, '#FFFFFF', 2.2) +
        drawRect(cabinX - 10, cabinY - 6, 20, 20, getFestiveColor(index), 8) +
        drawRect(cabinX - 6, cabinY - 2, 12, 7, '#FFFFFFCC', 3)
      );
    }),
    drawStroke('M-24 0L0-76L24 0', '#5361D6', 5),
    drawCircle(0, -76, 8, '#F0634E'),
  );
}

export function drawTent(x: number, y: number, scale = 1, color = '#F0634E'): string {
  return drawGroup(
    { x, y, scale },
    drawShadow(58),
    drawStroke('M0-90V-112', WOOD, 2.5),
    drawRoundedPath('M1-112l17 6l-17 6Z', '#FFB92E', 1),
    ...createRange(-3, 3).map((index) =>
      drawPath(
        `M${index * 12 - 6}-50h12L${index * 14 + 7} 0h-14Z`,
        index % 2 === 0 ? '#F4EEE4' : color,
      ),
    ),
    drawPath('M-17 0Q-4-16 0-40Q4-16 17 0Z', '#4F3560'),
    ...createRange(-3, 3).map((index) =>
      drawPath(
        `M0-94L${index * 15 + 7.5}-50a7.5 7.5 0 0 1-15 0Z`,
        index % 2 === 0 ? '#FFFFFF' : color,
      ),
    ),
  );
}

/** Batik cloths drying on a line. */
export function drawBatikLine(x: number, y: number): string {
  return drawGroup(
    { x, y },
    drawShadow(62),
    drawStroke('M-60 0V-82M60 0V-82M-66-76H66', WOOD, 4.5),
    ...['#C8503C', '#3D4FA8', '#C8503C'].map((color, index) =>
      drawGroup(
        { x: (index - 1) * 37 },
        drawRect(-16, -80, 32, 62, color, 3),
        drawBlossom(0, -65, 1, '#FFF1D6'),
        drawBlossom(0, -43, 1, '#FFF1D6'),
        drawStroke('M-12-24l4-5l4 5l4-5l4 5l4-5l4 5', '#FFC95C', 1.8),
      ),
    ),
  );
}
