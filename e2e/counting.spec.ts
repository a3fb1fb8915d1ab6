import { accelerateNarration } from './support/accelerateNarration';
import { expect, test } from './support/fixtures';
import { openActivity } from './support/openActivity';
import { getCenter } from './support/touchscreen';

test.beforeEach(({ page }) => accelerateNarration(page));

test('a child overfills the basket, gets help, takes one back and presses the tick', async ({
  page,
}) => {
  const { rounds, touchscreen, waitForRound } = await openActivity(page, 'hitung.take.five');
  await waitForRound(0);
  const { expectedTotal } = rounds[0].item;
  const placedTiles = page.getByTestId(/^drag-placed-/);
  const [pile, basket, tick] = await Promise.all(
    ['drag-pile-0', 'drag-section-0', 'drag-submit'].map((id) => getCenter(page.getByTestId(id))),
  );

  for (let count = 1; count <= expectedTotal; count++) {
    await touchscreen.followPath([pile, basket]);
    await expect(placedTiles).toHaveCount(count);
  }
  await expect(page.getByTestId('answer-feedback')).toBeHidden();
  await touchscreen.followPath([pile]);
  await touchscreen.followPath([basket]);
  await expect(placedTiles).toHaveCount(expectedTotal + 1);

  await touchscreen.followPath([tick]);
  await expect(page.getByTestId('answer-feedback')).toHaveAccessibleName('Coba lagi');
  await touchscreen.followPath([tick]);
  await expect(page.getByTestId('demonstration-hand')).toBeVisible();

  const sectionBox = await page.getByTestId('drag-section-0').boundingBox();
  await touchscreen.followPath([[sectionBox.x + sectionBox.width / 10, basket[1] - 30], pile]);
  await expect(placedTiles).toHaveCount(expectedTotal);
  await expect(page.getByTestId('demonstration-hand')).toBeVisible();
  await touchscreen.followPath([tick]);
  await waitForRound(1);
});

test('the curtain rises again after a wrong answer', async ({ page }) => {
  const { rounds, waitForRound } = await openActivity(page, 'hitung.subitizing.flash-five');
  await waitForRound(0);
  const curtain = page.locator('[data-testid="activity-stage"] img[src*="math_curtain"]').first();
  const getCurtainTop = async () => (await curtain.boundingBox())?.y;
  const stageTop = (await page.getByTestId('activity-stage').boundingBox()).y;
  const finishTransitions = () =>
    page.getByTestId('activity-stage').evaluate((stage) => {
      for (const animation of stage.getAnimations({ subtree: true })) {
        if (animation.effect.getTiming().delay > 0) animation.finish();
      }
    });

  await finishTransitions();
  await expect.poll(getCurtainTop).toBeLessThan(stageTop);
  // Pausing holds a restarted transition at its first frame, however slow the machine is.
  await page.addStyleTag({ content: '* { animation-play-state: paused !important }' });
  await page.getByTestId(`choice-option-${(rounds[0].state.answerIndex + 1) % 3}`).tap();
  await expect.poll(getCurtainTop, { timeout: 5000 }).toBeGreaterThan(stageTop);
  await finishTransitions();
  await expect.poll(getCurtainTop).toBeLessThan(stageTop);
});
