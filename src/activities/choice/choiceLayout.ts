import { layOutGrid } from '@/geometry/grid';
import type { Rect, Size } from '@/types/geometry';
import type { Card } from '@/types/items/item';
import type { Target } from '../activityDefinition';
import { getMaxStretch } from '../board/cardMetrics';
import { getMaxAspectRatio, getStageScale } from '../board/stageRegions';

export function getOptionId(optionIndex: number): string {
  return `choice-option-${optionIndex}`;
}

export function layOutOptions(options: readonly Card[], bounds: Rect, stageSize: Size): Target[] {
  const scale = getStageScale(stageSize);
  return layOutGrid(options.length, bounds, {
    gap: 14 * scale,
    aspectRatio: getMaxAspectRatio(options),
    maxCellHeight: 210 * scale,
    maxStretch: getMaxStretch(options, 1.3),
  }).map((rect, index) => ({ id: getOptionId(index), rect, role: 'button' }));
}
