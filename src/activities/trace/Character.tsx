import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { getRectStyle } from '@/components/rectStyle';
import { VisualView } from '@/components/visuals/VisualView';
import { centerRect } from '@/geometry/rect';
import { colors, palettes, radii } from '@/theme/tokens';
import type { Point } from '@/types/geometry';
import type { Visual } from '@/types/visual';

interface CharacterProps {
  visual: Visual;
  size: number;
  /** In stage pixels. */
  center: DerivedValue<Point>;
  /** Stands on the yellow dot that marks where to start. */
  hasStartDot?: boolean;
}

/** A picture that travels with the ink. */
export function Character({ visual, size, center, hasStartDot }: CharacterProps) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: center.get()[0] }, { translateY: center.get()[1] }],
  }));
  const pictureSize = hasStartDot ? size * 0.78 : size;
  return (
    <Animated.View
      testID="trace-character"
      style={[
        getRectStyle(centerRect([0, 0], { width: size, height: size })),
        hasStartDot && [styles.startDot, { borderWidth: size * 0.11 }],
        positionStyle,
      ]}
    >
      <VisualView visual={visual} width={pictureSize} height={pictureSize} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  startDot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderColor: colors.star,
    backgroundColor: palettes.highlight.tint,
  },
});
