import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getDefinition } from '@/activities/definitions';
import { createRounds } from '@/activityPlayer/createRounds';
import { layOutPlayer } from '@/activityPlayer/playerLayout';
import { getActivity, getUnitOfActivity } from '@/curriculum/catalog';
import { createStores } from '@/stores/createStores';
import { createRandom } from '@/utils/random';
import { solveRound } from '../scripts/content/solveRound';
import { createTestServices } from '../test/createTestServices';
import { audioMock } from '../test/expoAudioMock';
import { App } from './App';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const TICK_MS = 500;
const MAX_TICK_COUNT = 400;

async function advanceUntil(isReady) {
  for (let tickCount = 0; !isReady(); tickCount++) {
    if (tickCount === MAX_TICK_COUNT) throw new Error(`Timed out waiting for ${isReady}`);
    await act(() => jest.advanceTimersByTimeAsync(TICK_MS));
  }
}

async function pressWhenVisible(testId) {
  await advanceUntil(() => screen.queryByTestId(testId));
  fireEvent.press(screen.getByTestId(testId));
}

/** Calls the stage's gesture callbacks as the native handler does. */
async function followPath(path) {
  const { handlers } = getByGestureTestId('board-gesture');
  const createEvent = ([x, y], numberOfTouches) => ({
    changedTouches: [{ id: 0, x, y }],
    numberOfTouches,
  });
  await act(async () => {
    handlers.onTouchesDown(createEvent(path[0], 1));
    for (const point of path.slice(1)) handlers.onTouchesMove(createEvent(point, 1));
    handlers.onTouchesUp(createEvent(path.at(-1), 0), { fail: handlers.onFinalize });
    await jest.advanceTimersByTimeAsync(20);
  });
}

async function openActivity(activityId) {
  const { services, getLastSeed } = createTestServices();
  const unit = getUnitOfActivity(activityId);
  const stores = await createStores(services);
  stores.profiles
    .getState()
    .updateProfile(stores.profiles.getState().profileList.activeProfileId, { name: 'Sari' });
  const result = {
    startedAt: 0,
    activeMs: 0,
    correct: 5,
    wrong: 0,
    completed: true,
    confusions: [],
  };
  for (const earlierId of unit.activityIds.slice(0, unit.activityIds.indexOf(activityId))) {
    stores.progress.getState().recordAttempt({ ...result, activityId: earlierId }, unit);
  }
  await stores.storage.flushWrites();

  render(<App services={services} />);
  await pressWhenVisible(`subject-tile-${unit.subjectId}`);
  await pressWhenVisible(`unit-${unit.subjectId}-${unit.order}`);
  await advanceUntil(() => screen.queryByTestId('activity-stage'));

  const activity = getActivity(activityId);
  const definition = getDefinition(activity.type);
  const rounds = createRounds(activity, createRandom(getLastSeed()), false);
  const { stageRect } = layOutPlayer(Dimensions.get('window'), NO_INSETS);
  return {
    async solveRounds(roundCount = rounds.length) {
      for (const round of rounds.slice(0, roundCount)) {
        await advanceUntil(
          () => screen.queryByTestId('activity-stage')?.props['aria-busy'] === false,
        );
        for (const { state, action } of solveRound(definition, round)) {
          const layout = definition.layOutStage(round.item, state, stageRect);
          await followPath(definition.getPointerPath(layout, action));
        }
      }
    },
    async readStoredAttempts() {
      await act(() => jest.advanceTimersByTimeAsync(TICK_MS));
      const { attempts } = (await createStores(services)).progress.getState().progress;
      return attempts.filter((attempt) => attempt.activityId === activityId);
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  audioMock.reset();
});

test.each([
  ['choice', 'finish', 'baca.vowels.listen'],
  ...['error', 'noEvent'].flatMap((playbackMode) => [
    ['choice', playbackMode, 'pola.same.colors'],
    ['drag', playbackMode, 'hitung.to-three.carrots'],
    ['match', playbackMode, 'pola.same.animals'],
    ['count', playbackMode, 'hitung.to-three.chickens'],
    ['colour', playbackMode, 'pola.ab.beads'],
  ]),
])(
  'a %s activity is completed and stored with playbackMode %s',
  async (_type, playbackMode, activityId) => {
    audioMock.playbackMode = playbackMode;
    const { solveRounds, readStoredAttempts } = await openActivity(activityId);
    expect(screen.queryByTestId('narration-caption') === null).toBe(playbackMode === 'finish');

    await solveRounds();
    await advanceUntil(() => screen.queryByTestId('activity-result'));
    expect(screen.getByTestId('result-stars')).toHaveAccessibleName('3 bintang');
    expect(await readStoredAttempts()).toMatchObject([
      { completed: true, correct: 5, wrong: 0, stars: 3 },
    ]);
  },
);

test.each([
  [2, { completed: false, stars: 0 }],
  [5, { completed: true, stars: 3 }],
])('leaving after %i items stores one attempt: %o', async (roundCount, expectedAttempt) => {
  const { solveRounds, readStoredAttempts } = await openActivity('pola.same.animals');
  await solveRounds(roundCount);
  await pressWhenVisible('activity-exit');
  await advanceUntil(() => screen.queryByTestId('subject-map'));
  expect(await readStoredAttempts()).toMatchObject([{ ...expectedAttempt, correct: roundCount }]);
});
