import { GLYPH_IDS } from '@/data/glyphs/font';
import { getStrokePoints } from '../../test/inkGenerators';
import { isDotStroke } from './checkStroke';
import { createStrokeArrows } from './strokeGuides';

test.each([false, true])(
  'every stroke but a dot has an arrow (isLeftHanded: %s)',
  (isLeftHanded) => {
    const faultyGlyphIds = GLYPH_IDS.filter((glyphId) =>
      getStrokePoints(glyphId).some(
        (stroke, _, strokes) =>
          isDotStroke(stroke) !== (createStrokeArrows(stroke, strokes, isLeftHanded).length === 0),
      ),
    );
    expect(faultyGlyphIds).toEqual([]);
  },
);

test.each([
  [false, -1],
  [true, 1],
])(
  'the arrow of a stem points down, away from the hand (isLeftHanded: %s)',
  (isLeftHanded, expectedSide) => {
    const strokes = getStrokePoints('H');
    const [{ shaft }] = createStrokeArrows(strokes[0], strokes, isLeftHanded);
    expect(Math.sign(shaft[0][0] - strokes[0][0][0])).toBe(expectedSide);
    expect(shaft.at(-1)[1]).toBeGreaterThan(shaft[0][1]);
  },
);

test.each([...'bhnpr'])('only a downward arrow lies left of the stem of %s', (glyphId) => {
  const strokes = getStrokePoints(glyphId);
  const stemArrows = createStrokeArrows(strokes[0], strokes, false).filter(({ shaft }) =>
    shaft.every(([x]) => x < strokes[0][0][0] - 0.05),
  );
  expect(stemArrows.map(({ shaft }) => Math.sign(shaft.at(-1)[1] - shaft[0][1]))).toEqual([1]);
});
