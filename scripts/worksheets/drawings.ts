import { formatEllipse, formatRoundedRect } from '@/geometry/shapePaths';
import type { Art } from '@/types/worksheets';
import { createRange } from '@/utils/array';
import {
  drawFace,
  drawLines,
  drawPortrait,
  drawShapes,
  drawSolid,
  formatRosette,
  movePath,
} from './drawingParts';

const STAR = 'M0-10L2.9-3.8 9.5-3.1 4.6 1.5 5.9 8.1 0 4.8-5.9 8.1-4.6 1.5-9.5-3.1-2.9-3.8Z';
const KAWUNG_PETAL = 'M1 1C9 0 17 7 15 15C7 17 0 9 1 1Z';
const PETAL = 'M0 0C-6-4-4-11 0-11S6-4 0 0Z';
const COLLAR = 'M41 62L50 74L40 78L34 66ZM59 62L50 74L60 78L66 66Z';

/** Pictures that the icon set lacks, in the line art square. */
export const DRAWINGS = {
  anak: drawPortrait(
    [],
    drawShapes(
      'M30 38C20 4 80 4 70 38L65 27L58 31L54 25L46 30L42 25L35 30Z',
      COLLAR,
      'M50 74L55 90L50 95L45 90Z',
    ),
  ),
  angklung: [
    ...drawShapes(
      ...[20, 48, 76].map((x, index) => formatRoundedRect(x, 3 + index * 9, 4, 84 - index * 9, 2)),
    ),
    ...drawShapes(formatRoundedRect(15, 19, 42, 4, 2), formatRoundedRect(43, 35, 42, 4, 2)),
    ...drawShapes(
      'M29 14h6V42q0 8 8 9V80H29Z',
      'M58 30h5V53q0 7 7 8V80H58Z',
      'M33 80h6v6h-6ZM61 80h6v6h-6Z',
      formatRoundedRect(9, 85, 82, 12, 5),
    ),
    drawLines('M29 73H43M58 74H70M18 85v12M82 85v12'),
  ],
  awan: drawShapes(
    'M22 74C0 74 0 44 21 44C21 20 55 15 64 36C75 30 85 38 84 48C101 52 99 74 82 74Z',
  ),
  ayah: drawPortrait(
    [],
    [
      ...drawShapes('M30 38C22 18 34 8 46 10C66 4 78 20 70 38L65 26Q50 32 38 24Z', COLLAR),
      drawLines('M50 74V97'),
    ],
  ),
  batik: [
    ...drawShapes(
      'M37 10L18 17L3 46L19 54L25 43V93H75V43L81 54L97 46L82 17L63 10Z',
      'M37 10L50 24L40 31L32 12ZM63 10L50 24L60 31L68 12Z',
    ),
    drawLines('M50 24V93M6 40L22 48M94 40L78 48'),
    ...drawShapes(
      ...[37.5, 62.5].flatMap((x) =>
        [43, 62, 81].map((y) => formatRosette(KAWUNG_PETAL, 4, x, y, 0.5)),
      ),
    ),
  ],
  beduk: [
    ...drawShapes(
      'M27 58L73 97H83L37 58Z',
      'M73 58L27 97H17L63 58Z',
      'M24 13Q54 4 82 14C97 20 97 60 82 66Q54 76 24 67Z',
      formatEllipse(24, 40, 18, 27),
      formatEllipse(23, 40, 12, 20),
    ),
    drawLines('M37 10C54 20 54 60 37 70M72 11C86 22 86 58 72 69'),
    drawSolid(
      [
        [40, 20],
        [45, 33],
        [45, 47],
        [40, 60],
      ]
        .map(([x = 0, y = 0]) => formatEllipse(x, y, 1.4))
        .join(''),
    ),
  ],
  bendera: [
    ...drawShapes(
      'M20 13C44 3 64 23 94 12V58C64 69 44 49 20 59Z',
      'M15 9h5V90h-5Z',
      formatEllipse(17.5, 7, 4.5),
      formatRoundedRect(5, 89, 25, 8, 2),
    ),
    drawLines('M20 36C44 26 64 46 94 35'),
  ],
  beringin: [
    ...drawShapes(
      'M42 55C44 76 42 88 30 95H70C58 88 56 76 58 55Z',
      'M14 62C-2 58 0 38 13 36C10 22 24 12 34 17C40 2 60 2 66 17C76 12 90 22 87 36C100 38 102 58 86 62Q74 68 62 62Q50 68 38 62Q26 68 14 62Z',
    ),
    drawLines('M16 63V80M24 65V87M32 64V78M68 64V78M76 65V87M84 63V80'),
  ],
  burung: [
    drawLines('M44 78V93m-7 0h12M58 78V93m-5 0h12'),
    ...drawShapes(
      'M17 25L3 33L17 39Z',
      'M15 32C15 6 54 4 55 32Q58 44 74 42L96 30C96 62 78 81 51 81C26 81 13 62 15 32Z',
      'M38 50Q58 46 78 53C68 74 40 72 38 50Z',
    ),
    drawSolid(formatEllipse(29, 28, 3.2)),
  ],
  canting: [
    ...drawShapes(
      'M29 62C16 62 9 68 5 82L9 83C13 73 18 69 30 70Z',
      'M50 54L88 17a5 5 0 0 1 8 8L56 63Z',
      'M25 52C19 84 63 84 57 52Z',
      formatEllipse(41, 52, 16, 6),
    ),
    drawLines('M61 43l7 8M65 39.5l7 8M7 89q8 8 16 2t16 0t16 0'),
  ],
  daun: [
    ...drawShapes('M20 80C2 38 40 10 92 8C92 60 62 98 20 80Z'),
    drawLines('M7 93L76 24M34 66L32 42M34 66L58 69M50 50L49 29M50 50L71 52'),
  ],
  gunung: [
    ...drawShapes(
      formatEllipse(66, 30, 11),
      'M48 86L73 43Q77 37 81 43L98 86Z',
      'M2 86L32 22Q40 26 47 22L80 86Z',
    ),
    drawLines('M22 43L30 51L38 42L47 52L57 41'),
  ],
  guru: drawPortrait(drawShapes('M24 60C16-6 84-6 76 60Q50 68 24 60Z'), [
    ...drawShapes(
      'M29 38C24 4 76 4 71 38Q62 33 58 23Q48 33 29 38Z',
      formatEllipse(42.5, 41, 6.3) + formatEllipse(57.5, 41, 6.3),
      'M50 80Q40 73 29 76V93Q40 91 50 96Q60 91 71 93V76Q60 73 50 80Z',
    ),
    drawLines('M50 80V96'),
  ]),
  ibu: drawPortrait(
    [],
    [
      ...drawShapes(
        'M50 7C72 7 77 28 75 48C75 60 78 68 82 76Q62 84 50 93Q38 84 18 76C22 68 25 60 25 48C23 28 28 7 50 7Z',
        formatEllipse(50, 40, 17.5, 20.5),
        formatRosette(PETAL, 5, 66, 71, 0.5),
        formatEllipse(66, 71, 1.5),
      ),
      drawLines('M35 30Q50 23 65 30M36 66Q44 74 55 72'),
    ],
  ),
  kalender: [
    ...drawShapes(
      formatRoundedRect(12, 13, 76, 82, 7),
      ...[26, 47, 68].map((x) => formatRoundedRect(x, 4, 6, 18, 3)),
      'M37 53L50 42H58V85H47V56L42 60Z',
    ),
    drawLines('M12 32H88'),
  ],
  kartini: drawPortrait(drawShapes(formatEllipse(69, 48, 12), formatEllipse(50, 32, 23, 25)), [
    ...drawShapes(
      'M42 63L50 80V97H43C42 84 35 76 35 66ZM58 63L50 80V97H57C58 84 65 76 65 66Z',
      'M50 19C46 28 38 32 29 37C20 2 80 2 71 37C62 32 54 28 50 19Z',
      formatRosette(PETAL, 5, 76, 36, 0.65),
      formatEllipse(76, 36, 1.8),
      formatEllipse(50, 81, 3.5),
      formatEllipse(50, 91, 2.8),
      formatEllipse(30.5, 48, 2),
    ),
    drawLines('M50 11v8'),
  ]),
  kawung: [
    ...drawShapes('M2 2H98V98H2Z'),
    ...[18, 50, 82].flatMap((x) =>
      [18, 50, 82].flatMap((y) =>
        drawShapes(
          formatRosette(KAWUNG_PETAL, 4, x, y),
          [-9, 9]
            .flatMap((offsetX) =>
              [-9, 9].map((offsetY) => formatEllipse(x + offsetX, y + offsetY, 2)),
            )
            .join(''),
          formatEllipse(x, y, 2.5),
        ),
      ),
    ),
  ],
  'kembang api': drawShapes(
    formatRosette('M0-14C-2-22-5-30-4-34a4 4 0 0 1 8 0C5-30 2-22 0-14Z', 8, 50, 50),
    formatRosette(movePath(STAR, 16, -38.5, 22, 0.65), 8, 50, 50),
    movePath(STAR, 50, 50),
  ),
  kerupuk: [
    drawLines('M50 2V24'),
    ...drawShapes(
      `M50 22${createRange(1, 12)
        .map(
          (index) =>
            `A11 11 0 0 1 ${(50 + 35 * Math.sin((index * Math.PI) / 6)).toFixed(1)} ${(57 - 35 * Math.cos((index * Math.PI) / 6)).toFixed(1)}`,
        )
        .join('')}Z`,
      formatRosette(formatEllipse(0, -22, 4, 7), 8, 50, 57),
      formatEllipse(50, 57, 7),
    ),
  ],
  ketupat: [
    ...drawShapes(
      'M50 76C44 86 34 86 28 97C42 94 50 90 53 78Z',
      'M48 78C54 88 60 94 74 97C66 88 58 86 53 75Z',
      'M48 18C46 8 54 2 66 3C58 6 54 10 53 18Z',
      'M50 13L85 48L50 83L15 48Z',
    ),
    drawLines(
      createRange(1, 3)
        .map(
          (index) =>
            `M${50 - index * 8.75} ${13 + index * 8.75}l35 35M${50 + index * 8.75} ${13 + index * 8.75}l-35 35`,
        )
        .join(''),
    ),
  ],
  mata: [
    ...drawShapes('M4 55C28 20 72 20 96 55C72 86 28 86 4 55Z', formatEllipse(50, 53, 20)),
    drawSolid(formatEllipse(50, 53, 10)),
    ['mask', formatEllipse(54, 49, 3.5)],
    drawLines('M17 41L10 32M32 32L28 21M50 29V17M68 32L72 21M83 41L90 32'),
  ],
  matahari: [
    ...drawShapes(formatRosette('M-7-31L0-47L7-31Z', 10, 50, 50), formatEllipse(50, 50, 27)),
    ...drawFace(50, 47),
  ],
  monas: drawShapes(
    'M50 2C57 9 58 15 53 19H47C42 14 46 9 50 2Z',
    'M46 24H54L57 72H43Z',
    'M41 19H59L56 25H44Z',
    'M38 80H62V91H38Z',
    'M16 69H84V73Q68 76 62 84H38Q32 76 16 73Z',
    'M12 90H88L94 97H6Z',
  ),
  pahlawan: drawPortrait(
    [],
    [
      ...drawShapes(COLLAR, 'M57 83h12v9H57Z', 'M30 30L33 9Q50 4 67 9L70 30Q50 25 30 30Z'),
      drawLines('M50 74V97M57 87.5h12'),
    ],
  ),
  papan: [
    ...drawShapes(
      'M26 66L17 97h7L33 66ZM74 66L83 97H76L67 66Z',
      formatRoundedRect(4, 8, 92, 62, 4),
      'M10 14H90V64H10Z',
    ),
    drawLines(
      'M17 51L26 27L35 51M20 43H32M43 27V51h7a6.5 6.5 0 0 0 0-13H43h6a5.5 5.5 0 0 0 0-11ZM82 31A11 12 0 1 0 82 47',
    ),
  ],
  penjor: [
    ...drawShapes(
      ...[38, 51, 64].map((y) => `M28 ${y}q-14 0-14 12q10-2 14-12q16 0 16 12q-12-2-16-12Z`),
      'M25 97V40C25-6 78-6 76 34H73C73-1 31-1 31 40V97Z',
      'M18 79H38V91H18Z',
      'M74.5 50L63 78l8-4l3.5 10L78 74l8 4Z',
      'M74.5 33L85 45L74.5 57L64 45Z',
      formatEllipse(74.5, 45, 3.5),
    ),
  ],
  qila: drawPortrait(
    drawShapes(
      'M32 24C10 16 8 44 12 56C24 52 26 40 32 34ZM68 24C90 16 92 44 88 56C76 52 74 40 68 34Z',
    ),
    drawShapes(
      'M30 38C22 4 78 4 70 38Q58 34 52 24Q44 34 30 38Z',
      formatEllipse(29, 24, 4) + formatEllipse(71, 24, 4),
      'M50 71C44 84 32 76 38 65ZM50 71C56 84 68 76 62 65Z',
    ),
  ),
  stupa: [
    ...drawShapes(
      'M47 3H53L56 25H44Z',
      'M39 24H61V34H39Z',
      'M17 78C23 66 17 33 50 33S77 66 83 78Z',
      formatRoundedRect(11, 78, 78, 9, 4),
      'M4 87H96V97H4Z',
    ),
    ...drawShapes(
      [
        [38, 44],
        [50, 44],
        [62, 44],
        [32, 60],
        [44, 60],
        [56, 60],
        [68, 60],
      ]
        .map(([x, y]) => `M${x} ${y}l4 6l-4 6l-4-6Z`)
        .join(''),
    ),
  ],
  'telur hias': [
    ...drawShapes(
      'M50 4C70 4 85 38 85 61C85 84 69 96 50 96S15 84 15 61C15 38 30 4 50 4Z',
      ...[29, 50, 71].map((x) => formatEllipse(x, 55, 6)),
    ),
    drawLines(
      'M20.5 34L30 41L40 32L50 41L60 32L70 41L79.5 34M29 19Q50 27 71 19M16 70Q50 80 84 70M22 83Q50 91 78 83',
    ),
  ],
  terompet: [
    ...drawShapes(
      'M4 88L14 78L22 86L12 96Z',
      'M13 77Q44 44 49 17L83 51Q56 56 23 87Z',
      movePath(formatEllipse(0, 0, 25, 8), 66, 34, 45),
    ),
    drawLines('M26 61Q29 71 39 74M39 42Q44 56 58 61M68 14l2-9M80 21l8-8M87 32l9-2'),
  ],
  xilofon: [
    ...drawShapes(
      'M4 20L96 32v5L4 25ZM4 62L96 50v5L4 67Z',
      ...createRange(0, 4).map((index) =>
        formatRoundedRect(9 + index * 17, 8 + index * 4, 14, 70 - index * 8, 4),
      ),
    ),
    drawSolid(
      createRange(0, 4)
        .map(
          (index) =>
            formatEllipse(16 + index * 17, 24 + index * 2, 1.5) +
            formatEllipse(16 + index * 17, 63 - index * 2, 1.5),
        )
        .join(''),
    ),
    ...drawShapes('M24 93L76 80l1 4L25 97Z', formatEllipse(81, 81, 7)),
  ],
} satisfies Record<string, Art>;
