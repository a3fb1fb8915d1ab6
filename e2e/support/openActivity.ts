import { expect } from '@playwright/test';
import { getUnitOfActivity } from '@/curriculum/catalog';
import { applyAttempt } from '@/progress/applyAttempt';
import { EMPTY_PROGRESS } from '@/progress/progressDocument';
import { createAttemptResult } from '../../test/progressFixtures';
import { createActivityDriver } from './activityDriver';
import { startWithProfile } from './storage';

/** Progress in which each of `activityIds` was completed at `time` without an error. */
export function createProgress(activityIds, time = Date.now()) {
  const result = createAttemptResult({ startedAt: time });
  return activityIds.reduce(
    (progress, activityId) =>
      applyAttempt(progress, { ...result, activityId }, getUnitOfActivity(activityId), time)
        .progress,
    EMPTY_PROGRESS,
  );
}

/** From Child Home, taps the subject's tile and the game's tile if any. Returns the unit's button. */
async function openMapAtUnit(page, { subjectId, gameId, order }) {
  await page.getByTestId(`subject-tile-${subjectId}`).tap();
  if (gameId) await page.getByTestId(`game-tile-${gameId}`).tap();
  await expect(page.getByTestId('subject-map')).toBeVisible();
  const unitButton = page.getByTestId(`unit-${subjectId}-${order}`);
  // The map mounts only the rows near its scroll position.
  await expect(async () => {
    if (await unitButton.isVisible()) return;
    const mountedButtons = page.getByTestId(new RegExp(`^unit-${subjectId}-\\d+$`));
    const firstOrder = (await mountedButtons.first().getAttribute('data-testid')).split('-').pop();
    await mountedButtons.nth(order < Number(firstOrder) ? 0 : -1).scrollIntoViewIfNeeded();
    await expect(unitButton).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  return unitButton;
}

export async function openUnit(page, unit) {
  const unitButton = await openMapAtUnit(page, unit);
  await unitButton.tap();
}

/** Launches as a child whose next activity in its unit is `activityId`. Returns the unit's button. */
export async function openMapAtActivity(page, activityId, profileOptions = {}) {
  const unit = getUnitOfActivity(activityId);
  await startWithProfile(page, {
    progress: createProgress(unit.activityIds.slice(0, unit.activityIds.indexOf(activityId))),
    productIds: unit.tier === 'free' ? [] : ['full', 'kelas1'],
    ...profileOptions,
  });
  return openMapAtUnit(page, unit);
}

export async function openActivity(page, activityId, profileOptions = {}) {
  const unitButton = await openMapAtActivity(page, activityId, profileOptions);
  await unitButton.tap();
  return createActivityDriver(page, activityId, profileOptions.name);
}
