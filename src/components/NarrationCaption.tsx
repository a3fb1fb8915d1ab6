import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, shadows, sizes, spacing, typography } from '@/theme/tokens';
import { AppText } from './AppText';
import { SPEAKER_HINT_TEXT, SpeakerHint } from './SpeakerHint';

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

/** The narrator's words as a speech bubble. Renders nothing without `text` unless `isMuted`. */
export function NarrationCaption({ text, isMuted, style }: NarrationCaptionProps) {
  if (text === '' && !isMuted) return null;
  return (
    <View testID="narration-caption" style={[styles.bubble, style]}>
      <View style={styles.tail} />
      {isMuted && <SpeakerHint size={HINT_SIZE} />}
      <View style={styles.textColumn} aria-live="polite">
        {text !== '' && (
          <AppText variant="childBody" style={text.length > LONG_TEXT_LENGTH && styles.longText}>
            {text}
          </AppText>
        )}
        {isMuted && (
          <AppText variant="childBody" style={styles.hintText}>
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
