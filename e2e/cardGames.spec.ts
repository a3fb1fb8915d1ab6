import { accelerateNarration } from './support/accelerateNarration';
import { expect, test } from './support/fixtures';
import { openActivity } from './support/openActivity';
import { getCenter } from './support/touchscreen';

function getCard(page, testIdPattern, name) {
  return page.getByTestId(testIdPattern).and(page.getByLabel(new RegExp(`^${name}$`, 'i')));
}

test.beforeEach(({ page }) => accelerateNarration(page));

test('Mencocokkan: lines from each word to its picture earn three stars', async ({ page }) => {
  const driver = await openActivity(page, 'permainan.matching-1.first-words');
  await driver.skipDemonstration();
  await driver.waitForRound(0);
  for (const { left } of driver.rounds[0].item.pairs) {
    await driver.touchscreen.followPath([
      await getCenter(getCard(page, /^match-left/, left.value)),
      await getCenter(getCard(page, /^match-right/, left.value)),
    ]);
  }
  await driver.finishActivity(1);
  await expect(page.getByTestId('result-stars')).toHaveAccessibleName('3 bintang');
});

test('Lawan Kata: choosing the spoken word instead of its opposite costs a star', async ({
  page,
}) => {
  const driver = await openActivity(page, 'permainan.opposites-2.size');
  await driver.skipDemonstration();
  await driver.waitForRound(0);
  await getCard(page, /^choice-option/, driver.rounds[0].item.prompt.at(-1).text).tap();
  await expect(page.getByTestId('answer-feedback')).toHaveAccessibleName('Coba lagi');
  await driver.finishActivity();
  await expect(page.getByTestId('result-stars')).toHaveAccessibleName('2 bintang');
});

test('Kenali Perasaan: the answer reveals the masked face', async ({ page }) => {
  const driver = await openActivity(page, 'permainan.feelings-2.balloon');
  const maskSelector = 'img[src*="feeling_mask"]';
  await driver.skipDemonstration();
  await driver.waitForRound(0);
  await expect(page.locator(maskSelector)).toBeVisible();
  await Promise.all([
    page.waitForFunction(
      (selector) =>
        document.querySelector('[data-testid="answer-feedback"]') &&
        !document.querySelector(selector),
      maskSelector,
    ),
    getCard(page, /^choice-option/, driver.rounds[0].item.answer.value).tap(),
  ]);
  await driver.finishActivity(1);
  await expect(page.getByTestId('result-stars')).toHaveAccessibleName('3 bintang');
});
