import type { SceneDefinition, SceneElement } from '@/data/scenes/types';

/** Only the central square is shown, so `elements` stay between x 13 and 87. */
export function defineScene(
  background: SceneDefinition['background'],
  ...elements: SceneElement[]
): SceneDefinition {
  return { background, elements };
}

/** A child who is alone in a scene. */
const CLOSE_UP = { x: 50, scale: 1.35 };

const GIFT_SCENE = defineScene('living_room', {
  character: 'ibu',
  pose: 'give',
  holding: 'kado',
  expression: 'happy',
  x: 42,
  scale: 1.08,
});
const CYCLING_SCENE = defineScene('street', {
  character: 'sari',
  pose: 'cycle',
  x: 50,
  scale: 1.2,
});

export const SENTENCE_SCENES = {
  // Open syllables only.
  'Ini Sari.': defineScene('yard', { character: 'sari', pose: 'wave', ...CLOSE_UP }),
  'Ini Budi.': defineScene('yard', { character: 'budi', pose: 'wave', ...CLOSE_UP }),
  'Ini Edo.': defineScene('yard', { character: 'edo', pose: 'wave', ...CLOSE_UP }),
  'Ini Lina.': defineScene('yard', { character: 'lina', pose: 'wave', ...CLOSE_UP }),
  'Ini sapi.': defineScene('field', { prop: 'sapi', x: 50, scale: 1.5 }),
  'Ini bola.': defineScene('field', { prop: 'bola', x: 50, scale: 2.5 }),
  'Ini sepeda.': defineScene('street', { prop: 'sepeda', x: 50, scale: 1.5 }),
  'Ini lemari.': defineScene('bedroom', { prop: 'lemari', x: 50, scale: 4.4 }),
  'Ini bola Sari.': defineScene(
    'yard',
    { character: 'sari', expression: 'happy', x: 36, scale: 1.2 },
    { prop: 'bola', x: 68, scale: 1.8 },
  ),
  'Ini boneka Sari.': defineScene(
    'yard',
    { character: 'sari', expression: 'happy', x: 36, scale: 1.2 },
    { prop: 'boneka', x: 68, scale: 2.2 },
  ),
  'Ini kuda Budi.': defineScene(
    'field',
    { prop: 'kuda', x: 64, scale: 1.2 },
    { character: 'budi', expression: 'happy', x: 28 },
  ),
  'Ini sapi Budi.': defineScene(
    'field',
    { prop: 'sapi', x: 64, scale: 1.2 },
    { character: 'budi', expression: 'happy', x: 28 },
  ),
  'Ibu bawa kado.': GIFT_SCENE,
  'Ibu bawa sapu.': defineScene('living_room', {
    character: 'ibu',
    pose: 'give',
    holding: 'sapu',
    expression: 'happy',
    x: 34,
    scale: 1.08,
  }),
  'Ada teko di meja.': defineScene('kitchen', {
    prop: 'prop_table',
    contents: ['teko'],
    x: 50,
    scale: 1.8,
  }),
  'Ada topi di meja.': defineScene('kitchen', {
    prop: 'prop_table',
    contents: ['topi'],
    x: 50,
    scale: 1.8,
  }),
  'Lina suka susu.': defineScene(
    'living_room',
    { character: 'lina', expression: 'happy', x: 33, scale: 1.1 },
    { prop: 'prop_thought_bubble', contents: ['susu'], x: 68, elevation: 44, scale: 1.3 },
  ),
  'Lina suka roti.': defineScene(
    'living_room',
    { character: 'lina', expression: 'happy', x: 33, scale: 1.1 },
    { prop: 'prop_thought_bubble', contents: ['roti'], x: 68, elevation: 44, scale: 1.3 },
  ),
  'Edo baca buku.': defineScene('living_room', { character: 'edo', pose: 'read', ...CLOSE_UP }),
  'Edo bawa bola.': defineScene('living_room', {
    character: 'edo',
    pose: 'carry',
    holding: 'bola',
    ...CLOSE_UP,
  }),

  // Every structure.
  'Sari minum susu.': defineScene('kitchen', {
    character: 'sari',
    pose: 'drink',
    holding: 'susu',
    facing: 'left',
    ...CLOSE_UP,
  }),
  'Sari makan nasi.': defineScene(
    'kitchen',
    { character: 'sari', pose: 'eat', x: 65, scale: 1.15 },
    { prop: 'prop_table', contents: ['nasi'], x: 36, scale: 1.2 },
  ),
  'Sari naik sepeda.': CYCLING_SCENE,
  'Budi menendang bola.': defineScene(
    'school_yard',
    { character: 'budi', pose: 'kick', x: 40, scale: 1.25 },
    { prop: 'bola', x: 74, elevation: 10, scale: 1.2 },
  ),
  'Budi membawa bola.': defineScene('school_yard', {
    character: 'budi',
    pose: 'carry',
    holding: 'bola',
    ...CLOSE_UP,
  }),
  'Budi membaca buku.': defineScene('school_yard', {
    character: 'budi',
    pose: 'read',
    ...CLOSE_UP,
  }),
  'Edo tidur di kamar.': defineScene('bedroom_night', {
    character: 'edo',
    pose: 'sleep',
    ...CLOSE_UP,
  }),
  'Edo berlari di pantai.': defineScene('beach', { character: 'edo', pose: 'run', ...CLOSE_UP }),
  'Edo duduk di kelas.': defineScene('classroom', {
    character: 'edo',
    pose: 'sit_chair',
    x: 62,
    scale: 1.15,
  }),
  'Lina punya dua boneka.': defineScene(
    'yard',
    { prop: 'boneka', x: 25, scale: 1.9 },
    { prop: 'boneka', x: 75, scale: 1.9 },
    { character: 'lina', expression: 'happy', x: 50, scale: 1.2 },
  ),
  'Lina punya dua kucing.': defineScene(
    'yard',
    { character: 'lina', expression: 'happy', x: 50, scale: 1.2 },
    { prop: 'kucing', x: 26, scale: 1.2, isMirrored: true },
    { prop: 'kucing', x: 74, scale: 1.2 },
  ),
  'Lina punya tiga bebek.': defineScene(
    'yard',
    { character: 'lina', expression: 'happy', x: 50, depth: 1, scale: 1.7 },
    { prop: 'bebek', x: 26 },
    { prop: 'bebek', x: 50 },
    { prop: 'bebek', x: 74 },
  ),
  'Bola ada di atas meja.': defineScene('living_room', {
    prop: 'prop_table',
    contents: ['bola'],
    x: 50,
    scale: 1.8,
  }),
  'Bola ada di bawah meja.': defineScene(
    'living_room',
    { prop: 'prop_table', x: 50, scale: 1.8 },
    { prop: 'bola', x: 50, scale: 1.6 },
  ),
  'Bola ada di atas kursi.': defineScene('living_room', {
    prop: 'prop_chair',
    contents: ['bola'],
    x: 50,
    scale: 1.9,
  }),
  'Sari dan Budi main bola.': defineScene(
    'field',
    { character: 'sari', pose: 'kick', x: 33 },
    { character: 'budi', pose: 'run', x: 72 },
    { prop: 'bola', x: 55 },
  ),
  'Qila dan Lina baca buku.': defineScene(
    'classroom',
    { character: 'qila', pose: 'read', x: 32, scale: 1.1 },
    { character: 'lina', pose: 'read', x: 68, scale: 1.1 },
  ),
  'Ibu dan Ayah ke pasar.': defineScene(
    'market',
    { character: 'ayah', pose: 'walk', x: 27, scale: 0.85 },
    { character: 'ibu', pose: 'walk', holding: 'keranjang', facing: 'right', x: 50, scale: 0.85 },
  ),

  // Questions.
  'Di mana bola Sari?': defineScene(
    'yard',
    { character: 'sari', expression: 'sad', x: 35, scale: 1.1 },
    { prop: 'prop_thought_bubble', contents: ['bola'], x: 67, elevation: 48, scale: 1.15 },
  ),
  'Apa isi kado itu?': GIFT_SCENE,
  'Siapa yang naik sepeda?': CYCLING_SCENE,

  // Two places by two actions, so that neither sentence alone identifies the scene.
  'Budi ada di pantai. Dia membaca buku.': defineScene('beach', {
    character: 'budi',
    pose: 'read',
    x: 50,
    scale: 1.2,
  }),
  'Budi ada di pantai. Dia membawa bola.': defineScene('beach', {
    character: 'budi',
    pose: 'carry',
    holding: 'bola',
    x: 50,
    scale: 1.2,
  }),
  'Budi ada di kelas. Dia membaca buku.': defineScene('classroom', {
    character: 'budi',
    pose: 'read',
    x: 50,
    scale: 1.2,
  }),
  'Budi ada di kelas. Dia membawa bola.': defineScene('classroom', {
    character: 'budi',
    pose: 'carry',
    holding: 'bola',
    x: 50,
    scale: 1.2,
  }),
  'Hari sudah malam. Lina sedang tidur.': defineScene('bedroom_night', {
    character: 'lina',
    pose: 'sleep',
    x: 50,
    scale: 1.2,
  }),
  'Hari sudah malam. Lina sedang membaca.': defineScene('bedroom_night', {
    character: 'lina',
    pose: 'read',
    x: 50,
    scale: 1.2,
  }),
  'Hari masih siang. Lina sedang tidur.': defineScene('bedroom', {
    character: 'lina',
    pose: 'sleep',
    x: 50,
    scale: 1.2,
  }),
  'Hari masih siang. Lina sedang membaca.': defineScene('bedroom', {
    character: 'lina',
    pose: 'read',
    x: 50,
    scale: 1.2,
  }),
} satisfies Record<string, SceneDefinition>;

export type Sentence = keyof typeof SENTENCE_SCENES;
