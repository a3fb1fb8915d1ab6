import type { Coloring, RegionColors } from '@/types/attempt';
import type { Progress } from './progressDocument';

type Colorings = Progress['colorings'];

/** Part of stored keys: never change it. */
const DRAFT_SUFFIX = '.draft';

export function getColoringDraft(colorings: Colorings, pictureSlug: string): RegionColors {
  return colorings[pictureSlug + DRAFT_SUFFIX] ?? {};
}

/** A draft has its own key, so that it never replaces the finished picture. */
export function setColoring(
  colorings: Colorings,
  { pictureSlug, regionColors }: Coloring,
  isFinished: boolean,
): Colorings {
  const draftKey = pictureSlug + DRAFT_SUFFIX;
  const nextColorings = { ...colorings, [isFinished ? pictureSlug : draftKey]: regionColors };
  if (isFinished || Object.keys(regionColors).length === 0) delete nextColorings[draftKey];
  return nextColorings;
}

/** By picture slug: the finished picture, or else its draft. */
export function getGalleryColorings(colorings: Colorings): Colorings {
  return Object.fromEntries(
    Object.entries(colorings).map(([key, regionColors]) => {
      const pictureSlug = key.replace(DRAFT_SUFFIX, '');
      return [pictureSlug, colorings[pictureSlug] ?? regionColors];
    }),
  );
}
