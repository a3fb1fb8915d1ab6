import { createLineClip } from '../clips';

export const QUANTITY_LINES = {
  pressTick: createLineClip('Kalau sudah, sentuh tanda centang.'),
  tooFew: createLineClip('Masih kurang.'),
  tooMany: createLineClip('Terlalu banyak.'),
};
