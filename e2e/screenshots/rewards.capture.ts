import { getUnits } from '@/curriculum/catalog';
import { COLORING_PICTURES } from '@/data/coloringPictures';
import { EMPTY_PROGRESS } from '@/progress/progressDocument';
import { createColorings, createFullProgress } from '../support/childFixtures';
import { expect, test } from '../support/fixtures';
import { createProgress } from '../support/openActivity';
import { earnFourStickers } from '../support/rewards';
import { startWithProfile } from '../support/storage';
import { captureScreen } from './captureScreen';

const activityIds = ['baca', 'hitung', 'tulis', 'pola'].map(
  (subjectId) => getUnits(subjectId)[0].activityIds[0],
);

const PROGRESS_BY_STATE = {
  empty: EMPTY_PROGRESS,
  partial: {
    ...createProgress(activityIds),
    starCount: 155,
    colorings: createColorings(COLORING_PICTURES[1].slice(0, 3)),
  },
  full: createFullProgress(),
};

for (const [state, progress] of Object.entries(PROGRESS_BY_STATE)) {
  test(`rewards: ${state} gallery`, async ({ page }) => {
    await startWithProfile(page, { progress });
    await page.getByTestId('gallery-button').tap();
    await expect(page.getByTestId('sticker-album')).toBeVisible();
    for (const tabId of ['stickers', 'challenges', 'colorings']) {
      await page.getByTestId(`gallery-tab-${tabId}`).tap();
      await captureScreen(page, `gallery-${tabId}-${state}`);
    }
  });
}

test('rewards: celebration', async ({ page }) => {
  await earnFourStickers(page);
  await captureScreen(page, 'result-stickers');
});
