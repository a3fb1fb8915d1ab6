import type { PageBody } from '@/types/worksheets';

/** The default instruction for each kind of page. */
export const INSTRUCTIONS: Record<PageBody['kind'], string> = {
  lines: 'Mulai dari titik besar, tebalkan garisnya, lalu lanjutkan sendiri.',
  letter: 'Mulai dari titik besar, ikuti panah, lalu tulis hurufnya sendiri.',
  digit: 'Mulai dari titik besar, ikuti panah, lalu tulis angkanya sendiri.',
  name: 'Tebalkan namamu, lalu tulis sendiri di baris yang kosong.',
  words: 'Sebutkan nama gambarnya, lalu tebalkan katanya.',
  count: 'Hitung gambarnya, lalu tulis angkanya di dalam kotak.',
  matchWords: 'Tarik garis dari gambar ke kata yang sesuai.',
  matchShadows: 'Tarik garis dari gambar ke bayangannya.',
  matchLetters: 'Tarik garis dari huruf kapital ke huruf kecilnya.',
  matchCounts: 'Hitung gambarnya, lalu tarik garis ke angka yang sesuai.',
  maze: 'Cari jalan dari panah atas ke panah bawah tanpa menabrak dinding.',
  dots: 'Sambungkan titik berurutan mulai dari 1, lalu kembali ke 1.',
  colour: 'Warnai gambarnya, lalu tebalkan tulisannya.',
};
