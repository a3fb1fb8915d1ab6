import { getDistanceToRect } from '@/geometry/rect';
import type { Point } from '@/types/geometry';
import type { Target } from '../activityDefinition';

/** The target nearest to `point`, if it is within `tolerance` pixels. */
export function findTarget(
  targets: readonly Target[],
  point: Point,
  tolerance: number,
): Target | undefined {
  'worklet';
  let nearestTarget: Target | undefined;
  let nearestDistance = tolerance;
  for (const target of targets) {
    const distance = getDistanceToRect(point, target.rect);
    if (distance <= nearestDistance) {
      nearestTarget = target;
      nearestDistance = distance;
    }
  }
  return nearestTarget;
}

/** Target ids end in the index of the card or slot: `drag-tile-2`. */
export function getTargetIndex(targetId: string): number {
  return Number(targetId.slice(targetId.lastIndexOf('-') + 1));
}
