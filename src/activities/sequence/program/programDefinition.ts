import { DIRECTION_CLIPS, FAULT_LINES, PROGRAM_LINES } from '@/data/narration/lines/program';
import { getCenter } from '@/geometry/rect';
import type { Direction, ProgramItem } from '@/types/items/sequence';
import { getElement } from '@/utils/array';
import type { ActivityDefinitionWithCues, Cue, Grade, GradeFrame } from '../../activityDefinition';
import { layOutProgramStage, type ProgramLayout } from './programLayout';
import {
  getDefaultSlotIndex,
  getProgramSlotId,
  ROBOT_ID,
  RUN_BUTTON_ID,
  type ProgramAction,
  type ProgramState,
} from './programState';
import {
  DIRECTIONS,
  findRoute,
  getBlocker,
  getEndCell,
  runProgram,
  type Move,
  type Program,
  type ProgramFault,
} from './runProgram';

const START_FRAME_MS = 350;
const MOVE_FRAME_MS = 700;
const MAX_SLOT_COUNT = 8;

export interface ProgramModel {
  item: ProgramItem;
  state: ProgramState;
  action: ProgramAction;
  layout: ProgramLayout;
}

function setSlot(program: Program, slotIndex: number, direction: Direction | null): Program {
  return program.map((current, index) => (index === slotIndex ? direction : current));
}

function getRepairCue({ reason, slotIndex }: ProgramFault): Cue {
  const targetId = getProgramSlotId(slotIndex);
  if (reason === 'incomplete') return { speech: [PROGRAM_LINES.addArrow], targetId };
  const line = reason === 'overshoot' ? PROGRAM_LINES.removeArrow : PROGRAM_LINES.replaceArrow;
  return { speech: [line], targetId };
}

/** An edit is never an answer, so the error count survives it and the hand keeps helping. */
function gradeEdit(
  { program }: ProgramState,
  slotIndex: number,
  direction: Direction | null,
): Grade<ProgramState> {
  return {
    outcome: 'neutral',
    state: {
      program: setSlot(program, slotIndex, direction),
      phase: 'edited',
      moves: [],
      fault: null,
    },
    speech: direction ? [DIRECTION_CLIPS[direction]] : [],
    targetId: getProgramSlotId(slotIndex),
  };
}

function createRunFrames(program: Program, moves: readonly Move[]): GradeFrame<ProgramState>[] {
  const state: ProgramState = { program, phase: 'running', moves: [], fault: null };
  const moveFrames = moves.map(({ direction, blocker }, index): GradeFrame<ProgramState> => ({
    state: { ...state, moves: moves.slice(0, index + 1) },
    speech: [DIRECTION_CLIPS[direction]],
    minDurationMs: MOVE_FRAME_MS,
    effectId: blocker ? 'tap' : 'pop',
  }));
  return [{ state, speech: [], minDurationMs: START_FRAME_MS, effectId: 'tap' }, ...moveFrames];
}

function gradeRun({ grid }: ProgramItem, state: ProgramState): Grade<ProgramState> {
  const { program, phase } = state;
  if (program.every((direction) => !direction)) {
    const targetId = getProgramSlotId(0);
    return { outcome: 'neutral', state, speech: [PROGRAM_LINES.addArrow], targetId };
  }
  const { moves, fault } = runProgram(grid, program);
  const grade = {
    state: { program, phase: fault ? 'failed' : 'solved', moves, fault } as const,
    frames: createRunFrames(program, moves),
  };
  if (!fault) {
    return { ...grade, outcome: 'solved', speech: [PROGRAM_LINES.arrived], targetId: ROBOT_ID };
  }
  const { speech: repairSpeech, targetId } = getRepairCue(fault);
  const speech = [FAULT_LINES[fault.reason]];
  // Running the given program is how its fault is found, and one mistake is scored once.
  return phase === 'initial'
    ? { ...grade, outcome: 'neutral', speech: [...speech, ...repairSpeech], targetId }
    : { ...grade, outcome: 'wrong', speech, targetId, isUnscored: phase === 'failed' };
}

/** The content for the faulty slot: one that solves the item at once, else the next shortest step. */
function getRepair({ grid }: ProgramItem, program: Program, slotIndex: number): Direction | null {
  const solvingRepair = [null, ...DIRECTIONS].find(
    (direction) => !runProgram(grid, setSlot(program, slotIndex, direction)).fault,
  );
  if (solvingRepair !== undefined) return solvingRepair;
  const validMoves = runProgram(grid, program).moves.filter((move) => move.slotIndex < slotIndex);
  return findRoute(grid, getEndCell(grid, validMoves))?.[0] ?? null;
}

export const programDefinition: ActivityDefinitionWithCues<ProgramModel> = {
  createState: (item) => ({
    program: item.initialProgram,
    phase: 'initial',
    moves: [],
    fault: null,
  }),

  gradeAction(item, state, action) {
    if (action.kind === 'run') return gradeRun(item, state);
    if (action.kind === 'remove') {
      return state.program[action.slotIndex] ? gradeEdit(state, action.slotIndex, null) : null;
    }
    const slotIndex = action.slotIndex ?? getDefaultSlotIndex(state);
    if (slotIndex >= 0) return gradeEdit(state, slotIndex, action.direction);
    const speech = [PROGRAM_LINES.stripFull, PROGRAM_LINES.pressRun];
    return { outcome: 'neutral', state, speech, targetId: RUN_BUTTON_ID };
  },

  getNextAction(item, state) {
    const { fault } = runProgram(item.grid, state.program);
    const isUntested = state.phase === 'initial' && state.program.some(Boolean);
    if (!fault || isUntested) return { kind: 'run' };
    const { slotIndex } = fault;
    const direction = getRepair(item, state.program, slotIndex);
    if (!direction) return { kind: 'remove', slotIndex };
    return slotIndex === getDefaultSlotIndex(state)
      ? { kind: 'place', direction }
      : { kind: 'place', direction, slotIndex };
  },

  getPromptCues(item, { program, phase, fault }) {
    if (fault) return [getRepairCue(fault)];
    const promptCue = { speech: item.prompt };
    const runCue = { speech: [PROGRAM_LINES.pressRun], targetId: RUN_BUTTON_ID };
    if (phase === 'edited' && program.every(Boolean)) return [runCue];
    return program.some(Boolean) ? [promptCue, runCue] : [promptCue];
  },

  layOutStage: (item, _state, stageSize) => layOutProgramStage(item, stageSize),

  getPointerPath({ runRect, slotTargets, arrowTargets }, action) {
    if (action.kind === 'run') return [getCenter(runRect)];
    const targets =
      action.slotIndex === undefined ? [] : [getElement(slotTargets, action.slotIndex)];
    if (action.kind === 'place') {
      targets.unshift(getElement(arrowTargets, DIRECTIONS.indexOf(action.direction)));
    }
    return targets.map(({ rect }) => getCenter(rect));
  },

  validateItem({ grid, initialProgram }) {
    const slotCount = initialProgram.length;
    if (slotCount > MAX_SLOT_COUNT)
      return [`${slotCount} slots exceed the maximum ${MAX_SLOT_COUNT}`];
    if (getBlocker(grid, grid.startCell)) return [`startCell [${grid.startCell}] is blocked`];
    if ((findRoute(grid, grid.startCell)?.length ?? Infinity) > slotCount) {
      return [`no route to goalCell [${grid.goalCell}] fits ${slotCount} slots`];
    }
    return runProgram(grid, initialProgram).fault ? [] : ['initialProgram is already a solution'];
  },
};
