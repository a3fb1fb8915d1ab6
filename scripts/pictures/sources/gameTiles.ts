import type { GameId } from '@/data/games';
import { mapColors, sceneColors } from '@/theme/scenery';
import { drawLetter, type Letter } from '../lettering';
import { drawIcon } from '../objectDrawing';
import { wrapSvg, type PictureSource } from '../pictureSource';
import { drawBush, drawPalm, drawTree, FOLIAGE } from '../scenery/plants';
import { drawBunting, drawFerrisWheel, drawTent } from '../scenery/props';
import { drawCloud, drawFigure } from '../scenery/terrain';
import { createTileSource, drawBackdrop, drawFace, INK } from '../scenery/tile';
import { CHARACTERS } from '../story/characters';
import { drawHead } from '../story/drawHead';
import {
  defineVerticalGradient,
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawSparkle,
  drawStroke,
  type Placement,
} from '../svgElements';

const SCENE_SIZE = { width: 1000, height: 320 };

/** The tip is at the origin. */
function drawCrayon(color: string, placement: Placement): string {
  return drawGroup(
    placement,
    drawRoundedPath('M0-2L-10-26H-13V-112H13V-26H10Z', color, 3),
    drawRect(-16, -98, 32, 58, '#FFFFFF73'),
    drawStroke('M-14-92H14M-14-46H14', color, 4),
  );
}

function drawButterfly(): string {
  const drawWings = (isMirrored: boolean, upperFill: string, lowerFill: string, spotFill: string) =>
    drawGroup(
      { isMirrored },
      drawStroke('M0 0C70-14 96 40 62 68C34 86 8 56 0 26Z', INK, 5, lowerFill),
      drawStroke('M0-14C26-86 104-92 102-40C100 2 50 16 0 10Z', INK, 5, upperFill),
      drawStroke('M44-34a17 17 0 1 0 34 0a17 17 0 1 0-34 0', INK, 5, spotFill),
    );
  return drawGroup(
    { x: -8, y: 128 },
    drawWings(true, '#F0634E', '#8F6BE8', '#FFD84D'),
    drawWings(false, '#FFFFFF', '#FFFFFF', '#FFFFFF'),
    drawStroke('M24 22L28 44L40 22L44 54L56 26L58 44', '#2B87F0', 9),
    drawStroke('M-6-54Q-10-78-24-86M6-54Q10-78 24-86', INK, 5),
    drawStroke('M-12-24V46a12 12 0 0 0 24 0V-24Z', INK, 5, '#FFD84D'),
    drawStroke('M-23-36a23 22 0 1 0 46 0a23 22 0 1 0-46 0', INK, 5, '#FFD84D'),
    drawFace(0, -39, 0.7),
  );
}

function drawNumberedDot(x: number, y: number, digit: Letter): string {
  return drawGroup(
    { x, y },
    drawCircle(0, 0, 27, '#FFFFFF'),
    drawCircle(0, 0, 23, '#2573CB'),
    drawGroup({ y: 13, scale: 0.38 }, drawLetter(digit, '#FFFFFF', 15)),
  );
}

function drawDottedStar(): string {
  const vertices = [
    [-96, 102],
    [-33, 90],
    [0, 34],
    [33, 90],
    [96, 102],
    [52, 150],
    [60, 214],
    [0, 186],
    [-60, 214],
    [-52, 150],
  ] as const;
  const formatVertices = (count: number) => `M${vertices.slice(0, count).join('L')}`;
  return [
    drawPath(formatVertices(vertices.length), '#FFE27A'),
    drawStroke(formatVertices(5), '#185195', 8),
    ...vertices.slice(5).map(([x, y]) => drawCircle(x, y, 9, '#185195')),
    drawFace(0, 128, 1.4),
    drawNumberedDot(-96, 102, 1),
    drawNumberedDot(0, 34, 2),
    drawNumberedDot(96, 102, 3),
  ].join('');
}

function drawCard(x: number, y: number, content: string): string {
  return drawGroup(
    { x, y },
    drawRect(-42, -40, 84, 90, '#563AA659', 18),
    drawRect(-42, -44, 84, 88, '#FFFFFF', 18),
    content,
  );
}

const TILE_ELEMENTS: Record<GameId, string[]> = {
  coloring: [
    drawBackdrop('#FFB9C9', '#FFEDE0', '#F79B7E'),
    drawIcon('artist-palette', -196, 166, 116, { rotation: -10 }),
    drawFigure('tulip', -306, 228, 96),
    ...['#43B649', '#FF8F1F', '#9455D9', '#EF4136'].map((color, index) =>
      drawCrayon(color, {
        x: 176 + index * 52,
        y: 112 + (index % 2) * 8,
        rotation: 172 + index * 6,
      }),
    ),
    drawButterfly(),
    drawCrayon('#2B87F0', { x: 50, y: 174, rotation: 42, scale: 0.85 }),
  ],
  dots: [
    drawBackdrop('#8FCBFA', '#E3F4FF', '#9BD77E'),
    drawIcon('rocket', -206, 140, 104),
    drawIcon('ringed-planet', 206, 132, 96),
    drawDottedStar(),
    drawSparkle(-72, 40, 11, '#FFFFFF'),
    drawSparkle(76, 38, 8, '#FFFFFF'),
  ],
  matching: [
    drawBackdrop('#BBA6F7', '#EFE6FF', '#A7E0C6'),
    drawFigure('socks', -208, 228, 96),
    drawIcon('puzzle-piece', 208, 176, 88),
    drawStroke('M-36 72L36 178', '#F0634E', 10),
    drawStroke('M-36 178L36 72', '#12968A', 10),
    drawCard(-74, 72, drawIcon('cat-face', 0, 0, 70)),
    drawCard(74, 178, drawIcon('cat-face', 0, 0, 70)),
    drawCard(-74, 178, drawIcon('red-apple', -16, -16, 42) + drawIcon('red-apple', 16, 16, 42)),
    drawCard(74, 72, drawGroup({ y: 27, scale: 0.76 }, drawLetter(2, '#12968A', 16))),
  ],
  opposites: [
    drawBackdrop('#FFD470', '#FFF4CC', '#BBDB62'),
    drawTree(-230, 222, 1.7),
    drawTree(200, 222, 0.6),
    drawFigure('lady-beetle', -90, 232, 48),
    drawFigure('elephant', 30, 236, 184),
  ],
  feelings: [
    drawBackdrop('#7FDDD2', '#DDF8EE', '#9BD77E'),
    drawIcon('sun', -200, 130, 96),
    drawIcon('cloud-with-rain', 204, 130, 96),
    drawGroup(
      { x: 52, y: 168, scale: 1.02, rotation: 8 },
      drawHead(CHARACTERS.sari, 'crying', true),
    ),
    drawGroup(
      { x: -52, y: 86, scale: 1.08, rotation: -8 },
      drawHead(CHARACTERS.edo, 'happy', true),
    ),
  ],
};

function drawFairground(): string {
  const { width, height } = SCENE_SIZE;
  return drawGroup(
    { x: width / 2 },
    defineVerticalGradient('sky', sceneColors.sky, '#EAF9F0'),
    drawRect(-width / 2, 0, width, height, 'url(#sky)'),
    drawCloud(-370, 70, 0.9),
    drawCloud(330, 56, 0.8),
    drawPath('M-500 230Q-330 170-150 226T190 214T500 222V320H-500Z', '#B9E8A8'),
    drawPath('M-500 276Q0 246 500 276V320H-500Z', mapColors.permainan.ground),
    ...[-390, -130, 130, 390].map((x) => drawBunting(x, 0, 260)),
    drawFerrisWheel(-226, 290, 1.75),
    drawTent(226, 292, 1.6),
    drawPalm(-420, 294, 1.4),
    drawTree(420, 294, 1.4, FOLIAGE.pink),
    drawBush(-340, 300, 1, FOLIAGE.green, '#FFFFFF'),
    drawIcon('kite', 340, 130, 64),
  );
}

export default [
  ...Object.entries(TILE_ELEMENTS).map(([gameId, elements]) =>
    createTileSource(`game_${gameId}`, elements),
  ),
  {
    key: 'game_list_scene',
    svg: wrapSvg(drawFairground(), SCENE_SIZE.width, SCENE_SIZE.height),
    width: 1800,
  },
] satisfies PictureSource[];
