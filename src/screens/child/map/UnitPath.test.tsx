import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { createRange } from '@/utils/array';
import { playAttempts, SAMPLE_UNIT } from '../../../../test/progressFixtures';
import { UnitPath } from './UnitPath';

const FOCUSED_NAVIGATION = { isFocused: () => true, addListener: () => () => {} };

test('a map of 30 units mounts only the rows around the next step', () => {
  const units = createRange(1, 30).map((order) => ({
    ...SAMPLE_UNIT,
    id: `baca.${order}`,
    order,
    activityIds: [`baca.${order}.a`, `baca.${order}.b`],
  }));
  render(
    <NavigationContext value={FOCUSED_NAVIGATION}>
      <UnitPath
        subjectId="baca"
        units={units}
        openUnits={units}
        progress={playAttempts([{ activityId: 'baca.20.a' }])}
        width={390}
        height={760}
        onPressUnit={jest.fn()}
        onOpenActivities={jest.fn()}
      />
    </NavigationContext>,
  );

  const mountedIds = screen.getAllByTestId(/^unit-baca-\d+$/).map(({ props }) => props.testID);
  expect(mountedIds).toEqual(createRange(18, 22).map((order) => `unit-baca-${order}`));
  expect(screen.getByLabelText(/langkah berikutnya/).props.testID).toBe('unit-baca-20');
});
