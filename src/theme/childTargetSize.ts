import type { Size } from '@/types/geometry';
import { sizes } from './tokens';

const TABLET_SCALE = 1.25;

/** Diameter of a round child button in a window of `windowSize`. */
export function getChildTargetSize({ width, height }: Size): number {
  const shortSide = Math.min(width, height);
  if (shortSide < sizes.compactWidth) return sizes.childTargetCompact;
  return shortSide < sizes.tabletWidth ? sizes.childTarget : sizes.childTarget * TABLET_SCALE;
}
