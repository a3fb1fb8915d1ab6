import { expect } from '@playwright/test';
import { openParentArea } from './parentLock';
import { printHtml } from './pdf';
import { startWithProfile } from './storage';

/** Opens the Worksheets tab. `print()` records its document, since a headless browser has no dialog. */
export async function openWorksheets(page, profileOptions) {
  await page.addInitScript(() => {
    window.print = () =>
      (window.top.printedHtml = `<!DOCTYPE html>${document.documentElement.outerHTML}`);
  });
  await startWithProfile(page, profileOptions);
  await openParentArea(page, 'worksheets');
}

export async function openPreview(page, worksheetId) {
  await page.getByTestId(`worksheet-category-${worksheetId.split('-')[0]}`).tap();
  await page.getByTestId(`worksheet-item-${worksheetId}`).tap();
  await expect(page.getByTestId('worksheet-page')).toBeVisible();
}

/** Taps Print in the open preview and returns the pages that Chromium prints. */
export async function printPreview(page) {
  await page.getByTestId('worksheet-print').tap();
  const html = await page.waitForFunction(() => window.printedHtml);
  return printHtml(page.context(), await html.jsonValue());
}
