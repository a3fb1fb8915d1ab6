import {
  drawClippedGroup,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawStroke,
  type Placement,
} from './svgElements';

/** Parts that the pictures of opposites share, in a 128 × 128 box. */

export const GROUND = drawRect(1, 116, 126, 10, '#A5DB84', 5);

/** A rounded tile, split at `horizonY`, that clips `elements`. */
export function drawBackdrop(
  upperColor: string,
  lowerColor: string,
  horizonY: number,
  ...elements: string[]
): string {
  return drawClippedGroup(
    drawRect(1, 1, 126, 126, upperColor, 14),
    drawRect(0, 0, 128, 128, upperColor),
    drawRect(0, horizonY, 128, 128, lowerColor),
    ...elements,
  );
}

/** Points right, with its tip at the origin. */
export function drawArrow(placement: Placement): string {
  return drawGroup(placement, drawRoundedPath('M-2 0L-16-11V-3H-36V3H-16V11Z', '#FF7A2F', 2));
}

export function drawDrop(x: number, y: number): string {
  return drawGroup({ x, y }, drawPath('M0-7C8 3 4 6 0 6S-8 3 0-7Z', '#2FA4EE'));
}

/** The origin is on the ground below the center. */
export function drawHouse(
  placement: Placement,
  wallColor = '#FFF3DA',
  windowColor = '#8FD0F5',
): string {
  return drawGroup(
    placement,
    drawRect(-27, -44, 54, 44, wallColor),
    drawRoundedPath('M-32-44L-18-66H18L32-44Z', '#D9603F', 2),
    drawRect(-21, -35, 17, 35, '#96592B', 2),
    drawRect(4, -33, 17, 17, windowColor, 2),
    drawStroke('M12.5-33V-16M4-24.5H21', '#96592B', 1.5),
  );
}
