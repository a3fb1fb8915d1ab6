import { accelerateNarration } from './support/accelerateNarration';
import { expect, test } from './support/fixtures';
import { openActivity } from './support/openActivity';

test('the sounds of a syllable slide together', async ({ page }) => {
  await openActivity(page, 'baca.tkl.t');

  const [startGap, endGap] = await page.getByTestId('activity-demonstration').evaluate((slide) => {
    const animations = slide.getAnimations({ subtree: true });
    return [0, 10_000].map((timeMs) => {
      for (const animation of animations) animation.currentTime = timeMs;
      const [consonant, vowel] = animations.map(({ effect }) =>
        effect.target.getBoundingClientRect(),
      );
      return vowel.left - consonant.right;
    });
  });
  expect(startGap).toBeGreaterThan(40);
  expect(Math.abs(endGap)).toBeLessThan(1);
});

test('a sentence is also accepted with the names around "dan" exchanged', async ({ page }) => {
  await accelerateNarration(page);
  const driver = await openActivity(page, 'baca.sentence-building.five');
  expect(driver.rounds.some(({ item }) => item.solutions.length > 1)).toBe(true);

  // The driver follows the first solution.
  for (const { item } of driver.rounds) item.solutions.reverse();
  await driver.finishActivity();
  await expect(page.getByTestId('result-stars')).toHaveAccessibleName('3 bintang');
});
