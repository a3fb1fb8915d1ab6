import type { Printer } from '@/types/worksheets';

const FRAME_ID = 'print-frame';

async function deleteFrame() {
  document.getElementById(FRAME_ID)?.remove();
}

/** In a browser, expo-print prints the app's own page and expo-sharing takes no file. */
export const browserPrinter: Printer = {
  async printDocument({ html }) {
    await deleteFrame();
    const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },

  async shareDocument(printDocument) {
    const { downloadPdf } = await import('./downloadPdf');
    await downloadPdf(printDocument);
  },

  deleteDocuments: deleteFrame,
};
