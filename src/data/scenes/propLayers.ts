import type { PictureKey } from '../pictureKeys.generated';
import {
  createPictureLayer,
  mirrorLayer,
  transformLayers,
  type PictureLayer,
} from './pictureLayers';
import {
  BOTTOM_MARGINS,
  CONTENT_AREAS,
  FLAT_PROP_KEYS,
  getPropSize,
  STORY_PROP_SIZES,
  type ContainerKey,
} from './propMetrics';
import type { PropDefinition } from './types';

/** The transparent fraction of the height below most word pictures. */
const DEFAULT_BOTTOM_MARGIN = 0.04;

function getBottomMargin(pictureKey: PictureKey): number {
  if (FLAT_PROP_KEYS.includes(pictureKey)) return 0.5;
  if (pictureKey in STORY_PROP_SIZES) return 0;
  return BOTTOM_MARGINS[pictureKey] ?? DEFAULT_BOTTOM_MARGIN;
}

function createGroundedLayer(pictureKey: PictureKey): PictureLayer {
  const { width, height } = getPropSize(pictureKey);
  return createPictureLayer(pictureKey, {
    x: -width / 2,
    y: (getBottomMargin(pictureKey) - 1) * height,
    width,
    height,
  });
}

function createShadowLayers(pictureKey: PictureKey): PictureLayer[] {
  if (FLAT_PROP_KEYS.includes(pictureKey)) return [];
  const scale = getPropSize(pictureKey).width / STORY_PROP_SIZES.prop_shadow.width;
  return transformLayers([createGroundedLayer('prop_shadow')], [0, 0], scale);
}

/** The container with `contents` side by side on or in it, reduced if they are too wide. */
function createContainerLayers(
  containerKey: ContainerKey,
  contents: readonly PictureKey[],
): PictureLayer[] {
  const { elevation, width, isBehind, isFilled } = CONTENT_AREAS[containerKey];
  const sumWidths = (keys: readonly PictureKey[]) =>
    keys.reduce((sum, key) => sum + getPropSize(key).width, 0);
  const totalWidth = sumWidths(contents);
  const scale = isFilled ? width / totalWidth : Math.min(1, width / totalWidth);
  const contentLayers = contents.flatMap((pictureKey, index) => {
    const centerX =
      sumWidths(contents.slice(0, index)) + (getPropSize(pictureKey).width - totalWidth) / 2;
    return transformLayers([createGroundedLayer(pictureKey)], [centerX * scale, -elevation], scale);
  });
  const containerLayer = createGroundedLayer(containerKey);
  return isBehind ? [...contentLayers, containerLayer] : [containerLayer, ...contentLayers];
}

/** The layers of one prop, back to front, with its ground point at the origin. */
export function createPropLayers(definition: PropDefinition, hasShadow: boolean): PictureLayer[] {
  const layers = [
    ...(hasShadow ? createShadowLayers(definition.prop) : []),
    ...(definition.contents
      ? createContainerLayers(definition.prop, definition.contents)
      : [createGroundedLayer(definition.prop)]),
  ];
  return definition.isMirrored ? layers.map(mirrorLayer) : layers;
}
