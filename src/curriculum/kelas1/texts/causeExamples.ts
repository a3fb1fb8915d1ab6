import type { StoryPage } from '@/data/kelas1/stories';
import type { PictureKey } from '@/data/pictureKeys.generated';

export type NamedPicture = readonly [name: string, pictureKey: PictureKey];

/** Three stages each. The first three processes are those of living things. */
export const PROCESSES: readonly (readonly NamedPicture[])[] = [
  [
    ['telur', 'telur'],
    ['telur menetas', 'school_hatching'],
    ['anak ayam', 'chick'],
  ],
  [
    ['biji', 'school_seed'],
    ['tunas', 'pot'],
    ['bunga', 'prop_plant'],
  ],
  [
    ['ulat', 'ulat'],
    ['kepompong', 'school_cocoon'],
    ['kupu-kupu', 'kupu_kupu'],
  ],
  [
    ['es', 'es'],
    ['es mencair', 'school_ice_melting'],
    ['air', 'school_ice_melted'],
  ],
  [
    ['lilin', 'school_candle_tall'],
    ['lilin meleleh', 'school_candle_medium'],
    ['lilin hampir habis', 'school_candle_short'],
  ],
];

export const NEEDS: readonly (StoryPage & { tool: string })[] = [
  {
    tool: 'payung',
    sentence: 'Hujan turun deras.',
    background: 'street_rain',
    elements: [{ character: 'lina', pose: 'cower', x: 50 }],
  },
  {
    tool: 'senter',
    sentence: 'Di luar gelap sekali.',
    background: 'night_sky',
    elements: [
      { character: 'ayah', x: 34 },
      { character: 'budi', expression: 'scared', x: 62 },
    ],
  },
  {
    tool: 'sapu',
    sentence: 'Halaman kotor karena daun berguguran.',
    background: 'yard',
    elements: [
      { character: 'qila', pose: 'point', x: 24 },
      { prop: 'school_leaves', x: 70, depth: 0.6 },
      { prop: 'school_leaves', x: 56 },
      { prop: 'school_leaves', x: 84 },
    ],
  },
  {
    tool: 'nasi',
    sentence: 'Perut Edo lapar.',
    background: 'kitchen',
    elements: [
      { character: 'edo', pose: 'sit_chair', expression: 'sad', x: 70 },
      { prop: 'prop_table', contents: ['prop_plate_empty'], x: 46 },
    ],
  },
  {
    tool: 'kunci',
    sentence: 'Pintu rumah tidak bisa dibuka.',
    background: 'yard',
    elements: [
      { prop: 'gembok', x: 20, elevation: 25, scale: 0.8 },
      { character: 'ibu', pose: 'point', expression: 'sad', x: 62 },
    ],
  },
];

export const CLUES: readonly { question: string; clueKey: PictureKey; animal: string }[] = [
  {
    question: 'Ada jaring di sudut kamar. Siapa yang membuatnya?',
    clueKey: 'school_web',
    animal: 'laba-laba',
  },
  {
    question: 'Ada sarang berisi telur di pohon. Siapa yang membuatnya?',
    clueKey: 'sarang',
    animal: 'burung',
  },
  { question: 'Ada madu yang manis. Siapa yang membuatnya?', clueKey: 'madu', animal: 'lebah' },
  {
    question: 'Daun ini berlubang. Siapa yang memakannya?',
    clueKey: 'school_leaf_eaten',
    animal: 'ulat',
  },
];

export const EVENTS_BY_EXPRESSION: Record<'happy' | 'sad', readonly NamedPicture[]> = {
  happy: [
    ['Ia mendapat kado.', 'kado'],
    ['Ia dibelikan es krim.', 'es_krim'],
    ['Bunganya mekar.', 'prop_plant'],
  ],
  sad: [
    ['Mainannya rusak.', 'prop_toy_car_broken'],
    ['Es krimnya jatuh.', 'prop_ice_cream_dropped'],
    ['Bunganya layu.', 'prop_plant_wilted'],
  ],
};
