import sharp from 'sharp';
import { PICTURE_KEYS } from '../pictureKeys.generated';
import { ADULT_POSES } from './adultPoses';
import { ADULT_IDS, CHILD_IDS } from './cast';
import { BAREHEADED_POSE_IDS, CHILD_POSES } from './childPoses';
import { composeFace, composeFigure, composeScene } from './composeScene';

const FIGURES = [
  ...CHILD_IDS.flatMap((character) =>
    Object.keys(CHILD_POSES).map((pose) => ({ character, pose })),
  ),
  ...ADULT_IDS.flatMap((character) =>
    Object.keys(ADULT_POSES).map((pose) => ({ character, pose })),
  ),
].filter(({ character, pose }) => character !== 'qila' || !BAREHEADED_POSE_IDS.includes(pose));

const composeElements = (...elements) => composeScene({ background: 'yard', elements });
const getPictureKeys = ({ layers }) => layers.map(({ visual }) => visual.pictureKey);
const findRect = ({ layers }, pictureKey) =>
  layers.find(({ visual }) => visual.pictureKey === pictureKey).rect;
const getBottom = ({ y, height }) => y + height;
const findOverflowingLayers = ({ width, height, layers }) =>
  layers.filter(
    ({ rect }) =>
      !(rect.x >= 0 && rect.y >= 0 && rect.x + rect.width <= width && getBottom(rect) <= height),
  );

describe('composeScene', () => {
  it('layers the background, then each element in order', () => {
    const scene = composeElements({ prop: 'bola', x: 70 }, { character: 'sari', x: 30 });
    expect(scene.width / scene.height).toBe(4 / 3);
    expect(getPictureKeys(scene)).toEqual([
      'scene_yard',
      'prop_shadow',
      'bola',
      'cast_sari_stand',
      'cast_sari_face_calm',
    ]);
  });

  it('reflects a figure right of the center, with its rotations and held picture', () => {
    const figure = { character: 'edo', pose: 'drink', holding: 'sikat_gigi' };
    const layers = composeElements({ ...figure, x: 30 }).layers.slice(1);
    const reflectedLayers = composeElements({ ...figure, x: 70 }).layers.slice(1);
    expect(reflectedLayers).toHaveLength(4);
    reflectedLayers.forEach(({ rect, visual }, index) => {
      const original = layers[index];
      expect(rect.x + rect.width).toBeCloseTo(480 - original.rect.x);
      expect(Boolean(visual.isMirrored)).toBe(!original.visual.isMirrored);
      expect((visual.rotationDegrees ?? 0) + (original.visual.rotationDegrees ?? 0)).toBe(0);
    });
  });

  it('prefers an explicit facing', () => {
    const { layers } = composeElements({ character: 'ibu', x: 80, facing: 'right' });
    expect(layers.filter(({ visual }) => visual.isMirrored)).toEqual([]);
  });

  it('draws a distant element smaller and nearer the floor line', () => {
    const [nearRect, farRect] = [0, 1].map((depth) =>
      findRect(composeElements({ prop: 'prop_bin', x: 50, depth }), 'prop_bin'),
    );
    expect(farRect.height).toBeLessThan(nearRect.height);
    expect(getBottom(nearRect)).toBeCloseTo(334);
    expect(getBottom(farRect)).toBeCloseTo(272);
  });

  it('omits the shadow of an elevated prop', () => {
    const scene = composeElements({ prop: 'prop_balloon', x: 50, elevation: 25 });
    expect(getPictureKeys(scene)).toEqual(['scene_yard', 'prop_balloon']);
    expect(getBottom(findRect(scene, 'prop_balloon'))).toBeCloseTo(334 - 90);
  });

  it('fits contents side by side on a table top', () => {
    const contents = ['prop_toy_car', 'prop_blocks_fallen'];
    const scene = composeElements({ prop: 'prop_table', x: 50, contents });
    const [tableRect, leftRect, rightRect] = ['prop_table', ...contents].map((key) =>
      findRect(scene, key),
    );
    expect(leftRect.x).toBeGreaterThan(tableRect.x);
    expect(leftRect.x + leftRect.width).toBeCloseTo(rightRect.x);
    expect(rightRect.x + rightRect.width).toBeLessThan(tableRect.x + tableRect.width);
    expect(Math.abs(getBottom(leftRect) - tableRect.y)).toBeLessThan(3);
  });

  it('draws the contents of a box behind it', () => {
    const scene = composeElements({ prop: 'prop_toy_box', x: 50, contents: ['bola'] });
    expect(getPictureKeys(scene).slice(-2)).toEqual(['bola', 'prop_toy_box']);
  });

  it.each([0, 100])('keeps every figure inside the scene at x = %d', (x) => {
    const scene = composeElements(...FIGURES.map((figure) => ({ ...figure, x, holding: 'bola' })));
    expect(findOverflowingLayers(scene)).toEqual([]);
  });

  it('rejects an element that is larger than the scene', () => {
    expect(() => composeElements({ character: 'ayah', x: 50, scale: 2 })).toThrow(
      'Element ayah exceeds the scene size at scale 2',
    );
  });
});

describe('composeFigure', () => {
  it('uses the default expression of the pose unless one is given', () => {
    const figure = { character: 'budi', pose: 'stamp' };
    expect(getPictureKeys(composeFigure(figure))).toContain('cast_budi_face_angry');
    expect(getPictureKeys(composeFigure({ ...figure, expression: 'happy' }))).toContain(
      'cast_budi_face_happy',
    );
  });

  it('draws a gripped picture over the face and under the hand', () => {
    expect(getPictureKeys(composeFigure({ character: 'lina', pose: 'eat' }))).toEqual([
      'cast_lina_eat',
      'cast_lina_face_calm',
      'sendok',
      'cast_lina_hand',
    ]);
  });

  it('draws an umbrella behind the figure', () => {
    const composition = composeFigure({
      character: 'qila',
      pose: 'hold',
      holding: 'prop_umbrella',
    });
    expect(getPictureKeys(composition)[0]).toBe('prop_umbrella');
  });

  // Fails when a pose frame changes and the cast pictures are not generated again.
  it('matches the generated body picture of every pose', async () => {
    for (const figure of FIGURES) {
      const composition = composeFigure(figure);
      expect(PICTURE_KEYS).toEqual(expect.arrayContaining(getPictureKeys(composition)));
      expect(findOverflowingLayers(composition)).toEqual([]);

      const bodyKey = `cast_${figure.character}_${figure.pose}`;
      const rect = findRect(composition, bodyKey);
      const { width, height } = await sharp(`assets/pictures/${bodyKey}.webp`).metadata();
      expect([bodyKey, width / height]).toEqual([bodyKey, rect.width / rect.height]);
    }
  });
});

describe('composeFace', () => {
  it('returns the head picture alone', () => {
    expect(composeFace({ character: 'qila', expression: 'shy' })).toEqual({
      kind: 'picture',
      pictureKey: 'cast_qila_face_shy',
    });
  });
});
