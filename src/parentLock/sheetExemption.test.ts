import { createSheetExemption } from './sheetExemption';

jest.useFakeTimers();

let exemption;

beforeEach(() => {
  exemption = createSheetExemption({ getTime: () => Date.now() });
});

/** Returns whether the unlock survives `durationMs` in the background. */
function simulateBackground(durationMs) {
  const isExemptAfterExit = exemption.recordTransition(false);
  jest.setSystemTime(Date.now() + durationMs);
  return exemption.recordTransition(true) && isExemptAfterExit;
}

test.each([
  [120_000, true],
  [120_001, false],
  [-1, false],
])('a return after %d ms keeps the unlock: %s; a second one never does', (durationMs, expected) => {
  void exemption.runSystemSheet(() => new Promise(() => {}));
  expect(simulateBackground(durationMs)).toBe(expected);
  expect(simulateBackground(1)).toBe(false);
});

test('a sheet that closed or failed exempts nothing', async () => {
  expect(await exemption.runSystemSheet(async () => 'closed')).toBe('closed');
  expect(simulateBackground(1)).toBe(false);
  await expect(exemption.runSystemSheet(() => Promise.reject(new Error()))).rejects.toThrow();
  expect(simulateBackground(1)).toBe(false);
});

test.each([
  [2999, true],
  [3000, false],
])('with resolvesOnOpen, backgrounding %d ms later is exempt: %s', async (delayMs, expected) => {
  await exemption.runSystemSheet(async () => {}, { resolvesOnOpen: true });
  jest.advanceTimersByTime(delayMs);
  expect(simulateBackground(60_000)).toBe(expected);
});
