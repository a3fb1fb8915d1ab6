import { useCallback, useEffect, useReducer, useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/DoubleTapGuard';
import type { Activity } from '@/types/activity';
import type { Narrator } from '@/types/narration';
import { createRandom } from '@/utils/random';
import { createRounds } from './createRounds';
import { createPlayerState, reducePlayer, type PlayerEvent } from './playerReducer';
import { getResultOverrides, getRound, isAcceptingInput, isCompleted } from './playerState';
import { PlayerView, type PlayerViewOptions } from './PlayerView';
import { useAttemptReport, type AttemptReportOptions } from './useAttemptReport';
import { useStepPlayback } from './useStepPlayback';
import { VerdictProvider } from './VerdictProvider';

interface ActivityPlayerProps extends AttemptReportOptions, PlayerViewOptions {
  activity: Activity;
  seed: number;
  hasDemonstration: boolean;
  narrator: Narrator;
  /** Called after the last item's feedback. */
  onFinish: () => void;
}

export function ActivityPlayer(props: ActivityPlayerProps) {
  const { activity, seed, hasDemonstration, narrator, isForeground, onFinish } = props;
  const [state, dispatch] = useReducer(reducePlayer, seed, () =>
    createPlayerState(activity.type, createRounds(activity, createRandom(seed), hasDemonstration)),
  );
  const recordInteraction = useAttemptReport(
    {
      activityId: activity.id,
      correct: state.correctCount,
      wrong: state.wrongCount,
      completed: isCompleted(state),
      confusions: state.confusions,
      ...getResultOverrides(state),
    },
    props,
  );
  const isTouchingRef = useRef(false);
  // Memoized, because a new function would restart the step.
  const handleStepEnd = useCallback((event: PlayerEvent) => {
    dispatch(event.type === 'stepEnded' ? { ...event, isTouching: isTouchingRef.current } : event);
  }, []);
  const namedTargetId = useStepPlayback(isForeground ? state.step : null, narrator, handleStepEnd);

  useEffect(() => {
    if (state.phase === 'finished') onFinish();
  }, [state.phase, onFinish]);

  // The second half of a double tap that opened the player must not answer the first item.
  const [isOpened, setIsOpened] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsOpened(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function handleInput(event: PlayerEvent) {
    if (!isOpened && event.type === 'acted') return;
    // An action may unmount the touched view, whose touch end event is then lost.
    if (event.type === 'acted') isTouchingRef.current = false;
    recordInteraction();
    dispatch(event);
  }

  function trackTouches({ nativeEvent }: GestureResponderEvent) {
    isTouchingRef.current = nativeEvent.touches.length > 0;
  }

  return (
    <VerdictProvider feedback={state.feedback} isExample={getRound(state).isExample}>
      <PlayerView
        {...props}
        state={state}
        isBusy={!isOpened || !isAcceptingInput(state)}
        namedTargetId={namedTargetId}
        onInput={handleInput}
        onStageTouch={trackTouches}
      />
    </VerdictProvider>
  );
}
