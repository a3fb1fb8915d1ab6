import { createLineClip } from '../clips';

export const GREETING_UTTERANCE = [createLineClip('Halo! Ayo, pilih satu gambar.')];

export const PARENT_AREA_UTTERANCE = [createLineClip('Bagian ini untuk Ayah dan Bunda.')];
