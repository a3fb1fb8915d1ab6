import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { PrintDocument, Printer } from '@/types/worksheets';

/** A4 in points. expo-print defaults to US Letter. */
const PAPER_SIZE_PT = { width: 595, height: 842 };
/** iOS rejects with this code when the parent closes the print sheet. */
const CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

/** Where expo-print writes on both platforms. */
function getPdfDirectory(): Directory {
  return new Directory(Paths.cache, 'Print');
}

async function createPdf({ html, fileName }: PrintDocument): Promise<string> {
  // The HTML contains the margins, so the `margins` option of iOS keeps its default of 0.
  const { uri } = await printToFileAsync({
    html,
    ...PAPER_SIZE_PT,
    // Android's WebView would otherwise apply the phone's text size to the page.
    ...(Platform.OS === 'android' && { textZoom: 100 }),
  });
  const namedFile = new File(getPdfDirectory(), fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  return namedFile.uri;
}

export const nativePrinter: Printer = {
  async printDocument(printDocument) {
    // Android lays HTML out again for the printer's default paper, while a PDF keeps its pages.
    const uri = await createPdf(printDocument);
    await printAsync({ uri }).catch((error: { code?: string }) => {
      if (error.code !== CANCELLED_CODE) throw error;
    });
  },

  async shareDocument(printDocument) {
    await shareAsync(await createPdf(printDocument), {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: 'Bagikan lembar kerja',
    });
  },

  async deleteDocuments() {
    const directory = getPdfDirectory();
    if (directory.exists) directory.delete();
  },
};
