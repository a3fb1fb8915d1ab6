import { formatRelativeEllipse } from '@/geometry/shapePaths';
import {
  createDrawnSources,
  drawHighlight,
  drawIcon,
  drawRadialPattern,
  drawShadedPath,
  drawStaggeredPattern,
} from '../objectDrawing';
import { createNotoSources } from '../pictureSource';
import { BLUE, GREEN, RED, YELLOW } from '../story/palette';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawSequence,
  drawStroke,
} from '../svgElements';
import { getWordDrawing } from '../wordPictures';

const SAND_COLORS = ['#E9BC6E', '#CF9C4C'] as const;
const DOOR_COLOR = '#9C6F30';

function drawShadedLeaf(x: number, y: number, rotation: number, scale = 1): string {
  return drawGroup(
    { x, y, rotation, scale },
    drawShadedPath('M0 0C-26 8-22-22 0-36C22-22 26 8 0 0Z', '#3F9E4A', '#2F833C'),
    drawStroke('M0-2V-24', '#9BD67F', 1.6),
  );
}

function drawCracker(x: number, y: number): string {
  return (
    drawCircle(x, y, 25, '#C99A55') +
    drawGroup({ x: x - 28, y: y - 28, scale: 0.44 }, getWordDrawing('kerupuk'))
  );
}

const ODOR = drawSequence(3, (index) =>
  drawStroke(`M${30 + index * 34} ${116 - (index % 2) * 12}q-16-16 0-32t0-32t0-28`, '#8DB33ACC', 8),
);
const KITE =
  drawStroke('M0 44q-12 8-2 16t-4 16', RED, 3) +
  drawRoundedPath('M0-40L32-8L0 44L-32-8Z', YELLOW, 1.5) +
  drawPath('M0-40L32-8H0ZM0 44L-32-8H0Z', RED);

export default [
  ...createNotoSources({ book_music_notes: 'musical-notes' }),
  ...createDrawnSources({
    book_yam_plant: [
      drawStroke(
        'M64 106V40M64 104Q56 70 36 56M64 104Q72 70 92 56M62 104L32 86M66 104L96 86',
        '#4C8F3A',
        4,
      ),
      drawEllipse(64, 112, 22, 13, '#A8447C'),
      drawShadedPath('M14 124Q24 106 44 113Q64 118 84 113Q104 106 114 124Z', '#9A6A43', '#7D5233'),
      drawShadedLeaf(36, 88, -72, 0.9),
      drawShadedLeaf(92, 88, 72, 0.9),
      drawShadedLeaf(40, 60, -42),
      drawShadedLeaf(88, 60, 42),
      drawShadedLeaf(64, 44, 0, 1.1),
      drawShadedLeaf(64, 82, 0, 0.9),
    ],
    book_giant_yam: [
      drawShadedLeaf(62, 12, -70, 0.5),
      drawShadedLeaf(66, 12, 70, 0.5),
      drawShadedPath(
        'M64 6Q96 22 97 66Q96 106 66 124Q32 110 31 68Q32 24 64 6Z',
        '#B04B84',
        '#8C3468',
        drawStroke('M42 48h12M72 36h10M70 72h16M44 88h12M64 104h10', '#7D2B5C', 2.2),
      ),
      drawHighlight('M52 26Q45 33 42 41', 3),
    ],
    book_milk_bowl: [
      drawShadedPath('M8 82H120Q116 123 88 123H40Q12 123 8 82Z', BLUE, '#2C7CC4'),
      drawEllipse(64, 82, 56, 17, '#8CC6F5'),
      drawEllipse(64, 83, 48, 12, '#FFFFFF'),
    ],
    book_wind: [['#7FB6D9', 9] as const, ['#FFFFFF', 5] as const].map(([color, width]) =>
      drawStroke(
        'M10 50H84C108 50 104 20 86 28M26 72H118M10 94H72C96 94 92 120 76 114',
        color,
        width,
      ),
    ),
    book_open_gift: [
      drawRoundedPath('M22 56L6 34L42 38L48 56ZM106 56L122 34L86 38L80 56Z', '#FFD968', 2),
      drawRect(22, 46, 84, 16, '#B9770E'),
      drawShadedPath('M20 58H108V122H20Z', YELLOW, '#F0A016', drawRect(55, 58, 18, 66, RED)),
    ],
    book_seed: [
      drawShadedPath(
        'M56 62Q84 90 76 110Q70 122 56 122Q42 122 36 110Q28 90 56 62Z',
        '#B9834A',
        '#8F5F2E',
      ),
      drawHighlight('M49 88Q44 98 46 106'),
    ],
    book_pumpkin: [
      drawStroke('M64 44Q62 28 72 22', '#5E8A35', 9),
      drawShadedLeaf(60, 40, -62, 0.7),
      ...[32, 96, 48, 80, 64].map((x) =>
        drawShadedPath(
          formatRelativeEllipse(x, 82, x === 64 ? 18 : 27, 41 - Math.abs(x - 64) / 8),
          '#FF9A2E',
          '#E67817',
        ),
      ),
    ],
    book_skewer: [
      drawStroke('M64 6V122', '#D9AE68', 5),
      drawSequence(
        3,
        (index) =>
          drawRect(51, 16 + index * 23, 26, 22, '#8C4520', 8) +
          drawStroke(`M57 ${23 + index * 23}l11 3`, '#C97B3E', 4),
      ),
    ],
    book_bicycle: [
      ...[27, 101].map(
        (x) =>
          drawStroke(formatRelativeEllipse(x, 99, 22), '#4A4F5E', 5) +
          drawRadialPattern(x, 99, 8, drawStroke('M0 0V20', '#C5CCD6', 1)),
      ),
      drawStroke('M27 99L48 68H88L60 99ZM60 99L45 58M101 99L84 48', RED, 5),
      drawStroke('M36 56H54M84 48L74 44M56 108H66', '#4A4F5E', 5.5),
      drawCircle(60, 99, 6, YELLOW),
    ],
    book_scrape: [
      drawEllipse(64, 64, 56, 44, '#F58C80'),
      drawStroke('M30 66L56 40M48 86L86 44M78 88L100 62', '#D93A2F', 11),
    ],
    book_chef_hat: [
      drawShadedPath(
        'M26 92C-6 78 6 36 38 44C44 14 86 14 92 44C124 36 134 78 102 92V120H26Z',
        '#FFFFFF',
        '#CFD9E4',
      ),
      drawStroke('M28 100H100M48 88V72M80 88V72', '#CFD9E4', 3.5),
    ],
    book_sandwich: [
      drawRect(8, 98, 112, 24, '#D9943F', 11),
      drawRoundedPath('M8 90H120L112 100H96L80 114L64 100H14Z', '#FFD233', 2),
      drawRect(8, 68, 112, 24, '#D9943F', 11),
      drawRect(12, 62, 104, 18, '#FBE6BC', 9),
    ],
    book_tooth: [
      drawStroke(
        'M64 24C30 4 12 34 26 66C30 122 48 130 54 96Q64 76 74 96C80 130 98 122 102 66C116 34 98 4 64 24Z',
        '#8FB2CC',
        6,
        '#FFFFFF',
      ),
    ],
    book_odor: [ODOR],
    book_shrimp_paste: [
      drawGroup({ x: 26, scale: 0.6 }, ODOR),
      drawShadedPath('M20 90H108V122H20Z', '#74402F', '#572D21'),
      drawRoundedPath('M21 90L34 77H96L107 90Z', '#93573F', 1),
    ],
    book_sambal_spoon: [
      drawStroke('M8 118L66 106', '#9FB0BF', 9),
      drawShadedPath(
        'M58 102Q62 62 90 58Q118 62 122 102Z',
        '#E5392B',
        '#BC2318',
        drawStroke('M80 80l3 2M98 76l3-2M92 92h4', YELLOW, 4),
      ),
      drawPath('M54 100H126Q120 120 90 120Q60 120 54 100Z', '#B9C7D3'),
    ],
    book_fire_breath: (
      [
        [1, RED],
        [0.74, '#FF9A2E'],
        [0.46, '#FFE066'],
      ] as const
    ).map(([scale, color]) =>
      drawGroup(
        { x: 124, y: 64, scale },
        drawRoundedPath(
          'M0 0Q-40-36-96-36L-80-20L-118-14L-94 0L-116 18L-80 20L-92 36Q-40 34 0 0Z',
          color,
          2,
        ),
      ),
    ),
    book_cracker_frame: [
      drawStroke('M4 6V123M124 6V123', '#B98A3E', 3.5),
      drawStroke('M4 9H124', '#7C6A5C', 1),
      drawSequence(12, (index) =>
        drawPath(`M${7 + index * 9.6} 9h8.6l-4.3 8Z`, index % 2 ? '#FFFFFF' : RED),
      ),
    ],
    book_hanging_cracker: [drawStroke('M64 0V80', '#7C6A5C', 2), drawCracker(64, 98)],
    book_swinging_cracker: [
      drawStroke('M116 0L40 66', '#7C6A5C', 2),
      drawStroke('M64 92Q78 100 94 100M58 106Q72 114 86 114', '#7FB6D9', 3),
      drawCracker(30, 76),
    ],
    book_sand_castle: [
      drawStroke('M64 30V6', DOOR_COLOR, 2),
      drawPath('M65 5L84 12L65 19Z', RED),
      drawShadedPath('M44 90V28H53V36H60V28H68V36H75V28H84V90Z', ...SAND_COLORS),
      drawShadedPath(
        'M4 123L12 112V56H20V63H26V56H32V63H36V80H92V63H96V56H102V63H108V56H116V112L124 123Z',
        ...SAND_COLORS,
      ),
      drawPath('M53 123V106A11 11 0 0 1 75 106V123Z', DOOR_COLOR),
      drawStroke('M64 52V60M24 78V86M104 78V86', DOOR_COLOR, 7),
    ],
    book_small_castle: [
      drawShadedPath(
        'M4 123Q14 104 32 104V58H45V67H57V58H71V67H83V58H96V102Q116 104 124 123Z',
        ...SAND_COLORS,
      ),
      drawPath('M52 123V102A12 12 0 0 1 76 102V123Z', DOOR_COLOR),
    ],
    book_full_pedicab: [
      getWordDrawing('becak'),
      drawIcon('rooster', 37, 45, 46),
      drawIcon('ear-of-corn', 55, 63, 26),
      drawIcon('banana', 33, 69, 26),
      drawIcon('watermelon', 16, 86, 28),
    ],
    book_loose_kite: [drawGroup({ x: 70, y: 48, rotation: 25 }, KITE)],
    book_sheltered_bird: [
      drawIcon('bird', 58, 84, 56),
      drawShadedPath(
        'M22 98Q58 108 94 98Q90 124 58 124Q26 124 22 98Z',
        '#B9834A',
        '#8F5F2E',
        drawStroke('M28 106L60 118M48 106L80 118M88 106L64 114', '#7D5233', 2),
      ),
      drawGroup({ x: 50, y: 32, rotation: -86, scale: 0.92 }, KITE),
    ],
    book_rain: [
      drawStaggeredPattern(22, 17, drawStroke('M2 0L0 6', '#5B9BD5', 0.9)),
      drawSequence(6, (index) =>
        drawEllipse(14 + index * 20, 3, 14, 9 + (index % 2) * 3, '#8E9DB5'),
      ),
    ],
    book_eaten_plant: [
      drawStroke('M64 94V30M64 80L42 66M64 62Q84 46 100 50', GREEN, 4),
      drawRadialPattern(64, 22, 6, drawCircle(0, -12, 8, RED)),
      drawCircle(64, 22, 7, YELLOW),
      drawShadedPath('M44 96H84L79 123H49Z', '#E58A5E', '#C96F46'),
      drawRect(40, 89, 48, 10, '#EE9B70', 3),
    ],
    book_vibration: [
      drawStroke(
        'M17 44Q10 62 17 80M8 36Q-2 62 8 88M111 44Q118 62 111 80M120 36Q130 62 120 88',
        '#E67817',
        3,
      ),
    ],
  }),
];
