import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { LinkRow } from '@/components/parent/LinkRow';
import { Section } from '@/components/parent/Section';
import { useTierAccess } from '@/hooks/useTierAccess';
import type { Finding } from '@/progress/findings';
import { describeFinding } from '@/progress/findingText';
import { colors, radii, spacing, subjectPalettes } from '@/theme/tokens';
import type { Worksheet } from '@/types/worksheets';
import { getFindingWorksheets } from '@/worksheets/findingWorksheets';
import { useSubscriptionOffer } from '../worksheets/useSubscriptionOffer';

const EMPTY_DESCRIPTION =
  'Belum ada huruf atau bilangan yang sering tertukar. Kalau ada, saran latihannya muncul di sini.';

export function FindingsSection({ findings }: { findings: readonly Finding[] }) {
  const navigation = useNavigation();
  const canAccessTier = useTierAccess();
  const openOffer = useSubscriptionOffer();

  function openWorksheet({ id, category, tier, title }: Worksheet) {
    if (!canAccessTier(tier)) return openOffer(title);
    navigation.navigate('WorksheetPreview', { source: { category }, worksheetIds: [id] });
  }

  return (
    <Section
      title="Perlu latihan"
      description={findings.length === 0 ? EMPTY_DESCRIPTION : undefined}
      testID="report-findings"
    >
      {findings.map((finding) => {
        const { title, homeActivity } = describeFinding(finding);
        const { tint } = subjectPalettes[finding.kind === 'letters' ? 'baca' : 'hitung'];
        return (
          <View key={title} style={styles.finding} testID="report-finding">
            <View style={styles.heading}>
              <View aria-hidden style={[styles.pair, { backgroundColor: tint }]}>
                <AppText variant="childTitle">{finding.values.join('  ')}</AppText>
              </View>
              <AppText variant="button" style={styles.title}>
                {title}
              </AppText>
            </View>
            <AppText variant="body">{homeActivity}</AppText>
            {getFindingWorksheets(finding).map((worksheet) => (
              <LinkRow
                key={worksheet.id}
                icon={canAccessTier(worksheet.tier) ? 'print-outline' : 'lock-closed-outline'}
                title={`Lembar ${worksheet.title}`}
                description={canAccessTier(worksheet.tier) ? 'Lihat dan cetak' : 'Perlu langganan'}
                onPress={() => openWorksheet(worksheet)}
                testID={`finding-worksheet-${worksheet.id}`}
              />
            ))}
          </View>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  finding: {
    gap: spacing.inner,
    paddingTop: spacing.inner,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.inner },
  pair: {
    paddingHorizontal: spacing.inner,
    paddingVertical: spacing.small,
    borderRadius: radii.small,
  },
  title: { flex: 1 },
});
