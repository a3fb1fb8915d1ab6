import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { printWorksheets, WORKSHEET_LOADERS } from '../support/allPages';
import { injectPrintFault } from '../support/faults';
import { expect, test } from '../support/fixtures';
import { openPreview, openWorksheets } from '../support/worksheets';
import { captureParentScreen, captureWholePage, WIDEST_NAME } from './captureParentScreen';

test('worksheets without a subscription', async ({ page }) => {
  await openWorksheets(page);
  await expect(page.getByTestId('worksheet-category-colour').locator('svg')).toBeVisible();
  await captureWholePage(page, 'worksheets');
  await page.getByTestId('worksheet-category-maze').tap();
  await expect(
    page
      .getByTestId(/^worksheet-item-/)
      .nth(8)
      .locator('svg'),
  ).toBeVisible();
  await captureParentScreen(page, 'worksheets-list-locked');
  await page.getByTestId('worksheet-list-back').tap();
  await page.getByTestId('worksheet-category-letters').tap();
  await page.getByTestId('worksheet-select-letters-upper-i').tap();
  await page.getByTestId('worksheet-select-letters-upper-j').tap();
  await expect(page.getByTestId('worksheet-item-letters-upper-l').locator('svg')).toBeVisible();
  await captureParentScreen(page, 'worksheets-list');
  await page.getByTestId('worksheet-preview-selected').tap();
  await expect(page.getByTestId('worksheet-page').locator('svg')).toBeVisible();
  await captureParentScreen(page, 'worksheets-preview');
  await injectPrintFault(page);
  await page.getByTestId('worksheet-print').tap();
  await captureParentScreen(page, 'worksheets-print-error', 'worksheet-error');
});

test('worksheets with a subscription and the widest name', async ({ page }) => {
  await openWorksheets(page, { name: WIDEST_NAME, productIds: ['worksheets_monthly'] });
  await openPreview(page, 'name-large');
  await captureParentScreen(page, 'worksheets-name');
  await page.getByTestId('name-input').fill('');
  await captureParentScreen(page, 'worksheets-name-empty');
  await page.getByTestId('name-input').fill('Sari 2');
  await captureParentScreen(page, 'worksheets-name-error', 'name-error');
  await page.getByTestId('worksheet-preview-back').tap();
  await page.getByTestId('worksheet-list-back').tap();
  await page.getByTestId('worksheet-category-count').tap();
  await page.getByTestId('worksheet-select-all').tap();
  await page.getByTestId('worksheet-preview-selected').tap();
  await expect(page.getByTestId('worksheet-page').locator('svg')).toBeVisible();
  await captureParentScreen(page, 'worksheets-variation');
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
