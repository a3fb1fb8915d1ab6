import { createDotsItem } from '@/curriculum/common/dots';
import { DOT_PICTURES } from '@/data/dotPictures';
import { getCaption } from '@/data/narration/caption';
import { createNumberClip } from '@/data/narration/clips';
import { interpolatePoint } from '@/geometry/polyline';
import { createRange } from '@/utils/array';
import { dotsDefinition } from './dotsDefinition';
import { findDotIndex } from './dotsLayout';

const item = createDotsItem(DOT_PICTURES[5][0], [15, 14, 13, 12, 11]);

function gradeDots(dotIndexes) {
  let state = dotsDefinition.createState(item);
  return dotIndexes.map((dotIndex) => {
    const grade = dotsDefinition.gradeAction(item, state, { dotIndex });
    state = grade?.state ?? state;
    return grade;
  });
}

test('each joined dot speaks its label, and the last one solves the item', () => {
  const grades = gradeDots([0, 1, 2, 3, 4]);
  expect(grades.flatMap(({ speech }) => speech)).toEqual(
    [15, 14, 13, 12, 11].map(createNumberClip),
  );
  expect(grades.map(({ outcome }) => outcome)).toEqual([...Array(4).fill('correct'), 'solved']);
});

test('the prompt names the direction and the first number, and the explanation the picture', () => {
  expect(getCaption(item.prompt)).toContain('mundur');
  expect(item.prompt.at(-1)).toEqual(createNumberClip(15));
  expect(getCaption(item.explanation)).toContain('rumah');
});

test('a dot out of order is an error that joins nothing, and a joined dot is ignored', () => {
  const [, skippingGrade, repeatedGrade] = gradeDots([0, 3, 0]);
  expect(skippingGrade).toMatchObject({
    outcome: 'wrong',
    state: { joinedCount: 1 },
    confusion: { expected: '14', selected: '12' },
  });
  expect(repeatedGrade).toBeNull();
});

test('validateItem reports labels that repeat or do not match the dot count', () => {
  expect(dotsDefinition.validateItem({ ...item, numbers: [1, 2, 2] })).toEqual([
    'numbers repeats 2',
    'numbers has length 3; picture house has 5 dots',
  ]);
});

describe('findDotIndex on the smallest stage', () => {
  const castleItem = createDotsItem(
    DOT_PICTURES[20].find(({ slug }) => slug === 'castle'),
    createRange(1, 20),
  );
  const layout = dotsDefinition.layOutStage(castleItem, dotsDefinition.createState(castleItem), {
    width: 300,
    height: 383,
  });

  test('only the next dot accepts a touch 30 px away', () => {
    const [x, y] = layout.dotCenters[8];
    expect(findDotIndex(layout, 8, [x + 30, y])).toBe(8);
    expect(findDotIndex(layout, 2, [x + 30, y])).toBe(-1);
  });

  test('a touch on a neighboring disc is not taken by the next dot', () => {
    const point = interpolatePoint(layout.dotCenters[5], layout.dotCenters[6], 0.8);
    expect(findDotIndex(layout, 5, point)).toBe(6);
  });
});
