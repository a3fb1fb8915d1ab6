import { millisecondsInDay } from 'date-fns/constants';
import { createRounds } from '@/activityPlayer/createRounds';
import { getActivity, getAllUnits, getUnitOfActivity } from '@/curriculum/catalog';
import { LEVEL_IDS } from '@/data/levels';
import { getFindings } from '@/progress/findings';
import { getLocalDay } from '@/progress/localDay';
import { createRandom } from '@/utils/random';
import { START_TIME } from '../../test/progressFixtures';
import { simulateSessions } from '../../test/simulateSessions';

const getDay = (dayIndex) => getLocalDay(START_TIME + dayIndex * millisecondsInDay);
const getUnitIds = (activityIds) => activityIds.map((id) => getUnitOfActivity(id).id);
const getOrders = (activityIds, subjectId) =>
  activityIds
    .map(getUnitOfActivity)
    .filter((unit) => unit.subjectId === subjectId)
    .map((unit) => unit.order);

/** Takes the distractor that swaps b and d, whenever an item offers one. */
function createLetterSwapLearner(seed) {
  const random = createRandom(seed);
  const mergeLetters = (text) => text.replaceAll('d', 'b');
  return (activityId) => {
    const activity = getActivity(activityId);
    if (activity.type !== 'choice') return {};
    const confusions = createRounds(activity, random, false).flatMap(({ item }) =>
      (item.distractors ?? [])
        .filter(({ value }) => mergeLetters(value) === mergeLetters(item.answer.value))
        .map(({ value }) => ({ expected: item.answer.value, selected: value })),
    );
    return { wrong: confusions.length, confusions };
  };
}

test('the first session is the first activity of five subjects', () => {
  const { sessions } = simulateSessions({ dayCount: 1 });
  expect(
    sessions[0].map(getUnitOfActivity).map(({ subjectId, order }) => [subjectId, order]),
  ).toEqual([
    ['baca', 1],
    ['hitung', 1],
    ['tulis', 1],
    ['pola', 1],
    ['permainan', 1],
  ]);
});

test('a TK B child starts Hitung at counting to ten, or at its hardest free unit', () => {
  const getFirstOrder = (tiers) =>
    getOrders(simulateSessions({ dayCount: 1, levelId: 'tkB', tiers }).sessions[0], 'hitung')[0];
  expect([getFirstOrder(['free', 'core']), getFirstOrder(['free'])]).toEqual([7, 2]);
});

test.each(LEVEL_IDS)(
  'a %s learner without errors reaches every unit and gets no finding',
  (levelId) => {
    const { sessions, progress } = simulateSessions({ dayCount: 300, levelId });
    expect(new Set(getUnitIds(sessions.flat()))).toEqual(
      new Set(getAllUnits().map((unit) => unit.id)),
    );
    expect(sessions.filter((session) => new Set(session).size !== 5)).toEqual([]);
    expect(getFindings(progress, getDay(299))).toEqual([]);
  },
);

test.each(LEVEL_IDS)('a free %s learner is never led to locked content', (levelId) => {
  const random = createRandom(5);
  const { sessions } = simulateSessions({
    dayCount: 120,
    levelId,
    tiers: ['free'],
    playActivity: () => ({ wrong: random(0, 4) }),
  });
  expect(new Set(sessions.flat().map((id) => getUnitOfActivity(id).tier))).toEqual(
    new Set(['free']),
  );
});

test('after a refund, due reviews of paid activities are not selected', () => {
  const { progress } = simulateSessions({ dayCount: 60 });
  const { sessions } = simulateSessions({
    progress,
    firstDayIndex: 60,
    dayCount: 10,
    tiers: ['free'],
  });
  expect(sessions.flat().filter((id) => getUnitOfActivity(id).tier !== 'free')).toEqual([]);
});

test('an activity with errors returns sooner than one without', () => {
  const getReviewDayIndex = (wrong) =>
    simulateSessions({
      dayCount: 12,
      playActivity: (activityId) => ({ wrong: activityId === 'baca.vowels.listen' ? wrong : 0 }),
    }).sessions.findIndex((session, index) => index > 0 && session.includes('baca.vowels.listen'));
  expect([3, 1, 0].map(getReviewDayIndex)).toEqual([1, 3, 7]);
});

test('repeated one-star results lead back to easier units, and not past the hard one', () => {
  const { sessions } = simulateSessions({
    dayCount: 40,
    levelId: 'tkB',
    playActivity(activityId) {
      const { subjectId, order } = getUnitOfActivity(activityId);
      return { wrong: subjectId === 'hitung' && order >= 7 ? 4 : 0 };
    },
  });
  const orders = getOrders(sessions.flat(), 'hitung');
  expect(orders[0]).toBe(7);
  expect(orders.slice(0, 6)).toContain(6);
  expect(Math.max(...orders)).toBe(7);
});

test('a learner who confuses b and d gets that finding and more practice of it', () => {
  const dayCount = 220;
  const { sessions, progress } = simulateSessions({
    dayCount,
    playActivity: createLetterSwapLearner(3),
  });
  const findings = getFindings(progress, getDay(dayCount - 1));
  expect(findings).toMatchObject([{ kind: 'letters', values: ['b', 'd'] }]);

  const countPractices = (playedSessions) =>
    playedSessions.flat().filter((id) => findings[0].activityIds.includes(id)).length;
  expect(countPractices(sessions)).toBeGreaterThan(
    3 * countPractices(simulateSessions({ dayCount }).sessions),
  );

  const recovery = simulateSessions({ progress, firstDayIndex: dayCount, dayCount: 22 });
  expect(getFindings(recovery.progress, getDay(dayCount + 21))).toEqual([]);
});
