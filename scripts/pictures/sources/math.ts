import { formatRelativeEllipse } from '@/geometry/shapePaths';
import { createDrawnSources, drawHighlight, drawShadedPath } from '../objectDrawing';
import { createNotoSources, wrapSvg, type PictureSource } from '../pictureSource';
import {
  defineVerticalGradient,
  drawCircle,
  drawClippedGroup,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawSequence,
  drawStroke,
} from '../svgElements';

function createSource(
  key: string,
  [boxWidth, boxHeight]: [number, number],
  width: number,
  ...elements: string[]
): PictureSource {
  return { key, width, svg: wrapSvg(elements, boxWidth, boxHeight) };
}

/** Centered on the origin. */
function drawStick(width: number): string {
  return (
    drawRect(-width / 2, -61, width, 122, '#A9692B', width / 2) +
    drawRect(1 - width / 2, -60, width - 2.4, 119.6, '#F0BC6B', width / 2) +
    drawStroke(`M${-width / 8} -53V53`, '#FBDDA4', width / 5)
  );
}

/** A ground stays pale and holds nothing that a child could count. */
function createGround(name: string, rimColor: string, fillColors: string[], ...details: string[]) {
  return createSource(
    `math_ground_${name}`,
    [320, 180],
    900,
    defineVerticalGradient('fill', ...fillColors),
    drawRect(0, 0, 320, 180, rimColor, 24),
    drawClippedGroup(
      drawRect(6, 6, 308, 168, '#FFF', 19),
      drawRect(0, 0, 320, 180, 'url(#fill)'),
      ...details,
    ),
  );
}

function drawScattered(element: string): string {
  return drawSequence(7, (index) =>
    drawGroup({ x: 18 + ((index * 127) % 270), y: 44 + index * 20 }, element),
  );
}

const basketWeave = drawSequence(100, (index) => {
  const [column, row] = [index % 10, Math.floor(index / 10)];
  return drawGroup(
    { x: column * 40 + 20, y: row * 40 + 20, rotation: ((column + row) % 2) * 90 },
    drawSequence(3, (strip) => drawRect(-19, strip * 13 - 19, 38, 11.5, '#FCEFD2', 4)),
  );
});

function drawCounter(baseColor: string, shadeColor: string): string[] {
  return [
    drawShadedPath(formatRelativeEllipse(64, 64, 62), baseColor, shadeColor),
    drawHighlight('M26 50Q32 30 52 24', 9),
  ];
}

function drawBlock(baseColor: string, shadeColor: string): string[] {
  return [
    drawRect(2, 2, 124, 124, shadeColor, 18),
    drawRect(8, 8, 106, 106, baseColor, 14),
    drawHighlight('M24 52V24H52', 9),
  ];
}

export default [
  createSource('math_stick', [24, 128], 72, drawGroup({ x: 12, y: 64 }, drawStick(13))),
  createSource(
    'math_bundle',
    [64, 128],
    192,
    // Five sticks in front of five, staggered so that all ten ends can be counted.
    drawSequence(5, (index) =>
      drawGroup({ x: 12.5 + index * 11, y: 59, scale: 0.95 }, drawStick(11.5)),
    ),
    drawSequence(5, (index) =>
      drawGroup({ x: 7.5 + index * 11, y: 69, scale: 0.95 }, drawStick(11.5)),
    ),
    drawRect(0, 56, 64, 16, '#C62F28', 5),
    drawRect(0, 56, 64, 11, '#EF4136', 5),
  ),
  createSource(
    'math_curtain',
    [160, 100],
    800,
    drawClippedGroup(
      drawRect(0, 0, 160, 100, '#FFF', 6),
      drawRect(0, 0, 160, 100, '#6C45BE'),
      drawSequence(8, (index) => drawRect(index * 20 + 1.5, -8, 17, 104, '#8660D8', 8)),
      drawSequence(8, (index) => drawRect(index * 20 + 5, -8, 4, 92, '#9F7EE6', 2)),
      drawRect(0, 90, 160, 10, '#F2A516'),
      drawStroke(`M0 97${'l4 -4l4 4'.repeat(20)}`, '#FFE3A3', 1.4),
      drawCircle(80, 50, 22, '#FFF8E7'),
      drawStroke('M72 44a8 8 0 1 1 11 7q-3 1.5 -3 4.5', '#6C45BE', 5),
      drawCircle(80, 63.5, 3, '#6C45BE'),
    ),
  ),
  createGround(
    'pond',
    '#9AD3A0',
    ['#E3F6FF', '#BFE6F8'],
    drawScattered(drawStroke('M0 0q6 -5 12 0t12 0t12 0', '#FFFFFFA0', 2.5)),
  ),
  createGround(
    'meadow',
    '#A8D98A',
    ['#EAF8D3', '#D2EEB2'],
    drawPath('M0 0H320V26Q250 8 170 26T0 22Z', '#DDF2FD'),
    drawScattered(drawStroke('M0 0q-1 -6 -6 -9M3 0V-11M6 0q1 -6 6 -8', '#AEDB90', 2.5)),
  ),
  createGround(
    'tray',
    '#D9A566',
    ['#FFF9EC', '#FCEFD2'],
    drawStroke('M0 48H320M0 90H320M0 132H320', '#F3DFB8', 1.5),
  ),
  createSource('field_basket', [400, 400], 900, drawRect(0, 0, 400, 400, '#F1DAAB'), basketWeave),
  createSource(
    'math_wagon',
    [64, 80],
    256,
    drawStroke('M0 64H64', '#3B4652', 3),
    drawRect(2, 1, 60, 66, '#EF4136', 10),
    drawRect(6, 5, 52, 52, '#FFF', 9),
    ...[17, 47].map((x) => drawCircle(x, 70, 9, '#3B4652') + drawCircle(x, 70, 3.5, '#CBD2D9')),
  ),
  createSource(
    'math_house',
    [64, 96],
    256,
    drawRect(3, 32, 58, 63, '#E9C58E', 3),
    drawRect(6, 39, 52, 52, '#FFF', 9),
    drawRoundedPath('M3 33L20 8H44L61 33Z', '#D9573B', 2),
    drawStroke('M15 17H49M9 26H55', '#B8402A', 1.5),
  ),
  createSource(
    'math_speech_bubble',
    [170, 100],
    510,
    drawStroke(
      'M42 4H146q20 0 20 20V76q0 20 -20 20H42q-20 0 -20 -20L3 68L22 54V24q0 -20 20 -20Z',
      '#C8965A',
      3,
      '#FFF8E7',
    ),
  ),
  ...createNotoSources({ math_locomotive: 'locomotive', math_balance: 'balance-scale' }),
  createSource(
    'math_ground_plate',
    [128, 128],
    640,
    drawCircle(64, 65, 63, '#7FB2D6'),
    drawCircle(64, 63, 62, '#BFDFF3'),
    drawCircle(64, 63, 56, '#E6F3FB'),
    drawCircle(64, 64, 46, '#F9FDFF'),
  ),
  ...createDrawnSources({
    math_block_red: drawBlock('#EF4136', '#B3261E'),
    math_block_blue: drawBlock('#2B87F0', '#175BAD'),
    math_plus: [...drawBlock('#43B649', '#2A7F2F'), drawStroke('M34 64H92M63 35V93', '#FFF', 18)],
    math_minus: [...drawBlock('#9455D9', '#66349E'), drawStroke('M34 64H92', '#FFF', 18)],
    math_box: [
      drawRect(10, 26, 108, 98, '#C8965A', 8),
      drawRect(10, 26, 108, 12, '#A9692B'),
      drawRect(3, 8, 122, 24, '#DDB078', 6),
      drawRect(28, 44, 72, 70, '#FFF', 12),
    ],
    math_counter_red: drawCounter('#EF4136', '#C62F28'),
    math_counter_blue: drawCounter('#2B87F0', '#1C68C2'),
    math_strike: [
      drawStroke('M112 16L16 112', '#FFFFFF', 22),
      drawStroke('M112 16L16 112', '#17324D', 12),
    ],
    math_pin: [
      drawShadedPath(
        'M64 126C40 92 24 72 24 46a40 40 0 0 1 80 0C104 72 88 92 64 126Z',
        '#EF4136',
        '#C62F28',
      ),
      drawCircle(64, 46, 15, '#FFF'),
    ],
  }),
];
