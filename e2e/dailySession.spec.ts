import { accelerateNarration } from './support/accelerateNarration';
import { playFirstSession } from './support/dailySession';
import { expect, test } from './support/fixtures';
import { startWithProfile } from './support/storage';

test('Ayo Belajar plays five activities and ends at a stopping point', async ({ page }) => {
  await accelerateNarration(page);
  await startWithProfile(page);
  await playFirstSession(page, (index) =>
    expect(page.getByTestId('session-steps')).toHaveAccessibleName(
      `${index + 1} dari 5 kegiatan selesai`,
    ),
  );
  await expect(page.getByTestId('session-star-count')).toHaveText('15');
  await page.getByTestId('session-exit').tap();
  await expect(page.getByTestId('star-count')).toHaveText('15');
});
