import type { Clip } from '@/types/narration';
import { GAME_TITLES } from '../../games';
import { createLineClip } from '../clips';

export const CHOOSE_GAME_CLIP = createLineClip('Mau main apa hari ini?');

/** Each game's map derives its clip from the title. */
export function getGameTitleClips(): Clip[] {
  return Object.values(GAME_TITLES).map(createLineClip);
}
