import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { nativePrinter } from './nativePrinter';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { html: '<p>A</p>', fileName: 'Kunang-Huruf-Kapital-A.pdf' };
const EXPECTED_FILE_OPTIONS = {
  android: { html: DOCUMENT.html, width: 595, height: 842, textZoom: 100 },
  ios: { html: DOCUMENT.html, width: 595, height: 842 },
}[Platform.OS];

const getNamedFile = () => new File(Paths.cache, 'Print', DOCUMENT.fileName);

beforeEach(() => {
  jest.clearAllMocks();
  printAsync.mockResolvedValue();
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'Print', '5f0c.pdf');
    file.create({ intermediates: true });
    file.write(html);
    return { uri: file.uri };
  });
});

afterEach(() => nativePrinter.deleteDocuments());

test('prints an A4 PDF that has the given fileName', async () => {
  await nativePrinter.printDocument(DOCUMENT);
  expect(printToFileAsync.mock.calls).toStrictEqual([[EXPECTED_FILE_OPTIONS]]);
  expect(printAsync.mock.calls).toStrictEqual([[{ uri: getNamedFile().uri }]]);
});

test('shares a file URI, and replaces an earlier PDF of the same name', async () => {
  await nativePrinter.shareDocument({ ...DOCUMENT, html: 'earlier' });
  await nativePrinter.shareDocument(DOCUMENT);
  expect(printToFileAsync.mock.lastCall).toStrictEqual([EXPECTED_FILE_OPTIONS]);
  expect(shareAsync.mock.lastCall).toStrictEqual([
    expect.stringMatching(/^file:\/\/.*\/Print\/Kunang-Huruf-Kapital-A\.pdf$/),
    { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: 'Bagikan lembar kerja' },
  ]);
  expect(await getNamedFile().text()).toBe(DOCUMENT.html);
});

test('a cancelled print resolves, and a failed one rejects', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(nativePrinter.printDocument(DOCUMENT)).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(nativePrinter.printDocument(DOCUMENT)).rejects.toEqual({
    code: 'ERR_PRINTING_JOB_FAILED',
  });
});

test('deleteDocuments removes every generated PDF', async () => {
  await nativePrinter.shareDocument(DOCUMENT);
  await nativePrinter.deleteDocuments();
  expect(new Directory(Paths.cache, 'Print').exists).toBe(false);
  expect(getNamedFile().exists).toBe(false);
});
