import { muteDevice } from '../support/devControls';
import { expect } from '../support/fixtures';
import { startWithChildren } from '../support/storage';
import { createLimitedChild, TIME_LIMIT_START_TIME } from '../support/timeLimit';

// A launch has `startApp`, which ends at `rootScreenId`, and `checkRestart`, which starts there.
// With `allowedScreenIds`, reaching any other screen fails the test.

const CHILD_NAMES = ['Sari', 'Budi'];

export function createFamilyLaunch({ progress, productIds, isMuted }) {
  return {
    rootScreenId: 'child-home',
    async startApp(page) {
      if (isMuted) await muteDevice(page);
      const children = CHILD_NAMES.map((name) => ({ name, progress }));
      await startWithChildren(page, children, productIds);
      await page.getByTestId('child-tile-child1').tap();
    },
    async checkRestart(page) {
      const starLabel = await page.getByTestId('star-count').getAttribute('aria-label');
      const greeting = await page.getByTestId('greeting').innerText();
      const childIndex = CHILD_NAMES.findIndex((name) => greeting.includes(name));
      await page.reload();
      await page.getByTestId(`child-tile-child${childIndex + 1}`).tap();
      await expect(page.getByTestId('star-count')).toHaveAccessibleName(starLabel);
    },
  };
}

/** Only a parent can leave `rootScreenId`, and a restart returns to it. */
function createGatedLaunch(rootScreenId, startApp) {
  return {
    rootScreenId,
    allowedScreenIds: [rootScreenId, 'loading', 'parent-lock'],
    startApp,
    async checkRestart(page) {
      await page.reload();
      await expect(page.getByTestId(rootScreenId)).toBeVisible();
    },
  };
}

export const WELCOME_LAUNCH = createGatedLaunch('welcome', (page) => page.goto('/'));

export const TIME_LIMIT_LAUNCH = createGatedLaunch('time-limit-screen', async (page) => {
  await page.clock.setSystemTime(TIME_LIMIT_START_TIME);
  await startWithChildren(page, [createLimitedChild(CHILD_NAMES[0], 0), { name: CHILD_NAMES[1] }]);
});
