import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { DevApp } from './DevApp';
import { devServices } from './devServices';
import { DEV_SETTINGS_KEY } from './devSettings';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('@/App', () => ({ App: () => null }));
jest.useFakeTimers();

test('on a phone, four fingers open the controls, and a reinstall keeps only dev settings', async () => {
  const { keyValueStorage, fileStorage } = devServices;
  await keyValueStorage.setItem('kunang.profiles', '{}');
  await fileStorage.writeText('backups/profiles.json', '{}');
  render(<DevApp />);

  const root = await screen.findByTestId('dev-phone-root');
  fireEvent(root, 'touchStart', { nativeEvent: { touches: Array(2) } });
  expect(screen.queryByTestId('dev-controls')).toBeNull();
  fireEvent(root, 'touchStart', { nativeEvent: { touches: Array(4) } });
  fireEvent.press(screen.getByTestId('dev-mute'));
  fireEvent.press(screen.getByTestId('dev-reinstall'));

  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
  expect(await AsyncStorage.getAllKeys()).toEqual([DEV_SETTINGS_KEY]);
  expect(await fileStorage.readText('backups/profiles.json')).toBeNull();
});
