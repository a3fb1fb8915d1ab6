import { getGlyphBounds } from '@/data/glyphs/font';
import { getGlyphBox, SCENE_HEIGHT } from '@/data/glyphs/strokeTemplates';
import { createRect, fitRect, splitLeftRight, splitTopBottom } from '@/geometry/rect';
import type { Rect, Size } from '@/types/geometry';
import { getStageScale } from '../../board/stageRegions';
import {
  createStartTarget,
  fitBox,
  getFullPanelRect,
  getStageSquare,
  type BoxLayout,
} from '../traceBox';
import { getGlyphId, getRemainingStrokes, type StrokeState } from './strokeRules';

// Lengths in box units.
export const INK_WIDTH = 0.075;
const START_DOT_SIZE = 0.125;
/** Room beside the strokes for their arrows. */
const GLYPH_MARGIN = 0.135;
const CONTENT_HEIGHT = 1.08;

/** Of the stage's shorter side. */
const PENCIL_FRACTION = 0.2;
const BANNER_FRACTION = { portrait: 0.22, landscape: 0.38 };

export interface StrokeLayout extends BoxLayout {
  kind: 'strokes';
  /** Shows the whole word. */
  bannerRect?: Rect;
  pencilSize: number;
  isLeftHanded: boolean;
}

function splitPanels(state: StrokeState, stageSize: Size): { panelRect: Rect; bannerRect?: Rect } {
  const stageRect = createRect(stageSize);
  const { width, height } = stageSize;
  if (state.glyphIds.length === 1) return { panelRect: getFullPanelRect(stageSize) };
  const gap = 8 * getStageScale(stageSize);
  const [bannerRect, panelRect] =
    width > height
      ? splitLeftRight(stageRect, width * BANNER_FRACTION.landscape, gap)
      : splitTopBottom(stageRect, height * BANNER_FRACTION.portrait, gap);
  return { bannerRect, panelRect };
}

function layOutTextPanels(state: StrokeState, stageSize: Size) {
  const panels = splitPanels(state, stageSize);
  const glyphId = getGlyphId(state);
  const width = getGlyphBounds(glyphId).width / getGlyphBox(glyphId).width + 2 * GLYPH_MARGIN;
  return { ...panels, boxRect: fitBox({ width, height: CONTENT_HEIGHT }, panels.panelRect) };
}

function layOutScenePanel(stageSize: Size) {
  const sceneSize = { width: 1, height: SCENE_HEIGHT };
  const panelRect = fitRect(sceneSize, createRect(stageSize));
  return { panelRect, boxRect: fitBox(sceneSize, panelRect) };
}

export function layOutStrokeStage(
  state: StrokeState,
  stageSize: Size,
  isLeftHanded: boolean,
): StrokeLayout {
  const panels =
    state.item.variant === 'text'
      ? layOutTextPanels(state, stageSize)
      : layOutScenePanel(stageSize);
  const start = state.partialInk[state.partialInk.length - 1] ?? getRemainingStrokes(state)[0]?.[0];
  const targets = start
    ? [createStartTarget(getStageSquare(start, START_DOT_SIZE, panels.boxRect))]
    : [];
  const pencilSize = PENCIL_FRACTION * Math.min(stageSize.width, stageSize.height);
  return { kind: 'strokes', ...panels, stageSize, targets, pencilSize, isLeftHanded };
}
