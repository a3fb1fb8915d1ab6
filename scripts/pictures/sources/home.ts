import { sceneColors } from '@/theme/scenery';
import { createRange } from '@/utils/array';
import { drawWordmark } from '../lettering';
import { drawIcon } from '../objectDrawing';
import { wrapSvg, type PictureSource } from '../pictureSource';
import { drawKampung } from '../scenery/kampung';
import { drawBush, drawFern, drawFlower, drawGrass, FOLIAGE } from '../scenery/plants';
import { drawBirds, drawCloud, drawSun } from '../scenery/terrain';
import { defineVerticalGradient, drawGroup, drawPath, drawRect } from '../svgElements';

const HOME_HEIGHT = 400;
const WELCOME_HEIGHT = 1100;

function drawSky(width: number, height: number): string {
  return (
    defineVerticalGradient('sky', sceneColors.sky, '#CDEFFB', '#FFF3CF') +
    drawRect(0, 0, width, height, 'url(#sky)')
  );
}

function drawHomeScene(width: number): string {
  const scene = drawGroup(
    { x: width / 2, y: HOME_HEIGHT },
    drawSun(-24, -250, 30),
    drawCloud(-170, -290, 0.8),
    drawCloud(70, -356, 0.6),
    drawCloud(320, -290, 0.9),
    drawCloud(-420, -320, 1),
    drawCloud(620, -330, 0.8),
    drawCloud(-680, -260, 0.7),
    drawBirds(160, -290),
    drawIcon('kite', 450, -290, 60),
    drawKampung(0),
  );
  return wrapSvg(drawSky(width, 290) + scene, width, HOME_HEIGHT);
}

/** Plants along y = 0, from x = -800 to 800 and up to 110 high. */
function drawForeground(): string {
  return [
    drawPath('M-800-70Q-600-110-400-70T0-64T400-76T800-70V0H-800Z', '#92D068'),
    drawPath('M-800-30Q-600-6-400-34T0-26T400-30T800-36V0H-800Z', '#7AC45F'),
    ...[-1, 1].flatMap((side) =>
      createRange(0, 2).map((index) => {
        const x = side * (215 + index * 250);
        return (
          drawFern(x, 8, 1.75 - (index % 2) * 0.4) +
          drawBush(
            x - side * 72,
            8,
            1.15,
            FOLIAGE.green,
            side * (index % 2 ? 1 : -1) > 0 ? '#FF8FA3' : '#FFFFFF',
          ) +
          drawFlower(x - side * 134, -8, side > 0 ? '#FF8FA3' : '#FFFFFF', 1.1) +
          drawGrass(x - side * 170, -12, '#4FA850', 1.2)
        );
      }),
    ),
  ].join('');
}

function drawWelcomeScene(width: number): string {
  const grassTufts = createRange(-9, 9).map((index) =>
    drawGrass(index * 84 + 20, 50 + (Math.abs(index * 5) % 3) * 44, '#7AC45F', 1.3),
  );
  const scene = drawGroup(
    { x: width / 2, y: 850 },
    ...createRange(-4, 4).map((index) =>
      drawGroup({ y: -240, rotation: index * 22 }, drawPath('M0 0L-80-900H80Z', '#FFFFFF24')),
    ),
    drawSun(0, -340, 150),
    drawCloud(-170, -796, 1),
    drawCloud(-660, -660, 1.3),
    drawCloud(680, -480, 1.2),
    drawCloud(210, -800, 0.8),
    drawCloud(230, -470, 1),
    drawCloud(-230, -420, 0.8),
    drawCloud(-440, -560, 1.2),
    drawCloud(450, -600, 1.1),
    drawBirds(150, -380, 1.2),
    drawIcon('kite', 400, -400, 84),
    drawKampung(250),
    ...grassTufts,
    drawIcon('butterfly', -196, 60, 44, { rotation: -20 }),
    drawIcon('snail', 200, 96, 44),
    drawGroup({ y: 250 }, drawForeground()),
  );
  return wrapSvg(drawSky(width, 740) + scene, width, WELCOME_HEIGHT);
}

export default [
  { key: 'home_scene', svg: drawHomeScene(720), width: 1296 },
  { key: 'home_scene_wide', svg: drawHomeScene(1600), width: 2400 },
  {
    key: 'home_foreground',
    svg: wrapSvg(drawGroup({ x: 800, y: 110 }, drawForeground()), 1600, 110),
    width: 2400,
  },
  { key: 'welcome_scene', svg: drawWelcomeScene(830), width: 1328 },
  { key: 'welcome_scene_wide', svg: drawWelcomeScene(1600), width: 2080 },
  {
    key: 'welcome_wordmark',
    svg: wrapSvg(drawGroup({ x: 244, y: 84 }, drawWordmark()), 480, 180),
    width: 960,
  },
] satisfies PictureSource[];
