import type { StyleProp, ViewStyle } from 'react-native';
import { NarrationCaption } from '@/components/NarrationCaption';
import { useNarrationStatus } from '@/hooks/useNarrationStatus';

interface FallbackCaptionProps {
  instruction?: string;
  style?: StyleProp<ViewStyle>;
}

/** The narrator's words, or `instruction` between utterances, while they cannot be heard. */
export function FallbackCaption({ instruction = '', style }: FallbackCaptionProps) {
  const { caption, isMuted, isAudioMissing } = useNarrationStatus();
  if (!isMuted && !isAudioMissing) return null;
  return <NarrationCaption text={caption || instruction} isMuted={isMuted} style={style} />;
}
