import { colors, subjectPalettes } from '@/theme/tokens';
import { wrapSvg } from '../pictureSource';

const PALM =
  'M-4 0Q2 -50 -6 -92H2Q12 -50 6 0ZM-2 -92Q-34 -112 -56 -80Q-28 -94 -2 -88Q-34 -86 -40 -56Q-22 -80 -2 -86Q20 -80 34 -56Q32 -86 0 -89Q28 -94 54 -78Q34 -112 0 -93Q10 -114 28 -120Q2 -122 -2 -96Q-10 -122 -32 -120Q-12 -112 -2 -92Z';
const STILT_HOUSE = 'M-26 0V-44H-40Q-18 -54 -24 -76Q0 -62 24 -76Q18 -54 40 -44H26V0H20V-16H-20V0Z';

function drawGround(color: string): string {
  const drawFigure = (path: string, x: number, y: number, scale: number) =>
    `<path d="${path}" transform="translate(${x} ${y}) scale(${scale})"/>`;
  return wrapSvg(
    `<g fill="${color}">
      <path opacity=".07" d="M0 150Q120 70 260 130T560 140Q660 110 730 30Q750 20 770 30Q850 120 960 130T1240 110T1500 130V240H0Z"/>
      <g opacity=".1">
        <path d="M0 170Q200 120 420 165T860 160T1500 150V240H0Z"/>
        ${[drawFigure(PALM, 180, 160, 0.9), drawFigure(STILT_HOUSE, 330, 158, 0.8), drawFigure(PALM, 905, 165, 0.8), drawFigure(STILT_HOUSE, 830, 172, 0.7), drawFigure(PALM, 1330, 145, 0.9)].join('')}
      </g>
      <path opacity=".14" d="M0 205Q300 180 560 196T1000 205T1500 195V240H0Z"/>
    </g>`,
    1500,
    240,
  );
}

const RAY_COUNT = 12;

const rays = Array.from(
  { length: RAY_COUNT },
  (_, index) =>
    `<path d="M64 64L55.6 0H72.4Z" transform="rotate(${(360 / RAY_COUNT) * index} 64 64)"/>`,
).join('');

export default [
  ...Object.entries(subjectPalettes).map(([subjectId, { base }]) => ({
    key: `player_ground_${subjectId}`,
    width: 2000,
    svg: drawGround(base),
  })),
  {
    key: 'result_rays',
    width: 512,
    svg: wrapSvg(
      `<radialGradient id="light" gradientUnits="userSpaceOnUse" cx="64" cy="64" r="64"><stop stop-color="${colors.star}" stop-opacity=".9"/><stop offset="1" stop-color="${colors.star}" stop-opacity="0"/></radialGradient><g fill="url(#light)"><circle cx="64" cy="64" r="64" opacity=".4"/>${rays}</g>`,
    ),
  },
];
