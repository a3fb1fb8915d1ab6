import { Pressable, StyleSheet, View } from 'react-native';
import { layOutLines, WORD_PADDING_EM, type PageTextLayout } from '@/books/pageLayout';
import { AppText } from '@/components/AppText';
import { getRectStyle } from '@/components/rectStyle';
import { getTextSize } from '@/theme/textSize';
import { colors } from '@/theme/tokens';

interface PageTextProps {
  text: string;
  layout: PageTextLayout;
  spokenWordIndex: number | undefined;
  /** Absent for the narrator's part, which the child is not asked to read. */
  onPressWord?: (wordIndex: number) => void;
}

export function PageText({ text, layout, spokenWordIndex, onPressWord }: PageTextProps) {
  const { lines, lineHeight } = layOutLines(text, layout);
  const { fontSize } = layout;
  const wordStyle = {
    ...getTextSize(fontSize),
    paddingHorizontal: fontSize * WORD_PADDING_EM,
    borderRadius: fontSize * 0.3,
  };

  function renderWord(word: string, wordIndex: number) {
    const isSpoken = wordIndex === spokenWordIndex;
    const renderText = (isPressed: boolean) => (
      <AppText
        key={wordIndex}
        variant="childBody"
        testID={isSpoken ? 'book-spoken-word' : undefined}
        style={[
          styles.word,
          wordStyle,
          !onPressWord && styles.narration,
          (isSpoken || isPressed) && styles.spoken,
        ]}
      >
        {word}
      </AppText>
    );
    if (!onPressWord) return renderText(false);
    return (
      <Pressable
        key={wordIndex}
        testID={`book-word-${wordIndex}`}
        role="button"
        accessibilityLabel={word}
        style={[styles.target, { minWidth: layout.minWordSize }]}
        onPress={() => onPressWord(wordIndex)}
      >
        {({ pressed }) => renderText(pressed)}
      </Pressable>
    );
  }

  return (
    <View testID="book-text" style={[styles.block, getRectStyle(layout.rect)]}>
      {lines.map((words, lineIndex) => {
        const startIndex = lines.slice(0, lineIndex).flat().length;
        return (
          <View key={lineIndex} style={[styles.line, { height: lineHeight }]}>
            {words.map((word, index) => renderWord(word, startIndex + index))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  target: { height: '100%', alignItems: 'center', justifyContent: 'center' },
  word: { overflow: 'hidden', includeFontPadding: false, userSelect: 'none' },
  narration: { color: colors.textSecondary },
  spoken: { color: colors.text, backgroundColor: colors.star },
});
