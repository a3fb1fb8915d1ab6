import { accelerateNarration } from '../support/accelerateNarration';
import { test } from '../support/fixtures';
import { openActivity } from '../support/openActivity';
import { captureScreen } from './captureScreen';

for (const [name, activityId] of Object.entries({
  rhyme: 'baca.rhymes.listen',
  alphabet: 'baca.case.missing',
  blend: 'baca.long-words.four',
  sentence: 'baca.first-sentences.friends',
  shape: 'baca.similar-letters.sort',
})) {
  test(`Baca slide, ${name}`, async ({ page }) => {
    await openActivity(page, activityId);
    await captureScreen(page, `baca-slide-${name}`);
  });
}

for (const [name, activityId] of Object.entries({
  sentence: 'baca.sentence-building.five',
  scenes: 'baca.fluency.two',
  'story-page': 'baca.stories.market',
  'story-order': 'baca.stories.order',
  story: 'baca.stories.whole',
})) {
  test(`Baca item, ${name}`, async ({ page }) => {
    await accelerateNarration(page);
    const driver = await openActivity(page, activityId);
    await driver.waitForRound(0);
    for (const path of driver.getSolutionPaths(0).slice(0, -2))
      await driver.touchscreen.followPath(path);
    await page.waitForTimeout(400);
    await captureScreen(page, `baca-item-${name}`);
  });
}

test('Baca, a built word', async ({ page }) => {
  const driver = await openActivity(page, 'baca.long-words.build');
  await driver.skipDemonstration();
  await driver.solveRound(0);
  await page.waitForTimeout(400);
  await captureScreen(page, 'baca-built-word');
});
