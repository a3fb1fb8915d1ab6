import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import type { ProfileList } from '@/profiles/profileDocument';
import { getNamelessProfiles } from '@/profiles/profileList';
import { ChildHomeScreen } from '@/screens/child/ChildHomeScreen';
import { ChildPickerScreen } from '@/screens/child/ChildPickerScreen';
import { WelcomeScreen } from '@/screens/child/WelcomeScreen';
import { ChildNameScreen } from '@/screens/parent/ChildNameScreen';
import { ParentGate } from '@/screens/parent/ParentGate';
import { ParentLockScreen } from '@/screens/parent/ParentLockScreen';
import { StorageWarning } from '@/screens/system/StorageWarning';
import { colors } from '@/theme/tokens';
import type { ParentRouteParams, RootStackParamList } from '@/types/navigation';
import { createDeferredScreen, loadDeferredScreens } from './createDeferredScreen';
import { TimeLimitGate } from './TimeLimitGate';

const Stack = createNativeStackNavigator<RootStackParamList>();

const ActivityScreen = createDeferredScreen((screens) => screens.ActivityScreen);
const DailySessionScreen = createDeferredScreen((screens) => screens.DailySessionScreen);
const BookScreen = createDeferredScreen((screens) => screens.BookScreen);
const BookshelfScreen = createDeferredScreen((screens) => screens.BookshelfScreen);
const GalleryScreen = createDeferredScreen((screens) => screens.GalleryScreen);
const GameListScreen = createDeferredScreen((screens) => screens.GameListScreen);
const HomeActivitiesScreen = createDeferredScreen((screens) => screens.HomeActivitiesScreen);
const LegalDocumentScreen = createDeferredScreen((screens) => screens.LegalDocumentScreen);
const MonthlyPacksScreen = createDeferredScreen((screens) => screens.MonthlyPacksScreen);
const ParentHomeScreen = createDeferredScreen((screens) => screens.ParentHomeScreen);
const ParentTabNavigator = createDeferredScreen((screens) => screens.ParentTabNavigator);
const SubjectMapScreen = createDeferredScreen((screens) => screens.SubjectMapScreen);
const AddChildScreen = createDeferredScreen((screens) => screens.AddChildScreen);
const LicensesScreen = createDeferredScreen((screens) => screens.LicensesScreen);
const TimeExtensionScreen = createDeferredScreen((screens) => screens.TimeExtensionScreen);
const WorksheetListScreen = createDeferredScreen((screens) => screens.WorksheetListScreen);
const WorksheetPreviewScreen = createDeferredScreen((screens) => screens.WorksheetPreviewScreen);

const PARENT_ROUTES: Record<keyof ParentRouteParams, true> = {
  AddChild: true,
  ChildName: true,
  HomeActivities: true,
  LegalDocument: true,
  Licenses: true,
  MonthlyPacks: true,
  ParentHome: true,
  ParentTabs: true,
  TimeExtension: true,
  WorksheetList: true,
  WorksheetPreview: true,
};

/** The time limit replaces every other child route. The three players check it between attempts. */
const TIME_LIMIT_EXEMPT_ROUTES: readonly (keyof RootStackParamList)[] = [
  'Welcome',
  'ParentLock',
  'Activity',
  'Book',
  'DailySession',
];

/** Leaves the first screen time to draw its pictures. */
const PRELOAD_DELAY_MS = 300;

function getInitialRouteName({ profiles }: ProfileList): keyof RootStackParamList {
  if (getNamelessProfiles(profiles).length > 0) return 'Welcome';
  return profiles.length > 1 ? 'ChildPicker' : 'ChildHome';
}

export function RootNavigator() {
  const services = useServices();
  const stores = useStores();
  const { parentLock, audio } = stores;
  const [initialRouteName] = useState(() =>
    getInitialRouteName(stores.profiles.getState().profileList),
  );

  function finishStartup() {
    audio.startMusic();
    // After a failure, the next launch deletes the PDFs.
    services.printer.deleteDocuments().catch(() => {});
    loadDeferredScreens().then(
      ({ openPurchaseStore }) => openPurchaseStore(stores, services),
      // A screen that needs the module loads it again and reports the failure.
      () => {},
    );
  }

  return (
    <NavigationContainer
      initialState={{ routes: [{ name: initialRouteName }] }}
      documentTitle={{ enabled: false }}
      onReady={() => setTimeout(finishStartup, PRELOAD_DELAY_MS)}
    >
      <Stack.Navigator
        layout={({ state, children }) => (
          <DoubleTapGuard screenKey={state.routes[state.index]?.key}>{children}</DoubleTapGuard>
        )}
        screenOptions={{
          headerShown: false,
          // On iOS, a drag or a stroke near the edge would otherwise close the screen.
          gestureEnabled: false,
          contentStyle: { backgroundColor: colors.childPage },
        }}
        screenListeners={({ route }) => ({
          focus() {
            if (!(route.name in PARENT_ROUTES)) parentLock.getState().endUnlock();
          },
        })}
        screenLayout={({ route, children }) =>
          route.name in PARENT_ROUTES ? (
            <ParentGate>{children}</ParentGate>
          ) : (
            <>
              {TIME_LIMIT_EXEMPT_ROUTES.includes(route.name) ? (
                children
              ) : (
                <TimeLimitGate>{children}</TimeLimitGate>
              )}
              {route.name === 'ChildHome' && <StorageWarning />}
            </>
          )
        }
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="ChildPicker" component={ChildPickerScreen} />
        <Stack.Screen name="ChildHome" component={ChildHomeScreen} />
        <Stack.Screen name="ParentLock" component={ParentLockScreen} />
        <Stack.Screen name="ChildName" component={ChildNameScreen} />
        <Stack.Screen name="HomeActivities" component={HomeActivitiesScreen} />
        <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
        <Stack.Screen name="ParentHome" component={ParentHomeScreen} />
        <Stack.Screen name="ParentTabs" component={ParentTabNavigator} />
        <Stack.Screen name="AddChild" component={AddChildScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="TimeExtension" component={TimeExtensionScreen} />
        <Stack.Screen name="MonthlyPacks" component={MonthlyPacksScreen} />
        <Stack.Screen name="WorksheetList" component={WorksheetListScreen} />
        <Stack.Screen name="WorksheetPreview" component={WorksheetPreviewScreen} />
        <Stack.Screen name="DailySession" component={DailySessionScreen} />
        <Stack.Screen name="Bookshelf" component={BookshelfScreen} />
        <Stack.Screen name="Book" component={BookScreen} />
        <Stack.Screen name="Gallery" component={GalleryScreen} />
        <Stack.Screen name="GameList" component={GameListScreen} />
        <Stack.Screen name="SubjectMap" component={SubjectMapScreen} />
        <Stack.Screen name="Activity" component={ActivityScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
