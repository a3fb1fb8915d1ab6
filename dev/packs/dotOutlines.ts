import { formatEllipse } from '@/geometry/shapePaths';
import type { Art } from '@/types/worksheets';

const formatStar = (x: number, y: number) =>
  `M${x} ${y}l4.3 9.3 10 1-7.4 7 2 9.8-8.9-5-8.9 5 2-9.8-7.4-7 10-1Z`;
const formatKawung = (x: number, y: number) =>
  `M${x} ${y}q9 0 8 8q-8 1-8-8q0 9-8 8q-1-8 8-8q-9 0-8-8q8-1 8 8q0-9 8-8q1 8-8 8Z`;

function drawFace(x: number, y: number): Art {
  return [
    ['solid', formatEllipse(x - 7, y, 2.2) + formatEllipse(x + 7, y, 2.2)],
    ['line', `M${x - 5} ${y + 7}q5 5 10 0`],
  ];
}

/** `dots` lists "x y" pairs in joining order, in the line art square. `art` is drawn beforehand. */
export const DOT_OUTLINES = {
  pensil: {
    dots: '38 5,62 5,66 18,66 44,66 70,50 96,34 70,34 44,34 18',
    art: [
      ['line', 'M34 18H66M34 24H66M34 70q5 6 11 0q5 6 10 0q6 6 11 0M44 86H56'],
      ...drawFace(50, 42),
    ],
  },
  cemara: {
    dots: '50 6,69 32,59 32,81 57,67 57,92 82,57 82,57 96,43 96,43 82,8 82,33 57,19 57,41 32,31 32',
    art: [
      [
        'shape',
        formatEllipse(50, 23, 3.5) +
          formatEllipse(42, 46, 4) +
          formatEllipse(58, 48, 4) +
          formatEllipse(32, 73, 4) +
          formatEllipse(50, 66, 4) +
          formatEllipse(68, 73, 4),
      ],
    ],
  },
  terompet: {
    dots: '6 44,30 44,56 38,76 26,90 12,90 88,76 74,56 62,30 56,6 56',
    art: [['line', 'M14 44V56M30 44q4 6 0 12M43 41q5 9 0 18M56 38q6 12 0 24M76 26q9 24 0 48']],
  },
  lampion: {
    dots: '36 18,64 18,82 29,90 47,82 65,64 76,36 76,18 65,10 47,18 29',
    art: [
      ['shape', 'M40 11H60V18H40ZM40 76H60V82H40ZM47 86h6l3 13H44Z'],
      ['line', 'M50 1V11M50 18V76M50 82v4M43 18C20 30 20 64 43 76M57 18C80 30 80 64 57 76'],
    ],
  },
  ketupat: {
    dots: '50 6,69 25,88 44,69 63,50 82,31 63,12 44,31 25',
    art: [
      [
        'line',
        'M40.5 15.5l38 38M31 25L69 63M21.5 34.5l38 38M59.5 15.5l-38 38M69 25L31 63M78.5 34.5l-38 38',
      ],
      ['shape', 'M49 82Q32 82 22 98Q38 94 49 82ZM51 82Q68 82 78 98Q62 94 51 82Z'],
    ],
  },
  daun: {
    dots: '90 8,90 32,83 54,68 72,46 82,22 78,16 56,24 35,42 19,66 10',
    art: [['line', 'M6 82Q16 83 22 78L76 23M36 64L33 42M36 64L58 67M52 47L51 27M52 47L73 49']],
  },
  teratai: {
    dots: '50 10,63 36,82 22,79 50,95 53,80 73,50 80,20 73,5 53,21 50,18 22,37 36',
    art: [
      [
        'line',
        'M63 36Q68 62 50 80Q32 62 37 36M79 50Q72 72 50 80Q28 72 21 50M8 92q7 5 14 0t14 0t14 0t14 0t14 0t14 0',
      ],
    ],
  },
  perisai: {
    dots: '50 5,68 13,88 14,87 46,75 75,50 95,25 75,13 46,12 14,32 13',
    art: [
      ['line', 'M50 5V95M13 46H87'],
      ['shape', 'M31 27H69V48Q67 64 50 72Q33 64 31 48Z'],
      ['shape', formatStar(50, 32)],
    ],
  },
  tas: {
    dots: '34 16,66 16,79 28,83 48,83 70,80 93,50 95,20 93,17 70,17 48,21 28',
    art: [
      ['shape', 'M39 16C39 0 61 0 61 16H56C56 7 44 7 44 16ZM30 58H70V80q0 5-5 5H35q-5 0-5-5Z'],
      ['line', 'M30 66H70M62 66v7'],
      ...drawFace(50, 36),
    ],
  },
  bendera: {
    dots: '22 12,39 7,57 13,75 19,93 13,93 36,93 60,75 66,57 60,39 54,22 59',
    art: [
      ['shape', `M8 7h4V93H8ZM1 93H19v6H1Z${formatEllipse(10, 4, 3)}`],
      ['line', 'M12 13L22 12M12 58L22 59M22 35L39 30L75 42L93 36'],
    ],
  },
  piala: {
    dots: '24 8,50 8,76 8,74 30,66 50,55 60,55 76,72 84,72 95,28 95,28 84,45 76,45 60,34 50,26 30',
    art: [
      ['line', 'M75.5 14C98 10 96 42 69 43M24.5 14C2 10 4 42 31 43M28 84H72'],
      ['shape', formatStar(50, 17)],
    ],
  },
  batik: {
    dots: '38 10,50 20,62 10,80 17,95 42,83 51,73 40,73 92,27 92,27 40,17 51,5 42,20 17',
    art: [['shape', [40, 60].flatMap((x) => [36, 57, 78].map((y) => formatKawung(x, y))).join('')]],
  },
  buku: {
    dots: '50 24,70 15,93 19,93 50,93 80,70 76,50 86,30 76,7 80,7 50,7 19,30 15',
    art: [
      ['line', 'M50 24V86M58 36q13-7 27-3M58 48q13-7 27-3M58 60q13-7 27-3'],
      ['shape', formatStar(28, 33)],
    ],
  },
  hati: {
    dots: '50 28,62 13,80 12,93 27,90 49,73 71,50 92,27 71,10 49,7 27,20 12,38 13',
    art: drawFace(50, 50),
  },
} satisfies Record<string, { dots: string; art: Art }>;
