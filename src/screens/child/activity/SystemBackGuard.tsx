import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layOutPlayer } from '@/activityPlayer/playerLayout';
import { getRectStyle } from '@/components/rectStyle';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import { insetRect } from '@/geometry/rect';
import { colors, radii } from '@/theme/tokens';

const HINT_DURATION_MS = 1500;
const RING_WIDTH = 4;

/**
 * While mounted, Android's system back only outlines the player's exit button. A drag that starts
 * at the screen edge is also a system back, and a child repeats it, so no number of them leaves.
 */
export function SystemBackGuard() {
  const navigation = useNavigation();
  const [isHintShown, setIsHintShown] = useState(false);
  const { headerRect } = layOutPlayer(useWindowDimensions(), useSafeAreaInsets());
  const buttonRect = { ...headerRect, width: useChildTargetSize() };

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const removeListener = navigation.addListener('beforeRemove', (event) => {
      // A screen's own goBack() sets `source`. The container dispatches the system back without it.
      if (event.data.action.source) return;
      event.preventDefault();
      setIsHintShown(true);
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => setIsHintShown(false), HINT_DURATION_MS);
    });
    return () => {
      removeListener();
      clearTimeout(timeoutId);
    };
  }, [navigation]);

  if (!isHintShown) return null;
  return (
    <View
      testID="exit-hint"
      style={[styles.ring, getRectStyle(insetRect(buttonRect, -RING_WIDTH))]}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    zIndex: 2,
    borderRadius: radii.full,
    borderWidth: RING_WIDTH,
    // Yellow would tell the child to tap it.
    borderColor: colors.text,
    pointerEvents: 'none',
  },
});
