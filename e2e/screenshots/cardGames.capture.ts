import { test } from '../support/fixtures';
import { openActivity } from '../support/openActivity';
import { captureScreen } from './captureScreen';

for (const [name, activityId] of [
  ['matching', 'permainan.matching-4.twenty'],
  ['opposites', 'permainan.opposites-4.wetness'],
  ['feelings-inference', 'permainan.feelings-2.tower'],
  ['feelings-response', 'permainan.feelings-4.budi'],
]) {
  test(`card game: ${name}`, async ({ page }) => {
    const driver = await openActivity(page, activityId);
    await captureScreen(page, `game-${name}-introduction`);
    await driver.skipDemonstration();
    await driver.waitForRound(0);
    await captureScreen(page, `game-${name}-question`);
    await driver.solveRound(0);
    await captureScreen(page, `game-${name}-solved`);
  });
}
