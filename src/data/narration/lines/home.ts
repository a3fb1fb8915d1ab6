import { createLineClip } from '../clips';

export const GREETING_UTTERANCE = [
  createLineClip('Halo! Sentuh tombol kuning, atau pilih satu gambar.'),
];

export const PARENT_AREA_UTTERANCE = [createLineClip('Bagian ini untuk Ayah dan Bunda.')];
