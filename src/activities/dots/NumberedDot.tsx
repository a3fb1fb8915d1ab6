import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Glow } from '@/components/Glow';
import { getRectStyle } from '@/components/rectStyle';
import { useKeyframeStyle } from '@/components/useKeyframeStyle';
import { centerRect } from '@/geometry/rect';
import { colors, palettes, radii, type Palette } from '@/theme/tokens';

interface NumberedDotProps {
  testID?: string;
  number: number;
  x: number;
  y: number;
  diameter: number;
  palette: Palette;
  appearance: 'start' | 'open' | 'joined';
  animation?: 'bounce' | 'shake';
}

export function NumberedDot(props: NumberedDotProps) {
  const { testID, number, x, y, diameter, palette, appearance, animation } = props;
  const animationStyle = useKeyframeStyle(animation);
  const { color, ...discColors } = {
    start: {
      backgroundColor: palettes.highlight.base,
      borderColor: palettes.highlight.edge,
      color: colors.text,
    },
    open: { backgroundColor: palette.tint, borderColor: palette.edge, color: colors.text },
    joined: { backgroundColor: palette.base, borderColor: palette.base, color: palette.text },
  }[appearance];
  const size = { width: diameter, height: diameter };
  const fontSize = diameter * (number < 10 ? 0.64 : 0.54);

  return (
    <View style={[styles.center, getRectStyle(centerRect([x, y], size))]}>
      {appearance === 'start' && <Glow size={diameter * 2.4} />}
      <Animated.View
        testID={testID}
        accessible
        role="button"
        accessibilityLabel={`Titik ${number}${appearance === 'joined' ? ', tersambung' : ''}`}
        style={[styles.center, styles.disc, size, discColors, animationStyle]}
      >
        <AppText
          variant="childTitle"
          style={[styles.label, { color, fontSize, lineHeight: fontSize * 1.25 }]}
        >
          {number}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radii.full, borderWidth: 2 },
  label: { includeFontPadding: false, userSelect: 'none' },
});
