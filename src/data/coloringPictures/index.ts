import { LEVEL_FOUR_PICTURES } from './levelFour';
import { LEVEL_ONE_PICTURES } from './levelOne';
import { LEVEL_THREE_PICTURES } from './levelThree';
import { LEVEL_TWO_PICTURES } from './levelTwo';

/** Six pictures for each level: 3–4, 5–6, 7–9 and 10–14 regions. */
export const COLORING_PICTURES = {
  1: LEVEL_ONE_PICTURES,
  2: LEVEL_TWO_PICTURES,
  3: LEVEL_THREE_PICTURES,
  4: LEVEL_FOUR_PICTURES,
};
