import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { ActivityView } from '@/activities/ActivityView';
import type { ActivityViewProps, PointerDrag } from '@/activities/activityViewProps';
import { getStageScale } from '@/activities/board/stageRegions';
import { getDefinition } from '@/activities/definitions';
import type { Palette } from '@/theme/tokens';
import type { ActivityType } from '@/types/activity';
import type { Size } from '@/types/geometry';
import type { Round } from './createRounds';
import { Hand } from './Hand';
import { getRound, isHandVisible, type PlayerState } from './playerState';
import { TargetRing } from './TargetRing';
import { VisualPanel } from './VisualPanel';

interface RoundStageProps extends Pick<ActivityViewProps, 'onAction' | 'onTouch'> {
  playerState: PlayerState;
  stageSize: Size;
  palette: Palette;
  namedTargetId?: string;
  isLeftHanded?: boolean;
}

/** The compiler's own memoization would lay out the stage again for every player event. */
function useStageLayout(
  type: ActivityType,
  { item, state }: Round,
  { width, height }: Size,
  isLeftHanded?: boolean,
) {
  return useMemo(
    () => getDefinition(type).layOutStage(item, state, { width, height }, isLeftHanded),
    [type, item, state, width, height, isLeftHanded],
  );
}

/** One item: its stimulus, its type's view, and the hints that the player draws over them. */
export function RoundStage(props: RoundStageProps) {
  const { playerState, stageSize, palette, namedTargetId, onAction, onTouch } = props;
  const { type, phase, feedback, isIdlePromptPlaying, replayCount } = playerState;
  const { item, state, isExample } = getRound(playerState);
  const definition = getDefinition(type);
  const layout = useStageLayout(type, getRound(playerState), stageSize, props.isLeftHanded);
  const handDrag = useSharedValue<PointerDrag | null>(null);

  const solvedStimulus = feedback?.outcome === 'solved' ? item.solvedStimulus : undefined;
  const stimulus = solvedStimulus ?? item.stimulus;
  const handPath = isHandVisible(playerState)
    ? definition.getPointerPath(layout, definition.getNextAction(item, state))
    : null;

  return (
    <>
      {stimulus && layout.stimulusRect && (
        <VisualPanel
          key={solvedStimulus ? phase : replayCount}
          visual={stimulus}
          rect={layout.stimulusRect}
        />
      )}
      <ActivityView
        type={type}
        item={item}
        state={state}
        layout={layout}
        status={{ palette, feedback, isExample, handDrag }}
        onAction={onAction}
        onTouch={onTouch}
      />
      {layout.targets
        .filter(({ id }) => (namedTargetId ? id === namedTargetId : isIdlePromptPlaying))
        .map(({ id, rect }) => (
          <TargetRing key={id} rect={rect} isPulsing={!namedTargetId} />
        ))}
      {handPath && (
        <Hand
          key={handPath.join()}
          path={handPath}
          size={84 * getStageScale(stageSize)}
          handDrag={isExample ? handDrag : undefined}
        />
      )}
    </>
  );
}
