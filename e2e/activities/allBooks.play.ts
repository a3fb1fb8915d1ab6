import { getBookActivityId } from '@/books/bookUnits';
import { BOOK_LEVELS } from '@/data/books';
import { accelerateNarration } from '../support/accelerateNarration';
import { answerQuestions, openBook, openBookshelf, readPages } from '../support/books';
import { expect, test } from '../support/fixtures';
import { createProgress } from '../support/openActivity';
import { waitForPictures } from '../support/waitForPictures';

/** The words that leave the text area of the page. */
function findClippedWords(textArea) {
  const bounds = textArea.getBoundingClientRect();
  return [...textArea.querySelectorAll('[dir]')]
    .filter((word) => {
      const { left, right, top, bottom } = word.getBoundingClientRect();
      return (
        Math.max(
          bounds.left - left,
          right - bounds.right,
          bounds.top - top,
          bottom - bounds.bottom,
        ) > 1
      );
    })
    .map((word) => word.textContent);
}

for (const [levelIndex, { order, books }] of BOOK_LEVELS.entries()) {
  test(`baca.books level ${order} is read by touch with three stars`, async ({ page }) => {
    test.slow();
    await accelerateNarration(page);
    const earlierBooks = BOOK_LEVELS.slice(0, levelIndex).flatMap((level) => level.books);
    await openBookshelf(page, {
      productIds: ['full'],
      progress: createProgress(earlierBooks.map(getBookActivityId)),
    });
    await expect(page.getByTestId(`book-${books[0].slug}`)).toBeInViewport();

    for (const book of books) {
      await test.step(book.slug, async () => {
        await openBook(page, book);
        await readPages(page, book, async (pageIndex) => {
          await waitForPictures(page);
          expect.soft(await page.getByTestId('book-text').evaluate(findClippedWords)).toEqual([]);
          await page.screenshot({
            path: `dist/activities/book-${order}-${book.slug}-${pageIndex + 1}.png`,
          });
        });
        await answerQuestions(page, book);
      });
    }
  });
}
