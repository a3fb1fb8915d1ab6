import type { Story } from '../../common/math/builders/stories';
import type { Operation } from '../../common/math/equations';

export interface SumStory extends Story {
  operations: readonly Operation[];
}

const MANGO_STORY: SumStory = {
  background: 'garden',
  figures: [
    { character: 'qila', pose: 'reach' },
    { character: 'nenek', pose: 'give', expression: 'happy' },
  ],
  noun: 'mangga',
  openings: ['Qila memetik', 'Nenek memberinya'],
  question: 'Berapa mangga Qila sekarang?',
  operations: [
    [8, '+', 4],
    [9, '+', 6],
    [7, '+', 6],
  ],
};

export const MARBLE_STORY: SumStory = {
  background: 'school_yard',
  figures: [
    { character: 'edo', expression: 'happy' },
    { character: 'budi', pose: 'wave' },
  ],
  noun: 'kelereng',
  openings: ['Edo punya', 'Budi punya'],
  question: 'Ada berapa semuanya?',
  operations: [
    [6, '+', 5],
    [10, '+', 4],
    [8, '+', 8],
    [7, '+', 5],
  ],
};

const DONUT_STORY: SumStory = {
  background: 'warung',
  figures: [{ character: 'penjual', pose: 'give', expression: 'happy' }, { character: 'guru' }],
  noun: 'donat',
  openings: ['Di warung ada', 'Bu Guru membeli'],
  question: 'Berapa sisa donat di warung?',
  operations: [
    [12, '−', 4],
    [15, '−', 3],
    [14, '−', 5],
  ],
};

const ORANGE_STORY: SumStory = {
  background: 'classroom',
  figures: [
    { character: 'lina', pose: 'give' },
    { character: 'qila', expression: 'happy' },
  ],
  noun: 'jeruk',
  openings: ['Lina punya', 'Ia memberi Qila'],
  question: 'Berapa sisa jeruk Lina?',
  operations: [
    [11, '−', 4],
    [13, '−', 2],
    [15, '−', 5],
  ],
};

export const JOINING_STORIES = [MANGO_STORY, MARBLE_STORY];

export const LEAVING_STORIES = [DONUT_STORY, ORANGE_STORY];

export const ALL_STORIES = [...JOINING_STORIES, ...LEAVING_STORIES];
