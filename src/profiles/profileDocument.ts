import * as v from 'valibot';
import { AVATAR_IDS } from '@/data/avatars';
import { LEVEL_IDS } from '@/data/levels';
import type { DocumentDefinition } from '@/storage/documentFormat';

/** Fixed, so `child1`'s progress is reachable even if the profile list and its backup are lost. */
export const PROFILE_IDS = ['child1', 'child2', 'child3', 'child4'] as const;

const profileIdSchema = v.picklist(PROFILE_IDS);

const childProfileSchema = v.object({
  id: profileIdSchema,
  /** Empty before the first run ends, and after the list is restored from its backup. */
  name: v.string(),
  /** Epoch milliseconds. */
  createdAt: v.number(),
  handedness: v.picklist(['left', 'right']),
  volume: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  musicOn: v.boolean(),
  levelId: v.picklist(LEVEL_IDS),
  avatarId: v.picklist(AVATAR_IDS),
  /** `null` while the time limit is off. */
  dailyLimitMinutes: v.nullable(v.pipe(v.number(), v.minValue(1))),
  /** Raises the limit to `allowedSeconds` on one local day. */
  timeExtension: v.nullable(v.object({ day: v.number(), allowedSeconds: v.number() })),
});

const profileListSchema = v.pipe(
  v.object({ activeProfileId: profileIdSchema, profiles: v.array(childProfileSchema) }),
  v.check((list) => list.profiles.some(({ id }) => id === list.activeProfileId)),
);

export type ProfileId = v.InferOutput<typeof profileIdSchema>;
export type ChildProfile = v.InferOutput<typeof childProfileSchema>;
export type ProfileList = v.InferOutput<typeof profileListSchema>;

export function createDefaultProfile(id: ProfileId, createdAt: number): ChildProfile {
  return {
    id,
    name: '',
    createdAt,
    handedness: 'right',
    volume: 1,
    musicOn: true,
    levelId: 'preschool',
    avatarId: AVATAR_IDS[0],
    dailyLimitMinutes: null,
    timeExtension: null,
  };
}

export function defineProfileDocument(now: number): DocumentDefinition<ProfileList> {
  return {
    name: 'profiles',
    schemaVersion: 1,
    schema: profileListSchema,
    initialValue: {
      activeProfileId: 'child1',
      profiles: [createDefaultProfile('child1', now)],
    },
    redactBackup: (list) => ({
      ...list,
      profiles: list.profiles.map((profile) => ({ ...profile, name: '' })),
    }),
  };
}
