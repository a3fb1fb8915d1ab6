import { sceneColors } from '@/theme/scenery';
import { createRange } from '@/utils/array';
import { createElement } from '@/worksheets/render/svgMarkup';
import { drawIcon } from '../objectDrawing';
import { wrapSvg, type PictureSource } from '../pictureSource';
import { drawKampung } from '../scenery/kampung';
import { drawFern, drawGrass } from '../scenery/plants';
import { drawCloud } from '../scenery/terrain';
import {
  defineRadialGradient,
  defineVerticalGradient,
  drawCircle,
  drawGroup,
  drawRect,
  drawSparkle,
} from '../svgElements';

const SCENE_HEIGHT = 1100;
const GROUND_Y = 760;

const MOONLIGHT_FILTER =
  '<filter id="moonlight" color-interpolation-filters="sRGB"><feColorMatrix values="0.3 0 0 0 0.01 0 0.38 0 0 0.05 0 0 0.42 0 0.22 0 0 0 1 0"/></filter>';

/** The top of the sky stays empty, behind the screen's heading. */
function drawStars(): string[] {
  return createRange(0, 95).map((index) => {
    const x = ((index * 617) % 1600) - 800;
    const y = -590 + ((index * index * 37 + index * 131) % 331);
    return index % 3 === 0
      ? drawSparkle(x, y, 6 + (index % 5) * 1.5, '#FFF3C4')
      : drawCircle(x, y, 2, '#FFFFFFB0');
  });
}

function drawFireflies(): string[] {
  return createRange(0, 35).map((index) => {
    const x = ((index * 443) % 1600) - 800;
    const y = -170 + ((index * index * 29 + index * 97) % 480);
    return drawCircle(x, y, 20, 'url(#glow)') + drawCircle(x, y, 3.5, '#FFF3A6');
  });
}

function drawNightScene(width: number): string {
  const groundDepth = SCENE_HEIGHT - GROUND_Y;
  const landscape = [
    drawKampung(groundDepth),
    ...createRange(-9, 9).map((index) =>
      drawGrass(index * 84, 40 + (Math.abs(index * 7) % 5) * 56, '#5FAE4F', 1.5),
    ),
    ...[-720, -480, -250, 250, 480, 720].map((x) => drawFern(x, groundDepth + 8, 1.7)),
  ].join('');
  const scene = drawGroup(
    { x: width / 2, y: GROUND_Y },
    ...drawStars(),
    drawCircle(-width * 0.2, -450, 110, 'url(#glow)'),
    drawIcon('crescent-moon', -width * 0.2, -450, 100),
    drawGroup(
      { opacity: 0.14 },
      drawCloud(220, -400, 1.1),
      drawCloud(-560, -380, 1.3),
      drawCloud(600, -540, 1.2),
    ),
    createElement('g', { filter: 'url(#moonlight)' }, landscape),
    // The lit windows of the kampung's stilt house.
    ...[123, 169].map(
      (x) => drawCircle(x, -70, 26, 'url(#glow)') + drawRect(x - 5, -76, 10, 13, '#FFE08A', 2),
    ),
    ...drawFireflies(),
  );
  return wrapSvg(
    MOONLIGHT_FILTER +
      defineRadialGradient('glow', '#FFE27A80', '#FFE27A00') +
      defineVerticalGradient('sky', sceneColors.nightSky, '#2F3283', '#8468B8') +
      drawRect(0, 0, width, GROUND_Y, 'url(#sky)') +
      scene,
    width,
    SCENE_HEIGHT,
  );
}

export default [
  { key: 'night_scene', svg: drawNightScene(830), width: 1328 },
  { key: 'night_scene_wide', svg: drawNightScene(1600), width: 2080 },
] satisfies PictureSource[];
