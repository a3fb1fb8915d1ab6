import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import { useIsTimeLimitReached } from '@/hooks/useIsTimeLimitReached';
import type { Attempt } from '@/progress/progressDocument';
import type { ScreenProps } from '@/types/navigation';
import { ActivityAttempt } from './activity/ActivityAttempt';
import { ActivityResult } from './activity/ActivityResult';

export function ActivityScreen({ route }: ScreenProps<'Activity'>) {
  const navigation = useNavigation();
  const isTimeLimitReached = useIsTimeLimitReached();
  const [finishedAttempt, setFinishedAttempt] = useState<Attempt | null>(null);
  useDoubleTapGuard(finishedAttempt);

  return finishedAttempt ? (
    <ActivityResult
      attempt={finishedAttempt}
      onContinue={navigation.goBack}
      onRepeat={isTimeLimitReached ? undefined : () => setFinishedAttempt(null)}
    />
  ) : (
    <ActivityAttempt
      activityId={route.params.activityId}
      onFinish={setFinishedAttempt}
      onExit={navigation.goBack}
    />
  );
}
