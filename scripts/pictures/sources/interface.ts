import { createNotoSources, wrapSvg } from '../pictureSource';
import {
  defineRadialGradient,
  defineVerticalGradient,
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawSparkle,
  drawStroke,
} from '../svgElements';

const STAR_PATH = 'M64 14L80 44L113 50L90 74L94 107L64 93L34 107L38 74L15 50L48 44Z';

function drawStar(fill: string, edgeColor: string): string {
  return (
    drawGroup({ y: 3 }, drawRoundedPath(STAR_PATH, edgeColor, 11)) +
    drawRoundedPath(STAR_PATH, edgeColor, 11) +
    drawRoundedPath(STAR_PATH, fill, 7.5)
  );
}

const FILLED_STAR = [
  defineVerticalGradient('gold', '#FFEE94', '#FFD84D', '#FFC42E'),
  drawStar('url(#gold)', '#E89B0C'),
  drawStroke('M62 23L52 46L38 49', '#FFFFFFCC', 6),
  drawCircle(27, 52, 3, '#FFFFFFCC'),
].join('');

const EMPTY_STAR = drawStar('#EDF0F5', '#B4BFCC');

function drawStarRow(starCount: number): string {
  const stars = [0, 1, 2].map((index) =>
    drawGroup({ x: index * 128 }, index < starCount ? FILLED_STAR : EMPTY_STAR),
  );
  return wrapSvg(stars, 3 * 128, 128);
}

// The fingertip's outer edge is at (51.2, 5.12), which is (40%, 4%) of the square.
const HAND_PATH =
  'M41.2 17.12a10 10 0 0 1 20 0V46c4-7 16-5 17 4c5-6 15-3 16 6c6-4 14 0 14 9V84c0 14-6 20-10 28H52C44 102 32 92 20 75c-7-11 6-20 14-11l7.2 8Z';

const HAND = [
  defineVerticalGradient('glove', '#FFFFFF', '#FFFFFF', '#DCE3FA'),
  drawStroke(HAND_PATH, '#34409E', 4, 'url(#glove)'),
  drawStroke('M61.2 46V62M78.2 50V64M94.2 56V67M41.2 72V80', '#34409E', 3.5),
  drawRect(46, 106, 58, 19, '#34409E', 8),
  drawPath(
    'M54 110H96a4 4 0 0 1 4 4v3a4 4 0 0 1-4 4H54a4 4 0 0 1-4-4v-3a4 4 0 0 1 4-4Z',
    '#FFD84D',
  ),
].join('');

const GLOW = [
  defineRadialGradient(
    'glow',
    '#FFFFFF',
    '#FFFFFF',
    '#FFFFFF',
    '#FFF6C4',
    '#FFD84DCC',
    '#FFD84D00',
  ),
  drawCircle(64, 64, 64, 'url(#glow)'),
  drawSparkle(21, 28, 6, '#FFFFFF'),
  drawSparkle(110, 38, 4.5, '#FFFFFF'),
  drawSparkle(104, 101, 5.5, '#FFFFFF'),
  drawSparkle(17, 89, 3.5, '#FFFFFF'),
].join('');

const PADLOCK = [
  drawStroke('M39 60V40a25 25 0 0 1 50 0V60', '#5B6F8F', 17),
  drawStroke('M39 60V40a25 25 0 0 1 50 0V60', '#B9C7DC', 9),
  drawRect(17, 52, 94, 72, '#C9700F', 20),
  drawRect(21, 56, 86, 60, '#F9A72B', 16),
  drawStroke('M30 78q0-13 13-13', '#FFFFFF99', 5),
  drawCircle(64, 80, 10, '#6B3D12'),
  drawStroke('M64 82V100', '#6B3D12', 9),
].join('');

export default [
  { key: 'ui_glow', svg: wrapSvg(GLOW) },
  { key: 'ui_padlock', svg: wrapSvg(PADLOCK) },
  { key: 'ui_star', svg: wrapSvg(FILLED_STAR) },
  { key: 'ui_star_empty', svg: wrapSvg(EMPTY_STAR) },
  ...[0, 1, 2, 3].map((starCount) => ({
    key: `ui_star_row_${starCount}`,
    svg: drawStarRow(starCount),
    width: 576,
  })),
  { key: 'ui_hand', svg: wrapSvg(HAND) },
  ...createNotoSources({ ui_flame: 'fire' }),
];
