import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/Picture';
import { mapColors, mapGeometry } from '@/theme/scenery';
import type { SubjectId } from '@/types/catalog';
import { getCyclicElement } from '@/utils/array';
import { getRowSide, getSquareStyle, type MapLayout } from './mapLayout';

const LANDMARK_NAMES = ([0, 1, 2, 3, 4, 5] as const).map((index) => `landmark_${index}` as const);
const GROVE_NAMES = ['grove_0', 'grove_1', 'grove_0'] as const;

/** Centers in map units, for an even row. Successive rows cycle through `names` from `shift`. */
const SCENERY_SPOTS = [
  { x: 118, y: 90, names: LANDMARK_NAMES, shift: 0 },
  { x: -272, y: 84, names: GROVE_NAMES, shift: 0 },
  { x: 272, y: 110, names: GROVE_NAMES, shift: 1 },
  { x: -404, y: 108, names: LANDMARK_NAMES, shift: 3 },
  { x: 420, y: 84, names: GROVE_NAMES, shift: 2 },
];

/** A spot is drawn when its center is less than this far outside the window. */
const SPOT_MARGIN = 56;

interface SceneryProps {
  subjectId: SubjectId;
  layout: MapLayout;
}

interface MapEndProps extends SceneryProps {
  /** If false, the large picture is decoded after those of the first frame. */
  isInitiallyVisible: boolean;
}

interface RowSceneryProps extends SceneryProps {
  rowIndex: number;
}

/** One pixel taller than `height`, which hides rounding at fractional screen densities. */
function getStripStyle(layout: MapLayout, unitWidth: number, height: number, isMirrored: boolean) {
  const width = unitWidth * layout.scale;
  return [
    { position: 'absolute', left: (layout.width - width) / 2, width, height: height + 1 } as const,
    isMirrored && styles.mirrored,
  ];
}

export function MapStart({ subjectId, layout, isInitiallyVisible }: MapEndProps) {
  const hasPicture = useDeferredValue(true, isInitiallyVisible);
  return (
    <View style={{ height: layout.startHeight }}>
      {hasPicture && (
        <Picture
          pictureKey={`map_${subjectId}_start`}
          contentFit="fill"
          style={getStripStyle(layout, mapGeometry.fullWidth, layout.startHeight, false)}
        />
      )}
    </View>
  );
}

export function RowRoad({ subjectId, layout, rowIndex }: RowSceneryProps) {
  return (
    <Picture
      pictureKey={`map_${subjectId}_road`}
      contentFit="fill"
      style={getStripStyle(
        layout,
        mapGeometry.roadWidth,
        layout.rowHeight,
        getRowSide(rowIndex) > 0,
      )}
    />
  );
}

export function RowLandmarks({ subjectId, layout, rowIndex }: RowSceneryProps) {
  const side = getRowSide(rowIndex);
  const maxDistance = layout.width / layout.scale / 2 + SPOT_MARGIN;
  return SCENERY_SPOTS.filter(({ x }) => Math.abs(x) < maxDistance).map(
    ({ x, y, names, shift }) => (
      <Picture
        key={x}
        pictureKey={`map_${subjectId}_${getCyclicElement(names, rowIndex + shift)}`}
        style={[
          getSquareStyle(layout, -side * x, y, mapGeometry.landmarkSize * layout.scale),
          side * x > 0 && styles.mirrored,
        ]}
      />
    ),
  );
}

/** Grows to fill the window below a short map. */
export function MapFinish({
  subjectId,
  layout,
  rowCount,
  isInitiallyVisible,
}: MapEndProps & { rowCount: number }) {
  const hasPicture = useDeferredValue(true, isInitiallyVisible);
  return (
    <View style={[styles.growing, { minHeight: layout.finishHeight + 1 }]} testID="map-finish">
      <View
        style={[
          StyleSheet.absoluteFill,
          { top: layout.finishHeight - 1, backgroundColor: mapColors[subjectId].border },
        ]}
      />
      {hasPicture && (
        <Picture
          pictureKey={`map_${subjectId}_finish`}
          contentFit="fill"
          style={getStripStyle(
            layout,
            mapGeometry.fullWidth,
            layout.finishHeight,
            getRowSide(rowCount) > 0,
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
