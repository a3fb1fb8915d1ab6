import { act, renderHook } from '@testing-library/react-native';
import { useDotsGesture } from './useDotsGesture';

test('a dot that the player ignored is reported again on the next tap', async () => {
  const layout = { dotCenters: [[50, 50]], dotDiameter: 40, nextDotRadius: 30 };
  const onDot = jest.fn();
  const { result } = renderHook(() => useDotsGesture(layout, 0, onDot));
  const { handlers } = result.current.gesture;
  const changedTouches = [{ id: 0, x: 50, y: 50 }];

  async function tapFirstDot() {
    handlers.onTouchesDown({ changedTouches, numberOfTouches: 1 });
    handlers.onTouchesMove({ changedTouches });
    handlers.onTouchesUp({ changedTouches, numberOfTouches: 0 }, { fail: handlers.onFinalize });
  }
  await act(tapFirstDot);
  await act(tapFirstDot);

  expect(onDot.mock.calls).toEqual([[0], [0]]);
});
