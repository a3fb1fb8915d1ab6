import { darkenColor, lightenColor, WHITE } from '../colors';
import { createBackgroundSources } from '../story/backgroundSource';
import { DARK_WOOD, drawBooks, PLANT, TOWEL, WOOD } from '../story/furniture';
import {
  DOOR,
  drawJars,
  drawRoom,
  drawWallShelf,
  drawWindow,
  FRAMED_PICTURE,
  WALL_CLOCK,
} from '../story/indoorScenery';
import { drawAwning, drawGround } from '../story/outdoorScenery';
import { getAccentColor, RED } from '../story/palette';
import { drawCrescentShadedPath } from '../story/shading';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawSequence,
  drawStroke,
  drawSymmetricPair,
  type Markup,
} from '../svgElements';

const STEEL = '#9AA9B8';

function drawBedroom(isNight: boolean): Markup {
  const wardrobe = [
    drawRect(-46, -172, 92, 172, '#D9A572', 6),
    drawSymmetricPair([
      drawRect(3, -163, 36, 122, '#E8BE90', 4),
      drawCircle(10, -100, 3.4, DARK_WOOD),
    ]),
    drawRect(-39, -34, 78, 24, '#E8BE90', 4),
    drawCircle(0, -22, 3.4, DARK_WOOD),
  ];
  return [
    isNight ? drawRoom('#8F95D6', '#B9B2D2') : drawRoom('#FFEFC9', '#EBD9C3'),
    drawEllipse(240, 322, 176, 27, isNight ? '#9FA9DE' : '#C2E3DC'),
    drawGroup({ x: 426, y: 264 }, wardrobe),
    drawGroup({ x: 250, y: 70 }, drawWallShelf(88, drawBooks(6))),
    drawRect(8, 208, 52, 56, '#D9A572', 5),
    drawRect(14, 216, 40, 18, '#E8BE90', 3),
    isNight
      ? [
          drawRect(0, 0, 480, 360, '#1F246645'),
          drawCircle(34, 176, 52, '#FFF0B026'),
          drawCircle(34, 176, 35, '#FFF0B040'),
        ]
      : '',
    drawStroke('M34 184V205M25 206H43', DARK_WOOD, 4),
    drawRoundedPath('M24 162H44L52 186H16Z', isNight ? '#FFEFA8' : '#F7A58F', 2),
    drawGroup({ x: 110, y: 34 }, drawWindow(isNight ? '#5DA0B0' : '#8AD0C6', isNight)),
  ];
}

const BATHROOM = [
  drawRoom('#E4F6F7', '#BBDDE8'),
  drawRect(0, 110, 480, 150, '#CDEDF2'),
  drawSequence(16, (index) =>
    drawStroke(`M${index * 30} 110V260M0 ${110 + (index % 5) * 30}H480`, '#EAF9FB', 2),
  ),
  drawRect(0, 102, 480, 9, '#93D0DE'),
  drawSequence(3, (index) => drawRect(196 + index * 31, 26, 26, 26, '#B7E2F5', 5)),
  // The bak mandi, with its tap and gayung.
  drawRoundedPath('M12 168H128L142 188H2Z', '#EFF9FD', 3),
  drawPath('M20 172H123L131 184H14Z', '#55B8EE'),
  drawRect(0, 190, 144, 84, '#6DB6DD', 3),
  drawStroke('M29 192V272M58 192V272M87 192V272M116 192V272M2 218H142M2 246H142', '#A5D6EE', 2),
  drawStroke('M38 132H56Q66 132 66 143M50 131V121M43 120H57', STEEL, 7),
  drawStroke('M66 151V176', '#7CCBF2', 4),
  drawStroke('M120 162L146 155', darkenColor(RED, 0.1), 6),
  drawCrescentShadedPath('M92 156H126L122 182Q109 186 96 182Z', RED),
  drawEllipse(109, 156, 17, 4, darkenColor(RED, 0.25)),
  drawStroke('M396 138H466', STEEL, 5),
  drawGroup({ x: 432, y: 208 }, TOWEL),
  drawCircle(430, 54, 32, WHITE),
  drawCircle(430, 54, 27, '#BFE6F7'),
  drawStroke('M416 54L431 39M425 62L441 46', WHITE, 3),
];

const KITCHEN = [
  drawRoom('#E9F5D5', '#F0DFC4'),
  drawGroup({ x: 396, y: 44 }, drawWindow('#F7B37A')),
  drawGroup({ x: 12, y: 72 }, drawWallShelf(130, drawJars(4))),
  drawStroke('M250 0V22', STEEL, 3),
  drawCircle(250, 44, 8, '#FFEFA8'),
  drawPath('M224 44C226 14 274 14 276 44Z', '#F29A7E'),
  drawRect(-4, 182, 150, 82, '#8CC7B5', 4),
  [6, 76].map((x) => [
    drawRect(x, 194, 62, 60, '#A8D9C9', 4),
    drawRect(x + 21, 202, 20, 4, WHITE, 2),
  ]),
  drawRect(-4, 174, 156, 11, '#FFFAF0', 4),
  // A wok on a gas stove, and a rice cooker.
  drawRect(12, 160, 68, 14, STEEL, 3),
  drawCircle(46, 167, 3.5, WHITE),
  drawPath('M16 140H76C70 166 22 166 16 140Z', '#5A6478'),
  drawStroke('M8 139H84', '#5A6478', 4),
  drawStroke('M36 128q-6-8 0-14t0-14M56 128q-6-8 0-14t0-14', WHITE, 4),
  drawRect(97, 134, 44, 40, '#F7A9B4', 11),
  drawRect(97, 131, 44, 13, WHITE, 6),
  drawRect(111, 126, 16, 7, STEEL, 3),
  drawRect(112, 154, 14, 13, WHITE, 3),
];

const LIVING_ROOM = [
  drawRoom('#FFE9D6', '#E6D5BE'),
  drawEllipse(240, 320, 200, 30, '#E9B79C'),
  drawEllipse(240, 320, 182, 24, '#F5D5BC'),
  drawGroup({ x: 424, y: 260 }, DOOR),
  drawGroup({ x: 80, y: 86, scale: 1.25 }, FRAMED_PICTURE),
  drawGroup({ x: 290, y: 48 }, WALL_CLOCK),
  drawGroup(
    { x: 76, y: 266 },
    drawRect(-70, -92, 140, 70, '#8CC2B8', 18),
    drawRect(-66, -44, 132, 34, '#A9D6CD', 8),
    drawSymmetricPair([
      drawRect(56, -12, 9, 12, DARK_WOOD, 2),
      drawRect(58, -60, 22, 52, '#7AB3A9', 10),
      drawRect(20, -74, 34, 32, '#FBE0A0', 9),
    ]),
  ),
  drawGroup({ x: 354, y: 264, scale: 0.6 }, PLANT),
];

const CLASSROOM = [
  drawRoom('#FFF5D9', '#E3D9C8'),
  drawRect(0, 186, 480, 64, '#D3EBCB'),
  drawStroke('M0 9H480', '#D9C59A', 2),
  drawSequence(15, (index) =>
    drawPath(`M${4 + index * 32} 10h24l-12 21Z`, lightenColor(getAccentColor(index), 0.3)),
  ),
  drawRect(14, 52, 182, 116, WOOD, 6),
  drawRect(21, 59, 168, 102, '#5C9C84', 3),
  drawStroke(
    'M36 104L48 74L60 104M41 94H55M72 74V104C98 104 96 88 76 88C94 88 92 74 72 74M126 78C100 64 96 114 126 100',
    WHITE,
    3.5,
  ),
  drawRect(148, 155, 24, 6, '#FFE28A', 2),
  drawGroup({ x: 408, y: 58 }, drawWindow('#9CCBF0')),
  drawGroup({ x: 270, y: 62 }, WALL_CLOCK),
  drawRect(376, 200, 110, 64, '#D9A572', 4),
  drawRect(383, 207, 100, 50, '#B98255', 2),
  drawGroup({ x: 388, y: 257 }, drawBooks(7)),
];

const WARUNG = [
  drawRect(0, 0, 480, 261, '#F8E6C4'),
  drawSequence(11, (index) => drawStroke(`M0 ${index * 24}H480`, '#EED7AE', 2)),
  drawGround('#DDD0BC'),
  [104, 152].map((y) => drawGroup({ x: 348, y }, drawWallShelf(132, drawJars(4)))),
  // Hanging strips of sachets.
  drawSequence(4, (column) =>
    drawSequence(5 - (column % 2), (row) =>
      drawGroup(
        { x: 14 + column * 27, y: 38 + row * 21 },
        drawRect(0, 0, 20, 20, lightenColor(getAccentColor(column), 0.2), 2),
        drawCircle(10, 10, 4.5, '#FFFAF0'),
      ),
    ),
  ),
  drawRect(0, 198, 480, 64, '#A3D1BC'),
  drawSequence(16, (index) => drawStroke(`M${index * 32} 200V261`, '#92C4AD', 2)),
  drawRect(0, 190, 480, 10, '#D9A572'),
  // A tin of kerupuk.
  drawRect(14, 148, 42, 42, '#5AA9EE', 4),
  drawRect(20, 156, 30, 28, '#E4F6FF', 3),
  drawCircle(30, 175, 7, '#F6DDA8'),
  drawCircle(40, 166, 7, '#F6DDA8'),
  drawGroup({ x: 66, y: 190 }, drawJars(2)),
  // A gas cylinder.
  drawStroke('M440 230V218H460V230M440 270H460', '#6FB23F', 5),
  drawRect(429, 228, 42, 40, '#8FD054', 16),
  drawStroke('M430 248H470', '#6FB23F', 2),
  drawAwning(16, '#F2806E'),
  drawRect(166, 6, 148, 38, '#2F8F7F', 7),
  drawStroke(
    'M180 16l5 18l6-15l6 15l5-18M206 34l8-18l8 18M209 28h10M229 34V16c15 0 15 10 2 10l10 8M248 16v11c0 10 14 10 14 0V16M270 34V16l13 18V16M303 18c-17-9-18 22 0 15v-7h-5',
    WHITE,
    3.2,
  ),
];

export default createBackgroundSources({
  bedroom: drawBedroom(false),
  bedroom_night: drawBedroom(true),
  bathroom: BATHROOM,
  kitchen: KITCHEN,
  living_room: LIVING_ROOM,
  classroom: CLASSROOM,
  warung: WARUNG,
});
