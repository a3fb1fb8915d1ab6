import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';
import { getAllBooks } from '@/data/books';
import {
  advanceTime,
  advanceUntil,
  emitAppState,
  getNavigation,
  launchApp,
  openRoute,
  passParentLock,
  pressButton,
} from '../../test/appDriver';
import { START_TIME } from '../../test/progressFixtures';
import { DIALOG_CASES, ROUTE_CASES } from '../../test/screenCases';
import { readPages, skipDemonstration, solveRounds } from '../../test/stageDriver';

const ACTIVITY_ID = 'pola.same.colors';
const [BOOK] = getAllBooks();
const exitApp = jest.spyOn(BackHandler, 'exitApp');

/** Android sends the press to the topmost Modal's window, or else to React Native's BackHandler. */
function pressSystemBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return act(async () =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

const getRouteNames = () =>
  getNavigation()
    .getState()
    .routes.map(({ name }) => name);

async function openBookPages() {
  await openRoute('Book', { slug: BOOK.slug });
  await pressButton('book-start-listen');
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  exitApp.mockClear();
});

test('back closes every route without an open attempt, and leaves the app from Child Home', async () => {
  const { stores, openParentRoute } = await launchApp();
  for (const [routeName, { testID, params, isParent }] of ROUTE_CASES) {
    if (testID === 'activity-player' || routeName === 'ChildHome') continue;
    await (isParent ? openParentRoute : openRoute)(routeName, params);
    expect(getRouteNames()).toEqual(['ChildHome', routeName]);
    await pressSystemBack();
    expect(getRouteNames()).toEqual(['ChildHome']);
    expect(stores.parentLock.getState().isUnlocked).toBe(false);
  }
  expect(exitApp).not.toHaveBeenCalled();
  await pressSystemBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test.each([
  ['an activity', 'activity-exit', () => openRoute('Activity', { activityId: ACTIVITY_ID })],
  ['the daily session', 'activity-exit', () => openRoute('DailySession')],
  ["a book's pages", 'book-exit', openBookPages],
  ["a book's questions", 'activity-exit', () => openBookPages().then(() => readPages(BOOK))],
])(
  'in %s, back only outlines %s, which records one attempt',
  async (_title, exitTestID, openPlayer) => {
    const { stores, readStoredProgress } = await launchApp();
    await openPlayer();
    for (let pressCount = 0; pressCount < 3; pressCount++) await pressSystemBack();
    expect(screen.getByTestId('exit-hint')).toBeVisible();
    expect(exitApp).not.toHaveBeenCalled();
    expect(stores.progress.getState().progress.attempts).toEqual([]);
    await advanceTime(2000);
    expect(screen.queryByTestId('exit-hint')).toBeNull();

    await pressButton(exitTestID);
    expect(getRouteNames()).toEqual(['ChildHome']);
    expect((await readStoredProgress()).attempts).toMatchObject([{ completed: false }]);
  },
);

test('back closes the result and its sticker celebration, and keeps the one attempt', async () => {
  const { getLastSeed, readStoredProgress } = await launchApp();
  await openRoute('Activity', { activityId: ACTIVITY_ID });
  await skipDemonstration();
  await solveRounds(ACTIVITY_ID, getLastSeed());
  await advanceUntil(() => screen.queryByTestId('result-stickers'));
  await pressSystemBack();
  expect(getRouteNames()).toEqual(['ChildHome']);
  expect((await readStoredProgress()).attempts).toMatchObject([
    { stars: 3, stickerIds: [expect.any(String)] },
  ]);
});

test.each(DIALOG_CASES)('back closes %s and keeps its screen', async (testID, openDialog) => {
  await openDialog();
  const routeNames = getRouteNames();
  expect(screen.getByTestId(testID)).toBeVisible();
  await pressSystemBack();
  expect(screen.queryByTestId(testID)).toBeNull();
  expect(getRouteNames()).toEqual(routeNames);
  expect(exitApp).not.toHaveBeenCalled();
});

test('after backgrounding, back reveals no parent screen', async () => {
  const { openParentRoute } = await launchApp();
  const parentCases = ROUTE_CASES.filter(([, { isParent }]) => isParent);
  for (const [routeName, { params }] of parentCases) await openParentRoute(routeName, params);
  await emitAppState('background');
  await emitAppState('active');
  for (const [, { testID }] of parentCases.reverse()) {
    expect(screen.getByTestId('parent-lock')).toBeVisible();
    expect(screen.queryByTestId(testID)).toBeNull();
    await pressSystemBack();
  }
  expect(getRouteNames()).toEqual(['ChildHome']);
});

test('back does not clear the cooldown of the lock', async () => {
  await launchApp();
  await pressButton('parent-button');
  for (let failureCount = 0; failureCount < 3; failureCount++) {
    await pressButton('parent-lock-key-1');
    await pressButton('parent-lock-submit');
    await pressSystemBack();
    await pressButton('parent-button');
  }
  expect(screen.getByTestId('parent-lock-cooldown')).toBeVisible();
});

test('at the time limit, back reveals no child screen', async () => {
  const { openParentRoute } = await launchApp({
    children: [{ name: 'Sari', dailyLimitMinutes: 15 }],
    usedSeconds: 900,
  });
  const limitedCases = ROUTE_CASES.filter(([, { isTimeLimited }]) => isTimeLimited);
  for (const [routeName, { params }] of limitedCases) await openRoute(routeName, params);
  await openParentRoute('TimeExtension');
  while (getRouteNames().length > 1) {
    await pressSystemBack();
    expect(screen.getByTestId('time-limit-screen')).toBeVisible();
  }
});

test.each(['ChildName', 'AddChild'])(
  'on %s, back asks before it discards a typed name',
  async (routeName) => {
    const { stores, openParentRoute } = await launchApp();
    await openParentRoute(routeName);
    fireEvent.changeText(screen.getByTestId('name-input'), 'Rafi');
    await pressSystemBack();
    expect(screen.getByTestId('name-discard-cancel')).toBeVisible();
    await pressSystemBack();
    expect(screen.getByTestId('name-input')).toHaveDisplayValue('Rafi');

    await pressSystemBack();
    await pressButton('name-discard-confirm');
    expect(getRouteNames()).toEqual(['ChildHome']);
    expect(stores.profiles.getState().profileList.profiles).toMatchObject([{ name: 'Sari' }]);
  },
);

test('back returns a first run to Welcome, and cannot reopen a completed one', async () => {
  await launchApp({ children: [] });
  await pressButton('welcome-start');
  await pressSystemBack();
  await pressButton('welcome-start');
  await passParentLock();
  await pressSystemBack();
  expect(getRouteNames()).toEqual(['Welcome']);

  await pressButton('welcome-start');
  await passParentLock();
  fireEvent.changeText(screen.getByTestId('name-input'), 'Sari');
  await pressButton('name-submit');
  await pressSystemBack();
  expect(getRouteNames()).toEqual(['ChildHome']);
  expect(exitApp).toHaveBeenCalledTimes(1);
});
