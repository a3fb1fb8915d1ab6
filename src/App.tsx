import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Picture } from '@/components/Picture';

export function App() {
  useFonts({ Lexend_500Medium, Lexend_700Bold });
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppText variant="display">Kunang</AppText>
        <Picture pictureKey="ui_star" size={96} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
