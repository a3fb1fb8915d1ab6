import type { ChildId } from '../scenes/cast';
import { BUDI_STORIES } from './budiStories';
import { EDO_STORIES } from './edoStories';
import { LINA_STORIES } from './linaStories';
import { QILA_STORIES } from './qilaStories';
import { SARI_STORIES } from './sariStories';
import type { FeelingStory } from './types';

export const FEELING_STORIES = {
  ...SARI_STORIES,
  ...BUDI_STORIES,
  ...EDO_STORIES,
  ...LINA_STORIES,
  ...QILA_STORIES,
};

export type FeelingStoryId = keyof typeof FEELING_STORIES;

export function getStoriesOfChild(childId: ChildId): FeelingStory[] {
  return Object.values<FeelingStory>(FEELING_STORIES).filter((story) => story.childId === childId);
}
