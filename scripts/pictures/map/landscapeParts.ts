import { drawBlossom, drawGrass } from '../scenery/plants';
import { drawEllipse, drawGroup, drawPath } from '../svgElements';
import type { Landscape } from './landscape';

export function createMeadowCover(
  grassColor: string,
  blossomColor: string,
): Landscape['drawGroundCover'] {
  return (x, y, variant) =>
    variant % 3 === 1 ? drawBlossom(x, y, 0.7, blossomColor) : drawGrass(x, y, grassColor);
}

export function createPebbles(color: string): Landscape['road']['drawMark'] {
  return (markIndex) =>
    markIndex % 3 === 2
      ? ''
      : drawEllipse(markIndex % 2 === 0 ? -9 : 10, 0, 3.5, 3.5 + (markIndex % 3), color);
}

export function drawHills(y: number, color: string, isMirrored = false): string {
  return drawGroup(
    { y, isMirrored },
    drawPath('M-480-10Q-380-50-260-8T-40-6Q90-52 220-8T480-20V120H-480Z', color),
  );
}
