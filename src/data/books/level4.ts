import type { BookDefinition } from './types';

/** Adds vowel sequences, diphthongs, ng, ny, clusters, reduplication and affixes. */
export const LEVEL_4_BOOKS: readonly BookDefinition[] = [
  {
    slug: 'market-trip',
    title: 'Naik Becak',
    tier: 'core',
    cover: {
      background: 'street',
      elements: [
        { prop: 'becak', x: 50, scale: 4.6 },
        { prop: 'ayam', x: 36, elevation: 22, scale: 1.2 },
      ],
    },
    pages: [
      {
        text: 'Pagi ini Nenek dan Budi pergi ke pasar.',
        background: 'market',
        elements: [
          {
            character: 'nenek',
            pose: 'walk',
            expression: 'happy',
            holding: 'keranjang',
            facing: 'right',
            x: 62,
          },
          { character: 'budi', pose: 'walk', expression: 'happy', x: 30 },
        ],
      },
      {
        text: 'Nenek membeli pisang, jagung, dan semangka.',
        background: 'market',
        elements: [
          { character: 'nenek', pose: 'point', expression: 'happy', x: 14 },
          { character: 'penjual', expression: 'happy', x: 87 },
          { prop: 'prop_table', contents: ['pisang', 'jagung', 'semangka'], x: 53, scale: 1.2 },
        ],
      },
      {
        text: 'Nenek membeli ayam juga. “Banyak sekali!” kata Budi.',
        background: 'market',
        elements: [
          { character: 'budi', pose: 'startled', x: 15 },
          { character: 'nenek', pose: 'give', expression: 'happy', x: 82 },
          { prop: 'ayam', x: 62, elevation: 40 },
          { prop: 'semangka', x: 38 },
          { prop: 'jagung', x: 49 },
          { prop: 'pisang', x: 60 },
        ],
      },
      {
        text: 'Semua naik ke becak. Wah, becak sudah penuh!',
        background: 'street',
        elements: [
          { character: 'nenek', expression: 'surprised', x: 8, depth: 0.4 },
          { character: 'budi', expression: 'surprised', x: 34, depth: 0.4 },
          { prop: 'book_full_pedicab', x: 74, scale: 4.2 },
        ],
      },
      {
        text: 'Ayam naik becak. Nenek dan Budi jalan kaki!',
        background: 'street',
        elements: [
          { prop: 'book_full_pedicab', x: 26, scale: 4, depth: 0.2 },
          { character: 'budi', pose: 'walk', expression: 'happy', x: 64, depth: 0.3 },
          { character: 'nenek', pose: 'walk', expression: 'happy', x: 90, depth: 0.3 },
        ],
      },
    ],
    questions: [
      {
        prompt: 'Siapa yang pulang naik becak?',
        answer: 'ayam',
        distractors: [{ character: 'nenek' }, { character: 'budi' }],
      },
      {
        prompt: 'Buah apa yang dibeli Nenek?',
        answer: 'semangka',
        distractors: ['apel', 'anggur'],
      },
    ],
  },
  {
    slug: 'strange-smell',
    title: 'Bau Apa Itu?',
    tier: 'core',
    cover: {
      background: 'living_room',
      elements: [
        { character: 'sari', expression: 'surprised', x: 22, scale: 1.25 },
        { character: 'budi', expression: 'surprised', x: 78, scale: 1.25 },
        { prop: 'book_odor', x: 50, elevation: 28, scale: 2 },
      ],
    },
    pages: [
      {
        text: 'Ada bau aneh di rumah. Bau apa itu?',
        background: 'living_room',
        elements: [
          { character: 'sari', expression: 'surprised', x: 20 },
          { character: 'budi', expression: 'surprised', x: 80 },
          { prop: 'book_odor', x: 50, elevation: 30, scale: 1.9 },
        ],
      },
      {
        text: '“Itu bau sepatu Budi!” kata Sari. Ternyata bukan.',
        background: 'living_room',
        elements: [
          { character: 'sari', pose: 'point', x: 22 },
          { character: 'budi', pose: 'give', expression: 'shy', holding: 'sepatu', x: 76 },
          { prop: 'book_odor', x: 48, elevation: 62 },
        ],
      },
      {
        text: '“Itu bau Mimi!” kata Budi. Ternyata bukan juga.',
        background: 'living_room',
        elements: [
          { character: 'budi', pose: 'point', x: 22 },
          { prop: 'kucing', x: 64, scale: 1.3 },
          { prop: 'book_odor', x: 86, elevation: 52, scale: 1.2 },
        ],
      },
      {
        text: 'Mereka lari ke dapur. Wah, Ayah membeli durian!',
        background: 'kitchen',
        elements: [
          { character: 'budi', pose: 'run', x: 12, depth: 0.6 },
          { character: 'sari', pose: 'run', x: 40, depth: 0.3 },
          { character: 'ayah', pose: 'give', expression: 'happy', holding: 'durian', x: 82 },
          { prop: 'book_odor', x: 63, elevation: 60 },
        ],
      },
      {
        text: 'Semua makan durian. Enak sekali!',
        background: 'kitchen',
        elements: [
          { character: 'ayah', expression: 'happy', x: 50, depth: 0.5 },
          { character: 'budi', pose: 'sit_chair', expression: 'happy', x: 22 },
          { character: 'sari', pose: 'eat', expression: 'happy', x: 78 },
          { prop: 'prop_table', contents: ['durian', 'durian'], x: 50 },
        ],
      },
      {
        text: 'Kini semua bau durian. Mimi yang lari!',
        background: 'kitchen',
        elements: [
          { character: 'ayah', expression: 'happy', x: 32, depth: 0.6 },
          { character: 'budi', expression: 'happy', x: 10, depth: 0.4 },
          {
            character: 'sari',
            pose: 'give',
            expression: 'happy',
            facing: 'right',
            x: 54,
            depth: 0.4,
          },
          { prop: 'book_odor', x: 10, elevation: 60 },
          { prop: 'book_odor', x: 54, elevation: 60 },
          { prop: 'book_wind', x: 72, elevation: 2 },
          { prop: 'kucing', x: 88, isMirrored: true, elevation: 3 },
        ],
      },
    ],
    questions: [
      { prompt: 'Bau itu ternyata bau apa?', answer: 'durian', distractors: ['sepatu', 'kucing'] },
    ],
  },
  {
    slug: 'lost-kite',
    title: 'Layang-Layang Edo',
    tier: 'core',
    cover: {
      background: 'rice_field',
      elements: [
        { character: 'edo', pose: 'hold', expression: 'happy', holding: 'prop_kite', x: 36 },
      ],
    },
    pages: [
      {
        text: 'Edo bermain layang-layang di sawah.',
        background: 'rice_field',
        elements: [
          { character: 'budi', pose: 'jump', x: 84, depth: 0.4 },
          { character: 'edo', pose: 'hold', expression: 'happy', holding: 'prop_kite', x: 28 },
        ],
      },
      {
        text: 'Wah, talinya putus! Layang-layang itu terbang.',
        background: 'rice_field',
        elements: [
          { character: 'edo', pose: 'reach', expression: 'surprised', x: 24 },
          { prop: 'book_wind', x: 52, elevation: 56, scale: 1.3 },
          { prop: 'book_loose_kite', x: 74, elevation: 60, scale: 1.4 },
        ],
      },
      {
        text: 'Edo dan Budi lari. “Itu, di atas pohon!”',
        background: 'field',
        elements: [
          { prop: 'pohon', x: 76, scale: 1.2 },
          { prop: 'book_loose_kite', x: 72, elevation: 56, scale: 1.6 },
          { character: 'budi', pose: 'run', x: 10, depth: 0.6 },
          { character: 'edo', pose: 'point', x: 38, depth: 0.2 },
        ],
      },
      {
        text: 'Hujan turun. Di bawah layang-layang ada burung.',
        background: 'field',
        elements: [
          { prop: 'pohon', x: 50, scale: 1.35 },
          { prop: 'book_rain', x: 0, scale: 5.6, elevation: 1 },
          { prop: 'book_rain', x: 100, scale: 5.6, elevation: 1 },
          { prop: 'book_sheltered_bird', x: 50, elevation: 36, scale: 2.9 },
        ],
      },
      {
        text: '“Untuk kamu saja,” kata Edo. “Itu payung kamu.”',
        background: 'field',
        elements: [
          { prop: 'pohon', x: 76, scale: 1.2 },
          { prop: 'book_rain', x: 0, scale: 5.6, elevation: 1 },
          { prop: 'book_rain', x: 100, scale: 5.6, elevation: 1 },
          { prop: 'book_sheltered_bird', x: 68, elevation: 42, scale: 2 },
          { character: 'edo', pose: 'wave', expression: 'happy', x: 22 },
        ],
      },
      {
        text: 'Burung tidak basah. Edo dan Budi yang basah!',
        background: 'field',
        elements: [
          { prop: 'pohon', x: 84, scale: 1.1 },
          { prop: 'prop_puddle', x: 32, scale: 1.9 },
          { character: 'budi', pose: 'jump', x: 15 },
          { character: 'edo', pose: 'jump', x: 45 },
          { prop: 'book_rain', x: 0, scale: 5.6, elevation: 1 },
          { prop: 'book_rain', x: 100, scale: 5.6, elevation: 1 },
          { prop: 'book_sheltered_bird', x: 76, elevation: 40, scale: 1.8 },
        ],
      },
    ],
    questions: [
      {
        prompt: 'Siapa yang berteduh di bawah layang-layang?',
        answer: 'burung',
        distractors: ['tupai', { character: 'budi' }],
      },
    ],
  },
  {
    slug: 'new-ribbon',
    title: 'Pita Baru Lina',
    tier: 'core',
    cover: {
      background: 'garden',
      elements: [
        { character: 'lina', expression: 'happy', x: 32, scale: 1.35 },
        { prop: 'prop_plant', x: 72, scale: 1.6 },
      ],
    },
    pages: [
      {
        text: 'Daun di pot Lina habis. Siapa yang makan?',
        background: 'garden',
        elements: [
          { character: 'lina', pose: 'startled', x: 28 },
          { prop: 'book_eaten_plant', x: 68, scale: 2.8 },
        ],
      },
      {
        text: 'Ternyata ulat kecil. “Makan saja,” kata Lina.',
        background: 'garden',
        elements: [
          { character: 'lina', pose: 'give', expression: 'happy', holding: 'daun', x: 28 },
          { prop: 'book_eaten_plant', x: 68, scale: 2.8 },
          { prop: 'ulat', x: 64, elevation: 18, scale: 1.2 },
        ],
      },
      {
        text: 'Ulat makan banyak, lalu tidur lama sekali.',
        background: 'night_sky',
        elements: [
          { prop: 'book_eaten_plant', x: 46, scale: 4.4 },
          { prop: 'book_cocoon', x: 61, elevation: 20, scale: 1.5 },
        ],
      },
      {
        text: 'Pagi ini ulat tidak ada. Lina sedih.',
        background: 'garden',
        elements: [
          { prop: 'book_eaten_plant', x: 70, scale: 2.8 },
          { character: 'lina', pose: 'slump', x: 32 },
        ],
      },
      {
        text: '“Lina, pita kamu baru, ya?” kata Qila.',
        background: 'garden',
        elements: [
          { character: 'lina', expression: 'surprised', x: 30 },
          { prop: 'kupu_kupu', x: 25, elevation: 50 },
          { character: 'qila', pose: 'point', expression: 'happy', x: 74 },
        ],
      },
      {
        text: 'Pita itu terbang! Ulat sudah jadi kupu-kupu!',
        background: 'garden',
        elements: [
          { character: 'lina', pose: 'jump', x: 20 },
          { character: 'qila', pose: 'startled', x: 82 },
          { prop: 'kupu_kupu', x: 51, elevation: 56, scale: 1.6 },
        ],
      },
    ],
    questions: [
      {
        prompt: 'Pita baru Lina ternyata apa?',
        answer: 'kupu-kupu',
        distractors: ['bunga', 'daun'],
      },
      { prompt: 'Siapa yang memakan daun?', answer: 'ulat', distractors: ['kambing', 'ayam'] },
    ],
  },
  {
    slug: 'shaking-angklung',
    title: 'Angklung Qila',
    tier: 'core',
    cover: {
      background: 'classroom',
      elements: [
        { character: 'qila', expression: 'happy', x: 32, scale: 1.35 },
        { prop: 'angklung', x: 72, scale: 3 },
      ],
    },
    pages: [
      {
        text: 'Hari ini Qila bermain angklung di sekolah.',
        background: 'school_yard',
        elements: [
          { character: 'qila', pose: 'give', expression: 'happy', x: 36 },
          { prop: 'angklung', x: 56, elevation: 20, scale: 1.5 },
        ],
      },
      {
        text: 'Ada banyak teman. Qila malu dan takut.',
        background: 'classroom',
        elements: [
          { character: 'edo', x: 56, depth: 0.9 },
          { character: 'lina', x: 92, depth: 0.9 },
          { character: 'budi', pose: 'sit_floor', x: 74, scale: 0.75 },
          { character: 'qila', pose: 'give', expression: 'shy', x: 16 },
          { prop: 'angklung', x: 36, elevation: 20, scale: 1.5 },
        ],
      },
      {
        text: 'Tangan Qila gemetar. Angklung juga gemetar!',
        background: 'classroom',
        elements: [
          { character: 'qila', pose: 'give', expression: 'scared', x: 34, scale: 1.25 },
          { prop: 'book_vibration', x: 60, elevation: 18, scale: 2.8 },
          { prop: 'angklung', x: 60, elevation: 25, scale: 1.9 },
        ],
      },
      {
        text: 'Wah, angklung berbunyi! Semua teman senang.',
        background: 'classroom',
        elements: [
          { character: 'edo', pose: 'jump', x: 62, depth: 0.7 },
          { character: 'lina', pose: 'jump', x: 90, depth: 0.5 },
          { character: 'qila', pose: 'give', expression: 'surprised', x: 16 },
          { prop: 'angklung', x: 36, elevation: 20, scale: 1.5 },
          { prop: 'book_music_notes', x: 42, elevation: 52, scale: 1.3 },
        ],
      },
      {
        text: '“Hebat, Qila!” kata Bu Guru.',
        background: 'classroom',
        elements: [
          { character: 'qila', pose: 'give', expression: 'happy', x: 20 },
          { prop: 'angklung', x: 40, elevation: 20, scale: 1.5 },
          { character: 'guru', pose: 'kneel', expression: 'happy', x: 78 },
        ],
      },
      {
        text: 'Kini Qila tidak takut. “Lima lagu lagi, ya, Bu!”',
        background: 'classroom',
        elements: [
          { character: 'guru', expression: 'surprised', x: 84 },
          { character: 'qila', pose: 'give', expression: 'happy', x: 26 },
          { prop: 'angklung', x: 46, elevation: 20, scale: 1.5 },
          { prop: 'book_music_notes', x: 56, elevation: 52, scale: 1.4 },
        ],
      },
    ],
    questions: [
      {
        prompt: 'Alat musik apa yang dimainkan Qila?',
        answer: 'angklung',
        distractors: ['gitar', 'terompet'],
      },
    ],
  },
  {
    slug: 'power-cut',
    title: 'Mati Lampu',
    tier: 'core',
    cover: {
      background: 'night_sky',
      elements: [
        { character: 'sari', pose: 'reach', expression: 'happy', x: 32, scale: 1.3 },
        { prop: 'ui_glow', x: 68, elevation: 22, scale: 3 },
        { prop: 'mascot_wave', x: 68, elevation: 28, scale: 2.2 },
      ],
    },
    pages: [
      {
        text: 'Malam ini mati lampu. Sari takut gelap.',
        background: 'living_room_dark',
        elements: [{ character: 'sari', pose: 'cower', x: 52 }],
      },
      {
        text: 'Ada yang menyala di jendela. Mata siapa itu?',
        background: 'living_room_dark',
        elements: [
          { prop: 'book_firefly_light', x: 14, elevation: 59, scale: 0.6 },
          { prop: 'book_firefly_light', x: 23, elevation: 59, scale: 0.6 },
          { character: 'sari', pose: 'point', expression: 'scared', x: 62 },
        ],
      },
      {
        text: '“Jangan takut,” kata Nenek. “Ayo, kita lihat.”',
        background: 'living_room_dark',
        elements: [
          { prop: 'book_firefly_light', x: 14, elevation: 59, scale: 0.6 },
          { prop: 'book_firefly_light', x: 23, elevation: 59, scale: 0.6 },
          { character: 'sari', expression: 'sad', x: 40 },
          { prop: 'ui_glow', x: 62, elevation: 38, scale: 2 },
          { character: 'nenek', pose: 'give', expression: 'happy', holding: 'lilin', x: 80 },
        ],
      },
      {
        text: 'Ternyata kunang-kunang! Wah, banyak sekali!',
        background: 'night_sky',
        elements: [
          { character: 'nenek', expression: 'happy', x: 10, depth: 0.3 },
          { character: 'sari', pose: 'startled', x: 38, depth: 0.2 },
          { prop: 'book_fireflies', x: 74, elevation: 26, scale: 3.6 },
        ],
      },
      {
        text: 'Sari senang bermain dengan kunang-kunang.',
        background: 'night_sky',
        elements: [
          { prop: 'book_fireflies', x: 22, elevation: 36, scale: 3 },
          { character: 'sari', pose: 'run', x: 46 },
          { prop: 'ui_glow', x: 78, elevation: 30, scale: 2.6 },
          { prop: 'mascot_cheer', x: 78, elevation: 36, scale: 1.8 },
        ],
      },
      {
        text: 'Lampu menyala. “Nenek, matikan lagi, ya!”',
        background: 'living_room_night',
        elements: [
          { character: 'sari', pose: 'reach', expression: 'happy', x: 38 },
          { character: 'nenek', expression: 'surprised', x: 76 },
        ],
      },
    ],
    questions: [
      {
        prompt: 'Apa yang menyala di jendela?',
        answer: { word: 'kunang-kunang', pictureKey: 'book_firefly' },
        distractors: ['lilin', 'bulan'],
      },
      {
        prompt: 'Siapa yang menemani Sari?',
        answer: { character: 'nenek' },
        distractors: [{ character: 'ayah' }, { character: 'budi' }],
      },
    ],
  },
];
