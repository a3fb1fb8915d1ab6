import type { Point, Rect } from '@/types/geometry';
import type { CompositionVisual, Visual } from '@/types/visual';
import { createComposition, createLayer, createPicture } from '../../common/visuals';

export type Box = readonly [x: number, y: number, width: number, height: number];

export function createBoxRect([x, y, width, height]: Box): Rect {
  return { x, y, width, height };
}

export function createBoxPolygon([x, y, width, height]: Box): Point[] {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];
}

/** `visuals` from left to right, with an arrow between each two. */
export function createSteps(visuals: readonly Visual[]): CompositionVisual {
  return createComposition(
    visuals.length * 130 - 30,
    120,
    visuals.flatMap((visual, index) => [
      ...(index > 0
        ? [createLayer(createPicture('arrow_right'), [index * 130 - 28, 47, 26, 26])]
        : []),
      createLayer(visual, [index * 130, 0, 100, 120]),
    ]),
  );
}
