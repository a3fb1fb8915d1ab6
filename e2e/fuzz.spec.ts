import { getUnits } from '@/curriculum/catalog';
import { createFamilyLaunch } from './fuzz/launches';
import { runFuzzTest } from './fuzz/runFuzzTest';
import { SCREEN_OPENERS } from './fuzz/screenOpeners';
import { test } from './support/fixtures';
import { createProgress, openUnit } from './support/openActivity';

test('random input causes no crash, stuck screen, unlock or loss of progress', async ({ page }) => {
  const { picker, subjectMap, gameList, gallery, dailySession, book } = SCREEN_OPENERS;
  const openTracing = () => openUnit(page, getUnits('tulis')[0]);
  const progress = createProgress(getUnits('hitung')[0].activityIds.slice(0, 1));
  await runFuzzTest(page, {
    seed: 1,
    launch: createFamilyLaunch({ progress }),
    screenOpeners: [dailySession, openTracing, book, subjectMap, gameList, gallery, picker],
    eventsPerScreen: 15,
    isAccelerated: true,
  });
});
