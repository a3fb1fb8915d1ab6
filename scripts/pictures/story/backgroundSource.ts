import { SCENE_HEIGHT, SCENE_WIDTH } from '@/data/scenes/sceneLayout';
import { createFramedSource, type PictureSource } from '../pictureSource';
import type { Markup } from '../svgElements';

/** `backgrounds` maps background ids to drawings in scene coordinates. */
export function createBackgroundSources(backgrounds: Record<string, Markup>): PictureSource[] {
  const frame = { x: 0, y: 0, width: SCENE_WIDTH, height: SCENE_HEIGHT };
  return Object.entries(backgrounds).map(([backgroundId, markup]) =>
    createFramedSource(`scene_${backgroundId}`, frame, markup),
  );
}
