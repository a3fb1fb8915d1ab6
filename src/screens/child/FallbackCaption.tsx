import type { StyleProp, ViewStyle } from 'react-native';
import { NarrationCaption } from '@/components/NarrationCaption';
import { useNarrationStatus } from '@/hooks/useNarrationStatus';

interface FallbackCaptionProps {
  style?: StyleProp<ViewStyle>;
}

/** The narrator's words, while they cannot be heard. */
export function FallbackCaption({ style }: FallbackCaptionProps) {
  const { caption, isMuted, isAudioMissing } = useNarrationStatus();
  if (!isMuted && !isAudioMissing) return null;
  return <NarrationCaption text={caption} isMuted={isMuted} style={style} />;
}
