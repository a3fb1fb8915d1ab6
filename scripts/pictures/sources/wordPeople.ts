import { formatRelativeEllipse } from '@/geometry/shapePaths';
import {
  createDrawnSources,
  drawEye,
  drawIcon,
  drawRadialPattern,
  drawShadedPath,
  replaceColors,
} from '../objectDrawing';
import {
  drawCircle,
  drawClippedGroup,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawStroke,
} from '../svgElements';

const NECK_COLOR = '#A56C43';

function drawShoulders(color: string): string {
  return (
    drawPath('M22 150Q20 91 64 90Q108 91 106 150Z', color) +
    drawPath('M54 78H74V93Q64 104 54 93Z', NECK_COLOR)
  );
}

function drawHijabHead(baseColor: string, shadeColor: string, lightColor: string): string {
  const icon = replaceColors(drawIcon('woman-with-headscarf-medium-skin-tone', 64, 59, 118), {
    '#792d96': baseColor,
    '#842aa6': baseColor,
    '#8a29b0': baseColor,
    '#541e69': shadeColor,
    '#48145c': shadeColor,
    '#a23dc9': lightColor,
  });
  // The icon's own gray shoulders are cut off.
  return drawClippedGroup(drawPath('M0 0H128V84H97Q98 114 64 115Q30 114 31 84H0Z', '#000'), icon);
}

function drawHead(iconName: string): string {
  return drawIcon(`${iconName}-medium-skin-tone`, 64, 49, 98);
}

function cropPortrait(...elements: string[]): string[] {
  return [drawClippedGroup(drawRect(0, 0, 128, 125, '#000', 6), ...elements)];
}

function drawParentWithChild(
  parentHead: string,
  shirtColor: string,
  childIconName: string,
): string[] {
  return cropPortrait(
    drawGroup({ x: -9, y: 1, scale: 0.86 }, drawShoulders(shirtColor), parentHead),
    drawGroup({ x: 62, y: 53, scale: 0.53 }, drawShoulders('#FFC928'), drawHead(childIconName)),
    drawStroke('M24 104Q30 122 62 117', '#00000022', 17),
    drawStroke('M24 102Q30 120 62 115', shirtColor, 15),
    drawStroke('M69 114L80 113M71 112L75 108', '#BA8D68', 10),
    drawIcon('red-heart', 106, 31, 30),
  );
}

export default createDrawnSources({
  ibu: drawParentWithChild(drawHijabHead('#F28B3C', '#C9631B', '#FFAE66'), '#26A69A', 'boy'),
  mama: drawParentWithChild(drawHead('woman'), '#EC5F8F', 'girl'),
  ayah: drawParentWithChild(
    drawHead('man') + drawPath('M52 66Q58 59 64 63Q70 59 76 66Q64 68 52 66Z', '#49362E'),
    '#C8622F',
    'girl',
  ),
  papa: drawParentWithChild(drawHead('man'), '#2F8FE0', 'boy'),
  qila: cropPortrait(
    drawShoulders('#8E63DA'),
    drawShadedPath(
      'M64 3C96 3 108 30 106 58Q105 80 94 92Q92 112 64 118Q36 112 34 92Q23 80 22 58C20 30 32 3 64 3Z',
      '#F78FB8',
      '#E56C9E',
      drawStroke('M38 92Q64 112 90 92', '#E56C9E', 2.5),
    ),
    drawEllipse(64, 56, 33, 37, '#FFF3E6'),
    drawPath('M32 47Q64 18 96 47C102 74 86 93 64 93S26 74 32 47Z', '#E0AC80'),
    drawEllipse(42, 70, 6, 4, '#EE9078'),
    drawEllipse(86, 70, 6, 4, '#EE9078'),
    drawEye(50, 59, 5.2),
    drawEye(78, 59, 5.2),
    drawStroke('M43 49Q49 45 55 48M73 48Q79 45 85 49', '#613E31', 2.4),
    drawEllipse(64, 68, 3.4, 2, '#C4875A'),
    drawPath('M53 75Q64 78 75 75Q73 85 64 85T53 75Z', '#7A3B2E'),
    drawRadialPattern(92, 26, 5, drawCircle(0, -5.5, 4.2, '#FFF')),
    drawCircle(92, 26, 3.4, '#FFC928'),
  ),
  koboi: cropPortrait(
    drawGroup(
      { x: 6.4, y: 17, scale: 0.9 },
      drawShoulders('#3F8FD2'),
      drawPath('M22 150Q20 100 44 93L54 150ZM106 150Q108 100 84 93L74 150Z', '#8D5A33'),
      drawRoundedPath('M46 90H82L64 115Z', '#E53935', 2),
      drawHead('man'),
    ),
    drawShadedPath(
      'M36 40Q36 4 52 4Q64 11 76 4Q92 4 92 40Z',
      '#B5773F',
      '#96592B',
      drawRect(30, 27, 70, 14, '#5D3A22'),
    ),
    drawShadedPath('M6 24Q30 40 64 35Q98 40 122 24Q122 52 64 48Q6 52 6 24Z', '#B5773F', '#96592B'),
  ),
  petani: cropPortrait(
    drawGroup({ x: 0, y: 19, scale: 0.9 }, drawShoulders('#4F7FA8'), drawHead('man')),
    drawShadedPath(
      'M58 3L114 44Q58 58 2 44Z',
      '#F2CC7B',
      '#D6A44E',
      drawStroke('M58 3L24 50M58 3L47 52M58 3L69 52M58 3L92 50M30 25Q58 33 86 25', '#C8933F', 1.5),
    ),
    drawIcon('sheaf-of-rice', 99, 95, 58),
  ),
  nyanyi: cropPortrait(
    drawGroup(
      { x: -12, y: 4 },
      drawShoulders('#26A69A'),
      drawHead('girl'),
      drawEllipse(64, 73, 14, 7, '#BA8D68'),
      drawEllipse(64, 75, 7.5, 8, '#613E31'),
      drawEllipse(64, 79, 4.5, 3, '#EE7F78'),
    ),
    drawGroup(
      { x: 62, y: 74, scale: 0.9 },
      drawStroke('M14 20L34 50', '#37474F', 11),
      drawShadedPath(formatRelativeEllipse(9, 13, 13), '#CFD8DC', '#90A4AE'),
      drawCircle(28, 41, 10, '#BA8D68'),
    ),
    drawIcon('musical-notes', 108, 27, 38),
  ),
  foto: [
    drawGroup(
      { x: 64, y: 64, rotation: -6 },
      drawRect(-49, -56, 98, 112, '#B8CBD6', 5),
      drawRect(-47, -54, 94, 107, '#FFF', 4),
      drawClippedGroup(
        drawRect(-40, -47, 80, 82, '#000', 2),
        drawRect(-40, -47, 80, 82, '#9BDCFB'),
        drawEllipse(0, 34, 70, 26, '#8BC34A'),
        drawCircle(28, -35, 7, '#FFD54F'),
        drawGroup({ x: -50, y: -26, scale: 0.48 }, drawShoulders('#EF5350'), drawHead('boy')),
        drawGroup({ x: -12, y: -22, scale: 0.48 }, drawShoulders('#FFC928'), drawHead('girl')),
      ),
    ),
  ],
});
