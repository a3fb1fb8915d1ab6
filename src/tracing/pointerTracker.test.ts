import { addPointer, movePointer, removePointer } from './pointerTracker';

const PALM = 0;
const FINGER = 1;
// prettier-ignore
const STROKE = [[0.5, 0.1], [0.5, 0.5], [0.5, 0.9]];

const FINGER_EVENTS = [
  (tracker) => addPointer(tracker, FINGER, STROKE[0], true),
  (tracker) => movePointer(tracker, FINGER, STROKE[1]),
  (tracker) => movePointer(tracker, FINGER, STROKE[2]),
];

const PALM_BEHAVIORS = {
  rests: (tracker) => addPointer(tracker, PALM, [0.9, 0.9], false),
  'rests on the start dot': (tracker) => addPointer(tracker, PALM, [0.55, 0.1], true),
  slides: (tracker) => {
    addPointer(tracker, PALM, [0.9, 0.9], false);
    movePointer(tracker, PALM, [0.7, 0.9]);
  },
};

describe.each(Object.entries(PALM_BEHAVIORS))('a palm that %s', (_, applyPalm) => {
  test.each([0, 1, 2, 3])('after %i finger events changes nothing', (eventCount) => {
    const tracker = { pointers: [], activePointer: null };
    for (const applyEvent of FINGER_EVENTS.toSpliced(eventCount, 0, applyPalm)) applyEvent(tracker);
    expect(removePointer(tracker, FINGER)).toEqual(STROKE);
    expect(movePointer(tracker, PALM, [0.1, 0.1])).toBe(false);
    expect(removePointer(tracker, PALM)).toBeUndefined();
  });
});

test('a finger that is held still adds no points', () => {
  const tracker = { pointers: [], activePointer: null };
  addPointer(tracker, FINGER, [0.5, 0.5], true);
  for (let index = 0; index < 1000; index++)
    movePointer(tracker, FINGER, [0.5, 0.5 + (index % 2) / 500]);
  expect(removePointer(tracker, FINGER)).toHaveLength(1);
});
