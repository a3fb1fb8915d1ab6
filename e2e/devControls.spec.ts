import { playAttempts, START_TIME } from '../test/progressFixtures';
import { expect, test } from './support/fixtures';
import { startWithProfile } from './support/storage';

test('dev controls set the volume and the clock, and reinstall the app', async ({
  page,
  context,
}) => {
  await context.clock.setFixedTime(START_TIME);
  await startWithProfile(page, { progress: playAttempts([{ dayIndex: 0 }]) });
  await expect(page.getByTestId('streak-count')).toHaveText('1');

  const controlsPage = await context.newPage();
  await controlsPage.goto('/?controls');
  await controlsPage.getByTestId('dev-mute').tap();
  await expect(page.getByTestId('speaker-hint')).toBeVisible();

  await controlsPage.getByTestId('dev-clock-forward-week').tap();
  await page.reload();
  await expect(page.getByTestId('streak-count')).toHaveText('0');
  await expect(page.getByTestId('speaker-hint')).toBeVisible();

  await controlsPage.getByTestId('dev-reinstall').tap();
  await expect(page.getByTestId('welcome-start')).toBeVisible();
});
