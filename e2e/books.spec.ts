import { getBookActivityId } from '@/books/bookUnits';
import { getBook } from '@/data/books';
import { answerQuestions, openBook, openBookshelf, readPages } from './support/books';
import { expect, test } from './support/fixtures';
import { passParentLock } from './support/parentLock';
import { readProgress } from './support/storage';

const FREE_BOOK = getBook('giant-yam');
const PAID_BOOK = getBook('teachers-glasses');

/** Records the clips that play and the words that are highlighted. */
function trackReading() {
  window.playedUrls = [];
  window.highlightedWords = [];
  const originalPlay = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function () {
    window.playedUrls.push(this.src);
    return originalPlay.call(this);
  };
  new MutationObserver(() => {
    const word = document.querySelector('[data-testid="book-spoken-word"]')?.textContent;
    if (word && word !== window.highlightedWords.at(-1)) window.highlightedWords.push(word);
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['data-testid'] });
}

function hasPlayed(page, audioKey) {
  return page.evaluate(
    (key) => window.playedUrls.some((url) => url.includes(`/${key}.`)),
    audioKey,
  );
}

test('a free book is read along, stops for one word per page and earns stars', async ({ page }) => {
  await page.addInitScript(trackReading);
  await openBookshelf(page);
  await openBook(page, FREE_BOOK);
  await expect(page.getByTestId('book-target-hand')).toBeVisible();
  // A busy machine may skip a short word, but never goes backwards.
  const highlightedWords = await page.evaluate(() => window.highlightedWords);
  const words = FREE_BOOK.pages[0].text.split(' ');
  expect(highlightedWords).toEqual(words.filter((word) => highlightedWords.includes(word)));
  expect(highlightedWords.length).toBeGreaterThan(words.length / 2);
  expect(await hasPlayed(page, 'word_ibu')).toBe(false);

  await page.getByTestId('book-target-word').tap();
  await expect(page.getByTestId('answer-feedback')).toHaveAccessibleName('Benar');
  await expect.poll(() => hasPlayed(page, 'word_ibu')).toBe(true);
  await readPages(page, FREE_BOOK);
  await answerQuestions(page, FREE_BOOK);

  await page.getByTestId('book-flying-cap').tap();
  await passParentLock(page);
  await expect(page.getByTestId('store-screen')).toContainText('Topi Terbang');
});

test('a paid book records one attempt per reading, with the reading time', async ({ page }) => {
  await page.addInitScript(trackReading);
  await openBookshelf(page, { productIds: ['full'] });
  await openBook(page, PAID_BOOK, 'readAlone');
  await page.getByTestId('book-word-5').tap();
  await expect.poll(() => hasPlayed(page, 'word_kacamata')).toBe(true);
  await page.getByTestId('book-next').tap();
  await page.getByTestId('book-previous').tap();
  await expect(page.getByTestId('book-page-0')).toBeVisible();
  await page.getByTestId('book-exit').tap();

  await openBook(page, PAID_BOOK, 'readAlone');
  await readPages(page, PAID_BOOK, () =>
    page.evaluate(() => {
      const getTime = Date.now;
      Date.now = () => getTime() + 50_000;
    }),
  );
  await answerQuestions(page, PAID_BOOK);

  const activityId = getBookActivityId(PAID_BOOK);
  await expect
    .poll(() => readProgress(page))
    .toMatchObject({
      starCount: 3,
      streak: { current: 1 },
      skills: { 'sentence-reading': { practiceCount: 1 } },
      attempts: [
        { activityId, completed: false, stars: 0 },
        { activityId, completed: true, stars: 3 },
      ],
    });
  const { dailyTotals } = await readProgress(page);
  expect(dailyTotals.at(-1).subjects.baca[0]).toBeGreaterThanOrEqual(50 * PAID_BOOK.pages.length);
});

test.describe('with every clip missing', () => {
  test.use({ expectedErrorPattern: /404.*\.mp3/ });

  test('the highlight still moves and the invitation is printed', async ({ page }) => {
    await page.addInitScript(trackReading);
    await page.route('**/*.mp3*', (route) => route.fulfill({ status: 404 }));
    await openBookshelf(page);
    await openBook(page, FREE_BOOK);
    await expect(page.getByText('Baca, lalu sentuh!')).toBeVisible();
    expect(await page.evaluate(() => window.highlightedWords.length)).toBeGreaterThan(1);
    await readPages(page, FREE_BOOK);
    await answerQuestions(page, FREE_BOOK);
  });
});
