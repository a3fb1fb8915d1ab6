import type { GroupsDragItem } from '@/types/items/drag';
import type { Card } from '@/types/items/item';
import { createPictureCard } from '../../shared/cards';
import { createNumeralCard } from '../../shared/math/builders/numberCards';
import { createSortItem } from '../../shared/sorting';
import { composeSpeech } from '../../shared/speech';

/** Deals tiles of `noun` into boxes labelled with `counts`; `spareCount` tiles are left over. */
export function createDistributionItem(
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
