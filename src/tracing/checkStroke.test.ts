import fc from 'fast-check';
import { measurePolyline, resamplePolyline } from '@/geometry/polyline';
import { createRange } from '@/utils/array';
import { createRandom } from '@/utils/random';
import {
  addDrift,
  addJitter,
  addOffset,
  addOvershoot,
  ALL_STROKES,
  createCoil,
  createHatching,
  createOscillatingInk,
  createZigzagInk,
  getMaxDrift,
  getStrokePoints,
  LINE_STROKES,
  pickFloat,
  sampleUnevenly,
  sliceStroke,
} from '../../test/inkGenerators';
import { checkStroke } from './checkStroke';

// prettier-ignore
const VERTICAL_LINE = [[0.5, 0.1], [0.5, 0.9]];

/** Checks `trialCount` generated inks against every stroke that is not a dot. */
function runTrials(generateInk, trialCount) {
  const random = createRandom(3);
  return LINE_STROKES.flatMap(({ label, points }) =>
    createRange(1, trialCount).map(() => ({
      label,
      ...checkStroke(points, generateInk(points, random)),
    })),
  );
}

function addMaxDrift(ink, template, random) {
  return addDrift(ink, getMaxDrift(template), random);
}

function resampleToCount(points, eventCount) {
  return resamplePolyline(points, measurePolyline(points) / eventCount);
}

describe('every stroke of every glyph and pattern', () => {
  test('passes when traced exactly', () => {
    expect(ALL_STROKES.filter(({ points }) => !checkStroke(points, points).passed)).toEqual([]);
  });

  test.each(
    Object.entries({
      'smooth drift': (points, random) => addMaxDrift(points, points, random),
      'a constant offset': (points, random) => addOffset(points, getMaxDrift(points), random),
      'coarse jitter': (points, random) => addJitter(points, getMaxDrift(points), random),
      'fine jitter on 200 events': (points, random) =>
        addJitter(resampleToCount(points, 200), pickFloat(0, 0.02, random), random),
      'drift on 20 events': (points, random) =>
        addMaxDrift(resampleToCount(points, 20), points, random),
      'drift, overshoot and uneven speed': (points, random) => {
        const overshoot = pickFloat(0.01, 0.06, random) * measurePolyline(points);
        const ink = resamplePolyline(addOvershoot(points, overshoot), 0.02);
        return sampleUnevenly(addMaxDrift(ink, points, random), 0.15, random);
      },
    }),
  )('passes at least 99%% of the time with %s', (_, generateInk) => {
    const results = runTrials(generateInk, 10);
    const passedCount = results.filter(({ passed }) => passed).length;
    expect(passedCount / results.length).toBeGreaterThanOrEqual(0.99);
  });

  test.each(
    Object.entries({
      reversed: (points, random) => addMaxDrift([...points].reverse(), points, random),
      incomplete: (points, random) => addOffset(sliceStroke(points, 0, 0.5), 0.02, random),
      scribble: (points, random) => createOscillatingInk(points, random(6, 30)),
    }),
  )('is diagnosed as %s', (expectedReason, generateInk) => {
    expect(runTrials(generateInk, 4).filter(({ reason }) => reason !== expectedReason)).toEqual([]);
  });

  test.each(
    Object.entries({
      'its first half': (points, random) =>
        addMaxDrift(sliceStroke(points, 0, 0.5), points, random),
      'its second half': (points, random) =>
        addMaxDrift(sliceStroke(points, 0.5, 1), points, random),
      'there, back and there again': (points) => [...points, ...[...points].reverse(), ...points],
      'a fast zigzag': (points, random) =>
        createZigzagInk(points, pickFloat(0.05, 0.15, random), pickFloat(0.01, 0.04, random)),
      'a slow zigzag': (points, random) =>
        resamplePolyline(createZigzagInk(points, pickFloat(0.05, 0.1, random), 0.04), 0.02),
      hatching: (points, random) => createHatching(points, random(10, 24)),
      'a coil': (points, random) =>
        createCoil(points, pickFloat(0.04, 0.1, random), pickFloat(0.04, 0.1, random)),
    }),
  )('never passes as %s', (_, generateInk) => {
    expect(runTrials(generateInk, 4).filter(({ passed }) => passed)).toEqual([]);
  });
});

test.each('CG GC CO OC co oc ce UV VU uv nm mn rn nr hb bh nh 06 69 38 S8 Z2 17'.split(' '))(
  'of the pair %s, the first does not pass for the second',
  ([drawnGlyphId, expectedGlyphId]) => {
    const result = checkStroke(
      getStrokePoints(expectedGlyphId)[0],
      getStrokePoints(drawnGlyphId)[0],
    );
    expect(result.passed).toBe(false);
  },
);

test('ink covers the template within 8% of the box', () => {
  const shiftLine = (offset) => VERTICAL_LINE.map(([x, y]) => [x + offset, y]);
  expect(checkStroke(VERTICAL_LINE, shiftLine(0.079))).toEqual({ passed: true });
  expect(checkStroke(VERTICAL_LINE, shiftLine(0.081)).reason).toBe('offPath');
});

test('ink must cover 80% of the template', () => {
  // The ink leaves the 8% band after `fraction` of the line.
  const createInk = (fraction) => [
    [0.56, 0.1],
    [0.56 + 0.02 / fraction, 0.9],
  ];
  expect(checkStroke(VERTICAL_LINE, createInk(0.84)).passed).toBe(true);
  expect(checkStroke(VERTICAL_LINE, createInk(0.76)).reason).toBe('offPath');
});

test('A from the bottom right is a wrong start', () => {
  const [leftLeg, rightLeg] = getStrokePoints('A');
  expect(checkStroke(leftLeg, [...rightLeg].reverse()).reason).toBe('wrongStart');
});

test('a line that runs far past its end is an overshoot, but a circle may overlap its start', () => {
  const [circle] = getStrokePoints('O');
  expect(checkStroke(VERTICAL_LINE, addOvershoot(VERTICAL_LINE, 0.3)).reason).toBe('overshoot');
  expect(checkStroke(circle, [...circle, ...sliceStroke(circle, 0, 0.15)]).passed).toBe(true);
});

test.each([...'adgq'])('the bowl of %s may be drawn as a full circle', (glyphId) => {
  const [bowl] = getStrokePoints(glyphId);
  expect(checkStroke(bowl, [...bowl, ...bowl.slice(0, 3)]).passed).toBe(true);
});

test.each([...'cCG'])('%s may not be closed into a ring', (glyphId) => {
  const [stroke] = getStrokePoints(glyphId);
  expect(checkStroke(stroke, [...stroke, stroke[0]]).passed).toBe(false);
});

test('a straight stroke of two or four events passes, also with repeated points', () => {
  const [start, end] = VERTICAL_LINE;
  expect(checkStroke(VERTICAL_LINE, [start, end]).passed).toBe(true);
  expect(checkStroke(VERTICAL_LINE, [start, [0.5, 0.2], [0.5, 0.8], end]).passed).toBe(true);
  expect(checkStroke([start, start, end, end], [start, start, end, end]).passed).toBe(true);
});

test.each(['i', 'j', '.'])('only a tap on the dot of "%s" completes it', (glyphId) => {
  const dot = getStrokePoints(glyphId).at(-1);
  const [x, y] = dot[0];
  expect(checkStroke(dot, [[x + 0.05, y]]).passed).toBe(true);
  expect(checkStroke(dot, [[x + 0.3, y]]).reason).toBe('tap');
  expect(checkStroke(dot, []).passed).toBe(false);
});

test('degenerate input is rejected, and an invalid point in good ink is skipped', () => {
  const [start, end] = VERTICAL_LINE;
  for (const ink of [[], [start], [start, start], [[NaN, NaN]], [start, [Infinity, 1e308]]]) {
    expect(checkStroke(VERTICAL_LINE, ink)).toEqual({ passed: false, reason: 'tap' });
  }
  expect(checkStroke([], VERTICAL_LINE).passed).toBe(false);
  expect(checkStroke(VERTICAL_LINE, [start, [NaN, 0.5], end]).passed).toBe(true);
});

test('arbitrary numbers never throw or pass for an S', () => {
  const coordinate = fc.oneof(fc.double(), fc.double({ min: 0, max: 1 }));
  fc.assert(
    fc.property(fc.array(fc.tuple(coordinate, coordinate)), (ink) => {
      expect(checkStroke(getStrokePoints('S')[0], ink).passed).toBe(false);
    }),
    { seed: 1, numRuns: 300 },
  );
});
