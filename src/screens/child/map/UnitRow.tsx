import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Glow } from '@/components/Glow';
import { Mascot } from '@/components/Mascot';
import { RoundButton } from '@/components/RoundButton';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import { useIsFirstFrame } from '@/components/useIsFirstFrame';
import { mapGeometry } from '@/theme/scenery';
import { getTextSize } from '@/theme/textSize';
import { colors, palettes, radii, shadows, spacing, subjectPalettes } from '@/theme/tokens';
import type { Unit } from '@/types/catalog';
import { getRowSide, getSquareStyle, type MapLayout } from './mapLayout';
import { RowLandmarks, RowRoad } from './MapScenery';
import { UnitButton, type UnitState } from './UnitButton';

// In map units.
const BUTTON_SIZE = 116;
const MASCOT_SIZE = 104;
const TITLE_WIDTH = 176;
const TITLE_TOP = 146;

interface UnitRowProps extends UnitState {
  unit: Unit;
  rowIndex: number;
  layout: MapLayout;
  onPress: (unit: Unit) => void;
  onOpenActivities: (unit: Unit) => void;
}

/** The first render holds the road and the next step's button. The rest follows without blocking input. */
export function UnitRow(props: UnitRowProps) {
  const { unit, rowIndex, layout, onPress, isNext, isLocked, bestStars, completedCount } = props;
  const isComplete = !useIsFirstFrame();
  const sceneryProps = { subjectId: unit.subjectId, layout, rowIndex };
  const buttonSize = BUTTON_SIZE * layout.scale;
  const unitX = getRowSide(rowIndex) * mapGeometry.unitOffsetX;
  const hasButton = isComplete || isNext;

  return (
    <View aria-busy={!isComplete} style={{ height: layout.rowHeight }}>
      <RowRoad {...sceneryProps} />
      {isComplete && <RowLandmarks {...sceneryProps} />}
      <View
        style={[
          hasButton ? styles.centered : styles.buttonPlaceholder,
          getSquareStyle(layout, unitX, mapGeometry.unitCenterY, buttonSize),
        ]}
      >
        {isComplete && isNext && <Glow size={buttonSize * 1.7} />}
        {hasButton && (
          <UnitButton
            unit={unit}
            size={buttonSize}
            onPress={() => onPress(unit)}
            isNext={isNext}
            isLocked={isLocked}
            bestStars={bestStars}
            completedCount={completedCount}
          />
        )}
      </View>
      {isComplete && <RowDetails {...props} />}
    </View>
  );
}

/** The title, the mascot and the button of the activity grid. */
function RowDetails({
  unit,
  rowIndex,
  layout,
  onOpenActivities,
  isNext,
  isLocked,
  completedCount,
}: UnitRowProps) {
  const targetSize = useChildTargetSize();
  const { scale } = layout;
  const { unitOffsetX, unitCenterY } = mapGeometry;
  const side = getRowSide(rowIndex);
  const unitX = side * unitOffsetX;
  const gridButtonX = unitX + side * ((BUTTON_SIZE + targetSize / scale) / 2 + 1);
  const { left: titleLeft, width: titleWidth } = getSquareStyle(
    layout,
    unitX,
    0,
    TITLE_WIDTH * scale,
  );

  return (
    <>
      {/* The button's label includes the title. */}
      <View
        aria-hidden
        style={[styles.titleBox, { left: titleLeft, width: titleWidth, top: TITLE_TOP * scale }]}
      >
        <View style={[styles.titlePill, isLocked && styles.lockedTitlePill]}>
          <AppText
            variant="childTitle"
            numberOfLines={2}
            style={[styles.title, getTextSize(15 * scale), isLocked && styles.lockedTitle]}
          >
            {unit.titleId}
          </AppText>
        </View>
      </View>
      {isNext && (
        <View
          style={[
            styles.mascot,
            getSquareStyle(layout, -side * 36, unitCenterY - 26, MASCOT_SIZE * scale),
            { transform: [{ scaleX: side }] },
          ]}
        >
          <Mascot pose="point" size={MASCOT_SIZE * scale} />
        </View>
      )}
      {!isLocked && completedCount > 0 && (
        <View style={getSquareStyle(layout, gridButtonX, unitCenterY + 28, targetSize)}>
          <RoundButton
            icon="grid"
            palette={{ ...palettes.neutral, text: subjectPalettes[unit.subjectId].edge }}
            accessibilityLabel={`Pilih kegiatan ${unit.titleId}`}
            onPress={() => onOpenActivities(unit)}
            testID={`unit-${unit.subjectId}-${unit.order}-activities`}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  buttonPlaceholder: { borderRadius: radii.full, backgroundColor: colors.card },
  mascot: { pointerEvents: 'none' },
  titleBox: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  titlePill: {
    paddingHorizontal: spacing.inner,
    paddingVertical: 3,
    borderRadius: radii.button,
    backgroundColor: colors.card,
    boxShadow: shadows.scenery,
  },
  lockedTitlePill: { backgroundColor: palettes.locked.tint },
  title: { textAlign: 'center' },
  lockedTitle: { color: colors.textSecondary },
});
