import type { Size } from '@/types/geometry';
import type { Visual } from '@/types/visual';
import { layOutText, LINE_HEIGHT_EM, measureText } from './textLayout';

const MAX_TEXT_ASPECT_RATIO = 4;

/** Length by which a skewer exceeds its cells, in cells. */
export const SKEWER_OVERHANG = 0.5;

/** Width ÷ height of the box that suits `visual`. */
export function getAspectRatio(visual: Visual): number {
  switch (visual.kind) {
    case 'text':
      return Math.min(
        Math.max(1, measureText(visual.text) / LINE_HEIGHT_EM),
        MAX_TEXT_ASPECT_RATIO,
      );
    case 'row':
      return visual.cells.length + (visual.hasSkewer ? SKEWER_OVERHANG : 0);
    case 'drawing':
    case 'composition':
      return visual.width / visual.height;
    default:
      return 1;
  }
}

/** The font size at which every text in `visuals` fits `bounds`, so that sibling cards match. */
export function getSharedFontSize(visuals: readonly Visual[], bounds: Size): number {
  return Math.min(
    ...visuals.map((visual) =>
      visual.kind === 'text' ? layOutText(visual.text, bounds).fontSize : Infinity,
    ),
  );
}
