import { memo } from 'react';
import Animated, { useAnimatedStyle, withTiming, type DerivedValue } from 'react-native-reanimated';
import { createRect, getCenter } from '@/geometry/rect';
import { areTargetPropsEqual } from './areTargetPropsEqual';
import { CardView, type CardViewProps } from './CardView';
import type { Drag } from './useBoardGesture';

const SETTLE_TIMING = { duration: 240 };

interface DraggableCardProps extends CardViewProps {
  drag: DerivedValue<Drag | null>;
}

/** A card that follows the drag on the UI thread, then glides to `rect`. */
export const DraggableCard = memo(function DraggableCard({
  drag,
  rect,
  ...cardProps
}: DraggableCardProps) {
  const { targetId } = cardProps;
  const { width, height } = rect;
  const [centerX, centerY] = getCenter(rect);

  const positionStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get();
    if (currentDrag?.targetId !== targetId) {
      return {
        zIndex: 1,
        transform: [
          { translateX: withTiming(centerX, SETTLE_TIMING) },
          { translateY: withTiming(centerY, SETTLE_TIMING) },
        ],
      };
    }
    const { start, current } = currentDrag;
    return {
      zIndex: 2,
      transform: [
        { translateX: centerX + current[0] - start[0] },
        { translateY: centerY + current[1] - start[1] },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        { position: 'absolute', left: -width / 2, top: -height / 2, width, height },
        positionStyle,
      ]}
    >
      <CardView rect={createRect(rect)} {...cardProps} />
    </Animated.View>
  );
}, areTargetPropsEqual);
