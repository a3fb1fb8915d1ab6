import { CONTENT_COLORS } from '@/data/colors';
import { colors } from '@/theme/tokens';
import { wrapSvg } from '../pictureSource';
import {
  defineVerticalGradient,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawSparkle,
  drawStroke,
} from '../svgElements';

const LIMB = '#55658A';
const TRIM = '#FF7A45';
const SCREEN = '#1B2A4E';
const LIGHT = '#A8FBFF';

function drawEye(x: number, radius: number): string {
  return drawEllipse(x, 47, radius, radius * 1.2, LIGHT) + drawCircle(x + 2, 44, 2.4, '#FFFFFF');
}

/** `hands` holds the position of each hand. */
const POSES = {
  idle: {
    face: drawEye(50, 6.5) + drawEye(78, 6.5) + drawStroke('M57 59Q64 66 71 59', LIGHT, 3.2),
    hands: [
      [29, 101],
      [99, 101],
    ],
    headTilt: 0,
  },
  puzzled: {
    face: drawEye(50, 7.5) + drawEye(78, 5) + drawEllipse(65, 61, 3.4, 3.8, LIGHT),
    hands: [
      [30, 103],
      [106, 74],
    ],
    headTilt: -9,
  },
  cheer: {
    face:
      drawStroke('M43 49Q50 38 57 49M71 49Q78 38 85 49', LIGHT, 4) +
      drawPath('M55 56H73Q72 67 64 67T55 56Z', LIGHT) +
      drawSparkle(108, 18, 9, colors.star),
    hands: [
      [15, 72],
      [113, 72],
    ],
    headTilt: 4,
  },
} as const;

function drawRobot({ face, hands, headTilt }: (typeof POSES)[keyof typeof POSES]): string {
  const head = [
    drawStroke('M64 22V12', LIMB, 4),
    drawCircle(64, 9, 6.5, TRIM),
    drawCircle(62, 7, 2, '#FFFFFFB0'),
    drawRect(18, 39, 92, 22, TRIM, 8),
    drawRect(25, 20, 78, 59, 'url(#shell)', 25),
    drawStroke('M38 27Q44 24 54 24', '#FFFFFF90', 3),
    drawRect(33, 31, 62, 40, SCREEN, 17),
    drawEllipse(42, 59, 4.5, 3, '#FF8FB1'),
    drawEllipse(86, 59, 4.5, 3, '#FF8FB1'),
    face,
  ];
  return wrapSvg(
    [
      defineVerticalGradient('shell', '#5FD0F5', '#2196DB'),
      drawEllipse(64, 121, 32, 5, '#00000024'),
      drawStroke('M54 104V116M74 104V116', LIMB, 8),
      drawRect(41, 112, 21, 11, TRIM, 5.5),
      drawRect(66, 112, 21, 11, TRIM, 5.5),
      ...hands.map(([x, y]) => drawStroke(`M64 88Q${x} 88 ${x} ${y}`, LIMB, 7)),
      drawRect(42, 77, 44, 32, 'url(#shell)', 13),
      drawCircle(64, 94, 10, '#FFFFFF'),
      drawRoundedPath('M64 99L59 94Q57 89 61 89.5L64 92L67 89.5Q71 89 69 94Z', '#F0475B', 1),
      drawGroup({ x: 64, y: 76, rotation: headTilt }, drawGroup({ x: -64, y: -76 }, ...head)),
      ...hands.map(([x, y]) => drawCircle(x, y, 7, TRIM)),
    ].join(''),
  );
}

/** Each direction has a color, because young children confuse mirror images. */
const ARROWS = {
  right: { rotation: 0, color: CONTENT_COLORS.orange },
  down: { rotation: 90, color: CONTENT_COLORS.red },
  left: { rotation: 180, color: CONTENT_COLORS.purple },
  up: { rotation: 270, color: CONTENT_COLORS.blue },
};
const ARROW_PATH = 'M-48 -13H2V-40L50 0L2 40V13H-48Z';

export default [
  ...Object.entries(POSES).map(([name, pose]) => ({ key: `robot_${name}`, svg: drawRobot(pose) })),
  ...Object.entries(ARROWS).map(([direction, { rotation, color }]) => ({
    key: `arrow_${direction}`,
    svg: wrapSvg(
      drawGroup(
        { x: 64, y: 64, rotation },
        drawRoundedPath(ARROW_PATH, color.edge, 9),
        drawRoundedPath(ARROW_PATH, color.fill, 5),
      ),
    ),
  })),
  {
    key: 'program_fault',
    width: 128,
    svg: wrapSvg(
      drawCircle(64, 64, 63, colors.card) +
        drawCircle(64, 64, 53, CONTENT_COLORS.orange.edge) +
        drawStroke('M46 48Q48 31 65 31Q83 32 82 48Q81 58 64 66V73', colors.card, 13) +
        drawCircle(64, 95, 8.5, colors.card),
    ),
  },
];
