import type { ChoiceItem } from '@/types/items/choice';
import type { Card } from '@/types/items/item';

export function getChoiceOptions({ answer, distractors }: ChoiceItem): Card[] {
  return [answer, ...distractors];
}
