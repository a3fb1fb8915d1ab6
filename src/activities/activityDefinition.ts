import type { AttemptResult, Confusion } from '@/types/attempt';
import type { Point, Rect, Size } from '@/types/geometry';
import type { Item } from '@/types/items/item';
import type { Clip, SoundEffectId, Utterance } from '@/types/narration';
import type { Random } from '@/utils/random';

/** An area that reacts to touch. `id` is also its testID. */
export interface Target {
  id: string;
  rect: Rect;
  role: 'button' | 'draggable' | 'destination';
}

/** Positions in stage pixels. Layouts are pure, so tests and hints can use them without a view. */
export interface StageLayout {
  /** What the child can touch now. */
  targets: readonly Target[];
  stimulusRect?: Rect;
}

/** Speech during which a target may be highlighted. */
export interface Cue {
  speech: Utterance;
  targetId?: string;
}

/** A state that is displayed until both `speech` and `minDurationMs` have ended. */
export interface GradeFrame<State = unknown> {
  state: State;
  speech: Utterance;
  minDurationMs: number;
  effectId?: SoundEffectId;
}

export interface Grade<State = unknown> {
  /** `neutral` is not an answer; `correct` is a right step that leaves more to do. */
  outcome: 'neutral' | 'correct' | 'wrong' | 'solved';
  state: State;
  /** Names what the child chose. */
  speech: Utterance;
  /** The card that bounces or shakes. */
  targetId?: string;
  confusion?: Confusion;
  /** A `wrong` outcome that brings the answer closer but costs no star. */
  isUnscored?: boolean;
  /** Played in order, with input ignored, before the outcome takes effect. */
  frames?: readonly GradeFrame[];
}

/** When and how the player helps a child who keeps failing. */
export interface HintPolicy<State = unknown> {
  errorsBeforeAnswer: number;
  /** Spoken when the answer is revealed. */
  helpLine: Clip;
  /** Replaces the animated hand with a state that the type's own view presents. */
  revealAnswer?(state: State): State;
}

export interface ActivityModel {
  item: Item;
  state: unknown;
  action: unknown;
  layout: StageLayout;
}

/** The rules of an activity type, free of React. */
export interface ActivityDefinition<Model extends ActivityModel = ActivityModel> {
  /** Shuffles the item for one attempt. */
  createState(item: Model['item'], random: Random): Model['state'];
  /** Returns `null` for an action that has no effect. */
  gradeAction(
    item: Model['item'],
    state: Model['state'],
    action: Model['action'],
  ): Grade<Model['state']> | null;
  /** The next step of a solution, for demonstrations, hints and tests. */
  getNextAction(item: Model['item'], state: Model['state']): Model['action'];
  /** Replaces the default, which is the item's prompt. */
  getPromptCues?(item: Model['item'], state: Model['state']): Cue[];
  /** Replaces parts of the attempt's result, which by default counts the answers. */
  getResultOverrides?(
    item: Model['item'],
    state: Model['state'],
  ): Partial<Pick<AttemptResult, 'correct' | 'coloring'>>;
  layOutStage(
    item: Model['item'],
    state: Model['state'],
    stageSize: Size,
    isLeftHanded?: boolean,
  ): Model['layout'];
  /** The pointer path that performs `action`: one point for a tap, more for a drag. */
  getPointerPath(layout: Model['layout'], action: Model['action']): Point[];
  /** Describes each fault in authored content. */
  validateItem(item: Model['item']): string[];
}

export type ActivityDefinitionWithCues<Model extends ActivityModel> = ActivityDefinition<Model> &
  Required<Pick<ActivityDefinition<Model>, 'getPromptCues'>>;

export interface HintedActivityDefinition<
  Model extends ActivityModel = ActivityModel,
> extends ActivityDefinition<Model> {
  /** Overrides parts of the default, in which the hand shows the answer after two errors. */
  getHintPolicy?(item: Model['item']): Partial<HintPolicy<Model['state']>>;
}
