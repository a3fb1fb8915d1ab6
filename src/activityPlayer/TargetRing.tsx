import Animated from 'react-native-reanimated';
import { getCardRadius } from '@/activities/board/cardMetrics';
import { getRectStyle } from '@/components/rectStyle';
import { useKeyframeStyle } from '@/components/useKeyframeStyle';
import { insetRect } from '@/geometry/rect';
import { colors } from '@/theme/tokens';
import type { Rect } from '@/types/geometry';

const RING_WIDTH = 6;

/** The firefly's light around a target. */
export function TargetRing({ rect, isPulsing }: { rect: Rect; isPulsing: boolean }) {
  const pulseStyle = useKeyframeStyle(isPulsing ? 'pulse' : undefined);
  return (
    <Animated.View
      testID="target-ring"
      style={[
        {
          ...getRectStyle(insetRect(rect, -RING_WIDTH + 1)),
          borderRadius: getCardRadius(rect) + RING_WIDTH,
          borderWidth: RING_WIDTH,
          borderColor: colors.star,
          pointerEvents: 'none',
        },
        pulseStyle,
      ]}
    />
  );
}
