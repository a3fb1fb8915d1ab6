// Side views, with the origin on the ground below the center. Props and poses share them.
import { lightenColor, WHITE } from '../colors';
import {
  drawButtStroke,
  drawCircle,
  drawClippedGroup,
  drawGroup,
  drawPath,
  drawRect,
  drawSequence,
  drawStroke,
  drawSymmetricPair,
  type Markup,
} from '../svgElements';
import { getAccentColor, GREEN, RED, YELLOW } from './palette';
import { drawCrescentShadedPath } from './shading';

export const WOOD = '#C98648';
export const DARK_WOOD = '#9C5F32';
const BLANKET = '#58A9E8';

export const CHAIR = [
  drawRect(-36, -40, 7, 36, DARK_WOOD, 3),
  drawRect(8, -40, 7, 36, DARK_WOOD, 3),
  drawRect(-42, -20, 64, 5, DARK_WOOD),
  drawRect(-47, -112, 10, 112, WOOD, 5),
  drawRect(-42, -106, 10, 40, DARK_WOOD, 5),
  drawRect(18, -40, 9, 40, WOOD, 4),
  drawRect(-47, -44, 78, 10, lightenColor(WOOD, 0.15), 5),
];

export const BED = [
  drawRect(-120, -130, 14, 130, DARK_WOOD, 7),
  drawRect(106, -74, 14, 74, DARK_WOOD, 7),
  drawRect(-108, -56, 216, 30, '#FFF6E6', 10),
  drawRect(-110, -32, 220, 18, WOOD, 3),
  drawCrescentShadedPath(
    'M-104-64Q-116-124-92-122L-30-92Q-12-70-30-52H-92Q-102-52-104-64Z',
    '#FFFDF7',
    4,
  ),
];

/** `topEdge` is path data from the left end of the blanket to x = 106. */
export function drawBlanket(topEdge: string, leftX: number): Markup {
  const outline = `${topEdge}V-30Q106-22 98-22H${leftX + 8}Q${leftX}-22 ${leftX}-30Z`;
  return [
    drawCrescentShadedPath(outline, BLANKET),
    drawClippedGroup(
      drawPath(outline),
      drawSequence(32, (index) =>
        drawCircle(
          -76 + (index % 8) * 24 + (Math.floor(index / 8) % 2) * 12,
          -36 - Math.floor(index / 8) * 18,
          3.6,
          '#FFF3B8',
        ),
      ),
      drawRect(leftX - 10, -120, 24, 100, '#C9E7FF'),
    ),
  ];
}

export const SWING = [
  drawSymmetricPair([
    drawStroke('M88-260L80-8', '#C93F38', 8),
    drawStroke('M88-260L104-3', '#F4564A', 9),
    drawStroke('M60-260V-84L44-48', '#B98A55', 4),
  ]),
  drawStroke('M-96-262H96', '#FFB52E', 12),
  drawRect(-52, -52, 104, 11, DARK_WOOD, 5),
];

export const TOWEL = [
  drawRect(-20, -75, 45, 62, '#E2709A', 6),
  drawRect(-25, -75, 45, 74, '#F794B8', 6),
  drawButtStroke('M-25-14H20M-25-23H20', WHITE, 4),
];

/** Centered on the origin. */
export function drawFlower(color: string): Markup {
  return [
    drawSequence(5, (index) => drawGroup({ rotation: index * 72 }, drawCircle(0, -6, 4.8, color))),
    drawCircle(0, 0, 3.8, YELLOW),
  ];
}

export const POT = [
  drawCrescentShadedPath('M-22-32H22L17-4Q16 0 12 0H-12Q-16 0-17-4Z', '#D9784A'),
  drawRect(-26, -40, 52, 11, '#E8935F', 4),
];

export const PLANT = [
  drawStroke('M0-36V-96', '#3E9B4F', 4.5),
  drawSymmetricPair(drawPath('M0-48Q6-80 38-78Q34-48 0-48Z', GREEN)),
  drawGroup({ y: -101, scale: 2 }, drawFlower(RED)),
  POT,
];

/** Upright books, from x = 0 rightward. */
export function drawBooks(count: number): Markup {
  return drawSequence(count, (index) => {
    const height = 30 + ((index * 7) % 11);
    return [
      drawRect(index * 12, -height, 11, height, lightenColor(getAccentColor(index), 0.2), 2),
      drawRect(index * 12 + 2, 6 - height, 7, 3, WHITE),
    ];
  });
}
