import { selectionAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';
import type { Narrator } from '@/types/narration';
import type { PlayerEvent } from './playerReducer';
import type { Step } from './playerState';

/** Plays `step`, then dispatches `stepEnded`. Returns the id of the target being named. */
export function useStepPlayback(
  step: Step | null,
  narrator: Narrator,
  dispatch: (event: PlayerEvent) => void,
): string | undefined {
  const [namedTarget, setNamedTarget] = useState<{ step: Step; targetId: string }>();

  useEffect(() => {
    if (!step) return;
    let isCancelled = false;
    let timeoutId: ReturnType<typeof setTimeout>;
    const minDuration = new Promise((resolve) => {
      timeoutId = setTimeout(resolve, step.minDurationMs);
    });

    const playStep = async () => {
      if (step.effectId) narrator.playEffect(step.effectId);
      if (step.effectId === 'correct') void selectionAsync();
      for (const { speech, targetId } of step.cues) {
        if (isCancelled) return;
        if (targetId) setNamedTarget({ step, targetId });
        if (speech.length > 0) await narrator.playUtterance(speech);
      }
      await minDuration;
      if (!isCancelled) dispatch({ type: 'stepEnded', step });
    };
    void playStep();

    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
      narrator.cancelUtterance();
    };
  }, [step, narrator, dispatch]);

  return namedTarget?.step === step ? namedTarget.targetId : undefined;
}
