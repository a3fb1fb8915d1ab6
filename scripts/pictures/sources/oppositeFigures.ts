import type { ChildExpression, ChildId } from '@/data/scenes/cast';
import { CHILD_POSES } from '@/data/scenes/childPoses';
import { getFaceCenter, type Pose } from '@/data/scenes/rig';
import { formatRelativeEllipse } from '@/geometry/shapePaths';
import { createDrawnSources, drawIcon, drawShadedPath } from '../objectDrawing';
import { drawArrow, drawBackdrop, drawDrop, drawHouse, GROUND } from '../oppositeParts';
import { CHARACTERS } from '../story/characters';
import { drawBody } from '../story/drawBody';
import { drawHead } from '../story/drawHead';
import { drawForearm } from '../story/drawLimbs';
import {
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawSequence,
  drawStroke,
  type Placement,
} from '../svgElements';

const STRAINING: Pose = {
  hip: [0, -50],
  neck: [0, -108],
  headDegrees: -8,
  leftArm: { elbow: [-62, -92], hand: [-76, -58] },
  rightArm: { elbow: [62, -92], hand: [76, -58] },
  leftLeg: { knee: [-34, -34], ankle: [-34, -11], isFootMirrored: true },
  rightLeg: { knee: [34, -34], ankle: [34, -11] },
};
const LIFTING: Pose = {
  ...CHILD_POSES.stand,
  rightArm: { elbow: [54, -112], hand: [86, -132], shape: 'open' },
};
const CLIMBING: Pose = {
  ...CHILD_POSES.walk,
  leftLeg: { knee: [-10, -34], ankle: [-16, -11] },
  rightLeg: { knee: [34, -68], ankle: [40, -44] },
};
const DESCENDING: Pose = {
  ...CHILD_POSES.walk,
  leftLeg: { knee: [-12, -42], ankle: [-42, -46], footDegrees: 25 },
};

function drawChild(
  childId: ChildId,
  pose: Pose,
  expression: ChildExpression,
  placement: Placement,
  ...heldElements: string[]
): string {
  const character = CHARACTERS[childId];
  const [x, y] = getFaceCenter(pose, 1);
  return drawGroup(
    placement,
    drawBody(character, pose, false),
    drawGroup({ x, y, rotation: pose.headDegrees }, drawHead(character, expression, true)),
    ...heldElements,
  );
}

function drawBall(x: number, radius: number): string {
  return drawGroup(
    { x, y: 119 - radius, scale: radius / 46, rotation: 15 },
    drawShadedPath(
      formatRelativeEllipse(0, 0, 46),
      '#F4574A',
      '#CF3B32',
      drawPath('M0-46C-40-26-40 26 0 46C40 26 40-26 0-46Z', '#FFF6E0'),
      drawPath('M0-46C-15-26-15 26 0 46C15 26 15-26 0-46Z', '#3D9BE9'),
    ),
  );
}

function drawFence(height: number): string {
  const top = 119 - height;
  return [
    ...[top + 10, 110].map((y) => drawRect(56, y, 70, 4, '#96592B', 2)),
    drawSequence(5, (index) =>
      drawRoundedPath(`M${59 + index * 13.5} 118V${top + 6}l5-6l5 6V118Z`, '#DB9A55', 1),
    ),
  ].join('');
}

/** The origin is the center of the rim. */
function drawBasket(placement: Placement, ...contents: string[]): string {
  return drawGroup(
    placement,
    ...contents,
    drawShadedPath(
      'M-68 0H68L56 44H-56Z',
      '#DB9A55',
      '#B5773A',
      drawStroke('M-66 16H66M-62 30H62M-36 0V44M-12 0V44M12 0V44M36 0V44', '#B5773A', 3),
    ),
    drawRect(-72, -5, 144, 11, '#96592B', 5),
  );
}

function drawRock(x: number, y: number, scale: number): string {
  return drawGroup(
    { x, y, scale },
    drawShadedPath('M-24 12L-26-6L-12-22L10-24L25-8L24 12Z', '#97A3AD', '#66737E'),
  );
}

function drawStairs(isMirrored: boolean): string {
  return drawGroup(
    { x: isMirrored ? 128 : 0, isMirrored },
    drawSequence(5, (index) => {
      const [x, y] = [4 + index * 24, 112 - index * 13];
      return drawRect(x, y, 124 - x, 14, '#E0A86B', 1) + drawRect(x - 1, y, 26, 4, '#96592B', 2);
    }),
  );
}

const TREE = drawGroup(
  { x: -4, y: -10, scale: 1.1 },
  drawShadedPath('M48 30H78L80 94L86 104H40L46 94Z', '#A96A35', '#834D22'),
  drawStroke('M57 58V72M68 76V92', '#834D22', 2),
  drawCircle(32, 24, 20, '#4FA84F'),
  drawCircle(94, 24, 20, '#4FA84F'),
  drawCircle(63, 12, 29, '#62BD5B'),
);

/** Pairs in which the same child is the reference for a size, a position or an effort. */
export default createDrawnSources({
  opposite_besar: [
    GROUND,
    drawBall(77, 50),
    drawChild('budi', CHILD_POSES.reach, 'surprised', { x: 19, y: 120, scale: 0.29 }),
  ],
  opposite_kecil: [
    GROUND,
    drawBall(82, 8),
    drawChild('budi', CHILD_POSES.stand, 'calm', { x: 42, y: 120, scale: 0.29 }),
    drawArrow({ x: 82, y: 98, rotation: 90, scale: 0.65 }),
  ],
  opposite_tinggi: [
    GROUND,
    drawFence(116),
    drawChild('lina', CHILD_POSES.reach, 'surprised', { x: 28, y: 120, scale: 0.33 }),
  ],
  opposite_rendah: [
    GROUND,
    drawFence(22),
    drawChild('lina', CHILD_POSES.stand, 'happy', { x: 28, y: 120, scale: 0.33 }),
  ],
  opposite_berat: [
    GROUND,
    drawChild(
      'edo',
      STRAINING,
      'sad',
      { x: 64, y: 120, scale: 0.55 },
      drawBasket(
        { y: -54, scale: 1 },
        drawRock(-36, -12, 1),
        drawRock(36, -12, 1),
        drawRock(0, -12, 1.2),
      ),
      ...[-1, 1].map((side) =>
        drawGroup({ x: side * 76, y: -58, rotation: 90 - side * 22 }, drawForearm(CHARACTERS.edo)),
      ),
    ),
    drawDrop(24, 26),
    drawDrop(102, 22),
    drawDrop(108, 40),
    drawStroke('M14 82l-4 6l4 6l-4 6M114 82l4 6l-4 6l4 6', '#66737E', 2.5),
  ],
  opposite_ringan: [
    GROUND,
    drawChild(
      'edo',
      LIFTING,
      'happy',
      { x: 38, y: 120, scale: 0.47 },
      drawBasket(
        { x: 118, y: -172, scale: 0.78 },
        drawGroup(
          { rotation: 18 },
          drawPath('M0-8C-34-30-26-76 0-104C26-76 34-30 0-8Z', '#FF8AB4'),
          drawStroke('M0 10V-88M0-26L-16-42M0-26L16-42M0-48L-15-64M0-48L15-64', '#D9467F', 3),
        ),
      ),
    ),
  ],
  opposite_cepat: [
    GROUND,
    drawStroke('M14 34H48M4 52H44M12 70H40M4 88H34', '#3D9BE9', 4.5),
    drawCircle(14, 110, 7, '#DCCDB4'),
    drawCircle(25, 107, 10, '#DCCDB4'),
    drawCircle(36, 112, 6, '#DCCDB4'),
    drawChild('budi', CHILD_POSES.run, 'happy', { x: 68, y: 116, scale: 0.48, rotation: 10 }),
  ],
  opposite_lambat: [
    GROUND,
    drawChild('budi', CHILD_POSES.walk, 'calm', { x: 34, y: 120, scale: 0.48 }),
    drawGroup({ x: 124, isMirrored: true }, drawIcon('snail', 26, 96, 52)),
  ],
  opposite_naik: [
    drawChild('sari', CLIMBING, 'calm', { x: 42, y: 99, scale: 0.39 }),
    drawStairs(false),
    drawArrow({ x: 116, y: 12, rotation: -45, scale: 1.25 }),
  ],
  opposite_turun: [
    drawChild('sari', DESCENDING, 'calm', { x: 56, y: 86, scale: 0.37 }),
    drawStairs(true),
    drawArrow({ x: 122, y: 88, rotation: 50, scale: 1.25 }),
  ],
  opposite_depan: [
    drawBackdrop('#D5EFFC', '#A5DB84', 84, TREE),
    drawChild('qila', CHILD_POSES.wave, 'happy', { x: 74, y: 123, scale: 0.31 }),
  ],
  opposite_belakang: [
    drawBackdrop(
      '#D5EFFC',
      '#A5DB84',
      84,
      drawChild('qila', CHILD_POSES.wave, 'happy', { x: 70, y: 101, scale: 0.29, rotation: 22 }),
      TREE,
    ),
  ],
  opposite_jauh: [
    drawBackdrop(
      '#D5EFFC',
      '#A5DB84',
      34,
      drawPath(
        'M14 128C30 92 96 96 78 72C62 52 96 46 104 35H108C104 50 78 54 94 70C120 100 72 106 68 128Z',
        '#F3DDAE',
      ),
      drawHouse({ x: 106, y: 36, scale: 0.24 }),
    ),
    drawChild('sari', CHILD_POSES.point, 'calm', { x: 27, y: 120, scale: 0.32 }),
  ],
  opposite_dekat: [
    drawBackdrop(
      '#D5EFFC',
      '#A5DB84',
      34,
      drawPath('M14 128L56 112H84L68 128Z', '#F3DDAE'),
      drawHouse({ x: 84, y: 116, scale: 1.3 }),
    ),
    drawChild('sari', CHILD_POSES.point, 'happy', { x: 32, y: 120, scale: 0.32 }),
  ],
});
