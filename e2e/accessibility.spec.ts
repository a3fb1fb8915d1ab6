import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { passParentLock } from './support/parentLock';
import { startWithProfile } from './support/storage';

/** `npm run screenshots:capture` checks the other screens and states. */
async function checkScreen(page, controlTestId, screenTestId) {
  await page.getByTestId(controlTestId).tap();
  await expect(page.getByTestId(screenTestId)).toBeVisible();
  await expectAccessibleScreen(page, screenTestId);
}

test('the main child screens are accessible', async ({ page }) => {
  await startWithProfile(page);
  await expectAccessibleScreen(page, 'child-home');
  await checkScreen(page, 'subject-tile-pola', 'subject-map');
  await checkScreen(page, 'unit-pola-1', 'activity-player');
});

test('the main parent screens are accessible', async ({ page }) => {
  await startWithProfile(page);
  await checkScreen(page, 'parent-button', 'parent-lock');
  await passParentLock(page);
  await expectAccessibleScreen(page, 'parent-home');
  // The second testID of each tab is in its deferred content.
  await checkScreen(page, 'parent-link-report', 'report-skills-baca');
  await checkScreen(page, 'parent-tab-store', 'restore-purchases');
  await checkScreen(page, 'parent-tab-settings', 'reset-progress');
  await checkScreen(page, 'parent-tab-worksheets', 'worksheet-category-colour');
});
