/** For screens that must not load the books. The audit compares it with the shelf. */
export const BOOK_COUNT = 24;
