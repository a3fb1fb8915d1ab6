import type { Page } from '@playwright/test';

/** Opens the dev controls in a second tab. They apply at once to the app that runs in `page`. */
export async function openDevControls(page: Page): Promise<Page> {
  const controlsPage = await page.context().newPage();
  await controlsPage.goto('/?controls');
  return controlsPage;
}
