import { formatRelativeEllipse } from '@/geometry/shapePaths';
import type { Point } from '@/types/geometry';
import {
  createDrawnSources,
  drawHighlight,
  drawIcon,
  drawPlate,
  drawRadialPattern,
  drawShadedPath,
} from '../objectDrawing';
import { drawBackdrop, drawDrop, drawHouse } from '../oppositeParts';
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

const MUD = '#7A5230';
const SUNLIGHT = '#FFC629';
const GLASS_PATH = 'M26 16L35 112C36 124 92 124 93 112L102 16Z';
const TABLE = [
  drawRect(14, 64, 10, 60, '#B5773A', 3),
  drawRect(104, 64, 10, 60, '#B5773A', 3),
  drawRect(6, 58, 116, 10, '#96592B', 4),
].join('');

function drawGlass(fill: string, surfaceColor: string): string[] {
  return [
    drawStroke(GLASS_PATH, '#86BBD8', 4, fill),
    drawStroke(formatRelativeEllipse(64, 16, 38, 9), '#86BBD8', 4, surfaceColor),
    drawStroke('M36 110C44 118 84 118 92 110', '#86BBD8', 3),
    drawHighlight('M39 36L45 98', 6),
  ];
}

function drawPencil(length: number): string {
  const end = length / 2;
  return drawGroup(
    { x: 63, y: 65, rotation: -45 },
    drawRect(-end - 15, -9, 18, 18, '#FF8AB4', 5),
    drawRect(-end - 5, -9, 6, 18, '#B9C7CE'),
    drawRect(-end, -9, length, 18, SUNLIGHT),
    drawRect(-end, 3, length, 6, '#F0A010'),
    drawPath(`M${end}-9l21 9l-21 9Z`, '#EDBE82'),
    drawPath(`M${end + 13}-3.5l9 3.5l-9 3.5Z`, '#3F4650'),
  );
}

function drawMug(...contents: string[]): string {
  return [
    drawStroke('M24 72C0 68 0 106 28 104', '#2F9E8F', 8),
    drawShadedPath('M20 60H90V100C90 128 20 128 20 100Z', '#45BFAE', '#2F9E8F'),
    drawEllipse(55, 60, 35, 10, '#A5E8DE'),
    drawEllipse(55, 61, 30, 7, '#9A4F1E'),
    drawHighlight('M31 80V100'),
    ...contents,
  ].join('');
}

function drawThermometer(color: string, levelY: number): string {
  return [
    drawRect(103, 20, 16, 88, '#D5DEE5', 8),
    drawCircle(111, 108, 14, '#D5DEE5'),
    drawStroke(`M111 106V${levelY}`, color, 8),
    drawCircle(111, 108, 10, color),
  ].join('');
}

function drawIceCube(x: number, y: number, rotation: number): string {
  return drawGroup(
    { x, y, rotation },
    drawRect(-12, -12, 24, 24, '#6FC3F2', 5),
    drawRect(-10, -10, 18, 18, '#CDEEFF', 4),
    drawStroke('M-6 1V-6H1', '#FFFFFF', 2.5),
  );
}

function drawShirt(color: string, ...stains: string[]): string {
  const pathData = 'M46 14Q64 30 82 14L104 22L122 50L104 62L96 52V118H32V52L24 62L6 50L24 22Z';
  return drawStroke(pathData, '#8FB4CE', 4) + drawShadedPath(pathData, color, '#CFE0EC', ...stains);
}

function drawStain(x: number, y: number, scale: number): string {
  return drawGroup(
    { x, y, scale, rotation: x * 5 },
    drawPath(
      'M-12-4C-18-14-4-16 0-10C8-20 18-8 11-2C22 4 12 16 4 10C-2 20-14 14-10 6C-20 6-18-2-12-4Z',
      MUD,
    ),
    drawCircle(19, -12, 2.5, MUD),
    drawCircle(-17, 15, 2, MUD),
  );
}

function drawSun(x: number, y: number, radius: number): string {
  const ray = drawStroke(`M0 ${radius * 1.35}V${radius * 1.7}`, SUNLIGHT, radius / 4);
  return drawRadialPattern(x, y, 10, ray) + drawCircle(x, y, radius, SUNLIGHT);
}

function drawHangingTowel(
  pathData: string,
  color: string,
  shadeColor: string,
  stripes: string,
): string {
  return [
    drawStroke('M3 36Q64 42 125 36', '#96592B', 2.5),
    drawShadedPath(pathData, color, shadeColor, drawStroke(stripes, '#FFFFFFB0', 4)),
    ...[40, 82].map((x) => drawRect(x, 31, 6, 15, SUNLIGHT, 2)),
  ].join('');
}

function drawRoom(isLit: boolean): string {
  return drawBackdrop(
    '#FFF0BF',
    '#EBC48D',
    100,
    isLit ? drawPath('M46 34H82L128 128H0Z', '#FFFFFF90') : '',
    drawIcon('chair', 37, 93, 54),
    drawIcon('teddy-bear', 94, 100, 40),
    isLit ? '' : drawRect(0, 0, 128, 128, '#0E1433E0'),
    drawStroke('M64 0V16', '#66737E', 3),
    drawCircle(64, 38, 11, isLit ? SUNLIGHT : '#66708C'),
    drawPath('M40 36C40 6 88 6 88 36Z', isLit ? '#F4574A' : '#4C4160'),
    isLit
      ? drawStroke('M64 56V68M48 51L40 60M80 51L88 60M42 42L30 45M86 42L98 45', SUNLIGHT, 4)
      : '',
  );
}

/** `contents` are drawn between the back and the front of the box. */
function drawOpenBox(x: number, ...contents: string[]): string {
  return drawGroup(
    { x },
    drawRoundedPath('M-28 78L-22 64H22L28 78Z', '#834D22', 1),
    drawRoundedPath('M-28 78L-22 64L-29 52L-35 66ZM28 78L22 64L29 52L35 66Z', '#EDBE82', 1),
    ...contents,
    drawShadedPath('M-29 78H29V121H-29Z', '#DB9A55', '#B5773A'),
    drawRoundedPath('M-28 78H28L32 90H-32Z', '#EDBE82', 1),
  );
}

function drawOrange(x: number, y: number): string {
  return drawGroup(
    { x, y, scale: 0.5 },
    drawShadedPath(formatRelativeEllipse(0, 0, 20), '#FFA12E', '#E0740F'),
    drawPath('M0-14Q4-26 16-22Q12-10 0-14Z', '#4FA84F'),
  );
}

function drawBook(thickness: number): string {
  return drawGroup(
    { y: 80 - thickness / 2 },
    drawRoundedPath(`M10 0L38-32H118V${thickness - 32}L94 ${thickness}H10Z`, '#2465B0', 2),
    drawPath(`M15 1H94L120-32V${thickness - 33}L94 ${thickness - 1}H15Z`, '#FFF3DA'),
    drawSequence(Math.floor(thickness / 7), (index) =>
      drawStroke(`M17 ${6 + index * 6}H94l25-31`, '#D9C49A', 1.2),
    ),
    drawRoundedPath('M10-1L38-33H119L94-1Z', '#3D8FE6', 2),
    drawRoundedPath('M48-18L55-26H94L88-18Z', '#FFFFFF', 1),
    drawStroke('M21-1L48-33', '#2465B0', 2),
  );
}

function drawNail(shaftPath: string, tipPath: string): string[] {
  return [
    drawStroke(shaftPath, '#8599A3', 13),
    drawRoundedPath(tipPath, '#8599A3', 0.5),
    drawStroke(shaftPath, '#C9D5DB', 4),
    drawRect(42, 5, 44, 12, '#66737E', 5),
  ];
}

const DRIP_POINTS: Point[] = [
  [40, 100],
  [56, 106],
  [72, 99],
  [88, 105],
  [22, 62],
  [106, 58],
  [108, 82],
  [20, 86],
];
const STAR_POINTS: Point[] = [
  [16, 18],
  [44, 28],
  [64, 12],
  [14, 54],
  [114, 62],
];

/** Pairs that show one object in two states. */
export default createDrawnSources({
  opposite_penuh: drawGlass('#FF9A26', '#FFC266'),
  opposite_kosong: drawGlass('#EAF6FC', '#F9FDFF'),
  opposite_panjang: [drawPencil(122)],
  opposite_pendek: [drawPencil(12)],
  opposite_panas: [
    drawMug(),
    ...[36, 55, 74].map((x) => drawStroke(`M${x} 46c-12-14 12-22 0-38`, '#FF8A65', 6)),
    drawThermometer('#EF3B2D', 29),
  ],
  opposite_dingin: [
    drawMug(drawIceCube(55, 30, 12), drawIceCube(41, 51, -14), drawIceCube(69, 51, 16)),
    drawSparkle(20, 30, 8, '#6FC3F2'),
    drawSparkle(86, 20, 7, '#6FC3F2'),
    drawThermometer('#2F8FEE', 92),
  ],
  opposite_bersih: [
    drawShirt('#FFFFFF'),
    drawSparkle(78, 56, 13, SUNLIGHT),
    drawSparkle(16, 88, 11, SUNLIGHT),
    drawSparkle(112, 96, 10, SUNLIGHT),
    drawSparkle(114, 14, 9, SUNLIGHT),
  ],
  opposite_kotor: [
    drawShirt(
      '#EFE6D5',
      drawStain(54, 54, 1.1),
      drawStain(76, 94, 1.25),
      drawStain(102, 40, 0.7),
      drawStain(40, 104, 0.6),
      drawStain(22, 44, 0.5),
    ),
  ],
  opposite_basah: [
    drawEllipse(64, 119, 46, 7, '#7CCBF7'),
    drawHangingTowel(
      'M34 38H94L92 90Q84 98 78 90Q70 84 64 92Q56 100 50 90Q42 86 36 92Z',
      '#C23B70',
      '#992654',
      'M30 78H98',
    ),
    drawIcon('cloud-with-rain', 64, 18, 36),
    ...DRIP_POINTS.map((point) => drawDrop(...point)),
    drawDrop(52, 58),
    drawDrop(76, 64),
  ],
  opposite_kering: [
    drawSun(108, 18, 10),
    drawHangingTowel(
      'M34 38H94Q94 74 106 100Q76 110 44 104Q34 74 34 38Z',
      '#FF9CC0',
      '#F077A5',
      'M34 90Q70 96 106 85',
    ),
  ],
  opposite_terang: [drawRoom(true)],
  opposite_gelap: [drawRoom(false)],
  opposite_siang: [
    drawBackdrop(
      '#9FDCFB',
      '#8FD06E',
      98,
      drawSun(92, 29, 14),
      drawIcon('cloud', 29, 29, 42),
      drawHouse({ x: 54, y: 114, scale: 0.9 }),
    ),
  ],
  opposite_malam: [
    drawBackdrop(
      '#1E2759',
      '#24504A',
      98,
      drawCircle(94, 29, 18, '#FFE98A'),
      drawCircle(103, 23, 15, '#1E2759'),
      ...STAR_POINTS.map((point) => drawSparkle(...point, 5, '#FFE98A')),
      drawHouse({ x: 54, y: 114, scale: 0.9 }, '#8C8AA8', '#FFE04D'),
    ),
  ],
  opposite_buka: [
    drawRect(30, 6, 72, 112, '#834D22', 4),
    drawRect(36, 12, 60, 106, '#BFE8FC'),
    drawRect(36, 88, 60, 30, '#A5DB84'),
    drawIcon('deciduous-tree', 73, 75, 42),
    drawRoundedPath('M36 12L8 3V125L36 117Z', '#DB9A55', 1),
    drawPath('M31 22L14 18V56H31ZM31 76H14V112L31 108Z', '#B5773A'),
    drawCircle(13, 66, 4.5, SUNLIGHT),
  ],
  opposite_tutup: [
    drawRect(30, 6, 72, 112, '#834D22', 4),
    drawRect(36, 12, 60, 106, '#DB9A55'),
    drawRect(45, 22, 42, 34, '#B5773A', 2),
    drawRect(45, 76, 42, 32, '#B5773A', 2),
    drawCircle(87, 66, 4.5, SUNLIGHT),
  ],
  opposite_atas: [TABLE, drawIcon('cat', 64, 33, 54)],
  opposite_bawah: [TABLE, drawIcon('cat', 64, 98, 54)],
  opposite_dalam: [drawOpenBox(64, drawIcon('teddy-bear', 0, 68, 56))],
  opposite_luar: [drawOpenBox(37), drawIcon('teddy-bear', 101, 95, 56)],
  opposite_banyak: [
    drawPlate(106, 17),
    drawSequence(5, (row) =>
      drawSequence(row + 2, (column) => drawOrange(55 - row * 9 + column * 18, 36 + row * 16)),
    ),
    drawOrange(64, 20),
  ],
  opposite_sedikit: [drawPlate(106, 17), drawOrange(53, 99), drawOrange(75, 100)],
  opposite_tebal: [drawBook(56)],
  opposite_tipis: [drawBook(4)],
  opposite_lurus: drawNail('M64 14V102', 'M58 104L64 125L70 104Z'),
  opposite_bengkok: drawNail(
    'M64 14V40Q64 48 56 53L40 64Q32 71 42 77L80 98',
    'M84 94L100 109L78 104Z',
  ),
});
