import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { makeMutable } from 'react-native-reanimated';
import { buildLetterTrace } from '@/curriculum/tulis/builders/glyphs';
import { buildPatternTrace } from '@/curriculum/tulis/builders/patterns';
import { buildMazeTrace } from '@/curriculum/tulis/builders/routes';
import { createRandom } from '@/utils/random';
import { traceDefinition } from './traceDefinition';
import { TraceView } from './TraceView';

beforeEach(() => jest.useFakeTimers());

test.each([
  ['Tulis A', buildLetterTrace('A'), 'correct'],
  ['Ikuti garis', buildPatternTrace('mobil', ['horizontals']), 'correct'],
  ['Labirin', buildMazeTrace('kelinci', [4]), 'neutral'],
])(
  '"%s" submits one action and does not render per touch event',
  async (label, { items: [item] }, expectedOutcome) => {
    const state = traceDefinition.createState(item, createRandom(1));
    const layout = traceDefinition.layOutStage(item, state, { width: 340, height: 480 });
    const [onAction, onRender] = [jest.fn(), jest.fn()];
    const status = { feedback: null, isExample: false, handDrag: makeMutable(null) };
    render(
      <GestureHandlerRootView>
        <Profiler id="trace" onRender={onRender}>
          <TraceView {...{ item, state, layout, status, onAction }} onTouch={jest.fn()} />
        </Profiler>
      </GestureHandlerRootView>,
    );
    expect(screen.getByTestId('trace-board')).toHaveAccessibleName(label);

    const dispatchTouch = (handlerName, [x, y]) =>
      act(async () => {
        getByGestureTestId('board-gesture').handlers[handlerName]({
          changedTouches: [{ id: 0, x, y }],
        });
        await jest.advanceTimersByTimeAsync(16);
      });
    const path = traceDefinition.getPointerPath(layout, traceDefinition.getNextAction(item, state));
    await dispatchTouch('onTouchesDown', path[0]);
    onRender.mockClear();
    for (const point of path) await dispatchTouch('onTouchesMove', point);
    expect(onRender).not.toHaveBeenCalled();

    await dispatchTouch('onTouchesUp', path.at(-1));
    expect(onAction).toHaveBeenCalledTimes(1);
    const [action] = onAction.mock.lastCall;
    expect(traceDefinition.gradeAction(item, state, action).outcome).toBe(expectedOutcome);
  },
);
