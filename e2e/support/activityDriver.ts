import { expect } from '@playwright/test';
import { getDefinition } from '@/activities/definitions';
import { createRounds } from '@/activityPlayer/createRounds';
import { getActivity } from '@/curriculum/catalog';
import { createRandom } from '@/utils/random';
import { solveRound } from '../../scripts/content/solveRound';
import { createTouchscreen } from './touchscreen';

/**
 * Plays the open activity by touch. It rebuilds the attempt from the dev entry's seed, and takes
 * each pointer path from the activity type's solver.
 */
export async function createActivityDriver(page, activityId, childName = 'Sari') {
  await expect(page.getByTestId('activity-player')).toBeVisible();
  const seed = await page.evaluate(() => globalThis.kunangLastSeed);
  const activity = getActivity(activityId, childName);
  const definition = getDefinition(activity.type);
  const rounds = createRounds(activity, createRandom(seed), false);
  const touchscreen = await createTouchscreen(page);
  let stageBox;

  const driver = {
    rounds,
    touchscreen,

    async skipDemonstration() {
      const skipButton = page.getByTestId('skip-button');
      await expect(async () => {
        while (await skipButton.isVisible()) await skipButton.tap({ timeout: 1000 });
      }).toPass();
    },

    /** Waits until the item at `roundIndex` accepts input. */
    async waitForRound(roundIndex) {
      await page.waitForFunction(
        (index) =>
          document.querySelector(`[data-testid="progress-dots"][aria-valuenow="${index}"]`) &&
          document.querySelector('[data-testid="activity-stage"][aria-busy="false"]') !== null,
        roundIndex,
      );
      stageBox = await page.getByTestId('activity-stage').boundingBox();
    },

    /** The path of `action` in page coordinates. */
    getPagePath(roundIndex, action, state = rounds[roundIndex].state) {
      const layout = definition.layOutStage(rounds[roundIndex].item, state, stageBox);
      return definition
        .getPointerPath(layout, action)
        .map(([x, y]) => [stageBox.x + x, stageBox.y + y]);
    },

    getSolutionSteps(roundIndex) {
      return solveRound(definition, rounds[roundIndex]).map(({ action, state }) => ({
        action,
        state,
        path: driver.getPagePath(roundIndex, action, state),
      }));
    },

    getSolutionPaths(roundIndex) {
      return driver.getSolutionSteps(roundIndex).map(({ path }) => path);
    },

    async performAction(roundIndex, action, state) {
      const path = driver.getPagePath(roundIndex, action, state);
      const { frames, outcome } = definition.gradeAction(rounds[roundIndex].item, state, action);
      // A drag to a wrong dot is ignored, so that error needs a tap.
      await touchscreen.followPath(
        activity.type === 'dots' && outcome === 'wrong' ? path.slice(-1) : path,
      );
      if (!frames || outcome === 'solved') return;
      // Input is ignored while frames play, and the stage is marked busy only after a render.
      await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
      await driver.waitForRound(roundIndex);
    },

    async solveRound(roundIndex) {
      await driver.waitForRound(roundIndex);
      for (const { action, state } of solveRound(definition, rounds[roundIndex]))
        await driver.performAction(roundIndex, action, state);
    },

    async finishActivity(firstRoundIndex = 0) {
      for (let index = firstRoundIndex; index < rounds.length; index++)
        await driver.solveRound(index);
      await expect(page.getByTestId('activity-result')).toBeVisible();
    },
  };
  return driver;
}
