import { formatRelativeEllipse } from '@/geometry/shapePaths';
import {
  createDrawnSources,
  drawHighlight,
  drawLeaf,
  drawRadialPattern,
  drawShadedPath,
  drawStaggeredPattern,
} from '../objectDrawing';
import {
  defineRadialGradient,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRoundedPath,
  drawSequence,
  drawStroke,
  type Placement,
} from '../svgElements';

function drawRambutan(): string {
  const drawHair = (radius: number, color: string) =>
    drawStroke(`M0 ${-radius}q4 -6 0 -11`, color, 2.2) +
    drawStroke(`M1 ${-radius - 9}l-3 -4`, '#A8C23A', 1.8);
  return (
    drawRadialPattern(0, 0, 26, drawHair(24, '#D32F2F')) +
    drawShadedPath(formatRelativeEllipse(0, 0, 27), '#E53935', '#B71C1C') +
    drawRadialPattern(0, 0, 13, drawHair(15, '#FF8A75')) +
    drawRadialPattern(0, 0, 6, drawHair(4, '#FF8A75'))
  );
}

function drawSalak(placement: Placement): string {
  return drawGroup(
    placement,
    drawShadedPath(
      'M44 4C52 22 82 38 82 68C82 112 6 112 6 68C6 38 36 22 44 4Z',
      '#7B4426',
      '#552B16',
      drawStaggeredPattern(10, 7, drawStroke('M-5 3Q0 -7 5 3', '#B9794699', 1.5)),
    ),
  );
}

function drawRoseApple(placement: Placement): string {
  return drawGroup(
    placement,
    drawStroke('M0 0V-14', '#7A5A2E', 3.5),
    drawShadedPath(
      'M0 -2C20 -2 17 22 29 42C42 66 28 80 14 75Q0 83 -14 75C-28 80 -42 66 -29 42C-17 22 -20 -2 0 -2Z',
      '#F4506A',
      '#D12F4E',
      drawStroke('M-13 75Q-18 62 -14 50M13 75Q18 62 14 50', '#D12F4E', 2.5),
      drawEllipse(0, 76, 8, 4, '#8E2A35'),
    ),
    drawHighlight('M-8 10Q-11 26 -20 42'),
  );
}

export default createDrawnSources({
  durian: [
    drawStroke('M62 27Q61 13 68 7', '#86592E', 7),
    drawRadialPattern(64, 71, 26, drawRoundedPath('M-6 -42L0 -52L6 -42Z', '#7C9A2A', 0.8)),
    drawShadedPath(
      formatRelativeEllipse(64, 71, 45),
      '#A9BD3F',
      '#7C9A2A',
      drawStaggeredPattern(
        13,
        10,
        drawPath('M-5 4L0 -6L5 4Z', '#6C8A22') + drawPath('M-5 4L0 -6V4Z', '#D5DE6E'),
      ),
    ),
    drawGroup(
      { x: 76, y: 88, rotation: -35 },
      drawSequence(9, (index) =>
        drawGroup(
          { y: -26, rotation: (index - 4) * 10.5 },
          drawPath('M-5 44L0 53L5 44Z', '#6C8A22'),
        ),
      ),
      drawStroke('M-39 0Q0 -34 39 0Q0 40 -39 0Z', '#6C8A22', 5, '#FFF8DC'),
      drawShadedPath(formatRelativeEllipse(-13, 0, 16, 11), '#FFD93B', '#F2B21B'),
      drawShadedPath(formatRelativeEllipse(13, 0, 16, 11), '#FFD93B', '#F2B21B'),
    ),
  ],
  rambutan: [
    drawLeaf({ x: 70, y: 14, rotation: -4, scale: 1.2 }),
    drawGroup({ x: 62, y: 70, scale: 1.45 }, drawRambutan()),
    drawStroke('M62 32Q62 16 72 8', '#7A5A2E', 5),
  ],
  salak: [
    drawSalak({ x: 22, y: -6, rotation: 10, scale: 1.22 }),
    drawShadedPath(
      'M74 8C77 26 96 41 106 57L95 62L88 52L77 55L73 43L62 42L63 31L56 26Q68 18 74 8Z',
      '#FBE3A0',
      '#E0BD6F',
      drawStroke('M74 9Q72 34 84 52', '#D0A855', 2),
    ),
    drawStroke('M26 72Q28 56 42 47', '#FFFFFF40', 6),
  ],
  manggis: [
    drawShadedPath(
      formatRelativeEllipse(64, 73, 55, 51),
      '#6E2A5B',
      '#4A173E',
      drawEllipse(68, 88, 38, 32, '#C8456B'),
      drawGroup(
        { x: 68, y: 88, scale: 1.16 },
        drawRadialPattern(
          0,
          0,
          6,
          drawStroke('M0 0C-18 -16 -8 -23 0 -23S18 -16 0 0Z', '#E6D5D0', 1.4, '#FFFDF8'),
        ),
      ),
    ),
    drawHighlight('M20 66Q21 54 29 46'),
    ...[
      formatRelativeEllipse(39, 29, 16, 11),
      formatRelativeEllipse(89, 29, 16, 11),
      formatRelativeEllipse(52, 37, 15, 12),
      formatRelativeEllipse(76, 37, 15, 12),
    ].map((sepal) => drawShadedPath(sepal, '#8BC34A', '#5F9632')),
    drawStroke('M64 28Q62 14 69 7', '#6B8E2E', 9),
  ],
  pepaya: [
    drawGroup(
      { x: 44, y: 60, rotation: 8 },
      drawStroke('M0 -48V-55', '#5B7F2A', 6),
      drawShadedPath(
        'M0 -50C22 -50 22 -22 30 4C40 40 16 56 0 56S-40 40 -30 4C-22 -22 -22 -50 0 -50Z',
        '#8DBB38',
        '#5F9632',
        defineRadialGradient('ripe', '#F5CF3A', '#F5CF3A00'),
        drawEllipse(-8, 28, 30, 44, 'url(#ripe)'),
      ),
      drawHighlight('M-11 -36Q-15 -20 -20 -4'),
    ),
    drawGroup(
      { x: 84, y: 69, rotation: 20 },
      drawStroke(
        'M0 -50C22 -50 22 -22 30 4C40 40 16 54 0 54S-40 40 -30 4C-22 -22 -22 -50 0 -50Z',
        '#6FA532',
        4,
        '#FF8330',
      ),
      drawPath('M0 -28C10 -26 18 6 17 20C15 44 -15 44 -17 20C-18 6 -10 -26 0 -28Z', '#FFB25C'),
      drawStroke(
        'M0 -16v.1M-4 -8v.1M4 -7v.1M-7 1v.1M0 0v.1M7 2v.1M-9 10v.1M-1 8v.1M7 10v.1M-9 19v.1M0 16v.1M9 19v.1M-5 27v.1M2 23v.1M4 30v.1',
        '#3E2B25',
        6,
      ),
    ),
  ],
  jambu: [
    drawLeaf({ x: 70, y: 14, rotation: 2, scale: 1.2 }),
    drawRoseApple({ x: 69, y: 22, rotation: 7, scale: 1.28 }),
  ],
});
