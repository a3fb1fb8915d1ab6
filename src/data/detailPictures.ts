import { formatRelativeEllipse } from '@/geometry/shapePaths';
import type { DrawingPath } from '@/types/visual';
import { CONTENT_COLORS, type ColorId } from './colors';

/** A drawing in a 100 × 100 box, and the one part that its odd copy lacks. */
export interface DetailPicture {
  /** Indonesian; spoken for the complete drawing and for the odd one. */
  completeLine: string;
  oddLine: string;
  paths: readonly DrawingPath[];
  detailPaths: readonly DrawingPath[];
}

function fillPath(d: string, colorId: ColorId): DrawingPath {
  const { fill, edge } = CONTENT_COLORS[colorId];
  return { d, fill, stroke: edge, strokeWidth: 2 };
}

function fillCircle(x: number, y: number, radius: number, colorId: ColorId): DrawingPath {
  return fillPath(formatRelativeEllipse(x, y, radius), colorId);
}

export const DETAIL_PICTURES: readonly DetailPicture[] = [
  {
    completeLine: 'Rumah ini punya pintu.',
    oddLine: 'Rumah ini tidak punya pintu.',
    paths: [
      fillPath('M16 44H84V92H16Z', 'yellow'),
      fillPath('M5 46L26 12H74L95 46Z', 'red'),
      fillPath('M24 56H44V74H24ZM34 56V74', 'white'),
    ],
    detailPaths: [fillPath('M53 92V64Q64.5 48 76 64V92Z', 'blue'), fillCircle(70, 76, 2, 'white')],
  },
  {
    completeLine: 'Roda mobil ini lengkap.',
    oddLine: 'Roda mobil ini hilang satu.',
    paths: [
      fillPath('M4 68V52Q4 45 16 44L28 22H62L76 44Q96 46 96 56V68Z', 'red'),
      fillPath('M25 44L33 28H43V44ZM49 44V28H59L68 44Z', 'white'),
      fillCircle(26, 70, 13, 'black'),
      fillCircle(26, 70, 5, 'gray'),
    ],
    detailPaths: [fillCircle(74, 70, 13, 'black'), fillCircle(74, 70, 5, 'gray')],
  },
  {
    completeLine: 'Bunga ini punya daun.',
    oddLine: 'Bunga ini tidak punya daun.',
    paths: [
      fillPath('M47.5 50H52.5V96H47.5Z', 'green'),
      fillCircle(50, 16, 12, 'pink'),
      fillCircle(66, 28, 12, 'pink'),
      fillCircle(60, 46, 12, 'pink'),
      fillCircle(40, 46, 12, 'pink'),
      fillCircle(34, 28, 12, 'pink'),
      fillCircle(50, 33, 10, 'yellow'),
    ],
    detailPaths: [
      fillPath('M52 88Q56 62 86 64Q82 90 52 88ZM48 88Q44 62 14 64Q18 90 48 88Z', 'green'),
    ],
  },
  {
    completeLine: 'Ikan ini punya ekor.',
    oddLine: 'Ikan ini tidak punya ekor.',
    paths: [
      fillPath('M28 30Q42 10 56 34Z', 'red'),
      fillPath('M4 50Q16 26 38 26Q62 26 76 50Q62 74 38 74Q16 74 4 50Z', 'orange'),
      fillPath('M38 52L52 44Q56 52 52 60Z', 'red'),
      fillCircle(22, 45, 6, 'white'),
      fillCircle(21, 45, 2, 'black'),
    ],
    detailPaths: [fillPath('M72 50L96 26Q88 50 96 74Z', 'red')],
  },
  {
    completeLine: 'Perahu ini punya dua layar.',
    oddLine: 'Layar perahu ini hanya satu.',
    paths: [
      fillPath('M48 6H52V72H48Z', 'brown'),
      fillPath('M56 10Q84 34 88 64H56Z', 'yellow'),
      fillPath('M6 70H94Q88 92 72 92H28Q12 92 6 70Z', 'blue'),
    ],
    detailPaths: [fillPath('M44 18V64H12Z', 'red')],
  },
  {
    completeLine: 'Pohon ini berbuah.',
    oddLine: 'Pohon ini tidak berbuah.',
    paths: [
      fillPath('M43 60H57L60 95H40Z', 'brown'),
      fillPath('M24 66C2 64 4 36 20 32C20 -2 80 -2 80 32C96 36 98 64 76 66Q50 76 24 66Z', 'green'),
    ],
    detailPaths: [
      fillCircle(30, 50, 8, 'red'),
      fillCircle(50, 26, 8, 'red'),
      fillCircle(69, 50, 8, 'red'),
    ],
  },
];
