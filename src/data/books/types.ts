import type { UnitTier } from '@/types/catalog';
import type { PictureKey } from '../pictureKeys.generated';
import type { CharacterId } from '../scenes/cast';
import type { SceneDefinition } from '../scenes/types';

export interface BookPage extends SceneDefinition {
  text: string;
  /** On a narrated page, the word that completes `text`. It is all that the child reads. */
  targetWord?: string;
}

/** A pictured word, a word with a picture of the books, or a member of the cast. */
export type QuestionOption =
  string | { word: string; pictureKey: PictureKey } | { character: CharacterId };

interface BookQuestion {
  /** Only spoken, so it need not be decodable. */
  prompt: string;
  answer: QuestionOption;
  distractors: readonly QuestionOption[];
}

export interface BookDefinition {
  /** Part of stored ids: never rename a released one. */
  slug: string;
  title: string;
  tier: UnitTier;
  cover: SceneDefinition;
  pages: readonly BookPage[];
  questions: readonly BookQuestion[];
}

export interface BookLevel {
  /** Position on the shelf, from 1. */
  order: number;
  title: string;
  /** The order of the Baca unit after which the child can read every book of the level. */
  unitOrder: number;
  skillIds: readonly string[];
  books: readonly BookDefinition[];
}
