import { formatRelativeEllipse } from '@/geometry/shapePaths';
import {
  createDrawnSources,
  drawHighlight,
  drawIcon,
  drawLeaf,
  drawPlate,
  drawRadialPattern,
  drawShadedPath,
  drawStaggeredPattern,
} from '../objectDrawing';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawSequence,
  drawStroke,
  type Placement,
} from '../svgElements';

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

export default createDrawnSources({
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
    drawIcon('cow-face', 42, 69, 48),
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
