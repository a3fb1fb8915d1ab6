import { layOutRows } from '@/geometry/grid';
import type { Rect, Size } from '@/types/geometry';
import type { MatchItem } from '@/types/items/match';
import { getElement } from '@/utils/array';
import type { StageLayout, Target } from '../activityDefinition';
import { getMaxAspectRatio, getStageScale, splitStage } from '../board/stageRegions';

export const MATCH_SIDES = ['left', 'right'] as const;

export type MatchSide = (typeof MATCH_SIDES)[number];

export interface MatchState {
  /** The pair index shown in each row of each column. */
  columns: Record<MatchSide, readonly number[]>;
  matchedPairIndexes: readonly number[];
}

export interface MatchLayout extends StageLayout {
  /** By column and row. */
  cardRects: Record<MatchSide, readonly Rect[]>;
  lineWidth: number;
}

export function getCardId(side: MatchSide, rowIndex: number): string {
  return `match-${side}-${rowIndex}`;
}

export function getCardSide(cardId: string): MatchSide {
  'worklet';
  return cardId.startsWith('match-left') ? 'left' : 'right';
}

export function layOutMatchStage(item: MatchItem, state: MatchState, stageSize: Size): MatchLayout {
  const scale = getStageScale(stageSize);
  const { stimulusRect, boardRect } = splitStage(item, stageSize, 0.3);
  const rowCount = item.pairs.length;
  const gap = 12 * scale;
  const totalWidth = Math.min(boardRect.width, 460 * scale);
  const height = Math.min((boardRect.height - gap * (rowCount - 1)) / rowCount, totalWidth * 0.42);

  // The low cards of a long column may be wider, so that wide content stays legible.
  const maxAspectRatio = Math.max(2, (totalWidth * 0.58) / height);
  const getPreferredWidth = (side: MatchSide) =>
    height *
    Math.max(
      1.15,
      Math.min(maxAspectRatio, getMaxAspectRatio(item.pairs.map((pair) => pair[side]))),
    );
  // At least a quarter of the width stays free for the lines.
  const shrinkFactor = Math.min(
    1,
    (totalWidth * 0.75) / (getPreferredWidth('left') + getPreferredWidth('right')),
  );

  function layOutColumn(side: MatchSide): Rect[] {
    const width = getPreferredWidth(side) * shrinkFactor;
    const margin = (boardRect.width - totalWidth) / 2;
    const x = boardRect.x + margin + (side === 'left' ? 0 : totalWidth - width);
    const rows = item.pairs.map(() => [width]);
    return layOutRows(rows, height, { ...boardRect, x, width }, gap);
  }

  const cardRects = { left: layOutColumn('left'), right: layOutColumn('right') };
  const targets = MATCH_SIDES.flatMap((side) =>
    cardRects[side]
      .map((rect, rowIndex): Target => ({ id: getCardId(side, rowIndex), rect, role: 'draggable' }))
      .filter(
        (_, rowIndex) =>
          !state.matchedPairIndexes.includes(getElement(state.columns[side], rowIndex)),
      ),
  );
  return { stimulusRect, cardRects, targets, lineWidth: 7 * scale };
}
