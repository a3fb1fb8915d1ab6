import type { Finding } from './findings';

/** Home activities for the pairs that children confuse most. */
const SPECIFIC_ACTIVITIES: Readonly<Record<string, string>> = {
  'b,d':
    'Kepalkan kedua tangan, dekatkan, lalu acungkan ibu jari: tangan kiri menjadi b, tangan kanan menjadi d. Sebut “bola” atau “dadu”, lalu minta anak mengangkat tangan yang cocok.',
  'b,p':
    'Bentuk b dan p dari stik es krim dan tutup stoples. Tunjukkan bahwa tiang b naik dan tiang p turun. Sebut “bola” atau “pita”, lalu minta anak menyusun hurufnya.',
  'p,q':
    'Bentuk p dan q dari stik es krim dan tutup stoples. Minta anak memindahkan tutup stoples ke kanan untuk p dan ke kiri untuk q.',
  'm,n':
    'Di depan cermin, ucapkan “mmm” dengan bibir tertutup dan “nnn” dengan bibir terbuka. Lalu tulis keduanya dan hitung lengkungnya: m punya dua, n punya satu.',
  'n,u':
    'Pakai sebuah mangkuk: kalau terbuka bentuknya u, kalau ditelungkupkan bentuknya n. Sebut salah satu huruf dan minta anak membalik mangkuknya.',
  '6,9':
    'Tulis 6 dan 9 pada taburan tepung di nampan. Tunjukkan bahwa bulatan 6 di bawah dan bulatan 9 di atas, lalu minta anak menulis angka yang Anda sebut.',
};

/** Above this, a number is built from tens and ones instead of being counted out. */
const MAX_COUNTED_NUMBER = 12;

function describeGeneralActivity({ kind, values }: Finding): string {
  const pair = values.join(' dan ');
  if (kind === 'letters') {
    return `Tulis ${pair} besar-besar di dua lembar kertas dan letakkan di lantai. Ucapkan salah satunya, lalu minta anak melompat ke huruf itu dan menelusurinya dengan jari.`;
  }
  const numbers = values.map(Number);
  return Math.max(...numbers) <= MAX_COUNTED_NUMBER
    ? `Tulis ${pair} di dua lembar kertas. Minta anak meletakkan sendok sebanyak angka di tiap kertas sambil menghitung, lalu tanyakan mana yang lebih banyak.`
    : `Susun ${pair} dari lidi yang diikat sepuluh-sepuluh dan lidi lepas. Hitung bersama puluhan dan satuannya, lalu tulis angkanya.`;
}

/** A finding in plain Indonesian, with a screen-free activity for it. */
export function describeFinding(finding: Finding): { title: string; homeActivity: string } {
  const noun = finding.kind === 'letters' ? 'Huruf' : 'Bilangan';
  return {
    title: `${noun} ${finding.values.join(' dan ')} masih sering tertukar`,
    homeActivity: SPECIFIC_ACTIVITIES[finding.values.join()] ?? describeGeneralActivity(finding),
  };
}
