import { formatEllipse } from '@/geometry/shapePaths';
import type { DotPicture } from '@/types/items/dots';
import { createFace, createLine, createOutlinedShape, PAPER_COLOR } from '../lineArt';
import { FILLS } from './palette';

export const TEN_DOT_PICTURES: readonly DotPicture[] = [
  {
    slug: 'star',
    name: 'bintang',
    outline: 'M50 8|L63 36|L93 40|L71 61|L77 91|L50 76|L23 91|L29 61|L7 40|L37 36|L50 8',
    fill: FILLS.yellow,
    patches: [38, 62].map((x) => ({ d: formatEllipse(x, 57, 3.5, 2.5), fill: FILLS.orange })),
    details: createFace(50, 50, 8),
  },
  {
    slug: 'umbrella',
    name: 'payung',
    outline:
      'M6 54|Q7 41 14 31|Q21 21 31 16|Q40 12 50 12|Q60 12 69 16|Q79 21 86 31|Q93 41 94 54|Q83 44 72 54|Q61 44 50 54|Q39 44 28 54|Q17 44 6 54',
    background: [
      createOutlinedShape(
        'M48 7a2 2 0 0 1 4 0V84a10 10 0 0 1-20 0a2 2 0 0 1 4 0a6 6 0 0 0 12 0Z',
        FILLS.brown,
      ),
    ],
    fill: FILLS.red,
    patches: [
      createOutlinedShape('M50 12Q30 26 28 54Q39 44 50 54Z', FILLS.yellow),
      createOutlinedShape('M50 12Q70 26 72 54Q61 44 50 54Z', FILLS.blue),
    ],
    details: ['14 68', '72 70', '86 78'].map((position) =>
      createOutlinedShape(`M${position}c6 8 2 10 0 10s-6-2 0-10Z`, FILLS.sky),
    ),
  },
  {
    slug: 'car',
    name: 'mobil',
    outline:
      'M7 71|V57Q7 50 11 48|L18 45Q21 33 27 28|Q33 23 45 23|Q57 23 63 28|Q70 35 74 45|Q90 47 93 54|V71|H59|H41|H7',
    fill: FILLS.red,
    patches: [createOutlinedShape('M93 55H87a3.5 3.5 0 0 0 0 7H93Z', FILLS.yellow)],
    details: [
      createOutlinedShape('M26 46Q29 32 43 31V46ZM49 31Q62 32 66 46H49Z', FILLS.sky),
      createLine('M50 53h6M30 53h6'),
      ...[24, 76].flatMap((x) => [
        createOutlinedShape(formatEllipse(x, 72, 9.5), FILLS.slate),
        createOutlinedShape(formatEllipse(x, 72, 4), FILLS.silver),
      ]),
    ],
  },
  {
    slug: 'rocket',
    name: 'roket',
    outline:
      'M50 6|Q61 14 65 27|Q69 39 67 53|Q83 61 83 82|L62 72|Q62 85 50 94|Q38 85 38 72|L17 82|Q17 61 33 53|Q31 39 35 27|Q39 14 50 6',
    fill: FILLS.silver,
    patches: [
      createOutlinedShape(
        'M50 6Q61 14 65 27H35Q39 14 50 6ZM67 53Q83 61 83 82L62 72ZM33 53Q17 61 17 82L38 72Z',
        FILLS.red,
      ),
      createOutlinedShape('M62 72Q62 85 50 94Q38 85 38 72Z', FILLS.orange),
      { d: 'M56 73Q56 81 50 86Q44 81 44 73Z', fill: FILLS.yellow },
    ],
    details: [
      createOutlinedShape(formatEllipse(50, 42, 8), FILLS.blue),
      createLine('M50 57V66'),
      ...['14 16', '86 24'].map((position) =>
        createOutlinedShape(`M${position}q1 6 6 7q-5 1-6 7q-1-6-6-7q5-1 6-7Z`, FILLS.yellow),
      ),
    ],
  },
  {
    slug: 'shirt',
    name: 'baju',
    outline: 'M38 14|Q50 28 62 14|L79 21|L94 41|L81 52L73 44|V88|H27|V44|L19 52L6 41|L21 21|L38 14',
    fill: FILLS.blue,
    patches: [
      { d: 'M27 60H73V66H27ZM27 73H73V79H27Z', fill: PAPER_COLOR },
      createOutlinedShape('M38 14Q50 28 62 14L67 16Q50 38 33 16Z', FILLS.yellow),
    ],
    details: [createOutlinedShape('M52 38H63V47Q57.5 53 52 47Z', FILLS.yellow)],
  },
  {
    slug: 'mushroom',
    name: 'jamur',
    outline:
      'M50 9|Q66 9 77 19|Q92 32 93 50|Q90 58 64 57|Q69 72 69 84|Q66 92 50 92|Q34 92 31 84|Q31 72 36 57|Q10 58 7 50|Q8 32 23 19|Q34 9 50 9',
    fill: FILLS.red,
    patches: [
      createOutlinedShape('M64 57Q69 72 69 84Q66 92 50 92Q34 92 31 84Q31 72 36 57Z', FILLS.cream),
    ],
    details: [
      createOutlinedShape(
        formatEllipse(50, 32, 9) + formatEllipse(26, 40, 6) + formatEllipse(74, 40, 6),
        PAPER_COLOR,
      ),
      ...createFace(50, 71, 7, 2.5),
    ],
  },
];
