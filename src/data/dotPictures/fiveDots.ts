import { formatEllipse } from '@/geometry/shapePaths';
import type { DotPicture } from '@/types/items/dots';
import {
  createEye,
  createFace,
  createLine,
  createOutlinedShape,
  INK_COLOR,
  PAPER_COLOR,
} from '../lineArt';
import { FILLS } from './palette';

export const FIVE_DOT_PICTURES: readonly DotPicture[] = [
  {
    slug: 'house',
    name: 'rumah',
    outline: 'M50 8|L92 46|H82V90|H18|V46H8|L50 8',
    fill: FILLS.cream,
    patches: [{ d: 'M50 8L92 46H8Z', fill: FILLS.red }, createLine('M18 46H82')],
    details: [
      createOutlinedShape('M30 90V66a9 9 0 0 1 18 0V90Z', FILLS.brown),
      createOutlinedShape('M57 57H74V74H57Z', FILLS.sky),
      createOutlinedShape(formatEllipse(50, 32, 6), FILLS.sky),
      createLine('M65.5 57V74M57 65.5H74M43 75v2'),
    ],
  },
  {
    slug: 'fish',
    name: 'ikan',
    outline:
      'M7 50|C14 34 26 24 42 24|C56 24 66 34 73 44Q82 31 93 28|Q86 50 93 72|Q82 69 73 56C66 66 56 76 42 76|C26 76 14 66 7 50',
    fill: FILLS.orange,
    patches: [
      { d: 'M73 44Q82 31 93 28Q86 50 93 72Q82 69 73 56Z', fill: FILLS.red },
      createOutlinedShape(
        'M33 25Q46 7 64 15Q60 23 62 31Q49 21 33 25ZM40 76Q47 89 60 86Q58 79 59 71Q50 77 40 76Z',
        FILLS.red,
      ),
    ],
    details: [
      ...createEye(25, 44, 3.5),
      createLine('M35 36Q42 50 35 64M18 57Q23 61 27 57'),
      createOutlinedShape('M46 51Q54 41 61 43Q63 51 60 59Q52 59 46 51Z', FILLS.yellow),
    ],
  },
  {
    slug: 'balloon',
    name: 'balon',
    outline:
      'M50 7|C64 7 76 16 78 31|C79 43 75 54 67 62|Q59 71 50 72Q41 71 33 62|C25 54 21 43 22 31|C24 16 36 7 50 7',
    fill: FILLS.red,
    patches: [{ d: 'M30 28Q32 19 41 15', stroke: PAPER_COLOR, strokeWidth: 3 }],
    details: [
      createLine('M50 77C42 84 58 88 49 97'),
      createOutlinedShape('M50 72L55 78H45Z', FILLS.red),
      ...createFace(50, 38, 10),
    ],
  },
  {
    slug: 'ice-cream',
    name: 'es krim',
    outline:
      'M35 12|Q50 2 65 12|C72 18 74 26 73 32C82 35 81 48 71 48|L50 93|L29 48|C19 48 18 35 27 32C26 26 28 18 35 12',
    fill: FILLS.pink,
    patches: [{ d: 'M29 48Q36 54 43 48Q50 54 57 48Q64 54 71 48L50 93Z', fill: FILLS.tan }],
    details: [
      createLine('M29 48Q36 54 43 48Q50 54 57 48Q64 54 71 48'),
      createLine('M39 58L55 74M50 57L59 66M61 58L45 74M50 57L41 66', FILLS.brown),
      ...createFace(50, 29, 9),
    ],
  },
  {
    slug: 'apple',
    name: 'apel',
    outline:
      'M50 29|C64 19 84 23 87 45|C90 66 78 88 65 90|Q56 91 50 87Q44 91 35 90|C22 88 10 66 13 45|C16 23 36 19 50 29',
    background: [
      createOutlinedShape('M48 31Q49 18 42 10L47 7Q54 17 52 31Z', FILLS.brown),
      createOutlinedShape('M53 18Q57 3 75 6Q71 21 53 18Z', FILLS.green),
    ],
    fill: FILLS.red,
    patches: [{ d: 'M21 46Q23 35 32 33', stroke: PAPER_COLOR, strokeWidth: 3 }],
    details: createFace(50, 55, 13, 3.5),
  },
  {
    slug: 'watermelon',
    name: 'semangka',
    outline: 'M7 30|H50|H93|C93 50 84 66 70 73|Q50 83 30 73|C16 66 7 50 7 30',
    fill: FILLS.green,
    patches: [
      { d: 'M13 30H87A37 42 0 0 1 13 30Z', fill: FILLS.cream },
      { d: 'M17 30H83A33 38 0 0 1 17 30Z', fill: FILLS.red },
    ],
    details: ['28 39', '40 43', '60 43', '72 39', '36 53', '50 55', '64 53'].map((position) => ({
      d: `M${position}c4 5 1 6 0 6s-4-1 0-6Z`,
      fill: INK_COLOR,
    })),
  },
];
