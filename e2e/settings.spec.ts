import { getUnits } from '@/curriculum/catalog';
import { openNameScreen } from './support/firstRun';
import { expect, test } from './support/fixtures';
import { createProgress, openUnit } from './support/openActivity';
import { openParentArea } from './support/parentLock';
import { clearKeyValueStorage, startWithChildren, startWithProfile } from './support/storage';
import { tapControls } from './support/tapControls';

const [FIRST_UNIT, , PAID_UNIT] = getUnits('baca');
/** With 3, 6 and 9 stars. */
const CHILDREN = ['Sari', 'Budi', 'Dewi'].map((name, index) => ({
  name,
  progress: createProgress(FIRST_UNIT.activityIds.slice(0, index + 1)),
}));

async function expectPaidUnitToOpen(page) {
  await openUnit(page, PAID_UNIT);
  await expect(page.getByTestId('activity-player')).toBeVisible();
}

async function expectChild(page, profileId, name, starCount) {
  await page.getByTestId(`child-tile-${profileId}`).tap();
  await expect(page.getByTestId('greeting')).toHaveText(`Halo, ${name}!`);
  await expect(page.getByTestId('star-count')).toHaveText(String(starCount));
}

test('acceptance 12: after a reset, stars are 0 and the full purchase remains', async ({
  page,
}) => {
  await startWithProfile(page, { ...CHILDREN[0], productIds: ['full'] });
  await openParentArea(page, 'settings');
  await tapControls(page, 'reset-progress', 'deletion-continue');
  await expect(page.getByTestId('deletion-dialog')).toContainText(
    /Dihapus.*Bintang.*Tetap ada.*pembelian/,
  );
  await tapControls(page, 'deletion-cancel');
  await expect(page.getByTestId('star-count')).toHaveText('3');

  await tapControls(
    page,
    'reset-progress',
    'deletion-continue',
    'deletion-confirm',
    'deletion-close',
  );
  await expect(page.getByTestId('star-count')).toHaveText('0');
  await page.reload();
  await expect(page.getByTestId('star-count')).toHaveText('0');
  await expect(page.getByTestId('greeting')).toHaveText('Halo, Sari!');
  await expectPaidUnitToOpen(page);
});

test('the first-run level and every setting survive a restart', async ({ page }) => {
  await openNameScreen(page);
  await page.getByTestId('name-input').fill('Sari');
  await tapControls(page, 'level-tkB', 'name-submit');
  await openParentArea(page, 'settings');
  await expect(page.getByRole('switch', { name: 'Batas harian' })).not.toBeChecked();
  const sampleRequest = page.waitForRequest(/line_halo_ini_suara_kunang/);
  await tapControls(page, 'volume-slider');
  await sampleRequest;
  await tapControls(
    page,
    'avatar-panda',
    'handedness-left',
    'music-switch',
    'time-limit-switch',
    'time-limit-45',
    'settings-name',
  );
  await page.getByTestId('name-input').fill('sari ayu');
  await tapControls(page, 'name-submit');
  await expect(page.getByTestId('settings-name')).toBeVisible();

  await page.reload();
  await openParentArea(page, 'settings');
  for (const testId of ['level-tkB', 'avatar-panda', 'handedness-left', 'time-limit-45']) {
    await expect(page.getByTestId(testId)).toBeChecked();
  }
  await expect(page.getByRole('switch', { name: 'Musik latar' })).not.toBeChecked();
  await expect(page.getByTestId('settings-screen')).toContainText(/Sari Ayu.*Volume narator: 50%/);
});

test('resetting or deleting a child leaves the siblings and the purchases intact', async ({
  page,
}) => {
  const confirmationIds = ['deletion-continue', 'deletion-confirm', 'deletion-close'];
  await startWithChildren(page, CHILDREN, ['full']);
  await expectChild(page, 'child1', 'Sari', 3);
  await openParentArea(page, 'settings');
  await tapControls(page, 'reset-progress', ...confirmationIds, 'child-switcher');
  await page.getByTestId('child-switcher-dialog').getByTestId('child-row-child2').tap();
  await expect(page.getByTestId('settings-screen').getByTestId('child-switcher')).toContainText(
    'Budi',
  );
  await tapControls(page, 'delete-profile', ...confirmationIds, 'add-child');
  await page.getByTestId('name-input').fill('Putu');
  await tapControls(page, 'name-submit');
  await expect(page.getByTestId('child-row-child2')).toBeVisible();

  await page.reload();
  await expect(page.getByTestId(/^child-tile-/)).toHaveText(['Sari', 'Dewi', 'Putu']);
  await expectChild(page, 'child1', 'Sari', 0);
  await tapControls(page, 'switch-child');
  await expectChild(page, 'child3', 'Dewi', 9);
  await tapControls(page, 'switch-child');
  await expectChild(page, 'child2', 'Putu', 0);
  await expectPaidUnitToOpen(page);
});

test("after a key-value wipe, each name is entered again and each child's stars return", async ({
  page,
}) => {
  await startWithChildren(page, CHILDREN.slice(0, 2));
  await expectChild(page, 'child2', 'Budi', 6);
  // Seeded progress has no backup, because the app has never saved it.
  await page.evaluate(() => {
    for (const name of ['progress.child1', 'progress.child2'])
      localStorage.setItem(`file:backups/${name}.json`, localStorage.getItem(`kunang.${name}`));
  });
  await clearKeyValueStorage(page);
  await openNameScreen(page);
  for (const [avatarLabel, name] of Object.entries({ kucing: 'Sari', kelinci: 'Budi' })) {
    await expect(page.getByTestId('name-description')).toContainText(avatarLabel);
    await page.getByTestId('name-input').fill(name);
    await tapControls(page, 'name-submit');
  }
  await expectChild(page, 'child1', 'Sari', 3);
  await tapControls(page, 'switch-child');
  await expectChild(page, 'child2', 'Budi', 6);
});
