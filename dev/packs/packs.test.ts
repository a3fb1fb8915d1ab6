import { PACK_CALENDAR } from '@/data/packCalendar';
import { findDuplicates } from '@/utils/array';
import { renderPageSvg } from '@/worksheets/renderPage';
import { buildPackFiles } from '.';

test('each of the 14 calendar months has eight pages, and no page repeats', () => {
  const monthIds = Object.keys(PACK_CALENDAR);
  const pagesByMonth = monthIds.map((monthId) =>
    [...buildPackFiles(monthId)]
      .filter(([path]) => path.includes('/page-'))
      .map(([, text]) => JSON.parse(text)),
  );
  expect(pagesByMonth.map((pages) => pages.length)).toEqual(Array(14).fill(8));
  const svgs = pagesByMonth
    .flat()
    .map((page) =>
      renderPageSvg(
        { ...page, title: 'A', instruction: 'A' },
        { childName: '', isLeftHanded: false },
      ),
    );
  expect(findDuplicates(svgs)).toHaveLength(0);
  expect(svgs.filter((svg) => /NaN|undefined|Infinity/.test(svg))).toHaveLength(0);
});
