import { darkenColor, lightenColor, WHITE } from '../colors';
import {
  drawCircle,
  drawClippedGroup,
  drawGroup,
  drawPath,
  drawRoundedPath,
  drawSequence,
  drawStroke,
  drawSymmetricPair,
  type Markup,
} from '../svgElements';
import { drawCrescentShadedPath } from './shading';

/** Drawn behind and over the face, whose center is the origin. */
export interface Hairstyle {
  back: Markup;
  front: Markup;
  coversEars?: boolean;
}

const HAIR = '#3B2A2A';
const HAIR_SHINE = '#65494A';
const SCALP = 'M-53 8C-64-38-36-60 0-60S64-38 53 8Z';
const SHINE = drawStroke('M-36-42Q-26-52-10-53', HAIR_SHINE, 4);

function drawPartedFringe(color: string): string {
  return drawPath('M-52 4C-60-36-34-56 0-56S60-36 52 4C48-18 26-24 8-39C-10-24-44-20-52 4Z', color);
}

function drawGlasses(color: string): string {
  const lens = drawStroke(
    'M5 3a15.5 14.5 0 1 0 31 0a15.5 14.5 0 1 0-31 0Q3 0 0 0M36 1L44-2',
    color,
    2.4,
  );
  return drawGroup({ x: 4, y: 2 }, drawSymmetricPair(lens));
}

export const PIGTAILS: Hairstyle = {
  back: [
    drawSymmetricPair([
      drawPath('M48-32C66-46 82-26 79-4C78 10 72 20 62 25C65 12 54 4 54-12Z', HAIR),
      drawStroke('M69-24Q75-14 72 0', HAIR_SHINE, 3),
    ]),
    drawPath(SCALP, HAIR),
  ],
  front: [
    drawPartedFringe(HAIR),
    SHINE,
    drawSymmetricPair([drawCircle(51, -36, 7, '#FFC02E'), drawCircle(57, -26, 7, '#FFA726')]),
  ],
};

export const SHORT_HAIR: Hairstyle = {
  back: [
    drawPath(SCALP, HAIR),
    drawPath('M-14-56Q-20-66-14-70Q-6-66-2-60Q0-68 9-69Q11-62 8-56Z', HAIR),
  ],
  front: [
    drawPath(
      'M-52 4C-60-36-34-56 0-56S60-36 52 4Q45-8 43-25Q32-23 22-32L21-25Q4-24-8-33L-9-26Q-26-24-38-29Q-42-8-52 4Z',
      HAIR,
    ),
    SHINE,
  ],
};

function drawCurls(count: number, radiusX: number, radiusY: number, curl: Markup): Markup {
  return drawSequence(count, (index) => {
    const radians = (Math.PI * index) / (count - 1);
    return drawGroup(
      { x: radiusX * Math.cos(radians), y: -16 - radiusY * Math.sin(radians) },
      curl,
    );
  });
}

export const CURLY_HAIR: Hairstyle = {
  back: drawCurls(10, 49, 41, drawCircle(0, 0, 13.5, '#2E2122')),
  front: [
    drawCurls(11, 49, 25, drawCircle(0, -1, 10, '#2E2122')),
    drawCurls(8, 50, 38, drawStroke('M-4 0a4 4 0 1 1 6 3', '#574041', 2.2)),
  ],
};

export const BOB: Hairstyle = {
  coversEars: true,
  back: drawPath(
    'M-44 42C-66 42-66 16-63-8C-60-44-34-60 0-60S60-44 63-8C66 16 66 42 44 42Z',
    '#2C2633',
  ),
  front: [
    drawPath('M-50 24C-68-30-40-56 0-56S68-30 50 24Q49-6 43-25Q2-31-39-25Q-47-6-50 24Z', '#2C2633'),
    drawStroke('M-38-40Q-28-51-10-52', '#575068', 4),
    drawGroup(
      { x: 40, y: -36, rotation: 28 },
      drawSymmetricPair(drawRoundedPath('M0 0L11-6V6Z', '#F4564A', 2)),
      drawCircle(0, 0, 4, '#C9362F'),
    ),
  ],
};

export function createHijab(color: string): Hairstyle {
  const outline =
    'M0-61C38-61 60-36 60 0C60 22 52 36 33 47Q33 52 30 56Q18 68 2 71Q-16 68-30 56Q-33 52-33 47C-52 36-60 22-60 0C-60-36-38-61 0-61Z';
  const opening = 'M3-42C-22-40-44-24-44 4C-44 30-22 44 2 44S48 30 48 4C48-24 28-40 3-42Z';
  return {
    coversEars: true,
    back: '',
    front: [
      drawClippedGroup(drawPath(opening), drawPath('M-50-16Q3-46 54-16V-50H-50Z', '#FFF8EE')),
      drawClippedGroup(drawPath(outline + opening), drawCrescentShadedPath(outline, color)),
      drawStroke(opening, darkenColor(color, 0.12), 2),
      drawStroke('M-26 49Q-2 62 24 50', darkenColor(color, 0.14), 2.4),
      drawStroke('M-40-36Q-30-50-12-53', lightenColor(color, 0.4), 4),
    ],
  };
}

const SIDE_PART_FRINGE = drawPath(
  'M-52 4C-62-40-34-60 0-60C30-68 62-42 52 4Q44-10 42-28Q6-22-28-38Q-44-26-46-6Z',
  HAIR,
);

export const SIDE_PART: Hairstyle = {
  back: drawPath(SCALP, HAIR),
  front: [SIDE_PART_FRINGE, drawStroke('M-14-50Q10-56 30-46', HAIR_SHINE, 4)],
};

export const PECI: Hairstyle = {
  back: '',
  front: [
    drawSymmetricPair(drawPath('M52 4Q57-16 48-32H41Q43-10 52 4Z', HAIR)),
    drawRoundedPath('M-46-30L-42-61Q0-69 42-61L46-30Q0-37-46-30Z', '#2F3040', 3),
    drawStroke('M-36-55Q-20-59-4-59', '#55576E', 3),
    drawGroup({ x: 4 }, drawSymmetricPair(drawPath('M0 17Q12 12 20 22Q8 24 0 20Z', HAIR))),
  ],
};

export const SHOULDER_LENGTH_HAIR: Hairstyle = {
  back: drawPath(
    'M-30 50C-62 62-72 38-62 14C-68-40-38-61 0-61S68-40 62 14C72 38 62 62 30 50L0 30Z',
    HAIR,
  ),
  front: [
    drawPartedFringe(HAIR),
    SHINE,
    drawGlasses('#C2453C'),
    drawSymmetricPair(drawCircle(53, 19, 3.5, WHITE)),
  ],
};

export const GRAY_BUN: Hairstyle = {
  back: [drawCircle(-12, -60, 19, '#ADB0BA'), drawPath(SCALP, '#CDD0D8')],
  front: [
    drawPartedFringe('#CDD0D8'),
    drawStroke('M-42-28Q-28-44-6-48M20-46Q38-40 46-24', '#EEF0F4', 3),
    drawStroke('M-19 23Q-23 28-21 34M27 23Q31 28 29 34M-4-25Q6-28 16-25', '#B9805A', 1.8),
    drawGlasses('#8A6A3C'),
    drawSymmetricPair(drawCircle(53, 19, 3.5, '#FFC02E')),
  ],
};
