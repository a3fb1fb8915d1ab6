import { getStrokePoints, sliceStroke } from '../test/inkGenerators';
import { accelerateNarration } from './support/accelerateNarration';
import { expect, test } from './support/fixtures';
import { openTulisActivity } from './support/openTulisActivity';

const [LEFT_LEG, RIGHT_LEG, CROSSBAR] = getStrokePoints('A');

/** Every fifth point, and the last: a quick stroke. */
function downsamplePath(points) {
  return points.filter((_, index) => index % 5 === 0 || index === points.length - 1);
}

async function openTracing(page, activityId = 'tulis.vowels.glyph-a', profileOptions = {}) {
  await accelerateNarration(page);
  const driver = await openTulisActivity(page, activityId, profileOptions);
  const getPagePath = (points) => driver.getPagePath(0, { points: downsamplePath(points) });
  const drawStroke = (points) => driver.touchscreen.followPath(getPagePath(points));
  return { ...driver, getPagePath, drawStroke };
}

test('acceptance 5: A from the bottom right dims the ink, replays the arrow and is not accepted', async ({
  page,
}) => {
  const { drawStroke } = await openTracing(page);
  const firstPencil = await page.getByTestId('trace-pencil').elementHandle();

  await drawStroke(RIGHT_LEG.toReversed());

  await expect(page.getByTestId('answer-feedback')).toHaveAccessibleName('Coba lagi');
  await expect(page.getByTestId('trace-rejected-ink')).toHaveCSS('stroke-opacity', '0.25');
  await expect(page.getByTestId('trace-accepted-stroke')).toHaveCount(0);
  await expect(page.getByTestId('trace-start')).toHaveText('1');
  expect(await firstPencil.evaluate((pencil) => pencil.isConnected)).toBe(false);
  // The replayed arrow travels from the start dot down the left leg.
  await page.waitForFunction(() => {
    const getRect = (id) => document.querySelector(`[data-testid="${id}"]`).getBoundingClientRect();
    const { x, y, width, height } = getRect('trace-pencil');
    const start = getRect('trace-start');
    return x + width / 2 < start.left && y + height / 2 > start.bottom;
  });

  await drawStroke(LEFT_LEG);
  await expect(page.getByTestId('trace-start')).toHaveText('2');
});

test('a letter traced three times by touch earns three stars', async ({ page }) => {
  const { drawStroke, waitForRound } = await openTracing(page);
  for (const roundIndex of [0, 1, 2]) {
    await waitForRound(roundIndex);
    await expect(page.getByTestId('trace-pencil')).toHaveCount(roundIndex < 1 ? 1 : 0);
    await expect(page.getByTestId('trace-arrows')).toHaveCount(roundIndex < 2 ? 1 : 0);
    for (const stroke of [LEFT_LEG, RIGHT_LEG, CROSSBAR]) await drawStroke(stroke);
  }
  await expect(page.getByTestId('result-stars')).toHaveAccessibleName('3 bintang');
});

test('a letter is traced with a pen while the palm rests on the board', async ({ page }) => {
  const { getPagePath, touchscreen, waitForRound } = await openTracing(page);
  const session = await page.context().newCDPSession(page);
  const dispatchPen = (type, [x, y], buttons = 1) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      x,
      y,
      buttons,
      button: 'left',
      pointerType: 'pen',
    });

  await touchscreen.pressPointer(getPagePath([[0.9, 1]])[0]);
  for (const path of [LEFT_LEG, RIGHT_LEG, CROSSBAR].map(getPagePath)) {
    await dispatchPen('mousePressed', path[0]);
    for (const point of path) await dispatchPen('mouseMoved', point);
    await dispatchPen('mouseReleased', path.at(-1), 0);
  }
  await waitForRound(1);
});

test('a lift, a stray tap, a second finger and a cancelled touch lose nothing', async ({
  page,
}) => {
  const { drawStroke, getPagePath, touchscreen } = await openTracing(page);
  await drawStroke(sliceStroke(LEFT_LEG, 0, 0.3));
  await expect(page.getByTestId('trace-partial-ink')).toBeVisible();
  await drawStroke([[0.9, 0.1]]);

  const [start, end] = getPagePath([LEFT_LEG[13], LEFT_LEG[28]]);
  const [otherStart, otherEnd] = getPagePath([RIGHT_LEG[40], RIGHT_LEG[25]]);
  await touchscreen.pressPointer(start);
  await touchscreen.pressPointer(otherStart, 1);
  await touchscreen.movePointer(otherEnd, 1);
  await touchscreen.movePointer(end);
  await touchscreen.cancelPointers();

  await drawStroke(LEFT_LEG.slice(28));
  await expect(page.getByTestId('trace-start')).toHaveText('2');
});

test('after three failures, any movement draws the stroke', async ({ page }) => {
  const { drawStroke } = await openTracing(page);
  for (let failureCount = 0; failureCount < 3; failureCount++) await drawStroke(CROSSBAR);
  await expect(page.getByTestId('trace-start')).toHaveText('1');
  await drawStroke(CROSSBAR);
  await expect(page.getByTestId('trace-start')).toHaveText('2');
});

test('a maze stops a swipe at its walls, and is solved along its corridors', async ({ page }) => {
  const { drawStroke, rounds, solveRound, waitForRound } = await openTracing(
    page,
    'tulis.mazes.size-3',
  );
  const { points, goalIndex } = rounds[0].state.route;
  // Above the top wall, then straight down to the goal.
  await drawStroke([[points[goalIndex][0], points[0][1]], points[goalIndex]]);
  await expect(page.getByTestId('answer-feedback')).toHaveAccessibleName('Coba lagi');
  await solveRound(0);
  await waitForRound(1);
});

test('the child traces their own name', async ({ page }) => {
  const driver = await openTracing(page, 'tulis.name.whole', { name: "M. Ma'ré-A" });
  await expect(page.getByTestId('trace-board')).toHaveAccessibleName('Tulis M');
  for (const path of driver.getSolutionPaths(0))
    await driver.touchscreen.followPath(downsamplePath(path));
  await expect(page.getByTestId('result-stars')).toHaveAccessibleName('3 bintang');
});

test('a left-handed child sees the arrow to the right of the stroke', async ({ page }) => {
  await openTracing(page, 'tulis.vowels.glyph-i', { handedness: 'left' });
  const start = await page.getByTestId('trace-start').boundingBox();
  const arrows = await page.getByTestId('trace-arrows').boundingBox();
  expect(arrows.x + arrows.width / 2).toBeGreaterThan(start.x + start.width / 2);
});
