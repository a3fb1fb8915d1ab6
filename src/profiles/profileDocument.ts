import * as v from 'valibot';
import { LEVEL_IDS } from '@/data/levels';
import type { DocumentDefinition } from '@/storage/documentFormat';

/** Fixed ids keep a child's progress reachable even if the profile list and its backup are lost. */
const profileIdSchema = v.picklist(['child1', 'child2', 'child3', 'child4']);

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
});

const profileListSchema = v.pipe(
  v.object({ activeProfileId: profileIdSchema, profiles: v.array(childProfileSchema) }),
  v.check((list) => list.profiles.some(({ id }) => id === list.activeProfileId)),
);

export type ProfileId = v.InferOutput<typeof profileIdSchema>;
export type ChildProfile = v.InferOutput<typeof childProfileSchema>;
export type ProfileList = v.InferOutput<typeof profileListSchema>;

export function defineProfileDocument(now: number): DocumentDefinition<ProfileList> {
  return {
    name: 'profiles',
    schemaVersion: 1,
    schema: profileListSchema,
    initialValue: {
      activeProfileId: 'child1',
      profiles: [
        {
          id: 'child1',
          name: '',
          createdAt: now,
          handedness: 'right',
          volume: 1,
          musicOn: true,
          levelId: 'preschool',
        },
      ],
    },
    redactBackup: (list) => ({
      ...list,
      profiles: list.profiles.map((profile) => ({ ...profile, name: '' })),
    }),
  };
}
