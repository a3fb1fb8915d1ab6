import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useIsFirstFrame } from '@/components/useIsFirstFrame';
import { findNextUnit } from '@/progress/nextUnit';
import type { Progress } from '@/progress/progressDocument';
import { getUnitProgress } from '@/progress/unitProgress';
import { mapColors } from '@/theme/scenery';
import type { SubjectId, Unit } from '@/types/catalog';
import type { Size } from '@/types/geometry';
import { getMapLayout, getRowOffset, getScrollTarget } from './mapLayout';
import { MapFinish, MapStart } from './MapScenery';
import { UnitRow } from './UnitRow';

interface UnitPathProps extends Size {
  subjectId: SubjectId;
  units: readonly Unit[];
  openUnits: readonly Unit[];
  progress: Progress;
  onPressUnit: (unit: Unit) => void;
  onOpenActivities: (unit: Unit) => void;
}

/** The scrolling landscape, which centers the next step whenever its screen gains focus. */
export function UnitPath({
  subjectId,
  units,
  openUnits,
  progress,
  width,
  height,
  onPressUnit,
  onOpenActivities,
}: UnitPathProps) {
  const layout = getMapLayout(width);
  const nextUnit = findNextUnit(progress, openUnits);
  const target = getScrollTarget(
    layout,
    nextUnit ? units.indexOf(nextUnit) : 0,
    units.length,
    height,
  );
  const [initialTarget] = useState(target);
  const windowSize = useIsFirstFrame() ? 1 : 5;
  const listRef = useRef<FlatList<Unit>>(null);
  const hasScrolledRef = useRef(false);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  useLayoutEffect(() => {
    if (!isFocused) return;
    listRef.current?.scrollToOffset({
      offset: target.offset,
      animated: hasScrolledRef.current && !isMotionReduced,
    });
    hasScrolledRef.current = true;
  }, [isFocused, isMotionReduced, target.offset]);

  return (
    <FlatList
      ref={listRef}
      data={units}
      renderItem={({ item: unit, index }) => {
        const { bestStars, completedCount } = getUnitProgress(progress, unit);
        return (
          <UnitRow
            unit={unit}
            rowIndex={index}
            layout={layout}
            bestStars={bestStars}
            completedCount={completedCount}
            isLocked={!openUnits.includes(unit)}
            isNext={unit === nextUnit}
            onPress={onPressUnit}
            onOpenActivities={onOpenActivities}
          />
        );
      }}
      getItemLayout={(_, index) => ({
        index,
        length: layout.rowHeight,
        offset: getRowOffset(layout, index),
      })}
      // A phone applies contentOffset before its first frame; a browser ignores it.
      contentOffset={{ x: 0, y: initialTarget.offset }}
      initialScrollIndex={initialTarget.firstRowIndex}
      initialNumToRender={initialTarget.visibleRowCount}
      maxToRenderPerBatch={3}
      windowSize={windowSize}
      // The glow reaches into the neighboring row.
      removeClippedSubviews={false}
      ListHeaderComponent={
        <MapStart
          subjectId={subjectId}
          layout={layout}
          isInitiallyVisible={initialTarget.offset < layout.startHeight}
        />
      }
      ListFooterComponent={
        <MapFinish
          subjectId={subjectId}
          layout={layout}
          rowCount={units.length}
          isInitiallyVisible={initialTarget.offset + height > getRowOffset(layout, units.length)}
        />
      }
      ListFooterComponentStyle={styles.growing}
      contentContainerStyle={styles.growing}
      style={{ backgroundColor: mapColors[subjectId].ground }}
      bounces={false}
      showsVerticalScrollIndicator={false}
      testID="map-scroll"
    />
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
