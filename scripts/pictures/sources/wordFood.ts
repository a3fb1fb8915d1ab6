import { formatRelativeEllipse } from '@/geometry/shapePaths';
import {
  createDrawnSources,
  drawHighlight,
  drawIconAtCorner,
  drawPlate,
  drawRadialPattern,
  drawSequence,
  drawShadedPath,
  drawStaggeredPattern,
} from '../objectDrawing';
import {
  defineRadialGradient,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawStroke,
  type Placement,
} from '../svgElements';

function drawLeaf(placement: Placement): string {
  return drawGroup(
    placement,
    drawPath('M0 0Q14 -17 40 0Q16 15 0 0Z', '#5FA832'),
    drawStroke('M2 0H30', '#9CCC65', 1.6),
  );
}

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

function drawKetupat(placement: Placement): string {
  return drawGroup(
    placement,
    drawStroke(
      'M2 2Q-8 -8 4 -20M2 2Q-8 -8 -20 4M58 58Q66 66 76 58M58 58Q66 66 58 76',
      '#7CB342',
      4.5,
    ),
    drawRect(-2, -2, 64, 64, '#5B8F2A', 6),
    drawSequence(16, (index) => {
      const [row, column] = [Math.floor(index / 4), index % 4];
      const isWarp = (row + column) % 2 === 0;
      return drawGroup(
        { x: column * 15, y: row * 15 },
        drawRect(0.5, 0.5, 14, 14, isWarp ? '#DDE77C' : '#8BC34A', 2.5),
        drawStroke(isWarp ? 'M3 5H12M3 10H12' : 'M5 3V12M10 3V12', '#FFFFFF55', 1.2),
      );
    }),
  );
}

function drawSkewer(placement: Placement): string {
  return drawGroup(
    placement,
    drawStroke('M0 -58V62', '#D9A35F', 3.5),
    drawSequence(4, (index) =>
      drawGroup(
        { y: -42 + index * 18, rotation: index % 2 ? 9 : -7 },
        drawRect(-12, -9, 24, 19, '#8A4119', 7),
        drawRect(-12, -9, 21, 15, '#C46F2D', 7),
        drawStroke('M-6 -3l3 6M2 -4l3 6', '#5E2A10', 2.2),
      ),
    ),
  );
}

function drawTofu(x: number, y: number, frontColor: string): string {
  return drawGroup(
    { x, y },
    drawRoundedPath('M0 12L18 0H52V28L36 42H0Z', '#D98E24', 4),
    drawRoundedPath('M0 12L18 0H51L35 12Z', '#F9CC5F', 3),
    drawRect(-2, 13, 39, 31, '#EDAE3A', 4),
    drawRect(1, 16, 33, 25, frontColor, 4),
    drawStroke('M9 23h1M23 27h1M13 34h1M26 35h1M20 5h2M33 4h2', '#D9A44A', 2),
  );
}

function drawTempe(x: number, y: number): string {
  return drawGroup(
    { x, y },
    drawRoundedPath('M0 16L22 0H80V22L60 40H0Z', '#D8C59B', 3),
    drawRoundedPath('M0 16L22 0H79L59 16Z', '#FFFBEF', 2.5),
    drawShadedPath(
      'M-2 18H61V42H-2Z',
      '#F6EBCB',
      '#EADAB0',
      drawStaggeredPattern(
        10,
        6,
        drawGroup({ rotation: -20 }, drawEllipse(0, 0, 3.8, 2.3, '#DBA444')),
      ),
    ),
    drawStroke('M18 10h3M30 4h3M36 11h3M48 5h3M53 11h2M64 4h2', '#EAD9AE', 3),
    drawStroke('M67 20l2 -2M75 12l2 -2M67 30l2 -2M75 22l2 -2', '#C08F3C', 3.4),
  );
}

function drawMeatball(x: number, y: number, radius: number): string {
  return (
    drawShadedPath(formatRelativeEllipse(x, y, radius), '#C2A083', '#9C785C') +
    drawHighlight(`M${x - 8} ${y - 4}q2 -5 7 -5`, 3)
  );
}

function drawKerupuk(): string {
  const drawLoops = (count: number, radius: number) =>
    drawRadialPattern(
      0,
      0,
      count,
      drawStroke(formatRelativeEllipse(0, -radius, 8, 11), '#DDB273', 7.5) +
        drawStroke(formatRelativeEllipse(0, -radius, 8, 11), '#FFF8E6', 4.6),
    );
  return drawCircle(0, 0, 38, '#E9C68C') + drawLoops(13, 28) + drawLoops(6, 11);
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
  ubi: [
    drawStroke('M14 104Q6 108 5 120M40 106l2 10M30 62l-9 -5', '#7B2F52', 3),
    drawShadedPath(
      'M11 106C16 66 44 34 88 22L116 66C92 100 50 112 11 106Z',
      '#B04A78',
      '#853259',
      drawStroke(
        'M34 78q5 2 7 8M52 56q5 2 7 8M62 82q5 2 6 8M70 44q4 2 5 7M82 70q4 2 5 7',
        '#7B2F52',
        2.6,
      ),
    ),
    drawGroup(
      { x: 102, y: 44, rotation: -32 },
      drawEllipse(0, 0, 18, 27, '#8F3760'),
      drawEllipse(0.5, 0, 15, 24, '#FFB238'),
      drawEllipse(0.5, 0, 8, 14, '#FFCB63'),
    ),
  ],
  susu: [
    drawRect(19, 4, 50, 12, '#1976D2', 3),
    drawRoundedPath('M20 15H68L78 36H9Z', '#42A5F5', 2),
    drawShadedPath(
      'M7 37H80V117Q80 122 75 122H12Q7 122 7 117Z',
      '#E3F2FD',
      '#BBDEFB',
      drawPath('M0 102Q20 92 42 102T84 100V124H0Z', '#42A5F5'),
    ),
    drawCircle(42, 69, 28, '#90CAF9'),
    drawIconAtCorner('cow-face', 18, 45, 48),
    drawRoundedPath('M76 60H122L116 122H82Z', '#A9D5EA', 2.5),
    drawRoundedPath('M80 70H118L113 117H85Z', '#FFF', 1.5),
    drawEllipse(99, 70, 19.5, 4, '#F1F4F2'),
    drawStroke('M112 80L109 111', '#E1ECF1', 4),
  ],
  ketupat: [drawKetupat({ x: 64, y: 18, rotation: 45, scale: 1.11 })],
  sate: [
    drawPlate(76, 38),
    drawEllipse(64, 75, 48, 27, '#7CB342'),
    drawSkewer({ x: 40, y: 56, rotation: 28, scale: 0.95 }),
    drawSkewer({ x: 62, y: 64, rotation: 34 }),
    drawSkewer({ x: 80, y: 77, rotation: 42, scale: 0.98 }),
  ],
  tahu: [
    drawPlate(90, 30),
    drawTofu(40, 20, '#F4BD48'),
    drawTofu(12, 60, '#F4BD48'),
    drawTofu(62, 64, '#FFFBEA'),
    drawStroke('M32 112Q46 118 60 113', '#43A047', 5.5),
    drawStroke('M60 113l7 -3', '#2E7D32', 2),
  ],
  tempe: [
    drawShadedPath(
      'M2 92L30 44H126L118 92L96 120H8Z',
      '#6DB33F',
      '#4C9130',
      drawSequence(12, (index) => drawStroke(`M${index * 12 - 16} 124l44 -84`, '#8FCB5E', 1.4)),
    ),
    drawGroup({ scale: 1.12 }, drawTempe(26, 16), drawTempe(12, 56)),
  ],
  bakso: [
    drawStroke(
      'M44 22q-6 -6 0 -11t0 -7M66 18q-6 -5 0 -9t0 -5M88 22q-6 -6 0 -11t0 -7',
      '#C5D3DA',
      3.5,
    ),
    drawRect(42, 112, 44, 12, '#A9C4D1', 5),
    drawEllipse(64, 64, 60, 24, '#C9DEE8'),
    drawEllipse(64, 65, 54, 19, '#E9B35A'),
    drawStroke('M16 64q5 -10 10 -2t10 -2M18 71q5 -10 10 -2M94 62q5 -10 9 -2t9 0', '#FFE27A', 3.5),
    drawMeatball(50, 45, 17),
    drawMeatball(81, 46, 17),
    drawMeatball(36, 66, 16),
    drawMeatball(93, 68, 16),
    drawMeatball(64, 66, 19),
    drawStroke('M48 80l4 -2M78 81l4 -3M65 42l2 -3', '#4CAF50', 4),
    drawShadedPath(
      'M4 64C14 90 114 90 124 64C124 100 96 118 64 118S4 100 4 64Z',
      '#F2F8FB',
      '#C9DEE8',
      drawStroke('M8 84C30 106 98 106 120 84', '#E53935', 4),
    ),
  ],
  tumpeng: [
    drawEllipse(64, 104, 61, 21, '#B57C3A'),
    drawEllipse(64, 99, 61, 20, '#DDAA5E'),
    drawEllipse(64, 98, 55, 16, '#4C9F38'),
    drawShadedPath(
      'M60 8Q64 1 68 8L100 94Q64 112 28 94Z',
      '#FFD630',
      '#F2B01C',
      drawStaggeredPattern(14, 10, drawStroke('M0 0l2 -1', '#FFF1A0', 2)),
      drawPath('M40 0H90V28Q64 40 40 28Z', '#4C9F38'),
    ),
    drawShadedPath(formatRelativeEllipse(19, 92, 11), '#B5652B', '#8A4119'),
    drawShadedPath(formatRelativeEllipse(109, 92, 11), '#F44336', '#C62828'),
    drawEllipse(40, 103, 13, 10, '#FFF'),
    drawCircle(40, 102, 6, '#FFA726'),
    drawShadedPath(formatRelativeEllipse(65, 107, 11, 9), '#B5652B', '#8A4119'),
    drawCircle(89, 103, 11, '#2E7D32'),
    drawCircle(89, 103, 8.5, '#DCF0B4'),
  ],
  kerupuk: [drawGroup({ x: 64, y: 64, scale: 1.42 }, drawKerupuk())],
  teh: [
    drawEllipse(60, 113, 50, 11, '#A9CBDC'),
    drawEllipse(60, 110, 50, 10, '#DCEEF7'),
    drawStroke('M92 50C124 44 122 92 88 90', '#B5DAEA', 8),
    drawStroke('M46 22q-6 -6 0 -11t0 -7M70 22q-6 -6 0 -11t0 -7', '#C5D3DA', 3.5),
    drawPath('M20 34H98L92 100Q91 112 78 112H40Q27 112 26 100Z', '#C5E4F1'),
    drawEllipse(59, 34, 39, 7, '#E3F3FA'),
    drawShadedPath('M26 48H92L87 98Q86 106 77 106H41Q32 106 31 98Z', '#D2691E', '#A9480F'),
    drawEllipse(59, 48, 33, 5.5, '#EB9440'),
    drawHighlight('M36 60L39 94'),
    drawStroke('M62 48Q68 30 72 42V70', '#FFF', 1.8),
    drawRect(62, 68, 21, 23, '#FFF3C4', 3),
    drawLeaf({ x: 66, y: 86, rotation: -45, scale: 0.48 }),
  ],
  jus: [
    drawCircle(94, 34, 22, '#FB8C00'),
    drawCircle(94, 34, 18.5, '#FFF3D0'),
    drawRadialPattern(94, 34, 8, drawRoundedPath('M0 -4L-4.5 -15H4.5Z', '#FFA726', 1)),
    drawRoundedPath('M28 34H94L86 122H36Z', '#C5E4F1', 3),
    drawStroke('M58 60L48 12L28 6', '#EC407A', 6),
    drawShadedPath('M32 48H90L83 118H39Z', '#FFA726', '#F58613'),
    drawHighlight('M42 58L46 106'),
  ],
  daun: [
    drawShadedPath('M24 102C-4 48 48 10 120 6C124 72 86 126 24 102Z', '#6DBB3C', '#43962B'),
    drawStroke(
      'M42 84L36 54M60 66L57 36M80 46L80 24M42 84L72 92M60 66L92 70M80 46L104 47',
      '#B4E07E',
      2.6,
    ),
    drawStroke('M26 101L106 20', '#B4E07E', 4),
    drawStroke('M8 121L26 101', '#5B9A2E', 6),
  ],
});
