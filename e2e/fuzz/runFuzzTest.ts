import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { createRandom } from '@/utils/random';
import { accelerateNarration, setNarrationAcceleration } from '../support/accelerateNarration';
import { expect, test } from '../support/fixtures';
import { installProbe, readSnapshot } from './pageProbe';
import { createEventSender, isBackButton } from './randomEvents';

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

/** The click of a tap is dispatched before the next frame. */
function waitForClick(page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** On-screen buttons must lead from any state to `rootScreenId`. */
async function returnToRoot(page, rootScreenId) {
  await expect(async () => {
    await waitForClick(page);
    const { screenId, targets } = await readSnapshot(page);
    const exitButton =
      targets.find(isBackButton) ??
      targets.find(({ id }) => ['result-continue', 'child-tile-child1'].includes(id));
    if (exitButton) await page.touchscreen.tap(...exitButton.point);
    assert.equal(screenId, rootScreenId);
  }).toPass(RETRY_OPTIONS);
}

/**
 * Sends `eventsPerScreen` random events for each of `screenOpeners`, which start at the root screen
 * of `launch`. After `maxOffScreenEventCount` events on other screens, the opener runs again. The
 * `test` fixture fails on console errors and uncaught exceptions.
 */
export async function runFuzzTest(page, options) {
  const { seed, launch, screenOpeners, eventsPerScreen, isAccelerated } = options;
  const { maxOffScreenEventCount = Infinity, isOpeningAccelerated = false } = options;
  const { rootScreenId, allowedScreenIds } = launch;
  await accelerateNarration(page);
  await installProbe(page, seed);
  await launch.startApp(page);
  await expect(page.getByTestId(rootScreenId)).toBeVisible();

  const eventLog = [];
  const sendRandomEvent = await createEventSender(page, createRandom(seed), eventLog);
  let snapshot = await readSnapshot(page);

  async function checkNextSnapshot() {
    const previousSnapshot = snapshot;
    snapshot = await readSnapshot(page);
    assertInvariants(previousSnapshot, snapshot);
    const { screenId, doubleNavigations } = snapshot;
    assert(allowedScreenIds?.includes(screenId) ?? true, `${rootScreenId} led to ${screenId}`);
    // Acceleration also shortens the app's double-tap timeout.
    if (!isAccelerated) assert.deepEqual(doubleNavigations, []);
  }

  /** Ends when `eventLog` has `endEventCount` entries, or earlier off the opened screen. */
  async function visitScreen(openScreen, endEventCount) {
    await setNarrationAcceleration(page, isAccelerated || isOpeningAccelerated);
    await openScreen(page);
    await waitForClick(page);
    await expect(page.getByLabel('Memuat')).toHaveCount(0);
    await setNarrationAcceleration(page, isAccelerated);
    await checkNextSnapshot();
    const { screenId, hasDialog } = snapshot;
    let offScreenEventCount = 0;
    while (eventLog.length < endEventCount && offScreenEventCount < maxOffScreenEventCount) {
      if (snapshot.screenId !== screenId || snapshot.hasDialog !== hasDialog) offScreenEventCount++;
      await sendRandomEvent(snapshot);
      await checkNextSnapshot();
    }
    await setNarrationAcceleration(page, true);
    await waitForPlayerInput(page);
    await setNarrationAcceleration(page, isAccelerated);
    await returnToRoot(page, rootScreenId);
  }

  try {
    for (const openScreen of screenOpeners) {
      const endEventCount = eventLog.length + eventsPerScreen;
      while (eventLog.length < endEventCount) await visitScreen(openScreen, endEventCount);
    }
    await launch.checkRestart(page);
    await checkNextSnapshot();
  } finally {
    await writeFile(test.info().outputPath('events.log'), `${eventLog.join('\n')}\n`);
  }
}
