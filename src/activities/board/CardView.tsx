import { memo } from 'react';
import { View } from 'react-native';
import { VisualView } from '@/components/visuals/VisualView';
import { getCaption } from '@/data/narration/caption';
import { colors, DISABLED_OPACITY, palettes } from '@/theme/tokens';
import type { Card } from '@/types/items/item';
import { areTargetPropsEqual } from './areTargetPropsEqual';
import {
  CARD_BORDER_WIDTH,
  getCardContentSize,
  getCardDepth,
  getCardRadius,
  getCardSceneSize,
  isSceneCard,
} from './cardMetrics';
import { TargetView, type TargetViewProps } from './TargetView';

/** Pale, so that a red or green subject color is not read as wrong or right. */
const IDLE_BORDER_ALPHA = '61';

const APPEARANCE_COLORS = {
  idle: { backgroundColor: colors.card },
  bare: { backgroundColor: 'transparent', borderColor: 'transparent' },
  selected: { backgroundColor: palettes.highlight.tint, borderColor: palettes.highlight.edge },
  accepted: { backgroundColor: palettes.success.tint, borderColor: palettes.success.base },
  rejected: { backgroundColor: palettes.neutral.tint, borderColor: colors.borderStrong },
};

export type CardAppearance = keyof typeof APPEARANCE_COLORS;

export interface CardViewProps extends Pick<TargetViewProps, 'targetId' | 'rect' | 'status'> {
  card: Card;
  appearance: CardAppearance;
  fontSize?: number;
}

export const CardView = memo(function CardView({
  card,
  appearance,
  fontSize,
  ...targetProps
}: CardViewProps) {
  const { rect, status } = targetProps;
  const isScene = isSceneCard(card);
  const { width, height } = isScene ? getCardSceneSize(card, rect) : getCardContentSize(rect);
  return (
    <TargetView
      {...targetProps}
      accessibilityLabel={getCaption(card.speech)}
      style={{
        ...APPEARANCE_COLORS[appearance],
        ...(appearance === 'idle' && { borderColor: status.palette.base + IDLE_BORDER_ALPHA }),
        borderRadius: getCardRadius(rect),
        borderWidth: CARD_BORDER_WIDTH,
        borderBottomWidth: appearance === 'bare' ? CARD_BORDER_WIDTH : getCardDepth(rect),
      }}
    >
      <View
        style={{
          opacity: appearance === 'rejected' ? DISABLED_OPACITY : 1,
          ...(isScene && {
            overflow: 'hidden',
            borderRadius: getCardRadius(rect) - CARD_BORDER_WIDTH,
            // Uncovers the card's color.
            transform: [{ scale: appearance === 'idle' ? 1 : 0.9 }],
          }),
        }}
      >
        <VisualView visual={card.visual} width={width} height={height} maxFontSize={fontSize} />
      </View>
    </TargetView>
  );
}, areTargetPropsEqual);
