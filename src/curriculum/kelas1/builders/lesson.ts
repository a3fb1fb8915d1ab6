import type { ActivityContent, ActivityType, ItemByType } from '@/types/activity';

import { getElement } from '@/utils/array';
import { shuffleElements, type Random } from '@/utils/random';
import { createComposition, createLayer, createPicture } from '../../common/visuals';
import type { ActivityBuilder, UnitDefinition } from '../../unitDefinition';

const MIN_ITEM_COUNT = 3;
const MAX_ITEM_COUNTS = { guided: 4, practice: 5, review: 5 };
const REVIEW_ITEMS_PER_SOURCE = 3;

type Stage = keyof typeof MAX_ITEM_COUNTS;

interface LessonDefinition<GuidedSlug extends string, PracticeSlug extends string> extends Omit<
  UnitDefinition,
  'activities' | 'tier'
> {
  tier?: 'free';
  /** Four activities that introduce the new material. */
  guided: Record<GuidedSlug, ActivityBuilder>;
  /** Six activities that apply it. */
  practice: Record<PracticeSlug, ActivityBuilder>;
  /** Two activities without a worked example. A list of slugs mixes the items of those activities. */
  review: Record<string, ActivityBuilder | readonly NoInfer<GuidedSlug | PracticeSlug>[]>;
}

function mixActivities(builders: readonly ActivityBuilder[], random: Random): ActivityContent {
  const sources = builders.map((build) => build(random));
  const { type, thumbnail } = getElement(sources, 0);
  if (sources.some((source) => source.type !== type)) {
    throw new Error(
      `builders have types [${sources.map((source) => source.type)}]; expected one type`,
    );
  }
  // The check above guarantees that the items are of `type`.
  return {
    type,
    thumbnail,
    items: sources.flatMap(({ items }, sourceIndex) =>
      shuffleElements<ItemByType[ActivityType]>(items, random)
        .slice(0, REVIEW_ITEMS_PER_SOURCE)
        .map((item) => ({ ...item, topic: String(sourceIndex) })),
    ),
  } as ActivityContent;
}

function applyStage(content: ActivityContent, stage: Stage): ActivityContent {
  const isReview = stage === 'review';
  // One item stays out of the attempt, so that the worked example gives no answer away.
  const availableCount = Math.max(MIN_ITEM_COUNT, content.items.length - (isReview ? 0 : 1));
  const itemCount = content.itemCount ?? Math.min(MAX_ITEM_COUNTS[stage], availableCount);
  if (!isReview) return { ...content, itemCount };
  const thumbnail = createComposition(100, 100, [
    createLayer(content.thumbnail, [0, 0, 92, 84]),
    createLayer(createPicture('medali'), [54, 52, 48, 48]),
  ]);
  return { ...content, itemCount, thumbnail, skipsExample: true };
}

export function defineLesson<GuidedSlug extends string, PracticeSlug extends string>({
  guided,
  practice,
  review,
  ...fields
}: LessonDefinition<GuidedSlug, PracticeSlug>): UnitDefinition {
  const buildersBySlug = { ...guided, ...practice } as Record<
    GuidedSlug | PracticeSlug,
    ActivityBuilder
  >;
  const createEntries = (stage: Stage, sources: typeof review) =>
    Object.entries(sources).map(([slug, source]): [string, ActivityBuilder] => [
      slug,
      (random) =>
        applyStage(
          typeof source === 'function'
            ? source(random)
            : mixActivities(
                source.map((sourceSlug) => buildersBySlug[sourceSlug]),
                random,
              ),
          stage,
        ),
    ]);
  return {
    tier: 'kelas1',
    ...fields,
    activities: Object.fromEntries([
      ...createEntries('guided', guided),
      ...createEntries('practice', practice),
      ...createEntries('review', review),
    ]),
  };
}
