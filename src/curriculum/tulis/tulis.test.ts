import { GLYPH_IDS } from '@/data/glyphs/font';
import { getWord } from '@/data/words';
import { parseChildName } from '@/profiles/childName';
import { getGlyphIds } from '@/tracing/glyphLayout';
import { createRandom } from '@/utils/random';
import { auditActivity } from '../../../scripts/content/audit/auditActivity';
import { getActivity, getUnits } from '../catalog';
import { NAME } from './units/words';

const units = getUnits('tulis');
const itemsByActivity = units
  .flatMap((unit) => unit.activityIds)
  .map((activityId) => getActivity(activityId).contentJson.items);

test('there are 18 units; the first two are free, and the second opens with A', () => {
  expect(units.map(({ tier }) => tier)).toEqual(['free', 'free', ...Array(16).fill('core')]);
  expect(getActivity(units[1].activityIds[0]).contentJson.items).toMatchObject([
    { text: 'A', guideLevel: 'full' },
    { text: 'A', guideLevel: 'dotted' },
    { text: 'A', guideLevel: 'faint' },
  ]);
});

test('every letter, digit and pattern is taught', () => {
  const taughtIds = itemsByActivity.flat().map((item) => item.text ?? item.patternId);
  expect(GLYPH_IDS.filter((glyphId) => !taughtIds.includes(glyphId))).toEqual(["'", '.', '-']);
});

test('the words that a letter reveals start with that letter, and with one sound', () => {
  const letterPools = itemsByActivity.filter(
    ([{ explanation }]) => explanation?.[0].clipKind === 'letterSound',
  );
  expect(letterPools).toHaveLength(52);
  for (const items of letterPools) {
    const words = items.map(({ explanation }) => getWord(explanation[1].text));
    const expectedInitial = [items[0].text.toLowerCase(), words[0].phonemes[0]];
    for (const { text, phonemes } of words) {
      expect([text[0].toLowerCase(), phonemes[0]]).toEqual(expectedInitial);
    }
  }
});

test.each([
  ['SARI', 'Sari'],
  ['Siti Nur', 'SitiNur'],
  ["Ma'ruf", "Ma'ruf"],
  ['Ma’ruf', "Ma'ruf"],
  ['M. Rizky', 'M.Rizky'],
  ['Ni Luh-Ayu', 'NiLuh-Ayu'],
  ['André', 'Andre'],
  ["'Aisyah", "'Aisyah"],
  ['Anna', 'Anna'],
  ['O', 'O'],
  ['Wiryawanmangkuwijaya', 'Wiryawanmangkuwijaya'],
])('the name %s is traced as %s, and its activities fit every screen', (input, expectedGlyphs) => {
  const { name } = parseChildName(input);
  const [{ text }] = NAME.activities.whole(createRandom(1), name).items;
  expect(getGlyphIds(text).join('')).toBe(expectedGlyphs);
  for (const [id, buildActivity] of Object.entries(NAME.activities)) {
    const { type, ...contentJson } = buildActivity(createRandom(1), name);
    expect(auditActivity({ id, type, contentJson })).toEqual([]);
  }
});
