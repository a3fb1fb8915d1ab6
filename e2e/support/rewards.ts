import { getUnits } from '@/curriculum/catalog';
import { getWeeklyChallenges } from '@/progress/challenges';
import { getLocalDay } from '@/progress/localDay';
import { EMPTY_PROGRESS } from '@/progress/progressDocument';
import { accelerateNarration } from './accelerateNarration';
import { createActivityDriver } from './activityDriver';
import { muteDevice } from './devControls';
import { startWithProfile } from './storage';

/** On a muted device, finishes a session's first activity, which earns the maximum of four stickers. */
export async function earnFourStickers(page) {
  // Tomorrow's week is never earlier than today's, so the run may cross Sunday midnight.
  const challenges = getWeeklyChallenges(EMPTY_PROGRESS, getLocalDay(Date.now()) + 1).map(
    (challenge) => ({
      ...challenge,
      subjectId: challenge.subjectId && 'baca',
      progress: challenge.targetValue - 1,
    }),
  );
  await accelerateNarration(page);
  await muteDevice(page);
  await startWithProfile(page, { progress: { ...EMPTY_PROGRESS, challenges } });
  await page.getByTestId('daily-session-start').tap();
  await (await createActivityDriver(page, getUnits('baca')[0].activityIds[0])).finishActivity();
}
