import { createStore, useStore } from 'zustand';
import type * as deferredModules from './deferredModules';

type DeferredModules = typeof deferredModules;

const moduleStore = createStore<{ modules?: DeferredModules }>(() => ({}));

export async function importDeferredModules(): Promise<DeferredModules> {
  const modules = moduleStore.getState().modules ?? (await import('./deferredModules'));
  moduleStore.setState({ modules });
  return modules;
}

/** Undefined until `importDeferredModules` has resolved. */
export function useDeferredModules(): DeferredModules | undefined {
  return useStore(moduleStore, (state) => state.modules);
}
