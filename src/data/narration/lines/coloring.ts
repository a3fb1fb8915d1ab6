import { createLineClip } from '../clips';

export const COLORING_LINES = {
  tapPicture: createLineClip('Pilih warna, lalu sentuh gambarnya.'),
  tapCheckMark: createLineClip('Kalau sudah, sentuh tanda centang.'),
  confirmFinish: createLineClip(
    'Masih ada yang belum diwarnai. Kalau sudah selesai, sentuh sekali lagi.',
  ),
};
