import { StyleSheet, View } from 'react-native';
import { ChildIcon } from '@/components/ChildIcon';
import { DeferredContent } from '@/components/DeferredContent';
import { Picture } from '@/components/Picture';
import type { Challenge } from '@/progress/progressDocument';
import { palettes, radii } from '@/theme/tokens';
import { createRange } from '@/utils/array';

const MAX_STARS_PER_ROW = 8;
const MAX_CIRCLES_PER_ROW = 5;

interface ChallengeSlotsProps {
  challenge: Challenge;
  width: number;
  height: number;
}

/** One slot for each star or activity of the target, filled up to the challenge's progress. */
export function ChallengeSlots({ challenge, width, height }: ChallengeSlotsProps) {
  const { targetType, targetValue, progress } = challenge;
  const hasStars = targetType === 'stars';
  const rowCount = Math.ceil(targetValue / (hasStars ? MAX_STARS_PER_ROW : MAX_CIRCLES_PER_ROW));
  const columnCount = Math.ceil(targetValue / rowCount);
  const cellSize = Math.floor(Math.min(width / columnCount, height / rowCount, width / 4));
  const size = cellSize * 0.9;

  function renderSlot(index: number) {
    const isFilled = index < progress;
    return hasStars ? (
      <Picture key={index} pictureKey={isFilled ? 'ui_star' : 'ui_star_empty'} size={size} />
    ) : (
      <View
        key={index}
        style={[styles.circle, { width: size, height: size }, isFilled && styles.filledCircle]}
      >
        {isFilled && <ChildIcon name="check" size={size * 0.7} color={palettes.success.text} />}
      </View>
    );
  }

  return (
    <View style={[styles.slots, { width, height, gap: cellSize - size }]}>
      <DeferredContent>
        {createRange(0, rowCount - 1).map((rowIndex) => (
          <View key={rowIndex} style={[styles.row, { gap: cellSize - size }]}>
            {createRange(
              rowIndex * columnCount,
              Math.min((rowIndex + 1) * columnCount, targetValue) - 1,
            ).map(renderSlot)}
          </View>
        ))}
      </DeferredContent>
    </View>
  );
}

const styles = StyleSheet.create({
  slots: { justifyContent: 'center' },
  row: { flexDirection: 'row' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: palettes.locked.base,
    backgroundColor: palettes.locked.tint,
  },
  filledCircle: { borderColor: palettes.success.base, backgroundColor: palettes.success.base },
});
