import { ADULT_LIMB_SCALE, getDirectionDegrees, offsetPoint, type Pose } from '@/data/scenes/rig';
import { formatPolygon } from '@/geometry/path';
import { getDistance, interpolatePoint } from '@/geometry/polyline';
import type { Point } from '@/types/geometry';
import { getElement } from '@/utils/array';
import { darkenColor } from '../colors';
import {
  drawClippedGroup,
  drawGroup,
  drawPath,
  drawRoundedPath,
  drawSequence,
  drawStroke,
  type Markup,
} from '../svgElements';
import { ATTACHMENTS } from './attachments';
import type { Character } from './characters';
import { drawArm, drawLeg } from './drawLimbs';
import { drawCrescentShadedPath, drawGroundShadow } from './shading';

const TORSO_LENGTH = 60;
const UNTUCKED_TOP =
  'M-10 0H10Q25 3 25 18L25 54Q25 62 17 63Q0 66-17 63Q-25 62-25 54L-25 18Q-25 3-10 0Z';
const TUCKED_TOP = 'M-10 0H10Q25 3 25 18L23 50Q0 54-23 50L-25 18Q-25 3-10 0Z';

/** The convex hull of `points` as path data (monotone chain). */
function createHullPath(points: Point[]): string {
  const sortedPoints = [...points].sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  const chains = [sortedPoints, [...sortedPoints].reverse()].map((orderedPoints) => {
    const chain: Point[] = [];
    for (const [x, y] of orderedPoints) {
      while (chain.length >= 2) {
        const [ax, ay] = getElement(chain, chain.length - 2);
        const [bx, by] = getElement(chain, chain.length - 1);
        if ((bx - ax) * (y - ay) > (by - ay) * (x - ax)) break;
        chain.pop();
      }
      chain.push([x, y]);
    }
    return chain;
  });
  return formatPolygon(chains.flat());
}

/** Three points across the bone from `start` to `end`, at `ratio` of its length. */
function getHemPoints(start: Point, end: Point, ratio: number, halfWidth: number): Point[] {
  const center = interpolatePoint(start, end, ratio);
  const offsets: Point[] = [
    [-2, -halfWidth],
    [2, 0],
    [-2, halfWidth],
  ];
  return offsets.map((offset) => offsetPoint(center, offset, getDirectionDegrees(start, end)));
}

/** Maps torso coordinates (the neck at the origin, the hip at y = 60) to pose coordinates. */
function createTorsoSpace({ neck, hip }: Pose, widthScale: number) {
  const degrees = getDirectionDegrees(neck, hip) - 90;
  const lengthScale = getDistance(neck, hip) / TORSO_LENGTH;
  return {
    placement: {
      x: neck[0],
      y: neck[1],
      rotation: degrees,
      scale: widthScale,
      scaleY: lengthScale,
    },
    mapPoint: (x: number, y: number) =>
      offsetPoint(neck, [x * widthScale, y * lengthScale], degrees),
  };
}

function drawSkirt(
  character: Character,
  pose: Pose,
  mapPoint: (x: number, y: number) => Point,
): Markup {
  const { bottom, bottomColor, skirtMotif = '' } = character;
  const isLong = bottom === 'longSkirt';
  const legs = [
    { ...pose.leftLeg, hipJoint: mapPoint(-11, 60) },
    { ...pose.rightLeg, hipJoint: mapPoint(11, 60) },
  ];
  const waistPoints = [mapPoint(-21, 49), mapPoint(21, 49), mapPoint(-24, 66), mapPoint(24, 66)];
  const kneePoints = legs.flatMap(({ hipJoint, knee }) => {
    // A skirt flares around a vertical thigh and lies flat on a horizontal one.
    const flare = Math.abs(Math.sin((getDirectionDegrees(hipJoint, knee) * Math.PI) / 180));
    return getHemPoints(
      hipJoint,
      knee,
      isLong ? 1 : 0.82,
      isLong ? 13 + 6 * flare : 10 + 12 * flare,
    );
  });
  const shinPoints = legs.flatMap(({ knee, ankle }) => getHemPoints(knee, ankle, -0.1, 13));
  const anklePoints = legs.flatMap(({ knee, ankle }) =>
    getHemPoints(knee, ankle, 0.88, ankle[1] - knee[1] > 20 ? 20 : 12),
  );
  const outline = isLong
    ? createHullPath([...waistPoints, ...kneePoints, ...shinPoints]) +
      createHullPath([...kneePoints, ...shinPoints, ...anklePoints])
    : createHullPath([...waistPoints, ...kneePoints]);
  const motifs = drawSequence(12, (row) =>
    drawSequence(12, (column) =>
      drawGroup({ x: -92 + column * 16 + (row % 2) * 8, y: -3 - row * 13 }, skirtMotif),
    ),
  );
  return [
    drawRoundedPath(outline, darkenColor(bottomColor, 0.14), 2),
    drawClippedGroup(
      drawPath(outline),
      drawGroup({ x: 3, y: -1 }, drawPath(outline, bottomColor)),
      motifs,
    ),
  ];
}

/** A headless figure that faces right, with the ground point at the origin. */
export function drawBody(dressedCharacter: Character, pose: Pose, isAdult: boolean): Markup {
  const {
    back = '',
    front = '',
    hiddenParts,
    hasShadow,
  } = pose.attachment ? ATTACHMENTS[pose.attachment] : {};
  const character =
    pose.attachment === 'tub'
      ? { ...dressedCharacter, topColor: dressedCharacter.skinColor, topPattern: '' }
      : dressedCharacter;
  const limbScale = isAdult ? ADULT_LIMB_SCALE : 1;
  const { placement, mapPoint } = createTorsoSpace(pose, isAdult ? 1.26 : 1);
  const hasSkirt = character.bottom === 'skirt' || character.bottom === 'longSkirt';
  const topOutline = hasSkirt ? TUCKED_TOP : UNTUCKED_TOP;
  const shoulderY = isAdult ? 11 : 13;
  const arms = [
    { arm: pose.leftArm, shoulder: mapPoint(-18, shoulderY) },
    { arm: pose.rightArm, shoulder: mapPoint(18, shoulderY) },
  ];
  const drawArms = (isBehindTorso: boolean) =>
    arms
      .filter(({ arm }) => (arm.layer === 'back') === isBehindTorso)
      .map(({ arm, shoulder }) => drawArm(character, shoulder, arm, limbScale));
  const lowerBody = [
    hasSkirt
      ? ''
      : drawStroke(`M${mapPoint(-11, 63)}L${mapPoint(11, 63)}`, character.bottomColor, 22),
    drawLeg(character, mapPoint(11, 60), pose.rightLeg, limbScale),
    drawLeg(character, mapPoint(-11, 60), pose.leftLeg, limbScale),
    hasSkirt ? drawSkirt(character, pose, mapPoint) : '',
  ];
  const figure = [
    drawArms(true),
    hiddenParts === 'legs' ? '' : lowerBody,
    drawGroup(
      placement,
      drawCrescentShadedPath(topOutline, character.topColor),
      drawClippedGroup(drawPath(topOutline), character.topPattern),
    ),
    drawArms(false),
  ];
  const isNearGround = pose.hip[1] > -28;
  return [
    hasShadow ? '' : drawGroundShadow(0, isNearGround ? 74 : 42),
    back,
    hiddenParts === 'body' ? '' : figure,
    front,
  ];
}
