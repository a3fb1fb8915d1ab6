import { accelerateNarration } from './support/accelerateNarration';
import { expect, test } from './support/fixtures';
import { openActivity } from './support/openActivity';
import { getCenter } from './support/touchscreen';

const PALM_POINTER_ID = 1;

async function openFirstItem(page, activityId) {
  await accelerateNarration(page);
  const driver = await openActivity(page, activityId);
  await driver.waitForRound(0);
  return driver;
}

test('a tile follows the finger, and returns without an error from a drop outside the gaps', async ({
  page,
}) => {
  const { touchscreen } = await openFirstItem(page, 'baca.msb.build');
  const tile = page.getByTestId('drag-tile-0');
  const trayCenter = await getCenter(tile);

  await touchscreen.pressPointer(trayCenter);
  await touchscreen.movePointer([200, 180]);
  await expect.poll(() => getCenter(tile)).toEqual([200, 180]);
  await touchscreen.releasePointer();
  await expect.poll(() => getCenter(tile)).toEqual(trayCenter);
  await expect(page.getByTestId('answer-feedback')).toBeHidden();
});

test('a line follows the finger, and stays once it joins a pair', async ({ page }) => {
  const { touchscreen, getSolutionPaths } = await openFirstItem(page, 'pola.same.animals');
  const [[start, end]] = getSolutionPaths(0);
  const dragLine = page.getByTestId('match-drag-line');

  await touchscreen.pressPointer(start);
  await touchscreen.movePointer([220, start[1]]);
  await expect(dragLine).toHaveCSS('opacity', '1');
  const { x, width } = await dragLine.boundingBox();
  expect(x + width).toBeCloseTo(220, 0);

  await touchscreen.movePointer(end);
  await touchscreen.releasePointer();
  await expect(page.getByTestId('match-line')).toHaveCount(1);
  await expect(dragLine).toHaveCSS('opacity', '0');
});

test('each counted object is marked once, with its number', async ({ page }) => {
  const driver = await openFirstItem(page, 'hitung.to-three.chickens');
  for (const roundIndex of [0, 1]) await driver.solveRound(roundIndex);
  await driver.waitForRound(2);
  for (const objectIndex of [2, 2, 0]) await page.getByTestId(`count-object-${objectIndex}`).tap();
  await expect(page.getByTestId(/count-object/)).toHaveText(['2', '', '1']);
});

test('a crayon can be dragged onto a bead', async ({ page }) => {
  const { touchscreen, getSolutionPaths } = await openFirstItem(page, 'pola.ab.beads');
  const [[crayonPoint], [beadPoint]] = getSolutionPaths(0);
  await touchscreen.followPath([crayonPoint, beadPoint]);
  const expectedColor = await page.getByTestId('colour-region-0').getAttribute('aria-label');
  await expect(page.getByTestId('colour-region-4')).toHaveAccessibleName(expectedColor);
});

for (const activityId of ['baca.claps.sort', 'pola.same.shadows']) {
  test(`${activityId} tolerates a palm and a cancelled gesture, and accepts tap then tap`, async ({
    page,
  }) => {
    const driver = await openFirstItem(page, activityId);
    const { touchscreen } = driver;
    const [first, second, ...otherPaths] = driver.getSolutionPaths(0);

    // The palm rests on another card before the finger lands.
    await touchscreen.pressPointer(second[0], PALM_POINTER_ID);
    await touchscreen.followPath(first);
    await touchscreen.releasePointer(PALM_POINTER_ID);

    // The system cancels a drag while it is over a wrong destination.
    const wrongDestination = otherPaths.at(-1)[1];
    await touchscreen.pressPointer(second[0]);
    await touchscreen.movePointer(wrongDestination);
    await touchscreen.cancelPointers();

    // The palm lands on a wrong destination, slides and lifts during a drag.
    await touchscreen.pressPointer(second[0]);
    await touchscreen.movePointer(second[1]);
    await touchscreen.pressPointer(wrongDestination, PALM_POINTER_ID);
    await touchscreen.movePointer([wrongDestination[0], wrongDestination[1] + 20], PALM_POINTER_ID);
    await touchscreen.releasePointer(PALM_POINTER_ID);
    await touchscreen.releasePointer();

    for (const point of otherPaths.flat()) await touchscreen.followPath([point]);
    await driver.finishActivity(1);
    await expect(page.getByTestId('result-stars')).toHaveAccessibleName('3 bintang');
  });
}

test('the idle prompt waits for the end of a long touch', async ({ page }) => {
  await page.clock.install();
  const { touchscreen } = await openFirstItem(page, 'baca.msb.build');
  const countRingsAfterIdling = async () => {
    await page.clock.fastForward(8000);
    return page.getByTestId('target-ring').count();
  };
  // No clip ends by itself from here on, so the rings stay until the clock advances again.
  await page.evaluate(() => void (HTMLMediaElement.prototype.play = async () => {}));

  await touchscreen.pressPointer(await getCenter(page.getByTestId('drag-tile-0')));
  await touchscreen.movePointer([200, 200]);
  for (let index = 0; index < 8; index++) expect(await countRingsAfterIdling()).toBe(0);
  await touchscreen.releasePointer();
  await expect.poll(countRingsAfterIdling, { intervals: [0] }).toBeGreaterThan(0);
});

test('idling pulses the options, and a second error shows the hand on the answer', async ({
  page,
}) => {
  const driver = await openActivity(page, 'pola.same.odd');
  await expect(page.getByTestId('demonstration-hand')).toBeVisible();
  await driver.waitForRound(0);
  await expect(page.getByTestId('target-ring')).toHaveCount(4, { timeout: 30_000 });

  const { answerIndex } = driver.rounds[0].state;
  await page.getByTestId(`choice-option-${(answerIndex + 1) % 4}`).tap();
  await expect(page.getByTestId('answer-feedback')).toHaveAccessibleName('Coba lagi');
  await expect(page.getByTestId('demonstration-hand')).toBeHidden();
  await page.getByTestId(`choice-option-${(answerIndex + 2) % 4}`).tap();
  await expect(page.getByTestId('demonstration-hand')).toBeVisible();
  await page.getByTestId(`choice-option-${answerIndex}`).tap();
  await driver.waitForRound(1);
});
