import { icons } from '@iconify-json/noto';

/** Each module in `sources/` default-exports an array of these. */
export interface PictureSource {
  /** Matches `[a-z0-9_]+`, because Android folds other characters in resource names. */
  key: string;
  svg: string;
  /** Output width in pixels; 384 by default. */
  width?: number;
}

const NOTO_SIZE = 128;

export function wrapSvg(body: string, width = NOTO_SIZE, height = width): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" viewBox="0 0 ${width} ${height}">${body}</svg>`;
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
