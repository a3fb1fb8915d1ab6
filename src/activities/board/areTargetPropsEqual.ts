import { shallow } from 'zustand/vanilla/shallow';
import type { Rect } from '@/types/geometry';
import type { StageStatus } from '../activityViewProps';

interface TargetProps {
  targetId: string;
  rect: Rect;
  status: StageStatus;
}

function flattenProps({ rect, status: { feedback, ...status }, ...props }: TargetProps) {
  const outcome = feedback?.targetId === props.targetId ? feedback.outcome : undefined;
  return { ...props, ...rect, ...status, outcome };
}

/**
 * Every move makes a new layout and a new status. A target renders again only if its own rect, its
 * own feedback or another prop has changed.
 */
export function areTargetPropsEqual(previousProps: TargetProps, nextProps: TargetProps): boolean {
  return shallow(flattenProps(previousProps), flattenProps(nextProps));
}
