import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { createRandom } from '@/utils/random';
import { accelerateNarration } from '../support/accelerateNarration';
import { expect, test } from '../support/fixtures';
import { createProgress } from '../support/openActivity';
import { startWithChildren } from '../support/storage';
import { installProbe, readSnapshot } from './pageProbe';
import { createEventSender, isBackButton } from './randomEvents';

const CHILD_NAMES = ['Sari', 'Budi'];
const RETRY_OPTIONS = { intervals: [50], timeout: 60_000 };

/** The stored values that no action of a child may lower. */
function getProgressCounters({ starCount, streak, attempts, activities, skills, colorings }) {
  return new Map([
    ['starCount', starCount],
    ['streak.best', streak.best],
    ['last attempt id', attempts.at(-1)?.id ?? 0],
    [
      'finished coloring count',
      Object.keys(colorings).filter((key) => !key.endsWith('.draft')).length,
    ],
    ...Object.entries(activities).map(([id, [bestStars]]) => [`bestStars of ${id}`, bestStars]),
    ...Object.entries(skills).map(([id, skill]) => [`practiceCount of ${id}`, skill.practiceCount]),
  ]);
}

/** Uses `assert`, because Playwright records a report step for each `expect`. */
function assertInvariants(previousSnapshot, { screenId, progressByChild }) {
  assert(screenId, 'the page is blank, or shows a parent screen or the recovery screen');
  for (const [key, previousProgress] of Object.entries(previousSnapshot.progressByChild)) {
    assert(progressByChild[key], `${key} was deleted`);
    const counters = getProgressCounters(progressByChild[key]);
    for (const [name, previousValue] of getProgressCounters(previousProgress)) {
      const value = counters.get(name);
      assert(value >= previousValue, `${key}: ${name} fell from ${previousValue} to ${value}`);
    }
  }
}

/** An open player must accept input again, or reach its result. */
async function waitForPlayerInput(page) {
  await expect(async () => {
    const { targets } = await readSnapshot(page);
    const skipButton = targets.find(({ id }) => id === 'skip-button');
    if (skipButton) await page.touchscreen.tap(...skipButton.point);
    const busyStage = page.getByTestId('activity-player').locator('[aria-busy="true"]');
    assert(!(await busyStage.isVisible()), 'the player does not accept input');
  }).toPass(RETRY_OPTIONS);
}

/** On-screen buttons must lead from any state to Child Home. */
async function returnToChildHome(page) {
  await expect(async () => {
    // The click of the previous tap is dispatched before the next frame.
    await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    });
    const { screenId, targets } = await readSnapshot(page);
    const exitButton =
      targets.find(isBackButton) ??
      targets.find(({ id }) => ['result-continue', 'child-tile-child1'].includes(id));
    if (exitButton) await page.touchscreen.tap(...exitButton.point);
    assert.equal(screenId, 'child-home');
  }).toPass(RETRY_OPTIONS);
}

async function expectStarsAfterRestart(page) {
  const starLabel = await page.getByTestId('star-count').getAttribute('aria-label');
  const greeting = await page.getByTestId('greeting').innerText();
  const childIndex = CHILD_NAMES.findIndex((name) => greeting.includes(name));
  await page.reload();
  await page.getByTestId(`child-tile-child${childIndex + 1}`).tap();
  await expect(page.getByTestId('star-count')).toHaveAccessibleName(starLabel);
}

/**
 * Calls each of `screenOpeners` at Child Home, sends `eventsPerScreen` random events, and returns
 * to Child Home. The `test` fixture fails on console errors and uncaught exceptions.
 */
export async function runFuzzTest(page, options) {
  const { seed, screenOpeners, eventsPerScreen, isAccelerated, completedIds, productIds } = options;
  const progress = createProgress(completedIds);
  const children = CHILD_NAMES.map((name) => ({ name, progress }));
  if (isAccelerated) await accelerateNarration(page);
  await installProbe(page, seed);
  await startWithChildren(page, children, productIds);
  await page.getByTestId('child-tile-child1').tap();
  await expect(page.getByTestId('child-home')).toBeVisible();

  const eventLog = [];
  const sendRandomEvent = await createEventSender(page, createRandom(seed), eventLog);
  let snapshot = await readSnapshot(page);

  async function checkNextSnapshot() {
    const previousSnapshot = snapshot;
    snapshot = await readSnapshot(page);
    assertInvariants(previousSnapshot, snapshot);
    // Acceleration also shortens the app's double-tap timeout.
    if (!isAccelerated) assert.deepEqual(snapshot.doubleNavigations, []);
  }

  try {
    for (const openScreen of screenOpeners) {
      await openScreen(page);
      await checkNextSnapshot();
      for (let index = 0; index < eventsPerScreen; index++) {
        await sendRandomEvent(snapshot);
        await checkNextSnapshot();
      }
      await waitForPlayerInput(page);
      await returnToChildHome(page);
    }
    await expectStarsAfterRestart(page);
    await checkNextSnapshot();
  } finally {
    await writeFile(test.info().outputPath('events.log'), `${eventLog.join('\n')}\n`);
  }
}
