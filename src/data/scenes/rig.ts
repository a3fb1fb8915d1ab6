// Geometry shared by the picture generator and the scene composer. Coordinates are scene units,
// relative to the ground point below a figure that faces right; y is negative above the ground.
import { centerRect } from '@/geometry/rect';
import type { Point, Rect } from '@/types/geometry';
import type { PictureKey } from '../pictureKeys.generated';
import type { ChildExpression } from './cast';

export interface Arm {
  elbow: Point;
  hand: Point;
  /** A fist by default. */
  shape?: 'open' | 'pointing';
  /** `back` is behind the torso; `front` is over the head and the held picture, and needs a fist. */
  layer?: 'back' | 'front';
}

export interface Leg {
  knee: Point;
  ankle: Point;
  /** Positive values lower the toes. */
  footDegrees?: number;
  isFootMirrored?: boolean;
}

/** Bounds of the furniture and motion marks that are part of a body picture. */
const ATTACHMENT_FRAMES = {
  chair: { x: -52, y: -116, width: 96, height: 124 },
  largeChair: { x: -68, y: -150, width: 116, height: 158 },
  sleepingBed: { x: -124, y: -172, width: 248, height: 182 },
  wakingBed: { x: -124, y: -132, width: 248, height: 142 },
  tub: { x: -98, y: -176, width: 196, height: 186 },
  swing: { x: -112, y: -272, width: 224, height: 282 },
  bicycle: { x: -92, y: -124, width: 190, height: 134 },
  speedLines: { x: -92, y: -112, width: 60, height: 112 },
  impactMarks: { x: -108, y: -92, width: 226, height: 100 },
  stampMarks: { x: 0, y: -40, width: 78, height: 44 },
  shiverLines: { x: -62, y: -96, width: 116, height: 90 },
} satisfies Record<string, Rect>;

export type AttachmentId = keyof typeof ATTACHMENT_FRAMES;

/** Left and right are the viewer's. The right hand holds the picture. */
export interface Pose<Expression = ChildExpression> {
  hip: Point;
  neck: Point;
  /** Clockwise rotation of the head around the neck. */
  headDegrees?: number;
  leftArm: Arm;
  rightArm: Arm;
  leftLeg: Leg;
  rightLeg: Leg;
  attachment?: AttachmentId;
  /** The held picture is centered between both hands. */
  isTwoHanded?: boolean;
  /** The held picture is tilted toward the mouth. */
  isHandAtMouth?: boolean;
  defaultExpression?: Expression;
  defaultHolding?: PictureKey;
}

/** Side of the square head picture, which is centered on the face. */
export const HEAD_FRAME_SIZE = 164;
/** Side of the square forearm picture, which is centered on the fist and points right. */
export const HAND_FRAME_SIZE = 56;
export const ADULT_HEAD_SCALE = 0.86;
export const ADULT_LIMB_SCALE = 1.15;

const NECK_TO_FACE_DISTANCE = 42;
const LIMB_PADDING = 28;
const TORSO_PADDING = 46;

function rotatePoint([x, y]: Point, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
  return [x * cosine - y * sine, x * sine + y * cosine];
}

/** `origin` plus `offset` rotated clockwise by `degrees`. */
export function offsetPoint(origin: Point, offset: Point, degrees: number): Point {
  const [x, y] = rotatePoint(offset, degrees);
  return [origin[0] + x, origin[1] + y];
}

export function getDirectionDegrees(start: Point, end: Point): number {
  return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}

export function getFaceCenter(pose: Pose, headScale: number): Point {
  return offsetPoint(pose.neck, [0, -NECK_TO_FACE_DISTANCE * headScale], pose.headDegrees ?? 0);
}

/** The bounds of the body picture of `pose`, including its ground shadow. */
export function getBodyFrame(pose: Pose): Rect {
  const { hip, neck, leftArm, rightArm, leftLeg, rightLeg, attachment } = pose;
  const joints = [
    neck,
    ...[leftArm, rightArm].flatMap(({ elbow, hand }) => [elbow, hand]),
    ...[leftLeg, rightLeg].flatMap(({ knee, ankle }) => [knee, ankle]),
  ];
  const xValues = joints.flatMap(([x]) => [x - LIMB_PADDING, x + LIMB_PADDING]);
  const yValues = [10, ...joints.map(([, y]) => y - LIMB_PADDING)];
  xValues.push(hip[0] - TORSO_PADDING, hip[0] + TORSO_PADDING);
  if (attachment) {
    const frame = ATTACHMENT_FRAMES[attachment];
    xValues.push(frame.x, frame.x + frame.width);
    yValues.push(frame.y, frame.y + frame.height);
  }
  const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function createSquare(center: Point, size: number): Rect {
  return centerRect(center, { width: size, height: size });
}
