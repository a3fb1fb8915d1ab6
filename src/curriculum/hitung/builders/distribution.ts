import type { GroupsDragItem } from '@/types/items/drag';
import type { Card } from '@/types/items/item';
import { createPictureCard } from '../../shared/cards';
import { createNumeralCard } from '../../shared/math/builders/numberCards';
import { createSortItem } from '../../shared/sorting';
import { composeSpeech } from '../../shared/speech';

/** Tiles of `noun` fill boxes labelled with `counts`; `surplusCount` tiles are left over. */
export function createDistributionItem(
  noun: string,
  counts: readonly number[],
  surplusCount: number,
): GroupsDragItem {
  const tile = createPictureCard(noun);
  const item = createSortItem(
    composeSpeech('Isi setiap kotak sesuai angkanya.'),
    counts.map((count) => ({
      label: createNumeralCard(count),
      members: Array<Card>(count).fill(tile),
    })),
  );
  return { ...item, tiles: [...item.tiles, ...Array<Card>(surplusCount).fill(tile)] };
}
