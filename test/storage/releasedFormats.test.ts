import { canAccessTier } from '@/entitlements/canAccessTier';
import { ENTITLEMENT_DOCUMENT } from '@/entitlements/entitlementDocument';
import { PACK_DOCUMENT } from '@/monthlyPacks/packDocument';
import { LOCK_DOCUMENT } from '@/parentLock/lockDocument';
import { defineProfileDocument } from '@/profiles/profileDocument';
import { getActiveProfile } from '@/profiles/profileList';
import { getUsedSeconds, isTimeLimitReached } from '@/profiles/timeLimit';
import { getLocalDay } from '@/progress/localDay';
import { defineProgressDocument } from '@/progress/progressDocument';
import { cloneDevice, launchApp, readStoredState, redactNames } from './storedState';
import fixture from './v1/documents.json';
import packFile from './v1/packFile.json';

jest.useFakeTimers({ now: fixture.savedAt });

const documents = Object.values(fixture.documents);
const entries = documents.map(({ key, content }) => [key, JSON.stringify(content)]);
const backupFiles = documents.map(({ backupPath, content, backupContent = content }) => [
  backupPath,
  JSON.stringify(backupContent),
]);
const packFiles = [[packFile.path, JSON.stringify(packFile.content)]];
const EXPECTED_STATE = {
  ...Object.fromEntries(
    Object.entries(fixture.documents).map(([name, { content }]) => [name, content.data]),
  ),
  packPages: packFile.content.fileTexts.map((text) => JSON.parse(text)),
};

/** Returns the paths in `schema` at which every one of `values` is absent, null or empty. */
function findUnsetPaths(schema, values, path) {
  const setValues = values.filter((value) => value !== undefined && value !== null);
  if (setValues.length === 0) return [path];
  if (schema.wrapped) return findUnsetPaths(schema.wrapped, setValues, path);
  const elementSchema = schema.item ?? schema.value;
  if (elementSchema) {
    return findUnsetPaths(elementSchema, setValues.flatMap(Object.values), `${path}[]`);
  }
  return Object.entries(schema.entries ?? schema.items ?? {}).flatMap(([key, fieldSchema]) => {
    const fieldValues = setValues.map((value) => value[key]);
    return findUnsetPaths(fieldSchema, fieldValues, `${path}.${key}`);
  });
}

test.each([
  ['primary copies', { entries, files: packFiles }, EXPECTED_STATE],
  ['backups', { entries: [], files: [...backupFiles, ...packFiles] }, redactNames(EXPECTED_STATE)],
])('every field of version 1 loads from the %s alone', async (_source, storage, expectedState) => {
  const { services } = cloneDevice(storage);
  // A later version may add fields, hence no test for equality.
  expect(await readStoredState(services)).toMatchObject(expectedState);
  // The second launch reads what the first one wrote.
  expect(await readStoredState(services)).toMatchObject(expectedState);
});

test('the purchases, days and time limit of version 1 keep their meaning', async () => {
  const app = await launchApp(cloneDevice({ entries, files: [] }).services);
  const { entitlements } = app.entitlements.getState();
  const accessibleTiers = ['core', 'kelas1', 'subscription'].filter((tier) =>
    canAccessTier(tier, entitlements, fixture.savedAt),
  );
  expect(accessibleTiers).toEqual(['core']);

  const profile = getActiveProfile(app.profiles.getState().profileList);
  const { progress } = app.progress.getState();
  const today = getLocalDay(new Date(2027, 0, 6, 12).getTime());
  expect(getUsedSeconds(progress, today)).toBe(960);
  expect(isTimeLimitReached(profile, progress, today)).toBe(false);
  expect(isTimeLimitReached({ ...profile, timeExtension: null }, progress, today)).toBe(true);
});

// After a failure, add a fixture for the next schemaVersion; see docs/storage.md.
test.each([
  defineProfileDocument(0),
  defineProgressDocument('child2'),
  ENTITLEMENT_DOCUMENT,
  PACK_DOCUMENT,
  LOCK_DOCUMENT,
])('the newest fixture has the schemaVersion and every field of $name', (definition) => {
  const { schemaVersion, data } = fixture.documents[definition.name].content;
  expect(schemaVersion).toBe(definition.schemaVersion);
  expect(findUnsetPaths(definition.schema, [data], definition.name)).toEqual([]);
});
