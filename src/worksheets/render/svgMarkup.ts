import { LINE_ART_SIZE } from '@/data/lineArt';
import { fitRect } from '@/geometry/rect';
import { formatEllipse } from '@/geometry/shapePaths';
import type { Point, Rect } from '@/types/geometry';
import type { Art, ArtPath } from '@/types/worksheets';

/** Grays only, dark enough for a black-and-white printer. */
export const INKS = {
  black: '#000',
  dark: '#444',
  medium: '#888',
  light: '#c4c4c4',
  white: '#fff',
};

type Attributes = Record<string, string | number>;

/** Attribute values are always in double quotes, so an apostrophe needs no entity. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function roundLength(value: number): number {
  return Math.round(value * 100) / 100;
}

/** The only function that writes a tag. `children` are markup; text goes through `drawText`. */
export function createElement(name: string, attributes: Attributes, ...children: string[]): string {
  const attributeText = Object.entries(attributes)
    .map(
      ([key, value]) =>
        ` ${key}="${typeof value === 'number' ? roundLength(value) : escapeMarkup(value)}"`,
    )
    .join('');
  return children.length > 0
    ? `<${name}${attributeText}>${children.join('')}</${name}>`
    : `<${name}${attributeText}/>`;
}

export function formatTransform([x, y]: Point, scale: number): string {
  return `translate(${roundLength(x)} ${roundLength(y)}) scale(${scale.toFixed(4)})`;
}

/** Text for the adult, in the system font. `y` is the baseline. */
export function drawText(text: string, [x, y]: Point, fontSize: number, fill = INKS.black): string {
  return createElement(
    'text',
    { x, y, fill, 'font-size': fontSize, 'font-family': 'Helvetica, Arial, sans-serif' },
    escapeMarkup(text),
  );
}

export function drawStroke(d: string, width: number, stroke = INKS.black, dashes?: string): string {
  return createElement('path', {
    d,
    stroke,
    'stroke-width': width,
    ...(dashes && { 'stroke-dasharray': dashes }),
  });
}

export function drawDottedLine([x, y]: Point, length: number): string {
  return drawStroke(`M${x} ${roundLength(y)}h${length}`, 0.45, INKS.dark, '0.05 1.3');
}

export function drawDisc([x, y]: Point, radius: number, fill = INKS.black): string {
  return createElement('circle', { cx: x, cy: y, r: radius, fill });
}

export function drawRing([x, y]: Point, radius: number): string {
  return drawStroke(formatEllipse(x, y, radius), 0.5);
}

export function drawBox(rect: Rect, stroke = INKS.medium): string {
  return createElement('rect', { ...rect, rx: 3.5, stroke, 'stroke-width': 0.4 });
}

const ART_ATTRIBUTES: Record<ArtPath[0], Attributes> = {
  shape: { fill: INKS.white, stroke: INKS.black },
  solid: { fill: INKS.black },
  line: { stroke: INKS.black },
  guide: { stroke: INKS.medium, 'stroke-width': 0.3, 'stroke-dasharray': '0.05 1.5' },
  mask: { fill: INKS.white },
};

function getShadowAttributes(style: ArtPath[0]): Attributes {
  return { stroke: INKS.medium, ...('fill' in ART_ATTRIBUTES[style] && { fill: INKS.medium }) };
}

/** Draws `art` in the largest square within `bounds`. Its lines thicken more slowly than it grows. */
export function drawArt(art: Art, bounds: Rect, isShadow = false): string {
  const { x, y, width } = fitRect({ width: 1, height: 1 }, bounds);
  const scale = width / LINE_ART_SIZE;
  return createElement(
    'g',
    {
      transform: formatTransform([x, y], scale),
      'stroke-width': Math.min(0.24 + width * 0.007, 1) / scale,
    },
    ...art.map(([style, d]) =>
      createElement('path', {
        d,
        ...(isShadow ? getShadowAttributes(style) : ART_ATTRIBUTES[style]),
      }),
    ),
  );
}
