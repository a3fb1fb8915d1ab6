import { formatEllipse, formatRoundedRect } from '@/geometry/shapePaths';
import type { ColoringPicture } from '@/types/items/colour';
import { createEye, createFace, createLine, INK_COLOR } from '../lineArt';
import { createRegion, formatCloud, formatGround, FRAME_PATH } from './shapes';

export const LEVEL_FOUR_PICTURES: readonly ColoringPicture[] = [
  {
    slug: 'mountains',
    name: 'gunung',
    regions: [
      createRegion('sky', 'blue', [44, 13], FRAME_PATH),
      createRegion('sun', 'yellow', [50, 35], formatEllipse(50, 37, 13)),
      createRegion('left-cloud', 'white', [19, 12], formatCloud(8, 19)),
      createRegion('right-cloud', 'white', [79, 11], formatCloud(68, 18)),
      createRegion('left-mountain', 'purple', [26, 43], 'M2 52L22 27Q26 23 30 27L52 56H2Z'),
      createRegion('right-mountain', 'gray', [74, 43], 'M48 56L70 26Q74 22 78 26L98 52V56Z'),
      createRegion('near-left-field', 'yellow', [13, 86], 'M2 75H50V98H8Q2 98 2 92Z'),
      createRegion('near-right-field', 'green', [76, 86], 'M98 75H50V98H92Q98 98 98 92Z'),
      createRegion('far-left-field', 'green', [11, 65], 'M2 56H50V75H2Z'),
      createRegion('far-right-field', 'yellow', [65, 65], 'M98 56H50V75H98Z'),
      createRegion('road', 'brown', [50, 86], 'M47 56H53Q56 78 70 98H30Q44 78 47 56Z'),
    ],
    details: [
      createLine('M50 20v-6M39 23l-3-5M61 23l3-5M50 68v4M50 78v5M50 89v5'),
      createLine(
        'M12 64l3 5 3-5M28 64l3 5 3-5M66 64l3 5 3-5M82 64l3 5 3-5M8 84l3 5 3-5M21 84l3 5 3-5M73 84l3 5 3-5M86 84l3 5 3-5',
      ),
    ],
  },
  {
    slug: 'train',
    name: 'kereta',
    regions: [
      createRegion('sky', 'blue', [14, 14], FRAME_PATH),
      createRegion('grass', 'green', [8, 91], formatGround('M2 85H98')),
      createRegion('smoke', 'white', [39, 13], formatCloud(28, 20)),
      createRegion('chimney', 'purple', [29, 35], 'M24 46L20 27H38L34 46Z'),
      createRegion('plow', 'yellow', [14, 75], 'M20 62L5 80H24Z'),
      createRegion('boiler', 'red', [40, 57], 'M60 44H24C10 44 10 72 24 72H60Z'),
      createRegion('cab', 'orange', [66, 56], 'M58 27H90V72H58Z'),
      createRegion('roof', 'purple', [71, 23], 'M54 29Q54 18 74 18Q94 18 94 29Z'),
      createRegion('window', 'white', [72, 41], formatRoundedRect(65, 34, 18, 14, 3)),
      createRegion('front-wheel', 'gray', [30, 77], formatEllipse(30, 77, 9)),
      createRegion('middle-wheel', 'gray', [50, 77], formatEllipse(50, 77, 9)),
      createRegion('rear-wheel', 'gray', [76, 73], formatEllipse(76, 73, 13)),
    ],
    details: [
      {
        d: formatEllipse(30, 77, 2) + formatEllipse(50, 77, 2) + formatEllipse(76, 73, 3),
        fill: INK_COLOR,
      },
      createLine('M36 44V64M48 44V64'),
      ...createEye(23, 54, 2.4),
      createLine('M18 61q4 3 8 0'),
    ],
  },
  {
    slug: 'robot',
    name: 'robot',
    regions: [
      createRegion('left-arm', 'yellow', [22, 51], 'M32 44Q12 44 10 64H21Q22 55 32 55Z'),
      createRegion('right-arm', 'yellow', [76, 48], 'M68 44Q78 44 79 34H90Q88 55 68 55Z'),
      createRegion(
        'left-hand',
        'red',
        [15, 66],
        'M11 78C1 70 7 61 15 61C24 61 30 70 20 78L18 72H13Z',
      ),
      createRegion(
        'right-hand',
        'red',
        [82, 31],
        'M80 20C70 28 76 37 85 37C93 37 99 28 89 20L87 26H82Z',
      ),
      createRegion('left-leg', 'yellow', [41, 80], 'M35 72H47V88H35Z'),
      createRegion('right-leg', 'yellow', [57, 78], 'M53 72H65V88H53Z'),
      createRegion('left-foot', 'red', [31, 93], 'M26 97Q26 86 38 86H48V97Z'),
      createRegion('right-foot', 'red', [65, 92], 'M74 97Q74 86 62 86H52V97Z'),
      createRegion('body', 'blue', [38, 64], formatRoundedRect(30, 40, 40, 34, 5)),
      createRegion('heart', 'pink', [50, 53], 'M50 61C34 52 42 40 50 47C58 40 66 52 50 61Z'),
      createRegion('head', 'gray', [44, 28], formatRoundedRect(32, 16, 36, 24, 7)),
      createRegion('antenna', 'red', [50, 7], formatEllipse(50, 7, 5)),
    ],
    details: [
      ...createFace(50, 26, 9, 3),
      createLine('M50 12v4'),
      {
        d:
          'M32 23h-4v10h4ZM68 23h4v10h-4Z' +
          formatEllipse(42, 68, 1.6) +
          formatEllipse(50, 68, 1.6) +
          formatEllipse(58, 68, 1.6),
        fill: INK_COLOR,
      },
    ],
  },
  {
    slug: 'rumah-gadang',
    name: 'rumah gadang',
    regions: [
      createRegion('sky', 'blue', [86, 13], FRAME_PATH),
      createRegion('grass', 'green', [9, 91], formatGround('M2 84H98')),
      createRegion('sun', 'yellow', [50, 14], formatEllipse(50, 14, 7)),
      createRegion('base', 'brown', [22, 81], 'M17 74H83V87H17Z'),
      createRegion('wall', 'red', [38, 58], 'M11 48H89L85 76H15Z'),
      createRegion(
        'outer-roof',
        'brown',
        [16, 44],
        'M6 20Q14 42 34 40H66Q86 42 94 20Q95 40 89 52H11Q5 40 6 20Z',
      ),
      createRegion(
        'inner-roof',
        'orange',
        [39, 41],
        'M25 10Q32 32 50 32Q68 32 75 10Q77 34 69 52H31Q23 34 25 10Z',
      ),
      createRegion('left-window', 'yellow', [23, 64], formatRoundedRect(19, 58, 12, 12, 2)),
      createRegion('right-window', 'yellow', [75, 64], formatRoundedRect(69, 58, 12, 12, 2)),
      createRegion('door', 'yellow', [52, 66], 'M43 76V63C43 54 57 54 57 63V76Z'),
      createRegion('stairs', 'gray', [49, 84], 'M42 76H58L62 93H38Z'),
    ],
    details: [
      createLine('M41 82H59M40 87.5H60M25 76V87M33 76V87M67 76V87M75 76V87M25 58V70M75 58V70'),
    ],
  },
  {
    slug: 'octopus',
    name: 'gurita',
    regions: [
      createRegion('water', 'blue', [89, 30], FRAME_PATH),
      createRegion('sand', 'yellow', [22, 90], formatGround('M2 86Q26 80 50 86Q74 90 98 82')),
      createRegion(
        'upper-left-arm',
        'pink',
        [17, 51],
        'M36 42Q22 52 17 42C13 34 3 39 7 48Q16 66 40 53Z',
      ),
      createRegion(
        'upper-right-arm',
        'pink',
        [83, 51],
        'M64 42Q78 52 83 42C87 34 97 39 93 48Q84 66 60 53Z',
      ),
      createRegion(
        'middle-left-arm',
        'purple',
        [31, 67],
        'M36 50Q30 66 18 65C9 65 10 76 19 76Q40 76 46 54Z',
      ),
      createRegion(
        'middle-right-arm',
        'purple',
        [69, 67],
        'M64 50Q70 66 82 65C91 65 90 76 81 76Q60 76 54 54Z',
      ),
      createRegion(
        'lower-left-arm',
        'pink',
        [38, 83],
        'M40 54Q42 72 33 80C27 86 35 93 41 88Q52 76 50 54Z',
      ),
      createRegion(
        'lower-right-arm',
        'pink',
        [62, 83],
        'M60 54Q58 72 67 80C73 86 65 93 59 88Q48 76 50 54Z',
      ),
      createRegion(
        'head',
        'purple',
        [50, 34],
        'M50 11C76 11 78 40 66 52Q50 64 34 52C22 40 24 11 50 11Z',
      ),
      createRegion(
        'bubbles',
        'white',
        [14, 22],
        formatEllipse(14, 22, 6) + formatEllipse(22, 10, 3.5),
      ),
      createRegion('fish', 'orange', [83, 15], 'M74 15Q82 4 90 13L95 9V21L90 17Q82 26 74 15Z'),
      createRegion(
        'starfish',
        'red',
        [85, 87],
        'M85 77.5L87.9 83L94 84.1L89.7 88.5L90.6 94.7L85 91.9L79.4 94.7L80.3 88.5L76 84.1L82.1 83Z',
      ),
    ],
    details: [...createFace(50, 35, 9, 3.8), { d: formatEllipse(79, 14, 1.2), fill: INK_COLOR }],
  },
  {
    slug: 'ondel-ondel',
    name: 'ondel-ondel',
    regions: [
      createRegion(
        'outer-plumes',
        'pink',
        [26, 31],
        'M38.3 33.5Q23.3 41.6 16.7 28.9 27.8 20 38.3 33.5ZM44.7 25.2Q29.2 18.4 35.1 5.4 48.9 8.7 44.7 25.2ZM55.3 25.2Q51.1 8.7 64.9 5.4 70.8 18.4 55.3 25.2ZM61.7 33.5Q72.2 20 83.3 28.9 76.7 41.6 61.7 33.5Z',
      ),
      createRegion(
        'inner-plumes',
        'green',
        [50, 10],
        'M40.5 28.6Q23.5 29.3 23.2 15.1 37.1 11.9 40.5 28.6ZM50 24Q39 11 50 2 61 11 50 24ZM59.5 28.6Q62.9 11.9 76.8 15.1 76.5 29.3 59.5 28.6Z',
      ),
      createRegion('left-hand', 'red', [14, 78], formatEllipse(15, 77, 6)),
      createRegion('right-hand', 'red', [86, 78], formatEllipse(85, 77, 6)),
      createRegion('left-sleeve', 'blue', [23, 64], 'M36 51Q20 52 9 71L21 76L34 63Z'),
      createRegion('right-sleeve', 'blue', [77, 64], 'M64 51Q80 52 91 71L79 76 66 63Z'),
      createRegion('skirt', 'purple', [38, 89], 'M31 78H69L75 98H25Z'),
      createRegion('shirt', 'blue', [40, 73], 'M34 51H66L70 80H30Z'),
      createRegion('sash', 'yellow', [44, 57], 'M34 51H44L69 72L70 80H62L33 56Z'),
      createRegion('face', 'red', [50, 42], 'M35 30H65C69 60 31 60 35 30Z'),
      createRegion(
        'crown',
        'yellow',
        [48, 26],
        'M34 33L31 21L41 23L50 16L59 23L69 21L66 33Q50 29 34 33Z',
      ),
    ],
    details: [
      ...createEye(43.5, 38, 2.4),
      ...createEye(56.5, 38, 2.4),
      { d: 'M50 43Q45 41 41 45Q46 47 50 45Q54 47 59 45Q55 41 50 43Z', fill: INK_COLOR },
      createLine('M47 48q3 2 6 0M29 94l5-7 5 7 5.5-7 5.5 7 5.5-7 5.5 7 5-7 5 7'),
    ],
  },
];
