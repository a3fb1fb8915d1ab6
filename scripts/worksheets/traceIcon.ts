import { icons } from '@iconify-json/fluent-emoji-flat';
import sharp from 'sharp';
import svgpath from 'svgpath';
import { parseSync, type INode } from 'svgson';
import { LINE_ART_SIZE } from '@/data/lineArt';
import { formatEllipse, formatRoundedRect } from '@/geometry/shapePaths';
import type { Art, ArtPath } from '@/types/worksheets';

const ICON_SIZE = 32;
/** Icons leave about two units empty on each side. */
const ICON_INSET = 0.6;
const MASK_SIZE = 200;
// Areas are fractions of the line art square.
const MIN_AREA = 0.0003;
const MAX_DOT_AREA = 0.0022;
const MAX_SOLID_AREA = 0.05;
const MAX_DARK_LEVEL = 85;
const MIN_LIGHT_LEVEL = 225;

interface IconShape {
  pathData: string;
  fill: string;
  isStroke: boolean;
}

function getPathData({ name, attributes }: INode): string {
  const getNumber = (key: string) => Number(attributes[key] ?? 0);
  const [x, y] = [getNumber('cx'), getNumber('cy')];
  if (name === 'path' && attributes.d) return attributes.d;
  if (name === 'circle') return formatEllipse(x, y, getNumber('r'));
  if (name === 'ellipse') return formatEllipse(x, y, getNumber('rx'), getNumber('ry'));
  if (name !== 'rect') throw new Error(`Unsupported element name: ${name}`);
  return formatRoundedRect(
    getNumber('x'),
    getNumber('y'),
    getNumber('width'),
    getNumber('height'),
    getNumber('rx'),
  );
}

function collectShapes(node: INode, inheritedFill: string): IconShape[] {
  const { fill = inheritedFill, stroke, transform = '' } = node.attributes;
  if (node.name === 'defs') return [];
  if (node.name === 'g') return node.children.flatMap((child) => collectShapes(child, fill));
  const pathData = svgpath(getPathData(node))
    .transform(transform)
    .translate(-ICON_INSET, -ICON_INSET)
    .scale(LINE_ART_SIZE / (ICON_SIZE - 2 * ICON_INSET))
    // Rounding the ends of a half-circle arc would move its center visibly.
    .unarc()
    .abs()
    .round(1)
    .rel()
    .round(1)
    .toString()
    .replace(/(?<!\d)0\./g, '.');
  return [{ pathData, fill, isStroke: stroke !== undefined && fill === 'none' }];
}

/** The fraction of the square that `shape` covers, and its gray level from 0 to 255. */
async function measureShape({ pathData, fill }: IconShape) {
  const svg = `<svg width="${MASK_SIZE}" height="${MASK_SIZE}" viewBox="0 0 100 100"><path d="${pathData}" fill="${fill}"/></svg>`;
  const pixels = await sharp(Buffer.from(svg)).raw().toBuffer();
  let coverage = 0;
  let levelSum = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const alpha = pixels.readUInt8(offset + 3) / 255;
    coverage += alpha;
    levelSum +=
      alpha *
      (0.4 * pixels.readUInt8(offset) +
        0.45 * pixels.readUInt8(offset + 1) +
        0.15 * pixels.readUInt8(offset + 2));
  }
  return { area: coverage / MASK_SIZE ** 2, level: levelSum / coverage };
}

async function traceShape(shape: IconShape): Promise<ArtPath[]> {
  if (shape.isStroke) return [['line', shape.pathData]];
  const { area, level } = await measureShape(shape);
  if (area < MIN_AREA) return [];
  // An outline would fill a shape this small.
  if (area < MAX_DOT_AREA && level > MIN_LIGHT_LEVEL) return [['mask', shape.pathData]];
  return [[area < MAX_SOLID_AREA && level < MAX_DARK_LEVEL ? 'solid' : 'shape', shape.pathData]];
}

/** Outlines the shapes of a Fluent Emoji icon. Small dark shapes, such as eyes, stay black. */
export async function traceIcon(iconName: string): Promise<Art> {
  const icon = icons.icons[iconName];
  if (!icon) throw new Error(`Unknown Fluent Emoji iconName: ${iconName}`);
  const shapes = collectShapes(parseSync(`<svg><g>${icon.body}</g></svg>`).children[0]!, '#000');
  return (await Promise.all(shapes.map(traceShape))).flat();
}
