import { SCENE_HEIGHT, SCENE_WIDTH } from '@/data/scenes/sceneLayout';
import type { PictureSource } from '../pictureSource';
import { drawCircle, drawPath, drawRect, drawStroke } from '../svgElements';
import indoorSources from './storyIndoors';

/** Covers the painting of the daytime room. */
const NIGHT_WINDOW =
  drawRect(26, 42, 126, 108, '#C98A4B', 8) +
  drawRect(34, 50, 52, 92, '#1C2157', 3) +
  drawRect(92, 50, 52, 92, '#1C2157', 3);

function drawLamp(bulbColor: string): string {
  return (
    drawStroke('M222 0V26', '#7C6A5C', 3) +
    drawCircle(222, 54, 13, bulbColor) +
    drawPath('M190 52Q194 22 222 22Q250 22 254 52Z', '#F08A6C')
  );
}

function createLivingRoom(key: string, ...overlays: string[]): PictureSource {
  const source = indoorSources.find((candidate) => candidate.key === 'scene_living_room');
  if (!source) throw new Error('storyIndoors has no source with key scene_living_room');
  return { ...source, key, svg: source.svg.replace(/<\/svg>$/, `${overlays.join('')}</svg>`) };
}

export default [
  createLivingRoom(
    'scene_living_room_night',
    NIGHT_WINDOW,
    drawCircle(222, 56, 62, '#FFE98A55'),
    drawCircle(222, 56, 40, '#FFE98A99'),
    drawLamp('#FFD84D'),
  ),
  createLivingRoom(
    'scene_living_room_dark',
    NIGHT_WINDOW,
    drawLamp('#9AA0AE'),
    drawRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT, '#171B4DBF'),
  ),
];
