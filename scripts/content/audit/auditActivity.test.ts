import { getAllActivities, getAllSkills, getAllUnits, getActivity } from '@/curriculum/catalog';
import { findDuplicates } from '@/utils/array';
import { auditActivity } from './auditActivity';

const activities = getAllActivities();

function auditWithFault(activityId, modifyItem) {
  const activity = getActivity(activityId);
  const [firstItem, ...otherItems] = activity.contentJson.items;
  const items = [{ ...firstItem, ...modifyItem(firstItem) }, ...otherItems];
  return auditActivity({ ...activity, contentJson: { ...activity.contentJson, items } });
}

describe('catalog', () => {
  test('every activity is valid and solvable, and fits every screen size', () => {
    expect(activities.flatMap(auditActivity)).toEqual([]);
  });

  test('no two activities have the same items', () => {
    const idsByItems = new Map();
    for (const { id, contentJson } of activities) {
      const key = contentJson.items
        .map((item) => JSON.stringify(item))
        .sort()
        .join();
      idsByItems.set(key, [...(idsByItems.get(key) ?? []), id]);
    }
    expect([...idsByItems.values()].filter((ids) => ids.length > 1)).toEqual([]);
  });

  test('the activities of a unit have different thumbnails', () => {
    const thumbnails = activities.map(
      ({ unitId, thumbnail }) => unitId + JSON.stringify(thumbnail),
    );
    expect(findDuplicates(thumbnails)).toEqual([]);
  });

  test('every skill is used by a unit and labelled once', () => {
    const usedSkillIds = new Set(getAllUnits().flatMap((unit) => unit.skillIds));
    expect(
      getAllSkills()
        .map((skill) => skill.id)
        .sort(),
    ).toEqual([...usedSkillIds].sort());
  });

  test('every unit has its own home idea', () => {
    expect(findDuplicates(['', ...getAllUnits().map((unit) => unit.homeIdea)])).toEqual([]);
  });
});

describe('auditActivity', () => {
  test('reports a distractor that sounds like the answer', () => {
    const faults = auditWithFault('baca.vowels.listen', ({ answer, distractors }) => ({
      distractors: [{ ...distractors[0], speech: answer.speech }],
    }));
    expect(faults).toEqual(['baca.vowels.listen: item 0: cards "a" and "i" have the same speech']);
  });

  test('reports two match cards that look the same', () => {
    const faults = auditWithFault('pola.same.animals', ({ pairs: [first, second] }) => ({
      pairs: [first, { ...second, right: { ...second.right, visual: first.right.visual } }],
    }));
    expect(faults).toEqual([
      'pola.same.animals: item 0: cards "kucing" and "gajah" have the same visual',
    ]);
  });

  test('reports a word builder that lacks a tile', () => {
    const faults = auditWithFault('baca.msb.build', ({ tiles }) => ({ tiles: tiles.slice(1) }));
    expect(faults).toEqual([
      'baca.msb.build: item 0: tiles [ma,su] cannot form the solution [ma,ma]',
    ]);
  });

  test('reports targets that are too small', () => {
    const faults = auditWithFault('hitung.to-three.fish', ({ groups }) => ({
      groups: [{ ...groups[0], count: 60 }],
    }));
    expect(faults[0]).toMatch(/at 320×568, count-object-0 is \d+ px; the minimum is 56/);
  });
});
