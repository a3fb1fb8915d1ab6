import fc from 'fast-check';
import { parseSync } from 'svgson';
import { findDuplicates } from '@/utils/array';
import { CATEGORY_IDS, getAllWorksheets, getWorksheets } from './catalog';
import { createCountGroups, createMatchRows } from './exercises';
import { createPrintDocument } from './printDocument';
import { renderPageSvg } from './renderPage';
import { parseSheetName } from './sheetName';
import { applyVariation, hasVariations } from './variation';

const OPTIONS = { childName: 'Sari', isLeftHanded: false };

const getPage = (id) =>
  getAllWorksheets()
    .find((worksheet) => worksheet.id === id)
    .createPage();
const getTagNames = (node) =>
  node.type === 'text' ? [] : [node.name, ...node.children.flatMap(getTagNames)];

test('ten categories hold at least 200 pages that differ below their titles', () => {
  const worksheets = getAllWorksheets();
  const svgs = worksheets.map((worksheet) =>
    renderPageSvg({ ...worksheet.createPage(), title: 'A' }, OPTIONS),
  );
  expect(CATEGORY_IDS).toHaveLength(10);
  expect(worksheets.length).toBeGreaterThanOrEqual(200);
  expect(new Set(svgs).size).toBe(worksheets.length);
  expect(findDuplicates(worksheets.map(({ id }) => id))).toEqual([]);
  expect(worksheets.filter((_, index) => /NaN|undefined|Infinity/.test(svgs[index]))).toEqual([]);
});

test('only line sheets and letters A–J in both cases are free', () => {
  const freeIds = getAllWorksheets()
    .filter(({ tier }) => tier === 'free')
    .map(({ id }) => id);
  expect(freeIds).toEqual([
    ...getWorksheets('lines').map(({ id }) => id),
    ...['upper', 'lower'].flatMap((letterCase) =>
      [...'abcdefghij'].map((letter) => `letters-${letterCase}-${letter}`),
    ),
  ]);
});

test('counting, matching and maze sheets change with the seed, and no others do', () => {
  for (const { category, createPage } of getAllWorksheets()) {
    const page = createPage();
    expect(hasVariations(page)).toBe(['count', 'match', 'maze'].includes(category));
    if (!hasVariations(page)) continue;
    const [first, repeated, second] = [1, 1, 2].map((seed) =>
      renderPageSvg(applyVariation(page, seed), OPTIONS),
    );
    expect([first === repeated, first === second]).toEqual([true, false]);
  }
});

test('each matching card has exactly one partner, in another row', () => {
  const pages = getWorksheets('match').map(({ createPage }) => createPage());
  fc.assert(
    fc.property(fc.constantFrom(...pages), fc.nat(2 ** 32 - 1), (page, seed) => {
      const getAnswer = (card) => {
        if (card.text) return card.text.toLowerCase();
        if (page.kind === 'matchCounts') return String(card.count);
        return page.entries.find(({ art }) => art === (card.shadow ?? card.art)).word;
      };
      const rows = createMatchRows({ ...page, seed }).map((row) => row.map(getAnswer));
      const leftAnswers = new Set(rows.map(([left]) => left));
      expect(leftAnswers.size).toBe(5);
      expect(new Set(rows.map(([, right]) => right))).toEqual(leftAnswers);
      expect(rows.filter(([left, right]) => left === right)).toEqual([]);
    }),
  );
});

test('a counting sheet draws each picture as often as its count, which is within the range', () => {
  for (const page of getWorksheets('count').map(({ createPage }) => createPage())) {
    const svg = renderPageSvg(page, OPTIONS);
    for (const { art, count } of createCountGroups(page)) {
      expect(svg.split(`d="${art[0][1]}"`)).toHaveLength(count + 1);
      expect(count >= page.minCount && count <= page.maxCount).toBe(true);
    }
  }
});

test.each(["Ma'ruf", '<b>', '"/></svg><b>&amp;'])(
  '%s stays text in a name, a title and path data',
  (text) => {
    const page = {
      ...getPage('name-large'),
      title: text,
      instruction: text,
      art: [['line', text]],
    };
    const options = { ...OPTIONS, childName: text };
    const svg = renderPageSvg(page, options);
    const texts = [...svg.matchAll(/<text [^>]*>([^<]*)<\/text>/g)].map(([, content]) =>
      content.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)),
    );
    expect(texts.filter((content) => content === text)).toHaveLength(2);
    expect(new Set(getTagNames(parseSync(svg)))).toEqual(
      new Set(['svg', 'g', 'path', 'rect', 'text']),
    );
    const { html, fileName } = createPrintDocument(text, [page], options);
    expect(html).not.toContain('<b>');
    expect(fileName).toMatch(/^[\w-]+\.pdf$/);
  },
);

test('a document wraps the previewed SVGs, and names the child in neither its title nor its fileName', () => {
  const pages = getWorksheets('name').map(({ createPage }) => createPage());
  const { html, fileName } = createPrintDocument('Nama Anak', pages, OPTIONS);
  expect(html.match(/<svg.*?<\/svg>/g)).toEqual(pages.map((page) => renderPageSvg(page, OPTIONS)));
  expect(fileName).toBe('Kunang-Nama-Anak-3-lembar.pdf');
  expect(html).toContain('<title>Kunang Nama Anak 3 lembar</title>');
  expect(html).not.toMatch(/src=|href=|url\(/);
});

test('the HTML of all 52 letter pages is under 2 MB', () => {
  const pages = getWorksheets('letters').map(({ createPage }) => createPage());
  expect(pages).toHaveLength(52);
  expect(createPrintDocument('Huruf', pages, OPTIONS).html.length).toBeLessThan(2_000_000);
});

test.each([
  ['  ', { childName: '' }],
  [' ma’ruf ', { childName: "Ma'ruf" }],
  ['<b>', { childName: '', error: { cause: 'symbol', symbol: '<' } }],
])('parseSheetName(%j)', (input, expected) => {
  expect(parseSheetName(input)).toEqual(expected);
});
