import { useState } from 'react';
import { ActivityPlayer } from '@/activityPlayer/ActivityPlayer';
import { restoreColoringDraft } from '@/activityPlayer/restoreColoringDraft';
import { getActivity, getUnit } from '@/curriculum/catalog';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useNarrator } from '@/hooks/useNarrator';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import type { Attempt } from '@/progress/progressDocument';
import { getActivityStars } from '@/progress/stars';
import { subjectPalettes } from '@/theme/tokens';
import type { AttemptTime } from '@/types/attempt';
import { ActivityBackground } from './ActivityBackground';
import { PlayerCaption } from './PlayerCaption';
import { SystemBackGuard } from './SystemBackGuard';

/** A child who has earned this many stars in an activity no longer needs its demonstration. */
const STARS_TO_SKIP_DEMONSTRATION = 2;

interface ActivityAttemptProps {
  activityId: string;
  initialTime?: AttemptTime;
  onFinish: (attempt: Attempt) => void;
  onExit: () => void;
}

/** Connects one run of the player to the stores. */
export function ActivityAttempt({
  activityId,
  initialTime,
  onFinish,
  onExit,
}: ActivityAttemptProps) {
  const { clock, seedSource } = useServices();
  const progressStore = useStores().progress;
  const { name, handedness } = useActiveProfile();
  const [activity] = useState(() =>
    restoreColoringDraft(getActivity(activityId, name), progressStore.getState().progress),
  );
  const [seed] = useState(() => seedSource.createSeed());
  const [bestStars] = useState(() =>
    getActivityStars(progressStore.getState().progress, activityId),
  );
  const [attempt, setAttempt] = useState<Attempt>();
  const unit = getUnit(activity.unitId);

  return (
    <ActivityBackground subjectId={unit.subjectId}>
      <ActivityPlayer
        activity={activity}
        seed={seed}
        isLeftHanded={handedness === 'left'}
        hasDemonstration={bestStars < STARS_TO_SKIP_DEMONSTRATION}
        palette={subjectPalettes[unit.subjectId]}
        narrator={useNarrator()}
        clock={clock}
        initialTime={initialTime}
        isForeground={useIsForeground()}
        renderCaption={(instruction, size) => (
          <PlayerCaption instruction={instruction} size={size} />
        )}
        onCheckpoint={(result) => progressStore.getState().saveCheckpoint(result, unit)}
        onAttemptEnd={(result) => setAttempt(progressStore.getState().recordAttempt(result, unit))}
        onFinish={() => attempt && onFinish(attempt)}
        onExit={onExit}
      />
      <SystemBackGuard />
    </ActivityBackground>
  );
}
