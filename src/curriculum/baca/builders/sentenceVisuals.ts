import { composeScene } from '@/data/scenes/composeScene';
import type { SceneDefinition } from '@/data/scenes/types';
import type { Visual } from '@/types/visual';
import { createComposition, createLayer, createText } from '../../common/visuals';

/** The central square of a scene, from x 13 to 87, so that its figures stay large on a card. */
export function createSquareScene(definition: SceneDefinition): Visual {
  const scene = composeScene(definition);
  const { width, height } = scene;
  const layer = createLayer(scene, [(height - width) / 2, 0, width, height]);
  return { ...createComposition(height, height, [layer]), isScene: true };
}

/** A stimulus with the scene beside its text. */
export function createIllustratedText(definition: SceneDefinition, text: string): Visual {
  return createComposition(200, 104, [
    createLayer(createSquareScene(definition), [0, 0, 104, 104]),
    createLayer(createText(text), [109, 4, 91, 96]),
  ]);
}
