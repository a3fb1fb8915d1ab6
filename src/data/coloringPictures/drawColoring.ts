import type { RegionColors } from '@/types/attempt';
import type { ColoringPicture } from '@/types/items/colour';
import type { DrawingVisual } from '@/types/visual';
import { COLORING_PICTURES } from '.';
import { CONTENT_COLORS } from '../colors';
import { createLineArt, createOutlinedShape, PAPER_COLOR } from '../lineArt';

/** Stored color ids are plain strings. */
const COLORS_BY_ID: Partial<Record<string, { fill: string }>> = CONTENT_COLORS;

/** A region without a known color is white, so the default is the black-and-white page. */
export function drawColoring(
  picture: ColoringPicture,
  regionColors: RegionColors = {},
): DrawingVisual {
  const regionPaths = picture.regions.map(({ id, d }) =>
    createOutlinedShape(d, COLORS_BY_ID[regionColors[id] ?? '']?.fill ?? PAPER_COLOR),
  );
  return createLineArt([...regionPaths, ...picture.details]);
}

export function drawSampleColoring(picture: ColoringPicture): DrawingVisual {
  const entries = picture.regions.map(({ id, sampleColorId }) => [id, sampleColorId] as const);
  return drawColoring(picture, Object.fromEntries(entries));
}

/** Draws a progress document's `colorings`, in the order of the game. */
export function drawStoredColorings(
  colorings: Readonly<Record<string, RegionColors>>,
): { slug: string; name: string; visual: DrawingVisual }[] {
  return Object.values(COLORING_PICTURES)
    .flat()
    .filter(({ slug }) => colorings[slug])
    .map((picture) => ({
      slug: picture.slug,
      name: picture.name,
      visual: drawColoring(picture, colorings[picture.slug]),
    }));
}
