import { getUnitOfActivity, getUnits } from '@/curriculum/catalog';
import { getActivityVariants } from '../support/activityVariants';
import { test } from '../support/fixtures';
import { openUnit } from '../support/openActivity';
import { runFuzzTest } from './runFuzzTest';
import { SCREEN_OPENERS } from './screenOpeners';

const MIN_EVENT_COUNT = 10_000;
/** Random events leave the screen under test, so each test opens it several times. */
const VISITS_PER_TEST = 4;
const TIMER_MODES = ['real', 'accelerated'];
const FUZZ_SEED = Number(process.env.FUZZ_SEED ?? 1);
const INITIAL_COMPLETED_IDS = getUnits('hitung')[0].activityIds.slice(-1);

function createActivityScenarios() {
  return getActivityVariants().map(({ name, activityId }) => {
    const unit = getUnitOfActivity(activityId);
    return {
      name: `${name} activity`,
      openScreen: (page) => openUnit(page, unit),
      precedingIds: unit.activityIds.slice(0, unit.activityIds.indexOf(activityId)),
      productIds: unit.tier === 'free' ? [] : ['full', 'kelas1'],
    };
  });
}

const scenarios = [
  ...Object.entries(SCREEN_OPENERS).map(([name, openScreen]) => ({ name, openScreen })),
  ...createActivityScenarios(),
].flatMap((scenario) => TIMER_MODES.map((timerMode) => ({ ...scenario, timerMode })));
const eventsPerScreen = Math.ceil(MIN_EVENT_COUNT / scenarios.length / VISITS_PER_TEST);

for (const [index, scenario] of scenarios.entries()) {
  const { name, timerMode, openScreen, precedingIds = [], productIds } = scenario;
  test(`${name}, ${timerMode} timers, FUZZ_SEED=${FUZZ_SEED}`, async ({ page }) => {
    await runFuzzTest(page, {
      seed: FUZZ_SEED * scenarios.length + index,
      screenOpeners: Array(VISITS_PER_TEST).fill(openScreen),
      eventsPerScreen,
      isAccelerated: timerMode === 'accelerated',
      completedIds: [...INITIAL_COMPLETED_IDS, ...precedingIds],
      productIds,
    });
  });
}
