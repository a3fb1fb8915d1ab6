import { restoreColoringDraft } from '@/activityPlayer/restoreColoringDraft';
import { getActivity } from '@/curriculum/catalog';
import { drawStoredColorings } from '@/data/coloringPictures/drawColoring';
import { createHitAreas, findTouchedRegionIndex } from '@/data/coloringPictures/regionHitTest';
import { CONTENT_COLORS } from '@/data/colors';
import { COLORING_LINES } from '@/data/narration/lines/coloring';
import { PLAYER_LINES } from '@/data/narration/lines/player';
import { getGalleryColorings } from '@/progress/colorings';
import { defineProgressDocument, EMPTY_PROGRESS } from '@/progress/progressDocument';
import { parseDocument, serializeDocument } from '@/storage/documentFormat';
import { createRandom } from '@/utils/random';
import { playAttempts } from '../../../test/progressFixtures';
import { colourDefinition } from './colourDefinition';
import { FREE_PALETTE } from './free/freeLayout';

const UNDO = { command: 'undo' };
const FINISH = { command: 'finish' };

/** The grade of the last action that has an effect. */
function gradeActions(item, actions) {
  return actions.reduce(
    (grade, action) => colourDefinition.gradeAction(item, grade.state, action) ?? grade,
    { state: colourDefinition.createState(item, createRandom(1)) },
  );
}

describe('free coloring', () => {
  const [item] = getActivity('permainan.coloring-1.fish').contentJson.items;
  const selectColor = (colorId) => ({ paletteIndex: FREE_PALETTE.indexOf(colorId) });
  const paintRegion = (regionId) => ({
    regionIndex: item.picture.regions.findIndex(({ id }) => id === regionId),
  });
  const getResult = (actions) =>
    colourDefinition.getResultOverrides(item, gradeActions(item, actions).state);

  test('each of the 11 colors speaks its own name', () => {
    const names = FREE_PALETTE.map(
      (colorId) => gradeActions(item, [selectColor(colorId)]).speech[0].text,
    );
    expect(new Set(names).size).toBe(11);
    expect(names[0]).toBe('merah');
  });

  test('a tap before a color is selected, or finishing a blank page, repeats the instruction', () => {
    expect(gradeActions(item, [paintRegion('tail')])).toMatchObject({
      outcome: 'neutral',
      speech: [PLAYER_LINES.selectColorFirst],
    });
    expect(gradeActions(item, [FINISH])).toMatchObject({
      outcome: 'neutral',
      speech: [COLORING_LINES.tapPicture],
    });
  });

  test('undo reverses one change at a time, and a repeated tap is no change', () => {
    const actions = [
      selectColor('red'),
      paintRegion('tail'),
      selectColor('blue'),
      paintRegion('tail'),
      paintRegion('tail'),
    ];
    const regionColors = [0, 1, 2, 3].map(
      (undoCount) =>
        gradeActions(item, [...actions, ...Array(undoCount).fill(UNDO)]).state.regionColors,
    );
    expect(regionColors).toEqual([{ tail: 'blue' }, { tail: 'red' }, {}, {}]);
  });

  test('a fully painted picture ends only at the check mark', () => {
    const actions = [
      selectColor('black'),
      ...item.picture.regions.map(({ id }) => paintRegion(id)),
    ];
    const { outcome, speech } = gradeActions(item, actions);
    expect([outcome, speech.at(-1)]).toEqual(['correct', COLORING_LINES.tapCheckMark]);
    expect(gradeActions(item, [...actions, FINISH]).outcome).toBe('solved');
  });

  test('a partly painted picture ends at the second consecutive press of the check mark', () => {
    const actions = [selectColor('red'), paintRegion('tail'), FINISH];
    const outcomes = [[], [FINISH], [paintRegion('head'), FINISH]].map(
      (laterActions) => gradeActions(item, [...actions, ...laterActions]).outcome,
    );
    expect(outcomes).toEqual(['neutral', 'solved', 'neutral']);
  });

  test.each([
    ['where two regions overlap', [72, 50], 'body'],
    ['in the second subpath of a region', [50, 84], 'fins'],
    ['just outside the outline', [2, 50], 'head'],
    ['far from the picture', [8, 92], undefined],
  ])('a touch %s at %p selects %p', (_description, point, expectedId) => {
    const regionIndex = findTouchedRegionIndex(createHitAreas(item.picture), point, 340);
    expect(item.picture.regions[regionIndex]?.id).toBe(expectedId);
  });

  test('the touch radius of a small region stays 22 px on a small picture', () => {
    const { picture } = getActivity('permainan.coloring-4.rumah-gadang').contentJson.items[0];
    const regionIds = [230, 340].map(
      (width) =>
        picture.regions[findTouchedRegionIndex(createHitAreas(picture), [59, 14], width)].id,
    );
    expect(regionIds).toEqual(['sun', 'sky']);
  });

  test('the latest finished picture is stored and drawn, and is no evidence of mastery', () => {
    const progress = playAttempts([
      getResult([selectColor('red'), paintRegion('head')]),
      getResult([selectColor('green'), paintRegion('tail')]),
      { ...getResult([selectColor('blue'), paintRegion('tail')]), completed: false },
    ]);
    const definition = defineProgressDocument('child1');
    const { value } = parseDocument(definition, serializeDocument(definition, progress));
    const [{ name, visual }, ...otherPictures] = drawStoredColorings(value.colorings);

    expect([name, otherPictures]).toEqual(['ikan', []]);
    expect(visual.paths.slice(0, 4).map(({ fill }) => fill)).toEqual(
      ['white', 'green', 'white', 'white'].map((colorId) => CONTENT_COLORS[colorId].fill),
    );
    expect(value.skills.letterSounds).toMatchObject({ practiceCount: 2, gradedCount: 0 });
  });

  describe('drafts', () => {
    const finishedResult = getResult([selectColor('red'), paintRegion('head')]);
    const draftResult = {
      ...getResult([selectColor('blue'), paintRegion('tail')]),
      completed: false,
    };
    const blankResult = { ...getResult([]), completed: false };

    function getRestoredColors(progress) {
      const activity = restoreColoringDraft(getActivity('permainan.coloring-1.fish'), progress);
      return gradeActions(activity.contentJson.items[0], []).state.regionColors;
    }

    test.each([
      ['a blank page', [blankResult], {}, undefined],
      ['a draft', [draftResult], { tail: 'blue' }, { tail: 'blue' }],
      [
        'a draft of a finished picture',
        [finishedResult, draftResult],
        { tail: 'blue' },
        { head: 'red' },
      ],
      ['a finished draft', [draftResult, finishedResult], {}, { head: 'red' }],
    ])(
      'the next attempt and the gallery after %s',
      (_name, results, expectedColors, expectedGalleryColors) => {
        const progress = playAttempts(results);
        expect(getRestoredColors(progress)).toEqual(expectedColors);
        expect(getGalleryColorings(progress.colorings)).toEqual({ fish: expectedGalleryColors });
      },
    );

    test('unknown ids in a draft are dropped', () => {
      const colorings = { 'fish.draft': { tail: 'gold', horn: 'red', head: 'red' } };
      expect(getRestoredColors({ colorings })).toEqual({ head: 'red' });
    });
  });

  test('unknown stored ids are ignored, and a document without colorings stays valid', () => {
    const colorings = { fish: { tail: 'gold', horn: 'red' }, unicorn: { horn: 'red' } };
    expect(drawStoredColorings(colorings)).toEqual(drawStoredColorings({ fish: {} }));

    const definition = defineProgressDocument('child1');
    const text = serializeDocument(definition, { ...EMPTY_PROGRESS, colorings: undefined });
    expect(parseDocument(definition, text)).toEqual({ status: 'valid', value: EMPTY_PROGRESS });
  });
});

test('directed coloring rejects a color that meets no goal, and its answers are graded', () => {
  const [item] = getActivity('pola.ab.beads').contentJson.items;
  const [{ colorId, regionIndexes }] = item.goals;
  const { state } = gradeActions(item, []);
  const isWrongByColor = state.palette.map(
    (_, paletteIndex) =>
      gradeActions(item, [{ paletteIndex }, { regionIndex: regionIndexes[0] }]).outcome === 'wrong',
  );
  expect(isWrongByColor).toEqual(state.palette.map((candidateId) => candidateId !== colorId));
  expect(colourDefinition.getResultOverrides(item, state)).toEqual({});
});
