import type { StoryPage } from './stories';

/** One page each for pagi, siang, sore and malam. */
export const DAILY_ROUTINES: readonly (readonly [StoryPage, StoryPage, StoryPage, StoryPage])[] = [
  [
    {
      sentence: 'Budi bangun dari tidurnya.',
      background: 'bedroom',
      elements: [{ character: 'budi', pose: 'wake', x: 48, scale: 1.2 }],
    },
    {
      sentence: 'Budi makan siang.',
      background: 'kitchen',
      elements: [
        { character: 'budi', pose: 'eat', expression: 'happy', x: 72, scale: 1.2 },
        { prop: 'prop_table', contents: ['prop_plate_rice'], x: 43, scale: 1.2 },
      ],
    },
    {
      sentence: 'Budi bermain sebelum matahari terbenam.',
      background: 'sunset',
      elements: [
        { character: 'budi', pose: 'kick', x: 34, scale: 1.1 },
        { prop: 'bola', x: 66 },
      ],
    },
    {
      sentence: 'Budi tidur nyenyak.',
      background: 'bedroom_night',
      elements: [{ character: 'budi', pose: 'sleep', x: 48, scale: 1.2 }],
    },
  ],
  [
    {
      sentence: 'Qila berangkat ke sekolah.',
      background: 'school_yard',
      elements: [
        { character: 'qila', pose: 'walk', holding: 'tas', expression: 'happy', x: 58, scale: 1.1 },
      ],
    },
    {
      sentence: 'Qila berpayung saat matahari tepat di atas kepala.',
      background: 'field',
      elements: [
        { prop: 'matahari', x: 56, elevation: 70, scale: 1.2 },
        { character: 'qila', pose: 'hold', holding: 'prop_umbrella', x: 36, depth: 0.3 },
      ],
    },
    {
      sentence: 'Qila melihat matahari hampir terbenam.',
      background: 'sunset',
      elements: [{ character: 'qila', pose: 'point', expression: 'happy', x: 30, scale: 1.1 }],
    },
    {
      sentence: 'Qila melihat bulan dan bintang.',
      background: 'night_sky',
      elements: [
        { character: 'ayah', x: 20 },
        { character: 'qila', pose: 'reach', expression: 'happy', x: 48 },
      ],
    },
  ],
];
