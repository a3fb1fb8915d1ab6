import { formatEllipse } from '@/geometry/shapePaths';
import type { ColoringPicture } from '@/types/items/colour';
import { createEye, createFace, createLine, INK_COLOR } from '../lineArt';
import { createRegion } from './shapes';

export const LEVEL_ONE_PICTURES: readonly ColoringPicture[] = [
  {
    slug: 'fish',
    name: 'ikan',
    regions: [
      createRegion(
        'fins',
        'red',
        [56, 20],
        'M32 29Q44 2 68 14Q62 26 64 38ZM36 72Q44 94 64 88Q59 78 61 64Z',
      ),
      createRegion('tail', 'red', [83, 43], 'M68 50Q78 28 96 26Q88 50 96 74Q78 72 68 50Z'),
      createRegion('body', 'orange', [57, 50], 'M35 26C52 24 68 34 76 50C68 66 52 76 35 74Z'),
      createRegion(
        'head',
        'yellow',
        [24, 50],
        'M5 50C10 36 22 28 35 26Q47 50 35 74C22 72 10 64 5 50Z',
      ),
    ],
    details: [
      ...createEye(24, 44, 4),
      createLine('M14 56Q20 62 27 57M49 37q7 5 0 11M49 52q7 5 0 11M59 44q7 6 0 12'),
    ],
  },
  {
    slug: 'ice-cream',
    name: 'es krim',
    regions: [
      createRegion('cone', 'orange', [50, 73], 'M30 56L50 97L70 56Z'),
      createRegion('top-scoop', 'brown', [44, 25], 'M30 40C22 6 78 6 70 40Z'),
      createRegion(
        'bottom-scoop',
        'pink',
        [43, 48],
        'M26 50C22 26 78 26 74 50C82 54 76 65 67 60Q59 67 50 61Q41 67 33 60C24 65 18 54 26 50Z',
      ),
      createRegion('cherry', 'red', [50, 10], formatEllipse(50, 10, 7)),
    ],
    details: [
      ...createFace(50, 45, 10),
      createLine('M40 68L55 83M51 67L59 75M60 68L45 83M49 67L41 75'),
    ],
  },
  {
    slug: 'kite',
    name: 'layang-layang',
    regions: [
      createRegion('top-left', 'red', [47, 22], 'M58 3L22 28L56 32Z'),
      createRegion('top-right', 'yellow', [66, 23], 'M58 3L91 35L56 32Z'),
      createRegion(
        'bottom-left',
        'green',
        [44, 42],
        'M22 28L52 76L56 32ZM19 87L10 81L21 77ZM19 87L17 97L28 93Z',
      ),
      createRegion(
        'bottom-right',
        'blue',
        [66, 44],
        'M91 35L52 76L56 32ZM41 88L33 81L44 78ZM41 88L38 98L49 95Z',
      ),
    ],
    details: [createLine('M52 76Q51 86 41 88C33 90 27 84 19 87Q11 90 5 88')],
  },
  {
    slug: 'flag',
    name: 'bendera',
    regions: [
      createRegion('top', 'red', [71, 27], 'M21 12C42 2 62 24 92 12V35C62 47 42 25 21 35Z'),
      createRegion('bottom', 'white', [33, 44], 'M21 35C42 25 62 47 92 35V58C62 70 42 48 21 58Z'),
      createRegion(
        'pole',
        'gray',
        [18, 89],
        'M15 83V11C10 1 26 1 21 11V83H29Q32 83 32 86V96H4V86Q4 83 7 83Z',
      ),
      createRegion(
        'bush',
        'green',
        [65, 85],
        'M44 96C36 86 46 78 54 82C56 70 74 70 77 81C88 76 98 88 90 96Z',
      ),
    ],
    details: [],
  },
  {
    slug: 'pineapple',
    name: 'nanas',
    regions: [
      createRegion(
        'side-leaves',
        'green',
        [33, 34],
        'M46 42Q24 44 14 27Q22 24 30 27Q25 20 25 10Q42 14 49 34ZM54 42Q76 44 86 27 78 24 70 27 75 20 75 10 58 14 51 34Z',
      ),
      createRegion('middle-leaf', 'green', [50, 25], 'M50 2Q68 22 55 42H45Q32 22 50 2Z'),
      createRegion('fruit', 'yellow', [50, 67], formatEllipse(50, 67, 27, 30)),
    ],
    details: [
      ...createFace(50, 63, 10),
      createLine(
        'M37 47l4 4 4-4M55 47l4 4 4-4M27 69l4 4 4-4M65 69l4 4 4-4M34 81l4 4 4-4M58 81l4 4 4-4M46 87l4 4 4-4M28 56l3 3 3-3M66 56l3 3 3-3',
      ),
    ],
  },
  {
    slug: 'snail',
    name: 'siput',
    regions: [
      createRegion(
        'body',
        'yellow',
        [26, 73],
        'M5 44C3 25 32 25 31 44Q30 62 40 66H80Q88 78 97 82Q94 88 80 88H30C9 88 7 64 5 44Z',
      ),
      createRegion('shell', 'purple', [49, 34], formatEllipse(61, 48, 28)),
      createRegion('shell-center', 'pink', [63, 50], formatEllipse(63, 50, 12)),
    ],
    details: [
      ...createFace(18, 43, 6, 2.4),
      createLine('M75 50C75 27 44 26 42 50Q42 68 57 75.6M13 31L9 18M23 31L27 18'),
      { d: formatEllipse(9, 17, 2.5) + formatEllipse(27, 17, 2.5), fill: INK_COLOR },
    ],
  },
];
