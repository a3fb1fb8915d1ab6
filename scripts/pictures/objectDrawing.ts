import { getNotoBody, type PictureSource, wrapSvg } from './pictureSource';
import {
  defineVerticalGradient,
  drawCircle,
  drawClippedGroup,
  drawEllipse,
  drawGroup,
  drawPath,
  drawStroke,
  type Placement,
} from './svgElements';

/** Parts for objects in the style of Noto Emoji, lit from the top left of their box. */

const BOX_SIZE = 128;

let shadedPathCount = 0;

/** Fills a shape, shades its lower right edge and clips `details` to it. */
export function drawShadedPath(
  pathData: string,
  baseColor: string,
  shadeColor: string,
  ...details: string[]
): string {
  const id = `shaded${shadedPathCount++}`;
  return drawClippedGroup(
    id,
    drawPath(pathData, baseColor),
    drawPath(pathData, shadeColor),
    drawGroup({ x: -4.5, y: -4.5 }, drawPath(pathData, baseColor)),
    ...details,
    defineVerticalGradient(`${id}light`, '#FFFFFF24', '#FFFFFF00', '#FFFFFF00'),
    drawPath(pathData, `url(#${id}light)`),
  );
}

export function drawHighlight(pathData: string, width = 5): string {
  return drawStroke(pathData, '#FFFFFF80', width);
}

export function drawEye(x: number, y: number, radius: number): string {
  return (
    drawCircle(x, y, radius, '#2F2A28') +
    drawCircle(x - radius / 3, y - radius / 3, radius / 3, '#FFF')
  );
}

export function drawPlate(centerY: number, radiusY: number): string {
  return (
    drawEllipse(64, centerY + 3, 61, radiusY, '#94C0D6') +
    drawEllipse(64, centerY, 61, radiusY, '#DCEEF7') +
    drawEllipse(64, centerY, 50, radiusY * 0.76, '#F7FCFF')
  );
}

export function drawSequence(count: number, drawElement: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawElement(index)).join('');
}

/** Repeats `element` around the point (`x`, `y`). */
export function drawRadialPattern(x: number, y: number, count: number, element: string): string {
  return drawSequence(count, (index) =>
    drawGroup({ x, y, rotation: (360 * index) / count }, element),
  );
}

/** Tiles the box with `element`; every second row is offset by half of `spacingX`. */
export function drawStaggeredPattern(spacingX: number, spacingY: number, element: string): string {
  return drawSequence(Math.ceil(BOX_SIZE / spacingY) + 1, (row) =>
    drawSequence(Math.ceil(BOX_SIZE / spacingX) + 1, (column) =>
      drawGroup({ x: (column + (row % 2) / 2) * spacingX, y: row * spacingY }, element),
    ),
  );
}

/** Draws a Noto Emoji icon in the square with top-left corner (`x`, `y`) and side `size`. */
export function drawIconAtCorner(iconName: string, x: number, y: number, size: number): string {
  return drawGroup({ x, y, scale: size / BOX_SIZE }, getNotoBody(iconName));
}

/** The keys of `replacements` are lowercase six-digit hex colors. */
export function replaceColors(element: string, replacements: Record<string, string>): string {
  return element.replace(/#[0-9a-f]{6}\b/g, (color) => replacements[color] ?? color);
}

/** `drawings` maps picture keys to SVG elements, back to front. */
export function createDrawnSources(drawings: Record<string, string[]>): PictureSource[] {
  return Object.entries(drawings).map(([key, elements]) => ({
    key,
    svg: wrapSvg(elements.join('')),
  }));
}

/** A Noto Emoji icon of width `size`, centered on `x`, `y`. */
export function drawIcon(
  iconName: string,
  x: number,
  y: number,
  size: number,
  placement?: Placement,
): string {
  return drawGroup(
    { x, y, scale: size / BOX_SIZE, ...placement },
    drawGroup({ x: -BOX_SIZE / 2, y: -BOX_SIZE / 2 }, getNotoBody(iconName)),
  );
}
