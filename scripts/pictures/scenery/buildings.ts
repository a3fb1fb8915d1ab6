import {
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawStroke,
} from '../svgElements';
import { drawShadow } from './terrain';

// Every building stands on the ground at `x`, `y`.

const DARK_WOOD = '#8A5A36';
const DOORWAY = '#5E3B28';

function drawWindow(x: number, y: number, shutterColor: string): string {
  return (
    drawRect(x - 11, y, 22, 15, shutterColor, 2) +
    drawRect(x - 6, y, 12, 15, '#FFF1BF') +
    drawStroke(`M${x} ${y + 1}v13`, shutterColor, 1.4)
  );
}

export function drawStiltHouse(x: number, y: number, scale = 1, roofColor = '#E2644A'): string {
  return drawGroup(
    { x, y, scale },
    drawShadow(54),
    drawStroke('M-36 0V-24M-18-2V-24M18-2V-24M36 0V-24', DARK_WOOD, 5),
    drawRect(-41, -66, 82, 44, '#EDBE7E'),
    drawStroke('M-40-32h80M-40-41h80M-40-50h80', '#DBA562', 1.4),
    drawRect(-41, -64, 82, 8, '#00000021'),
    drawRect(-46, -25, 92, 6, '#A9723F', 3),
    drawPath('M-8-25V-46a8 8 0 0 1 16 0V-25Z', DOORWAY),
    drawWindow(-25, -50, '#1F9E93'),
    drawWindow(25, -50, '#1F9E93'),
    drawStroke('M-8-22L-10 2M8-22L10 2M-8-14H8M-9-6H9', '#C48C50', 3),
    drawRoundedPath('M-54-64Q-34-74-24-102H24Q34-74 54-64Z', roofColor, 3),
    drawStroke('M-27-89H27M-35-77H35', '#FFFFFF38', 2.4),
    drawStroke('M-31-110Q-28-103-22-103H22Q28-103 31-110M-55-63H55', '#8F3F2E', 4),
  );
}

/** The Minangkabau house, with horn-shaped gables. */
export function drawRumahGadang(x: number, y: number, scale = 1): string {
  return drawGroup(
    { x, y, scale },
    drawShadow(62),
    drawStroke('M-44 0V-16M-24 0V-16M24 0V-16M44 0V-16', DARK_WOOD, 5),
    drawPath('M-50-14L-55-54H55L50-14Z', '#C8503C'),
    drawStroke('M-49-21l7-4l7 4l7-4l7 4l7-4l7 4l7-4l7 4l7-4l7 4l7-4l7 4l7-4l7 4', '#F7C55A', 2),
    drawRect(-53, -17, 106, 5, DARK_WOOD, 2),
    drawWindow(-32, -45, '#7F2F25'),
    drawWindow(32, -45, '#7F2F25'),
    drawRect(-8, -43, 16, 28, DOORWAY, 3),
    drawRoundedPath('M-9-14H9L14 0H-14Z', '#E7CDA2', 1),
    drawRoundedPath('M-56-52Q-68-72-70-102Q-52-70 0-70Q52-70 70-102Q68-72 56-52Z', '#4F4763', 1.5),
    drawRoundedPath('M-30-52Q-40-80-39-114Q-26-82 0-82Q26-82 39-114Q40-80 30-52Z', '#685F80', 1.5),
    drawStroke('M-16-51Q-4-68 0-98Q4-68 16-51Z', '#F7C55A', 2.5, '#C8503C'),
  );
}

/** An open thatched hut of the rice fields. */
export function drawHut(x: number, y: number, scale = 1): string {
  return drawGroup(
    { x, y, scale },
    drawShadow(44),
    drawStroke('M-28 0V-60M28 0V-60M-28-28H28', DARK_WOOD, 4.5),
    drawRect(-36, -19, 72, 8, '#D9A765', 4),
    drawRoundedPath('M-46-58Q-18-74 0-98Q18-74 46-58Q0-50-46-58Z', '#DDAA4E', 3),
    drawStroke('M-6-82L-24-60M0-80V-58M6-82L24-60', '#BE8834', 2),
  );
}

export function drawTownHouse(
  x: number,
  y: number,
  scale: number,
  wallColor: string,
  roofColor: string,
): string {
  return drawGroup(
    { x, y, scale },
    drawShadow(48),
    drawPath('M-38 0V-50L0-80L38-50V0Z', wallColor),
    drawRect(-38, -8, 76, 8, '#0000001A'),
    drawStroke('M-45-48L0-84L45-48', roofColor, 12),
    drawCircle(0, -56, 6.5, '#FFFFFF'),
    drawRect(8, -35, 19, 35, DARK_WOOD, 4),
    drawCircle(22, -17, 1.6, '#FFF1BF'),
    drawWindow(-17, -34, roofColor),
  );
}

export function drawSchool(x: number, y: number, scale = 1): string {
  return drawGroup(
    { x, y, scale },
    drawShadow(78),
    drawRect(-70, -44, 140, 44, '#FFF7E6'),
    drawRect(-70, -12, 140, 12, '#E2644A'),
    drawRoundedPath('M-76-44L-62-68H62L76-44Z', '#D4553D', 3),
    ...[-57, -36, 36, 57].map((windowX) =>
      drawStroke(`M${windowX - 7}-34h14v15h-14Zm7 0v15`, '#2F7FD8', 2, '#CFEAFF'),
    ),
    drawPath('M-20 0V-64L0-82L20-64V0Z', '#FFFFFF'),
    drawStroke('M-25-62L0-85L25-62', '#B5432F', 7),
    drawCircle(0, -55, 9, '#BFE0FF'),
    drawStroke('M0-61V-55L-3-51', '#185195', 1.8),
    drawPath('M-11 0V-24a11 11 0 0 1 22 0V0Z', '#2F7FD8'),
  );
}

export function drawStupa(x: number, y: number, scale = 1): string {
  const drawOpening = (openingX: number, openingY: number) =>
    drawPath(`M${openingX} ${openingY - 5}l4 5l-4 5l-4-5Z`, '#625C86');
  return drawGroup(
    { x, y, scale },
    drawShadow(46),
    drawRect(-42, -11, 84, 11, '#8C87AD', 4),
    drawRect(-36, -20, 72, 10, '#B7B2D2', 5),
    drawRoundedPath('M-4-72L-1.5-98H1.5L4-72Z', '#A39EC2', 2),
    drawRect(-10, -75, 20, 12, '#8C87AD', 2),
    drawPath('M-31-20C-26-34-30-66 0-66S26-34 31-20Z', '#A9A4C8'),
    drawPath('M0-66C30-66 26-34 31-20H17C17-40 18-60 0-66Z', '#9691B8'),
    ...[-18, -6, 6, 18].map((openingX) => drawOpening(openingX, -31)),
    ...[-12, 0, 12].map((openingX) => drawOpening(openingX, -45)),
  );
}

/** A Balinese shrine with tiered roofs. */
export function drawPagoda(x: number, y: number, scale = 1): string {
  return drawGroup(
    { x, y, scale },
    drawRect(-30, -10, 60, 11, '#9691B8', 3),
    ...[0, 1, 2, 3].map((tier) =>
      drawGroup(
        { y: -10 - tier * (31 - tier * 2), scale: 1 - tier * 0.18 },
        drawRect(-16, -22, 32, 22, '#E2764A'),
        drawRect(-5, -15, 10, 15, '#F7C55A', 2),
        drawRoundedPath('M-38-21Q-20-26-13-36H13Q20-26 38-21Z', '#4F4763', 3),
      ),
    ),
    drawCircle(0, -106, 4, '#F7C55A'),
  );
}

export function drawLighthouse(x: number, y: number, scale = 1): string {
  return drawGroup(
    { x, y, scale },
    drawShadow(34),
    drawPath('M-23 0L-13-92H13L23 0Z', '#FFFFFF'),
    drawPath('M-20.6-22L-18.4-42H18.4L20.6-22ZM-16.3-62L-14.3-80H14.3L16.3-62Z', '#E8604C'),
    drawPath('M10 0L6-92H13L23 0Z', '#2A3C8A14'),
    drawRect(-11, -114, 22, 22, '#FFF1BF', 3),
    drawRect(-19, -96, 38, 6, '#3D5A80', 3),
    drawRoundedPath('M-14-114L0-127L14-114Z', '#E8604C', 2),
    drawPath('M-6 0V-11a6 6 0 0 1 12 0V0Z', '#3D5A80'),
    drawCircle(0, -52, 4, '#3D5A80'),
  );
}
