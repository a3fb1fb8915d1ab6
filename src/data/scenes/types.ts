import type { PictureKey } from '../pictureKeys.generated';
import type { AdultPoseId } from './adultPoses';
import type { AdultExpression, AdultId, ChildExpression, ChildId } from './cast';
import type { BAREHEADED_POSE_IDS, ChildPoseId } from './childPoses';
import type { ContainerKey } from './propMetrics';

interface FigureOptions {
  /** A picture in the hand, or between both hands in a two-handed pose. */
  holding?: PictureKey;
  /** In a scene, a figure faces the center by default; alone, it faces right. */
  facing?: 'left' | 'right';
}

/** `pose` is `stand` by default, and each pose has a default `expression`. */
export type ChildFigure = FigureOptions & { expression?: ChildExpression } & (
    | { character: Exclude<ChildId, 'qila'>; pose?: ChildPoseId }
    | { character: 'qila'; pose?: Exclude<ChildPoseId, (typeof BAREHEADED_POSE_IDS)[number]> }
  );

interface AdultFigure extends FigureOptions {
  character: AdultId;
  pose?: AdultPoseId;
  expression?: AdultExpression;
}

export type FigureDefinition = ChildFigure | AdultFigure;

export type PropDefinition = { isMirrored?: boolean } & (
  { prop: PictureKey; contents?: never } | { prop: ContainerKey; contents: readonly PictureKey[] }
);

interface Placement {
  /** The center, as a percentage of the scene width. */
  x: number;
  /** From 0, the foreground and the default, to 1, the floor line; distant elements are smaller. */
  depth?: number;
  /** Height above the ground, as a percentage of the scene height. */
  elevation?: number;
  /** Multiplies the default size. */
  scale?: number;
}

export type SceneElement = (FigureDefinition | PropDefinition) & Placement;

type ExtractBackgroundId<Key> = Key extends `scene_${infer BackgroundId}` ? BackgroundId : never;

export interface SceneDefinition {
  background: ExtractBackgroundId<PictureKey>;
  /** Back to front. */
  elements: readonly SceneElement[];
}
