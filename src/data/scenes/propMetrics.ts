// Sizes are in scene units: a standing child is 220 high and an adult 295.
import type { Point, Size } from '@/types/geometry';
import type { PictureKey } from '../pictureKeys.generated';

/** Also the frames in which the generator draws the story props. */
export const STORY_PROP_SIZES = {
  prop_balloon: { width: 70, height: 170 },
  prop_bed: { width: 244, height: 132 },
  prop_bin: { width: 80, height: 96 },
  prop_blocks_fallen: { width: 150, height: 62 },
  prop_blocks_tower: { width: 70, height: 130 },
  prop_book: { width: 72, height: 52 },
  prop_chair: { width: 96, height: 114 },
  prop_glass_spilled: { width: 110, height: 40 },
  prop_ice_cream_dropped: { width: 90, height: 60 },
  prop_kite: { width: 150, height: 200 },
  prop_mat: { width: 320, height: 44 },
  prop_plant: { width: 90, height: 124 },
  prop_plant_wilted: { width: 90, height: 124 },
  prop_plate_empty: { width: 66, height: 40 },
  prop_plate_rice: { width: 66, height: 40 },
  prop_puddle: { width: 150, height: 32 },
  prop_shadow: { width: 100, height: 12 },
  prop_shelf: { width: 130, height: 160 },
  prop_swing: { width: 224, height: 270 },
  prop_table: { width: 160, height: 84 },
  prop_thought_bubble: { width: 140, height: 130 },
  prop_towel: { width: 54, height: 76 },
  prop_toy_box: { width: 124, height: 64 },
  prop_toy_car: { width: 84, height: 52 },
  prop_toy_car_broken: { width: 130, height: 64 },
  prop_umbrella: { width: 190, height: 170 },
  prop_watering_can: { width: 110, height: 80 },
} satisfies Record<string, Size>;

export type StoryPropKey = keyof typeof STORY_PROP_SIZES;

const DEFAULT_PICTURE_SIZE = 62;

/** Square word pictures whose size differs from the default. */
const PICTURE_SIZE_CLASSES: readonly { size: number; keys: readonly PictureKey[] }[] = [
  {
    size: 46,
    keys: [
      'apel',
      'donat',
      'jeruk',
      'kerang',
      'krayon',
      'kunci',
      'lebah',
      'mangga',
      'nyamuk',
      'obat',
      'pensil',
      'permen',
      'sabun',
      'semut',
      'sendok',
      'sikat_gigi',
      'siput',
      'susu',
      'telur',
      'tomat',
      'ulat',
    ],
  },
  {
    size: 96,
    keys: [
      'angsa',
      'anjing',
      'awan',
      'ayam',
      'bebek',
      'kardus',
      'kelinci',
      'kucing',
      'layang_layang',
      'matahari',
      'monyet',
      'televisi',
      'tempat_sampah',
    ],
  },
  { size: 135, keys: ['domba', 'kambing', 'kursi', 'payung'] },
  { size: 155, keys: ['pelangi', 'sapu'] },
  {
    size: 180,
    keys: [
      'bajaj',
      'buaya',
      'harimau',
      'kerbau',
      'kuda',
      'motor',
      'perahu',
      'perosotan',
      'rusa',
      'sapi',
      'sepeda',
      'singa',
      'tenda',
      'zebra',
    ],
  },
  { size: 260, keys: ['bus', 'gajah', 'jerapah', 'mobil', 'pohon', 'rumah', 'sekolah', 'truk'] },
];

export function getPropSize(pictureKey: PictureKey): Size {
  const storyPropSizes: Partial<Record<PictureKey, Size>> = STORY_PROP_SIZES;
  const size =
    PICTURE_SIZE_CLASSES.find(({ keys }) => keys.includes(pictureKey))?.size ??
    DEFAULT_PICTURE_SIZE;
  return storyPropSizes[pictureKey] ?? { width: size, height: size };
}

/** Props that lie flat: they are centered on the ground line and cast no shadow. */
export const FLAT_PROP_KEYS: readonly PictureKey[] = ['prop_mat', 'prop_puddle', 'prop_shadow'];

/** The transparent fraction of the height below pictures that are centered in their square. */
export const BOTTOM_MARGINS: Partial<Record<PictureKey, number>> = {
  awan: 0.18,
  buku: 0.17,
  cacing: 0.21,
  ikan: 0.16,
  kacamata: 0.34,
  kanguru: 0.12,
  keju: 0.09,
  kepiting: 0.14,
  landak: 0.09,
  lemon: 0.1,
  sabun: 0.11,
  sandal: 0.09,
  sarang: 0.13,
  semangka: 0.1,
  surat: 0.18,
  topi: 0.15,
  udang: 0.09,
  wafel: 0.12,
  wortel: 0.09,
};

interface ContentArea {
  /** Height of the contents' base above the container's base. */
  elevation: number;
  width: number;
  isBehind?: boolean;
  /** Contents fill `width` instead of keeping their default size. */
  isFilled?: boolean;
}

export type ContainerKey =
  `prop_${'bed' | 'bin' | 'chair' | 'shelf' | 'table' | 'thought_bubble' | 'toy_box'}`;

export const CONTENT_AREAS: Record<ContainerKey, ContentArea> = {
  prop_bed: { elevation: 58, width: 170 },
  prop_bin: { elevation: 74, width: 60, isBehind: true },
  prop_chair: { elevation: 43, width: 70 },
  prop_shelf: { elevation: 159, width: 124 },
  prop_table: { elevation: 82, width: 150 },
  prop_thought_bubble: { elevation: 42, width: 76, isFilled: true },
  prop_toy_box: { elevation: 44, width: 116, isBehind: true },
};

export interface Grip {
  /** The point in the hand, as fractions of the picture's width and height after mirroring. */
  anchor: Point;
  degrees?: number;
  isMirrored?: boolean;
  /** Drawn behind the figure, so that it never covers the face. */
  isBehind?: boolean;
  /** A diagonal handle slides up through the hand until the picture clears the ground. */
  isGrounded?: boolean;
}

const HANGING_GRIP: Grip = { anchor: [0.48, 0.06] };

/** Pictures with a handle or a string. Any other picture rests on the hand or hangs from it. */
export const GRIPS: Partial<Record<PictureKey, Grip>> = {
  balon: { anchor: [0.52, 0.92], degrees: 15 },
  bunga: { anchor: [0.5, 0.86], degrees: 12 },
  ember: HANGING_GRIP,
  es_krim: { anchor: [0.5, 1], degrees: 12 },
  keranjang: HANGING_GRIP,
  krayon: { anchor: [0.45, 0.55] },
  payung: { anchor: [0.5, 0.86], degrees: 20, isBehind: true },
  pensil: { anchor: [0.45, 0.55] },
  prop_balloon: { anchor: [0.5, 0.94], degrees: 14, isBehind: true },
  prop_kite: { anchor: [0.03, 0.97], isBehind: true },
  prop_towel: { anchor: [0.5, 0.1] },
  prop_umbrella: { anchor: [0.5, 0.86], degrees: -14, isBehind: true },
  prop_watering_can: { anchor: [0.12, 0.14] },
  sapu: { anchor: [0.08, 0.08], isMirrored: true, isBehind: true, isGrounded: true },
  sendok: { anchor: [0.76, 0.76], degrees: -8 },
  sikat_gigi: { anchor: [0.8, 0.8], degrees: -25, isMirrored: true },
  tas: HANGING_GRIP,
};
