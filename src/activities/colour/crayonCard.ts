import { CONTENT_COLORS, type ColorId } from '@/data/colors';
import { createWordClip } from '@/data/narration/clips';
import type { Card } from '@/types/items/item';
import type { Clip } from '@/types/narration';

export function createColorClip(colorId: ColorId): Clip {
  return createWordClip(CONTENT_COLORS[colorId].name);
}

function createCrayonCard(colorId: ColorId): Card {
  const { fill, edge } = CONTENT_COLORS[colorId];
  return {
    value: colorId,
    speech: [createColorClip(colorId)],
    visual: {
      kind: 'drawing',
      width: 100,
      height: 100,
      paths: [
        { d: 'M19 59L6 88Q5 95 12 94L41 81Z', fill, stroke: edge },
        { d: 'M15 53L61 7Q65 3 69 7L93 31Q97 35 93 39L47 85Z', fill, stroke: edge },
        { d: 'M24 44L56 76M53 15L85 47', stroke: edge, strokeWidth: 4 },
        { d: 'M38 41L51 28', stroke: 'rgba(255, 255, 255, 0.6)', strokeWidth: 5 },
      ],
    },
  };
}

const crayonCards: Partial<Record<ColorId, Card>> = {};

/** Returns the same object for each call, so that a crayon is drawn only once. */
export function getCrayonCard(colorId: ColorId): Card {
  return (crayonCards[colorId] ??= createCrayonCard(colorId));
}
