import { getUnits } from '@/curriculum/catalog';
import { WIDEST_NAME } from '../support/childFixtures';
import { muteDevice } from '../support/devControls';
import { expect, test } from '../support/fixtures';
import { createProgress } from '../support/openActivity';
import { startWithChildren, startWithProfile } from '../support/storage';
import { createLimitedChild, TIME_LIMIT_START_TIME } from '../support/timeLimit';
import { captureScreen } from './captureScreen';

/** The taps that lead from each screen to the next, starting at the child picker. */
const TAP_IDS_BY_SCREEN = {
  picker: [],
  home: ['child-tile-child1'],
  map: ['subject-tile-kelas1'],
  grid: ['unit-kelas1-1-activities'],
  'parent-lock': ['activity-grid-close', 'unit-kelas1-2'],
  games: ['parent-lock-back', 'map-back', 'subject-tile-permainan'],
  stickers: ['game-list-back', 'gallery-button'],
  challenges: ['gallery-tab-challenges'],
  colorings: ['gallery-tab-colorings'],
  bookshelf: ['gallery-back', 'subject-tile-baca', 'bookshelf-button'],
};

test('captions: muted menus', async ({ page }) => {
  await muteDevice(page);
  await page.goto('/');
  await expect(page.getByTestId('speaker-hint')).toBeVisible();
  await captureScreen(page, 'muted-welcome');

  const progress = createProgress(getUnits('kelas1')[0].activityIds.slice(0, 5));
  await startWithChildren(
    page,
    [WIDEST_NAME, 'Sari', 'Budi', 'Edo'].map((name) => ({ name, progress })),
  );
  await expect(page.getByTestId('child-picker')).toBeVisible();
  for (const [name, testIds] of Object.entries(TAP_IDS_BY_SCREEN)) {
    for (const testId of testIds) await page.getByTestId(testId).tap();
    await captureScreen(page, `muted-${name}`);
  }
});

test('captions: muted time limit', async ({ page }) => {
  await page.clock.setSystemTime(TIME_LIMIT_START_TIME);
  await muteDevice(page);
  await startWithChildren(page, [createLimitedChild('Sari', 0)]);
  await expect(page.getByTestId('time-limit-screen')).toBeVisible();
  await captureScreen(page, 'muted-time-limit');
});

test.describe('captions: every clip missing', () => {
  test.use({ expectedErrorPattern: /404.*\.mp3/ });

  test('map and Child Home', async ({ page }) => {
    await page.route('**/*.mp3*', (route) => route.fulfill({ status: 404 }));
    await startWithProfile(page);
    await page.getByTestId('subject-tile-tulis').tap();
    await expect(page.getByTestId('narration-caption')).toBeVisible();
    await captureScreen(page, 'missing-audio-map');
    await page.getByTestId('map-back').tap();
    await captureScreen(page, 'missing-audio-home');
  });
});
