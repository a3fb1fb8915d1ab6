import type { StoryPage } from './stories';

export type CausalChain = Record<'cause' | 'effect' | 'remedy', StoryPage>;

export const CAUSAL_CHAINS: readonly CausalChain[] = [
  {
    cause: {
      sentence: 'Budi kehujanan.',
      background: 'street_rain',
      elements: [{ character: 'budi', pose: 'run', expression: 'surprised', x: 48, scale: 1.2 }],
    },
    effect: {
      sentence: 'Badan Budi basah.',
      background: 'living_room',
      elements: [
        { prop: 'prop_puddle', x: 50, scale: 1.5 },
        { character: 'budi', expression: 'sad', x: 50, scale: 1.2 },
        { prop: 'air', x: 33, elevation: 42, scale: 0.55 },
        { prop: 'air', x: 67, elevation: 50, scale: 0.55 },
        { prop: 'air', x: 64, elevation: 14, scale: 0.55 },
        { prop: 'air', x: 37, elevation: 10, scale: 0.55 },
      ],
    },
    remedy: {
      sentence: 'Budi mengambil handuk.',
      background: 'bathroom',
      elements: [
        {
          character: 'budi',
          pose: 'hold',
          holding: 'prop_towel',
          expression: 'happy',
          x: 48,
          scale: 1.2,
        },
      ],
    },
  },
  {
    cause: {
      sentence: 'Edo menendang bola ke menara balok.',
      background: 'living_room',
      elements: [
        { character: 'edo', pose: 'kick', x: 26 },
        { prop: 'bola', x: 60, elevation: 10 },
        { prop: 'prop_blocks_tower', x: 80, scale: 1.4 },
      ],
    },
    effect: {
      sentence: 'Menara balok roboh.',
      background: 'living_room',
      elements: [
        { character: 'edo', pose: 'startled', x: 22 },
        { prop: 'prop_blocks_fallen', x: 62, scale: 1.4 },
        { prop: 'bola', x: 92 },
      ],
    },
    remedy: {
      sentence: 'Edo menyusun balok lagi.',
      background: 'living_room',
      elements: [
        { character: 'edo', pose: 'give', expression: 'happy', x: 36 },
        { prop: 'prop_blocks_tower', x: 60, scale: 1.4 },
      ],
    },
  },
  {
    cause: {
      sentence: 'Tanaman kepanasan dan tidak disiram.',
      background: 'field',
      elements: [
        { prop: 'matahari', x: 74, elevation: 48, scale: 1.6 },
        { prop: 'prop_plant', x: 40, scale: 1.7 },
      ],
    },
    effect: {
      sentence: 'Tanaman menjadi layu.',
      background: 'field',
      elements: [{ prop: 'prop_plant_wilted', x: 50, scale: 2 }],
    },
    remedy: {
      sentence: 'Qila menyiram tanaman.',
      background: 'field',
      elements: [
        { prop: 'prop_plant', x: 72 },
        {
          character: 'qila',
          pose: 'give',
          holding: 'prop_watering_can',
          expression: 'happy',
          x: 28,
          scale: 1.2,
        },
      ],
    },
  },
  {
    cause: {
      sentence: 'Lina berlari di lantai yang basah.',
      background: 'classroom',
      elements: [
        { prop: 'prop_puddle', x: 62, scale: 1.6 },
        { character: 'lina', pose: 'run', x: 36, scale: 1.1 },
      ],
    },
    effect: {
      sentence: 'Lina terpeleset.',
      background: 'classroom',
      elements: [
        { prop: 'prop_puddle', x: 58, scale: 1.6 },
        { character: 'lina', pose: 'fall', x: 48, scale: 1.1 },
      ],
    },
    remedy: {
      sentence: 'Bu Guru menolong Lina.',
      background: 'classroom',
      elements: [
        { character: 'lina', pose: 'sit_floor', x: 30 },
        { character: 'guru', pose: 'kneel', x: 68 },
      ],
    },
  },
  {
    cause: {
      sentence: 'Kucing menyenggol gelas.',
      background: 'kitchen',
      elements: [
        { prop: 'prop_table', x: 62, scale: 1.6 },
        { prop: 'susu', x: 39, elevation: 36, scale: 1.7, isMirrored: true },
        { prop: 'kucing', x: 55, elevation: 36, scale: 1.6 },
      ],
    },
    effect: {
      sentence: 'Susu tumpah ke lantai.',
      background: 'kitchen',
      elements: [
        { prop: 'prop_table', contents: ['kucing'], x: 72, depth: 0.3, scale: 1.5 },
        { prop: 'prop_glass_spilled', x: 28, scale: 1.9 },
      ],
    },
    remedy: {
      sentence: 'Sari mengelap tumpahan susu.',
      background: 'kitchen',
      elements: [
        { prop: 'prop_glass_spilled', x: 32, scale: 1.5 },
        { character: 'sari', pose: 'crouch', holding: 'prop_towel', x: 62, scale: 1.2 },
      ],
    },
  },
  {
    cause: {
      sentence: 'Balon Qila mengenai duri kaktus.',
      background: 'yard',
      elements: [
        { character: 'qila', pose: 'reach', expression: 'surprised', x: 24 },
        { prop: 'kaktus', x: 74, scale: 2.8 },
        { prop: 'prop_balloon', x: 63, elevation: 4 },
      ],
    },
    effect: {
      sentence: 'Balon Qila meletus.',
      background: 'yard',
      elements: [
        { character: 'qila', pose: 'startled', x: 22 },
        { prop: 'kaktus', x: 78, scale: 2.8 },
        { prop: 'school_balloon_burst', x: 55, elevation: 22, scale: 2.2 },
      ],
    },
    remedy: {
      sentence: 'Qila menjauhkan balon barunya dari kaktus.',
      background: 'yard',
      elements: [
        { prop: 'kaktus', x: 92, depth: 1, scale: 1.8 },
        {
          character: 'qila',
          pose: 'hold',
          holding: 'prop_balloon',
          expression: 'happy',
          facing: 'left',
          x: 40,
        },
      ],
    },
  },
  {
    cause: {
      sentence: 'Edo berlari saat hari panas.',
      background: 'field',
      elements: [
        { prop: 'matahari', x: 78, elevation: 50, scale: 1.5 },
        { character: 'edo', pose: 'run', x: 40, scale: 1.15 },
      ],
    },
    effect: {
      sentence: 'Edo merasa haus.',
      background: 'field',
      elements: [
        { character: 'edo', pose: 'slump', x: 34, scale: 1.15 },
        { prop: 'air', x: 19, elevation: 46, scale: 0.5 },
        { prop: 'prop_thought_bubble', contents: ['botol'], x: 70, elevation: 40, scale: 1.3 },
      ],
    },
    remedy: {
      sentence: 'Edo minum air putih.',
      background: 'field',
      elements: [
        {
          character: 'edo',
          pose: 'hold',
          holding: 'botol',
          expression: 'happy',
          x: 54,
          scale: 1.25,
        },
      ],
    },
  },
  {
    cause: {
      sentence: 'Sari terlalu sering makan permen.',
      background: 'living_room',
      elements: [
        { prop: 'prop_table', contents: ['permen', 'permen', 'permen'], x: 28, scale: 1.2 },
        {
          character: 'sari',
          pose: 'drink',
          holding: 'permen',
          expression: 'happy',
          x: 70,
          scale: 1.15,
        },
      ],
    },
    effect: {
      sentence: 'Gigi Sari sakit.',
      background: 'living_room',
      elements: [
        { character: 'sari', pose: 'cry', x: 34, scale: 1.15 },
        {
          prop: 'prop_thought_bubble',
          contents: ['school_tooth_decayed'],
          x: 70,
          elevation: 40,
          scale: 1.3,
        },
      ],
    },
    remedy: {
      sentence: 'Sari pergi ke dokter gigi.',
      background: 'street',
      elements: [
        { prop: 'school_dental_clinic', x: 74, depth: 0.3, scale: 4 },
        { character: 'ibu', pose: 'walk', x: 14, depth: 0.2 },
        { character: 'sari', pose: 'walk', x: 38, depth: 0.2 },
      ],
    },
  },
];
