// The only module that navigation loads with import(): Expo moves code that several async chunks
// share into the start-up bundle. Each require() delays a module's evaluation until it is called.
import type { ComponentType, PropsWithChildren } from 'react';
import type * as ambientAnimation from '@/components/AmbientAnimation';
import type * as catalog from '@/curriculum/catalog';
import type * as purchaseStore from '@/stores/purchaseStore';

export function loadAmbientAnimation(): typeof ambientAnimation.AmbientAnimation {
  return require('@/components/AmbientAnimation').AmbientAnimation;
}

export function loadCatalog(): typeof catalog {
  return require('@/curriculum/catalog');
}

export function loadPurchaseStore(): typeof purchaseStore {
  return require('@/stores/purchaseStore');
}

/** In preload order: what a child opens first comes first. */
const SCREEN_LOADERS = {
  SubjectMap: () => require('@/screens/child/SubjectMapScreen').SubjectMapScreen,
  Activity: () => require('@/screens/child/ActivityScreen').ActivityScreen,
  DailySession: () => require('@/screens/child/DailySessionScreen').DailySessionScreen,
  GameList: () => require('@/screens/child/GameListScreen').GameListScreen,
  Gallery: () => require('@/screens/child/GalleryScreen').GalleryScreen,
  Bookshelf: () => require('@/screens/child/BookshelfScreen').BookshelfScreen,
  Book: () => require('@/screens/child/BookScreen').BookScreen,
  TimeLimit: () => require('@/screens/child/TimeLimitScreen').TimeLimitScreen,
  ParentGate: () => require('@/screens/parent/ParentGate').ParentGate,
  ParentLock: () => require('@/screens/parent/ParentLockScreen').ParentLockScreen,
  ChildName: () => require('@/screens/parent/ChildNameScreen').ChildNameScreen,
  AddChild: () => require('@/screens/parent/AddChildScreen').AddChildScreen,
  TimeExtension: () => require('@/screens/parent/TimeExtensionScreen').TimeExtensionScreen,
  HomeActivities: () => require('@/screens/parent/HomeActivitiesScreen').HomeActivitiesScreen,
  LegalDocument: () => require('@/screens/parent/LegalDocumentScreen').LegalDocumentScreen,
  Licenses: () => require('@/screens/parent/LicensesScreen').LicensesScreen,
  MonthlyPacks: () => require('@/screens/parent/MonthlyPacksScreen').MonthlyPacksScreen,
  WorksheetList: () => require('@/screens/parent/WorksheetListScreen').WorksheetListScreen,
  WorksheetPreview: () => require('@/screens/parent/WorksheetPreviewScreen').WorksheetPreviewScreen,
  ParentHome: () => require('@/screens/parent/ParentHomeScreen').ParentHomeScreen,
  ParentTabs: () => require('./ParentTabNavigator').ParentTabNavigator,
};

export type DeferredScreenName = keyof typeof SCREEN_LOADERS;

export function loadScreen(name: DeferredScreenName): ComponentType<PropsWithChildren> {
  return SCREEN_LOADERS[name]();
}

/** The first screens would otherwise evaluate all of these in one task. */
const DEPENDENCY_LOADERS = [
  () => require('@/curriculum/baca'),
  () => require('@/curriculum/hitung'),
  () => require('@/curriculum/kelas1'),
  loadCatalog,
  () => require('@/data/words').getAllWords(),
  () => require('react-native-gesture-handler'),
  () => require('@/activities/definitions'),
];

/** Evaluates one module per task, so that touches are handled in between. */
export async function preloadScreens(): Promise<void> {
  for (const loadModule of [...DEPENDENCY_LOADERS, ...Object.values(SCREEN_LOADERS)]) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    loadModule();
  }
}
