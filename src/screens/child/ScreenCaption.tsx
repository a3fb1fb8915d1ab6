import { useIsFocused } from '@react-navigation/native';
import type { StyleProp, ViewStyle } from 'react-native';
import { NarrationCaption } from '@/components/NarrationCaption';
import { useNarrationStatus } from '@/hooks/useNarrationStatus';

/** The narrator's words while they cannot be heard. It takes room in the layout, so it covers nothing. */
export function ScreenCaption({ style }: { style?: StyleProp<ViewStyle> }) {
  const { caption, isMuted } = useNarrationStatus();
  const isFocused = useIsFocused();
  return isFocused && <NarrationCaption text={caption} isMuted={isMuted} style={style} />;
}
