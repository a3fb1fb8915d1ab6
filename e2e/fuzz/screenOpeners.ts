import { getUnits } from '@/curriculum/catalog';
import { getAllBooks } from '@/data/books';
import { createActivityDriver } from '../support/activityDriver';

export function createOpener(...testIds) {
  return async function tapButtons(page) {
    for (const testId of testIds) await page.getByTestId(testId).tap();
  };
}

const BOOKSHELF_IDS = ['subject-tile-baca', 'bookshelf-button'];
const BOOK_TITLE_IDS = [...BOOKSHELF_IDS, `book-${getAllBooks()[0].slug}`];
const GAME_MAP_IDS = ['subject-tile-permainan', 'game-tile-coloring'];
const ACTIVITY_GRID_IDS = ['subject-tile-hitung', 'unit-hitung-1-activities'];

/** Each function starts at Child Home, with the first Hitung unit started. */
export const SCREEN_OPENERS = {
  home: createOpener(),
  picker: createOpener('switch-child'),
  parentLock: createOpener('parent-button'),
  subjectMap: createOpener('subject-tile-hitung'),
  kelas1Map: createOpener('subject-tile-kelas1'),
  activityGrid: createOpener(...ACTIVITY_GRID_IDS),
  gameList: createOpener('subject-tile-permainan'),
  gameMap: createOpener(...GAME_MAP_IDS),
  homeIdeas: createOpener(...GAME_MAP_IDS, 'home-idea-card'),
  gallery: createOpener('gallery-button'),
  challenges: createOpener('gallery-button', 'gallery-tab-challenges'),
  colorings: createOpener('gallery-button', 'gallery-tab-colorings'),
  dailySession: createOpener('daily-session-start'),
  bookshelf: createOpener(...BOOKSHELF_IDS),
  bookTitle: createOpener(...BOOK_TITLE_IDS),
  book: createOpener(...BOOK_TITLE_IDS, 'book-start-listen'),
  async result(page) {
    await createOpener(...ACTIVITY_GRID_IDS, 'activity-grid-item-0')(page);
    const driver = await createActivityDriver(page, getUnits('hitung')[0].activityIds[0]);
    await driver.finishActivity();
  },
};
