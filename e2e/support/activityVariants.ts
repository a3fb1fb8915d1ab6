import { getAllActivities } from '@/curriculum/catalog';

/** The first activity of each activity type and variant, with a name such as `drag quantity`. */
export function getActivityVariants() {
  const activityIdsByName = new Map();
  for (const { id, type, contentJson } of getAllActivities()) {
    const name = [type, contentJson.items[0].variant].filter(Boolean).join(' ');
    if (!activityIdsByName.has(name)) activityIdsByName.set(name, id);
  }
  return [...activityIdsByName].map(([name, activityId]) => ({ name, activityId }));
}
