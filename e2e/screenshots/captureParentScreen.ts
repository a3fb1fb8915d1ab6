import { expect } from '@playwright/test';
import { runWithLargeText } from '../support/textSize';
import { captureScreen } from './captureScreen';

/** Twenty wide letters with no space at which to wrap. */
export const WIDEST_NAME = 'Muhammadwawanmamduwa';

/** Runs in the page. The texts that extend beyond their parent, or beyond their own box. */
function findOverflowingTexts() {
  return [...document.querySelectorAll('[dir="auto"]:not(input)')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      const parentRect = element.parentElement.getBoundingClientRect();
      const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
      const isCut = !hasEllipsis && element.scrollWidth > element.clientWidth + 1;
      const isOutside = left < parentRect.left - 1 || right > parentRect.right + 1;
      return width > 0 && !element.closest('[aria-hidden="true"]') && (isCut || isOutside);
    })
    .map((element) => element.textContent);
}

/** Runs in the page. */
function getScrollOverflowHeight() {
  return Math.max(
    0,
    ...[...document.querySelectorAll('div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight),
  );
}

async function captureTextSizes(page, name, prepareLayout) {
  async function captureLayout(fileName) {
    await page.evaluate(() => document.fonts.ready);
    await prepareLayout();
    await captureScreen(page, fileName);
    expect.soft(await page.evaluate(findOverflowingTexts), `Overflow on ${fileName}`).toEqual([]);
  }
  await captureLayout(name);
  await runWithLargeText(page, () => captureLayout(`${name}-large-text`));
}

/** Captures at 100% and 200% text. It waits for `centeredTestId`, if given, and scrolls to it. */
export function captureParentScreen(page, name, centeredTestId) {
  return captureTextSizes(page, name, async () => {
    if (!centeredTestId) return;
    await page
      .getByTestId(centeredTestId)
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  });
}

/** Captures at 100% and 200% text, in a window that is tall enough for the scrolling content. */
export async function captureWholePage(page, name) {
  const viewport = page.viewportSize();
  await captureTextSizes(page, name, async () => {
    const height = page.viewportSize().height + (await page.evaluate(getScrollOverflowHeight));
    await page.setViewportSize({ ...viewport, height });
  });
  await page.setViewportSize(viewport);
}
