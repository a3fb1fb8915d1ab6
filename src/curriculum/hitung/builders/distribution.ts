import type { GroupsDragItem } from '@/types/items/drag';
import type { Card } from '@/types/items/item';
import { createPictureCard } from '../../common/cards';
import { createNumeralCard } from '../../common/math/builders/numberCards';
import { createSortItem } from '../../common/sorting';
import { composeSpeech } from '../../common/speech';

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
