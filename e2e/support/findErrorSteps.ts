import { DIRECTIONS } from '@/activities/sequence/program/runProgram';
import { solveRound } from '../../scripts/content/solveRound';
import { SCREEN_SIZES } from '../../scripts/screenSizes';

/** Actions of the same shape as `action`, with one field changed. */
function varyAction(action) {
  return Object.entries(action).flatMap(([field, value]) => {
    if (field === 'points') return [{ points: value.map(([x, y]) => [1 - x, 0.95 - y / 3]) }];
    if (field === 'direction') return DIRECTIONS.map((direction) => ({ ...action, direction }));
    if (typeof value !== 'number') return [];
    return [1, -1, 2, -2].map((offset) => ({ ...action, [field]: value + offset }));
  });
}

/** Returns `null` if an action has no effect or has an index that is out of range. */
function gradeActions(definition, item, initialState, actions) {
  const steps = [];
  let grade = { state: initialState };
  for (const action of actions) {
    steps.push({ state: grade.state, action });
    try {
      definition.getPointerPath(definition.layOutStage(item, grade.state, SCREEN_SIZES[0]), action);
      grade = definition.gradeAction(item, grade.state, action);
    } catch {
      return null;
    }
    if (!grade) return null;
  }
  return { steps, grade };
}

/** Steps from the round's state whose last `grade` is wrong; undefined if the item has no error. */
export function findErrorSteps(definition, round) {
  const solution = solveRound(definition, round).map(({ action }) => action);
  return solution
    .flatMap((action, index) =>
      [...varyAction(action), solution.at(-1)].flatMap((otherAction) => [
        [...solution.slice(0, index), otherAction],
        [...solution.slice(0, index), otherAction, solution.at(-1)],
      ]),
    )
    .map((actions) => gradeActions(definition, round.item, round.state, actions))
    .find((result) => result?.grade.outcome === 'wrong');
}
