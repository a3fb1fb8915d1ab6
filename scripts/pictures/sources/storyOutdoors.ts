import { darkenColor, lightenColor, WHITE } from '../colors';
import { createBackgroundSources } from '../story/backgroundSource';
import { DARK_WOOD, drawFlower, WOOD } from '../story/furniture';
import {
  CLOUD,
  DAY_SKY,
  drawAwning,
  drawBush,
  drawCrescent,
  drawFence,
  drawGround,
  drawHouse,
  drawLawn,
  drawPalm,
  drawSky,
  drawStars,
  drawTreeLine,
  drawVolcano,
  getScatterPoint,
  SUN,
  TREE,
} from '../story/outdoorScenery';
import { GREEN, RED, YELLOW } from '../story/palette';
import {
  drawCircle,
  drawEllipse,
  drawGradientPath,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawSequence,
  drawStroke,
  drawSymmetricPair,
  type Markup,
} from '../svgElements';

function drawFloweringBush(flowerColor: string): Markup {
  return [
    drawBush(),
    [-28, 0, 27].map((x) =>
      drawGroup({ x, y: Math.abs(x) / 2 - 32, scale: 0.85 }, drawFlower(flowerColor)),
    ),
  ];
}

const YARD = [
  DAY_SKY,
  drawTreeLine(),
  drawLawn(),
  drawPath('M44 262H88Q130 310 250 360H90Q50 310 44 262Z', '#EADCB4'),
  drawGroup({ x: 160, y: 262 }, drawFence(18, '#F3E3B5')),
  drawGroup({ x: 66, y: 266, scale: 1.2 }, drawHouse('#FFF0CC')),
  drawGroup({ x: 446, y: 268, scale: 1.08 }, TREE),
  drawGroup({ x: 462, y: 278, scale: 0.75 }, drawFloweringBush('#F78FB8')),
];

const VILLAGE = [
  drawGroup({ x: 250, y: 244 }, drawVolcano()),
  drawTreeLine(),
  drawGroup({ x: 112, y: 256, scale: 0.9 }, drawPalm()),
  drawGroup({ x: 448, y: 256, scale: 1.05 }, drawPalm()),
  drawGround('#CFCBC6'),
  drawRect(0, 252, 480, 14, '#A8D97C'),
  drawGroup({ x: 46, y: 258, scale: 0.68 }, drawHouse('#CDEBDD')),
  drawGroup({ x: 424, y: 258, scale: 0.62 }, drawHouse('#FFE2C2')),
  drawRect(0, 264, 480, 6, '#F1EDE4'),
  drawRect(0, 352, 480, 8, '#A8D97C'),
];

const RAINY_STREET = [
  drawSky('#8FA3BA', '#D3DEE8'),
  drawSequence(5, (index) => drawEllipse(index * 120, 6, 82, 40 + (index % 2) * 14, '#7588A3')),
  VILLAGE,
  drawRect(0, 0, 480, 360, '#5870963D'),
  drawSequence(3, (index) =>
    drawEllipse(70 + index * 170, 296 + (index % 2) * 34, 48, 7, '#A9CDE8'),
  ),
  drawSequence(80, (index) =>
    drawStroke(`M${getScatterPoint(index, 345)}l-6 17`, '#E6F4FFD8', 2.8),
  ),
];

const SCHOOL_YARD = [
  DAY_SKY,
  drawTreeLine(),
  drawGround('#E8D9B8'),
  drawRect(0, 150, 310, 112, '#FFF8E6'),
  drawRect(0, 228, 310, 34, '#BFDDB5'),
  drawRoundedPath('M0 104H288L326 152H0Z', '#E39271', 2),
  drawStroke('M0 120H298M0 136H310', '#D5805F', 2),
  drawSequence(4, (index) =>
    index === 1
      ? drawRect(92, 176, 44, 86, '#8DBBDD', 3)
      : [0, 25].map((x) => drawRect(16 + index * 74 + x, 176, 22, 40, '#BFE3F5', 2)),
  ),
  // The national flag.
  drawStroke('M34 272V24', '#9AA9B8', 4),
  drawRect(16, 268, 36, 10, '#C3CCD6', 3),
  drawPath('M36 26q16-6 32 0t32 0v42q-16 6-32 0t-32 0Z', WHITE),
  drawPath('M36 26q16-6 32 0t32 0v21q-16 6-32 0t-32 0Z', '#EE3B36'),
  drawGroup({ x: 456, y: 260, scale: 0.95 }, TREE),
  // A slide.
  drawStroke('M440 272V166M468 272V166M440 250H468M440 228H468M440 206H468', '#6DB6EE', 5),
  drawStroke('M468 188H438C408 190 400 266 358 268', '#F7A04E', 10),
];

function drawStall(awningColor: string, produceColors: string[]): Markup {
  return [
    drawStroke('M8-170V0M142-170V0', WOOD, 6),
    drawGroup({ y: -190 }, drawAwning(5, awningColor)),
    produceColors.map((color, index) =>
      drawGroup(
        { x: 29 + index * 46, y: -72 },
        [-13, 0, 13].map((x) => drawCircle(x, -4, 7.5, darkenColor(color, 0.08))),
        [-7, 7].map((x) => drawCircle(x, -14, 7.5, color)),
        drawCircle(0, -24, 7.5, lightenColor(color, 0.15)),
        drawRoundedPath('M-21-2H21L16 14H-16Z', '#E3BC7A', 1),
      ),
    ),
    drawRect(2, -56, 146, 56, '#D9A572'),
    drawStroke('M4-36H146M4-18H146', WOOD, 2),
    drawRect(-2, -60, 154, 8, WOOD, 3),
  ];
}

const MARKET = [
  DAY_SKY,
  drawTreeLine(),
  drawGround('#E3D3B8'),
  drawGroup({ x: 156, y: 261, scale: 0.52 }, drawStall('#8FCF9A', [YELLOW, RED, GREEN])),
  drawGroup({ x: 246, y: 261, scale: 0.52 }, drawStall('#F7C96B', [GREEN, '#FF9A2E', RED])),
  drawRect(0, 0, 480, 360, '#FFFFFF55'),
  drawGroup({ x: -14, y: 268 }, drawStall('#F2806E', [RED, '#FF9A2E', GREEN])),
  drawGroup({ x: 344, y: 268 }, drawStall('#6DB6EE', [YELLOW, '#A07BE3', RED])),
];

const TERRACE_COLORS = ['#BFE294', '#9FD47E', '#D5E588', '#8CCB72'];

const RICE_FIELD = [
  DAY_SKY,
  drawGroup({ x: 62, y: 52 }, SUN),
  drawGroup({ x: 130, y: 196, scale: 0.7 }, drawVolcano('#BBD8EA')),
  drawGroup({ x: 300, y: 200 }, drawVolcano()),
  TERRACE_COLORS.map((color, row) => {
    const edge = `M0 ${186 + row * 19}q120 ${row % 2 ? 10 : -12} 240 0t240 0`;
    return [
      drawPath(`${edge}V270H0Z`, color),
      drawStroke(edge, '#7DB866', 2),
      drawSequence(20, (column) =>
        drawStroke(`M${column * 25 + (row % 2) * 12} ${194 + row * 19}l3 6l3-6`, '#6FB25E', 1.5),
      ),
    ];
  }),
  drawGround('#E3CC9C'),
  drawRect(0, 257, 480, 7, '#7DB866'),
  // A field hut on stilts.
  drawGroup(
    { x: 56, y: 236 },
    drawSymmetricPair(drawStroke('M24 0V-52', DARK_WOOD, 4)),
    drawRect(-30, -24, 60, 10, WOOD, 2),
    drawRoundedPath('M-42-48L0-80L42-48Z', '#D9B266', 3),
  ),
  drawGroup({ x: 440, y: 266, scale: 1.05 }, drawPalm()),
  drawSequence(25, (index) =>
    drawStroke(`M${index * 20} 362l-6-12m6 12v-16m0 16l6-12`, '#8CCB72', 3),
  ),
];

const GARDEN = [
  DAY_SKY,
  drawGroup({ x: 424, y: 50 }, SUN),
  drawTreeLine(),
  drawLawn(),
  drawGroup({ y: 262 }, drawFence(27, '#FFFDF5')),
  drawGroup(
    { x: 40, y: 268, scale: 1.12 },
    TREE,
    [-20, 10, 34, 56].map((x, index) =>
      drawEllipse(x, -130 - (index % 2) * 26, 6.5, 8.5, '#FFB53E'),
    ),
  ),
  drawGroup({ x: 30, y: 280 }, drawFloweringBush(WHITE)),
  drawGroup({ x: 392, y: 270, scale: 0.8 }, drawFloweringBush('#F78FB8')),
  drawGroup({ x: 456, y: 282, scale: 1.1 }, drawFloweringBush(RED)),
];

const BEACH = [
  DAY_SKY,
  drawGroup({ x: 420, y: 52 }, SUN),
  drawGroup({ x: 130, y: 190, scale: 0.36 }, drawVolcano('#9CCFC0')),
  drawGradientPath('M0 188H480V270H0Z', '#55B8E8', '#9FE6E6'),
  drawStroke(
    'M90 214q10 5 20 0t20 0M230 204q10 5 20 0t20 0M320 232q10 5 20 0t20 0',
    '#E4F9FF',
    2.5,
  ),
  drawGround('#F6DFA8'),
  drawStroke(`M-10 259q30-7 60 0${'t60 0'.repeat(8)}`, WHITE, 9),
  drawGroup(
    { x: 424, y: 208 },
    drawPath('M-4-8L-16-52Q14-44 26-14Z', '#FFFAF0'),
    drawPath('M-32-12Q0-2 32-12Q24 4 0 4T-32-12Z', '#E8745C'),
  ),
  drawGroup({ x: 26, y: 284, scale: 1.28 }, drawPalm()),
  drawSequence(12, (index) =>
    drawEllipse(20 + index * 41, 286 + ((index * 29) % 66), 3, 1.5, '#E3C484'),
  ),
];

const NIGHT_SKY = [
  drawSky('#27307A', '#7C83C9'),
  drawStars(34),
  drawCircle(396, 60, 44, '#FFF6CF1C'),
  drawGroup({ x: 396, y: 60 }, drawCrescent()),
  drawGroup({ x: 270, y: 256, scale: 0.85 }, drawVolcano('#5C68AE')),
  drawTreeLine('#4C7096'),
  drawLawn('#54878A'),
  drawGroup({ x: 36, y: 268, scale: 1.1 }, drawPalm('#2F5F72', '#54587C')),
  drawSequence(7, (index) =>
    drawGroup(
      { x: 36 + index * 69, y: 204 + ((index * 37) % 60) },
      drawCircle(0, 0, 7, '#FFF3A040'),
      drawCircle(0, 0, 2.4, '#FFF3A0'),
    ),
  ),
];

const FIELD = [
  drawSky('#B5E4FA', '#F2FBFF'),
  drawGroup({ x: 70, y: 56, scale: 0.8 }, CLOUD),
  drawEllipse(110, 270, 220, 44, '#CDEBC0'),
  drawEllipse(400, 270, 190, 34, '#BFE5B0'),
  drawLawn(),
];

export default createBackgroundSources({
  yard: YARD,
  street: [DAY_SKY, VILLAGE],
  street_rain: RAINY_STREET,
  school_yard: SCHOOL_YARD,
  market: MARKET,
  rice_field: RICE_FIELD,
  garden: GARDEN,
  beach: BEACH,
  night_sky: NIGHT_SKY,
  field: FIELD,
});
