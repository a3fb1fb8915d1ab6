/** The lean of the pencil in its picture, from the vertical. */
export const DEFAULT_LEAN_RADIANS = Math.PI / 4;
// Fractions of the picture's size.
export const PENCIL_LENGTH = 1.45;
export const PENCIL_HALF_WIDTH = 0.16;

/** The pencil stands up as its tip nears the stage's edge, which is `edgeDistance` pixels away. */
export function getPencilLean(edgeDistance: number, size: number): number {
  'worklet';
  const sine = (edgeDistance / size - PENCIL_HALF_WIDTH) / PENCIL_LENGTH;
  return Math.min(DEFAULT_LEAN_RADIANS, Math.asin(Math.min(1, sine)));
}
