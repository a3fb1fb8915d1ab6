import type { PictureKey } from './pictureKeys.generated';

/**
 * The album, in unlock order. A sticker id is the key of its picture. Progress stores the ids, and
 * a sticker's position sets its star threshold, so released entries are never renamed or moved.
 */
export const STICKER_PAGES = [
  {
    title: 'Hewan di Kampung',
    source: 'stars',
    stickerIds: [
      'kucing',
      'ayam',
      'kelinci',
      'bebek',
      'kupu_kupu',
      'kambing',
      'katak',
      'sapi',
      'kerbau',
    ],
  },
  {
    title: 'Indonesiaku',
    source: 'stars',
    stickerIds: [
      'bendera',
      'becak',
      'angklung',
      'komodo',
      'ketupat',
      'wayang',
      'tumpeng',
      'gong',
      'sate',
    ],
  },
  {
    title: 'Kendaraan',
    source: 'stars',
    stickerIds: [
      'mobil',
      'kereta',
      'pesawat',
      'motor',
      'perahu',
      'bus',
      'helikopter',
      'truk',
      'kapal',
    ],
  },
  {
    title: 'Buah Segar',
    source: 'stars',
    stickerIds: [
      'pisang',
      'semangka',
      'durian',
      'mangga',
      'nanas',
      'rambutan',
      'stroberi',
      'kelapa',
      'anggur',
    ],
  },
  {
    title: 'Dunia Laut',
    source: 'stars',
    stickerIds: [
      'ikan',
      'lumba_lumba',
      'kepiting',
      'penyu',
      'gurita',
      'udang',
      'paus',
      'cumi_cumi',
      'kerang',
    ],
  },
  {
    title: 'Mainan dan Musik',
    source: 'stars',
    stickerIds: [
      'layang_layang',
      'boneka',
      'bola',
      'gitar',
      'balon',
      'drum',
      'yoyo',
      'terompet',
      'xilofon',
    ],
  },
  {
    title: 'Hewan Liar',
    source: 'stars',
    stickerIds: [
      'gajah',
      'harimau',
      'monyet',
      'jerapah',
      'buaya',
      'zebra',
      'burung_hantu',
      'rusa',
      'singa',
    ],
  },
  {
    title: 'Tantangan: Juara',
    source: 'challenge',
    stickerIds: [
      'piala',
      'medali',
      'mahkota',
      'istana',
      'naga',
      'kunci',
      'dinosaurus',
      'hati',
      'kue',
    ],
  },
  {
    title: 'Tantangan: Jelajah',
    source: 'challenge',
    stickerIds: [
      'roket',
      'pelangi',
      'robot',
      'planet',
      'tenda',
      'matahari',
      'pulau',
      'bulan',
      'bumi',
    ],
  },
] as const satisfies readonly {
  title: string;
  source: 'stars' | 'challenge';
  stickerIds: readonly PictureKey[];
}[];

export type StickerPage = (typeof STICKER_PAGES)[number];
export type StickerId = StickerPage['stickerIds'][number];

export const STICKER_IDS: readonly StickerId[] = STICKER_PAGES.flatMap((page) => page.stickerIds);

export function getStickerIds(source: StickerPage['source']): StickerId[] {
  return STICKER_PAGES.filter((page) => page.source === source).flatMap((page) => page.stickerIds);
}

/** The Indonesian word, in which a reduplication has a hyphen: `kupu-kupu`, but `burung hantu`. */
export function getStickerName(stickerId: StickerId): string {
  const parts = stickerId.split('_');
  return parts.join(parts[0] === parts[1] ? '-' : ' ');
}
