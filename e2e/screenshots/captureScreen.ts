import { test } from '@playwright/test';
import { expectAccessibleScreen } from '../support/accessibility';
import { waitForPictures } from '../support/waitForPictures';

/** The smallest and the only landscape size. The other sizes mount the same elements. */
const ACCESSIBILITY_CHECK_WIDTHS = [320, 1280];

/**
 * Writes `dist/screenshots/<name>-<width>x<height>.png` once the pictures have loaded, then checks
 * the screen's accessibility. The size in the file name is that of the Playwright project.
 */
export async function captureScreen(page, name) {
  await waitForPictures(page);
  const { width, height } = test.info().project.use.viewport;
  await page.screenshot({
    path: `dist/screenshots/${name}-${width}x${height}.png`,
    animations: 'disabled',
  });
  if (ACCESSIBILITY_CHECK_WIDTHS.includes(width)) await expectAccessibleScreen(page, name);
}
