import svgpath from 'svgpath';
import { formatEllipse } from '@/geometry/shapePaths';
import type { Art, ArtPath } from '@/types/worksheets';
import { createRange } from '@/utils/array';

export const drawShapes = (...paths: string[]) => paths.map((path): ArtPath => ['shape', path]);
export const drawLines = (path: string): ArtPath => ['line', path];
export const drawSolid = (path: string): ArtPath => ['solid', path];

export function movePath(path: string, x: number, y: number, degrees = 0, scale = 1): string {
  return svgpath(path).scale(scale).rotate(degrees).translate(x, y).unarc().round(1).toString();
}

/** `count` copies of `path`, rotated around the origin and moved to (`x`, `y`). */
export function formatRosette(
  path: string,
  count: number,
  x: number,
  y: number,
  scale = 1,
): string {
  return createRange(1, count)
    .map((index) => movePath(path, x, y, (360 * index) / count, scale))
    .join('');
}

export function drawFace(x: number, y: number): ArtPath[] {
  return [
    drawSolid(formatEllipse(x - 7, y, 1.7, 2.1) + formatEllipse(x + 7, y, 1.7, 2.1)),
    drawLines(
      `M${x - 10} ${y - 4.5}q3-2 6 0m8 0q3-2 6 0M${x - 1.5} ${y + 5.5}q1.5 1.2 3 0M${x - 5} ${y + 9}q5 4.5 10 0`,
    ),
  ];
}

const SHOULDERS = 'M14 97C14 76 24 68 41 64H59C76 68 86 76 86 97Z';
const HEAD = drawShapes(
  formatEllipse(31, 41, 3.5, 4.5),
  formatEllipse(69, 41, 3.5, 4.5),
  formatEllipse(50, 39, 18.5, 21),
);

const NECK = 'M42 55V65Q50 75 58 65V55Z';

/** A head and shoulders, with `backParts` behind them and `frontParts` below the face's features. */
export function drawPortrait(backParts: Art, frontParts: Art): Art {
  return [
    ...backParts,
    ...drawShapes(SHOULDERS, NECK),
    drawLines('M26 86V97M74 86V97'),
    ...HEAD,
    ...frontParts,
    ...drawFace(50, 41),
  ];
}
