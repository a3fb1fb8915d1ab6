import { getColoringDraft } from '@/progress/colorings';
import type { Progress } from '@/progress/progressDocument';
import type { Activity } from '@/types/activity';

/** Makes a free coloring activity start from the picture that the child left unfinished. */
export function restoreColoringDraft(activity: Activity, { colorings }: Progress): Activity {
  if (activity.type !== 'colour') return activity;
  const items = activity.contentJson.items.map((item) =>
    item.variant === 'free'
      ? { ...item, initialColors: getColoringDraft(colorings, item.picture.slug) }
      : item,
  );
  return { ...activity, contentJson: { ...activity.contentJson, items } };
}
