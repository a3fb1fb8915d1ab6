import { createLineClip } from '../clips';

export const COLORING_LINES = {
  tapPicture: createLineClip('Pilih warna, lalu ketuk gambarnya.'),
  tapCheckMark: createLineClip('Kalau sudah selesai, ketuk tanda centang.'),
  confirmFinish: createLineClip(
    'Masih ada yang belum diwarnai. Kalau sudah selesai, ketuk sekali lagi.',
  ),
};
