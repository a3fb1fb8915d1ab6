import type { Direction } from '@/types/items/sequence';
import { DIRECTIONS, type Move, type Program, type ProgramFault } from './runProgram';

export interface ProgramState {
  program: Program;
  /** `edited` means that `program` has changed since the last run. */
  phase: 'initial' | 'edited' | 'running' | 'failed' | 'solved';
  /** The moves of the current or last run. An edit clears them. */
  moves: readonly Move[];
  /** Set while `phase` is `failed`. */
  fault: ProgramFault | null;
}

export type ProgramAction =
  /** Without `slotIndex`, the arrow goes to the default slot. */
  | { kind: 'place'; direction: Direction; slotIndex?: number }
  | { kind: 'remove'; slotIndex: number }
  | { kind: 'run' };

export const RUN_BUTTON_ID = 'program-run';
export const ROBOT_ID = 'program-robot';

export function getArrowId(direction: Direction): string {
  return `program-arrow-${DIRECTIONS.indexOf(direction)}`;
}

export function getProgramSlotId(slotIndex: number): string {
  return `program-slot-${slotIndex}`;
}

/** The slot that a tapped arrow fills: the marked one, else the first empty one, else -1. */
export function getDefaultSlotIndex({ program, fault }: ProgramState): number {
  return fault?.slotIndex ?? program.indexOf(null);
}
