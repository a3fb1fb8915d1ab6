import type { SubjectId } from '@/types/catalog';
import { createRange, getElement } from '@/utils/array';
import { drawIcon } from '../objectDrawing';
import {
  drawHut,
  drawLighthouse,
  drawPagoda,
  drawRumahGadang,
  drawSchool,
  drawStiltHouse,
  drawStupa,
  drawTownHouse,
} from '../scenery/buildings';
import { drawTerraces } from '../scenery/kampung';
import {
  drawBananaPlant,
  drawBlossom,
  drawBush,
  drawFern,
  drawFlower,
  drawGrass,
  drawPalm,
  drawTree,
  FOLIAGE,
} from '../scenery/plants';
import {
  drawBatikLine,
  drawBoat,
  drawFence,
  drawFerrisWheel,
  drawFlag,
  drawSandcastle,
  drawStall,
  drawTent,
} from '../scenery/props';
import { drawFigure, drawPlot, drawPond, drawRock, drawSun, drawVolcano } from '../scenery/terrain';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawStroke,
} from '../svgElements';
import type { Landscape } from './landscape';

const SOIL_COLORS = ['#9A6A40', '#B9834F'] as const;
const FRUIT_COLORS = ['#FF9A3D', '#F0503C'];

function createMeadowCover(grassColor: string, blossomColor: string): Landscape['drawGroundCover'] {
  return (x, y, variant) =>
    variant % 3 === 1 ? drawBlossom(x, y, 0.7, blossomColor) : drawGrass(x, y, grassColor);
}

function createPebbles(color: string): Landscape['road']['drawMark'] {
  return (markIndex) =>
    markIndex % 3 === 2
      ? ''
      : drawEllipse(markIndex % 2 === 0 ? -9 : 10, 0, 3.5, 3.5 + (markIndex % 3), color);
}

function drawHills(y: number, color: string, isMirrored = false): string {
  return drawGroup(
    { y, isMirrored },
    drawPath('M-480-10Q-380-50-260-8T-40-6Q90-52 220-8T480-20V120H-480Z', color),
  );
}

function drawStarfish(x: number, y: number, scale: number): string {
  return drawGroup(
    { x, y, scale },
    ...createRange(0, 4).map((index) =>
      drawGroup({ rotation: index * 72 + 12 }, drawRoundedPath('M-2 0L0-8L2 0Z', '#FF9478', 1.8)),
    ),
  );
}

function drawRainbow(x: number, y: number): string {
  return ['#FF8A80', '#FFC266', '#FFF08A', '#8FE0A0', '#84C5FA']
    .map((color, index) => {
      const radius = 112 - index * 8;
      return drawStroke(
        `M${x - radius} ${y}a${radius} ${radius} 0 0 1 ${radius * 2} 0`,
        color,
        8.5,
      );
    })
    .join('');
}

function drawSkyline(): string {
  const towers = createRange(-9, 9).map((index) => {
    const height = 52 + (Math.abs(index * 7 + 1) % 4) * 14;
    const windows = createRange(0, 2).map(
      (row) => `M${index * 52 - 10} ${12 + row * 13 - height}h4m12 0h4`,
    );
    return (
      drawRect(
        index * 52 - 22,
        -height,
        44,
        height + 20,
        index % 2 === 0 ? '#A9CBF2' : '#BBD8F7',
        5,
      ) + drawStroke(windows.join(''), '#EAF5FF', 5)
    );
  });
  return towers.join('');
}

export const LANDSCAPES: Record<SubjectId, Landscape> = {
  // A village among rice fields.
  baca: {
    skyColors: ['#FFCDB8', '#FFF3D6'],
    horizon: [
      drawSun(0, -80, 24),
      drawVolcano(-350, -10, 0.6, '#C9C0E8'),
      drawVolcano(370, -10, 0.55, '#C9C0E8'),
      drawVolcano(-70, -10, 0.55, '#B9BCEA'),
      drawVolcano(76, -6, 0.7, '#9FA9E3'),
      drawHills(-14, '#8CCFA0'),
      ...[-400, 390, -160, 170].map((x) => drawTerraces(x, -42, 0.62)),
      drawHut(-160, -42, 0.32),
      drawStiltHouse(170, -42, 0.32),
    ],
    road: { edgeColor: '#E0BC7C', color: '#FBE7B8', drawMark: createPebbles('#EDD096') },
    drawGroundCover: createMeadowCover('#84C55E', '#FFFFFF'),
    drawPlant: (x, y, scale, variant) =>
      variant % 2 === 0 ? drawPalm(x, y, scale * 0.82, x > 0) : drawBananaPlant(x, y, scale * 0.9),
    hedge: FOLIAGE.green,
    landmarks: [
      [
        drawStiltHouse(4, -2, 1.1),
        drawBush(54, 12, 0.65, FOLIAGE.green, '#FF8FA3'),
        drawFigure('rooster', -44, 18, 42, true),
      ],
      [
        drawPlot(0, -48, ['#7DBB52', '#A9E2DF'], 6, (x, y) => drawGrass(x, y, '#3FA35F', 1.2)),
        drawFigure('water-buffalo', 8, 14, 84),
        drawFigure('sheaf-of-rice', -54, 16, 42),
      ],
      [
        drawBananaPlant(26, -42, 0.85),
        drawPond(0, -14, 1.05),
        drawIcon('duck', -18, -28, 46),
        drawIcon('lotus', 32, -12, 28),
      ],
      [drawRumahGadang(0, -2, 1.08), drawFlower(-52, 20, '#FFFFFF'), drawFlower(50, 20, '#FF8FA3')],
      [
        drawTree(22, -18, 1, FOLIAGE.green, '#F0503C'),
        drawFence(-66, -14, 5),
        drawFigure('goat', -20, 18, 62),
      ],
      [drawHut(0, -2, 1.3), drawIcon('books', -12, -42, 34), drawFigure('cat', 44, 20, 48)],
    ],
  },
  // A beach with a boardwalk.
  tulis: {
    skyColors: ['#A5E6EC', '#F1FCF2'],
    horizon: [
      drawSun(60, -86, 22),
      drawVolcano(-130, -52, 0.34, '#6CC3A0'),
      drawVolcano(-190, -52, 0.22, '#8AD2B2'),
      drawVolcano(330, -52, 0.4, '#6CC3A0'),
      drawRect(-480, -54, 960, 90, '#3DB5DA'),
      drawHills(0, '#6FD5E6'),
      ...createRange(-6, 6).map((index) =>
        drawStroke(
          `M${index * 76} ${-42 + Math.abs(index % 2) * 20}q6 5 12 0q6 5 12 0`,
          '#FFFFFF99',
          2.2,
        ),
      ),
      drawBoat(-20, -30, 0.7),
      drawBoat(-340, -34, 0.5),
      drawIcon('dolphin', 110, -44, 40),
    ],
    road: {
      edgeColor: '#B9834F',
      color: '#E5B97F',
      drawMark: () => drawStroke('M-21 0H21', '#C9975C', 2.4),
    },
    drawGroundCover: (x, y, variant) =>
      variant % 4 === 1
        ? drawStarfish(x, y, 0.9)
        : drawStroke(`M${x - 9} ${y}q4.5-4 9 0t9 0`, '#EBCF8E', 2.4),
    drawPlant: (x, y, scale, variant) =>
      drawPalm(x, y, scale * (variant % 2 === 0 ? 0.82 : 0.7), x > 0),
    landmarks: [
      [
        drawGroup({ scale: 1.2 }, drawSandcastle(0, -6)),
        drawFigure('bucket', 58, 16, 34),
        drawFigure('crab', -46, 22, 38),
      ],
      [drawPond(0, -14, 1.08, '#FFFFFF'), drawBoat(0, -14, 1.1)],
      [
        drawPalm(6, -10, 0.78),
        drawFigure('turtle', -30, 18, 58),
        drawFigure('coconut', 46, 14, 30),
      ],
      [drawLighthouse(0, -2, 1.04), drawRock(-36, 10, 1.1), drawRock(34, 12, 0.8)],
      [
        drawStiltHouse(0, -4, 1.08, '#DDAA4E'),
        drawFigure('spiral-shell', -50, 20, 30),
        drawStarfish(52, 12, 1.4),
      ],
      [
        drawRock(40, -42, 1.3),
        drawPond(0, -14, 1.08, '#FFFFFF'),
        drawIcon('dolphin', -12, -48, 68),
        drawIcon('tropical-fish', 34, -10, 26),
      ],
    ],
  },
  // Orchards around a fruit market.
  hitung: {
    skyColors: ['#FFDF94', '#FFF8DF'],
    horizon: [
      drawSun(-50, -78, 26),
      drawHills(-44, '#C2DB8A'),
      ...createRange(-8, 8).map((index) =>
        drawTree(
          index * 58 + 20,
          -26 - Math.abs(index % 2) * 8,
          0.36,
          FOLIAGE.green,
          getElement(FRUIT_COLORS, Math.abs(index % 2)),
        ),
      ),
      drawHills(-2, '#94C45A', true),
      drawFence(-456, 4, 77, '#FFF8E7'),
    ],
    road: { edgeColor: '#DE9F5E', color: '#F7CD94', drawMark: createPebbles('#E9B478') },
    drawGroundCover: createMeadowCover('#93B948', '#FFFFFF'),
    drawPlant: (x, y, scale, variant) =>
      drawTree(
        x,
        y,
        scale * 0.92,
        variant % 2 === 0 ? FOLIAGE.green : FOLIAGE.lime,
        getElement(FRUIT_COLORS, variant % 2),
      ),
    hedge: FOLIAGE.lime,
    landmarks: [
      [
        drawGroup({ scale: 1.12 }, drawStall(0, 0, '#F0634E', ['banana', 'pineapple', 'mango'])),
        drawFigure('basket', 54, 20, 38),
      ],
      [
        drawPlot(0, -36, SOIL_COLORS, 4, (x, y) =>
          drawIcon('leafy-green', x, y - 10, 28, { rotation: -40 }),
        ),
        drawFigure('rabbit', 26, 22, 54),
        drawIcon('carrot', -22, 10, 30),
      ],
      [
        drawHut(14, -24, 1.05),
        drawFigure('rooster', -42, 14, 56),
        ...[0, 28, 56].map((x) => drawFigure('front-facing-baby-chick', x, 18, 26)),
      ],
      [drawBananaPlant(14, -10, 1.1), drawFigure('monkey', -34, 18, 62)],
      [
        drawFence(-54, -14, 10, '#FFF8E7'),
        ...[-44, 0, 44].map((x) => drawFigure('sunflower', x, x === 0 ? 12 : 2, 64)),
        drawIcon('honeybee', 24, -84, 36),
      ],
      [
        drawTree(-22, -22, 0.96, FOLIAGE.green, '#FF9A3D'),
        drawFigure('tractor', 28, 18, 76),
        drawFigure('melon', -46, 18, 30),
      ],
    ],
  },
  // Temple gardens, where the paving is a pattern.
  pola: {
    skyColors: ['#CDBDFA', '#FFE9EE'],
    horizon: [
      drawSun(0, -70, 34),
      drawVolcano(-170, -8, 0.62, '#B4A3EC'),
      drawVolcano(190, -8, 0.54, '#BFB0F0'),
      drawVolcano(-400, -8, 0.46, '#BFB0F0'),
      drawVolcano(400, -8, 0.66, '#B4A3EC'),
      drawHills(-8, '#93D2BC'),
      drawRect(-70, -42, 140, 30, '#A39EC2', 3),
      drawStupa(0, -40, 0.72),
      ...[-52, 52].map((x) => drawStupa(x, -40, 0.36)),
      drawRect(-120, -16, 240, 40, '#8C87AD', 3),
      ...createRange(-3, 3).map((index) => drawStupa(index * 34, -14, 0.32)),
    ],
    road: {
      edgeColor: '#B7A3EE',
      color: '#F1EAFF',
      drawMark: (markIndex) =>
        markIndex % 2 === 0
          ? drawRoundedPath('M0-5L5 0L0 5L-5 0Z', '#B7A3EE', 1.5)
          : drawCircle(0, 0, 3.5, '#F7A8C4'),
    },
    drawGroundCover: createMeadowCover('#86CBAE', '#F793B6'),
    drawPlant: (x, y, scale, variant) =>
      drawTree(x, y, scale * 0.92, variant % 2 === 0 ? FOLIAGE.violet : FOLIAGE.pink),
    hedge: FOLIAGE.violet,
    landmarks: [
      [
        drawPond(0, -10, 1.05, '#D9D3EE'),
        drawPagoda(10, -18, 1.08),
        drawIcon('lotus', -42, -12, 32),
        drawIcon('lotus', 40, 2, 22),
      ],
      [
        drawBatikLine(0, -14),
        ...createRange(-2, 2).map((index) =>
          drawFlower(index * 27, 22, index % 2 === 0 ? '#F773A0' : '#FFFFFF'),
        ),
      ],
      [drawBush(36, -20, 1, FOLIAGE.pink), drawFigure('peacock', -8, 12, 108)],
      [drawStupa(-44, -20, 0.7), drawStupa(44, -20, 0.7), drawStupa(0, 10, 1.2)],
      [
        drawTree(26, -22, 0.96, FOLIAGE.violet),
        drawFigure('deer', -26, 16, 78),
        drawIcon('butterfly', -52, -90, 28, { rotation: -20 }),
      ],
      [
        drawFern(-36, -38, 0.9),
        drawPond(0, -12, 1.05, '#D9D3EE'),
        drawIcon('swan', 12, -36, 62),
        drawIcon('lotus', -38, -8, 26),
      ],
    ],
  },
  // A fairground in the forest.
  permainan: {
    skyColors: ['#B2E6F5', '#F3FCDD'],
    horizon: [
      drawRainbow(0, -6),
      ...createRange(-8, 8)
        .filter((index) => Math.abs(index) > 1)
        .map((index) =>
          drawTree(
            index * 58,
            4,
            0.56 + Math.abs(index % 2) * 0.16,
            index % 2 === 0 ? FOLIAGE.green : FOLIAGE.deep,
          ),
        ),
      drawHills(6, '#6CC379'),
      drawTent(0, -2, 0.56, '#3D8FE8'),
      drawIcon('kite', 150, -106, 40),
    ],
    road: {
      edgeColor: '#E3C384',
      color: '#FFF1CC',
      drawMark: (markIndex) =>
        drawCircle(
          markIndex % 2 === 0 ? -8 : 8,
          0,
          4,
          getElement(['#FF9C8C', '#7FD3C9', '#B9A5F3'], markIndex % 3),
        ),
    },
    drawGroundCover: createMeadowCover('#5FB868', '#FFFFFF'),
    drawPlant: (x, y, scale, variant) =>
      drawTree(x, y, scale * 0.95, variant % 2 === 0 ? FOLIAGE.deep : FOLIAGE.green),
    hedge: FOLIAGE.deep,
    landmarks: [
      [drawFerrisWheel(0, 10, 1.1), drawFern(54, 18, 0.55)],
      [
        drawIcon('balloon', -44, -86, 58, { rotation: -10 }),
        drawFigure('elephant', 12, 12, 104),
        drawFigure('soccer-ball', -56, 20, 28),
      ],
      [drawTent(0, 4, 1.2), drawFlower(-66, 20, '#FFFFFF'), drawFlower(66, 20, '#FF8FA3')],
      [drawBush(40, -26, 0.9, FOLIAGE.deep), drawFigure('playground-slide', -4, 12, 112)],
      [
        drawTree(24, -20, 1, FOLIAGE.deep),
        drawFigure('orangutan', -24, 18, 78),
        drawFern(52, 18, 0.55),
      ],
      [drawIcon('kite', 34, -100, 60), drawFern(-40, -24, 0.85), drawFigure('tiger', 4, 16, 96)],
    ],
  },
  // The street to school.
  kelas1: {
    skyColors: ['#A9D6FC', '#EFF9FF'],
    horizon: [
      drawSun(-110, -98, 20),
      drawSkyline(),
      drawHills(4, '#8FD195'),
      ...[-420, -250, -110, 110, 260, 420].map((x) =>
        drawTownHouse(x, 2, 0.5, '#FFF7E6', x % 20 === 0 ? '#3D8FE8' : '#E2644A'),
      ),
    ],
    road: {
      edgeColor: '#EEF1F5',
      color: '#8796B0',
      drawMark: (markIndex) => (markIndex % 2 === 0 ? drawStroke('M0-6V6', '#FFFFFF', 3.5) : ''),
    },
    drawGroundCover: createMeadowCover('#8FCB7A', '#FFFFFF'),
    drawPlant: (x, y, scale, variant) =>
      drawTree(x, y, scale * 0.92, variant % 2 === 0 ? FOLIAGE.green : FOLIAGE.pink),
    hedge: FOLIAGE.deep,
    landmarks: [
      [
        drawFlag(36, -36, 0.98),
        drawSchool(0, 2, 1),
        drawBush(-52, 18, 0.55),
        drawBush(52, 18, 0.55),
      ],
      [drawTownHouse(10, -8, 1.25, '#FFE3A8', '#E2644A'), drawFigure('bicycle', -40, 20, 60)],
      [drawTree(28, -30, 0.9), drawFigure('bus', -4, 16, 104)],
      [
        drawGroup({ scale: 1.12 }, drawStall(0, 0, '#3D8FE8', ['bread', 'cooked-rice', 'teapot'])),
        drawFigure('cat', 54, 22, 42),
      ],
      [
        drawTree(-24, -20, 0.96, FOLIAGE.pink),
        drawFigure('goal-net', 30, 6, 76),
        drawFigure('soccer-ball', -20, 20, 26),
      ],
      [
        drawTownHouse(-8, -8, 1.25, '#FFFFFF', '#1F9E93'),
        drawFence(-70, 14, 4, '#FFFFFF'),
        drawFigure('motor-scooter', 42, 20, 60),
      ],
    ],
  },
};
