import { centerRect, createRect, getCenter, splitLeftRight, splitTopBottom } from '@/geometry/rect';
import { getAspectRatio } from '@/geometry/visualSize';
import type { Rect, Size } from '@/types/geometry';
import type { Card, Item } from '@/types/items/item';

const REFERENCE_STAGE_WIDTH = 336;
/** In landscape, a wide stimulus takes a column of this fraction if a row would draw it smaller. */
const WIDE_COLUMN_FRACTION = 0.44;
/** In design pixels. */
export const STIMULUS_GAP = 16;

/** Length of one design pixel: about 1 on a phone, about 2 on a tablet. */
export function getStageScale({ width, height }: Size): number {
  return Math.min(width, height * 0.9) / REFERENCE_STAGE_WIDTH;
}

export function getMaxAspectRatio(cards: readonly Card[]): number {
  return Math.max(...cards.map((card) => getAspectRatio(card.visual)));
}

interface StageRegions {
  stimulusRect?: Rect;
  boardRect: Rect;
}

/** Gives the item's stimulus at most `maxFraction` of the stage, and the answers the rest. */
export function splitStage(item: Item, stageSize: Size, maxFraction: number): StageRegions {
  const stageRect = createRect(stageSize);
  if (!item.stimulus) return { boardRect: stageRect };

  const { width, height } = stageSize;
  const scale = getStageScale(stageSize);
  const gap = STIMULUS_GAP * scale;
  const aspectRatio = getAspectRatio(item.stimulus);
  const isText = item.stimulus.kind === 'text';
  const isWide = aspectRatio >= 2 && !isText;
  const columnWidth = width * (isWide ? WIDE_COLUMN_FRACTION : maxFraction);
  if (width > height && (!isWide || height * maxFraction * aspectRatio < columnWidth * 0.9)) {
    const [column, boardRect] = splitLeftRight(stageRect, columnWidth, gap);
    const size = { width: column.width, height: Math.min(height, column.width) };
    return { stimulusRect: centerRect(getCenter(column), size), boardRect };
  }
  const naturalHeight = isText ? Infinity : width / aspectRatio + 64 * scale;
  const stimulusHeight = Math.min(naturalHeight, height * maxFraction);
  const [stimulusRect, boardRect] = splitTopBottom(stageRect, stimulusHeight, gap);
  return { stimulusRect, boardRect };
}
