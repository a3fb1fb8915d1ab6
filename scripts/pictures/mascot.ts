import type { MascotPose } from '@/types/mascot';
import { createElement } from '@/worksheets/render/svgMarkup';
import {
  defineRadialGradient,
  defineVerticalGradient,
  drawCircle,
  drawClippedGroup,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRoundedPath,
  drawSparkle,
  drawStroke,
} from './svgElements';

export const MASCOT_SIZE = 256;

const INK = '#232A5C';
const LIMB = '#4450B8';
const SKIN = '#FFE7C7';
const LIGHT = '#FFD84D';

const GRADIENTS = [
  defineRadialGradient('halo', '#FFE680', '#FFE680E6', '#FFD84D59', '#FFD84D00'),
  defineRadialGradient('lamp', '#FFFDE8', '#FFF09A', LIGHT, '#FFC42E'),
  defineVerticalGradient('shell', '#7482F2', '#5361D6', '#4450B8'),
  defineVerticalGradient('face', '#FFF3DF', '#FFDDB5'),
].join('');

const HEAD_PATH =
  'M136 46C178 46 205 74 205 110C205 146 176 165 136 165S67 146 67 110C67 74 94 46 136 46Z';
const FACE_PATH =
  'M136 86C150 66 194 74 194 116C194 143 168 157 136 157S78 143 78 116C78 74 122 66 136 86Z';
const SMILE_PATH = 'M125 132q11 11 22 0';
const WING_PATH = 'M0 0C18-26 72-30 74 0C72 28 18 22 0 0Z';
const TAIL_PATH = 'M40 0C40 20 20 33-2 33C-26 33-42 16-44-2C-40-20-24-33-2-33C20-33 40-20 40 0Z';
const TAIL_RINGS_PATH = 'M4-29Q-12 0 4 29M-18-25Q-30 0-18 25';
const LEGS_PATH = 'M128 212q-2 14-6 20h6M150 210q3 12 1 20h6';
const TAIL_PLACEMENT = { x: 90, y: 203, rotation: -18 };
const EYE_CENTERS_X = [110, 162];

function drawOpenEye(x: number, gazeX: number, gazeY: number): string {
  return drawGroup(
    { x, y: 108 },
    drawEllipse(0, 0, 16, 18, '#FFFFFF'),
    drawGroup(
      { x: gazeX, y: gazeY },
      drawEllipse(0, 0, 12.5, 14.5, INK),
      drawPath('M-8 6Q0 11 8 6Q6 12.5 0 12.5T-8 6Z', '#5361D6'),
      drawCircle(-4, -6, 4.8, '#FFFFFF'),
      drawCircle(5, 3, 2.2, '#FFFFFF'),
    ),
  );
}

function drawOpenEyes(gazeX: number, gazeY: number): string {
  return EYE_CENTERS_X.map((x, index) => drawOpenEye(x, gazeX + 1 - index * 2, gazeY)).join('');
}

/** A negative `bend` smiles and a positive one sleeps. */
function drawClosedEye(x: number, bend: number): string {
  return drawStroke(`M${x - 12} 112q12 ${bend} 24 0`, INK, 5.5);
}

function drawOpenMouth(scale: number): string {
  const outline = drawPath('M-11-1Q0 2 11-1Q14-1 13 3Q10 15 0 15T-13 3Q-14-1-11-1Z', '#7A2540');
  return drawGroup(
    { x: 136, y: 129, scale },
    outline,
    drawClippedGroup(outline, drawEllipse(0, 15, 9, 7, '#FF8593')),
  );
}

function drawAntenna(stemPathData: string, tipX: number, tipY: number): string {
  return (
    drawStroke(`${stemPathData} ${tipX} ${tipY}`, LIMB, 5.5) +
    drawCircle(tipX, tipY, 16, 'url(#halo)') +
    drawCircle(tipX, tipY, 9, 'url(#lamp)')
  );
}

function drawWing(x: number, rotation: number, scale: number): string {
  return drawGroup(
    { x, y: 172, rotation, scale },
    drawStroke(WING_PATH, '#9AD8F5', 3.5, '#DDF4FFEB'),
    drawStroke('M44-12Q58-13 64-4', '#FFFFFF', 4.5),
  );
}

/** `side` is -1 for the arm on the viewer's left. The elbow is the curve's control point. */
function drawArm(
  side: number,
  elbowX: number,
  elbowY: number,
  handX: number,
  handY: number,
): string {
  return (
    drawStroke(`M${136 + side * 25} 178Q${elbowX} ${elbowY} ${handX} ${handY}`, LIMB, 13) +
    drawCircle(handX, handY + 1, 11.5, '#F3C391') +
    drawCircle(handX, handY, 10.5, SKIN)
  );
}

function drawFinger(pathData: string): string {
  return drawStroke(pathData, '#F3C391', 9.5) + drawStroke(pathData, SKIN, 7.5);
}

const SMILE = drawStroke(SMILE_PATH, '#7A2540', 4.5);
const RESTING_LEFT_ARM = drawArm(-1, 100, 192, 116, 200);
const RESTING_RIGHT_ARM = drawArm(1, 176, 186, 177, 201);

interface PoseParts {
  /** Clockwise, in degrees. */
  headTilt: number;
  face: string;
  /** Drawn in front of the head. */
  foreground: string;
}

const POSES: Record<MascotPose, PoseParts> = {
  idle: {
    headTilt: 0,
    face: drawOpenEyes(0, 0) + SMILE,
    foreground: RESTING_LEFT_ARM + RESTING_RIGHT_ARM,
  },
  wave: {
    headTilt: -7,
    face: drawOpenEyes(0, 0) + drawOpenMouth(1),
    foreground:
      RESTING_LEFT_ARM +
      drawFinger('M212 138l-13-5M212 138l-4-15M212 138l5-15M212 138l12-9') +
      drawArm(1, 202, 180, 212, 138) +
      drawStroke('M224 108q10 4 14 14M231 98q13 5 18 18', '#FFC42E', 4),
  },
  point: {
    headTilt: 5,
    face: drawOpenEyes(3, 1) + drawOpenMouth(0.8),
    foreground:
      RESTING_LEFT_ARM +
      drawFinger('M216 180l22-3') +
      drawArm(1, 190, 188, 216, 183) +
      drawSparkle(243, 156, 9, '#FFC42E'),
  },
  cheer: {
    headTilt: 0,
    face: EYE_CENTERS_X.map((x) => drawClosedEye(x, -18)).join('') + drawOpenMouth(1.3),
    foreground:
      drawArm(-1, 68, 178, 54, 134) +
      drawArm(1, 204, 178, 218, 134) +
      drawSparkle(32, 88, 15, '#FFC42E') +
      drawSparkle(234, 82, 13, '#FFC42E') +
      drawSparkle(50, 50, 8, '#FF7A66') +
      drawSparkle(216, 222, 10, '#35C2B0') +
      drawCircle(224, 46, 4.5, '#FF7A66'),
  },
  think: {
    headTilt: 8,
    face: drawOpenEyes(2, -3) + drawStroke('M129 136q9 4 16-3', '#7A2540', 4.5),
    foreground:
      RESTING_LEFT_ARM +
      drawArm(1, 184, 190, 160, 160) +
      drawStroke('M26 56c0-18 28-18 28-1c0 11-14 10-14 22M40 92v.1', '#7C5CD6', 8),
  },
  encourage: {
    headTilt: -6,
    face: drawOpenEye(110, 1, 0) + drawClosedEye(162, -14) + drawOpenMouth(0.9),
    foreground:
      RESTING_LEFT_ARM +
      drawArm(1, 208, 200, 206, 162) +
      drawGroup(
        { x: 228, y: 104, rotation: 14 },
        drawPath('M0 15C-26-2-12-22 0-8C12-22 26-2 0 15Z', '#FF6B7A'),
      ),
  },
  sleep: {
    headTilt: -13,
    face:
      EYE_CENTERS_X.map((x) => drawClosedEye(x, 12)).join('') +
      drawEllipse(136, 137, 4.5, 5.5, '#7A2540'),
    foreground:
      RESTING_LEFT_ARM +
      drawArm(1, 170, 196, 146, 201) +
      drawStroke('M202 70h13l-13 15h13M222 30h20l-20 23h20', '#7482F2', 5.5),
  },
};

export const MASCOT_POSES = Object.keys(POSES) as MascotPose[];

function drawHead({ headTilt, face }: PoseParts): string {
  return createElement(
    'g',
    { transform: `rotate(${headTilt} 136 160)` },
    drawAntenna('M116 56Q114 30', 96, 22),
    drawAntenna('M156 56Q158 30', 176, 22),
    drawPath(HEAD_PATH, 'url(#shell)'),
    drawStroke('M92 70Q102 58 118 55', '#FFFFFF66', 5.5),
    drawPath(FACE_PATH, 'url(#face)'),
    drawEllipse(97, 133, 10, 6.5, '#FF9C8F99'),
    drawEllipse(175, 133, 10, 6.5, '#FF9C8F99'),
    face,
  );
}

function drawBody(): string {
  return [
    drawCircle(88, 196, 60, 'url(#halo)'),
    drawWing(108, -152, 1.05),
    drawWing(164, -28, 1.05),
    drawWing(160, 16, 0.72),
    drawGroup(
      TAIL_PLACEMENT,
      drawPath(TAIL_PATH, 'url(#lamp)'),
      drawStroke(TAIL_RINGS_PATH, '#FFFFFF8C', 3.5),
      drawStroke('M-54-8l-11-2M-51 13l-10 5M-39 30l-7 8', '#FFC42E', 4.5),
    ),
    drawStroke(LEGS_PATH, LIMB, 12),
    drawEllipse(136, 187, 33, 33, 'url(#shell)'),
    drawEllipse(141, 195, 19, 20, '#A9B4FF'),
    drawStroke('M110 164Q136 178 162 164', '#F0553F', 12),
    drawRoundedPath('M138 173l-10 13l9 1ZM140 173l11 12l-9 2Z', '#FFFFFF', 2),
    drawCircle(139, 173, 6, '#D4422E'),
  ].join('');
}

/** The firefly, in a `MASCOT_SIZE` square. */
export function drawMascot(pose: MascotPose): string {
  return GRADIENTS + drawBody() + drawHead(POSES[pose]) + POSES[pose].foreground;
}

/** The firefly in one color, with its face and the gaps between its parts cut out. */
export function drawMascotStencil(): string {
  const [solid, gap] = ['#FFFFFF', '#000000'];
  const drawPart = (pathData: string) =>
    drawRoundedPath(pathData, gap, 5) + drawPath(pathData, solid);
  const parts = [
    drawGroup({ x: 108, y: 172, rotation: -152 }, drawPart(WING_PATH)),
    drawGroup({ x: 164, y: 172, rotation: -28 }, drawPart(WING_PATH)),
    drawGroup(TAIL_PLACEMENT, drawPart(TAIL_PATH), drawStroke(TAIL_RINGS_PATH, gap, 4)),
    drawCircle(136, 187, 38, gap),
    drawCircle(136, 187, 33, solid),
    drawStroke(LEGS_PATH, solid, 12),
    drawPart(HEAD_PATH),
    drawStroke('M116 56Q114 30 96 22M156 56Q158 30 176 22', solid, 7),
    drawCircle(96, 22, 11, solid),
    drawCircle(176, 22, 11, solid),
    drawPath(FACE_PATH, gap),
    ...EYE_CENTERS_X.map(
      (x) => drawEllipse(x, 110, 12, 14, solid) + drawCircle(x - 4, 104, 4.5, gap),
    ),
    drawStroke(SMILE_PATH, solid, 6),
  ];
  return (
    createElement('mask', { id: 'stencil' }, ...parts) +
    createElement('rect', { width: MASCOT_SIZE, height: MASCOT_SIZE, mask: 'url(#stencil)' })
  );
}
