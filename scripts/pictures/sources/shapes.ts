import { formatRelativeEllipse } from '@/geometry/shapePaths';
import { createElement } from '@/worksheets/render/svgMarkup';
import {
  createDrawnSources,
  drawHighlight,
  drawRadialPattern,
  drawShadedPath,
} from '../objectDrawing';
import { createNotoSources } from '../pictureSource';
import {
  defineStop,
  drawCircle,
  drawClippedGroup,
  drawEllipse,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawStroke,
} from '../svgElements';

const SHADOW = '#102A4322';
const CONE_PATH = 'M64 5L108 102A44 17 0 0 1 20 102Z';

/** Shades a curved surface from left to right; fill it with `url(#surface)`. */
function defineSurfaceGradient(baseColor: string, lightColor: string, shadeColor: string): string {
  return createElement(
    'linearGradient',
    { id: 'surface' },
    defineStop(0, baseColor),
    defineStop(0.32, lightColor),
    defineStop(1, shadeColor),
  );
}

export default [
  ...createDrawnSources({
    solid_sphere: [
      createElement(
        'radialGradient',
        { id: 'surface', cx: 0.35, cy: 0.3, r: 0.75 },
        defineStop(0, '#FFC2B8'),
        defineStop(0.4, '#F4564A'),
        defineStop(1, '#A81F18'),
      ),
      drawEllipse(68, 116, 40, 8, SHADOW),
      drawCircle(64, 62, 55, 'url(#surface)'),
    ],
    solid_cube: [
      drawPath('M14 122H92L124 92H60Z', SHADOW),
      drawRoundedPath('M10 38L38 12H118L90 38Z', '#8CC2FF', 1),
      drawRoundedPath('M90 38L118 12V92L90 118Z', '#1C62B8', 1),
      drawRoundedPath('M10 38H90V118H10Z', '#3A92F5', 1),
    ],
    solid_cylinder: [
      defineSurfaceGradient('#43B649', '#86DB7F', '#23752A'),
      drawEllipse(68, 109, 46, 16, SHADOW),
      drawPath('M24 22V104A40 16 0 0 0 104 104V22Z', 'url(#surface)'),
      drawEllipse(64, 22, 40, 16, '#B4EDA8'),
    ],
    solid_cone: [
      defineSurfaceGradient('#FF8F1F', '#FFC36B', '#C76400'),
      drawEllipse(68, 107, 50, 17, SHADOW),
      drawPath(CONE_PATH, 'url(#surface)'),
      drawStroke('M21 102A43 15 0 0 1 107 102', '#A8540040', 1.5),
    ],
    solid_party_hat: [
      defineSurfaceGradient('#9455D9', '#BE92F2', '#66349E'),
      drawClippedGroup(
        drawPath(CONE_PATH, '#FFF'),
        drawPath(CONE_PATH, 'url(#surface)'),
        drawStroke('M40 32Q64 48 88 32M26 58Q64 82 102 58', '#FFD831', 7),
        drawStroke('M20 102A44 17 0 0 0 108 102', '#FF9CC6', 20),
      ),
      drawCircle(64, 8, 6, '#FF9CC6'),
    ],
    solid_farmer_hat: [
      defineSurfaceGradient('#E2B263', '#F8DFA4', '#B47C33'),
      drawStroke('M40 92Q64 140 88 92', '#C62F28', 3),
      drawPath('M64 20L125 82A61 18 0 0 1 3 82Z', 'url(#surface)'),
      drawStroke(
        'M64 20L26 96M64 20L52 99M64 20L78 99M64 20L104 95M42 43Q64 54 86 43M23 62Q64 82 105 62',
        '#9A672866',
        1.4,
      ),
      drawStroke('M3 82A61 18 0 0 0 125 82', '#9A6728', 3),
    ],
    shape_button: [
      drawShadedPath(formatRelativeEllipse(64, 64, 58), '#2FB5A8', '#1B8C82'),
      drawStroke(formatRelativeEllipse(64, 64, 42), '#1B8C82', 4),
      drawRadialPattern(64, 64, 4, drawCircle(13, 13, 7, '#0B5E57')),
      drawHighlight('M18 50Q24 26 48 17'),
    ],
    shape_floor_tile: [
      drawRect(8, 8, 112, 112, '#2573CB', 2),
      drawRect(15, 15, 98, 98, '#F3F8FF', 1),
      drawRadialPattern(
        64,
        64,
        4,
        drawPath('M0 0Q-20 -24 0 -44Q20 -24 0 0Z', '#4C9BF0') +
          drawPath('M14 14Q40 16 42 42Q16 40 14 14Z', '#F2A516'),
      ),
    ],
  }),
  ...createNotoSources({ shape_road_sign: 'warning', shape_set_square: 'triangular-ruler' }),
];
