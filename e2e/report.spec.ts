import { getAllUnits } from '@/curriculum/catalog';
import { createSampleHistory } from '../dev/sampleHistory';
import { accelerateNarration } from './support/accelerateNarration';
import { createActivityDriver } from './support/activityDriver';
import { expect, test } from './support/fixtures';
import { createProgress } from './support/openActivity';
import { openParentArea } from './support/parentLock';
import { startWithProfile } from './support/storage';

test("acceptance 11: three Hitung activities show as practised skills and today's bar", async ({
  page,
}) => {
  await accelerateNarration(page);
  await startWithProfile(page);
  await page.getByTestId('subject-tile-hitung').tap();
  for (const slug of ['chickens', 'fish', 'carrots']) {
    await page.getByTestId('unit-hitung-1').tap();
    await (await createActivityDriver(page, `hitung.to-three.${slug}`)).finishActivity();
    await page.getByTestId('result-continue').tap();
  }
  await page.getByTestId('map-back').tap();
  await openParentArea(page, 'report');

  await expect(page.getByTestId('report-bar-today')).toBeVisible();
  await expect(page.getByTestId('report-bar')).toHaveCount(0);
  await expect(page.getByTestId('report-subject-hitung')).toContainText('9 bintang');
  await expect(page.getByTestId('report-subject-baca')).toContainText('0 menit · 0 bintang');
  await expect(page.getByTestId('skill-one-to-one-counting')).toContainText('Sudah dilatih');
  await expect(page.getByTestId('skill-cardinality')).toContainText('Belum dilatih');
});

test('a finding leads to its free worksheet, or to the Store for a locked one', async ({
  page,
}) => {
  await startWithProfile(page, { progress: createSampleHistory(getAllUnits(), Date.now()) });
  await openParentArea(page, 'report');
  await expect(page.getByText('Huruf b dan d masih sering tertukar')).toBeVisible();

  await page.getByTestId('finding-worksheet-letters-lower-d').tap();
  await expect(page.getByTestId('worksheet-share')).toBeVisible();
  await page.getByTestId('worksheet-preview-back').tap();
  await page.getByTestId('finding-worksheet-digits-6').tap();
  await expect(page.getByTestId(/^purchase-(full|kelas1|worksheets)/).first()).toHaveAttribute(
    'data-testid',
    'purchase-worksheets_monthly',
  );
});

test('the home activities start with the units played last', async ({ page }) => {
  const progress = createProgress(['pola.same.odd', 'baca.msb.m', 'pola.ab.copy']);
  await startWithProfile(page, { progress });
  await openParentArea(page, 'home-activities');
  const ideas = page.getByTestId(/^home-activity-/);
  await expect(ideas).toHaveCount(14);
  await expect(ideas.first()).toContainText('Pola Pertamaku');

  await page.getByTestId('home-activities-subject-baca').tap();
  await expect(ideas).toHaveCount(30);
  await expect(ideas.first()).toContainText('Kata Pertamaku');
});
