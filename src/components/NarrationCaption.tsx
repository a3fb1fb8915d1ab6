import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radii, shadows, sizes, spacing, typography } from '@/theme/tokens';
import { AppText } from './AppText';
import { SPEAKER_HINT_TEXT, SpeakerHint } from './SpeakerHint';

/** With two lines and the speaker hint on a phone, for layouts that reserve room. */
export const TYPICAL_CAPTION_HEIGHT = 92;

const HINT_SIZE = 48;
const TABLET_SCALE = 1.4;
const TAIL_SIZE = 12;
const BORDER_WIDTH = 2;
/** Longer text is set smaller, so that a story does not cover the activity. */
const LONG_TEXT_LENGTH = 60;

interface NarrationCaptionProps {
  text: string;
  isMuted: boolean;
  style?: StyleProp<ViewStyle>;
}

function scaleTextStyle(style: { fontSize: number; lineHeight: number }, scale: number) {
  return {
    fontSize: Math.round(style.fontSize * scale),
    lineHeight: Math.round(style.lineHeight * scale),
  };
}

/** The narrator's words as a speech bubble. Renders nothing without `text` unless `isMuted`. */
export function NarrationCaption({ text, isMuted, style }: NarrationCaptionProps) {
  const { width, height } = useWindowDimensions();
  if (text === '' && !isMuted) return null;

  const scale = Math.min(width, height) < sizes.tabletWidth ? 1 : TABLET_SCALE;
  const textStyle = text.length > LONG_TEXT_LENGTH ? typography.caption : typography.childBody;
  return (
    <View
      testID="narration-caption"
      style={[
        styles.bubble,
        { gap: spacing.small * scale, paddingHorizontal: spacing.inner * scale },
        style,
      ]}
    >
      <View style={styles.tail} />
      {isMuted && <SpeakerHint size={HINT_SIZE * scale} />}
      <View style={[styles.textColumn, { maxWidth: sizes.tabletWidth * scale }]} aria-live="polite">
        {text !== '' && (
          <AppText variant="childBody" style={scaleTextStyle(textStyle, scale)}>
            {text}
          </AppText>
        )}
        {isMuted && (
          <AppText
            variant="childBody"
            style={[styles.hintText, scaleTextStyle(typography.caption, scale)]}
          >
            {SPEAKER_HINT_TEXT}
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
    maxWidth: '100%',
    paddingVertical: spacing.small,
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
  textColumn: { flexShrink: 1 },
  hintText: { color: colors.accentText },
});
