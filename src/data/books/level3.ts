import type { BookDefinition } from './types';

/** Adds closed syllables. */
export const LEVEL_3_BOOKS: readonly BookDefinition[] = [
  {
    slug: 'school-holiday',
    title: 'Budi Lupa',
    tier: 'core',
    cover: {
      background: 'street',
      elements: [
        {
          character: 'budi',
          pose: 'run',
          expression: 'surprised',
          holding: 'tas',
          x: 50,
          scale: 1.35,
        },
      ],
    },
    pages: [
      {
        text: 'Wah, sudah pagi! Budi kaget.',
        background: 'bedroom',
        elements: [{ character: 'budi', pose: 'wake', expression: 'surprised', x: 48 }],
      },
      {
        text: 'Budi ambil tas, lalu lari ke sekolah.',
        background: 'street',
        elements: [
          { character: 'ayah', pose: 'wave', expression: 'surprised', x: 12, depth: 0.8 },
          {
            character: 'budi',
            pose: 'run',
            expression: 'calm',
            holding: 'tas',
            facing: 'right',
            x: 62,
          },
        ],
      },
      {
        text: 'Sekolah sepi. Tidak ada teman. Tidak ada guru.',
        background: 'school_yard',
        elements: [
          { character: 'budi', expression: 'surprised', holding: 'tas', x: 46 },
          { prop: 'book_wind', x: 76, elevation: 4, scale: 1.2 },
          { prop: 'daun', x: 90, elevation: 8, scale: 0.5 },
        ],
      },
      {
        text: '“Budi, ini hari libur!” kata Ayah.',
        background: 'school_yard',
        elements: [
          { character: 'ayah', pose: 'wave', expression: 'happy', x: 26 },
          { character: 'budi', pose: 'startled', x: 68 },
          { prop: 'tas', x: 88 },
        ],
      },
      {
        text: 'Budi malu. Lalu, mereka makan bakso. Enak!',
        background: 'warung',
        elements: [
          { character: 'ayah', pose: 'sit_chair', expression: 'happy', x: 20 },
          { character: 'budi', pose: 'eat', expression: 'shy', x: 76 },
          { prop: 'prop_table', contents: ['bakso', 'bakso'], x: 51 },
        ],
      },
    ],
    questions: [
      {
        prompt: 'Siapa yang menyusul Budi ke sekolah?',
        answer: { character: 'ayah' },
        distractors: [{ character: 'ibu' }, { character: 'nenek' }],
      },
    ],
  },
  {
    slug: 'mystery-egg',
    title: 'Telur di Sawah',
    tier: 'core',
    cover: {
      background: 'rice_field',
      elements: [
        { character: 'lina', pose: 'crouch', expression: 'surprised', x: 34, scale: 1.35 },
        { prop: 'telur', x: 70, scale: 2.4 },
      ],
    },
    pages: [
      {
        text: 'Lina lihat telur di sawah. “Ini telur ayam!”',
        background: 'rice_field',
        elements: [
          { character: 'lina', pose: 'point', expression: 'happy', x: 30 },
          { prop: 'telur', x: 66, scale: 1.4 },
        ],
      },
      {
        text: 'Lina jaga telur itu pagi dan malam.',
        background: 'bedroom_night',
        elements: [
          { character: 'lina', pose: 'sit_floor', expression: 'yawning', x: 34 },
          { prop: 'bantal', x: 66, scale: 1.6 },
          { prop: 'telur', x: 66, elevation: 10, scale: 1.3 },
        ],
      },
      {
        text: 'Telur itu pecah. “Halo, anak ayam!”',
        background: 'bedroom',
        elements: [
          { character: 'lina', pose: 'crouch', expression: 'happy', x: 30 },
          { prop: 'book_hatching_egg', x: 66, scale: 1.9 },
        ],
      },
      {
        text: 'Anak ayam lompat ke kolam. Lina kaget!',
        background: 'garden',
        elements: [
          { prop: 'prop_puddle', x: 70, scale: 1.8, depth: 0.15 },
          { character: 'lina', pose: 'startled', x: 20 },
          { prop: 'book_duckling', x: 66, isMirrored: true, elevation: 14, scale: 1.3 },
        ],
      },
      {
        text: 'Wah, itu bukan ayam. Itu anak bebek!',
        background: 'garden',
        elements: [
          { prop: 'prop_puddle', x: 70, scale: 1.9, depth: 0.15 },
          { prop: 'bebek', x: 82, scale: 1.2, elevation: 1 },
          { prop: 'book_duckling', x: 60, isMirrored: true, scale: 1.3, elevation: 2 },
          { character: 'lina', pose: 'jump', x: 20 },
        ],
      },
    ],
    questions: [
      { prompt: 'Telur itu ternyata telur apa?', answer: 'bebek', distractors: ['ayam', 'ular'] },
    ],
  },
  {
    slug: 'ant-boat',
    title: 'Kapal Semut',
    tier: 'core',
    cover: {
      background: 'street_rain',
      elements: [
        { prop: 'prop_puddle', x: 50, scale: 2.6, depth: 0.2 },
        { prop: 'book_sandal_boat', x: 50, scale: 4.2, elevation: 4 },
      ],
    },
    pages: [
      {
        text: 'Hujan turun. Sari lihat semut di atas batu.',
        background: 'street_rain',
        elements: [
          { prop: 'prop_puddle', x: 70, scale: 1.7 },
          { character: 'sari', pose: 'hold', holding: 'prop_umbrella', x: 22 },
          { prop: 'batu', x: 70, scale: 1.7, elevation: 1 },
          { prop: 'semut', x: 66, elevation: 25 },
          { prop: 'semut', x: 76, elevation: 21 },
        ],
      },
      {
        text: 'Semut takut. Mereka tidak bisa pergi.',
        background: 'street_rain',
        elements: [
          { prop: 'prop_puddle', x: 50, scale: 3 },
          { prop: 'batu', x: 50, scale: 2.8, elevation: 4 },
          { prop: 'semut', x: 42, elevation: 43, scale: 1.5 },
          { prop: 'semut', x: 58, isMirrored: true, elevation: 39, scale: 1.5 },
        ],
      },
      {
        text: 'Sari ambil sandal. “Ini kapal untuk semut!”',
        background: 'street_rain',
        elements: [
          { prop: 'prop_puddle', x: 72, scale: 1.7 },
          { character: 'sari', pose: 'give', expression: 'happy', holding: 'sandal', x: 24 },
          { prop: 'batu', x: 74, scale: 1.7, elevation: 1 },
          { prop: 'semut', x: 70, elevation: 25 },
          { prop: 'semut', x: 80, elevation: 21 },
        ],
      },
      {
        text: 'Hore, semut selamat!',
        background: 'street_rain',
        elements: [
          { prop: 'prop_puddle', x: 68, scale: 1.9 },
          { character: 'sari', pose: 'jump', x: 20 },
          { prop: 'book_sandal_boat', x: 68, scale: 2.6, elevation: 1 },
        ],
      },
      {
        text: '“Sari, di mana sandal Ayah?” Sari jadi malu.',
        background: 'living_room',
        elements: [
          { character: 'ayah', pose: 'hold', expression: 'surprised', holding: 'sandal', x: 16 },
          { character: 'sari', pose: 'shy', x: 56 },
          { prop: 'prop_thought_bubble', contents: ['book_sandal_boat'], x: 85, elevation: 50 },
        ],
      },
    ],
    questions: [
      { prompt: 'Apa yang menjadi kapal semut?', answer: 'sandal', distractors: ['daun', 'topi'] },
    ],
  },
  {
    slug: 'cracker-race',
    title: 'Lomba Kerupuk',
    tier: 'core',
    cover: {
      background: 'school_yard',
      elements: [
        { prop: 'book_cracker_frame', x: 56, scale: 5.4 },
        { prop: 'book_hanging_cracker', x: 60, elevation: 44, scale: 2.4 },
        { character: 'edo', pose: 'reach', expression: 'happy', x: 36, scale: 1.1 },
      ],
    },
    pages: [
      {
        text: 'Hari ini ada lomba makan kerupuk.',
        background: 'school_yard',
        elements: [
          { prop: 'domba', x: 92, depth: 0.8 },
          { prop: 'book_cracker_frame', x: 50, scale: 5.4 },
          { prop: 'book_hanging_cracker', x: 56, elevation: 48, scale: 2.2 },
          { character: 'edo', pose: 'wave', expression: 'happy', x: 32 },
        ],
      },
      {
        text: 'Edo lompat. Kerupuk lari ke kiri!',
        background: 'school_yard',
        elements: [
          { prop: 'domba', x: 90, depth: 0.6 },
          { prop: 'book_cracker_frame', x: 50, scale: 5.4 },
          { character: 'edo', pose: 'jump', expression: 'surprised', x: 60 },
          { prop: 'book_swinging_cracker', x: 39, elevation: 48, scale: 2.2 },
        ],
      },
      {
        text: 'Edo lompat lagi. Kerupuk lari ke kanan!',
        background: 'school_yard',
        elements: [
          { prop: 'book_cracker_frame', x: 50, scale: 5.4 },
          { prop: 'domba', x: 86, scale: 1.2 },
          { character: 'edo', pose: 'jump', expression: 'surprised', x: 40 },
          { prop: 'book_swinging_cracker', x: 63, isMirrored: true, elevation: 48, scale: 2.2 },
        ],
      },
      {
        text: 'Edo jatuh. Wah, domba makan kerupuk itu!',
        background: 'school_yard',
        elements: [
          { prop: 'book_cracker_frame', x: 50, scale: 5.4 },
          { character: 'edo', pose: 'fall', x: 26 },
          { prop: 'domba', x: 78, scale: 1.3 },
          { prop: 'kerupuk', x: 60, elevation: 16, scale: 0.9 },
        ],
      },
      {
        text: 'Domba dapat medali. Edo dapat teman baru.',
        background: 'school_yard',
        elements: [
          { character: 'edo', pose: 'give', expression: 'happy', x: 28 },
          { prop: 'domba', x: 68, scale: 1.3 },
          { prop: 'medali', x: 66, elevation: 8 },
          { prop: 'hati', x: 52, elevation: 52, scale: 0.6 },
        ],
      },
    ],
    questions: [
      {
        prompt: 'Siapa yang mendapat medali?',
        answer: 'domba',
        distractors: [{ character: 'edo' }, { character: 'lina' }],
      },
    ],
  },
  {
    slug: 'spicy-sambal',
    title: 'Ayah Jadi Naga',
    tier: 'core',
    cover: {
      background: 'kitchen',
      elements: [
        { character: 'ayah', expression: 'surprised', x: 30, scale: 1.1 },
        { prop: 'cabai', x: 70, elevation: 16, scale: 2.8 },
      ],
    },
    pages: [
      {
        text: 'Nenek masak sambal. “Ini pedas, ya!”',
        background: 'kitchen',
        elements: [
          { character: 'nenek', pose: 'point', expression: 'happy', x: 30 },
          { prop: 'prop_table', contents: ['cobek', 'cabai'], x: 72, scale: 1.2 },
        ],
      },
      {
        text: '“Ayah suka pedas!” Ayah ambil satu sendok besar.',
        background: 'kitchen',
        elements: [
          { character: 'nenek', expression: 'surprised', x: 14 },
          { prop: 'prop_table', contents: ['cobek', 'prop_plate_rice'], x: 48 },
          { character: 'ayah', pose: 'give', expression: 'happy', x: 84 },
          { prop: 'book_sambal_spoon', x: 60, isMirrored: true, elevation: 38, scale: 1.8 },
        ],
      },
      {
        text: 'Wah, pedas sekali! Ayah jadi naga!',
        background: 'kitchen',
        elements: [
          { character: 'sari', pose: 'startled', x: 16 },
          { character: 'ayah', expression: 'surprised', x: 80 },
          { prop: 'book_fire_breath', x: 60, elevation: 41, scale: 2.8 },
        ],
      },
      {
        text: 'Sari cepat ambil susu untuk Ayah.',
        background: 'kitchen',
        elements: [
          { character: 'sari', pose: 'give', expression: 'surprised', holding: 'susu', x: 26 },
          { character: 'ayah', pose: 'kneel', expression: 'sad', x: 74 },
        ],
      },
      {
        text: '“Sambal lagi?” Ayah ambil kerupuk saja!',
        background: 'kitchen',
        elements: [
          { character: 'nenek', pose: 'give', expression: 'happy', holding: 'cobek', x: 20 },
          { character: 'ayah', pose: 'hold', expression: 'happy', holding: 'kerupuk', x: 80 },
        ],
      },
    ],
    questions: [
      {
        prompt: 'Apa yang diambil Sari untuk Ayah?',
        answer: 'susu',
        distractors: ['kerupuk', 'cabai'],
      },
      {
        prompt: 'Siapa yang memasak sambal?',
        answer: { character: 'nenek' },
        distractors: [{ character: 'ayah' }, { character: 'sari' }],
      },
    ],
  },
  {
    slug: 'sand-castle',
    title: 'Istana Pasir',
    tier: 'core',
    cover: {
      background: 'beach',
      elements: [
        { character: 'qila', pose: 'wave', expression: 'happy', x: 28, scale: 1.3 },
        { prop: 'book_sand_castle', x: 72, scale: 3.2 },
      ],
    },
    pages: [
      {
        text: 'Lihat, istana pasir Qila besar sekali!',
        background: 'beach',
        elements: [
          { character: 'qila', pose: 'point', expression: 'happy', x: 22 },
          { prop: 'book_sand_castle', x: 68, scale: 3.6 },
        ],
      },
      {
        text: 'Tapi di istana itu tidak ada raja.',
        background: 'beach',
        elements: [
          { prop: 'book_sand_castle', x: 76, scale: 3.2 },
          { character: 'qila', x: 20 },
          { prop: 'prop_thought_bubble', contents: ['mahkota'], x: 48, elevation: 54 },
        ],
      },
      {
        text: 'Ada ombak besar! Qila cepat lari.',
        background: 'beach',
        elements: [
          { prop: 'ombak', x: 84, scale: 4, depth: 0.3 },
          { prop: 'book_sand_castle', x: 60, scale: 2.8 },
          { character: 'qila', pose: 'run', expression: 'scared', facing: 'left', x: 20 },
        ],
      },
      {
        text: 'Istana jadi kecil. Qila sedih.',
        background: 'beach',
        elements: [
          { prop: 'prop_puddle', x: 68, scale: 1.3 },
          { prop: 'book_small_castle', x: 68, scale: 1.7 },
          { character: 'qila', pose: 'slump', x: 28 },
        ],
      },
      {
        text: 'Wah, ombak bawa siput! “Halo, Raja Siput!”',
        background: 'beach',
        elements: [
          { character: 'qila', pose: 'crouch', expression: 'happy', x: 26 },
          { prop: 'book_small_castle', x: 68, scale: 2.2 },
          { prop: 'siput', x: 68, elevation: 19, scale: 1.6 },
          { prop: 'mahkota', x: 70, elevation: 37, scale: 0.7 },
        ],
      },
    ],
    questions: [
      {
        prompt: 'Siapa yang menjadi raja di istana Qila?',
        answer: 'siput',
        distractors: ['ikan', 'kepiting'],
      },
      {
        prompt: 'Apa yang membuat istana jadi kecil?',
        answer: 'ombak',
        distractors: ['bola', 'kucing'],
      },
    ],
  },
];
