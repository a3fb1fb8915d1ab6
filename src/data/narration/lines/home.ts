import { createLineClip } from '../clips';

export const GREETING_UTTERANCE = [createLineClip('Halo! Mau belajar apa?')];

export const PARENT_AREA_UTTERANCE = [createLineClip('Bagian ini untuk Ayah dan Bunda.')];
