import { createNamedCard, createPictureCard } from '@/curriculum/common/cards';
import { createPicture } from '@/curriculum/common/visuals';
import type { UnitDefinition } from '@/curriculum/unitDefinition';
import { BOOK_LEVELS } from '@/data/books';
import type { BookDefinition, QuestionOption } from '@/data/books/types';
import { createLineClip } from '@/data/narration/clips';
import { composeFace, composeScene } from '@/data/scenes/composeScene';
import type { ActivityContent } from '@/types/activity';
import type { Card } from '@/types/items/item';

/** A face has a wider transparent margin than a word picture. */
const FACE_SCALE = 1.25;

function createOptionCard(option: QuestionOption): Card {
  if (typeof option === 'string') return createPictureCard(option);
  return 'character' in option
    ? createNamedCard(option.character, { ...composeFace(option), scale: FACE_SCALE })
    : createNamedCard(option.word, createPicture(option.pictureKey));
}

export function buildQuestions({ cover, questions }: BookDefinition): ActivityContent<'choice'> {
  return {
    type: 'choice',
    thumbnail: composeScene(cover),
    isOrdered: true,
    skipsExample: true,
    items: questions.map(({ prompt, answer, distractors }) => ({
      prompt: [createLineClip(prompt)],
      answer: createOptionCard(answer),
      distractors: distractors.map(createOptionCard),
      speaksOptions: true,
    })),
  };
}

/** One unit per book, so that tiers, skills and stars work as they do for any activity. */
export function createBookUnits(): UnitDefinition[] {
  return BOOK_LEVELS.flatMap(({ skillIds, books }) =>
    books.map((book) => ({
      slug: `book-${book.slug}`,
      titleId: book.title,
      tier: book.tier,
      skillIds,
      thumbnail: createPicture('ui_bookshelf'),
      homeIdea: `Minta anak menceritakan kembali “${book.title}” dengan kata-katanya sendiri.`,
      activities: { read: () => buildQuestions(book) },
    })),
  );
}

export function getBookActivityId({ slug }: BookDefinition): string {
  return `baca.book-${slug}.read`;
}
