import { formatRelativeEllipse } from '@/geometry/shapePaths';
import {
  createDrawnSources,
  drawEye,
  drawHighlight,
  drawIcon,
  drawRadialPattern,
  drawShadedPath,
  drawStaggeredPattern,
} from '../objectDrawing';
import {
  defineVerticalGradient,
  drawCircle,
  drawClippedGroup,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawSequence,
  drawStroke,
} from '../svgElements';

function drawLandscape(...elements: string[]): string[] {
  return [
    defineVerticalGradient('sky', '#7CCBF7', '#E1F5FE', '#E1F5FE'),
    drawClippedGroup(
      drawRect(4, 4, 120, 120, '#000', 12),
      drawRect(0, 0, 128, 128, 'url(#sky)'),
      ...elements,
    ),
  ];
}

function drawGeckoFoot(x: number, y: number, rotation: number): string {
  return drawSequence(4, (index) =>
    drawGroup(
      { x, y, rotation: rotation + (index - 1.5) * 42 },
      drawStroke('M0 0V-8', '#B99668', 3),
      drawCircle(0, -9, 2.4, '#B99668'),
    ),
  );
}

export default createDrawnSources({
  cicak: [
    drawStroke(
      'M52 42L34 50L24 42M58 38L74 30L74 20M66 74L50 84L50 94M72 68L92 64L98 54',
      '#B99668',
      7,
    ),
    drawGeckoFoot(24, 42, -50),
    drawGeckoFoot(74, 20, 10),
    drawGeckoFoot(50, 94, 210),
    drawGeckoFoot(98, 54, 40),
    drawShadedPath(
      'M32 6C48 2 60 14 60 28C76 40 84 60 80 78C78 100 88 114 102 112Q114 108 114 92Q122 112 106 122C80 130 64 106 63 82C50 70 46 54 45 39C32 34 24 14 32 6Z',
      '#D9BC90',
      '#B99668',
      drawStroke('M56 44h.1M64 50h.1M58 57h.1M69 62h.1M66 72h.1M71 84h.1M73 98h.1', '#A07D50', 3.4),
    ),
    drawEye(34, 22, 3.8),
    drawEye(50, 14, 3.8),
  ],
  komodo: [
    drawStroke('M16 48L8 56l-5 0M8 56l0 6', '#F2A93B', 2.4),
    drawStroke('M52 76L56 90L48 98H42M92 76L102 88L98 98H92', '#5F5A45', 9),
    drawShadedPath(
      'M10 42Q12 32 30 30Q42 30 50 44C70 40 92 44 102 56C132 66 132 116 84 118C112 106 114 88 98 81Q74 94 46 80Q34 70 30 54Q14 54 10 42Z',
      '#8D8666',
      '#6B654C',
      drawStaggeredPattern(9, 7, drawStroke('M-2 0Q0 2.5 2 0', '#B0A884', 1.1)),
      drawStroke('M33 58q6 0 11 -5M36 65q6 0 11 -5', '#6B654C', 1.8),
    ),
    drawStroke('M48 70L38 86L36 102H26M88 68L78 86L84 102H72', '#7E7759', 11),
    drawStroke('M23 99l-6 1M23 105l-6 2M69 99l-6 1M69 105l-6 2', '#4A4536', 2.5),
    drawEye(29, 38, 3),
    drawStroke('M12 45Q22 49 32 46', '#4A4536', 1.6),
    drawCircle(15, 39, 1, '#4A4536'),
  ],
  lele: [
    drawPath('M48 40Q84 26 110 56L104 62ZM62 80Q92 90 108 70L100 64Z', '#7D8E98'),
    drawShadedPath('M102 62Q116 40 124 48Q128 66 122 84Q112 86 102 68Z', '#7D8E98', '#5F707A'),
    drawShadedPath(
      'M12 62C14 42 44 38 62 42Q88 46 108 60V70Q84 80 56 84C34 86 10 80 12 62Z',
      '#566670',
      '#3F4C55',
      drawPath('M10 70Q50 80 108 68V90H10Z', '#C5D0D5'),
    ),
    drawPath('M48 72Q66 76 66 96Q50 92 48 72Z', '#7D8E98'),
    drawHighlight('M44 47Q62 46 78 52', 3),
    drawStroke('M13 66Q20 71 29 68M44 56Q49 64 44 72', '#2F3A41', 2),
    drawCircle(30, 56, 5, '#FFF'),
    drawEye(29.5, 56, 3.4),
    drawStroke(
      'M16 58C2 48 4 30 14 22M22 54C16 38 26 26 38 24M27 68C38 82 36 98 26 108M15 69C4 80 4 92 8 100M20 76Q16 88 20 94',
      '#3F4C55',
      2.4,
    ),
  ],
  penyu: [
    drawGroup(
      { x: 64, y: 61, rotation: 35, scale: 0.96 },
      ...[false, true].map((isMirrored) =>
        drawGroup(
          { isMirrored },
          drawShadedPath(
            'M18 -28C44 -46 64 -20 62 6Q46 -14 24 -10ZM14 30Q38 30 34 56Q18 52 10 38Z',
            '#7CCBA2',
            '#54A980',
          ),
        ),
      ),
      drawShadedPath(formatRelativeEllipse(0, -48, 14, 18), '#7CCBA2', '#54A980'),
      drawEye(-8, -53, 3),
      drawEye(8, -53, 3),
      drawShadedPath(
        'M0 -36C44 -36 40 26 0 48C-40 26 -44 -36 0 -36Z',
        '#A5763C',
        '#7C5326',
        drawStroke(
          'M0 -24L12 -16V-2L0 6L-12 -2V-16ZM0 6L11 14V26L0 34L-11 26V14ZM0 -24V-36M12 -16L28 -24M-12 -16L-28 -24M12 -2L34 4M-12 -2L-34 4M11 24L22 30M-11 24L-22 30',
          '#E0BC7A',
          2.4,
        ),
      ),
    ),
  ],
  capung: [
    drawGroup(
      { x: 64, y: 48 },
      ...[false, true].map((isMirrored) =>
        drawGroup(
          { isMirrored },
          drawStroke(
            'M4 -6C24 -28 62 -32 60 -18C58 -6 24 -2 4 -6ZM4 2C24 -2 60 6 55 19C48 28 20 14 4 2Z',
            '#7FC4E8',
            1.8,
            '#D3EFFC',
          ),
          drawStroke('M6 -7L52 -20M6 3L48 15', '#A3D6F0', 1.4),
        ),
      ),
    ),
    drawStroke('M64 56V121', '#E5482F', 7),
    drawStroke('M61 74h6M61 84h6M61 94h6M61 104h6M61 113h6', '#A82A1A', 1.8),
    drawShadedPath(formatRelativeEllipse(64, 46, 9, 16), '#F0603F', '#C93A22'),
    drawCircle(64, 23, 10, '#F0603F'),
    drawEye(56, 19, 6),
    drawEye(72, 19, 6),
  ],
  kerang: [
    drawRoundedPath('M42 96H86L90 116H38Z', '#E58F6B', 4),
    ...[-60, 60, -40, 40, -20, 20, 0].map((rotation) =>
      drawGroup(
        { x: 64, y: 108, rotation, scale: 1 - (rotation / 102) ** 2 },
        drawStroke('M0 0L-17 -78C-16 -100 16 -100 17 -78Z', '#E58F6B', 2.5, '#FFC6A5'),
        drawHighlight('M-6 -80L-3 -48', 4),
      ),
    ),
  ],
  tebu: [-14, 0, 14].map((rotation) =>
    drawGroup(
      { x: 64 + rotation, y: 123, rotation },
      drawPath(
        'M0 -84Q-6 -112 -26 -108Q-10 -102 -4 -82ZM0 -84Q6 -112 26 -108Q10 -102 4 -82ZM-4 -84L0 -121L4 -84Z',
        '#6DBB3C',
      ),
      drawSequence(5, (index) =>
        drawGroup(
          { y: -18 * (index + 1) },
          drawRect(-7, 0, 14, 18, '#8E3F5E', 4),
          drawHighlight('M-3 5V13', 2),
          drawRect(-7.5, -1, 15, 3, '#E6CF8F', 1.5),
        ),
      ),
    ),
  ),
  sawah: drawLandscape(
    drawPath('M-6 52L32 16L60 44L88 20L134 54Z', '#6C9FB8'),
    drawRect(0, 48, 128, 80, '#9CCC4F'),
    drawPath('M0 66Q60 54 128 70V92Q60 76 0 90Z', '#C9DD5A'),
    drawPath('M0 90Q60 76 128 92V128H0Z', '#A6DCE0'),
    drawStroke('M0 66Q60 54 128 70M0 90Q60 76 128 92M74 49L86 63', '#8B6B35', 3.5),
    ...[
      [76, 0.55],
      [102, 0.9],
      [120, 1.1],
    ].map(([y, scale = 1]) =>
      drawSequence(12, (index) =>
        drawGroup(
          { x: 12 + index * 19 * scale, y, scale },
          drawStroke('M0 0V-14M0 0Q-2 -8 -7 -11M0 0Q2 -8 7 -11', '#3F9230', 2.4),
        ),
      ),
    ),
    drawStroke('M96 46V60M112 46V60M96 56H112', '#7A4E2B', 2.5),
    drawRoundedPath('M89 47L104 35L119 47Z', '#C8933F', 1.5),
  ),
  sungai: drawLandscape(
    drawPath('M0 40Q28 14 64 36Q100 14 128 38V128H0Z', '#5FA83F'),
    drawRect(0, 46, 128, 90, '#8BC34A'),
    drawStroke(
      'M64 37C40 54 74 60 44 78Q14 96 18 130H96C76 108 112 92 100 72C92 56 62 54 72 37Z',
      '#D9C48A',
      4,
      '#3FAEEF',
    ),
    drawStroke('M66 68q6 3 14 1M52 90q8 4 18 0M40 110q10 4 20 0M76 84q5 2 10 0', '#D3EFFC', 2.5),
    drawIcon('deciduous-tree', 24, 50, 40),
    drawIcon('rock', 106, 110, 24),
    drawIcon('palm-tree', 108, 42, 36),
  ),
  danau: drawLandscape(
    drawPath('M-8 62L30 20L58 50L90 16L136 62Z', '#5E9C7A'),
    drawRect(0, 58, 128, 70, '#8BC34A'),
    drawStroke(
      'M12 84C14 62 56 62 78 64C122 64 124 92 106 104C80 120 8 116 12 84Z',
      '#D9C48A',
      4,
      '#3FAEEF',
    ),
    drawStroke('M26 88q8 4 16 0M50 102q8 4 18 0M90 90q6 3 14 0', '#D3EFFC', 2.5),
    drawRoundedPath('M54 80H82L76 86H60Z', '#96592B', 1.5),
  ),
  sumur: [
    drawStroke('M28 30V84M100 30V84', '#96592B', 7),
    drawEllipse(64, 82, 44, 11, '#C3CDD2'),
    drawEllipse(64, 82, 35, 7, '#2B5F85'),
    drawStroke('M28 40H100', '#B5773F', 5),
    drawStroke('M64 40V56', '#C8933F', 2.5),
    drawCircle(64, 40, 6, '#78909C'),
    drawIcon('bucket', 64, 64, 26),
    drawShadedPath(
      'M20 82C24 97 104 97 108 82V114C104 129 24 129 20 114Z',
      '#D3653C',
      '#A94724',
      drawStroke(
        'M20 98C24 112 104 112 108 98M40 92V106M66 94V108M90 92V106M30 105V120M53 109V124M79 109V124M100 104V120',
        '#F3CBA8',
        2,
      ),
    ),
    drawShadedPath('M30 4H98L118 32H10Z', '#DD5F35', '#B5431F'),
  ],
  voli: [
    drawShadedPath(
      formatRelativeEllipse(64, 64, 59),
      '#FFF',
      '#DCE5EA',
      drawRadialPattern(
        64,
        64,
        3,
        drawPath('M0 0Q-18 -30 0 -60L30 -70L70 -20L52 30Q35 0 0 0Z', '#FFD630') +
          drawPath('M17 2Q-2 -34 24 -56L46 -44Q20 -24 36 12Z', '#2468C8'),
      ),
      drawRadialPattern(64, 64, 3, drawStroke('M0 0Q-18 -30 0 -60', '#B58A12', 2)),
      drawPath('M124 50A60 60 0 0 1 24 110Q104 122 124 50Z', '#00000020'),
    ),
    drawHighlight('M20 46Q26 28 42 20'),
  ],
});
