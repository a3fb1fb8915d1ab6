export const WHITE = '#FFFFFF';
export const STEEL = '#B9C7CE';
export const STEEL_SHADE = '#8599A3';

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
