import * as z from 'zod/mini';
import type { DocumentDefinition } from '@/storage/documentFormat';

/** Fixed ids keep a child's progress reachable even if the profile list and its backup are lost. */
const profileIdSchema = z.enum(['child1', 'child2', 'child3', 'child4']);

const childProfileSchema = z.object({
  id: profileIdSchema,
  /** Empty before the first run ends, and after the list is restored from its backup. */
  name: z.string(),
  /** Epoch milliseconds. */
  createdAt: z.number(),
  handedness: z.enum(['left', 'right']),
  volume: z.number().check(z.gte(0), z.lte(1)),
  musicOn: z.boolean(),
});

const profileListSchema = z
  .object({ activeProfileId: profileIdSchema, profiles: z.array(childProfileSchema) })
  .check(z.refine((list) => list.profiles.some(({ id }) => id === list.activeProfileId)));

export type ProfileId = z.infer<typeof profileIdSchema>;
export type ChildProfile = z.infer<typeof childProfileSchema>;
export type ProfileList = z.infer<typeof profileListSchema>;

export function defineProfileDocument(now: number): DocumentDefinition<ProfileList> {
  return {
    name: 'profiles',
    schemaVersion: 1,
    schema: profileListSchema,
    initialValue: {
      activeProfileId: 'child1',
      profiles: [
        { id: 'child1', name: '', createdAt: now, handedness: 'right', volume: 1, musicOn: true },
      ],
    },
    redactBackup: (list) => ({
      ...list,
      profiles: list.profiles.map((profile) => ({ ...profile, name: '' })),
    }),
  };
}
