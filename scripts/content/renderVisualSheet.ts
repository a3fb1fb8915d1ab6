import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { Size } from '@/types/geometry';
import type { PictureVisual, Visual } from '@/types/visual';
import { escapeMarkup } from '@/worksheets/render/svgMarkup';
import { wrapSvg } from '../pictures/pictureSource';

const PICTURE_DIRECTORY = path.join(__dirname, '../../assets/pictures');
const LABEL_HEIGHT = 20;
const CELL_GAP = 8;

interface SheetEntry {
  label: string;
  visual: Visual;
}

interface SheetOptions {
  /** Width of each 4:3 cell in pixels; 480 by default. */
  cellWidth?: number;
  /** 3 by default. */
  columnCount?: number;
}

async function renderPicture(visual: PictureVisual, { width, height }: Size): Promise<string> {
  const { pictureKey, scale = 1, rotationDegrees = 0, isMirrored, isSilhouette } = visual;
  // The SVG rasterizer cannot decode embedded WebP.
  const png = await sharp(path.join(PICTURE_DIRECTORY, `${pictureKey}.webp`))
    .linear(isSilhouette ? 0 : 1)
    .png({ compressionLevel: 1 })
    .toBuffer();
  const transform = `translate(${width / 2} ${height / 2}) rotate(${rotationDegrees}) scale(${isMirrored ? -scale : scale} ${scale})`;
  return `<image transform="${transform}" x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" href="data:image/png;base64,${png.toString('base64')}"/>`;
}

/** SVG elements that fit `visual` into `size`, centered, as `VisualView` does. */
async function renderVisual(visual: Visual, size: Size): Promise<string> {
  const fitElements = ({ width, height }: Size, elements: string[]) =>
    `<svg width="${size.width}" height="${size.height}" viewBox="0 0 ${width} ${height}">${elements.join('')}</svg>`;

  switch (visual.kind) {
    case 'picture':
      return renderPicture(visual, size);
    case 'drawing':
      return fitElements(
        visual,
        visual.paths.map(
          ({ d, fill = 'none', stroke = 'none', strokeWidth = 1, isDashed }) =>
            `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${isDashed ? strokeWidth * 2 : 'none'}" stroke-linecap="round" stroke-linejoin="round"/>`,
        ),
      );
    case 'composition': {
      const layers = visual.layers.map(
        async ({ visual: layerVisual, rect }) =>
          `<g transform="translate(${rect.x} ${rect.y})">${await renderVisual(layerVisual, rect)}</g>`,
      );
      return fitElements(visual, await Promise.all(layers));
    }
    default:
      throw new Error(
        `Unsupported visual.kind: ${visual.kind}; expected picture, drawing or composition`,
      );
  }
}

/** Writes `entries` to `outputPath` as a labeled PNG contact sheet, in row-major order. */
export async function renderVisualSheet(
  entries: readonly SheetEntry[],
  outputPath: string,
  { cellWidth = 480, columnCount = 3 }: SheetOptions = {},
): Promise<void> {
  const size = { width: cellWidth, height: Math.round((cellWidth * 3) / 4) };
  const columnStride = size.width + CELL_GAP;
  const rowStride = size.height + LABEL_HEIGHT + CELL_GAP;
  const cells = await Promise.all(
    entries.map(async ({ label, visual }, index) => {
      const caption = `<text y="${size.height + 15}" font-family="sans-serif" font-size="13">${escapeMarkup(label)}</text>`;
      const svg = wrapSvg(
        (await renderVisual(visual, size)) + caption,
        size.width,
        size.height + LABEL_HEIGHT,
      );
      return {
        input: await sharp(Buffer.from(svg)).png().toBuffer(),
        left: CELL_GAP + (index % columnCount) * columnStride,
        top: CELL_GAP + Math.floor(index / columnCount) * rowStride,
      };
    }),
  );
  const width = CELL_GAP + columnCount * columnStride;
  const height = CELL_GAP + Math.ceil(entries.length / columnCount) * rowStride;
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: 'white' } })
    .composite(cells)
    .png()
    .toFile(outputPath);
}
