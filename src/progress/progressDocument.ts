import * as v from 'valibot';
import { getStickerIds } from '@/data/stickers';
import { CORE_SUBJECT_IDS } from '@/data/subjects';
import type { ProfileId } from '@/profiles/profileDocument';
import type { DocumentDefinition } from '@/storage/documentFormat';
import type { StarCount } from '@/types/attempt';

// Every `…Day` is a result of getLocalDay, and every `…At` is in epoch milliseconds.

const starCountSchema = v.picklist([0, 1, 2, 3]);

const streakSchema = v.object({
  current: v.number(),
  best: v.number(),
  lastActiveDay: v.nullable(v.number()),
});

const skillProgressSchema = v.object({
  practiceCount: v.number(),
  lastPracticedDay: v.number(),
  /** The practices that had answers to grade, and their stars. Mastery counts only these. */
  gradedCount: v.number(),
  gradedStars: v.number(),
});

const attemptSchema = v.object({
  /** Sequence number within the document, from 1. */
  id: v.number(),
  activityId: v.string(),
  startedAt: v.number(),
  endedAt: v.number(),
  correct: v.number(),
  wrong: v.number(),
  stars: starCountSchema,
  completed: v.boolean(),
  /** The stickers that the attempt awarded; absent when there were none. */
  stickerIds: v.optional(v.array(v.string())),
});

const challengeSchema = v.object({
  id: v.string(),
  targetType: v.picklist(['stars', 'activities', 'subject']),
  targetValue: v.number(),
  /** Null unless `targetType` is `subject`. */
  subjectId: v.nullable(v.picklist(CORE_SUBJECT_IDS)),
  progress: v.number(),
  /** The local day of the week's Monday. */
  weekStart: v.number(),
  done: v.boolean(),
  stickerId: v.picklist(getStickerIds('challenge')),
});

// The most numerous records are tuples, because field names would triple their size.
export type ActivityRecord = [bestStars: StarCount, lastPlayedDay: number, reviewStage: number];
export type SubjectTotals = [activeSeconds: number, stars: number, completedCount: number];
export type ConfusionCount = [
  expected: string,
  selected: string,
  count: number,
  lastDay: number,
  lastActivityId: string,
];

const activityRecordSchema: v.GenericSchema<ActivityRecord> = v.tuple([
  starCountSchema,
  v.number(),
  v.number(),
]);
const subjectTotalsSchema: v.GenericSchema<SubjectTotals> = v.tuple([
  v.number(),
  v.number(),
  v.number(),
]);
const confusionCountSchema: v.GenericSchema<ConfusionCount> = v.tuple([
  v.string(),
  v.string(),
  v.number(),
  v.number(),
  v.string(),
]);

const dailyTotalsSchema = v.object({
  day: v.number(),
  /** By subject id. */
  subjects: v.record(v.string(), subjectTotalsSchema),
});

const progressSchema = v.object({
  starCount: v.number(),
  streak: streakSchema,
  /** Completed activities, by activity id. */
  activities: v.record(v.string(), activityRecordSchema),
  /** By skill id. */
  skills: v.record(v.string(), skillProgressSchema),
  /** Color ids by region id, under `<picture slug>` once finished and `<picture slug>.draft` before. */
  colorings: v.optional(v.record(v.string(), v.record(v.string(), v.string())), {}),
  /** The three challenges of the latest week that had a completed attempt. */
  challenges: v.optional(v.array(challengeSchema), []),
  /** How often each challenge sticker was awarded, by sticker id. */
  challengeStickers: v.optional(v.record(v.string(), v.number()), {}),
  // The lists are bounded, and ordered from the least to the most recently written entry.
  confusions: v.array(confusionCountSchema),
  dailyTotals: v.array(dailyTotalsSchema),
  attempts: v.array(attemptSchema),
});

export type Streak = v.InferOutput<typeof streakSchema>;
export type SkillProgress = v.InferOutput<typeof skillProgressSchema>;
export type Attempt = v.InferOutput<typeof attemptSchema>;
export type Challenge = v.InferOutput<typeof challengeSchema>;
export type DailyTotals = v.InferOutput<typeof dailyTotalsSchema>;
export type Progress = v.InferOutput<typeof progressSchema>;

export const EMPTY_PROGRESS: Progress = {
  starCount: 0,
  streak: { current: 0, best: 0, lastActiveDay: null },
  activities: {},
  skills: {},
  colorings: {},
  challenges: [],
  challengeStickers: {},
  confusions: [],
  dailyTotals: [],
  attempts: [],
};

export function defineProgressDocument(profileId: ProfileId): DocumentDefinition<Progress> {
  return {
    name: `progress.${profileId}`,
    schemaVersion: 1,
    schema: progressSchema,
    initialValue: EMPTY_PROGRESS,
  };
}
