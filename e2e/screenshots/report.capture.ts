import { getAllUnits } from '@/curriculum/catalog';
import { createSampleHistory } from '../../dev/sampleHistory';
import { expect, test } from '../support/fixtures';
import { openParentArea } from '../support/parentLock';
import { startWithProfile } from '../support/storage';
import { captureParentScreen, captureWholePage, WIDEST_NAME } from './captureParentScreen';

async function openReport(page) {
  await page.getByTestId('parent-link-report').tap();
  await expect(page.getByTestId('report-skills-baca')).toBeVisible();
}

test('Parent Home and the Report of a new child', async ({ page }) => {
  await startWithProfile(page);
  await openParentArea(page);
  await captureParentScreen(page, 'parent-home-empty');
  await openReport(page);
  await captureWholePage(page, 'report-empty');
});

test('Parent Home, Home Activities and the Report after forty days', async ({ page }) => {
  const progress = createSampleHistory(getAllUnits(), Date.now());
  await startWithProfile(page, { name: WIDEST_NAME, progress });
  await openParentArea(page);
  await captureWholePage(page, 'parent-home');
  await page.getByTestId('parent-link-home-activities').tap();
  await expect(page.getByTestId(/^home-activity-/).nth(7)).toBeVisible();
  await captureParentScreen(page, 'home-activities');
  await page.getByTestId('home-activities-screen-back').tap();

  await openReport(page);
  await captureParentScreen(page, 'report-week');
  await page.getByTestId('report-period-30').tap();
  await captureWholePage(page, 'report-month');
});
