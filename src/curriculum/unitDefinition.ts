import type { ActivityContent } from '@/types/activity';
import type { Unit } from '@/types/catalog';
import type { Random } from '@/utils/random';

/** Runs when the activity is first needed. `random` is seeded by the activity's id. */
export type ActivityBuilder = (random: Random, childName?: string) => ActivityContent;

export interface UnitDefinition extends Pick<
  Unit,
  'titleId' | 'tier' | 'skillIds' | 'thumbnail' | 'homeIdea' | 'gameId'
> {
  /** Part of stored ids, like the keys of `activities`: never rename a released one. */
  slug: string;
  /** Builders by activity slug, in teaching order. */
  activities: Readonly<Record<string, ActivityBuilder>>;
}

export interface SubjectDefinition {
  /** Indonesian labels for parents, by skill id. */
  skillLabels: Readonly<Record<string, string>>;
  units: readonly UnitDefinition[];
}
