import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';
import { App } from '@/App';
import { emitAppState, launchApp, passParentLock, pressButton } from '../../test/appDriver';
import { createTestServices } from '../../test/createTestServices';

jest.useFakeTimers();

test('a first run that is interrupted by backgrounding locks again, then stores the name', async () => {
  const { services, entries } = createTestServices();
  render(<App services={services} />);
  await pressButton('welcome-start');
  await passParentLock();
  fireEvent.changeText(screen.getByTestId('name-input'), 'sari');

  await emitAppState('inactive');
  expect(screen.getByTestId('name-input')).toBeVisible();
  await emitAppState('background');
  await emitAppState('active');
  expect(screen.queryByTestId('name-input')).toBeNull();

  await passParentLock();
  await pressButton('name-submit');
  expect(screen.getByTestId('child-home')).toHaveTextContent(/Sari/);
  expect(entries.get('kunang.profiles')).toContain('"name":"Sari"');
});

test('the name form ends above the keyboard, and scrolls when an error makes it taller', async () => {
  const { openParentRoute } = await launchApp();
  await openParentRoute('ChildName');
  const layout = { x: 0, y: 0, width: 360, height: 640 };
  const keyboardEvent = { endCoordinates: { screenY: 340, height: 300 } };
  await act(async () => {
    screen.getByTestId('name-screen').props.onLayout({ persist() {}, nativeEvent: { layout } });
    DeviceEventEmitter.emit('keyboardWillShow', keyboardEvent);
    DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent);
  });
  expect(screen.getByTestId('name-screen')).toHaveStyle({ paddingBottom: 300 });

  const { scrollToEnd } = screen.UNSAFE_getByType(ScrollView).instance;
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'contentSizeChange');
  expect(scrollToEnd).toHaveBeenCalledTimes(1);
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide'));
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'contentSizeChange');
  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

test('returning to a child screen ends the unlock', async () => {
  const { stores } = await launchApp({ children: [] });
  await pressButton('welcome-start');
  await passParentLock();
  expect(stores.parentLock.getState().isUnlocked).toBe(true);
  await pressButton('name-screen-back');
  expect(stores.parentLock.getState().isUnlocked).toBe(false);
});

test('a purchase sheet that backgrounds the app keeps the unlock', async () => {
  const { services } = createTestServices();
  let closeSheet;
  services.billing = {
    ...services.billing,
    getProducts: async () => ({
      status: 'ok',
      value: [{ productId: 'full', displayPrice: 'Rp1' }],
    }),
    purchase: () => new Promise((resolve) => (closeSheet = resolve)),
  };
  services.purchaseVerifier = {
    verifyReceipt: async () => ({ status: 'active', expiresAt: null }),
  };
  render(<App services={services} />);
  await pressButton('welcome-start');
  await passParentLock();
  fireEvent.changeText(screen.getByTestId('name-input'), 'Sari');
  await pressButton('name-submit');
  await pressButton('parent-button');
  await passParentLock();
  await pressButton('parent-link-store');
  await pressButton('purchase-full');

  await emitAppState('background');
  await emitAppState('active');
  const receipt = { store: 'google', productId: 'full', token: 'token' };
  await act(async () => closeSheet({ status: 'ok', value: receipt }));
  expect(screen.getByTestId('owned-full')).toBeVisible();

  await emitAppState('background');
  expect(screen.queryByTestId('owned-full')).toBeNull();
});
