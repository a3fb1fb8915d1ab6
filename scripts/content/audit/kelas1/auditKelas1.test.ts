import { createRounds } from '@/activityPlayer/createRounds';
import { getActivity, getUnits } from '@/curriculum/catalog';
import { STORIES } from '@/data/kelas1/stories';
import { TRIAL_ACTIVITY_IDS } from '@/data/kelas1/trial';
import { createRandom } from '@/utils/random';
import { createSingleItemActivity } from '../../../../test/activityFixtures';
import { corruptKey } from '../../../../test/corruptKey';
import { auditKelas1, RULES_BY_UNIT_ID } from './auditKelas1';

const units = getUnits('kelas1');
const activities = units.flatMap(({ activityIds }) => activityIds.map(getActivity));

function auditItem(activity, item) {
  return auditKelas1(createSingleItemActivity(activity, item));
}

describe('Kelas 1 structure', () => {
  test('has 12 lessons of 12 activities, and only the first lesson is free', () => {
    expect(units.map(({ activityIds }) => activityIds.length)).toEqual(Array(12).fill(12));
    expect(units.map(({ tier }) => tier)).toEqual(['free', ...Array(11).fill('kelas1')]);
    expect(units[0].activityIds).toEqual(TRIAL_ACTIVITY_IDS);
  });

  test('each lesson opens with four introductions and ends with two unaided reviews', () => {
    const invalidActivities = activities.filter(({ contentJson }, index) =>
      index % 12 < 4
        ? !contentJson.introduction?.length
        : index % 12 >= 10 && (!contentJson.skipsExample || contentJson.introduction),
    );
    expect(invalidActivities.map(({ id }) => id)).toEqual([]);
  });

  test('an attempt has three to five items', () => {
    const invalidActivities = activities.filter(
      (activity) => ![3, 4, 5].includes(createRounds(activity, createRandom(1), false).length),
    );
    expect(invalidActivities.map(({ id }) => id)).toEqual([]);
  });

  test('the sentence behind a story question names its answer and no distractor', () => {
    for (const { pages, questions } of Object.values(STORIES)) {
      for (const { text, pageIndex, options } of questions) {
        const namedOptions = options.filter((option) => pages[pageIndex].sentence.includes(option));
        expect([text, ...namedOptions]).toEqual([text, options[0]]);
      }
    }
  });
});

describe('auditKelas1', () => {
  test('every answer key agrees with what its item displays and says', () => {
    expect(units.map(({ id }) => id)).toEqual(
      expect.arrayContaining(Object.keys(RULES_BY_UNIT_ID)),
    );
    expect(activities.flatMap(auditKelas1)).toEqual([]);
  });

  test('reports a corrupted answer key in every audited item', () => {
    const undetectedItems = activities
      .filter(({ unitId }) => unitId in RULES_BY_UNIT_ID)
      .flatMap((activity) =>
        activity.contentJson.items.flatMap((item, index) =>
          auditItem(activity, { ...item, ...corruptKey(item) }).length === 0
            ? [`${activity.id}: item ${index}`]
            : [],
        ),
      );
    expect(undetectedItems).toEqual([]);
  });

  test.each([
    'positions.around-table',
    'to-hundred.read-sticks',
    'compare-order.chart-column',
    'sums.cross-out',
    'fractions.name',
    'fractions.share',
    'measuring.clips',
    'measuring.weigh',
    'days-times.clock',
    'pictograms.read',
  ])('reports the stimulus of another item in %s', (slug) => {
    const activity = getActivity(`kelas1.${slug}`);
    const [item, otherItem] = activity.contentJson.items;
    expect(auditItem(activity, { ...item, stimulus: otherItem.stimulus })).not.toEqual([]);
  });

  test.each(['positions.left-right', 'positions.arrange-shelf', 'compare-order.fill-chart'])(
    'reports swapped tiles in %s',
    (slug) => {
      const activity = getActivity(`kelas1.${slug}`);
      const [item] = activity.contentJson.items;
      expect(
        auditItem(activity, { ...item, solutions: [[...item.solutions[0]].reverse()] }),
      ).not.toEqual([]);
    },
  );
});
