import type { CharacterId } from '@/data/scenes/cast';
import { WHITE } from '../colors';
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
import {
  BOB,
  createHijab,
  CURLY_HAIR,
  GRAY_BUN,
  PECI,
  PIGTAILS,
  SHORT_HAIR,
  SHOULDER_LENGTH_HAIR,
  SIDE_PART,
  type Hairstyle,
} from './hairstyles';

export interface Character {
  skinColor: string;
  hairstyle: Hairstyle;
  topColor: string;
  hasLongSleeves?: boolean;
  /** Clipped to the torso: the neck is the origin and the hip is at y = 60. */
  topPattern: Markup;
  bottom: 'shorts' | 'trousers' | 'skirt' | 'longSkirt';
  bottomColor: string;
  /** Tiled over a skirt. */
  skirtMotif?: Markup;
  sandalColor: string;
}

function drawRoundCollar(color: string): Markup {
  return drawSymmetricPair(drawPath('M0 5Q3 17 12 15Q19 12 16 0Z', color));
}

function drawShirtCollar(color: string): Markup {
  return [
    drawSymmetricPair(drawRoundedPath('M0 8L8 15L14 4L9 0Z', color, 1)),
    drawSequence(4, (index) => drawCircle(0, 20 + index * 11, 1.5, color)),
  ];
}

/** The four-petal kawung batik motif. */
function drawKawung(color: string): Markup {
  return drawSequence(4, (index) =>
    drawGroup({ rotation: 45 + index * 90 }, drawEllipse(3.6, 0, 2.8, 1.7, color)),
  );
}

export const CHARACTERS: Record<CharacterId, Character> = {
  sari: {
    skinColor: '#E9B082',
    hairstyle: PIGTAILS,
    topColor: '#F4564A',
    topPattern: [
      drawRoundCollar(WHITE),
      drawCircle(1, 24, 2.2, WHITE),
      drawCircle(1, 34, 2.2, WHITE),
      drawRect(-30, 44, 60, 8, '#FFC02E'),
    ],
    bottom: 'skirt',
    bottomColor: '#F4564A',
    skirtMotif: drawCircle(0, 0, 2.4, '#FFE9E0'),
    sandalColor: '#D93A34',
  },
  budi: {
    skinColor: '#DDA070',
    hairstyle: SHORT_HAIR,
    topColor: '#2F8FE8',
    topPattern: [
      drawEllipse(0, 2, 14, 10, WHITE),
      drawRect(-30, 27, 60, 7, WHITE),
      drawRect(-30, 41, 60, 7, '#B5DEFF'),
    ],
    bottom: 'shorts',
    bottomColor: '#34497E',
    sandalColor: '#2372C4',
  },
  edo: {
    skinColor: '#A26A45',
    hairstyle: CURLY_HAIR,
    topColor: '#FFC02E',
    topPattern: [
      drawEllipse(0, 2, 14, 10, '#F07F24'),
      drawRoundedPath('M2 24L5 31L12 32L7 37L8 44L2 40L-4 44L-3 37L-8 32L-1 31Z', '#F0642A', 1),
    ],
    bottom: 'shorts',
    bottomColor: '#23875A',
    sandalColor: '#F07F24',
  },
  lina: {
    skinColor: '#FAD3B0',
    hairstyle: BOB,
    topColor: '#22B3A4',
    topPattern: [
      drawRoundCollar('#FFF3C9'),
      drawGroup({ x: 1, y: 33, scale: 1.6 }, drawKawung(WHITE), drawCircle(0, 0, 1.8, '#FFC02E')),
    ],
    bottom: 'skirt',
    bottomColor: '#F58A3C',
    sandalColor: '#168C82',
  },
  qila: {
    skinColor: '#EDBA8E',
    hairstyle: createHijab('#F78FB8'),
    topColor: '#8E66DB',
    hasLongSleeves: true,
    topPattern: drawSequence(6, (index) => drawCircle(-22 + index * 9, 57, 2.4, '#FFD9E8')),
    bottom: 'trousers',
    bottomColor: '#5B459E',
    sandalColor: '#EC5F98',
  },
  ibu: {
    skinColor: '#E9B082',
    hairstyle: createHijab('#F7B544'),
    topColor: '#2A9D8F',
    hasLongSleeves: true,
    topPattern: drawRect(-30, 46, 60, 6, '#1E7B72'),
    bottom: 'longSkirt',
    bottomColor: '#2A9D8F',
    skirtMotif: drawCircle(0, 0, 1.8, '#8FD8CC'),
    sandalColor: '#8A5636',
  },
  ayah: {
    skinColor: '#D49765',
    hairstyle: SIDE_PART,
    topColor: '#B85A2E',
    topPattern: [
      drawSequence(20, (index) =>
        drawGroup(
          { x: -21 + (index % 4) * 14, y: 10 + Math.floor(index / 4) * 12, scale: 0.8 },
          drawKawung('#F2BC72'),
        ),
      ),
      drawShirtCollar('#7E391D'),
    ],
    bottom: 'trousers',
    bottomColor: '#3F4A63',
    sandalColor: '#5E3D2B',
  },
  guru: {
    skinColor: '#CF9262',
    hairstyle: SHOULDER_LENGTH_HAIR,
    topColor: '#5AA9EE',
    hasLongSleeves: true,
    topPattern: [drawShirtCollar(WHITE), drawRect(7, 22, 10, 4, '#FFE28A', 1)],
    bottom: 'longSkirt',
    bottomColor: '#34497E',
    sandalColor: '#3B3345',
  },
  nenek: {
    skinColor: '#E0A97E',
    hairstyle: GRAY_BUN,
    topColor: '#B565B8',
    hasLongSleeves: true,
    topPattern: [
      drawStroke('M-11 2L0 24L11 2M0 24V60', '#F3D3F0', 4),
      drawCircle(0, 24, 3, '#FFC02E'),
    ],
    bottom: 'longSkirt',
    bottomColor: '#7E4E2E',
    skirtMotif: drawKawung('#DDB070'),
    sandalColor: '#5E3D2B',
  },
  penjual: {
    skinColor: '#C48655',
    hairstyle: PECI,
    topColor: '#F6EFE0',
    topPattern: [
      drawStroke('M-11 0V22M11 0V22', '#3E9B4F', 3.5),
      drawPath('M-14 20H14Q15 36 26 40V70H-26V40Q-15 36-14 20Z', '#3E9B4F'),
      drawRect(-9, 42, 18, 13, '#74C27C', 3),
    ],
    bottom: 'trousers',
    bottomColor: '#6B5443',
    sandalColor: '#2372C4',
  },
};
