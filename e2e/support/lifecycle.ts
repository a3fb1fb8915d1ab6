import type { Page } from '@playwright/test';

/** react-native-web derives AppState from the document's visibility. */
async function setVisibilityState(page: Page, visibilityState: DocumentVisibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export function moveToBackground(page: Page) {
  return setVisibilityState(page, 'hidden');
}

export function moveToForeground(page: Page) {
  return setVisibilityState(page, 'visible');
}
