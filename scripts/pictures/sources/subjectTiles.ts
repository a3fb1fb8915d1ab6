import type { SubjectId } from '@/types/catalog';
import { createRange } from '@/utils/array';
import { drawLetter, type Letter } from '../lettering';
import { drawIcon } from '../objectDrawing';
import { drawSchool } from '../scenery/buildings';
import { drawBush, drawFern, drawFlower, drawPalm, drawTree, FOLIAGE } from '../scenery/plants';
import { drawBunting, drawFerrisWheel, drawFlag, drawTent } from '../scenery/props';
import { drawFigure, drawShadow } from '../scenery/terrain';
import { createTileSource, drawBackdrop, drawFace, INK } from '../scenery/tile';
import {
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawSparkle,
  drawStroke,
  type Placement,
} from '../svgElements';

function drawOutlinedLetter(letter: Letter, color: string, placement: Placement): string {
  return drawGroup(placement, drawLetter(letter, '#FFFFFF', 33), drawLetter(letter, color, 18));
}

function drawBook(): string {
  const drawHalf = (isMirrored: boolean) =>
    drawGroup(
      { isMirrored },
      drawRoundedPath('M0 2Q50-12 106-2L98-92H0Z', '#D4422E', 6),
      drawPath('M0-2Q46-20 100-9L92-98L0-88Z', '#F3D9BC'),
      drawPath('M0-4Q40-30 94-18L86-108Q36-118 0-92Z', isMirrored ? '#FFFFFF' : '#FFF8EC'),
    );
  return drawGroup(
    { y: 226 },
    drawShadow(118),
    drawHalf(true),
    drawHalf(false),
    drawIcon('rooster', -46, -64, 66),
    drawStroke('M18-80Q44-94 72-90M19-62Q45-76 74-72M20-44Q38-54 56-55', '#F0A48F', 6),
  );
}

function drawPencil(placement: Placement): string {
  return drawGroup(
    placement,
    drawRect(-25, -178, 50, 40, '#FF8FA3', 14),
    drawRoundedPath('M-23-44L0-2L23-44Z', '#FBDDB0', 2),
    drawRoundedPath('M-7-15L0-2L7-15Z', INK, 2),
    drawPath('M-25-146H25V-44q-8 9-16 0q-9 10-18 0q-8 9-16 0Z', '#FFB92E'),
    drawPath('M14-146H25V-44q-5 6-11 4Z', '#F29B16'),
    drawRect(-27, -154, 54, 14, '#DCE3EE', 4),
    drawFace(0, -104, 0.9),
  );
}

function drawNumberBlock(digit: Letter, color: string, placement: Placement): string {
  return drawGroup(
    placement,
    drawRect(-47, -47, 94, 94, color, 18),
    drawRect(-47, -47, 94, 94, '#00000026', 18),
    drawRect(-47, -47, 94, 85, color, 18),
    drawStroke('M-37-24q0-13 13-13', '#FFFFFF80', 4.5),
    drawGroup({ y: 22, scale: 0.74 }, drawLetter(digit, '#FFFFFF', 17)),
  );
}

function drawRobot(): string {
  return [
    drawStroke('M-36 180Q-72 176-80 140M36 180Q72 176 80 140', '#A9B4D6', 12),
    drawStroke('M-18 210V228h-8M18 210V228h8', '#563AA6', 14),
    drawRect(-40, 162, 80, 54, '#7C5CD6', 18),
    ...[-20, 0, 20].map((x) => drawCircle(x, 192, 7, x === 0 ? '#5FE0CF' : '#FF8A78')),
    drawRect(-60, 112, 120, 28, '#563AA6', 10),
    drawRect(-52, 86, 104, 82, '#9679EC', 28),
    drawRect(-41, 99, 82, 56, '#F4FBFF', 20),
    drawFace(0, 121, 1.3),
    drawCircle(-81, 136, 12, '#7C5CD6'),
    drawCircle(81, 136, 12, '#7C5CD6'),
  ].join('');
}

/** Alternating circles and triangles on a string. */
function drawBeadPattern(): string {
  const getBeadY = (x: number) => 72 - 30 * Math.cos(x / 62);
  const stringPoints = createRange(-38, 38).map((index) => `${index * 10} ${getBeadY(index * 10)}`);
  const beads = createRange(-8, 8).map((index) =>
    drawGroup(
      { x: index * 47, y: getBeadY(index * 47) },
      index % 2 === 0
        ? drawCircle(0, 0, 23, '#FFFFFF') +
            drawCircle(0, 0, 19, '#F0634E') +
            drawCircle(-6, -7, 4.5, '#FFFFFF80')
        : drawRoundedPath('M0-15L15 12H-15Z', '#FFFFFF', 8) +
            drawRoundedPath('M0-15L15 12H-15Z', '#1FB0A1', 4),
    ),
  );
  return drawStroke(`M${stringPoints.join('L')}`, '#FFFFFF', 4) + beads.join('');
}

const TILE_ELEMENTS: Record<SubjectId, string[]> = {
  baca: [
    drawBackdrop('#FFB59E', '#FFE6CF', '#F79B7E'),
    drawTree(-320, 214, 1.3, FOLIAGE.green, '#F0634E'),
    drawPalm(330, 216, 1.25, true),
    drawFigure('books', -196, 230, 92),
    drawIcon('owl', -196, 118, 78),
    drawFigure('cat', 200, 230, 108),
    drawBook(),
    drawOutlinedLetter('a', '#D4422E', { x: -70, y: 98, rotation: -14, scale: 0.88 }),
    drawOutlinedLetter('b', '#12968A', { x: 0, y: 90, rotation: 0, scale: 0.88 }),
    drawOutlinedLetter('c', '#5361D6', { x: 72, y: 98, rotation: 14, scale: 0.88 }),
    drawSparkle(46, 26, 9, '#FFFFFF'),
    drawSparkle(-66, 24, 7, '#FFFFFF'),
  ],
  tulis: [
    drawBackdrop('#7FDDD2', '#DDF8EE', '#FBE3A8'),
    drawPalm(-330, 216, 1.25),
    drawPalm(336, 216, 1.15, true),
    drawFigure('crab', -200, 228, 84),
    drawIcon('crayon', 196, 170, 96),
    drawFigure('spiral-shell', 268, 232, 46),
    drawGroup(
      { x: -26, y: 132, rotation: -7 },
      drawRect(-80, -90, 160, 192, '#12847A40', 16),
      drawRect(-80, -96, 160, 192, '#FFFFFF', 16),
      drawStroke('M-64-62H64M-64 0H64M-64 62H64', '#CFE8F5', 3),
      drawStroke('M-46 60L-2-60L42 60', '#1F9E93', 17),
      drawStroke('M-28 22H22', '#F0634E', 15),
    ),
    drawPencil({ x: 26, y: 198, rotation: 21, scale: 1 }),
  ],
  hitung: [
    drawBackdrop('#FFD470', '#FFF4CC', '#BBDB62'),
    drawTree(-300, 216, 1.45, FOLIAGE.green, '#F0634E'),
    drawTree(316, 216, 1.35, FOLIAGE.lime, '#FF9A3D'),
    drawFigure('pineapple', -184, 230, 104),
    drawFigure('front-facing-baby-chick', 166, 232, 60),
    drawFigure('front-facing-baby-chick', 228, 228, 60),
    drawGroup({ y: 228 }, drawShadow(112)),
    drawNumberBlock(2, '#1FA99B', { x: -51, y: 181 }),
    drawNumberBlock(3, '#5B6BE0', { x: 51, y: 181 }),
    drawNumberBlock(1, '#F0634E', { x: -4, y: 84, rotation: -5 }),
    drawIcon('red-apple', 76, 110, 54, { rotation: 8 }),
    drawIcon('tangerine', -80, 114, 46, { rotation: -8 }),
    drawSparkle(74, 44, 11, '#FFFFFF'),
    drawSparkle(-82, 56, 8, '#FFFFFF'),
  ],
  pola: [
    drawBackdrop('#BBA6F7', '#EFE6FF', '#A7E0C6'),
    drawBeadPattern(),
    ...[-4, -3, -2, -1, 1, 2, 3, 4].map((index) =>
      drawFlower(
        Math.sign(index) * 104 + index * 58,
        228,
        index % 2 === 0 ? '#FFFFFF' : '#F773A0',
        index % 2 === 0 ? 1.8 : 2.6,
      ),
    ),
    drawGroup({ y: 234 }, drawShadow(58)),
    drawRobot(),
  ],
  permainan: [
    drawBackdrop('#A5E59A', '#F0FBD5', '#6CC56C'),
    drawFerrisWheel(-290, 216, 1.3),
    drawTent(296, 218, 1.3),
    drawBunting(-250, 0, 260),
    drawBunting(250, 0, 260),
    drawIcon('kite', 172, 104, 84),
    drawFern(-176, 228, 1.1),
    drawIcon('balloon', -76, 70, 104, { rotation: -8 }),
    drawIcon('artist-palette', 68, 66, 88, { rotation: 14 }),
    drawFigure('teddy-bear', -12, 232, 156),
    drawFigure('soccer-ball', 80, 234, 66),
  ],
  kelas1: [
    drawBackdrop('#8FCBFA', '#E3F4FF', '#9BD77E'),
    drawTree(-300, 212, 1.35),
    drawTree(320, 212, 1.25, FOLIAGE.pink),
    drawSchool(0, 196, 1.95),
    drawFlag(186, 216, 1.6),
    drawBush(-196, 222, 1.2, FOLIAGE.green, '#FFFFFF'),
    drawFigure('backpack', -68, 238, 98),
    drawFigure('books', 72, 238, 74),
  ],
};

export default Object.entries(TILE_ELEMENTS).map(([subjectId, elements]) =>
  createTileSource(`tile_${subjectId}`, elements),
);
