import { getNotoBody, type PictureSource, wrapSvg } from '../pictureSource';

export function drawPath(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function drawStroke(pathData: string, stroke: string, strokeWidth: number): string {
  return `<path d="${pathData}" fill="none" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawEllipse(cx: number, cy: number, rx: number, ry: number, fill: string): string {
  return `<ellipse cx="${cx}" cy="${cy}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
}

export function drawCircle(cx: number, cy: number, radius: number, fill: string): string {
  return drawEllipse(cx, cy, radius, radius, fill);
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  cornerRadius: number,
  fill: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`;
}

export function applyTransform(transform: string, elements: string[]): string {
  return `<g transform="${transform}">${elements.join('')}</g>`;
}

/** Draws a Noto Emoji icon in the square with top-left corner (`x`, `y`) and side `size`. */
export function drawNotoIcon(iconName: string, x: number, y: number, size: number): string {
  return applyTransform(`translate(${x} ${y}) scale(${size / 128})`, [getNotoBody(iconName)]);
}

/** `drawings` maps picture keys to SVG elements, back to front, in a 128 × 128 box. */
export function createDrawnSources(drawings: Record<string, string[]>): PictureSource[] {
  return Object.entries(drawings).map(([key, elements]) => ({
    key,
    svg: wrapSvg(elements.join('')),
  }));
}
