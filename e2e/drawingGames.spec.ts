import { getUnit } from '@/curriculum/catalog';
import { CONTENT_COLORS } from '@/data/colors';
import { accelerateNarration } from './support/accelerateNarration';
import { expect, test } from './support/fixtures';
import { moveToBackground } from './support/lifecycle';
import { openActivity, openUnit } from './support/openActivity';
import { readProgress, startWithProfile } from './support/storage';
import { getCenter } from './support/touchscreen';

const PALM_POINTER_ID = 1;

async function openPicture(page, activityId) {
  await accelerateNarration(page);
  const driver = await openActivity(page, activityId);
  await driver.waitForRound(0);
  return driver.touchscreen;
}

test('one drag joins the dots without an error, across another dot and beside a resting palm', async ({
  page,
}) => {
  const touchscreen = await openPicture(page, 'permainan.dots-1.house');
  await expect(page.getByTestId('demonstration-hand')).toBeAttached();
  const centers = await Promise.all(
    [0, 1, 2, 3, 4].map((index) => getCenter(page.getByTestId(`dots-dot-${index}`))),
  );

  await touchscreen.pressPointer(centers[2], PALM_POINTER_ID);
  await touchscreen.pressPointer(centers[0]);
  await touchscreen.movePointer(centers[3]);
  const dragLine = page.getByTestId('dots-drag-line');
  await expect(dragLine).toHaveCSS('opacity', '1');
  await expect
    .poll(async () => (await getCenter(dragLine))[1])
    .toBeCloseTo((centers[0][1] + centers[3][1]) / 2, -1);
  await expect(page.getByTestId('dots-dot-3')).toHaveAccessibleName('Titik 4');

  for (const center of centers.slice(1, 4)) await touchscreen.movePointer(center);
  await expect(page.getByTestId('dots-dot-3')).toHaveAccessibleName('Titik 4, tersambung');
  await Promise.all([
    page.waitForFunction(() =>
      document.querySelector('[data-testid="dots-picture"][aria-label="rumah"]'),
    ),
    touchscreen.movePointer(centers[4]),
  ]);
  await touchscreen.cancelPointers();
  await expect(page.getByTestId('result-stars')).toHaveAccessibleName('3 bintang');
});

test('taps join the dots, and a tap out of order costs a star', async ({ page }) => {
  await openPicture(page, 'permainan.dots-1.fish');
  await expect(page.getByTestId('demonstration-hand')).toHaveCount(0);
  await page.getByTestId('dots-dot-2').tap();
  await expect(page.getByTestId('answer-feedback')).toHaveAccessibleName('Coba lagi');
  for (const index of [0, 1, 2, 3, 4]) await page.getByTestId(`dots-dot-${index}`).tap();
  await expect(page.getByTestId('result-stars')).toHaveAccessibleName('2 bintang');
});

test('a child paints, recolors and undoes, and the check mark stores the picture', async ({
  page,
}) => {
  const touchscreen = await openPicture(page, 'permainan.coloring-1.ice-cream');
  const [cone, cherry] = [0, 3].map((index) => page.getByTestId(`colour-region-${index}`));
  const getCrayon = (name) => page.getByRole('button', { name: new RegExp(`^${name}$`, 'i') });

  await getCrayon('ungu').tap();
  await cone.tap();
  await expect(page.getByTestId('colour-picture').locator('path').first()).toHaveAttribute(
    'fill',
    CONTENT_COLORS.purple.fill,
  );
  await getCrayon('hijau').tap();
  await touchscreen.pressPointer(
    await getCenter(page.getByTestId('colour-finish')),
    PALM_POINTER_ID,
  );
  await touchscreen.followPath([await getCenter(cone)]);
  await touchscreen.releasePointer(PALM_POINTER_ID);
  await expect(cone).toHaveAccessibleName('Bagian 1, hijau');
  await page.getByTestId('colour-undo').tap();
  await expect(cone).toHaveAccessibleName('Bagian 1, ungu');

  await touchscreen.followPath([await getCenter(getCrayon('biru')), await getCenter(cherry)]);
  await expect(cherry).toHaveAccessibleName('Bagian 4, biru');
  await page.getByTestId('colour-finish').tap();
  await page.getByTestId('colour-finish').tap();
  await expect(page.getByTestId('result-stars')).toHaveAccessibleName('3 bintang');

  const { colorings, attempts } = await readProgress(page);
  expect(colorings).toEqual({ 'ice-cream': { cone: 'purple', cherry: 'blue' } });
  expect(attempts.at(-1)).toMatchObject({ completed: true, correct: 0, wrong: 0 });
});

test('an unfinished picture returns after leaving, and after the app ends in the background', async ({
  page,
}) => {
  await openPicture(page, 'permainan.coloring-1.ice-cream');
  const unit = getUnit('permainan.coloring-1');
  const [cone, cherry] = [0, 3].map((index) => page.getByTestId(`colour-region-${index}`));
  async function paintRed(region) {
    await expect(page.getByTestId('activity-stage')).toHaveAttribute('aria-busy', 'false');
    await page.getByTestId('colour-swatch-0').tap();
    await region.tap();
    await expect(region).toHaveAccessibleName(/merah$/);
  }

  await paintRed(cone);
  await page.getByTestId('activity-exit').tap();
  await page.getByTestId(`unit-permainan-${unit.order}`).tap();
  await paintRed(cherry);
  await moveToBackground(page);
  await expect
    .poll(async () => (await readProgress(page)).colorings)
    .toEqual({ 'ice-cream.draft': { cone: 'red', cherry: 'red' } });

  await page.reload();
  await openUnit(page, unit);
  for (const region of [cone, cherry]) await expect(region).toHaveAccessibleName(/merah$/);
});

test('the caption of a muted narrator stays below the crayons', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openActivity(page, 'permainan.coloring-1.fish', { volume: 0 });
  const caption = page.getByTestId('activity-player').getByTestId('narration-caption');
  await expect(caption).toContainText('Pilih warna, lalu sentuh gambarnya.');
  await expect(caption).toBeInViewport({ ratio: 0.99 });
  const stageBox = await page.getByTestId('activity-stage').boundingBox();
  expect((await caption.boundingBox()).y).toBeGreaterThanOrEqual(stageBox.y + stageBox.height);
});

test('a game shows its own four levels and their home ideas, and its third level is locked', async ({
  page,
}) => {
  const levels = [1, 2, 3, 4].map((levelNumber) => getUnit(`permainan.dots-${levelNumber}`));
  await startWithProfile(page);
  await openUnit(page, levels[0]);
  await page.getByTestId('activity-exit').tap();
  await expect(page.getByTestId(/^unit-permainan-\d+$/)).toHaveCount(4);
  await expect(page.getByTestId('home-idea-card')).toContainText(levels[0].homeIdea);

  await page.getByTestId('home-idea-card').tap();
  for (const { homeIdea } of levels)
    await expect(page.getByTestId('home-idea-dialog')).toContainText(homeIdea);
  await page.getByTestId('home-idea-close').tap();

  await page.getByTestId(`unit-permainan-${levels[2].order}`).tap();
  await expect(page.getByTestId('parent-lock-prompt')).toBeVisible();
});
