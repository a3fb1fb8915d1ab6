import { PositionedVisual } from '@/components/visuals/VisualView';
import { CONTENT_COLORS } from '@/data/colors';
import { formatPolygon } from '@/geometry/path';
import { isInsidePolygon } from '@/geometry/polygon';
import { colors } from '@/theme/tokens';
import type { Point } from '@/types/geometry';
import type { DrawingPath } from '@/types/visual';
import { getElement } from '@/utils/array';
import type { ActivityViewProps } from '../../activityViewProps';
import { Board } from '../../board/Board';
import { DraggableCard } from '../../board/DraggableCard';
import { getTargetIndex } from '../../board/findTarget';
import { Panel } from '../../board/Panel';
import { TargetView } from '../../board/TargetView';
import { useBoardGesture } from '../../board/useBoardGesture';
import { getCrayonCard } from '../crayonCard';
import { isSwatchId } from '../targetIds';
import type { DirectedModel } from './directedDefinition';

export function DirectedColourView(props: ActivityViewProps<DirectedModel>) {
  const { item, state, layout, status, onAction } = props;

  function paintRegion(point: Point) {
    const regionIndex = layout.regionPolygons.findLastIndex((polygon) =>
      isInsidePolygon(point, polygon),
    );
    if (regionIndex >= 0) onAction({ regionIndex });
  }

  // A crayon is either tapped before a region, or dragged onto it.
  const { gesture, drag } = useBoardGesture(layout.targets, {
    onPress(targetId, point) {
      if (isSwatchId(targetId)) onAction({ paletteIndex: getTargetIndex(targetId) });
      else paintRegion(point);
    },
    onRelease(targetId, point) {
      if (isSwatchId(targetId)) paintRegion(point);
    },
  });

  const regionPaths = item.regions.map(({ polygon }, index): DrawingPath => {
    const d = formatPolygon(polygon);
    const colorId = state.regionColorIds[index];
    return colorId
      ? { d, fill: CONTENT_COLORS[colorId].fill, stroke: CONTENT_COLORS[colorId].edge }
      : { d, fill: colors.card, stroke: colors.textSecondary, isDashed: true };
  });

  return (
    <Board gesture={gesture}>
      <Panel rect={layout.panelRect} />
      <PositionedVisual
        visual={{ ...item.backdrop, paths: [...item.backdrop.paths, ...regionPaths] }}
        rect={layout.pictureRect}
      />
      {layout.regionTargets.map(({ id, rect }, index) => {
        const colorId = state.regionColorIds[index];
        return (
          <TargetView
            key={id}
            targetId={id}
            rect={rect}
            status={status}
            accessibilityLabel={colorId ? CONTENT_COLORS[colorId].name : 'Belum diwarnai'}
          />
        );
      })}
      {layout.paletteTargets.map(({ id, rect }, index) => {
        const colorId = getElement(state.palette, index);
        return (
          <DraggableCard
            key={id}
            targetId={id}
            rect={rect}
            status={status}
            drag={drag}
            card={getCrayonCard(colorId)}
            appearance={colorId === state.selectedColorId ? 'selected' : 'idle'}
          />
        );
      })}
    </Board>
  );
}
