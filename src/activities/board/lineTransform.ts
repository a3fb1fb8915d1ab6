import type { Point } from '@/types/geometry';

/** Width of the View that `getLineTransform` stretches. */
export const BASE_LINE_LENGTH = 100;

/** A line is a transformed View, because Android redraws a changing Svg into a new bitmap. */
export function getLineTransform([startX, startY]: Point, [endX, endY]: Point, lineWidth: number) {
  'worklet';
  return [
    { translateX: (startX + endX - BASE_LINE_LENGTH) / 2 },
    { translateY: (startY + endY - lineWidth) / 2 },
    { rotate: `${Math.atan2(endY - startY, endX - startX)}rad` },
    { scaleX: Math.hypot(endX - startX, endY - startY) / BASE_LINE_LENGTH },
  ];
}
