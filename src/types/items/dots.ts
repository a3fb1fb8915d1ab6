import type { DrawingPath } from '../visual';
import type { Item } from './item';

/** A dot-to-dot picture in the line art square. Its parts are listed back to front. */
export interface DotPicture {
  /** Part of stored activity ids: never rename a released one. */
  slug: string;
  /** The Indonesian word for what it shows. */
  name: string;
  /** Pre-drawn parts behind the outline. */
  background?: readonly DrawingPath[];
  fill: string;
  /** Further colors inside the outline, which only the finished picture shows. */
  patches?: readonly DrawingPath[];
  /** SVG path data that returns to its start, with a `|` at each dot. */
  outline: string;
  /** Pre-drawn parts in front of the outline. */
  details: readonly DrawingPath[];
}

export interface DotsItem extends Item {
  picture: DotPicture;
  /** The label of each dot, in joining order. */
  numbers: readonly number[];
}
