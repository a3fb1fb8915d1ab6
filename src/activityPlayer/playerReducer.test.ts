import fc from 'fast-check';
import { getDefinition } from '@/activities/definitions';
import { getCaption } from '@/data/narration/caption';
import { endStep, startPlayer, submitAction } from '../../test/playerDriver';
import { reducePlayer } from './playerReducer';
import { getRound, isCompleted, isHandVisible } from './playerState';

const ACTIVITY_IDS = [
  'pola.same.odd',
  'baca.msb.build',
  'baca.claps.sort',
  'pola.same.shadows',
  'hitung.to-five.five',
  'pola.ab.beads',
];

const getStepText = (state) => getCaption(state.step.cues.flatMap((cue) => cue.speech));

function submitNextAction(state) {
  const round = getRound(state);
  return submitAction(state, getDefinition(state.type).getNextAction(round.item, round.state));
}

/** Every action that the view of the current item can emit. */
function listActions(state) {
  const { state: itemState } = getRound(state);
  const createActions = (key, elements = []) => elements.map((_, index) => ({ [key]: index }));
  const combineActions = (first, second) =>
    first.flatMap((action) => second.map((other) => ({ ...action, ...other })));
  return [
    ...createActions('optionIndex', (itemState.questionState ?? itemState).options),
    ...createActions('objectIndex', itemState.scatterPositions),
    ...createActions('paletteIndex', itemState.palette),
    ...createActions('regionIndex', itemState.regionColorIds),
    ...combineActions(
      createActions('tileIndex', itemState.tiles),
      createActions('slotIndex', itemState.slots),
    ),
    ...combineActions(
      createActions('left', itemState.columns?.left),
      createActions('right', itemState.columns?.right),
    ).map((action) => ({ ...action, endSide: 'right' })),
  ];
}

/** Breadth-first search for the shortest input that is graded wrong. */
function submitError(state) {
  const queue = [state];
  for (const current of queue) {
    const nextStates = listActions(current).map((action) => submitAction(current, action));
    const wrongState = nextStates.find((next) => next.wrongCount > state.wrongCount);
    if (wrongState) return wrongState;
    queue.push(...nextStates.filter((next) => next !== current));
  }
}

function solveItem(initialState) {
  let state = initialState;
  while (state.phase !== 'feedback') state = submitNextAction(state);
  return state;
}

describe.each(ACTIVITY_IDS)('%s', (activityId) => {
  test('the demonstration solves an example without input or score', () => {
    let state = startPlayer(activityId, { hasDemonstration: true });
    const states = [];
    for (; state.roundIndex === 0; state = endStep(state)) states.push(state);

    expect(states.some(isHandVisible)).toBe(true);
    expect(states.at(-1).feedback.outcome).toBe('solved');
    expect(getStepText(states.at(-1))).toContain('Sekarang giliranmu!');
    expect(state).toMatchObject({ phase: 'prompt', correctCount: 0, wrongCount: 0 });
  });

  test('the prompt repeats after 8 s of idling, twice at most', () => {
    let state = startPlayer(activityId);
    const expectedText = getStepText(state);
    for (const idlePromptCount of [1, 2]) {
      state = endStep(state);
      expect(state.step).toEqual({ cues: [], minDurationMs: 8000 });
      state = endStep(state);
      expect(state).toMatchObject({ idlePromptCount, isIdlePromptPlaying: true });
      expect(getStepText(state)).toBe(expectedText);
    }
    expect(endStep(state)).toMatchObject({ phase: 'awaitingInput', step: null });
  });

  test('the idle timeout restarts during a touch', () => {
    const state = endStep(startPlayer(activityId));
    const nextState = reducePlayer(state, {
      type: 'stepEnded',
      step: state.step,
      isTouching: true,
    });
    expect(nextState).toEqual(state);
    expect(nextState.step).not.toBe(state.step);
  });

  test('the first error asks for a retry, and the second shows the answer', () => {
    const afterFirstError = submitError(startPlayer(activityId));
    expect(getStepText(afterFirstError)).toMatch(/.+Ayo, coba lagi\./);
    expect(isHandVisible(afterFirstError)).toBe(false);

    const afterSecondError = submitError(afterFirstError);
    expect(isHandVisible(afterSecondError)).toBe(true);
    expect(solveItem(afterSecondError)).toMatchObject({ correctCount: 1, wrongCount: 2 });
  });

  test('after any events, the score is consistent and the activity can be finished', () => {
    const eventArbitrary = fc.record({
      type: fc.constantFrom(
        'acted',
        'acted',
        'stepEnded',
        'touched',
        'replayRequested',
        'skipRequested',
      ),
      actionIndex: fc.nat(),
    });
    const eventsArbitrary = fc.array(eventArbitrary, { maxLength: 120, size: 'max' });
    fc.assert(
      fc.property(fc.integer(), fc.boolean(), eventsArbitrary, (seed, hasDemonstration, events) => {
        let state = startPlayer(activityId, { seed, hasDemonstration });
        let expectedWrongCount = 0;
        for (const { type, actionIndex } of events) {
          const actions = listActions(state);
          const { step, roundIndex } = state;
          const action = actions[actionIndex % actions.length];
          if (type === 'stepEnded' && !step) continue;
          state = reducePlayer(state, { type, step, roundIndex, action, speech: [] });
          if (state.step !== step && state.step?.effectId === 'retry') expectedWrongCount++;
          expect(state.roundIndex - roundIndex).toBeLessThanOrEqual(1);
          if (getRound(state).isExample) expect(state.correctCount + state.wrongCount).toBe(0);
        }
        while (state.phase !== 'finished') {
          state = ['slides', 'feedback'].includes(state.phase) ? endStep(state) : solveItem(state);
        }
        expect(isCompleted(state)).toBe(true);
        expect(state).toMatchObject({ correctCount: 5, wrongCount: expectedWrongCount });
      }),
      { seed: 20270107, numRuns: 60 },
    );
  });
});

test('a repeated tap on the answer neither scores again nor answers the next item', () => {
  const initialState = startPlayer('pola.same.odd');
  const action = { optionIndex: getRound(initialState).state.answerIndex };
  const solvedState = submitAction(initialState, action);
  expect(submitAction(solvedState, action)).toBe(solvedState);

  const nextItemState = endStep(solvedState);
  expect(reducePlayer(nextItemState, { type: 'acted', roundIndex: 0, action })).toBe(nextItemState);
});

test('the end of a superseded step is ignored', () => {
  const initialState = startPlayer('pola.same.odd');
  const solvedState = solveItem(initialState);
  expect(reducePlayer(solvedState, { type: 'stepEnded', step: initialState.step })).toBe(
    solvedState,
  );
});

test('a wrong choice records the expected and the selected value', () => {
  const state = startPlayer('baca.vowels.listen');
  const { answer, distractors } = getRound(state).item;
  expect(submitError(state).confusions).toEqual([
    { expected: answer.value, selected: distractors[0].value },
  ]);
});

test.each(['baca.msb.build', 'baca.case.order'])(
  '%s reads a solved row from its start',
  (activityId) => {
    const state = solveItem(startPlayer(activityId));
    const { item, praise } = getRound(state);
    expect(state.step.cues[0].speech).toEqual([...item.explanation, praise]);
  },
);
