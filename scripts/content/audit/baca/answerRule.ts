import type { Word } from '@/types/word';
import type { Observation } from './observation';
import type { Question } from './questions';

/** Recomputes the answer to the instruction that the child hears. */
export interface AnswerRule {
  /** Matched against the lines of the prompt. */
  instruction: RegExp;
  /** Absent when the answer depends on the meaning of a sentence. */
  isCorrect?(candidate: Observation, question: Question): boolean;
  /**
   * `listening` depends on the sound of a picture's name, so the name must be spoken and no
   * competing name may change the answer. In `reading`, the prompt must not speak the word.
   */
  task?: 'listening' | 'reading';
  /** Describes the pictures of one item that are unfair to ask about together. */
  auditPictures?(pictures: readonly Word[]): string[];
}
