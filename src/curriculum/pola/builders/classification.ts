import { createLineClip } from '@/data/narration/clips';
import type { ChoiceItem } from '@/types/items/choice';
import type { GroupsDragItem } from '@/types/items/drag';
import type { Card } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { createSortItem, type SortGroup } from '../../common/sorting';
import { createCollage } from '../visuals/arrangements';

export function createCardCollage(cards: readonly Card[], columnCount?: number): Visual {
  return createCollage(
    cards.map((card) => card.visual),
    columnCount,
  );
}

/** The prompt is `line`, followed by the name of each group. */
export function createNamedSortItem(line: string, groups: readonly SortGroup[]): GroupsDragItem {
  const prompt = [createLineClip(line), ...groups.flatMap(({ label }) => label.speech)];
  return createSortItem(prompt, groups);
}

/** The child infers what `members` share, and picks the card that shares it too. */
export function createJoinItem(
  members: readonly Card[],
  answer: Card,
  distractors: readonly Card[],
): ChoiceItem {
  return {
    prompt: [createLineClip('Mana yang cocok masuk kelompok ini?')],
    stimulus: createCardCollage(members, members.length),
    solvedStimulus: createCardCollage([...members, answer], members.length + 1),
    answer,
    distractors,
  };
}
