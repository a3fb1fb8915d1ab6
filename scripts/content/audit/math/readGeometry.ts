import svgpath from 'svgpath';
import { SHAPES } from '@/data/shapes';
import { fitRect, getBoundingRect } from '@/geometry/rect';
import type { Point, Size } from '@/types/geometry';
import type { Visual } from '@/types/visual';
import { getCyclicElement, getElement } from '@/utils/array';
import { flattenVisual } from './flattenVisual';

/** The shape of each pictured object, kept apart from the curriculum's lists. Model-labelled. */
const PICTURE_KEYS_BY_SHAPE = {
  lingkaran: ['roda', 'donat', 'shape_button'],
  segitiga: ['shape_road_sign', 'shape_set_square'],
  persegi: ['jendela', 'shape_floor_tile'],
  'persegi panjang': ['pintu', 'surat'],
  bola: ['solid_sphere', 'kelereng', 'jeruk', 'melon'],
  kubus: ['solid_cube', 'dadu', 'kado', 'kardus'],
  tabung: ['solid_cylinder', 'kaleng', 'drum', 'stoples'],
  kerucut: ['solid_cone', 'tumpeng', 'solid_party_hat', 'solid_farmer_hat'],
};

export const SHAPE_NAMES = Object.keys(PICTURE_KEYS_BY_SHAPE);

function isUniform(lengths: readonly number[]): boolean {
  return Math.max(...lengths) / Math.min(...lengths) < 1.03;
}

/** The distinct end points of the segments of `pathData`; an arc contributes one per quadrant. */
export function getVertices(pathData: string): Point[] {
  const vertices = new Map<string, Point>();
  // The trailing move makes the last end point the start of a segment.
  svgpath(`${pathData}m0 0`)
    .abs()
    .unarc()
    .iterate((_segment, index, x, y) => {
      if (index > 0) vertices.set(`${Math.round(x)},${Math.round(y)}`, [x, y]);
    });
  return [...vertices.values()];
}

export function classifyPolygon(
  vertices: readonly Point[],
  isCurved = vertices.length > 12,
): string | undefined {
  const getChords = (stride: number) =>
    vertices.map(([x, y], index) => {
      const [otherX, otherY] = getCyclicElement(vertices, index + stride);
      return Math.hypot(x - otherX, y - otherY);
    });
  const hasEqualDiagonals = isUniform(getChords(Math.floor(vertices.length / 2)));
  if (isCurved) return hasEqualDiagonals ? 'lingkaran' : undefined;
  if (vertices.length === 3) return 'segitiga';
  if (vertices.length !== 4 || !hasEqualDiagonals) return undefined;
  const sides = getChords(1);
  if (isUniform(sides)) return 'persegi';
  const hasEqualOppositeSides = [0, 1].every((parity) =>
    isUniform(sides.filter((_, index) => index % 2 === parity)),
  );
  return hasEqualOppositeSides ? 'persegi panjang' : undefined;
}

/** The Indonesian name of the plane or solid shape that `visual` shows. */
export function readShapeName(visual: Visual): string | undefined {
  if (visual.kind === 'picture') {
    return Object.entries(PICTURE_KEYS_BY_SHAPE).find(([, keys]) =>
      keys.includes(visual.pictureKey),
    )?.[0];
  }
  const isSinglePath = visual.kind === 'drawing' && visual.paths.length === 1;
  const drawnPath = isSinglePath ? getElement(visual.paths, 0).d : undefined;
  const pathData = visual.kind === 'shape' ? SHAPES[visual.shapeId].path : drawnPath;
  if (!pathData?.endsWith('Z') || /[cqst]/i.test(pathData)) return undefined;
  return classifyPolygon(getVertices(pathData), /a/i.test(pathData));
}

/** The drawn extent of a visual that holds one picture or drawing. */
export function measureVisual(visual: Visual): Size | undefined {
  const [leaf, ...otherLeaves] = flattenVisual(visual);
  if (!leaf || otherLeaves.length > 0 || leaf.visual.kind === 'text') return undefined;
  if (leaf.visual.kind !== 'drawing') {
    const side = Math.min(leaf.rect.width, leaf.rect.height) * (leaf.visual.scale ?? 1);
    return { width: side, height: side };
  }
  const scale = fitRect(leaf.visual, leaf.rect).width / leaf.visual.width;
  const { width, height } = getBoundingRect(leaf.visual.paths.flatMap(({ d }) => getVertices(d)));
  return { width: width * scale, height: height * scale };
}
