import { expect, type Page } from '@playwright/test';
import { AVATAR_IDS } from '@/data/avatars';
import { ENTITLEMENT_DOCUMENT } from '@/entitlements/entitlementDocument';
import {
  createDefaultProfile,
  defineProfileDocument,
  PROFILE_IDS,
} from '@/profiles/profileDocument';
import type { ProfileChanges } from '@/profiles/profileList';
import { defineProgressDocument, EMPTY_PROGRESS, type Progress } from '@/progress/progressDocument';
import { serializeDocument, type DocumentDefinition } from '@/storage/documentFormat';
import { getDocumentLocation } from '@/storage/documentLocation';
import type { ProductId } from '@/types/purchases';
import { getElement } from '@/utils/array';

const BLANK_PAGE_PATH = '/blank.html';
const SUBSCRIPTION_EXPIRY = Date.UTC(2100, 0, 1);

interface StoredChild extends ProfileChanges {
  progress?: Progress;
}

interface StoredProfileOptions extends StoredChild {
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

/** Launches with `children` stored as `child1` onwards. The first one is active. */
export async function startWithChildren(
  page: Page,
  children: readonly StoredChild[],
  productIds: readonly ProductId[] = [],
) {
  const progressEntries = {};
  const profiles = children.map(({ progress = EMPTY_PROGRESS, ...changes }, index) => {
    const profileId = getElement(PROFILE_IDS, index);
    Object.assign(progressEntries, createEntry(defineProgressDocument(profileId), progress));
    return {
      ...createDefaultProfile(profileId, 0),
      avatarId: getElement(AVATAR_IDS, index),
      ...changes,
    };
  });
  const entitlements = productIds.map((productId) => ({
    productId,
    active: true,
    expiresAt: productId === 'worksheets_monthly' ? SUBSCRIPTION_EXPIRY : null,
    lastVerified: 0,
  }));
  await writeStorageEntries(page, {
    ...createEntry(defineProfileDocument(0), { activeProfileId: 'child1', profiles }),
    ...progressEntries,
    ...createEntry(ENTITLEMENT_DOCUMENT, { ...ENTITLEMENT_DOCUMENT.initialValue, entitlements }),
  });
  await page.goto('/');
}

/** Launches at Child Home, skipping the first run. A later reload keeps what the app has saved. */
export async function startWithProfile(
  page: Page,
  { productIds, ...child }: StoredProfileOptions = {},
) {
  await startWithChildren(page, [{ name: 'Sari', ...child }], productIds);
  await expect(page.getByTestId('child-home')).toBeVisible();
}

/** Removes what AsyncStorage holds and keeps the files, as Android does after a failed open. */
export async function clearKeyValueStorage(page: Page) {
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith('kunang.')) localStorage.removeItem(key);
  });
}

/** The stored progress of the first child. */
export function readProgress(page: Page): Promise<Progress> {
  return page.evaluate(() => JSON.parse(localStorage['kunang.progress.child1']).data);
}
