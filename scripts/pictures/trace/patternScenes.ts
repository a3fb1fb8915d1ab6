import { PATTERN_GLYPHS, type PatternId } from '@/data/glyphs/patterns';
import { WHITE } from '../colors';
import { drawIcon } from '../objectDrawing';
import {
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawStroke,
} from '../svgElements';
import { drawBand, drawCloud, drawMeadow, drawWater, SKY, STORM_SKY, WOOD } from './scenery';

const MIRRORED = { isMirrored: true };

function getPatternPath(patternId: PatternId): string {
  return PATTERN_GLYPHS[patternId].strokePaths.join('');
}

/** What lies behind each pattern, back to front. The child's strokes complete the picture. */
export const PATTERN_SCENES: Record<PatternId, (string | string[])[]> = {
  verticals: [
    STORM_SKY,
    drawMeadow(112),
    [drawCloud(0, -6, 1.7, '#EEF3F9'), drawCloud(76, -6, 1.7, '#EEF3F9'), drawCloud(38, -9, 2.3)],
    [
      drawIcon('tulip', 0, 110, 32),
      drawIcon('sunflower', 38, 110, 34),
      drawIcon('tulip', 76, 110, 32),
    ],
  ],
  unevenVerticals: [
    SKY,
    [drawCloud(-4, -20), drawCloud(82, -12, 0.8)],
    drawMeadow(108),
    [
      { x: 0, y: 21, color: '#F2594B' },
      { x: 38, y: -7, color: '#9A6BE0' },
      { x: 76, y: 21, color: '#FF9A32' },
    ].flatMap(({ x, y, color }) => [
      drawEllipse(x, y, 14, 17, color),
      drawStroke(`M${x - 9} ${y - 4}q1-6 6-8`, '#FFFFFF99', 2.4),
      drawIcon('wrapped-gift', x, 115, 24),
    ]),
  ],
  horizontals: [
    SKY,
    drawMeadow(-8),
    [drawCloud(4, -26, 0.8), drawIcon('palm-tree', 42, -12, 26)],
    [22, 78].map((y) => drawRect(-40, y - 11, 160, 22, '#8793A1')),
    [drawIcon('house-with-garden', 84, -2, 30), drawIcon('school', 84, 53, 30)],
    [drawIcon('deciduous-tree', 0, 112, 32), drawIcon('water-buffalo', 62, 113, 28)],
  ],
  shortHorizontals: [
    SKY,
    drawMeadow(104),
    drawRoundedPath('M60 112Q66 60 62 0H78Q74 60 82 112Z', '#8F6240', 1),
    [-6, 26, 58, 84].map((x, index) => drawCircle(x, -20, 28, index % 2 ? '#6DBE62' : '#58AC58')),
    [-12, 14, 42, 70].map((x, index) => drawIcon('mango', x, index % 2 ? -20 : -10, 17)),
    drawStroke('M-2 4V116M54 4V116', WOOD, 7),
    drawIcon('cat', -21, 110, 26, MIRRORED),
  ],
  rightDiagonal: [
    SKY,
    [drawIcon('sun', 76, -14, 30), drawCloud(36, -22), drawCloud(80, 26, 0.8)],
    drawMeadow(96),
    drawStroke(
      'M-19 18V112M-3 18V112M-19 38H-3M-19 57H-3M-19 76H-3M-19 95H-3M62 90V112',
      '#4C8FDB',
      4,
    ),
    drawStroke('M-19 20H-2L68 92Q74 98 90 98', '#F2594B', 10),
    drawIcon('soccer-ball', 30, 118, 16),
  ],
  leftDiagonals: [
    SKY,
    [drawCloud(0, -14, 1.2), drawCloud(88, 66, 0.8)],
    drawMeadow(108),
    [
      { x: 38, color: '#F2594B' },
      { x: 82, color: '#9A6BE0' },
    ].flatMap(({ x, color }) => [
      drawRoundedPath(`M${x} 20l-2-32l19-7l3 20Z`, color, 1),
      drawPath(`M${x} 20l-2-32l22 13l-3-20Z`, '#FFFFFF73'),
    ]),
    [drawIcon('thread', 0, 112, 22), drawIcon('thread', 44, 112, 22)],
  ],
  nestedArches: [
    SKY,
    [drawIcon('sun', 86, -12, 32), drawCloud(14, -10)],
    drawMeadow(112),
    [drawCloud(15, 92, 1.8), drawCloud(85, 92, 1.8)],
    drawIcon('butterfly', 50, 116, 18),
  ],
  cup: [
    drawBand(-40, '#FFE9C7', '#FFF6E6'),
    drawBand(92, '#E3B27C', '#CF9760'),
    [drawIcon('pineapple', 46, 10, 62), drawIcon('grapes', 76, 28, 34)],
    [drawIcon('red-apple', 19, 30, 32), drawIcon('tangerine', 50, 35, 28)],
    drawRoundedPath(`${getPatternPath('cup')}Z`, '#8FCDF2', 2),
    drawIcon('rooster', 46, 61, 26),
    [drawIcon('banana', 14, 114, 28), drawIcon('mango', 78, 116, 24)],
  ],
  circle: [
    SKY,
    [drawCloud(4, -18), drawIcon('sun', 88, -18, 26)],
    drawMeadow(84),
    drawEllipse(45, 101, 36, 6, '#3E8B4F40'),
    drawIcon('soccer-ball', 45, 50, 96, { opacity: 0.8 }),
    drawIcon('running-shoe', 4, 116, 30, MIRRORED),
  ],
  smallCircles: [
    SKY,
    [drawCloud(8, -18), drawIcon('sun', 88, -16, 28)],
    drawMeadow(66),
    drawRect(-40, 84, 180, 40, '#8793A1'),
    drawStroke('M-10 112h18m14 0h18m14 0h18m14 0h18', WHITE, 2),
    drawRoundedPath('M-5 20H78L98 46V74H-5Z', '#F2705F', 5),
    ['M1 25H20V41H1Z', 'M30 25H49V41H30Z', 'M59 25H76L88 41H59Z'].map((path) =>
      drawRoundedPath(path, '#DDF3FD', 2),
    ),
    [18, 76].flatMap((x) => [drawCircle(x, 78, 20, '#C9D2DB'), drawCircle(x, 78, 5, '#6E7780')]),
  ],
  crossedSquare: [
    SKY,
    drawMeadow(112),
    drawRect(-16, 0, 108, 118, '#FFDFA8'),
    drawRoundedPath('M-21 1L2-29H74L97 1Z', '#DD7A55', 2),
    drawRect(0, 16, 76, 76, '#9ED6F0'),
    drawIcon('cat-face', 57, 75, 26),
    [4, 72].map((x) => drawIcon('potted-plant', x, 116, 26)),
  ],
  triangle: [
    SKY,
    [drawIcon('sun', 88, -14, 28), drawCloud(10, -12)],
    drawMeadow(78),
    [drawIcon('evergreen-tree', 0, 54, 38), drawIcon('evergreen-tree', 96, 56, 34)],
    [drawStroke('M47 12V-10', WOOD, 2), drawRoundedPath('M48-10L62-5L48 0Z', '#F2594B', 0.5)],
    [drawPath('M47 12L94 92H0Z', '#FFC27A'), drawPath('M47 46L66 92H28Z', '#B8742F')],
    [drawIcon('wood', 47, 125, 20), drawIcon('fire', 47, 113, 20)],
  ],
  largeZigzag: [
    SKY,
    [drawIcon('sun', 50, 10, 32), drawCloud(8, -16), drawCloud(90, -8, 0.8)],
    drawPath(`${getPatternPath('largeZigzag')}V100H0Z`, '#8DB9D6'),
    drawMeadow(100),
    [drawIcon('palm-tree', 8, 114, 30), drawIcon('house-with-garden', 80, 116, 28)],
  ],
  verticalZigzag: [
    drawBand(-40, '#66799E', '#B9C9E0'),
    drawMeadow(112),
    [drawCloud(-14, -8, 1.5, '#C9D3E3'), drawCloud(38, -9, 2.5, '#E3E9F2')],
    drawStroke(
      'M-20 20l-3 8M-14 58l-3 8M-26 84l-3 8M68 24l-3 8M74 58l-3 8M52 78l-3 8',
      '#DDF3FD',
      2,
    ),
    [drawIcon('house-with-garden', 60, 112, 34), drawIcon('umbrella', -18, 116, 24)],
  ],
  stairs: [
    SKY,
    [drawIcon('sun', 82, -12, 28), drawCloud(40, -18), drawCloud(82, 30, 0.8)],
    drawMeadow(100),
    drawPath('M-30 22H28V48H56V74H84V112H-30Z', '#E9B58C'),
    drawStroke('M-14 48h14M6 66h14M-12 84h14M30 84h14M10 100h14M52 100h14', '#D29468', 5),
    drawIcon('fish', 90, 119, 22),
  ],
  squareWave: [
    SKY,
    [drawCloud(8, -14), drawCloud(70, -24, 0.8)],
    drawMeadow(100),
    [
      drawStroke('M62 26V-8', WOOD, 2),
      drawRect(63, -8, 20, 6, '#F2594B'),
      drawRect(63, -2, 20, 6, WHITE),
    ],
    drawPath(`${getPatternPath('squareWave')}V26H125V120H-20V62Z`, '#D9B99B'),
    drawStroke('M0 84h12M14 102h12M74 100h12M88 82h12', '#C39E7C', 5),
    drawPath('M35 120V96A15 15 0 0 1 65 96V120Z', '#8F6240'),
  ],
  wave: [
    SKY,
    [drawIcon('sun', 84, -14, 30), drawCloud(22, -16, 1.1)],
    drawPath(`${getPatternPath('wave')}H120V140H-20V66Z`, '#7ACBEF'),
    [
      drawIcon('tropical-fish', 26, 94, 24),
      drawIcon('fish', 68, 100, 20),
      drawIcon('coral', 96, 124, 28),
    ],
    drawIcon('crab', 12, 126, 18),
  ],
  verticalWave: [
    drawMeadow(-50),
    [
      drawIcon('hibiscus', -22, 12, 20),
      drawIcon('mushroom', 68, 16, 20),
      drawIcon('herb', -22, 98, 24),
    ],
    drawIcon('lady-beetle', 68, 86, 16),
    [drawEllipse(28, 111, 22, 11, WOOD), drawEllipse(28, 109, 14, 6, '#5B3B22')],
  ],
  arches: [
    SKY,
    [drawCloud(14, -22), drawIcon('sun', 88, -20, 24)],
    drawMeadow(8),
    drawWater(18),
    [0, 32, 64, 96].map((x) => drawEllipse(x, 85, 13, 6.5, '#58AC58')),
    [drawIcon('lotus', 18, 114, 26), drawIcon('duck', 78, 114, 24)],
  ],
  cups: [
    SKY,
    drawMeadow(106),
    [-8, 22, 52, 82, 110].map((x, index) =>
      drawCircle(x, -24, 27, index % 2 ? '#6DBE62' : '#58AC58'),
    ),
    drawStroke('M-20 23H120', WOOD, 7),
    [
      drawIcon('banana', 72, 9, 20),
      drawIcon('elephant', 24, 110, 34, MIRRORED),
      drawIcon('herb', 88, 118, 22),
    ],
  ],
  upperLoops: [
    SKY,
    [drawIcon('sun', 14, -14, 28), drawCloud(78, -12, 1.2)],
    drawMeadow(112),
    [
      drawIcon('tulip', 20, 120, 22),
      drawIcon('tulip', 54, 122, 20),
      drawIcon('sunflower', 96, 108, 34),
    ],
  ],
  lowerLoops: [
    SKY,
    [drawIcon('sun', 56, -16, 26), drawCloud(6, 92), drawCloud(94, -20, 0.9)],
    drawWater(112),
    drawIcon('desert-island', 78, 110, 36),
  ],
  spiral: [
    SKY,
    [drawCloud(6, -16), drawIcon('sun', 84, -16, 26)],
    drawMeadow(96),
    drawPath('M-16 112Q10 104 20 80H82Q84 68 95 68Q106 68 105 86Q104 112 80 112Z', '#F3C48F'),
    drawStroke('M97 70l1-12M101 72l3-9', '#F3C48F', 2.4),
    [drawCircle(97, 81, 1.8, '#4A3426'), drawStroke('M93 89q4 4 8 0', '#4A3426', 1.2)],
    drawCircle(44, 56, 44, '#E7A26A'),
    [drawIcon('seedling', 6, 125, 16), drawIcon('mushroom', 84, 125, 16)],
  ],
  figureEight: [
    SKY,
    drawMeadow(-8),
    [drawCloud(20, -26, 0.8), drawIcon('chequered-flag', 54, 2, 24)],
    drawStroke(getPatternPath('figureEight'), '#8793A1', 21),
    [
      drawIcon('trophy', 50, 108, 30),
      drawIcon('deciduous-tree', 6, 112, 28),
      drawIcon('palm-tree', 94, 112, 28),
    ],
  ],
};
