import type { GroupsDragItem } from '@/types/items/drag';
import type { Card } from '@/types/items/item';
import type { Utterance } from '@/types/narration';
import { createPictureCard } from '../../shared/cards';
import { createNumeralCard } from './numberCards';
import { composeSpeech } from './speech';

interface SortGroup {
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

/** Deals tiles of `noun` into boxes labelled with `counts`; `spareCount` tiles are left over. */
export function createDealItem(
  noun: string,
  counts: readonly number[],
  spareCount: number,
): GroupsDragItem {
  const tile = createPictureCard(noun);
  const item = createSortItem(
    composeSpeech('Isi setiap kotak sesuai angkanya.'),
    counts.map((count) => ({
      label: createNumeralCard(count),
      members: Array<Card>(count).fill(tile),
    })),
  );
  return { ...item, tiles: [...item.tiles, ...Array<Card>(spareCount).fill(tile)] };
}
