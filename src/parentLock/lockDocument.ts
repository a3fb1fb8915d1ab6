import * as z from 'zod/mini';
import type { DocumentDefinition } from '@/storage/documentFormat';

const lockStateSchema = z.object({
  /** Consecutive wrong answers. */
  failures: z.number(),
  /** The end of the cooldown, in epoch milliseconds. */
  lockedUntil: z.nullable(z.number()),
});

export type ParentLockState = z.infer<typeof lockStateSchema>;

export const INITIAL_LOCK_STATE: ParentLockState = { failures: 0, lockedUntil: null };

export const LOCK_DOCUMENT: DocumentDefinition<ParentLockState> = {
  name: 'parentLock',
  schemaVersion: 1,
  schema: lockStateSchema,
  initialValue: INITIAL_LOCK_STATE,
};
