import { accelerateNarration } from '../support/accelerateNarration';
import { expect, test } from '../support/fixtures';
import { createProgress, openActivity } from '../support/openActivity';
import { startWithProfile } from '../support/storage';
import { captureScreen } from './captureScreen';

test('games list and levels', async ({ page }) => {
  await startWithProfile(page, { progress: createProgress(['permainan.dots-1.house']) });
  await page.getByTestId('subject-tile-permainan').tap();
  await expect(page.getByTestId('game-list')).toBeVisible();
  await captureScreen(page, 'game-list');
  await page.getByTestId('game-tile-dots').tap();
  await expect(page.getByTestId('subject-map')).toBeVisible();
  await captureScreen(page, 'game-levels');
  await page.getByTestId('home-idea-card').tap();
  await captureScreen(page, 'game-home-ideas');
  await page.getByTestId('home-idea-close').tap();
  await page.getByTestId(/^unit-permainan-\d+-activities$/).tap();
  await captureScreen(page, 'game-pictures');
});

for (const [name, activityId] of [
  ['dots', 'permainan.dots-4.elephant'],
  ['coloring', 'permainan.coloring-4.rumah-gadang'],
]) {
  test(`game: ${name}`, async ({ page }) => {
    await accelerateNarration(page);
    const driver = await openActivity(page, activityId);
    await driver.waitForRound(0);
    await captureScreen(page, `game-${name}-start`);
    const paths = driver.getSolutionPaths(0);
    for (const path of paths.splice(0, 8)) await driver.touchscreen.followPath(path);
    await captureScreen(page, `game-${name}-partial`);
    for (const path of paths) await driver.touchscreen.followPath(path);
    await captureScreen(page, `game-${name}-finished`);
  });
}
