import type { GlyphId } from '@/data/glyphs/font';
import { getStrokeTemplate } from '@/data/glyphs/strokeTemplates';
import { createLetterNameClip } from '@/data/narration/clips';
import { TRACE_LINES } from '@/data/narration/lines/trace';
import type { Polyline } from '@/geometry/polyline';
import { checkGesture } from '@/tracing/checkGesture';
import { getGlyphIds } from '@/tracing/glyphLayout';
import type { GuideLevel, StrokeTraceItem } from '@/types/items/trace';
import { getElement } from '@/utils/array';
import type { Grade } from '../../activityDefinition';
import { BOARD_ID, type TraceAction } from '../traceBox';

export interface StrokeState {
  kind: 'strokes';
  item: StrokeTraceItem;
  glyphIds: readonly GlyphId[];
  glyphIndex: number;
  /** Equals the last glyph's stroke count once the item is solved. */
  strokeIndex: number;
  /** The accepted beginning of the current stroke. */
  partialInk: Polyline;
  rejectedInk: Polyline;
  /** Rejections of the current stroke. */
  rejectionCount: number;
  hasGlyphError: boolean;
  /** The ink follows the template wherever the finger goes, and any touch completes the stroke. */
  isGuided: boolean;
}

const STROKE_START = { partialInk: [], rejectedInk: [], rejectionCount: 0, isGuided: false };
const GLYPH_START = { ...STROKE_START, strokeIndex: 0, hasGlyphError: false };

export function createStrokeState(item: StrokeTraceItem): StrokeState {
  const glyphIds = item.variant === 'text' ? getGlyphIds(item.text) : [item.patternId];
  return { kind: 'strokes', item, glyphIds, glyphIndex: 0, ...GLYPH_START };
}

export function getGlyphId({ glyphIds, glyphIndex }: StrokeState): GlyphId {
  return getElement(glyphIds, glyphIndex);
}

export function getRemainingStrokes(state: StrokeState): Polyline[] {
  const { strokes } = getStrokeTemplate(getGlyphId(state));
  return strokes.slice(state.strokeIndex).map(({ points }) => points);
}

/** A rejection brings every guide back for the stroke. */
export function getGuideLevel({ item, rejectionCount }: StrokeState): GuideLevel {
  return rejectionCount > 0 ? 'full' : item.guideLevel;
}

export function getInkColor(item: StrokeTraceItem, glyphIndex: number, strokeIndex = 0): string {
  const index = item.variant === 'text' ? glyphIndex : strokeIndex;
  return getElement(item.inkColors, index % item.inkColors.length);
}

function acceptStrokes(state: StrokeState, strokeCount: number): Grade<StrokeState> {
  const nextState = { ...state, ...STROKE_START, strokeIndex: state.strokeIndex + strokeCount };
  if (getRemainingStrokes(nextState).length > 0) {
    return { outcome: 'correct', state: nextState, speech: [] };
  }
  const glyphId = getGlyphId(state);
  const isLetterOfWord = state.glyphIds.length > 1 && /[a-z]/i.test(glyphId);
  const speech = isLetterOfWord ? [createLetterNameClip(glyphId)] : [];
  const glyphIndex = state.glyphIndex + 1;
  return glyphIndex === state.glyphIds.length
    ? { outcome: 'solved', state: nextState, speech, targetId: BOARD_ID }
    : { outcome: 'correct', state: { ...state, ...GLYPH_START, glyphIndex }, speech };
}

export function gradeStrokeAction(
  state: StrokeState,
  { points, isCancelled }: TraceAction,
): Grade<StrokeState> | null {
  if (state.isGuided) return acceptStrokes(state, 1);
  const result = checkGesture(getRemainingStrokes(state), state.partialInk, points);
  if (result.passed) return acceptStrokes(state, result.strokeCount);

  const { reason, ink } = result;
  if (reason === 'tap') return null;
  const speech = [TRACE_LINES[reason]];
  if (reason === 'incomplete') {
    return { outcome: 'neutral', state: { ...state, partialInk: ink, rejectedInk: [] }, speech };
  }
  if (isCancelled) return null;
  return {
    outcome: 'wrong',
    speech,
    targetId: BOARD_ID,
    isUnscored: state.hasGlyphError,
    state: {
      ...state,
      // Resumed ink is rejected as a whole, because the fault may lie in its earlier part.
      partialInk: ink === points ? state.partialInk : [],
      rejectedInk: ink,
      rejectionCount: state.rejectionCount + 1,
      hasGlyphError: true,
    },
  };
}
