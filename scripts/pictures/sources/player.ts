import { colors, subjectPalettes } from '@/theme/tokens';
import { createElement } from '@/worksheets/render/svgMarkup';
import { drawRadialPattern } from '../objectDrawing';
import { wrapSvg } from '../pictureSource';
import { defineStop, drawCircle, drawGroup, drawPath } from '../svgElements';

const PALM =
  'M-4 0Q2 -50 -6 -92H2Q12 -50 6 0ZM-2 -92Q-34 -112 -56 -80Q-28 -94 -2 -88Q-34 -86 -40 -56Q-22 -80 -2 -86Q20 -80 34 -56Q32 -86 0 -89Q28 -94 54 -78Q34 -112 0 -93Q10 -114 28 -120Q2 -122 -2 -96Q-10 -122 -32 -120Q-12 -112 -2 -92Z';
const STILT_HOUSE = 'M-26 0V-44H-40Q-18 -54 -24 -76Q0 -62 24 -76Q18 -54 40 -44H26V0H20V-16H-20V0Z';

function drawGround(color: string): string {
  const drawFigure = (pathData: string, x: number, y: number, scale: number) =>
    drawGroup({ x, y, scale }, drawPath(pathData, color));
  const layers = [
    drawGroup(
      { opacity: 0.07 },
      drawPath(
        'M0 150Q120 70 260 130T560 140Q660 110 730 30Q750 20 770 30Q850 120 960 130T1240 110T1500 130V240H0Z',
        color,
      ),
    ),
    drawGroup(
      { opacity: 0.1 },
      drawPath('M0 170Q200 120 420 165T860 160T1500 150V240H0Z', color),
      drawFigure(PALM, 180, 160, 0.9),
      drawFigure(STILT_HOUSE, 330, 158, 0.8),
      drawFigure(PALM, 905, 165, 0.8),
      drawFigure(STILT_HOUSE, 830, 172, 0.7),
      drawFigure(PALM, 1330, 145, 0.9),
    ),
    drawGroup(
      { opacity: 0.14 },
      drawPath('M0 205Q300 180 560 196T1000 205T1500 195V240H0Z', color),
    ),
  ];
  return wrapSvg(layers, 1500, 240);
}

const RAY_COUNT = 12;

const RAYS = [
  createElement(
    'radialGradient',
    { id: 'light', gradientUnits: 'userSpaceOnUse', r: 64, cx: 0, cy: 0 },
    defineStop(0, `${colors.star}E6`),
    defineStop(1, `${colors.star}00`),
  ),
  drawGroup({ opacity: 0.4 }, drawCircle(0, 0, 64, 'url(#light)')),
  drawRadialPattern(0, 0, RAY_COUNT, drawPath('M0 0L-8.4-64H8.4Z', 'url(#light)')),
];

export default [
  ...Object.entries(subjectPalettes).map(([subjectId, { base }]) => ({
    key: `player_ground_${subjectId}`,
    width: 2000,
    svg: drawGround(base),
  })),
  {
    key: 'result_rays',
    width: 512,
    svg: wrapSvg(drawGroup({ x: 64, y: 64 }, RAYS)),
  },
];
