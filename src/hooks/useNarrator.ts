import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import type { Narrator } from '@/types/narration';
import { useStores } from './useStores';

function createScreenNarration(scopedNarrator: Narrator, isFocused: () => boolean) {
  let isMounted = true;
  const narrator: Narrator = {
    ...scopedNarrator,
    // A timer of a screen that was left must not interrupt the current screen.
    playUtterance: (...parameters) =>
      isMounted && isFocused()
        ? scopedNarrator.playUtterance(...parameters)
        : Promise.resolve(false),
  };
  return {
    narrator,
    trackMount() {
      isMounted = true;
      return () => {
        isMounted = false;
        narrator.cancelUtterance();
      };
    },
  };
}

/** A narrator with a stable identity, whose own speech ends when its screen blurs or unmounts. */
export function useNarrator(): Narrator {
  const { audio } = useStores();
  // Undefined in an overlay outside the navigator.
  const navigation = use(NavigationContext);
  const [{ narrator, trackMount }] = useState(() =>
    createScreenNarration(audio.createScopedNarrator(), () => navigation?.isFocused() ?? true),
  );
  useEffect(() => trackMount(), [trackMount]);
  useEffect(
    () => navigation?.addListener('blur', narrator.cancelUtterance),
    [navigation, narrator],
  );
  return narrator;
}
