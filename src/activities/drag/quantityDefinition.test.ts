import fc from 'fast-check';
import { createPictureCard } from '@/curriculum/common/cards';
import { RED_COUNTER } from '@/curriculum/common/math/parts';
import { createStickSupplies } from '@/curriculum/common/math/sticks';
import { getCaption } from '@/data/narration/caption';
import { solveRound } from '../../../scripts/content/solveRound';
import { dragDefinition } from './dragDefinition';
import { getTotal } from './quantityState';

const ADD = { kind: 'add', supplyIndex: 0 };
const REMOVE_FIRST = { kind: 'remove', supplyIndex: 0, cellIndex: 0 };
const SUBMIT = { kind: 'submit' };

function createItem(expectedTotal, supplyFields = {}) {
  const supplies = [{ tile: createPictureCard('jeruk'), tileCount: 3, ...supplyFields }];
  return { variant: 'quantity', prompt: [], supplies, expectedTotal };
}

function applyActions(item, actions) {
  let state = dragDefinition.createState(item, () => 0);
  const grades = actions.map((action) => {
    const grade = dragDefinition.gradeAction(item, state, action);
    state = grade?.state ?? state;
    return grade;
  });
  return { state, grades };
}

test('speaks the running total and grades only the tick', () => {
  const { grades } = applyActions(createItem(2), [
    ADD,
    SUBMIT,
    ADD,
    ADD,
    SUBMIT,
    REMOVE_FIRST,
    SUBMIT,
  ]);
  expect(grades.map(({ outcome, speech }) => `${outcome}: ${getCaption(speech)}`)).toEqual([
    'neutral: satu',
    'wrong: satu. Masih kurang.',
    'neutral: dua',
    'neutral: tiga',
    'wrong: tiga. Terlalu banyak.',
    'neutral: dua',
    'solved: dua',
  ]);
});

test('scores a wrong total once, and never an untouched container', () => {
  const { grades } = applyActions(createItem(2), [SUBMIT, ADD, SUBMIT, SUBMIT]);
  expect(grades.map((grade) => grade.outcome === 'wrong' && !grade.isUnscored)).toEqual([
    false,
    false,
    true,
    false,
  ]);
});

test('ignores removing a fixed tile and adding from an empty pile', () => {
  const item = createItem(3, { initialCount: 2, fixedVisual: RED_COUNTER });
  const { grades } = applyActions(item, [REMOVE_FIRST, ADD, ADD]);
  expect(grades.map((grade) => grade?.outcome)).toEqual([undefined, 'neutral', undefined]);
});

test('the solver reaches expectedTotal from any state', () => {
  const actionArbitrary = fc.record({
    kind: fc.constantFrom('add', 'add', 'remove', 'submit'),
    supplyIndex: fc.nat(1),
    cellIndex: fc.nat(8),
  });
  const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(fc.nat(99), actionsArbitrary, (expectedTotal, actions) => {
      const item = { ...createItem(expectedTotal), supplies: createStickSupplies(9) };
      const lastStep = solveRound(dragDefinition, {
        item,
        state: applyActions(item, actions).state,
      }).at(-1);
      expect(lastStep.action).toEqual(SUBMIT);
      expect(getTotal(item, lastStep.state)).toBe(expectedTotal);
    }),
  );
});

test.each([
  [createItem(4), 'supplies cannot make expectedTotal 4'],
  [
    createItem(1, { initialCount: 2, fixedVisual: RED_COUNTER }),
    'supplies cannot make expectedTotal 1',
  ],
  [
    { ...createItem(5), supplies: createStickSupplies(10) },
    'supplies total 109; the maximum is 100',
  ],
])('validateItem reports fault %#', (item, expectedFault) => {
  expect(dragDefinition.validateItem(item)).toEqual([expectedFault]);
});
