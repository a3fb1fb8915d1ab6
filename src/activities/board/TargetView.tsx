import { memo, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { getRectStyle } from '@/components/rectStyle';
import { useKeyframeStyle } from '@/components/useKeyframeStyle';
import type { Rect } from '@/types/geometry';
import type { StageStatus } from '../activityViewProps';
import { areTargetPropsEqual } from './areTargetPropsEqual';
import { FeedbackBadge } from './FeedbackBadge';

const OUTCOME_ANIMATIONS = {
  neutral: 'bounce',
  correct: 'bounce',
  solved: 'bounce',
  wrong: 'shake',
} as const;

export interface TargetViewProps {
  targetId: string;
  rect: Rect;
  status: StageStatus;
  accessibilityLabel: string;
  style?: ViewStyle;
  children?: ReactNode;
}

/** Positions and labels a target, and animates its feedback. The board's gesture handles touch. */
export const TargetView = memo(function TargetView(props: TargetViewProps) {
  const { targetId, rect, status, accessibilityLabel, style, children } = props;
  const { feedback, isExample } = status;
  const animationStyle = useKeyframeStyle(
    feedback?.targetId === targetId ? OUTCOME_ANIMATIONS[feedback.outcome] : undefined,
  );
  return (
    <Animated.View
      testID={isExample ? undefined : targetId}
      accessible
      role="button"
      accessibilityLabel={accessibilityLabel}
      style={[
        { alignItems: 'center', justifyContent: 'center', ...getRectStyle(rect), ...style },
        animationStyle,
      ]}
    >
      {children}
      <FeedbackBadge targetId={targetId} />
    </Animated.View>
  );
}, areTargetPropsEqual);
