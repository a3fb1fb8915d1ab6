import type { AttachmentId } from '@/data/scenes/rig';
import { WHITE } from '../colors';
import {
  drawCircle,
  drawGroup,
  drawRect,
  drawSequence,
  drawStroke,
  type Markup,
} from '../svgElements';
import { BED, CHAIR, drawBlanket, SWING } from './furniture';
import { drawCrescentShadedPath, drawGroundShadow } from './shading';

interface Attachment {
  back?: Markup;
  front?: Markup;
  /** The parts of the figure that `front` covers, which are not drawn. */
  hiddenParts?: 'legs' | 'body';
  /** `back` replaces the default ground shadow. */
  hasShadow?: boolean;
}

const MOTION_COLOR = '#7C8CA8';
const IMPACT_COLOR = '#FF8F1F';

const FOAM_CIRCLES = [
  [-68, -56, 14],
  [68, -56, 14],
  [-48, -60, 17],
  [48, -60, 17],
  [-24, -68, 19],
  [24, -68, 19],
  [0, -68, 20],
  [-34, -48, 12],
  [12, -48, 13],
] as const;
const BUBBLES = [
  [-82, -122, 9],
  [-72, -156, 6],
  [86, -150, 8],
  [88, -80, 6],
] as const;

const WHEEL = [
  drawSequence(4, (index) =>
    drawGroup({ rotation: index * 45 }, drawStroke('M-26 0H26', '#C3CCD6', 1.5)),
  ),
  drawStroke('M-28 0a28 28 0 1 0 56 0a28 28 0 1 0-56 0', '#4A4F5E', 7),
];

export const ATTACHMENTS: Record<AttachmentId, Attachment> = {
  chair: { hasShadow: true, back: [drawGroundShadow(0, 52), CHAIR] },
  largeChair: {
    hasShadow: true,
    back: [drawGroundShadow(2, 68), drawGroup({ x: -4, scale: 1.25, scaleY: 1.32 }, CHAIR)],
  },
  sleepingBed: {
    hasShadow: true,
    hiddenParts: 'body',
    back: [drawGroundShadow(0, 124), BED],
    front: [
      drawBlanket('M-24-66Q-20-104 8-112Q32-112 48-96Q60-88 74-93Q104-98 106-58', -24),
      drawStroke('M34-142h11l-11 13h11M56-166h16l-16 18h16', '#A9C8FF', 4.5),
    ],
  },
  wakingBed: {
    hasShadow: true,
    hiddenParts: 'legs',
    back: [drawGroundShadow(0, 124), BED],
    front: drawBlanket('M-58-62Q-40-76 0-72Q30-84 56-74Q100-72 106-54', -58),
  },
  tub: {
    hasShadow: true,
    hiddenParts: 'legs',
    back: drawGroundShadow(0, 76),
    front: [
      drawCrescentShadedPath('M-78-50H78L68-12Q65 0 52 0H-52Q-65 0-68-12Z', '#F2705E', 7),
      drawRect(-85, -55, 170, 12, '#F8917F', 6),
      FOAM_CIRCLES.map(([x, y, radius]) => drawCircle(x, y + 1, radius + 1.5, '#C5E6F7')),
      FOAM_CIRCLES.map(([x, y, radius]) => drawCircle(x, y, radius, WHITE)),
      BUBBLES.map(([x, y, radius]) => [
        drawCircle(x, y, radius, '#7CCBF2'),
        drawCircle(x, y, radius - 1.5, '#E4F6FF'),
        drawCircle(x + 2, y - 2, radius / 3, WHITE),
      ]),
    ],
  },
  swing: { back: SWING },
  bicycle: {
    hasShadow: true,
    back: [
      drawGroundShadow(2, 88),
      [-56, 60].map((x) => drawGroup({ x, y: -31 }, WHEEL)),
      drawStroke('M-56-31L-22-66L-6-29ZM-6-29L45-76L-22-62M60-31L40-98', '#E8453C', 6),
      drawStroke('M40-96V-108M28-107L52-112M4-32L-14-22', '#4A4F5E', 5),
      drawCircle(-6, -29, 7, '#4A4F5E'),
      drawRect(-42, -76, 38, 9, '#4A4F5E', 4),
    ],
  },
  speedLines: { back: drawStroke('M-86-104H-60M-88-86H-66M-82-68H-60', MOTION_COLOR, 3) },
  impactMarks: {
    back: drawStroke('M-96-40l-8-6M-84-68l-6-9M-40-66l2-12M-22-62l6-10', IMPACT_COLOR, 3.5),
  },
  stampMarks: { back: drawStroke('M24-4l-6-7M42-4V-11M58-4l7-8M66-1l8-2', IMPACT_COLOR, 3.5) },
  shiverLines: {
    back: drawStroke('M-52-66l-5 7l6 6l-5 7l6 6M38-70l5 7l-6 6l5 7l-6 6', '#5C7FE0', 3),
  },
};
