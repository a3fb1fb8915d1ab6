import type { FeelingStory } from './types';

export const BUDI_STORIES = {
  iceCream: {
    childId: 'budi',
    friendId: 'sari',
    feeling: 'sedih',
    distractorFeelings: ['senang', 'malu'],
    background: 'street',
    opening: {
      text: 'Budi membeli es krim kesukaannya.',
      background: 'warung',
      elements: [
        { character: 'budi', pose: 'hold', expression: 'happy', holding: 'es_krim', x: 30 },
        { character: 'penjual', pose: 'wave', expression: 'happy', x: 74 },
      ],
    },
    event: {
      text: 'Es krim Budi jatuh ke tanah.',
      elements: [
        { character: 'budi', expression: 'sad', x: 34 },
        { prop: 'prop_ice_cream_dropped', x: 64, scale: 1.3 },
      ],
    },
    reaction: {
      text: 'Budi menangis tersedu-sedu.',
      elements: [
        { character: 'budi', pose: 'cry', x: 38 },
        { prop: 'prop_ice_cream_dropped', x: 68, scale: 1.3 },
      ],
    },
    response: {
      text: 'Berbagi kue dengan Budi.',
      elements: [
        { character: 'budi', expression: 'happy', x: 28 },
        { character: 'sari', pose: 'give', holding: 'donat', x: 70 },
      ],
    },
    unkindResponseIds: ['laugh', 'shout'],
  },
  tower: {
    childId: 'budi',
    friendId: 'edo',
    feeling: 'marah',
    distractorFeelings: ['senang', 'malu'],
    background: 'living_room',
    opening: {
      text: 'Budi menyusun balok menjadi menara.',
      elements: [
        { character: 'budi', pose: 'sit_floor', expression: 'happy', x: 32 },
        { prop: 'prop_blocks_tower', x: 62 },
      ],
    },
    event: {
      text: 'Edo sengaja menendang menara Budi.',
      elements: [
        { character: 'budi', pose: 'sit_floor', expression: 'angry', x: 18 },
        { prop: 'prop_blocks_fallen', x: 50 },
        { character: 'edo', pose: 'kick', x: 80 },
      ],
    },
    reaction: {
      text: 'Wajah Budi memerah. Ia mengentakkan kaki.',
      elements: [
        { character: 'budi', pose: 'stamp', x: 24 },
        { prop: 'prop_blocks_fallen', x: 56 },
        { character: 'edo', expression: 'surprised', x: 84, depth: 0.3 },
      ],
    },
    response: {
      text: 'Menarik napas, lalu bicara baik-baik.',
      elements: [
        { character: 'budi', expression: 'asleep', x: 24 },
        { prop: 'feeling_breath', x: 47, elevation: 28, scale: 1.2 },
        { character: 'edo', x: 78 },
      ],
    },
    unkindResponseIds: ['push', 'kick'],
  },
  box: {
    childId: 'budi',
    friendId: 'lina',
    feeling: 'kaget',
    distractorFeelings: ['sedih', 'malu'],
    background: 'yard',
    opening: {
      text: 'Budi berjalan melewati sebuah kardus.',
      elements: [
        { character: 'budi', pose: 'walk', x: 28 },
        { prop: 'kardus', x: 68, scale: 1.1 },
      ],
    },
    event: {
      text: 'Tiba-tiba kucing melompat dari kardus!',
      elements: [
        { character: 'budi', pose: 'walk', expression: 'surprised', x: 26 },
        { prop: 'feeling_open_box', x: 72, scale: 1.9 },
        { prop: 'kucing', x: 62, elevation: 30 },
      ],
    },
    reaction: {
      text: 'Mata Budi terbelalak. Wah, ada kucing!',
      elements: [
        { character: 'budi', pose: 'startled', x: 26 },
        { prop: 'feeling_open_box', x: 84, scale: 1.9 },
        { prop: 'kucing', x: 59 },
      ],
    },
    response: {
      text: 'Menemani Budi sampai tenang.',
      elements: [
        { character: 'budi', x: 20 },
        { prop: 'kucing', x: 50 },
        { character: 'lina', pose: 'crouch', expression: 'happy', x: 76 },
      ],
    },
    unkindResponseIds: ['laugh', 'shout'],
  },
  song: {
    childId: 'budi',
    friendId: 'qila',
    feeling: 'malu',
    distractorFeelings: ['marah', 'sedih'],
    background: 'classroom',
    opening: {
      text: 'Budi duduk di kelas bersama Qila.',
      elements: [
        { character: 'budi', pose: 'sit_chair', x: 30 },
        { character: 'qila', pose: 'sit_chair', x: 70 },
      ],
    },
    event: {
      text: 'Budi diminta bernyanyi. Semua menatapnya.',
      elements: [
        { character: 'guru', pose: 'point', x: 14, depth: 0.5 },
        { character: 'budi', expression: 'shy', x: 42, depth: 0.3 },
        { prop: 'feeling_notes', x: 60, elevation: 48, scale: 0.9 },
        { character: 'edo', pose: 'sit_floor', x: 66, depth: 0.1, scale: 0.72 },
        { character: 'qila', pose: 'sit_floor', x: 88, depth: 0.1, scale: 0.72 },
      ],
    },
    reaction: {
      text: 'Pipi Budi memerah. Suaranya pelan sekali.',
      elements: [
        { character: 'budi', pose: 'shy', x: 30 },
        { prop: 'feeling_notes', x: 50, elevation: 42, scale: 0.45 },
        { character: 'edo', pose: 'sit_floor', x: 66, depth: 0.1, scale: 0.72 },
        { character: 'qila', pose: 'sit_floor', x: 88, depth: 0.1, scale: 0.72 },
      ],
    },
    response: {
      text: 'Menemani Budi bernyanyi.',
      elements: [
        { character: 'budi', expression: 'happy', x: 28 },
        { prop: 'feeling_notes', x: 50, elevation: 58 },
        { character: 'qila', pose: 'wave', expression: 'happy', x: 72 },
      ],
    },
    unkindResponseIds: ['laugh', 'shout'],
  },
} satisfies Record<string, FeelingStory>;
