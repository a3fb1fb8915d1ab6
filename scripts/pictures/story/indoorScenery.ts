import { FLOOR_LINE_Y, SCENE_HEIGHT, SCENE_WIDTH } from '@/data/scenes/sceneLayout';
import { darkenColor, lightenColor, WHITE } from '../colors';
import {
  drawCircle,
  drawClippedGroup,
  drawEllipse,
  drawGradientPath,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawSequence,
  drawStroke,
  drawSymmetricPair,
  type Markup,
} from '../svgElements';
import { WOOD } from './furniture';
import { CLOUD, drawCrescent, drawStars } from './outdoorScenery';
import { getAccentColor } from './palette';

/** A wall above a tiled floor. */
export function drawRoom(wallColor: string, floorColor: string): Markup {
  const groutColor = darkenColor(floorColor, 0.06);
  return [
    drawGradientPath(
      `M0 0H${SCENE_WIDTH}V${FLOOR_LINE_Y}H0Z`,
      wallColor,
      lightenColor(wallColor, 0.2),
    ),
    drawRect(0, FLOOR_LINE_Y, SCENE_WIDTH, SCENE_HEIGHT - FLOOR_LINE_Y, floorColor),
    drawSequence(9, (index) =>
      drawStroke(
        `M${index * 60} ${FLOOR_LINE_Y}L${index * 90 - 120} ${SCENE_HEIGHT}`,
        groutColor,
        1.5,
      ),
    ),
    drawStroke('M0 284H480M0 318H480', groutColor, 1.5),
    drawRect(0, FLOOR_LINE_Y - 10, SCENE_WIDTH, 10, darkenColor(wallColor, 0.12)),
  ];
}

/** 96 × 100, with the origin at the top center. */
export function drawWindow(curtainColor: string, isNight = false): Markup {
  const view = isNight
    ? [
        drawRect(-48, 0, 96, 100, '#232C66'),
        drawGroup({ x: -50, y: 6, scale: 0.45 }, drawStars(22)),
        drawGroup({ x: -12, y: 28, scale: 0.5 }, drawCrescent()),
      ]
    : [
        drawRect(-48, 0, 96, 100, '#A9E0FA'),
        drawCircle(16, 28, 12, '#FFE07A'),
        drawGroup({ x: -16, y: 44, scale: 0.45 }, CLOUD),
        drawEllipse(0, 104, 70, 28, '#9AD47F'),
      ];
  return [
    drawRect(-48, 0, 96, 100, '#FFFAF0', 5),
    drawClippedGroup(drawPath('M-42 6H42V94H-42Z'), view),
    drawStroke('M0 4V96M-44 54H44', '#FFFAF0', 4),
    drawSymmetricPair([
      drawRoundedPath('M24-4H56V106H40Q40 84 47 68Q26 44 24-4Z', curtainColor, 1),
      drawStroke('M46 68H56', darkenColor(curtainColor), 4),
    ]),
    drawStroke('M-61-5H61', WOOD, 5),
  ];
}

/** A board whose top left corner is the origin, under `contents`. */
export function drawWallShelf(width: number, contents: Markup): Markup {
  return [drawGroup({ x: 8 }, contents), drawRect(0, 0, width, 7, WOOD, 3)];
}

/** Jars that stand on y = 0, from x = 0 rightward. */
export function drawJars(count: number): Markup {
  return drawSequence(count, (index) =>
    drawGroup(
      { x: index * 30 },
      drawRect(0, -28, 24, 28, '#F4FBFD', 6),
      drawRect(3, -19, 18, 16, lightenColor(getAccentColor(index + 2), 0.4), 4),
      drawRect(2, -33, 20, 7, lightenColor(getAccentColor(index), 0.15), 3),
    ),
  );
}

export const WALL_CLOCK = [
  drawCircle(0, 0, 20, '#E8846B'),
  drawCircle(0, 0, 16, WHITE),
  drawStroke('M0-11V0L-5 7', '#5A6478', 2.5),
];

export const FRAMED_PICTURE = [
  drawRect(-36, -26, 72, 52, WOOD, 4),
  drawRect(-31, -21, 62, 42, '#D6F0FF'),
  drawCircle(1, -3, 8, '#FFD36B'),
  drawPath('M-31 14L-15-10L1 10L16-8L31 14Z', '#86B3CE'),
  drawRect(-31, 12, 62, 9, '#9AD47F'),
];

/** The origin is the bottom center. */
export const DOOR = [
  drawRect(-44, -186, 88, 186, '#B98255', 4),
  drawRect(-37, -179, 74, 179, '#D9A572'),
  [-166, -82].map((y) => drawRect(-25, y, 50, 66, '#E4B686', 4)),
  drawCircle(-29, -91, 4.5, '#FFE28A'),
];
