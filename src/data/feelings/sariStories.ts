import type { FeelingStory } from './types';

export const SARI_STORIES = {
  gift: {
    childId: 'sari',
    friendId: 'lina',
    feeling: 'senang',
    distractorFeelings: ['sedih', 'marah'],
    background: 'living_room',
    opening: {
      text: 'Sari duduk di ruang tamu.',
      elements: [{ character: 'sari', pose: 'sit_floor', x: 45 }],
    },
    event: {
      text: 'Ayah pulang membawa kado untuk Sari.',
      elements: [
        { character: 'sari', expression: 'happy', x: 28 },
        { character: 'ayah', pose: 'give', expression: 'happy', holding: 'kado', x: 72 },
      ],
    },
    reaction: {
      text: 'Isinya boneka! Sari melompat-lompat.',
      elements: [
        { character: 'sari', pose: 'jump', x: 24 },
        { prop: 'boneka', x: 54, scale: 1.4 },
        { character: 'ayah', expression: 'happy', x: 81 },
      ],
    },
    response: {
      text: 'Ikut bergembira bersama Sari.',
      elements: [
        { character: 'sari', pose: 'carry', expression: 'happy', holding: 'boneka', x: 30 },
        { character: 'lina', pose: 'jump', x: 70 },
      ],
    },
    unkindResponseIds: ['grab', 'laugh'],
  },
  balloon: {
    childId: 'sari',
    friendId: 'edo',
    feeling: 'sedih',
    distractorFeelings: ['senang', 'malu'],
    background: 'field',
    opening: {
      text: 'Sari bermain dengan balon merahnya.',
      elements: [
        { character: 'sari', pose: 'hold', expression: 'happy', holding: 'prop_balloon', x: 40 },
      ],
    },
    event: {
      text: 'Balon Sari lepas dan terbang jauh.',
      elements: [
        { character: 'sari', pose: 'reach', expression: 'sad', x: 34 },
        { prop: 'prop_balloon', x: 72, elevation: 58, scale: 0.8 },
      ],
    },
    reaction: {
      text: 'Sari menunduk. Air matanya menetes.',
      elements: [
        { character: 'sari', pose: 'slump', x: 40 },
        { prop: 'prop_balloon', x: 84, elevation: 80, scale: 0.35 },
      ],
    },
    response: {
      text: 'Menghibur Sari dan mengajaknya bermain.',
      elements: [
        { character: 'sari', x: 28 },
        { character: 'edo', pose: 'give', expression: 'happy', holding: 'bola', x: 70 },
      ],
    },
    unkindResponseIds: ['laugh', 'ignore'],
  },
  thunder: {
    childId: 'sari',
    friendId: 'qila',
    feeling: 'takut',
    distractorFeelings: ['senang', 'malu'],
    background: 'street_rain',
    opening: {
      text: 'Sari berjalan pulang memakai payung.',
      elements: [{ character: 'sari', pose: 'hold', holding: 'prop_umbrella', x: 36 }],
    },
    event: {
      text: 'Petir terus menggelegar di langit gelap.',
      elements: [
        { prop: 'petir', x: 76, elevation: 48, scale: 2.9 },
        { character: 'sari', pose: 'hold', expression: 'scared', holding: 'prop_umbrella', x: 24 },
      ],
    },
    reaction: {
      text: 'Sari gemetar. Ia ingin dipeluk Ibu.',
      elements: [
        { prop: 'petir', x: 14, elevation: 68, scale: 1.8 },
        { character: 'sari', pose: 'cower', x: 38 },
        {
          prop: 'prop_thought_bubble',
          contents: ['cast_ibu_face_calm'],
          x: 72,
          elevation: 44,
          scale: 1.3,
        },
      ],
    },
    response: {
      text: 'Menemani Sari berteduh di rumah.',
      background: 'living_room',
      elements: [
        { character: 'sari', pose: 'sit_floor', x: 32 },
        { character: 'qila', pose: 'sit_floor', expression: 'happy', x: 66 },
      ],
    },
    unkindResponseIds: ['laugh', 'ignore'],
  },
  swing: {
    childId: 'sari',
    friendId: 'budi',
    feeling: 'marah',
    distractorFeelings: ['senang', 'malu'],
    background: 'school_yard',
    opening: {
      text: 'Sari antre main ayunan dengan sabar.',
      elements: [
        { character: 'lina', pose: 'swing', x: 70 },
        { character: 'sari', x: 20 },
      ],
    },
    event: {
      text: 'Budi menyerobot giliran Sari.',
      elements: [
        { character: 'budi', pose: 'swing', x: 70 },
        { character: 'sari', expression: 'angry', x: 20 },
      ],
    },
    reaction: {
      text: 'Sari cemberut dan melipat tangannya.',
      elements: [
        { character: 'budi', pose: 'swing', x: 76, depth: 0.5 },
        { character: 'sari', pose: 'cross_arms', x: 28 },
      ],
    },
    response: {
      text: 'Mengingatkan Budi untuk antre.',
      elements: [
        { prop: 'prop_swing', x: 50, depth: 0.9 },
        { character: 'sari', pose: 'wave', x: 22 },
        { character: 'budi', x: 78 },
      ],
    },
    unkindResponseIds: ['push', 'shout'],
  },
} satisfies Record<string, FeelingStory>;
