import { mapGeometry } from '@/theme/scenery';
import { createRange } from '@/utils/array';
import { getMapLayout, getRowOffset, getScrollTarget } from './mapLayout';

describe.each([
  [320, 496],
  [360, 560],
  [390, 764],
  [800, 1184],
  [1280, 704],
  [1920, 984],
])('in a viewport of %i × %i', (width, height) => {
  const layout = getMapLayout(width);

  test('the landscape spans the width and the road fits in it', () => {
    expect(mapGeometry.fullWidth * layout.scale).toBeGreaterThanOrEqual(width);
    expect(mapGeometry.roadWidth * layout.scale).toBeLessThanOrEqual(width);
  });

  test.each([2, 30])(
    'each of %i rows scrolls into view, and the visible rows render first',
    (rowCount) => {
      const rowIndexes = createRange(0, rowCount - 1);
      for (const rowIndex of rowIndexes) {
        const { offset, firstRowIndex, visibleRowCount } = getScrollTarget(
          layout,
          rowIndex,
          rowCount,
          height,
        );
        const getTop = (index) => getRowOffset(layout, index) - offset;
        const visibleIndexes = rowIndexes.filter(
          (index) => getTop(index + 1) > 0 && getTop(index) < height,
        );

        expect(getTop(rowIndex)).toBeGreaterThanOrEqual(0);
        expect(getTop(rowIndex + 1)).toBeLessThanOrEqual(height);
        expect(firstRowIndex).toBe(visibleIndexes[0]);
        expect(visibleRowCount).toBeGreaterThanOrEqual(visibleIndexes.length);
      }
    },
  );
});
