import { StyleSheet, View } from 'react-native';
import { Glow } from '@/components/Glow';
import { getRectStyle } from '@/components/rectStyle';
import { VisualView } from '@/components/visuals/VisualView';
import { drawColoring } from '@/data/coloringPictures/drawColoring';
import { findTouchedRegionIndex } from '@/data/coloringPictures/regionHitTest';
import { CONTENT_COLORS } from '@/data/colors';
import { convertToLineArt } from '@/data/lineArt';
import { centerRect, getDistanceToRect, insetRect } from '@/geometry/rect';
import { colors, palettes, radii, shadows } from '@/theme/tokens';
import type { Point, Rect } from '@/types/geometry';
import { getElement } from '@/utils/array';
import type { ActivityViewProps } from '../../activityViewProps';
import { Board } from '../../board/Board';
import { DraggableCard } from '../../board/DraggableCard';
import { getTargetIndex } from '../../board/findTarget';
import { TargetView } from '../../board/TargetView';
import { useBoardGesture } from '../../board/useBoardGesture';
import { getCrayonCard } from '../crayonCard';
import { getRegionId, getSwatchId, isSwatchId } from '../targetIds';
import { CommandButton } from './CommandButton';
import { countPaintedRegions, type FreeModel } from './freeDefinition';
import { FINISH_ID, FREE_PALETTE, PANEL_BORDER_WIDTH, PICTURE_ID, UNDO_ID } from './freeLayout';

const RELEASE_TOLERANCE = 24;

/** Touch targets have no gaps between them; what is drawn in them does. */
function insetCell(cellRect: Rect): Rect {
  return insetRect(cellRect, Math.min(cellRect.width, cellRect.height) * 0.05);
}

export function FreeColourView({
  item,
  state,
  layout,
  status,
  onAction,
}: ActivityViewProps<FreeModel>) {
  const { picture } = item;
  const { selectedColorId, regionColors } = state;
  const { panelRect, pictureRect, undoRect, finishRect } = layout;
  const paintedCount = countPaintedRegions(state);
  const regionLabelSize = { width: pictureRect.width * 0.12, height: pictureRect.width * 0.12 };

  function paintRegion(point: Point) {
    if (getDistanceToRect(point, panelRect) > 0) return;
    const regionIndex = findTouchedRegionIndex(
      state.hitAreas,
      convertToLineArt(point, pictureRect),
      pictureRect.width,
    );
    if (regionIndex >= 0) onAction({ regionIndex });
  }

  // A crayon is either tapped before a region, or dragged onto it.
  const { gesture, drag } = useBoardGesture(layout.targets, {
    onPress(targetId, point) {
      if (isSwatchId(targetId)) onAction({ paletteIndex: getTargetIndex(targetId) });
      else paintRegion(point);
    },
    // Commands wait for the release, so that a palm resting on one does not end the picture.
    onRelease(targetId, point) {
      const isNear = (rect: Rect) => getDistanceToRect(point, rect) <= RELEASE_TOLERANCE;
      if (isSwatchId(targetId)) paintRegion(point);
      else if (targetId === UNDO_ID && isNear(undoRect)) onAction({ command: 'undo' });
      else if (targetId === FINISH_ID && isNear(finishRect)) onAction({ command: 'finish' });
    },
  });

  return (
    <Board gesture={gesture}>
      {(paintedCount === picture.regions.length || state.isFinishRequested) && (
        <View style={[styles.center, getRectStyle(finishRect)]}>
          <Glow size={Math.max(finishRect.width, finishRect.height) * 1.4} />
        </View>
      )}
      <TargetView
        targetId={PICTURE_ID}
        rect={panelRect}
        status={status}
        accessibilityLabel={`Gambar ${picture.name}`}
        style={{
          ...styles.panel,
          borderColor: selectedColorId ? CONTENT_COLORS[selectedColorId].fill : colors.card,
        }}
      >
        <VisualView
          visual={drawColoring(picture, regionColors)}
          width={pictureRect.width}
          height={pictureRect.height}
        />
      </TargetView>
      {picture.regions.map(({ id }, index) => {
        const colorId = regionColors[id];
        return (
          <TargetView
            key={id}
            targetId={getRegionId(index)}
            rect={centerRect(getElement(layout.regionPoints, index), regionLabelSize)}
            status={status}
            accessibilityLabel={`Bagian ${index + 1}, ${colorId ? CONTENT_COLORS[colorId].name : 'belum diwarnai'}`}
          />
        );
      })}
      <CommandButton
        targetId={UNDO_ID}
        rect={insetCell(undoRect)}
        status={status}
        accessibilityLabel="Batalkan warna terakhir"
        icon="undo"
        palette={palettes.neutral}
        isEnabled={state.undoStack.length > 0}
      />
      <CommandButton
        targetId={FINISH_ID}
        rect={insetCell(finishRect)}
        status={status}
        accessibilityLabel="Selesai"
        icon="check"
        palette={palettes.success}
        isEnabled={paintedCount > 0}
      />
      {FREE_PALETTE.map((colorId, index) => {
        const cellRect = getElement(layout.swatchRects, index);
        const isSelected = colorId === selectedColorId;
        return (
          <DraggableCard
            key={colorId}
            targetId={getSwatchId(index)}
            rect={isSelected ? cellRect : insetCell(cellRect)}
            status={status}
            drag={drag}
            card={getCrayonCard(colorId)}
            appearance={isSelected ? 'selected' : 'idle'}
          />
        );
      })}
    </Board>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  panel: {
    borderRadius: radii.panel,
    borderWidth: PANEL_BORDER_WIDTH,
    backgroundColor: colors.card,
    boxShadow: shadows.tile,
  },
});
