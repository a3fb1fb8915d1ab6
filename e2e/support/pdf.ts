import { readFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { expect } from '@playwright/test';

const MM_PER_POINT = 25.4 / 72;
const MAX_INK_LEVEL = 245;

function measureMargins({ pixels, width, height }) {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let index = 0; index < pixels.length; index++) {
    if (pixels[index] > MAX_INK_LEVEL) continue;
    const x = index % width;
    bottom = (index - x) / width + 1;
    top = Math.min(top, bottom - 1);
    left = Math.min(left, x);
    right = Math.max(right, x + 1);
  }
  return [left, top, width - right, height - bottom];
}

/** Each page's size in points, text, grayscale pixels and distances from the ink to the edges. */
async function readPdfPages(bytes, pixelsPerMm = 2) {
  const library = await PDFiumLibrary.init();
  const pdf = await library.loadDocument(bytes);
  const pages = [];
  for (const page of pdf.pages()) {
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const text = page.getText();
    const { data, width, height } = await page.render({
      scale: pixelsPerMm * MM_PER_POINT,
      render: 'bitmap',
    });
    const pixels = new Uint8Array(width * height);
    for (let index = 0; index < pixels.length; index++) pixels[index] = data[index * 4 + 1];
    const image = { pixels, width, height };
    const marginsMm = measureMargins(image).map((margin) => margin / pixelsPerMm);
    pages.push({ sizePt: [originalWidth, originalHeight].map(Math.round), text, image, marginsMm });
  }
  pdf.destroy();
  library.destroy();
  return pages;
}

/** A4, with ink that reaches towards every margin and enters none. */
export function expectFilledA4({ sizePt, marginsMm }, label) {
  expect(sizePt, label).toEqual([595, 842]);
  expect(
    marginsMm.filter((margin) => margin < 10 || margin > 15),
    label,
  ).toEqual([]);
}

/** Taps Share in the open preview and reads the PDF that the browser downloads. */
export async function sharePdf(page, pixelsPerMm) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('worksheet-share').tap(),
  ]);
  const bytes = await readFile(await download.path());
  return {
    fileName: download.suggestedFilename(),
    bytes,
    pages: await readPdfPages(bytes, pixelsPerMm),
  };
}

/** Prints `html` with Chromium on the paper that its style sheet names. */
export async function printHtml(context, html, pixelsPerMm) {
  const printPage = await context.newPage();
  await printPage.setContent(html);
  const bytes = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  return readPdfPages(bytes, pixelsPerMm);
}
