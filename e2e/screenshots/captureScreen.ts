import { waitForPictures } from '../support/waitForPictures';

/** Writes `dist/screenshots/<name>-<width>x<height>.png` once the pictures have loaded. */
export async function captureScreen(page, name) {
  await waitForPictures(page);
  const { width, height } = page.viewportSize();
  await page.screenshot({
    path: `dist/screenshots/${name}-${width}x${height}.png`,
    animations: 'disabled',
  });
}
