import { getActivity, getUnits } from '@/curriculum/catalog';
import { createLineClip } from '@/data/narration/clips';
import { modifyFirstItem } from '../../../../test/activityFixtures';
import { auditPolaAnswers } from './auditPolaAnswers';

const units = getUnits('pola');
const activities = units.flatMap((unit) => unit.activityIds).map(getActivity);

function auditWithFault(activity, modifyItem) {
  return auditPolaAnswers(modifyFirstItem(activity, modifyItem));
}

const rotateElements = ([first, ...others]) => [...others, first];

/** Corrupts the answer key of an item, by its variant or else by its type. */
const KEY_FAULTS = {
  choice: ({ answer, distractors: [first, ...others] }) => ({
    answer: first,
    distractors: [answer, ...others],
  }),
  match: ({ pairs }) => ({
    pairs: rotateElements(pairs).map(({ right }, index) => ({ left: pairs[index].left, right })),
  }),
  row: ({ solutions: [[first, ...others]], tiles }) => ({
    solutions: [[tiles.find((tile) => tile.value !== first).value, ...others]],
  }),
  groups: ({ groups }) => ({
    groups: rotateElements(groups).map(({ label }, index) => ({ ...groups[index], label })),
  }),
  quantity: ({ expectedTotal }) => ({ expectedTotal: expectedTotal + 1 }),
  colour: ({ goals }) => ({ goals: goals.map((goal) => ({ ...goal, colorId: 'gray' })) }),
  ordering: ({ cards }) => ({ cards: rotateElements(cards) }),
  program: ({ grid }) => ({ grid: { ...grid, obstacleCells: [grid.goalCell] } }),
};

test('every Pola answer key agrees with what its item displays', () => {
  expect(activities.flatMap(auditPolaAnswers)).toEqual([]);
});

test('each of the 14 Pola units has at least six activities of at least two types', () => {
  const variedUnits = units.filter(({ id }) => {
    const types = activities.filter(({ unitId }) => unitId === id).map(({ type }) => type);
    return types.length >= 6 && new Set(types).size >= 2;
  });
  expect(variedUnits).toHaveLength(14);
});

describe('auditPolaAnswers', () => {
  test('reports a corrupted key in every activity', () => {
    const undetectedActivities = activities.filter((activity) => {
      const [fault] = auditWithFault(activity, (item) =>
        KEY_FAULTS[item.variant ?? activity.type](item),
      );
      return !fault?.startsWith(`${activity.id}: item 0: `);
    });
    expect(undetectedActivities.map(({ id }) => id)).toEqual([]);
  });

  test.each([
    [
      'pola.abc.kite',
      'the 3 cells before the first gap show no pattern with two full repeats',
      ({ cells }) => ({ cells: cells.slice(3) }),
    ],
    [
      'pola.robot.directions',
      'answer is [kanan]; expected [kanan,copy]',
      ({ answer }) => ({ distractors: [{ ...answer, value: 'copy' }] }),
    ],
    [
      'pola.obstacles.rocks',
      'no route fits the 3 slots',
      () => ({ initialProgram: [null, null, null] }),
    ],
    [
      'pola.debugging.replace',
      'one change to slot 0 does not repair initialProgram',
      () => ({ initialProgram: ['left', 'left', 'down'] }),
    ],
    [
      'pola.growing.towers',
      'counts [1,3] have no constant step',
      ({ stimulus }) => ({
        stimulus: { ...stimulus, layers: stimulus.layers.filter((_, index) => index !== 2) },
      }),
    ],
    [
      'pola.sizes.ascending',
      'sizeTrend is [decreasing]; expected [increasing]',
      () => ({ sizeTrend: 'decreasing' }),
    ],
    [
      'pola.same.odd',
      'no rule has isAnswer for the prompt "Pilih."',
      () => ({ prompt: [createLineClip('Pilih.')] }),
    ],
  ])('reports for %s: %s', (activityId, expectedFault, modifyItem) => {
    expect(auditWithFault(getActivity(activityId), modifyItem)).toEqual([
      `${activityId}: item 0: ${expectedFault}`,
    ]);
  });
});
