import { StyleSheet, View } from 'react-native';
import { ChildIcon } from '@/components/ChildIcon';
import { getRectStyle } from '@/components/rectStyle';
import { VisualView } from '@/components/visuals/VisualView';
import { colors, palettes, radii } from '@/theme/tokens';
import type { Rect } from '@/types/geometry';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import type { Target } from '../activityDefinition';
import type { ActivityViewProps } from '../activityViewProps';
import { Board } from '../board/Board';
import {
  CARD_BORDER_WIDTH,
  getCardContentSize,
  getCardDepth,
  getCardRadius,
} from '../board/cardMetrics';
import { DraggableCard } from '../board/DraggableCard';
import { getTargetIndex } from '../board/findTarget';
import { TargetView } from '../board/TargetView';
import { useMoveInput } from '../board/useMoveInput';
import { QuantityContainer } from './QuantityContainer';
import type { QuantityModel } from './quantityDefinition';
import { getPileId, SUBMIT_ID } from './quantityLayout';
import { getFixedCount } from './quantityState';

const TRAY_ID = 'drag-tray';
const PILE_ROTATIONS = ['-8deg', '6deg'];

interface MovableTile extends Target {
  key: string;
  supplyIndex: number;
  cellIndex: number;
}

function isPileId(targetId: string): boolean {
  return targetId === getPileId(getTargetIndex(targetId));
}

/** The tiles in the container and the top tile of each pile. Each id ends in its supply index. */
function getMovableTiles({ item, state, layout }: ActivityViewProps<QuantityModel>): MovableTile[] {
  return state.supplies.flatMap(({ tileKeys, placedCount }, supplyIndex) => {
    const { pileRect, cellRects } = getElement(layout.supplies, supplyIndex);
    return tileKeys
      .map((tileKey, cellIndex): MovableTile => {
        const isPlaced = cellIndex < placedCount;
        const key = `${tileKey}-${supplyIndex}`;
        const id = isPlaced ? `drag-placed-${key}` : getPileId(supplyIndex);
        const rect = isPlaced ? getElement(cellRects, cellIndex) : pileRect;
        return { key, id, rect, role: 'draggable', supplyIndex, cellIndex };
      })
      .slice(getFixedCount(getElement(item.supplies, supplyIndex)), placedCount + 1);
  });
}

/** The cards under a pile's top tile; without `visual`, the pile has none to spare. */
function PileBase({ rect, visual }: { rect: Rect; visual?: Visual }) {
  return PILE_ROTATIONS.map((rotate) => (
    <View
      key={rotate}
      style={[
        styles.pile,
        getRectStyle(rect),
        { borderRadius: getCardRadius(rect), transform: [{ rotate }] },
      ]}
    >
      {visual && <VisualView visual={visual} {...getCardContentSize(rect)} />}
    </View>
  ));
}

export function QuantityDragView(props: ActivityViewProps<QuantityModel>) {
  const { item, state, layout, status, onAction, onTouch } = props;
  const { submitRect } = layout;
  const tiles = getMovableTiles(props);
  const placedTiles = tiles.filter(({ id }) => !isPileId(id));

  const { gesture, drag, selectedId } = useMoveInput({
    // Later targets win the hit test, so the tray only receives what misses its buttons.
    targets: [
      { id: TRAY_ID, rect: layout.trayRect, role: 'destination' },
      ...layout.targets,
      ...placedTiles,
    ],
    status,
    onTouch,
    // Naming the tile on every touch would interrupt the count.
    getCard: () => undefined,
    canMove(sourceId, { id }) {
      const isOnTray = id === TRAY_ID || isPileId(id);
      if (isPileId(sourceId)) return !isOnTray && id !== SUBMIT_ID;
      return isOnTray && placedTiles.some((tile) => tile.id === sourceId);
    },
    onMove(sourceId) {
      const supplyIndex = getTargetIndex(sourceId);
      const tile = placedTiles.find(({ id }) => id === sourceId);
      onAction(
        tile
          ? { kind: 'remove', supplyIndex, cellIndex: tile.cellIndex }
          : { kind: 'add', supplyIndex },
      );
    },
    onButtonPress: () => onAction({ kind: 'submit' }),
  });

  return (
    <Board gesture={gesture}>
      <QuantityContainer item={item} state={state} layout={layout} status={status} />
      {item.supplies.map(({ tile, tileCount }, index) => (
        <PileBase
          key={index}
          rect={getElement(layout.supplies, index).pileRect}
          visual={
            getElement(state.supplies, index).placedCount < tileCount - 1 ? tile.visual : undefined
          }
        />
      ))}
      <TargetView
        targetId={SUBMIT_ID}
        rect={submitRect}
        status={status}
        accessibilityLabel="Selesai"
        style={{
          ...styles.submit,
          boxShadow: `0 ${getCardDepth(submitRect)}px 0 ${palettes.success.edge}`,
        }}
      >
        <ChildIcon name="check" size={submitRect.width * 0.6} color={palettes.success.text} />
      </TargetView>
      {tiles.map(({ key, id, rect, supplyIndex }) => {
        const restingAppearance = isPileId(id) ? 'idle' : 'bare';
        return (
          <DraggableCard
            key={key}
            targetId={id}
            rect={rect}
            status={status}
            drag={drag}
            card={getElement(item.supplies, supplyIndex).tile}
            appearance={id === selectedId ? 'selected' : restingAppearance}
          />
        );
      })}
    </Board>
  );
}

const styles = StyleSheet.create({
  pile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: CARD_BORDER_WIDTH,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  submit: { borderRadius: radii.full, backgroundColor: palettes.success.base },
});
