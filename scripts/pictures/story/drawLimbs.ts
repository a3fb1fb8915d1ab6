import { getDirectionDegrees, type Arm, type Leg } from '@/data/scenes/rig';
import { getDistance, interpolatePoint } from '@/geometry/polyline';
import type { Point } from '@/types/geometry';
import { darkenColor, lightenColor } from '../colors';
import {
  drawButtStroke,
  drawCircle,
  drawGroup,
  drawRect,
  drawRoundedPath,
  drawStroke,
  type Markup,
} from '../svgElements';
import type { Character } from './characters';

const ARM_WIDTH = 13;
const SLEEVE_WIDTH = 16;
const LEG_WIDTH = 15.5;
/** A darker rim of the same hue separates a limb from the torso or face behind it. */
const RIM_WIDTH = 2;
const WRIST_OFFSET = 8;

const FINGER_PATHS = {
  fist: 'M-1-4L3-8.5M2-3H7M2 1H8M2 4.5H6',
  open: 'M-1-3L1-12M2-3L12-8M3-1L15-2M3 2L14 4M1 4L10 9.5',
  pointing: 'M-1-4L1-9M2-3H17M2 1H7M2 4.5H6',
};

function createLimbPath(root: Point, joint: Point, end: Point): string {
  return `M${root}L${interpolatePoint(root, joint, 0.72)}Q${joint} ${interpolatePoint(joint, end, 0.28)}L${end}`;
}

function drawRimmedLine(
  d: string,
  color: string,
  width: number,
  drawLine: typeof drawButtStroke = drawStroke,
): Markup {
  return [drawLine(d, darkenColor(color, 0.26), width + RIM_WIDTH), drawLine(d, color, width)];
}

/** A hand that points right, centered on the palm. */
function drawHand(character: Character, shape: keyof typeof FINGER_PATHS): Markup {
  const { skinColor, topColor, hasLongSleeves } = character;
  const drawSilhouette = (color: string, rimWidth: number) => [
    drawCircle(0, 0, 7.6 + rimWidth / 2, color),
    drawStroke(FINGER_PATHS[shape], color, 4.8 + rimWidth),
  ];
  return [
    drawSilhouette(darkenColor(skinColor, 0.26), RIM_WIDTH),
    drawSilhouette(skinColor, 0),
    drawButtStroke('M-10 0H-2', skinColor, ARM_WIDTH),
    hasLongSleeves ? drawRect(-WRIST_OFFSET - 3, -9, 5, 18, lightenColor(topColor, 0.5), 2) : '',
  ];
}

/** The fist and forearm that the composer draws again over a head or a held picture. */
export function drawForearm(character: Character): Markup {
  const { skinColor, topColor, hasLongSleeves } = character;
  return [
    hasLongSleeves
      ? drawRimmedLine(`M-22 0H${-WRIST_OFFSET}`, topColor, SLEEVE_WIDTH, drawButtStroke)
      : drawRimmedLine('M-20 0H0', skinColor, ARM_WIDTH, drawButtStroke),
    drawHand(character, 'fist'),
  ];
}

export function drawArm(character: Character, shoulder: Point, arm: Arm, scale: number): Markup {
  const { skinColor, topColor, hasLongSleeves } = character;
  const { elbow, hand, shape = 'fist' } = arm;
  const forearmLength = getDistance(elbow, hand);
  const wrist = interpolatePoint(hand, elbow, (WRIST_OFFSET * scale) / forearmLength);
  const sleevePath = hasLongSleeves
    ? createLimbPath(shoulder, elbow, wrist)
    : `M${shoulder}L${interpolatePoint(shoulder, elbow, 0.66)}`;
  const sleeveWidth = (hasLongSleeves ? SLEEVE_WIDTH : SLEEVE_WIDTH + 2) * scale;
  // Keeps the thumb of an open hand on the side nearest to the head.
  const thumbSide = shape === 'open' && hand[0] < shoulder[0] ? -1 : 1;
  return [
    drawRimmedLine(createLimbPath(shoulder, elbow, hand), skinColor, ARM_WIDTH * scale),
    drawRimmedLine(sleevePath, topColor, sleeveWidth, drawButtStroke),
    drawCircle(...shoulder, (sleeveWidth + RIM_WIDTH / 2) / 2, topColor),
    drawGroup(
      { x: hand[0], y: hand[1], scale, rotation: getDirectionDegrees(elbow, hand) },
      drawGroup({ scaleY: thumbSide }, drawHand(character, shape)),
    ),
  ];
}

function drawFoot({ skinColor, sandalColor }: Character, leg: Leg, scale: number): Markup {
  const outline = 'M-7.5-2H7Q10 1 15 2Q21 4 20 8H-8Q-10 4-7.5-2Z';
  const foot = drawGroup(
    { scale, rotation: leg.footDegrees },
    drawRoundedPath(outline, skinColor, 0.5),
    drawStroke('M10 1.5L5 8M-7.5-0.5H8', sandalColor, 4.2),
    drawStroke('M-8 9H20', darkenColor(sandalColor), 4.4),
  );
  return drawGroup(
    { x: leg.ankle[0], y: leg.ankle[1] },
    leg.isFootMirrored ? drawGroup({ isMirrored: true }, foot) : foot,
  );
}

export function drawLeg(character: Character, hipJoint: Point, leg: Leg, scale: number): Markup {
  const { skinColor, bottom, bottomColor } = character;
  const { knee, ankle } = leg;
  const bareLeg = [
    drawRimmedLine(createLimbPath(hipJoint, knee, ankle), skinColor, LEG_WIDTH * scale),
    drawFoot(character, leg, scale),
  ];
  if (bottom === 'skirt' || bottom === 'longSkirt') return bareLeg;

  const width = (bottom === 'shorts' ? 22 : 20) * scale ** 2;
  const trouserPath =
    bottom === 'shorts'
      ? `M${hipJoint}L${interpolatePoint(hipJoint, knee, 0.85)}`
      : createLimbPath(hipJoint, knee, interpolatePoint(knee, ankle, 0.9));
  return [
    bareLeg,
    drawRimmedLine(trouserPath, bottomColor, width, drawButtStroke),
    drawCircle(...hipJoint, width / 2, bottomColor),
  ];
}
