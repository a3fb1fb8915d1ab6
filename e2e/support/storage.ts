import { expect, type Page } from '@playwright/test';
import { ENTITLEMENT_DOCUMENT } from '@/entitlements/entitlementDocument';
import { defineProfileDocument } from '@/profiles/profileDocument';
import { applyProfileChanges, type ProfileChanges } from '@/profiles/profileList';
import { defineProgressDocument, EMPTY_PROGRESS, type Progress } from '@/progress/progressDocument';
import { serializeDocument, type DocumentDefinition } from '@/storage/documentFormat';
import { getDocumentLocation } from '@/storage/documentLocation';
import type { ProductId } from '@/types/purchases';

const BLANK_PAGE_PATH = '/blank.html';
const SUBSCRIPTION_EXPIRY = Date.UTC(2100, 0, 1);

interface StoredProfileOptions extends ProfileChanges {
  progress?: Progress;
  productIds?: readonly ProductId[];
}

/** Closes the app and writes `entries` to its origin's localStorage. */
export async function writeStorageEntries(page: Page, entries: Record<string, string>) {
  await page.route(
    BLANK_PAGE_PATH,
    (route) => route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
    { times: 1 },
  );
  await page.goto(BLANK_PAGE_PATH);
  await page.evaluate((values) => void Object.assign(localStorage, values), entries);
}

function createEntry<Value>(definition: DocumentDefinition<Value>, value: Value) {
  return { [getDocumentLocation(definition.name).key]: serializeDocument(definition, value) };
}

/** Launches at Child Home, skipping the first run. A later reload keeps what the app has saved. */
export async function startWithProfile(
  page: Page,
  { progress = EMPTY_PROGRESS, productIds = [], ...changes }: StoredProfileOptions = {},
) {
  const profileDocument = defineProfileDocument(0);
  const { initialValue } = profileDocument;
  const profileId = initialValue.activeProfileId;
  const entitlements = productIds.map((productId) => ({
    productId,
    active: true,
    expiresAt: productId === 'worksheets_monthly' ? SUBSCRIPTION_EXPIRY : null,
    lastVerified: 0,
  }));
  await writeStorageEntries(page, {
    ...createEntry(
      profileDocument,
      applyProfileChanges(initialValue, profileId, { name: 'Sari', ...changes }),
    ),
    ...createEntry(defineProgressDocument(profileId), progress),
    ...createEntry(ENTITLEMENT_DOCUMENT, { ...ENTITLEMENT_DOCUMENT.initialValue, entitlements }),
  });
  await page.goto('/');
  await expect(page.getByTestId('child-home')).toBeVisible();
}
