import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { moveToBackground, moveToForeground } from './support/lifecycle';
import { passParentLock } from './support/parentLock';
import { startWithChildren } from './support/storage';
import { createLimitedChild, TIME_LIMIT_START_TIME } from './support/timeLimit';

/** In visiting order: the test ids to tap from the previous route, and the test id of the screen. */
const PARENT_ROUTES = {
  TimeExtension: [[], 'time-extension-screen'],
  ParentHome: [['time-extension-parent-home'], 'parent-home'],
  HomeActivities: [['parent-link-home-activities'], 'home-activities-screen'],
  Report: [['home-activities-screen-back', 'parent-link-report'], 'report-screen'],
  Worksheets: [['parent-tab-worksheets'], 'worksheets-screen'],
  MonthlyPacks: [['monthly-packs-link'], 'monthly-packs'],
  WorksheetList: [['monthly-packs-back', 'worksheet-category-letters'], 'worksheet-list'],
  WorksheetPreview: [[/^worksheet-item-/], 'worksheet-preview'],
  Store: [['worksheet-preview-back', 'worksheet-list-back', 'parent-tab-store'], 'store-screen'],
  LegalDocument: [['legal-link-privacy'], 'legal-screen'],
  Settings: [['legal-screen-back', 'parent-tab-settings'], 'settings-screen'],
  ChildName: [['settings-name'], 'name-screen'],
  AddChild: [['name-screen-back', 'add-child'], 'name-screen'],
  Licenses: [['name-screen-back', 'settings-licenses'], 'licenses-screen'],
};

/** Read from the type declarations, so that a new parent route fails the test until it is visited. */
function readParentRouteNames() {
  const source = readFileSync('src/types/navigation.ts', 'utf8');
  return source
    .match(/type (ParentTabParamList|ParentRouteParams) = .*?^};/gms)
    .flatMap((declaration) => declaration.match(/(?<=^ {2})\w+(?=:)/gm))
    .filter((routeName) => routeName !== 'ParentTabs');
}

test('every parent route needs the lock', async ({ page }) => {
  expect(Object.keys(PARENT_ROUTES).sort()).toEqual(readParentRouteNames().sort());
  await page.clock.setSystemTime(TIME_LIMIT_START_TIME);
  await startWithChildren(page, [createLimitedChild('Sari', 0)]);
  await page.getByTestId('time-limit-parent-button').tap();
  await passParentLock(page);

  for (const [routeName, [controlIds, screenId]] of Object.entries(PARENT_ROUTES)) {
    await test.step(routeName, async () => {
      for (const controlId of controlIds) await page.getByTestId(controlId).first().tap();
      await expect(page.getByTestId(screenId)).toBeVisible();
      await moveToBackground(page);
      await moveToForeground(page);
      await expect(page.getByTestId(screenId)).toBeHidden();
      await passParentLock(page);
    });
  }
});
