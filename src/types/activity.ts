import type { ChoiceItem } from './items/choice';
import type { ColourItem, FreeColourItem } from './items/colour';
import type { CountItem } from './items/count';
import type { DotsItem } from './items/dots';
import type { DragItem } from './items/drag';
import type { Item, Slide } from './items/item';
import type { MatchItem } from './items/match';
import type { SequenceItem } from './items/sequence';
import type { TraceItem } from './items/trace';
import type { Visual } from './visual';

export interface ItemByType {
  choice: ChoiceItem;
  colour: ColourItem | FreeColourItem;
  count: CountItem;
  dots: DotsItem;
  drag: DragItem;
  match: MatchItem;
  sequence: SequenceItem;
  trace: TraceItem;
}

export type ActivityType = keyof ItemByType;

export interface ItemPool<PoolItem extends Item = Item> {
  items: readonly PoolItem[];
  /** Items per attempt; five by default. */
  itemCount?: number;
  /** Plays every item, in the authored order, instead of a sample. */
  isOrdered?: boolean;
  /** Omits the worked example, for items that it would give away. */
  skipsExample?: boolean;
  /** In an attempt with a demonstration, the hand suggests each step of the first item. */
  isHandGuided?: boolean;
  /** New material, shown and spoken before it is asked. */
  introduction?: readonly Slide[];
}

/** What a builder returns. */
export type ActivityContent<Type extends ActivityType = ActivityType> = {
  [T in Type]: { type: T; thumbnail: Visual } & ItemPool<ItemByType[T]>;
}[Type];

export type Activity<Type extends ActivityType = ActivityType> = {
  [T in Type]: {
    id: string;
    unitId: string;
    type: T;
    contentJson: ItemPool<ItemByType[T]>;
    thumbnail: Visual;
  };
}[Type];
