import { formatEllipse } from '@/geometry/shapePaths';
import type { ColoringPicture } from '@/types/items/colour';
import { createEye, createFace, createLine, INK_COLOR } from '../lineArt';
import { createRegion } from './shapes';

export const LEVEL_TWO_PICTURES: readonly ColoringPicture[] = [
  {
    slug: 'sailboat',
    name: 'perahu',
    regions: [
      createRegion('sun', 'yellow', [16, 17], formatEllipse(16, 17, 9)),
      createRegion('main-sail', 'red', [68, 43], 'M54 8Q84 28 88 58H54Z'),
      createRegion('front-sail', 'orange', [36, 46], 'M48 18Q26 34 16 58H48Z'),
      createRegion('hull', 'brown', [27, 75], 'M8 64H94Q88 86 72 90H30Q14 86 8 64Z'),
      createRegion(
        'sea',
        'blue',
        [11, 89],
        'M3 84Q11 76 19 83Q27 89 35 83Q43 77 51 83Q59 89 67 83Q75 77 83 83Q90 88 97 82V92Q97 97 92 97H8Q3 97 3 92Z',
      ),
    ],
    details: [
      createLine('M51 4V64M16 2v3M1 17h3M28 17h3M16 29v3M5 6l2 2M27 6l-2 2M5 28l2-2M27 28l-2-2'),
      {
        d: formatEllipse(34, 72, 2) + formatEllipse(51, 72, 2) + formatEllipse(68, 72, 2),
        fill: INK_COLOR,
      },
    ],
  },
  {
    slug: 'flower',
    name: 'bunga',
    regions: [
      createRegion('left-leaf', 'green', [31, 59], 'M50 69Q24 72 17 51Q42 48 50 69Z'),
      createRegion('right-leaf', 'green', [69, 59], 'M50 69Q76 72 83 51 58 48 50 69Z'),
      createRegion(
        'petals',
        'pink',
        [34, 20],
        'M58.5 14.3A8.7 8.7 0 1 1 67 29A8.7 8.7 0 1 1 58.5 43.7A8.7 8.7 0 1 1 41.5 43.7A8.7 8.7 0 1 1 33 29A8.7 8.7 0 1 1 41.5 14.3A8.7 8.7 0 1 1 58.5 14.3Z',
      ),
      createRegion('center', 'yellow', [50, 29], formatEllipse(50, 29, 12)),
      createRegion('pot', 'brown', [46, 85], 'M28 73H72V82H68L64 97H36L32 82H28Z'),
    ],
    details: [
      ...createFace(50, 27, 5, 1.9),
      createLine('M50 55V73M32 82H68M50 69L29 57M50 69L71 57'),
    ],
  },
  {
    slug: 'truck',
    name: 'truk',
    regions: [
      createRegion('load', 'brown', [69, 27], 'M44 38Q50 20 60 24Q68 12 77 23Q88 22 92 38Z'),
      createRegion('cargo-bed', 'yellow', [56, 52], 'M40 36H96V66Q96 72 90 72H40Z'),
      createRegion(
        'cab',
        'red',
        [12, 57],
        'M40 72H8Q4 72 4 68V50L11 30Q13 26 18 26H36Q40 26 40 30Z',
      ),
      createRegion('window', 'blue', [24, 41], 'M12 49L18 33H34V49Z'),
      createRegion('front-wheel', 'gray', [23, 74], formatEllipse(23, 74, 12)),
      createRegion('rear-wheel', 'gray', [75, 74], formatEllipse(75, 74, 12)),
    ],
    details: [
      { d: formatEllipse(23, 74, 3.5) + formatEllipse(75, 74, 3.5), fill: INK_COLOR },
      createLine('M29 55h5M48 46H88M48 55H88M4 56h5v5H4'),
    ],
  },
  {
    slug: 'ketupat',
    name: 'ketupat',
    regions: [
      createRegion(
        'ribbons',
        'green',
        [65, 83],
        'M26 58Q6 68 8 88Q25 80 26 58ZM26 58Q42 68 40 88Q24 80 26 58ZM74 70Q54 78 56 97Q73 91 74 70ZM74 70Q94 78 92 97Q75 91 74 70Z',
      ),
      createRegion(
        'left-warp',
        'green',
        [26, 24],
        'M26 16l8 8-8 8-8-8ZM10 32l8 8-8 8-8-8ZM26 32l8 8-8 8-8-8ZM42 32l8 8-8 8-8-8ZM26 48l8 8-8 8-8-8Z',
      ),
      createRegion(
        'left-weft',
        'yellow',
        [34, 48],
        'M18 24l8 8-8 8-8-8ZM34 24l8 8-8 8-8-8ZM18 40l8 8-8 8-8-8ZM34 40l8 8-8 8-8-8Z',
      ),
      createRegion(
        'right-warp',
        'yellow',
        [74, 36],
        'M74 28l8 8-8 8-8-8ZM58 44l8 8-8 8-8-8ZM74 44l8 8-8 8-8-8ZM90 44l8 8-8 8-8-8ZM74 60l8 8-8 8-8-8Z',
      ),
      createRegion(
        'right-weft',
        'green',
        [82, 60],
        'M66 36l8 8-8 8-8-8ZM82 36l8 8-8 8-8-8ZM66 52l8 8-8 8-8-8ZM82 52l8 8-8 8-8-8Z',
      ),
    ],
    details: [createLine('M26 16Q34 8 50 9Q70 12 74 28M50 9C36 -2 64 -2 50 9')],
  },
  {
    slug: 'cat',
    name: 'kucing',
    regions: [
      createRegion(
        'tail',
        'brown',
        [86, 56],
        'M62 92C94 96 98 70 92 54C88 44 76 48 80 58C85 72 82 82 62 80Z',
      ),
      createRegion(
        'body',
        'orange',
        [28, 87],
        'M30 50Q16 70 20 86Q10 96 26 96H62Q78 96 68 86Q72 70 58 50Z',
      ),
      createRegion('belly', 'white', [44, 73], formatEllipse(44, 73, 12, 13)),
      createRegion(
        'ears',
        'brown',
        [23, 12],
        'M18 28Q14 14 18 4Q32 6 40 18ZM70 28Q74 14 70 4Q56 6 48 18Z',
      ),
      createRegion('head', 'orange', [44, 36], formatEllipse(44, 36, 29, 22)),
    ],
    details: [
      ...createEye(33, 33, 3.5),
      ...createEye(55, 33, 3.5),
      { d: 'M40.5 39H47.5L44 43.5Z', fill: INK_COLOR },
      createLine(
        'M37 46Q42 50 44 43Q46 50 51 46M25 41L8 39M26 45L10 50M63 41L80 39M62 45L76 48M36 96Q39 88 31 87M52 96Q49 88 57 87M44 15v7M38 16l1 5M50 16l-1 5',
      ),
    ],
  },
  {
    slug: 'tumpeng',
    name: 'tumpeng',
    regions: [
      createRegion('tray', 'brown', [40, 90], 'M5 76H95L90 92Q50 101 10 92Z'),
      createRegion(
        'leaf',
        'green',
        [17, 79],
        'M2 76L9 70L6 63L18 63H82L94 63L91 70L98 76L88 78L86 85L76 81L69 87L60 83L50 88L40 83L31 87L24 81L14 85L12 78Z',
      ),
      createRegion('rice', 'yellow', [50, 49], 'M40 27H60L77 71Q50 80 23 71Z'),
      createRegion('tip', 'green', [50, 23], 'M50 3L61 28Q50 33 39 28Z'),
      createRegion(
        'tomatoes',
        'red',
        [19, 63],
        formatEllipse(18, 66, 8) + formatEllipse(82, 66, 8) + formatEllipse(50, 74, 7),
      ),
      createRegion(
        'eggs',
        'white',
        [34, 72],
        formatEllipse(34, 72, 8, 6.5) + formatEllipse(66, 72, 8, 6.5),
      ),
    ],
    details: [
      createLine(
        'M46 39l2 2M55 44l-2 2M41 51l2 2M58 55l2 2M50 54v3M15 63l3 2 3-2M79 63l3 2 3-2M47 71l3 2 3-2',
      ),
      createLine(formatEllipse(34, 72, 2.5) + formatEllipse(66, 72, 2.5)),
    ],
  },
];
