import { COLORING_PICTURES } from '@/data/coloringPictures';
import { drawColoring } from '@/data/coloringPictures/drawColoring';
import { DOT_PICTURES } from '@/data/dotPictures';
import { drawUnjoinedPicture, getDotPoints, getOutlinePath } from '@/data/dotPictures/dotGeometry';
import { INK_COLOR, LINE_ART_SIZE, PAPER_COLOR } from '@/data/lineArt';
import type { DotPicture } from '@/types/items/dots';
import type { DrawingVisual } from '@/types/visual';
import type { Art, ArtPath } from '@/types/worksheets';
import { capitalizeWords, type SheetDefinition } from './sheetDefinition';

function convertDrawing({ paths }: DrawingVisual): Art {
  return paths.flatMap(({ d, fill, stroke }): ArtPath[] => {
    if (fill === INK_COLOR) return [['solid', d]];
    if (stroke && stroke !== PAPER_COLOR) return [[fill ? 'shape' : 'line', d]];
    return fill ? [['mask', d]] : [];
  });
}

/** With so few dots, straight lines would turn a round outline into a polygon. */
const MAX_GUIDED_DOT_COUNT = 10;

function createDotArt(picture: DotPicture, dotCount: number): Art {
  const art = convertDrawing(drawUnjoinedPicture(picture));
  return dotCount > MAX_GUIDED_DOT_COUNT ? art : [...art, ['guide', getOutlinePath(picture)]];
}

export function defineDotSheets(): SheetDefinition[] {
  return Object.entries(DOT_PICTURES).flatMap(([dotCount, pictures]) =>
    pictures.map((picture): SheetDefinition => ({
      slug: picture.slug,
      title: `${capitalizeWords(picture.name)} 1-${dotCount}`,
      createBody: () => ({
        kind: 'dots',
        points: getDotPoints(picture),
        art: createDotArt(picture, Number(dotCount)),
        word: picture.name,
      }),
    })),
  );
}

export function defineColourSheets(): SheetDefinition[] {
  return Object.values(COLORING_PICTURES)
    .flat()
    .map((picture) => ({
      slug: picture.slug,
      title: `Mewarnai ${capitalizeWords(picture.name)}`,
      createBody: () => ({
        kind: 'colour',
        scene: [{ art: convertDrawing(drawColoring(picture)), x: 0, y: 0, size: LINE_ART_SIZE }],
        caption: picture.name,
      }),
    }));
}
