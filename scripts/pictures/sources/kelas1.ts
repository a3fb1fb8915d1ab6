import { createDrawnSources, drawIcon, drawRadialPattern, drawShadedPath } from '../objectDrawing';
import { createNotoSources, wrapSvg, type PictureSource } from '../pictureSource';
import { createBackgroundSources } from '../story/backgroundSource';
import { drawLawn, drawPalm, drawSky } from '../story/outdoorScenery';
import {
  defineVerticalGradient,
  drawCircle,
  drawClippedGroup,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawSequence,
  drawSparkle,
  drawStroke,
} from '../svgElements';

const SKIN_COLOR = '#E0A370';

/** A unit of length fills the width of its picture, so that adjacent units touch. */
function createUnitSource(key: string, ...elements: string[]): PictureSource {
  return { key, width: 240, svg: wrapSvg(elements, 120, 80) };
}

function drawCandle(height: number): string[] {
  const top = 112 - height;
  return [
    drawEllipse(64, 115, 42, 9, '#8FA6BC'),
    drawEllipse(64, 111, 36 - height / 4, 6, '#F6B3A8'),
    drawRect(51, top, 26, height, '#F0705F', 4),
    drawStroke(`M55 ${top + 3}v7M64 ${top + 3}h9v4`, '#F6B3A8', 6),
    drawStroke(`M64 ${top}v-7`, '#3B4652', 2.5),
    drawPath(`M64 ${top - 32}q19 25 0 28q-19 -3 0 -28Z`, '#FFA726'),
    drawPath(`M64 ${top - 19}q9 13 0 15q-9 -2 0 -15Z`, '#FFE97A'),
  ];
}

function drawWaterPuddle(radius: number): string {
  return (
    drawEllipse(64, 100, radius, radius / 3.2, '#7CC4F2') +
    drawStroke(`M${80 - radius} 102q10 6 26 6`, '#D9F0FF', 3)
  );
}

/** The same house under the sky of one part of the day. */
function drawDayPart(
  skyColors: string[],
  groundColor: string,
  sky: string,
  foreground = '',
): string[] {
  return [
    defineVerticalGradient('sky', ...skyColors),
    drawClippedGroup(
      drawRect(0, 0, 128, 128, '#FFF', 16),
      drawRect(0, 0, 128, 128, 'url(#sky)'),
      sky,
      drawPath('M0 88Q64 78 128 88V128H0Z', groundColor),
      drawRect(46, 80, 38, 28, '#FFF1D2'),
      drawRoundedPath('M41 81L65 62L89 81Z', '#D9603F', 2),
      drawRect(52, 89, 11, 19, '#96603A'),
      drawRect(69, 88, 10, 10, '#FFD84D'),
      foreground,
    ),
  ];
}

function drawSun(x: number, y: number, color: string): string {
  return (
    drawRadialPattern(x, y, 12, drawStroke('M0 -19v-6', color, 3)) + drawCircle(x, y, 15, color)
  );
}

const tooth = drawStroke(
  'M64 22C40 4 14 18 22 52C28 76 32 116 46 116C58 116 52 82 64 82C76 82 70 116 82 116C96 116 100 76 106 52C114 18 88 4 64 22Z',
  '#8FA6BC',
  5,
  '#FFF',
);

export default [
  ...createBackgroundSources({
    sunset: [
      drawSky('#F08A5D', '#FFD58A'),
      drawCircle(372, 246, 70, '#FFE9B080'),
      drawCircle(372, 246, 48, '#E8492B'),
      drawLawn('#94AD55'),
      drawGroup({ x: 40, y: 280 }, drawPalm('#4C7F4B', '#8A6242')),
    ],
  }),
  ...createNotoSources({
    school_books: 'books',
    school_hatching: 'hatching-chick',
    school_leaves: 'fallen-leaf',
    school_litter: 'litter-in-bin-sign',
    school_notes: 'musical-notes',
    school_quiet: 'shushing-face',
    school_rooster: 'rooster',
    school_toilet: 'toilet',
    school_web: 'spider-web',
  }),
  createUnitSource(
    'school_unit_clip',
    drawStroke(
      'M86 20H26a9 9 0 0 0 0 18H99a17 17 0 0 0 0 -34H27a23 23 0 0 0 0 46H90',
      '#5B7FA6',
      6.5,
    ),
  ),
  createUnitSource(
    'school_unit_foot',
    drawPath(
      'M0 32C0 12 22 14 40 18C58 22 64 4 82 4C102 4 102 58 78 58C56 58 44 50 22 50C8 50 0 44 0 32Z',
      SKIN_COLOR,
    ),
    drawEllipse(109, 12, 11, 9, SKIN_COLOR),
    drawSequence(4, (index) =>
      drawCircle(109 - index * index * 1.4, 28 + index * 10, 6 - index * 0.5, SKIN_COLOR),
    ),
  ),
  createUnitSource(
    'school_unit_span',
    drawStroke('M48 44L47 14M61 42L65 10M72 46L83 15', '#CF8F5C', 12),
    drawStroke('M46 56L7 8M76 54L113 7', SKIN_COLOR, 14),
    drawEllipse(61, 52, 25, 19, SKIN_COLOR),
    drawRect(44, 66, 34, 14, '#2B87F0', 4),
  ),
  ...createDrawnSources({
    school_unit_block: [
      drawRect(0, 0, 128, 128, '#175BAD', 16),
      drawRect(7, 7, 114, 108, '#4A9DF5', 11),
      drawCircle(64, 64, 27, '#2B7FDB'),
      drawCircle(64, 59, 25, '#8CC2FA'),
    ],
    school_box_back: [
      drawRoundedPath('M22 52L4 38L14 72ZM106 52L124 38L114 72Z', '#DDB078', 2),
      drawPath('M24 50H104L116 74H12Z', '#8A5A2B'),
    ],
    school_box_front: [
      drawRect(12, 72, 104, 52, '#D6A264', 3),
      drawRoundedPath('M12 73H116L122 88H6Z', '#E8C08A', 1.5),
    ],
    school_clothesline: [
      drawStroke('M6 122V34M122 122V34', '#96603A', 4),
      drawStroke('M6 38Q64 46 122 38', '#52606D', 1.2),
      drawIcon('t-shirt', 93, 58, 42),
    ],
    school_first_aid: [
      drawStroke('M46 34V20H82V34', '#6E7780', 7),
      drawStroke('M14 34H114V112H14Z', '#8FA6BC', 5, '#FFF'),
      drawPath('M54 48H74V63H89V83H74V98H54V83H39V63H54Z', '#2C9B4B'),
    ],
    school_hand_washing: [
      drawIcon('palms-up-together-medium-skin-tone', 64, 88, 80),
      drawStroke('M14 14H52q12 0 12 12', '#8FA6BC', 13),
      drawStroke('M57 38v10M64 38v24M71 38v14', '#42A5F5', 4),
      drawIcon('bubbles', 107, 63, 38),
    ],
    school_no_running: [
      drawCircle(64, 64, 62, '#E0352B'),
      drawCircle(64, 64, 51, '#FFF'),
      drawIcon('person-running', 64, 64, 84),
      drawStroke('M26 26L102 102', '#E0352B', 8),
    ],
    school_balloon_burst: [
      drawRadialPattern(64, 60, 8, drawStroke('M0 -14V-30', '#FFB300', 5)),
      drawGroup(
        { x: 64, y: 60, rotation: 20 },
        drawRadialPattern(
          0,
          0,
          5,
          drawRoundedPath('M-13 -50Q0 -60 14 -49L7 -38L1 -45L-6 -36Z', '#EF4136', 2),
        ),
      ),
      drawStroke('M64 92q-10 12 0 20t-2 14', '#6E7780', 2),
    ],
    school_tooth_decayed: [
      tooth,
      drawCircle(82, 40, 13, '#633C20'),
      drawCircle(68, 50, 6, '#633C20'),
      drawStroke('M110 14l10 -8M116 30h10', '#EF4136', 5),
    ],
    school_dental_clinic: [
      drawRect(10, 52, 108, 72, '#FFF1D2'),
      drawRect(4, 44, 120, 12, '#12847A', 4),
      drawRect(50, 80, 28, 44, '#7CC4F2', 2),
      drawRect(18, 76, 22, 22, '#BFE3FA', 2),
      drawRect(88, 76, 22, 22, '#BFE3FA', 2),
      drawCircle(64, 38, 30, '#12847A'),
      drawGroup({ x: 40, y: 14, scale: 0.375 }, tooth),
    ],
    school_ice_melting: [drawWaterPuddle(46), drawIcon('ice', 63, 77, 62)],
    school_ice_melted: [drawWaterPuddle(60)],
    school_candle_tall: drawCandle(78),
    school_candle_medium: drawCandle(44),
    school_candle_short: drawCandle(14),
    school_cocoon: [
      drawStroke('M10 22Q64 8 118 20M64 16V30', '#96603A', 7),
      drawShadedPath(
        'M64 26C94 40 92 92 64 122C36 92 34 40 64 26Z',
        '#A5C95A',
        '#7BA23C',
        drawStroke('M38 52q26 12 52 0M38 72q26 12 52 0M44 92q20 10 40 0', '#6A8F31', 3),
      ),
    ],
    school_leaf_eaten: [
      drawShadedPath('M20 108C4 50 50 10 118 10C120 76 80 122 20 108Z', '#7CC242', '#5A9E2F'),
      drawStroke('M8 120L100 28', '#3F7D20', 4),
      drawCircle(52, 50, 9, '#FFF'),
      drawCircle(78, 76, 11, '#FFF'),
      drawCircle(52, 96, 6, '#FFF'),
      drawCircle(112, 56, 13, '#FFF'),
    ],
    school_seed: [
      drawPath('M8 118Q64 52 120 118Z', '#8A5A2B'),
      drawGroup(
        { x: 64, y: 80, rotation: -25 },
        drawEllipse(0, 0, 19, 12, '#E8C08A'),
        drawStroke('M-9 -3q8 -5 16 -1', '#FFF1D2', 3),
      ),
    ],
    school_morning: drawDayPart(
      ['#9FD8FA', '#FFF3C4'],
      '#9BD66F',
      drawSun(24, 78, '#FFD23F'),
      drawIcon('rooster', 106, 100, 44),
    ),
    school_noon: drawDayPart(['#3FA9F5', '#BDE6FD'], '#7FCB52', drawSun(64, 28, '#FFE14D')),
    school_afternoon: drawDayPart(
      ['#F08A5D', '#FFC46B'],
      '#8A9F47',
      drawCircle(106, 80, 17, '#E8492B') + drawIcon('kite', 30, 32, 40),
    ),
    school_night: drawDayPart(
      ['#1B2160', '#454A9E'],
      '#24555A',
      drawIcon('crescent-moon', 97, 29, 38) +
        drawSparkle(22, 24, 7, '#FFF3B0') +
        drawSparkle(52, 38, 5, '#FFF3B0') +
        drawSparkle(18, 60, 5, '#FFF3B0'),
    ),
    // Each food fills the outline that the fraction visuals cut.
    school_pizza: [
      drawCircle(64, 64, 60, '#D98E3C'),
      drawCircle(64, 64, 53, '#E2532F'),
      drawCircle(64, 64, 50, '#FFD469'),
      drawRadialPattern(64, 64, 8, drawCircle(14, -35, 7.5, '#D8432B')),
      drawRadialPattern(64, 64, 4, drawEllipse(12, -12, 6, 3.5, '#4E9F3D')),
    ],
    school_watermelon: [
      drawCircle(64, 64, 60, '#2F8F3E'),
      drawCircle(64, 64, 54, '#DDF3C0'),
      drawCircle(64, 64, 49, '#F4564E'),
      drawRadialPattern(64, 64, 12, drawEllipse(8, -31, 2, 4, '#3B2A26')),
    ],
    school_chocolate: [
      drawRect(4, 28, 120, 72, '#A5683C'),
      drawSequence(32, (index) =>
        drawRect(6 + (index % 8) * 15, 30 + Math.floor(index / 8) * 18, 11, 14, '#B97A4A', 2),
      ),
    ],
    school_waffle: [
      drawRect(8, 8, 112, 112, '#F2BC63'),
      drawSequence(16, (index) =>
        drawGroup(
          { x: 15 + (index % 4) * 26, y: 15 + Math.floor(index / 4) * 26 },
          drawRect(0, 0, 20, 20, '#C9822F', 4),
          drawRect(3, 3, 17, 17, '#DE9C42', 4),
        ),
      ),
    ],
  }),
];
