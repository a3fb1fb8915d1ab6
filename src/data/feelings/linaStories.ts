import type { FeelingStory } from './types';

export const LINA_STORIES = {
  doll: {
    childId: 'lina',
    friendId: 'sari',
    feeling: 'senang',
    distractorFeelings: ['marah', 'takut'],
    background: 'bedroom',
    opening: {
      text: 'Boneka kesayangan Lina hilang.',
      elements: [
        { character: 'lina', expression: 'sad', x: 32 },
        { prop: 'prop_thought_bubble', contents: ['boneka'], x: 64, elevation: 48 },
      ],
    },
    event: {
      text: 'Ibu menemukan boneka Lina.',
      elements: [
        { character: 'lina', expression: 'happy', x: 28 },
        { character: 'ibu', pose: 'give', expression: 'happy', holding: 'boneka', x: 72 },
      ],
    },
    reaction: {
      text: 'Lina memeluk bonekanya sambil tertawa.',
      elements: [
        { character: 'lina', pose: 'carry', expression: 'happy', holding: 'boneka', x: 34 },
        { character: 'ibu', expression: 'happy', x: 72 },
      ],
    },
    response: {
      text: 'Bermain boneka bersama Lina.',
      elements: [
        { character: 'lina', pose: 'sit_floor', expression: 'happy', x: 22 },
        { prop: 'boneka', x: 50, scale: 1.2 },
        { character: 'sari', pose: 'sit_floor', expression: 'happy', x: 78 },
      ],
    },
    unkindResponseIds: ['grab', 'shout'],
  },
  book: {
    childId: 'lina',
    friendId: 'budi',
    feeling: 'marah',
    distractorFeelings: ['senang', 'malu'],
    background: 'classroom',
    opening: {
      text: 'Lina asyik membaca buku.',
      elements: [{ character: 'lina', pose: 'read', x: 45 }],
    },
    event: {
      text: 'Budi merebut buku Lina.',
      elements: [
        { character: 'lina', pose: 'sit_floor', expression: 'angry', x: 24 },
        { character: 'budi', pose: 'run', holding: 'prop_book', facing: 'right', x: 68 },
      ],
    },
    reaction: {
      text: 'Dahi Lina berkerut. Tangannya mengepal.',
      elements: [
        { character: 'lina', pose: 'stamp', x: 28 },
        { character: 'budi', pose: 'read', x: 76, depth: 0.3 },
      ],
    },
    response: {
      text: 'Meminta bukunya kembali dengan sopan.',
      elements: [
        { character: 'lina', pose: 'give', x: 26 },
        { character: 'budi', pose: 'give', holding: 'prop_book', x: 72 },
      ],
    },
    unkindResponseIds: ['kick', 'shout'],
  },
  rooster: {
    childId: 'lina',
    friendId: 'edo',
    feeling: 'takut',
    distractorFeelings: ['senang', 'malu'],
    background: 'rice_field',
    opening: {
      text: 'Lina berjalan-jalan di dekat sawah.',
      elements: [{ character: 'lina', pose: 'walk', x: 40 }],
    },
    event: {
      text: 'Ayam jago yang galak mengejar Lina.',
      elements: [
        { prop: 'ayam', isMirrored: true, x: 20, scale: 1.4 },
        { character: 'lina', pose: 'run', expression: 'scared', facing: 'right', x: 66 },
      ],
    },
    reaction: {
      text: 'Lina gemetar dan berteriak, “Tolong!”',
      elements: [
        { prop: 'ayam', isMirrored: true, x: 28, scale: 1.4 },
        { character: 'lina', pose: 'cower', x: 72 },
      ],
    },
    response: {
      text: 'Meminta tolong kepada orang dewasa.',
      elements: [
        { character: 'lina', x: 16 },
        { character: 'edo', pose: 'point', x: 42 },
        { character: 'ayah', pose: 'give', holding: 'ayam', x: 86 },
      ],
    },
    unkindResponseIds: ['laugh', 'ignore'],
  },
  newClass: {
    childId: 'lina',
    friendId: 'qila',
    feeling: 'malu',
    distractorFeelings: ['marah', 'sedih'],
    background: 'classroom',
    opening: {
      text: 'Lina berangkat ke sekolah membawa tas.',
      background: 'street',
      elements: [{ character: 'lina', pose: 'walk', holding: 'tas', x: 40 }],
    },
    event: {
      text: 'Lina diminta berkenalan di depan kelas.',
      elements: [
        { character: 'guru', pose: 'point', x: 14, depth: 0.5 },
        { character: 'lina', expression: 'shy', x: 42, depth: 0.3 },
        { character: 'sari', pose: 'sit_floor', x: 66, depth: 0.1, scale: 0.72 },
        { character: 'qila', pose: 'sit_floor', x: 88, depth: 0.1, scale: 0.72 },
      ],
    },
    reaction: {
      text: 'Lina menunduk. Pipinya memerah.',
      elements: [
        { character: 'lina', pose: 'shy', x: 32 },
        { character: 'sari', pose: 'sit_floor', x: 66, depth: 0.1, scale: 0.72 },
        { character: 'qila', pose: 'sit_floor', x: 88, depth: 0.1, scale: 0.72 },
      ],
    },
    response: {
      text: 'Menyapa Lina dengan ramah.',
      elements: [
        { character: 'lina', x: 30 },
        { character: 'qila', pose: 'wave', expression: 'happy', x: 70 },
      ],
    },
    unkindResponseIds: ['laugh', 'ignore'],
  },
} satisfies Record<string, FeelingStory>;
