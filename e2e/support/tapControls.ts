/** Taps each control in turn. Screens below the top one stay mounted, so hidden ones are skipped. */
export async function tapControls(page, ...testIds) {
  for (const testId of testIds) await page.getByTestId(testId).filter({ visible: true }).tap();
}
