import { getAspectRatio } from '@/geometry/visualSize';
import { colors, palettes } from '@/theme/tokens';
import type { CompositionVisual, DrawingPath, DrawingVisual, Visual } from '@/types/visual';
import {
  createComposition,
  createDrawing,
  createLayer,
  createPicture,
  createText,
} from '../visuals';

export type PathStyle = Omit<DrawingPath, 'd'>;

export const RED_COUNTER = createPicture('math_counter_red');
export const BLUE_COUNTER = createPicture('math_counter_blue');

/** The outline of a number that the child must find. */
export const UNKNOWN_STYLE: PathStyle = {
  fill: palettes.highlight.tint,
  stroke: colors.starEdge,
  strokeWidth: 2.5,
  isDashed: true,
};

export function createNumeral(value: number): Visual {
  return createText(String(value));
}

export function createRoundedBox(width: number, height: number, style: PathStyle): DrawingVisual {
  const [right, bottom] = [width - 2, height - 2];
  const d = `M14 2H${right - 12}q12 0 12 12V${bottom - 12}q0 12 -12 12H14q-12 0 -12 -12V14q0 -12 12 -12Z`;
  return createDrawing(width, height, [{ d, ...style }]);
}

export function createUnknownBox(): CompositionVisual {
  return createComposition(60, 60, [
    createLayer(createRoundedBox(60, 60, UNKNOWN_STYLE), [0, 0, 60, 60]),
    createLayer(createText('?'), [6, 6, 48, 48]),
  ]);
}

/** `visual` above `caption`. `captionHeight` is a percentage of the width. */
export function addCaption(visual: Visual, caption: Visual, captionHeight = 22): CompositionVisual {
  const height = 100 / getAspectRatio(visual);
  return createComposition(100, height + 2 + captionHeight, [
    createLayer(visual, [0, 0, 100, height]),
    createLayer(caption, [0, height + 2, 100, captionHeight]),
  ]);
}
