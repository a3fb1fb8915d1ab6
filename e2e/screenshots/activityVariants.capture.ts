import { getDefinition } from '@/activities/definitions';
import { getActivity } from '@/curriculum/catalog';
import { accelerateNarration } from '../support/accelerateNarration';
import { getActivityVariants } from '../support/activityVariants';
import { findErrorSteps } from '../support/findErrorSteps';
import { expect, test } from '../support/fixtures';
import { openActivity } from '../support/openActivity';
import { captureScreen } from './captureScreen';

/** Long enough for cards to arrive and for the hand to appear. */
const SETTLE_MS = 700;

/** Runs in the page. Slides, the example and feedback then last until a tap ends them. */
function suspendLongTimeouts() {
  const originalSetTimeout = window.setTimeout;
  window.setTimeout = (handler, delayMs, ...handlerArguments) =>
    originalSetTimeout(handler, delayMs > 1000 ? 600_000 : delayMs, ...handlerArguments);
}

for (const { name, activityId } of getActivityVariants()) {
  test(`activity variant: ${name}`, async ({ page }) => {
    async function captureState(stateName) {
      await page.waitForTimeout(SETTLE_MS);
      await captureScreen(page, `variant-${name.replace(' ', '-')}-${stateName}`);
    }

    await accelerateNarration(page);
    await page.addInitScript(suspendLongTimeouts);
    // A muted narrator adds the caption, which leaves the stage the least room.
    const driver = await openActivity(page, activityId, { volume: 0 });
    await captureState('1-demonstration');
    await driver.skipDemonstration();
    await driver.waitForRound(0);
    await captureState('2-prompt');

    const definition = getDefinition(getActivity(activityId).type);
    const [round] = driver.rounds;
    const maxErrorCount = definition.getHintPolicy?.(round.item).errorsBeforeAnswer ?? 2;
    for (let errorCount = 1; errorCount <= maxErrorCount; errorCount++) {
      const error = findErrorSteps(definition, round);
      if (!error) break;
      for (const { action, state } of error.steps) await driver.performAction(0, action, state);
      round.state = error.grade.state;
      await expect(page.getByTestId('answer-feedback')).toHaveAccessibleName('Coba lagi');
      if (errorCount === 1) await captureState('3-error');
      if (errorCount === maxErrorCount) await captureState('4-help');
    }

    await driver.solveRound(0);
    await expect(page.getByTestId('answer-feedback')).toHaveAccessibleName('Benar');
    await captureState('5-solved');
  });
}
