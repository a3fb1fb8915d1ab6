import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { printWorksheets, WORKSHEET_LOADERS } from '../support/allPages';
import { openDevControls } from '../support/devControls';
import { expect, test } from '../support/fixtures';
import { doubleTextSize } from '../support/textSize';
import { openPreview, openWorksheets } from '../support/worksheets';
import { captureScreen } from './captureScreen';

test('worksheets without a subscription', async ({ page }) => {
  await openWorksheets(page);
  await expect(page.getByTestId('worksheet-category-colour').locator('svg')).toBeVisible();
  await captureScreen(page, 'worksheets');
  await page.getByTestId('worksheet-category-maze').scrollIntoViewIfNeeded();
  await captureScreen(page, 'worksheets-categories');
  await page.getByTestId('worksheet-category-letters').tap();
  await page.getByTestId('worksheet-select-letters-upper-i').tap();
  await page.getByTestId('worksheet-select-letters-upper-j').tap();
  await captureScreen(page, 'worksheets-list');
  await page.getByTestId('worksheet-preview-selected').tap();
  await expect(page.getByTestId('worksheet-page')).toBeVisible();
  await captureScreen(page, 'worksheets-preview');
  await doubleTextSize(page);
  await captureScreen(page, 'worksheets-preview-large-text');
  await page.getByTestId('worksheet-preview-back').tap();
  await captureScreen(page, 'worksheets-list-large-text');
});

test('the name sheet and monthly packs', async ({ page }) => {
  await openWorksheets(page, { productIds: ['worksheets_monthly'] });
  await openPreview(page, 'name-large');
  await captureScreen(page, 'worksheets-name');
  await page.getByTestId('worksheet-preview-back').tap();
  await page.getByTestId('worksheet-list-back').tap();

  await page.getByTestId('monthly-packs-link').tap();
  const downloadButtons = page.getByTestId(/^pack-download-/);
  await downloadButtons.first().tap();
  await expect(page.getByTestId(/^pack-open-/)).toBeVisible();
  const { tapControl } = await openDevControls(page);
  await tapControl('dev-pack-corrupt');
  await downloadButtons.first().tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'worksheets-packs');
  await tapControl('dev-pack-slow');
  await downloadButtons.first().tap();
  await expect(page.getByRole('progressbar')).toContainText(/[1-9]\d%/);
  await captureScreen(page, 'worksheets-pack-download');
  await page
    .getByTestId(/^pack-open-/)
    .first()
    .tap();
  await expect(page.getByTestId(/^worksheet-item-.*-6$/).locator('svg')).toBeVisible();
  await captureScreen(page, 'worksheets-pack');
  await page.getByTestId(/^worksheet-item-.*-6$/).tap();
  await expect(page.getByTestId('worksheet-page')).toBeVisible();
  await captureScreen(page, 'worksheets-variation');
});

test('contact sheets of every printed page', async ({ context, viewport }) => {
  test.skip(viewport.width < viewport.height, 'A printed page does not depend on the screen size');
  await mkdir('dist/screenshots', { recursive: true });
  for (const [groupName, loadWorksheets] of Object.entries(WORKSHEET_LOADERS)) {
    const pdfPages = await printWorksheets(context, await loadWorksheets());
    const images = await Promise.all(
      pdfPages.map(({ image: { pixels, width, height } }) =>
        sharp(pixels, { raw: { width, height, channels: 1 } })
          .png()
          .toBuffer(),
      ),
    );
    await sharp(images, { join: { across: 16, shim: 8, background: 'gray' } }).toFile(
      `dist/screenshots/contact-sheet-${groupName}.png`,
    );
  }
});
