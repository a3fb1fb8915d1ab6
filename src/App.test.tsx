import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { CHECKPOINT_INTERVAL_MS } from '@/activityPlayer/useAttemptReport';
import { getBookActivityId } from '@/books/bookUnits';
import { getAllBooks } from '@/data/books';
import { getUsedSeconds } from '@/profiles/timeLimit';
import { getLocalDay } from '@/progress/localDay';
import {
  advanceTime,
  advanceUntil,
  emitAppState,
  launchApp,
  openRoute,
  pressButton,
} from '../test/appDriver';
import { audioMock } from '../test/expoAudioMock';
import { START_TIME } from '../test/progressFixtures';
import { readPages, skipDemonstration, solveRounds } from '../test/stageDriver';

const ACTIVITY_ID = 'pola.same.animals';
const [BOOK] = getAllBooks();
/** The audio mock is the same under both presets, so each preset covers one failure. */
const FAILING_PLAYBACK_MODE = Platform.select({ android: 'error', ios: 'noEvent' });

async function openActivity(activityId) {
  const app = await launchApp();
  await openRoute('Activity', { activityId });
  return app;
}

async function readUsage({ readStoredProgress }) {
  const progress = await readStoredProgress();
  return {
    attempts: progress.attempts,
    usedSeconds: getUsedSeconds(progress, getLocalDay(START_TIME)),
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  audioMock.reset();
});

test.each([
  ['choice', 'finish', 'baca.vowels.listen'],
  ['choice', FAILING_PLAYBACK_MODE, 'pola.same.colors'],
  ['drag', FAILING_PLAYBACK_MODE, 'hitung.to-three.carrots'],
  ['match', FAILING_PLAYBACK_MODE, 'pola.same.animals'],
  ['count', FAILING_PLAYBACK_MODE, 'hitung.to-three.chickens'],
  ['colour', FAILING_PLAYBACK_MODE, 'pola.ab.beads'],
])(
  'a %s activity is completed and stored with playbackMode %s',
  async (_type, playbackMode, activityId) => {
    audioMock.playbackMode = playbackMode;
    const { getLastSeed, readStoredProgress } = await openActivity(activityId);
    await advanceUntil(() => screen.queryByTestId('activity-stage'));
    expect(screen.queryByTestId('narration-caption') === null).toBe(playbackMode === 'finish');

    await solveRounds(activityId, getLastSeed());
    await advanceUntil(() => screen.queryByTestId('activity-result'));
    expect(screen.getByTestId('result-stars')).toHaveAccessibleName('3 bintang');
    expect((await readStoredProgress()).attempts).toMatchObject([
      { completed: true, correct: 5, wrong: 0, stars: 3 },
    ]);
  },
);

test.each([
  [2, { completed: false, stars: 0 }],
  [5, { completed: true, stars: 3 }],
])('leaving after %i items stores one attempt: %o', async (roundCount, expectedAttempt) => {
  const { getLastSeed, readStoredProgress } = await openActivity(ACTIVITY_ID);
  await skipDemonstration();
  await solveRounds(ACTIVITY_ID, getLastSeed(), roundCount);
  await pressButton('activity-exit');
  expect(screen.getByTestId('child-home')).toBeVisible();
  expect((await readStoredProgress()).attempts).toMatchObject([
    { ...expectedAttempt, correct: roundCount },
  ]);
});

test.each([ACTIVITY_ID, 'permainan.coloring-1.fish'])(
  'an open attempt at %s is stored on backgrounding, and leaving replaces it',
  async (activityId) => {
    const app = await openActivity(activityId);
    await advanceTime(4000);
    await emitAppState('background');
    await advanceTime(60_000);
    const attempts = [{ activityId, completed: false, stars: 0 }];
    expect(await readUsage(app)).toMatchObject({ attempts, usedSeconds: 4 });

    await emitAppState('active');
    await advanceTime(3000);
    await pressButton('activity-exit');
    expect(await readUsage(app)).toMatchObject({ attempts, usedSeconds: 7 });
  },
);

test('an open book is stored periodically, up to the cap on idle time', async () => {
  const app = await launchApp();
  await openRoute('Book', { slug: BOOK.slug });
  await pressButton('book-start-listen');
  const attempts = [{ activityId: getBookActivityId(BOOK), completed: false }];
  await advanceTime(CHECKPOINT_INTERVAL_MS);
  expect(await readUsage(app)).toMatchObject({ attempts, usedSeconds: 15 });
  await advanceTime(8 * CHECKPOINT_INTERVAL_MS);
  expect(await readUsage(app)).toMatchObject({ attempts, usedSeconds: 60 });
});

test('a book that passes the time limit can be finished, but not repeated', async () => {
  const app = await launchApp({
    children: [{ name: 'Sari', dailyLimitMinutes: 15 }],
    usedSeconds: 890,
  });
  await openRoute('Bookshelf');
  await pressButton(`book-${BOOK.slug}`);
  await pressButton('book-start-listen');
  await advanceTime(2 * CHECKPOINT_INTERVAL_MS);
  await readPages(BOOK);
  await solveRounds(getBookActivityId(BOOK), app.getLastSeed());
  const elapsedSeconds = (Date.now() - START_TIME) / 1000;
  await advanceUntil(() => screen.queryByTestId('activity-result'));
  expect(screen.queryByTestId('result-repeat')).toBeNull();
  await pressButton('result-continue');
  expect(screen.getByTestId('time-limit-screen')).toBeVisible();
  expect(screen.queryByTestId('bookshelf')).toBeNull();

  const { attempts, usedSeconds } = await readUsage(app);
  expect(attempts.slice(1)).toMatchObject([{ activityId: getBookActivityId(BOOK), stars: 3 }]);
  expect(Math.abs(usedSeconds - 890 - elapsedSeconds)).toBeLessThan(1);
});

test('unmounting the app releases its audio players', async () => {
  await launchApp();
  await advanceUntil(() => audioMock.getLivePlayers().length > 0);
  screen.unmount();
  expect(audioMock.getLivePlayers()).toEqual([]);
});
