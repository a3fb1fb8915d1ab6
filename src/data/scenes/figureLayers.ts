import { centerRect } from '@/geometry/rect';
import type { Point, Size } from '@/types/geometry';
import type { PictureKey } from '../pictureKeys.generated';
import { ADULT_POSES } from './adultPoses';
import { CHILD_IDS } from './cast';
import { CHILD_POSES } from './childPoses';
import { createPictureLayer, mirrorLayer, type PictureLayer } from './pictureLayers';
import { BOTTOM_MARGINS, getPropSize, GRIPS, type Grip } from './propMetrics';
import {
  ADULT_HEAD_SCALE,
  ADULT_LIMB_SCALE,
  createSquare,
  getBodyFrame,
  getDirectionDegrees,
  getFaceCenter,
  HAND_FRAME_SIZE,
  HEAD_FRAME_SIZE,
  offsetPoint,
  type Arm,
  type Pose,
} from './rig';
import type { ChildFigure, FigureDefinition } from './types';

const MAX_FOOD_SIZE = 44;
const MAX_ONE_HANDED_SIZE = 62;
const MAX_TWO_HANDED_SIZE = 76;
/** A hand at least this far below its elbow lets a picture hang instead of supporting it. */
const LOWERED_HAND_DISTANCE = 20;

interface FigureParts {
  pose: Pose;
  bodyKey: PictureKey;
  headKey: PictureKey;
  headScale: number;
  limbScale: number;
}

function isChildFigure(figure: FigureDefinition): figure is ChildFigure {
  return CHILD_IDS.some((childId) => childId === figure.character);
}

export function getFigureParts(figure: FigureDefinition): FigureParts {
  if (isChildFigure(figure)) {
    const { character, pose: poseId = 'stand', expression } = figure;
    const pose: Pose = CHILD_POSES[poseId];
    return {
      pose,
      // Each branch narrows `figure.pose` to the poses that exist for the character.
      bodyKey:
        figure.character === 'qila'
          ? `cast_qila_${figure.pose ?? 'stand'}`
          : `cast_${figure.character}_${poseId}`,
      headKey: `cast_${character}_face_${expression ?? pose.defaultExpression ?? 'calm'}`,
      headScale: 1,
      limbScale: 1,
    };
  }
  const { character, pose: poseId = 'stand', expression = 'calm' } = figure;
  return {
    pose: ADULT_POSES[poseId],
    bodyKey: `cast_${character}_${poseId}`,
    headKey: `cast_${character}_face_${expression}`,
    headScale: ADULT_HEAD_SCALE,
    limbScale: ADULT_LIMB_SCALE,
  };
}

function isArmLowered({ elbow, hand }: Arm): boolean {
  return hand[1] - elbow[1] >= LOWERED_HAND_DISTANCE;
}

function limitSize({ width, height }: Size, maxSize: number): Size {
  const scale = Math.min(1, maxSize / Math.max(width, height));
  return { width: width * scale, height: height * scale };
}

function createAnchoredLayer(
  pictureKey: PictureKey,
  size: Size,
  position: Point,
  grip: Grip,
): PictureLayer {
  const { anchor, degrees = 0, isMirrored } = grip;
  const { width, height } = size;
  const center = offsetPoint(
    position,
    [(0.5 - anchor[0]) * width, (0.5 - anchor[1]) * height],
    degrees,
  );
  return createPictureLayer(pictureKey, centerRect(center, size), degrees, isMirrored);
}

function createHeldLayer(pictureKey: PictureKey, pose: Pose): PictureLayer {
  const size = getPropSize(pictureKey);
  const { hand } = pose.rightArm;
  if (pose.isTwoHanded) {
    const center: Point = [(pose.leftArm.hand[0] + hand[0]) / 2, hand[1]];
    return createAnchoredLayer(pictureKey, limitSize(size, MAX_TWO_HANDED_SIZE), center, {
      anchor: [0.5, 0.7],
    });
  }
  const grip = GRIPS[pictureKey];
  if (grip) {
    const slideDistance = grip.isGrounded
      ? Math.max(0, hand[1] + (1 - grip.anchor[1]) * size.height)
      : 0;
    return createAnchoredLayer(
      pictureKey,
      size,
      [hand[0] - slideDistance, hand[1] - slideDistance],
      grip,
    );
  }
  if (pose.isHandAtMouth) {
    return createAnchoredLayer(pictureKey, limitSize(size, MAX_FOOD_SIZE), hand, {
      anchor: [0.56, 0.9],
      degrees: -55,
    });
  }

  const margin = BOTTOM_MARGINS[pictureKey] ?? 0;
  const isHanging = isArmLowered(pose.rightArm);
  return createAnchoredLayer(pictureKey, limitSize(size, MAX_ONE_HANDED_SIZE), hand, {
    anchor: [0.36, isHanging ? 0.14 + margin : 0.94 - margin],
  });
}

/** The layers of one figure, back to front, with its ground point at the origin. */
export function createFigureLayers(figure: FigureDefinition): PictureLayer[] {
  const { pose, bodyKey, headKey, headScale, limbScale } = getFigureParts(figure);
  const { character, facing, holding = pose.defaultHolding } = figure;
  const heldLayers = holding ? [createHeldLayer(holding, pose)] : [];
  const isHeldInFront = holding !== undefined && (pose.isTwoHanded || !GRIPS[holding]?.isBehind);
  const isGripped = isHeldInFront && (holding in GRIPS || isArmLowered(pose.rightArm));
  const isHandInFront = (arm: Arm) =>
    arm.layer === 'front' || (isGripped && arm === pose.rightArm && !arm.shape);

  const layers = [
    ...(isHeldInFront ? [] : heldLayers),
    createPictureLayer(bodyKey, getBodyFrame(pose)),
    createPictureLayer(
      headKey,
      createSquare(getFaceCenter(pose, headScale), HEAD_FRAME_SIZE * headScale),
      pose.headDegrees,
    ),
    ...(isHeldInFront ? heldLayers : []),
    ...[pose.leftArm, pose.rightArm]
      .filter(isHandInFront)
      .map(({ elbow, hand }) =>
        createPictureLayer(
          `cast_${character}_hand`,
          createSquare(hand, HAND_FRAME_SIZE * limbScale),
          getDirectionDegrees(elbow, hand),
        ),
      ),
  ];
  return facing === 'left' ? layers.map(mirrorLayer) : layers;
}
