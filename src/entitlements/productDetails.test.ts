import { describeFreeContent, getProductDetails, sortProductIds } from './productDetails';

const UNITS = [
  ['baca', 'free', 6],
  ['hitung', 'core', 7],
  ['baca', 'core', 4],
  ['kelas1', 'free', 12],
  ['kelas1', 'kelas1', 12],
].map(([subjectId, tier, activityCount]) => ({
  subjectId,
  tier,
  activityIds: Array(activityCount),
}));

test('counts and unit lists follow the catalog', () => {
  const { benefits, unitGroups } = getProductDetails('full', UNITS);
  expect(benefits[0]).toBe('2 unit lanjutan dengan 11 kegiatan');
  expect(unitGroups.map(({ units }) => units)).toEqual([[UNITS[2]], [UNITS[1]]]);
  expect(getProductDetails('kelas1', UNITS).benefits[0]).toMatch(
    /^2 pelajaran dengan 24 kegiatan, termasuk 1 /,
  );
  expect(getProductDetails('worksheets_monthly', UNITS).benefits[0]).toBe(
    '170 lembar A4 tambahan dalam 9 kategori',
  );
  expect(describeFreeContent(UNITS)).toMatch(/^2 unit dengan 18 kegiatan/);
});

test.each([
  [undefined, ['full', 'kelas1', 'worksheets_monthly']],
  ['kelas1', ['kelas1', 'full', 'worksheets_monthly']],
  ['subscription', ['worksheets_monthly', 'full', 'kelas1']],
])('requestedTier %s gives the order %j', (requestedTier, expectedIds) => {
  expect(sortProductIds(requestedTier)).toEqual(expectedIds);
});
