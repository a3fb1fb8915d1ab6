import { NarrationCaption } from '@/components/NarrationCaption';
import { useNarrationStatus } from '@/hooks/useNarrationStatus';

/** The narrator's words, or `instruction` between utterances, while they cannot be heard. */
export function FallbackCaption({ instruction = '' }: { instruction?: string }) {
  const { caption, isMuted, isAudioMissing } = useNarrationStatus();
  if (!isMuted && !isAudioMissing) return null;
  return <NarrationCaption text={caption || instruction} isMuted={isMuted} />;
}
