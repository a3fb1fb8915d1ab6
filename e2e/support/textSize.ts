import type { Page } from '@playwright/test';

/**
 * Doubles the mounted text, as a phone's 200% text size does. react-native-web ignores
 * `maxFontSizeMultiplier`, so headers grow more than on a phone. Icons and tab labels never scale.
 */
export async function doubleTextSize(page: Page) {
  await page.evaluate(() => {
    const measurements = [...document.querySelectorAll<HTMLElement>('[dir], [dir] > span, input')]
      .filter((element) => !element.closest('[role="tablist"]'))
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      });
    for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
      if (/ionicons|lexend/i.test(fontFamily)) continue;
      element.style.fontSize = `${parseFloat(fontSize) * 2}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * 2}px`;
    }
  });
}
