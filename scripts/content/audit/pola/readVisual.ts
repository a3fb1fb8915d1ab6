import { CONTENT_COLORS } from '@/data/colors';
import { SHAPES } from '@/data/shapes';
import { getAllWords } from '@/data/words';
import type { Visual } from '@/types/visual';
import type { WordCategory } from '@/types/word';

// What a child sees in a visual. Nothing here reads a card's value or calls a builder.

const CATEGORY_NAMES: Partial<Record<WordCategory, string>> = {
  animal: 'hewan',
  fruit: 'buah',
  vehicle: 'kendaraan',
  clothing: 'pakaian',
  instrument: 'alat musik',
};

const categoriesByPictureKey = new Map(
  getAllWords().map(({ pictureKey, category }) => [
    pictureKey,
    CATEGORY_NAMES[category] ?? category,
  ]),
);

/** Equal for visuals that look the same. */
export function getAppearance(visual: Visual): string {
  return JSON.stringify(visual);
}

export function getLayerVisuals(visual: Visual): Visual[] {
  return visual.kind === 'composition' ? visual.layers.map((layer) => layer.visual) : [];
}

/** The cells of the rows in `visual`; `null` is a gap or a cell behind a cloud. */
export function readCells(visual: Visual | undefined): (Visual | null)[] {
  if (!visual) throw new Error('stimulus is missing');
  if (visual.kind !== 'row') return getLayerVisuals(visual).flatMap(readCells);
  return visual.cells.map((cell) =>
    cell?.kind === 'picture' && cell.pictureKey === 'awan' ? null : cell,
  );
}

export function getSharedTraits(visuals: readonly Visual[]): string[] {
  const [firstTraits = [], ...otherTraits] = visuals.map(readTraits);
  return firstTraits.filter((trait) => otherTraits.every((traits) => traits.includes(trait)));
}

/** Traits such as `color:merah`. A composition has those that all its layers share. */
export function readTraits(visual: Visual): string[] {
  switch (visual.kind) {
    case 'shape': {
      const colorTraits =
        visual.colorId === 'white' ? [] : [`color:${CONTENT_COLORS[visual.colorId].name}`];
      return [`shape:${SHAPES[visual.shapeId].name}`, ...colorTraits];
    }
    case 'drawing':
      return Object.values(CONTENT_COLORS)
        .filter(({ fill }) => visual.paths.every((path) => path.fill === fill))
        .map(({ name }) => `color:${name}`);
    case 'picture':
      return [`category:${categoriesByPictureKey.get(visual.pictureKey)}`];
    default:
      return getSharedTraits(getLayerVisuals(visual));
  }
}

/** The fraction of its box that `visual` covers. */
export function measureRelativeArea(visual: Visual): number {
  if (visual.kind === 'picture' || visual.kind === 'shape') return (visual.scale ?? 1) ** 2;
  if (visual.kind !== 'composition') return 1;
  const area = visual.layers.reduce(
    (sum, layer) => sum + layer.rect.width * layer.rect.height * measureRelativeArea(layer.visual),
    0,
  );
  return area / (visual.width * visual.height);
}

export function countMembers(visual: Visual): number {
  if (visual.kind === 'picture' || visual.kind === 'shape') return 1;
  return getLayerVisuals(visual).reduce((sum, child) => sum + countMembers(child), 0);
}
