import type { ChildId } from '../scenes/cast';
import type { SceneDefinition } from '../scenes/types';
import type { Feeling } from './feelings';

export interface StoryPage extends Pick<SceneDefinition, 'elements'> {
  text: string;
  /** The story's background by default. */
  background?: SceneDefinition['background'];
}

export type UnkindResponseId = 'grab' | 'ignore' | 'kick' | 'laugh' | 'push' | 'shout';

export interface FeelingStory extends Pick<SceneDefinition, 'background'> {
  childId: ChildId;
  /** The other child in the responses. */
  friendId: ChildId;
  feeling: Feeling;
  /** Feelings that nobody would expect after `event`. Model-labelled. */
  distractorFeelings: readonly [Feeling, Feeling];
  /** Must not be a possible cause of `feeling`, because it is a distractor for `event`. */
  opening: StoryPage;
  /** The cause. Its pose is neutral, so that only the face shows the feeling. */
  event: StoryPage;
  /** Shows the feeling in face and pose, and does not name it. */
  reaction: StoryPage;
  /** What an angry child, or else the friend, can do next. */
  response: StoryPage;
  unkindResponseIds: readonly [UnkindResponseId, UnkindResponseId];
}
