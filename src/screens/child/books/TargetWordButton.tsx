import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { VerdictBadge } from '@/activities/board/FeedbackBadge';
import { Picture } from '@/components/Picture';
import { RaisedButton } from '@/components/RaisedButton';
import { getRectStyle } from '@/components/rectStyle';
import { useKeyframeStyle } from '@/components/useKeyframeStyle';
import { VisualView } from '@/components/visuals/VisualView';
import { colors, palettes, radii } from '@/theme/tokens';
import type { Rect } from '@/types/geometry';

const CONFIRMED_PALETTE = {
  ...palettes.success,
  base: palettes.success.tint,
  edge: palettes.success.base,
  text: colors.text,
};

interface TargetWordButtonProps {
  word: string;
  rect: Rect;
  isAwaitingTap: boolean;
  isConfirmed: boolean;
  onPress: () => void;
}

/** The one word that the child reads on a narrated page. */
export function TargetWordButton({
  word,
  rect,
  isAwaitingTap,
  isConfirmed,
  onPress,
}: TargetWordButtonProps) {
  const bounceStyle = useKeyframeStyle(isConfirmed ? 'bounce' : undefined);
  const openPalette = isAwaitingTap
    ? palettes.highlight
    : { ...palettes.neutral, base: palettes.neutral.tint };
  const handSize = rect.height * 0.7;
  return (
    <Animated.View style={[getRectStyle(rect), bounceStyle]}>
      <RaisedButton
        testID="book-target-word"
        accessibilityLabel={word}
        palette={isConfirmed ? CONFIRMED_PALETTE : openPalette}
        radius={radii.answer}
        depth={6}
        style={styles.button}
        onPress={onPress}
      >
        <VisualView
          visual={{ kind: 'text', text: word }}
          width={rect.width * 0.8}
          height={rect.height * 0.8}
        />
      </RaisedButton>
      {isAwaitingTap && (
        <View
          testID="book-target-hand"
          style={[styles.hand, { right: -handSize * 0.4, bottom: -handSize * 0.4 }]}
        >
          <Picture pictureKey="ui_hand" size={handSize} />
        </View>
      )}
      {isConfirmed && <VerdictBadge isSolved />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  hand: { position: 'absolute', pointerEvents: 'none' },
});
