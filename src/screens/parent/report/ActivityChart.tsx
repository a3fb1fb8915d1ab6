import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { getLocalDate } from '@/progress/localDay';
import type { DayTotals } from '@/progress/report';
import { colors, palettes, spacing } from '@/theme/tokens';
import { formatDate } from '@/utils/formatDate';

const CHART_HEIGHT = 132;
const MIN_BAR_HEIGHT = 6;
const BAR_WIDTH_FRACTION = 0.62;
/** The axis ends at a multiple of this, so that its middle label is a multiple of 5. */
const AXIS_STEP_MINUTES = 10;
const MAX_LABEL_SCALE = 1.2;

/** Minutes per day, with today's bar last and darkest. A week has values in place of an axis. */
export function ActivityChart({ days }: { days: readonly DayTotals[] }) {
  const maxMinutes = Math.max(1, ...days.map(({ minutes }) => minutes));
  const axisMinutes = Math.ceil(maxMinutes / AXIS_STEP_MINUTES) * AXIS_STEP_MINUTES;
  const isWeek = days.length === 7;
  const lastIndex = days.length - 1;
  const labelledDays = days.filter(
    (_, index) => isWeek || [0, Math.ceil(lastIndex / 2), lastIndex].includes(index),
  );
  const convertToPercent = (columnCount: number) => `${(100 * columnCount) / days.length}%`;
  const getBarShape = (index: number, height: number) => ({
    x: convertToPercent(index + (1 - BAR_WIDTH_FRACTION) / 2),
    y: CHART_HEIGHT - height,
    width: convertToPercent(BAR_WIDTH_FRACTION),
    height,
    rx: isWeek ? 5 : 2,
  });

  return (
    <View
      testID="report-chart"
      accessible
      role="img"
      accessibilityLabel={`Menit belajar per hari, sampai hari ini: ${days.map(({ minutes }) => minutes).join(', ')}`}
      style={styles.chart}
    >
      {!isWeek && (
        <View style={styles.axis}>
          {[axisMinutes, axisMinutes / 2, 0].map((minutes) => (
            <AppText key={minutes} variant="caption" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {minutes}
            </AppText>
          ))}
        </View>
      )}
      <View style={[styles.plot, !isWeek && styles.besideAxis]}>
        {isWeek && (
          <View style={styles.labelRow}>
            {days.map(({ day, minutes }) => (
              <AppText
                key={day}
                variant="caption"
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={styles.weekLabel}
              >
                {minutes}
              </AppText>
            ))}
          </View>
        )}
        <Svg width="100%" height={CHART_HEIGHT}>
          {isWeek
            ? days.map(({ day }, index) => (
                <Rect
                  key={day}
                  {...getBarShape(index, CHART_HEIGHT)}
                  fill={palettes.neutral.tint}
                />
              ))
            : [0.5, CHART_HEIGHT / 2, CHART_HEIGHT - 0.5].map((y) => (
                <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={colors.border} />
              ))}
          {days.map(({ day, minutes }, index) => {
            if (minutes === 0) return null;
            const height = Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * minutes) / axisMinutes);
            return (
              <Rect
                key={day}
                testID={index === lastIndex ? 'report-bar-today' : 'report-bar'}
                {...getBarShape(index, height)}
                fill={palettes.action.base}
                opacity={index === lastIndex ? 1 : 0.55}
              />
            );
          })}
        </Svg>
        <View style={styles.labelRow}>
          {labelledDays.map(({ day }) => (
            <AppText
              key={day}
              variant="caption"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={isWeek && styles.weekLabel}
            >
              {formatDate(getLocalDate(day), isWeek ? 'EEE' : 'd MMM')}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.small },
  axis: {
    height: CHART_HEIGHT + 2 * spacing.small,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { flex: 1, gap: spacing.tiny },
  besideAxis: { paddingTop: spacing.small },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between' },
  weekLabel: { flex: 1, textAlign: 'center' },
});
