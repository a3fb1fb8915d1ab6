import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { NarrationCaption, TYPICAL_CAPTION_HEIGHT } from '@/components/NarrationCaption';
import { ParentsPicture } from '@/components/ParentsPicture';
import { Picture } from '@/components/Picture';
import { spellNumber } from '@/data/numberWords';
import { useStores } from '@/hooks/useStores';
import { MAX_FAILURE_COUNT } from '@/parentLock/cooldown';
import { MAX_ANSWER_LENGTH } from '@/parentLock/lockPrompt';
import { NumberPad } from '@/parentLock/NumberPad';
import { getTextSize } from '@/theme/textSize';
import { colors, radii, spacing, typography } from '@/theme/tokens';
import { ParentFormPage } from './ParentFormPage';

/** Of the window width. The longest prompt fits one line, so a new prompt does not move the keys. */
const PROMPT_FONT_FRACTION = 0.068;
/** Keeps the prompt, the answer and the keys in view together. */
const MAX_FONT_SCALE = 1.4;
/** The header, the card and the keys. */
const FORM_HEIGHT = 670;

interface ParentLockFormProps {
  /** The narrator's words, while they cannot be heard. */
  caption?: string;
  onBack: () => void;
  onUnlock?: () => void;
}

export function ParentLockForm({ caption, onBack, onUnlock }: ParentLockFormProps) {
  const { prompt, failureCount, cooldownSeconds, submitAnswer } = useStore(useStores().parentLock);
  const [digits, setDigits] = useState('');
  const { width, height } = useWindowDimensions();
  const hasCaptionBubble = caption !== undefined && height >= FORM_HEIGHT + TYPICAL_CAPTION_HEIGHT;
  // In a short window, a bubble would push the keys out of view.
  const subtitle = hasCaptionBubble ? undefined : caption;
  const promptFontSize = Math.min(typography.title.fontSize, width * PROMPT_FONT_FRACTION);
  const hasCooldown = cooldownSeconds > 0;

  function submitDigits() {
    setDigits('');
    if (submitAnswer(Number(digits))) onUnlock?.();
  }

  return (
    <ParentFormPage
      title="Khusus orang tua"
      subtitle={subtitle}
      headerPicture={!subtitle && <ParentsPicture height={Math.min(width, height) * 0.12} />}
      mascotPose="think"
      reservedHeight={FORM_HEIGHT + (hasCaptionBubble ? TYPICAL_CAPTION_HEIGHT : 0)}
      onBack={onBack}
      testID="parent-lock"
    >
      {hasCaptionBubble && <NarrationCaption text={caption} isMuted={false} />}
      <Card>
        <View style={styles.instructionRow}>
          <Picture pictureKey="ui_padlock" size={44} />
          <AppText
            variant="body"
            aria-live="polite"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.instruction, failureCount > 0 && styles.error]}
            testID="parent-lock-message"
          >
            {getInstruction(failureCount)}
          </AppText>
        </View>
        <AppText
          variant="title"
          style={[styles.centered, getTextSize(promptFontSize)]}
          testID="parent-lock-prompt"
        >
          {prompt.map((factor) => spellNumber(factor)).join(' kali ')}
        </AppText>
        <View style={styles.answerField}>
          {hasCooldown ? (
            // Every key is disabled, so the timer is what a keyboard can focus to scroll the page.
            <View accessible role="timer" tabIndex={0}>
              <AppText
                variant="section"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.centered}
                testID="parent-lock-cooldown"
              >
                Coba lagi dalam {cooldownSeconds} detik
              </AppText>
            </View>
          ) : (
            <AppText
              variant={digits ? 'title' : 'body'}
              aria-live="polite"
              testID="parent-lock-answer"
            >
              {digits || 'Jawaban'}
            </AppText>
          )}
        </View>
      </Card>
      <NumberPad
        disabled={hasCooldown}
        hasInput={digits !== ''}
        onDigit={(digit) => setDigits((typed) => (typed + digit).slice(0, MAX_ANSWER_LENGTH))}
        onDelete={() => setDigits((typed) => typed.slice(0, -1))}
        onSubmit={submitDigits}
      />
    </ParentFormPage>
  );
}

function getInstruction(failureCount: number): string {
  if (failureCount === 0) return 'Ayah atau Bunda, ketik hasil perkalian ini untuk masuk.';
  if (failureCount >= MAX_FAILURE_COUNT) return 'Tiga jawaban belum tepat. Tunggu sebentar, ya.';
  return `Belum tepat. Coba soal baru ini (sisa ${MAX_FAILURE_COUNT - failureCount} kesempatan).`;
}

const styles = StyleSheet.create({
  instructionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  instruction: { flex: 1 },
  error: { color: colors.danger },
  centered: { textAlign: 'center' },
  answerField: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 52,
    borderRadius: radii.answer,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
