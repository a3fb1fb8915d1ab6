import { createLineClip, createWordClip } from '../clips';

export const DIRECTION_CLIPS = {
  left: createWordClip('kiri'),
  up: createWordClip('atas'),
  down: createWordClip('bawah'),
  right: createWordClip('kanan'),
};

/** Why a run failed. */
export const FAULT_LINES = {
  obstacle: createLineClip('Aduh, jalan Robo terhalang.'),
  edge: createLineClip('Aduh, di situ tidak ada jalan.'),
  detour: createLineClip('Wah, Robo salah arah.'),
  overshoot: createLineClip('Wah, Robo berjalan terlalu jauh.'),
  incomplete: createLineClip('Robo belum sampai. Panahnya kurang.'),
};

export const PROGRAM_LINES = {
  addArrow: createLineClip('Sentuh panah untuk mengisi kotak kosong.'),
  replaceArrow: createLineClip('Panah yang bertanda itu keliru. Pilih penggantinya.'),
  removeArrow: createLineClip('Sentuh panah yang bertanda untuk menghapusnya.'),
  stripFull: createLineClip('Kotaknya sudah penuh. Sentuh panah di kotak untuk menghapusnya.'),
  pressRun: createLineClip('Sentuh tombol hijau agar Robo berjalan.'),
  arrived: createLineClip('Hore, Robo sampai!'),
};
