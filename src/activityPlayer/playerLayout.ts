import { getChildTargetSize } from '@/theme/childTargetSize';
import { spacing } from '@/theme/tokens';
import type { Rect, Size } from '@/types/geometry';

const MAX_STAGE_ASPECT_RATIO = 1.9;
const MIN_CAPTION_WIDTH = 280;

interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

interface PlayerLayout {
  headerRect: Rect;
  stageRect: Rect;
  footerRect: Rect;
}

/** Divides the window without measuring, so the first frame is already complete. */
export function layOutPlayer(windowSize: Size, insets: Insets): PlayerLayout {
  const buttonSize = getChildTargetSize(windowSize);
  const margin = Math.round(Math.min(windowSize.width, windowSize.height) / 32);
  const x = insets.left + margin;
  const width = windowSize.width - insets.right - margin - x;
  const top = insets.top + margin / 2;
  const bottom = windowSize.height - insets.bottom - margin / 2;

  const barHeight = buttonSize + 4;
  const footerHeight = Math.max(barHeight, Math.min((bottom - top - 320) * 0.21, 150));
  const stageTop = top + barHeight + margin;
  const stageHeight = bottom - footerHeight - margin / 2 - stageTop;
  const stageWidth = Math.min(width, stageHeight * MAX_STAGE_ASPECT_RATIO);
  return {
    headerRect: { x, y: top, width, height: barHeight },
    stageRect: {
      x: x + (width - stageWidth) / 2,
      y: stageTop,
      width: stageWidth,
      height: stageHeight,
    },
    footerRect: { x, y: bottom - footerHeight, width, height: footerHeight },
  };
}

/** The footer's room for the caption. A caption that would be too narrow also covers the mascot. */
export function getCaptionSize(footerRect: Rect, skipButtonWidth: number): Size {
  const { height } = footerRect;
  const fullWidth = footerRect.width - (skipButtonWidth && skipButtonWidth + spacing.small);
  const widthBesideMascot = fullWidth - height - spacing.small;
  return { width: widthBesideMascot < MIN_CAPTION_WIDTH ? fullWidth : widthBesideMascot, height };
}
