import { reducePlayer } from '@/activityPlayer/playerReducer';
import { getRound, isHandVisible } from '@/activityPlayer/playerState';
import { TRACE_LINES } from '@/data/narration/lines/trace';
import { getAncestry } from '@/geometry/maze';
import {
  addOvershoot,
  createZigzagInk,
  getStrokePoints,
  sliceStroke,
} from '../../../test/inkGenerators';
import { startPlayer } from '../../../test/playerDriver';

const [LEFT_LEG, RIGHT_LEG, CROSSBAR] = getStrokePoints('A');
const WRONG_START = RIGHT_LEG.toReversed();

function applyGestures(initialState, gestures, isCancelled = false) {
  return gestures.reduce(
    (state, points) =>
      reducePlayer(state, { type: 'acted', roundIndex: 0, action: { points, isCancelled } }),
    initialState,
  );
}

function getSpeech(state) {
  return state.step.cues[0].speech;
}

describe('tracing A', () => {
  const player = startPlayer('tulis.vowels.glyph-a');

  test.each(
    Object.entries({
      wrongStart: WRONG_START,
      reversed: LEFT_LEG.toReversed(),
      offPath: RIGHT_LEG,
      overshoot: addOvershoot(LEFT_LEG, 0.3),
      scribble: createZigzagInk(LEFT_LEG, 0.08, 0.03),
      incomplete: sliceStroke(LEFT_LEG, 0, 0.5),
    }),
  )('the child hears the reason %s, and the stroke is not accepted', (reason, points) => {
    const state = applyGestures(player, [points]);
    expect(getSpeech(state)[0]).toEqual(TRACE_LINES[reason]);
    expect(getRound(state).state.strokeIndex).toBe(0);
  });

  test('finger lifts and stray taps cost nothing', () => {
    const thirds = [0, 1, 2].map((index) => sliceStroke(LEFT_LEG, index / 3, (index + 1) / 3));
    const gestures = [...thirds, RIGHT_LEG, CROSSBAR].flatMap((points) => [[[0.9, 0.1]], points]);
    expect(applyGestures(player, gestures)).toMatchObject({ correctCount: 1, wrongCount: 0 });
  });

  test('a cancelled gesture keeps its good ink and is never an error', () => {
    const state = applyGestures(player, [sliceStroke(LEFT_LEG, 0, 0.5), WRONG_START], true);
    expect(
      applyGestures(state, [sliceStroke(LEFT_LEG, 0.5, 1), RIGHT_LEG, CROSSBAR]),
    ).toMatchObject({ correctCount: 1, wrongCount: 0 });
  });

  test('the third failure guides that stroke only, without the hand', () => {
    const twiceFailedState = applyGestures(player, [WRONG_START, WRONG_START]);
    expect(getRound(twiceFailedState).state.isGuided).toBe(false);

    const guidedState = applyGestures(twiceFailedState, [WRONG_START]);
    expect(getSpeech(guidedState)).toContain(TRACE_LINES.drawTogether);
    expect(isHandVisible(guidedState)).toBe(false);

    const completedState = applyGestures(guidedState, [WRONG_START]);
    expect(getRound(completedState).state).toMatchObject({ strokeIndex: 1, isGuided: false });
  });
});

test('a child who only scribbles finishes a word, with one error per glyph', () => {
  const strokeCount = [...'bola'].flatMap(getStrokePoints).length;
  const scribbles = Array(4 * strokeCount).fill(createZigzagInk(WRONG_START, 0.2, 0.05));
  expect(applyGestures(startPlayer('tulis.words.toys'), scribbles)).toMatchObject({
    correctCount: 1,
    wrongCount: 4,
  });
});

test.each(['tulis.small-stem.glyph-i', 'tulis.small-descender.glyph-j'])(
  'a tap completes the dot in %s',
  (activityId) => {
    const [stem, dot] = getStrokePoints(activityId.at(-1));
    expect(applyGestures(startPlayer(activityId), [stem, [dot[0]]]).correctCount).toBe(1);
  },
);

describe('a maze', () => {
  const player = startPlayer('tulis.mazes.size-6');
  const { route } = getRound(player).state;

  test('a swipe straight to the goal is one error, and the third brings the hand', () => {
    const swipe = [route.points[0], route.points[route.goalIndex]];
    expect(getSpeech(applyGestures(player, [swipe]))[0]).toEqual(TRACE_LINES.offRoad);
    const state = applyGestures(player, [swipe, swipe, swipe]);
    expect(state).toMatchObject({ correctCount: 0, wrongCount: 1 });
    expect(isHandVisible(state)).toBe(true);
  });

  test('a dead end is named but not scored', () => {
    const deadEndIndex = route.neighborIndexes.findLastIndex(
      (neighbors, index) => neighbors.length === 1 && index !== route.goalIndex,
    );
    const points = getAncestry(route.parentIndexes, deadEndIndex).map(
      (index) => route.points[index],
    );
    const state = applyGestures(player, [points]);
    expect(getSpeech(state)[0]).toEqual(TRACE_LINES.deadEnd);
    expect(state.wrongCount).toBe(0);
  });
});
