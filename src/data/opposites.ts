/**
 * Pairs of opposites by activity slug. Each word has the picture `opposite_<word>`. Distractors come
 * from the same set, so pairs of related meaning (panjang and tinggi) belong to different sets.
 */
export const OPPOSITE_SETS = {
  size: [
    ['besar', 'kecil'],
    ['panas', 'dingin'],
    ['buka', 'tutup'],
    ['bersih', 'kotor'],
  ],
  fullness: [
    ['penuh', 'kosong'],
    ['siang', 'malam'],
    ['atas', 'bawah'],
    ['panjang', 'pendek'],
  ],
  quantity: [
    ['banyak', 'sedikit'],
    ['dalam', 'luar'],
    ['cepat', 'lambat'],
    ['lurus', 'bengkok'],
  ],
  wetness: [
    ['basah', 'kering'],
    ['berat', 'ringan'],
    ['depan', 'belakang'],
    ['tinggi', 'rendah'],
  ],
  brightness: [
    ['terang', 'gelap'],
    ['naik', 'turun'],
    ['tebal', 'tipis'],
    ['jauh', 'dekat'],
  ],
} as const;

/** One word of each pair also has `opposite_<word>_alternate`, a picture of another subject. */
export const ALTERNATE_PICTURE_WORDS = [
  ...(['besar', 'panas', 'buka', 'kotor'] as const),
  ...(['penuh', 'malam', 'atas', 'panjang'] as const),
  ...(['banyak', 'dalam', 'lambat', 'lurus'] as const),
  ...(['basah', 'ringan', 'belakang', 'tinggi'] as const),
  ...(['terang', 'naik', 'tebal', 'jauh'] as const),
];

export type OppositePair = (typeof OPPOSITE_SETS)[keyof typeof OPPOSITE_SETS][number];
export type OppositeWord = OppositePair[number];
