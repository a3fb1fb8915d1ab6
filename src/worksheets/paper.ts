/** A4, in millimeters. */
export const PAPER_SIZE = { width: 210, height: 297 };
export const PAPER_MARGIN = 10;

/** The area inside the margins, which a page's SVG covers. One SVG unit is one millimeter. */
export const PRINT_AREA = {
  width: PAPER_SIZE.width - 2 * PAPER_MARGIN,
  height: PAPER_SIZE.height - 2 * PAPER_MARGIN,
};
