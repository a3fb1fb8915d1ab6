import { useIsFocused } from '@react-navigation/native';
import Animated from 'react-native-reanimated';
import type { AmbientViewProps } from './AmbientView';
import { useKeyframeStyle } from './useKeyframeStyle';

/** Runs `animation`, except on a covered screen. */
export function AmbientAnimation({ animation, style, children }: AmbientViewProps) {
  const animationStyle = useKeyframeStyle(useIsFocused() ? animation : undefined);
  return <Animated.View style={[style, animationStyle]}>{children}</Animated.View>;
}
