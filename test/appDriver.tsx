import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '@/App';
import { getUnits } from '@/curriculum/catalog';
import { AVATAR_IDS } from '@/data/avatars';
import { spellNumber } from '@/data/numberWords';
import * as storesModule from '@/stores/createStores';
import { createRange } from '@/utils/array';
import { createTestServices } from './createTestServices';
import { createAttemptResult } from './progressFixtures';

// Drives the whole app under a phone preset. Every function needs Jest's fake timers.

const TICK_MS = 500;
const MAX_TICK_COUNT = 400;
const DIGIT_WORDS = createRange(0, 9).map(spellNumber);

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function advanceUntil(isReady) {
  for (let tickCount = 0; !isReady(); tickCount++) {
    if (tickCount === MAX_TICK_COUNT) throw new Error(`Timed out waiting for ${isReady}`);
    await advanceTime(TICK_MS);
  }
}

/**
 * An empty `children` starts the first run. The last child is active and, if `usedSeconds` is set,
 * has completed the first Baca activity in that time today.
 */
export async function launchApp({ children = [{ name: 'Sari' }], usedSeconds = 0 } = {}) {
  const testServices = createTestServices();
  const { services } = testServices;
  const stores = await storesModule.createStores(services);
  const { addProfile, updateProfile } = stores.profiles.getState();
  for (const [index, child] of children.entries()) {
    if (index === 0) updateProfile('child1', child);
    else await addProfile({ avatarId: AVATAR_IDS[index], ...child });
  }
  if (usedSeconds > 0) {
    const [unit] = getUnits('baca');
    const result = createAttemptResult({
      activityId: unit.activityIds[0],
      activeMs: usedSeconds * 1000,
    });
    stores.progress.getState().recordAttempt(result, unit);
  }

  jest.spyOn(storesModule, 'createStores').mockResolvedValueOnce(stores);
  render(<App services={services} />);
  await advanceTime(0);

  async function readStoredProgress() {
    await advanceTime(0);
    return (await storesModule.createStores(services)).progress.getState().progress;
  }

  /** Skips the lock's number pad. */
  async function openParentRoute(routeName, params) {
    act(() => stores.parentLock.setState({ isUnlocked: true }));
    await openRoute(routeName, params);
  }

  return { ...testServices, stores, readStoredProgress, openParentRoute };
}

/** The `navigation` prop of the first route in the root stack. */
export function getNavigation() {
  const [scene] = screen.UNSAFE_root.findAll(({ props }) => props.navigation && props.route, {
    deep: false,
  });
  return scene.props.navigation;
}

export function openRoute(routeName, params) {
  return act(async () => getNavigation().navigate(routeName, params));
}

export async function pressButton(testID) {
  const button = screen.queryByTestId(testID) ?? (await screen.findByTestId(testID));
  await act(async () => fireEvent.press(button));
}

export async function passParentLock() {
  const { props } = await screen.findByTestId('parent-lock-prompt');
  const [multiplier, multiplicand] = props.children
    .split(' kali ')
    .map((word) => DIGIT_WORDS.indexOf(word));
  for (const digit of String(multiplier * multiplicand))
    await pressButton(`parent-lock-key-${digit}`);
  await pressButton('parent-lock-submit');
}

export function emitAppState(appState) {
  return act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState);
  });
}
