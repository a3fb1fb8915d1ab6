import { createElement, useEffect, type ComponentType, type FunctionComponent } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { createStore, useStore } from 'zustand';
import { colors } from '@/theme/tokens';
import type * as deferredScreens from './deferredScreens';

type DeferredScreens = typeof deferredScreens;

const moduleStore = createStore<{ screens?: DeferredScreens }>(() => ({}));

export async function loadDeferredScreens(): Promise<DeferredScreens> {
  const screens = moduleStore.getState().screens ?? (await import('./deferredScreens'));
  moduleStore.setState({ screens });
  return screens;
}

/** Unlike React.lazy, it never suspends: a preloaded screen renders in the first commit. */
export function createDeferredScreen<Props extends object>(
  selectScreen: (screens: DeferredScreens) => ComponentType<Props>,
): FunctionComponent<Props> {
  return function DeferredScreen(props) {
    const screens = useDeferredScreens();
    if (screens) return createElement(selectScreen(screens), props);
    return (
      <ActivityIndicator
        accessibilityLabel="Memuat"
        size="large"
        color={colors.text}
        style={StyleSheet.absoluteFill}
      />
    );
  };
}

function useDeferredScreens(): DeferredScreens | undefined {
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    loadDeferredScreens().catch(showBoundary);
  }, [showBoundary]);
  return useStore(moduleStore, (state) => state.screens);
}
