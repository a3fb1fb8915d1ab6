import { formatEllipse } from '@/geometry/shapePaths';
import type { DotPicture } from '@/types/items/dots';
import { createEye, createLine, createOutlinedShape, PAPER_COLOR } from '../lineArt';
import { FILLS } from './palette';

export const TWENTY_DOT_PICTURES: readonly DotPicture[] = [
  {
    slug: 'elephant',
    name: 'gajah',
    outline:
      'M15 25|Q21 18 30 17|Q39 16 46 21|L60 25|Q69 24 76 28|Q84 31 88 39|Q91 46 90 55|L88 71|V87|H74|L72 70|Q64 72 56 70|L54 87|H40|L39 69|Q37 57 26 55|Q18 58 20 68Q20 74 24 79|Q17 86 10 80|Q6 70 7 59|Q6 50 8 41|Q9 32 15 25',
    background: [createLine('M89 46Q96 52 96 64')],
    fill: FILLS.gray,
    details: [
      createOutlinedShape('M35 30C48 24 59 32 56 45C54 58 42 60 36 49Q39 40 35 30Z', FILLS.pink),
      ...createEye(23, 37),
      createLine('M22 47Q26 50 30 47'),
    ],
  },
  {
    slug: 'airplane',
    name: 'pesawat',
    outline:
      'M50 5|Q58 8 58 20|V35|L76 44.5|L94 54|V68|L58 58|L57 73|L72 80|V94|L50 90|L28 94|V80|L43 73|L42 58|L6 68|V54|L24 44.5|L42 35|V20|Q42 8 50 5',
    fill: FILLS.blue,
    patches: [
      createOutlinedShape(
        'M50 5Q58 8 58 20V58L57 73L50 90L43 73L42 58V20Q42 8 50 5Z',
        FILLS.silver,
      ),
      createOutlinedShape('M45 19Q50 11 55 19V22Q50 19 45 22Z', FILLS.sky),
    ],
    details: [
      ...[26, 74].map((x) => createOutlinedShape(formatEllipse(x, 55, 3), FILLS.red)),
      createLine('M50 41v2M50 48v2M50 64v4'),
    ],
  },
  {
    slug: 'dinosaur',
    name: 'dinosaurus',
    outline:
      'M5 20|Q6 11 15 8|Q25 4 31 12|Q34 18 34 28|Q34 38 38 44|Q45 40 53 40|Q62 40 68 46|Q74 53 80 57|Q88 60 95 54|Q95 64 88 70|Q82 74 75 75|V91|H61|L60 77|Q52 79 45 77|L43 91|H29|L28 73|Q20 65 19 52|Q18 40 19 28|Q7 29 5 20',
    fill: FILLS.lime,
    details: [
      ...createEye(21, 16, 2.2),
      createLine('M12 22Q15 23 18 21'),
      createOutlinedShape(
        formatEllipse(44, 56, 4) +
          formatEllipse(57, 53, 4.5) +
          formatEllipse(66, 63, 3.5) +
          formatEllipse(53, 66, 3),
        FILLS.green,
      ),
    ],
  },
  {
    slug: 'rabbit',
    name: 'kelinci',
    outline:
      'M50 35|H54Q54 26 57 18|Q59 6 66 6|Q73 8 72 20|Q71 30 66 38|Q75 44 74 53|Q73 62 65 67|Q73 72 73 81|Q83 86 79 94|H64|Q56 95 50 91|Q44 95 36 94|H21|Q17 86 27 81|Q27 72 35 67|Q27 62 26 53|Q25 44 34 38|Q29 30 28 20|Q27 8 34 6|Q41 6 43 18|Q46 26 46 35H50',
    fill: FILLS.silver,
    patches: [
      { d: 'M59 34Q59 14 66 12Q70 22 62 35ZM41 34Q41 14 34 12Q30 22 38 35Z', fill: FILLS.pink },
      { d: formatEllipse(50, 80, 11, 9), fill: PAPER_COLOR },
      createLine('M35 67Q50 73 65 67'),
    ],
    details: [
      ...createEye(41, 50),
      ...createEye(59, 50),
      createOutlinedShape('M47 55H53L50 58Z', FILLS.pink),
      createLine('M44 61Q48 65 50 58Q52 65 56 61M39 76Q41 86 46 80M61 76Q59 86 54 80'),
    ],
  },
  {
    slug: 'turtle',
    name: 'kura-kura',
    outline:
      'M6 69|L13 56|Q13 48 18 40|Q22 32 30 28|Q37 24 45 25|Q53 25 59 31|Q66 36 69 46|Q71 39 74 33|Q80 26 88 30|Q95 33 95 42|Q94 51 86 54|Q80 57 74 64|Q80 74 77 83|H63|L61 69|H47.5|H34|L32 83|H18|Q16 75 20 68|L6 69',
    fill: FILLS.lime,
    patches: [
      createOutlinedShape(
        'M13 56Q13 48 18 40Q22 32 30 28Q37 24 45 25Q53 25 59 31Q66 36 69 46L73 60Q44 69 13 60Z',
        FILLS.green,
      ),
    ],
    details: [
      createOutlinedShape('M36 37H49L55 46L49 56H36L30 46Z', FILLS.tan),
      createLine(
        'M36 37L33 32M49 37L53 32M55 46H63M49 56L53 61M36 56L32 61M30 46H22M83 47Q86 49 89 47',
      ),
      ...createEye(83, 40, 2.3),
    ],
  },
  {
    slug: 'castle',
    name: 'istana',
    outline:
      'M7 92|V68|V45|L16.5 22|L26 45|V59|H40|V38|L50 16|L60 38|V59|H74|V45|L83.5 22|L93 45|V68|V92|H72|H50|H28|H7',
    background: [createOutlinedShape('M50 16V2L62 6L50 10Z', FILLS.yellow)],
    fill: FILLS.cream,
    patches: [
      createOutlinedShape(
        'M7 45L16.5 22L26 45ZM40 38L50 16L60 38ZM74 45L83.5 22L93 45Z',
        FILLS.red,
      ),
      createLine('M26 59V92M74 59V92'),
    ],
    details: [
      createOutlinedShape('M40 92V79a10 10 0 0 1 20 0V92Z', FILLS.brown),
      ...['13.5 61', '47 53', '80.5 61'].map((position) =>
        createOutlinedShape(`M${position}v-6a3 3 0 0 1 6 0v6Z`, FILLS.blue),
      ),
    ],
  },
];
