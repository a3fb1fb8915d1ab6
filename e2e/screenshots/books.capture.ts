import { getBookActivityId } from '@/books/bookUnits';
import { getAllBooks, getBook } from '@/data/books';
import { openBookshelf, readPages } from '../support/books';
import { muteDevice } from '../support/devControls';
import { expect, test } from '../support/fixtures';
import { createProgress } from '../support/openActivity';
import { captureScreen } from './captureScreen';

test('books, free and muted', async ({ page }) => {
  await openBookshelf(page);
  await captureScreen(page, 'book-shelf-free');
  await page.getByTestId('bookshelf-back').tap();
  await captureScreen(page, 'bookshelf-button');
  await muteDevice(page);
  await openBookshelf(page);
  await page.getByTestId('book-giant-yam').tap();
  await captureScreen(page, 'book-title-narrated');
  await page.getByTestId('book-start-listen').tap();
  await expect(page.getByTestId('book-target-hand')).toBeVisible();
  await captureScreen(page, 'book-word-invitation');
  await readPages(page, getBook('giant-yam'), async (pageIndex) => {
    if (pageIndex === 3) await captureScreen(page, 'book-word-confirmed');
  });
});

test('books, paid', async ({ page }) => {
  const finishedIds = getAllBooks().slice(0, 19).map(getBookActivityId);
  await openBookshelf(page, { productIds: ['full'], progress: createProgress(finishedIds) });
  await expect(page.getByTestId('book-strange-smell')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'book-shelf-paid');
  await page.getByTestId('book-market-trip').tap();
  await captureScreen(page, 'book-title-modes');
  await page.getByTestId('book-start-listen').tap();
  await readPages(page, getBook('market-trip'), async (pageIndex) => {
    if (pageIndex === 2) await captureScreen(page, 'book-page');
  });
  await expect(page.getByTestId('activity-stage')).toBeVisible();
  await captureScreen(page, 'book-question');
});
