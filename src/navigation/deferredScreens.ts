// The only module that navigation loads with import(). Expo moves code that several async chunks
// share into the start-up bundle, so every screen after Child Home is re-exported here.
export { ActivityScreen } from '@/screens/child/ActivityScreen';
export { DailySessionScreen } from '@/screens/child/DailySessionScreen';
export { BookScreen } from '@/screens/child/BookScreen';
export { BookshelfScreen } from '@/screens/child/BookshelfScreen';
export { GalleryScreen } from '@/screens/child/GalleryScreen';
export { GameListScreen } from '@/screens/child/GameListScreen';
export { SubjectMapScreen } from '@/screens/child/SubjectMapScreen';
export { HomeActivitiesScreen } from '@/screens/parent/HomeActivitiesScreen';
export { LegalDocumentScreen } from '@/screens/parent/LegalDocumentScreen';
export { MonthlyPacksScreen } from '@/screens/parent/MonthlyPacksScreen';
export { ParentHomeScreen } from '@/screens/parent/ParentHomeScreen';
export { AddChildScreen } from '@/screens/parent/AddChildScreen';
export { LicensesScreen } from '@/screens/parent/LicensesScreen';
export { TimeExtensionScreen } from '@/screens/parent/TimeExtensionScreen';
export { TimeLimitScreen } from '@/screens/child/TimeLimitScreen';
export { WorksheetListScreen } from '@/screens/parent/WorksheetListScreen';
export { WorksheetPreviewScreen } from '@/screens/parent/WorksheetPreviewScreen';
export { openPurchaseStore } from '@/stores/purchaseStore';
export { ParentTabNavigator } from './ParentTabNavigator';
export { getAllUnits } from '@/curriculum/catalog';
