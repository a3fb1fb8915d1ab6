import type { PageDefinition, PageOptions, PrintDocument } from '@/types/worksheets';
import { PAPER_MARGIN, PAPER_SIZE, PRINT_AREA } from './paper';
import { escapeMarkup } from './render/svgMarkup';
import { renderPageSvg } from './renderPage';

// Android reads margins from `@page` and iOS from an option. Padding applies once on both. A section
// ends at the bottom margin, so rounding of the paper height cannot add a blank page.
const STYLE_SHEET = `
@page{size:${PAPER_SIZE.width}mm ${PAPER_SIZE.height}mm;margin:0}
body{margin:0}
section{width:${PRINT_AREA.width}mm;padding:${PAPER_MARGIN}mm ${PAPER_MARGIN}mm 0;break-inside:avoid}
section+section{break-before:page}
svg{display:block;width:${PRINT_AREA.width}mm;height:${PRINT_AREA.height}mm}`;

/** Self-contained A4 HTML with one sheet for each page. `title` names the file. */
export function createPrintDocument(
  title: string,
  pages: readonly PageDefinition[],
  options: PageOptions,
): PrintDocument {
  const fullTitle = `Kunang ${title}${pages.length > 1 ? ` ${pages.length} lembar` : ''}`;
  const sections = pages.map((page) => `<section>${renderPageSvg(page, options)}</section>`);
  return {
    fileName: `${fullTitle
      .split(/[^A-Za-z0-9]+/)
      .filter(Boolean)
      .join('-')}.pdf`,
    html: `<!DOCTYPE html><html lang="id"><head><meta charset="utf-8"><title>${escapeMarkup(fullTitle)}</title><style>${STYLE_SHEET}</style></head><body>${sections.join('')}</body></html>`,
  };
}
