import { LINE_HEIGHT_EM, measureText } from '@/geometry/textLayout';
import { colors } from '@/theme/tokens';
import type { TextVisual, Visual } from '@/types/visual';
import { getWordPicture } from '../../common/cards';
import { createComposition, createLayer, createText } from '../../common/visuals';

/** Distance between the parts before they slide together, in em. */
const BLEND_GAP = 0.6;
const BLEND_DELAY_PER_PART_MS = 550;

/** `parts`, in alternating colors, slide together after they have been spoken. */
export function createBlend(
  parts: readonly string[],
  delayMs = BLEND_DELAY_PER_PART_MS * parts.length,
): Visual {
  const gapsWidth = BLEND_GAP * (parts.length - 1);
  const layers = parts.map((part, index) =>
    createLayer(
      { ...createText(part), color: index % 2 === 0 ? colors.text : colors.accentText },
      [
        gapsWidth / 2 + measureText(parts.slice(0, index).join('')),
        0,
        measureText(part),
        LINE_HEIGHT_EM,
      ],
      { delayMs, durationMs: 450, from: { offsetX: BLEND_GAP * index - gapsWidth / 2 } },
    ),
  );
  return createComposition(measureText(parts.join('')) + gapsWidth, LINE_HEIGHT_EM, layers);
}

/** `picture` above `caption`, in a box that is `width` wide and 100 high. */
export function addFixedCaption(picture: Visual, caption: Visual, width = 100): Visual {
  return createComposition(width, 100, [
    createLayer(picture, [0, 0, width, 72]),
    createLayer(caption, [0, 72, width, 28]),
  ]);
}

export function createCaptionedPicture(
  word: string,
  highlightRange?: TextVisual['highlightRange'],
): Visual {
  return addFixedCaption(getWordPicture(word), { ...createText(word), highlightRange });
}

/** A wide, low stimulus, which leaves most of the stage to the answers. */
export function createTextStrip(text: string, height = 20): Visual {
  return createComposition(100, height, [createLayer(createText(text), [0, 0, 100, height])]);
}
