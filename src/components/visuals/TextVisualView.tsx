import { StyleSheet, Text } from 'react-native';
import { layOutText, LINE_HEIGHT_EM } from '@/geometry/textLayout';
import { colors } from '@/theme/tokens';
import type { Size } from '@/types/geometry';
import type { TextVisual } from '@/types/visual';
import { AppText } from '../AppText';

interface TextVisualViewProps extends Size {
  visual: TextVisual;
  maxFontSize?: number;
}

export function TextVisualView({ visual, width, height, maxFontSize }: TextVisualViewProps) {
  const { fontSize, lines } = layOutText(visual.text, { width, height }, maxFontSize);
  // Each line break replaces one space, so highlightRange still applies.
  const text = lines.join('\n');
  const [start, end] = visual.highlightRange ?? [0, 0];
  return (
    <AppText
      variant="childBody"
      style={[
        styles.text,
        {
          // The spare width stops the platform from wrapping a line again.
          width: width + fontSize / 2,
          fontSize,
          lineHeight: fontSize * LINE_HEIGHT_EM,
          color: visual.color ?? colors.text,
        },
      ]}
    >
      {text.slice(0, start)}
      {end > start && <Text style={styles.highlight}>{text.slice(start, end)}</Text>}
      {text.slice(end)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', includeFontPadding: false, userSelect: 'none' },
  highlight: { color: colors.accentText },
});
