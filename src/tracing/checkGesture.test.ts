import { getStrokePoints, LINE_STROKES, sliceStroke } from '../../test/inkGenerators';
import { checkGesture } from './checkGesture';

/** Applies `gestures` in order and returns each one's reason, or the number of strokes it drew. */
function applyGestures(strokes, gestures) {
  let partialInk = [];
  return gestures.map((gesture) => {
    const result = checkGesture(strokes, partialInk, gesture);
    if (result.reason === 'incomplete') partialInk = result.ink;
    return result.reason ?? result.strokeCount;
  });
}

// prettier-ignore
test.each([
  ['resumes where it stopped', [[0, 0.3], [0.3, 0.6], [0.6, 1]]],
  ['resumes on its own ink', [[0, 0.35], [0.25, 0.6], [0.35, 1]]],
  ['starts again', [[0, 0.3], [0, 0.6], [0, 1]]],
])('every stroke passes in three gestures when the finger %s', (_, ranges) => {
  for (const { label, points } of LINE_STROKES) {
    const gestures = ranges.map(([start, end]) => sliceStroke(points, start, end));
    expect([label, ...applyGestures([points], gestures)]).toEqual([label, 'incomplete', 'incomplete', 1]);
  }
});

test('a stray tap keeps the partial ink, and a gap cannot be skipped', () => {
  const [stem] = getStrokePoints('l');
  const gestures = [
    sliceStroke(stem, 0, 0.3),
    [[0.9, 0.9]],
    sliceStroke(stem, 0.7, 1),
    sliceStroke(stem, 0.3, 1),
  ];
  expect(applyGestures([stem], gestures)).toEqual(['incomplete', 'tap', 'wrongStart', 1]);
});

test.each([...'bhnpr'])(
  '%s passes when the child lifts instead of retracing the stem',
  (glyphId) => {
    const [points] = getStrokePoints(glyphId);
    const stemEndIndex = points.findIndex((point, index) => points[index + 1][1] < point[1]);
    const branchIndex = points.findIndex((point) => point[0] > points[0][0]);
    const gestures = [points.slice(0, stemEndIndex + 1), points.slice(branchIndex)];
    expect(applyGestures([points], gestures)).toEqual(['incomplete', 1]);
  },
);

test.each([...'adgBMN'])('%s passes when written without lifting', (glyphId) => {
  const strokes = getStrokePoints(glyphId);
  expect(applyGestures(strokes, [strokes.flat()])).toEqual([strokes.length]);
});

test.each([...'HXi'])('%s is rejected when joining its strokes adds a line', (glyphId) => {
  const strokes = getStrokePoints(glyphId);
  expect(checkGesture(strokes, [], strokes.slice(0, 2).flat()).passed).toBe(false);
});
