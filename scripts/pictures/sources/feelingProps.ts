import { createDrawnSources, drawRadialPattern, drawShadedPath } from '../objectDrawing';
import { createNotoSources } from '../pictureSource';
import { RED } from '../story/palette';
import {
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawStroke,
} from '../svgElements';

export default [
  ...createNotoSources({ feeling_notes: 'musical-notes' }),
  ...createDrawnSources({
    // Drawn in the rect of a head picture, where it covers the face.
    feeling_mask: [
      drawEllipse(65, 68, 39, 36, '#7C5CE0'),
      drawEllipse(65, 68, 35, 32, '#FFFFFF'),
      drawStroke('M54 58C54 43 77 43 77 57C77 66 65 65 65 75', '#7C5CE0', 7),
      drawCircle(65, 87, 4.5, '#7C5CE0'),
    ],
    feeling_burst: [
      drawRadialPattern(64, 64, 9, drawRoundedPath('M-12 0L0-42L12 0Z', '#FFB52E', 1)),
      drawRadialPattern(64, 64, 9, drawPath('M-8 0L0-26L8 0Z', '#FFF6D6')),
      drawRadialPattern(64, 64, 6, drawRoundedPath('M6-58Q20-60 28-48L19-48L15-41L12-50Z', RED, 2)),
    ],
    feeling_impact: [
      drawStroke('M22 116L4 110M26 92L10 78M106 116L124 110M102 92L118 78', '#FF8A1F', 6),
      drawStroke('M48 14V50M64 4V44M80 14V50', '#FFFFFF', 5),
    ],
    feeling_breath: [
      drawStroke(
        'M8 52H72C98 52 96 22 76 28M8 68H104C126 68 124 42 108 46M8 84H68C92 84 90 110 72 104',
        '#3D9BE9',
        7,
      ),
    ],
    feeling_seedling: [
      drawStroke('M64 72V42', '#4FA84F', 6),
      drawPath(
        'M64 48C44 52 32 40 32 26C50 22 64 32 64 48ZM64 44C64 26 78 16 96 20C96 36 84 48 64 44Z',
        '#4FA84F',
      ),
      drawShadedPath('M34 76H94L86 124H42Z', '#DD7F50', '#C2683C'),
      drawRect(28, 66, 72, 16, '#E59468', 5),
    ],
    feeling_open_box: [
      drawRoundedPath('M20 62L30 46H98L108 62Z', '#834D22', 1),
      drawRoundedPath('M20 62L30 46L14 30L2 48ZM108 62L98 46L114 30L126 48Z', '#EDBE82', 1),
      drawShadedPath('M19 62H109V124H19Z', '#D2A06A', '#A97844'),
    ],
  }),
];
