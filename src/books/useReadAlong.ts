import { useEffect, useState } from 'react';
import { getAudioKey } from '@/data/narration/audioKey';
import type { Narrator, PositionListener } from '@/types/narration';
import { getElement } from '@/utils/array';
import type { ReaderEvent, ReaderSpeech } from './readerReducer';
import { WORD_START_FRACTIONS } from './wordTimings.generated';

/** Plays `speech`, then dispatches `speechEnded`. Returns the index of the word being spoken. */
export function useReadAlong(
  speech: ReaderSpeech | null,
  narrator: Narrator,
  dispatch: (event: ReaderEvent) => void,
): number | undefined {
  const [position, setPosition] = useState<{ speech: ReaderSpeech; wordIndex: number }>();

  useEffect(() => {
    if (!speech) return;
    const startFractions = WORD_START_FRACTIONS[getAudioKey(getElement(speech.utterance, 0))] ?? [];
    let nextIndex = 1;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    // The player reports a few times a second. A timer covers the words between two reports.
    const scheduleNextWord: PositionListener = (positionMs, durationMs) => {
      clearTimeout(timeoutId);
      const startFraction = startFractions[nextIndex];
      if (startFraction === undefined) return;
      const delayMs = Math.max(0, startFraction * durationMs - positionMs);
      timeoutId = setTimeout(() => {
        setPosition({ speech, wordIndex: nextIndex });
        nextIndex += 1;
        scheduleNextWord(positionMs + delayMs, durationMs);
      }, delayMs);
    };

    if (speech.kind === 'targetWord') narrator.playEffect('correct');
    void narrator.playUtterance(speech.utterance, scheduleNextWord).then((isCompleted) => {
      if (isCompleted) dispatch({ type: 'speechEnded', speech });
    });
    return () => {
      clearTimeout(timeoutId);
      setPosition(undefined);
      narrator.cancelUtterance();
    };
  }, [speech, narrator, dispatch]);

  return position && position.speech === speech ? position.wordIndex : speech?.wordIndex;
}
