import { formatEllipse } from '@/geometry/shapePaths';
import type { ColoringPicture } from '@/types/items/colour';
import { createEye, createFace, createLine, INK_COLOR } from '../lineArt';
import { createRegion, formatCloud, formatGround, FRAME_PATH } from './shapes';

export const LEVEL_THREE_PICTURES: readonly ColoringPicture[] = [
  {
    slug: 'butterfly',
    name: 'kupu-kupu',
    regions: [
      createRegion(
        'lower-left-wing',
        'pink',
        [36, 64],
        'M48 52C10 44 2 78 20 90C34 98 46 82 48 68Z',
      ),
      createRegion(
        'lower-right-wing',
        'pink',
        [65, 65],
        'M52 52C90 44 98 78 80 90 66 98 54 82 52 68Z',
      ),
      createRegion('upper-left-wing', 'purple', [33, 46], 'M48 42C36 8 2 6 3 32C4 54 24 60 48 56Z'),
      createRegion(
        'upper-right-wing',
        'purple',
        [67, 46],
        'M52 42C64 8 98 6 97 32 96 54 76 60 52 56Z',
      ),
      createRegion(
        'upper-spots',
        'yellow',
        [19, 33],
        formatEllipse(19, 33, 8) + formatEllipse(81, 33, 8),
      ),
      createRegion(
        'lower-spots',
        'blue',
        [26, 77],
        formatEllipse(26, 77, 7) + formatEllipse(74, 77, 7),
      ),
      createRegion('body', 'orange', [50, 56], formatEllipse(50, 60, 7, 25)),
      createRegion('head', 'orange', [50, 30], formatEllipse(50, 30, 10.5)),
    ],
    details: [
      ...createFace(50, 29, 4.5, 1.8),
      createLine('M47 20Q45 9 38 6M53 20Q55 9 62 6'),
      { d: formatEllipse(38, 6, 2) + formatEllipse(62, 6, 2), fill: INK_COLOR },
    ],
  },
  {
    slug: 'rooster',
    name: 'ayam',
    regions: [
      createRegion('grass', 'green', [40, 91], 'M8 97Q10 86 48 86Q88 86 92 97Z'),
      createRegion('upper-tail', 'green', [72, 23], 'M58 52C54 18 74 6 90 14Q76 24 72 54Z'),
      createRegion('middle-tail', 'blue', [80, 37], 'M66 54C68 26 90 20 98 36Q82 38 72 62Z'),
      createRegion('lower-tail', 'purple', [84, 53], 'M68 58C78 38 100 42 96 66Q86 56 70 68Z'),
      createRegion(
        'comb',
        'red',
        [31, 12],
        'M20 22C10 14 18 5 24 10C24 0 37 0 37 9C46 4 51 16 40 24ZM19 36C10 48 22 54 25 42Z',
      ),
      createRegion('beak', 'yellow', [14, 32], 'M20 24L3 32L20 39Z'),
      createRegion(
        'body',
        'brown',
        [30, 64],
        'M20 48C14 72 32 80 47 80C66 80 78 68 74 48Q58 52 44 44Z',
      ),
      createRegion(
        'head',
        'orange',
        [31, 35],
        'M18 32C18 14 42 14 43 32Q44 42 48 48L39 48L36 56L29 51L21 57Q20 44 18 32Z',
      ),
      createRegion('wing', 'yellow', [54, 64], 'M39 60Q52 54 67 57Q64 73 51 72Q41 71 39 60Z'),
    ],
    details: [
      ...createEye(29, 29, 2.8),
      createLine('M41 80V91M35 93L41 91L45 94M54 80V91M49 94L54 91L60 93'),
    ],
  },
  {
    slug: 'becak',
    name: 'becak',
    regions: [
      createRegion('sky', 'blue', [78, 42], FRAME_PATH),
      createRegion('road', 'gray', [9, 90], formatGround('M2 83H98')),
      createRegion('cloud', 'white', [77, 15], formatCloud(66, 22)),
      createRegion('seat', 'yellow', [41, 51], 'M22 58V52Q22 47 28 47H39L41 30H54V58Z'),
      createRegion(
        'canopy',
        'green',
        [42, 20],
        'M14 20Q36 4 52 17Q60 26 57 46L49 46Q48 32 41 28Q30 23 14 25Z',
      ),
      createRegion(
        'carriage',
        'red',
        [53, 62],
        'M57 42V60Q57 72 46 72H20V76H9L5 63L9 62L12 70L18 67L20 56H42Q48 54 49 42Z',
      ),
      createRegion('front-wheel', 'white', [38, 77], formatEllipse(38, 77, 13)),
      createRegion('rear-wheel', 'white', [82, 77], formatEllipse(82, 77, 13)),
    ],
    details: [
      createLine(
        'M38 64L38 90M47.2 67.8L28.8 86.2M51 77L25 77M47.2 86.2L28.8 67.8M82 64L82 90M91.2 67.8L72.8 86.2M95 77L69 77M91.2 86.2L72.8 67.8',
      ),
      {
        d: 'M57 56H74L82 77H65L57 62M65 77L76 49M57 44L62 38H67M65 77L63 83h-3',
        stroke: INK_COLOR,
        strokeWidth: 2.4,
      },
      {
        d:
          'M69 46Q80 43 84 46Q85 51 78 51Z' +
          formatEllipse(38, 77, 2.5) +
          formatEllipse(82, 77, 2.5) +
          formatEllipse(65, 77, 3),
        fill: INK_COLOR,
      },
      createLine('M32 12L38 26M49 15L44 30'),
    ],
  },
  {
    slug: 'rocket',
    name: 'roket',
    regions: [
      createRegion('space', 'purple', [84, 44], FRAME_PATH),
      createRegion('planet', 'green', [82, 20], formatEllipse(82, 20, 10)),
      createRegion(
        'star',
        'yellow',
        [18, 22],
        'M18 10L21.7 17L29.4 18.3L23.9 23.9L25.1 31.7L18 28.2L10.9 31.7L12.1 23.9L6.6 18.3L14.3 17Z',
      ),
      createRegion('flame', 'orange', [50, 83], 'M40 72Q36 86 50 96Q64 86 60 72Z'),
      createRegion('left-fin', 'red', [27, 69], 'M36 48Q15 58 17 84L40 71Z'),
      createRegion('right-fin', 'red', [73, 68], 'M64 48Q85 58 83 84L60 71Z'),
      createRegion('body', 'white', [46, 63], 'M37 26H63Q72 48 62 74H38Q28 48 37 26Z'),
      createRegion('nose', 'red', [50, 20], 'M50 6Q59 13 64 27Q50 31 36 27Q41 13 50 6Z'),
      createRegion('window', 'blue', [50, 44], formatEllipse(50, 44, 8.5)),
    ],
    details: [
      createLine(
        'M37 68H63M10 50h4M12 48v4M85 46h4M87 44v4M72 91h4M74 89v4M73 17Q82 22 91 16M74 24Q82 28 90 24',
      ),
    ],
  },
  {
    slug: 'owl',
    name: 'burung hantu',
    regions: [
      createRegion(
        'branch',
        'brown',
        [83, 88],
        'M4 83Q50 86 94 81Q99 87 95 93Q50 97 4 95Q1 89 4 83Z',
      ),
      createRegion('left-wing', 'purple', [15, 65], 'M28 38C6 44 4 66 10 78Q24 74 32 62Z'),
      createRegion('right-wing', 'purple', [85, 65], 'M72 38C94 44 96 66 90 78Q76 74 68 62Z'),
      createRegion(
        'body',
        'orange',
        [30, 53],
        'M22 5Q30 8 36 11Q50 7 64 11Q70 8 78 5Q80 14 76 22Q82 40 77 62C74 92 26 92 23 62Q18 40 24 22Q20 14 22 5Z',
      ),
      createRegion('belly', 'yellow', [50, 68], formatEllipse(50, 68, 17, 14)),
      createRegion('left-eye', 'white', [37, 33], formatEllipse(37.5, 33, 12)),
      createRegion('right-eye', 'white', [63, 33], formatEllipse(62.5, 33, 12)),
      createRegion('beak', 'red', [50, 44], 'M50 38Q59 42 50 54Q41 42 50 38Z'),
    ],
    details: [
      ...createEye(38, 33, 4.5),
      ...createEye(62, 33, 4.5),
      createLine('M41 63q4 5 8 0M51 63q4 5 8 0M46 71q4 5 8 0M37 83v5M41 84v5M59 84v5M63 83v5'),
    ],
  },
  {
    slug: 'bee',
    name: 'lebah',
    regions: [
      createRegion('rear-wing', 'blue', [79, 30], 'M60 48C62 14 92 8 93 26C94 38 78 48 60 48Z'),
      createRegion('front-wing', 'blue', [53, 23], 'M54 48C28 30 40 4 55 5C70 6 72 30 58 48Z'),
      createRegion('tail', 'brown', [87, 65], 'M78 46Q89 52 90 61L98 65L90 69Q88 78 78 84Z'),
      createRegion(
        'rear-stripe',
        'yellow',
        [73, 56],
        'M64 41Q72 42 78 46Q82 65 78 84Q72 88 64 89Z',
      ),
      createRegion(
        'middle-stripe',
        'brown',
        [58, 50],
        'M50 41Q57 40 64 41Q70 65 64 89Q57 90 50 89Z',
      ),
      createRegion('front-stripe', 'yellow', [43, 77], 'M50 41Q57 65 50 89C18 84 18 46 50 41Z'),
      createRegion('head', 'yellow', [23, 55], formatEllipse(23, 55, 20)),
    ],
    details: [
      ...createFace(22, 52, 8, 3.2),
      createLine('M16 36Q15 26 9 22M27 35Q29 26 26 19'),
      { d: formatEllipse(9, 22, 2.5) + formatEllipse(26, 19, 2.5), fill: INK_COLOR },
    ],
  },
];
