import type { BookDefinition } from './types';

/** Open syllables only. */
export const LEVEL_2_BOOKS: readonly BookDefinition[] = [
  {
    slug: 'teachers-glasses',
    title: 'Kacamata Bu Guru',
    tier: 'core',
    cover: {
      background: 'classroom',
      elements: [
        { character: 'guru', expression: 'surprised', x: 32, scale: 1.1 },
        { prop: 'prop_thought_bubble', contents: ['kacamata'], x: 68, elevation: 38, scale: 1.4 },
      ],
    },
    pages: [
      {
        text: 'Bu Guru lupa. “Di mana kacamata Ibu?”',
        background: 'classroom',
        elements: [
          { character: 'guru', expression: 'sad', x: 34 },
          { prop: 'prop_thought_bubble', contents: ['kacamata'], x: 64, elevation: 52 },
        ],
      },
      {
        text: 'Edo cari di meja. Cuma ada buku.',
        background: 'classroom',
        elements: [
          { character: 'guru', expression: 'sad', x: 14, depth: 0.6 },
          { prop: 'prop_table', contents: ['buku'], x: 76 },
          { character: 'edo', pose: 'point', x: 42 },
        ],
      },
      {
        text: 'Lina cari di lemari. Cuma ada baju.',
        background: 'classroom',
        elements: [
          { character: 'guru', expression: 'sad', x: 14, depth: 0.6 },
          { prop: 'lemari', x: 80, scale: 3.8, depth: 0.2 },
          { character: 'lina', pose: 'point', x: 42 },
        ],
      },
      {
        text: '“Bu, itu apa di mata Ibu?” kata Edo.',
        background: 'classroom',
        elements: [
          { character: 'edo', pose: 'point', expression: 'happy', x: 28 },
          { character: 'guru', expression: 'surprised', x: 68 },
        ],
      },
      {
        text: '“Ini kacamata Ibu!” Bu Guru jadi malu.',
        background: 'classroom',
        elements: [
          { character: 'edo', expression: 'happy', x: 18 },
          { character: 'guru', pose: 'hold', expression: 'happy', x: 48 },
          { character: 'lina', pose: 'jump', x: 83 },
        ],
      },
    ],
    questions: [
      { prompt: 'Apa yang dicari Bu Guru?', answer: 'kacamata', distractors: ['buku', 'baju'] },
    ],
  },
  {
    slug: 'three-skewers',
    title: 'Sate Budi',
    tier: 'core',
    cover: {
      background: 'warung',
      elements: [
        { character: 'budi', expression: 'happy', x: 32, scale: 1.35 },
        { prop: 'sate', x: 72, scale: 2.6 },
      ],
    },
    pages: [
      {
        text: 'Budi beli tiga sate.',
        background: 'market',
        elements: [
          { character: 'penjual', pose: 'give', expression: 'happy', x: 82 },
          { character: 'budi', pose: 'give', expression: 'happy', x: 26 },
          { prop: 'book_skewer', x: 39, elevation: 22, scale: 1.4 },
          { prop: 'book_skewer', x: 44, elevation: 22, scale: 1.4 },
          { prop: 'book_skewer', x: 49, elevation: 22, scale: 1.4 },
        ],
      },
      {
        text: '“Aku coba satu, ya?” kata Edo.',
        background: 'street',
        elements: [
          { character: 'budi', pose: 'give', x: 20 },
          { prop: 'book_skewer', x: 34, elevation: 22, scale: 1.4 },
          { prop: 'book_skewer', x: 38, elevation: 22, scale: 1.4 },
          { character: 'edo', pose: 'give', expression: 'happy', x: 78 },
          { prop: 'book_skewer', x: 63, elevation: 22, scale: 1.4 },
        ],
      },
      {
        text: '“Aku juga, ya?” kata Lina.',
        background: 'yard',
        elements: [
          { character: 'budi', pose: 'give', x: 20 },
          { prop: 'book_skewer', x: 35, elevation: 22, scale: 1.4 },
          { character: 'lina', pose: 'give', expression: 'happy', x: 78 },
          { prop: 'book_skewer', x: 63, elevation: 22, scale: 1.4 },
        ],
      },
      {
        text: 'Ada satu lagi. Tapi Mimi bawa lari sate itu!',
        background: 'yard',
        elements: [
          { character: 'budi', pose: 'startled', x: 22 },
          { prop: 'book_wind', x: 54, elevation: 4, scale: 1.2 },
          { prop: 'kucing', x: 74, isMirrored: true, scale: 1.2 },
          { prop: 'book_skewer', x: 87, elevation: 10, scale: 1.4 },
        ],
      },
      {
        text: 'Edo bawa roti. Lina bawa susu. Hore!',
        background: 'yard',
        elements: [
          { character: 'budi', pose: 'jump', x: 50, depth: 0.3 },
          { character: 'edo', pose: 'give', expression: 'happy', holding: 'roti', x: 13 },
          { character: 'lina', pose: 'give', expression: 'happy', holding: 'susu', x: 87 },
        ],
      },
    ],
    questions: [
      {
        prompt: 'Siapa yang membawa lari sate terakhir?',
        answer: 'kucing',
        distractors: [{ character: 'edo' }, { character: 'lina' }],
      },
    ],
  },
  {
    slug: 'new-bicycle',
    title: 'Sepeda Baru',
    tier: 'core',
    cover: {
      background: 'street',
      elements: [{ character: 'lina', pose: 'cycle', x: 50, scale: 1.25 }],
    },
    pages: [
      {
        text: 'Hore, sepeda Lina baru!',
        background: 'yard',
        elements: [
          { character: 'lina', pose: 'jump', x: 24 },
          { prop: 'book_bicycle', x: 68, scale: 3 },
        ],
      },
      {
        text: 'Lina coba sepeda itu. Tapi ada batu!',
        background: 'street',
        elements: [
          { character: 'lina', pose: 'cycle', expression: 'surprised', x: 36 },
          { prop: 'batu', x: 68 },
        ],
      },
      {
        text: 'Kaki Lina luka.',
        background: 'street',
        elements: [
          { prop: 'book_bicycle', x: 76, scale: 3, depth: 0.3 },
          { prop: 'batu', x: 58 },
          { character: 'lina', pose: 'sit_floor', expression: 'crying', x: 30 },
          { prop: 'book_scrape', x: 36, elevation: 2, scale: 0.35 },
        ],
      },
      {
        text: '“Ayo, coba lagi! Kamu bisa,” kata Qila.',
        background: 'street',
        elements: [
          { character: 'lina', pose: 'cycle', expression: 'sad', x: 30 },
          { character: 'qila', pose: 'give', expression: 'happy', x: 76 },
        ],
      },
      {
        text: 'Lina bisa! Kini Qila lari, lari, lari!',
        background: 'rice_field',
        elements: [
          { character: 'qila', pose: 'run', expression: 'surprised', x: 16, depth: 0.4 },
          { prop: 'book_wind', x: 46, elevation: 10, scale: 1.3 },
          { character: 'lina', pose: 'cycle', facing: 'right', x: 76 },
        ],
      },
    ],
    questions: [
      { prompt: 'Apa yang membuat Lina jatuh?', answer: 'batu', distractors: ['kucing', 'bola'] },
    ],
  },
  {
    slug: 'hide-and-seek',
    title: 'Di Mana Qila?',
    tier: 'core',
    cover: {
      background: 'garden',
      elements: [
        { character: 'qila', expression: 'happy', x: 50, scale: 1.35 },
        { prop: 'book_bush', x: 50, scale: 3.6 },
      ],
    },
    pages: [
      {
        text: 'Budi cari Qila. “Qila, kamu di mana?”',
        background: 'rice_field',
        elements: [
          { character: 'qila', pose: 'crouch', expression: 'happy', x: 14, depth: 0.4 },
          { prop: 'book_bush', x: 14, scale: 1.8, depth: 0.2 },
          { character: 'budi', pose: 'walk', facing: 'right', x: 60 },
        ],
      },
      {
        text: 'Ada kaki! “Itu kamu, Qila?”',
        background: 'garden',
        elements: [
          { character: 'qila', pose: 'walk', expression: 'happy', x: 10, depth: 0.4 },
          { character: 'budi', pose: 'point', expression: 'happy', x: 36 },
          { prop: 'book_bush_hooves', x: 78, scale: 3.2 },
        ],
      },
      {
        text: 'Itu kaki kuda!',
        background: 'garden',
        elements: [
          { character: 'qila', expression: 'happy', x: 10, depth: 0.4 },
          { character: 'budi', pose: 'startled', x: 36 },
          { prop: 'book_bush', x: 88, scale: 2.6, depth: 0.4 },
          { prop: 'kuda', x: 76 },
        ],
      },
      {
        text: 'Budi cari lagi. Cuma ada sapi.',
        background: 'rice_field',
        elements: [
          { character: 'qila', pose: 'walk', expression: 'happy', x: 13, depth: 0.2 },
          { character: 'budi', pose: 'slump', x: 38 },
          { prop: 'sapi', x: 78 },
        ],
      },
      {
        text: '“Aku di sini dari tadi!” kata Qila.',
        background: 'rice_field',
        elements: [
          { prop: 'sapi', x: 88, depth: 0.8 },
          { character: 'qila', pose: 'jump', x: 24 },
          { character: 'budi', pose: 'startled', x: 60 },
        ],
      },
    ],
    questions: [
      {
        prompt: 'Kaki siapa yang terlihat di semak?',
        answer: 'kuda',
        distractors: [{ character: 'qila' }, 'ayam'],
      },
    ],
  },
  {
    slug: 'monkey-photo',
    title: 'Foto Lucu',
    tier: 'core',
    cover: {
      background: 'garden',
      elements: [
        { prop: 'monyet', x: 62, scale: 2.4 },
        { prop: 'kamera', x: 32, scale: 2.2 },
      ],
    },
    pages: [
      {
        text: 'Edo bawa kamera baru.',
        background: 'garden',
        elements: [
          { character: 'edo', pose: 'carry', expression: 'happy', holding: 'kamera', x: 50 },
        ],
      },
      {
        text: 'Ada kera! Kera suka kamera itu.',
        background: 'garden',
        elements: [
          { character: 'edo', pose: 'carry', expression: 'surprised', holding: 'kamera', x: 28 },
          { prop: 'monyet', x: 72, scale: 1.4 },
          { prop: 'hati', x: 66, elevation: 40, scale: 0.6 },
        ],
      },
      {
        text: 'Kera bawa lari kamera Edo!',
        background: 'garden',
        elements: [
          { character: 'edo', pose: 'run', expression: 'surprised', x: 22 },
          { prop: 'book_wind', x: 54, elevation: 14, scale: 1.2 },
          { prop: 'monyet', x: 76, isMirrored: true, elevation: 10, scale: 1.4 },
          { prop: 'kamera', x: 88, elevation: 16 },
        ],
      },
      {
        text: '“Ayo, ke sini! Ini ada pepaya.”',
        background: 'garden',
        elements: [
          { character: 'edo', pose: 'give', holding: 'pepaya', x: 24 },
          { prop: 'monyet', x: 76, scale: 1.4 },
          { prop: 'kamera', x: 62 },
        ],
      },
      {
        text: 'Di kamera ada foto baru. Foto gigi kera!',
        background: 'garden',
        elements: [
          { character: 'edo', pose: 'carry', expression: 'happy', holding: 'kamera', x: 20 },
          { prop: 'book_monkey_photo', x: 66, elevation: 14, scale: 4 },
        ],
      },
    ],
    questions: [
      {
        prompt: 'Foto apa yang ada di kamera Edo?',
        answer: 'kera',
        distractors: ['pepaya', 'sapi'],
      },
    ],
  },
  {
    slug: 'little-chef',
    title: 'Sari Jadi Koki',
    tier: 'core',
    cover: {
      background: 'kitchen',
      elements: [
        { character: 'sari', pose: 'wave', expression: 'happy', x: 36, scale: 1.1 },
        { prop: 'book_chef_hat', x: 36, elevation: 56, scale: 1.7 },
        { prop: 'roti', x: 74, scale: 2 },
      ],
    },
    pages: [
      {
        text: 'Hari ini Sari jadi koki.',
        background: 'kitchen',
        elements: [
          { character: 'sari', pose: 'wave', expression: 'happy', x: 36 },
          { prop: 'book_chef_hat', x: 36, elevation: 51, scale: 1.5 },
          { prop: 'prop_table', contents: ['prop_plate_empty'], x: 74 },
        ],
      },
      {
        text: 'Ada roti. Ada keju. Ada madu.',
        background: 'kitchen',
        elements: [
          { character: 'sari', pose: 'point', x: 22 },
          { prop: 'book_chef_hat', x: 22, elevation: 51, scale: 1.5 },
          { prop: 'prop_table', contents: ['roti', 'keju', 'madu'], x: 68, scale: 1.3 },
        ],
      },
      {
        text: '“Apa lagi, ya? Terasi!”',
        background: 'kitchen',
        elements: [
          { prop: 'prop_table', contents: ['book_sandwich'], x: 74 },
          {
            character: 'sari',
            pose: 'give',
            expression: 'happy',
            holding: 'book_shrimp_paste',
            x: 30,
          },
          { prop: 'book_chef_hat', x: 32, elevation: 51, scale: 1.5 },
        ],
      },
      {
        text: 'Ibu coba roti itu. “Rasa apa ini?”',
        background: 'kitchen',
        elements: [
          { character: 'sari', pose: 'shy', x: 22 },
          { prop: 'book_chef_hat', x: 23, elevation: 50, scale: 1.5 },
          {
            character: 'ibu',
            pose: 'hold',
            expression: 'surprised',
            holding: 'book_sandwich',
            x: 72,
          },
          { prop: 'book_odor', x: 54, elevation: 66 },
        ],
      },
      {
        text: 'Tapi Mimi suka sekali. “Lagi, Mimi?”',
        background: 'kitchen',
        elements: [
          { character: 'sari', pose: 'give', expression: 'happy', holding: 'book_sandwich', x: 22 },
          { prop: 'book_chef_hat', x: 24, elevation: 51, scale: 1.5 },
          { prop: 'prop_plate_empty', x: 56 },
          { prop: 'kucing', x: 76, scale: 1.3 },
          { prop: 'hati', x: 70, elevation: 38, scale: 0.6 },
        ],
      },
    ],
    questions: [
      {
        prompt: 'Siapa yang suka roti buatan Sari?',
        answer: 'kucing',
        distractors: [{ character: 'ibu' }, { character: 'budi' }],
      },
    ],
  },
];
