import { getUnits } from '@/curriculum/catalog';
import { HOME_SUBJECT_IDS } from '@/data/subjects';
import { createFullProgress } from '../support/childFixtures';
import { expect, test } from '../support/fixtures';
import { createProgress } from '../support/openActivity';
import { startWithProfile } from '../support/storage';
import { captureScreen } from './captureScreen';

/** The game with the longest title. */
const GAME_ID = 'feelings';
const PRODUCT_IDS = ['full', 'kelas1'];

function getMapUnits(subjectId) {
  return getUnits(subjectId).filter(({ gameId }) => !gameId || gameId === GAME_ID);
}

function createHalfwayProgress() {
  return createProgress(
    HOME_SUBJECT_IDS.flatMap((subjectId) => {
      const activityIds = getMapUnits(subjectId).flatMap((unit) => unit.activityIds);
      return activityIds.slice(0, activityIds.length / 2 + 2);
    }),
  );
}

for (const [state, createProfileOptions] of Object.entries({
  start: () => ({}),
  middle: () => ({ progress: createHalfwayProgress(), productIds: PRODUCT_IDS }),
  end: () => ({ progress: createFullProgress(), productIds: PRODUCT_IDS }),
})) {
  test(`subject maps: ${state}`, async ({ page }) => {
    await startWithProfile(page, createProfileOptions());
    for (const subjectId of HOME_SUBJECT_IDS) {
      const isGame = subjectId === 'permainan';
      await page.getByTestId(`subject-tile-${subjectId}`).tap();
      if (isGame) await page.getByTestId(`game-tile-${GAME_ID}`).tap();
      await expect(page.getByTestId(/^unit-\w+-\d+$/).nth(1)).toBeVisible();
      if (state === 'end') {
        await expect(async () => {
          await page.getByTestId('map-scroll').evaluate((list) => (list.scrollTop = 1e6));
          await expect(page.getByTestId('map-finish')).toBeInViewport({ ratio: 0.9, timeout: 500 });
          const lastUnitId = `unit-${subjectId}-${getMapUnits(subjectId).at(-1).order}`;
          await expect(page.getByTestId(lastUnitId)).toBeVisible({ timeout: 500 });
        }).toPass();
      }
      await captureScreen(page, `map-${subjectId}-${state}`);
      await page.getByTestId('map-back').tap();
      if (isGame) await page.getByTestId('game-list-back').tap();
    }
  });
}

test('game list and home ideas', async ({ page }) => {
  await startWithProfile(page);
  await page.getByTestId('subject-tile-permainan').tap();
  await expect(page.getByTestId('game-list')).toBeVisible();
  await captureScreen(page, 'game-list');
  await page.getByTestId('game-tile-coloring').tap();
  await page.getByTestId('home-idea-card').tap();
  await captureScreen(page, 'game-home-ideas');
});
