import { accelerateNarration } from '../support/accelerateNarration';
import { expect, test } from '../support/fixtures';
import { openActivity } from '../support/openActivity';
import { captureScreen } from './captureScreen';

for (const [name, activityId] of Object.entries({
  'ordering-sizes': 'pola.sizes.ascending',
  'ordering-lengths': 'pola.lengths.worms',
  'ordering-heights': 'pola.lengths.candles',
  'pattern-track': 'pola.twins.train',
  program: 'pola.obstacles.crabs',
})) {
  test(`sequence, ${name}`, async ({ page }) => {
    await accelerateNarration(page);
    const driver = await openActivity(page, activityId);
    await driver.waitForRound(0);
    await driver.touchscreen.followPath(driver.getSolutionPaths(0)[0]);
    await page.waitForTimeout(400);
    await captureScreen(page, `player-${name}`);
  });
}

test('sequence, a program that runs and fails', async ({ page }) => {
  const driver = await openActivity(page, 'pola.debugging.replace');
  await driver.skipDemonstration();
  await driver.waitForRound(0);
  await driver.touchscreen.followPath(driver.getPagePath(0, { kind: 'run' }));
  await page.waitForTimeout(700);
  await captureScreen(page, 'player-program-running');
  await expect(page.getByLabel(/perlu diperbaiki/)).toBeVisible();
  await captureScreen(page, 'player-program-fault');
});
