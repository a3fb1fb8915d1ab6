import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { TextButton } from '@/components/TextButton';
import { getRootDirectory } from '@/services/nativeFileStorage';
import { KEY_PREFIX } from '@/storage/documentLocation';
import { FILE_KEY_PREFIX } from '../browserFileStorage';
import { ControlSection } from './ControlSection';

async function deleteAppData() {
  if (Platform.OS !== 'web' && getRootDirectory().exists) getRootDirectory().delete();
  for (const key of await AsyncStorage.getAllKeys()) {
    if (key.startsWith(KEY_PREFIX) || key.startsWith(FILE_KEY_PREFIX))
      await AsyncStorage.removeItem(key);
  }
}

export function ReinstallSection({ onRestart }: { onRestart: () => void }) {
  return (
    <ControlSection
      title="Reinstall"
      description="Deletes everything that the app has stored, backups included. Dev settings are kept."
    >
      <TextButton
        variant="secondary"
        label="Delete app data and restart"
        onPress={() => void deleteAppData().then(onRestart)}
        testID="dev-reinstall"
      />
    </ControlSection>
  );
}
