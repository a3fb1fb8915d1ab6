import { useIsFocused } from '@react-navigation/native';
import type { StyleProp, ViewStyle } from 'react-native';
import { FallbackCaption } from './FallbackCaption';

/** A `FallbackCaption` on the focused screen only. It takes room in the layout, so it covers nothing. */
export function ScreenCaption({ style }: { style?: StyleProp<ViewStyle> }) {
  const isFocused = useIsFocused();
  return isFocused && <FallbackCaption style={style} />;
}
