import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Mascot } from '@/components/Mascot';
import { getRectStyle } from '@/components/rectStyle';
import { RoundButton } from '@/components/RoundButton';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import { getCaption } from '@/data/narration/caption';
import { createRect, fitRect } from '@/geometry/rect';
import { getAspectRatio } from '@/geometry/visualSize';
import { palettes, spacing, type Palette } from '@/theme/tokens';
import type { Size } from '@/types/geometry';
import { getElement } from '@/utils/array';
import { getCaptionSize, layOutPlayer } from './playerLayout';
import type { PlayerEvent } from './playerReducer';
import { getItemCount, getPromptCues, getRound, type PlayerState } from './playerState';
import { ProgressDots } from './ProgressDots';
import { RoundStage } from './RoundStage';
import { VisualPanel } from './VisualPanel';

const MAX_SLIDE_ASPECT_RATIO = 1.3;

export interface PlayerViewOptions {
  /** Moves the tracing guides out from under the child's left hand. */
  isLeftHanded?: boolean;
  palette: Palette;
  /** Draws the speech bubble in the footer. */
  renderCaption: (instruction: string, size: Size) => ReactNode;
  onExit: () => void;
}

interface PlayerViewProps extends PlayerViewOptions {
  state: PlayerState;
  isBusy: boolean;
  namedTargetId?: string;
  onInput: (event: PlayerEvent) => void;
  /** Receives every touch event on the stage. */
  onStageTouch: (event: GestureResponderEvent) => void;
}

function getMascotPose(state: PlayerState) {
  if (state.feedback?.outcome === 'solved') return 'cheer';
  if (state.feedback?.outcome === 'wrong') return 'encourage';
  if (state.isIdlePromptPlaying) return 'think';
  return state.phase === 'slides' || getRound(state).isExample ? 'point' : 'idle';
}

export function PlayerView(props: PlayerViewProps) {
  const { state, palette, namedTargetId, onInput, onStageTouch, renderCaption } = props;
  const { headerRect, stageRect, footerRect } = layOutPlayer(
    useWindowDimensions(),
    useSafeAreaInsets(),
  );
  const { roundIndex, slideIndex } = state;
  const round = getRound(state);
  const slide = state.phase === 'slides' ? round.slides[slideIndex] : undefined;
  const instruction = getCaption(getElement(getPromptCues(state), 0).speech);
  const canSkip = Boolean(slide) || round.isExample;
  const buttonSize = useChildTargetSize();
  const captionSize = getCaptionSize(footerRect, canSkip ? buttonSize : 0);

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
          onPress={() => onInput({ type: 'replayRequested' })}
        />
      </View>

      <View style={[styles.bar, styles.footer, getRectStyle(footerRect)]}>
        <Mascot pose={getMascotPose(state)} size={footerRect.height} />
        <View style={styles.caption}>{renderCaption(instruction, captionSize)}</View>
        {canSkip && (
          <RoundButton
            testID="skip-button"
            icon="next"
            palette={palettes.highlight}
            accessibilityLabel="Lanjut"
            onPress={() => onInput({ type: 'skipRequested' })}
          />
        )}
      </View>

      <View
        testID={canSkip ? 'activity-demonstration' : 'activity-stage'}
        aria-busy={props.isBusy}
        style={getRectStyle(stageRect)}
        onTouchStart={onStageTouch}
        onTouchMove={onStageTouch}
        onTouchEnd={onStageTouch}
        onTouchCancel={onStageTouch}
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
            onAction={(action) => onInput({ type: 'acted', roundIndex, action })}
            onTouch={(speech) => onInput({ type: 'touched', speech })}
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
  // The hand passes under the caption.
  footer: { zIndex: 1, alignItems: 'flex-end' },
  caption: { flex: 1, alignItems: 'flex-end', pointerEvents: 'none' },
});
