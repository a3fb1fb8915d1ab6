import { getUnitOfActivity, getUnits } from '@/curriculum/catalog';
import { getAllBooks } from '@/data/books';
import { EMPTY_PROGRESS } from '@/progress/progressDocument';
import { createRange } from '@/utils/array';
import { createActivityDriver } from '../support/activityDriver';
import { getActivityVariants } from '../support/activityVariants';
import { createFullProgress } from '../support/childFixtures';
import { getFirstSessionIds, playFirstSession } from '../support/dailySession';
import { test } from '../support/fixtures';
import { createProgress, openUnit } from '../support/openActivity';
import { createFamilyLaunch, TIME_LIMIT_LAUNCH, WELCOME_LAUNCH } from './launches';
import { runFuzzTest } from './runFuzzTest';
import { createOpener, SCREEN_OPENERS } from './screenOpeners';

const MIN_EVENT_COUNT = 10_000;
/** Random events leave the screen under test. After this many elsewhere, it is opened again. */
const MAX_OFF_SCREEN_EVENT_COUNT = 6;
const TIMER_MODES = ['real', 'accelerated'];
const FUZZ_SEED = Number(process.env.FUZZ_SEED ?? 1);
const INITIAL_COMPLETED_IDS = getUnits('hitung')[0].activityIds.slice(-1);
const PRODUCT_IDS = ['full', 'kelas1'];

function createMenuScenarios() {
  const launch = createFamilyLaunch({ progress: createProgress(INITIAL_COMPLETED_IDS) });
  const { home, gallery, colorings, bookshelf } = SCREEN_OPENERS;
  async function lastBook(page) {
    await bookshelf(page);
    await createOpener(`book-${getAllBooks().at(-1).slug}`, 'book-start-readAlone')(page);
  }
  const fullLaunch = createFamilyLaunch({
    progress: createFullProgress(),
    productIds: PRODUCT_IDS,
    isMuted: true,
  });
  return [
    { name: 'welcome', launch: WELCOME_LAUNCH, openScreen: home },
    { name: 'timeLimit', launch: TIME_LIMIT_LAUNCH, openScreen: home },
    ...Object.entries(SCREEN_OPENERS).map(([name, openScreen]) => ({
      name,
      launch,
      openScreen,
      isOpeningAccelerated: name === 'result',
    })),
    ...Object.entries({ home, gallery, colorings, lastBook }).map(([name, openScreen]) => ({
      name: `${name}, muted, after three years`,
      launch: fullLaunch,
      openScreen,
    })),
  ];
}

/** A child reaches these screens once per launch, so each has several short tests of one visit. */
function createFirstSessionScenarios() {
  async function stickerResult(page) {
    await SCREEN_OPENERS.dailySession(page);
    await (await createActivityDriver(page, getFirstSessionIds()[0])).finishActivity();
  }
  return Object.entries({ stickerResult, sessionEnd: playFirstSession }).flatMap(
    ([name, openScreen]) =>
      createRange(1, 2).map((visitNumber) => ({
        name: `${name}, visit ${visitNumber}`,
        launch: createFamilyLaunch({ progress: EMPTY_PROGRESS }),
        openScreen,
        eventsPerScreen: 40,
        maxOffScreenEventCount: Infinity,
        isOpeningAccelerated: true,
      })),
  );
}

function createActivityScenarios() {
  return getActivityVariants().map(({ name, activityId }) => {
    const unit = getUnitOfActivity(activityId);
    const precedingIds = unit.activityIds.slice(0, unit.activityIds.indexOf(activityId));
    return {
      name: `${name} activity`,
      launch: createFamilyLaunch({
        progress: createProgress([...INITIAL_COMPLETED_IDS, ...precedingIds]),
        productIds: unit.tier === 'free' ? [] : PRODUCT_IDS,
      }),
      openScreen: (page) => openUnit(page, unit),
    };
  });
}

const repeatableScenarios = [...createMenuScenarios(), ...createActivityScenarios()];
const eventsPerScreen = Math.ceil(
  MIN_EVENT_COUNT / repeatableScenarios.length / TIMER_MODES.length,
);
const scenarios = [...repeatableScenarios, ...createFirstSessionScenarios()].flatMap((scenario) =>
  TIMER_MODES.map((timerMode) => ({ ...scenario, timerMode })),
);

for (const [index, { name, timerMode, openScreen, ...options }] of scenarios.entries()) {
  test(`${name}, ${timerMode} timers, FUZZ_SEED=${FUZZ_SEED}`, async ({ page }) => {
    await runFuzzTest(page, {
      seed: FUZZ_SEED * scenarios.length + index,
      screenOpeners: [openScreen],
      eventsPerScreen,
      maxOffScreenEventCount: MAX_OFF_SCREEN_EVENT_COUNT,
      isAccelerated: timerMode === 'accelerated',
      ...options,
    });
  });
}
