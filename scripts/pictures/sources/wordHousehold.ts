import { formatRelativeEllipse } from '@/geometry/shapePaths';
import { createElement } from '@/worksheets/render/svgMarkup';
import { STEEL, STEEL_SHADE } from '../colors';
import {
  createDrawnSources,
  drawEye,
  drawHighlight,
  drawIcon,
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
  drawSparkle,
  drawStroke,
} from '../svgElements';

const WOOD = '#C98748';
const WOOD_LIGHT = '#E3AB6B';
const WOOD_SHADE = '#96592B';

function drawFlower(x: number, y: number, color: string): string {
  return (
    drawRadialPattern(x, y, 5, drawCircle(0, -6, 4.8, color)) + drawCircle(x, y, 3.6, '#FFF3B0')
  );
}

export default createDrawnSources({
  meja: [
    drawRect(27, 50, 9, 48, WOOD_SHADE, 3),
    drawRect(92, 50, 9, 48, WOOD_SHADE, 3),
    drawRect(11, 54, 12, 62, WOOD, 4),
    drawRect(105, 54, 12, 62, WOOD, 4),
    drawRect(11, 54, 106, 14, '#A96A35'),
    drawRoundedPath('M24 22H104L122 48H6Z', WOOD_LIGHT, 3),
    drawRect(3, 47, 122, 11, WOOD, 4),
    drawStroke('M34 30H70M56 39H102M24 40H42', '#D2975A', 2),
  ],
  gayung: [
    drawGroup(
      { x: 74, y: 55, rotation: -20 },
      drawShadedPath('M0 -8H44a9 9 0 0 1 0 18H0Z', '#F0508A', '#C9306B'),
      drawCircle(44, 0, 3, '#8E1F4A'),
    ),
    drawShadedPath('M4 50H84L78 102C76 120 12 120 10 102Z', '#F0508A', '#C9306B'),
    drawEllipse(44, 50, 42, 17, '#FF8AB4'),
    drawEllipse(44, 50, 36, 12, '#B82860'),
    drawEllipse(44, 54, 31, 8, '#6FD0FA'),
    drawHighlight('M18 74L21 98'),
    drawIcon('droplet', 34, 18, 24),
    drawIcon('droplet', 56.5, 20.5, 17),
  ],
  lemari: [
    drawRect(24, 112, 12, 13, WOOD_SHADE, 3),
    drawRect(92, 112, 12, 13, WOOD_SHADE, 3),
    drawRect(18, 10, 92, 108, WOOD, 3),
    drawRect(13, 3, 102, 11, WOOD_SHADE, 4),
    drawRect(24, 19, 39, 74, WOOD_LIGHT, 3),
    drawRect(30, 26, 24, 60, '#D69A58', 3),
    drawCircle(58, 58, 2.8, '#6D4222'),
    drawRect(65, 19, 39, 74, '#6D4222', 2),
    drawStroke('M66 28H103M84 28V38', STEEL, 2.5),
    drawIcon('t-shirt', 84, 53, 36),
    drawRect(70, 80, 28, 6, '#EF5350', 2),
    drawRect(70, 86, 28, 6, '#FFD630', 2),
    drawRoundedPath('M104 20L121 14V100L104 92Z', WOOD_LIGHT, 1.5),
    drawCircle(117, 58, 2.5, '#6D4222'),
    drawRect(24, 98, 80, 15, WOOD_LIGHT, 3),
    drawStroke('M56 105H72', '#6D4222', 3.5),
  ],
  bantal: [
    drawShadedPath(
      'M5 26Q10 22 22 27Q64 16 106 27Q118 22 123 26Q124 34 118 42Q124 64 118 86Q124 96 123 102Q116 106 106 101Q64 112 22 101Q12 106 5 102Q4 96 10 86Q4 64 10 42Q4 34 5 26Z',
      '#8FD0F7',
      '#58A9E0',
      drawStaggeredPattern(32, 19, drawSparkle(0, 0, 4.5, '#FFF')),
    ),
    drawStroke('M16 36l11 8M112 36l-11 8M16 92l11 -8M112 92l-11 -8', '#58A9E0', 2.5),
  ],
  guling: [
    drawRect(8, 6, 112, 30, '#EBD3B3', 8),
    drawRect(4, 22, 120, 102, '#DCEAF3', 12),
    drawRect(14, 28, 54, 28, '#FFF', 10),
    drawGroup(
      { x: 68, y: 74, rotation: -38 },
      drawShadedPath(
        'M-42 -21H42C62 -21 62 21 42 21H-42Z',
        '#5FC488',
        '#3C9F66',
        ...[-14, 12, 38].map((x) => drawFlower(x, -1, '#FFF')),
      ),
      drawEllipse(-42, 0, 13, 21, '#93DEB0'),
      drawStroke('M-44 -15L-44 15M-51 -9L-36 10M-51 9L-36 -10', '#5FC488', 2),
      drawStroke('M-44 0q-10 -10 -20 -5M-44 0q-8 12 -18 11', '#2B7F4E', 2.2),
    ),
  ],
  sisir: [
    drawGroup(
      { x: 64, y: 64, rotation: -35 },
      drawSequence(12, (index) => drawStroke(`M${index * 8 - 44} -4V19`, '#E8457F', 4.2)),
      drawStroke('M-53 -6V18M53 -6V18', '#E8457F', 7),
      drawShadedPath(
        'M-57 0V-8Q-57 -20 -42 -21Q0 -26 42 -21Q57 -20 57 -8V0Z',
        '#F8679B',
        '#E8457F',
      ),
      drawHighlight('M-44 -14Q-20 -18 6 -17', 3.5),
    ),
  ],
  kipas: [
    drawRect(57, 86, 14, 30, '#5AA9DD', 3),
    drawShadedPath('M30 124Q30 108 64 108T98 124Z', '#42A5F5', '#1E7FD0'),
    drawStroke('M54 117h.1M64 117h.1M74 117h.1', '#FFF', 5),
    drawCircle(64, 50, 45, '#E6F5FD'),
    drawRadialPattern(
      64,
      50,
      3,
      drawPath('M0 0C-26 -14 -20 -40 2 -39C24 -38 16 -14 0 0Z', '#2F96E8'),
    ),
    drawRadialPattern(64, 50, 18, drawStroke('M0 0V45', '#8FB5C999', 1.1)),
    drawStroke(formatRelativeEllipse(64, 50, 45), '#7FAAC2', 4),
    drawShadedPath(formatRelativeEllipse(64, 50, 10), '#FFF', '#C9DEE8'),
  ],
  tikar: [
    drawSequence(15, (index) => drawStroke(`M${7 + index * 8.1} 104v7`, '#C8933F', 2.6)),
    drawShadedPath(
      'M22 36H106L125 105H3Z',
      '#F2D38A',
      '#DDB562',
      drawStaggeredPattern(16, 7, drawRect(0, 0, 8, 7, '#C8933F88', 1)),
      drawStroke('M32 36L18 106M96 36L110 106', '#D23B4F', 6),
      drawStroke('M41 36L30 106M87 36L98 106', '#2E9E6B', 3.5),
    ),
    drawShadedPath(
      'M22 18H106V44H22C10 44 10 18 22 18Z',
      '#E9C273',
      '#C8933F',
      drawStroke('M33 16q-7 14 0 30M96 16q-7 14 0 30', '#D23B4F', 6),
    ),
    drawEllipse(106, 31, 10, 13, '#F7E0A6'),
    drawStroke('M106 31q4 -3 0 -6q-7 1 -5 10q6 9 11 -1', '#A9742C', 2),
  ],
  pagar: [
    drawRect(2, 44, 124, 11, WOOD_SHADE, 3),
    drawRect(2, 84, 124, 11, WOOD_SHADE, 3),
    drawSequence(5, (index) =>
      drawGroup(
        { x: 7 + index * 24 },
        drawShadedPath('M0 28L9 13L18 28V114H0Z', WOOD_LIGHT, WOOD),
        drawStroke('M8 50h.1M8 90h.1', WOOD_SHADE, 3.4),
      ),
    ),
    drawSequence(8, (index) =>
      drawRoundedPath(`M${4 + index * 15} 118l1 -11l5 6l4 -10l5 15Z`, '#6DB33F', 1.5),
    ),
  ],
  gelas: [
    drawShadedPath(
      'M24 16H104L95 112C93 126 35 126 33 112Z',
      '#CDEBF8',
      '#9CCFE8',
      drawStroke('M50 50L53 104M78 50L75 104', '#B0DBEF', 4),
    ),
    drawEllipse(64, 110, 28, 7, '#9CCFE8'),
    drawStroke(formatRelativeEllipse(64, 16, 39, 10), '#8CC4E0', 3, '#EAF7FD'),
    drawStroke('M36 36L42 98', '#FFF', 5),
  ],
  piring: [
    drawShadedPath(formatRelativeEllipse(64, 64, 61, 50), '#F4FAFD', '#B9D6E5'),
    drawStroke(formatRelativeEllipse(64, 63, 59, 47), '#3F94D9', 4),
    drawShadedPath(formatRelativeEllipse(64, 64, 38, 29), '#D5E7F0', '#E8F3F8'),
    drawEllipse(66, 67, 35, 25, '#FFF'),
    drawStroke(
      'M64 25h.1M64 102h.1M15 63h.1M113 63h.1M29 36h.1M99 36h.1M29 91h.1M99 91h.1',
      '#6DB4EA',
      6,
    ),
  ],
  botol: [
    drawShadedPath(
      'M54 16H74V26C74 36 90 38 90 54V114Q90 124 80 124H48Q38 124 38 114V54C38 38 54 36 54 26Z',
      '#9ADCF7',
      '#5FB9E6',
      drawRect(36, 66, 56, 28, '#2F8FD8'),
      drawStroke('M38 104H90M38 113H90M38 57H90', '#5FB9E6', 2),
    ),
    drawRect(51, 3, 26, 15, '#1F6FC0', 4),
    drawHighlight('M47 52Q48 44 56 39', 4),
    drawPath('M64 71Q76 88 64 89Q52 88 64 71Z', '#FFF'),
  ],
  garpu: [
    drawGroup(
      { x: 62, y: 67, rotation: 40, scale: 0.96 },
      drawStroke('M-15 -68V-36M-5 -70V-36M5 -70V-36M15 -68V-36', STEEL, 6),
      drawShadedPath(
        'M-18 -40H18C18 -20 5 -20 5 -8L9 62C9 76 -9 76 -9 62L-5 -8C-5 -20 -18 -20 -18 -40Z',
        STEEL,
        STEEL_SHADE,
      ),
      drawHighlight('M-2 10L-3 60', 2.5),
    ),
  ],
  panci: [
    drawStroke('M18 62H6V74H18M110 62H122V74H110', '#4A4543', 6),
    drawShadedPath('M16 50H112V100Q112 116 94 116H34Q16 116 16 100Z', STEEL, STEEL_SHADE),
    drawHighlight('M29 64V100', 7),
    drawRect(54, 14, 20, 16, '#4A4543', 6),
    drawShadedPath('M16 48C24 20 104 20 112 48Z', '#D5DFE4', STEEL),
    drawRect(11, 45, 106, 8, STEEL_SHADE, 4),
  ],
  paku: [
    drawGroup(
      { x: 64, y: 64, rotation: 35 },
      drawShadedPath(
        'M-7 -54H7V44L0 68L-7 44Z',
        STEEL,
        STEEL_SHADE,
        drawStroke('M-7 -40H7M-7 -33H7M-7 -26H7', STEEL_SHADE, 2),
      ),
      drawEllipse(0, -54, 23, 8, STEEL_SHADE),
      drawEllipse(0, -58, 23, 7, '#CFDADF'),
      drawHighlight('M-3 -16V40', 2),
    ),
  ],
  tisu: [
    drawRoundedPath('M24 56H104L120 72H8Z', '#8ADBD0', 3),
    drawEllipse(64, 64, 32, 5, '#1F8578'),
    drawStroke('M40 65Q40 42 24 26Q48 26 60 8Q76 24 102 20Q88 42 88 65Z', '#C5D5DE', 2, '#FFF'),
    drawStroke('M56 60Q56 42 50 32M72 60Q72 44 78 34', '#DFE9EE', 2.5),
    drawShadedPath('M5 72H123V112Q123 118 117 118H11Q5 118 5 112Z', '#3DB9A9', '#259686'),
    drawFlower(30, 94, '#FFF'),
    drawFlower(63, 94, '#FFC1D9'),
    drawFlower(96, 94, '#FFF'),
  ],
  vas: [
    drawStroke('M64 48V16M60 48L44 22M68 48L85 22', '#4C9F38', 3),
    drawFlower(42, 20, '#F0508A'),
    drawFlower(86, 20, '#FF9800'),
    drawFlower(64, 13, '#E53935'),
    drawShadedPath(
      'M44 40H84Q72 56 82 66C108 88 94 112 82 124H46C34 112 20 88 46 66Q56 56 44 40Z',
      '#3F94E0',
      '#246DB8',
      drawStroke('M28 84Q64 94 100 84M32 106Q64 116 96 106', '#FFF', 3),
      drawStroke('M44 98h.1M57 100h.1M71 100h.1M84 98h.1', '#FFE082', 6),
    ),
    drawRect(41, 37, 46, 7, '#6DB4F0', 3.5),
  ],
  pot: [
    drawStroke('M64 46V24', '#4C9F38', 4),
    drawPath('M64 30Q40 32 38 10Q62 8 64 30Q66 4 90 6Q90 30 64 30Z', '#6DBB3C'),
    drawEllipse(64, 48, 46, 9, '#B5592C'),
    drawEllipse(64, 48, 39, 6, '#5D3A22'),
    drawStroke('M64 48V34', '#4C9F38', 4),
    drawShadedPath('M24 66H104L93 118Q64 128 35 118Z', '#D9743F', '#AE5126'),
    drawShadedPath('M17 48Q64 62 111 48V68Q64 82 17 68Z', '#E88A52', '#C4622F'),
  ],
  tali: [
    ...[
      formatRelativeEllipse(60, 42, 46, 27),
      formatRelativeEllipse(62, 54, 46, 27),
      formatRelativeEllipse(64, 66, 46, 27),
      'M18 68C16 108 60 96 78 108Q94 118 110 110',
    ].map(
      (pathData) =>
        drawStroke(pathData, '#A9742C', 12) +
        createElement('g', { 'stroke-dasharray': '3 8' }, drawStroke(pathData, '#E6BC72', 9)),
    ),
    drawStroke('M112 109l10 -8M113 110l11 -1M112 112l9 6', '#D6A85A', 3),
  ],
  bata: [
    [46, 56],
    [4, 72],
    [22, 24],
  ].map(([x, y]) =>
    drawGroup(
      { x, y },
      drawRoundedPath('M2 16L20 0H76V24L60 42H2Z', '#A33E22', 2),
      drawRoundedPath('M2 16L20 0H75L59 16Z', '#EE8556', 2),
      drawRect(0, 17, 61, 27, '#D35A32', 2),
      drawStroke('M12 26h2M30 35h3M46 25h2M28 8h3M50 6h2', '#A33E22', 2),
    ),
  ),
  sofa: [
    drawRect(16, 98, 10, 12, WOOD_SHADE, 3),
    drawRect(102, 98, 10, 12, WOOD_SHADE, 3),
    drawRect(14, 26, 100, 56, '#D8433C', 16),
    drawRect(20, 31, 43, 44, '#F0655A', 12),
    drawRect(65, 31, 43, 44, '#F0655A', 12),
    drawRect(10, 82, 108, 19, '#B9322E', 5),
    drawRect(20, 70, 44, 17, '#FF8577', 7),
    drawRect(64, 70, 44, 17, '#FF8577', 7),
    drawRect(2, 56, 21, 44, '#E24F46', 10),
    drawRect(105, 56, 21, 44, '#E24F46', 10),
    drawHighlight('M28 44Q29 38 36 38', 3),
  ],
  lem: [
    drawRoundedPath('M60 24L62 6H66L68 24Z', '#FF8F1F', 2),
    drawRect(50, 22, 28, 16, '#F57C00', 4),
    drawShadedPath(
      'M50 37H78Q94 42 94 58V114Q94 124 84 124H44Q34 124 34 114V58Q34 42 50 37Z',
      '#EAF1F5',
      '#BFD0D9',
      drawRect(32, 62, 64, 46, '#2F8FD8'),
    ),
    drawGroup(
      { x: 46, y: 72, rotation: -8 },
      drawRect(0, 0, 22, 24, '#FFD630', 2),
      drawRect(14, 8, 22, 24, '#FF8AB4', 2),
      drawStroke('M6 8q10 -4 6 4t10 4', '#FFF', 3.5),
    ),
  ],
  ayunan: [
    drawStroke('M20 12L5 120M20 12L30 112M108 12L123 120M108 12L98 112', '#2F8FD8', 7),
    drawStroke('M14 11H114', '#E53935', 9),
    drawStroke('M48 15L44 90M80 15L84 90', '#A9742C', 3.5),
    drawRoundedPath('M42 87H86L90 96H38Z', '#FFC928', 2),
    drawRect(36, 95, 56, 6, '#E39B13', 3),
  ],
  boneka: [
    drawStroke('M54 96L42 116M74 96L86 116M48 68L26 82M80 68L102 82', '#F0C39B', 12),
    drawEllipse(38, 118, 11, 7, '#C2185B'),
    drawEllipse(90, 118, 11, 7, '#C2185B'),
    drawShadedPath(
      'M48 58H80L98 102Q64 114 30 102Z',
      '#F8679B',
      '#DE417C',
      drawStaggeredPattern(14, 10, drawCircle(0, 0, 2, '#FFF')),
    ),
    drawStroke(
      'M36 28Q18 32 16 54M36 30Q24 40 25 58M92 28Q110 32 112 54M92 30Q104 40 103 58',
      '#D9702A',
      8,
    ),
    drawCircle(64, 33, 30, '#D9702A'),
    drawPath('M38 34Q56 30 64 18Q72 30 90 34C92 72 36 72 38 34Z', '#F8D3B0'),
    drawEye(53, 42, 4.6),
    drawEye(75, 42, 4.6),
    drawCircle(46, 50, 4, '#F79A94'),
    drawCircle(82, 50, 4, '#F79A94'),
    drawStroke('M58 52Q64 58 70 52', '#C2185B', 2),
    drawIcon('ribbon', 33, 23, 22),
    drawIcon('ribbon', 95, 23, 22),
  ],
});
