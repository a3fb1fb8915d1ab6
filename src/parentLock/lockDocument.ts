import * as v from 'valibot';
import type { DocumentDefinition } from '@/storage/documentFormat';

const lockStateSchema = v.object({
  /** Consecutive wrong answers. */
  failures: v.number(),
  /** The end of the cooldown, in epoch milliseconds. */
  lockedUntil: v.nullable(v.number()),
});

export type ParentLockState = v.InferOutput<typeof lockStateSchema>;

export const INITIAL_LOCK_STATE: ParentLockState = { failures: 0, lockedUntil: null };

export const LOCK_DOCUMENT: DocumentDefinition<ParentLockState> = {
  name: 'parentLock',
  schemaVersion: 1,
  schema: lockStateSchema,
  initialValue: INITIAL_LOCK_STATE,
};
