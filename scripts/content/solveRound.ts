import type { ActivityDefinition } from '@/activities/activityDefinition';
import type { Round } from '@/activityPlayer/createRounds';

const MAX_STEP_COUNT = 200;

export interface SolutionStep {
  /** The state before `action`. */
  state: unknown;
  action: unknown;
}

/** Follows the type's own solver to the end of the item; throws if grading disagrees with it. */
export function solveRound(
  definition: ActivityDefinition,
  round: Pick<Round, 'item' | 'state'>,
): SolutionStep[] {
  const steps: SolutionStep[] = [];
  for (let { state } = round; steps.length < MAX_STEP_COUNT;) {
    const action = definition.getNextAction(round.item, state);
    const grade = definition.gradeAction(round.item, state, action);
    if (!grade || grade.outcome === 'wrong') {
      throw new Error(`the solver's action is rejected: ${JSON.stringify(action)}`);
    }
    steps.push({ state, action });
    if (grade.outcome === 'solved') return steps;
    state = grade.state;
  }
  throw new Error(`not solved after ${MAX_STEP_COUNT} actions`);
}
