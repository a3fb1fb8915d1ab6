import type { ColorId } from '@/data/colors';
import type { PictureKey } from '@/data/pictureKeys.generated';
import type { ShapeId } from '@/data/shapes';
import type {
  CompositionVisual,
  DrawingPath,
  DrawingVisual,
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

export function createDrawing(
  width: number,
  height: number,
  paths: readonly DrawingPath[],
): DrawingVisual {
  return { kind: 'drawing', width, height, paths };
}

export function createRow(...cells: (Visual | null)[]): Visual {
  return { kind: 'row', cells };
}

/** `layers` over `paths`, in one coordinate system. */
export function createCanvas(
  width: number,
  height: number,
  paths: readonly DrawingPath[],
  layers: readonly Layer[],
): CompositionVisual {
  return createComposition(width, height, [
    createLayer(createDrawing(width, height, paths), [0, 0, width, height]),
    ...layers,
  ]);
}

/** `visual` under the pointing hand: the thumbnail of an activity in which tiles are moved. */
export function createMoveThumbnail(visual: Visual): Visual {
  return createComposition(100, 100, [
    createLayer(visual, [0, 0, 92, 80]),
    createLayer(createPicture('ui_hand'), [52, 52, 48, 48]),
  ]);
}
