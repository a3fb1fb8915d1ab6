import { formatRelativeEllipse } from '@/geometry/shapePaths';
import {
  createDrawnSources,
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

const XYLOPHONE_BAR_COLORS = ['#F44336', '#FF9800', '#FDD835', '#7CB342', '#29A5E8', '#9C5BD1'];

function drawWheel(x: number, y: number, radius: number): string {
  return (
    drawRadialPattern(x, y, 10, drawStroke(`M0 0V${radius}`, '#A7B8C0', 1.3)) +
    drawStroke(formatRelativeEllipse(x, y, radius), '#4A4543', 5) +
    drawCircle(x, y, 3.5, '#78909C')
  );
}

function drawBambooTube(x: number, top: number): string {
  const notchY = top + (108 - top) * 0.45;
  return drawShadedPath(
    `M${x} ${top}h9V${notchY - 12}q0 12 12 12V104q0 5 -5 5H${x + 5}q-5 0 -5 -5Z`,
    '#F0C873',
    '#D19E45',
    drawStroke(`M${x} 96h22`, '#A9742C', 2.5),
  );
}

export default createDrawnSources({
  xilofon: [
    drawStroke('M7 24L121 42M7 82L121 64', '#A86B3C', 8),
    ...XYLOPHONE_BAR_COLORS.flatMap((color, index) => {
      const x = 10 + index * 18.4;
      const inset = index * 4.2;
      return [
        drawRect(x, 8 + inset, 16, 90 - 2 * inset, color, 6),
        drawHighlight(`M${x + 4} ${34 + index * 2.9}V${70 - index * 2.9}`, 2.5),
        drawCircle(x + 8, 25.5 + index * 2.9, 2.6, '#FFF'),
        drawCircle(x + 8, 80.5 - index * 2.9, 2.6, '#FFF'),
      ];
    }),
    drawStroke('M38 121L106 91M118 121L60 103', '#D9A066', 4.5),
    drawCircle(108, 90, 8.5, '#E53935'),
    drawCircle(106, 87, 2.6, '#FF9E91'),
    drawCircle(56, 102, 8.5, '#E53935'),
    drawCircle(54, 99, 2.6, '#FF9E91'),
  ],
  bendera: [
    drawStroke('M20 18Q44 6 70 17T122 16V84Q96 96 70 85T20 86Z', '#C3CFD6', 2, '#FFF'),
    drawRoundedPath('M20 18Q44 6 70 17T122 16V49Q96 61 70 50T20 51Z', '#EB2A2E', 1),
    drawPath('M60 13Q74 20 88 22V91Q74 88 60 82Z', '#00000012'),
    drawStroke('M16 12V122', '#90A4AE', 6.5),
    drawHighlight('M15 18V120', 1.8),
    drawCircle(16, 9, 6.5, '#FFC107'),
  ],
  becak: [
    drawWheel(26, 98, 17),
    drawWheel(105, 100, 19),
    drawStroke('M105 100L96 66L80 100H105M80 100L62 90M96 72H68M68 76L74 48H85', '#2F7FD8', 4.5),
    drawStroke('M96 66V60', '#78909C', 3.5),
    drawStroke('M90 58H105', '#4A4543', 7),
    drawCircle(80, 100, 6, '#78909C'),
    drawStroke('M80 100l3 11h6', '#4A4543', 3),
    drawStroke('M20 28L46 66M44 26L52 62', '#90A4AE', 2.5),
    drawRect(50, 38, 14, 38, '#FFCA28', 6),
    drawRect(22, 62, 38, 12, '#FFCA28', 6),
    drawShadedPath(
      'M12 26Q22 8 48 10Q74 14 72 58H60Q60 32 46 29Z',
      '#2E9E6B',
      '#1E7A51',
      drawStroke('M40 10Q54 18 54 32M60 16Q66 30 63 44', '#1E7A51', 1.8),
    ),
    drawShadedPath('M22 70H52L58 56H72V82Q72 96 56 96H4L2 86H18Z', '#EF4136', '#C62828'),
    drawWheel(46, 102, 20),
    drawStroke('M21 98A25 25 0 0 1 71 98', '#FFCA28', 5),
  ],
  wayang: [
    drawStroke('M14 70L30 124M112 84L98 124M64 96V125', '#8D5A33', 2.5),
    drawStroke('M54 96L44 114H32M76 96L86 114H74', '#E5A72E', 6),
    drawShadedPath(
      'M54 70H72C96 74 98 98 82 104Q64 94 42 104Q40 84 54 70Z',
      '#B7322C',
      '#82201F',
      drawStaggeredPattern(9, 7, drawCircle(0, 0, 1.7, '#FFD766')),
    ),
    drawRoundedPath('M40 48Q62 42 86 48L71 58L69 72H57L54 58Z', '#F2B93B', 2),
    drawStroke('M54 72H72', '#2E7D57', 5),
    drawStroke('M40 48L32 72L14 68L7 60M86 48L104 62L112 84', '#E5A72E', 5),
    drawStroke('M40 48h.1M32 72h.1M86 48h.1M104 62h.1', '#B7322C', 5),
    drawStroke('M62 46L56 34', '#F2B93B', 7),
    drawStroke('M54 49Q62 60 72 49', '#B7322C', 3),
    drawStroke('M62 28C92 38 94 6 76 7Q66 9 74 16', '#3A2E2B', 8),
    drawCircle(57, 21, 13, '#3A2E2B'),
    drawRoundedPath('M46 16L29 33L40 32L39 36L46 40Q58 40 59 28Q50 26 46 16Z', '#F8D583', 1),
    drawStroke('M41 26l7 -1', '#3A2E2B', 2),
    drawStroke('M41 35h5', '#B7322C', 1.5),
    drawStroke('M45 14Q54 22 64 24', '#FFC928', 4),
    drawRoundedPath('M60 26L76 20L68 33Z', '#FFC928', 1),
    drawCircle(61, 30, 3, '#B7322C'),
  ],
  angklung: [
    drawStroke('M20 112V6M58 112V12M98 112V34', '#B07A35', 5),
    drawStroke('M14 26H64M14 50H106', '#B07A35', 4),
    drawBambooTube(28, 10),
    drawBambooTube(68, 34),
    drawShadedPath('M12 107H116q8 8 0 17H12q-8 -8 0 -17Z', '#DDAA55', '#B07A35'),
    drawEllipse(115, 115.5, 4, 7, '#7E5220'),
    drawStroke('M32 112H46M72 112H86', '#7E5220', 3.5),
    drawStroke('M17 23l6 6M55 23l6 6M17 47l6 6M55 47l6 6M95 47l6 6', '#D23B2F', 3.5),
  ],
  gong: [
    drawStroke('M12 18V118M116 18V118M5 121H24M104 121H123', '#9E2F24', 8),
    drawStroke('M6 10Q8 18 18 17H110Q120 18 122 10', '#BF3D2E', 9),
    drawRoundedPath('M46 13Q54 4 64 3Q74 4 82 13Z', '#FFC928', 1.5),
    drawStroke('M48 20L44 40M80 20L84 40', '#7A5A2E', 3),
    drawShadedPath(formatRelativeEllipse(64, 72, 42), '#E5A72E', '#B87A1A'),
    drawCircle(63, 71, 30, '#F6C644'),
    drawStroke(formatRelativeEllipse(63, 71, 30), '#C98D20', 2),
    drawShadedPath(formatRelativeEllipse(63, 71, 13), '#FFE082', '#C98D20'),
    drawHighlight('M30 62Q34 44 50 38', 4),
    drawStroke('M104 122L84 100', '#8D5A33', 5),
    drawShadedPath(formatRelativeEllipse(81, 97, 10), '#E53935', '#B71C1C'),
  ],
  gendang: [
    drawStroke('M30 116L52 88M98 116L76 88M34 110H94', '#6D4222', 8),
    drawShadedPath(
      'M16 40Q60 14 106 28V98Q60 110 16 86Q2 62 16 40Z',
      '#B5652B',
      '#86431A',
      drawStroke('M14 42L100 30L12 56L96 56L12 70L98 80L16 85L104 97', '#F6DFB0', 2.6),
    ),
    drawStroke('M17 40Q3 62 17 86', '#6D4222', 7),
    drawEllipse(105, 63, 20, 38, '#6D4222'),
    drawEllipse(106, 63, 15, 32, '#F8E7C4'),
    drawEllipse(107, 63, 7, 15, '#EBD2A0'),
  ],
  peci: [
    drawIcon('boy-medium-skin-tone', 64, 75, 108),
    drawShadedPath(
      'M20 14Q64 0 108 14L113 62Q64 52 15 62Z',
      '#37373F',
      '#222228',
      drawStroke('M14 50Q64 40 114 50', '#F2B93B', 2),
      drawSequence(7, (index) =>
        drawSparkle(25 + index * 13, 37 + (index - 3) ** 2 * 0.4, 4, '#F2B93B'),
      ),
    ),
    drawEllipse(64, 14, 44, 7, '#55555F'),
  ],
  batik: [
    drawShadedPath(
      'M46 10H82L106 20L125 56L104 67L98 56V118Q64 126 30 118V56L24 67L3 56L22 20Z',
      '#8A4A22',
      '#643214',
      drawStaggeredPattern(
        26,
        13,
        drawGroup(
          { rotation: 45 },
          drawRadialPattern(0, 0, 4, drawEllipse(0, -5.2, 2.7, 4, '#F3CF8E')),
        ),
      ),
    ),
    drawStroke('M64 28V120', '#4E260F', 5),
    drawPath('M46 9H82L64 30Z', '#3D1D0B'),
    drawRoundedPath('M46 9L63 29L50 37L39 15ZM82 9L65 29L78 37L89 15Z', '#C47B33', 1.5),
    drawStroke('M64 48v.1M64 68v.1M64 88v.1M64 108v.1', '#FFF3D6', 3.6),
  ],
  gasing: [
    drawStroke('M30 112Q52 128 82 116M10 70Q8 84 20 94M118 76Q116 92 102 100', '#9CCBE6', 3.5),
    drawGroup(
      { x: 66, y: 60, rotation: 12 },
      drawStroke('M0 44V57', '#78909C', 5),
      drawShadedPath(
        'M-52 -8C-52 -42 52 -42 52 -8C52 16 16 34 5 49H-5C-16 34 -52 16 -52 -8Z',
        '#E2A55C',
        '#B97A36',
        drawStroke('M-54 -12Q0 16 54 -12', '#E53935', 9),
        drawStroke('M-48 6Q0 30 48 6', '#FFD630', 6),
        drawStroke('M-34 22Q0 38 34 22', '#2E9E6B', 6),
      ),
      drawEllipse(0, -22, 22, 7, '#2F8FD8'),
      drawRect(-7, -52, 14, 32, '#B97A36', 6),
      drawEllipse(0, -50, 10, 5, '#E2A55C'),
    ),
  ],
  kelereng: [
    drawShadedPath(formatRelativeEllipse(64, 64, 50), '#A7E6E0', '#62BFC0'),
    drawPath('M27 91C34 37 77 71 101 34C101 91 57 64 27 91Z', '#E53935'),
    drawPath('M27 91C57 64 101 91 101 34C114 104 64 81 27 91Z', '#FFE14D'),
    drawStroke('M30 52Q35 32 54 27', '#FFF', 8),
    drawHighlight('M70 104q14 -3 22 -12', 3),
  ],
  kendi: [
    drawShadedPath('M88 70L110 46L121 52L104 92Z', '#C9693A', '#A04A24'),
    drawShadedPath(
      'M50 18H70V46C116 56 116 104 84 116V123H36V116C4 104 4 56 50 46Z',
      '#CF7040',
      '#A04A24',
      drawStroke('M14 78Q60 94 108 78', '#8A3C1B', 3),
      drawStroke('M20 92l8 8l8 -5l8 8l8 -6l8 7l8 -7l8 6l8 -8l8 5l8 -8', '#F6CE9B', 2.5),
    ),
    drawEllipse(60, 18, 18, 7, '#B5592C'),
    drawPath('M48 16Q60 -6 72 16Z', '#CF7040'),
    drawStroke('M49 44H71', '#8A3C1B', 4),
    drawHighlight('M27 72Q31 61 43 57'),
  ],
  cobek: [
    drawShadedPath(
      'M3 74H125C122 104 96 118 64 118S6 104 3 74Z',
      '#6E767B',
      '#50575B',
      drawStaggeredPattern(14, 8, drawCircle(0, 0, 1, '#9AA3A8')),
    ),
    drawEllipse(64, 73, 61, 28, '#9AA3A8'),
    drawEllipse(64, 74, 52, 21, '#5E666B'),
    drawPath('M28 76Q30 62 52 64Q84 60 90 76Q84 92 56 90Q32 90 28 76Z', '#E23B26'),
    drawStroke('M40 74h2M52 83h2M74 82h2M50 69h2', '#FFD766', 2.5),
    drawShadedPath(
      'M58 62Q78 46 88 22Q96 6 114 14Q126 22 114 30Q104 34 100 46Q94 66 84 78Q64 88 58 62Z',
      '#A7B0B5',
      '#7C858A',
    ),
    drawIcon('hot-pepper', 31, 61, 42),
  ],
  warung: [
    drawRect(13, 36, 102, 86, '#E9C083', 3),
    drawRect(21, 44, 86, 46, '#7A4E2B'),
    ...['#EF5350', '#FFD630', '#4FC3F7'].map((color, column) =>
      drawSequence(3, (row) => drawRect(25 + column * 11, 54 + row * 9, 8, 8, color, 1)),
    ),
    drawIcon('woman-with-headscarf-medium-skin-tone', 85, 71, 38),
    drawRect(13, 90, 102, 33, '#2E9E8B', 3),
    drawStroke('M30 96V120M47 96V120M64 96V120M81 96V120M98 96V120', '#23806F', 2),
    drawRect(7, 86, 114, 8, '#B5773F', 3),
    drawRect(56, 74, 13, 13, '#D6EEF8', 3),
    drawRect(57, 71, 11, 4, '#E53935', 1),
    drawCircle(62.5, 81, 4, '#F5A623'),
    drawShadedPath(
      'M20 8H108L126 46H2Z',
      '#DD5F35',
      '#B5431F',
      drawStaggeredPattern(14, 9, drawStroke('M-7 0Q0 8 7 0', '#B5431F', 1.5)),
    ),
    drawRect(8, 103, 21, 21, '#8BC34A', 8),
    drawStroke('M13 103V98H24V103', '#689F38', 3),
  ],
});
