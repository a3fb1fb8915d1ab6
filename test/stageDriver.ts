import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getDefinition } from '@/activities/definitions';
import { createRounds } from '@/activityPlayer/createRounds';
import { layOutPlayer } from '@/activityPlayer/playerLayout';
import { getActivity } from '@/curriculum/catalog';
import { createRandom } from '@/utils/random';
import { solveRound } from '../scripts/content/solveRound';
import { advanceUntil, pressButton } from './appDriver';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Calls the stage's gesture callbacks as the native handler does. */
async function followPath(path) {
  const { handlers } = screen.UNSAFE_getByType(GestureDetector).props.gesture;
  const createEvent = ([x, y], numberOfTouches) => ({
    changedTouches: [{ id: 0, x, y }],
    numberOfTouches,
  });
  await act(async () => {
    handlers.onTouchesDown(createEvent(path[0], 1));
    for (const point of path.slice(1)) handlers.onTouchesMove(createEvent(point, 1));
    handlers.onTouchesUp(createEvent(path.at(-1), 0), { fail: handlers.onFinalize });
    await jest.advanceTimersByTimeAsync(20);
  });
}

/** Solves the first `roundCount` scored rounds of the open activity, or all of them. */
export async function solveRounds(activityId, seed, roundCount) {
  const activity = getActivity(activityId);
  const definition = getDefinition(activity.type);
  const { stageRect } = layOutPlayer(Dimensions.get('window'), NO_INSETS);
  for (const round of createRounds(activity, createRandom(seed), false).slice(0, roundCount)) {
    await advanceUntil(() => screen.queryByTestId('activity-stage')?.props['aria-busy'] === false);
    for (const { state, action } of solveRound(definition, round)) {
      const layout = definition.layOutStage(round.item, state, stageRect);
      await followPath(definition.getPointerPath(layout, action));
    }
  }
}

export async function skipDemonstration() {
  while (screen.queryByTestId('skip-button')) await pressButton('skip-button');
}

/** Turns every page of the open book. */
export async function readPages({ pages }) {
  for (const { targetWord } of pages) {
    if (targetWord) await pressButton('book-target-word');
    await pressButton('book-next');
  }
}
