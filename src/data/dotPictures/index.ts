import { FIFTEEN_DOT_PICTURES } from './fifteenDots';
import { FIVE_DOT_PICTURES } from './fiveDots';
import { TEN_DOT_PICTURES } from './tenDots';
import { TWENTY_DOT_PICTURES } from './twentyDots';

/** Six pictures for each dot count. */
export const DOT_PICTURES = {
  5: FIVE_DOT_PICTURES,
  10: TEN_DOT_PICTURES,
  15: FIFTEEN_DOT_PICTURES,
  20: TWENTY_DOT_PICTURES,
};
