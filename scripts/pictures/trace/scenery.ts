// Coordinates are the font units of a pattern. A backdrop is wider than any scene.
import { WHITE } from '../colors';
import {
  drawCircle,
  drawEllipse,
  drawGradientPath,
  drawGroup,
  drawRect,
  drawSequence,
  drawStroke,
} from '../svgElements';

export const WOOD = '#B9834F';

/** Fills the scene below `y`. */
export function drawBand(y: number, topColor: string, bottomColor: string): string {
  return drawGradientPath(`M-60 ${y}H160V140H-60Z`, topColor, bottomColor);
}

export function drawCloud(x: number, y: number, scale = 1, color = WHITE): string {
  return drawGroup(
    { x, y, scale },
    drawRect(-14, -2, 28, 8, color, 4),
    drawCircle(-5, -2, 5.5, color),
    drawCircle(3.5, -3, 7, color),
  );
}

function drawTuft(x: number, y: number): string {
  return drawStroke(`M${x - 2} ${y}l-1.2-2.6m3.2 2.6v-3.8m2 3.8l1.2-2.6`, '#4E9A4F66', 1);
}

function drawRipple(x: number, y: number): string {
  return drawStroke(`M${x - 5} ${y}q2.5 2.5 5 0q2.5 2.5 5 0`, '#FFFFFF99', 1);
}

/** Spreads copies of a detail over the scene below `y`. */
export function scatterDetail(y: number, drawDetail: (x: number, y: number) => string): string {
  return drawSequence(Math.round((132 - y) / 3.5), (index) =>
    drawDetail(-35 + ((index * 57) % 148), y + 8 + index * 3.5),
  );
}

export const SKY = drawBand(-40, '#9BD9F8', '#EAF9FF');
export const STORM_SKY = drawBand(-40, '#8FA9C9', '#DCE9F5');

export function drawMeadow(y: number): string {
  return [
    drawEllipse(-5, y + 4, 55, 15, '#C4E7B4'),
    drawEllipse(90, y + 4, 60, 19, '#B3DFA4'),
    drawBand(y, '#B5E08A', '#93CF6E'),
    scatterDetail(y, drawTuft),
  ].join('');
}

export function drawWater(y: number): string {
  return drawBand(y, '#9EDFF3', '#5DBCE8') + scatterDetail(y, drawRipple);
}
