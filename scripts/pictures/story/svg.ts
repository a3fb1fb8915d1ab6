import type { Point, Rect } from '@/types/geometry';
import { createRange } from '@/utils/array';
import { drawEllipse } from '../svgElements';
import { wrapSvg, type PictureSource } from '../pictureSource';

/** SVG elements, back to front. */
export type Markup = string | readonly Markup[];

export const WHITE = '#FFFFFF';

function joinMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(joinMarkup).join('');
}

function mixColors(color: string, otherColor: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (hex: string) => parseInt(hex.slice(offset, offset + 2), 16);
    const value = readChannel(color) * (1 - ratio) + readChannel(otherColor) * ratio;
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Mixes with a warm brown, because black makes skin tones gray. */
export function darkenColor(color: string, ratio = 0.18): string {
  return mixColors(color, '#4A1C18', ratio);
}

export function lightenColor(color: string, ratio = 0.25): string {
  return mixColors(color, WHITE, ratio);
}

/** `cornerRadius` expands the shape by that distance and rounds its corners. */
export function drawPath(d: string, fill: string, cornerRadius = 0): string {
  return `<path d="${d}" fill="${fill}" stroke="${fill}" stroke-width="${cornerRadius * 2}" stroke-linejoin="round"/>`;
}

export function drawLine(d: string, color: string, width: number, lineCap = 'round'): string {
  return `<path d="${d}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="${lineCap}" stroke-linejoin="round"/>`;
}

export function drawShadow(x: number, radius: number): string {
  return drawEllipse(x, 0, radius, 7, '#3A2A2026');
}

export function applyTransform(transform: string, markup: Markup): string {
  return `<g transform="${transform}">${joinMarkup(markup)}</g>`;
}

export function positionMarkup([x, y]: Point, markup: Markup, scale = 1, degrees = 0): string {
  return applyTransform(`translate(${x} ${y}) rotate(${degrees}) scale(${scale})`, markup);
}

export function mirrorMarkup(markup: Markup): string {
  return applyTransform('scale(-1 1)', markup);
}

/** `markup` and its reflection in x = 0. */
export function drawSymmetric(markup: Markup): Markup {
  return [markup, mirrorMarkup(markup)];
}

export function repeatMarkup(count: number, drawInstance: (index: number) => Markup): Markup {
  return createRange(0, count - 1).map(drawInstance);
}

let definitionCount = 0;

export function clipMarkup(d: string, markup: Markup): string {
  const id = `clip${definitionCount++}`;
  return `<clipPath id="${id}"><path d="${d}"/></clipPath><g clip-path="url(#${id})">${joinMarkup(markup)}</g>`;
}

export function drawGradient(d: string, topColor: string, bottomColor: string): string {
  const id = `gradient${definitionCount++}`;
  return `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient><path d="${d}" fill="url(#${id})"/>`;
}

/** Fills `d` and leaves a darker crescent, `depth` wide, along its lower left edge. */
export function drawShaded(d: string, color: string, depth = 4): Markup {
  return [
    drawPath(d, darkenColor(color, 0.14)),
    clipMarkup(d, positionMarkup([depth, -depth * 0.7], drawPath(d, color))),
  ];
}

/** The part of `markup` inside `frame`, rasterized at `pixelsPerUnit`. */
export function createSource(
  key: string,
  frame: Rect,
  markup: Markup,
  pixelsPerUnit = 2,
): PictureSource {
  return {
    key,
    svg: wrapSvg(positionMarkup([-frame.x, -frame.y], markup), frame.width, frame.height),
    width: Math.round(frame.width * pixelsPerUnit),
  };
}
