import { LEVEL_1_BOOKS } from './level1';
import { LEVEL_2_BOOKS } from './level2';
import { LEVEL_3_BOOKS } from './level3';
import { LEVEL_4_BOOKS } from './level4';
import type { BookDefinition, BookLevel } from './types';

export const BOOK_LEVELS: readonly BookLevel[] = [
  { order: 1, title: 'Satu Kata', unitOrder: 8, skillIds: ['cv-blending'], books: LEVEL_1_BOOKS },
  {
    order: 2,
    title: 'Kalimat Pendek',
    unitOrder: 15,
    skillIds: ['sentence-reading'],
    books: LEVEL_2_BOOKS,
  },
  {
    order: 3,
    title: 'Cerita Pendek',
    unitOrder: 19,
    skillIds: ['sentence-reading', 'reading-comprehension'],
    books: LEVEL_3_BOOKS,
  },
  {
    order: 4,
    title: 'Cerita Seru',
    unitOrder: 27,
    skillIds: ['reading-fluency', 'reading-comprehension'],
    books: LEVEL_4_BOOKS,
  },
];

export function getAllBooks(): BookDefinition[] {
  return BOOK_LEVELS.flatMap((level) => level.books);
}

export function getBook(slug: string): BookDefinition {
  const book = getAllBooks().find((candidate) => candidate.slug === slug);
  if (!book) throw new Error(`Unknown book slug: ${slug}`);
  return book;
}

export function getLevelOfBook(book: BookDefinition): BookLevel {
  const level = BOOK_LEVELS.find(({ books }) => books.includes(book));
  if (!level) throw new Error(`No level contains book ${book.slug}`);
  return level;
}

/** The narrator tells the story, and the child reads each page's `targetWord`. */
export function isNarratedBook({ pages }: BookDefinition): boolean {
  return pages.some((page) => page.targetWord !== undefined);
}
