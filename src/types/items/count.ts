import type { PictureKey } from '@/data/pictureKeys.generated';
import type { Clip } from '../narration';
import type { Visual } from '../visual';
import type { ChoiceItem } from './choice';
import type { Item } from './item';

export interface CountGroup {
  member: Visual;
  count: number;
  /** What each member adds to the total: 10 for a bundle, 1 by default. */
  increment?: number;
}

export interface CountItem extends Item {
  groups: readonly CountGroup[];
  /** `rows` starts each group on a new row of at most five. */
  arrangement: 'rows' | 'scattered';
  /** Width ÷ height of the objects in `rows`; 1 by default. */
  objectAspectRatio?: number;
  backgroundKey?: PictureKey;
  /** One clip per tap, spoken instead of the running total. */
  tapClips?: readonly Clip[];
  /** Asked once every object is counted. */
  question?: ChoiceItem;
}
