import { getAllSkills, getUnit } from '@/curriculum/catalog';
import { AVATAR_IDS } from '@/data/avatars';
import { COLORING_PICTURES } from '@/data/coloringPictures';
import { CONTENT_COLORS } from '@/data/colors';
import { PATTERN_GLYPHS } from '@/data/glyphs/patterns';
import { getStickerIds } from '@/data/stickers';
import { CORE_SUBJECT_IDS, SUBJECTS } from '@/data/subjects';
import { EMPTY_PROGRESS } from '@/progress/progressDocument';
import { getSticker } from '@/progress/stickers';
import releasedIds from './v1/ids.json';

/** `idList` is space-separated. */
function findMissingIds(idList, currentIds) {
  return idList.split(' ').filter((id) => !currentIds.includes(id));
}

function findMissingNestedIds(idListsByParentId, getCurrentIds) {
  return Object.entries(idListsByParentId).flatMap(([parentId, idList]) =>
    findMissingIds(idList, getCurrentIds(parentId)).map((id) => `${parentId}.${id}`),
  );
}

test.each([
  ['avatars', AVATAR_IDS],
  ['subjects', Object.keys(SUBJECTS)],
  ['challengeSubjects', CORE_SUBJECT_IDS],
  ['challengeStickers', getStickerIds('challenge')],
  ['colors', Object.keys(CONTENT_COLORS)],
  ['linePatterns', Object.keys(PATTERN_GLYPHS)],
])('all released %s exist', (kind, currentIds) => {
  expect(findMissingIds(releasedIds[kind], currentIds)).toEqual([]);
});

test('all released activities and books exist', () => {
  const getActivitySlugs = (unitId) =>
    getUnit(unitId).activityIds.map((activityId) => activityId.replace(`${unitId}.`, ''));
  expect(findMissingNestedIds(releasedIds.activitiesByUnit, getActivitySlugs)).toEqual([]);
});

test('all released skills exist', () => {
  const skillIds = getAllSkills().map(({ id }) => id);
  expect(findMissingNestedIds(releasedIds.skillsBySubject, () => skillIds)).toEqual([]);
});

test('all released coloring pictures and their regions exist', () => {
  const pictures = Object.values(COLORING_PICTURES).flat();
  const getRegionIds = (pictureSlug) =>
    pictures.find(({ slug }) => slug === pictureSlug)?.regions.map(({ id }) => id) ?? [];
  expect(findMissingNestedIds(releasedIds.regionsByPicture, getRegionIds)).toEqual([]);
});

test('a stored starCount unlocks every sticker that it unlocked at release', () => {
  const lockedStickers = Object.entries(releasedIds.starCountsBySticker).filter(
    ([id, starCount]) => !getSticker({ ...EMPTY_PROGRESS, starCount }, id).unlocked,
  );
  expect(lockedStickers).toEqual([]);
});
