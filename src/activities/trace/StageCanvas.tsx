import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import type { Size } from '@/types/geometry';

/**
 * One layer of round-ended lines, in stage pixels. Android redraws a whole `Svg` when any child
 * changes, so what changes during a touch gets a layer of its own.
 */
export function StageCanvas({ size, children }: { size: Size; children: ReactNode }) {
  return (
    <View style={styles.layer}>
      <Svg width={size.width} height={size.height}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LivePathProps {
  pathData: DerivedValue<string>;
  color: string;
  width: number;
  testID?: string;
}

/** A line that the UI thread changes without a React render. */
export function LivePath({ pathData, color, width, testID }: LivePathProps) {
  const animatedProps = useAnimatedProps(() => ({ d: pathData.get() }));
  return (
    <AnimatedPath
      testID={testID}
      animatedProps={animatedProps}
      stroke={color}
      strokeWidth={width}
    />
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
