import { expect, test } from '../support/fixtures';
import { openParentArea, passParentLock } from '../support/parentLock';
import { startWithChildren, startWithProfile } from '../support/storage';
import { createLimitedChild, TIME_LIMIT_START_TIME } from '../support/timeLimit';
import { captureParentScreen, captureWholePage, WIDEST_NAME } from './captureParentScreen';
import { captureScreen } from './captureScreen';

const SIBLINGS = [
  { name: 'Sari' },
  { name: 'Ni Luh Ayu', levelId: 'tkA' },
  { name: 'Budi', levelId: 'tkB' },
];

async function captureChildScreen(page, name, testId) {
  await expect(page.getByTestId(testId)).toBeVisible();
  await captureScreen(page, name);
}

test.beforeEach(({ page }) => page.clock.setSystemTime(TIME_LIMIT_START_TIME));

test('child picker and Settings with four children', async ({ page }) => {
  const child = createLimitedChild(WIDEST_NAME, 300);
  await startWithChildren(page, [
    { ...child, progress: { ...child.progress, starCount: 1248 } },
    ...SIBLINGS,
  ]);
  await captureChildScreen(page, 'profiles-picker', 'child-picker');
  await page.getByTestId('child-tile-child1').tap();
  await captureChildScreen(page, 'profiles-home', 'child-home');
  await openParentArea(page);
  await captureParentScreen(page, 'parent-home-siblings');
  await page.getByTestId('parent-link-settings').tap();
  await expect(page.getByTestId('delete-profile')).toBeVisible();
  await captureWholePage(page, 'settings');
  await page.getByTestId('settings-screen').getByTestId('child-switcher').tap();
  await captureParentScreen(page, 'settings-switcher', 'child-switcher-dialog');
  await page.getByRole('button', { name: 'Tutup' }).tap();

  await page.getByTestId('delete-profile').tap();
  await captureParentScreen(page, 'settings-delete', 'deletion-dialog');
  await page.getByTestId('deletion-cancel').tap();
  await page.getByTestId('reset-progress').tap();
  await page.getByTestId('deletion-continue').tap();
  await captureParentScreen(page, 'settings-reset', 'deletion-confirm');
  await page.getByTestId('deletion-confirm').tap();
  await captureParentScreen(page, 'settings-reset-result', 'deletion-close');
});

test('time limit', async ({ page }) => {
  await startWithChildren(page, [createLimitedChild(WIDEST_NAME, 0), ...SIBLINGS]);
  await captureChildScreen(page, 'time-limit', 'time-limit-screen');
  await page.getByTestId('time-limit-parent-button').tap();
  await passParentLock(page);
  await expect(page.getByTestId('time-extension-screen')).toBeVisible();
  await captureWholePage(page, 'time-extension');
});

test('adding a child', async ({ page }) => {
  await startWithProfile(page);
  await openParentArea(page, 'settings');
  await page.getByTestId('add-child').tap();
  await expect(page.getByTestId('name-input')).toBeVisible();
  await captureParentScreen(page, 'settings-add-child');
  await page.getByTestId('name-input').fill(WIDEST_NAME);
  await captureParentScreen(page, 'settings-add-child-name', 'name-submit');
});

test('licenses', async ({ page }) => {
  await startWithProfile(page);
  await openParentArea(page, 'settings');
  await page.getByTestId('settings-licenses').tap();
  await expect(page.getByTestId('license-Lexend')).toBeVisible();
  await captureParentScreen(page, 'licenses');
  await captureParentScreen(page, 'licenses-libraries', 'license-@react-native-community/slider');
  await page.getByTestId('license-Lexend').tap();
  await expect(page.getByTestId('licenses-screen')).toContainText('SIL OPEN FONT LICENSE');
  await captureParentScreen(page, 'licenses-text', 'license-Lexend');
});
