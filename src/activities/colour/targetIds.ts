export function getRegionId(regionIndex: number): string {
  return `colour-region-${regionIndex}`;
}

export function getSwatchId(paletteIndex: number): string {
  return `colour-swatch-${paletteIndex}`;
}

export function isSwatchId(targetId: string): boolean {
  return targetId.startsWith('colour-swatch-');
}
