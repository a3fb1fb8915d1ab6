import { getBookActivityId } from '@/books/bookUnits';
import { getAllActivities, getAllSkills, getUnitOfActivity, getUnits } from '@/curriculum/catalog';
import { BOOK_LEVELS, getAllBooks, getBook, getLevelOfBook, isNarratedBook } from '@/data/books';
import { BOOK_COUNT } from '@/data/books/bookCount';
import { findDuplicates } from '@/utils/array';
import { auditBook } from './auditBook';

const books = getAllBooks();

function auditWithFault(slug, modifyBook) {
  const book = getBook(slug);
  return auditBook({ ...book, ...modifyBook(book) }, getLevelOfBook(book).unitOrder);
}

function modifyFirstPage(changes) {
  return ({ pages: [firstPage, ...otherPages] }) => ({
    pages: [{ ...firstPage, ...changes }, ...otherPages],
  });
}

describe('books', () => {
  test('every book passes the audit at the unit of its level', () => {
    expect(books.flatMap((book) => auditBook(book, getLevelOfBook(book).unitOrder))).toEqual([]);
  });

  test('four levels hold BOOK_COUNT distinct books', () => {
    expect(BOOK_LEVELS.map((level) => level.books.length)).toEqual([6, 6, 6, 6]);
    expect(books).toHaveLength(BOOK_COUNT);
    expect(findDuplicates(books.flatMap(({ slug, title }) => [slug, title]))).toEqual([]);
  });

  test('the first two books are free and narrated, and the others are core', () => {
    expect(books.map(({ tier }) => tier)).toEqual(['free', 'free', ...Array(22).fill('core')]);
    expect(books.slice(0, 2).map(isNarratedBook)).toEqual([true, true]);
  });

  test('a book counts towards Baca skills, but is in no list of units or activities', () => {
    const skillIds = getAllSkills()
      .filter(({ subjectId }) => subjectId === 'baca')
      .map(({ id }) => id);
    const activityIds = getAllActivities().map(({ id }) => id);
    for (const activityId of books.map(getBookActivityId)) {
      const unit = getUnitOfActivity(activityId);
      expect(unit.subjectId).toBe('baca');
      expect(skillIds).toEqual(expect.arrayContaining([...unit.skillIds]));
      expect(getUnits('baca')).not.toContain(unit);
      expect(activityIds).not.toContain(activityId);
    }
  });
});

describe('auditBook', () => {
  test.each([
    [
      'an untaught word',
      'new-bicycle',
      modifyFirstPage({ text: 'Lina beli ikan.' }),
      'page 0: "ikan" needs unit 18, but is printed at unit 15',
    ],
    [
      'a word of a paid unit in a free book',
      'giant-yam',
      modifyFirstPage({ targetWord: 'bola' }),
      'page 0: "bola" needs unit 4, but is printed at unit 2',
    ],
    [
      'an untaught title',
      'ant-boat',
      () => ({ title: 'Kapal Pisang' }),
      'title: "Pisang" needs unit 23',
    ],
    [
      'a narrated page without a word',
      'giant-yam',
      modifyFirstPage({ targetWord: undefined }),
      'page 0: has no targetWord',
    ],
    [
      'a missing clip',
      'new-bicycle',
      modifyFirstPage({ text: 'Lina beli sepeda Edo.' }),
      'page 0: line "Lina beli sepeda Edo." has no clip',
    ],
    [
      'too few pages',
      'ant-boat',
      ({ pages }) => ({ pages: pages.slice(0, 3) }),
      'has 3 pages; expected 4 to 8',
    ],
    [
      'a repeated scene',
      'ant-boat',
      ({ pages }) => ({ pages: [...pages, pages[0]] }),
      'page 5: repeats an earlier scene',
    ],
    ['no question', 'ant-boat', () => ({ questions: [] }), 'has 0 questions; expected 1 to 2'],
    [
      'a second right answer',
      'ant-boat',
      ({ questions: [question] }) => ({
        questions: [{ ...question, distractors: [question.answer] }],
      }),
      'questions: item 0: cards "sandal" and "sandal" have the same value',
    ],
    [
      'text that fits only at a small size',
      'ant-boat',
      modifyFirstPage({ text: 'Sari lihat semut di atas batu. '.repeat(4).trim() }),
      'at 320×568, fontSize is',
    ],
  ])('reports %s', (_, slug, modifyBook, expectedFault) => {
    expect(auditWithFault(slug, modifyBook)).toContainEqual(
      expect.stringContaining(`${slug}: ${expectedFault}`),
    );
  });
});
