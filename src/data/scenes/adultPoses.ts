import type { AdultExpression } from './cast';
import type { Pose } from './rig';

const STANDING: Pose<AdultExpression> = {
  hip: [0, -118],
  neck: [0, -204],
  leftArm: { elbow: [-38, -155], hand: [-42, -118] },
  rightArm: { elbow: [38, -155], hand: [45, -119] },
  leftLeg: { knee: [-14, -64], ankle: [-15, -13], isFootMirrored: true },
  rightLeg: { knee: [14, -64], ankle: [15, -13] },
};

export const ADULT_POSES = {
  stand: STANDING,
  walk: {
    hip: [0, -116],
    neck: [4, -202],
    headDegrees: 2,
    leftArm: { elbow: [-36, -156], hand: [-50, -122] },
    rightArm: { elbow: [38, -154], hand: [62, -128] },
    leftLeg: { knee: [-14, -64], ankle: [-34, -19], footDegrees: 25 },
    rightLeg: { knee: [24, -66], ankle: [32, -14], footDegrees: -12 },
  },
  wave: {
    ...STANDING,
    headDegrees: -4,
    rightArm: { elbow: [60, -176], hand: [74, -213], shape: 'open' },
  },
  point: {
    ...STANDING,
    headDegrees: -2,
    rightArm: { elbow: [60, -176], hand: [96, -188], shape: 'pointing' },
  },
  give: {
    ...STANDING,
    neck: [8, -203],
    headDegrees: 7,
    leftArm: { elbow: [4, -146], hand: [54, -136] },
    rightArm: { elbow: [50, -156], hand: [84, -142] },
  },
  hold: { ...STANDING, rightArm: { elbow: [52, -158], hand: [62, -189] } },
  sit_chair: {
    hip: [-18, -76],
    neck: [-18, -162],
    headDegrees: 3,
    leftArm: { elbow: [-38, -112], hand: [6, -96] },
    rightArm: { elbow: [22, -116], hand: [52, -104] },
    leftLeg: { knee: [22, -68], ankle: [22, -13] },
    rightLeg: { knee: [42, -70], ankle: [46, -13] },
    attachment: 'largeChair',
  },
  kneel: {
    hip: [-14, -48],
    neck: [4, -132],
    headDegrees: 8,
    leftArm: { elbow: [-8, -78], hand: [38, -74], shape: 'open' },
    rightArm: { elbow: [54, -100], hand: [88, -106], shape: 'open' },
    leftLeg: { knee: [16, -14], ankle: [-36, -13], footDegrees: 150 },
    rightLeg: { knee: [36, -14], ankle: [-20, -13], footDegrees: 150 },
  },
} satisfies Record<string, Pose<AdultExpression>>;

export type AdultPoseId = keyof typeof ADULT_POSES;
