import { muteDevice } from './support/devControls';
import { expect, test } from './support/fixtures';
import { moveToBackground, moveToForeground } from './support/lifecycle';
import { openActivity } from './support/openActivity';

function trackAudioElements() {
  const elements = new Set();
  const originalPlay = HTMLMediaElement.prototype.play;
  window.countPlaying = (directory) =>
    [...elements].filter(({ src, paused }) => !paused && src.includes(directory)).length;
  window.maxVoiceCount = 0;
  HTMLMediaElement.prototype.play = function () {
    const promise = originalPlay.call(this);
    elements.add(this);
    window.maxVoiceCount = Math.max(window.maxVoiceCount, window.countPlaying('/narration/'));
    return promise;
  };
}

test('one voice plays at a time, and none in the background or after leaving', async ({ page }) => {
  const countPlaying = (directory) =>
    page.evaluate((value) => window.countPlaying(value), directory);
  const waitForVoice = () => page.waitForFunction(() => window.countPlaying('/narration/') === 1);
  await page.addInitScript(trackAudioElements);
  const driver = await openActivity(page, 'pola.same.odd');
  await driver.skipDemonstration();
  for (let tap = 0; tap < 5; tap++) await page.getByTestId('replay-button').tap();
  await waitForVoice();
  await expect(page.getByTestId('narration-caption')).toBeHidden();

  await moveToBackground(page);
  expect(await countPlaying('/assets/')).toBe(0);
  await moveToForeground(page);
  await waitForVoice();

  await page.getByTestId('activity-exit').tap();
  await expect(page.getByTestId('activity-player')).toBeHidden();
  expect(await countPlaying('satu_gambar')).toBe(0);
  expect(await page.evaluate(() => window.maxVoiceCount)).toBe(1);
});

test('a muted device shows the speaker hint and the instruction', async ({ page }) => {
  await muteDevice(page);
  await (await openActivity(page, 'pola.same.animals')).skipDemonstration();
  const player = page.getByTestId('activity-player');
  await expect(player.getByTestId('speaker-hint')).toBeVisible();
  await expect(player.getByText('Tarik garis ke hewan yang sama.')).toBeVisible();
});

test.describe('with every clip missing', () => {
  test.use({ expectedErrorPattern: /404.*\.mp3/ });

  test('the text appears and the activity can be finished', async ({ page }) => {
    await page.route('**/*.mp3*', (route) => route.fulfill({ status: 404 }));
    const driver = await openActivity(page, 'pola.same.odd');
    await driver.skipDemonstration();
    await expect(page.getByTestId('activity-player').getByText('Mana yang berbeda?')).toBeVisible();
    await driver.finishActivity();
  });
});
