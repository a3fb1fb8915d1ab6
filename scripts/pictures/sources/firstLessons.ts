import { createNotoSources, wrapSvg, type PictureSource } from '../pictureSource';
import {
  drawButtStroke,
  drawGradientPath,
  drawGroup,
  drawPath,
  drawRect,
  drawSequence,
  drawStroke,
  type Markup,
} from '../svgElements';

const FIELD_SIZE = 400;

function drawCopies(element: string, placements: [x: number, y: number, scale?: number][]): Markup {
  return placements.map(([x, y, scale]) => drawGroup({ x, y, scale }, element));
}

/** A counting field stays pale and holds nothing that a child could mistake for an object. */
function createField(
  key: string,
  topColor: string,
  bottomColor: string,
  ...elements: Markup[]
): PictureSource {
  const ground = drawGradientPath(`M0 0H${FIELD_SIZE}V${FIELD_SIZE}H0Z`, topColor, bottomColor);
  return { key, width: 900, svg: wrapSvg([ground, elements], FIELD_SIZE) };
}

const GRASS_TUFT = drawStroke('M0 0Q-2 -8 -8 -12M3 0Q3 -10 2 -16M6 0Q8 -8 13 -11', '#9FD37F', 3);
const FENCE_POST = drawPath('M-6 0V-30Q0 -40 6 -30V0Z', '#F3DDB4');
const SEAWEED = drawStroke('M0 0Q-14 -20 -2 -38T-4 -76M12 0Q24 -16 14 -30T18 -54', '#7FD0BE', 8);
const RIPPLE = drawStroke('M0 0q8 -7 16 0t16 0t16 0', '#FFFFFF99', 3);

const grassField = createField(
  'field_grass',
  '#E4F6C9',
  '#C9EBA5',
  drawRect(0, 0, FIELD_SIZE, 62, '#DDF2FD'),
  drawPath('M0 44Q70 6 150 36T300 30T400 26V64H0Z', '#BFE5B2'),
  drawButtStroke('M0 44H400M0 56H400', '#E3C592', 4),
  drawSequence(17, (index) => drawGroup({ x: 8 + index * 24, y: 66 }, FENCE_POST)),
  drawCopies(GRASS_TUFT, [
    [70, 110],
    [250, 96],
    [330, 170],
    [30, 230],
    [190, 226],
    [96, 330, 1.2],
    [300, 300, 1.2],
    [214, 384, 1.3],
    [366, 380],
  ]),
);

const waterField = createField(
  'field_water',
  '#E3F6FF',
  '#B9E4F7',
  drawCopies(RIPPLE, [
    [60, 34],
    [250, 52],
    [160, 150],
    [310, 200],
    [40, 236],
  ]),
  drawCopies(SEAWEED, [
    [72, 384],
    [28, 380, 0.7],
    [318, 388, 1.1],
    [366, 384, 0.8],
  ]),
  drawPath('M0 372Q80 356 170 376T400 366V400H0Z', '#F8E8C0'),
);

const matField = createField(
  'field_mat',
  '#FFFDF6',
  '#FFF9EA',
  drawSequence(10, (index) => [
    drawGroup({ opacity: 0.16 }, drawRect(index * 40 + 10, 0, 20, FIELD_SIZE, '#7DBBE8')),
    drawGroup({ opacity: 0.16 }, drawRect(0, index * 40 + 10, FIELD_SIZE, 20, '#7DBBE8')),
  ]),
);

export default [
  grassField,
  waterField,
  matField,
  ...createNotoSources({
    chick: 'front-facing-baby-chick',
    tropical_fish: 'tropical-fish',
    child_face_1: 'girl-medium-skin-tone',
    child_face_2: 'boy-medium-dark-skin-tone',
    child_face_3: 'child-light-skin-tone',
    clapping_hands: 'clapping-hands-medium-skin-tone',
  }),
];
