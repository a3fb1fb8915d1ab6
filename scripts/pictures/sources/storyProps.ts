import { FLAT_PROP_KEYS, STORY_PROP_SIZES, type StoryPropKey } from '@/data/scenes/propMetrics';
import { darkenColor, lightenColor, WHITE } from '../colors';
import { createFramedSource } from '../pictureSource';
import {
  BED,
  CHAIR,
  DARK_WOOD,
  drawBlanket,
  drawBooks,
  PLANT,
  POT,
  SWING,
  TOWEL,
  WOOD,
} from '../story/furniture';
import { BLUE, getAccentColor, GREEN, RED, YELLOW } from '../story/palette';
import { drawCrescentShadedPath, drawGroundShadow } from '../story/shading';
import {
  drawButtStroke,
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

/** Higher than the default, because a prop is also shown alone as an answer option. */
const PIXELS_PER_UNIT = 3;

const ROOF_BLOCK = drawRoundedPath('M-19 10L0-12L19 10Z', RED, 3);
const PLATE = [
  drawPath('M-29-12H29Q26 0 14 0H-14Q-26 0-29-12Z', '#6FA9D6'),
  drawEllipse(0, -13, 32, 9, '#93C5EA'),
  drawEllipse(0, -13, 27, 6.5, WHITE),
];
const CAR_WHEEL = [drawCircle(0, 0, 10, '#4A4F5E'), drawCircle(0, 0, 4.5, YELLOW)];
const CAR_BODY = [
  drawCrescentShadedPath(
    'M-40-16Q-42-32-28-33Q-22-51-4-51Q14-51 21-34Q42-32 40-16Q40-10 34-10H-34Q-40-10-40-16Z',
    RED,
  ),
  drawPath('M-20-34Q-17-45-6-45V-34ZM-1-45Q10-44 13-34H-1Z', '#D6F0FF'),
  drawCircle(35, -24, 3.5, '#FFF3B8'),
];

function drawBlock(colorIndex: number): Markup {
  const color = getAccentColor(colorIndex);
  return [
    drawRect(-17, -13, 34, 26, darkenColor(color, 0.14), 4),
    drawRect(-14, -13, 31, 23, color, 4),
    drawCircle(1, -1, 5.5, lightenColor(color, 0.6)),
  ];
}

/** Each prop is drawn with the origin on the ground below its center. */
const PROPS: Record<StoryPropKey, Markup> = {
  prop_balloon: [
    drawStroke('M0-88Q-6-60 0-40T0-2', '#8793A6', 2),
    drawRoundedPath('M0-94L-6-83H6Z', darkenColor(RED), 1),
    drawCrescentShadedPath('M0-169C46-169 42-104 0-90C-42-104-46-169 0-169Z', RED, 5),
    drawStroke('M10-158Q20-153 22-142', '#FFB3AB', 5),
  ],
  prop_bed: [BED, drawBlanket('M-36-60Q40-66 96-62Q106-62 106-52', -36)],
  prop_bin: [
    drawCrescentShadedPath('M-34-86H34L28-8Q27 0 19 0H-19Q-27 0-28-8Z', GREEN, 6),
    drawRect(-39, -95, 78, 13, darkenColor(GREEN, 0.2), 6),
    drawSequence(3, (index) =>
      drawGroup(
        { x: 1, y: -42, rotation: index * 120 },
        drawStroke('M-9-9Q0-22 7-10', WHITE, 4),
        drawPath('M2-7L12-3L12-14Z', WHITE),
      ),
    ),
  ],
  prop_blocks_fallen: [
    drawGroup({ x: -56, y: -13 }, drawBlock(1)),
    drawGroup({ x: 10, y: -13 }, drawBlock(3)),
    drawGroup({ x: -19, y: -21, rotation: -38 }, drawBlock(2)),
    drawGroup({ x: 20, y: -41, rotation: 20 }, drawBlock(4)),
    drawGroup({ x: 52, y: -12, rotation: 131 }, ROOF_BLOCK),
  ],
  prop_blocks_tower: [
    drawSequence(4, (index) =>
      drawGroup({ x: index % 2 ? 2 : -1, y: -13 - index * 26 }, drawBlock(index + 1)),
    ),
    drawGroup({ x: 2, y: -115 }, ROOF_BLOCK),
  ],
  prop_book: [
    drawSymmetricPair([
      drawPath('M0-38Q14-53 31-49V-20H0Z', '#FFFDF7'),
      drawRoundedPath('M0-36L33-43V-10L0-3Z', '#F58A3C', 2),
    ]),
    drawStroke('M0-36V-3', '#C96422', 4),
    drawCircle(18, -24, 7, '#FFF3B8'),
    drawStroke('M-26-30L-9-27M-26-21L-13-19', '#FFE0BD', 3),
  ],
  prop_chair: drawGroup({ x: 4 }, CHAIR),
  prop_glass_spilled: [
    drawEllipse(20, -9, 34, 9, '#B9CEDC'),
    drawEllipse(20, -10, 32.5, 7.5, WHITE),
    drawRoundedPath('M-51-28L-4-35V-3L-51-5Z', '#A9D8F0', 2),
    drawEllipse(-4, -19, 7, 18, '#7FBFE3'),
    drawEllipse(-3, -19, 4.5, 15, '#DDF2FC'),
    drawPath('M-46-10L-4-16Q6-15 14-11L-2-4L-46-7Z', WHITE),
    drawStroke('M-44-24L-18-28', WHITE, 2.5),
    [18, 32].map((x) => [drawCircle(x, -26, 4, '#B9CEDC'), drawCircle(x, -26, 3, WHITE)]),
  ],
  prop_ice_cream_dropped: [
    drawGroup(
      { x: 2, y: -20, rotation: 32 },
      drawRoundedPath('M-14 0L0-42L14 0Z', '#EDA73F', 2),
      drawStroke('M-9-12L7-20M-5-24L10-9M-10-4L9-13M-4-29L5-25', '#C47B27', 1.6),
    ),
    drawEllipse(-4, -6, 38, 6, '#E3C398'),
    drawEllipse(-4, -7, 36, 4.5, '#FFF3DB'),
    drawCrescentShadedPath('M-26-6C-28-34 16-36 18-6Z', '#FFF3DB', 3),
    drawCircle(38, -14, 3, '#F3DCB8'),
    drawCircle(-36, -19, 3, '#F3DCB8'),
  ],
  prop_kite: [
    drawStroke('M-71-6Q0-50 24-146', '#8793A6', 1.8),
    drawStroke('M38-104Q66-96 50-76T66-48', RED, 4),
    drawGroup(
      { x: 24, y: -156, rotation: -15 },
      drawRoundedPath('M0-42L40 0L0 54L-40 0Z', RED, 2),
      drawPath('M0-42L40 0H-40L0 54Z', YELLOW),
    ),
  ],
  prop_mat: [
    drawRoundedPath('M-128-19H128L157 19H-157Z', '#E8C987', 2),
    drawSequence(9, (index) =>
      drawButtStroke(
        `M${(index - 4) * 28} -19L${(index - 4) * 34} 19`,
        index % 2 ? '#7DB58A' : '#DE8468',
        8,
      ),
    ),
    drawButtStroke('M-136-8H136M-148 8H148', '#F6E2B0', 4),
  ],
  prop_plant: PLANT,
  prop_plant_wilted: [
    drawStroke('M0-36C-6-96 28-98 30-66', '#9A8B45', 4.5),
    drawPath('M-1-62Q-30-70-32-36Q-12-42-1-62ZM0-52Q18-56 18-38Q6-40 0-52Z', '#B09A4C'),
    drawRoundedPath('M30-70Q46-62 41-44L35-51L30-42L25-51L19-46Q17-63 30-70Z', '#B8716E', 1),
    drawEllipse(34, -3, 8, 3, '#B8716E'),
    drawEllipse(-33, -3, 9, 3, '#B09A4C'),
    POT,
  ],
  prop_plate_empty: PLATE,
  prop_plate_rice: [
    PLATE,
    drawRoundedPath('M-21-14C-22-43 11-43 10-14Q-6-9-21-14Z', '#DDD3C4', 1),
    drawCrescentShadedPath('M-21-14C-22-43 11-43 10-14Q-6-9-21-14Z', WHITE, 2),
    drawStroke('M-10-27l2-1M-1-24l2 1M-12-19h2M0-17l2-1', '#DDD3C4', 1.6),
    drawCircle(17, -21, 6, GREEN),
    drawEllipse(15, -13, 11, 5.5, '#FFF3DB'),
    drawEllipse(15, -14, 5, 3.5, '#FFA726'),
  ],
  prop_puddle: [
    drawPath(
      'M-66 4C-84-6-50-14-24-11C0-19 40-14 46-8C84-6 76 10 40 10C20 18-50 16-66 4Z',
      '#62B2E3',
    ),
    drawEllipse(2, -1, 48, 8, '#94D2F3'),
    drawStroke('M-26-2H-4M12 3H32', WHITE, 2.4),
  ],
  prop_shadow: drawGroup({ scaleY: 0.8 }, drawGroundShadow(0, 48)),
  prop_shelf: [
    drawRect(-62, -160, 124, 160, WOOD, 6),
    [-150, -77].map((y) => drawRect(-53, y, 106, 65, DARK_WOOD, 3)),
    drawGroup({ x: -49, y: -85, scale: 1.25 }, drawBooks(5)),
    drawGroup({ x: 2, y: -12, scale: 1.25 }, drawBooks(3)),
    drawGroup({ x: -28, y: -25 }, drawBlock(3)),
  ],
  prop_swing: SWING,
  prop_table: [
    drawSymmetricPair([drawRect(52, -76, 8, 71, DARK_WOOD, 3), drawRect(61, -76, 11, 76, WOOD, 4)]),
    drawRect(-70, -76, 140, 9, DARK_WOOD),
    drawRect(-80, -84, 160, 11, lightenColor(WOOD, 0.15), 5),
  ],
  prop_thought_bubble: (
    [
      ['#A9BBD3', 2],
      [WHITE, 0],
    ] as const
  ).map(([color, rimWidth]) => [
    drawEllipse(0, -78, 50, 34, color),
    drawSequence(9, (index) =>
      drawCircle(
        46 * Math.cos(index * 0.7),
        -78 + 28 * Math.sin(index * 0.7),
        21 + rimWidth,
        color,
      ),
    ),
    drawCircle(-49, -24, 8 + rimWidth, color),
    drawCircle(-62, -8, 5 + rimWidth, color),
  ]),
  prop_towel: TOWEL,
  prop_toy_box: [
    drawCrescentShadedPath('M-57-56H57L53-7Q52 0 45 0H-45Q-52 0-53-7Z', BLUE, 6),
    drawRect(-62, -64, 124, 13, YELLOW, 6),
    drawCircle(-29, -27, 10, WHITE),
    drawRoundedPath('M-8-19L1-35L10-19Z', YELLOW, 2),
    drawRect(22, -36, 19, 19, '#FF9D8F', 4),
  ],
  prop_toy_car: [CAR_BODY, [-22, 22].map((x) => drawGroup({ x, y: -10 }, CAR_WHEEL))],
  prop_toy_car_broken: [
    drawGroup(
      { x: -24, y: 3, rotation: 11 },
      CAR_BODY,
      drawCircle(22, -13, 6, '#7A2A26'),
      drawStroke('M2-50L-5-38L5-30L-4-21L2-11', '#5A2220', 3.4),
    ),
    drawGroup({ x: -44, y: -10 }, CAR_WHEEL),
    drawGroup({ x: 51, y: -10 }, CAR_WHEEL),
    drawStroke('M27-22l5-8M38-27l1-9M28-6h6', '#FF8F1F', 3),
  ],
  prop_umbrella: [
    drawStroke('M0-166V-12Q0-3 8-3T16-12', '#5A6478', 4.5),
    drawRoundedPath(
      'M-93-106C-80-178 80-178 93-106Q66-120 40-104Q0-120-40-104Q-66-120-93-106Z',
      RED,
      1,
    ),
    drawRoundedPath('M0-160Q34-148 40-104Q0-120-40-104Q-34-148 0-160Z', YELLOW, 1),
  ],
  prop_watering_can: [
    drawGroup(
      { x: -18, y: -42, rotation: 25 },
      drawStroke('M-16-14C-46-26-40 18-16 10M16 12L46-10', darkenColor(GREEN), 6),
      drawRect(-19, -20, 38, 42, GREEN, 7),
      drawStroke('M43-17L51-6', YELLOW, 7),
    ),
    drawStroke('M39-31l6 5M35-22l3 7M47-19l4 7M41-9l1 6M29-16v7', '#4DB8F0', 3),
  ],
};

export default (Object.keys(PROPS) as StoryPropKey[]).map((key) => {
  const size = STORY_PROP_SIZES[key];
  const y = FLAT_PROP_KEYS.includes(key) ? -size.height / 2 : -size.height;
  return createFramedSource(key, { x: -size.width / 2, y, ...size }, PROPS[key], PIXELS_PER_UNIT);
});
