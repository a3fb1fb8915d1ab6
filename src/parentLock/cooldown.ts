import { INITIAL_LOCK_STATE, type ParentLockState } from './lockDocument';

export const MAX_FAILURE_COUNT = 3;
export const COOLDOWN_MS = 30_000;

export function addFailure(state: ParentLockState, now: number): ParentLockState {
  const failures = state.failures + 1;
  return { failures, lockedUntil: failures >= MAX_FAILURE_COUNT ? now + COOLDOWN_MS : null };
}

export function getRemainingCooldownMs({ lockedUntil }: ParentLockState, now: number): number {
  return lockedUntil === null ? 0 : Math.max(0, lockedUntil - now);
}

/** Ends an elapsed cooldown, and shortens one that a clock change extended past `maxRemainingMs`. */
export function limitCooldown(
  state: ParentLockState,
  now: number,
  maxRemainingMs: number,
): ParentLockState {
  if (state.lockedUntil === null) return state;
  const lockedUntil = Math.min(state.lockedUntil, now + maxRemainingMs);
  if (lockedUntil <= now) return INITIAL_LOCK_STATE;
  return lockedUntil === state.lockedUntil ? state : { ...state, lockedUntil };
}
