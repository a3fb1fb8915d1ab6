import { View } from 'react-native';
import { getRectStyle } from '@/components/rectStyle';
import { Gap } from '@/components/visuals/Gap';
import { Skewer } from '@/components/visuals/Skewer';
import { PositionedVisual } from '@/components/visuals/VisualView';
import { getCaption } from '@/data/narration/caption';
import type { Size } from '@/types/geometry';
import type { Card } from '@/types/items/item';
import { getElement } from '@/utils/array';
import type { ActivityViewProps } from '../activityViewProps';
import { Board } from '../board/Board';
import { getCardFontSize } from '../board/cardMetrics';
import { DraggableCard } from '../board/DraggableCard';
import { getTargetIndex } from '../board/findTarget';
import { Panel } from '../board/Panel';
import { TargetView } from '../board/TargetView';
import { useMoveInput } from '../board/useMoveInput';
import type { SlotModel } from './slotDefinition';
import { getSlotId, getTileId, isTilePlaced } from './dragState';

function isTileId(targetId: string): boolean {
  return targetId === getTileId(getTargetIndex(targetId));
}

/** Lays out the texts of `tiles` once for each distinct card size. */
function getFontSizes(tiles: readonly Card[], cardSizes: readonly Size[]): number[] {
  const fontSizesByKey: Record<string, number> = {};
  return cardSizes.map(
    (size) => (fontSizesByKey[`${size.width}x${size.height}`] ??= getCardFontSize(tiles, size)),
  );
}

export function SlotDragView(props: ActivityViewProps<SlotModel>) {
  const { item, state, layout, status, onAction, onTouch } = props;
  const getGroupLabel = (slotIndex: number) =>
    item.variant === 'groups' ? item.groups[slotIndex]?.label : undefined;

  const { gesture, drag, selectedId } = useMoveInput({
    targets: layout.targets,
    status,
    onTouch,
    getCard: (targetId) =>
      isTileId(targetId)
        ? state.tiles[getTargetIndex(targetId)]
        : getGroupLabel(getTargetIndex(targetId)),
    canMove: (sourceId, destination) => isTileId(sourceId) && destination.role === 'destination',
    onMove: (tileId, slotId) =>
      onAction({ tileIndex: getTargetIndex(tileId), slotIndex: getTargetIndex(slotId) }),
  });

  const gapRects = layout.slots.flatMap(({ outlineRect, tileRects }, slotIndex) =>
    tileRects.length > 1 || state.slots[slotIndex]?.length === 0 ? [outlineRect] : [],
  );

  const tileFontSizes = getFontSizes(state.tiles, layout.tileRects);
  const fixedFontSizes = getFontSizes(
    state.tiles,
    layout.fixedVisuals.map(({ rect }) => rect),
  );

  return (
    <Board gesture={gesture}>
      {layout.panelRects.map((rect, index) => (
        <Panel key={index} rect={rect} />
      ))}
      {item.variant === 'row' && item.hasSkewer && (
        <Skewer cellRects={[...layout.fixedVisuals, ...layout.slots].map(({ rect }) => rect)} />
      )}
      {layout.fixedVisuals.map(({ visual, rect }, index) => (
        <PositionedVisual
          key={index}
          visual={visual}
          rect={rect}
          maxFontSize={fixedFontSizes[index]}
        />
      ))}
      {gapRects.map((rect, index) => (
        <View key={index} style={getRectStyle(rect)}>
          <Gap width={rect.width} height={rect.height} />
        </View>
      ))}
      {layout.slots.map(({ rect }, slotIndex) => {
        const label = getGroupLabel(slotIndex);
        return (
          <TargetView
            key={slotIndex}
            targetId={getSlotId(slotIndex)}
            rect={rect}
            status={status}
            accessibilityLabel={label ? getCaption(label.speech) : `Kotak ${slotIndex + 1}`}
          />
        );
      })}
      {state.tiles.map((tile, tileIndex) => {
        const tileId = getTileId(tileIndex);
        const rect = getElement(layout.tileRects, tileIndex);
        const openAppearance = tileId === selectedId ? 'selected' : 'idle';
        return (
          <DraggableCard
            key={tileId}
            targetId={tileId}
            rect={rect}
            status={status}
            drag={drag}
            card={tile}
            appearance={isTilePlaced(state, tileIndex) ? 'accepted' : openAppearance}
            fontSize={tileFontSizes[tileIndex]}
          />
        );
      })}
    </Board>
  );
}
