import { ALPHABET, LETTERS } from '@/data/alphabet';
import type { PatternId } from '@/data/glyphs/patterns';
import { getArt, getArtWord, type ArtKey, type SheetDefinition } from './sheetDefinition';

const LINE_ROWS: [patternId: PatternId, title: string, start: ArtKey, goal: ArtKey][] = [
  ['verticals', 'Garis Tegak', 'awan', 'payung'],
  ['horizontals', 'Garis Datar', 'anak', 'sekolah'],
  ['unevenVerticals', 'Rumput Tinggi Rendah', 'kambing', 'sapi'],
  ['shortHorizontals', 'Garis Pendek', 'pensil', 'buku'],
  ['rightDiagonal', 'Miring ke Kanan', 'matahari', 'bunga'],
  ['leftDiagonals', 'Miring ke Kiri', 'awan', 'ember'],
  ['nestedArches', 'Lengkung Pelangi', 'matahari', 'pelangi'],
  ['cup', 'Lengkung Mangkuk', 'sendok', 'semangka'],
  ['circle', 'Lingkaran Besar', 'bola', 'gawang'],
  ['smallCircles', 'Gelembung Kecil', 'kepiting', 'ikan'],
  ['crossedSquare', 'Kotak Jendela', 'pintu', 'rumah'],
  ['triangle', 'Segitiga', 'pohon', 'gunung'],
  ['largeZigzag', 'Zigzag', 'anak', 'gunung'],
  ['verticalZigzag', 'Zigzag Petir', 'awan', 'rumah'],
  ['stairs', 'Turun Tangga', 'qila', 'boneka'],
  ['squareWave', 'Naik Turun Tembok', 'semut', 'permen'],
  ['wave', 'Ombak Laut', 'perahu', 'ikan'],
  ['verticalWave', 'Garis Berkelok', 'cacing', 'daun'],
  ['arches', 'Lompatan Kelinci', 'kelinci', 'wortel'],
  ['cups', 'Riak Air', 'katak', 'bebek'],
  ['upperLoops', 'Putaran ke Atas', 'kupu-kupu', 'bunga'],
  ['lowerLoops', 'Putaran ke Bawah', 'pesawat', 'awan'],
  ['spiral', 'Rumah Siput', 'siput', 'jamur'],
  ['figureEight', 'Tarian Lebah', 'lebah', 'madu'],
];

export function defineLineSheets(): SheetDefinition[] {
  return LINE_ROWS.map(([patternId, title, start, goal]) => ({
    slug: patternId,
    title,
    createBody: () => ({ kind: 'lines', patternId, start: getArt(start), goal: getArt(goal) }),
  }));
}

export function defineLetterSheets(): SheetDefinition[] {
  return [true, false].flatMap((isUppercase) =>
    LETTERS.map((lowercaseLetter, letterIndex): SheetDefinition => {
      const { exampleWord } = ALPHABET[lowercaseLetter];
      const letter = isUppercase ? lowercaseLetter.toUpperCase() : lowercaseLetter;
      // Qila is a name and keeps its capital, so small q takes a name that contains it.
      const word = letter === 'q' ? 'Aqila' : letter + exampleWord.slice(1);
      return {
        slug: `${isUppercase ? 'upper' : 'lower'}-${lowercaseLetter}`,
        title: `Huruf ${isUppercase ? 'Kapital' : 'Kecil'} ${letter}`,
        letterIndex,
        createBody: () => ({
          kind: 'letter',
          letter,
          word,
          art: getArt(exampleWord.toLowerCase() as ArtKey),
        }),
      };
    }),
  );
}

const DIGIT_PICTURES: ArtKey[] = [
  'telur',
  'matahari',
  'sepatu',
  'bebek',
  'mobil',
  'bintang',
  'apel',
  'balon',
  'ikan',
  'bunga',
];

export function defineDigitSheets(): SheetDefinition[] {
  return DIGIT_PICTURES.map((key, digit) => ({
    slug: String(digit),
    title: `Angka ${digit}`,
    createBody: () => ({ kind: 'digit', digit, art: getArt(key) }),
  }));
}

const NAME_ROWS: [slug: string, title: string, letterHeight: number, art: ArtKey][] = [
  ['large', 'Namaku', 22, 'matahari'],
  ['small', 'Lancar Menulis Nama', 14, 'pensil'],
  ['uppercase', 'Namaku dalam Kapital', 18, 'balon'],
];

export function defineNameSheets(): SheetDefinition[] {
  return NAME_ROWS.map(([slug, title, letterHeight, key]) => ({
    slug,
    title,
    createBody: () => ({
      kind: 'name',
      letterHeight,
      isUppercase: slug === 'uppercase',
      art: getArt(key),
    }),
  }));
}

/** Short words with open syllables come first. */
const WORD_ROWS: [title: string, ...words: ArtKey[]][] = [
  ['Mainanku', 'bola', 'dadu', 'yoyo', 'boneka'],
  ['Sarapan', 'susu', 'roti', 'keju', 'telur'],
  ['Di Peternakan', 'sapi', 'kuda', 'ayam', 'bebek'],
  ['Siap Berangkat', 'baju', 'topi', 'sepatu', 'tas'],
  ['Buah Segar', 'apel', 'jeruk', 'nanas', 'pisang'],
  ['Di Rumah', 'rumah', 'pintu', 'kursi', 'lampu'],
  ['Di Jalan', 'bus', 'mobil', 'sepeda', 'truk'],
  ['Pergi Jauh', 'kapal', 'kereta', 'perahu', 'pesawat'],
  ['Hewan Kecil', 'semut', 'lebah', 'siput', 'cacing'],
  ['Di Kamar', 'jam', 'foto', 'vas', 'kunci'],
  ['Di Langit', 'awan', 'bulan', 'bintang', 'matahari'],
  ['Sayur Sehat', 'tomat', 'wortel', 'jagung', 'terung'],
  ['Di Sekolah', 'buku', 'pensil', 'gunting', 'sekolah'],
  ['Kebun Binatang', 'ular', 'gajah', 'zebra', 'jerapah'],
  ['Di Taman', 'daun', 'pohon', 'bunga', 'kupu-kupu'],
  ['Ulang Tahun', 'kue', 'balon', 'donat', 'permen'],
];

export function defineWordSheets(): SheetDefinition[] {
  return WORD_ROWS.map(([title, ...words], index) => ({
    slug: String(index + 1),
    title,
    createBody: () => ({ kind: 'words', entries: words.map(getArtWord) }),
  }));
}
