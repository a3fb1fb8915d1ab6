import { test } from '../support/fixtures';
import { openParentArea } from '../support/parentLock';
import { startWithProfile } from '../support/storage';
import { doubleTextSize } from '../support/textSize';
import { captureScreen } from './captureScreen';

test('report and home activities', async ({ page }) => {
  await startWithProfile(page);
  await openParentArea(page, 'report');
  await captureScreen(page, 'report-empty');

  await page.goto('/?controls');
  await page.getByTestId('dev-sample-history').tap();
  await openParentArea(page, 'home-activities');
  await captureScreen(page, 'report-home-activities');
  await page.getByTestId('home-activities-screen-back').tap();

  await page.getByTestId('parent-link-report').tap();
  await captureScreen(page, 'report-week');
  await page.getByTestId('report-period-30').tap();
  for (const testId of ['report-chart', 'report-findings', 'report-subject-baca']) {
    await page.getByTestId(testId).evaluate((element) => element.scrollIntoView());
    await captureScreen(page, testId);
  }
  await doubleTextSize(page);
  await page.getByTestId('report-minutes').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'report-large-text');
});
