import { useState } from 'react';
import {
  makeMutable,
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { formatCorner, formatLine, formatMove } from '@/geometry/path';
import { interpolatePoint } from '@/geometry/polyline';
import type { Point } from '@/types/geometry';
import { createRange } from '@/utils/array';

/** Together they hold about twice the longest stroke; a longer scribble overwrites its start. */
const CHUNK_COUNT = 16;
const SEGMENTS_PER_CHUNK = 48;
const EMPTY_PATH = 'M0 0';
export const DIMMED_OPACITY = 0.25;
/** Long enough for React to draw the graded stroke underneath. */
const FADE_DELAY_MS = 100;
const FADE_DURATION_MS = 220;

/**
 * The ink under the pointer, in stage pixels. It is a ring buffer of short paths, so an event
 * rewrites one of them and costs the same however long the stroke is.
 */
export function useLiveInk() {
  const [chunks] = useState(() => createRange(1, CHUNK_COUNT).map(() => makeMutable(EMPTY_PATH)));
  const cursor = useSharedValue({ segmentCount: 0, pathData: EMPTY_PATH });
  const opacity = useSharedValue(0);
  const tip = useSharedValue<Point | null>(null);

  const startPath = (point: Point, isDimmed: boolean) => {
    'worklet';
    const pathData = formatMove(point);
    chunks.forEach((chunk, index) => chunk.set(index ? EMPTY_PATH : pathData + formatLine(point)));
    cursor.set({ segmentCount: 0, pathData });
    opacity.set(isDimmed ? DIMMED_OPACITY : 1);
    tip.set(isDimmed ? null : point);
  };

  const extendPath = (from: Point, to: Point) => {
    'worklet';
    const { segmentCount } = cursor.get();
    const pathData = cursor.get().pathData + formatCorner(from, to);
    const chunkIndex = Math.floor(segmentCount / SEGMENTS_PER_CHUNK) % CHUNK_COUNT;
    chunks[chunkIndex]?.set(pathData + formatLine(to));
    const isChunkFull = (segmentCount + 1) % SEGMENTS_PER_CHUNK === 0;
    cursor.set({
      segmentCount: segmentCount + 1,
      pathData: isChunkFull ? formatMove(interpolatePoint(from, to, 0.5)) : pathData,
    });
    if (tip.get()) tip.set(to);
  };

  const endPath = () => {
    'worklet';
    const reduceMotion = ReduceMotion.Never;
    const fade = withTiming(0, { duration: FADE_DURATION_MS, reduceMotion }, (isFinished) => {
      if (isFinished) tip.set(null);
    });
    opacity.set(withDelay(FADE_DELAY_MS, fade, reduceMotion));
  };

  return { chunks, opacity, tip, startPath, extendPath, endPath };
}
