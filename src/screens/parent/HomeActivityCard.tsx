import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { VisualView } from '@/components/visuals/VisualView';
import { radii, spacing, subjectPalettes } from '@/theme/tokens';
import type { Unit } from '@/types/catalog';

const THUMBNAIL_SIZE = 44;

interface HomeActivityCardProps {
  unit: Unit;
  overline?: string;
  testID: string;
}

/** A unit's screen-free activity. */
export function HomeActivityCard({ unit, overline, testID }: HomeActivityCardProps) {
  const { tint } = subjectPalettes[unit.subjectId];
  return (
    <Card testID={testID}>
      <View style={styles.heading}>
        <View aria-hidden style={[styles.thumbnail, { backgroundColor: tint }]}>
          <VisualView visual={unit.thumbnail} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
        </View>
        <View style={styles.title}>
          {overline ? <AppText variant="overline">{overline}</AppText> : null}
          <AppText variant="section" role="heading">
            {unit.titleId}
          </AppText>
        </View>
      </View>
      <AppText variant="body">{unit.homeIdea}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.inner },
  thumbnail: { padding: spacing.tiny, borderRadius: radii.small },
  title: { flex: 1 },
});
