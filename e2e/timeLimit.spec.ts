import { getAllUnits, getUnitOfActivity, getUnits } from '@/curriculum/catalog';
import { selectSessionActivity } from '@/dailySession/selectSessionActivity';
import { getLocalDay } from '@/progress/localDay';
import { accelerateNarration } from './support/accelerateNarration';
import { createActivityDriver } from './support/activityDriver';
import { openDevControls } from './support/devControls';
import { expect, test } from './support/fixtures';
import { openUnit } from './support/openActivity';
import { passParentLock } from './support/parentLock';
import { startWithChildren } from './support/storage';
import { createLimitedChild, TIME_LIMIT_START_TIME } from './support/timeLimit';

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime(TIME_LIMIT_START_TIME);
  await accelerateNarration(page);
});

test('the time limit lets an activity finish, and it and its extension survive a restart', async ({
  page,
}) => {
  const [unit] = getUnits('baca');
  await startWithChildren(page, [createLimitedChild('Sari', 1)]);
  await openUnit(page, unit);
  await (await createActivityDriver(page, unit.activityIds[1])).finishActivity();
  await expect(page.getByTestId('result-continue')).toBeVisible();
  await expect(page.getByTestId('result-repeat')).toBeHidden();
  await page.getByTestId('result-continue').tap();
  await expect(page.getByTestId('time-limit-home-idea')).toHaveText(unit.homeIdea);
  await expect(page.getByTestId(/^(child-home|subject-map)$/)).toHaveCount(0);

  await page.reload();
  await page.getByTestId('time-limit-parent-button').tap();
  await page.getByTestId('parent-lock-back').tap();
  await page.getByTestId('time-limit-parent-button').tap();
  await passParentLock(page);
  await page.getByTestId('time-extension-5').tap();
  await expect(page.getByTestId('child-home')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('child-home')).toBeVisible();
});

test('the time limit stops Ayo Belajar after the current activity, until the next day', async ({
  page,
}) => {
  const child = createLimitedChild('Sari', 1);
  const activityId = selectSessionActivity(
    {
      progress: child.progress,
      unlockedUnits: getAllUnits().filter(({ tier }) => tier === 'free'),
      levelId: 'preschool',
      today: getLocalDay(TIME_LIMIT_START_TIME),
    },
    [],
  );
  await startWithChildren(page, [child]);
  await page.getByTestId('daily-session-start').tap();
  await (await createActivityDriver(page, activityId)).finishActivity();
  await page.getByTestId('result-continue').tap();
  await expect(page.getByTestId('time-limit-home-idea')).toHaveText(
    getUnitOfActivity(activityId).homeIdea,
  );

  await (await openDevControls(page)).tapControl('dev-clock-forward');
  await page.clock.fastForward('01:00');
  await expect(page.getByTestId('child-home')).toBeVisible();
});

test('at the time limit, switching child needs the lock even at launch', async ({ page }) => {
  await startWithChildren(page, [createLimitedChild('Sari', 0), { name: 'Budi' }]);
  await page.getByTestId('time-limit-parent-button').tap();
  await expect(page.getByTestId('child-picker')).toHaveCount(0);
  await passParentLock(page);
  await page.getByTestId('child-row-child2').tap();
  await expect(page.getByTestId('greeting')).toHaveText('Halo, Budi!');
  await page.getByTestId('switch-child').tap();
  await page.getByTestId('child-tile-child1').tap();
  await expect(page.getByTestId('time-limit-screen')).toBeVisible();
});
