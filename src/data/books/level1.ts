import type { BookDefinition } from './types';

/** Narrated stories. The `targetWord`s of the free books need only m, s, b and the vowels. */
export const LEVEL_1_BOOKS: readonly BookDefinition[] = [
  {
    slug: 'giant-yam',
    title: 'Ubi Raksasa',
    tier: 'free',
    cover: {
      background: 'garden',
      elements: [
        { character: 'sari', pose: 'crouch', expression: 'surprised', x: 32, scale: 1.35 },
        { prop: 'book_yam_plant', x: 72, scale: 3 },
      ],
    },
    pages: [
      {
        text: 'Pagi ini Sari ikut panen di kebun bersama',
        targetWord: 'ibu',
        background: 'garden',
        elements: [
          {
            character: 'ibu',
            pose: 'walk',
            expression: 'happy',
            holding: 'keranjang',
            facing: 'right',
            x: 66,
          },
          { character: 'sari', pose: 'walk', expression: 'happy', x: 36 },
          { prop: 'kucing', x: 12, isMirrored: true, scale: 0.8 },
        ],
      },
      {
        text: 'Daun ini lebat sekali. Di bawahnya pasti ada',
        targetWord: 'ubi',
        background: 'garden',
        elements: [
          { prop: 'book_yam_plant', x: 66, scale: 2.5 },
          { character: 'sari', pose: 'point', expression: 'happy', x: 28 },
          { prop: 'prop_thought_bubble', contents: ['ubi'], x: 58, elevation: 50 },
        ],
      },
      {
        text: 'Sari menarik sekuat tenaga. Aduh, berat! Sari belum',
        targetWord: 'bisa',
        background: 'garden',
        elements: [
          { prop: 'book_yam_plant', x: 60, scale: 2.5 },
          { character: 'sari', pose: 'give', expression: 'angry', x: 36 },
        ],
      },
      {
        text: 'Ibu ikut menarik. Tercabut! Wah, Sari dan ubi tingginya',
        targetWord: 'sama',
        background: 'garden',
        elements: [
          { character: 'ibu', pose: 'point', expression: 'happy', x: 16 },
          { prop: 'book_giant_yam', x: 55, scale: 3.6 },
          { character: 'sari', expression: 'surprised', x: 82 },
        ],
      },
      {
        text: 'Semua makan ubi sampai kenyang. Kucing Sari? Maunya tetap',
        targetWord: 'susu',
        background: 'kitchen',
        elements: [
          { character: 'ibu', pose: 'sit_chair', expression: 'happy', x: 32, depth: 0.2 },
          {
            character: 'sari',
            pose: 'drink',
            expression: 'happy',
            holding: 'ubi',
            x: 86,
            depth: 0.2,
          },
          { prop: 'prop_table', contents: ['ubi', 'ubi', 'ubi'], x: 60, depth: 0.2 },
          { prop: 'kucing', x: 12, isMirrored: true },
          { prop: 'book_milk_bowl', x: 27 },
        ],
      },
    ],
    questions: [
      {
        prompt: 'Apa yang dicabut Sari di kebun?',
        answer: 'ubi',
        distractors: ['wortel', 'jamur'],
      },
      {
        prompt: 'Siapa yang membantu Sari?',
        answer: { character: 'ibu' },
        distractors: [{ character: 'ayah' }, { character: 'budi' }],
      },
    ],
  },
  {
    slug: 'walking-foam',
    title: 'Busa Berkaki',
    tier: 'free',
    cover: {
      background: 'yard',
      elements: [
        { character: 'budi', pose: 'startled', x: 28, scale: 1.3 },
        { prop: 'book_foam_cat', x: 72, scale: 3 },
      ],
    },
    pages: [
      {
        text: 'Hari Minggu, Budi mencuci baju bersama',
        targetWord: 'ibu',
        background: 'yard',
        elements: [
          { character: 'ibu', pose: 'kneel', expression: 'happy', x: 80 },
          { character: 'budi', pose: 'crouch', expression: 'happy', x: 24 },
          { prop: 'baju', x: 46, scale: 1.3, elevation: 12 },
          { prop: 'ember', x: 48, scale: 1.4 },
        ],
      },
      {
        text: 'Aduh, sabunnya terlalu banyak! Ember jadi penuh',
        targetWord: 'busa',
        background: 'yard',
        elements: [
          { character: 'ibu', expression: 'surprised', x: 84 },
          { prop: 'ember', x: 52, scale: 1.4 },
          { prop: 'book_foam', x: 52, scale: 2.4, elevation: 16 },
          { character: 'budi', pose: 'startled', x: 18 },
        ],
      },
      {
        text: 'Wah, busanya berjalan sendiri! Budi heran. Kok',
        targetWord: 'bisa',
        background: 'yard',
        elements: [
          { prop: 'ember', x: 92, depth: 0.4 },
          { character: 'budi', pose: 'point', expression: 'surprised', x: 72 },
          { prop: 'book_foam_cat', x: 26, scale: 2.4 },
        ],
      },
      {
        text: 'Busa itu masuk ke dapur, lalu minum',
        targetWord: 'susu',
        background: 'kitchen',
        elements: [
          { character: 'budi', pose: 'walk', expression: 'surprised', x: 16, depth: 0.4 },
          { prop: 'book_foam_cat', x: 56, isMirrored: true, scale: 2.4 },
          { prop: 'book_milk_bowl', x: 76, scale: 1.2 },
        ],
      },
      {
        text: 'Ternyata Mimi, si kucing! Sekarang giliran Budi yang penuh',
        targetWord: 'busa',
        background: 'kitchen',
        elements: [
          { character: 'budi', expression: 'happy', x: 32 },
          { prop: 'book_foam', x: 32, scale: 2 },
          { prop: 'book_foam', x: 32, scale: 1.5, elevation: 51 },
          { prop: 'kucing', x: 70, scale: 1.3 },
          { prop: 'gelembung', x: 55, elevation: 32 },
          { prop: 'gelembung', x: 84, elevation: 36, scale: 0.8 },
        ],
      },
    ],
    questions: [
      {
        prompt: 'Siapa yang ada di dalam busa?',
        answer: 'kucing',
        distractors: ['bebek', 'kelinci'],
      },
      { prompt: 'Apa yang dicuci Budi?', answer: 'baju', distractors: ['sepeda', 'piring'] },
    ],
  },
  {
    slug: 'flying-cap',
    title: 'Topi Terbang',
    tier: 'core',
    cover: {
      background: 'rice_field',
      elements: [
        { character: 'lina', pose: 'reach', expression: 'surprised', x: 36, scale: 1.3 },
        { prop: 'topi', x: 72, elevation: 56, scale: 1.7 },
      ],
    },
    pages: [
      {
        text: 'Sawah panas sekali. Untung Lina memakai',
        targetWord: 'topi',
        background: 'rice_field',
        elements: [
          { character: 'lina', pose: 'walk', expression: 'happy', x: 46 },
          { prop: 'topi', x: 47, isMirrored: true, elevation: 46, scale: 1.9 },
        ],
      },
      {
        text: 'Wus! Angin menerbangkan topinya. Lina langsung',
        targetWord: 'lari',
        background: 'rice_field',
        elements: [
          { character: 'lina', pose: 'run', expression: 'surprised', x: 28 },
          { prop: 'book_wind', x: 55, elevation: 58, scale: 1.5 },
          { prop: 'topi', x: 76, elevation: 56, scale: 1.4 },
        ],
      },
      {
        text: 'Topi itu melayang jauh, lalu mendarat di kepala',
        targetWord: 'sapi',
        background: 'rice_field',
        elements: [
          { character: 'lina', pose: 'startled', x: 20 },
          { prop: 'sapi', x: 72, scale: 1.2 },
          { prop: 'topi', x: 58, elevation: 40, scale: 1.1 },
        ],
      },
      {
        text: 'Sapi suka topi itu. Lina membujuknya dengan',
        targetWord: 'padi',
        background: 'rice_field',
        elements: [
          { prop: 'sapi', x: 72, scale: 1.2 },
          { prop: 'topi', x: 58, elevation: 40, scale: 1.1 },
          { character: 'lina', pose: 'give', holding: 'padi', x: 25 },
        ],
      },
      {
        text: 'Topi kembali! Lina juga dapat ciuman di',
        targetWord: 'pipi',
        background: 'rice_field',
        elements: [
          { character: 'lina', expression: 'happy', x: 34 },
          { prop: 'topi', x: 35, isMirrored: true, elevation: 46, scale: 1.9 },
          { prop: 'sapi', x: 66, scale: 1.2 },
          { prop: 'hati', x: 56, elevation: 52, scale: 0.7 },
        ],
      },
    ],
    questions: [
      {
        prompt: 'Topi Lina mendarat di kepala siapa?',
        answer: 'sapi',
        distractors: ['kuda', 'ayam'],
      },
    ],
  },
  {
    slug: 'loose-tooth',
    title: 'Gigi Goyang',
    tier: 'core',
    cover: {
      background: 'garden',
      elements: [
        { character: 'budi', pose: 'cower', x: 32, scale: 1.35 },
        { prop: 'book_vibration', x: 74, elevation: 14, scale: 3 },
        { prop: 'book_tooth', x: 74, elevation: 20, scale: 2.3 },
      ],
    },
    pages: [
      {
        text: 'Budi cemas. Ada yang goyang di mulutnya, yaitu',
        targetWord: 'gigi',
        background: 'bathroom',
        elements: [
          { character: 'budi', pose: 'drink', expression: 'sad', holding: 'sikat_gigi', x: 36 },
          { prop: 'prop_thought_bubble', contents: ['book_tooth'], x: 68, elevation: 48 },
        ],
      },
      {
        text: 'Ayah mau mencabutnya. Budi takut, lalu',
        targetWord: 'lari',
        background: 'living_room',
        elements: [
          { character: 'ayah', pose: 'kneel', expression: 'surprised', x: 22 },
          { character: 'budi', pose: 'run', expression: 'scared', facing: 'right', x: 70 },
        ],
      },
      {
        text: 'Budi bersembunyi sampai lapar. Nenek memberinya',
        targetWord: 'roti',
        background: 'kitchen',
        elements: [
          { character: 'budi', pose: 'crouch', expression: 'sad', x: 20 },
          { prop: 'kardus', x: 20, scale: 1.1 },
          { character: 'nenek', pose: 'give', expression: 'happy', holding: 'roti', x: 68 },
        ],
      },
      {
        text: 'Hap! Wah, ada yang menancap di roti. Itu',
        targetWord: 'gigi',
        background: 'kitchen',
        elements: [
          { character: 'budi', pose: 'startled', x: 24 },
          { prop: 'prop_table', x: 68 },
          { prop: 'roti', x: 68, elevation: 22, scale: 2 },
          { prop: 'book_tooth', x: 70, elevation: 42, scale: 0.7 },
        ],
      },
      {
        text: 'Sudah copot, dan tidak sakit! Budi berseru,',
        targetWord: 'hore',
        background: 'kitchen',
        elements: [
          { character: 'ayah', expression: 'happy', x: 15 },
          { character: 'nenek', pose: 'hold', expression: 'happy', holding: 'book_tooth', x: 87 },
          { character: 'budi', pose: 'jump', x: 44 },
        ],
      },
    ],
    questions: [
      { prompt: 'Gigi Budi menancap di mana?', answer: 'roti', distractors: ['apel', 'jagung'] },
    ],
  },
  {
    slug: 'nested-gift',
    title: 'Kado untuk Qila',
    tier: 'core',
    cover: {
      background: 'living_room',
      elements: [
        { character: 'qila', expression: 'happy', x: 32, scale: 1.35 },
        { prop: 'kado', x: 70, scale: 2.6 },
      ],
    },
    pages: [
      {
        text: 'Qila berulang tahun. Sari datang membawa',
        targetWord: 'kado',
        background: 'living_room',
        elements: [
          { character: 'qila', pose: 'jump', x: 20 },
          { character: 'sari', pose: 'give', expression: 'happy', x: 80 },
          { prop: 'kado', x: 58, elevation: 18, scale: 1.9 },
        ],
      },
      {
        text: 'Apa isinya, ya? Ayo, Qila, cepat',
        targetWord: 'buka',
        background: 'living_room',
        elements: [
          { prop: 'kado', x: 50, scale: 1.9 },
          { character: 'qila', pose: 'crouch', expression: 'happy', x: 24 },
          { character: 'sari', pose: 'point', expression: 'happy', x: 84 },
        ],
      },
      {
        text: 'Wah, di dalam kado ada kado',
        targetWord: 'lagi',
        background: 'living_room',
        elements: [
          { character: 'qila', pose: 'startled', x: 18 },
          { prop: 'book_open_gift', x: 52, scale: 1.9 },
          { prop: 'kado', x: 52, elevation: 23 },
          { character: 'sari', expression: 'happy', x: 84 },
        ],
      },
      {
        text: 'Kado kecil itu cuma berisi sebutir',
        targetWord: 'biji',
        background: 'living_room',
        elements: [
          { prop: 'book_open_gift', x: 58 },
          { character: 'qila', pose: 'give', expression: 'surprised', holding: 'book_seed', x: 28 },
          { character: 'sari', expression: 'happy', x: 82 },
        ],
      },
      {
        text: 'Qila menanamnya. Tumbuhlah kado yang paling besar, yaitu',
        targetWord: 'labu',
        background: 'garden',
        elements: [
          { prop: 'book_pumpkin', x: 51, scale: 3.2 },
          { character: 'qila', pose: 'jump', x: 15 },
          { character: 'sari', pose: 'startled', x: 87 },
        ],
      },
    ],
    questions: [
      {
        prompt: 'Biji Qila tumbuh menjadi apa?',
        answer: { word: 'labu', pictureKey: 'book_pumpkin' },
        distractors: ['pisang', 'nanas'],
      },
    ],
  },
  {
    slug: 'strange-rock',
    title: 'Batu Ajaib',
    tier: 'core',
    cover: {
      background: 'garden',
      elements: [
        { character: 'edo', pose: 'crouch', expression: 'surprised', x: 30, scale: 1.35 },
        { prop: 'book_turtle_shell', x: 72, scale: 2.8 },
      ],
    },
    pages: [
      {
        text: 'Duk! Kencang sekali Edo menendang',
        targetWord: 'bola',
        background: 'yard',
        elements: [
          { character: 'edo', pose: 'kick', x: 26 },
          { prop: 'book_wind', x: 58, elevation: 30, scale: 1.4 },
          { prop: 'bola', x: 78, elevation: 38 },
        ],
      },
      {
        text: 'Itu dia, di dekat semak! Ah, bukan. Itu cuma',
        targetWord: 'batu',
        background: 'garden',
        elements: [
          { prop: 'book_bush', x: 82, scale: 2.8, depth: 0.3 },
          { prop: 'book_turtle_shell', x: 62, scale: 2.2 },
          { character: 'edo', pose: 'slump', x: 24 },
        ],
      },
      {
        text: 'Edo mau duduk di situ. Wah, batunya punya',
        targetWord: 'kaki',
        background: 'garden',
        elements: [
          { prop: 'book_bush', x: 82, scale: 2.8, depth: 0.3 },
          { prop: 'book_turtle_legs', x: 62, scale: 2.2 },
          { character: 'edo', pose: 'startled', x: 26 },
        ],
      },
      {
        text: 'Batu itu juga berkedip. Batu itu punya',
        targetWord: 'mata',
        background: 'garden',
        elements: [
          { prop: 'book_bush', x: 82, scale: 2.8, depth: 0.3 },
          { prop: 'book_turtle_eyes', x: 64, scale: 2.8 },
          { character: 'edo', pose: 'crouch', expression: 'surprised', x: 26 },
        ],
      },
      {
        text: 'Ternyata kura-kura! Lihat, teman baru Edo menemukan',
        targetWord: 'bola',
        background: 'garden',
        elements: [
          { prop: 'book_bush', x: 88, scale: 2.8, depth: 0.3 },
          { prop: 'book_turtle', x: 72, scale: 2.6 },
          { prop: 'bola', x: 49 },
          { character: 'edo', pose: 'jump', x: 22 },
        ],
      },
    ],
    questions: [
      {
        prompt: 'Batu itu ternyata hewan apa?',
        answer: 'kura-kura',
        distractors: ['kelinci', 'ikan'],
      },
    ],
  },
];
