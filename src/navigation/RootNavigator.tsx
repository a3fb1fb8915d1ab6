import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType } from 'react';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import type { ProfileList } from '@/profiles/profileDocument';
import { getNamelessProfiles } from '@/profiles/profileList';
import { ChildHomeScreen } from '@/screens/child/ChildHomeScreen';
import { ChildPickerScreen } from '@/screens/child/ChildPickerScreen';
import { WelcomeScreen } from '@/screens/child/WelcomeScreen';
import { StorageWarning } from '@/screens/system/StorageWarning';
import { colors } from '@/theme/tokens';
import type { ParentRouteParams, RootStackParamList } from '@/types/navigation';
import { AmbientAnimationProvider } from './AmbientAnimationProvider';
import { createDeferredScreen } from './createDeferredScreen';
import { TimeLimitGate } from './TimeLimitGate';
import { importDeferredModules } from './useDeferredModules';

const Stack = createNativeStackNavigator<RootStackParamList>();

const ParentGate = createDeferredScreen('ParentGate');

const SCREENS: Record<keyof RootStackParamList, ComponentType> = {
  Welcome: WelcomeScreen,
  ChildPicker: ChildPickerScreen,
  ChildHome: ChildHomeScreen,
  Activity: createDeferredScreen('Activity'),
  AddChild: createDeferredScreen('AddChild'),
  Book: createDeferredScreen('Book'),
  Bookshelf: createDeferredScreen('Bookshelf'),
  ChildName: createDeferredScreen('ChildName'),
  DailySession: createDeferredScreen('DailySession'),
  Gallery: createDeferredScreen('Gallery'),
  GameList: createDeferredScreen('GameList'),
  HomeActivities: createDeferredScreen('HomeActivities'),
  LegalDocument: createDeferredScreen('LegalDocument'),
  Licenses: createDeferredScreen('Licenses'),
  MonthlyPacks: createDeferredScreen('MonthlyPacks'),
  ParentHome: createDeferredScreen('ParentHome'),
  ParentLock: createDeferredScreen('ParentLock'),
  ParentTabs: createDeferredScreen('ParentTabs'),
  SubjectMap: createDeferredScreen('SubjectMap'),
  TimeExtension: createDeferredScreen('TimeExtension'),
  WorksheetList: createDeferredScreen('WorksheetList'),
  WorksheetPreview: createDeferredScreen('WorksheetPreview'),
};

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
    importDeferredModules()
      .then(async ({ preloadScreens, loadPurchaseStore }) => {
        loadPurchaseStore().openPurchaseStore(stores, services);
        await preloadScreens();
      })
      // A screen that needs a module loads it again and reports the failure.
      .catch(() => {});
  }

  return (
    <NavigationContainer
      initialState={{ routes: [{ name: initialRouteName }] }}
      documentTitle={{ enabled: false }}
      onReady={() => setTimeout(finishStartup, PRELOAD_DELAY_MS)}
    >
      <Stack.Navigator
        layout={({ state, children }) => (
          <DoubleTapGuard screenKey={state.routes[state.index]?.key}>
            <AmbientAnimationProvider>{children}</AmbientAnimationProvider>
          </DoubleTapGuard>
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
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name as keyof RootStackParamList} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
