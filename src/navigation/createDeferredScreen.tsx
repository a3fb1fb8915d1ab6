import { createElement, useEffect, type PropsWithChildren } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '@/theme/tokens';
import type { DeferredScreenName } from './deferredModules';
import { importDeferredModules, useDeferredModules } from './useDeferredModules';

/** Unlike React.lazy, it never suspends: a preloaded screen renders in the first commit. */
export function createDeferredScreen(name: DeferredScreenName) {
  return function DeferredScreen(props: PropsWithChildren) {
    const modules = useDeferredModules();
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      importDeferredModules().catch(showBoundary);
    }, [showBoundary]);

    if (modules) return createElement(modules.loadScreen(name), props);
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
