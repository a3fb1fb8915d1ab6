import { fitGrid, layOutCells } from '@/geometry/grid';
import { fitRect, getCenter, getDistanceToRect } from '@/geometry/rect';
import type { Rect } from '@/types/geometry';
import type {
  DrawingVisual,
  GroupVisual,
  PictureVisual,
  ShapeVisual,
  TextVisual,
  Visual,
} from '@/types/visual';

/** One drawn element, in the coordinates of the outermost visual. */
export interface Leaf {
  visual: TextVisual | PictureVisual | ShapeVisual | DrawingVisual;
  rect: Rect;
  /** The opacity once every transition has ended. */
  opacity: number;
  /** The group of which the element is a member. */
  group?: GroupVisual;
}

const ROOT_RECT = { x: 0, y: 0, width: 1000, height: 1000 };

/** What `VisualView` draws for `visual`. The gap of a row becomes the text "?". */
export function flattenVisual(visual: Visual, rect: Rect = ROOT_RECT, opacity = 1): Leaf[] {
  switch (visual.kind) {
    case 'group':
      return layOutCells(visual.count, fitGrid(visual.capacity, rect, { gap: 0 }), rect).flatMap(
        (cellRect) =>
          flattenVisual(visual.member, cellRect, opacity).map((leaf) => ({
            ...leaf,
            group: visual,
          })),
      );
    case 'row': {
      const width = rect.width / visual.cells.length;
      return visual.cells.flatMap((cell, index) =>
        flattenVisual(
          cell ?? { kind: 'text', text: '?' },
          { ...rect, x: rect.x + index * width, width },
          opacity,
        ),
      );
    }
    case 'composition': {
      const frame = fitRect(visual, rect);
      const scale = frame.width / visual.width;
      return visual.layers.flatMap((layer) => {
        const { x, y, width, height } = layer.rect;
        const layerRect = {
          x: frame.x + x * scale,
          y: frame.y + y * scale,
          width: width * scale,
          height: height * scale,
        };
        return flattenVisual(
          layer.visual,
          layerRect,
          opacity * (layer.transition?.to?.opacity ?? 1),
        );
      });
    }
    default:
      return [{ visual, rect, opacity }];
  }
}

export function getPictureKey({ visual }: Leaf): string {
  return visual.kind === 'picture' ? visual.pictureKey : '';
}

export function getLeafText({ visual }: Leaf): string {
  return visual.kind === 'text' ? visual.text : '';
}

export function isCenteredIn(leaf: Leaf, container: Leaf): boolean {
  return getDistanceToRect(getCenter(leaf.rect), container.rect) === 0;
}
