import { getActivity, getAllUnits } from '@/curriculum/catalog';
import type { GameId } from '@/data/games';
import type { Activity } from '@/types/activity';
import type { Visual } from '@/types/visual';
import { flattenVisual, getLeafText, getPictureKey } from '../math/flattenVisual';

/** The activities of `gameId`, by level index. */
export function getLevelActivities(gameId: GameId): Activity[][] {
  return getAllUnits()
    .filter((unit) => unit.gameId === gameId)
    .map((unit) => unit.activityIds.map((activityId) => getActivity(activityId)));
}

/** The picture keys and texts that `visual` draws. */
export function readContents(visual: Visual): string[] {
  return flattenVisual(visual)
    .map((leaf) => getPictureKey(leaf) || getLeafText(leaf))
    .filter(Boolean);
}
