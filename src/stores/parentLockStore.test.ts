import { millisecondsInDay } from 'date-fns/constants';
import { getExpectedAnswer } from '@/parentLock/lockPrompt';
import { createDocumentStorage } from '@/storage/documentStorage';
import { createTestServices } from '../../test/createTestServices';
import { createParentLockStore } from './parentLockStore';

jest.useFakeTimers();

let device;
let store;

async function restartApp() {
  await jest.advanceTimersByTimeAsync(0);
  // Drops the timers of the previous launch and keeps the time.
  jest.useFakeTimers({ now: Date.now() });
  store = await createParentLockStore(createDocumentStorage(device.services), device.services);
}

function submitCorrectAnswer() {
  const { submitAnswer, prompt } = store.getState();
  return submitAnswer(getExpectedAnswer(prompt));
}

function submitWrongAnswers(count) {
  for (let index = 0; index < count; index++) store.getState().submitAnswer(1);
}

function expectCooldownToEndAfter(durationMs) {
  jest.advanceTimersByTime(durationMs - 1);
  expect(submitCorrectAnswer()).toBe(false);
  jest.advanceTimersByTime(1);
  expect(store.getState()).toMatchObject({ cooldownSeconds: 0, failureCount: 0 });
  expect(submitCorrectAnswer()).toBe(true);
}

beforeEach(async () => {
  device = createTestServices();
  await restartApp();
});

test('a correct answer unlocks and clears the failures, until the next launch', async () => {
  submitWrongAnswers(2);
  submitCorrectAnswer();
  expect(store.getState()).toMatchObject({ isUnlocked: true, failureCount: 0 });
  await restartApp();
  expect(store.getState()).toMatchObject({ isUnlocked: false, failureCount: 0 });
});

test('three wrong answers block even the correct answer for 30 s', () => {
  submitWrongAnswers(3);
  expectCooldownToEndAfter(30_000);
});

test('failures and the cooldown survive a restart', async () => {
  submitWrongAnswers(2);
  await restartApp();
  submitWrongAnswers(1);
  jest.advanceTimersByTime(10_500);
  await restartApp();
  expectCooldownToEndAfter(19_500);
});

test.each([15_000, millisecondsInDay])(
  'a clock moved back by %i ms does not extend the cooldown',
  (offsetMs) => {
    submitWrongAnswers(3);
    jest.advanceTimersByTime(20_000);
    device.shiftClock(-offsetMs);
    expectCooldownToEndAfter(10_000);
  },
);

test('after a restart with the clock moved back, at most 30 s remain in total', async () => {
  submitWrongAnswers(3);
  device.shiftClock(-millisecondsInDay);
  await restartApp();
  jest.advanceTimersByTime(20_000);
  await restartApp();
  expectCooldownToEndAfter(10_000);
});

test('the cooldown also elapses while the app is closed', async () => {
  submitWrongAnswers(3);
  device.shiftClock(30_000);
  await restartApp();
  expect(submitCorrectAnswer()).toBe(true);
});
