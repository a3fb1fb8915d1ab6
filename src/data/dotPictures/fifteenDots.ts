import { formatEllipse } from '@/geometry/shapePaths';
import type { DotPicture } from '@/types/items/dots';
import { createEye, createLine, createOutlinedShape } from '../lineArt';
import { FILLS } from './palette';

export const FIFTEEN_DOT_PICTURES: readonly DotPicture[] = [
  {
    slug: 'cat',
    name: 'kucing',
    outline:
      'M14 10|Q22 12 29 17|L40 27|Q50 25 60 27|L71 17|Q78 12 86 10|Q89 22 85 36|Q90 45 90 55|Q90 66 84 73|Q78 81 68 85|Q60 88 50 88|Q40 88 32 85|Q22 81 16 73|Q10 66 10 55|Q10 45 15 36|Q11 22 14 10',
    fill: FILLS.orange,
    patches: [
      {
        d: 'M19 18Q27 21 33 29L21 35Q18 27 19 18ZM81 18Q73 21 67 29L79 35Q82 27 81 18Z',
        fill: FILLS.pink,
      },
      { d: formatEllipse(50, 69, 17, 13), fill: FILLS.cream },
      { d: 'M50 29V39M42 30L43 37M58 30L57 37', stroke: FILLS.brown, strokeWidth: 3 },
    ],
    details: [
      ...createEye(35, 52, 4.5),
      ...createEye(65, 52, 4.5),
      createOutlinedShape('M46 61H54L50 66Z', FILLS.pink),
      createLine('M41 70Q47 75 50 66Q53 75 59 70M32 63L19 61M32 68L23 70M68 63L81 61M68 68L77 70'),
    ],
  },
  {
    slug: 'butterfly',
    name: 'kupu-kupu',
    outline:
      'M65 25|Q74 17 85 18|Q95 20 93 34|Q92 42 87 48|L75 56|Q88 62 86 75|Q83 88 69 87|Q56 85 50 72|Q44 85 31 87|Q17 88 14 75|Q12 62 25 56|L13 48|Q8 42 7 34|Q5 20 15 18|Q26 17 35 25|Q45 33 50 44Q55 33 65 25',
    fill: FILLS.purple,
    details: [
      ...[26, 74].map((x) => createOutlinedShape(formatEllipse(x, 37, 7), FILLS.yellow)),
      ...[31, 69].map((x) => createOutlinedShape(formatEllipse(x, 71, 6), FILLS.pink)),
      createLine('M48 28Q47 16 41 11M52 28Q53 16 59 11'),
      createOutlinedShape(formatEllipse(50, 57, 5, 21), FILLS.orange),
      createOutlinedShape(formatEllipse(50, 33, 7), FILLS.orange),
      ...createEye(47, 32, 1.3),
      ...createEye(53, 32, 1.3),
    ],
  },
  {
    slug: 'whale',
    name: 'paus',
    outline:
      'M6 60|Q6 49 12 42|Q19 33 31 33|Q42 33 50 40|Q58 48 64 54|Q74 56 76 43|Q66 37 66 23|Q76 23 81 30|Q85 22 95 21|Q98 36 90 44|Q90 57 84 68|Q78 77 68 82|Q59 86 48 86|Q37 87 28 84|Q18 82 12 75|Q6 69 6 60',
    background: [
      createOutlinedShape(
        'M31 34Q29 20 19 20C12 19 15 9 22 11Q29 13 31 21Q33 13 40 11C47 9 50 19 43 20Q33 20 31 34Z',
        FILLS.sky,
      ),
    ],
    fill: FILLS.blue,
    patches: [{ d: 'M8 68Q40 80 80 73Q68 86 48 86Q16 88 8 68Z', fill: FILLS.sky }],
    details: [
      ...createEye(27, 55, 3.5),
      createLine('M17 65Q26 71 35 65M44 64Q47 76 58 75Q59 68 55 63'),
    ],
  },
  {
    slug: 'tree',
    name: 'pohon',
    outline:
      'M35 93|Q43 84 42 68|Q33 74 26 65|Q12 67 14 53|Q3 45 13 37|Q9 23 22 23|Q22 9 35 13|Q42 2 50 9|Q58 2 65 13|Q78 9 78 23|Q91 23 87 37|Q97 45 86 53|Q88 67 74 65|Q67 74 58 68|Q57 84 65 93|H35',
    fill: FILLS.green,
    patches: [createOutlinedShape('M35 93Q43 84 42 68Q50 73 58 68Q57 84 65 93Z', FILLS.brown)],
    details: [
      createOutlinedShape(
        formatEllipse(32, 42, 4) +
          formatEllipse(50, 28, 4) +
          formatEllipse(68, 40, 4) +
          formatEllipse(51, 52, 4),
        FILLS.red,
      ),
      createLine('M32 38l1-3M50 24l1-3M68 36l1-3M51 48l1-3M50 78v8'),
    ],
  },
  {
    slug: 'duck',
    name: 'bebek',
    outline:
      'M6 33|Q14 32 20 26|Q22 15 32 12|Q42 10 49 17|Q55 24 53 33|Q52 41 47 48|Q58 53 70 51|Q84 49 93 39|Q96 51 92 63|Q89 74 81 81|Q73 88 61 88|H40|Q26 87 20 77|Q15 68 19 58|Q22 51 28 46L23 41|Q10 43 6 33',
    fill: FILLS.yellow,
    patches: [createOutlinedShape('M6 33Q14 32 20 26Q27 33 23 41Q10 43 6 33Z', FILLS.orange)],
    details: [
      ...createEye(35, 27, 3.5),
      createOutlinedShape('M39 63Q56 59 77 62Q73 78 56 78Q42 77 39 63Z', FILLS.orange),
    ],
  },
  {
    slug: 'ship',
    name: 'kapal',
    outline:
      'M6 60|H22|L24 42|H42|L43 24|H59|L60 42|H76|L78 60|H94|L88 74|L79 87|H50|H21|L12 74|L6 60',
    background: [
      createOutlinedShape(
        'M60 14C56 8 64 4 68 7C72 1 82 4 81 9C87 12 82 18 77 16Q68 19 60 14Z',
        FILLS.silver,
      ),
    ],
    fill: FILLS.cream,
    patches: [
      createOutlinedShape('M6 60H94L88 74L79 87H21L12 74Z', FILLS.blue),
      createOutlinedShape('M42 42L43 24H59L60 42Z', FILLS.red),
    ],
    details: [35, 50, 65].flatMap((x) => [
      createOutlinedShape(`M${x - 4} 49h8v6h-8Z`, FILLS.sky),
      createOutlinedShape(formatEllipse(x, 72, 4), FILLS.yellow),
    ]),
  },
];
