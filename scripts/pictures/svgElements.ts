/** String builders for SVG elements. Colors may carry an alpha channel, as in `#FFFFFF80`. */

/** SVG elements, back to front. */
export type Markup = string | readonly Markup[];

export function joinMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(joinMarkup).join('');
}

let definitionCount = 0;

function createDefinitionId(): string {
  return `definition${definitionCount++}`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

/** A path that only clips needs no `fill`. */
export function drawPath(pathData: string, fill = '#000'): string {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

function drawStrokedPath(
  pathData: string,
  color: string,
  width: number,
  fill: string,
  lineCap: 'round' | 'butt',
): string {
  return `<path d="${pathData}" fill="${fill}" stroke="${color}" stroke-width="${width}" stroke-linecap="${lineCap}" stroke-linejoin="round"/>`;
}

export function drawStroke(pathData: string, color: string, width: number, fill = 'none'): string {
  return drawStrokedPath(pathData, color, width, fill, 'round');
}

/** A stroke with flat ends. */
export function drawButtStroke(pathData: string, color: string, width: number): string {
  return drawStrokedPath(pathData, color, width, 'none', 'butt');
}

/** A filled path, grown by `radius` so that its corners are round. */
export function drawRoundedPath(pathData: string, fill: string, radius: number): string {
  return drawStroke(pathData, fill, radius * 2, fill);
}

export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  /** Equals `scale` by default. */
  scaleY?: number;
  /** Clockwise, in degrees. */
  rotation?: number;
  isMirrored?: boolean;
  opacity?: number;
}

/** Mirrors, scales and rotates `elements` about their origin, then moves that origin to `x`, `y`. */
export function drawGroup(placement: Placement, ...elements: Markup[]): string {
  const {
    x = 0,
    y = 0,
    scale = 1,
    scaleY = scale,
    rotation = 0,
    isMirrored,
    opacity = 1,
  } = placement;
  const transform = `translate(${x} ${y}) rotate(${rotation}) scale(${isMirrored ? -scale : scale} ${scaleY})`;
  return `<g transform="${transform}" opacity="${opacity}">${joinMarkup(elements)}</g>`;
}

/** `markup` and its reflection in x = 0. */
export function drawSymmetricPair(markup: Markup): string {
  return joinMarkup(markup) + drawGroup({ isMirrored: true }, markup);
}

export function drawSequence(count: number, drawElement: (index: number) => Markup): string {
  return joinMarkup(Array.from({ length: count }, (_, index) => drawElement(index)));
}

/** Draws `elements` only inside the shape `clipElement`. */
export function drawClippedGroup(clipElement: string, ...elements: Markup[]): string {
  const id = createDefinitionId();
  return `<clipPath id="${id}">${clipElement}</clipPath><g clip-path="url(#${id})">${joinMarkup(elements)}</g>`;
}

export function defineStop(offset: number, color: string): string {
  return `<stop offset="${offset}" stop-color="${color}"/>`;
}

function defineEvenStops(stopColors: string[]): string {
  return joinMarkup(
    stopColors.map((color, index) => defineStop(index / (stopColors.length - 1), color)),
  );
}

/** Evenly spaced `stopColors` from top to bottom; fill a shape with `url(#id)`. */
export function defineVerticalGradient(id: string, ...stopColors: string[]): string {
  return `<linearGradient id="${id}" x2="0" y2="1">${defineEvenStops(stopColors)}</linearGradient>`;
}

/** Evenly spaced `stopColors` from the center outwards; fill a shape with `url(#id)`. */
export function defineRadialGradient(id: string, ...stopColors: string[]): string {
  return `<radialGradient id="${id}">${defineEvenStops(stopColors)}</radialGradient>`;
}

/** Fills a path with evenly spaced `stopColors` from top to bottom. */
export function drawGradientPath(pathData: string, ...stopColors: string[]): string {
  const id = createDefinitionId();
  return defineVerticalGradient(id, ...stopColors) + drawPath(pathData, `url(#${id})`);
}

/** A four-pointed glint. */
export function drawSparkle(x: number, y: number, radius: number, fill: string): string {
  return drawGroup(
    { x, y, scale: radius / 10 },
    drawRoundedPath('M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z', fill, 0.8),
  );
}
