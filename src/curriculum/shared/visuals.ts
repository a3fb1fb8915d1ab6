import type { ColorId } from '@/data/colors';
import type { PictureKey } from '@/data/pictureKeys.generated';
import type { ShapeId } from '@/data/shapes';
import type {
  CompositionVisual,
  Layer,
  LayerTransition,
  PictureVisual,
  ShapeVisual,
  TextVisual,
  Visual,
} from '@/types/visual';

export function createText(text: string): TextVisual {
  return { kind: 'text', text };
}

export function createPicture(pictureKey: PictureKey): PictureVisual {
  return { kind: 'picture', pictureKey };
}

export function createShape(shapeId: ShapeId, colorId: ColorId): ShapeVisual {
  return { kind: 'shape', shapeId, colorId };
}

export function createLayer(
  visual: Visual,
  [x, y, width, height]: readonly [x: number, y: number, width: number, height: number],
  transition?: LayerTransition,
): Layer {
  return { visual, rect: { x, y, width, height }, transition };
}

export function createComposition(
  width: number,
  height: number,
  layers: readonly Layer[],
): CompositionVisual {
  return { kind: 'composition', width, height, layers };
}
