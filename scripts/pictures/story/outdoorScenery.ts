// Unless stated otherwise, the origin of an element is on the ground below its center.
import { FLOOR_LINE_Y, SCENE_HEIGHT, SCENE_WIDTH } from '@/data/scenes/sceneLayout';
import type { Point } from '@/types/geometry';
import { darkenColor, lightenColor, WHITE } from '../colors';
import {
  drawCircle,
  drawClippedGroup,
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

export const CLOUD = [
  drawRect(-42, -18, 84, 20, WHITE, 10),
  drawCircle(-14, -18, 15, WHITE),
  drawCircle(10, -22, 19, WHITE),
];

export function drawSky(topColor: string, bottomColor: string): Markup {
  return drawGradientPath(`M0 0H${SCENE_WIDTH}V${FLOOR_LINE_Y + 1}H0Z`, topColor, bottomColor);
}

export const DAY_SKY = [
  drawSky('#97D8F8', '#EAF9FF'),
  drawGroup({ x: 190, y: 50, scale: 0.8 }, CLOUD),
  drawGroup({ x: 350, y: 72, scale: 0.6 }, CLOUD),
];
export const SUN = [drawCircle(0, 0, 33, '#FFF3B880'), drawCircle(0, 0, 23, '#FFDD66')];

export function drawGround(color: string): Markup {
  return drawGradientPath(
    `M0 ${FLOOR_LINE_Y}H${SCENE_WIDTH}V${SCENE_HEIGHT}H0Z`,
    lightenColor(color, 0.16),
    color,
  );
}

export function drawLawn(color = '#A8D97C'): Markup {
  const tuft = drawStroke('M-5 0L-8-6M0 0V-9M5 0L8-6', '#3E8B4F40', 2.4);
  return [
    drawGround(color),
    drawSequence(9, (index) =>
      drawGroup({ x: 22 + index * 55, y: 284 + ((index * 47) % 70) }, tuft),
    ),
  ];
}

export function drawBush(color = '#7CC46E'): Markup {
  return [
    drawPath('M-44 0C-56-22-36-38-22-30C-18-54 18-54 22-32C42-40 56-18 44 0Z', color),
    drawStroke('M-8-36Q2-42 11-34M27-24Q35-25 38-17', lightenColor(color, 0.22), 4),
  ];
}

/** Distant foliage along the whole floor line, in scene coordinates. */
export function drawTreeLine(color = '#B5E0AE'): Markup {
  return drawSequence(11, (index) =>
    drawCircle(index * 50, FLOOR_LINE_Y - 4, 30 + ((index * 7) % 16), color),
  );
}

export const TREE = [
  drawPath('M-16 0Q-8-50-12-130H12Q8-50 16 0Z', '#A9744A'),
  drawCircle(-42, -138, 38, '#5FB25E'),
  drawCircle(42, -140, 38, '#5FB25E'),
  drawCircle(0, -134, 34, '#5FB25E'),
  drawCircle(-18, -174, 42, '#78C468'),
  drawCircle(26, -170, 36, '#78C468'),
  drawStroke('M-34-190Q-22-202-6-198M22-186Q36-188 44-176', '#A0DA88', 5),
];

export function drawPalm(leafColor = '#4FAE62', trunkColor = '#B88A5A'): Markup {
  const frond = drawRoundedPath('M0 0Q34-30 70 8Q34-6 0 0Z', leafColor, 2);
  return [
    drawPath('M-9 0Q-8-90 8-170H17Q4-90 9 0Z', trunkColor),
    drawGroup(
      { x: 12, y: -170 },
      drawSymmetricPair([-52, -12, 28].map((degrees) => drawGroup({ rotation: degrees }, frond))),
      drawSymmetricPair(drawCircle(7, 7, 7.5, darkenColor(trunkColor))),
    ),
  ];
}

export function drawVolcano(color = '#A9CBE3'): Markup {
  return [
    drawPath('M-190 0Q-70-50-22-124Q0-118 22-124Q70-50 190 0Z', color),
    drawPath('M6-121L22-124Q70-50 190 0H70Q24-56 6-121Z', lightenColor(color, 0.16)),
  ];
}

/** A one-story house with a clay-tile roof. */
export function drawHouse(wallColor: string): Markup {
  const roof = 'M-102-104L-58-164H58L102-104Z';
  return [
    drawRect(-84, -106, 168, 106, wallColor),
    drawRect(-84, -104, 168, 12, darkenColor(wallColor, 0.1)),
    drawRect(-88, -12, 176, 12, '#CDBBA5', 2),
    drawRoundedPath(roof, '#DD7A55', 3),
    drawClippedGroup(
      drawPath(roof),
      drawSequence(4, (row) =>
        drawStroke(
          `M${-112 + (row % 2) * 8} ${-156 + row * 14}${'q8 9 16 0'.repeat(14)}`,
          '#C66543',
          2,
        ),
      ),
    ),
    drawRect(-19, -84, 38, 72, '#B57C4E', 3),
    drawCircle(11, -46, 2.6, '#FFE28A'),
    drawSymmetricPair([
      drawRect(33, -82, 38, 42, WHITE, 3),
      drawRect(37, -78, 13, 34, '#9ED6F0'),
      drawRect(54, -78, 13, 34, '#9ED6F0'),
    ]),
  ];
}

/** From x = 0 rightward. */
export function drawFence(postCount: number, color: string): Markup {
  return [
    drawStroke(`M0-14H${postCount * 18}M0-34H${postCount * 18}`, darkenColor(color, 0.1), 4),
    drawSequence(postCount, (index) => drawRect(index * 18 + 4, -46, 9, 46, color, 4)),
  ];
}

/** A scalloped awning whose top left corner is the origin; each stripe is 30 wide. */
export function drawAwning(stripeCount: number, color: string): Markup {
  return drawSequence(stripeCount, (index) =>
    drawPath(`M${index * 30} 0h30v26a15 12 0 0 1-30 0Z`, index % 2 ? '#FFFAF0' : color),
  );
}

/** Centered on the origin. */
export function drawCrescent(): Markup {
  return drawRoundedPath('M4-26A26 26 0 1 0 25 9A21 21 0 0 1 4-26Z', '#FFEFA8', 1);
}

/** An evenly scattered point in the top `height` units of the scene (the R2 low-discrepancy sequence). */
export function getScatterPoint(index: number, height: number): Point {
  return [((0.5 + index * 0.7549) % 1) * SCENE_WIDTH, ((0.5 + index * 0.5698) % 1) * height];
}

/** Scattered over the upper half of the scene. */
export function drawStars(count: number): Markup {
  const star = drawPath('M0-5Q1-1 5 0Q1 1 0 5Q-1 1-5 0Q-1-1 0-5Z', '#FFF6CF');
  return drawSequence(count, (index) => {
    const [x, y] = getScatterPoint(index, SCENE_HEIGHT / 2);
    return drawGroup({ x, y, scale: 0.6 + (index % 3) * 0.35 }, star);
  });
}
