import type { Point, Rect, Size } from '@/types/geometry';

export function getCenter({ x, y, width, height }: Rect): Point {
  'worklet';
  return [x + width / 2, y + height / 2];
}

/** 0 when `point` is inside `rect`. */
export function getDistanceToRect([pointX, pointY]: Point, rect: Rect): number {
  'worklet';
  return Math.hypot(
    Math.max(rect.x - pointX, 0, pointX - rect.x - rect.width),
    Math.max(rect.y - pointY, 0, pointY - rect.y - rect.height),
  );
}

export function createRect({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

export function centerRect([x, y]: Point, { width, height }: Size): Rect {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function insetRect(rect: Rect, inset: number): Rect {
  return centerRect(getCenter(rect), {
    width: rect.width - 2 * inset,
    height: rect.height - 2 * inset,
  });
}

/** The largest rect with the proportions of `size`, centred in `bounds`. */
export function fitRect(size: Size, bounds: Rect): Rect {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return centerRect(getCenter(bounds), { width: size.width * scale, height: size.height * scale });
}

export function splitTopBottom(rect: Rect, topHeight: number, gap: number): [Rect, Rect] {
  return [
    { ...rect, height: topHeight },
    { ...rect, y: rect.y + topHeight + gap, height: rect.height - topHeight - gap },
  ];
}

export function splitLeftRight(rect: Rect, leftWidth: number, gap: number): [Rect, Rect] {
  return [
    { ...rect, width: leftWidth },
    { ...rect, x: rect.x + leftWidth + gap, width: rect.width - leftWidth - gap },
  ];
}

export function getBoundingRect(points: readonly Point[]): Rect {
  const xValues = points.map((point) => point[0]);
  const yValues = points.map((point) => point[1]);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}
