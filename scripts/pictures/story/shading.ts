import { darkenColor } from '../colors';
import { drawClippedGroup, drawEllipse, drawGroup, drawPath, type Markup } from '../svgElements';

export function drawGroundShadow(x: number, radius: number): string {
  return drawEllipse(x, 0, radius, 7, '#3A2A2026');
}

/** Fills `pathData` and leaves a darker crescent, `depth` wide, along its lower left edge. */
export function drawCrescentShadedPath(pathData: string, color: string, depth = 4): Markup {
  return [
    drawPath(pathData, darkenColor(color, 0.14)),
    drawClippedGroup(
      drawPath(pathData),
      drawGroup({ x: depth, y: -depth * 0.7 }, drawPath(pathData, color)),
    ),
  ];
}
