import { simulateSessions } from '../../test/simulateSessions';
import { createActivityDriver } from './activityDriver';

export function getFirstSessionIds() {
  return simulateSessions({ dayCount: 1, tiers: ['free'] }).sessions[0];
}

/** Plays a new child's first session from Child Home, calling `onResult` at each result screen. */
export async function playFirstSession(page, onResult) {
  await page.getByTestId('daily-session-start').tap();
  for (const [index, activityId] of getFirstSessionIds().entries()) {
    await (await createActivityDriver(page, activityId)).finishActivity();
    await onResult?.(index);
    await page.getByTestId('result-continue').tap();
  }
}
