import { useCallback, useEffect, useReducer, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/DoubleTapGuard';
import { Mascot } from '@/components/Mascot';
import { getRectStyle } from '@/components/rectStyle';
import { RoundButton } from '@/components/RoundButton';
import { getCaption } from '@/data/narration/caption';
import { createRect, fitRect } from '@/geometry/rect';
import { getAspectRatio } from '@/geometry/visualSize';
import { palettes, spacing, type Palette } from '@/theme/tokens';
import type { Activity } from '@/types/activity';
import type { Coloring } from '@/types/attempt';
import type { Narrator } from '@/types/narration';
import { getElement } from '@/utils/array';
import { createRandom } from '@/utils/random';
import { createRounds } from './createRounds';
import { layOutPlayer } from './playerLayout';
import { createPlayerState, reducePlayer, type PlayerEvent } from './playerReducer';
import {
  getItemCount,
  getPromptCues,
  getResultOverrides,
  getRound,
  isAcceptingInput,
  isCompleted,
  type PlayerState,
} from './playerState';
import { ProgressDots } from './ProgressDots';
import { RoundStage } from './RoundStage';
import { useAttemptReport, type AttemptReportOptions } from './useAttemptReport';
import { useColoringDraft } from './useColoringDraft';
import { useStepPlayback } from './useStepPlayback';
import { VisualPanel } from './VisualPanel';

const MAX_SLIDE_ASPECT_RATIO = 1.3;

interface ActivityPlayerProps extends AttemptReportOptions {
  activity: Activity;
  seed: number;
  hasDemonstration: boolean;
  /** Moves the tracing guides out from under the child's left hand. */
  isLeftHanded?: boolean;
  palette: Palette;
  narrator: Narrator;
  /** Draws the speech bubble beside the mascot. */
  renderCaption: (instruction: string) => ReactNode;
  onColoringDraft: (coloring: Coloring) => void;
  /** Called after the last item's feedback. */
  onFinish: () => void;
  onExit: () => void;
}

function getMascotPose(state: PlayerState) {
  if (state.feedback?.outcome === 'solved') return 'cheer';
  if (state.feedback?.outcome === 'wrong') return 'encourage';
  if (state.isIdlePromptPlaying) return 'think';
  return state.phase === 'slides' || getRound(state).isExample ? 'point' : 'idle';
}

export function ActivityPlayer(props: ActivityPlayerProps) {
  const { activity, seed, hasDemonstration, palette, narrator, isForeground, onFinish } = props;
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
  useColoringDraft(state, isForeground, props.onColoringDraft);
  const isTouchingRef = useRef(false);
  // Memoized, because a new function would restart the step.
  const handleStepEnd = useCallback((event: PlayerEvent) => {
    dispatch(event.type === 'stepEnded' ? { ...event, isTouching: isTouchingRef.current } : event);
  }, []);
  const namedTargetId = useStepPlayback(isForeground ? state.step : null, narrator, handleStepEnd);
  const { headerRect, stageRect, footerRect } = layOutPlayer(
    useWindowDimensions(),
    useSafeAreaInsets(),
  );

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

  const { roundIndex, slideIndex } = state;
  const round = getRound(state);
  const slide = state.phase === 'slides' ? round.slides[slideIndex] : undefined;
  const instruction = getCaption(getElement(getPromptCues(state), 0).speech);

  return (
    <GestureHandlerRootView testID="activity-player" style={styles.player}>
      <View style={[styles.bar, getRectStyle(headerRect)]}>
        <RoundButton
          testID="activity-exit"
          icon="back"
          accessibilityLabel="Kembali"
          onPress={props.onExit}
        />
        <ProgressDots
          accessibilityLabel="Soal yang sudah selesai"
          itemCount={getItemCount(state)}
          solvedCount={state.correctCount}
          dotSize={headerRect.height * 0.32}
          palette={palette}
        />
        <RoundButton
          testID="replay-button"
          icon="speaker"
          palette={palette}
          accessibilityLabel="Dengarkan lagi"
          onPress={() => handleInput({ type: 'replayRequested' })}
        />
      </View>

      <View style={[styles.bar, styles.footer, getRectStyle(footerRect)]}>
        <Mascot pose={getMascotPose(state)} size={footerRect.height} />
        <View style={styles.caption}>{props.renderCaption(instruction)}</View>
        {(slide || round.isExample) && (
          <RoundButton
            testID="skip-button"
            icon="next"
            palette={palettes.highlight}
            accessibilityLabel="Lanjut"
            onPress={() => handleInput({ type: 'skipRequested' })}
          />
        )}
      </View>

      <View
        testID={slide || round.isExample ? 'activity-demonstration' : 'activity-stage'}
        aria-busy={!isOpened || !isAcceptingInput(state)}
        style={getRectStyle(stageRect)}
        onTouchStart={trackTouches}
        onTouchMove={trackTouches}
        onTouchEnd={trackTouches}
        onTouchCancel={trackTouches}
      >
        {slide ? (
          <VisualPanel
            key={`${roundIndex}-${slideIndex}-${state.replayCount}`}
            visual={slide.visual}
            rect={fitRect(
              { width: Math.min(getAspectRatio(slide.visual), MAX_SLIDE_ASPECT_RATIO), height: 1 },
              createRect(stageRect),
            )}
          />
        ) : (
          <RoundStage
            key={roundIndex}
            playerState={state}
            stageSize={stageRect}
            palette={palette}
            namedTargetId={namedTargetId}
            isLeftHanded={props.isLeftHanded}
            onAction={(action) => handleInput({ type: 'acted', roundIndex, action })}
            onTouch={(speech) => handleInput({ type: 'touched', speech })}
          />
        )}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, overflow: 'hidden' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
  // A long caption grows upwards over the stage, which must still receive the touches.
  footer: { zIndex: 1, alignItems: 'flex-end', pointerEvents: 'box-none' },
  caption: { flex: 1, pointerEvents: 'none' },
});
