import { icons } from '@iconify-json/noto';
import type { Rect } from '@/types/geometry';
import { drawGroup, joinMarkup, type Markup } from './svgElements';

/** Each module in `sources/` default-exports an array of these. */
export interface PictureSource {
  /** Matches `[a-z0-9_]+`, because Android folds other characters in resource names. */
  key: string;
  svg: string;
  /** Output width in pixels; 384 by default. */
  width?: number;
}

export const NOTO_SIZE = 128;

export function wrapSvg(body: Markup, width = NOTO_SIZE, height = width): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" viewBox="0 0 ${width} ${height}">${joinMarkup(body)}</svg>`;
}

/** The SVG elements of a Noto Emoji icon, in a 128 × 128 box. */
export function getNotoBody(iconName: string): string {
  const icon = icons.icons[iconName];
  if (!icon) throw new Error(`Unknown Noto iconName: ${iconName}`);
  return icon.body;
}

/** `iconNames` maps picture keys to Noto Emoji icon names. */
export function createNotoSources(iconNames: Record<string, string>): PictureSource[] {
  return Object.entries(iconNames).map(([key, iconName]) => ({
    key,
    svg: wrapSvg(getNotoBody(iconName)),
  }));
}

/** The part of `markup` inside `frame`, rasterized at `pixelsPerUnit`. */
export function createFramedSource(
  key: string,
  frame: Rect,
  markup: Markup,
  pixelsPerUnit = 2,
): PictureSource {
  return {
    key,
    svg: wrapSvg(drawGroup({ x: -frame.x, y: -frame.y }, markup), frame.width, frame.height),
    width: Math.round(frame.width * pixelsPerUnit),
  };
}
