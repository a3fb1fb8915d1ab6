import { samplePath } from '@/geometry/path';
import { isNearVertex } from '@/geometry/polyline';
import { layOutGlyphs } from '@/tracing/glyphLayout';
import { injectPrintFault } from './support/faults';
import { expect, test } from './support/fixtures';
import { expectFilledA4, sharePdf } from './support/pdf';
import { openPreview, openWorksheets, printPreview } from './support/worksheets';

const SUBSCRIBER = { productIds: ['worksheets_monthly'] };
const PIXELS_PER_MM = 5;
/** The first copy in the first row of the sheet `name-large`, in millimeters. */
const TRACING_BOX = { x: 16, y: 99, width: 56, height: 22 };

/** Whether the dark dots in `TRACING_BOX` and the strokes of `text` cover each other. */
function hasTracingText({ pixels, width }, text) {
  const scale = TRACING_BOX.height / 100;
  const strokePoints = layOutGlyphs(text, 9)
    .glyphs.flatMap(({ strokePaths }) => strokePaths.flatMap((path) => samplePath(path, 2)))
    .map(([x, y]) => [x * scale, y * scale]);
  const inkPoints = [];
  for (let y = 0; y <= TRACING_BOX.height * PIXELS_PER_MM; y++) {
    for (let x = 0; x <= TRACING_BOX.width * PIXELS_PER_MM; x++) {
      const level =
        pixels[(TRACING_BOX.y * PIXELS_PER_MM + y) * width + TRACING_BOX.x * PIXELS_PER_MM + x];
      if (level < 100) inkPoints.push([x / PIXELS_PER_MM, y / PIXELS_PER_MM]);
    }
  }
  // Direction arrows lie up to 4 mm beside a stroke.
  return (
    strokePoints.every((point) => isNearVertex(inkPoints, point, 1.5)) &&
    inkPoints.every((point) => isNearVertex(strokePoints, point, 4))
  );
}

test('acceptance 7: without a subscription J prints, and K shows the subscription badge', async ({
  page,
}) => {
  await openWorksheets(page, { productIds: ['full'] });
  await openPreview(page, 'letters-upper-j');
  await expect(page.getByRole('img', { name: /^Huruf Kapital J\./ })).toBeVisible();
  const printedPages = await printPreview(page);
  expect(printedPages).toHaveLength(1);
  expectFilledA4(printedPages[0]);
  const readPaths = (root) =>
    root.locator('path').evaluateAll((paths) => paths.map((path) => path.getAttribute('d')));
  expect(await readPaths(page.frameLocator('#print-frame'))).toEqual(
    await readPaths(page.getByTestId('worksheet-page')),
  );

  await page.getByTestId('worksheet-preview-back').tap();
  const getBadge = (letter) =>
    page.getByTestId(`worksheet-item-letters-upper-${letter}`).getByTestId('subscription-badge');
  await expect(getBadge('j')).toHaveCount(0);
  await expect(getBadge('k')).toContainText('Langganan');
  await expect(page.getByTestId('worksheet-item-letters-upper-k').locator('svg')).toBeVisible();
  await page.getByTestId('worksheet-item-letters-upper-k').tap();
  await expect(page.getByTestId(/^product-/).first()).toContainText('Huruf Kapital K');

  await page.getByTestId('store-screen-back').tap();
  await page.getByTestId('worksheet-select-all').tap();
  await expect(page.getByTestId('worksheet-preview-selected')).toHaveText('Lihat 20 lembar');
});

test('acceptance 8: the name sheet is an A4 PDF whose tracing text is Sari', async ({ page }) => {
  await openWorksheets(page, SUBSCRIBER);
  await openPreview(page, 'name-large');
  await expect(page.getByTestId('name-input')).toHaveValue('Sari');

  const { fileName, bytes, pages } = await sharePdf(page, PIXELS_PER_MM);
  expect(fileName).toBe('Kunang-Namaku.pdf');
  expect(bytes.toString('latin1')).toContain('/Title (Kunang Namaku)');
  expect(pages).toHaveLength(1);
  expectFilledA4(pages[0]);
  expect(pages[0].text).toContain('Sari');
  const tracedNames = ['Sari', 'Sar', 'Siti', 'SARI', 'Dari'].filter((name) =>
    hasTracingText(pages[0].image, name),
  );
  expect(tracedNames).toEqual(['Sari']);
});

test('the name on a sheet can be edited or left empty, and an invalid one blocks printing', async ({
  page,
}) => {
  await openWorksheets(page, SUBSCRIBER);
  await openPreview(page, 'name-large');
  await page.getByTestId('name-input').fill('<b>');
  await expect(page.getByTestId('name-error')).toContainText('“<”');
  await expect(page.getByTestId('worksheet-share')).toBeDisabled();

  await page.getByTestId('name-input').fill('ma’ruf andré');
  await expect(page.getByTestId('worksheet-page')).toContainText("Ma'ruf André");
  expect((await sharePdf(page)).pages[0].text).toContain("Ma'ruf André");

  await page.getByTestId('name-input').fill('');
  expect((await sharePdf(page)).pages[0].text).toMatch(/^Nama:\s+Tanggal:/);
});

test('selected sheets share as one file, with the variation that the preview shows', async ({
  page,
}) => {
  await openWorksheets(page, SUBSCRIBER);
  await page.getByTestId('worksheet-category-maze').tap();
  await page.getByTestId('worksheet-select-maze-kelinci').tap();
  await page.getByTestId('worksheet-select-maze-tikus').tap();
  await page.getByTestId('worksheet-preview-selected').tap();
  const original = await sharePdf(page);
  expect(original.fileName).toBe('Kunang-Labirin-2-lembar.pdf');

  await page.getByTestId('worksheet-page-forward').tap();
  await expect(page.getByTestId('worksheet-page-number')).toHaveText('Halaman 2 dari 2');
  const originalMarkup = await page.getByTestId('worksheet-page').innerHTML();
  await page.getByRole('button', { name: 'Buat lembar baru' }).tap();
  await expect.poll(() => page.getByTestId('worksheet-page').innerHTML()).not.toBe(originalMarkup);
  const { pages } = await sharePdf(page);
  const unchangedFlags = pages.map(({ image }, index) =>
    Buffer.from(image.pixels).equals(original.pages[index].image.pixels),
  );
  expect(unchangedFlags).toEqual([true, false]);
});

test('a failed print suggests Share, which still works', async ({ page }) => {
  await openWorksheets(page);
  await injectPrintFault(page);
  await openPreview(page, 'lines-verticals');
  await page.getByTestId('worksheet-print').tap();
  await expect(page.getByTestId('worksheet-error')).toContainText('Pilih Bagikan PDF');
  expectFilledA4((await sharePdf(page)).pages[0]);
  await expect(page.getByTestId('worksheet-error')).toBeHidden();
});
