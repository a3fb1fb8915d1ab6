import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useNarrator } from '@/hooks/useNarrator';
import type { Utterance } from '@/types/narration';

interface SpeakingButtonProps {
  utterance: Utterance;
  accessibilityLabel: string;
  testID: string;
  /** The largest scale of the bounce. The default suits a full-width card. */
  peakScale?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Bounces and plays `utterance` when tapped. Reanimated skips the bounce under reduced motion. */
export function SpeakingButton({
  utterance,
  peakScale = 1.03,
  style,
  children,
  ...pressableProps
}: SpeakingButtonProps) {
  const narrator = useNarrator();
  const scale = useSharedValue(1);
  const bounceStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    scale.set(
      withSequence(
        withTiming(peakScale, { duration: 120 }),
        withSpring(1, { duration: 450, dampingRatio: 0.35 }),
      ),
    );
    narrator.playEffect('pop');
    void narrator.playUtterance(utterance);
  }

  return (
    <Pressable
      accessibilityRole="button"
      onPress={handlePress}
      style={({ pressed }) => ({ opacity: pressed ? 0.8 : 1 })}
      {...pressableProps}
    >
      <Animated.View style={[style, bounceStyle]}>{children}</Animated.View>
    </Pressable>
  );
}
