import { PositionedVisual } from '@/components/visuals/VisualView';
import { CONTENT_COLORS } from '@/data/colors';
import { insetRect, splitLeftRight, splitTopBottom } from '@/geometry/rect';
import { colors, spacing } from '@/theme/tokens';
import { createHandwriting } from '@/tracing/handwriting';
import type { Rect } from '@/types/geometry';
import type { TextTraceItem } from '@/types/items/trace';
import { Panel } from '../../board/Panel';
import { getInkColor } from './strokeRules';

interface WordBannerProps {
  item: TextTraceItem;
  glyphIndex: number;
  rect: Rect;
}

/** The whole word: written glyphs in their ink, and the current one lit. */
export function WordBanner({ item, glyphIndex, rect }: WordBannerProps) {
  const innerRect = insetRect(rect, spacing.small);
  const [pictureRect, textRect] =
    rect.width > rect.height
      ? splitLeftRight(innerRect, innerRect.height * 1.2, spacing.small)
      : splitTopBottom(innerRect, innerRect.height * 0.55, spacing.small);
  const handwriting = createHandwriting(item.text, (index) => {
    if (index === glyphIndex) return { color: colors.text, highlightColor: colors.star };
    return { color: index < glyphIndex ? getInkColor(item, index) : CONTENT_COLORS.gray.edge };
  });
  return (
    <>
      <Panel rect={rect} />
      {item.picture && <PositionedVisual visual={item.picture} rect={pictureRect} />}
      <PositionedVisual visual={handwriting} rect={item.picture ? textRect : innerRect} />
    </>
  );
}
