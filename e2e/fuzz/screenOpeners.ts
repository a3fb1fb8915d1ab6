import { getAllBooks } from '@/data/books';
import { openBook } from '../support/books';

function createOpener(...testIds) {
  return async function tapButtons(page) {
    for (const testId of testIds) await page.getByTestId(testId).tap();
  };
}

const openBookshelf = createOpener('subject-tile-baca', 'bookshelf-button');

/** Each function starts at Child Home. */
export const SCREEN_OPENERS = {
  picker: createOpener('switch-child'),
  subjectMap: createOpener('subject-tile-hitung'),
  kelas1Map: createOpener('subject-tile-kelas1'),
  gameList: createOpener('subject-tile-permainan'),
  gallery: createOpener('gallery-button'),
  dailySession: createOpener('daily-session-start'),
  bookshelf: openBookshelf,
  async book(page) {
    await openBookshelf(page);
    await openBook(page, getAllBooks()[0]);
  },
};
