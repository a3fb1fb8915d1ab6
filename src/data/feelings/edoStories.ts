import type { FeelingStory } from './types';

export const EDO_STORIES = {
  bicycle: {
    childId: 'edo',
    friendId: 'budi',
    feeling: 'senang',
    distractorFeelings: ['sedih', 'marah'],
    background: 'street',
    opening: {
      text: 'Edo belum bisa bersepeda. Ayah memeganginya.',
      elements: [
        { character: 'ayah', pose: 'kneel', x: 28 },
        { character: 'edo', pose: 'cycle', expression: 'calm', facing: 'right', x: 60 },
      ],
    },
    event: {
      text: 'Edo akhirnya bisa bersepeda sendiri!',
      elements: [
        { character: 'ayah', pose: 'wave', expression: 'happy', x: 16, depth: 0.5 },
        { character: 'edo', pose: 'cycle', facing: 'right', x: 62 },
      ],
    },
    reaction: {
      text: 'Edo melompat dan bersorak, “Hore!”',
      elements: [
        { character: 'ayah', expression: 'happy', x: 24 },
        { character: 'edo', pose: 'jump', x: 66 },
      ],
    },
    response: {
      text: 'Mengucapkan selamat kepada Edo.',
      elements: [
        { character: 'edo', pose: 'cycle', x: 30 },
        { character: 'budi', pose: 'wave', expression: 'happy', x: 76 },
      ],
    },
    unkindResponseIds: ['laugh', 'push'],
  },
  toyCar: {
    childId: 'edo',
    friendId: 'qila',
    feeling: 'sedih',
    distractorFeelings: ['senang', 'malu'],
    background: 'bedroom',
    opening: {
      text: 'Edo bermain dengan mobil kesayangannya.',
      elements: [
        { character: 'edo', pose: 'sit_floor', expression: 'happy', x: 32 },
        { prop: 'prop_toy_car', x: 66, scale: 1.3 },
      ],
    },
    event: {
      text: 'Mobil Edo rusak. Rodanya lepas.',
      elements: [
        { character: 'edo', pose: 'sit_floor', expression: 'sad', x: 28 },
        { prop: 'prop_toy_car_broken', x: 68, scale: 1.3 },
      ],
    },
    reaction: {
      text: 'Edo menangis di samping mobilnya.',
      elements: [
        { character: 'edo', pose: 'cry', x: 30 },
        { prop: 'prop_toy_car_broken', x: 68, scale: 1.3 },
      ],
    },
    response: {
      text: 'Membantu memperbaiki mobil Edo.',
      elements: [
        { character: 'edo', pose: 'sit_floor', expression: 'happy', x: 20 },
        { prop: 'prop_toy_car', x: 50 },
        { character: 'qila', pose: 'crouch', x: 76 },
      ],
    },
    unkindResponseIds: ['laugh', 'ignore'],
  },
  spider: {
    childId: 'edo',
    friendId: 'sari',
    feeling: 'takut',
    distractorFeelings: ['senang', 'malu'],
    background: 'garden',
    opening: {
      text: 'Edo menyiram bunga di kebun.',
      elements: [
        { character: 'edo', pose: 'give', holding: 'prop_watering_can', x: 26 },
        { prop: 'prop_plant', x: 68, scale: 0.8 },
      ],
    },
    event: {
      text: 'Laba-laba besar merayap mendekati Edo.',
      elements: [
        { prop: 'prop_plant', x: 86, depth: 0.4, scale: 0.8 },
        { character: 'edo', expression: 'scared', x: 26 },
        { prop: 'laba_laba', x: 62, scale: 1.7 },
      ],
    },
    reaction: {
      text: 'Edo mundur. Badannya gemetar.',
      elements: [
        { prop: 'prop_plant', x: 86, depth: 0.4, scale: 0.8 },
        { character: 'edo', pose: 'cower', x: 22 },
        { prop: 'laba_laba', x: 56, scale: 1.7 },
      ],
    },
    response: {
      text: 'Menemani Edo dan memanggil Ayah.',
      elements: [
        { character: 'ayah', pose: 'walk', x: 84, depth: 0.4 },
        { character: 'edo', x: 14 },
        { character: 'sari', pose: 'wave', x: 50 },
      ],
    },
    unkindResponseIds: ['laugh', 'push'],
  },
  burst: {
    childId: 'edo',
    friendId: 'lina',
    feeling: 'kaget',
    distractorFeelings: ['senang', 'malu'],
    background: 'field',
    opening: {
      text: 'Edo memegang balon di lapangan.',
      elements: [{ character: 'edo', pose: 'hold', holding: 'prop_balloon', x: 40 }],
    },
    event: {
      text: 'Balon Edo tiba-tiba meletus. Dor!',
      elements: [
        { character: 'edo', pose: 'hold', expression: 'surprised', x: 34 },
        { prop: 'feeling_burst', x: 62, elevation: 44, scale: 2.3 },
      ],
    },
    reaction: {
      text: 'Edo terlonjak. Mulutnya terbuka lebar.',
      elements: [
        { character: 'edo', pose: 'startled', x: 40 },
        { prop: 'feeling_burst', x: 74, elevation: 62, scale: 1.3 },
      ],
    },
    response: {
      text: 'Mengajak Edo menarik napas pelan-pelan.',
      elements: [
        { character: 'edo', pose: 'sit_floor', expression: 'asleep', x: 22 },
        { prop: 'feeling_breath', x: 48, elevation: 20, scale: 1.2 },
        { character: 'lina', pose: 'sit_floor', expression: 'asleep', x: 78 },
      ],
    },
    unkindResponseIds: ['laugh', 'shout'],
  },
} satisfies Record<string, FeelingStory>;
