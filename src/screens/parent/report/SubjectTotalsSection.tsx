import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/parent/ProgressBar';
import { Section } from '@/components/parent/Section';
import { SUBJECTS } from '@/data/subjects';
import type { Totals } from '@/progress/report';
import { spacing, subjectPalettes } from '@/theme/tokens';
import type { SubjectId } from '@/types/catalog';

export function SubjectTotalsSection({ getTotals }: { getTotals: (id: SubjectId) => Totals }) {
  const rows = Object.values(SUBJECTS).map((subject) => ({ ...subject, ...getTotals(subject.id) }));
  const maxMinutes = Math.max(1, ...rows.map(({ minutes }) => minutes));
  return (
    <Section title="Per pelajaran">
      {rows.map(({ id, titleId, minutes, stars }) => (
        <View key={id} style={styles.row} testID={`report-subject-${id}`}>
          <View style={styles.labels}>
            <AppText variant="button">{titleId}</AppText>
            <AppText variant="caption">
              {minutes} menit · {stars} bintang
            </AppText>
          </View>
          <ProgressBar fraction={minutes / maxMinutes} color={subjectPalettes[id].base} />
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.tiny },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
});
