import {
  centerRect,
  createRect,
  fitRect,
  getCenter,
  splitLeftRight,
  splitTopBottom,
} from '@/geometry/rect';
import type { Rect, Size } from '@/types/geometry';
import type { ProgramItem } from '@/types/items/sequence';
import type { StageLayout, Target } from '../../activityDefinition';
import { getArrowId, getProgramSlotId, RUN_BUTTON_ID } from './programState';
import { getGridSize } from './programVisuals';
import { DIRECTIONS } from './runProgram';

const SLOTS_PER_ROW = DIRECTIONS.length;
/** Lengths as multiples of a control's side. */
const ARROW_GAP = 0.04;
const REGION_GAP = 0.1;
const STRIP_WIDTH = SLOTS_PER_ROW + (SLOTS_PER_ROW - 1) * ARROW_GAP;
const CONTROLS_WIDTH = STRIP_WIDTH + REGION_GAP + 1.05;

export interface ProgramLayout extends StageLayout {
  gridRect: Rect;
  stripRect: Rect;
  slotTargets: readonly Target[];
  /** In the order of `DIRECTIONS`. */
  arrowTargets: readonly Target[];
  runRect: Rect;
}

/** The grid, then the strip above the arrows, with the run button beside both. */
export function layOutProgramStage(item: ProgramItem, stageSize: Size): ProgramLayout {
  const isLandscape = stageSize.width > stageSize.height * 1.2;
  const side = (stageSize.width * (isLandscape ? 0.42 : 1)) / CONTROLS_WIDTH;
  const gap = side * REGION_GAP;
  const stripHeight = Math.ceil(item.initialProgram.length / SLOTS_PER_ROW) * side;
  const controlsSize = { width: side * CONTROLS_WIDTH, height: stripHeight + gap + side };
  const stageRect = createRect(stageSize);
  const [gridBounds, controlsBounds] = isLandscape
    ? splitLeftRight(stageRect, stageSize.width - controlsSize.width - 2 * gap, 2 * gap)
    : splitTopBottom(stageRect, stageSize.height - controlsSize.height - gap, gap);

  const controlsRect = centerRect(getCenter(controlsBounds), controlsSize);
  const [editorRect, runRect] = splitLeftRight(controlsRect, side * STRIP_WIDTH, gap);
  const [stripRect, paletteRect] = splitTopBottom(editorRect, stripHeight, gap);
  const getControlRect = ({ x, y }: Rect, index: number): Rect => ({
    x: x + (index % SLOTS_PER_ROW) * side * (1 + ARROW_GAP),
    y: y + Math.floor(index / SLOTS_PER_ROW) * side,
    width: side,
    height: side,
  });
  const slotTargets = item.initialProgram.map((_, index): Target => ({
    id: getProgramSlotId(index),
    rect: getControlRect(stripRect, index),
    role: 'button',
  }));
  const arrowTargets = DIRECTIONS.map((direction, index): Target => ({
    id: getArrowId(direction),
    rect: getControlRect(paletteRect, index),
    role: 'draggable',
  }));
  return {
    gridRect: fitRect(getGridSize(item.grid), gridBounds),
    stripRect,
    slotTargets,
    arrowTargets,
    runRect,
    targets: [
      ...slotTargets,
      ...arrowTargets,
      { id: RUN_BUTTON_ID, rect: runRect, role: 'button' },
    ],
  };
}
