import type { GameId } from '@/data/games';
import type { Visual } from './visual';

export type SubjectId = 'baca' | 'tulis' | 'hitung' | 'pola' | 'kelas1' | 'permainan';

export type UnitTier = 'free' | 'core' | 'kelas1';

export interface Subject {
  id: SubjectId;
  /** The Indonesian title. */
  titleId: string;
  order: number;
}

export interface Unit {
  /** `<subjectId>.<unitSlug>`. Stored progress refers to it, so it never changes. */
  id: string;
  subjectId: SubjectId;
  /** Set on the units of Permainan, each of which is a level of this game. */
  gameId?: GameId;
  /** Position in the subject, from 1. */
  order: number;
  /** The Indonesian title. */
  titleId: string;
  tier: UnitTier;
  skillIds: readonly string[];
  thumbnail: Visual;
  /** `<unitId>.<activitySlug>`, in teaching order. */
  activityIds: readonly string[];
  /** A screen-free activity, in Indonesian, for the parent. */
  homeIdea: string;
}

export interface Skill {
  id: string;
  subjectId: SubjectId;
  /** The Indonesian label, worded for a parent. */
  labelId: string;
}
