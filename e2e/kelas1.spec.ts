import { TRIAL_ACTIVITY_IDS } from '@/data/kelas1/trial';
import { accelerateNarration } from './support/accelerateNarration';
import { createActivityDriver } from './support/activityDriver';
import { expect, test } from './support/fixtures';
import { createProgress } from './support/openActivity';
import { startWithProfile } from './support/storage';

test('the Kelas 1 tile is tagged Coba until the last free story, then shows a padlock', async ({
  page,
}) => {
  await accelerateNarration(page);
  await startWithProfile(page, { progress: createProgress(TRIAL_ACTIVITY_IDS.slice(1)) });
  await expect(page.getByTestId('subject-tile-kelas1-trial')).toHaveText('Coba');
  await expect(page.getByTestId('subject-tile-kelas1-padlock')).toBeHidden();

  await page.getByTestId('subject-tile-kelas1').tap();
  await expect(page.getByTestId('map-parent-notice')).toContainText(
    'Ini bukan tes masuk sekolah. Dampingi anak saat mempelajari materi baru.',
  );
  await page.getByTestId('unit-kelas1-1').tap();
  const driver = await createActivityDriver(page, TRIAL_ACTIVITY_IDS[0]);
  await driver.finishActivity();
  await page.getByTestId('result-continue').tap();
  await page.getByTestId('map-back').tap();

  await expect(page.getByTestId('subject-tile-kelas1-padlock')).toBeVisible();
  await expect(page.getByTestId('subject-tile-kelas1-trial')).toBeHidden();
});

test('the padlocked tile asks for a grown-up once, and the free lesson stays playable', async ({
  page,
}) => {
  // At volume 0 the caption shows what the narrator says.
  await startWithProfile(page, { progress: createProgress(TRIAL_ACTIVITY_IDS), volume: 0 });
  await expect(page.getByTestId('subject-tile-kelas1')).toHaveAccessibleName('Kelas 1, terkunci');
  await page.getByTestId('subject-tile-kelas1').tap();
  const caption = page.getByTestId('subject-map').getByTestId('narration-caption');
  await expect(caption).toContainText('Tanya Ayah atau Bunda');

  await page.getByTestId('unit-kelas1-1').tap();
  await expect(page.getByTestId('activity-player')).toBeVisible();
  await page.getByTestId('activity-exit').tap();
  await expect(caption).toContainText('Sentuh gambar yang bersinar');
});

for (const { productId, openSubjectId, lockedSubjectId, tileName } of [
  {
    productId: 'full',
    openSubjectId: 'baca',
    lockedSubjectId: 'kelas1',
    tileName: 'Kelas 1, coba',
  },
  { productId: 'kelas1', openSubjectId: 'kelas1', lockedSubjectId: 'baca', tileName: 'Kelas 1' },
]) {
  test(`${productId} unlocks ${openSubjectId} and not ${lockedSubjectId}`, async ({ page }) => {
    await startWithProfile(page, { productIds: [productId] });
    await expect(page.getByTestId('subject-tile-kelas1')).toHaveAccessibleName(tileName);

    await page.getByTestId(`subject-tile-${lockedSubjectId}`).tap();
    await page.getByTestId(`unit-${lockedSubjectId}-3`).tap();
    await expect(page.getByTestId('parent-lock-prompt')).toBeVisible();
    await page.getByTestId('parent-lock-back').tap();
    await page.getByTestId('map-back').tap();

    await page.getByTestId(`subject-tile-${openSubjectId}`).tap();
    await page.getByTestId(`unit-${openSubjectId}-3`).tap();
    await expect(page.getByTestId('activity-player')).toBeVisible();
  });
}

test('an owned pack has no padlock after the free lesson', async ({ page }) => {
  await startWithProfile(page, {
    progress: createProgress(TRIAL_ACTIVITY_IDS),
    productIds: ['kelas1'],
  });
  await expect(page.getByTestId('subject-tile-kelas1')).toHaveAccessibleName('Kelas 1');
  await expect(page.getByTestId(/^subject-tile-kelas1-/)).toHaveCount(0);
});
