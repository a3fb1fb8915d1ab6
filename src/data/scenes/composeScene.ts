import type { CompositionVisual, PictureVisual } from '@/types/visual';
import { clampValue } from '@/utils/clampValue';
import { createFigureLayers, getFigureParts } from './figureLayers';
import {
  createPictureLayer,
  getLayerBounds,
  transformLayers,
  type PictureLayer,
} from './pictureLayers';
import { createPropLayers } from './propLayers';
import { FLOOR_LINE_Y, SCENE_HEIGHT, SCENE_WIDTH } from './sceneLayout';
import type { FigureDefinition, SceneDefinition, SceneElement } from './types';

const NEAR_GROUND_Y = 334;
const FAR_GROUND_Y = FLOOR_LINE_Y + 12;
const FAR_SCALE = 0.62;
/** Room for the marks around a rotated head. */
const FIGURE_PADDING = 6;

function createElementLayers(element: SceneElement): PictureLayer[] {
  const { x, depth = 0, elevation = 0, scale = 1 } = element;
  const isFigure = 'character' in element;
  const layers = transformLayers(
    isFigure
      ? createFigureLayers({ ...element, facing: element.facing ?? (x > 50 ? 'left' : 'right') })
      : createPropLayers(element, elevation === 0),
    [0, 0],
    scale * (1 + (FAR_SCALE - 1) * depth),
  );
  const bounds = getLayerBounds(layers);
  // Integer limits keep rounding errors from moving a rect outside the scene.
  const [minX, maxX] = [Math.ceil(-bounds.x), Math.floor(SCENE_WIDTH - bounds.x - bounds.width)];
  const [minY, maxY] = [Math.ceil(-bounds.y), Math.floor(SCENE_HEIGHT - bounds.y - bounds.height)];
  if (minX > maxX || minY > maxY) {
    throw new Error(
      `Element ${isFigure ? element.character : element.prop} exceeds the scene size at scale ${scale} and depth ${depth}`,
    );
  }
  const groundX = (x / 100) * SCENE_WIDTH;
  const groundY =
    NEAR_GROUND_Y + (FAR_GROUND_Y - NEAR_GROUND_Y) * depth - (elevation / 100) * SCENE_HEIGHT;
  return transformLayers(layers, [
    clampValue(groundX, minX, maxX),
    clampValue(groundY, minY, maxY),
  ]);
}

/** A 4:3 story picture. An element that would cross an edge is moved inside. */
export function composeScene({ background, elements }: SceneDefinition): CompositionVisual {
  const size = { width: SCENE_WIDTH, height: SCENE_HEIGHT };
  return {
    kind: 'composition',
    ...size,
    isScene: true,
    layers: [
      createPictureLayer(`scene_${background}`, { x: 0, y: 0, ...size }),
      ...elements.flatMap(createElementLayers),
    ],
  };
}

/** One whole figure, without a background. */
export function composeFigure(figure: FigureDefinition): CompositionVisual {
  const layers = createFigureLayers(figure);
  const { x, y, width, height } = getLayerBounds(layers);
  return {
    kind: 'composition',
    width: width + 2 * FIGURE_PADDING,
    height: height + 2 * FIGURE_PADDING,
    layers: transformLayers(layers, [FIGURE_PADDING - x, FIGURE_PADDING - y]),
  };
}

/** A close-up of the head of `figure`. */
export function composeFace(figure: FigureDefinition): PictureVisual {
  return {
    kind: 'picture',
    pictureKey: getFigureParts(figure).headKey,
    ...(figure.facing === 'left' && { isMirrored: true }),
  };
}
