import { CONTENT_COLORS, type ColorId } from '@/data/colors';
import { TRACE_LINES } from '@/data/narration/lines/trace';
import { createHandwriting } from '@/tracing/handwriting';
import type { ActivityContent } from '@/types/activity';
import type { GuideLevel, TraceItem } from '@/types/items/trace';
import type { Utterance } from '@/types/narration';
import type { DrawingVisual, Visual } from '@/types/visual';
import { getCyclicElement } from '@/utils/array';

export const FADING_GUIDE_LEVELS: readonly GuideLevel[] = ['full', 'dotted', 'faint'];

export function getInkColors(...colorIds: ColorId[]): string[] {
  return colorIds.map((colorId) => CONTENT_COLORS[colorId].fill);
}

export const INK_COLORS = getInkColors('blue', 'red', 'purple', 'green', 'orange');

/** The first item of an activity also says where to start. */
export function getStartHint(itemIndex: number): Utterance {
  return itemIndex === 0 ? [TRACE_LINES.wrongStart] : [];
}

/** `text` as it looks once the child has traced it. */
export function createInkedText(text: string): DrawingVisual {
  return createHandwriting(text, (index) => ({ color: getCyclicElement(INK_COLORS, index) }));
}

/** The pencil demonstrates every stroke, so these activities need no separate example. */
export function createStrokeContent(
  thumbnail: Visual,
  items: readonly TraceItem[],
): ActivityContent {
  return { type: 'trace', thumbnail, items, isOrdered: true, skipsExample: true };
}
