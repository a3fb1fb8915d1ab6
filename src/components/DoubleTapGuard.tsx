import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createStore, useStore } from 'zustand';

export const DOUBLE_TAP_TIMEOUT_MS = 300;
/** The distance on each axis within which a second tap counts as part of a double tap. */
const DOUBLE_TAP_SLOP = 48;

type OverlayPosition = { left: number; top: number } | undefined;

// Shared, because a tap in one window can open or close another.
const overlayStore = createStore<OverlayPosition>(() => undefined);
let lastTouchPosition: OverlayPosition;
let timeoutId: ReturnType<typeof setTimeout> | undefined;

function recordTouch({ nativeEvent }: GestureResponderEvent) {
  const touch = nativeEvent.changedTouches[0];
  if (!touch) return;
  lastTouchPosition = { left: touch.pageX - DOUBLE_TAP_SLOP, top: touch.pageY - DOUBLE_TAP_SLOP };
}

function coverLastTouch() {
  if (!lastTouchPosition) return;
  overlayStore.setState(lastTouchPosition, true);
  clearTimeout(timeoutId);
  timeoutId = setTimeout(() => overlayStore.setState(undefined, true), DOUBLE_TAP_TIMEOUT_MS);
}

/**
 * When `screenKey` changes, briefly covers the last touch point, so that the second half of a
 * double tap cannot press the button that replaced the first. Touches elsewhere are not delayed.
 */
export function useDoubleTapGuard(screenKey: unknown) {
  useLayoutEffect(() => {
    coverLastTouch();
    return coverLastTouch;
  }, [screenKey]);
}

interface DoubleTapGuardProps {
  screenKey?: string;
  children: ReactNode;
}

/** The root of a window, the app's or a Modal's: records its touches and holds the overlay. */
export function DoubleTapGuard({ screenKey, children }: DoubleTapGuardProps) {
  const overlayPosition = useStore(overlayStore);
  useDoubleTapGuard(screenKey);
  return (
    <View style={styles.container} onTouchStart={recordTouch}>
      {children}
      {/* A collapsable View has no native view, and so receives no touch. */}
      {overlayPosition && <View collapsable={false} style={[styles.overlay, overlayPosition]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', width: 2 * DOUBLE_TAP_SLOP, height: 2 * DOUBLE_TAP_SLOP },
});
