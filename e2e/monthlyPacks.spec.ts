import { accelerateNarration } from './support/accelerateNarration';
import { openDevControls } from './support/devControls';
import { expect, test } from './support/fixtures';
import { openActivity } from './support/openActivity';
import { openParentArea } from './support/parentLock';
import { expectFilledA4, sharePdf } from './support/pdf';
import { openWorksheets, printPreview } from './support/worksheets';

const SUBSCRIBER = { productIds: ['worksheets_monthly'] };
const OFFLINE_MESSAGE = 'Butuh internet untuk mengunduh';

test('acceptance 9: in airplane mode an activity plays and a pack shows the offline message', async ({
  page,
  context,
  baseURL,
}) => {
  // setOffline would also block the bundled pictures, which a phone reads from its own storage.
  await context.route(
    (url) => url.origin !== baseURL,
    (route) => route.abort(),
  );
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await accelerateNarration(page);
  await (
    await openActivity(page, 'baca.claps.two', { productIds: ['full', 'worksheets_monthly'] })
  ).finishActivity();

  await page.reload();
  await openParentArea(page, 'worksheets');
  const { origins } = await context.storageState();
  await page.getByTestId('monthly-packs-link').tap();
  const card = page.getByTestId('pack-card-2026-11');
  await expect(card).toContainText('Terima Kasih, Guru');
  await expect(card).toContainText(OFFLINE_MESSAGE);

  await page.getByTestId('pack-download-2026-11').tap();
  await expect(card).toContainText(OFFLINE_MESSAGE);
  expect((await context.storageState()).origins).toEqual(origins);
});

test('a failed download can be retried, and the pack then prints offline after a restart', async ({
  page,
}) => {
  await openWorksheets(page, SUBSCRIBER);
  const { tapControl } = await openDevControls(page);
  await tapControl('dev-pack-corrupt');
  await page.getByTestId('monthly-packs-link').tap();
  await page.getByTestId('pack-download-2026-11').tap();
  const card = page.getByTestId('pack-card-2026-11');
  await expect(card).toContainText(`${OFFLINE_MESSAGE} Berkas paket rusak.`);
  await tapControl('dev-pack-slow');
  await page.getByTestId('pack-download-2026-11').tap();
  await expect(card.getByRole('progressbar')).toBeVisible();
  await tapControl('dev-pack-ok');
  await expect(page.getByTestId('pack-open-2026-11')).toBeVisible();

  await tapControl('dev-offline');
  await page.reload();
  await openParentArea(page, 'worksheets');
  await page.getByTestId('monthly-packs-link').tap();
  await expect(page.getByTestId('pack-card-2026-12')).toContainText(OFFLINE_MESSAGE);
  await expect(card).not.toContainText(OFFLINE_MESSAGE);
  await page.getByTestId('pack-open-2026-11').tap();
  await page.getByTestId('worksheet-select-all').tap();
  await page.getByTestId('worksheet-preview-selected').tap();
  expect(await printPreview(page)).toHaveLength(8);
  const { fileName, pages } = await sharePdf(page);
  expect(fileName).toBe('Kunang-Terima-Kasih-Guru-8-lembar.pdf');
  expect(pages).toHaveLength(8);
  for (const pdfPage of pages) expectFilledA4(pdfPage);
});

test('without a subscription a pack leads to the Store, whose card leads to Worksheets', async ({
  page,
}) => {
  await openWorksheets(page);
  await page.getByTestId('parent-tab-store').tap();
  await page.getByTestId('store-worksheets').tap();
  await page.getByTestId('monthly-packs-link').tap();
  await expect(
    page.getByTestId('pack-card-2026-11').getByTestId('subscription-badge'),
  ).toBeVisible();
  await expect(page.getByTestId(/^pack-download-/)).toHaveCount(0);
  await page.getByTestId('pack-offer-2026-11').tap();
  await expect(page.getByTestId('store-requested-content')).toContainText('Terima Kasih, Guru');
});
