import { getFindingWorksheets } from './findingWorksheets';

test.each([
  ['letters', ['b', 'p'], ['Huruf Kecil b: free', 'Huruf Kecil p: subscription']],
  ['numbers', ['12', '21'], ['Angka 1: subscription', 'Angka 2: subscription']],
])(
  'a finding of the %s %j has their sheets, at the usual tiers',
  (kind, values, expectedSheets) => {
    const worksheets = getFindingWorksheets({ kind, values });
    expect(worksheets.map(({ title, tier }) => `${title}: ${tier}`)).toEqual(expectedSheets);
  },
);
