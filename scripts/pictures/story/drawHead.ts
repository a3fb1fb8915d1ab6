import type { ChildExpression } from '@/data/scenes/cast';
import { darkenColor, WHITE } from '../colors';
import {
  drawCircle,
  drawClippedGroup,
  drawEllipse,
  drawGradientPath,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawStroke,
  drawSymmetricPair,
  type Markup,
} from '../svgElements';
import type { Character } from './characters';
import { drawCrescentShadedPath } from './shading';

const FACE = 'M-50-4C-50-34-28-48 0-48S50-34 50-4C53 28 30 46 0 46S-53 28-50-4Z';
const INK = '#33201C';
const MOUTH = '#6E2220';
const TONGUE = '#F57F7C';
const TEAR = '#62C6F7';
/** Shifts the features toward the facing direction. */
const FEATURE_OFFSET_X = 4;

interface Expression {
  features: Markup;
  /** Tints the skin, under the hair. */
  tint?: Markup;
  /** Tears and symbols, over the hair. */
  marks?: Markup;
}

/** Both eyes from one drawing, unmirrored so that highlights and gaze agree. */
function drawEyes(eye: Markup): Markup {
  return [-20, 20].map((x) => drawGroup({ x, y: 4 }, eye));
}

function drawStrokePair(d: string, width = 3.4): Markup {
  return drawSymmetricPair(drawStroke(d, INK, width));
}

function drawOpenMouth(d: string, tongueY: number, teeth: Markup = ''): Markup {
  return [
    drawRoundedPath(d, MOUTH, 0.8),
    drawClippedGroup(drawPath(d), drawEllipse(0, tongueY, 10, 7, TONGUE), teeth),
  ];
}

function drawWideEyes(pupilRadius: number): Markup {
  return drawEyes([
    drawEllipse(0, -0.8, 11.6, 12.6, INK),
    drawEllipse(0, 0, 11.2, 12, WHITE),
    drawCircle(1.5, 0, pupilRadius, INK),
    drawCircle(3, -1.8, pupilRadius / 3.2, WHITE),
  ]);
}

const OPEN_EYE = [drawEllipse(0, 0, 6.6, 8.4, INK), drawCircle(2, -3.2, 2.6, WHITE)];
const DROPLET = [
  drawPath('M0-9C3-3 6 0 6 4A6 6 0 0 1-6 4C-6 0-3-3 0-9Z', TEAR),
  drawEllipse(-2, 4, 1.4, 2.4, WHITE),
];
const STEAM_OUTLINE = 'M-13 13L-7 1A6 6 0 0 1-3-9A7 7 0 0 1 10-8A6 6 0 0 1 8 4A5 5 0 0 1-1 6Z';
const STEAM = [drawRoundedPath(STEAM_OUTLINE, '#F0523F', 2.2), drawPath(STEAM_OUTLINE, WHITE)];

const EXPRESSIONS: Record<ChildExpression, Expression> = {
  calm: {
    features: [
      drawEyes(OPEN_EYE),
      drawStrokePair('M13-13Q20-17 27-13', 2.8),
      drawStroke('M-10 25Q0 34 10 25', MOUTH, 3.4),
    ],
  },
  happy: {
    features: [
      drawStrokePair('M11 6Q20-8 29 6', 4.6),
      drawStrokePair('M13-15Q20-20 28-15', 2.8),
      drawOpenMouth(
        'M-19 20Q0 23 19 20C18 46-18 46-19 20Z',
        39,
        drawRect(-15, 18, 30, 8, WHITE, 3),
      ),
    ],
  },
  sad: {
    features: [
      drawEyes([
        drawEllipse(0, 6, 9.5, 6, '#BFE8FF'),
        drawGroup({ y: 1, scale: 1.08 }, OPEN_EYE),
        drawCircle(-2.4, 4.6, 1.5, WHITE),
      ]),
      drawStrokePair('M9-17Q17-8 31-6'),
      drawStroke('M-12 34Q0 20 12 34', MOUTH, 4),
    ],
    marks: drawGroup({ x: -22, y: 23 }, DROPLET),
  },
  crying: {
    features: [
      drawSymmetricPair(drawStroke('M21 8Q25 20 24 35', TEAR, 9)),
      drawStrokePair('M30 7Q20 0 10 5', 4.4),
      drawStrokePair('M9-17Q17-9 31-7'),
      drawOpenMouth('M-15 37C-17 13 17 13 15 37Q0 41-15 37Z', 40),
    ],
    marks: drawSymmetricPair([
      drawGroup({ x: 68, y: 14, scale: 1.1, rotation: -65 }, DROPLET),
      drawGroup({ x: 65, y: 36, scale: 0.9, rotation: -40 }, DROPLET),
    ]),
  },
  angry: {
    tint: drawGradientPath(FACE, '#F0281EB8', '#F0281E18'),
    features: [
      drawSymmetricPair(
        drawClippedGroup(
          drawPath('M8 3L33-7V20H8Z'),
          drawEllipse(20, 4, 10.5, 10, WHITE),
          drawCircle(19, 4, 6, INK),
        ),
      ),
      drawStrokePair('M8 0L32-12', 6),
      drawRoundedPath('M-15 35C-14 19 14 19 15 35Q0 32-15 35Z', MOUTH, 2.4),
      drawPath('M-13 33C-11 21 11 21 13 33Q0 30-13 33Z', WHITE),
    ],
    marks: drawSymmetricPair(drawGroup({ x: 60, y: -60 }, STEAM)),
  },
  scared: {
    tint: drawClippedGroup(
      drawPath(FACE),
      drawGradientPath('M-52-44H52V4H-52Z', '#5C8DF0', '#8FB4FF00'),
    ),
    features: [
      drawWideEyes(4.6),
      drawStrokePair('M8-21Q16-12 32-11'),
      drawRoundedPath('M-19 36C-20 19-8 25 0 24S20 19 19 36Q10 33 0 36Q-10 33-19 36Z', MOUTH, 2),
      drawPath('M-17 34C-18 22-8 26 0 25.5S18 22 17 34Q10 32 0 34.5Q-10 32-17 34Z', WHITE),
      drawStroke('M-17 30L-11 28L-6 31L0 28L6 31L11 28L17 30', MOUTH, 1.4),
    ],
    marks: [
      drawGroup({ x: 46, y: -20, scale: 1.25 }, DROPLET),
      drawSymmetricPair(
        drawStroke('M62-66l7 2l-1 8l8 2l-1 8M70 28l4 6l-7 4l3 7l-7 4', '#5C7FE0', 3),
      ),
    ],
  },
  surprised: {
    features: [
      drawWideEyes(5.8),
      drawStrokePair('M11-17Q20-25 30-17', 3.2),
      drawOpenMouth('M-9 31a9 11 0 1 0 18 0a9 11 0 1 0-18 0Z', 43),
    ],
    marks: drawSymmetricPair(
      [30, 43, 56].map((degrees) =>
        drawGroup({ rotation: degrees }, drawRoundedPath('M0-75L-3-89H3Z', '#FF8F1F', 1.5)),
      ),
    ),
  },
  shy: {
    features: [
      drawSymmetricPair([
        drawEllipse(27, 21, 15, 10.5, '#F7506AB8'),
        drawStroke('M20 24l2-6M27 24l2-6M34 24l2-6', '#D22F4E', 1.6),
      ]),
      drawEyes([
        drawEllipse(0, 0, 9, 9.6, WHITE),
        drawEllipse(-2.4, 2.6, 6.4, 7, INK),
        drawCircle(-1, 0.5, 2.2, WHITE),
      ]),
      drawStrokePair('M11-18Q22-18 30-11', 2.8),
      drawStroke('M-8 29q2.5 3 5.3 1.5t5.4 0t5.3-1.5', MOUTH, 3.2),
    ],
    marks: drawStroke('M56-60q6-3 5-10M65-52q7-1 9-8', '#F7708A', 3.4),
  },
  asleep: {
    features: [
      drawStrokePair('M11 4Q20 13 29 4', 3.8),
      drawStrokePair('M13-11Q20-14 27-11', 2.6),
      drawStroke('M-5 28Q0 32 5 28', MOUTH, 3),
    ],
  },
  yawning: {
    features: [
      drawStrokePair('M11 3Q20 10 30 5', 3.8),
      drawStrokePair('M12-15Q21-17 29-10', 2.8),
      drawOpenMouth('M-10 30a10 11 0 1 0 20 0a10 11 0 1 0-20 0Z', 40),
    ],
  },
};

/** A head that faces right, with the center of the face at the origin. */
export function drawHead(
  { skinColor, hairstyle }: Character,
  expression: ChildExpression,
  hasMarks: boolean,
): Markup {
  const { features, tint = '', marks = '' } = EXPRESSIONS[expression];
  const ear = [drawCircle(51, 9, 9.5, skinColor), drawCircle(53, 9, 4.5, darkenColor(skinColor))];
  return [
    hairstyle.back,
    hairstyle.coversEars ? '' : drawSymmetricPair(ear),
    drawCrescentShadedPath(FACE, skinColor, 3),
    tint,
    drawGroup(
      { x: FEATURE_OFFSET_X },
      drawSymmetricPair(drawEllipse(31, 19, 8.5, 6, '#F7605A48')),
      drawStroke('M-3 14Q1 17.5 5 14', darkenColor(skinColor, 0.32), 2.6),
      features,
    ),
    hairstyle.front,
    hasMarks ? marks : '',
  ];
}
