import { openDevControls } from '../support/devControls';
import { injectStorageFault } from '../support/faults';
import { expect, test } from '../support/fixtures';
import { openWorksheets } from '../support/worksheets';
import { captureParentScreen } from './captureParentScreen';

const PACK_ID = '2026-12';
const CARD_TEST_ID = `pack-card-${PACK_ID}`;

const DOWNLOAD_FAULTS = {
  unreadable: (page) => injectStorageFault(page, 'getItem', 'kunang.packs'),
  'storage-full': (page) => injectStorageFault(page, 'setItem', 'file:packs/'),
  'newer-release': (page) =>
    page.addInitScript(() => (localStorage['kunang.packs'] = '{"schemaVersion":99,"data":{}}')),
};

async function openPacks(page, productIds = ['worksheets_monthly']) {
  await openWorksheets(page, { productIds });
  await page.getByTestId('monthly-packs-link').tap();
}

test.beforeEach(({ page }) => page.clock.setSystemTime(`${PACK_ID}-15`));

test('packs without a subscription', async ({ page }) => {
  await openPacks(page, []);
  await captureParentScreen(page, 'packs-locked', CARD_TEST_ID);
});

test('packs before the first release date', async ({ page }) => {
  await page.clock.setSystemTime('2020-01-01');
  await openPacks(page);
  await captureParentScreen(page, 'packs-empty', 'monthly-packs');
});

test('packs while offline', async ({ page }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await openPacks(page);
  await expect(page.getByTestId(CARD_TEST_ID)).toContainText('Butuh internet');
  await captureParentScreen(page, 'packs-offline', CARD_TEST_ID);
});

for (const [faultName, injectFault] of Object.entries(DOWNLOAD_FAULTS)) {
  test(`a pack download with the fault ${faultName}`, async ({ page }) => {
    await injectFault(page);
    await openPacks(page);
    await page.getByTestId(`pack-download-${PACK_ID}`).tap();
    await expect(page.getByRole('alert')).toBeVisible();
    await captureParentScreen(page, `packs-${faultName}`, CARD_TEST_ID);
  });
}

test('a corrupt, a slow and a completed pack download', async ({ page }) => {
  await openPacks(page);
  const { tapControl } = await openDevControls(page);
  await tapControl('dev-pack-corrupt');
  await page.getByTestId(`pack-download-${PACK_ID}`).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureParentScreen(page, 'packs-corrupt', CARD_TEST_ID);
  await tapControl('dev-pack-slow');
  await page.getByTestId(`pack-download-${PACK_ID}`).tap();
  await expect(page.getByRole('progressbar')).toContainText(/[1-9]\d%/);
  await captureParentScreen(page, 'packs-downloading', CARD_TEST_ID);
  await tapControl('dev-pack-ok');
  await captureParentScreen(page, 'packs-downloaded', `pack-open-${PACK_ID}`);
  await page.getByTestId(`pack-open-${PACK_ID}`).tap();
  await expect(page.getByTestId(/^worksheet-item-.*-8$/).locator('svg')).toBeVisible();
  await captureParentScreen(page, 'packs-pages');
});
