import type { Point, Rect } from '@/types/geometry';
import type { Layer, PictureVisual } from '@/types/visual';
import type { PictureKey } from '../pictureKeys.generated';

export interface PictureLayer extends Layer {
  visual: PictureVisual;
}

export function createPictureLayer(
  pictureKey: PictureKey,
  rect: Rect,
  rotationDegrees = 0,
  isMirrored = false,
): PictureLayer {
  return {
    visual: {
      kind: 'picture',
      pictureKey,
      ...(rotationDegrees !== 0 && { rotationDegrees }),
      ...(isMirrored && { isMirrored }),
    },
    rect,
  };
}

/** Reflects in x = 0. The renderer mirrors before it rotates, so the rotation changes sign. */
export function mirrorLayer({ visual, rect }: PictureLayer): PictureLayer {
  const { pictureKey, rotationDegrees = 0, isMirrored } = visual;
  return createPictureLayer(
    pictureKey,
    { ...rect, x: -rect.x - rect.width },
    -rotationDegrees,
    !isMirrored,
  );
}

/** Scales around the origin, then translates. */
export function transformLayers(
  layers: PictureLayer[],
  [offsetX, offsetY]: Point,
  scale = 1,
): PictureLayer[] {
  return layers.map(({ visual, rect }) => ({
    visual,
    rect: {
      x: offsetX + rect.x * scale,
      y: offsetY + rect.y * scale,
      width: rect.width * scale,
      height: rect.height * scale,
    },
  }));
}

/** The union of the layers' rects, before rotation. */
export function getLayerBounds(layers: PictureLayer[]): Rect {
  const x = Math.min(...layers.map(({ rect }) => rect.x));
  const y = Math.min(...layers.map(({ rect }) => rect.y));
  const right = Math.max(...layers.map(({ rect }) => rect.x + rect.width));
  const bottom = Math.max(...layers.map(({ rect }) => rect.y + rect.height));
  return { x, y, width: right - x, height: bottom - y };
}
