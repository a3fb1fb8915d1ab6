import { createLineClip } from '../clips';

export const PLAYER_LINES = {
  watchExample: createLineClip('Lihat contohnya.'),
  yourTurn: createLineClip('Sekarang giliranmu!'),
  tryAgain: createLineClip('Ayo, coba lagi.'),
  followHand: createLineClip('Ikuti tangan ini, ya.'),
  selectColorFirst: createLineClip('Pilih warnanya dulu.'),
};

export const PRAISE_LINES = ['Hebat!', 'Bagus!', 'Betul!', 'Tepat sekali!', 'Kamu bisa!'].map(
  createLineClip,
);

/** By stars earned, less one. */
export const RESULT_LINES = [
  { title: 'Selesai!', speech: [createLineClip('Kamu sudah berusaha. Satu bintang untukmu!')] },
  { title: 'Bagus sekali!', speech: [createLineClip('Bagus sekali! Dua bintang untukmu!')] },
  { title: 'Luar biasa!', speech: [createLineClip('Luar biasa! Tiga bintang untukmu!')] },
];
