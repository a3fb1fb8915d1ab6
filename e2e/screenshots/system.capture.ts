import { injectRenderFault, injectStorageFault } from '../support/faults';
import { test } from '../support/fixtures';
import { openParentArea } from '../support/parentLock';
import { startWithProfile, writeStorageEntries } from '../support/storage';
import { captureParentScreen } from './captureParentScreen';

const PROGRESS_KEY = 'kunang.progress.child1';

const LAUNCH_FAULTS = [
  ['recovery', 'recovery-screen', injectRenderFault],
  ['read-failure', 'storage-notice', (page) => injectStorageFault(page, 'getItem')],
  [
    'newer-release',
    'storage-notice',
    (page) => writeStorageEntries(page, { [PROGRESS_KEY]: '{"schemaVersion":99,"data":{}}' }),
  ],
  [
    'data-loss',
    'storage-warning',
    (page) =>
      writeStorageEntries(page, { [PROGRESS_KEY]: '{', 'file:backups/progress.child1.json': '{' }),
  ],
];

test.use({ expectedErrorPattern: /injected render error/ });

for (const [name, testId, injectFault] of LAUNCH_FAULTS) {
  test(`the system screen for ${name}`, async ({ page }) => {
    await startWithProfile(page);
    await injectFault(page);
    await page.goto('/');
    await captureParentScreen(page, `system-${name}`, testId);
  });
}

test('the warning of a failing write', async ({ page }) => {
  await startWithProfile(page);
  await injectStorageFault(page, 'setItem', 'kunang.profiles');
  await page.goto('/');
  await openParentArea(page, 'settings');
  await page.getByTestId('handedness-left').tap();
  await captureParentScreen(page, 'system-write-failure', 'storage-warning');
});
