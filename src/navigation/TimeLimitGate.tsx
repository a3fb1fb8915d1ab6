import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTimeLimitReached } from '@/hooks/useIsTimeLimitReached';
import { sceneColors } from '@/theme/scenery';
import { createDeferredScreen } from './createDeferredScreen';

const TimeLimitScreen = createDeferredScreen('TimeLimit');

/** Replaces a child screen while the active child's daily time limit is reached. */
export function TimeLimitGate({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  if (!useIsTimeLimitReached()) return children;
  return <View style={styles.page}>{isFocused && <TimeLimitScreen />}</View>;
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: sceneColors.nightSky } });
