import { createLineClip } from '../clips';

export const VOLUME_SAMPLE_UTTERANCE = [createLineClip('Halo! Ini suara Kunang.')];

export const CHILD_PICKER_UTTERANCE = [createLineClip('Siapa yang mau belajar? Sentuh gambarmu.')];

export const TIME_LIMIT_UTTERANCE = [
  createLineClip('Kamu hebat hari ini! Sekarang Kunang mau tidur.'),
  createLineClip('Ayo, main bersama Ayah dan Bunda. Sampai besok!'),
];
