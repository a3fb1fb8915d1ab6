import fc from 'fast-check';
import { createPlayerState } from '@/activityPlayer/playerReducer';
import { getPromptCues, getRound, isHandVisible } from '@/activityPlayer/playerState';
import { createPuzzles } from '@/curriculum/pola/builders/robotPuzzles';
import { PRAISE_LINES } from '@/data/narration/lines/player';
import { FAULT_LINES, PROGRAM_LINES } from '@/data/narration/lines/program';
import { solveRound } from '../../../../scripts/content/solveRound';
import { endStep, submitAction } from '../../../../test/playerDriver';
import { programDefinition } from './programDefinition';
import { DIRECTIONS, runProgram } from './runProgram';

const RUN = { kind: 'run' };
const createPlacement = (direction, slotIndex) => ({ kind: 'place', direction, slotIndex });

function createItem(notation) {
  const [{ grid, program }] = createPuzzles('garden', [notation]);
  return { variant: 'program', prompt: [PROGRAM_LINES.addArrow], grid, initialProgram: program };
}

function startProgramPlayer(notation, isExample = false) {
  const item = createItem(notation);
  const round = {
    item,
    state: programDefinition.createState(item),
    slides: [],
    isExample,
    praise: PRAISE_LINES[0],
  };
  return createPlayerState('sequence', [round]);
}

function playActions(initialPlayer, ...actions) {
  return actions.reduce((previousPlayer, action) => {
    let player = submitAction(previousPlayer, action);
    while (player.phase === 'frames') player = endStep(player);
    return player;
  }, initialPlayer);
}

test.each([
  ['S./.G >v__', null, 2],
  ['S./.G v>__', null, 2],
  ['S./.G ><v>', null, 4],
  ['S./.G _>_v', null, 2],
  ['S#/.G >v__', { slotIndex: 0, reason: 'obstacle' }, 1],
  ['S./.G >>v_', { slotIndex: 1, reason: 'edge' }, 2],
  ['.S.G <>>', { slotIndex: 0, reason: 'detour' }, 1],
  ['S.G. >>>_', { slotIndex: 2, reason: 'overshoot' }, 3],
  ['SG. >_>', { slotIndex: 2, reason: 'overshoot' }, 2],
  ['S..G >_>_', { slotIndex: 1, reason: 'incomplete' }, 1],
])('runProgram gives %s the fault %j', (notation, expectedFault, expectedMoveCount) => {
  const { grid, initialProgram } = createItem(notation);
  const { moves, fault } = runProgram(grid, initialProgram);
  expect([fault, moves.length]).toEqual([expectedFault, expectedMoveCount]);
});

test('shows each move and ignores input before it announces the outcome', () => {
  let player = submitAction(
    playActions(startProgramPlayer('S.G >_'), createPlacement('right')),
    RUN,
  );
  const moveCounts = [];
  for (; player.phase === 'frames'; player = endStep(player)) {
    expect(player).toMatchObject({ feedback: null, correctCount: 0 });
    expect(submitAction(player, { kind: 'remove', slotIndex: 0 })).toBe(player);
    moveCounts.push(getRound(player).state.moves.length);
  }
  expect(moveCounts).toEqual([0, 1, 2]);
  expect(player).toMatchObject({ phase: 'feedback', correctCount: 1, wrongCount: 0 });
});

test.each(['S.G __', 'S.G >^'])('running %s unchanged is no error', (notation) => {
  expect(playActions(startProgramPlayer(notation), RUN, RUN).wrongCount).toBe(0);
});

test('says why a run failed, and a tapped arrow then replaces the marked one', () => {
  const failedPlayer = playActions(
    startProgramPlayer('S#/.G __'),
    createPlacement('right'),
    createPlacement('right'),
    RUN,
  );
  expect(failedPlayer.step.cues[0].speech[0]).toBe(FAULT_LINES.obstacle);
  expect(getPromptCues(failedPlayer)).toEqual([
    { speech: [PROGRAM_LINES.replaceArrow], targetId: 'program-slot-0' },
  ]);
  expect(playActions(failedPlayer, createPlacement('down'), RUN)).toMatchObject({
    correctCount: 1,
    wrongCount: 1,
  });
});

test('a repeated failure costs no second error, and the hand then stays through each edit', () => {
  const player = playActions(
    startProgramPlayer('S..G ___'),
    createPlacement('up'),
    RUN,
    RUN,
    createPlacement('right'),
  );
  expect([player.wrongCount, isHandVisible(player)]).toEqual([1, true]);
});

test('the demonstration completes a seven-arrow route after the child interferes', () => {
  let player = playActions(
    startProgramPlayer('S......G ________', true),
    createPlacement('up', 3),
    RUN,
  );
  for (let index = 0; index < 100 && player.phase !== 'feedback'; index++) player = endStep(player);
  expect(getRound(player).state.phase).toBe('solved');
});

test('getNextAction solves the item from any state that actions can reach', () => {
  const slotIndex = fc.nat(3);
  const action = fc.oneof(fc.constant(RUN), fc.record({ kind: fc.constant('remove'), slotIndex }), {
    weight: 4,
    arbitrary: fc
      .tuple(fc.constantFrom(...DIRECTIONS), fc.option(slotIndex, { nil: undefined, freq: 2 }))
      .map((values) => createPlacement(...values)),
  });
  const notation = fc.constantFrom(
    '.../SG./... ____',
    '..../S#.G/.... ________',
    'S.#/#../.#G >v>>',
  );
  fc.assert(
    fc.property(notation, fc.array(action, { maxLength: 14 }), (itemNotation, actions) => {
      const round = getRound(playActions(startProgramPlayer(itemNotation), ...actions));
      expect(solveRound(programDefinition, round).length).toBeLessThanOrEqual(
        round.item.initialProgram.length + 2,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
