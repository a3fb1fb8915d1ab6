import { createLineClip } from '../clips';

export const SESSION_END_UTTERANCE = [
  createLineClip('Hore, belajarnya sudah selesai!'),
  createLineClip('Sekarang istirahat dulu, ya. Sampai jumpa!'),
];
