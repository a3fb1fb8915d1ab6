import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { App } from '@/App';
import { spellNumber } from '@/data/numberWords';
import { ServicesContext } from '@/hooks/useServices';
import { StoresContext } from '@/hooks/useStores';
import { createStores } from '@/stores/createStores';
import { createRange } from '@/utils/array';
import { createTestServices } from '../../test/createTestServices';
import { RootNavigator } from './RootNavigator';

jest.useFakeTimers();

const DIGIT_WORDS = createRange(0, 9).map(spellNumber);

async function pressButton(testID) {
  const button = await screen.findByTestId(testID);
  await act(async () => fireEvent.press(button));
}

async function passParentLock() {
  const { props } = await screen.findByTestId('parent-lock-prompt');
  const [multiplier, multiplicand] = props.children
    .split(' kali ')
    .map((word) => DIGIT_WORDS.indexOf(word));
  for (const digit of String(multiplier * multiplicand))
    await pressButton(`parent-lock-key-${digit}`);
  await pressButton('parent-lock-submit');
}

function emitAppState(appState) {
  return act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState);
  });
}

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

test('returning to a child screen ends the unlock', async () => {
  const { services } = createTestServices();
  const stores = await createStores(services);
  render(
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <ErrorBoundary fallback={null}>
          <RootNavigator />
        </ErrorBoundary>
      </StoresContext>
    </ServicesContext>,
  );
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
