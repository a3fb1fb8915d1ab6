import { formatRelativeEllipse } from '@/geometry/shapePaths';
import {
  createDrawnSources,
  drawHighlight,
  drawIcon,
  drawRadialPattern,
  drawShadedPath,
} from '../objectDrawing';
import { drawBackdrop, drawDrop, GROUND } from '../oppositeParts';
import {
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawSequence,
  drawStroke,
} from '../svgElements';

const MUD_SPOTS = [
  [26, 84, 9],
  [36, 78, 6],
  [62, 88, 10],
  [73, 82, 7],
  [103, 80, 9],
  [84, 52, 6],
  [52, 58, 4],
] as const;
const RAINDROPS = [
  [12, 22],
  [10, 70],
  [70, 12],
  [80, 40],
  [100, 18],
  [118, 40],
] as const;

/** One word of each pair of opposites, with a subject that neither picture of the pair has. */
export default createDrawnSources({
  opposite_besar_alternate: [GROUND, drawIcon('elephant', 64, 62, 126)],
  opposite_panas_alternate: [
    drawStroke('M24 118L104 100M104 118L24 100', '#96592B', 14),
    drawIcon('fire', 64, 56, 108),
  ],
  opposite_buka_alternate: drawIcon('open-book', 64, 64, 126),
  opposite_kotor_alternate: [
    drawEllipse(64, 112, 62, 10, '#96693F'),
    drawIcon('automobile', 64, 56, 122),
    MUD_SPOTS.map(([x, y, radius]) => drawCircle(x, y, radius, '#6B4526')),
  ],
  opposite_penuh_alternate: [
    [3, 4, 5].map((count, row) =>
      drawSequence(count, (index) =>
        drawIcon('red-apple', 64 + (index - (count - 1) / 2) * 22, 24 + row * 18, 32),
      ),
    ),
    drawShadedPath(
      'M10 68H118L104 122H24Z',
      '#DB9A55',
      '#B5773A',
      drawStroke('M10 88H118M10 105H118M40 68V122M64 68V122M88 68V122', '#B5773A', 3),
    ),
    drawRect(5, 64, 118, 11, '#96592B', 5),
  ],
  opposite_malam_alternate: drawBackdrop(
    '#2B2560',
    '#2B2560',
    128,
    drawCircle(98, 28, 19, '#FFF1A8'),
    drawIcon('owl', 50, 74, 92),
  ),
  opposite_atas_alternate: [
    GROUND,
    drawIcon('deciduous-tree', 64, 80, 82),
    drawIcon('bird', 62, 24, 46),
  ],
  opposite_panjang_alternate: [
    drawStroke('M18 20H98C124 20 124 62 98 62H30C4 62 4 106 30 106H118', '#5FA832', 15),
    drawStroke('M40 20H98C124 20 124 62 98 62H30C4 62 4 106 30 106H112', '#B5DB6B', 4),
    drawStroke('M12 21H5M2 18L5 21L2 24', '#F4574A', 2),
    drawEllipse(24, 20, 15, 12, '#5FA832'),
    drawCircle(22, 15, 4.5, '#FFF'),
    drawCircle(21, 15, 2.4, '#2F2A28'),
  ],
  opposite_banyak_alternate: drawSequence(16, (index) =>
    drawIcon('butterfly', 18 + (index % 4) * 31, 18 + Math.floor(index / 4) * 31, 30, {
      rotation: ((index * 23) % 50) - 25,
    }),
  ),
  opposite_dalam_alternate: [
    drawStroke('M34 16C-14 54 12 120 42 120H86C116 120 142 54 94 16Z', '#86BBD8', 4, '#EAF6FD'),
    drawPath('M17 44C3 80 24 117 43 117H85C104 117 125 80 111 44Z', '#9ADBFA'),
    drawStroke(formatRelativeEllipse(64, 16, 31, 6), '#86BBD8', 4, '#F7FCFF'),
    drawIcon('tropical-fish', 64, 80, 60),
    drawHighlight('M24 58Q20 78 30 96'),
  ],
  opposite_lambat_alternate: [GROUND, drawIcon('turtle', 64, 64, 122)],
  opposite_lurus_alternate: drawBackdrop(
    '#A5DB84',
    '#A5DB84',
    128,
    drawRect(0, 42, 128, 44, '#66737E'),
    drawSequence(5, (index) => drawRect(5 + index * 26, 62, 14, 4, '#FFF', 2)),
    drawIcon('deciduous-tree', 30, 21, 32),
    drawIcon('deciduous-tree', 96, 106, 32),
  ),
  opposite_basah_alternate: [
    drawEllipse(64, 115, 60, 11, '#8FD0F5'),
    drawIcon('dog', 64, 70, 98),
    RAINDROPS.map(([x, y]) => drawDrop(x, y)),
    [52, 72, 90].map((x, index) => drawDrop(x, 78 + (index % 2) * 12)),
  ],
  opposite_ringan_alternate: [
    drawStroke('M8 40Q20 30 32 38M88 104Q102 94 120 102M96 116Q106 110 116 114', '#8FD0F5', 4),
    drawIcon('feather', 64, 64, 108),
  ],
  opposite_belakang_alternate: [
    GROUND,
    drawIcon('cat', 48, 72, 92),
    drawShadedPath(
      'M42 120C36 84 46 34 80 32C112 30 128 80 123 120Z',
      '#97A3AD',
      '#66737E',
      drawHighlight('M58 66Q62 48 76 44'),
      drawStroke('M98 70L90 84L98 96', '#66737E', 2.5),
    ),
  ],
  opposite_tinggi_alternate: [
    GROUND,
    drawIcon('giraffe', 76, 61, 122),
    drawIcon('rabbit', 18, 106, 28, { isMirrored: true }),
  ],
  opposite_terang_alternate: [
    drawCircle(64, 44, 30, '#FFF1A8'),
    drawRadialPattern(64, 44, 12, drawStroke('M0-34V-41', '#FFC629', 4)),
    drawIcon('candle', 64, 76, 100),
  ],
  opposite_naik_alternate: [
    GROUND,
    drawStroke('M44 100V112M64 104V114M84 100V112', '#8FD0F5', 4),
    drawIcon('rocket', 64, 54, 80, { rotation: -45 }),
  ],
  opposite_tebal_alternate: drawIcon('hamburger', 64, 64, 116, { scaleY: 1 }),
  opposite_jauh_alternate: drawBackdrop(
    '#D3EEFF',
    '#4DB5EE',
    48,
    drawIcon('sailboat', 102, 41, 20),
    drawPath('M0 100Q60 92 128 116V128H0Z', '#F6DFA4'),
    drawIcon('telescope', 40, 84, 72, { isMirrored: true }),
  ),
});
