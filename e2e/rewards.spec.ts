import { expect, test } from './support/fixtures';
import { earnFourStickers } from './support/rewards';
import { startWithProfile } from './support/storage';

test.use({ viewport: { width: 320, height: 568 } });

test('four stickers fit the smallest result screen, and are in the Gallery after a restart', async ({
  page,
}) => {
  await earnFourStickers(page);
  await expect(page.getByTestId('narration-caption')).toContainText(
    'Kamu dapat stiker kucing, piala, medali, dan mahkota!',
  );
  let previousBottom = 0;
  for (const testId of [
    'result-stars',
    'result-stickers',
    'narration-caption',
    'session-steps',
    'result-continue',
  ]) {
    const { y, height } = await page.getByTestId(testId).boundingBox();
    expect(y, testId).toBeGreaterThanOrEqual(previousBottom - 1);
    previousBottom = y + height;
  }
  expect(previousBottom).toBeLessThanOrEqual(568);
  await page.getByTestId('result-continue').tap();
  await expect(page.getByTestId('activity-player')).toBeVisible();

  await page.reload();
  await page.getByTestId('gallery-button').tap();
  await expect(page.getByTestId('next-sticker')).toHaveText('3 bintang lagi');
  await expect(page.getByTestId('sticker-ayam')).toHaveAccessibleName(
    'Stiker terkunci, perlu 6 bintang',
  );
  await page.getByTestId('sticker-kucing').tap();
  await expect(page.getByTestId('narration-caption')).toContainText('kucing');
  await page.getByTestId('gallery-tab-challenges').tap();
  await expect(page.getByTestId('streak-card')).toContainText('1 hari');
  await page.getByTestId('challenge-stars').tap();
  await expect(page.getByTestId('narration-caption')).toContainText('Tantangan selesai!');
  await page.getByTestId('challenge-start-subject').tap();
  await expect(page.getByTestId('unit-baca-1')).toBeVisible();
});

test('a new child has three challenges, and the empty coloring tab opens Mewarnai', async ({
  page,
}) => {
  await startWithProfile(page);
  await page.getByTestId('gallery-button').tap();
  await page.getByTestId('gallery-tab-challenges').tap();
  await expect(page.getByRole('button', { name: /Hadiahnya stiker \w+\. 0 dari/ })).toHaveCount(3);
  await page.getByTestId('gallery-tab-colorings').tap();
  await page.getByTestId('gallery-open-coloring').tap();
  await expect(
    page.getByTestId('subject-map').getByRole('heading', { name: 'Mewarnai' }),
  ).toBeVisible();
  await expect(page.getByTestId('map-back')).toHaveAccessibleName('Kembali ke galeri');
});
