import { formatRect } from '@/geometry/shapePaths';
import { colors, subjectPalettes } from '@/theme/tokens';
import type { CompositionVisual, Visual } from '@/types/visual';
import { createRange, getElement } from '@/utils/array';
import { createNumeral } from '../../common/math/parts';
import { createCanvas, createLayer } from '../../common/visuals';
import type { Box } from './canvas';

const CELL_SIZE = 40;
const MARGIN = 1;
const HIGHLIGHT_COLOR = '#BFDDFB';

interface ChartOptions {
  highlightedValues?: readonly number[];
  /** The content of a cell, or `null` for none; the numeral by default. */
  createCell?: (value: number) => Visual | null;
}

/** The content box of `value` in the piece of the chart that holds `values`. */
export function getChartCellBox(values: readonly number[], value: number, inset = 3): Box {
  const getOffset = (getIndex: (cellValue: number) => number) =>
    MARGIN + inset + (getIndex(value) - Math.min(...values.map(getIndex))) * CELL_SIZE;
  const size = CELL_SIZE - 2 * inset;
  return [
    getOffset((cellValue) => (cellValue - 1) % 10),
    getOffset((cellValue) => Math.floor((cellValue - 1) / 10)),
    size,
    size,
  ];
}

/** The cells of `values`, arranged as on the chart of 1–100. */
export function createChartPiece(
  values: readonly number[],
  { highlightedValues = [], createCell = createNumeral }: ChartOptions = {},
): CompositionVisual {
  const boxes = values.map((value) => getChartCellBox(values, value, 0));
  const formatCells = (cellValues: readonly number[]) =>
    cellValues.map((value) => formatRect(...getElement(boxes, values.indexOf(value)))).join('');
  const outline = { stroke: subjectPalettes.kelas1.base, strokeWidth: 1.2 };
  return createCanvas(
    Math.max(...boxes.map(([x]) => x)) + CELL_SIZE + MARGIN,
    Math.max(...boxes.map(([, y]) => y)) + CELL_SIZE + MARGIN,
    [
      { d: formatCells(values), fill: colors.card, ...outline },
      ...highlightedValues.map((value) => ({
        d: formatCells([value]),
        fill: HIGHLIGHT_COLOR,
        ...outline,
      })),
    ],
    values.flatMap((value) => {
      const cell = createCell(value);
      return cell ? [createLayer(cell, getChartCellBox(values, value))] : [];
    }),
  );
}

export function createHundredChart(highlightedValues: readonly number[]): CompositionVisual {
  return createChartPiece(createRange(1, 100), { highlightedValues });
}
