import {
  capitalizeWords,
  getArt,
  getArtWord,
  type ArtKey,
  type SheetDefinition,
} from './sheetDefinition';

/** Pictures of one object that stay clear at 15 mm. */
const COUNTABLE_THEMES: [title: string, ...pictures: ArtKey[]][] = [
  ['Buah', 'apel', 'jeruk', 'stroberi', 'semangka', 'pisang', 'nanas'],
  ['Hewan', 'ikan', 'bebek', 'siput', 'burung', 'gajah', 'kura-kura'],
  ['Benda', 'balon', 'payung', 'topi', 'kunci', 'baju', 'ember'],
  ['Kendaraan', 'mobil', 'bus', 'truk', 'perahu', 'roket', 'pesawat'],
  ['Isi Kebun', 'bunga', 'daun', 'jamur', 'wortel', 'tomat', 'terung'],
  ['Makanan', 'telur', 'donat', 'roti', 'permen', 'keju', 'jagung'],
];

const COUNT_RANGES = [
  [1, 5],
  [1, 10],
  [6, 15],
] as const;

export function defineCountSheets(): SheetDefinition[] {
  return COUNT_RANGES.flatMap(([minCount, maxCount]) =>
    COUNTABLE_THEMES.map(([theme, ...keys], index): SheetDefinition => ({
      slug: `${maxCount}-${index + 1}`,
      title: `${theme} sampai ${maxCount}`,
      createBody: () => ({
        kind: 'count',
        pictures: keys.map(getArt),
        minCount,
        maxCount,
        seed: maxCount * 10 + index,
      }),
    })),
  );
}

const MATCH_THEMES: [title: string, ...words: ArtKey[]][] = [
  ['Hewan', 'sapi', 'ayam', 'ikan', 'gajah', 'bebek', 'jerapah', 'tikus', 'ular'],
  ['Benda', 'buku', 'topi', 'baju', 'bola', 'kunci', 'payung', 'sepatu', 'kursi'],
  ['Makanan', 'roti', 'apel', 'nanas', 'pisang', 'wortel', 'anggur', 'kue', 'permen'],
  ['Kendaraan', 'mobil', 'sepeda', 'kapal', 'kereta', 'roket', 'pesawat', 'truk'],
  ['Alam', 'awan', 'bulan', 'bintang', 'matahari', 'pohon', 'bunga', 'daun', 'jamur'],
];

const LETTER_SETS = [
  ['A-E', 'abcde'],
  ['F-J', 'fghij'],
  ['K-O', 'klmno'],
  ['P-T', 'pqrst'],
  ['U-Z', 'uvwxyz'],
  ['Vokal', 'aiueo'],
  ['Mirip', 'bdpqmn'],
] as const;

export function defineMatchSheets(): SheetDefinition[] {
  const definePictureSheets = (kind: 'matchShadows' | 'matchWords', slug: string, title: string) =>
    MATCH_THEMES.map(([theme, ...words], index): SheetDefinition => ({
      slug: `${slug}-${index + 1}`,
      title: `${title} ${theme}`,
      createBody: () => ({ kind, entries: words.map(getArtWord), seed: slug.length * 10 + index }),
    }));
  return [
    ...definePictureSheets('matchShadows', 'shadows', 'Bayangan'),
    ...[5, 10].flatMap((maxCount) =>
      COUNTABLE_THEMES.slice(0, 4).map(([theme, ...keys], index): SheetDefinition => ({
        slug: `counts-${maxCount}-${index + 1}`,
        title: `${theme} dan Angka 1-${maxCount}`,
        createBody: () => ({
          kind: 'matchCounts',
          pictures: keys.map(getArt),
          maxCount,
          seed: maxCount + index,
        }),
      })),
    ),
    ...LETTER_SETS.map(([name, letters], seed): SheetDefinition => ({
      slug: `letters-${letters}`,
      title: `Pasangan Huruf ${name}`,
      createBody: () => ({ kind: 'matchLetters', letters, seed }),
    })),
    ...definePictureSheets('matchWords', 'words', 'Kata tentang'),
  ];
}

const MAZE_ROWS: [size: number, start: ArtKey, goal: ArtKey][] = [
  [4, 'kelinci', 'wortel'],
  [4, 'kucing', 'ikan'],
  [4, 'lebah', 'bunga'],
  [5, 'tikus', 'keju'],
  [5, 'monyet', 'pisang'],
  [5, 'ayam', 'jagung'],
  [6, 'bola', 'gawang'],
  [6, 'bus', 'sekolah'],
  [6, 'semut', 'permen'],
  [7, 'burung', 'pohon'],
  [7, 'mobil', 'rumah'],
  [7, 'siput', 'daun'],
  [8, 'kunci', 'pintu'],
  [8, 'gajah', 'semangka'],
  [9, 'bebek', 'telur'],
  [9, 'pensil', 'buku'],
  [10, 'kereta', 'gunung'],
  [12, 'roket', 'bulan'],
];

export function defineMazeSheets(): SheetDefinition[] {
  return MAZE_ROWS.map(([size, start, goal], seed) => ({
    slug: start,
    title: `${capitalizeWords(start)} dan ${capitalizeWords(goal)}`,
    createBody: () => ({ kind: 'maze', size, start: getArt(start), goal: getArt(goal), seed }),
  }));
}
