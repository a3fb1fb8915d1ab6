import { createLineClip } from '@/data/narration/clips';
import { colors } from '@/theme/tokens';
import type { Item } from '@/types/items/item';
import type { Clip } from '@/types/narration';
import type { CompositionVisual, LayerTransition, Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { createComposition, createLayer, createPicture } from '../visuals';
import { BLUE_COUNTER, createRoundedBox, RED_COUNTER } from './parts';

/** By count, the occupied cells of a 3 × 3 grid in row-major order. The first is the die face. */
const PATTERNS = [
  [''],
  ['4', '0', '5'],
  ['26', '35', '18'],
  ['246', '168', '034'],
  ['0268', '1357', '0145'],
  ['02468', '13457', '01268'],
  ['023568', '012678', '034678'],
];
const FACE_STYLE = { fill: colors.childPage, stroke: colors.wood, strokeWidth: 2 };

/**
 * Transitions start with the step, where "Lihat contohnya" or the retry line can precede the
 * prompt by up to 2.9 s. The delay lets "Lihat" be heard first in those cases too.
 */
const FLASH_DELAY_MS = 3500;
const FLASH_VISIBLE_MS = 1800;
const CURTAIN_TRAVEL_MS = 250;

/** 0–6 dots. `variantIndex` 0 is the die face; 1 and 2 are less familiar arrangements. */
export function createDotPattern(
  count: number,
  variantIndex = 0,
  member: Visual = RED_COUNTER,
): CompositionVisual {
  const cellIndexes = [...getElement(getElement(PATTERNS, count), variantIndex)].map(Number);
  return createComposition(100, 100, [
    createLayer(createRoundedBox(100, 100, FACE_STYLE), [0, 0, 100, 100]),
    ...cellIndexes.map((index) =>
      createLayer(member, [10 + (index % 3) * 27.5, 10 + Math.floor(index / 3) * 27.5, 25, 25]),
    ),
  ]);
}

export function createDomino(leftCount: number, rightCount: number): CompositionVisual {
  return createComposition(198, 100, [
    createLayer(createDotPattern(leftCount), [0, 0, 100, 100]),
    createLayer(createDotPattern(rightCount, 0, BLUE_COUNTER), [98, 0, 100, 100]),
  ]);
}

/** Item fields: "look", then `question`, while a curtain rises on `visual` and falls again. */
export function createFlash(
  visual: Visual,
  question: Clip,
): Pick<Item, 'prompt' | 'stimulus' | 'solvedStimulus'> {
  const content = createLayer(visual, [8, 14, 144, 84]);
  const raised = { offsetY: -88 };
  const createCurtain = (delayMs: number, keyframes: Pick<LayerTransition, 'from' | 'to'>) =>
    createLayer(createPicture('math_curtain'), [0, 0, 160, 100], {
      delayMs,
      durationMs: CURTAIN_TRAVEL_MS,
      ...keyframes,
    });
  return {
    prompt: [createLineClip('Lihat baik-baik!'), question],
    // A layer has one transition, so one curtain rises and a second one falls.
    stimulus: createComposition(160, 100, [
      content,
      createCurtain(FLASH_DELAY_MS, { to: raised }),
      createCurtain(FLASH_DELAY_MS + CURTAIN_TRAVEL_MS + FLASH_VISIBLE_MS, { from: raised }),
    ]),
    solvedStimulus: createComposition(160, 100, [content, createCurtain(0, { to: raised })]),
  };
}
