import { getUnits } from '@/curriculum/catalog';
import { createProgress, openActivity } from './openActivity';

/** Opens the first item of `activityId`. Every earlier activity is complete, so the map shows its unit. */
export async function openTulisActivity(page, activityId, profileOptions = {}) {
  const activityIds = getUnits('tulis').flatMap((unit) => unit.activityIds);
  const progress = createProgress(activityIds.slice(0, activityIds.indexOf(activityId)));
  const driver = await openActivity(page, activityId, { progress, ...profileOptions });
  await driver.skipDemonstration();
  await driver.waitForRound(0);
  return driver;
}
