import { getUnits } from '@/curriculum/catalog';
import { accelerateNarration } from '../support/accelerateNarration';
import { createActivityDriver } from '../support/activityDriver';
import { expect, test } from '../support/fixtures';
import { openActivity } from '../support/openActivity';
import { waitForPictures } from '../support/waitForPictures';

/** The texts on the stage that leave the window or their box. The audit checks the targets. */
function findClippedTexts(stage) {
  const walker = document.createTreeWalker(stage, NodeFilter.SHOW_TEXT);
  const clippedTexts = [];
  while (walker.nextNode()) {
    const range = document.createRange();
    range.selectNodeContents(walker.currentNode);
    const textRect = range.getBoundingClientRect();
    const boxRect = walker.currentNode.parentElement
      .closest('div')
      .parentElement.getBoundingClientRect();
    const overhang = Math.max(
      Math.max(boxRect.left, 0) - textRect.left,
      textRect.right - Math.min(boxRect.right, window.innerWidth),
      boxRect.top - textRect.top,
      textRect.bottom - Math.min(boxRect.bottom, window.innerHeight),
    );
    if (textRect.width > 0 && overhang > 3) clippedTexts.push(walker.currentNode.textContent);
  }
  return clippedTexts;
}

/** Each subject has a file that calls this, so Playwright's file filter selects a subject. */
export function defineSubjectTests(subjectId) {
  for (const unit of getUnits(subjectId)) {
    test(`${unit.id} is completed by touch with three stars`, async ({ page }) => {
      test.slow();
      await accelerateNarration(page);
      await openActivity(page, unit.activityIds[0]);

      for (const [index, activityId] of unit.activityIds.entries()) {
        await test.step(activityId, async () => {
          if (index > 0) await page.getByTestId(`unit-${unit.subjectId}-${unit.order}`).tap();
          const driver = await createActivityDriver(page, activityId);
          await driver.waitForRound(0);
          await waitForPictures(page);
          expect
            .soft(await page.getByTestId('activity-stage').evaluate(findClippedTexts))
            .toEqual([]);
          const position = [unit.order, index + 1].map((value) => String(value).padStart(2, '0'));
          await page.screenshot({
            path: `dist/activities/${unit.subjectId}-${position.join('-')}.png`,
          });

          await driver.finishActivity();
          await expect(page.getByTestId('result-stars')).toHaveAccessibleName('3 bintang');
          await page.getByTestId('result-continue').tap();
        });
      }
    });
  }
}
