import { getUnits } from '@/curriculum/catalog';
import { expect, test } from './support/fixtures';
import { openActivity } from './support/openActivity';
import { getCenter } from './support/touchscreen';

test('a double tap on a back button goes back one screen', async ({ page }) => {
  await page.clock.install();
  await openActivity(page, getUnits('baca')[0].activityIds[0]);
  const exitButton = page.getByTestId('activity-exit');
  await exitButton.tap({ trial: true });
  const point = await getCenter(exitButton);

  // With the clock paused, both taps fall within the double-tap timeout on any machine.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(...point);
  await expect(page.getByTestId('subject-map')).toBeVisible();
  await page.touchscreen.tap(...point);
  await page.clock.resume();

  await page.getByTestId('map-back').tap();
  await expect(page.getByTestId('child-home')).toBeVisible();
});
