import { getDefinition } from '@/activities/definitions';
import { DEFAULT_ITEM_COUNT } from '@/activityPlayer/createRounds';
import type { Activity, ItemPool } from '@/types/activity';
import type { Item } from '@/types/items/item';
import { findDuplicates, getElement } from '@/utils/array';
import { createRandom } from '@/utils/random';
import { solveRound } from '../solveRound';
import { auditLayout } from './auditLayout';

const SHUFFLE_COUNT = 20;

function auditItem(activity: Activity, item: Item, itemIndex: number): string[] {
  const definition = getDefinition(activity.type);
  const faults = new Set(definition.validateItem(item));
  if (item.prompt.length === 0) faults.add('prompt is empty');
  if (item.solvedStimulus && !item.stimulus)
    faults.add('solvedStimulus has no stimulus to replace');

  const random = createRandom(itemIndex);
  try {
    for (let shuffleIndex = 0; shuffleIndex < SHUFFLE_COUNT && faults.size === 0; shuffleIndex++) {
      const steps = solveRound(definition, { item, state: definition.createState(item, random) });
      if (shuffleIndex > 0) continue;
      for (const { state } of new Set([
        getElement(steps, 0),
        getElement(steps, steps.length - 1),
      ])) {
        for (const fault of auditLayout(definition, item, state)) faults.add(fault);
      }
    }
  } catch (error) {
    faults.add(`unsolvable: ${(error as Error).message}`);
  }
  return [...faults].map((fault) => `item ${itemIndex}: ${fault}`);
}

/** Checks that hold for every subject. Each fault names the activity. */
export function auditActivity(activity: Activity): string[] {
  const { items, itemCount = DEFAULT_ITEM_COUNT, isOrdered }: ItemPool = activity.contentJson;
  const faults = items.flatMap((item, index) => auditItem(activity, item, index));
  const serializedItems = isOrdered ? [] : items.map((item) => JSON.stringify(item));
  for (const item of findDuplicates(serializedItems)) {
    faults.push(
      `item ${serializedItems.lastIndexOf(item)} repeats item ${serializedItems.indexOf(item)}`,
    );
  }
  if (!isOrdered && items.length < itemCount) {
    faults.push(`the pool has ${items.length} items for itemCount ${itemCount}`);
  }
  return faults.map((fault) => `${activity.id}: ${fault}`);
}
