import type { FeelingStory } from './types';

export const QILA_STORIES = {
  flower: {
    childId: 'qila',
    friendId: 'edo',
    feeling: 'senang',
    distractorFeelings: ['marah', 'sedih'],
    background: 'garden',
    opening: {
      text: 'Tanaman Qila belum juga berbunga.',
      elements: [
        { character: 'qila', pose: 'give', holding: 'prop_watering_can', x: 28 },
        { prop: 'feeling_seedling', x: 65, scale: 1.2 },
      ],
    },
    event: {
      text: 'Bunga Qila akhirnya mekar!',
      elements: [
        { character: 'qila', expression: 'happy', x: 30 },
        { prop: 'prop_plant', x: 66, scale: 1.2 },
      ],
    },
    reaction: {
      text: 'Qila melompat sambil tersenyum lebar.',
      elements: [
        { character: 'qila', pose: 'jump', x: 30 },
        { prop: 'prop_plant', x: 68, scale: 1.2 },
        { prop: 'kupu_kupu', x: 82, elevation: 44, scale: 0.8 },
      ],
    },
    response: {
      text: 'Memuji bunga Qila yang cantik.',
      elements: [
        { character: 'qila', expression: 'happy', x: 18 },
        { prop: 'prop_plant', x: 47 },
        { character: 'edo', pose: 'point', expression: 'happy', x: 82 },
      ],
    },
    unkindResponseIds: ['laugh', 'shout'],
  },
  farewell: {
    childId: 'qila',
    friendId: 'lina',
    feeling: 'sedih',
    distractorFeelings: ['senang', 'malu'],
    background: 'street',
    opening: {
      text: 'Qila suka bermain bersama Nenek.',
      background: 'yard',
      elements: [
        { character: 'qila', pose: 'carry', expression: 'happy', holding: 'bola', x: 30 },
        { character: 'nenek', pose: 'kneel', expression: 'happy', x: 70 },
      ],
    },
    event: {
      text: 'Nenek harus pulang ke desa yang jauh.',
      elements: [
        { prop: 'bus', x: 80, depth: 0.7, scale: 1.35 },
        { character: 'nenek', pose: 'walk', holding: 'koper', facing: 'right', x: 52, depth: 0.3 },
        { character: 'qila', pose: 'wave', expression: 'sad', x: 16 },
      ],
    },
    reaction: {
      text: 'Qila rindu Nenek. Air matanya menetes.',
      background: 'yard',
      elements: [
        { character: 'qila', pose: 'slump', x: 32 },
        {
          prop: 'prop_thought_bubble',
          contents: ['cast_nenek_face_happy'],
          x: 68,
          elevation: 44,
          scale: 1.3,
        },
      ],
    },
    response: {
      text: 'Duduk menemani Qila dan mendengarkannya.',
      background: 'yard',
      elements: [
        { prop: 'prop_mat', x: 50 },
        { character: 'qila', pose: 'sit_floor', x: 33 },
        { character: 'lina', pose: 'sit_floor', x: 67 },
      ],
    },
    unkindResponseIds: ['laugh', 'ignore'],
  },
  mango: {
    childId: 'qila',
    friendId: 'budi',
    feeling: 'kaget',
    distractorFeelings: ['sedih', 'malu'],
    background: 'field',
    opening: {
      text: 'Qila membaca buku di bawah pohon.',
      elements: [
        { prop: 'pohon', x: 62, depth: 0.2, scale: 1.3 },
        { prop: 'mangga', x: 68, elevation: 50 },
        { character: 'qila', pose: 'read', x: 28 },
      ],
    },
    event: {
      text: 'Tiba-tiba ada mangga jatuh. Gedebuk!',
      elements: [
        { prop: 'pohon', x: 62, depth: 0.2, scale: 1.3 },
        { prop: 'feeling_impact', x: 76, elevation: 1, scale: 2 },
        { prop: 'mangga', x: 76, scale: 1.2 },
        { character: 'qila', pose: 'read', expression: 'surprised', x: 28 },
      ],
    },
    reaction: {
      text: 'Qila terlonjak. Matanya terbuka lebar.',
      elements: [
        { prop: 'pohon', x: 62, depth: 0.2, scale: 1.3 },
        { prop: 'mangga', x: 76, scale: 1.2 },
        { prop: 'prop_book', x: 50, scale: 0.8 },
        { character: 'qila', pose: 'startled', x: 24 },
      ],
    },
    response: {
      text: 'Bertanya apakah Qila baik-baik saja.',
      elements: [
        { character: 'qila', x: 28 },
        { character: 'budi', pose: 'give', x: 68 },
      ],
    },
    unkindResponseIds: ['laugh', 'shout'],
  },
  shop: {
    childId: 'qila',
    friendId: 'sari',
    feeling: 'malu',
    distractorFeelings: ['marah', 'sedih'],
    background: 'warung',
    opening: {
      text: 'Qila ikut Ibu pergi ke warung.',
      background: 'street',
      elements: [
        { character: 'ibu', pose: 'walk', holding: 'keranjang', facing: 'right', x: 60 },
        { character: 'qila', pose: 'walk', x: 28 },
      ],
    },
    event: {
      text: 'Penjual yang belum dikenal memuji Qila.',
      elements: [
        { character: 'ibu', x: 16 },
        { character: 'qila', expression: 'shy', x: 42 },
        { character: 'penjual', pose: 'wave', expression: 'happy', x: 80 },
      ],
    },
    reaction: {
      text: 'Pipi Qila memerah. Ia mendekati Ibu.',
      elements: [
        { character: 'ibu', x: 22 },
        { character: 'qila', pose: 'shy', x: 38 },
        { character: 'penjual', expression: 'happy', x: 80 },
      ],
    },
    response: {
      text: 'Menemani Qila sampai siap menyapa.',
      elements: [
        { character: 'qila', x: 16 },
        { character: 'sari', pose: 'wave', expression: 'happy', x: 44 },
        { character: 'penjual', pose: 'wave', expression: 'happy', x: 82 },
      ],
    },
    unkindResponseIds: ['laugh', 'push'],
  },
} satisfies Record<string, FeelingStory>;
