import { useStore } from 'zustand';
import type { NarrationStatus } from '@/types/narration';
import { useStores } from './useStores';

const AUDIBLE_STATUS: NarrationStatus = { caption: '', isMuted: false, isAudioMissing: false };

function selectVisibleStatus(status: NarrationStatus): NarrationStatus {
  return status.isMuted || status.isAudioMissing ? status : AUDIBLE_STATUS;
}

/** `caption` is empty while the voice is audible, so ordinary speech renders nothing again. */
export function useNarrationStatus(): NarrationStatus {
  return useStore(useStores().audio.statusStore, selectVisibleStatus);
}
