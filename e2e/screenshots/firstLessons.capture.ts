import { accelerateNarration } from '../support/accelerateNarration';
import { muteDevice } from '../support/devControls';
import { openNameScreen } from '../support/firstRun';
import { expect, test } from '../support/fixtures';
import { openActivity } from '../support/openActivity';
import { captureScreen } from './captureScreen';

test('first run', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('welcome-start')).toBeVisible();
  await captureScreen(page, 'welcome');
  await page.getByTestId('welcome-start').tap();
  await expect(page.getByTestId('parent-lock-prompt')).toBeVisible();
  await captureScreen(page, 'parent-lock');
  await openNameScreen(page);
  await captureScreen(page, 'name');
});

test('demonstration', async ({ page }) => {
  await openActivity(page, 'baca.vowels.listen');
  await captureScreen(page, 'player-slide');
  await openActivity(page, 'hitung.to-three.carrots');
  await expect(page.getByTestId('demonstration-hand')).toBeVisible();
  await page.waitForTimeout(700);
  await captureScreen(page, 'player-example');
});

for (const [name, activityId] of Object.entries({
  choice: 'baca.vowels.aiu',
  'drag-row': 'baca.msb.build',
  'drag-groups': 'baca.claps.sort',
  match: 'pola.same.shadows',
  count: 'hitung.to-five.five',
  colour: 'pola.ab.beads',
})) {
  test(`player, ${name}`, async ({ page }) => {
    await accelerateNarration(page);
    const driver = await openActivity(page, activityId);
    await driver.solveRound(0);
    await driver.waitForRound(1);
    for (const path of driver.getSolutionPaths(1).slice(0, -1))
      await driver.touchscreen.followPath(path);
    await page.waitForTimeout(400);
    await captureScreen(page, `player-${name}`);
  });
}

test('muted player and result', async ({ page }) => {
  await accelerateNarration(page);
  await (await openActivity(page, 'pola.same.odd')).finishActivity();
  await captureScreen(page, 'result');

  await muteDevice(page);
  const driver = await openActivity(page, 'pola.same.detail');
  await page.getByTestId(`choice-option-${(driver.rounds[0].state.answerIndex + 1) % 4}`).tap();
  await captureScreen(page, 'player-muted');
});
