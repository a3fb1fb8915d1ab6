import { wrapSvg, type PictureSource } from '../pictureSource';
import {
  defineVerticalGradient,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawStroke,
} from '../svgElements';
import { drawCloud } from './terrain';

// Tiles crop the sides, so each emblem stays within x = ±120 of the middle.
const TILE_WIDTH = 760;
const TILE_HEIGHT = 250;
export const INK = '#3A2C4F';

export function drawBackdrop(topColor: string, bottomColor: string, groundColor: string): string {
  return [
    defineVerticalGradient('backdrop', topColor, bottomColor),
    drawRect(-380, 0, TILE_WIDTH, TILE_HEIGHT, 'url(#backdrop)'),
    drawCircle(0, 140, 158, '#FFFFFF38'),
    drawCircle(0, 140, 118, '#FFFFFF47'),
    drawCloud(-230, 48, 0.75),
    drawCloud(250, 40, 0.6),
    drawPath('M-380 196Q-240 176-100 198T160 196T380 190V250H-380Z', groundColor),
  ].join('');
}

export function drawFace(x: number, y: number, scale = 1): string {
  return drawGroup(
    { x, y, scale },
    ...[-1, 1].map(
      (side) =>
        drawEllipse(side * 12, 0, 4.4, 5.4, INK) +
        drawCircle(side * 12 - 1.3, -2, 1.7, '#FFFFFF') +
        drawEllipse(side * 21, 8, 5, 3.2, '#FF7D8A99'),
    ),
    drawStroke('M-6 8q6 7 12 0', INK, 2.8),
  );
}

export function createTileSource(key: string, elements: string[]): PictureSource {
  const svg = wrapSvg(drawGroup({ x: TILE_WIDTH / 2 }, ...elements), TILE_WIDTH, TILE_HEIGHT);
  return { key, svg, width: 1292 };
}
