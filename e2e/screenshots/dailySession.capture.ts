import { accelerateNarration } from '../support/accelerateNarration';
import { playFirstSession } from '../support/dailySession';
import { test } from '../support/fixtures';
import { startWithProfile } from '../support/storage';
import { captureScreen } from './captureScreen';

test('daily session', async ({ page }) => {
  await accelerateNarration(page);
  await startWithProfile(page);
  await captureScreen(page, 'session-home');
  await playFirstSession(page, (index) => index === 2 && captureScreen(page, 'session-result'));
  await captureScreen(page, 'session-end');
});
