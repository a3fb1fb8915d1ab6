import { getArrowId } from '@/activities/sequence/program/programState';
import { DIRECTIONS, findRoute, runProgram } from '@/activities/sequence/program/runProgram';
import { accelerateNarration } from './support/accelerateNarration';
import { expect, test } from './support/fixtures';
import { openActivity } from './support/openActivity';
import { getCenter } from './support/touchscreen';

test('a program is built, run, repaired and run again by touch', async ({ page }) => {
  await accelerateNarration(page);
  const driver = await openActivity(page, 'pola.obstacles.rocks');
  await driver.skipDemonstration();
  await driver.waitForRound(0);
  const { grid } = driver.rounds[0].item;
  const route = findRoute(grid, grid.startCell);
  const blockedDirection = DIRECTIONS.find(
    (direction) => runProgram(grid, route.with(1, direction)).moves[1].blocker,
  );
  const getSlot = (index) => page.getByTestId(`program-slot-${index}`);
  const getTargetCenter = (testId) => getCenter(page.getByTestId(testId));
  const touchTargets = async (...testIds) =>
    driver.touchscreen.followPath(await Promise.all(testIds.map(getTargetCenter)));
  const startPosition = await getTargetCenter('program-robot');

  await test.step('run the empty program, then drag an arrow in and tap it out', async () => {
    await touchTargets('program-run');
    const arrowPosition = await getTargetCenter(getArrowId('up'));
    await touchTargets(getArrowId('up'), 'program-slot-2');
    await expect(getSlot(2)).toHaveAccessibleName('Langkah 3: atas');
    await touchTargets('program-slot-2');
    await expect(getSlot(2)).toHaveAccessibleName('Langkah 3: kosong');
    // The next step reads the arrow's position, so it must have glided back first.
    await expect.poll(() => getTargetCenter(getArrowId('up'))).toEqual(arrowPosition);
  });

  await test.step('the robot stops at the blocked arrow, which is marked', async () => {
    for (const direction of route.with(1, blockedDirection))
      await touchTargets(getArrowId(direction));
    await touchTargets('program-run');
    await expect(getSlot(1)).toHaveAccessibleName(/perlu diperbaiki/);
    await expect.poll(() => getTargetCenter('program-robot')).not.toEqual(startPosition);
    await expect(page.getByTestId('progress-dots')).toHaveAttribute('aria-valuenow', '0');
  });

  await test.step('one tap replaces it, and the next run solves the item', async () => {
    await touchTargets(getArrowId(route[1]));
    await expect.poll(() => getTargetCenter('program-robot')).toEqual(startPosition);
    await touchTargets('program-run');
    await driver.finishActivity(1);
    await expect(page.getByTestId('result-stars')).toHaveAccessibleName('2 bintang');
  });
});
