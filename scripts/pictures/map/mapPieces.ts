import { mapGeometry } from '@/theme/scenery';
import { createRange } from '@/utils/array';
import { drawIcon } from '../objectDrawing';
import { wrapSvg } from '../pictureSource';
import { drawBush, drawFlower } from '../scenery/plants';
import { drawBoat, drawGate } from '../scenery/props';
import { drawCloud, drawFigure, drawRock } from '../scenery/terrain';
import {
  defineVerticalGradient,
  drawClippedGroup,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawSparkle,
  drawStroke,
} from '../svgElements';
import type { Landscape } from './landscape';

// The pieces leave the ground transparent, so only the road has to meet at their edges.
// It crosses each edge in the middle, which lets a mirrored piece continue an unmirrored one.

const { fullWidth, roadWidth, startHeight, rowHeight, finishHeight, unitOffsetX, landmarkSize } =
  mapGeometry;
const MARKS_PER_ROW = 12;
const HORIZON_Y = 142;
const LANDMARK_GROUND_Y = 140;

/** The road's offset from the middle, at `y` below the top of an even row. */
function getRoadX(y: number): number {
  // The arctangent flattens the sine's peaks into wide bends.
  return -unitOffsetX * Math.atan(3 * Math.sin((Math.PI * y) / rowHeight));
}

/** The `y` of each mark in a row, evenly spaced along the road. */
function getMarkOffsets(): number[] {
  let length = 0;
  const samples = createRange(1, rowHeight * 4).map((index) => {
    const y = index / 4;
    length += Math.hypot(getRoadX(y) - getRoadX(y - 0.25), 0.25);
    return { y, length };
  });
  return createRange(0, MARKS_PER_ROW - 1).flatMap(
    (index) =>
      samples.find((sample) => sample.length >= ((index + 0.5) * length) / MARKS_PER_ROW)?.y ?? [],
  );
}

function drawRoad(
  { road }: Landscape,
  startY: number,
  endY: number,
  plaza?: (color: string, margin: number) => string,
): string {
  const points = createRange(0, 80).map((index) => {
    const y = startY + ((endY - startY) * index) / 80;
    return `${getRoadX(y)} ${y}`;
  });
  const markOffsets = getMarkOffsets();
  const marks = [...markOffsets.map((y) => y - rowHeight), ...markOffsets].map((y, index) => {
    const rotation = (-Math.atan(getRoadX(y + 0.5) - getRoadX(y - 0.5)) * 180) / Math.PI;
    return y > startY && y < endY
      ? drawGroup({ x: getRoadX(y), y, rotation }, road.drawMark(index))
      : '';
  });
  const drawSurface = (color: string, margin: number) =>
    drawStroke(`M${points.join('L')}`, color, 44 + 2 * margin) + (plaza?.(color, margin) ?? '');
  return drawSurface(road.edgeColor, 5) + drawSurface(road.color, 0) + marks.join('');
}

function drawGroundCover(landscape: Landscape, points: [x: number, y: number][]): string {
  return points.map(([x, y], index) => landscape.drawGroundCover(x, y, index)).join('');
}

function drawShrub({ hedge }: Landscape, x: number, y: number, scale: number): string {
  return hedge ? drawBush(x, y, scale, hedge, '#FFFFFF') : drawRock(x, y, scale * 1.3);
}

/** Puts the origin at the middle of the top edge. */
function wrapPiece(width: number, height: number, ...elements: string[]): string {
  return wrapSvg(drawGroup({ x: width / 2 }, ...elements), width, height);
}

/** The horizon, and the gate where the road begins. */
export function drawStartPiece(landscape: Landscape): string {
  const groundLine = `M-480 ${HORIZON_Y}q120 14 240 4t240-4t240 6t240-6`;
  const roadStartY = -54;
  const gateX = getRoadX(roadStartY);
  return wrapPiece(
    fullWidth,
    startHeight,
    defineVerticalGradient('sky', ...landscape.skyColors),
    drawClippedGroup(
      drawPath(`${groundLine}V0H-480Z`, '#000000'),
      drawRect(-480, 0, fullWidth, HORIZON_Y + 20, 'url(#sky)'),
      ...[-410, -270, -150, 160, 290, 430].map((x, index) =>
        drawCloud(x, 26 + (index % 2) * 14, 0.5),
      ),
      drawGroup({ y: HORIZON_Y }, ...landscape.horizon),
    ),
    landscape.hedge ? '' : drawStroke(groundLine, '#FFFFFF', 7),
    drawGroup(
      { y: startHeight },
      drawRoad(landscape, roadStartY, 40, (color, margin) =>
        drawEllipse(gateX, roadStartY + 4, 54 + margin, 27 + margin, color),
      ),
    ),
    drawGate(gateX, startHeight + roadStartY + 4, 124, 62),
    ...[-420, -300, -160, 196, 310, 430].map((x, index) =>
      landscape.drawPlant(x, 208 - (index % 2) * 14, 0.72, index),
    ),
    ...[-360, -112, 250].map((x) => drawShrub(landscape, x, 212, 0.6)),
    drawGroundCover(landscape, [
      [-60, 176],
      [-236, 190],
      [140, 216],
      [370, 206],
      [-40, 196],
    ]),
  );
}

/** The road of an even row. */
export function drawRoadPiece(landscape: Landscape): string {
  return wrapPiece(
    roadWidth,
    rowHeight,
    drawRoad(landscape, -40, rowHeight + 40),
    drawGroundCover(landscape, [
      [-168, 30],
      [-150, 52],
      [-176, 122],
      [-120, 188],
      [-172, 170],
      [92, 20],
      [110, 190],
      [170, 184],
    ]),
  );
}

/** Plants that fill the space beside the road on a tablet. */
export function drawGrovePieces(landscape: Landscape): string[] {
  const denseGrove = [
    landscape.drawPlant(26, 112, 0.78, 1),
    landscape.drawPlant(-22, 150, 0.95, 0),
    drawShrub(landscape, 40, 156, 0.7),
    drawGroundCover(landscape, [
      [-66, 160],
      [70, 122],
    ]),
  ];
  const openGrove = [
    drawShrub(landscape, -36, 52, 0.8),
    landscape.drawPlant(14, 138, 1.1, 1),
    drawRock(-32, 154, 0.9),
    drawGroundCover(landscape, [
      [-60, 110],
      [52, 156],
    ]),
  ];
  return [denseGrove, openGrove].map((grove) => wrapPiece(landmarkSize, landmarkSize, ...grove));
}

export function drawLandmarkPiece(elements: string[]): string {
  return wrapPiece(landmarkSize, landmarkSize, drawGroup({ y: LANDMARK_GROUND_Y }, ...elements));
}

/** A trophy where the road ends, drawn to follow an odd row, above a border of `borderColor`. */
export function drawFinishPiece(landscape: Landscape, borderColor: string): string {
  const { hedge } = landscape;
  const plazaY = 122;
  const plazaX = -60;
  const borderY = finishHeight - 34;
  const borderLine = `M-480 ${borderY}${'q20-12 40 0t40 0'.repeat(fullWidth / 80)}`;
  return wrapPiece(
    fullWidth,
    finishHeight,
    drawRoad(landscape, -40, plazaY - 22, (color, margin) =>
      drawEllipse(plazaX, plazaY, 92 + margin, 42 + margin, color),
    ),
    drawGate(plazaX, plazaY, 204, 96),
    drawGroup(
      { x: plazaX, y: plazaY },
      drawRect(-40, 4, 80, 20, '#4450B8', 7),
      drawRect(-40, 0, 80, 14, '#7482F2', 7),
      drawIcon('trophy', 0, -28, 76),
      drawSparkle(-52, -36, 8, '#FFFFFF'),
      drawSparkle(52, -46, 10, '#FFFFFF'),
      drawFigure('wrapped-gift', 62, 20, 32),
    ),
    ...[-440, -340, -236, 126, 250, 380].map((x, index) =>
      landscape.drawPlant(x, 160 - (index % 3) * 14, 1, index),
    ),
    drawGroundCover(landscape, [
      [-170, 60],
      [96, 24],
      [-180, 176],
      [84, 176],
      [310, 60],
      [-280, 180],
      [320, 180],
    ]),
    ...(hedge
      ? createRange(-8, 8).map((index) =>
          drawBush(
            index * 60,
            borderY + 10,
            index % 2 === 0 ? 1.1 : 0.9,
            hedge,
            index % 3 === 0 ? '#FFFFFF' : undefined,
          ),
        )
      : [drawStroke(borderLine, '#FFFFFF', 14)]),
    drawPath(`${borderLine}V${finishHeight}H-480Z`, borderColor),
    ...(hedge
      ? createRange(-5, 5).map((index) =>
          drawFlower(
            index * 90 + 30,
            finishHeight - 6,
            index % 2 === 0 ? '#FFFFFF' : '#FFB3C4',
            0.7,
          ),
        )
      : [drawBoat(96, finishHeight - 12, 0.6)]),
  );
}
