import { createNotoSources, wrapSvg, type PictureSource } from '../pictureSource';

const FIELD_SIZE = 400;

function drawCopies(body: string, positions: readonly (readonly number[])[]): string {
  return positions
    .map(([x, y, scale = 1]) => `<g transform="translate(${x} ${y}) scale(${scale})">${body}</g>`)
    .join('');
}

/** A counting field stays pale and holds nothing that a child could mistake for an object. */
function createField(
  key: string,
  topColor: string,
  bottomColor: string,
  body: string,
): PictureSource {
  const gradient = `<linearGradient id="ground" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>`;
  const ground = `<rect width="${FIELD_SIZE}" height="${FIELD_SIZE}" fill="url(#ground)"/>`;
  return { key, width: 900, svg: wrapSvg(gradient + ground + body, FIELD_SIZE) };
}

const GRASS_TUFT =
  '<path d="M0 0Q-2 -8 -8 -12M3 0Q3 -10 2 -16M6 0Q8 -8 13 -11" fill="none" stroke="#9FD37F" stroke-width="3" stroke-linecap="round"/>';
const FENCE_POST = '<path d="M-6 0V-30Q0 -40 6 -30V0Z" fill="#F3DDB4"/>';
const SEAWEED =
  '<path d="M0 0Q-14 -20 -2 -38T-4 -76M12 0Q24 -16 14 -30T18 -54" fill="none" stroke="#7FD0BE" stroke-width="8" stroke-linecap="round"/>';
const RIPPLE =
  '<path d="M0 0q8 -7 16 0t16 0t16 0" fill="none" stroke="#FFFFFF" stroke-opacity=".6" stroke-width="3" stroke-linecap="round"/>';
const STRIPE_OFFSETS = Array.from({ length: 10 }, (_, index) => index * 40 + 10);

const grassField = createField(
  'field_grass',
  '#E4F6C9',
  '#C9EBA5',
  '<rect width="400" height="62" fill="#DDF2FD"/><path d="M0 44Q70 6 150 36T300 30T400 26V64H0Z" fill="#BFE5B2"/><path d="M0 44H400M0 56H400" stroke="#E3C592" stroke-width="4"/>' +
    drawCopies(
      FENCE_POST,
      Array.from({ length: 17 }, (_, index) => [8 + index * 24, 66]),
    ) +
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
  ]) +
    drawCopies(SEAWEED, [
      [72, 384],
      [28, 380, 0.7],
      [318, 388, 1.1],
      [366, 384, 0.8],
    ]) +
    '<path d="M0 372Q80 356 170 376T400 366V400H0Z" fill="#F8E8C0"/>',
);

const matField = createField(
  'field_mat',
  '#FFFDF6',
  '#FFF9EA',
  STRIPE_OFFSETS.map(
    (offset) =>
      `<rect x="${offset}" width="20" height="400" fill="#7DBBE8" opacity=".16"/><rect y="${offset}" width="400" height="20" fill="#7DBBE8" opacity=".16"/>`,
  ).join(''),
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
