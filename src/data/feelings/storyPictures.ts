import type { CompositionVisual, PictureVisual } from '@/types/visual';
import type { ChildId } from '../scenes/cast';
import { composeFace, composeFigure, composeScene } from '../scenes/composeScene';
import type { ChildFigure } from '../scenes/types';
import { FEELINGS, type Feeling } from './feelings';
import type { FeelingStory, StoryPage } from './types';

function createFeelingFigure(character: ChildId, feeling: Feeling): ChildFigure {
  const { pose } = FEELINGS[feeling];
  // Each branch narrows `character` to one member of the ChildFigure union.
  return character === 'qila' ? { character, pose } : { character, pose };
}

export function composeFeelingFace(character: ChildId, feeling: Feeling): PictureVisual {
  return composeFace(createFeelingFigure(character, feeling));
}

export function composeFeelingFigure(character: ChildId, feeling: Feeling): CompositionVisual {
  return composeFigure(createFeelingFigure(character, feeling));
}

export function composePage(story: FeelingStory, page: StoryPage): CompositionVisual {
  return composeScene({ background: page.background ?? story.background, elements: page.elements });
}

function replaceFace(
  scene: CompositionVisual,
  childId: ChildId,
  createReplacements: (face: PictureVisual) => PictureVisual[],
): CompositionVisual {
  const layers = scene.layers.flatMap((layer) =>
    layer.visual.kind === 'picture' && layer.visual.pictureKey.startsWith(`cast_${childId}_face_`)
      ? createReplacements(layer.visual).map((visual) => ({ ...layer, visual }))
      : layer,
  );
  return { ...scene, layers };
}

/** Covers the face of `childId` with a question mark. */
export function maskFace(scene: CompositionVisual, childId: ChildId): CompositionVisual {
  // Expressions other than calm have marks outside the mask.
  return replaceFace(scene, childId, (face) => [
    { ...face, pictureKey: `cast_${childId}_face_calm` },
    { kind: 'picture', pictureKey: 'feeling_mask' },
  ]);
}

export function applyFeeling(
  scene: CompositionVisual,
  childId: ChildId,
  feeling: Feeling,
): CompositionVisual {
  const { pictureKey } = composeFeelingFace(childId, feeling);
  return replaceFace(scene, childId, (face) => [{ ...face, pictureKey }]);
}
