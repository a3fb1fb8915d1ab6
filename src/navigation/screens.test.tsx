import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal, Pressable, Switch, TextInput, View } from 'react-native';
import { App } from '@/App';
import { SESSION_LENGTH } from '@/dailySession/selectSessionActivity';
import { getAllBooks } from '@/data/books';
import { ActivityAttempt } from '@/screens/child/activity/ActivityAttempt';
import { PARENT_TABS } from '@/screens/parent/parentTabs';
import { getActivityVariants } from '../../e2e/support/activityVariants';
import {
  advanceTime,
  advanceUntil,
  getNavigation,
  launchApp,
  openRoute,
  pressButton,
} from '../../test/appDriver';
import { createTestServices } from '../../test/createTestServices';
import { findRenderErrors } from '../../test/findRenderErrors';
import { START_TIME } from '../../test/progressFixtures';
import { DIALOG_CASES, ROUTE_CASES, TAB_CASES } from '../../test/screenCases';
import { skipDemonstration, solveRounds } from '../../test/stageDriver';

const getNames = (cases) => cases.map(([name]) => name).sort();

function expectScreen(testID, content) {
  const { queryAllByText, queryAllByLabelText } = within(screen.getByTestId(testID));
  const matches = [queryAllByText, queryAllByLabelText].flatMap((queryAll) =>
    queryAll(content, { exact: false }),
  );
  expect(matches.length).toBeGreaterThan(0);
  expect(findRenderErrors(screen.toJSON())).toEqual([]);
}

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

test('findRenderErrors reports each kind of error', () => {
  render(
    <View>
      {0}
      <Pressable testID="button" onPress={() => {}} />
      <Switch testID="switch" />
      <TextInput testID="input" />
    </View>,
  );
  expect(findRenderErrors(screen.toJSON())).toEqual([
    '"0" is in View, not in Text',
    'View "button" has no role',
    'View "button" has no label',
    expect.stringContaining('"switch" has no label'),
    'TextInput "input" has no label',
  ]);
});

test('every route and tab has a case', async () => {
  await launchApp();
  expect(getNames(ROUTE_CASES)).toEqual([...getNavigation().getState().routeNames].sort());
  expect(getNames(TAB_CASES)).toEqual(PARENT_TABS.map(({ name }) => name).sort());
});

test.each(ROUTE_CASES)('the route %s renders', async (routeName, routeCase) => {
  const { testID, content, params, isParent } = routeCase;
  const { openParentRoute } = await launchApp();
  await (isParent ? openParentRoute : openRoute)(routeName, params);
  expectScreen(testID, content);
});

test.each(TAB_CASES)('the tab %s renders', async (tabName, { testID, content }) => {
  const { openParentRoute } = await launchApp({
    children: [{ name: 'Budi' }, { name: 'Sari', dailyLimitMinutes: 30 }],
    usedSeconds: 120,
  });
  await openParentRoute('ParentTabs', { screen: tabName });
  expectScreen(testID, content);
});

test.each(getActivityVariants())(
  'a $name activity renders and accepts an answer',
  async ({ activityId }) => {
    const { getLastSeed } = await launchApp();
    await openRoute('Activity', { activityId });
    expectScreen('activity-player', 'Dengarkan lagi');
    await skipDemonstration();
    expectScreen('activity-player', 'Kembali');
    await solveRounds(activityId, getLastSeed(), 1);
    await advanceUntil(() => screen.getByTestId('progress-dots').props['aria-valuenow'] === 1);
    expect(findRenderErrors(screen.toJSON())).toEqual([]);
  },
);

test.each(DIALOG_CASES)('the dialog %s renders', async (testID, openDialog) => {
  await openDialog();
  expect(within(screen.getByTestId(testID)).getAllByRole('button')).not.toEqual([]);
  expect(findRenderErrors(screen.toJSON())).toEqual([]);
});

test('a second dialog waits until the first is closed', async () => {
  const { stores, openParentRoute } = await launchApp();
  await openParentRoute('ParentTabs', { screen: 'Settings' });
  await pressButton('reset-progress');
  act(() => stores.storage.status.setState({ hasFailingWrite: true }));
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  await pressButton('deletion-cancel');
  expectScreen('storage-warning', 'data belum tersimpan');
});

test("the daily session's results and end render", async () => {
  const { stores } = await launchApp({ usedSeconds: 60 });
  const [attempt] = stores.progress.getState().progress.attempts;
  await openRoute('DailySession');
  for (let index = 0; index < SESSION_LENGTH; index++) {
    fireEvent(screen.UNSAFE_getByType(ActivityAttempt), 'finish', attempt);
    expectScreen('activity-result', '3 bintang dan 1 stiker');
    await pressButton('result-continue');
  }
  expectScreen('session-end', `${3 * SESSION_LENGTH} bintang`);
});

test('a book page renders', async () => {
  const [{ slug, pages }] = getAllBooks();
  await launchApp();
  await openRoute('Book', { slug });
  await pressButton('book-start-listen');
  expectScreen('book-page-0', pages[0].text.split(' ')[0]);
});

test('the other gallery tabs render', async () => {
  await launchApp({ usedSeconds: 60 });
  await openRoute('Gallery');
  await pressButton('gallery-tab-challenges');
  expectScreen('gallery', 'bintang');
  await pressButton('gallery-tab-colorings');
  expectScreen('gallery', 'warna');
});

test('the time limit screen renders', async () => {
  await launchApp({ children: [{ name: 'Sari', dailyLimitMinutes: 15 }], usedSeconds: 900 });
  expectScreen('time-limit-screen', 'Sampai besok!');
});

test('the recovery screen replaces a screen that throws, and returns to Child Home', async () => {
  await launchApp();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openRoute('Activity', { activityId: 'unknown' });
  consoleError.mockRestore();
  expectScreen('recovery-screen', 'mulai lagi');
  await pressButton('recovery-home');
  expectScreen('child-home', 'Sari');
});

test('the storage notice names a read error, and after a retry a newer schemaVersion', async () => {
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { services, entries, failingOperations } = createTestServices();
  entries.set('kunang.profiles', JSON.stringify({ schemaVersion: 99, data: {} }));
  failingOperations.add('getItem');
  render(<App services={services} />);
  await advanceTime(0);
  expectScreen('storage-notice', 'Data belum bisa dibuka');
  failingOperations.clear();
  await pressButton('storage-notice-retry');
  expectScreen('storage-notice', 'Kunang perlu diperbarui');
  consoleWarn.mockRestore();
});
