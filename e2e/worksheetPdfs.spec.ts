import { getWorksheets } from '@/worksheets/catalog';
import { printWorksheets, WORKSHEET_LOADERS } from './support/allPages';
import { expect, test } from './support/fixtures';
import { expectFilledA4 } from './support/pdf';

function expectOnePageEach(pdfPages, worksheets) {
  expect(pdfPages).toHaveLength(worksheets.length);
  worksheets.forEach(({ id, createPage }, index) => {
    expectFilledA4(pdfPages[index], id);
    // The SVG clips at the margin, so ink that touches it has been cut off.
    expect(pdfPages[index].marginsMm, id).not.toContain(10);
    expect(pdfPages[index].text, id).toContain(createPage().instruction);
  });
}

for (const [groupName, loadWorksheets] of Object.entries(WORKSHEET_LOADERS)) {
  test(`every ${groupName} page prints on one A4 sheet with 10 mm margins`, async ({ context }) => {
    const worksheets = await loadWorksheets();
    expectOnePageEach(await printWorksheets(context, worksheets), worksheets);
  });
}

test('name sheets fit an empty, a one-letter and a 20-letter name', async ({ context }) => {
  const worksheets = getWorksheets('name');
  for (const childName of ['', 'I', 'W'.repeat(20), 'Anggraeni Jayapujiya']) {
    expectOnePageEach(
      await printWorksheets(context, worksheets, { childName, isLeftHanded: true }),
      worksheets,
    );
  }
});
