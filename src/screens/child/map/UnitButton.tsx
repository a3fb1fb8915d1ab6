import { StyleSheet, View } from 'react-native';
import { ChildIcon } from '@/components/ChildIcon';
import { Picture } from '@/components/Picture';
import { RaisedButton } from '@/components/RaisedButton';
import { StarRow } from '@/components/StarRow';
import { VisualView } from '@/components/visuals/VisualView';
import type { UnitProgress } from '@/progress/unitProgress';
import { colors, palettes, radii, shadows, subjectPalettes } from '@/theme/tokens';
import type { Unit } from '@/types/catalog';
import { CompletionRing } from './CompletionRing';

export interface UnitState extends Pick<UnitProgress, 'bestStars' | 'completedCount'> {
  isLocked: boolean;
  isNext: boolean;
}

interface UnitButtonProps extends UnitState {
  unit: Unit;
  size: number;
  onPress: () => void;
}

function getAccessibilityLabel(
  unit: Unit,
  { isLocked, isNext, bestStars, completedCount }: UnitState,
): string {
  if (isLocked) return `${unit.titleId}, terkunci`;
  const label = `${unit.titleId}, ${bestStars} bintang, ${completedCount} dari ${unit.activityIds.length} kegiatan selesai`;
  return isNext ? `${label}, langkah berikutnya` : label;
}

export function UnitButton({ unit, size, onPress, ...state }: UnitButtonProps) {
  const { isLocked, isNext, bestStars, completedCount } = state;
  const testID = `unit-${unit.subjectId}-${unit.order}`;
  const subjectPalette = subjectPalettes[unit.subjectId];
  const openPalette = isNext
    ? palettes.highlight
    : { ...palettes.neutral, edge: subjectPalette.base };
  const completedFraction = completedCount / unit.activityIds.length;
  const faceSize = size * 0.86;
  const ringSize = size * (isNext ? 0.82 : 0.91);
  const ringThickness = Math.round(size * 0.06);
  const thumbnailSize = ringSize * 0.65;
  const markSize = size * 0.32;

  return (
    <RaisedButton
      accessibilityLabel={getAccessibilityLabel(unit, state)}
      onPress={onPress}
      palette={isLocked ? palettes.locked : openPalette}
      radius={radii.full}
      depth={Math.round(size / 18)}
      contentStyle={{ width: size, height: size }}
      testID={testID}
    >
      <View
        style={[styles.circle, isLocked ? styles.lockedFace : styles.face, { width: faceSize }]}
      />
      {!isLocked && (
        <View
          style={[
            styles.circle,
            styles.track,
            { width: ringSize, borderWidth: ringThickness, borderColor: subjectPalette.base },
          ]}
        />
      )}
      {!isLocked && completedCount > 0 && (
        <CompletionRing
          fraction={completedFraction}
          size={ringSize}
          thickness={ringThickness}
          color={subjectPalette.base}
        />
      )}
      <View style={isLocked && styles.lockedThumbnail}>
        <VisualView visual={unit.thumbnail} width={thumbnailSize} height={thumbnailSize} />
      </View>
      {(!isLocked || bestStars > 0) && (
        <View style={[styles.starBadge, { bottom: -size * 0.1, paddingHorizontal: size * 0.05 }]}>
          <StarRow starCount={bestStars} size={size * 0.19} testID={`${testID}-stars`} />
        </View>
      )}
      {isLocked && (
        <View style={[styles.padlock, { bottom: -size * 0.1 }]} testID={`${testID}-padlock`}>
          <Picture pictureKey="ui_padlock" size={size * 0.38} />
        </View>
      )}
      {!isLocked && completedFraction === 1 && (
        <View style={[styles.circle, styles.checkMark, { width: markSize }]}>
          <ChildIcon name="check" size={markSize * 0.6} color={palettes.success.text} />
        </View>
      )}
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: radii.full },
  face: { backgroundColor: colors.card },
  lockedFace: { backgroundColor: palettes.locked.tint },
  track: { opacity: 0.28 },
  // iOS has no grayscale filter and shows the opacity alone.
  lockedThumbnail: { opacity: 0.55, filter: 'grayscale(1)' },
  starBadge: {
    position: 'absolute',
    paddingVertical: 3,
    borderRadius: radii.full,
    backgroundColor: colors.card,
    boxShadow: shadows.scenery,
  },
  padlock: { position: 'absolute' },
  checkMark: {
    top: -2,
    right: -2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: palettes.success.base,
  },
});
