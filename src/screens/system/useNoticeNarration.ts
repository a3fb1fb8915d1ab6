import { useEffect } from 'react';
import { useNarrator } from '@/hooks/useNarrator';
import type { Utterance } from '@/types/narration';

/** Plays `utterance` on mount, and returns a function that repeats it. Needs no navigator. */
export function useNoticeNarration(utterance: Utterance): () => void {
  const narrator = useNarrator();
  useEffect(() => {
    void narrator.playUtterance(utterance);
  }, [narrator, utterance]);
  return () => void narrator.playUtterance(utterance);
}
