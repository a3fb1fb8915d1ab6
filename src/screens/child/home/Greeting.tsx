import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { measureBoldText } from '@/geometry/textLayout';
import { getTextSize } from '@/theme/textSize';
import { colors, radii, shadows } from '@/theme/tokens';
import { clampValue } from '@/utils/clampValue';

const HORIZONTAL_PADDING_EM = 0.6;
/** A word that is too wide at this size wraps. */
const MIN_FONT_SIZE = 11;
const TAIL_SIZE = 14;

interface GreetingProps {
  name: string;
  maxWidth: number;
  maxFontSize: number;
}

/** The mascot's speech bubble, with its tail on the left. */
export function Greeting({ name, maxWidth, maxFontSize }: GreetingProps) {
  const text = `Halo, ${name}!`;
  // The text takes two lines at most, and its longest word must fit on one.
  const lineWidthEm = Math.max(
    measureBoldText(text) * 0.7,
    ...text.split(' ').map(measureBoldText),
  );
  const fittingFontSize = maxWidth / (lineWidthEm + 2 * HORIZONTAL_PADDING_EM);
  const fontSize = clampValue(Math.floor(fittingFontSize), MIN_FONT_SIZE, maxFontSize);
  return (
    <View
      style={[
        styles.bubble,
        {
          maxWidth,
          paddingHorizontal: fontSize * HORIZONTAL_PADDING_EM,
          paddingVertical: fontSize * 0.45,
        },
      ]}
    >
      <View style={styles.tail} />
      <AppText
        variant="childTitle"
        role="heading"
        style={[styles.text, getTextSize(fontSize)]}
        testID="greeting"
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    justifyContent: 'center',
    borderRadius: radii.panel,
    backgroundColor: colors.card,
    boxShadow: shadows.scenery,
  },
  tail: {
    position: 'absolute',
    left: 2 - TAIL_SIZE / 2,
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    borderRadius: 3,
    backgroundColor: colors.card,
    transform: [{ rotate: '45deg' }],
  },
  text: { textAlign: 'center' },
});
