import { getNotoBody, NOTO_SIZE, wrapSvg, type PictureSource } from './pictureSource';
import {
  drawCircle,
  drawClippedGroup,
  drawEllipse,
  drawGradientPath,
  drawGroup,
  drawPath,
  drawSequence,
  drawStroke,
  type Markup,
  type Placement,
} from './svgElements';

/** Parts for objects in the style of Noto Emoji, lit from the top left of their box. */

/** Fills a shape, shades its lower right edge and clips `details` to it. */
export function drawShadedPath(
  pathData: string,
  baseColor: string,
  shadeColor: string,
  ...details: string[]
): string {
  return drawClippedGroup(
    drawPath(pathData),
    drawPath(pathData, shadeColor),
    drawGroup({ x: -4.5, y: -4.5 }, drawPath(pathData, baseColor)),
    ...details,
    drawGradientPath(pathData, '#FFFFFF24', '#FFFFFF00', '#FFFFFF00'),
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

export function drawLeaf(placement: Placement): string {
  return drawGroup(
    placement,
    drawPath('M0 0Q14 -17 40 0Q16 15 0 0Z', '#5FA832'),
    drawStroke('M2 0H30', '#9CCC65', 1.6),
  );
}

export function drawPlate(centerY: number, radiusY: number): string {
  return (
    drawEllipse(64, centerY + 3, 61, radiusY, '#94C0D6') +
    drawEllipse(64, centerY, 61, radiusY, '#DCEEF7') +
    drawEllipse(64, centerY, 50, radiusY * 0.76, '#F7FCFF')
  );
}

/** Repeats `element` around the point (`x`, `y`). */
export function drawRadialPattern(x: number, y: number, count: number, element: string): string {
  return drawSequence(count, (index) =>
    drawGroup({ x, y, rotation: (360 * index) / count }, element),
  );
}

/** Tiles the box with `element`; every second row is offset by half of `spacingX`. */
export function drawStaggeredPattern(spacingX: number, spacingY: number, element: string): string {
  return drawSequence(Math.ceil(NOTO_SIZE / spacingY) + 1, (row) =>
    drawSequence(Math.ceil(NOTO_SIZE / spacingX) + 1, (column) =>
      drawGroup({ x: (column + (row % 2) / 2) * spacingX, y: row * spacingY }, element),
    ),
  );
}

/** The keys of `replacements` are lowercase six-digit hex colors. */
export function replaceColors(element: string, replacements: Record<string, string>): string {
  return element.replace(/#[0-9a-f]{6}\b/g, (color) => replacements[color] ?? color);
}

/** `drawings` maps picture keys to SVG elements, back to front. */
export function createDrawnSources(drawings: Record<string, Markup>): PictureSource[] {
  return Object.entries(drawings).map(([key, elements]) => ({
    key,
    svg: wrapSvg(elements),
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
    { x, y, scale: size / NOTO_SIZE, ...placement },
    drawGroup({ x: -NOTO_SIZE / 2, y: -NOTO_SIZE / 2 }, getNotoBody(iconName)),
  );
}
