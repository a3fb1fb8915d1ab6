import { createLineClip } from '../clips';

export const WELCOME_UTTERANCE = [
  createLineClip('Halo! Aku Kunang.'),
  createLineClip('Tolong panggil Ayah atau Bunda dulu, ya.'),
];
