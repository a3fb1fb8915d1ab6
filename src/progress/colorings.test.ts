import { getColoringDraft } from './colorings';

test('a draft opens from its released key', () => {
  const colorings = { fish: { tail: 'red' }, 'fish.draft': { tail: 'blue' } };
  expect(getColoringDraft(colorings, 'fish')).toEqual({ tail: 'blue' });
});
