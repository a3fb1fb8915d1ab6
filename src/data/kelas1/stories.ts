import type { SceneDefinition } from '../scenes/types';
import type { StorySlug } from './trial';

export interface StoryPage extends SceneDefinition {
  sentence: string;
}

interface StoryQuestion {
  text: string;
  /** The page whose sentence holds the answer. */
  pageIndex: number;
  /** Names of people, locations or objects. The first is the answer. */
  options: readonly [string, string, string];
}

interface Story {
  pages: readonly [StoryPage, StoryPage, StoryPage];
  /** Empty for a story whose pictures the child orders. */
  questions: readonly StoryQuestion[];
}

export const STORIES: Record<StorySlug, Story> = {
  waking: {
    pages: [
      {
        sentence: 'Pagi-pagi, ayam berkokok di halaman.',
        background: 'yard',
        elements: [
          { prop: 'matahari', x: 55, elevation: 52 },
          { prop: 'school_rooster', x: 58, scale: 2.8 },
          { prop: 'school_notes', x: 30, elevation: 30 },
        ],
      },
      {
        sentence: 'Budi bangun dari tidurnya.',
        background: 'bedroom',
        elements: [{ character: 'budi', pose: 'wake', x: 48 }],
      },
      {
        sentence: 'Lalu, Ibu memberinya segelas susu.',
        background: 'kitchen',
        elements: [
          { character: 'ibu', pose: 'give', holding: 'susu', expression: 'happy', x: 74 },
          { character: 'budi', expression: 'happy', x: 28 },
        ],
      },
    ],
    questions: [
      {
        text: 'Hewan apa yang ada di halaman?',
        pageIndex: 0,
        options: ['ayam', 'kucing', 'kambing'],
      },
      { text: 'Siapa yang bangun tidur?', pageIndex: 1, options: ['Budi', 'Lina', 'Nenek'] },
      { text: 'Apa yang diberikan Ibu?', pageIndex: 2, options: ['susu', 'roti', 'pisang'] },
    ],
  },
  bathing: {
    pages: [
      {
        sentence: 'Edo mandi memakai sabun.',
        background: 'bathroom',
        elements: [
          { character: 'edo', pose: 'bathe', x: 50 },
          { prop: 'sabun', x: 86, scale: 1.5 },
        ],
      },
      {
        sentence: 'Sesudah mandi, ia menjemur handuk.',
        background: 'yard',
        elements: [
          { prop: 'school_clothesline', x: 64, scale: 3.8 },
          { character: 'edo', pose: 'hold', holding: 'prop_towel', expression: 'happy', x: 36 },
        ],
      },
      {
        sentence: 'Lalu, Edo menyisir rambut di kamar.',
        background: 'bedroom',
        elements: [
          { character: 'edo', pose: 'hold', holding: 'sisir', expression: 'happy', x: 52 },
        ],
      },
    ],
    questions: [
      { text: 'Edo mandi memakai apa?', pageIndex: 0, options: ['sabun', 'topi', 'sendok'] },
      { text: 'Apa yang dijemur Edo?', pageIndex: 1, options: ['handuk', 'sepatu', 'celana'] },
      {
        text: 'Di mana Edo menyisir rambut?',
        pageIndex: 2,
        options: ['kamar', 'dapur', 'sekolah'],
      },
    ],
  },
  breakfast: {
    pages: [
      {
        sentence: 'Ayah mengambil telur untuk dimasak.',
        background: 'kitchen',
        elements: [
          { prop: 'prop_table', contents: ['telur', 'telur'], x: 32, scale: 1.2 },
          { character: 'ayah', pose: 'give', holding: 'telur', expression: 'happy', x: 70 },
        ],
      },
      {
        sentence: 'Sari sarapan nasi dan telur.',
        background: 'kitchen',
        elements: [
          { character: 'sari', pose: 'eat', expression: 'happy', x: 70 },
          { prop: 'prop_table', x: 46, contents: ['prop_plate_rice'] },
        ],
      },
      {
        sentence: 'Sesudah makan, Sari membawa piring untuk dicuci.',
        background: 'kitchen',
        elements: [
          { prop: 'prop_table', x: 82, depth: 0.4 },
          { character: 'sari', pose: 'give', holding: 'prop_plate_empty', x: 56 },
        ],
      },
    ],
    questions: [
      { text: 'Siapa yang mengambil telur?', pageIndex: 0, options: ['Ayah', 'Ibu', 'Nenek'] },
      { text: 'Sari sarapan apa?', pageIndex: 1, options: ['nasi', 'roti', 'jagung'] },
      { text: 'Apa yang akan dicuci?', pageIndex: 2, options: ['piring', 'baju', 'sepatu'] },
    ],
  },
  packing: {
    pages: [
      {
        sentence: 'Lina menyiapkan buku di meja.',
        background: 'bedroom',
        elements: [
          { character: 'lina', pose: 'point', x: 26 },
          { prop: 'prop_table', x: 64, contents: ['buku'] },
        ],
      },
      {
        sentence: 'Ia memasukkannya ke dalam tas.',
        background: 'bedroom',
        elements: [
          { character: 'lina', pose: 'give', holding: 'buku', x: 36 },
          { prop: 'tas', x: 60, scale: 1.7 },
        ],
      },
      {
        sentence: 'Nenek membawakan botol minum untuk Lina.',
        background: 'living_room',
        elements: [
          { character: 'lina', holding: 'tas', expression: 'happy', x: 26 },
          { character: 'nenek', pose: 'give', holding: 'botol', expression: 'happy', x: 74 },
        ],
      },
    ],
    questions: [
      { text: 'Apa yang disiapkan Lina?', pageIndex: 0, options: ['buku', 'bola', 'boneka'] },
      { text: 'Buku itu dimasukkan ke mana?', pageIndex: 1, options: ['tas', 'lemari', 'kardus'] },
      {
        text: 'Siapa yang membawakan botol minum?',
        pageIndex: 2,
        options: ['Nenek', 'Ayah', 'Edo'],
      },
    ],
  },
  traveling: {
    pages: [
      {
        sentence: 'Budi berpamitan kepada Nenek.',
        background: 'yard',
        elements: [
          { character: 'nenek', pose: 'wave', expression: 'happy', x: 28 },
          { character: 'budi', pose: 'wave', expression: 'happy', x: 68 },
        ],
      },
      {
        sentence: 'Ia naik sepeda melewati sawah.',
        background: 'rice_field',
        elements: [{ character: 'budi', pose: 'cycle', x: 48 }],
      },
      {
        sentence: 'Di sekolah, Edo sudah menunggunya.',
        background: 'school_yard',
        elements: [
          { character: 'budi', pose: 'walk', holding: 'tas', expression: 'happy', x: 30 },
          { character: 'edo', pose: 'wave', expression: 'happy', x: 68 },
        ],
      },
    ],
    questions: [
      { text: 'Budi berpamitan kepada siapa?', pageIndex: 0, options: ['Nenek', 'Ayah', 'Edo'] },
      { text: 'Budi naik apa ke sekolah?', pageIndex: 1, options: ['sepeda', 'bus', 'becak'] },
      { text: 'Siapa yang menunggu di sekolah?', pageIndex: 2, options: ['Edo', 'Nenek', 'Sari'] },
    ],
  },
  greeting: {
    pages: [
      {
        sentence: 'Qila diantar Ayah ke sekolah.',
        background: 'school_yard',
        elements: [
          { character: 'ayah', pose: 'walk', x: 78 },
          {
            character: 'qila',
            pose: 'walk',
            holding: 'tas',
            expression: 'happy',
            facing: 'left',
            x: 48,
          },
        ],
      },
      {
        sentence: 'Ia memberi salam kepada Bu Guru.',
        background: 'school_yard',
        elements: [
          { character: 'guru', pose: 'wave', expression: 'happy', x: 28 },
          { character: 'qila', pose: 'wave', expression: 'happy', x: 68 },
        ],
      },
      {
        sentence: 'Di kelas, Qila menyapa Lina yang sedang membaca.',
        background: 'classroom',
        elements: [
          { character: 'lina', pose: 'read', expression: 'happy', x: 30 },
          { character: 'qila', pose: 'wave', expression: 'happy', x: 68 },
        ],
      },
    ],
    questions: [
      { text: 'Siapa yang mengantar Qila?', pageIndex: 0, options: ['Ayah', 'Bu Guru', 'Nenek'] },
      {
        text: 'Qila memberi salam kepada siapa?',
        pageIndex: 1,
        options: ['Bu Guru', 'Budi', 'Nenek'],
      },
      { text: 'Di mana Lina membaca?', pageIndex: 2, options: ['kelas', 'taman', 'kamar'] },
    ],
  },
  queuing: {
    pages: [
      {
        sentence: 'Anak-anak antre untuk meminjam buku.',
        background: 'classroom',
        elements: [
          { character: 'edo', x: 11, depth: 0.75 },
          { character: 'lina', x: 35, depth: 0.75 },
          { character: 'sari', facing: 'right', x: 59, depth: 0.75 },
          { character: 'guru', pose: 'hold', holding: 'prop_book', x: 90, depth: 0.6 },
        ],
      },
      {
        sentence: 'Sari mendapat giliran pertama.',
        background: 'classroom',
        elements: [
          { character: 'lina', x: 12, depth: 0.2 },
          { character: 'sari', expression: 'happy', x: 40, depth: 0.2 },
          {
            character: 'guru',
            pose: 'give',
            holding: 'prop_book',
            expression: 'happy',
            x: 80,
            depth: 0.2,
          },
        ],
      },
      {
        sentence: 'Setelah sabar menunggu, Edo mendapat buku tentang gajah.',
        background: 'classroom',
        elements: [
          { character: 'edo', pose: 'read', expression: 'happy', x: 36 },
          { prop: 'prop_thought_bubble', contents: ['gajah'], x: 68, elevation: 32, scale: 1.2 },
        ],
      },
    ],
    questions: [
      {
        text: 'Anak-anak antre untuk meminjam apa?',
        pageIndex: 0,
        options: ['buku', 'bola', 'payung'],
      },
      {
        text: 'Siapa yang mendapat giliran pertama?',
        pageIndex: 1,
        options: ['Sari', 'Edo', 'Lina'],
      },
      {
        text: 'Buku Edo bercerita tentang apa?',
        pageIndex: 2,
        options: ['gajah', 'ikan', 'kelinci'],
      },
    ],
  },
  sharing: {
    pages: [
      {
        sentence: 'Lina membawa bekal donat ke taman.',
        background: 'garden',
        elements: [
          { prop: 'prop_mat', x: 50 },
          { character: 'lina', pose: 'sit_floor', expression: 'happy', x: 66 },
          { prop: 'donat', x: 28, scale: 1.2 },
          { prop: 'donat', x: 41, scale: 1.2 },
        ],
      },
      {
        sentence: 'Budi sedih karena rotinya tertinggal di rumah.',
        background: 'garden',
        elements: [
          { character: 'budi', pose: 'slump', x: 38 },
          { prop: 'prop_thought_bubble', contents: ['roti'], x: 68, elevation: 44 },
        ],
      },
      {
        sentence: 'Lina berbagi donat dengan Budi.',
        background: 'garden',
        elements: [
          { character: 'budi', expression: 'happy', x: 30 },
          { character: 'lina', pose: 'give', holding: 'donat', expression: 'happy', x: 70 },
        ],
      },
    ],
    questions: [
      {
        text: 'Ke mana Lina membawa bekalnya?',
        pageIndex: 0,
        options: ['taman', 'kelas', 'pasar'],
      },
      { text: 'Apa yang tertinggal di rumah?', pageIndex: 1, options: ['roti', 'donat', 'topi'] },
      { text: 'Siapa yang berbagi bekal?', pageIndex: 2, options: ['Lina', 'Qila', 'Edo'] },
    ],
  },
  warung: {
    pages: [
      {
        sentence: 'Ibu meminta Edo membeli telur.',
        background: 'kitchen',
        elements: [
          { character: 'ibu', pose: 'point', x: 20 },
          { prop: 'prop_thought_bubble', contents: ['telur'], x: 50, elevation: 56 },
          { character: 'edo', x: 78 },
        ],
      },
      {
        sentence: 'Edo berangkat membawa keranjang.',
        background: 'yard',
        elements: [
          { character: 'edo', pose: 'walk', holding: 'keranjang', expression: 'happy', x: 50 },
        ],
      },
      {
        sentence: 'Di warung, Edo menerima telur dan berterima kasih.',
        background: 'warung',
        elements: [
          { character: 'edo', holding: 'keranjang', expression: 'happy', x: 28 },
          { character: 'penjual', pose: 'give', holding: 'telur', expression: 'happy', x: 74 },
        ],
      },
    ],
    questions: [
      { text: 'Ibu meminta Edo membeli apa?', pageIndex: 0, options: ['telur', 'cabai', 'sabun'] },
      {
        text: 'Apa yang dibawa Edo dari rumah?',
        pageIndex: 1,
        options: ['keranjang', 'ember', 'tas'],
      },
      { text: 'Di mana Edo berbelanja?', pageIndex: 2, options: ['warung', 'pasar', 'sekolah'] },
    ],
  },
  rain: {
    pages: [
      {
        sentence: 'Hujan turun saat Sari pulang sekolah.',
        background: 'street_rain',
        elements: [{ character: 'sari', pose: 'walk', holding: 'tas', expression: 'sad', x: 46 }],
      },
      {
        sentence: 'Ayah datang membawa payung.',
        background: 'street_rain',
        elements: [
          {
            character: 'ayah',
            pose: 'hold',
            holding: 'prop_umbrella',
            expression: 'happy',
            x: 64,
            depth: 0.5,
          },
          { character: 'sari', holding: 'tas', expression: 'happy', x: 40, depth: 0.5 },
        ],
      },
      {
        sentence: 'Sampai di rumah, Sari minum susu hangat.',
        background: 'living_room',
        elements: [
          { character: 'ayah', expression: 'happy', x: 26 },
          { character: 'sari', pose: 'drink', holding: 'susu', x: 62 },
        ],
      },
    ],
    questions: [
      { text: 'Siapa yang menjemput Sari?', pageIndex: 1, options: ['Ayah', 'Ibu', 'Nenek'] },
      { text: 'Apa yang dibawa Ayah?', pageIndex: 1, options: ['payung', 'jaket', 'topi'] },
      { text: 'Apa yang diminum Sari di rumah?', pageIndex: 2, options: ['susu', 'teh', 'jus'] },
    ],
  },
  tidying: {
    pages: [
      {
        sentence: 'Mainan Budi berserakan di lantai.',
        background: 'living_room',
        elements: [
          { prop: 'boneka', x: 72, depth: 0.6 },
          { character: 'budi', pose: 'sit_floor', x: 48, depth: 0.2 },
          { prop: 'prop_blocks_fallen', x: 18 },
          { prop: 'prop_toy_car', x: 70 },
          { prop: 'bola', x: 90 },
        ],
      },
      {
        sentence: 'Budi memasukkan mainannya ke dalam kotak.',
        background: 'living_room',
        elements: [
          { prop: 'prop_toy_car', x: 12 },
          { character: 'budi', pose: 'give', holding: 'boneka', x: 40 },
          { prop: 'prop_toy_box', contents: ['bola'], x: 68 },
        ],
      },
      {
        sentence: 'Ibu senang karena rumah sudah rapi.',
        background: 'living_room',
        elements: [
          { prop: 'prop_toy_box', contents: ['bola', 'boneka'], x: 50, depth: 0.7 },
          { character: 'budi', pose: 'jump', x: 24 },
          { character: 'ibu', expression: 'happy', x: 78 },
        ],
      },
    ],
    questions: [],
  },
  bedtime: {
    pages: [
      {
        sentence: 'Sebelum tidur, Lina menggosok gigi.',
        background: 'bathroom',
        elements: [{ character: 'lina', pose: 'drink', holding: 'sikat_gigi', x: 56, scale: 1.2 }],
      },
      {
        sentence: 'Lalu, Ayah membacakan cerita.',
        background: 'bedroom_night',
        elements: [
          { character: 'lina', pose: 'sit_floor', expression: 'happy', x: 28 },
          { character: 'ayah', pose: 'kneel', holding: 'prop_book', expression: 'happy', x: 70 },
        ],
      },
      {
        sentence: 'Akhirnya, Lina tidur nyenyak.',
        background: 'bedroom_night',
        elements: [{ character: 'lina', pose: 'sleep', x: 48, scale: 1.15 }],
      },
    ],
    questions: [],
  },
};
