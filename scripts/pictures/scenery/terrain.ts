import { createRange } from '@/utils/array';
import { drawIcon } from '../objectDrawing';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawStroke,
} from '../svgElements';

/** The contact shadow of an object that stands at the origin. */
export function drawShadow(radius: number): string {
  return drawEllipse(0, 0, radius, Math.min(radius / 4, 8), '#1B4A3A24');
}

/** A Noto Emoji icon of width `size`, standing on the ground at `x`, `y`. */
export function drawFigure(
  iconName: string,
  x: number,
  y: number,
  size: number,
  isMirrored = false,
): string {
  return drawGroup(
    { x, y, isMirrored },
    drawShadow(size * 0.42),
    drawIcon(iconName, 0, -size * 0.45, size),
  );
}

export function drawCloud(x: number, y: number, scale = 1): string {
  return drawGroup(
    { x, y, scale, opacity: 0.92 },
    drawPath(
      'M-42 14C-62 14-60-12-40-10C-38-34-4-38 4-18C16-30 38-22 36-6C58-10 62 14 42 14Z',
      '#FFFFFF',
    ),
  );
}

export function drawSun(x: number, y: number, radius: number): string {
  return (
    drawCircle(x, y, radius * 1.9, '#FFF6CF40') +
    drawCircle(x, y, radius * 1.42, '#FFF6CF80') +
    drawCircle(x, y, radius, '#FFEC9E')
  );
}

export function drawBirds(x: number, y: number, scale = 1): string {
  return drawGroup(
    { x, y, scale },
    drawStroke('M0 0q6-6 11 1q5-7 11-1M28-14q5-5 9 1q4-6 9-1M34 10q4-4 7 1q3-5 7-1', '#5B7FA6', 2),
  );
}

/** 440 wide and 170 high at scale 1, with the middle of its base at `x`, `y`. */
export function drawVolcano(x: number, y: number, scale: number, color: string): string {
  return drawGroup(
    { x, y, scale },
    drawPath(
      'M-220 0C-120-36-66-104-30-162Q-25-170-15-167Q0-162 15-167Q25-170 30-162C66-104 120-36 220 0Z',
      color,
    ),
    drawPath(
      'M15-167Q25-170 30-162C66-104 120-36 220 0H50Q66-36 34-66Q44-96 20-118Q26-140 15-167Z',
      '#2A3C8A1F',
    ),
    drawPath(
      'M-30-162Q-25-170-15-167Q0-162 15-167Q25-170 30-162L56-122Q42-112 32-128Q22-104 6-124Q-8-102-20-126Q-38-106-56-122Z',
      '#FFFFFF59',
    ),
  );
}

export function drawRock(x: number, y: number, scale = 1): string {
  return drawGroup(
    { x, y, scale },
    drawShadow(22),
    drawRoundedPath('M-16-3L-11-16L3-20L14-12L17-3Z', '#9BA7B8', 3),
    drawRoundedPath('M-13-8L-10-15L3-19L8-15L-2-9Z', '#C2CBD8', 2),
  );
}

export function drawPond(x: number, y: number, scale = 1, bankColor = '#E9DFA8'): string {
  const outline = 'M-66-2C-70-26-36-34-8-30C20-38 70-30 68-4C74 20 36 32 4 28C-30 34-64 22-66-2Z';
  return drawGroup(
    { x, y, scale },
    drawRoundedPath(outline, bankColor, 5),
    drawPath(outline, '#3FB2DE'),
    drawGroup({ y: 3, scale: 0.93 }, drawPath(outline, '#6FD0EE')),
    drawStroke('M-50 4h14M-30 16h20M30 14h16M38-14h12', '#FFFFFFA6', 2.5),
  );
}

/** A raised plot, 132 × 52, with `drawCrop` called for two rows of `columnCount` plants. */
export function drawPlot(
  x: number,
  y: number,
  [edgeColor, surfaceColor]: readonly [string, string],
  columnCount: number,
  drawCrop: (x: number, y: number) => string,
): string {
  return drawGroup(
    { x, y },
    drawRect(-68, -26, 136, 56, edgeColor, 20),
    drawRect(-63, -22, 126, 44, surfaceColor, 16),
    ...[-6, 15].flatMap((cropY) =>
      createRange(0, columnCount - 1).map((index) =>
        drawCrop(-56 + (112 * (index + 0.5)) / columnCount, cropY),
      ),
    ),
  );
}
