import { createLineClip } from '../clips';

export const TRACE_LINES = {
  incomplete: createLineClip('Teruskan sampai bintang.'),
  wrongStart: createLineClip('Mulai dari titik kuning.'),
  reversed: createLineClip('Arahnya terbalik. Ikuti panahnya.'),
  offPath: createLineClip('Pelan-pelan, ikuti titik-titiknya.'),
  overshoot: createLineClip('Berhenti di bintang, lalu angkat jarimu.'),
  scribble: createLineClip('Tarik satu garis saja.'),
  drawTogether: createLineClip('Kita buat bersama, ya. Geser jarimu.'),
  offRoad: createLineClip('Tetap di jalannya, ya.'),
  deadEnd: createLineClip('Wah, jalannya buntu.'),
};
