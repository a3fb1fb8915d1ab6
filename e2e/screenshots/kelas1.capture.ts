import { TRIAL_ACTIVITY_IDS } from '@/data/kelas1/trial';
import { accelerateNarration } from '../support/accelerateNarration';
import { expect, test } from '../support/fixtures';
import { createProgress, openActivity } from '../support/openActivity';
import { startWithProfile } from '../support/storage';
import { captureScreen } from './captureScreen';

test('Kelas 1 tile and map', async ({ page }) => {
  await startWithProfile(page);
  await captureScreen(page, 'kelas1-home-trial');
  await startWithProfile(page, { progress: createProgress(TRIAL_ACTIVITY_IDS) });
  await captureScreen(page, 'kelas1-home-locked');
  await page.getByTestId('subject-tile-kelas1').tap();
  await expect(page.getByTestId('unit-kelas1-2')).toBeVisible();
  await captureScreen(page, 'kelas1-map');
  await page.getByTestId('unit-kelas1-1-activities').tap();
  await captureScreen(page, 'kelas1-stories');
});

for (const [name, activityId] of [
  ['story', 'kelas1.stories.breakfast'],
  ['checklist', 'kelas1.school-reading.checklist'],
  ['hundred-chart', 'kelas1.compare-order.fill-chart'],
  ['balance', 'kelas1.measuring.weigh'],
  ['pictogram', 'kelas1.pictograms.match-counts'],
]) {
  test(`Kelas 1: ${name}`, async ({ page }) => {
    await accelerateNarration(page);
    const driver = await openActivity(page, activityId);
    await driver.waitForRound(0);
    await captureScreen(page, `kelas1-${name}`);
  });
}
