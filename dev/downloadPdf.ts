import { jsPDF } from 'jspdf';
import { svg2pdf } from 'svg2pdf.js';
import type { PrintDocument } from '@/types/worksheets';
import { PAPER_MARGIN, PRINT_AREA } from '@/worksheets/paper';

/** Converts each SVG of the HTML to a vector page. A page's script cannot use the browser's PDF writer. */
export async function downloadPdf({ html, fileName }: PrintDocument): Promise<void> {
  const parsedHtml = new DOMParser().parseFromString(html, 'text/html');
  const pdf = new jsPDF({ unit: 'mm', format: 'a4', compress: true });
  pdf.setProperties({ title: parsedHtml.title });
  for (const [pageIndex, svg] of [...parsedHtml.querySelectorAll('svg')].entries()) {
    if (pageIndex > 0) pdf.addPage();
    await svg2pdf(svg, pdf, { x: PAPER_MARGIN, y: PAPER_MARGIN, ...PRINT_AREA });
  }
  pdf.save(fileName);
}
