import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import { getAllUnits } from '@/curriculum/catalog';
import { selectSessionActivity, SESSION_LENGTH } from '@/dailySession/selectSessionActivity';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useIsTimeLimitReached } from '@/hooks/useIsTimeLimitReached';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { useTierAccess } from '@/hooks/useTierAccess';
import { getLocalDay } from '@/progress/localDay';
import type { Attempt } from '@/progress/progressDocument';
import { ActivityAttempt } from './activity/ActivityAttempt';
import { ActivityResult } from './activity/ActivityResult';
import { SessionEnd } from './session/SessionEnd';
import { SessionSteps } from './session/SessionSteps';

export function DailySessionScreen() {
  const navigation = useNavigation();
  const { clock } = useServices();
  const progressStore = useStores().progress;
  const { levelId } = useActiveProfile();
  const canAccessTier = useTierAccess();
  const isTimeLimitReached = useIsTimeLimitReached();

  function selectActivity(playedIds: readonly string[]): string {
    const { progress } = progressStore.getState();
    const unlockedUnits = getAllUnits().filter((unit) => canAccessTier(unit.tier));
    const today = getLocalDay(clock.getTime());
    return selectSessionActivity({ progress, unlockedUnits, levelId, today }, playedIds);
  }

  const [activityIds, setActivityIds] = useState(() => [selectActivity([])]);
  const [attempts, setAttempts] = useState<Attempt[]>([]);
  const [isEnded, setIsEnded] = useState(false);
  const openActivityId = activityIds[attempts.length];
  const lastAttempt = attempts.at(-1);
  useDoubleTapGuard(openActivityId ?? isEnded);

  function continueSession() {
    if (attempts.length === SESSION_LENGTH) setIsEnded(true);
    else if (isTimeLimitReached) navigation.goBack();
    else setActivityIds([...activityIds, selectActivity(activityIds)]);
  }

  if (openActivityId) {
    return (
      <ActivityAttempt
        key={openActivityId}
        activityId={openActivityId}
        onFinish={(attempt) => setAttempts([...attempts, attempt])}
        onExit={navigation.goBack}
      />
    );
  }
  return lastAttempt && !isEnded ? (
    <ActivityResult attempt={lastAttempt} onContinue={continueSession} onExit={navigation.goBack}>
      <SessionSteps attempts={attempts} />
    </ActivityResult>
  ) : (
    <SessionEnd attempts={attempts} onExit={navigation.goBack} />
  );
}
