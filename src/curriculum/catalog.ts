import { createBookUnits } from '@/books/bookUnits';
import type { Activity } from '@/types/activity';
import type { Skill, SubjectId, Unit } from '@/types/catalog';
import { createRandom } from '@/utils/random';
import { SUBJECT_DEFINITIONS } from './subjectDefinitions';
import type { ActivityBuilder, UnitDefinition } from './unitDefinition';

interface ActivityEntry {
  unit: Unit;
  build: ActivityBuilder;
}

const unitsById = new Map<string, Unit>();
const activityEntries = new Map<string, ActivityEntry>();

function registerUnits(subjectId: SubjectId, units: readonly UnitDefinition[]): Unit[] {
  return units.map(({ slug, activities, ...fields }, index) => {
    const id = `${subjectId}.${slug}`;
    const activityIds: string[] = [];
    const unit = { id, subjectId, order: index + 1, activityIds, ...fields };
    unitsById.set(id, unit);
    for (const [activitySlug, build] of Object.entries(activities)) {
      activityIds.push(`${id}.${activitySlug}`);
      activityEntries.set(`${id}.${activitySlug}`, { unit, build });
    }
    return unit;
  });
}

const mapUnits = SUBJECT_DEFINITIONS.flatMap(([subjectId, { units }]) =>
  registerUnits(subjectId, units),
);
// A book is found by id like any activity, but its unit is on no map and in no list.
registerUnits('baca', createBookUnits());

export function getAllUnits(): Unit[] {
  return [...mapUnits];
}

export function getUnits(subjectId: SubjectId): Unit[] {
  return getAllUnits().filter((unit) => unit.subjectId === subjectId);
}

export function getUnit(unitId: string): Unit {
  const unit = unitsById.get(unitId);
  if (!unit) throw new Error(`Unknown unitId: ${unitId}`);
  return unit;
}

export function getAllSkills(): Skill[] {
  return SUBJECT_DEFINITIONS.flatMap(([subjectId, { skillLabels }]) =>
    Object.entries(skillLabels).map(([id, labelId]) => ({ id, subjectId, labelId })),
  );
}

function getActivityEntry(activityId: string): ActivityEntry {
  const entry = activityEntries.get(activityId);
  if (!entry) throw new Error(`Unknown activityId: ${activityId}`);
  return entry;
}

export function getUnitOfActivity(activityId: string): Unit {
  return getActivityEntry(activityId).unit;
}

/** Builds the activity anew, with the same content on every call, so memory does not grow. */
export function getActivity(activityId: string, childName?: string): Activity {
  const entry = getActivityEntry(activityId);
  const seed = [...activityId].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) | 0, 0);
  const { type, thumbnail, ...contentJson } = entry.build(createRandom(seed), childName);
  // Destructuring loses the correlation between type and items.
  return { id: activityId, unitId: entry.unit.id, type, thumbnail, contentJson } as Activity;
}

export function getAllActivities(): Activity[] {
  return mapUnits.flatMap((unit) => unit.activityIds).map((activityId) => getActivity(activityId));
}
