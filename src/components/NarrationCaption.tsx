import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors, palettes, radii, shadows, sizes, spacing, typography } from '@/theme/tokens';
import { AppText } from './AppText';

const HINT_SIZE = 48;
const TAIL_SIZE = 12;
const BORDER_WIDTH = 2;
/** Longer text is set smaller, so that a story does not cover the activity. */
const LONG_TEXT_LENGTH = 60;

interface NarrationCaptionProps {
  text: string;
  isMuted: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A phone with a silenced speaker, and a plus sign at its volume key. */
function SpeakerHint() {
  return (
    <View testID="speaker-hint" accessible role="img" aria-label="Suara mati">
      <Svg
        width={HINT_SIZE}
        height={HINT_SIZE}
        viewBox="0 0 48 48"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect x={27} y={9} width={5} height={12} rx={2} fill={palettes.success.base} />
        <Rect x={1} y={1} width={28} height={46} rx={6} fill={colors.text} />
        <Rect x={3.5} y={5} width={23} height={37} rx={3} fill={colors.card} />
        <Path d="M7 20.5H11L18 15V33L11 27.5H7Z" fill={colors.text} stroke={colors.text} />
        <Path d="M21 20Q24 24 21 28" fill="none" stroke={colors.text} strokeWidth={1.8} />
        <Path d="M7 14L23 34" stroke={colors.card} strokeWidth={5} />
        <Path d="M7 14L23 34" stroke={colors.accentText} strokeWidth={2.8} />
        <Circle cx={40.5} cy={15} r={7.5} fill={palettes.success.base} />
        <Path d="M37 15H44M40.5 11.5V18.5" stroke={colors.card} strokeWidth={2.4} />
        <Path
          d="M40.5 40V27.5M36 32L40.5 27.5L45 32"
          fill="none"
          stroke={palettes.success.base}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}

/** The narrator's words as a speech bubble. Renders nothing without `text` unless `isMuted`. */
export function NarrationCaption({ text, isMuted, style }: NarrationCaptionProps) {
  if (text === '' && !isMuted) return null;
  return (
    <View testID="narration-caption" style={[styles.bubble, style]}>
      <View style={styles.tail} />
      {isMuted && <SpeakerHint />}
      <View style={styles.textColumn} aria-live="polite">
        {text !== '' && (
          <AppText variant="childBody" style={text.length > LONG_TEXT_LENGTH && styles.longText}>
            {text}
          </AppText>
        )}
        {isMuted && (
          <AppText variant="childBody" style={styles.hintText}>
            Suara mati. Naikkan volume.
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'center',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    maxWidth: '100%',
    paddingVertical: spacing.small,
    paddingHorizontal: spacing.inner,
    borderRadius: radii.panel,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
    boxShadow: shadows.tile,
    pointerEvents: 'none',
  },
  tail: {
    position: 'absolute',
    top: -TAIL_SIZE / 2 - BORDER_WIDTH,
    left: spacing.large,
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    borderTopWidth: BORDER_WIDTH,
    borderLeftWidth: BORDER_WIDTH,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
    transform: [{ rotate: '45deg' }],
  },
  textColumn: { flexShrink: 1, maxWidth: sizes.tabletWidth },
  longText: { ...typography.caption, color: colors.text },
  hintText: { ...typography.caption, color: colors.accentText },
});
