import { LEVELS, type LevelId } from '@/data/levels';
import { CORE_SUBJECT_IDS } from '@/data/subjects';
import { getFindings } from '@/progress/findings';
import type { Progress } from '@/progress/progressDocument';
import { getDueRatio } from '@/progress/reviewSchedule';
import type { SubjectId, Unit } from '@/types/catalog';
import { getElement } from '@/utils/array';
import { getEasierActivityIds, getNextActivityIds, sortByLastPlayed } from './subjectPosition';

export interface SessionContext {
  progress: Progress;
  /** The units that the family can open. Nothing else is ever selected. */
  unlockedUnits: readonly Unit[];
  levelId: LevelId;
  today: number;
}

/** A subject's units by difficulty: every game's first level comes before any second level. */
function getSubjectUnits(unlockedUnits: readonly Unit[], subjectId: SubjectId): Unit[] {
  const units = unlockedUnits.filter((unit) => unit.subjectId === subjectId);
  const getRank = (unit: Unit) =>
    units.filter(({ gameId }) => gameId === unit.gameId).indexOf(unit);
  return units
    .map((unit) => ({ unit, rank: getRank(unit) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ unit }) => unit);
}

/** The next activities of `subjectIds`, starting with the subject played longest ago. */
function listSubjectActivities(
  context: SessionContext,
  subjectIds: readonly SubjectId[],
): string[] {
  const { progress, unlockedUnits, levelId } = context;
  const getLastAttemptIndex = (subjectId: SubjectId) =>
    progress.attempts.findLastIndex(({ activityId }) => activityId.startsWith(`${subjectId}.`));
  return [...subjectIds]
    .sort((first, second) => getLastAttemptIndex(first) - getLastAttemptIndex(second))
    .flatMap((subjectId) =>
      getNextActivityIds(
        progress,
        getSubjectUnits(unlockedUnits, subjectId),
        LEVELS[levelId].firstUnitOrders[subjectId] ?? 1,
      ),
    );
}

/** Below TK B, Kelas 1 waits until everything else is done. */
function listNewActivities(context: SessionContext): string[] {
  const subjectIds: SubjectId[] = [...CORE_SUBJECT_IDS, 'permainan'];
  return context.levelId === 'tkB'
    ? listSubjectActivities(context, [...subjectIds, 'kelas1'])
    : [
        ...listSubjectActivities(context, subjectIds),
        ...listSubjectActivities(context, ['kelas1']),
      ];
}

function listEasierActivities({ progress, unlockedUnits }: SessionContext): string[] {
  return CORE_SUBJECT_IDS.flatMap((subjectId) =>
    getEasierActivityIds(progress, getSubjectUnits(unlockedUnits, subjectId)),
  );
}

/** Those with the shortest interval, which is to say the latest errors, come first. */
function listDueReviews({ progress, today }: SessionContext): string[] {
  return Object.entries(progress.activities)
    .map(([id, record]) => ({ id, reviewStage: record[2], dueRatio: getDueRatio(record, today) }))
    .filter(({ dueRatio }) => dueRatio >= 1)
    .sort(
      (first, second) => first.reviewStage - second.reviewStage || second.dueRatio - first.dueRatio,
    )
    .map(({ id }) => id);
}

/** The activities in which a finding's errors were made, each at most once a day. */
function listFindingActivities({ progress, today }: SessionContext): string[] {
  const activityIds = getFindings(progress, today).flatMap((finding) => finding.activityIds);
  return sortByLastPlayed(progress, activityIds).filter(
    (id) => progress.activities[id]?.[1] !== today,
  );
}

/** For each position in a session, the sources of its activity in order of preference. */
const SESSION_PLAN = [
  [listNewActivities, listDueReviews],
  [listFindingActivities, listDueReviews, listNewActivities],
  [listNewActivities, listDueReviews],
  [listEasierActivities, listDueReviews, listNewActivities],
  [listNewActivities, listDueReviews],
];

export const SESSION_LENGTH = SESSION_PLAN.length;

/** Selects one activity at a time, so that each result shapes the rest of the session. */
export function selectSessionActivity(
  context: SessionContext,
  playedIds: readonly string[],
): string {
  const availableIds = new Set(context.unlockedUnits.flatMap((unit) => unit.activityIds));
  for (const playedId of playedIds) availableIds.delete(playedId);

  for (const listActivities of getElement(SESSION_PLAN, playedIds.length)) {
    const activityId = listActivities(context).find((id) => availableIds.has(id));
    if (activityId) return activityId;
  }
  return getElement(sortByLastPlayed(context.progress, [...availableIds]), 0);
}
