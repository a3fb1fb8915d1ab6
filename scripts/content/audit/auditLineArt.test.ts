import { layOutFreeStage } from '@/activities/colour/free/freeLayout';
import { layOutDotsStage } from '@/activities/dots/dotsLayout';
import { layOutPlayer } from '@/activityPlayer/playerLayout';
import { getActivity, getUnits } from '@/curriculum/catalog';
import { GAMES } from '@/curriculum/permainan';
import { getDotPoints } from '@/data/dotPictures/dotGeometry';
import { getDistanceToRect, insetRect } from '@/geometry/rect';
import { SCREEN_SIZES } from '../../screenSizes';
import { INSETS } from './auditLayout';
import { auditColoringPicture, auditDotPicture } from './auditLineArt';

function getLevels(gameId) {
  return getUnits('permainan').filter((unit) => unit.gameId === gameId);
}

function getPicturesByLevel(gameId) {
  return getLevels(gameId).map(({ activityIds }) =>
    activityIds.map((activityId) => getActivity(activityId).contentJson.items[0].picture),
  );
}

test.each(GAMES.map(({ id }) => id))('%s has two free levels, then two core levels', (gameId) => {
  expect(getLevels(gameId).map(({ tier }) => tier)).toEqual(['free', 'free', 'core', 'core']);
});

test.each(['coloring', 'dots'])('%s has 24 different pictures, six in each level', (gameId) => {
  const picturesByLevel = getPicturesByLevel(gameId);
  expect(picturesByLevel.map((pictures) => pictures.length)).toEqual([6, 6, 6, 6]);
  for (const field of ['slug', 'name']) {
    expect(new Set(picturesByLevel.flat().map((picture) => picture[field])).size).toBe(24);
  }
});

describe('dot pictures', () => {
  const picturesByLevel = getPicturesByLevel('dots');
  const pictures = picturesByLevel.flat();

  test('the levels have 5, 10, 15 and 20 dots', () => {
    expect(
      picturesByLevel.map((level) => level.map((picture) => getDotPoints(picture).length)),
    ).toEqual([5, 10, 15, 20].map((dotCount) => Array(6).fill(dotCount)));
  });

  test('every outline is closed, and no dots overlap', () => {
    expect(pictures.flatMap(auditDotPicture)).toEqual([]);
  });

  test.each(SCREEN_SIZES)(
    'at $width×$height, dots are at least 36 px and inside the panel',
    (screenSize) => {
      const { stageRect } = layOutPlayer(screenSize, INSETS);
      const faultyPictures = pictures.filter((picture) => {
        const state = { dotPoints: getDotPoints(picture), joinedCount: 0 };
        const { panelRect, dotCenters, dotDiameter } = layOutDotsStage(state, stageRect);
        const bounds = insetRect(panelRect, dotDiameter / 2);
        return (
          dotDiameter < 36 || dotCenters.some((center) => getDistanceToRect(center, bounds) > 0)
        );
      });
      expect(faultyPictures.map(({ slug }) => slug)).toEqual([]);
    },
  );

  test('auditDotPicture reports overlapping dots and an open outline', () => {
    expect(auditDotPicture({ slug: 'sample', outline: 'M10 10|H20|V90|H10' })).toEqual([
      'sample: dots 1 and 2 overlap',
      'sample: outline is not closed',
    ]);
  });
});

describe('coloring pictures', () => {
  const picturesByLevel = getPicturesByLevel('coloring');
  const pictures = picturesByLevel.flat();

  test.each([
    [1, 3, 4],
    [2, 5, 6],
    [3, 7, 9],
    [4, 10, 14],
  ])('level %i has %i–%i regions', (levelNumber, minCount, maxCount) => {
    const regionCounts = picturesByLevel[levelNumber - 1].map(({ regions }) => regions.length);
    expect(Math.min(...regionCounts)).toBeGreaterThanOrEqual(minCount);
    expect(Math.max(...regionCounts)).toBeLessThanOrEqual(maxCount);
  });

  test('a finger reaches every region', () => {
    const { stageRect } = layOutPlayer(SCREEN_SIZES[0], INSETS);
    const { width } = layOutFreeStage({ picture: pictures[0] }, stageRect).pictureRect;
    expect(width).toBeGreaterThanOrEqual(230);
    expect(pictures.flatMap((picture) => auditColoringPicture(picture, width))).toEqual([]);
  });

  test('the ids that stored colorings refer to are unchanged', () => {
    expect(
      pictures
        .map(
          ({ slug, regions }) =>
            `${slug}: ${regions
              .map(({ id }) => id)
              .sort()
              .join(' ')}`,
        )
        .sort(),
    ).toMatchSnapshot();
  });

  test('auditColoringPicture reports a covered region', () => {
    const region = { d: 'M10 10H90V90H10Z', touchPoint: [50, 50] };
    const regions = ['back', 'front'].map((id) => ({ ...region, id }));
    expect(auditColoringPicture({ slug: 'sample', regions }, 230)).toEqual([
      'sample: region back has a visible radius under 3.5',
      'sample: region back has a touch radius under 8',
    ]);
  });
});
