import { formatGround, FRAME_PATH } from '@/data/coloringPictures/shapes';
import type { PatternId } from '@/data/glyphs/patterns';
import { INSTRUCTIONS } from '@/data/worksheetInstructions';
import type { Point } from '@/types/geometry';
import type { Art, PageBody, PageDefinition, SceneItem } from '@/types/worksheets';
import { DOT_OUTLINES } from './dotOutlines';
import { PACK_ART } from './packArt.generated';

type ArtKey = keyof typeof PACK_ART;

/** `buildPackFiles` derives each page's seed from its month. */
const seed = 0;

const getArt = (key: ArtKey) => PACK_ART[key]();
const getEntries = (words: ArtKey[]) => words.map((word) => ({ word, art: getArt(word) }));
const positionArt = (key: ArtKey, x: number, y: number, size: number): SceneItem => ({
  art: getArt(key),
  x,
  y,
  size,
});

function createPage(
  title: string,
  body: PageBody,
  instruction = INSTRUCTIONS[body.kind],
): PageDefinition {
  return { title, instruction, ...body };
}

export function createLinesPage(title: string, patternId: PatternId, start: ArtKey, goal: ArtKey) {
  return createPage(title, { kind: 'lines', patternId, start: getArt(start), goal: getArt(goal) });
}

export function createWordsPage(title: string, ...words: ArtKey[]) {
  return createPage(title, { kind: 'words', entries: getEntries(words) });
}

export function createCountPage(title: string, maxCount: number, ...keys: ArtKey[]) {
  return createPage(title, {
    kind: 'count',
    pictures: keys.map(getArt),
    minCount: 1,
    maxCount,
    seed,
  });
}

export function createWordMatchPage(title: string, ...words: ArtKey[]) {
  return createPage(title, { kind: 'matchWords', entries: getEntries(words), seed });
}

export function createShadowPage(title: string, ...words: ArtKey[]) {
  return createPage(title, { kind: 'matchShadows', entries: getEntries(words), seed });
}

export function createMazePage(
  title: string,
  size: number,
  start: ArtKey,
  goal: ArtKey,
  instruction: string,
) {
  return createPage(
    title,
    { kind: 'maze', size, start: getArt(start), goal: getArt(goal), seed },
    instruction,
  );
}

export function createDotsPage(title: string, word: keyof typeof DOT_OUTLINES) {
  const { dots, art } = DOT_OUTLINES[word];
  const points = dots.split(',').map((pair): Point => {
    const [x, y] = pair.split(' ');
    return [Number(x), Number(y)];
  });
  return createPage(title, { kind: 'dots', points, art, word });
}

/** These end at the chest, so they rest on the lower edge of a scene. */
const PORTRAIT_KEYS: ArtKey[] = ['guru', 'pahlawan'];

/** A coloring page: two pictures in the sky, and a large one between two others on the ground. */
export function createScenePage(
  title: string,
  caption: string,
  [leftSky, rightSky]: [ArtKey, ArtKey],
  [left, center, right]: [ArtKey, ArtKey, ArtKey],
) {
  const backdrop: Art = [
    ['shape', FRAME_PATH],
    ['shape', formatGround('M2 70Q25 63 50 68T98 66')],
  ];
  const scene = [
    { art: backdrop, x: 0, y: 0, size: 100 },
    positionArt(leftSky, 5, 5, 21),
    positionArt(rightSky, 74, 5, 21),
    PORTRAIT_KEYS.includes(center)
      ? positionArt(center, 9, 18.4, 82)
      : positionArt(center, 22, 19, 56),
    positionArt(left, 4, 70, 26),
    positionArt(right, 70, 70, 26),
  ];
  return createPage(title, { kind: 'colour', scene, caption });
}

export function createPicturePage(title: string, caption: string, key: ArtKey) {
  return createPage(title, { kind: 'colour', scene: [positionArt(key, 0, 0, 100)], caption });
}

const BORDER_OFFSETS = [1, 21, 41, 61, 81];

/** A greeting card to color: `center` inside a border of two alternating pictures. */
export function createCardPage(
  title: string,
  caption: string,
  center: ArtKey,
  border: [ArtKey, ArtKey],
  recipient: string,
) {
  const lastIndex = BORDER_OFFSETS.length - 1;
  const borderItems = BORDER_OFFSETS.flatMap((y, row) =>
    BORDER_OFFSETS.flatMap((x, column) =>
      row % lastIndex === 0 || column % lastIndex === 0
        ? [positionArt(border[(row + column) % 2 === 0 ? 0 : 1], x, y, 18)]
        : [],
    ),
  );
  return createPage(
    title,
    { kind: 'colour', scene: [...borderItems, positionArt(center, 21, 21, 58)], caption },
    `Warnai dan tebalkan kartu ini, lalu berikan kepada ${recipient}.`,
  );
}
