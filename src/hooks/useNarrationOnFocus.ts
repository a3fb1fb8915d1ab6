import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { getAudioKey } from '@/data/narration/audioKey';
import type { Utterance } from '@/types/narration';
import { useNarrator } from './useNarrator';

/** Plays a non-empty `utterance` whenever the screen gains focus or the clips change. */
export function useNarrationOnFocus(utterance: Utterance): void {
  const narrator = useNarrator();
  const isFocused = useIsFocused();
  const audioKeys = utterance.map(getAudioKey).join();
  const playUtterance = useEffectEvent(() => void narrator.playUtterance(utterance));
  useEffect(() => {
    if (isFocused && audioKeys !== '') playUtterance();
  }, [isFocused, audioKeys]);
}
