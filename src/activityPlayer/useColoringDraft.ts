import { useEffect, useEffectEvent } from 'react';
import type { Coloring } from '@/types/attempt';
import { getResultOverrides, isCompleted, type PlayerState } from './playerState';

/** Reports an unfinished picture on entering the background, where the system may end the app. */
export function useColoringDraft(
  state: PlayerState,
  isForeground: boolean,
  onColoringDraft: (coloring: Coloring) => void,
) {
  const reportDraft = useEffectEvent(() => {
    const coloring = getResultOverrides(state)?.coloring;
    if (coloring && !isCompleted(state)) onColoringDraft(coloring);
  });
  useEffect(() => {
    if (!isForeground) reportDraft();
  }, [isForeground]);
}
