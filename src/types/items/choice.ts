import type { Card, Item } from './item';

export interface ChoiceItem extends Item {
  answer: Card;
  distractors: readonly Card[];
  /** After the prompt, each option is highlighted and named. */
  speaksOptions?: boolean;
}
