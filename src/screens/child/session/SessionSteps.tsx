import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { VisualView } from '@/components/visuals/VisualView';
import { getUnitOfActivity } from '@/curriculum/catalog';
import { SESSION_LENGTH } from '@/dailySession/selectSessionActivity';
import type { Attempt } from '@/progress/progressDocument';
import { colors, palettes, radii, spacing, subjectPalettes } from '@/theme/tokens';
import { createRange } from '@/utils/array';

/** One circle per activity of the session; a finished one holds its unit's picture. */
export function SessionSteps({ attempts }: { attempts: readonly Attempt[] }) {
  const { width, height } = useWindowDimensions();
  const size = Math.min(width / 6.6, height / 11.6);
  return (
    <View
      testID="session-steps"
      accessible
      role="img"
      accessibilityLabel={`${attempts.length} dari ${SESSION_LENGTH} kegiatan selesai`}
      style={styles.row}
    >
      {createRange(0, SESSION_LENGTH - 1).map((index) => {
        const attempt = attempts[index];
        const unit = attempt && getUnitOfActivity(attempt.activityId);
        return (
          <View
            key={index}
            style={[
              styles.step,
              { width: size, height: size },
              unit ? { borderColor: subjectPalettes[unit.subjectId].base } : styles.openStep,
              index === attempts.length && styles.nextStep,
            ]}
          >
            {unit && (
              <VisualView visual={unit.thumbnail} width={size * 0.62} height={size * 0.62} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  step: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
    backgroundColor: colors.card,
  },
  openStep: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  nextStep: { borderColor: palettes.highlight.edge, backgroundColor: palettes.highlight.tint },
});
