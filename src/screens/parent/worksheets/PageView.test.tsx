import { render, screen } from '@testing-library/react-native';
import { CATEGORY_IDS, getWorksheets } from '@/worksheets/catalog';
import { renderPageSvg } from '@/worksheets/renderPage';
import { PageView } from './PageView';

const OPTIONS = { childName: "Ma'ruf", isLeftHanded: false };

test.each(CATEGORY_IDS)(
  'the native preview of a %s page has every printed path and the name',
  (category) => {
    const page = getWorksheets(category)[0].createPage();
    render(<PageView page={page} options={OPTIONS} width={300} />);
    const findNodes = (type) => screen.UNSAFE_root.findAll((node) => node.type === type);
    expect(findNodes('RNSVGPath')).toHaveLength(
      renderPageSvg(page, OPTIONS).match(/<path /g).length,
    );
    expect(findNodes('RNSVGTSpan').map(({ props }) => props.content)).toContain("Ma'ruf");
  },
);
