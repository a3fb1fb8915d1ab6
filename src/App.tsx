import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from 'react-error-boundary';
import { ServicesContext } from '@/hooks/useServices';
import { useStoreHydration } from '@/hooks/useStoreHydration';
import { StoresContext } from '@/hooks/useStores';
import { RootNavigator } from '@/navigation/RootNavigator';
import { RecoveryScreen } from '@/screens/system/RecoveryScreen';
import { StorageNoticeScreen } from '@/screens/system/StorageNoticeScreen';
import type { Services } from '@/types/services';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts({ Lexend_500Medium, Lexend_700Bold });
  const { stores, failure, isLoading, retryHydration } = useStoreHydration(services);
  // After a font error the app runs with the system font.
  const isReady = (areFontsLoaded || fontError !== null) && Boolean(stores ?? failure);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      {isReady && failure && (
        <StorageNoticeScreen
          failure={failure}
          volumeMonitor={services.volumeMonitor}
          isRetrying={isLoading}
          onRetry={retryHydration}
        />
      )}
      {isReady && stores && (
        <ServicesContext value={services}>
          <StoresContext value={stores}>
            {/* The stores are outside the boundary, so a render error loses no progress. */}
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              <RootNavigator />
            </ErrorBoundary>
          </StoresContext>
        </ServicesContext>
      )}
    </SafeAreaProvider>
  );
}
