import * as z from 'zod/mini';
import type { ProfileId } from '@/profiles/profileDocument';
import type { DocumentDefinition } from '@/storage/documentFormat';

// Every `…Day` is a result of getLocalDay, and every `…At` is in epoch milliseconds.

const starCountSchema = z.literal([0, 1, 2, 3]);

const streakSchema = z.object({
  current: z.number(),
  best: z.number(),
  lastActiveDay: z.nullable(z.number()),
});

const skillProgressSchema = z.object({
  practiceCount: z.number(),
  lastPracticedDay: z.number(),
  /** The practices that had answers to grade, and their stars. Mastery counts only these. */
  gradedCount: z.number(),
  gradedStars: z.number(),
});

const attemptSchema = z.object({
  /** Sequence number within the document, from 1. */
  id: z.number(),
  activityId: z.string(),
  startedAt: z.number(),
  endedAt: z.number(),
  correct: z.number(),
  wrong: z.number(),
  stars: starCountSchema,
  completed: z.boolean(),
});

// The most numerous records are tuples, because field names would triple their size.
type ActivityRecord = [bestStars: z.infer<typeof starCountSchema>, lastPlayedDay: number];
export type SubjectTotals = [activeSeconds: number, stars: number, completedCount: number];
export type ConfusionCount = [expected: string, selected: string, count: number, lastDay: number];

const activityRecordSchema: z.ZodMiniType<ActivityRecord> = z.tuple([starCountSchema, z.number()]);
const subjectTotalsSchema: z.ZodMiniType<SubjectTotals> = z.tuple([
  z.number(),
  z.number(),
  z.number(),
]);
const confusionCountSchema: z.ZodMiniType<ConfusionCount> = z.tuple([
  z.string(),
  z.string(),
  z.number(),
  z.number(),
]);

const dailyTotalsSchema = z.object({
  day: z.number(),
  /** By subject id. */
  subjects: z.record(z.string(), subjectTotalsSchema),
});

const progressSchema = z.object({
  starCount: z.number(),
  streak: streakSchema,
  /** Completed activities, by activity id. */
  activities: z.record(z.string(), activityRecordSchema),
  /** By skill id. */
  skills: z.record(z.string(), skillProgressSchema),
  // The lists are bounded, and ordered from the least to the most recently written entry.
  confusions: z.array(confusionCountSchema),
  dailyTotals: z.array(dailyTotalsSchema),
  attempts: z.array(attemptSchema),
});

export type Streak = z.infer<typeof streakSchema>;
export type SkillProgress = z.infer<typeof skillProgressSchema>;
export type Attempt = z.infer<typeof attemptSchema>;
export type DailyTotals = z.infer<typeof dailyTotalsSchema>;
export type Progress = z.infer<typeof progressSchema>;

export const EMPTY_PROGRESS: Progress = {
  starCount: 0,
  streak: { current: 0, best: 0, lastActiveDay: null },
  activities: {},
  skills: {},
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
