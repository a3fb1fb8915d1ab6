import { formatRelativeEllipse } from '@/geometry/shapePaths';
import { createDrawnSources, drawEye, drawIcon, drawShadedPath } from '../objectDrawing';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawStroke,
} from '../svgElements';

type Circle = readonly [x: number, y: number, radius: number];

const CAT_COLOR = '#FFB81F';
const TURTLE_COLOR = '#A8843C';
const FOAM_CIRCLES: Circle[] = [
  [64, 62, 21],
  [41, 76, 20],
  [88, 77, 20],
  [24, 100, 19],
  [104, 101, 19],
  [64, 86, 22],
  [48, 105, 19],
  [80, 105, 19],
  [30, 50, 6],
  [98, 48, 7],
  [82, 33, 4],
];
const BUSH_CIRCLES: Circle[] = [
  [64, 62, 27],
  [36, 78, 25],
  [92, 78, 25],
  [24, 102, 21],
  [104, 102, 21],
  [50, 98, 26],
  [78, 98, 26],
];
const FIREFLY_CIRCLES: Circle[] = [
  [18, 30, 15],
  [58, 16, 13],
  [104, 26, 16],
  [44, 62, 18],
  [86, 66, 14],
  [18, 100, 13],
  [66, 108, 15],
  [110, 102, 16],
];

function drawCluster(circles: Circle[], baseColor: string, shadeColor: string): string {
  return circles
    .map(
      ([x, y, radius]) =>
        drawCircle(x, y, radius, shadeColor) + drawCircle(x - 0.6, y - 1, radius - 1.8, baseColor),
    )
    .join('');
}

const FOAM = drawCluster(FOAM_CIRCLES, '#FFFFFF', '#B5DDF2');
const BUSH = drawCluster(BUSH_CIRCLES, '#4FAE57', '#3C9449');
const SHELL = drawShadedPath(
  'M24 108Q22 56 70 54Q118 56 118 108Q118 113 110 113H32Q24 113 24 108Z',
  '#9A9C98',
  '#7B7E7B',
  drawStroke(
    'M56 72L80 70L90 88L76 102H56L46 88ZM56 72L50 60M80 70L88 58M90 88L114 86M46 88L28 84',
    '#85888499',
    2.5,
  ),
);
const TURTLE_LEGS =
  drawRect(36, 104, 19, 20, TURTLE_COLOR, 8) + drawRect(88, 104, 19, 20, TURTLE_COLOR, 8);
const DUCKLING_HEAD =
  drawShadedPath(formatRelativeEllipse(50, 44, 25), '#FFDD55', '#F5BE2E') +
  drawRoundedPath('M30 46Q20 50 10 47Q10 57 32 56Z', '#FF8A2B', 2) +
  drawEye(42, 39, 4);
const LIGHT =
  drawCircle(0, 0, 20, '#FFE96633') +
  drawCircle(0, 0, 13, '#FFE96666') +
  drawCircle(0, 0, 7, '#FFF08A');
const FIREFLY =
  LIGHT +
  drawGroup(
    { rotation: -30 },
    drawEllipse(-7, -6, 7, 3.5, '#DDF1FFDD'),
    drawEllipse(7, -6, 7, 3.5, '#DDF1FFDD'),
    drawEllipse(0, -6, 4, 5, '#5B63D3'),
    drawCircle(0, -12, 4, '#F0705A'),
    drawStroke('M-2-15L-4-19M2-15L4-19', '#8F96F0', 1),
    drawEye(-1.6, -12.5, 1),
    drawEye(1.6, -12.5, 1),
  );

export default createDrawnSources({
  book_foam: [FOAM],
  book_foam_cat: [
    drawStroke(
      'M38 98L33 120M52 98V120M78 98L75 120M90 98L96 120M104 80Q124 74 119 52',
      CAT_COLOR,
      8,
    ),
    drawGroup({ x: 4, y: -6, scale: 0.9 }, FOAM),
  ],
  book_bush: [BUSH],
  book_bush_hooves: [
    drawStroke('M50 90V116M76 90V116', '#D98B4A', 10),
    drawRoundedPath('M44 115H55V122H41ZM70 115H81V122H67Z', '#5D4037', 1.5),
    drawGroup({ y: -26 }, BUSH),
  ],
  book_turtle_shell: [drawGroup({ y: 10 }, SHELL)],
  book_turtle_legs: [TURTLE_LEGS, drawGroup({ y: -3 }, SHELL)],
  book_turtle_eyes: [
    TURTLE_LEGS,
    SHELL,
    drawEllipse(43, 99, 18, 12, '#3B4034'),
    ...[36, 50].map((x) => drawCircle(x, 98, 6.5, '#FFFFFF') + drawEye(x - 1, 98, 3.6)),
  ],
  book_turtle: [
    TURTLE_LEGS,
    drawStroke('M36 104Q20 102 18 84M114 106L124 110', TURTLE_COLOR, 8),
    SHELL,
    drawShadedPath(formatRelativeEllipse(19, 80, 18, 17), '#C9A552', TURTLE_COLOR),
    drawEye(11, 76, 3.2),
    drawEye(24, 76, 3.2),
    drawStroke('M11 85Q17 91 24 85', '#4B5D2A', 2),
  ],
  book_duckling: [
    drawRoundedPath('M60 104V118L46 122H64ZM80 104V118L68 122H84Z', '#FF8A2B', 2),
    drawShadedPath(
      'M36 74Q50 58 78 68Q98 72 114 58Q120 110 70 110Q30 108 36 74Z',
      '#FFDD55',
      '#F5BE2E',
    ),
    drawStroke('M64 84Q76 100 94 84', '#F0B020', 4),
    DUCKLING_HEAD,
  ],
  book_hatching_egg: [
    drawGroup({ x: 14, y: 16 }, DUCKLING_HEAD),
    drawShadedPath(
      'M28 76L42 88L53 77L65 89L77 76L88 87L100 74Q104 123 64 123Q26 123 28 76Z',
      '#F5A86B',
      '#E08D4E',
    ),
    drawShadedPath('M46 36Q54 12 74 18Q92 24 92 48L80 40L72 45L64 35L55 41Z', '#F5A86B', '#E08D4E'),
  ],
  book_monkey_photo: [
    drawGroup(
      { x: 18, y: 2, rotation: 5 },
      drawRect(0, 0, 104, 114, '#FFFFFF', 4),
      drawRect(6, 6, 92, 90, '#9FDCF7', 2),
      drawIcon('monkey-face', 52, 52, 92),
      drawRoundedPath('M31 62Q52 68 73 62Q71 84 52 84Q33 84 31 62Z', '#7A3B2E', 2.5),
      drawPath('M31 62Q52 68 73 62Q71 84 52 84Q33 84 31 62Z', '#FFFFFF'),
      drawStroke('M41 65V81M52 66V84M63 65V81M34 72Q52 78 70 72', '#C9B8AE', 1.2),
    ),
  ],
  book_sandal_boat: [
    drawRect(4, 104, 120, 18, '#3E9AA8', 9),
    drawEllipse(64, 106, 60, 11, '#86D0C8'),
    drawStroke('M20 104Q30 80 52 113M20 104Q38 84 54 98', '#1E88D8', 5),
    drawIcon('ant', 69, 91, 34),
    drawIcon('ant', 103, 92, 34),
  ],
  book_cocoon: [
    drawStroke('M40 4V24', '#6E8F3A', 4),
    drawShadedPath(
      'M40 20Q72 40 62 84Q56 112 40 122Q22 108 18 80Q12 40 40 20Z',
      '#C3DB6B',
      '#9DBB4A',
      drawStroke('M16 84L64 76M22 102L58 94', '#8BA83F', 3),
    ),
    drawStroke('M26 56Q31 62 36 56M45 56Q50 62 55 56', '#4B5D2A', 2.5),
    drawStroke('M76 58H90L76 74H90M98 28H118L98 50H118', '#DDE6FF', 4),
  ],
  book_firefly_light: [drawGroup({ x: 64, y: 64, scale: 3.1 }, LIGHT)],
  book_firefly: [
    drawCircle(64, 64, 62, '#2B3177'),
    drawGroup({ x: 70, y: 76, scale: 2.5 }, FIREFLY),
  ],
  book_fireflies: FIREFLY_CIRCLES.map(([x, y, radius], index) =>
    drawGroup({ x, y, scale: radius / 20, isMirrored: index % 2 === 0 }, FIREFLY),
  ),
});
