import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/Picture';
import { getRectStyle } from '@/components/rectStyle';
import { PositionedVisual } from '@/components/visuals/VisualView';
import { centerRect, getCenter, insetRect } from '@/geometry/rect';
import { colors, radii } from '@/theme/tokens';
import { getElement } from '@/utils/array';
import type { ActivityViewProps } from '../activityViewProps';
import { getCardContentSize } from '../board/cardMetrics';
import { TargetView } from '../board/TargetView';
import type { QuantityModel } from './quantityDefinition';
import { getSectionId } from './quantityLayout';
import { getFixedCount } from './quantityState';

type QuantityContainerProps = Omit<ActivityViewProps<QuantityModel>, 'onAction' | 'onTouch'>;

function Section(props: QuantityContainerProps & { supplyIndex: number }) {
  const { item, state, layout, status, supplyIndex } = props;
  const supply = getElement(item.supplies, supplyIndex);
  const { fixedVisual, tile } = supply;
  const { placedCount } = getElement(state.supplies, supplyIndex);
  const { sectionRect, cellRects } = getElement(layout.supplies, supplyIndex);
  return (
    <>
      <TargetView
        targetId={getSectionId(supplyIndex)}
        rect={sectionRect}
        status={status}
        accessibilityLabel={`Wadah berisi ${placedCount} ${tile.value}`}
        style={supplyIndex > 0 ? styles.divider : undefined}
      />
      {!item.backgroundKey &&
        cellRects.map((rect, index) => (
          <View key={index} style={[styles.cell, getRectStyle(insetRect(rect, 1.5))]} />
        ))}
      {fixedVisual &&
        cellRects
          .slice(0, getFixedCount(supply))
          .map((rect, index) => (
            <PositionedVisual
              key={index}
              visual={fixedVisual}
              rect={centerRect(getCenter(rect), getCardContentSize(rect))}
            />
          ))}
    </>
  );
}

/** The basket or frame of a quantity item, with the tiles that cannot be moved. */
export function QuantityContainer(props: QuantityContainerProps) {
  const { item, layout } = props;
  return (
    <>
      <View
        style={[styles.rim, getRectStyle(layout.containerRect), { borderWidth: layout.rimWidth }]}
      >
        {item.backgroundKey && (
          <Picture pictureKey={item.backgroundKey} contentFit="cover" style={styles.background} />
        )}
      </View>
      {item.supplies.map((_, index) => (
        <Section key={index} {...props} supplyIndex={index} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  rim: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderColor: colors.wood,
    backgroundColor: colors.card,
  },
  background: { position: 'absolute', inset: 0 },
  divider: { borderLeftWidth: 3, borderColor: colors.wood },
  cell: {
    borderWidth: 2,
    borderRadius: radii.small,
    borderColor: colors.wood,
    backgroundColor: colors.childPage,
    pointerEvents: 'none',
  },
});
