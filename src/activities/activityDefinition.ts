import type { Confusion } from '@/types/attempt';
import type { Point, Rect, Size } from '@/types/geometry';
import type { Item } from '@/types/items/item';
import type { Utterance } from '@/types/narration';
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

export interface Grade<State = unknown> {
  /** `neutral` is not an answer; `correct` is a right step that leaves more to do. */
  outcome: 'neutral' | 'correct' | 'wrong' | 'solved';
  state: State;
  /** Names what the child chose. */
  speech: Utterance;
  /** The card that bounces or shakes. */
  targetId?: string;
  confusion?: Confusion;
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
  layOutStage(item: Model['item'], state: Model['state'], stageSize: Size): Model['layout'];
  /** The pointer path that performs `action`: one point for a tap, more for a drag. */
  getPointerPath(layout: Model['layout'], action: Model['action']): Point[];
  /** Describes each fault in authored content. */
  validateItem(item: Model['item']): string[];
}
