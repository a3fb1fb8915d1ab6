import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { getRectStyle } from '@/components/rectStyle';
import { getDistance } from '@/geometry/polyline';
import { centerRect, getCenter } from '@/geometry/rect';
import { colors, radii } from '@/theme/tokens';
import type { Rect } from '@/types/geometry';
import type { ActivityViewProps } from '../../activityViewProps';
import { Panel } from '../../board/Panel';
import { SlotDragView } from '../../drag/SlotDragView';
import type { OrderingModel } from './orderingDefinition';
import { createRowItem } from './rowItem';

type OrderingViewProps = ActivityViewProps<OrderingModel>;

function DirectionArrow({ layout: { arrow, trackRect }, status }: OrderingViewProps) {
  const { start, end, thickness } = arrow;
  const { x, y, width, height } = trackRect;
  const length = getDistance(start, end);
  const headSize = thickness * 1.6;
  return (
    <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
      <G transform={`translate(${start.join(' ')}) rotate(${start[0] === end[0] ? 90 : 0})`}>
        <Path
          d={`M0 0H${length}m${-headSize} ${-headSize}L${length} 0l${-headSize} ${headSize}`}
          fill="none"
          stroke={status.palette.base}
          strokeWidth={thickness}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle r={headSize} fill={colors.star} stroke={colors.starEdge} strokeWidth={2} />
      </G>
    </Svg>
  );
}

/** A bar from the baseline of a tall or wide slot, or else a circle. */
function getMarkRect(slotRect: Rect, length: number): Rect {
  const { x, y, width, height } = slotRect;
  const thickness = Math.min(width, height) * 0.2;
  if (height > width * 1.3) {
    return {
      x: x + 2 * thickness,
      y: y + height - thickness - length,
      width: thickness,
      height: length,
    };
  }
  if (width > height * 1.3)
    return { x: x + thickness, y: y + 2 * thickness, width: length, height: thickness };
  return centerRect(getCenter(slotRect), { width: length, height: length });
}

/** A mark in each empty slot, whose size follows `item.sizeTrend`. */
function TrendMarks({ item, state, layout }: OrderingViewProps) {
  return layout.slots.map(({ rect }, index) => {
    if (state.slots[index]?.length) return null;
    const rank = item.sizeTrend === 'increasing' ? index + 1 : layout.slots.length - index;
    const length = (Math.max(rect.width, rect.height) * 0.66 * rank) / layout.slots.length;

    return (
      <View
        key={index}
        style={{
          ...getRectStyle(getMarkRect(rect, length)),
          borderRadius: radii.full,
          backgroundColor: colors.starEdge,
          opacity: 0.3,
          pointerEvents: 'none',
        }}
      />
    );
  });
}

export function OrderingView(props: OrderingViewProps) {
  return (
    <>
      <Panel rect={props.layout.trackRect}>
        <DirectionArrow {...props} />
      </Panel>
      <SlotDragView {...props} item={createRowItem(props.item.cards)} />
      {props.item.sizeTrend && <TrendMarks {...props} />}
    </>
  );
}
