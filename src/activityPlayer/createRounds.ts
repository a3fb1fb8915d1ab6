import { getDefinition } from '@/activities/definitions';
import { PRAISE_LINES } from '@/data/narration/lines/player';
import type { Activity, ItemPool } from '@/types/activity';
import type { Item, Slide } from '@/types/items/item';
import type { Clip } from '@/types/narration';
import { getCyclicElement, getElement } from '@/utils/array';
import { shuffleElements, type Random } from '@/utils/random';

export const DEFAULT_ITEM_COUNT = 5;

/** One item of an attempt, with the state that its activity type keeps. */
export interface Round {
  item: Item;
  state: unknown;
  slides: readonly Slide[];
  /** The hand solves this item, and it is not scored. */
  isExample: boolean;
  /** The hand suggests each step, and the child performs it. */
  isHandGuided?: boolean;
  praise: Clip;
}

/** Shuffles `items` so that every topic occurs once before any occurs again. */
function shuffleByTopic(items: readonly Item[], random: Random): Item[] {
  const topicCounts = new Map<string, number>();
  return shuffleElements(items, random)
    .map((item) => {
      if (item.topic === undefined) return { item, repetition: 0 };
      const repetition = topicCounts.get(item.topic) ?? 0;
      topicCounts.set(item.topic, repetition + 1);
      return { item, repetition };
    })
    .sort((first, second) => first.repetition - second.repetition)
    .map(({ item }) => item);
}

/** The scored rounds depend only on `random`, not on `hasDemonstration`. */
export function createRounds(
  activity: Activity,
  random: Random,
  hasDemonstration: boolean,
): Round[] {
  const pool: ItemPool = activity.contentJson;
  const items = pool.isOrdered ? pool.items : shuffleByTopic(pool.items, random);
  const scoredItems = pool.isOrdered ? items : items.slice(0, pool.itemCount ?? DEFAULT_ITEM_COUNT);
  const praiseLines = shuffleElements(PRAISE_LINES, random);

  const createRound = (item: Item, index: number): Round => ({
    item,
    state: getDefinition(activity.type).createState(item, random),
    slides: item.slides ?? [],
    isExample: false,
    praise: item.praise ?? getCyclicElement(praiseLines, index),
  });
  const rounds = scoredItems.map(createRound);
  if (!hasDemonstration) return rounds;

  if (!pool.skipsExample) {
    const exampleItem = getElement(items, Math.min(scoredItems.length, items.length - 1));
    rounds.unshift({ ...createRound(exampleItem, 0), isExample: true });
  }
  const { introduction = [], isHandGuided } = pool;
  return rounds.map((round, index) =>
    index === 0 ? { ...round, isHandGuided, slides: [...introduction, ...round.slides] } : round,
  );
}
