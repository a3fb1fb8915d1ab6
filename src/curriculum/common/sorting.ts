import type { GroupsDragItem } from '@/types/items/drag';
import type { Card } from '@/types/items/item';
import type { Utterance } from '@/types/narration';

export interface SortGroup {
  label: Card;
  members: readonly Card[];
}

export function createSortItem(prompt: Utterance, groups: readonly SortGroup[]): GroupsDragItem {
  return {
    variant: 'groups',
    prompt,
    tiles: groups.flatMap(({ members }) => members),
    groups: groups.map(({ label, members }) => ({
      label,
      expectedValues: members.map(({ value }) => value),
    })),
  };
}
