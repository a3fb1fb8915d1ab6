import type { Page } from '@playwright/test';

/** Opens the dev controls in a second tab. They apply at once to the app that runs in `page`. */
export async function openDevControls(page: Page) {
  const controlsPage = await page.context().newPage();
  await controlsPage.goto('/?controls');

  /** Chromium draws a background tab rarely, which slows every tap in it. */
  async function tapControl(testId: string) {
    await controlsPage.bringToFront();
    await controlsPage.getByTestId(testId).tap();
    await page.bringToFront();
  }

  return { controlsPage, tapControl };
}

/** Closes the app. The device volume is 0 from the next launch on. */
export async function muteDevice(page: Page) {
  await page.goto('/?controls');
  await page.getByTestId('dev-mute').tap();
}
