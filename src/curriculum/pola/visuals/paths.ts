import { formatRelativeEllipse } from '@/geometry/shapePaths';
import type { Point } from '@/types/geometry';
import type { DrawingPath } from '@/types/visual';

export function createCirclePath(
  [x, y]: Point,
  radius: number,
  fill: string,
  stroke?: string,
): DrawingPath {
  return { d: formatRelativeEllipse(x, y, radius), fill, stroke };
}

/** Eyes, cheeks and a smile for a head of `radius`. */
export function createFacePaths([x, y]: Point, radius: number): DrawingPath[] {
  const unit = radius / 10;
  const ink = '#2B2F36';
  const smile = `M${x - 3 * unit} ${y + 3.4 * unit}q${3 * unit} ${3.4 * unit} ${6 * unit} 0`;
  return [
    ...[-1, 1].flatMap((side) => [
      createCirclePath([x + side * 6.2 * unit, y + 3 * unit], 1.6 * unit, '#FF9CA8'),
      createCirclePath([x + side * 3.6 * unit, y - 1.6 * unit], 2.7 * unit, '#FFFFFF'),
      createCirclePath([x + side * 3.4 * unit, y - 1.3 * unit], 1.6 * unit, ink),
    ]),
    { d: smile, stroke: ink, strokeWidth: 0.9 * unit },
  ];
}
