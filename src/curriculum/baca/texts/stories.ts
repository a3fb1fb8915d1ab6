import type { SceneDefinition } from '@/data/scenes/types';
import { defineScene } from './sentences';

export interface StoryPage {
  text: string;
  scene: SceneDefinition;
  question: string;
  options: readonly [answer: string, ...distractors: string[]];
}

export interface Story {
  pages: readonly StoryPage[];
  /** Retells three pages, one sentence each. */
  summary: { text: string; pageIndexes: readonly number[] };
}

export const CAT_STORY: Story = {
  pages: [
    {
      text: 'Sari punya kucing. Namanya Mimi.',
      scene: defineScene(
        'yard',
        { character: 'sari', expression: 'happy', x: 36, scale: 1.25 },
        { prop: 'kucing', x: 68, scale: 1.4 },
      ),
      question: 'Siapa nama kucing itu?',
      options: ['Mimi', 'Sari', 'Lina'],
    },
    {
      text: 'Pagi ini Mimi hilang. Sari sedih.',
      scene: defineScene(
        'yard',
        { character: 'sari', pose: 'cry', x: 33, scale: 1.1 },
        { prop: 'prop_thought_bubble', contents: ['kucing'], x: 67, elevation: 48, scale: 1.15 },
      ),
      question: 'Kapan Mimi hilang?',
      options: ['pagi', 'sore', 'malam'],
    },
    {
      text: 'Sari dan Ibu mencari Mimi di dapur.',
      scene: defineScene(
        'kitchen',
        { character: 'ibu', pose: 'walk', expression: 'sad', x: 32 },
        {
          character: 'sari',
          pose: 'crouch',
          facing: 'right',
          x: 64,
          scale: 1.1,
        },
      ),
      question: 'Di mana mereka mencari Mimi?',
      options: ['dapur', 'kamar', 'pasar'],
    },
    {
      text: 'Itu dia! Mimi ada di bawah meja.',
      scene: defineScene(
        'living_room',
        { prop: 'prop_table', x: 63, scale: 1.4 },
        { prop: 'kucing', x: 63, scale: 0.9 },
        { character: 'sari', pose: 'jump', x: 31, scale: 0.9 },
      ),
      question: 'Mimi ada di bawah apa?',
      options: ['meja', 'kursi', 'lemari'],
    },
  ],
  summary: {
    text: 'Sari menangis. Ibu ikut mencari. Mimi ada di bawah meja.',
    pageIndexes: [1, 2, 3],
  },
};

export const PLANT_STORY: Story = {
  pages: [
    {
      text: 'Bunga Lina layu. Lina jadi sedih.',
      scene: defineScene(
        'yard',
        { character: 'lina', pose: 'slump', x: 33, scale: 1.25 },
        { prop: 'prop_plant_wilted', x: 69, scale: 1.5 },
      ),
      question: 'Apa yang layu?',
      options: ['bunga', 'padi', 'pohon'],
    },
    {
      text: 'Lina membawa air dengan ember.',
      scene: defineScene('yard', {
        character: 'lina',
        pose: 'walk',
        holding: 'ember',
        x: 48,
        scale: 1.35,
      }),
      question: 'Lina membawa air dengan apa?',
      options: ['ember', 'teko', 'gelas'],
    },
    {
      text: 'Ayah membantu Lina menyiram bunga.',
      scene: defineScene(
        'yard',
        { character: 'lina', x: 77, depth: 0.7 },
        { character: 'ayah', pose: 'give', holding: 'prop_watering_can', x: 27 },
        { prop: 'prop_plant_wilted', x: 65 },
      ),
      question: 'Siapa yang membantu Lina?',
      options: ['ayah', 'nenek', 'guru'],
    },
    {
      text: 'Bunga itu segar lagi. Kupu-kupu pun datang.',
      scene: defineScene(
        'yard',
        { character: 'lina', pose: 'jump', x: 34, scale: 1.15 },
        { prop: 'prop_plant', x: 69, scale: 1.5 },
        { prop: 'kupu_kupu', x: 73, elevation: 56, scale: 1.3 },
      ),
      question: 'Hewan apa yang datang?',
      options: ['kupu-kupu', 'burung', 'kucing'],
    },
  ],
  summary: {
    text: 'Bunga Lina layu. Lina membawa air. Bunga itu segar lagi.',
    pageIndexes: [0, 1, 3],
  },
};

export const MARKET_STORY: Story = {
  pages: [
    {
      text: 'Hari Minggu, Edo ikut Nenek ke pasar.',
      scene: defineScene(
        'street',
        { character: 'edo', pose: 'walk', expression: 'happy', x: 31 },
        { character: 'nenek', pose: 'walk', holding: 'keranjang', facing: 'right', x: 63 },
      ),
      question: 'Ke mana Edo dan Nenek pergi?',
      options: ['pasar', 'pantai', 'dapur'],
    },
    {
      text: 'Nenek membeli pisang yang manis.',
      scene: defineScene(
        'market',
        { character: 'nenek', expression: 'happy', x: 26 },
        { character: 'penjual', pose: 'give', x: 75 },
        { prop: 'pisang', x: 51, elevation: 46, scale: 1.5 },
      ),
      question: 'Siapa yang membeli pisang?',
      options: ['Nenek', 'Ibu', 'Ayah'],
    },
    {
      text: 'Hujan turun. Edo membuka payung.',
      scene: defineScene('street_rain', {
        character: 'edo',
        pose: 'hold',
        holding: 'prop_umbrella',
        x: 45,
        scale: 1.1,
      }),
      question: 'Apa yang dibuka Edo?',
      options: ['payung', 'pisang', 'pintu'],
    },
    {
      text: 'Di rumah, mereka makan pisang bersama.',
      scene: defineScene(
        'living_room',
        {
          character: 'nenek',
          pose: 'hold',
          holding: 'pisang',
          expression: 'happy',
          facing: 'left',
          x: 40,
        },
        { character: 'edo', pose: 'drink', holding: 'pisang', expression: 'happy', x: 73 },
      ),
      question: 'Di mana mereka makan pisang?',
      options: ['rumah', 'pasar', 'jalan'],
    },
  ],
  summary: {
    text: 'Nenek membeli pisang. Hujan turun. Edo makan di rumah.',
    pageIndexes: [1, 2, 3],
  },
};

export const BICYCLE_STORY: Story = {
  pages: [
    {
      text: 'Sore ini Budi naik sepeda.',
      scene: defineScene('street', { character: 'budi', pose: 'cycle', x: 50, scale: 1.2 }),
      question: 'Budi naik apa?',
      options: ['sepeda', 'kereta', 'kuda'],
    },
    {
      text: 'Ada batu di jalan. Budi jatuh.',
      scene: defineScene(
        'street',

        { prop: 'batu', x: 23, scale: 1.5 },
        { character: 'budi', pose: 'fall', facing: 'right', x: 60, scale: 1.1 },
      ),
      question: 'Apa yang membuat Budi jatuh?',
      options: ['batu', 'kayu', 'paku'],
    },
    {
      text: 'Budi menangis. Qila datang membawa tisu.',
      scene: defineScene(
        'street',
        { character: 'budi', pose: 'cry', x: 29, scale: 1.1 },
        { character: 'qila', pose: 'give', holding: 'tisu', x: 73, scale: 1.1 },
      ),
      question: 'Apa yang dibawa Qila?',
      options: ['tisu', 'topi', 'roti'],
    },
    {
      text: 'Budi tersenyum lagi. Mereka bermain bola.',
      scene: defineScene(
        'field',
        { character: 'budi', pose: 'kick', x: 29 },
        { character: 'qila', pose: 'run', x: 72 },
        { prop: 'bola', x: 52 },
      ),
      question: 'Budi dan Qila bermain apa?',
      options: ['bola', 'boneka', 'yoyo'],
    },
  ],
  summary: { text: 'Budi naik sepeda. Budi jatuh. Qila membawa tisu.', pageIndexes: [0, 1, 2] },
};
