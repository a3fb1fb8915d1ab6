import type { SubjectId } from '@/types/catalog';

// The picture generator and the screens share these values, so that pictures join their surroundings.

export const sceneColors = { sky: '#9FDCF7', meadow: '#A5DB72', nightSky: '#161C54' } as const;

/** `ground` lies behind the map's transparent pictures, and `border` continues its lower end. */
export const mapColors: Record<SubjectId, { ground: string; border: string }> = {
  baca: { ground: '#B2E07E', border: '#3FA35F' },
  tulis: { ground: '#FCE9B8', border: '#4CC3DE' },
  hitung: { ground: '#B9D866', border: '#6FAE3E' },
  pola: { ground: '#BDE8D2', border: '#8A6CDF' },
  permainan: { ground: '#8FD687', border: '#24875F' },
  kelas1: { ground: '#C2E8A4', border: '#3C9F72' },
};

/** In map units. A phone shows the middle `roadWidth`, and a tablet up to `fullWidth`. */
export const mapGeometry = {
  fullWidth: 960,
  roadWidth: 400,
  startHeight: 230,
  rowHeight: 196,
  finishHeight: 250,
  /** Even rows have their unit this far left of the middle, and odd rows this far right. */
  unitOffsetX: 68,
  unitCenterY: 72,
  landmarkSize: 168,
} as const;
