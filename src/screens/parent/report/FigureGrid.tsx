import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ParentIcon } from '@/components/parent/ParentIcon';
import type { Totals } from '@/progress/report';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

export function FigureGrid({ totals, activeDayCount }: { totals: Totals; activeDayCount: number }) {
  // Two columns on a phone and four on a tablet.
  const flexBasis = useWindowDimensions().width < sizes.tabletWidth ? '40%' : '20%';
  const figures = [
    ['minutes', 'time-outline', totals.minutes, 'menit belajar'],
    ['stars', 'star-outline', totals.stars, 'bintang'],
    ['activities', 'checkmark-circle-outline', totals.completedCount, 'kegiatan selesai'],
    ['days', 'calendar-outline', activeDayCount, 'hari aktif'],
  ] as const;
  return (
    <View style={styles.grid}>
      {figures.map(([id, icon, value, label]) => (
        <Card
          key={id}
          accessible
          accessibilityLabel={`${value} ${label}`}
          role="group"
          style={[styles.figure, { flexBasis }]}
        >
          <View style={styles.valueRow}>
            <AppText variant="title" testID={`report-${id}`}>
              {value}
            </AppText>
            <ParentIcon name={icon} color={colors.textSecondary} />
          </View>
          <AppText variant="caption">{label}</AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.inner },
  figure: { flexGrow: 1, gap: 0, borderRadius: radii.answer },
  valueRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
