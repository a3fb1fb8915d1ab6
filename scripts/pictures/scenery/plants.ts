import { createRange } from '@/utils/array';
import { drawCircle, drawGroup, drawPath, drawStroke } from '../svgElements';
import { drawShadow } from './terrain';

// Every plant stands on the ground at `x`, `y`.

export type Foliage = readonly [shade: string, base: string, light: string];

export const FOLIAGE = {
  green: ['#2F9457', '#45B061', '#79CE72'],
  deep: ['#1E7A58', '#2C9668', '#52B77C'],
  lime: ['#5C9E35', '#7DBB42', '#ABD95F'],
  violet: ['#7C5CD6', '#9C80EA', '#C3B0F8'],
  pink: ['#E56F9C', '#F793B6', '#FFC1D6'],
} as const satisfies Record<string, Foliage>;

export function drawPalm(x: number, y: number, scale = 1, isMirrored = false): string {
  const drawFrond = (rotation: number, isLeft: boolean, [shade, base]: Foliage) =>
    drawGroup(
      { x: 16, y: -108, rotation: isLeft ? -rotation : rotation, isMirrored: isLeft },
      drawPath('M0 0C14-24 48-22 62 8L50 2L48 7L38-1L34 5L25-2L20 4Z', shade),
      drawPath('M0 0C14-24 48-22 62 8C44-13 20-14 0 0Z', base),
    );
  return drawGroup(
    { x, y, scale, isMirrored },
    drawShadow(22),
    drawPath('M-8 0Q-8-62 12-108H20Q4-60 8 0Q0 4-8 0Z', '#B9834F'),
    drawStroke('M-5-16h9M-4-34h8M-1-52h7M3-70h6M8-87h5', '#96653A', 2.5),
    ...[true, false].flatMap((isLeft) => [
      drawFrond(34, isLeft, FOLIAGE.deep),
      drawFrond(isLeft ? -38 : -52, isLeft, FOLIAGE.green),
      drawFrond(-4, isLeft, FOLIAGE.green),
    ]),
    drawCircle(10, -101, 6.5, '#7C5230'),
    drawCircle(22, -101, 6.5, '#8E6038'),
    drawCircle(16, -95, 6.5, '#A06E41'),
  );
}

const FRUIT_POSITIONS = [
  [-28, -62],
  [-10, -92],
  [4, -66],
  [22, -88],
  [32, -60],
] as const;

export function drawTree(
  x: number,
  y: number,
  scale = 1,
  [shade, base, light]: Foliage = FOLIAGE.green,
  fruitColor?: string,
): string {
  const drawCrown = (color: string) =>
    drawCircle(-26, -64, 24, color) +
    drawCircle(26, -64, 24, color) +
    drawCircle(0, -60, 24, color) +
    drawCircle(-12, -88, 26, color) +
    drawCircle(16, -86, 24, color);
  return drawGroup(
    { x, y, scale },
    drawShadow(34),
    drawPath('M-11 0Q-5-14-6-50H6Q5-14 11 0Q0 4-11 0Z', '#A06E41'),
    drawStroke('M0-26L-15-44M0-30L14-44', '#A06E41', 6),
    drawCrown(shade),
    drawGroup({ x: -2, y: -9, scale: 0.93 }, drawCrown(base)),
    drawStroke('M-29-92q5-13 18-14M-43-68q2-8 8-10M8-78q5 5 10 0M-16-64q5 5 10 0', light, 4),
    ...(fruitColor
      ? FRUIT_POSITIONS.map(
          ([fruitX, fruitY]) =>
            drawCircle(fruitX, fruitY, 7, fruitColor) +
            drawCircle(fruitX - 2, fruitY - 2.5, 2, '#FFFFFF99'),
        )
      : []),
  );
}

export function drawBananaPlant(x: number, y: number, scale = 1): string {
  const [shade, base, light] = FOLIAGE.green;
  return drawGroup(
    { x, y, scale },
    drawShadow(20),
    drawPath('M-7 0L-4-50H4L7 0Q0 3-7 0Z', '#8DAE46'),
    ...[-78, 74, -42, 38, -4].map((rotation) =>
      drawGroup(
        { y: -44, rotation },
        drawPath('M0 0C-18-14-16-48 0-62C16-48 18-14 0 0Z', base),
        drawPath('M0 0V-62C16-48 18-14 0 0Z', shade),
        drawStroke('M0 0V-52', light, 2),
      ),
    ),
    drawStroke('M8-42q8 2 10 11M6-36q7 3 7 12M3-33q3 4 2 12', '#F7CB3D', 5),
  );
}

export function drawBush(
  x: number,
  y: number,
  scale = 1,
  [shade, base, light]: Foliage = FOLIAGE.green,
  blossomColor?: string,
): string {
  const outline = 'M-28 0C-42-2-38-24-23-21C-22-40 4-42 9-27C22-34 32-24 29-16C40-14 38 0 28 0Z';
  return drawGroup(
    { x, y, scale },
    drawShadow(36),
    drawPath(outline, shade),
    drawGroup({ x: -2, y: -5, scale: 0.88 }, drawPath(outline, base)),
    drawStroke('M-16-25q3-7 11-7', light, 3),
    blossomColor
      ? drawBlossom(-19, -12, 0.7, blossomColor) +
          drawBlossom(2, -21, 0.8, blossomColor) +
          drawBlossom(19, -11, 0.7, blossomColor)
      : '',
  );
}

export function drawBlossom(x: number, y: number, scale: number, color: string): string {
  return drawGroup(
    { x, y, scale },
    ...createRange(0, 4).map((index) =>
      drawGroup({ rotation: index * 72 }, drawCircle(0, -5, 3.8, color)),
    ),
    drawCircle(0, 0, 3, '#FFC23D'),
  );
}

export function drawFlower(x: number, y: number, color: string, scale = 1): string {
  return drawGroup(
    { x, y, scale },
    drawStroke('M0 0V-16', FOLIAGE.green[0], 2.2),
    drawPath('M0 0Q-10-1-10-10Q-1-9 0 0Q1-9 10-10Q10-1 0 0Z', FOLIAGE.green[1]),
    drawBlossom(0, -20, 1, color),
  );
}

export function drawGrass(x: number, y: number, color: string, scale = 1): string {
  return drawGroup({ x, y, scale }, drawStroke('M-3 0Q-4-5-8-8M0 0V-11M3 0Q4-5 8-8', color, 2.6));
}

/** A fan of broad leaves, for the foreground of a scene. */
export function drawFern(
  x: number,
  y: number,
  scale = 1,
  [shade, base, light]: Foliage = FOLIAGE.deep,
): string {
  return drawGroup(
    { x, y, scale },
    ...[-64, 64, -33, 33, 0].map((rotation) =>
      drawGroup(
        { rotation, scale: 1 - Math.abs(rotation) / 300 },
        drawPath(
          'M0 0C-17-18-13-42 0-58C13-42 17-18 0 0Z',
          Math.abs(rotation) === 33 ? shade : base,
        ),
        drawStroke('M0-6V-44M0-18l-6-7M0-18l6-7M0-30l-5-6M0-30l5-6', light, 1.4),
      ),
    ),
  );
}
