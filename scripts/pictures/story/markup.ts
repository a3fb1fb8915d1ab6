import type { Point, Rect } from '@/types/geometry';
import { createRange } from '@/utils/array';
import { darkenColor } from '../colors';
import { drawEllipse, drawShape } from '../svgElements';
import { wrapSvg, type PictureSource } from '../pictureSource';

/** SVG elements, back to front. */
export type Markup = string | readonly Markup[];

function joinMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(joinMarkup).join('');
}

export function drawGroundShadow(x: number, radius: number): string {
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
export function drawSymmetricPair(markup: Markup): Markup {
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
export function drawShadedShape(d: string, color: string, depth = 4): Markup {
  return [
    drawShape(d, darkenColor(color, 0.14)),
    clipMarkup(d, positionMarkup([depth, -depth * 0.7], drawShape(d, color))),
  ];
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
    svg: wrapSvg(positionMarkup([-frame.x, -frame.y], markup), frame.width, frame.height),
    width: Math.round(frame.width * pixelsPerUnit),
  };
}
