import { StyleSheet, View } from 'react-native';
import { SPEAKER_HINT_TEXT, SpeakerHint } from '@/components/SpeakerHint';
import { VisualView } from '@/components/visuals/VisualView';
import { layOutText } from '@/geometry/textLayout';
import { useNarrationStatus } from '@/hooks/useNarrationStatus';
import { colors, radii, shadows } from '@/theme/tokens';
import type { Size } from '@/types/geometry';

const BORDER_WIDTH = 2;
/** The hint's text is left out if the narrator's words would fall below this font size. */
const MIN_FONT_SIZE = 13;

interface PlayerCaptionProps {
  instruction: string;
  size: Size;
}

/** A `FallbackCaption` whose text shrinks to fit `size`, so that it never covers an answer. */
export function PlayerCaption({ instruction, size: { width, height } }: PlayerCaptionProps) {
  const { caption, isMuted, isAudioMissing } = useNarrationStatus();
  if (!isMuted && !isAudioMissing) return null;

  const text = caption || instruction;
  const padding = height * 0.08;
  const hintSize = isMuted ? Math.min(height * 0.62, width * 0.17) : 0;
  const maxFontSize = 13 + Math.min(height, width / 3) * 0.08;
  const textWidth = width - hintSize - 3 * padding - 2 * BORDER_WIDTH;
  const innerHeight = height - padding - 2 * BORDER_WIDTH;
  const sharedBounds = { width: textWidth, height: innerHeight - maxFontSize * 0.9 };
  const hasHintText = isMuted && layOutText(text, sharedBounds).fontSize >= MIN_FONT_SIZE;

  return (
    <View testID="narration-caption" style={[styles.bubble, { width, height, gap: padding }]}>
      {isMuted && <SpeakerHint size={hintSize} />}
      <View aria-live="polite">
        <VisualView
          visual={{ kind: 'text', text }}
          width={textWidth}
          height={hasHintText ? sharedBounds.height : innerHeight}
          maxFontSize={maxFontSize}
        />
        {hasHintText && (
          <VisualView
            visual={{ kind: 'text', text: SPEAKER_HINT_TEXT, color: colors.accentText }}
            width={textWidth}
            height={innerHeight - sharedBounds.height}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.panel,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
    boxShadow: shadows.tile,
  },
});
