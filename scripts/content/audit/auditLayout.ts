import type { ActivityDefinition } from '@/activities/activityDefinition';
import { layOutPlayer } from '@/activityPlayer/playerLayout';
import { sizes } from '@/theme/tokens';
import type { Rect, Size } from '@/types/geometry';
import type { Item } from '@/types/items/item';
import { SCREEN_SIZES } from '../../screenSizes';

/** Android's status bar and gesture bar. */
export const INSETS = { top: 24, right: 0, bottom: 16, left: 0 };
const EPSILON = 0.5;

function isOverlapping(first: Rect, second: Rect): boolean {
  return (
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x) >
      EPSILON &&
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y) >
      EPSILON
  );
}

function isOutside(rect: Rect, { width, height }: Size): boolean {
  const overhang = Math.max(
    -rect.x,
    -rect.y,
    rect.x + rect.width - width,
    rect.y + rect.height - height,
  );
  return !(overhang <= EPSILON);
}

/** Finds targets that are clipped, overlapping or too small at any screen size. */
export function auditLayout(definition: ActivityDefinition, item: Item, state: unknown): string[] {
  return SCREEN_SIZES.flatMap((screenSize) => {
    const { stageRect } = layOutPlayer(screenSize, INSETS);
    const { targets, stimulusRect } = definition.layOutStage(item, state, stageRect);
    const minSize =
      screenSize.width < sizes.compactWidth ? sizes.childTargetCompact : sizes.childTarget;
    const faults: string[] = [];

    targets.forEach(({ id, rect, role }, index) => {
      const size = Math.min(rect.width, rect.height);
      if (isOutside(rect, stageRect)) faults.push(`${id} is clipped`);
      // A destination also accepts a drop or a tap beside it.
      if (role !== 'destination' && size < minSize - EPSILON) {
        faults.push(`${id} is ${Math.round(size)} px; the minimum is ${minSize}`);
      }
      if (stimulusRect && isOverlapping(rect, stimulusRect))
        faults.push(`${id} overlaps the stimulus`);
      for (const other of targets.slice(index + 1)) {
        const areRegions = role === 'destination' && other.role === 'destination';
        if (!areRegions && isOverlapping(rect, other.rect))
          faults.push(`${id} overlaps ${other.id}`);
      }
    });
    return faults.map((fault) => `at ${screenSize.width}×${screenSize.height}, ${fault}`);
  });
}
