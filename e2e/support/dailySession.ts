import { simulateSessions } from '../../test/simulateSessions';
import { createActivityDriver } from './activityDriver';

/** Plays a new child's first session from Child Home, calling `onResult` at each result screen. */
export async function playFirstSession(page, onResult) {
  const [activityIds] = simulateSessions({ dayCount: 1, tiers: ['free'] }).sessions;
  await page.getByTestId('daily-session-start').tap();
  for (const [index, activityId] of activityIds.entries()) {
    await (await createActivityDriver(page, activityId)).finishActivity();
    await onResult(index);
    await page.getByTestId('result-continue').tap();
  }
}
