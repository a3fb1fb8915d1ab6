import { areTargetPropsEqual } from './areTargetPropsEqual';

const rect = { x: 0, y: 0, width: 64, height: 64 };
const status = { feedback: null, isExample: false };
const props = { targetId: 'tile-0', rect, status, appearance: 'idle' };
const createStatus = (targetId) => ({ ...status, feedback: { outcome: 'wrong', targetId } });

test.each([
  ['an equal rect', { rect: { ...rect } }, true],
  ["another target's feedback", { status: createStatus('tile-1') }, true],
  ['a moved rect', { rect: { ...rect, x: 1 } }, false],
  ['its own feedback', { status: createStatus('tile-0') }, false],
  ['another status field', { status: { ...status, isExample: true } }, false],
  ['another prop', { appearance: 'selected' }, false],
])('areTargetPropsEqual with %s', (_description, changes, isEqual) => {
  expect(areTargetPropsEqual(props, { ...props, ...changes })).toBe(isEqual);
  expect(areTargetPropsEqual({ ...props, ...changes }, props)).toBe(isEqual);
});
